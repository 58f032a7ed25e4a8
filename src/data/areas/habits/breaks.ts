import * as v from 'valibot';

import { IN_LIST } from '@/data/engine/database/lists';
import type { Change } from '@/data/engine/store/change';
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

export async function pauseHabits(change: Change, habitIds: string[], pause: Pause): Promise<void> {
  const { fromDay, toDay } = validate(
    v.object({ fromDay: dayRule, toDay: v.nullable(dayRule) }),
    pause,
  );
  if (toDay !== null && toDay < fromDay) {
    refuseField('toDay', { code: 'endBeforeStart' });
  }
  for (const habitId of habitIds) {
    await editableHabit(change, habitId);
    await openBreak(change, habitId, 'pause', fromDay, toDay);
  }
}

/** Makes today an ordinary day again. Pauses that are still to come stay. */
export async function resumeHabits(
  change: Change,
  habitIds: string[],
  kind: BreakKind = 'pause',
): Promise<void> {
  const lasting = await change.rows('habit_breaks', {
    where: `habit_id ${IN_LIST} and kind = ? and (to_day is null or to_day >= ?)`,
    args: [JSON.stringify(habitIds), kind, change.today],
  });
  for (const row of lasting.filter(({ fromDay }) => kind !== 'pause' || fromDay <= change.today)) {
    endBreak(change, row);
  }
}

export async function removePause(change: Change, id: string): Promise<void> {
  await editableHabit(change, (await change.remove('habit_breaks', id)).habitId);
}
