import type { Area } from '@/data/engine/store/area';

import { routineTables } from './tables';

export const ROUTINES: Area = {
  tables: routineTables,
};
