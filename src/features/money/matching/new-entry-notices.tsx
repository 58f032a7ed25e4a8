import type { ReactNode } from 'react';

import type { TransactionInput } from '@/data/areas/money/ledger/transaction-values';
import type { Account } from '@/data/areas/money/lists';
import { entryMatches, type MatchAnswers } from '@/data/areas/money/matching/new-payment';
import { useLive } from '@/data/engine/live/live';

import { CashQuestion } from './cash-question';
import { isAccepted, MatchNotices } from './match-notices';

interface NewEntryNoticesProps {
  input: TransactionInput;
  accounts: Account[];
  answers: MatchAnswers;
  onChange: (answers: MatchAnswers) => void;
}

/** For the form of a new entry: what it would be matched with, and whether cash covers it. */
export function NewEntryNotices({ input, ...answering }: NewEntryNoticesProps): ReactNode {
  const priced = input.amount > 0 ? input : null;
  const matches = useLive(entryMatches, priced) ?? [];
  const isMatched = matches.some((match) => isAccepted(match, answering.answers));
  return (
    <>
      <MatchNotices {...answering} matches={matches} />
      <CashQuestion input={isMatched ? null : priced} accounts={answering.accounts} />
    </>
  );
}
