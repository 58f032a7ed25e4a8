import { revokeTodaysXp } from '@/data/areas/xp/events';
import type { Row } from '@/data/engine/schema/rows';
import { UNDONE, UNSYNCED, wasUndone } from '@/data/engine/schema/table';
import type { Change, Written } from '@/data/engine/store/change';
import { isTyped } from '@/domain/money/matching/payment';

import { billsOfEditedRepeats, waitingBills } from './bills';
import { findMatches } from './find';
import { matchPayments } from './join';
import { dropDoubts, notePair } from './pairs';
import { accountCurrencies, type Paid, paymentOf, paymentsWhere } from './payments';
import { regroup } from './regroup';

type Transaction = Row<'transactions'>;

const WEIGHED = [
  'type',
  'amount',
  'currency',
  'accountId',
  'paidById',
  'toAccountId',
  'day',
  'note',
] as const;
/** Longer than any chain of matches, which only a loop made by two devices would reach. */
const MAX_CHAIN = 8;

/** What matching itself wrote, or an Undo of it, is settled already. */
function isRegrouped({ before, after }: Written<'transactions'>): boolean {
  const count = (row: Transaction | null): number => row?.sightings?.length ?? 0;
  return count(before) !== count(after) || (before?.mergedIntoId ?? null) !== after.mergedIntoId;
}

function isEdited({ before, after }: Written<'transactions'>): boolean {
  return before?.deletedAt === null && WEIGHED.some((key) => before[key] !== after[key]);
}

/** A file's rows are matched by its preview, and restored rows keep the revision that they had. */
function hasArrived(change: Change, { before, after }: Written<'transactions'>): boolean {
  if (before && !wasUndone(before)) {
    return before.deletedAt !== null;
  }
  return after.source !== 'import' && after.updatedAt >= change.now;
}

/** Matches whatever the action added, changed or brought back, whichever screen or repeat it came from. */
export async function matchWritten(change: Change): Promise<void> {
  const written = change.written('transactions');
  const living = written.filter((one) => one.after.deletedAt === null && !isRegrouped(one));
  const edited = living.filter(isEdited);
  await dropDoubts(
    change,
    edited.map(({ after }) => after.id),
  );
  const arrived = living.filter((one) => hasArrived(change, one));
  const bills = await billsOfEditedRepeats(change);
  await matchPayments(
    change,
    [...arrived, ...edited].map(({ after }) => paymentOf(after)).concat(bills),
  );

  const deleted = written.filter(
    ({ before, after }) =>
      before?.deletedAt === null && after.deletedAt === change.now && !after.mergedIntoId,
  );
  const sources = deleted.flatMap(({ after }) => after.sightings?.map(({ id }) => id) ?? []);
  if (sources.length > 0) {
    await revokeTodaysXp(change, 'transaction', sources);
  }
}

async function keeperOf(change: Change, absorbed: Transaction): Promise<Transaction | null> {
  let row: Transaction | null = absorbed;
  for (let steps = 0; row?.deletedAt && row.mergedIntoId && !wasUndone(row); steps += 1) {
    row = steps < MAX_CHAIN ? await change.findEvenDeleted('transactions', row.mergedIntoId) : null;
  }
  return row;
}

/** A merge keeps one device's list of a payment's sources. Those that it lacks come back. */
async function freeDroppedSightings(change: Change): Promise<void> {
  const absorbed = await change.rows('transactions', {
    where: `merged_into_id is not null and deleted_at > ${UNDONE} and type != ''
      and (${UNSYNCED} or merged_into_id in (select id from transactions where ${UNSYNCED}))`,
    withDeleted: true,
  });
  for (const row of absorbed) {
    const keeper = await keeperOf(change, row);
    const isHeld = keeper?.sightings?.some(({ id }) => id === row.id) === true;
    if (!keeper || wasUndone(keeper) || !(isHeld || change.schema.isBare('transactions', keeper))) {
      change.patch('transactions', row, { deletedAt: null, mergedIntoId: null });
    }
  }
}

/** Each device's own records are matched already, so every new pair has one that is still unsent. */
export async function matchMerged(change: Change): Promise<void> {
  await freeDroppedSightings(change);
  // A repeat that another device posted by itself may have written over the payment's figures.
  const overwritten = await paymentsWhere(
    change,
    `${UNSYNCED} and follows_repeat and sightings is not null`,
    [],
  );
  await regroup(change, overwritten, overwritten, await accountCurrencies(change));
  await matchPayments(change, await paymentsWhere(change, UNSYNCED, []));
  await matchPayments(change, await waitingBills(change));
}

function livingWritten(change: Change): Written<'transactions'>[] {
  return change.written('transactions').filter(({ after }) => after.deletedAt === null);
}

/** An export from before a match puts the payment back without its later sources, which stay. */
async function freeLaterSightings(change: Change): Promise<void> {
  const written = livingWritten(change);
  const had = written.flatMap(
    ({ before }) => (before?.deletedAt === null && before.sightings) || [],
  );
  if (had.length === 0) {
    return;
  }
  const held = new Set(
    written.flatMap(({ after }) => (after.sightings ?? [after]).map(({ id }) => id)),
  );
  const freed = had
    .filter(({ id }) => !held.has(id))
    .map((told) => ({ ...told, sightings: [told] }));
  await regroup(change, freed, freed, await accountCurrencies(change));
}

/** An export agrees with itself, but may tell of payments that the device knows in another way. */
export async function matchRestored(change: Change): Promise<void> {
  const restored = livingWritten(change).length;
  await freeLaterSightings(change);
  const all = await change.number('select count(*) from transactions where deleted_at is null');
  if (all > restored) {
    await matchPayments(
      change,
      livingWritten(change).map(({ after }) => paymentOf(after)),
    );
  }
}

/**
 * Version 1 matched little. Its doubles are only offered, so that an upgrade changes no figure. It
 * did not record whether an account was said, so one that another source contradicts was a guess.
 */
export async function offerOldDoubles(change: Change): Promise<void> {
  const entered = await paymentsWhere(change, "source != 'import'", []);
  const isLoneEntry = ({ sightings }: Paid): boolean => sightings.every(isTyped);
  const newcomers = entered.map((paid) =>
    isLoneEntry(paid) ? { ...paid, accountGuessed: true } : paid,
  );
  const matches = await findMatches(change, newcomers.concat(await waitingBills(change)));
  for (const { newcomer, other } of matches) {
    const [entry, told] = isLoneEntry(newcomer) ? [newcomer, other] : [other, newcomer];
    await notePair(change, 'doubt', newcomer, other);
    if (isLoneEntry(entry) && !isLoneEntry(told) && entry.accountId !== told.accountId) {
      await change.update('transactions', entry.id, { accountGuessed: true });
    }
  }
}
