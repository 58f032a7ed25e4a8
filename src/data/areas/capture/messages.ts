import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { wasUndone } from '@/data/engine/schema/table';
import type { Reader } from '@/data/engine/store/reader';
import type { KnownDigits } from '@/domain/capture/entries';

const ID_BYTES = 12;

/** A message has the same id on every device, and the id says nothing of its text. */
export function messageId(identity: string): string {
  return `message.${bytesToHex(sha256(utf8ToBytes(identity)).subarray(0, ID_BYTES))}`;
}

/** Those of these messages that were added before, whether or not their payment was deleted since. */
export async function messagesAdded(db: Reader, identities: string[]): Promise<string[]> {
  if (identities.length === 0) {
    return [];
  }
  const ids = identities.map(messageId);
  const rows = await db.findAllEvenDeleted('transactions', ids);
  return identities.filter((_, position) => {
    const row = rows.get(ids[position] ?? '');
    return row !== undefined && !wasUndone(row);
  });
}

/** Only an account that the user chose, or that a statement confirmed, teaches its digits. */
export function knownDigits(db: Reader): Promise<KnownDigits[]> {
  return db.all(
    `select account_digits as digits, account_id, max(updated_at) as taught_at
    from transactions indexed by transactions_by_digits
    where deleted_at is null and account_digits is not null and not account_guessed
    group by account_digits order by taught_at desc`,
  );
}

export async function keepsCash(db: Reader): Promise<boolean> {
  const count = await db.number(
    `select count(*) from accounts a where deleted_at is null and kind = 'cash' and not archived
      and (opening_balance != 0
        or exists (select 1 from stated_balances where account_id = a.id and deleted_at is null)
        or exists (select 1 from transactions
          where account_id = a.id and deleted_at is null and source != 'message'))`,
  );
  return count > 0;
}
