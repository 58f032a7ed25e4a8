import type { Area } from '@/data/engine/store/area';
import { countNamesakes } from '@/domain/unique-name';

import { repayFinishedTasks } from './merged';
import { taskTables } from './tables';

export const TASKS: Area = {
  tables: taskTables,
  breaches: async (db) => countNamesakes(await db.rows('projects')),
  afterMerge: repayFinishedTasks,
  exportFields: async () => ({
    computed: { tasks: ({ completedOn }) => ({ status: completedOn ? 'done' : 'open' }) },
  }),
};
