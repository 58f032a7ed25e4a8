import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day, DayRange } from '@/domain/calendar/days';
import { firstVisibleDay } from '@/domain/plans/limits';

import { editableHabit } from './ticks';

export function noteId(habitId: string, day: Day): string {
  return `${habitId}.${day}`;
}

export async function habitNote(db: Reader, habitId: string, day: Day): Promise<string> {
  return (await db.find('habit_notes', noteId(habitId, day)))?.text ?? '';
}

/** The latest that the plan shows. */
export function latestNotes(
  db: Reader,
  habitId: string,
  limit: number,
): Promise<Row<'habit_notes'>[]> {
  return db.rows('habit_notes', {
    where: 'habit_id = ? and day >= ?',
    args: [habitId, firstVisibleDay(db.plan, db.today)],
    orderBy: 'day desc',
    limit,
  });
}

export function notedDays(db: Reader, habitId: string, { from, to }: DayRange): Promise<Day[]> {
  return db.values<Day>(
    'day',
    'select day from habit_notes where habit_id = ? and day between ? and ? and deleted_at is null',
    [habitId, from, to],
  );
}

/** A day has one note, which says nothing of whether it was done. Empty text removes it. */
export async function setHabitNote(
  change: Change,
  habitId: string,
  day: Day,
  text: string,
): Promise<void> {
  await editableHabit(change, habitId);
  const id = noteId(habitId, day);
  const note = await change.find('habit_notes', id);
  if (text.trim() === '') {
    if (note) {
      change.discard('habit_notes', note);
    }
  } else if (text.trim() !== note?.text) {
    // Once edited it is the user's own, and stays if its import is undone.
    await change.put('habit_notes', id, { habitId, day, text, importId: null });
  }
}
