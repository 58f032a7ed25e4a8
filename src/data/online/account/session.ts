import { ENTITLEMENT } from '@/data/areas/plans/entitlement';
import { XP_COMPARISON } from '@/data/areas/xp/account-total';
import type { Change } from '@/data/engine/store/change';

import type { Wire } from '../api/contract';
import { ACCOUNT, type Account, dataOwner, signedInAccount } from '../api/owner';
import type { Server } from '../api/server';
import { CIRCLE, SEEN_NUDGES } from '../friends/kept';
import { SEEN_RESULT, STANDING } from '../leagues/kept';
import { keepPlan, LAST_PRO_PLAN, PLAN_STATUS } from './plan-status';

const REPLIES = [
  ENTITLEMENT,
  PLAN_STATUS,
  LAST_PRO_PLAN,
  STANDING,
  SEEN_RESULT,
  CIRCLE,
  SEEN_NUDGES,
  XP_COMPARISON,
];

async function forgetReplies(change: Change): Promise<void> {
  for (const kept of REPLIES) {
    await change.setLocal<unknown>(kept, null);
  }
}

/** XP from before the owner left stays theirs. What was earned since is solo XP, and moves on. */
async function leaveXpWith(change: Change, { userId, since }: Account): Promise<void> {
  const events = await change.rows('xp_events', {
    where: 'credited_to is null and created_at <= ?',
    args: [since],
    withDeleted: true,
  });
  for (const event of events) {
    change.patch('xp_events', event, { creditedTo: userId });
  }
}

async function becomeSignedIn(change: Change, profile: Wire<'Profile'>): Promise<void> {
  const { userId, email, handle } = profile;
  const owner = await dataOwner(change);
  if (owner && owner.userId !== userId) {
    await leaveXpWith(
      change,
      owner.status === 'signedIn' ? { ...owner, since: change.now } : owner,
    );
    await forgetReplies(change);
  }
  await change.setLocal(ACCOUNT, { userId, email, handle, status: 'signedIn', since: change.now });
  await keepPlan(change, profile.plan);
}

async function becomeSignedOut(change: Change): Promise<void> {
  const owner = await dataOwner(change);
  if (owner) {
    const since = owner.status === 'signedIn' ? change.now : owner.since;
    await change.setLocal(ACCOUNT, { ...owner, status: 'signedOut', since });
  }
  await forgetReplies(change);
}

export async function keepProfile(change: Change, profile: Wire<'Profile'>): Promise<void> {
  const account = await signedInAccount(change);
  if (account?.userId === profile.userId) {
    await change.setLocal(ACCOUNT, { ...account, email: profile.email, handle: profile.handle });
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

/** Out of reach, the server keeps the session until it expires, and nobody holds its tokens. */
export async function revoke(server: Server, { refreshToken }: Wire<'Tokens'>): Promise<void> {
  await server.callPublic('post /auth/sign-out', { json: { refreshToken } }).catch(() => undefined);
}

/** Works offline, and keeps the records. */
export async function signOut(server: Server): Promise<void> {
  await server.save(becomeSignedOut);
  const tokens = await server.forgetTokens();
  if (tokens) {
    void revoke(server, tokens);
  }
}

/** Deletes the account and all that the server holds for it. The device's records stay. */
export async function deleteAccount(server: Server): Promise<void> {
  await server.call('delete /me');
  await server.save(becomeSignedOut);
  await server.forgetTokens();
}
