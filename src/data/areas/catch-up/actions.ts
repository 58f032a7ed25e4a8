import { setBillPaid } from '@/data/areas/money/bills';
import { setBalance } from '@/data/areas/money/stated/actions';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';

import { recentAbsence } from './absence';
import { closeHabitGaps } from './habits';
import { dueBills } from './money';
import { spreadOldTasks } from './tasks';

export interface TypedBalance {
  accountId: string;
  /** Signed. */
  balance: Minor;
  countsAsSpending: boolean;
}

/** Left out, each claims nothing: no bill is paid, no balance stated and no day ticked. */
export interface CatchUpAnswers {
  paidBillIds?: string[];
  balances?: TypedBalance[];
  /** By habit id. The other days away are paused. */
  doneDays?: Record<string, Day[]>;
  leavesHabits?: boolean;
  leavesTasks?: boolean;
}

async function noteAnswer(change: Change, skipped: boolean): Promise<void> {
  const day = change.today;
  await change.put('catch_ups', `${skipped ? 'skipped' : 'caught-up'}.${day}`, { day, skipped });
}

/** Settles what is still open now, which may be less than the screen showed. */
export async function catchUp(change: Change, answers: CatchUpAnswers = {}): Promise<void> {
  const { paidBillIds = [], balances = [], doneDays = {}, leavesHabits, leavesTasks } = answers;
  const absence = await recentAbsence(change);
  // Bills go first, so that a stated balance holds today's too.
  for (const { id } of await dueBills(change)) {
    if (paidBillIds.includes(id)) {
      await setBillPaid(change, id, true);
    }
  }
  for (const { accountId, balance, countsAsSpending } of balances) {
    await setBalance(change, accountId, balance, { countsAsSpending });
  }
  if (absence && !leavesHabits) {
    await closeHabitGaps(change, absence, doneDays);
  }
  if (!leavesTasks) {
    await spreadOldTasks(change);
  }
  await noteAnswer(change, false);
}

export function skipCatchUp(change: Change): Promise<void> {
  return noteAnswer(change, true);
}
