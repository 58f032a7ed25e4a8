import type { Area } from '@/data/engine/store/area';

import { keptImport, settleSharedImports } from './shared-rows';
import { importTables } from './tables';

export const IMPORTS: Area = {
  tables: importTables,
  preferredCopy: keptImport,
  afterMerge: settleSharedImports,
};
