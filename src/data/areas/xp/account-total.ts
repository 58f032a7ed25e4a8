import * as v from 'valibot';

import type { Local, Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';
import { dayRule } from '@/domain/validation';

/** The account's total beside this device's, at a moment when nothing waited to be uploaded. */
const comparisonRule = v.object({
  account: v.number(),
  device: v.number(),
  at: v.number(),
  day: dayRule,
});
export type XpComparison = v.InferOutput<typeof comparisonRule>;

/** Null while the two agree. */
export const XP_COMPARISON: Local<XpComparison | null> = {
  key: 'server.xp-comparison',
  rule: v.fallback(v.nullable(comparisonRule), null),
};

/**
 * The total that the league and friends see, kept current between uploads. The account can hold
 * XP from another device, and this device can hold XP that belongs to another account.
 */
export async function accountTotal(db: Reader, deviceTotal: number): Promise<number> {
  const compared = await db.getLocal(XP_COMPARISON);
  if (!compared) {
    return deviceTotal;
  }
  const { account, device, at, day } = compared;
  const total = Math.max(0, deviceTotal + account - device);
  if (account < device) {
    return total;
  }
  // A sync or a restore brings in older events, which the account's total already counts.
  const earnedSince = await db.number(
    'select sum(amount) from xp_events where deleted_at is null and day >= ? and earned_at > ?',
    [addDays(day, -1), at],
  );
  return Math.min(total, Math.max(account + earnedSince, deviceTotal));
}
