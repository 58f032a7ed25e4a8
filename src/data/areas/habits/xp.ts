import { awardXp, revokeXp } from '@/data/areas/xp/events';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import { type History, totalOn } from '@/domain/habits/history';
import { periodAt, periodKey } from '@/domain/habits/periods';
import { XP, xpEventId } from '@/domain/xp/awards';
import { localDayOf } from '@/platform/clock';

import { type Habit, historyOf, longestPeriod } from './histories';

// A habit's XP event is named after its period and dated by the tick that met it.

function eventsWithin(db: Reader, habitId: string, range: DayRange): Promise<Row<'xp_events'>[]> {
  return db.rows('xp_events', {
    where: "day between ? and ? and reason = 'habit' and instr(id, ?) = 1",
    args: [range.from, range.to, xpEventId('habit', `${habitId}.`)],
  });
}

/** What a period that is met on `day` would be paid as, or null if it earns nothing. */
export async function unpaidSource(
  db: Reader,
  habitId: string,
  history: History,
  day: Day,
): Promise<string | null> {
  const period = periodAt(history, toEpochDay(day));
  if (!period.met) {
    return null;
  }
  const source = `${habitId}.${periodKey(history, toEpochDay(day))}`;
  const event = await db.findEvenDeleted('xp_events', xpEventId('habit', source));
  // An older day earns nothing new, but gets back what unticking it took away.
  const earns = day >= addDays(db.today, -1) || event?.keepsDay;
  if (!earns || event?.deletedAt === null) {
    return null;
  }
  // These days may have been paid under another schedule or week start.
  const range = { from: fromEpochDay(period.countsFrom), to: fromEpochDay(period.to) };
  return (await eventsWithin(db, habitId, range)).length === 0 ? source : null;
}

export async function payIfMet(
  change: Change,
  habitId: string,
  history: History,
  day: Day,
): Promise<void> {
  const source = await unpaidSource(change, habitId, history, day);
  if (source) {
    await awardXp(change, 'habit', source, XP.habit, day);
  }
}

/** Takes back the XP of the periods that a change to these days has left unmet. */
export async function takeBackUnmet(change: Change, habit: Habit, days: DayRange): Promise<void> {
  const reach = longestPeriod(await historyOf(change, habit, change.today));
  const from = addDays(days.from, -reach);
  const events = await eventsWithin(change, habit.id, {
    from,
    to: addDays(days.to, reach),
  });
  if (events.length === 0) {
    return;
  }
  const history = await historyOf(change, habit, from);
  for (const event of events) {
    const day = toEpochDay(event.day);
    const { countsFrom, to, met, isLimit } = periodAt(history, day);
    const source = event.id.slice(xpEventId('habit', '').length);
    // What was earned under another frequency also needs the tick that earned it.
    const isEarned =
      isLimit || source === `${habit.id}.${periodKey(history, day)}` || totalOn(history, day) > 0;
    const isChanged = countsFrom <= toEpochDay(days.to) && to >= toEpochDay(days.from);
    if (isChanged && !(met && isEarned)) {
      await revokeXp(change, 'habit', source);
    }
  }
}

/** Deleting a habit takes back only what it earned today, which may be for yesterday's tick. */
export async function takeBackTodays(change: Change, habitId: string): Promise<void> {
  const { today } = change;
  for (const event of await eventsWithin(change, habitId, {
    from: addDays(today, -1),
    to: today,
  })) {
    if (event.day === today || localDayOf(event.earnedAt) === localDayOf(change.now)) {
      change.discard('xp_events', event);
    }
  }
}
