import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, earlierOf, laterOf } from '@/domain/calendar/days';
import { checkSchedule } from '@/domain/habits/schedule';
import { fold } from '@/domain/text';

import { type HabitInput, NEW_HABIT } from './actions';
import type { Habit } from './histories';

const ROWS_PER_FLUSH = 2000;

export interface HabitRecord extends Partial<Omit<HabitInput, 'link' | 'linkCategoryIds'>> {
  name: string;
  archived?: boolean;
  ticks: { day: Day; quantity?: number }[];
  skips?: Day[];
}

export interface AddedHistory {
  habits: number;
  ticks: number;
  /** Ticks left out because their day has one already, or has not come yet. */
  skipped: number;
}

/** The days on which the habit has a tick or a skip. */
export async function recordedDays(db: Reader, habitId: string): Promise<Set<Day>> {
  const sql = `
    select day from habit_ticks where habit_id = ? and deleted_at is null union all
    select from_day from habit_breaks where habit_id = ? and kind = 'skip' and deleted_at is null`;
  return new Set(await db.values<Day>('day', sql, [habitId, habitId]));
}

function insertHabit(
  change: Change,
  record: HabitRecord,
  position: number,
  importId: string | null,
): Habit {
  const {
    ticks,
    skips: _skips,
    frequency,
    target,
    weekdays,
    ...details
  } = { ...NEW_HABIT, ...record };
  const startedOn = ticks.reduce((first, { day }) => earlierOf(day, first), change.today);
  // The oldest stay editable on the free plan, so these are given ages in the order they came.
  const createdAt = change.now + Math.floor(position);
  const habit = change.insert('habits', { ...details, startedOn, position, importId, createdAt });
  const shared = { habitId: habit.id, importId };
  const schedule = checkSchedule({ frequency, target, weekdays }, habit);
  change.insert(
    'habit_schedules',
    { ...shared, ...schedule, fromDay: startedOn },
    `${habit.id}.${startedOn}`,
  );
  if (habit.archived) {
    const fromDay = ticks.reduce((last, { day }) => laterOf(day, last), startedOn);
    change.insert('habit_breaks', { ...shared, kind: 'archive', fromDay });
  }
  return habit;
}

/**
 * Adds habits with their history, for no XP and past the free limit. A habit of the same name gets
 * only the days that it lacks, so adding the same history twice adds nothing.
 */
export async function addHabitHistory(
  change: Change,
  records: HabitRecord[],
  importId: string | null,
): Promise<AddedHistory> {
  const added = { habits: 0, ticks: 0, skipped: 0 };
  const byName = new Map((await change.rows('habits')).map((habit) => [fold(habit.name), habit]));
  const position = await nextPosition(change, 'habits');
  for (const record of records) {
    let habit = byName.get(fold(record.name.trim()));
    if (!habit) {
      habit = insertHabit(change, record, position + added.habits, importId);
      added.habits += 1;
    }
    const shared = { habitId: habit.id, importId };
    const taken = await recordedDays(change, habit.id);
    for (const { day, quantity = 1 } of record.ticks) {
      if (taken.has(day) || day > change.today) {
        added.skipped += 1;
        continue;
      }
      change.insert('habit_ticks', { ...shared, day, quantity, source: 'import' });
      added.ticks += 1;
      if (added.ticks % ROWS_PER_FLUSH === 0) {
        await change.flush();
      }
    }
    for (const day of (record.skips ?? []).filter((candidate) => !taken.has(candidate))) {
      change.insert('habit_breaks', { ...shared, kind: 'skip', fromDay: day, toDay: day });
    }
  }
  return added;
}
