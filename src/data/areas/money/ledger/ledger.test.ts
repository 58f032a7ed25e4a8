import { describe, expect, it } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { updateSettings } from '@/data/areas/settings/actions';
import { openTestApp } from '@/data/testing/test-app';
import { recallCategories, suggestNotes } from '@/domain/money/notes';

import { deleteCategory, editCategory } from '../categories';
import { listCategories } from '../lists';
import { setBalance } from '../stated/actions';
import { accountBalances } from '../sums/balances';
import { totalsWithin } from '../sums/category-totals';
import { closingBalances } from './account-views';
import { createAccount, deleteAccount, editAccount, setAccountArchived } from './accounts';
import { filteredTotal } from './filtered-total';
import { transactionPage } from './page';
import { entryChoices, knownNotes } from './recent';
import {
  addTransaction,
  addTransactions,
  deleteTransactions,
  editTransaction,
  recategorise,
} from './transactions';

const CASH = 'account.cash.USD';
const FOOD = 'category.food';
const FUN = 'category.fun';
const ALL_TIME = { from: '2000-01-01', to: '2027-12-31' };
const lunch = { type: 'expense', amount: 1000, accountId: CASH, categoryId: FOOD } as const;

async function open(options = {}) {
  const app = await openTestApp(options);
  return {
    ...app,
    account: async (name, kind, openingBalance, currency = 'USD') =>
      (await app.act(createAccount, { name, kind, currency, openingBalance })).id,
    spend: (input) => app.act(addTransaction, { ...lunch, ...input }),
    balance: async (id) => (await app.read(accountBalances)).find((row) => row.id === id)?.balance,
    spending: async () => (await app.read(totalsWithin, ALL_TIME)).spending.amount,
    notes: async (filter) =>
      (await app.read(transactionPage, filter, 50)).days.flatMap(({ transactions }) =>
        transactions.map(({ note }) => note),
      ),
  };
}

describe('balances and spending', () => {
  it('leaves exactly zero after 0.30 − 0.10 − 0.20', async () => {
    const app = await open();
    const bank = await app.account('Bank', 'bank', 30);
    await app.spend({ accountId: bank, amount: 10 });
    await app.spend({ accountId: bank, amount: 20 });
    expect(await app.balance(bank)).toBe(0);
  });

  it('keeps an expense at the rate of its own day when a later rate differs', async () => {
    const app = await open();
    const euros = await app.account('Euros', 'bank', 0, 'EUR');
    await app.act(setManualRate, { currency: 'EUR', rate: 0.9, day: '2027-01-02' });
    await app.spend({ accountId: euros, amount: 9000, day: '2027-01-03' });
    await app.act(setManualRate, { currency: 'EUR', rate: 0.75 });
    expect(await app.spending()).toBe(10_000);
  });

  it('counts what the account was charged, and keeps it when only the note changes', async () => {
    const app = await open();
    const { id } = await app.spend({ currency: 'EUR', amount: 1250, accountAmount: 1499 });
    await app.act(editTransaction, id, { ...lunch, currency: 'EUR', amount: 1250, note: 'Café' });
    expect([await app.spending(), await app.balance(CASH)]).toEqual([1499, -1499]);
  });

  it('stores both sides of a transfer between currencies, and no spending', async () => {
    const app = await open();
    const pesos = await app.account('Pesos', 'bank', 0, 'MXN');
    await app.spend({
      type: 'transfer',
      accountId: pesos,
      amount: 172_000,
      toAccountId: CASH,
      toAmount: 9900,
    });
    expect([await app.balance(pesos), await app.balance(CASH), await app.spending()]).toEqual([
      -172_000, 9900, 0,
    ]);
  });

  it('keeps the bank and the spending when a paid-off card is removed', async () => {
    const app = await open();
    const bank = await app.account('Bank', 'bank', 20_000);
    const card = await app.account('Card', 'card', 0);
    await app.spend({ accountId: card, amount: 3000 });
    await app.spend({ type: 'transfer', accountId: bank, toAccountId: card, amount: 3000 });
    expect(await app.refused(deleteAccount, card)).toMatchObject({
      problems: { form: { code: 'accountHasRecords' } },
    });
    await app.act(setAccountArchived, card, true);
    expect([await app.balance(bank), await app.spending()]).toEqual([17_000, 3000]);
  });

  it('keeps the total when a category is deleted, splits included', async () => {
    const app = await open();
    await app.spend({
      splits: [
        { categoryId: FOOD, amount: 700 },
        { categoryId: FUN, amount: 300 },
      ],
    });
    await app.spend({ amount: 500, categoryId: FUN });
    expect(await app.refused(deleteCategory, FUN, null)).toMatchObject({
      problems: { movedToId: { code: 'required' } },
    });
    await app.act(deleteCategory, FUN, FOOD);
    expect((await app.read(totalsWithin, ALL_TIME)).categories).toMatchObject([
      { categoryId: FOOD, amount: 1500 },
    ]);
  });

  it('sets a balance without spending, and leaves upcoming entries out of it', async () => {
    const app = await open();
    await app.spend({ day: '2027-01-07' });
    await app.act(setBalance, CASH, -250);
    expect([await app.balance(CASH), await app.spending()]).toEqual([-250, 1000]);
  });
});

describe('entering', () => {
  it.each([
    [{ amount: 0 }, 'amount', 'notPositive'],
    [{ amount: -5 }, 'amount', 'notPositive'],
    [{ amount: 1e15 }, 'amount', 'tooLarge'],
    [{ currency: 'ABC' }, 'currency', 'unknownCurrency'],
    [{ day: '2027-02-30' }, 'day', 'invalidDate'],
    [{ type: 'transfer', toAccountId: CASH }, 'toAccountId', 'sameAccount'],
    [{ categoryId: 'category.salary' }, 'categoryId', 'invalid'],
    [
      {
        splits: [
          { categoryId: FOOD, amount: 1 },
          { categoryId: FUN, amount: 1 },
        ],
      },
      'splits',
      'splitsDoNotAddUp',
    ],
  ])('refuses %j at the field', async (input, field, code) => {
    const app = await open();
    expect(await app.refused(addTransaction, { ...lunch, ...input } as never)).toMatchObject({
      problems: { [field]: { code } },
    });
  });

  it('keeps a later stated value when an earlier one is filled in', async () => {
    const app = await open();
    const car = await app.account('Car', 'asset', 800_000);
    await app.openOn('2027-03-01');
    await app.act(setBalance, car, 700_000);
    await app.act(setBalance, car, 750_000, { day: '2027-02-01' });
    expect(
      await app.read(closingBalances, car, ['2027-03-01', '2027-02-01', '2027-01-31']),
    ).toEqual([
      ['2027-01-31', 800_000],
      ['2027-02-01', 750_000],
      ['2027-03-01', 700_000],
    ]);
  });

  it('does not start the next expense from a confirmed bill', async () => {
    const app = await open();
    await app.spend({});
    await app.spend({ categoryId: 'category.housing', repeatId: 'rent' });
    expect((await app.read(entryChoices)).last.expense.categoryId).toBe(FOOD);
  });

  it('recategorises only the parts of a split that the filter showed', async () => {
    const app = await open();
    const part = (categoryId, amount) => ({ categoryId, amount });
    const { id } = await app.spend({ splits: [part(FOOD, 700), part(FUN, 300)] });
    const saved = () => app.read((db) => db.get('transactions', id));
    await app.act(recategorise, [id], 'category.gifts', { categoryIds: [FUN] });
    expect((await saved()).splits).toEqual([part(FOOD, 700), part('category.gifts', 300)]);
    await app.act(recategorise, [id], FUN);
    expect(await saved()).toMatchObject({ categoryId: FUN, splits: null });
  });

  it('refuses an unknown currency at its field', async () => {
    const app = await open();
    expect(await app.refused(addTransaction, { ...lunch, currency: 'ZZZ' })).toMatchObject({
      problems: { currency: { code: 'unknownCurrency' } },
    });
  });

  it('earns XP only by hand or voice, and never posts a fixed id twice', async () => {
    const app = await open();
    const posted = { ...lunch, id: 'rent.2027-01-01', source: 'repeat' } as const;
    expect(await app.store.run(addTransactions, [posted, posted, lunch])).toMatchObject({ xp: 2 });
    await app.act(deleteTransactions, [posted.id]);
    expect(await app.act(addTransactions, [posted])).toEqual([]);
    expect(await app.spending()).toBe(1000);
  });

  it('locks the currency of an account with records', async () => {
    const app = await open();
    await app.spend({});
    expect(await app.refused(editAccount, CASH, { currency: 'EUR' })).toMatchObject({
      problems: { currency: { code: 'currencyLocked' } },
    });
  });

  it('translates a seeded name until it is really renamed', async () => {
    const app = await open();
    await app.act(editCategory, FOOD, { name: 'Food', icon: 'coffee', color: 'red' });
    await app.act(updateSettings, { language: 'es' });
    expect((await app.read(listCategories))[0]).toMatchObject({ name: 'Comida', icon: 'coffee' });
  });

  it('suggests earlier notes and recalls their category', async () => {
    const app = await open();
    await app.spend({ note: 'UBER *TRIP 8841', categoryId: 'category.transport' });
    await app.spend({ note: 'Gran Café' });
    const known = await app.read(knownNotes);
    expect(suggestNotes(known, 'cafe', 3)).toMatchObject([{ note: 'Gran Café', accountId: CASH }]);
    expect(recallCategories(known)('Uber trip 17', 'expense')).toBe('category.transport');
    expect(recallCategories(known)('Uber trip 17', 'income')).toBeNull();
  });
});

describe('search', () => {
  it('ignores case and accents, and takes pattern characters literally', async () => {
    const app = await open();
    const notes = ['CAFÉ Ñandú', 'cafe', 'Cafe\u0301 decomposed', '50% off', 'ñ [a*b]_?', 'ПРИВЕТ'];
    for (const note of notes) {
      await app.spend({ note, categoryId: FUN });
    }
    expect(await app.notes({ text: 'café' })).toEqual(['Café decomposed', 'cafe', 'CAFÉ Ñandú']);
    expect(await app.notes({ text: 'e nandu' })).toEqual(['CAFÉ Ñandú']);
    expect(await app.notes({ text: '%' })).toEqual(['50% off']);
    expect(await app.notes({ text: 'n [a*b]_?' })).toEqual(['ñ [a*b]_?']);
    expect(await app.notes({ text: 'c*e' })).toEqual([]);
    expect(await app.notes({ text: 'привет' })).toEqual(['ПРИВЕТ']);
  });

  it('finds by category and account, and totals only the matching part of a split', async () => {
    const app = await open();
    const visa = await app.account('Visa', 'card', 0);
    await app.spend({
      note: 'split',
      splits: [
        { categoryId: FOOD, amount: 700 },
        { categoryId: FUN, amount: 300 },
      ],
    });
    await app.spend({ note: 'paid', type: 'transfer', toAccountId: visa, amount: 5000 });
    expect(await app.notes({ text: 'FUN' })).toEqual(['split']);
    expect(await app.notes({ text: 'vis' })).toEqual(['paid']);
    expect(await app.notes({ minAmount: 1001 })).toEqual(['paid']);
    expect(await app.read(filteredTotal, { categoryIds: [FUN] })).toMatchObject({
      count: 1,
      net: { amount: -300 },
    });
  });

  it('shows 90 days on the free plan, says that more is kept, and still counts it in balances', async () => {
    const app = await open();
    await app.spend({ note: 'day 90', day: '2026-10-09' });
    await app.spend({ note: 'day 91', day: '2026-10-08', source: 'import' });
    expect(await app.notes({ text: 'day' })).toEqual(['day 90']);
    expect(await app.read(transactionPage, {}, 50)).toMatchObject({ hidesOlder: true });
    expect(await app.balance(CASH)).toBe(-2000);
    await app.setPlan('pro');
    expect(await app.notes({ text: 'day' })).toEqual(['day 90', 'day 91']);
  });

  it('gives a whole day its total when the page ends within it', async () => {
    const app = await open();
    await app.act(addTransactions, [lunch, lunch, lunch]);
    expect(await app.read(transactionPage, {}, 2)).toMatchObject({
      hasMore: true,
      days: [{ net: { amount: -3000 } }],
    });
  });
});
