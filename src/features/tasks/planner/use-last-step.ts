import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStore } from '@/data/engine/live/live';
import type { Undoable } from '@/data/engine/store/store';
import { useLatest } from '@/ui/use-latest';

import { takeBack, watchUndo } from '../../shared/feedback';

export interface LastStep {
  message: string;
  undo?: () => void;
}

export type NoteStep = (message: string, outcome?: Undoable) => void;

/** The tray shows the last step and its Undo, since a snackbar would cover the next task to drag. */
export function useLastStep(): [last: LastStep | null, note: NoteStep] {
  const store = useStore();
  const [last, setLast] = useState<{ message: string; outcome?: Undoable } | null>(null);
  const outcome = last?.outcome;
  useEffect(() => outcome && watchUndo(store, outcome, () => setLast(null)), [store, outcome]);
  const note = useLatest((message: string, done?: Undoable) => {
    setLast({ message, outcome: done });
    AccessibilityInfo.announceForAccessibility(message);
  });
  const undo =
    outcome &&
    ((): void => {
      setLast(null);
      void takeBack(outcome);
    });
  return [last && { message: last.message, undo }, note];
}
