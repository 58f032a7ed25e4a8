import type { Area } from '@/data/engine/store/area';

import { settleSharedImports } from './shared-rows';
import { importTables } from './tables';

export const IMPORTS: Area = {
  tables: importTables,
  afterMerge: settleSharedImports,
};
