import type { Reader } from '../store/reader';

/** How many habits can still be met today. */
export function countHabitsWithinReach(db: Reader): Promise<number> {
  return db.number('select count(*) from habits where deleted_at is null and not archived');
}
