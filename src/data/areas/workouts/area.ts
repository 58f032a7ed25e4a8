import type { Area } from '@/data/engine/store/area';

import { listExercises } from './exercises';
import { SET_LOG } from './set-log';
import { workoutTables } from './tables';

export const WORKOUTS: Area = {
  tables: workoutTables,
  derived: [SET_LOG],
  exportFields: async (db) => ({ names: { exercises: await listExercises(db) } }),
};
