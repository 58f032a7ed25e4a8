import { day, instant, reference } from '@/data/engine/schema/columns';
import { flag, number, oneOf, optional, table } from '@/data/engine/schema/table';
import { integerRule } from '@/domain/validation';
import { XP_REASONS } from '@/domain/xp/awards';
import { MISSION_KINDS } from '@/domain/xp/missions';

export const xpTables = {
  /** XP that was taken back is a deleted event. */
  xp_events: table(
    {
      amount: number(integerRule(0, 20)),
      reason: oneOf(XP_REASONS),
      day,
      earnedAt: instant,
      /** Set once it has outlived its day, so that unticking and ticking cannot move it to today. */
      keepsDay: flag(),
      /** The account that it counts for, once the data has passed to another. */
      creditedTo: optional(reference),
    },
    {
      indexes: { day: '(day, reason, amount) where deleted_at is null' },
      mergeTogether: [['day', 'earnedAt']],
    },
  ),
  missions: table(
    {
      day,
      slot: number(integerRule(0, 2)),
      kind: oneOf(MISSION_KINDS),
      target: number(integerRule(1, 3)),
      xp: number(integerRule(1, 20)),
    },
    { indexes: { day: '(day)' }, mergeTogether: [['kind', 'target', 'xp']] },
  ),
};
