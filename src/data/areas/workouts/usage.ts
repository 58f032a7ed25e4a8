import { requireAllowance } from '@/data/areas/plans/limits';
import type { Reader } from '@/data/engine/store/reader';
import { monthOf } from '@/domain/calendar/days';
import { allowance } from '@/domain/plans/limits';

/** Counts by the month of entry, so backdating gains nothing. Imported history does not count. */
export function countWorkoutsThisMonth(db: Reader): Promise<number> {
  const { from, to } = monthOf(db.today);
  return db.number(
    "select count(*) from workouts where deleted_at is null and source != 'import' and entered_on between ? and ?",
    [from, to],
  );
}

/** How many more the plan allows this month, or null without a limit. */
export async function workoutsLeft(db: Reader): Promise<number | null> {
  const allowed = allowance(db.plan, 'workoutsPerMonth');
  return allowed === Infinity ? null : Math.max(0, allowed - (await countWorkoutsThisMonth(db)));
}

export async function requireWorkoutAllowance(db: Reader): Promise<void> {
  requireAllowance(db, 'workoutsPerMonth', await countWorkoutsThisMonth(db));
}
