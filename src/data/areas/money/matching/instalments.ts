import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { minor, ZERO } from '@/domain/money/amount';
import { agreedParts } from '@/domain/money/instalments/parts';
import {
  CHARGE_DAYS,
  claimCharges,
  fitsPlan,
  type Planned,
  sizesOf,
} from '@/domain/money/matching/instalments';
import { pairKey } from '@/domain/money/matching/payment';

import { boughtOf, findPlan, type Plan, plansWithin } from '../instalment-plans';
import { notePair } from './pairs';
import { daysOf, type Paid } from './payments';

type Transaction = Row<'transactions'>;

// A record of one instalment stays as an adjustment of nothing, so its file still knows it, and it
// can become an expense again.

const MAY_BE_CHARGE = `type = 'expense' and amount = -account_amount and instalments is null
  and splits is null and sightings is null and repeat_id is null`;

function plannedOf(plan: Plan): Planned {
  const { count, paid, interest } = plan.instalments;
  const bought = boughtOf(plan);
  const price = interest && !paid ? (bought.amount * (plan.amount - interest)) / plan.amount : null;
  const last = addDays(plan.parts.at(-1)?.day ?? plan.day, CHARGE_DAYS.early);
  // One that was charged a few days early may have been brought forward since.
  const agreed = agreedParts(bought).filter(
    ({ day, number }) => day <= last && !plan.parts.some((part) => part.number === number),
  );
  return {
    ...plan,
    count,
    parts: [...plan.parts, ...agreed],
    price: price === null ? null : minor(Math.round(price)),
    isListedWhole: plan.sightings?.some(({ witness }) => witness === 'bank') ?? false,
  };
}

export function chargesOf(db: Reader, planIds: string[]): Promise<Transaction[]> {
  return db.rows('transactions', {
    where: `instalment_of_id is not null and instalment_of_id ${IN_LIST}`,
    args: [JSON.stringify(planIds)],
    orderBy: 'day',
  });
}

async function chargesNear(db: Reader, plan: Planned): Promise<Transaction[]> {
  const { from, to } = daysOf([plan, ...plan.parts], plan.day);
  const sizes = sizesOf(plan).map((size) => [size * 0.99 - plan.count, size * 1.01 + plan.count]);
  return db.rows('transactions', {
    where: `day between ? and ? and (${sizes.map(() => 'amount between ? and ?').join(' or ')})
      and ${MAY_BE_CHARGE} and (account_id = ? or account_guessed)`,
    args: [
      addDays(from, -CHARGE_DAYS.early),
      addDays(to, CHARGE_DAYS.late),
      ...sizes.flat(),
      plan.accountId,
    ],
  });
}

function hold(change: Change, row: Transaction, instalmentOfId: string): void {
  change.patch('transactions', row, { type: 'adjustment', accountAmount: ZERO, instalmentOfId });
}

function release(change: Change, row: Transaction): void {
  const accountAmount = minor(-row.amount);
  change.patch('transactions', row, { type: 'expense', accountAmount, instalmentOfId: null });
}

/** Settles the charges of these plans, and of those with these ids that are plans no longer. */
async function settleCharges(change: Change, plans: Planned[], ids: string[]): Promise<void> {
  const planIds = [...new Set([...ids, ...plans.map(({ id }) => id)])];
  if (planIds.length === 0) {
    return;
  }
  const [held, apart, ...near] = await Promise.all([
    chargesOf(change, planIds),
    change.rows('payment_pairs', {
      where: `state = 'apart' and (first_id ${IN_LIST} or second_id ${IN_LIST})`,
      args: [JSON.stringify(planIds), JSON.stringify(planIds)],
    }),
    ...plans.map((plan) => chargesNear(change, plan)),
  ]);
  const parted = new Set(apart.map(({ firstId, secondId }) => pairKey(firstId, secondId)));
  const claims = claimCharges(
    plans,
    [...byId([...held, ...near.flat()]).values()].map((row) => ({
      ...row,
      isFromBank: row.source === 'import',
    })),
    (planId, chargeId) => parted.has(pairKey(planId, chargeId)),
  );
  const sure = claims.filter(({ isSure }) => isSure);
  held
    .filter(({ id }) => !sure.some(({ charge }) => charge.id === id))
    .forEach((row) => release(change, row));
  for (const { charge, planId, isSure } of claims) {
    const { isFromBank: _, ...row } = charge;
    if (isSure) {
      hold(change, row, planId);
    } else {
      await notePair(change, 'doubt', row, { id: planId, day: row.day });
    }
  }
  // What was just recognised gives the bank's name for the purchase, which may settle more.
  if (sure.some(({ charge }) => charge.instalmentOfId === null)) {
    await settleCharges(change, plans, []);
  }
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
  const { from, to } = daysOf(rows, change.today);
  const range =
    ids.length > 0
      ? { from: FIRST_DAY, to: LAST_DAY }
      : { from: addDays(from, -CHARGE_DAYS.late), to: addDays(to, CHARGE_DAYS.early) };
  const plans = (await plansWithin(change, range)).map(plannedOf);
  const amounts = [...new Set(plans.length > 0 ? rows.map(({ amount }) => amount) : [])];
  const touched = plans.filter(
    (plan) => ids.includes(plan.id) || amounts.some((amount) => fitsPlan(plan, amount)),
  );
  await settleCharges(change, touched, ids);
}

/** For rows that came from another device or an export. */
export async function settleAllCharges(change: Change): Promise<void> {
  const [plans, ids] = await Promise.all([
    plansWithin(change, { from: FIRST_DAY, to: LAST_DAY }),
    change.values<string>(
      'instalmentOfId',
      'select instalment_of_id from transactions where deleted_at is null and instalment_of_id is not null',
    ),
  ]);
  await settleCharges(change, plans.map(plannedOf), ids);
}

/** Takes the first for an instalment of the second, if it can be one. */
export async function joinAsInstalment(
  change: Change,
  charge: Paid,
  purchase: Paid,
): Promise<boolean> {
  const plan = charge.instalments ? null : await findPlan(change, purchase.id);
  const row =
    plan &&
    charge.amount !== plan.amount &&
    fitsPlan(plannedOf(plan), charge.amount) &&
    (await change.find('transactions', charge.id));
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
