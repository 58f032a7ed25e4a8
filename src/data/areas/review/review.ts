import { type TaskCounts, taskCounts } from '@/data/areas/tasks/queries';
import { type Best, bestsWithin } from '@/data/areas/workouts/new-bests';
import { type TrainingTotals, trainingTotals } from '@/data/areas/workouts/totals';
import { xpWithin } from '@/data/areas/xp/totals';
import type { Reader } from '@/data/engine/store/reader';
import { type DayRange, earlierOf } from '@/domain/calendar/days';
import { isUsed } from '@/domain/home-layout';
import { firstVisibleDay } from '@/domain/plans/limits';
import { headlineOf, type Remark } from '@/domain/review/headline';
import { slicesOf, type Span, spanAt } from '@/domain/review/spans';

import { type HabitReview, habitsReview } from './habits';
import { type MoneyReview, moneyReview } from './money';

const NO_HABITS = { habits: [], met: 0, due: 0 };

/** The parts of areas that the user has hidden are null or empty. */
export interface Review extends DayRange {
  span: Span;
  slices: DayRange[];
  headline: Remark[];
  money: MoneyReview | null;
  habits: HabitReview[];
  /** The share of the habits' periods that was met. Null if none was due. */
  habitsKept: number | null;
  tasks: TaskCounts | null;
  training: TrainingTotals | null;
  bests: Best[];
  xp: number;
}

/** The span `offset` from the current one. Null where the plan hides its first day. */
export async function review(db: Reader, span: Span, offset: number): Promise<Review | null> {
  const whole = spanAt(span, db.today, db.settings, offset);
  if (whole.from < firstVisibleDay(db.plan, db.today)) {
    return null;
  }
  const passed = { from: whole.from, to: earlierOf(whole.to, db.today) };
  const slices = slicesOf(span, whole);
  const trains = isUsed(db.settings, 'workouts');
  const [money, { habits, met, due }, tasks, training, bests, xp] = await Promise.all([
    isUsed(db.settings, 'money') ? moneyReview(db, span, whole) : null,
    isUsed(db.settings, 'habits') ? habitsReview(db, passed, slices) : NO_HABITS,
    isUsed(db.settings, 'tasks') ? taskCounts(db, passed) : null,
    trains ? trainingTotals(db, passed) : null,
    trains ? bestsWithin(db, passed) : [],
    isUsed(db.settings, 'xp') ? xpWithin(db, passed) : 0,
  ]);
  const headline = headlineOf({
    workouts: training?.workouts ?? 0,
    tasksDone: tasks?.done ?? 0,
    habits: {
      met,
      due,
      unmet: habits.filter((habit) => habit.due === 0 && !habit.progress?.isLimit).length,
      ticked: habits.filter(({ fills }) => fills.some(Boolean)).length,
    },
    spent: money?.isLogged ? money.spending.amount : null,
    usuallySpent: money?.usual ?? null,
  });
  const habitsKept = due > 0 ? met / due : null;
  return {
    ...whole,
    span,
    slices,
    headline,
    money,
    habits,
    habitsKept,
    tasks,
    training,
    bests,
    xp,
  };
}
