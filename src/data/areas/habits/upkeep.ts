import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import {
  addDays,
  type Day,
  type DayRange,
  earlierOf,
  FIRST_DAY,
  laterOf,
} from '@/domain/calendar/days';

import { keepFormerWeekStart } from './former-terms';
import { activeHabits, track } from './histories';
import { everLimits, settleLimit, settleLimits } from './limit-xp';
import { relinkHabits } from './links';
import { lastOpenedDay, pauseReadOnlyHabits } from './open-breaks';
import { payIfMet, takeBackUnmet } from './xp';

/** How long another device may have kept a slip to itself, and still cost its period's XP. */
const LATE_SLIP_DAYS = 31;

function widen(range: DayRange | undefined, day: Day): DayRange {
  const { from, to } = range ?? { from: day, to: day };
  return { from: earlierOf(day, from), to: laterOf(day, to) };
}

type Dated = 'workouts' | 'transactions' | 'habit_ticks' | 'habit_link_answers';

function daysWritten(change: Change, table: Dated): DayRange | undefined {
  let range: DayRange | undefined;
  for (const { before, after } of change.written(table)) {
    for (const row of [before, after]) {
      range = row?.deletedAt === null ? widen(range, row.day) : range;
    }
  }
  return range;
}

function worth(tick: Row<'habit_ticks'> | null): number {
  return tick?.deletedAt === null ? tick.quantity : 0;
}

/** Covers every way a tick can go, a slip come, or a limit's past day be excused. */
async function settleChangedDays(change: Change): Promise<void> {
  const [lost, changed] = [new Map<string, DayRange>(), new Map<string, DayRange>()];
  for (const { before, after } of change.written('habit_ticks')) {
    changed.set(after.habitId, widen(changed.get(after.habitId), after.day));
    if (worth(after) < worth(before)) {
      lost.set(after.habitId, widen(lost.get(after.habitId), after.day));
    }
  }
  for (const { before, after } of change.written('habit_breaks')) {
    for (const { habitId, kind, fromDay, toDay } of before ? [before, after] : [after]) {
      if ((kind === 'skip' || kind === 'pause') && fromDay < change.today) {
        const last = earlierOf(toDay ?? change.today, change.today);
        changed.set(habitId, widen(widen(changed.get(habitId), fromDay), last));
      }
    }
  }
  const limits = changed.size > 0 ? await everLimits(change) : [];
  for (const [habitId, days] of changed) {
    const [habit, lostDays] = [await change.find('habits', habitId), lost.get(habitId)];
    if (habit && limits.some(({ id }) => id === habitId)) {
      await settleLimit(change, habit, days);
    } else if (habit && lostDays) {
      await takeBackUnmet(change, habit, lostDays);
    }
  }
}

/** The follow-up that keeps read-only pauses, linked ticks and habit XP in step with an action. */
export async function keepHabitsInStep(change: Change): Promise<void> {
  await keepFormerWeekStart(change);
  // A plan can change between two openings, so a tick looks at it too.
  const mayChangeAccess = ['habits', 'habit_ticks', 'settings'] as const;
  if (mayChangeAccess.some((table) => change.journal.has(table))) {
    await pauseReadOnlyHabits(change);
  }
  for (const table of ['habit_ticks', 'habit_link_answers'] as const) {
    const days = daysWritten(change, table);
    const ids = new Set(change.written(table).map(({ after }) => after.habitId));
    if (days) {
      await relinkHabits(change, days, { only: ({ id }) => ids.has(id) });
    }
  }
  for (const [table, link] of [
    ['workouts', 'workout'],
    ['transactions', 'noSpend'],
  ] as const) {
    const days = daysWritten(change, table);
    if (days) {
      await relinkHabits(change, days, { link });
    }
  }
  await settleChangedDays(change);
}

/** Runs before the day's missions are made, which both mark the day as opened and count habits. */
export async function startHabitsDay(change: Change): Promise<void> {
  await pauseReadOnlyHabits(change);
  const from = addDays(await lastOpenedDay(change), -1);
  await relinkHabits(change, { from, to: change.today });
  await settleLimits(change);
}

/**
 * Works everything out again from the records. After a sync, `earn` pays the periods that two
 * devices met between them; a restore earns nothing.
 */
export async function recomputeHabits(change: Change, { earn }: { earn: boolean }): Promise<void> {
  const { today } = change;
  await pauseReadOnlyHabits(change);
  await relinkHabits(change, { from: FIRST_DAY, to: today }, { earn });
  if (!earn) {
    return;
  }
  const recent = { from: addDays(today, -1), to: today };
  await settleLimits(change, addDays(today, -LATE_SLIP_DAYS));
  const ticked = (await activeHabits(change)).filter(({ isLimit }) => !isLimit);
  for (const { habit, history } of await track(change, ticked, recent.from)) {
    const days = await change.all<{ day: Day }>(
      `select distinct day from habit_ticks
       where habit_id = ? and day between ? and ? and deleted_at is null and source = 'manual'`,
      [habit.id, recent.from, recent.to],
    );
    for (const { day } of days) {
      await payIfMet(change, habit.id, history, day);
    }
    await takeBackUnmet(change, habit, recent);
  }
}
