import { type Recognizer, type SpeechProblem, speechProblemOf } from './speech-type';

// The browser's API is used directly, because the Expo module ignores its on-device flag here.
interface Recognition {
  lang: string;
  interimResults: boolean;
  processLocally?: boolean;
  phrases?: unknown[];
  onstart: (() => void) | null;
  onresult: ((event: { results: ArrayLike<ArrayLike<{ transcript: string }>> }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start: () => void;
  stop: () => void;
  abort: () => void;
}

interface SpeechGlobals {
  SpeechRecognition?: {
    new (): Recognition;
    install?: (options: { langs: string[]; processLocally: true }) => Promise<boolean>;
  };
  SpeechRecognitionPhrase?: new (phrase: string, boost: number) => unknown;
}

const browser = globalThis as SpeechGlobals;
const HINT_BOOST = 2;

/** A browser without `processLocally` would accept the assignment and use the network. */
function localRecognition(): Recognition | null {
  const recognition = browser.SpeechRecognition && new browser.SpeechRecognition();
  if (!recognition || !('processLocally' in recognition)) {
    return null;
  }
  recognition.processLocally = true;
  return recognition;
}

/** Chromium looks for the model before the microphone, and so hides a refusal. */
async function causeOf(code: string): Promise<SpeechProblem> {
  const problem = speechProblemOf(code);
  const permission = await navigator.permissions.query({ name: 'microphone' }).catch(() => null);
  return problem === 'noModel' && permission?.state === 'denied' ? 'denied' : problem;
}

export const recognizer: Recognizer = {
  prepare: async (wanted) => (localRecognition() ? wanted : 'unsupported'),

  start(locale, hints, listener) {
    let current: Recognition | null = null;
    let cancelled = false;
    const release = (): void => {
      Object.assign(current ?? {}, { onstart: null, onresult: null, onerror: null, onend: null });
    };
    const end = (problem: SpeechProblem | null): void => {
      if (!cancelled) {
        listener.onEnd(problem);
      }
    };
    function begin(phrases: string[]): void {
      const Phrase = browser.SpeechRecognitionPhrase;
      current = localRecognition();
      if (!current) {
        return end('unsupported');
      }
      current.lang = locale;
      current.interimResults = true;
      if (Phrase && phrases.length > 0) {
        current.phrases = phrases.map((phrase) => new Phrase(phrase, HINT_BOOST));
      }
      current.onstart = listener.onStart;
      current.onresult = ({ results }) =>
        listener.onText(Array.from(results, (result) => result[0]?.transcript.trim()).join(' '));
      current.onerror = ({ error }) => {
        release();
        if (error === 'phrases-not-supported' && phrases.length > 0) {
          begin([]);
        } else {
          void causeOf(error).then(end);
        }
      };
      current.onend = () => end(null);
      current.start();
    }
    begin(hints);
    return {
      stop: () => current?.stop(),
      cancel() {
        cancelled = true;
        release();
        current?.abort();
      },
    };
  },

  async download(wanted) {
    for (const locale of wanted) {
      if (await browser.SpeechRecognition?.install?.({ langs: [locale], processLocally: true })) {
        return true;
      }
    }
    throw new Error('The browser has no model for this language');
  },

  openSettings: null,
};
