import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange } from '@/domain/calendar/days';
import { MATCH_DAYS, type Move } from '@/domain/importing/matching';

/** 0 is a transaction's own account, and 1 the account that a transfer goes to. */
export type Side = 0 | 1;

export interface StoredMove extends Move {
  id: string;
  side: Side;
}

const BETWEEN_SIDES = '>';

/** A transfer is in two accounts' files, so `importKey` holds a key for each side. */
export function withKey(importKey: string | null, side: Side, key: string): string | null {
  const keys = (importKey ?? '').split(BETWEEN_SIDES);
  keys[side] = key;
  return keys.join(BETWEEN_SIDES).replace(/>$/, '') || null;
}

export function keyAt(importKey: string | null, side: number): string {
  return importKey?.split(BETWEEN_SIDES)[side] ?? '';
}

/** What the accounts hold around these days, and what came from these days and was moved since. */
export async function storedMoves(
  db: Reader,
  accountIds: string[],
  days: DayRange,
): Promise<StoredMove[]> {
  const sides = [
    ['account_id', 'account_amount'],
    ['to_account_id', 'to_amount'],
  ];
  const range = [addDays(days.from, -MATCH_DAYS), addDays(days.to, MATCH_DAYS)];
  const moves: StoredMove[] = [];
  for (const [side, [account, amount]] of sides.entries()) {
    const keyDay = `substr(import_key, ${side} * instr(import_key, '${BETWEEN_SIDES}') + 1, 10)`;
    const rows = await db.many<Omit<StoredMove, 'side' | 'key'> & { importKey: string | null }>(
      ['id', 'accountId', 'day', 'change', 'importKey'],
      `select id, ${account} as account_id, day, ${amount} as change, import_key
      from transactions
      where deleted_at is null and transactions.${account} ${IN_LIST}
        and ${account} is not null
        and (day between ? and ? and type != 'adjustment' or ${keyDay} between ? and ?)`,
      [JSON.stringify(accountIds), ...range, ...range],
    );
    for (const { id, accountId, day, change, importKey } of rows) {
      const key = keyAt(importKey, side);
      moves.push({ id, side: side as Side, accountId, day, change, key });
    }
  }
  return moves;
}
