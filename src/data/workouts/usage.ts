import { monthOf } from '@/domain/calendar/days';

import type { Reader } from '../store/reader';

/** Counts by the month of entry, so backdating gains nothing. Imported history does not count. */
export function countWorkoutsThisMonth(db: Reader): Promise<number> {
  const { from, to } = monthOf(db.today);
  return db.number(
    "select count(*) from workouts where deleted_at is null and source != 'import' and entered_on between ? and ?",
    [from, to],
  );
}
