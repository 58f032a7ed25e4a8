import { ENTITLEMENT } from '@/data/areas/plans/entitlement';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';

import type { Wire } from '../api/contract';
import { keptReply } from '../api/kept-reply';

const PLAN_STATUS = keptReply<Wire<'Plan'>>('plan');

/** Kept until the user has been told that it ended. */
const LAST_PRO_PLAN = keptReply<Pick<Wire<'Plan'>, 'name'>>('last-pro-plan');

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
  if (plan.name !== 'free') {
    await change.setLocal(LAST_PRO_PLAN, { name: plan.name });
  }
}

/** The plan that has ended without the user being told. One that only awaits a check has not. */
export async function untoldLapse(db: Reader): Promise<Wire<'Plan'>['name'] | null> {
  const [last, status] = await Promise.all([db.getLocal(LAST_PRO_PLAN), planStatus(db)]);
  if (!last || !status || db.plan !== 'free' || status.renews) {
    return null;
  }
  return !status.endsAt || Date.parse(status.endsAt) <= db.now ? last.name : null;
}

export function markLapseTold(change: Change): Promise<void> {
  return change.setLocal(LAST_PRO_PLAN, null);
}
