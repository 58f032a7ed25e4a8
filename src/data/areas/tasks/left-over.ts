import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import { LAST, plannerDayOf } from '@/domain/tasks/order';

import { billEntries } from './bills';
import { type BillEntry, type TaskEntry, taskPage } from './entries';
import { FIRST_DAY_SQL, OPEN, PLANNER_DAY_SQL, TOP_LEVEL } from './tables';

export interface Pile {
  count: number;
  /** The most pressing. */
  first: TaskEntry | null;
}

export interface LeftOver {
  /** Tasks that the planner shows on a day that has passed. */
  late: Pile;
  undated: Pile;
  lateBills: BillEntry[];
}

/** What planning a week walks through, less the tasks that were `passed` over or just `shelved`. */
export async function leftOver(db: Reader, passed: string[], shelved: string[]): Promise<LeftOver> {
  const { today } = db;

  async function pileOf(leftOut: string[], condition: string, ...given: string[]): Promise<Pile> {
    const where = `${OPEN} and ${condition} and not id ${IN_LIST}`;
    const args = [...given, JSON.stringify(leftOut)];
    const [count, { entries }] = await Promise.all([
      db.number(`select count(*) from tasks where ${where}`, args),
      taskPage(db, { where, args, orderBy: `priority, ${FIRST_DAY_SQL}, position`, limit: 1 }),
    ]);
    return { count, first: entries[0] ?? null };
  }

  const [late, undated, bills] = await Promise.all([
    pileOf(passed, `${FIRST_DAY_SQL} < ? and +${PLANNER_DAY_SQL} < ?`, today, today),
    pileOf([...passed, ...shelved], `${FIRST_DAY_SQL} is null and ${TOP_LEVEL}`),
    billEntries(db, today),
  ]);
  const lateBills = bills.filter(
    (bill) => !bill.completedOn && (plannerDayOf(bill) ?? LAST) < today,
  );
  return { late, undated, lateBills };
}
