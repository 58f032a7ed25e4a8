import type { Area } from '@/data/engine/store/area';

import { settleSharedImports } from './shared-rows';
import { importTables } from './tables';
import { upgradeImports } from './upgrade';

export const IMPORTS: Area = {
  tables: importTables,
  afterMerge: settleSharedImports,
  afterUpgrade: { 2: upgradeImports },
};
