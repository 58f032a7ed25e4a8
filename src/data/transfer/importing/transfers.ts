import { listAccounts } from '@/data/areas/money/lists';
import { lastStatedDays } from '@/data/areas/money/stated/queries';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { pairTransfers, TRANSFER_DAYS, type TransferEnd } from '@/domain/importing/transfers';

import type { PlannedRow } from './money-plan';
import { keyAt, withKey } from './stored-moves';

/** Stored already and known by its id, or a row of the same file. */
type End = TransferEnd & { source: string | PlannedRow };

export interface TransferOffer {
  planned: PlannedRow;
  other: End & { accountName: string };
}

/** The transfer, and the two rows that it stands for. They wait as deleted rows, for undo. */
export type Joined = [transferId: string, leavingId: string, arrivingId: string];

function storedEnds(db: Reader, rows: End[], days: DayRange): Promise<End[]> {
  return db.many<End>(
    ['source', 'accountId', 'day', 'change', 'currency', 'note'],
    `select id as source, account_id, day, account_amount as change, currency,
      coalesce(note, '') as note
    from transactions
    where deleted_at is null and day between ? and ? and transactions.source = 'import' and splits is null
      and import_key is not null and type in ('expense', 'income', 'refund')
      and amount = abs(account_amount) and -account_amount ${IN_LIST}`,
    [
      addDays(days.from, -TRANSFER_DAYS),
      addDays(days.to, TRANSFER_DAYS),
      JSON.stringify(rows.map(({ change }) => change)),
    ],
  );
}

/** A bank does not mark transfers, so the new rows are held against other accounts' imported ones. */
export async function offerTransfers(
  db: Reader,
  candidates: PlannedRow[],
  days: DayRange,
  newAccountNames: Map<string, string>,
): Promise<TransferOffer[]> {
  const accounts = byId(await listAccounts(db));
  const rows = candidates.map((source) => {
    const { accountId, day, change, currency, row } = source;
    return { source, accountId, day, change, currency, note: row.note };
  });
  const stored = await storedEnds(db, rows, days);
  const statedDays = await lastStatedDays(db);
  // A transfer has one date, and moving a row across a stated balance would change that balance.
  const keepsBalances = (row: End, other: End): boolean =>
    [row, other].every(({ accountId }) => {
      const statedOn = statedDays.get(accountId) ?? '';
      return row.day <= statedOn === other.day <= statedOn;
    });
  const others = stored.concat(rows.filter(({ change }) => change > 0));
  return pairTransfers(rows, others, keepsBalances).map(([{ source }, other]) => {
    const name = accounts.get(other.accountId)?.name ?? newAccountNames.get(other.accountId);
    return { planned: source, other: { ...other, accountName: name ?? '' } };
  });
}

/** Puts one transfer, on the day that the money left, in the place of each pair of rows. */
export async function joinTransfers(change: Change, pairs: string[][]): Promise<Joined[]> {
  const rows = await change.findAllEvenDeleted('transactions', pairs.flat());
  const ends = pairs.flatMap((ids) => {
    const [leaving, arriving] = ids
      .flatMap((id) => rows.get(id) ?? [])
      .sort((first, second) => first.accountAmount - second.accountAmount);
    return leaving && arriving ? [{ leaving, arriving, id: `${leaving.id}.t` }] : [];
  });
  const earlier = await change.findAllEvenDeleted(
    'transactions',
    ends.map(({ id }) => id),
  );
  return ends.map(({ leaving, arriving, id }) => {
    const { amount, currency, accountId, accountAmount, day, note, source } = leaving;
    const values = {
      amount,
      currency,
      accountId,
      accountAmount,
      day,
      note,
      source,
      type: 'transfer',
      toAccountId: arriving.accountId,
      toAmount: arriving.amount,
      importKey: withKey(leaving.importKey, 1, arriving.importKey ?? ''),
      deletedAt: null,
    } as const;
    const row = earlier.get(id);
    if (row) {
      change.patch('transactions', row, values);
    } else {
      change.insert('transactions', values, id);
    }
    for (const end of [leaving, arriving]) {
      change.patch('transactions', end, { importKey: null, deletedAt: change.now });
    }
    return [id, leaving.id, arriving.id];
  });
}

/** Gives back the two rows of each transfer that has an end from this import. */
export async function partTransfers(change: Change, record: Row<'imports'>): Promise<void> {
  const records = await change.rows('imports', { where: "transfers != '[]'" });
  const joined = [record, ...records].flatMap(({ transfers }) => transfers);
  const rows = await change.findAllEvenDeleted('transactions', joined.flat());
  for (const ids of joined) {
    const [transfer, ...ends] = ids.map((id) => rows.get(id));
    const areWaiting = ends.every((end) => end?.deletedAt && end.importKey === null);
    if (
      transfer?.deletedAt === null &&
      areWaiting &&
      ends.some((end) => end?.importId === record.id)
    ) {
      change.discard('transactions', transfer);
      for (const [side, end] of ends.entries()) {
        const importKey = keyAt(transfer.importKey, side) || null;
        if (end) {
          change.patch('transactions', end, { importKey, deletedAt: null });
        }
      }
    }
  }
}
