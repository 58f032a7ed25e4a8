import type { Day, DayRange } from '@/domain/calendar/days';

import type { Reader } from '../store/reader';

/** Packed into one value, since a whole history is thousands of days. */
async function daysFrom(db: Reader, select: string, args: (string | null)[]): Promise<Set<Day>> {
  const [row] = await db.all<{ days: string }>(
    `select json_group_array(distinct day) as days from (${select})`,
    args,
  );
  return new Set(JSON.parse(row?.days ?? '[]') as Day[]);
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

/** Days with an expense, or a part of a split one, in those categories; in any, given null. */
export function spendingDays(
  db: Reader,
  { from, to }: DayRange,
  categoryIds: string[] | null,
): Promise<Set<Day>> {
  const expenses = `select day from transactions where ${WITHIN} and type = 'expense'`;
  if (categoryIds === null) {
    return daysFrom(db, expenses, [from, to]);
  }
  const chosen = '(select value from json_each(?))';
  const ids = JSON.stringify(categoryIds);
  return daysFrom(
    db,
    `${expenses} and (category_id in ${chosen} or (splits is not null and exists (
      select 1 from json_each(splits) part where json_extract(part.value, '$.categoryId') in ${chosen}
    )))`,
    [from, to, ids, ids],
  );
}
