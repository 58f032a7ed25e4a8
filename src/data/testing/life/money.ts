import fc from 'fast-check';
import { expect } from 'vitest';

import { createCategory } from '@/data/areas/money/categories';
import { createGoal } from '@/data/areas/money/goals/actions';
import { listGoals } from '@/data/areas/money/goals/queries';
import { createAccount, editAccount } from '@/data/areas/money/ledger/accounts';
import { currencyReport, exchangeReport } from '@/data/areas/money/reports/currencies';
import { categoryReport, monthReport } from '@/data/areas/money/reports/spending';
import { explainedBalances } from '@/data/areas/money/stated/differences';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { worthBreakdown } from '@/data/areas/money/worth/breakdown';
import { firstWorthDay, worthHistory } from '@/data/areas/money/worth/history';
import { setManualRate } from '@/data/areas/rates/manual';
import { seedAccountId } from '@/data/areas/settings/actions';
import { addDays, type Day, type DayRange, LAST_DAY, laterOf } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import type { Hands, LifePart } from './life';
import { budgetSteps, expectBudgets, monthAround } from './money-budgets';
import { saveUntouched } from './money-forms';
import { goalSteps } from './money-goals';
import { ledgerSteps } from './money-ledger';
import {
  exchange,
  historyOf,
  holding,
  type MoneyModel,
  type Question,
  setAside,
  sum,
  total,
  UNITS,
  worthOf,
} from './money-model';

type Read = Hands['read'];

const RATES = [
  ['USD', 'EUR', 90],
  ['USD', 'JPY', 15_025],
  ['USD', 'KWD', 31],
  ['EUR', 'JPY', 16_010],
  ['KWD', 'EUR', 301],
  ['KWD', 'JPY', 48_000],
] as const;
const ACCOUNTS = [
  ['cash', 'USD', undefined],
  ['bank', 'EUR', 123_457],
  ['card', 'JPY', -9001],
  ['asset', 'KWD', 77_777],
] as const;
const CATEGORIES = { expense: 5, income: 2 };
const CHART_POINTS = 12;

async function start({ act, today }: Hands): Promise<MoneyModel> {
  const model: MoneyModel = {
    turns: 0,
    base: 'USD',
    payday: 1,
    accounts: [],
    categories: { expense: [], income: [] },
    entries: [],
    stated: [],
    rates: [],
    budgets: {},
    goals: [],
    savings: [],
  };
  // Once it has a name of its own, the starter account stays for other parts under any base currency.
  await act(editAccount, seedAccountId('USD'), { name: 'Wallet' });
  for (const [per, currency, hundredths] of RATES) {
    const pair = { per, currency, day: addDays(today, -100) };
    model.rates.push({ ...pair, hundredths });
    await act(setManualRate, { ...pair, rate: hundredths / 100, pinned: true });
  }
  for (const [kind, currency, amount] of ACCOUNTS) {
    const openingBalance = amount && minor(amount);
    const { id } = await act(createAccount, {
      name: `Own ${kind}`,
      kind,
      currency,
      openingBalance,
    });
    model.accounts.push({ id, currency });
    if (amount) {
      const opening = { id: `opening.${id}`, turn: 0, made: 0, isOpening: true, isSpending: false };
      model.stated.push({ ...opening, accountId: id, day: today, amount });
    }
  }
  for (const kind of ['expense', 'income'] as const) {
    for (let at = 0; at < CATEGORIES[kind]; at += 1) {
      const { id } = await act(createCategory, {
        name: `Own ${at}`,
        kind,
        icon: 'tag',
        color: 'gray',
      });
      model.categories[kind].push(id);
    }
  }
  for (const [at, currency] of ['USD', 'JPY'].entries()) {
    const accountId = model.accounts[at]?.id ?? null;
    const { id } = await act(createGoal, {
      name: currency,
      target: minor(50_000),
      currency,
      accountId,
    });
    model.goals.push({ id, currency, accountId });
  }
  return model;
}

async function expectAccounts(read: Read, model: MoneyModel, today: Day): Promise<void> {
  const [balances, stated, goals] = await Promise.all([
    read(accountBalances),
    read(explainedBalances, () => true),
    read(listGoals),
  ]);
  for (const { id } of model.accounts) {
    expect(balances.find((one) => one.id === id)?.balance).toBe(
      holding(model, id, today) - setAside(model, id, today),
    );
    expect(stated.filter((one) => one.accountId === id).map((one) => one.difference)).toEqual(
      historyOf(model, id).flows.flatMap((flow) => (flow.stated ? flow.amount : [])),
    );
  }
  for (const { id, currency, accountId, follows } of model.goals) {
    const followed = model.accounts.find((account) => follows && account.id === accountId);
    const held = followed && {
      ...followed,
      amount: holding(model, followed.id, today) - setAside(model, followed.id, today),
    };
    expect(goals.find((goal) => goal.id === id)?.saved).toBe(
      Math.max(0, held ? exchange(model, held, currency, today) : 0) +
        sum(model.savings.filter(({ goalId }) => goalId === id).map(({ amount }) => amount)),
    );
  }
}

async function expectLines(read: Read, model: MoneyModel, range: DayRange): Promise<void> {
  const asked = { ...range, to: LAST_DAY };
  const lines = (await read(categoryReport, asked))?.categories ?? [];
  for (const kind of ['expense', 'income'] as const) {
    const ids = [...model.categories[kind], 'unlogged'];
    expect(
      ids.map(
        (id) => lines.find((line) => line.kind === kind && line.categoryId === id)?.amount ?? 0,
      ),
    ).toEqual(
      ids.map((categoryId) => total(model, { kind, categoryId, currency: model.base, ...range })),
    );
  }
  // Rates count from the eve of the first record, if that is later.
  const eve = laterOf(addDays(range.from, -1), await read(firstWorthDay));
  const gains = (await read(exchangeReport, asked))?.lines ?? [];
  for (const { id, currency } of model.accounts) {
    const flows = historyOf(model, id)
      .flows.filter(({ day }) => eve < day && day <= range.to)
      .map(({ amount, day }) => exchange(model, { amount, currency }, model.base, day));
    const line = gains.find(({ account }) => account.id === id);
    const gain = worthOf(model, id, range.to) - worthOf(model, id, eve) - sum(flows);
    expect(line?.gain ?? 0).toBe(gain);
  }
}

/** Figures that take in every account, and so hold only while no other part has moved money. */
async function expectTotals(read: Read, model: MoneyModel, range: DayRange): Promise<void> {
  const figure = (question: Partial<Question>): number =>
    total(model, { kind: 'expense', currency: model.base, ...range, ...question });
  const netWorth = (day: Day): number =>
    sum(model.accounts.map(({ id }) => worthOf(model, id, day)));
  const groups = Object.values(await read(worthBreakdown));
  expect(sum(groups.map((group) => group.total.amount))).toBe(netWorth(range.to));
  const { points } = await read(worthHistory, 'all', CHART_POINTS);
  expect(points).toEqual(points.map(({ day }) => ({ day, value: netWorth(day) })));
  const report = await read(monthReport, range);
  expect(report?.spending.amount ?? 0).toBe(figure({}));
  for (const { month, from, to, income, spending } of report?.months ?? []) {
    expect([month, income.amount, spending.amount]).toEqual([
      monthAround(from, model.payday),
      figure({ kind: 'income', from, to }),
      figure({ from, to }),
    ]);
  }
  const byCurrency = (await read(currencyReport, range))?.lines ?? [];
  for (const madeIn of Object.keys(UNITS)) {
    const line = byCurrency.find(({ currency }) => currency === madeIn);
    expect([line?.spent ?? 0, line?.spending.amount ?? 0]).toEqual([
      figure({ madeIn, currency: madeIn }),
      figure({ madeIn }),
    ]);
  }
}

/** Entries, stated balances, rates, budgets, merges and goals, on accounts and categories of its own. */
export const MONEY_LIFE: LifePart<MoneyModel> = {
  start,
  steps: fc.oneof(...ledgerSteps, ...budgetSteps, ...goalSteps, saveUntouched),
  async expectFigures(read, model, today) {
    const range = { from: addDays(today, -40), to: today };
    await expectAccounts(read, model, today);
    await expectBudgets(read, model, today);
    await expectLines(read, model, range);
    const count = await read((db) =>
      db.number('select count(*) from transactions where deleted_at is null'),
    );
    const accounts = await read(accountBalances);
    const isOwn = (id: string): boolean => model.accounts.some((account) => account.id === id);
    if (
      count === model.entries.length &&
      accounts.every(({ id, balance }) => isOwn(id) || balance === 0)
    ) {
      await expectTotals(read, model, range);
    }
  },
};
