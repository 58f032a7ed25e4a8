import { track } from '@/data/areas/habits/histories';
import { listCategories } from '@/data/areas/money/lists';
import { totalsOver } from '@/data/areas/money/sums/category-totals';
import { workoutDays } from '@/data/areas/workouts/totals';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  type DayRange,
  daysOf,
  earlierOf,
  toEpochDay,
} from '@/domain/calendar/days';
import { type DayState, habitMarks } from '@/domain/habits/days';
import { isUsed } from '@/domain/home-layout';
import { findPattern, type Pattern, PATTERN_DAYS, type Series } from '@/domain/patterns/patterns';

/** Each further one makes a true pattern harder to tell from luck. */
const MOST_HABITS = 12;
const MOST_CATEGORIES = 6;

const KEPT: Partial<Record<DayState, number>> = { done: 1, partial: 0, empty: 0, slip: 0 };

/** The days before an area was first used say nothing about it. */
function fromFirstUse(
  values: (number | null)[],
  first = values.findIndex(Boolean),
): Series['values'] {
  return values.map((value, at) => (first >= 0 && at >= first ? value : null));
}

async function trainingSeries(db: Reader, range: DayRange): Promise<Series[]> {
  const trained = new Set(await workoutDays(db, range));
  const values = fromFirstUse(daysOf(range).map((day) => Number(trained.has(day))));
  return [{ kind: 'training', name: '', values }];
}

async function taskSeries(db: Reader, range: DayRange): Promise<Series[]> {
  const rows = await db.many<{ day: Day; count: number }>(
    ['day', 'count'],
    `select completed_on as day, count(*) as count from tasks where deleted_at is null
      and completed_on between ? and ? and parent_id is null and not arrived_done group by 1`,
    [range.from, range.to],
  );
  const counts = new Map(rows.map(({ day, count }) => [day, count]));
  const values = fromFirstUse(daysOf(range).map((day) => counts.get(day) ?? 0));
  return [{ kind: 'tasks', name: '', values }];
}

/** A habit that ticks itself goes with what ticks it, which is no news. */
async function habitSeries(db: Reader, range: DayRange): Promise<Series[]> {
  const habits = await db.rows('habits', {
    where: `not archived and link is null and id not in
      (select habit_id from habit_former_links where deleted_at is null and before_day > ?)`,
    args: [range.from],
    orderBy: 'position, created_at, id',
    limit: MOST_HABITS,
  });
  return (await track(db, habits, range.from)).map(({ habit, history }) => {
    // A limit is kept by a day on which nothing is logged, so it is compared by what was had.
    const values = habitMarks(history, range).map(({ state, total, isLimit }) =>
      isLimit === habit.isLimit && KEPT[state] !== undefined
        ? isLimit
          ? Number(total > 0)
          : KEPT[state]
        : null,
    );
    const first = Math.max(0, history.start - toEpochDay(range.from));
    return {
      kind: habit.isLimit ? 'limit' : 'habit',
      name: habit.name,
      values: fromFirstUse(values, first),
    };
  });
}

/** The categories that are spent on most often. A day with an amount that has no rate says nothing. */
async function spendingSeries(db: Reader, range: DayRange): Promise<Series[]> {
  const categories = (await listCategories(db)).filter(({ kind }) => kind === 'expense');
  const totals = await totalsOver(
    db,
    daysOf(range).map((day) => ({ from: day, to: day })),
    { categoryIds: categories.map(({ id }) => id) },
  );
  const first = totals.findIndex((day) => day.categories.length > 0);
  const frequency = ({ values }: Series): number => values.filter(Boolean).length;
  return categories
    .map(({ id, name }): Series => {
      const values = totals
        .map((day) => day.categories.find(({ categoryId }) => categoryId === id))
        .map((total) => (total?.notConverted.length ? null : (total?.amount ?? 0)));
      return { kind: 'spending', name, values: fromFirstUse(values, first) };
    })
    .sort((one, other) => frequency(other) - frequency(one))
    .slice(0, MOST_CATEGORIES);
}

const SOURCES = [
  ['workouts', trainingSeries],
  ['habits', habitSeries],
  ['money', spendingSeries],
  ['tasks', taskSeries],
] as const;

/** The clearest pattern in the nine months of closed days up to `day`. Spending is in the base currency. */
export async function patternUpTo(db: Reader, day: Day): Promise<(Pattern & DayRange) | null> {
  const to = earlierOf(day, addDays(db.today, -1));
  const range = { from: addDays(to, 1 - PATTERN_DAYS), to };
  const used = SOURCES.filter(([area]) => isUsed(db.settings, area));
  const pattern = findPattern((await Promise.all(used.map(([, read]) => read(db, range)))).flat());
  if (!pattern) {
    return null;
  }
  const { factor, outcome } = pattern;
  const first = factor.values.findIndex(
    (value, at) => value !== null && outcome.values[at] !== null,
  );
  return { ...pattern, from: addDays(range.from, first), to };
}
