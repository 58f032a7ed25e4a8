import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange } from '@/domain/calendar/days';
import { newBest, recordsOf } from '@/domain/workouts/bests';
import type { Exercise } from '@/domain/workouts/exercise';
import type { SetValues } from '@/domain/workouts/sets';

import { exerciseLookup } from './exercises';
import { distinctSets } from './progress';

export interface Best {
  exercise: Exercise;
  set: SetValues;
}

/** For each exercise, the set of those days that beat all before them, if one did. */
export async function bestsWithin(db: Reader, { from, to }: DayRange): Promise<Best[]> {
  const [ids, exerciseOf] = await Promise.all([
    db.values<string>(
      'exerciseId',
      'select distinct exercise_id from set_log__firsts where day between ? and ?',
      [from, to],
    ),
    exerciseLookup(db),
  ]);
  const found = ids.map(async (id) => {
    const exercise = exerciseOf(id);
    const sets = await distinctSets(db, id, [addDays(to, 1), 0]);
    const records = recordsOf(
      sets.filter(({ day }) => day < from),
      exercise.measure,
    );
    const set = newBest(
      sets.filter(({ day }) => day >= from),
      exercise.measure,
      records,
    );
    return set ? [{ exercise, set }] : [];
  });
  return (await Promise.all(found)).flat();
}
