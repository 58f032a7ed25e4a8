import type { Wire } from '../api/contract';
import { keptReply } from '../api/kept-reply';
import { ENTITLEMENT } from '../plans/entitlement';
import type { Change } from '../store/change';
import type { Reader } from '../store/reader';

export const PLAN_STATUS = keptReply<Wire<'Plan'>>('plan');

/** For wording only. What the user may do is `db.plan`. */
export function planStatus(db: Reader): Promise<Wire<'Plan'> | null> {
  return db.getLocal(PLAN_STATUS);
}

export async function keepPlan(change: Change, plan: Wire<'Plan'>): Promise<void> {
  const checkedAt = Date.parse(plan.serverTime);
  const held = await planStatus(change);
  // A slow reply from before the trial began must not take the trial away.
  if (held && Date.parse(held.serverTime) > checkedAt) {
    return;
  }
  const endsAt = plan.renews || !plan.endsAt ? null : Date.parse(plan.endsAt);
  await change.setLocal(PLAN_STATUS, plan);
  await change.setLocal(ENTITLEMENT, { plan: plan.name, endsAt, checkedAt });
}
