import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { DayRange } from '@/domain/calendar/days';

export const FINISHED_WITHIN = "status = 'finished' and day between ? and ?";

export async function liveWorkout(db: Reader): Promise<Row<'workouts'> | null> {
  const [workout] = await db.rows('workouts', {
    where: "status = 'live'",
    orderBy: 'started_at desc',
    limit: 1,
  });
  return workout ?? null;
}

export function finishedSessions(db: Reader, { from, to }: DayRange): Promise<Row<'workouts'>[]> {
  return db.rows('workouts', { where: FINISHED_WITHIN, args: [from, to], orderBy: 'day' });
}
