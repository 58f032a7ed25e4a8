import type { Area } from '@/data/engine/store/area';
import { countNamesakes } from '@/domain/unique-name';

import { passFinishedRounds, repayFinishedTasks } from './merged';
import { countSectionNamesakes } from './sections';
import { taskTables } from './tables';

export const TASKS: Area = {
  tables: taskTables,
  breaches: async (db) =>
    countNamesakes(await db.rows('projects')) + (await countSectionNamesakes(db)),
  async afterMerge(change) {
    await passFinishedRounds(change);
    await repayFinishedTasks(change);
  },
  afterRestore: passFinishedRounds,
  exportFields: async () => ({
    computed: { tasks: ({ completedOn }) => ({ status: completedOn ? 'done' : 'open' }) },
  }),
};
