import { useEffect, useState } from 'react';

import {
  type EntryMatch,
  entryMatches,
  type MatchAnswers,
} from '@/data/areas/money/matching/new-payment';
import { useLive } from '@/data/engine/live/live';
import { useLatest } from '@/ui/use-latest';

import { isAccepted } from '../matching/match-notices';
import type { EntryInput, TransactionForm } from './use-entry';

interface Matches {
  matches: EntryMatch[];
  answers: MatchAnswers;
  setAnswers: (answers: MatchAnswers) => void;
  /** The one that saving would make. */
  accepted: EntryMatch | undefined;
}

/** What a new entry would be matched with. It takes that record's category, unless one was chosen. */
export function useMatches(entry: TransactionForm, input: EntryInput | null): Matches {
  const [answers, setAnswers] = useState<MatchAnswers>({});
  const matches = useLive(entryMatches, input) ?? [];
  const accepted = matches.find((match) => isAccepted(match, answers));
  const categoryId = accepted?.other.type === entry.draft.type ? accepted.other.categoryId : null;
  const imply = useLatest((id: string) => entry.setNote(entry.draft.note, id));
  useEffect(() => {
    if (categoryId) {
      imply(categoryId);
    }
  }, [categoryId, imply]);
  return { matches, answers, setAnswers, accepted };
}
