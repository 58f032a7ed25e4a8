export type SpeechProblem =
  | 'denied'
  /** This device or browser cannot promise to keep the audio to itself. */
  | 'unsupported'
  | 'noModel'
  /** The system's dictation is switched off or, on iOS, lacks its model. */
  | 'switchedOff'
  | 'silence'
  | 'interrupted'
  | 'failed';

export interface SpeechListener {
  onStart: () => void;
  /** All that has been heard so far. */
  onText: (text: string) => void;
  /** Called once, unless the session is cancelled. */
  onEnd: (problem: SpeechProblem | null) => void;
}

export interface SpeechSession {
  /** Stops listening and lets the last words arrive. */
  stop: () => void;
  cancel: () => void;
}

/** The system's recogniser, for audio that stays on the device. */
export interface Recognizer {
  /** Asks for the microphone. Gives the locales worth trying, the best first, or why there are none. */
  prepare: (wanted: string[]) => Promise<string[] | SpeechProblem>;
  start: (locale: string, hints: string[], listener: SpeechListener) => SpeechSession;
  /** Null where the system has no download that an app can start. True once it is installed. */
  download: ((wanted: string[]) => Promise<boolean>) | null;
  /** Null where an app cannot open the permission settings. */
  openSettings: (() => void) | null;
}

const PROBLEMS: Partial<Record<string, SpeechProblem>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'noModel',
  'service-not-allowed': 'switchedOff',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  interrupted: 'interrupted',
  aborted: 'interrupted',
  'audio-capture': 'interrupted',
  busy: 'interrupted',
};

/** Phones report the error codes of the Web Speech API, and a few more. */
export function speechProblemOf(code: string): SpeechProblem {
  return PROBLEMS[code] ?? 'failed';
}
