import { expect, test } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { figuresOf } from '@/data/testing/figures';
import { story } from '@/data/testing/story';
import {
  balanceOf,
  doubtsOf,
  importRows,
  ledgerOf,
  openWallet,
  restoredCopy,
} from '@/data/testing/wallet';

import { outlook } from '../ahead/outlook';
import { filteredTotal } from '../ledger/filtered-total';
import { transactionPage } from '../ledger/page';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { editRepeat } from '../repeats/editing';
import { createRepeat } from '../repeats/rules';
import { setBalance } from '../stated/actions';
import { totalsWithin } from '../sums/category-totals';
import { worthBreakdown } from '../worth/breakdown';
import { deletePerson, mergePeople, personNamed, renamePerson, setEarlierDebt } from './actions';
import { peopleBalances } from './balances';
import { handedOverByName, sharedByName } from './by-name';

const CASH = 'account.cash.USD';
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const DINNER = { type: 'expense', accountId: 'bank', categoryId: 'category.food', note: 'Dinner' };
const WITH_ANA = [{ name: null }, { name: 'Ana' }];
const THREE = [...WITH_ANA, { name: 'Luis' }];

async function share(change, amount, between, { paidBy, ...rest } = {}) {
  const sharing = await sharedByName(change, amount, { between, paidBy });
  return addTransaction(change, { ...DINNER, amount, ...sharing, ...rest });
}

async function hand(change, name, out, rest = {}) {
  const handed = await handedOverByName(change, name, out > 0);
  return addTransaction(change, { ...handed, amount: Math.abs(out), accountId: 'bank', ...rest });
}

const idOf = async (app, name) => (await app.act(personNamed, name)).id;
const namesOf = async (app) => (await app.read(peopleBalances)).map(({ name }) => name);

test('paying 100 for three spends 33.34, and 66.66 is owed and counts in net worth', async () => {
  const app = await openWallet();
  await app.act(share, 10_000, THREE);
  const figures = {
    spent: 33.34,
    earned: 0,
    worth: -33.34,
    owed: { Ana: '33.33 USD', Luis: '33.33 USD' },
  };
  expect(await balanceOf(app, 'Bank')).toBe(-100);
  expect(await figuresOf(app)).toEqual(figures);
  expect(await figuresOf(await restoredCopy(app))).toEqual(figures);
  expect((await app.read(worthBreakdown)).people.total.amount).toBe(6666);
  expect((await app.read(filteredTotal, {})).net.amount).toBe(-3334);
  expect((await app.read(transactionPage, {}, 10)).days[0].net.amount).toBe(-3334);
});

test('what another person paid moves no account, and only the user’s share is owed', async () => {
  const app = await openWallet();
  const { id } = await app.act(share, 9000, THREE, { paidBy: 'Ana' });
  expect(await balanceOf(app, 'Bank')).toBe(0);
  expect((await app.read(transactionPage, { accountIds: ['bank'] }, 10)).days).toEqual([]);
  expect(await figuresOf(app)).toMatchObject({ spent: 30, worth: -30, owed: { Ana: '-30 USD' } });

  await importRows(app, ['2027-01-06,DINNER PLACE,90,']);
  expect([await balanceOf(app, 'Bank'), await doubtsOf(app)]).toEqual([-90, []]);
  await app.act(editTransaction, id, { paidById: null });
  expect(await ledgerOf(app)).toEqual(['01-06 Dinner -90 Bank']);
  expect((await figuresOf(app)).owed).toEqual({ Ana: '30 USD', Luis: '30 USD' });
});

test('a cost that another paid abroad is spent at its day’s rate, in each of its categories', async () => {
  const app = await openWallet();
  await app.act(setManualRate, { currency: 'EUR', per: 'USD', rate: 0.5, day: '2027-01-01' });
  const splits = [
    { categoryId: 'category.food', amount: 6000 },
    { categoryId: 'category.fun', amount: 2000 },
  ];
  await app.act(share, 8000, WITH_ANA, { paidBy: 'Ana', currency: 'EUR', splits });
  const { categories } = await app.read(totalsWithin, JANUARY);
  expect(categories.map(({ amount }) => amount)).toEqual([6000, 2000]);
  expect(await figuresOf(app)).toMatchObject({ worth: -80, owed: { Ana: '-40 EUR' } });
});

test('lending, borrowing and settling are neither spending nor income', async () => {
  const app = await openWallet();
  await app.act(hand, 'Ana', 5000);
  await app.act(hand, 'ana', -2000);
  await app.act(hand, 'Luis', -1000);
  expect(await balanceOf(app, 'Bank')).toBe(-20);
  expect(await figuresOf(app)).toEqual({
    spent: 0,
    earned: 0,
    worth: 0,
    owed: { Ana: '30 USD', Luis: '-10 USD' },
  });
});

test.each(['first', 'last'])('dollars settle a debt in euros that was entered %s', async (when) => {
  const app = await openWallet();
  await app.act(setManualRate, { currency: 'EUR', per: 'USD', rate: 0.8, day: '2027-01-01' });
  const steps = [
    () => app.act(hand, 'Ana', 4000, { currency: 'EUR', day: '2027-01-02' }),
    () => app.act(hand, 'Ana', -2500, { day: '2027-01-04' }),
  ];
  for (const step of when === 'first' ? steps : steps.reverse()) {
    await step();
  }
  expect(await figuresOf(app)).toMatchObject({ worth: 0, owed: { Ana: '20 EUR' } });
  await app.act(hand, 'Ana', -3000);
  expect(await figuresOf(app)).toMatchObject({ worth: 0, owed: { Ana: '-5 USD' } });
});

test('a new amount is shared equally again, and leaves an amount that was given', async () => {
  const app = await openWallet();
  const equal = await app.act(share, 10_000, WITH_ANA);
  const given = await app.act(share, 7000, [{ name: null }, { name: 'Luis', amount: 3000 }]);
  await app.act(editTransaction, equal.id, { amount: 12_000 });
  await app.act(editTransaction, given.id, { amount: 8000 });
  expect(await figuresOf(app)).toMatchObject({
    spent: 110,
    owed: { Ana: '60 USD', Luis: '30 USD' },
  });
  await app.act(deleteTransactions, [equal.id, given.id]);
  expect(await figuresOf(app)).toEqual({ spent: 0, earned: 0, worth: 0, owed: {} });
});

test('shares of more than the whole are refused, and add nobody', async () => {
  const app = await openWallet();
  const refusal = await app.refused(share, 5000, [{ name: null }, { name: 'Ana', amount: 8000 }]);
  expect(refusal).toMatchObject({ problems: { shares: { code: 'splitsDoNotAddUp' } } });
  expect(await namesOf(app)).toEqual([]);
});

test.each(['before', 'after'])('a refund is shared like a purchase shared %s it', async (when) => {
  const app = await openWallet();
  const between = [{ name: null }, { name: 'Ana', amount: 3000 }];
  const { shares } = await app.act(sharedByName, 10_000, { between });
  const { id } = await app.act(addTransaction, { ...DINNER, amount: 10_000 });
  const steps = [
    () => app.act(editTransaction, id, { shares }),
    () => app.act(addTransaction, { ...DINNER, type: 'refund', amount: 5000, refundOfId: id }),
  ];
  for (const step of when === 'before' ? steps : steps.reverse()) {
    await step();
  }
  expect(await figuresOf(app)).toMatchObject({ spent: 35, owed: { Ana: '15 USD' } });
});

test('a refund that the user keeps is theirs alone, and a search finds a person’s rows', async () => {
  const app = await openWallet();
  const { id } = await app.act(share, 10_000, WITH_ANA);
  const refund = { ...DINNER, type: 'refund', amount: 2000, refundOfId: id, shares: null };
  await app.act(addTransaction, refund);
  await app.act(editTransaction, id, { amount: 12_000 });
  expect(await figuresOf(app)).toMatchObject({ spent: 40, owed: { Ana: '60 USD' } });
  await app.act(hand, 'Ana', -1000);
  expect((await app.read(filteredTotal, { text: 'ana' })).count).toBe(2);
});

test.each(['before', 'after'])('the bank’s rows count once, imported %s', async (when) => {
  const app = await openWallet();
  const rows = ['2027-01-06,OLIVE GARDEN RESTAURANT,90,', '2027-01-06,ZELLE FROM ANA RUIZ,,30'];
  const steps = [
    () => importRows(app, rows),
    async () => [await app.act(share, 9000, THREE), await app.act(hand, 'Ana', -3000)],
  ];
  for (const step of when === 'before' ? steps : steps.reverse()) {
    await step();
  }
  expect(await balanceOf(app, 'Bank')).toBe(-60);
  expect(await figuresOf(app)).toEqual({
    spent: 30,
    earned: 0,
    worth: -30,
    owed: { Luis: '30 USD' },
  });
});

test('a shop’s row of the same amount is not taken for money lent', async () => {
  const app = await openWallet();
  await app.act(hand, 'Ana', 5000);
  await importRows(app, ['2027-01-06,SHELL OIL,50,']);
  expect(await figuresOf(app)).toMatchObject({ spent: 50, owed: { Ana: '50 USD' } });
});

test.each([
  [undefined, '1300 USD', -2600, 800],
  ['Ana', '-1300 USD', 0, 2000],
])('shared rent that %s pays repeats, and follows a rise', async (paidBy, owed, moved, safe) => {
  const app = await openWallet();
  await app.act(setBalance, 'bank', 200_000);
  const sharing = await app.act(sharedByName, 120_000, { between: WITH_ANA, paidBy });
  const rent = { ...DINNER, ...sharing, amount: 120_000, note: 'Rent' };
  const schedule = { unit: 'month', interval: 1 };
  const repeat = await app.act(createRepeat, {
    ...rent,
    schedule,
    nextOn: '2027-01-10',
    postsItself: true,
  });
  expect((await app.read(outlook)).total.amount).toBe(safe * 100);
  await app.openOn('2027-01-11');
  await app.act(addTransaction, rent);
  await app.act(editRepeat, repeat.id, { amount: 140_000 });
  await app.openOn('2027-02-10');
  expect(await figuresOf(app)).toMatchObject({ spent: 1300, owed: { Ana: owed } });
  expect(await balanceOf(app, 'Bank')).toBe(2000 + moved);
});

test('merging two people keeps every share, and Undo parts them', async () => {
  const app = await openWallet();
  await app.act(share, 9000, THREE);
  const before = await figuresOf(app);
  const [luis, ana] = [await idOf(app, 'Luis'), await idOf(app, 'Ana')];
  expect(await app.refused(renamePerson, luis, 'ANA')).toMatchObject({
    problems: { name: { code: 'nameTaken' } },
  });
  const merged = await app.store.run(mergePeople, luis, ana);
  expect(await figuresOf(app)).toEqual({ ...before, owed: { Ana: '60 USD' } });
  await merged.undo();
  expect(await figuresOf(app)).toEqual(before);
});

test('deleting a person writes off what they owe, and changes no earlier share', async () => {
  const app = await openWallet();
  await app.act(share, 9000, THREE);
  await app.act(hand, 'Luis', -3000);
  await app.act(deletePerson, await idOf(app, 'Luis'));
  expect(await figuresOf(app)).toMatchObject({ spent: 30, worth: -30 });
  await app.act(deletePerson, await idOf(app, 'Ana'));
  expect(await figuresOf(app)).toEqual({ spent: 60, earned: 0, worth: -60, owed: {} });
  expect([await namesOf(app), await balanceOf(app, 'Bank')]).toEqual([[], -60]);
});

story('the same name added on two devices is one person', async ({ phone, tablet, sync }) => {
  await phone.act(hand, 'Ana', 5000, { accountId: CASH });
  await tablet.act(share, 4000, [{ name: null }, { name: 'ana' }], { accountId: CASH });
  await sync();
  expect(await namesOf(tablet)).toEqual(['Ana']);
  expect((await figuresOf(tablet)).owed).toEqual({ Ana: '70 USD' });
});

story('a debt outlasts its person’s merge or deletion elsewhere', async (stage) => {
  const { phone, tablet, sync } = stage;
  const [ana, anna, luis] = [
    await idOf(phone, 'Ana'),
    await idOf(phone, 'Anna'),
    await idOf(phone, 'Luis'),
  ];
  await sync();
  await phone.act(mergePeople, anna, ana);
  await phone.act(deletePerson, luis);
  await tablet.act(hand, 'Anna', 1000, { accountId: CASH });
  await tablet.act(hand, 'Luis', 2000, { accountId: CASH });
  await sync();
  expect((await figuresOf(phone)).owed).toEqual({ Ana: '10 USD', Luis: '20 USD' });
});

story('an amount and shares edited apart both hold', async ({ phone, tablet, sync }) => {
  const { id } = await phone.act(addTransaction, { ...DINNER, accountId: CASH, amount: 9000 });
  await sync();
  await phone.act(editTransaction, id, { amount: 12_000 });
  const { shares } = await tablet.act(sharedByName, 9000, { between: THREE });
  await tablet.act(editTransaction, id, { shares });
  await sync();
  expect(await figuresOf(phone)).toMatchObject({ spent: 40, worth: -40 });
});

test('a debt from before moves no account, is replaced when given again, and can be paid back', async () => {
  const app = await openWallet();
  const ana = await idOf(app, 'Ana');
  const debt = { currency: 'USD', day: '2027-01-02' };
  await app.act(setEarlierDebt, ana, { ...debt, amount: -2000 });
  expect(await figuresOf(app)).toMatchObject({ spent: 0, worth: -20, owed: { Ana: '-20 USD' } });
  await app.act(setEarlierDebt, ana, { ...debt, amount: 12_000 });
  await app.act(hand, 'Ana', -5000);
  await app.act(mergePeople, ana, await idOf(app, 'Luis'));
  const figures = { spent: 0, earned: 0, worth: 120, owed: { Luis: '70 USD' } };
  expect(await figuresOf(app)).toEqual(figures);
  expect(await figuresOf(await restoredCopy(app))).toEqual(figures);
  expect(await balanceOf(app, 'Bank')).toBe(50);
  expect((await app.read(filteredTotal, {})).net.amount).toBe(0);
});

story('a debt from before, given on two devices, counts once', async ({ phone, tablet, sync }) => {
  await idOf(phone, 'Ana');
  await sync();
  for (const device of [phone, tablet]) {
    const debt = { amount: 12_000, currency: 'USD', day: '2027-01-02' };
    await device.act(setEarlierDebt, await idOf(device, 'Ana'), debt);
  }
  await sync();
  expect((await figuresOf(phone)).owed).toEqual({ Ana: '120 USD' });
});

story(
  'a debt that is written off on two devices is spent once',
  async ({ phone, tablet, sync }) => {
    await phone.act(hand, 'Ana', 5000, { accountId: CASH });
    await sync();
    for (const device of [phone, tablet]) {
      await device.act(deletePerson, await idOf(device, 'Ana'));
    }
    await sync();
    expect(await figuresOf(phone)).toEqual({ spent: 50, earned: 0, worth: -50, owed: {} });
  },
);
