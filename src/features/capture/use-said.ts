import { useState } from 'react';

import type { TimeOfDay } from '@/domain/calendar/days';
import { currentTime } from '@/platform/clock';

interface Said {
  text: string;
  /** Stays true through corrections, until the field is emptied. */
  spoken: boolean;
  /** Enter was pressed, or the words came from the microphone. */
  finished: boolean;
}

interface SaidLine extends Said {
  /** When it last changed, from which "in 2 hours" counts. */
  saidAt: TimeOfDay;
  type: (text: string) => void;
  hear: (words: string) => void;
  pickExample: (example: string) => void;
  setFinished: (finished: boolean) => void;
}

function joinLine(...parts: string[]): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
}

/** The line being captured. Speech and examples replace each other, but only add to what was typed. */
export function useSaid(onChange: () => void): SaidLine {
  const [said, setSaid] = useState<Said>({ text: '', spoken: false, finished: false });
  const [typed, setTyped] = useState('');
  const [saidAt, setSaidAt] = useState(currentTime);

  function change(next: Said): void {
    setSaid(next);
    setSaidAt(currentTime());
    onChange();
  }

  return {
    ...said,
    saidAt,
    type(text) {
      setTyped(text);
      change({ text, spoken: said.spoken && text !== '', finished: false });
    },
    hear: (words) => change({ text: joinLine(typed, words), spoken: true, finished: true }),
    pickExample(example) {
      const spoken = said.spoken && typed !== '';
      change({ text: joinLine(typed, example), spoken, finished: false });
    },
    setFinished: (finished) => change({ ...said, finished }),
  };
}
