import type { Area } from '@/data/engine/store/area';

import { repayFinishedTasks } from './merged';
import { taskTables } from './tables';

export const TASKS: Area = {
  tables: taskTables,
  afterMerge: repayFinishedTasks,
  exportFields: async () => ({
    computed: { tasks: ({ completedOn }) => ({ status: completedOn ? 'done' : 'open' }) },
  }),
};
