import { awardXp, revokeXp } from '@/data/areas/xp/events';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import type { History } from '@/domain/habits/history';
import { periodAt, periodKey, spanOf } from '@/domain/habits/periods';
import { XP, xpEventId } from '@/domain/xp/awards';
import { localDayOf } from '@/platform/clock';

import { type Habit, historyOf, LONGEST_PERIOD_DAYS } from './histories';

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
  const source = `${habitId}.${periodKey(period.frequency, day, history.weekStart)}`;
  const event = await db.findEvenDeleted('xp_events', xpEventId('habit', source));
  // An older day earns nothing new, but gets back what unticking it took away.
  const earns = day >= addDays(db.today, -1) || event?.keepsDay;
  if (!earns || event?.deletedAt === null) {
    return null;
  }
  // These days may have been paid under another schedule or week start.
  const { from } = spanOf(period.frequency, period.from, history.weekStart);
  const range = { from: fromEpochDay(from), to: fromEpochDay(period.to) };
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
  const from = addDays(days.from, -LONGEST_PERIOD_DAYS);
  const events = await eventsWithin(change, habit.id, {
    from,
    to: addDays(days.to, LONGEST_PERIOD_DAYS),
  });
  if (events.length === 0) {
    return;
  }
  const history = await historyOf(change, habit, from);
  const shifted: History = {
    ...history,
    weekStart: history.weekStart === 'monday' ? 'sunday' : 'monday',
  };
  for (const event of events) {
    const day = toEpochDay(event.day);
    const period = periodAt(history, day);
    const changed = period.from <= toEpochDay(days.to) && period.to >= toEpochDay(days.from);
    // A nearby week that was met under the other week start keeps what it earned then.
    if (!period.met && (changed || !periodAt(shifted, day).met)) {
      await revokeXp(change, 'habit', event.id.slice(xpEventId('habit', '').length));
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
