import { collectMission, missionsOn } from '@/data/areas/missions/missions';
import { ENTITLEMENT } from '@/data/areas/plans/entitlement';
import { XP_COMPARISON } from '@/data/areas/xp/account-total';
import type { Change } from '@/data/engine/store/change';

import { forgetKeptReplies } from './kept-reply';
import { ACCOUNT, type Account, dataOwner } from './owner';

export async function forgetReplies(change: Change): Promise<void> {
  await change.setLocal(ENTITLEMENT, null);
  await change.setLocal(XP_COMPARISON, null);
  await forgetKeptReplies(change);
}

/** Missions that are done belong to whoever did them, also if they leave before collecting. */
export async function collectFinishedMissions(change: Change): Promise<void> {
  for (const { id, done, collected } of await missionsOn(change, change.today)) {
    if (done && !collected) {
      await collectMission(change, id);
    }
  }
}

/** After `expired` the plan stays as it does offline, so an ended session locks no record at once. */
export async function leaveAccount(
  change: Change,
  userId: string,
  status: Exclude<Account['status'], 'signedIn'>,
): Promise<void> {
  const owner = await dataOwner(change);
  const wasSignedIn = owner?.status === 'signedIn';
  if (owner?.userId !== userId || (!wasSignedIn && status === 'expired')) {
    return;
  }
  if (wasSignedIn) {
    await collectFinishedMissions(change);
  }
  await change.setLocal(ACCOUNT, {
    ...owner,
    status,
    since: wasSignedIn ? change.now : owner.since,
  });
  if (status !== 'expired') {
    await forgetReplies(change);
  }
}
