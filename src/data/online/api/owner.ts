import * as v from 'valibot';

import type { Local, Reader } from '@/data/engine/store/reader';

const accountRule = v.object({
  userId: v.string(),
  email: v.string(),
  handle: v.string(),
  /** What the server would have the user do about their address. */
  emailNeeds: v.optional(v.picklist(['code', 'change'])),
  /** `expired`: the server ended the session, and the user has not signed in again. */
  status: v.picklist(['signedIn', 'signedOut', 'expired', 'deleted']),
  /** When the status last changed. */
  since: v.number(),
});
export type Account = v.InferOutput<typeof accountRule>;

/** Whose data this is. It outlasts signing out. */
export const ACCOUNT: Local<Account | null> = {
  key: 'account',
  rule: v.fallback(v.nullable(accountRule), null),
};

export function dataOwner(db: Reader): Promise<Account | null> {
  return db.getLocal(ACCOUNT);
}

export async function signedInAccount(db: Reader): Promise<Account | null> {
  const account = await dataOwner(db);
  return account?.status === 'signedIn' ? account : null;
}

/** Everyone whose records this database has kept when someone else signed in. */
export const PAST_OWNERS: Local<Pick<Account, 'userId' | 'handle'>[]> = {
  key: 'account.past-owners',
  rule: v.fallback(v.array(v.pick(accountRule, ['userId', 'handle'])), []),
};

export async function earlierOwners(db: Reader): Promise<Pick<Account, 'userId' | 'handle'>[]> {
  const [owner, past] = await Promise.all([dataOwner(db), db.getLocal(PAST_OWNERS)]);
  return past.filter(({ userId }) => userId !== owner?.userId);
}
