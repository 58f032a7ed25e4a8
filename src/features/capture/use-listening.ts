import { useEffect, useRef, useState } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { deviceLocale } from '@/platform/locale';
import { listen, speechLocales } from '@/platform/speech/speech-listening';
import type { SpeechProblem, SpeechSession } from '@/platform/speech/speech-type';
import { useLatest } from '@/ui/use-latest';

export interface Listening {
  phase: 'idle' | 'starting' | 'listening';
  problem: SpeechProblem | null;
  locales: string[];
  start: () => void;
  stop: () => void;
  /** Stops at once, and forgets the last problem. */
  cancel: () => void;
}

export function useListening(hints: string[], onText: (text: string) => void): Listening {
  const text = useText();
  const { speechLanguage } = useAppContext().settings;
  const language = speechLanguage === 'app' ? text.language : speechLanguage;
  const [phase, setPhase] = useState<Listening['phase']>('idle');
  const [problem, setProblem] = useState<SpeechProblem | null>(null);
  const session = useRef<SpeechSession | null>(null);
  const hear = useLatest(onText);
  const locales = speechLocales(language, deviceLocale().region);

  const finish = (cause: SpeechProblem | null): void => {
    session.current = null;
    setPhase('idle');
    setProblem(cause);
  };
  const cancel = (): void => {
    session.current?.cancel();
    finish(null);
  };
  const start = (): void => {
    cancel();
    setPhase('starting');
    session.current = listen(locales, hints, {
      onStart: () => setPhase('listening'),
      onText: hear,
      onEnd: finish,
    });
  };
  useEffect(() => () => session.current?.cancel(), []);

  const stop = (): void => (phase === 'listening' ? session.current?.stop() : cancel());
  return { phase, problem, locales, start, stop, cancel };
}
