import { habitScores } from '@/data/areas/habits/figures';
import { IS_LOGGED } from '@/data/areas/money/ledger-tables';
import { type Category, listCategories } from '@/data/areas/money/lists';
import { type PeriodTotals, totalsWithin } from '@/data/areas/money/sums/category-totals';
import { type TaskCounts, taskCounts } from '@/data/areas/tasks/queries';
import { type TrainingTotals, trainingTotals } from '@/data/areas/workouts/totals';
import { xpWithin } from '@/data/areas/xp/totals';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  type DayRange,
  daysBetween,
  earlierOf,
  weekOf,
} from '@/domain/calendar/days';
import { firstVisibleDay } from '@/domain/plans/limits';

export interface WeekFigures extends DayRange {
  money: PeriodTotals;
  /** Without an expense other than its bills, low spending says nothing about the week. */
  hasSpendingLogged: boolean;
  habits: Awaited<ReturnType<typeof habitScores>>;
  tasks: TaskCounts;
  training: TrainingTotals;
  xp: number;
}

export interface WeekReview {
  week: WeekFigures;
  /** The week before, cut to as many days when the reviewed week is still under way. */
  before: WeekFigures;
  categories: Category[];
}

export async function isSpendingLogged(db: Reader, { from, to }: DayRange): Promise<boolean> {
  const sql = `select exists (select 1 from transactions where deleted_at is null
    and day between ? and ? and type = 'expense' and ${IS_LOGGED})`;
  return (await db.number(sql, [from, to])) === 1;
}

async function figuresOf(db: Reader, range: DayRange): Promise<WeekFigures> {
  const [money, hasSpendingLogged, habits, tasks, training, xp] = await Promise.all([
    totalsWithin(db, range),
    isSpendingLogged(db, range),
    habitScores(db, range),
    taskCounts(db, range),
    trainingTotals(db, range),
    xpWithin(db, range),
  ]);
  return { ...range, money, hasSpendingLogged, habits, tasks, training, xp };
}

/** The week that holds `day`. Null where the plan hides any of it or of the week before. */
export async function weekReview(db: Reader, day: Day): Promise<WeekReview | null> {
  const { from, to: lastDay } = weekOf(earlierOf(day, db.today), db.settings.weekStart);
  const to = earlierOf(lastDay, db.today);
  const earlierFrom = addDays(from, -7);
  if (earlierFrom < firstVisibleDay(db.plan, db.today)) {
    return null;
  }
  const [week, before, categories] = await Promise.all([
    figuresOf(db, { from, to }),
    figuresOf(db, { from: earlierFrom, to: addDays(earlierFrom, daysBetween(from, to)) }),
    listCategories(db),
  ]);
  return { week, before, categories };
}
