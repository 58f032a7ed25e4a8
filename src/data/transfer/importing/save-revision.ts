import { deleteTransactions, editTransaction } from '@/data/areas/money/ledger/transactions';
import { joinPairs } from '@/data/areas/money/matching/join';
import { type Paid, paymentsWithIds } from '@/data/areas/money/matching/payments';
import { detachSightings } from '@/data/areas/money/matching/take-apart';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { byId } from '@/domain/collections';
import { keeperOf } from '@/domain/money/matching/blend';
import { mayBeOne } from '@/domain/money/matching/matcher';
import { isForOthers } from '@/domain/money/people/shares';
import { rescaled } from '@/domain/money/transactions';

import { groupFiles, livingRows, type Outdated, replacedBy, type Revision } from './group-revision';

/** What a row was matched with stays. */
async function dropRows(change: Change, rows: Outdated[]): Promise<void> {
  const ids = rows.map(({ told }) => told.id);
  const matched = rows.map(({ payment }) => payment).filter((paid) => paid.sightings.length > 1);
  await detachSightings(change, [...byId(matched).values()], new Set(ids));
  await deleteTransactions(change, ids);
}

/** An edited row keeps how the user had filed it. Returns it with what it was matched with. */
async function handDown(change: Change, { told, payment, heir }: Outdated): Promise<Paid[]> {
  const [row] = heir ? await paymentsWithIds(change, [heir.id]) : [];
  if (row?.type !== payment.type || isForOthers(row) !== isForOthers(payment)) {
    return [];
  }
  const { categoryId, splits, payeeId, tagIds, accountId, accountGuessed } = payment;
  const others = payment.sightings.filter((other) => other !== told);
  await editTransaction(change, row.id, {
    payeeId,
    tagIds,
    ...((categoryId ?? splits) && { categoryId, splits: splits && rescaled(splits, row.amount) }),
    ...(!accountGuessed &&
      others.length === 0 && { accountId, accountGuessed, currency: row.currency }),
  });
  const staysMatched = others.length > 0 && row.paidById === payment.paidById;
  return staysMatched ? paymentsWithIds(change, [row.id, keeperOf(others).id]) : [];
}

/** For after the file's own rows are written. The rows that go wait in Recently deleted. */
export async function saveRevision(
  change: Change,
  { outdated, replacedIds }: Revision,
): Promise<Pick<Row<'imports'>, 'replacedIds' | 'parted'>> {
  if (replacedIds.length === 0) {
    return { replacedIds: null, parted: null };
  }
  await dropRows(change, outdated);
  const pairs: [Paid, Paid][] = [];
  for (const one of outdated) {
    const [first, second] = await handDown(change, one);
    if (first && second) {
      pairs.push([first, second]);
    }
  }
  await joinPairs(change, pairs);
  const parted = outdated.flatMap(({ told, payment }): [string, string][] => {
    const other = payment.sightings.find((one) => one !== told);
    return other ? [[told.id, other.id]] : [];
  });
  return { replacedIds, parted };
}

/** Once an import is undone, leaves the rows that the remaining files give. */
export async function undoRevision(change: Change, record: Row<'imports'>): Promise<void> {
  const files = await groupFiles(change);
  const replaced = replacedBy(files);
  const held = new Set(files.flatMap(({ rowIds }) => rowIds));
  const back = (record.replacedIds ?? []).filter((id) => held.has(id) && !replaced.has(id));
  for (const row of (await change.findAllEvenDeleted('transactions', back)).values()) {
    if (!row.mergedIntoId && !change.schema.isBare('transactions', row)) {
      change.patch('transactions', row, { deletedAt: null });
    }
  }
  await dropRows(change, await livingRows(change, [...replaced]));
  for (const ids of record.parted ?? []) {
    const [first, second] = (await livingRows(change, ids)).map(({ payment }) => payment);
    if (first && second && mayBeOne(first, second)) {
      await joinPairs(change, [[first, second]]);
    }
  }
}
