import { loadRates } from '@/data/areas/rates/load';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, laterOf } from '@/domain/calendar/days';
import { fingerprint } from '@/domain/importing/words';
import { type Minor, minor } from '@/domain/money/amount';
import { refuseField } from '@/domain/refusal';

import { addTransaction, type Transaction } from '../ledger/transactions';
import { answeredAmong } from '../offers';
import { contribute } from './entries';
import { type Goal, listGoals } from './queries';

/** An income that has waited longer has been spent. */
const DAYS_OFFERED = 31;

/** A goal's share of the incomes that it has not been asked about. Amounts are in its currency. */
export interface ShareOffer {
  goal: Goal;
  /** Each has the id that its contribution would, so that two devices make it once. */
  parts: { id: string; accountId: string; income: Minor; amount: Minor }[];
}

const idOf = (goal: Goal, incomeId: string): string =>
  `share.${fingerprint(`${goal.id} ${incomeId}`)}`;

/** Matching can give an income another of its sightings' ids. */
const idsOf = (goal: Goal, row: Transaction): string[] =>
  [row, ...(row.sightings ?? [])].map(({ id }) => idOf(goal, id));

async function offerOf(db: Reader, goal: Goal): Promise<ShareOffer> {
  const from = laterOf(goal.shareFrom ?? db.today, addDays(db.today, -DAYS_OFFERED));
  // What comes into a card pays it, and what comes into a followed account is saved already.
  const incomes = await db.rows('transactions', {
    where: `day between ? and ? and type = 'income' and account_amount > 0 and account_id != ?
      and account_id in (select id from accounts where kind in ('cash', 'bank'))`,
    args: [from, db.today, (goal.follows && goal.accountId) || ''],
    orderBy: 'day, created_at',
  });
  const [answered, rates] = await Promise.all([
    answeredAmong(
      db,
      incomes.flatMap((row) => idsOf(goal, row)),
      ['goal_contributions', 'transactions'],
    ),
    loadRates(
      db,
      [goal, ...incomes].map(({ currency }) => currency),
    ),
  ]);
  let missing = goal.target - goal.saved;
  const parts = incomes
    .filter((row) => !idsOf(goal, row).some((id) => answered.has(id)))
    .flatMap((row) => {
      const income = rates.convert(row, goal.currency, row.day)?.amount;
      const amount = minor(
        Math.min(missing, Math.round(((income ?? 0) * (goal.incomeShare ?? 0)) / 100)),
      );
      missing -= amount;
      return income && amount > 0
        ? { id: idOf(goal, row.id), accountId: row.accountId, income, amount }
        : [];
    });
  return { goal, parts };
}

export async function shareOffers(db: Reader): Promise<ShareOffer[]> {
  const asks = await db.number(
    'select 1 from goals where deleted_at is null and income_share is not null',
  );
  const goals = (asks ? await listGoals(db) : []).filter(
    ({ incomeShare, archived, readOnly, saved, target }) =>
      incomeShare && !archived && !readOnly && saved < target,
  );
  const offers = await Promise.all(goals.map((goal) => offerOf(db, goal)));
  return offers.filter(({ parts }) => parts.length > 0);
}

export async function hasShareOffer(db: Reader): Promise<boolean> {
  return (await shareOffers(db)).length > 0;
}

/** A goal that follows an account gets its share as a transfer. */
export async function takeShare(change: Change, goalId: string): Promise<void> {
  const offer = (await shareOffers(change)).find(({ goal }) => goal.id === goalId);
  const { goal, parts } = offer ?? refuseField('form', { code: 'missingRecord' });
  for (const { id, accountId, amount } of parts) {
    const transfer = {
      id,
      accountId,
      amount,
      currency: goal.currency,
      toAccountId: goal.accountId,
    };
    await (goal.follows && goal.accountId
      ? addTransaction(change, { ...transfer, type: 'transfer', note: goal.name })
      : contribute(change, goal.id, { id, amount }));
  }
}
