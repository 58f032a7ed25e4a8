import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { updateSettings } from '@/data/areas/settings/actions';
import {
  balance,
  currencyOf,
  exchange,
  MODEL_RATES,
  movesOf,
  netWorth,
  scaled,
  sum,
  total,
  worthOf,
} from '@/data/testing/money-model';
import { openTestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';

import { createBudget } from './budgets/actions';
import { budgetMonth } from './budgets/month';
import { createGoal, deleteGoal, editGoal } from './goals/actions';
import { contribute, withdraw } from './goals/entries';
import { listGoals } from './goals/queries';
import { createAccount } from './ledger/accounts';
import { addTransaction, deleteTransactions, editTransaction } from './ledger/transactions';
import { currencyReport, exchangeReport } from './reports/currencies';
import { categoryReport, monthReport } from './reports/spending';
import { accountBalances } from './sums/balances';
import { worthBreakdown } from './worth/breakdown';
import { worthHistory } from './worth/history';

// The dates are past every bundled rate, so only those of the model apply.
const OPENED = '2030-01-05';
const TODAY = '2030-04-15';
const MONTHS = [
  { from: '2030-01-01', to: '2030-01-31' },
  { from: '2030-02-01', to: '2030-02-28' },
  { from: '2030-03-01', to: '2030-03-31' },
  { from: '2030-04-01', to: TODAY },
];
const CURRENCIES = Object.keys(MODEL_RATES);
const CATEGORIES = {
  expense: ['category.food', 'category.fun', null],
  income: ['category.salary', 'category.other-income', null],
};
const BUDGETS = [
  { categoryId: 'category.food', currency: 'USD', amount: 40_000, rollover: true },
  { categoryId: 'category.fun', currency: 'EUR', amount: 9000, rollover: false },
];

const step = fc.record({
  verb: fc.constantFrom(
    ...'add add add add edit edit delete contribute contribute withdraw withdraw relink dropGoal rebase'.split(
      ' ',
    ),
  ),
  type: fc.constantFrom('expense', 'expense', 'income', 'refund', 'transfer'),
  amount: fc.integer({ min: 2, max: 999_999 }),
  given: fc.option(fc.integer({ min: 1, max: 999_999 }), { freq: 2 }),
  currency: fc.constantFrom(...CURRENCIES),
  account: fc.nat(3),
  category: fc.nat(3),
  target: fc.nat(99),
  day: fc.nat(110).map((offset) => addDays(OPENED, offset)),
  undone: fc.constantFrom(false, false, false, true),
});

/** What the user enters, and what the model makes of it. */
function entryOf(model, { type, amount, given, currency, account, category, target, day }) {
  const from = model.accounts[account];
  const to = model.accounts[(account + 1 + (target % 3)) % 4];
  const priceIn = (held, code) =>
    held === code ? amount : (given ?? Math.max(1, exchange(amount, code, held, day)));
  if (type === 'transfer') {
    const arrived = priceIn(to.currency, from.currency);
    const moves = [
      { accountId: from.id, amount: -amount },
      { accountId: to.id, amount: arrived },
    ];
    return {
      input: {
        type,
        amount,
        currency: from.currency,
        day,
        accountId: from.id,
        toAccountId: to.id,
        toAmount: given,
      },
      entry: { type, amount, currency: from.currency, day, moves, parts: [] },
    };
  }
  const ids = CATEGORIES[type === 'income' ? 'income' : 'expense'];
  const first = Math.ceil(amount / 3);
  const parts =
    category === 3
      ? [
          { categoryId: ids[0], amount: first },
          { categoryId: ids[1], amount: amount - first },
        ]
      : [{ categoryId: ids[category], amount }];
  const filing = category === 3 ? { splits: parts } : { categoryId: ids[category] };
  const moves = [
    {
      accountId: from.id,
      amount: priceIn(from.currency, currency) * (type === 'expense' ? -1 : 1),
    },
  ];
  return {
    input: { type, amount, currency, day, accountId: from.id, accountAmount: given, ...filing },
    entry: { type, amount, currency, day, moves, parts },
  };
}

function withdrawInModel(model, goalId, amount, day) {
  const own = model.savings.filter((saving) => saving.goalId === goalId);
  let left = amount;
  for (const accountId of new Set(own.map((saving) => saving.accountId).reverse())) {
    const pot = own.filter((saving) => saving.accountId === accountId);
    const saved = sum(pot.map((saving) => saving.amount));
    const part = Math.min(left, saved);
    if (part > 0) {
      const taken = -scaled(sum(pot.map((saving) => saving.taken)), part, saved);
      model.savings.push({ goalId, accountId, day, amount: -part, taken });
      left -= part;
    }
  }
}

/** Makes the same change to the app and the model. Returns the app's outcome, if there was one. */
async function apply({ store }, model, action) {
  const { verb, amount, given, target } = action;
  const day = action.day < TODAY ? action.day : TODAY;
  const account = model.accounts[action.account];
  const old = model.entries[target % model.entries.length];
  const goal = model.goals[target % model.goals.length];
  if (
    verb === 'add' ||
    (verb === 'edit' && old && old.type !== 'adjustment' && old.amount !== amount)
  ) {
    const { input, entry } = entryOf(model, action);
    const outcome = await (verb === 'add'
      ? store.run(addTransaction, input)
      : store.run(editTransaction, old.id, input));
    const id = outcome.value?.id;
    model.entries = [...model.entries.filter((one) => one.id !== id), { ...entry, id }];
    return outcome;
  }
  if (verb === 'delete' && old && old.type !== 'adjustment') {
    model.entries = model.entries.filter((one) => one !== old);
    return store.run(deleteTransactions, [old.id]);
  }
  if (verb === 'rebase') {
    model.base = action.currency;
    return store.run(updateSettings, { baseCurrency: action.currency });
  }
  if (verb === 'contribute' && goal) {
    const held = goal.accountId ? currencyOf(model, goal.accountId) : goal.currency;
    const taken =
      held === goal.currency
        ? amount
        : (given ?? Math.max(1, exchange(amount, goal.currency, held, day)));
    model.savings.push({ goalId: goal.id, accountId: goal.accountId, day, amount, taken });
    return store.run(contribute, goal.id, { amount, day, accountAmount: given });
  }
  const saved = sum(
    model.savings.filter(({ goalId }) => goalId === goal?.id).map((one) => one.amount),
  );
  if (verb === 'withdraw' && saved > 0) {
    withdrawInModel(model, goal.id, Math.min(amount, saved), day);
    return store.run(withdraw, goal.id, { amount: Math.min(amount, saved), day });
  }
  if (verb === 'relink' && goal) {
    goal.accountId = given ? account.id : null;
    return store.run(editGoal, goal.id, { accountId: goal.accountId });
  }
  if (verb === 'dropGoal' && model.goals.length > 1) {
    model.goals = model.goals.filter((one) => one !== goal);
    model.savings = model.savings.filter(({ goalId }) => goalId !== goal.id);
    return store.run(deleteGoal, goal.id);
  }
  return null;
}

async function expectBalances(app, model) {
  const balances = await app.read(accountBalances);
  expect(balances.map((one) => one.balance)).toEqual(
    model.accounts.map(({ id }) => balance(model, id, TODAY)),
  );
  const groups = Object.values(await app.read(worthBreakdown));
  expect(sum(groups.map((group) => group.total.amount))).toBe(netWorth(model, TODAY));
}

async function expectHistoryAndBudgets(app, model) {
  const { points } = await app.read(worthHistory, 'all');
  expect(points).toEqual(points.map(({ day }) => ({ day, value: netWorth(model, day) })));
  expect((await app.read(listGoals)).map(({ saved }) => saved)).toEqual(
    model.goals.map(({ id }) =>
      sum(model.savings.filter(({ goalId }) => goalId === id).map(({ amount }) => amount)),
    ),
  );
  for (const [index, month] of MONTHS.entries()) {
    const { budgets } = await app.read(budgetMonth, month.from);
    expect(budgets.map(({ spent, available }) => [spent.amount, available])).toEqual(
      BUDGETS.map(({ categoryId, currency, amount, rollover }) => {
        const spentIn = (range) =>
          total(model, { kind: 'expense', categoryId, currency, ...range });
        const leftovers = MONTHS.slice(0, rollover ? index : 0).map(
          (past) => amount - spentIn(past),
        );
        return [spentIn(month), amount + sum(leftovers)];
      }),
    );
  }
}

async function expectReports(app, model, from) {
  const asked = { from, to: '2030-12-31' };
  const figure = (question) =>
    total(model, { kind: 'expense', currency: model.base, from, to: TODAY, ...question });
  const lines = (await app.read(categoryReport, asked))?.categories ?? [];
  for (const [kind, ids] of Object.entries(CATEGORIES)) {
    const shown = ids.map(
      (id) => lines.find((line) => line.kind === kind && line.categoryId === id)?.amount ?? 0,
    );
    expect(shown).toEqual(ids.map((categoryId) => figure({ kind, categoryId })));
  }
  const months = (await app.read(monthReport, asked))?.months ?? [];
  for (const month of MONTHS) {
    const line = months.find((one) => one.month.from === month.from);
    const range = { from: month.from > from ? month.from : from, to: month.to };
    expect([line?.income.amount ?? 0, line?.spending.amount ?? 0]).toEqual([
      figure({ kind: 'income', ...range }),
      figure(range),
    ]);
  }
  const byCurrency = (await app.read(currencyReport, asked))?.lines ?? [];
  for (const madeIn of CURRENCIES) {
    const line = byCurrency.find(({ currency }) => currency === madeIn);
    expect([line?.spent ?? 0, line?.spending.amount ?? 0]).toEqual([
      figure({ madeIn, currency: madeIn }),
      figure({ madeIn }),
    ]);
  }
  const gains = (await app.read(exchangeReport, asked))?.lines ?? [];
  for (const { id, currency } of model.accounts) {
    const flows = movesOf(model, id)
      .filter(({ day }) => from <= day && day <= TODAY)
      .map(({ amount, day }) => exchange(amount, currency, model.base, day));
    const gain = worthOf(model, id, TODAY) - worthOf(model, id, addDays(from, -1)) - sum(flows);
    expect(gains.find(({ account }) => account.id === id)?.gain ?? 0).toBe(gain);
  }
}

async function openBoth() {
  const app = await openTestApp({ today: OPENED, plan: 'pro' });
  const model = {
    base: 'USD',
    accounts: [{ id: 'account.cash.USD', currency: 'USD', opening: 0 }],
    entries: [],
    goals: [],
    savings: [],
  };
  await app.act(async (change) => {
    for (const currency of CURRENCIES.slice(1)) {
      for (const [day, hundredths] of MODEL_RATES[currency]) {
        await setManualRate(change, { currency, day, rate: hundredths / 100 });
      }
    }
    for (const [kind, currency, opening] of [
      ['bank', 'EUR', 123_457],
      ['card', 'JPY', -9001],
      ['asset', 'KWD', 77_777],
    ]) {
      const { id } = await createAccount(change, {
        name: kind,
        kind,
        currency,
        openingBalance: opening,
      });
      model.accounts.push({ id, currency, opening });
    }
    for (const budget of BUDGETS) {
      await createBudget(change, budget);
    }
  });
  for (const [currency, account] of [
    ['USD', 0],
    ['JPY', 1],
    ['EUR', null],
  ]) {
    const accountId = model.accounts[account]?.id ?? null;
    const { id } = await app.act(createGoal, {
      name: currency,
      target: 50_000,
      currency,
      accountId,
    });
    model.goals.push({ id, currency, accountId });
  }
  await app.openOn(TODAY);
  return { app, model };
}

test('after any changes, every balance, budget, report and net worth agrees with a plain model', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 50 }),
      fc.nat(100),
      async (steps, offset) => {
        const { app, model } = await openBoth();
        for (const action of steps) {
          const before = structuredClone(model);
          const outcome = await apply(app, model, action);
          expect(outcome?.refusal).toBeUndefined();
          if (outcome && action.undone) {
            expect((await outcome.undo()).ok).toBe(true);
            Object.assign(model, before);
          }
          await expectBalances(app, model);
        }
        await expectHistoryAndBudgets(app, model);
        await expectReports(app, model, addDays(OPENED, offset));
        await app.store.close();
      },
    ),
    { seed: 3, numRuns: 20 },
  );
});
