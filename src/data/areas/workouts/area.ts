import type { Area } from '@/data/engine/store/area';
import { countNamesakes } from '@/domain/unique-name';

import { listExercises } from './exercises';
import { SET_LOG } from './set-log';
import { workoutTables } from './tables';

export const WORKOUTS: Area = {
  tables: workoutTables,
  derived: [SET_LOG],
  async breaches(db) {
    const live = await db.rows('workouts', { where: "status = 'live'" });
    return live.slice(1).length + countNamesakes(await db.rows('exercises'));
  },
  exportFields: async (db) => ({ names: { exercises: await listExercises(db) } }),
};
