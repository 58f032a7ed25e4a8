import * as v from 'valibot';

import { anyId, day, instant } from '@/data/engine/schema/columns';
import { flag, json, number, oneOf, optional, table, together } from '@/data/engine/schema/table';
import { integerRule } from '@/domain/validation';
import { XP_REASONS } from '@/domain/xp/awards';
import { MISSION_KINDS } from '@/domain/xp/missions';

export const xpTables = {
  /** XP that was taken back is a deleted event. */
  xp_events: table(
    {
      amount: number(integerRule(0, 20)),
      reason: oneOf(XP_REASONS),
      ...together({ day, earnedAt: instant }),
      /** Set once it has outlived its day, so that unticking and ticking cannot move it to today. */
      keepsDay: flag(),
      /** The account that it counts for, while the data is another's. It then never changes. */
      creditedTo: optional(anyId),
      /** The mission that was collected. Another device may have planned another for its slot. */
      mission: optional(
        json(v.object({ kind: v.picklist(MISSION_KINDS), target: integerRule(1, 3) })),
      ),
    },
    {
      keptWhile: 'keeps_day',
      indexes: { day: '(day, reason, amount) where deleted_at is null' },
    },
  ),
};

type XpTables = typeof xpTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends XpTables {}
}
