import type { Reader } from '@/data/engine/store/reader';
import type { Absence } from '@/domain/catch-up/absence';

import { recentAbsence, unansweredAbsence } from './absence';
import { type HabitGap, habitGaps } from './habits';
import { type DueBill, dueBills, type SpendingAccount, spendingAccounts } from './money';
import { countOldTasks } from './tasks';

/** All that catching up can settle. */
export interface Backlog {
  absence: Absence | null;
  bills: DueBill[];
  accounts: SpendingAccount[];
  habits: HabitGap[];
  oldTasks: number;
}

export async function loadBacklog(db: Reader): Promise<Backlog> {
  const absence = await recentAbsence(db);
  const [bills, accounts, habits, oldTasks] = await Promise.all([
    dueBills(db),
    spendingAccounts(db),
    absence ? habitGaps(db, absence) : [],
    countOldTasks(db),
  ]);
  return { absence, bills, accounts, habits, oldTasks };
}

export function isEmpty({ bills, accounts, habits, oldTasks }: Backlog): boolean {
  return bills.length + accounts.length + habits.length + oldTasks === 0;
}

/** The absence that Home offers to settle. */
export async function offeredAbsence(db: Reader): Promise<Absence | null> {
  const absence = await unansweredAbsence(db);
  return absence && !isEmpty(await loadBacklog(db)) ? absence : null;
}
