import * as v from 'valibot';

import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import type { BreakKind } from '@/domain/habits/history';
import { periodAt } from '@/domain/habits/periods';
import { refuseField } from '@/domain/refusal';
import { dayRule, validate } from '@/domain/validation';

import { historyOf } from './histories';
import { endBreak, openBreak } from './open-breaks';
import { editableHabit } from './ticks';

/** Skips the day, week or month that holds `day`. */
export async function skipHabit(change: Change, habitId: string, day: Day): Promise<void> {
  const habit = await editableHabit(change, habitId);
  validate(v.object({ day: dayRule }), { day });
  const { from, to } = periodAt(await historyOf(change, habit, day), toEpochDay(day));
  await openBreak(change, habitId, 'skip', fromEpochDay(from), fromEpochDay(to));
}

export async function unskipHabit(change: Change, habitId: string, day: Day): Promise<void> {
  await editableHabit(change, habitId);
  const skips = await change.rows('habit_breaks', {
    where: "habit_id = ? and kind = 'skip' and to_day >= ? and from_day <= ?",
    args: [habitId, day, day],
  });
  for (const skip of skips) {
    change.discard('habit_breaks', skip);
  }
}

export interface Pause {
  fromDay: Day;
  /** Null until it is resumed. */
  toDay: Day | null;
}

/** `withAll` is for Pause all, which lies over a habit's own pauses and leaves them as they are. */
export async function pauseHabits(
  change: Change,
  habitIds: string[],
  pause: Pause,
  withAll = false,
): Promise<void> {
  const { fromDay, toDay } = validate(
    v.object({ fromDay: dayRule, toDay: v.nullable(dayRule) }),
    pause,
  );
  if (toDay !== null && toDay < fromDay) {
    refuseField('toDay', { code: 'endBeforeStart' });
  }
  for (const habitId of habitIds) {
    await editableHabit(change, habitId);
    const id = `${habitId}.${withAll ? 'all' : 'pause'}.${fromDay}`;
    await change.put('habit_breaks', id, { habitId, kind: 'pause', fromDay, toDay, withAll });
  }
}

async function lastingBreaks(
  db: Reader,
  habitIds: string[],
  kind: BreakKind,
): Promise<Row<'habit_breaks'>[]> {
  const lasting = await db.rows('habit_breaks', {
    where: `habit_id ${IN_LIST} and kind = ? and (to_day is null or to_day >= ?)`,
    args: [JSON.stringify(habitIds), kind, db.today],
  });
  return lasting.filter(({ fromDay }) => kind !== 'pause' || fromDay <= db.today);
}

/** Makes today an ordinary day again. Pauses that are still to come stay. */
export async function resumeHabits(
  change: Change,
  habitIds: string[],
  kind: BreakKind = 'pause',
): Promise<void> {
  for (const row of await lastingBreaks(change, habitIds, kind)) {
    endBreak(change, row);
  }
}

/** Whether Pause all still holds any of these habits. */
export async function isPausedWithAll(db: Reader, habitIds: string[]): Promise<boolean> {
  return (await lastingBreaks(db, habitIds, 'pause')).some(({ withAll }) => withAll);
}

/** Ends what Pause all began, on habits archived since too. Where it began nothing, ends their own. */
export async function resumeAllHabits(change: Change, habitIds: string[]): Promise<void> {
  if (!(await isPausedWithAll(change, habitIds))) {
    return resumeHabits(change, habitIds);
  }
  const everyId = (await change.rows('habits')).map(({ id }) => id);
  const lasting = await lastingBreaks(change, everyId, 'pause');
  for (const row of lasting.filter(({ withAll }) => withAll)) {
    endBreak(change, row);
  }
}

export async function removePause(change: Change, id: string): Promise<void> {
  await editableHabit(change, (await change.remove('habit_breaks', id)).habitId);
}
