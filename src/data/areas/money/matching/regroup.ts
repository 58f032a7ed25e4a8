import { IN_LIST } from '@/data/engine/database/lists';
import type { NewValues, Patch, Row } from '@/data/engine/schema/rows';
import { UNDONE, wasUndone } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { changedFields } from '@/domain/changed-fields';
import { blend, editsOf, inOrder, keeperOf } from '@/domain/money/matching/blend';
import {
  bankRowOf,
  type CurrencyOf,
  type Figures,
  isBanks,
  rowOf,
} from '@/domain/money/matching/payment';

import type { Details } from '../content-columns';
import { detailsAmong } from '../ledger/content';
import { makeTransaction } from '../ledger/transactions';
import type { Told } from '../sighting-columns';
import type { Paid } from './payments';

/** The sightings that are to be one payment, and the user's edits that stand above them all. */
export interface Group {
  sightings: Told[];
  edits?: Partial<Figures & Details>;
}

export function editsTo(payment: Paid, currencyOf: CurrencyOf): Partial<Figures & Details> {
  const { sightings } = payment;
  if (sightings.length === 1) {
    return {};
  }
  const blended = blend(sightings, currencyOf);
  // Being taken for an instalment is no edit of the user's.
  const { type, accountAmount } = payment.type === 'adjustment' ? blended : payment;
  return {
    ...editsOf({ ...payment, type, accountAmount }, blended),
    ...changedFields(detailsAmong(...inOrder(sightings)), detailsAmong(payment)),
  };
}

/** A payment's sightings, with what the user has changed since written into the leading one. */
export function sightingsOf(payment: Paid, currencyOf: CurrencyOf): Told[] {
  const [lead, ...others] = inOrder(payment.sightings) as [Told, ...Told[]];
  const edits = editsTo(payment, currencyOf);
  const own = isBanks(lead) && payment.type === 'transfer' ? detailsAmong(payment) : edits;
  const isEdited = Object.keys(edits).length > 0;
  const edited = isEdited ? { ...lead, ...own, followsRepeat: false } : lead;
  // It may have been made the first of a repeat since.
  const repeatId = lead.id === payment.id ? payment.repeatId : lead.repeatId;
  return [{ ...edited, repeatId }, ...others];
}

/** Which of the amounts in another currency are facts, and so must not follow the day's rate. */
function typedAmountsOf(
  figures: Figures,
  ordered: Told[],
  currencyOf: CurrencyOf,
): Told['typedAmounts'] {
  const legs = [
    ['accountAmount', figures.accountId, figures.accountAmount < 0],
    ['toAmount', figures.toAccountId, false],
  ] as const;
  const converted = legs.filter(
    ([, id]) => id && !figures.paidById && currencyOf(id) !== figures.currency,
  );
  const given = converted.filter(
    ([field, , isOut]) => ordered[0]?.typedAmounts?.includes(field) || bankRowOf(ordered, isOut),
  );
  return converted.length > 0 ? given.map(([field]) => field) : null;
}

function valuesOf({ sightings, edits }: Group, currencyOf: CurrencyOf): NewValues<'transactions'> {
  const ordered = inOrder(sightings);
  const { id: _, witness: __, ...lead } = ordered[0] as Told;
  const alone = { ...lead, sightings: null, mergedIntoId: null };
  if (ordered.length === 1) {
    return alone;
  }
  const figures = { ...blend(ordered, currencyOf), ...detailsAmong(...ordered), ...edits };
  // Where the user entered nothing, it is the bank's row, and stands among that day's as one.
  const bank = lead.source === 'repeat' ? ordered.find(({ witness }) => witness === 'bank') : lead;
  // A stated balance that held the payment still does, whoever tells of it afterwards.
  const thatDay = ordered.filter((told) => hasHappened(told) && told.day === figures.day);
  return {
    ...alone,
    ...figures,
    createdAt: Math.min(lead.createdAt, ...thatDay.map(({ createdAt }) => createdAt)),
    typedAmounts: typedAmountsOf(figures, ordered, currencyOf),
    source: bank?.source ?? lead.source,
    accountDigits: rowOf(ordered, 'message', figures.accountAmount < 0)?.accountDigits ?? null,
    repeatId: keeperOf(ordered).repeatId,
    followsRepeat: false,
    importId: null,
    sightings: ordered,
  };
}

async function write(
  change: Change,
  id: string,
  row: Row<'transactions'> | undefined,
  values: NewValues<'transactions'>,
): Promise<void> {
  if (row?.deletedAt === null) {
    change.patch('transactions', row, values as Patch<'transactions'>);
  } else {
    await makeTransaction(change, id, values, { replaces: row });
  }
}

/** Refunds and doubts follow a purchase to the row that it now lives in. */
async function repoint(change: Change, keepers: Map<string, string>): Promise<void> {
  const ids = JSON.stringify([...keepers.keys()]);
  const [refunds, doubts] = await Promise.all([
    change.rows('transactions', { where: `refund_of_id ${IN_LIST}`, args: [ids] }),
    change.rows('payment_pairs', {
      where: `state = 'doubt' and (first_id ${IN_LIST} or second_id ${IN_LIST})`,
      args: [ids, ids],
    }),
  ]);
  for (const refund of refunds) {
    change.patch('transactions', refund, { refundOfId: keepers.get(refund.refundOfId ?? '') });
  }
  for (const doubt of doubts) {
    const [firstId, secondId] = [doubt.firstId, doubt.secondId].map((id) => keepers.get(id) ?? id);
    const isSettled = firstId === secondId;
    change.patch('payment_pairs', doubt, isSettled ? { deletedAt: UNDONE } : { firstId, secondId });
  }
}

function hasHappened({ witness }: Told): boolean {
  return witness !== 'due';
}

/**
 * Puts one transaction for each group in the place of these payments. A sighting in no group goes as
 * if it had never come, and so does a bill that nothing pays any more, which then waits again.
 */
export async function regroup(
  change: Change,
  payments: Paid[],
  groups: Group[],
  currencyOf: CurrencyOf,
): Promise<void> {
  if (payments.length === 0) {
    return;
  }
  const ids = payments.flatMap(({ id, sightings }) => [id, ...sightings.map((told) => told.id)]);
  const rows = await change.findAllEvenDeleted('transactions', ids);
  const keepers = new Map<string, string>();
  for (const group of groups.filter(({ sightings }) => sightings.some(hasHappened))) {
    const keeper = keeperOf(group.sightings);
    await write(change, keeper.id, rows.get(keeper.id), valuesOf(group, currencyOf));
    rows.delete(keeper.id);
    for (const told of group.sightings.filter((other) => other !== keeper)) {
      const row = rows.get(told.id);
      const absorbed = { deletedAt: change.now, mergedIntoId: keeper.id };
      if (row && !wasUndone(row)) {
        change.patch('transactions', row, { ...absorbed, deletedAt: row.deletedAt ?? change.now });
      } else {
        await write(change, told.id, row, {
          ...valuesOf({ sightings: [told] }, currencyOf),
          ...absorbed,
        });
      }
      rows.delete(told.id);
      keepers.set(told.id, keeper.id);
    }
  }
  for (const row of rows.values()) {
    change.patch('transactions', row, { deletedAt: UNDONE, mergedIntoId: null });
  }
  await repoint(change, keepers);
}
