import type { Area } from '@/data/engine/store/area';

import { matchingTables } from './tables';
import { matchMerged, matchRestored, matchWritten, offerOldDoubles } from './upkeep';

export const MATCHING: Area = {
  tables: matchingTables,
  followUp: matchWritten,
  afterMerge: matchMerged,
  afterRestore: matchRestored,
  afterUpgrade: { 2: offerOldDoubles },
};
