import fc from 'fast-check';
import { expect } from 'vitest';

import { payOffPlan } from '@/data/areas/money/instalments/actions';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { totalsOver } from '@/data/areas/money/sums/category-totals';
import { addDays, addMonths, type Day, monthOf } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import {
  type AheadModel,
  CARD,
  heldIn,
  knownFlows,
  type ModelPlan,
  partsOfPlan,
  planFlows,
} from './ahead-model';
import type { Hands, LifeStep } from './life';
import { sum } from './money-model';

export const PLANS_CATEGORY = 'ahead.plans';

const ON_CARD = { accountId: CARD, categoryId: PLANS_CATEGORY };
const COUNT = fc.constantFrom(2, 3, 6, 12);

const laterOf = (plan: ModelPlan, today: Day): number =>
  sum(partsOfPlan(plan).map(({ day, amount }) => (day > today ? amount : 0)));

const buy = fc
  .record({ count: COUNT, days: fc.constantFrom(0, 0, 0, 9) })
  .map(({ count, days }) => ({
    title: `buy in ${count} instalments, in ${days} days`,
    async run({ act, today }: Hands, model: AheadModel) {
      model.turns += 1;
      const bought = {
        day: addDays(today, days),
        amount: minor(model.turns * 12_007),
        note: `Plan ${model.turns}`,
      };
      const { id } = await act(addTransaction, {
        ...ON_CARD,
        ...bought,
        type: 'expense',
        instalments: { count },
      });
      model.plans.push({ ...bought, id, count, cuts: [], listed: [] });
    },
  }));

function onPlan(
  title: string,
  run: (hands: Hands, plan: ModelPlan, count: number, model: AheadModel) => Promise<void>,
): fc.Arbitrary<LifeStep<AheadModel>> {
  return fc.tuple(fc.nat(), COUNT).map(([draw, count]) => ({
    title: `${title}: plan ${draw}, ${count}`,
    async run(hands, model) {
      const bought = model.plans.filter(({ day }) => day <= hands.today);
      const plan = bought[draw % bought.length];
      await (plan && run(hands, plan, count, model));
    },
  }));
}

export const instalmentSteps = fc.oneof(
  buy,
  buy,
  onPlan('refund a part', async ({ act, today }, plan, count) => {
    const amount = minor(Math.floor(plan.amount / count) + plan.cuts.length + 1);
    await act(addTransaction, { ...ON_CARD, type: 'refund', amount, refundOfId: plan.id });
    plan.cuts.push({ day: today, most: amount, isRefund: true });
  }),
  onPlan('pay off', async ({ act, today }, plan) => {
    if (laterOf(plan, today) > 0) {
      await act(payOffPlan, plan.id);
      plan.cuts.push({ day: today, most: Infinity, isRefund: false });
    }
  }),
  onPlan('change the count', async ({ act }, plan, count) => {
    if (plan.listed.length === 0) {
      await act(editTransaction, plan.id, { instalments: { count } });
      plan.count = count;
    }
  }),
  onPlan('the bank lists a part', async ({ act, today }, plan, _count, { flows }) => {
    // A file's rows of the day on which the card was opened are in its opening balance.
    if (plan.day === flows[0]?.day) {
      return;
    }
    const number = plan.listed.length + 1;
    const part = partsOfPlan(plan)[number - 1];
    if (part && part.day <= today && number <= plan.count && plan.cuts.length === 0) {
      const row = {
        day: part.day,
        amount: minor(part.amount),
        note: `${plan.note} cuota ${number}/${plan.count}`,
      };
      await act(addTransaction, { ...row, accountId: CARD, type: 'expense', source: 'import' });
      plan.listed.push(part);
    }
  }),
  onPlan('delete', async ({ act }, plan, _count, model) => {
    if (plan.cuts.length === 0) {
      await act(deleteTransactions, [plan.id]);
      model.plans = model.plans.filter((other) => other !== plan);
      model.flows.push(...plan.listed.map((part) => ({ ...part, from: CARD, to: null })));
    }
  }),
);

/** The card owes every plan whole, and each month has spent its parts. */
export async function expectPlans(
  read: Hands['read'],
  model: AheadModel,
  today: Day,
): Promise<void> {
  const later = model.plans.filter(({ day }) => day <= today).map((plan) => laterOf(plan, today));
  expect((await read(accountBalances)).find(({ id }) => id === CARD)?.balance).toBe(
    heldIn(model, knownFlows(model), CARD, today) - sum(later),
  );
  const months = [-1, 0, 1, 2].map((offset) => monthOf(addMonths(today, offset)));
  const totals = await read(totalsOver, months, { currency: 'USD', categoryIds: [PLANS_CATEGORY] });
  expect(totals.map(({ spending }) => spending.amount)).toEqual(
    months.map(({ from, to }) =>
      sum(
        planFlows(model)
          .filter(({ day }) => from <= day && day <= to)
          .map((flow) => (flow.from ? flow.amount : -flow.amount)),
      ),
    ),
  );
}
