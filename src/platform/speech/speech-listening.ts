import type { Language } from '@/domain/settings';

import { recognizer } from './speech';
import type { SpeechListener, SpeechProblem, SpeechSession } from './speech-type';

/** Apple's advice for `contextualStrings`. */
const MAX_HINTS = 100;
const USUAL_LOCALES: Record<Language, string[]> = {
  en: ['en-US', 'en-GB'],
  es: ['es-MX', 'es-US', 'es-ES'],
};

/** Few regions have a model of their own, so their neighbours' come next. */
export function speechLocales(language: Language, region: string | null): string[] {
  return [...new Set([...(region ? [`${language}-${region}`] : []), ...USUAL_LOCALES[language]])];
}

/** Listens with the first of `wanted` that has a model on this device. */
export function listen(wanted: string[], hints: string[], listener: SpeechListener): SpeechSession {
  let session: SpeechSession | null = null;
  let cancelled = false;
  let heard = false;

  function attempt([locale, ...others]: string[], lack: SpeechProblem = 'noModel'): void {
    if (!locale) {
      return listener.onEnd(lack);
    }
    session = recognizer.start(locale, hints.slice(0, MAX_HINTS), {
      onStart: listener.onStart,
      onText(text) {
        if (text !== '') {
          heard = true;
          listener.onText(text);
        }
      },
      onEnd(problem) {
        // iOS gives one error for dictation that is off and for a model that is not installed.
        if (problem === 'noModel' || problem === 'switchedOff') {
          attempt(others, problem === 'noModel' ? lack : problem);
        } else {
          const isQuiet = problem === null || problem === 'silence';
          listener.onEnd(isQuiet ? (heard ? null : 'silence') : problem);
        }
      },
    });
  }

  recognizer
    .prepare(wanted)
    .then((ready) => {
      if (!cancelled) {
        return typeof ready === 'string' ? listener.onEnd(ready) : attempt(ready);
      }
    })
    .catch(() => cancelled || listener.onEnd('failed'));

  const cancel = (): void => {
    cancelled = true;
    session?.cancel();
  };
  return { stop: () => session?.stop(), cancel };
}
