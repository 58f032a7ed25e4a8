import type { Area } from '@/data/engine/store/area';
import { countNamesakes } from '@/domain/unique-name';

import { listExercises } from './exercises';
import { endExtraLiveWorkouts } from './live';
import { SET_LOG } from './set-log';
import { workoutTables } from './tables';
import { upgradeTemplates } from './templates';

export const WORKOUTS: Area = {
  tables: workoutTables,
  derived: [SET_LOG],
  async breaches(db) {
    const live = await db.rows('workouts', { where: "status = 'live'" });
    return live.slice(1).length + countNamesakes(await db.rows('exercises'));
  },
  afterMerge: (change) => endExtraLiveWorkouts(change, { earn: true }),
  afterRestore: (change) => endExtraLiveWorkouts(change, { earn: false }),
  afterUpgrade: { 2: upgradeTemplates },
  exportFields: async (db) => ({ names: { exercises: await listExercises(db) } }),
};
