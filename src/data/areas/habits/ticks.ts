import * as v from 'valibot';

import { requireEditable } from '@/data/areas/plans/limits';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, toEpochDay } from '@/domain/calendar/days';
import { totalAfterUntick, usualQuantity } from '@/domain/habits/days';
import { type History, totalOn, withTick } from '@/domain/habits/history';
import { type Period, periodAt } from '@/domain/habits/periods';
import { quantityRule, roundQuantity } from '@/domain/habits/schedule';
import { currentStreak } from '@/domain/habits/streaks';
import { refuseField, refuseFutureDay } from '@/domain/refusal';
import { dayRule, integerRule, type Rule, validate } from '@/domain/validation';
import { XP } from '@/domain/xp/awards';

import { type Habit, habitAsOn, historyOf } from './histories';
import { answerLink, dismissLink, type LinkVerdict, linkVerdict } from './links';
import { payIfMet, unpaidSource } from './xp';

const MAX_TIMES_AT_ONCE = 1000;

export interface TickResult {
  /** What the tick adds. Zero when the day was done already. */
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

/** A habit on one day, of the kind, in the unit and under the link that it had then. */
interface HabitOnDay {
  habit: Habit;
  history: History;
  day: Day;
  period: Period;
  total: number;
  verdict: LinkVerdict;
}

async function onDay(db: Reader, stored: Habit, day: Day): Promise<HabitOnDay> {
  checkPastDay(db, day);
  const history = await historyOf(db, stored);
  const habit = habitAsOn({ habit: stored, history }, day);
  const verdict = habit.unit === null ? await linkVerdict(db, habit.id, day) : 'unlinked';
  const at = toEpochDay(day);
  return {
    habit,
    history,
    day,
    period: periodAt(history, at),
    total: totalOn(history, at),
    verdict,
  };
}

/** Saying "did my gym" after logging the workout, or "meditated" twice, is the same event. */
function quantityToAdd(
  { habit, period, total, verdict }: HabitOnDay,
  asked: number | null,
): number {
  const isOnce = habit.unit === null && (asked ?? 1) === 1;
  if (verdict !== 'unlinked') {
    return total > 0 || verdict === 'spent' ? 0 : 1;
  }
  return asked === null || isOnce
    ? usualQuantity(habit, period, total)
    : checkQuantity(habit, asked);
}

function planTick(
  db: Reader,
  { habit, history, day, period }: HabitOnDay,
  quantity: number,
): { result: TickResult; after: History } {
  const after = withTick(history, toEpochDay(day), quantity);
  const { count, target, met } = periodAt(after, toEpochDay(day));
  const streak = currentStreak(after, toEpochDay(db.today)).length;
  const justMet = met && !period.met && !habit.isLimit;
  return { after, result: { quantity, count, target, met, justMet, streak } };
}

/** What `tickHabit` would do, and the XP it would earn. Null if the habit is gone. */
export async function previewTick(
  db: Reader,
  habitId: string,
  day: Day = db.today,
  quantity: number | null = null,
): Promise<(TickResult & { xp: number; wasSpent: boolean }) | null> {
  const habit = await db.find('habits', habitId);
  if (!habit || day > db.today) {
    return null;
  }
  const state = await onDay(db, habit, day);
  const asked = v.is(ruleFor(state.habit), quantity) ? quantity : null;
  const { result, after } = planTick(db, state, quantityToAdd(state, asked));
  const earns = result.justMet && (await unpaidSource(db, habitId, after, day));
  return { ...result, xp: earns ? XP.habit : 0, wasSpent: state.verdict === 'spent' };
}

/** Writes a tick that stands for the whole day. Its id is fixed, so two devices make it once. */
export async function putDaysTick(
  change: Change,
  habitId: string,
  day: Day,
  quantity: number,
): Promise<void> {
  const tick = { habitId, day, quantity, source: 'manual' } as const;
  await change.put('habit_ticks', `${habitId}.${day}`, tick);
}

/** Glasses of water add up between devices, while "done for today" is said only once. */
function meansTheDay({ habit, period, total }: HabitOnDay, asked: number | null): boolean {
  const isDaily = period.frequency === 'daily';
  const isWhole =
    habit.unit === null ? !isDaily || period.target === 1 : habit.step === null && asked === null;
  return total === 0 && isWhole && !habit.isLimit;
}

/**
 * Adds one tick. Without a quantity it is one time, the habit's step, or the rest of the day's
 * target. `tickId` is for an amount that two devices may both add.
 */
export async function tickHabit(
  change: Change,
  habitId: string,
  day: Day = change.today,
  quantity: number | null = null,
  tickId?: string,
): Promise<TickResult> {
  const state = await onDay(change, await editableHabit(change, habitId), day);
  if (state.verdict === 'spent' && state.total === 0) {
    refuseField('day', { code: 'spentThatDay' });
  }
  const { result, after } = planTick(change, state, quantityToAdd(state, quantity));
  if (result.quantity === 0) {
    return result;
  }
  if (state.verdict === 'holds') {
    // The tick stays the link's, so that it goes if the workout does or an expense turns up.
    await answerLink(change, habitId, [day], true);
    return result;
  }
  if (meansTheDay(state, quantity)) {
    await putDaysTick(change, habitId, day, result.quantity);
  } else {
    const tick = { habitId, day, quantity: result.quantity, source: 'manual' } as const;
    await change.put('habit_ticks', tickId ?? change.newId(), tick);
  }
  if (result.justMet) {
    await payIfMet(change, habitId, after, day);
  }
  return result;
}

function ticksOn(db: Reader, { habit, day }: HabitOnDay): Promise<Row<'habit_ticks'>[]> {
  return db.rows('habit_ticks', {
    where: 'habit_id = ? and day = ?',
    args: [habit.id, day],
    orderBy: 'created_at desc, id',
  });
}

/** Takes back the day's latest ticks until `wanted` is left. */
async function takeBackTo(change: Change, state: HabitOnDay, wanted: number): Promise<void> {
  let excess = roundQuantity(state.total - wanted);
  for (const tick of await ticksOn(change, state)) {
    if (excess >= tick.quantity) {
      change.discard('habit_ticks', tick);
    } else if (excess > 0) {
      change.patch('habit_ticks', tick, { quantity: tick.quantity - excess });
    }
    excess = roundQuantity(excess - tick.quantity);
  }
  if (wanted === 0 && state.total > 0) {
    await dismissLink(change, state.habit.id, state.day);
  }
}

/** Makes a day hold this total, as one tick in place of those that it had. Zero clears it. */
export async function setHabitTotal(
  change: Change,
  habitId: string,
  day: Day,
  total: number,
): Promise<void> {
  const state = await onDay(change, await editableHabit(change, habitId), day);
  const wanted = total === 0 ? 0 : checkQuantity(state.habit, total);
  if (wanted === 0 || wanted === state.total) {
    await takeBackTo(change, state, wanted);
  } else if (state.verdict !== 'unlinked' && state.total === 0) {
    await tickHabit(change, habitId, day);
  } else {
    for (const tick of await ticksOn(change, state)) {
      change.discard('habit_ticks', tick);
    }
    await putDaysTick(change, habitId, day, wanted);
    const { result, after } = planTick(change, state, wanted - state.total);
    if (result.justMet) {
      await payIfMet(change, habitId, after, day);
    }
  }
}

/**
 * Takes back `quantity` or, without it, one step: a time, the habit's step, all of an amount that
 * was typed, or the day of a habit that is done so many times a week or month.
 */
export async function untickHabit(
  change: Change,
  habitId: string,
  day: Day = change.today,
  quantity: number | null = null,
): Promise<void> {
  const state = await onDay(change, await editableHabit(change, habitId), day);
  const { habit, period, total } = state;
  const left = quantity === null ? totalAfterUntick(habit, period, total) : total - quantity;
  await takeBackTo(change, state, Math.max(0, roundQuantity(left)));
}
