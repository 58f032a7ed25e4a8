import fc from 'fast-check';

import { editAccount } from '@/data/areas/money/ledger/accounts';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import {
  deleteStatedBalance,
  editStatedBalance,
  setBalance,
} from '@/data/areas/money/stated/actions';
import { setManualRate } from '@/data/areas/rates/manual';
import { updateSettings } from '@/data/areas/settings/actions';
import { addDays, type Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import { draws, pick, step } from './money-draws';
import { type ModelTransaction, exchange, type MoneyModel, setAside } from './money-model';

const DAY_CLOSE = Number.MAX_SAFE_INTEGER;

const entryDraws = {
  type: fc.constantFrom<ModelTransaction['type']>(
    'expense',
    'expense',
    'income',
    'refund',
    'transfer',
  ),
  amount: draws.amount,
  given: fc.option(draws.amount, { freq: 2 }),
  currency: draws.currency,
  account: draws.index,
  receiver: fc.integer({ min: 1, max: 3 }),
  filing: fc.constantFrom('one', 'one', 'split', 'none'),
  category: fc.nat(2),
  ago: fc.oneof(draws.ago, draws.ago, fc.constant(-2)),
};
type Drawn = {
  [Key in keyof typeof entryDraws]: (typeof entryDraws)[Key] extends fc.Arbitrary<infer Value>
    ? Value
    : never;
};

/** What the user enters, and what the model makes of it. */
function entryOf(model: MoneyModel, drawn: Drawn, today: Day) {
  const { type, amount, given, filing } = drawn;
  const day = addDays(today, -drawn.ago);
  const [from, to] = [0, drawn.receiver].map((away) => pick(model.accounts, drawn.account + away));
  if (!from || !to) {
    throw new Error('The life has no accounts');
  }
  const currency = type === 'transfer' ? from.currency : drawn.currency;
  const priceIn = (held: string): number =>
    held === currency
      ? amount
      : (given ?? Math.max(1, exchange(model, { amount, currency }, held, day)));
  const shared = { type, amount: minor(amount), currency, day };
  const typed = given === null ? null : minor(given);
  const sign = type === 'income' || type === 'refund' ? 1 : -1;
  const moves = [{ accountId: from.id, amount: sign * priceIn(from.currency) }];
  if (type === 'transfer') {
    moves.push({ accountId: to.id, amount: priceIn(to.currency) });
    return {
      input: { ...shared, accountId: from.id, toAccountId: to.id, toAmount: typed },
      entry: { ...shared, moves, parts: [] },
    };
  }
  const ids = model.categories[type === 'income' ? 'income' : 'expense'];
  const third = Math.ceil(amount / 3);
  const splits = [third, amount - third].map((part, at) => ({
    categoryId: pick(ids, drawn.category + at) ?? '',
    amount: minor(part),
  }));
  const categoryId = filing === 'one' ? (pick(ids, drawn.category) ?? null) : null;
  const filed = { categoryId, splits: filing === 'split' ? splits : null };
  return {
    input: { ...shared, ...filed, accountId: from.id, accountAmount: typed },
    entry: { ...shared, moves, parts: filed.splits ?? [{ categoryId, amount }] },
  };
}

const add = step('add', entryDraws, async ({ act, today }, model, drawn) => {
  const { input, entry } = entryOf(model, drawn, today);
  const { id } = await act(addTransaction, input);
  model.entries.push({ ...entry, id, turn: ++model.turns });
});

const stateBalance = step(
  'state a balance',
  {
    account: draws.index,
    amount: fc.integer({ min: -999_999, max: 999_999 }),
    ago: draws.ago,
    isSpending: fc.boolean(),
    withGoals: fc.boolean(),
  },
  async ({ act, today }, model, { account, amount, ago, isSpending, withGoals }) => {
    const accountId = pick(model.accounts, account)?.id ?? '';
    const day = addDays(today, -ago);
    const statement = { day, withGoals, countsAsSpending: isSpending };
    const { id } = await act(setBalance, accountId, minor(amount), statement);
    const made = ++model.turns;
    model.stated.push({
      id,
      made,
      turn: ago === 0 ? made : DAY_CLOSE,
      accountId,
      day,
      amount: amount + (withGoals ? 0 : setAside(model, accountId, day)),
      isOpening: false,
      isSpending,
    });
  },
);

export const ledgerSteps = [
  add,
  add,
  add,
  add,
  stateBalance,
  stateBalance,
  step(
    'edit',
    { ...entryDraws, given: draws.amount, at: draws.index },
    async ({ act, today }, model, drawn) => {
      const old = pick(model.entries, drawn.at);
      if (old) {
        const { input, entry } = entryOf(model, drawn, today);
        Object.assign(old, entry);
        await act(editTransaction, old.id, input);
      }
    },
  ),
  step('delete', { at: draws.index }, async ({ act }, model, { at }) => {
    const old = pick(model.entries, at);
    model.entries = model.entries.filter((entry) => entry !== old);
    await act(deleteTransactions, old ? [old.id] : []);
  }),
  step(
    'edit a stated balance',
    {
      at: draws.index,
      amount: fc.option(draws.amount, { freq: 2, nil: undefined }),
      ago: fc.option(draws.ago, { freq: 2, nil: undefined }),
      isSpending: fc.option(fc.boolean(), { freq: 2, nil: undefined }),
    },
    async ({ act, today }, model, { at, amount, ago, isSpending }) => {
      const old = pick(model.stated, at);
      const day = ago === undefined ? undefined : addDays(today, -ago);
      if (!old) {
        return;
      }
      if (day && day !== old.day) {
        Object.assign(old, { day, turn: ago === 0 ? ++model.turns : DAY_CLOSE });
      }
      old.amount = amount ?? old.amount;
      old.isSpending = isSpending ?? old.isSpending;
      const balance = amount === undefined ? undefined : minor(amount);
      await act(editStatedBalance, old.id, { balance, day, countsAsSpending: isSpending });
    },
  ),
  step('delete a stated balance', { at: draws.index }, async ({ act }, model, { at }) => {
    const old = pick(model.stated, at);
    if (old) {
      model.stated = model.stated.filter((stated) => stated !== old);
      await act(deleteStatedBalance, old.id);
    }
  }),
  step(
    'edit an account',
    { at: draws.index, kind: fc.constantFrom('bank' as const, 'card' as const, undefined) },
    async ({ act }, model, { at, kind }) => {
      await act(editAccount, pick(model.accounts, at)?.id ?? '', { kind });
    },
  ),
  step(
    'set a rate',
    {
      per: draws.currency,
      currency: draws.currency,
      hundredths: fc.integer({ min: 20, max: 900 }),
      ago: draws.ago,
    },
    async ({ act, today }, model, { per, currency, hundredths, ago }) => {
      const pair = { per, currency, day: addDays(today, -ago) };
      if (per !== currency) {
        model.rates.push({ ...pair, hundredths });
        await act(setManualRate, { ...pair, rate: hundredths / 100, pinned: true });
      }
    },
  ),
  step('change the base currency', { base: draws.currency }, async ({ act }, model, { base }) => {
    model.base = base;
    await act(updateSettings, { baseCurrency: base });
  }),
];
