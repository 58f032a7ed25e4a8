import { HAS_OWN_PART } from '@/data/areas/money/people-tables';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import type { Day, DayRange } from '@/domain/calendar/days';

async function daysFrom(db: Reader, select: string, args: (string | null)[]): Promise<Set<Day>> {
  return new Set(await db.values<Day>('day', `select distinct day from (${select})`, args));
}

const WITHIN = 'deleted_at is null and day between ? and ?';

/** Days with a workout that the user logged here, as opposed to imported ones. */
export function loggedWorkoutDays(db: Reader, { from, to }: DayRange): Promise<Set<Day>> {
  return daysFrom(
    db,
    `select day from workouts where status = 'finished' and ${WITHIN} and source != 'import'`,
    [from, to],
  );
}

export function openedDays(db: Reader, { from, to }: DayRange): Promise<Set<Day>> {
  return daysFrom(db, `select day from missions where ${WITHIN}`, [from, to]);
}

export function tickedDays(db: Reader, { from, to }: DayRange, habitId: string): Promise<Set<Day>> {
  return daysFrom(db, `select day from habit_ticks where ${WITHIN} and habit_id = ?`, [
    from,
    to,
    habitId,
  ]);
}

/** Days with an expense, or a part of a split one, in those categories; in any, given null. */
export function spendingDays(
  db: Reader,
  { from, to }: DayRange,
  categoryIds: string[] | null,
): Promise<Set<Day>> {
  const expenses = `select day from transactions where ${WITHIN} and type = 'expense'
    and ${HAS_OWN_PART}`;
  if (categoryIds === null) {
    return daysFrom(db, expenses, [from, to]);
  }

  const ids = JSON.stringify(categoryIds);
  return daysFrom(
    db,
    `${expenses} and (category_id ${IN_LIST} or (splits is not null and exists (
      select 1 from json_each(splits) part where json_extract(part.value, '$.categoryId') ${IN_LIST}
    )))`,
    [from, to, ids, ids],
  );
}
