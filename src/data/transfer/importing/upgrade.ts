import { paymentOf } from '@/data/areas/money/matching/payments';
import type { Told } from '@/data/areas/money/sighting-columns';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { asDay } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { minor } from '@/domain/money/amount';

import { rowNamer } from './row-ids';
import { type HeldRow, holdRows } from './statement-parts';

type Transaction = Row<'transactions'>;

/** Version 1 kept a key for each side of a transaction: its day and a fingerprint of the bank's row. */
function keyAt({ importKey }: Transaction, side: number): string {
  return importKey?.split('>')[side] ?? '';
}

/** The bank's row that a side's key stands for. Its words were not kept. */
async function bankRowAt(
  change: Change,
  row: Transaction,
  side: number,
  id: string,
): Promise<Told> {
  const accountId = (side === 1 ? row.toAccountId : null) ?? row.accountId;
  const accountAmount = (side === 1 ? row.toAmount : null) ?? row.accountAmount;
  const end = await change.findEvenDeleted('transactions', id);
  const account = await change.findEvenDeleted('accounts', accountId);
  const rebuilt = {
    id,
    createdAt: row.createdAt,
    source: 'import',
    type: accountAmount < 0 ? 'expense' : 'income',
    amount: minor(Math.abs(accountAmount)),
    currency: account?.currency || row.currency,
    accountId,
    accountAmount,
    day: asDay(keyAt(row, side).slice(0, 'YYYY-MM-DD'.length)),
    note: row.source === 'import' ? row.note : null,
  } as const;
  return paymentOf(end?.type ? end : rebuilt).sightings[0] as Told;
}

async function upgradeMatches(change: Change, record: Row<'imports'>): Promise<HeldRow[]> {
  const idOf = rowNamer();
  const held: HeldRow[] = [];
  for (const [typedId, side] of record.matches) {
    const row = await change.find('transactions', typedId);
    if (row && keyAt(row, side) !== '') {
      const accountId = (side === 1 ? row.toAccountId : null) ?? row.accountId;
      let id = idOf(keyAt(row, side), accountId);
      while (await change.findEvenDeleted('transactions', id)) {
        id = idOf(keyAt(row, side), accountId);
      }
      const told = await bankRowAt(change, row, side, id);
      const sightings = [...paymentOf(row).sightings, told];
      change.patch('transactions', row, { sightings, accountGuessed: false, followsRepeat: false });
      change.bury('transactions', id);
      held.push(told);
    }
  }
  return held;
}

/** Gives each end of a joined transfer to the import that brought it. */
async function upgradeTransfers(
  change: Change,
  records: Row<'imports'>[],
): Promise<Map<string, HeldRow[]>> {
  const held = new Map<string, HeldRow[]>();
  for (const [transferId, ...endIds] of records.flatMap(({ transfers }) => transfers)) {
    const row = await change.find('transactions', transferId);
    if (row && !row.sightings && keyAt(row, 0) !== '' && keyAt(row, 1) !== '') {
      const sightings: Told[] = [];
      for (const [side, id] of endIds.entries()) {
        const told = await bankRowAt(change, row, side, id);
        // After a restore the end is only an id, and its import is the first of its account since.
        const likeliest = records.find(
          ({ accountIds, day }) =>
            day >= told.day && Object.values(accountIds).includes(told.accountId),
        );
        addToGroup(held, told.importId ?? likeliest?.id ?? '', told);
        sightings.push(told);
        const end = await change.findEvenDeleted('transactions', id);
        if (end?.deletedAt) {
          change.patch('transactions', end, { mergedIntoId: transferId });
        }
      }
      change.patch('transactions', row, { sightings });
    }
  }
  return held;
}

/** Version 1 marked an import's rows and matches in other ways. No figure changes. */
export async function upgradeImports(change: Change): Promise<void> {
  const records = await change.rows('imports', {
    where: "account_ids != '{}' and id not in (select import_id from statement_parts)",
    orderBy: 'created_at',
  });
  const ends = await upgradeTransfers(change, records);
  for (const record of records) {
    const own = await change.many<HeldRow>(
      ['id', 'accountId', 'day'],
      'select * from transactions where import_id = ? and (deleted_at is null or import_key is not null)',
      [record.id],
    );
    const rows = own.concat(ends.get(record.id) ?? [], await upgradeMatches(change, record));
    holdRows(change, record.id, rows, record.format === 'bank' || record.format === 'ofx');
  }
}
