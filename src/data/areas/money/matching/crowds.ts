import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import { MATCH_DAYS } from '@/domain/money/matching/candidates';

const WEEK = 7;
/** Among more payments in a week than this, nearly every amount has a chance neighbour. */
const CROWDED_WEEK = 70;

const weekOf = (day: Day): number => Math.floor(toEpochDay(day) / WEEK);

/** The days of the crowded weeks in and around this range, with the rows that are not saved yet. */
export async function crowdedDays(
  db: Reader,
  { from, to }: DayRange,
  unsaved: { day: Day }[] = [],
): Promise<Day[]> {
  const stored = await db.many<{ day: Day; count?: number }>(
    ['day', 'count'],
    `select day, count(*) as count from transactions
      where deleted_at is null and day between ? and ? group by day`,
    [addDays(from, -MATCH_DAYS - WEEK), addDays(to, MATCH_DAYS + WEEK)],
  );
  const counts = new Map<number, number>();
  for (const { day, count = 1 } of stored.concat(unsaved)) {
    counts.set(weekOf(day), (counts.get(weekOf(day)) ?? 0) + count);
  }
  return [...counts]
    .filter(([, count]) => count > CROWDED_WEEK)
    .flatMap(([week]) => Array.from({ length: WEEK }, (_, at) => fromEpochDay(week * WEEK + at)));
}
