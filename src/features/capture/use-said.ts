import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import type { Day, TimeOfDay } from '@/domain/calendar/days';
import { fold } from '@/domain/text';
import { currentTime } from '@/platform/clock';
import { useLatest } from '@/ui/use-latest';

import { handedText, useHanded } from '../shared/handed';

interface Said {
  text: string;
  /** Stays true through corrections, until the field is emptied. */
  spoken: boolean;
  /** Enter was pressed, or the words came from the microphone. */
  finished: boolean;
}

/** The day on which a line was begun, which midnight does not move, and its last change that day. */
export interface SaidAt {
  today: Day;
  time: TimeOfDay;
}

interface SaidLine extends Said {
  saidAt: SaidAt;
  type: (text: string) => void;
  hear: (words: string) => void;
  /** Before listening: whether it carries on from the words heard so far, or replaces them. */
  beginHearing: (carriesOn: boolean) => void;
  pickExample: (example: string) => void;
  setFinished: (finished: boolean) => void;
}

function joinLine(...parts: string[]): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
}

/** Someone who was cut off may say it all again. */
function continued(kept: string, words: string): string {
  return fold(words).startsWith(fold(kept)) ? words : `${kept} ${words}`.trim();
}

/** The line being captured. Speech and examples replace each other, but only add to what was typed. */
export function useSaid(onChange: () => void): SaidLine {
  const [said, setSaid] = useState<Said>({ text: '', spoken: false, finished: false });
  const [typed, setTyped] = useState('');
  const [heard, setHeard] = useState('');
  const [kept, setKept] = useState('');
  const { today } = useAppContext();
  const [saidAt, setSaidAt] = useState<SaidAt>(() => ({ today, time: currentTime() }));

  function change(next: Said): void {
    setSaid(next);
    if (said.text === '' || saidAt.today === today) {
      setSaidAt({ today, time: currentTime() });
    }
    onChange();
  }

  // A link or a share brings its text, which joins what is there and still waits for Confirm.
  const { text: brought } = useLocalSearchParams<{ text?: string | string[] }>();
  const bring = useLatest((words: string) => {
    const text = joinLine(said.text, words);
    setTyped(text);
    setHeard('');
    change({ text, spoken: said.spoken, finished: true });
  });
  const words = joinLine(...[brought ?? []].flat());
  useEffect(() => (words === '' ? undefined : bring(words)), [words, bring]);
  useHanded(handedText, bring);

  return {
    ...said,
    saidAt,
    type(text) {
      setTyped(text);
      setHeard('');
      change({ text, spoken: said.spoken && text !== '', finished: false });
    },
    hear(words) {
      const all = continued(kept, words);
      setHeard(all);
      change({ text: joinLine(typed, all), spoken: true, finished: true });
    },
    beginHearing: (carriesOn) => setKept(carriesOn ? heard : ''),
    pickExample(example) {
      setHeard('');
      const spoken = said.spoken && typed !== '';
      change({ text: joinLine(typed, example), spoken, finished: false });
    },
    setFinished: (finished) => change({ ...said, finished }),
  };
}
