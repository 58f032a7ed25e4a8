import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { minor, ZERO } from '@/domain/money/amount';
import {
  fitsPlan,
  mayTellOf,
  type Planned,
  returnsPlan,
} from '@/domain/money/matching/instalments';
import { rescaled } from '@/domain/money/transactions';

import { findPlan, type Plan, plansWithin } from '../instalment-plans';
import { chargeOf, chargesNear, chargesOf, claimsOf, plannedOf, plansAround } from './charges';
import { matchPayments } from './join';
import { notePair } from './pairs';
import { daysOf, type Paid, paymentOf } from './payments';

type Transaction = Row<'transactions'>;

// A record of one instalment stays as an adjustment of nothing, so its file still knows it, and it
// can become a payment again.

function hold(change: Change, row: Transaction, instalmentOfId: string): void {
  change.patch('transactions', row, {
    type: 'adjustment',
    accountAmount: ZERO,
    instalmentOfId,
    creditType: row.type === 'income' || row.type === 'refund' ? row.type : row.creditType,
    followsRepeat: false,
  });
}

function release(change: Change, row: Transaction): Transaction {
  return change.patch('transactions', row, {
    type: row.creditType ?? 'expense',
    accountAmount: minor(row.creditType ? row.amount : -row.amount),
    instalmentOfId: null,
    creditType: null,
  });
}

/** A refund that only the bank told of cancels the purchase's instalments, as one that is entered does. */
function linkRefund(change: Change, plan: Plan & Planned, rows: Transaction[]): void {
  const refund = rows.find((row) => returnsPlan(plan, chargeOf(paymentOf(row))));
  if (refund && plan.refunded === 0) {
    change.patch('transactions', refund, {
      type: 'refund',
      refundOfId: plan.id,
      categoryId: plan.categoryId,
      splits: plan.splits && rescaled(plan.splits, refund.amount),
    });
  }
}

async function everyPlan(change: Change): Promise<(Plan & Planned)[]> {
  return (await plansWithin(change, { from: FIRST_DAY, to: LAST_DAY })).map(plannedOf);
}

/** Settles the charges of these plans, and of those with these ids that are plans no longer. */
async function settleCharges(
  change: Change,
  plans: (Plan & Planned)[],
  ids: string[],
): Promise<void> {
  const planIds = [...new Set([...ids, ...plans.map(({ id }) => id)])];
  if (planIds.length === 0) {
    return;
  }
  const [held, ...near] = await Promise.all([
    chargesOf(change, planIds),
    ...plans.map((plan) => chargesNear(change, plan)),
  ]);
  const rows = [...byId([...held, ...near.flat()]).values()];
  const claims = new Map((await claimsOf(change, plans, rows)).map((one) => [one.chargeId, one]));
  const released: Transaction[] = [];
  for (const row of rows) {
    const claim = claims.get(row.id);
    if (claim?.isSure) {
      hold(change, row, claim.planId);
      continue;
    }
    if (planIds.includes(row.instalmentOfId ?? '')) {
      released.push(release(change, row));
    }
    if (claim) {
      await notePair(change, 'doubt', row, { id: claim.planId, day: row.day });
    }
  }
  const unclaimed = rows.filter(({ id, accountAmount }) => accountAmount > 0 && !claims.has(id));
  plans.forEach((plan) => linkRefund(change, plan, unclaimed));
  // Two sources may each have told of the same instalment.
  await matchPayments(
    change,
    released.map((row) => paymentOf(row)),
  );
}

/** Makes a record of one instalment count once, whether it or its purchase came first. */
export async function settleWrittenCharges(change: Change): Promise<void> {
  const written = change.written('transactions');
  if (written.length === 0) {
    return;
  }
  const ids = written.flatMap(({ before, after }) => [
    ...(before?.instalments || after.instalments ? [after.id] : []),
    ...(after.instalmentOfId && after.deletedAt === null ? [after.instalmentOfId] : []),
  ]);
  const rows = written.map(({ after }) => after);
  const plans = await (ids.length > 0
    ? everyPlan(change)
    : plansAround(change, daysOf(rows, change.today)));
  const amounts = [...new Set(plans.length > 0 ? rows.map(({ amount }) => amount) : [])];
  const touched = plans.filter(
    (plan) => ids.includes(plan.id) || amounts.some((amount) => fitsPlan(plan, amount)),
  );
  await settleCharges(change, touched, ids);
}

/** For rows that came from another device or an export. */
export async function settleAllCharges(change: Change): Promise<void> {
  const [plans, ids] = await Promise.all([
    everyPlan(change),
    change.values<string>(
      'instalmentOfId',
      'select instalment_of_id from transactions where deleted_at is null and instalment_of_id is not null',
    ),
  ]);
  await settleCharges(change, plans, ids);
}

/** Takes the first for an instalment of the second, if it can be one. */
export async function joinAsInstalment(
  change: Change,
  charge: Paid,
  purchase: Paid,
): Promise<boolean> {
  const plan = charge.instalments ? null : await findPlan(change, purchase.id);
  const planned = plan && plannedOf(plan);
  const fits = planned && mayTellOf(planned, charge.amount, charge.accountAmount > 0);
  const row = fits && (await change.find('transactions', charge.id));
  if (row) {
    hold(change, row, purchase.id);
  }
  return Boolean(row);
}

/** Makes a record that was taken for an instalment a payment of its own again, for good. */
export async function takeChargeApart(change: Change, id: string): Promise<void> {
  const row = await change.get('transactions', id);
  if (row.instalmentOfId) {
    await notePair(change, 'apart', row, { id: row.instalmentOfId, day: row.day });
    release(change, row);
  }
}
