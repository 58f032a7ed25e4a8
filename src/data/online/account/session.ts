import type { Change } from '@/data/engine/store/change';
import { changedFields } from '@/domain/changed-fields';

import type { Wire } from '../api/contract';
import { failedWith } from '../api/failure';
import { collectFinishedMissions, forgetReplies, leaveAccount } from '../api/leaving';
import { ACCOUNT, type Account, dataOwner, PAST_OWNERS, signedInAccount } from '../api/owner';
import type { Server } from '../api/server';
import { sendXp } from '../outbox/xp';
import { handOverXp } from './handover';
import { keepPlan } from './plan-status';

const LAST_UPLOAD_MS = 3000;

function namesIn(profile: Wire<'Profile'>): Omit<Account, 'status' | 'since'> {
  const { userId, email, handle, emailStatus, sendsMail } = profile;
  const unproved = emailStatus === 'unconfirmed' && sendsMail ? 'code' : undefined;
  return { userId, email, handle, emailNeeds: emailStatus === 'lost' ? 'change' : unproved };
}

async function becomeSignedIn(change: Change, profile: Wire<'Profile'>): Promise<void> {
  const owner = await dataOwner(change);
  if (owner && owner.userId !== profile.userId) {
    const { userId, handle } = owner;
    const others = (await change.getLocal(PAST_OWNERS)).filter((past) => past.userId !== userId);
    await change.setLocal(PAST_OWNERS, [{ userId, handle }, ...others]);
    await handOverXp(change, owner, profile.userId);
    await forgetReplies(change);
  }
  await change.setLocal(ACCOUNT, { ...namesIn(profile), status: 'signedIn', since: change.now });
  await keepPlan(change, profile.plan);
}

export async function keepProfile(change: Change, profile: Wire<'Profile'>): Promise<void> {
  const account = await signedInAccount(change);
  if (account?.userId === profile.userId) {
    const renamed = changedFields(account, { ...account, ...namesIn(profile) });
    if (Object.keys(renamed).length > 0) {
      await change.setLocal(ACCOUNT, { ...account, ...renamed });
    }
    await keepPlan(change, profile.plan);
  }
}

export async function refreshProfile(server: Server): Promise<void> {
  await server.save(keepProfile, await server.call('get /me'));
}

/** The account that this device's data belongs to, if it is not the one that is signing in. */
export async function otherOwner(
  server: Server,
  session: Wire<'Session'>,
): Promise<Account | null> {
  const owner = await server.store.read(dataOwner);
  return owner?.userId === session.profile.userId ? null : owner;
}

/** Nothing is uploaded before this. Ask the user first if there is an `otherOwner`. */
export async function beginSession(server: Server, session: Wire<'Session'>): Promise<void> {
  await server.keepTokens(session.profile.userId, session.tokens);
  await server.save(becomeSignedIn, session.profile);
}

/** Works offline, and keeps the records. XP that is still on the device goes first, if it can. */
export async function signOut(server: Server): Promise<void> {
  if (await server.store.read(signedInAccount)) {
    await server.save(collectFinishedMissions);
    const patience = new Promise((resolve) => setTimeout(resolve, LAST_UPLOAD_MS));
    await Promise.race([sendXp(server).catch(() => undefined), patience]);
  }
  const owner = await server.store.read(dataOwner);
  if (owner && owner.status !== 'deleted') {
    await server.save(leaveAccount, owner.userId, 'signedOut');
  }
  const tokens = await server.forgetTokens();
  if (tokens) {
    void server.revoke(tokens);
  }
}

/** Deletes the account and all that the server holds for it. The device's records stay. */
export async function deleteAccount(server: Server): Promise<void> {
  const owner = await server.store.read(dataOwner);
  try {
    await server.call('delete /me');
  } catch (error) {
    // If only the reply was lost, the next call learns that the account is gone.
    if (failedWith(error, 'offline')) {
      await server.call('get /me').catch(() => undefined);
    }
    if ((await server.store.read(dataOwner))?.status !== 'deleted') {
      throw error;
    }
  }
  if (owner) {
    await server.save(leaveAccount, owner.userId, 'deleted');
  }
  await server.forgetTokens();
}
