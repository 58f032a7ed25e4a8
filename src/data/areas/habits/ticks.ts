import * as v from 'valibot';

import { requireEditable } from '@/data/areas/plans/limits';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, toEpochDay } from '@/domain/calendar/days';
import { totalAfterUntick, usualQuantity } from '@/domain/habits/days';
import { type History, totalOn, withTick } from '@/domain/habits/history';
import { periodAt } from '@/domain/habits/periods';
import { quantityRule, roundQuantity } from '@/domain/habits/schedule';
import { currentStreak } from '@/domain/habits/streaks';
import { refuseField, refuseFutureDay } from '@/domain/refusal';
import { dayRule, integerRule, type Rule, validate } from '@/domain/validation';
import { XP } from '@/domain/xp/awards';

import { type Habit, historyOf } from './histories';
import { dismissLink } from './links';
import { payIfMet, unpaidSource } from './xp';

const MAX_TIMES_AT_ONCE = 1000;

export interface TickResult {
  /** What the tick adds. Zero when a link has ticked that day already. */
  quantity: number;
  /** The period's count after the tick. */
  count: number;
  target: number;
  met: boolean;
  /** This tick is the one that met the period. */
  justMet: boolean;
  streak: number;
}

/** The habit, unless it is gone, archived or read-only. */
export async function editableHabit(db: Reader, id: string): Promise<Habit> {
  const habit = await db.get('habits', id, 'habitId');
  if (habit.archived) {
    refuseField('habitId', { code: 'missingRecord' });
  }
  await requireEditable(db, 'habits', id);
  return habit;
}

function checkPastDay(db: Reader, day: Day): void {
  validate(v.object({ day: dayRule }), { day });
  refuseFutureDay(day, db.today);
}

function ruleFor(habit: Habit): Rule<number> {
  return habit.unit === null ? integerRule(1, MAX_TIMES_AT_ONCE) : quantityRule;
}

function checkQuantity(habit: Habit, quantity: number): number {
  return validate(v.object({ quantity: ruleFor(habit) }), { quantity }).quantity;
}

async function planTick(
  db: Reader,
  habit: Habit,
  day: Day,
  asked: number | null,
): Promise<{ result: TickResult; after: History }> {
  checkPastDay(db, day);
  const at = toEpochDay(day);
  const history = await historyOf(db, habit);
  const before = periodAt(history, at);
  // Saying "did my gym" after logging the workout is the same event, not a second one.
  const counted = habit.link !== null && totalOn(history, at) > 0;
  const quantity = counted ? 0 : checkQuantity(habit, asked ?? usualQuantity(habit, before));
  const after = withTick(history, at, quantity);
  const { count, target, met } = periodAt(after, at);
  const streak = currentStreak(after, toEpochDay(db.today)).length;
  return { after, result: { quantity, count, target, met, justMet: met && !before.met, streak } };
}

/** What `tickHabit` would do, and the XP it would earn. Null if the habit is gone. */
export async function previewTick(
  db: Reader,
  habitId: string,
  day: Day = db.today,
  quantity: number | null = null,
): Promise<(TickResult & { xp: number }) | null> {
  const habit = await db.find('habits', habitId);
  if (!habit || day > db.today) {
    return null;
  }
  const asked = v.is(ruleFor(habit), quantity) ? quantity : null;
  const { result, after } = await planTick(db, habit, day, asked);
  const earns = result.justMet && (await unpaidSource(db, habitId, after, day));
  return { ...result, xp: earns ? XP.habit : 0 };
}

/** Adds one tick. Without a quantity it is one time, the habit's step, or the rest of the day's target. */
export async function tickHabit(
  change: Change,
  habitId: string,
  day: Day = change.today,
  quantity: number | null = null,
): Promise<TickResult> {
  const habit = await editableHabit(change, habitId);
  const { result, after } = await planTick(change, habit, day, quantity);
  if (result.quantity === 0) {
    return result;
  }
  const at = toEpochDay(day);
  const onceADay =
    habit.unit === null && (periodAt(after, at).frequency !== 'daily' || result.target === 1);
  // Two devices that both mark such a day mean the same tick. Glasses of water add up.
  const id = onceADay && totalOn(after, at) === 1 ? `${habitId}.${day}` : change.newId();
  await change.put('habit_ticks', id, {
    habitId,
    day,
    quantity: result.quantity,
    source: 'manual',
  });
  if (result.justMet) {
    await payIfMet(change, habitId, after, day);
  }
  return result;
}

/** Makes a day hold this total, by adding a tick or taking back the latest ones. Zero clears it. */
export async function setHabitTotal(
  change: Change,
  habitId: string,
  day: Day,
  total: number,
): Promise<void> {
  const habit = await editableHabit(change, habitId);
  checkPastDay(change, day);
  const wanted = total === 0 ? 0 : checkQuantity(habit, total);
  const ticks = await change.rows('habit_ticks', {
    where: 'habit_id = ? and day = ?',
    args: [habitId, day],
    orderBy: 'created_at desc, id',
  });
  let excess = roundQuantity(ticks.reduce((sum, { quantity }) => sum + quantity, 0) - wanted);
  if (excess < 0) {
    await tickHabit(change, habitId, day, -excess);
    return;
  }
  for (const tick of ticks) {
    if (excess >= tick.quantity) {
      change.discard('habit_ticks', tick);
    } else if (excess > 0) {
      change.patch('habit_ticks', tick, { quantity: tick.quantity - excess });
    }
    excess = roundQuantity(excess - tick.quantity);
  }
  if (habit.link && wanted === 0 && ticks.length > 0) {
    await dismissLink(change, habitId, day);
  }
}

/** Takes one step back on that day: one time, one step, or all of an amount that was typed. */
export async function untickHabit(
  change: Change,
  habitId: string,
  day: Day = change.today,
): Promise<void> {
  const habit = await editableHabit(change, habitId);
  checkPastDay(change, day);
  const history = await historyOf(change, habit, day);
  const at = toEpochDay(day);
  const total = totalAfterUntick(habit, periodAt(history, at), totalOn(history, at));
  await setHabitTotal(change, habitId, day, habit.unit === null ? Math.floor(total) : total);
}
