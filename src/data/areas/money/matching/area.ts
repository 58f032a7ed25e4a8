import type { Area } from '@/data/engine/store/area';

import { settleAllCharges, settleWrittenCharges } from './instalments';
import { matchingTables } from './tables';
import { matchMerged, matchRestored, matchWritten, offerOldDoubles } from './upkeep';

export const MATCHING: Area = {
  tables: matchingTables,
  async followUp(change) {
    await matchWritten(change);
    await settleWrittenCharges(change);
  },
  async afterMerge(change) {
    await matchMerged(change);
    await settleAllCharges(change);
  },
  async afterRestore(change) {
    await matchRestored(change);
    await settleAllCharges(change);
  },
  afterUpgrade: { 2: offerOldDoubles },
};
