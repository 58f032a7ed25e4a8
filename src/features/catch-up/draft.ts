import type { CatchUpAnswers, TypedBalance } from '@/data/areas/catch-up/actions';
import type { SpendingAccount } from '@/data/areas/catch-up/money';
import type { Day } from '@/domain/calendar/days';
import type { NumberMarks } from '@/domain/decimal';
import type { Problems } from '@/domain/problems';

import { parseBalance } from '../money';

export interface BalanceDraft {
  text: string;
  countsAsSpending: boolean;
}

export interface CatchUpDraft {
  paidBillIds: string[];
  /** By account id. */
  balances: Record<string, BalanceDraft>;
  habits: 'pause' | 'fill' | 'leave';
  /** By habit id. */
  doneDays: Record<string, Day[]>;
  tasks: 'spread' | 'oneByOne';
}

export const UNANSWERED: CatchUpDraft = {
  paidBillIds: [],
  balances: {},
  habits: 'pause',
  doneDays: {},
  tasks: 'spread',
};

export function balanceDraftOf(draft: CatchUpDraft, account: SpendingAccount): BalanceDraft {
  return draft.balances[account.id] ?? { text: '', countsAsSpending: account.wasGivenBalance };
}

/** The answers, and by account id whatever is wrong with a typed balance. */
export function readDraft(
  draft: CatchUpDraft,
  accounts: SpendingAccount[],
  marks: NumberMarks,
): { answers: CatchUpAnswers; problems: Problems } {
  const balances: TypedBalance[] = [];
  const problems: Problems = {};
  for (const account of accounts) {
    const { text, countsAsSpending } = balanceDraftOf(draft, account);
    const typed = text.trim() ? parseBalance(text, account, marks) : null;
    if (typed?.ok) {
      balances.push({ accountId: account.id, balance: typed.value, countsAsSpending });
    } else if (typed) {
      problems[account.id] = typed.problem;
    }
  }
  const answers = {
    paidBillIds: draft.paidBillIds,
    balances,
    doneDays: draft.habits === 'fill' ? draft.doneDays : {},
    leavesHabits: draft.habits === 'leave',
    leavesTasks: draft.tasks === 'oneByOne',
  };
  return { answers, problems };
}
