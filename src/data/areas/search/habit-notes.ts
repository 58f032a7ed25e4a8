import { contains } from '@/data/engine/database/text-match';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { firstVisibleDay } from '@/domain/plans/limits';

export interface NoteMatch {
  habitId: string;
  habitName: string;
  day: Day;
  text: string;
}

function matching(words: string[]): { from: string; args: string[] } {
  const conditions = words.map((word) => contains('text', word));
  return {
    from: `habit_notes notes join habits on habits.id = habit_id
      where notes.deleted_at is null and habits.deleted_at is null
        and ${conditions.map(({ sql }) => sql).join(' and ')}`,
    args: conditions.flatMap(({ args }) => args),
  };
}

/** The notes on habits' days with every word: the newest first, of those that the plan shows. */
export function notesMatching(db: Reader, words: string[], limit: number): Promise<NoteMatch[]> {
  const { from, args } = matching(words);
  return db.many(
    ['habitId', 'habitName', 'day', 'text'],
    `select habit_id, name as habit_name, day, text from ${from} and day >= ?
      order by day desc limit ?`,
    [...args, firstVisibleDay(db.plan, db.today), limit],
  );
}

export function countHiddenNotes(db: Reader, words: string[]): Promise<number> {
  const { from, args } = matching(words);
  return db.number(`select count(*) from ${from} and day < ?`, [
    ...args,
    firstVisibleDay(db.plan, db.today),
  ]);
}
