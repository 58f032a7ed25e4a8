import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';

const accountRule = v.object({
  userId: v.string(),
  email: v.string(),
  handle: v.string(),
  /** `expired`: the server ended the session, and the user has not signed in again. */
  status: v.picklist(['signedIn', 'signedOut', 'expired']),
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

/** The plan stays as it does offline, so an ended session locks no record at once. */
export async function expireAccount(change: Change, userId: string): Promise<void> {
  const account = await signedInAccount(change);
  if (account?.userId === userId) {
    await change.setLocal(ACCOUNT, { ...account, status: 'expired', since: change.now });
  }
}
