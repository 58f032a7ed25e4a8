import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange, fromEpochDay, laterOf, toEpochDay } from '@/domain/calendar/days';
import { isLimitOn } from '@/domain/habits/history';
import { periodsWithin } from '@/domain/habits/periods';
import { xpEventId } from '@/domain/xp/awards';
import { localDayOf } from '@/platform/clock';

import { type Habit, historyOf } from './histories';
import { payIfMet, takeBackUnmet } from './xp';

/** The habits that are limits or have been. */
export function everLimits(db: Reader, withDeleted = false): Promise<Habit[]> {
  return db.rows('habits', {
    where: 'is_limit or id in (select habit_id from habit_former_kinds where deleted_at is null)',
    withDeleted,
  });
}

/**
 * Makes a limit habit's XP follow its periods around these days. A period earns as if it were
 * ticked on its last day, and none earns that had closed before the habit was made or imported.
 */
export async function settleLimit(change: Change, habit: Habit, days: DayRange): Promise<void> {
  await takeBackUnmet(change, habit, days);
  const from = laterOf(days.from, localDayOf(habit.createdAt));
  const history = await historyOf(change, habit, from);
  for (const { to, met, isLimit } of periodsWithin(
    history,
    toEpochDay(from),
    toEpochDay(days.to),
  )) {
    if (met && isLimit) {
      await payIfMet(change, habit.id, history, fromEpochDay(to));
    }
  }
}

/**
 * A limit earns by time passing, so what it earned at a time that has not come is held back. It
 * returns once that time has come and its period is met, since either clock may be the wrong one.
 */
async function holdBackEarlyXp(change: Change, habit: Habit): Promise<void> {
  const [first, last] = [xpEventId('habit', `${habit.id}.`), xpEventId('habit', `${habit.id}/`)];
  const events = await change.rows('xp_events', {
    where: `id between ? and ? and credited_to is null and iif(deleted_at is null,
      earned_at > ? and day >= ?,
      keeps_day and deleted_at > ${UNDONE} and deleted_at < earned_at and day < ?)`,
    args: [first, last, change.now, change.today, change.today],
    withDeleted: true,
  });
  if (events.length === 0) {
    return;
  }
  const history = await historyOf(change, habit);
  for (const event of events.filter(({ day }) => isLimitOn(history, toEpochDay(day)))) {
    if (event.deletedAt === null) {
      change.patch('xp_events', event, { keepsDay: true, deletedAt: change.now });
    } else if (habit.deletedAt === null) {
      await payIfMet(change, habit.id, history, event.day);
    }
  }
}

/** Pays the periods that closed last night. After a sync, `since` reaches back for late slips. */
export async function settleLimits(
  change: Change,
  since = addDays(change.today, -1),
): Promise<void> {
  const yesterday = addDays(change.today, -1);
  for (const habit of await everLimits(change, true)) {
    await holdBackEarlyXp(change, habit);
    if (habit.archived || habit.deletedAt !== null) {
      continue;
    }
    if (since < yesterday) {
      await takeBackUnmet(change, habit, { from: since, to: yesterday });
    }
    await settleLimit(change, habit, { from: yesterday, to: yesterday });
  }
}
