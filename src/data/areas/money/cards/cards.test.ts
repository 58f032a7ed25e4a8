import { expect, test } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { todayAgenda, weekAgenda } from '@/data/areas/tasks/agenda';
import { billEntries, planEntry } from '@/data/areas/tasks/bills';
import { completedTasks } from '@/data/areas/tasks/queries';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { balanceOf, doubtsOf, importRows, ledgerOf, openWallet } from '@/data/testing/wallet';
import { undoImport } from '@/data/transfer/importing/history';

import { forecast } from '../ahead/forecast';
import { outlook } from '../ahead/outlook';
import { setBillPaid, setBillSkipped } from '../bills';
import { createAccount } from '../ledger/accounts';
import { addTransaction } from '../ledger/transactions';
import { createRepeat } from '../repeats/rules';
import { setBalance } from '../stated/actions';
import { monthSpending } from '../sums/month-spending';
import { setCardCycle } from './actions';

const ID = 'statement.card.2027-01';
const PAYMENT = { type: 'transfer', accountId: 'bank', toAccountId: 'card' };
const buy = (app, amount, day) =>
  app.act(addTransaction, { type: 'expense', amount: amount * 100, accountId: 'card', day });
const bills = async (app) =>
  (await app.read(billEntries, '2027-12-31')).map(
    ({ dueDay, amount, completedOn }) => `${dueDay} ${amount / 100}${completedOn ? ' paid' : ''}`,
  );
const bankAhead = async (app) =>
  (await app.read(forecast, 'bank', 3)).levels.map(({ from, value }) => `${from} ${value / 100}`);

async function inFebruary() {
  const app = await openWallet();
  await app.act(setBalance, 'bank', 100_000);
  await app.act(setCardCycle, 'card', { closesOn: 20, dueOn: 10 });
  await app.openOn('2027-02-01');
  await buy(app, 100, '2027-01-20');
  await buy(app, 40, '2027-01-21');
  await app.act(addTransaction, { ...PAYMENT, amount: 3000 });
  return app;
}

test('100 before the close, 40 after it and 30 paid leave 70 due on 10 February, and 110 owed', async () => {
  const app = await inFebruary();
  expect(await bills(app)).toEqual(['2027-02-10 70']);
  expect(await balanceOf(app, 'Nu crédito')).toBe(-110);
  expect(await bankAhead(app)).toEqual(['2027-02-01 970', '2027-02-10 900', '2027-03-10 860']);
  expect((await app.read(outlook)).total.amount).toBe(86_000);
});

test('ticking a statement twice is one transfer and no spending, and unticking takes it back', async () => {
  const app = await inFebruary();
  await app.openOn('2027-02-12');
  expect(await app.read(todayAgenda, 9)).toMatchObject({ overdue: 1 });
  await app.act(setBillPaid, ID, true);
  await app.act(setBillPaid, ID, true);
  expect(await ledgerOf(app)).toContain('02-10 -70 Bank Nu crédito');
  expect(await balanceOf(app, 'Bank')).toBe(900);
  expect((await app.read(monthSpending)).spending.amount).toBe(0);
  expect(await app.read(todayAgenda, 9)).toMatchObject({ left: 0, entries: [{ id: ID }] });
  await app.act(setBillPaid, ID, false);
  expect(await bills(app)).toEqual(['2027-02-10 70']);
});

test('a purchase entered late reopens a paid statement for its own amount', async () => {
  const app = await inFebruary();
  await app.act(setBillPaid, ID, true);
  await buy(app, 15, '2027-01-18');
  expect(await bills(app)).toEqual(['2027-02-10 15']);
  await app.act(setBillPaid, ID, true);
  expect(await balanceOf(app, 'Nu crédito')).toBe(-40);
});

test('a statement ticked on two devices is paid once', async () => {
  const vault = new MemoryVault();
  const phone = await inFebruary();
  const tablet = await openTestApp({ plan: 'pro', onboarded: false, today: '2027-02-01' });
  await vault.sync(phone);
  await vault.sync(tablet);
  await phone.act(setBillPaid, ID, true);
  await tablet.act(setBillPaid, ID, true);
  for (const device of [phone, tablet, phone]) {
    await vault.sync(device);
  }
  expect(await balanceOf(phone, 'Bank')).toBe(900);
});

test('the bank’s row for a ticked statement is the same payment', async () => {
  const app = await inFebruary();
  await app.act(setBillPaid, ID, true);
  await app.openOn('2027-02-03');
  await importRows(app, ['2027-02-02,CARD PAYMENT 1234,70.00,']);
  expect(await balanceOf(app, 'Bank')).toBe(900);
  expect(await bills(app)).toEqual(['2027-02-10 70 paid']);
});

test('a repeat that pays the card is not asked for again as its statement', async () => {
  const app = await inFebruary();
  const schedule = { unit: 'month', interval: 1, times: 1 };
  await app.act(createRepeat, {
    ...PAYMENT,
    amount: 5000,
    schedule,
    nextOn: '2027-02-08',
    postsItself: true,
  });
  expect(await bills(app)).toEqual(['2027-02-10 20']);
  expect((await bankAhead(app)).at(-1)).toBe('2027-03-10 860');
});

test('a statement can be planned, and a skipped or unpaid one rolls into the next', async () => {
  const app = await inFebruary();
  await app.act(planEntry, { kind: 'bill', id: ID }, '2027-02-03');
  const week = await app.read(weekAgenda, { from: '2027-02-01', to: '2027-02-07' }, 9);
  expect(week.map(({ entries }) => entries.length)).toEqual([0, 0, 1, 0, 0, 0, 0]);
  await app.act(setBillSkipped, ID, true);
  expect(await bankAhead(app)).toEqual(['2027-02-01 970', '2027-03-10 860']);
  await app.openOn('2027-02-21');
  expect(await bills(app)).toEqual(['2027-03-10 110']);
});

test('a card’s days, given after a due day, do not make that statement overdue', async () => {
  const app = await openWallet({ today: '2027-01-15' });
  await buy(app, 500, '2026-12-05');
  await app.act(setCardCycle, 'card', { closesOn: 20, dueOn: 10 });
  expect(await bills(app)).toEqual([]);
  await app.openOn('2027-01-21');
  expect(await bills(app)).toEqual(['2027-02-10 500']);
  expect(await app.refused(setCardCycle, 'card', { closesOn: 32, dueOn: 1 })).toMatchObject({
    kind: 'invalid',
  });
});

const PAYS_CARD = {
  tick: (app) => app.act(setBillPaid, ID, true),
  bank: (app) => importRows(app, ['2027-02-03,PAYMENT TO NU CREDITO,70.00,']),
  card: (app) => importRows(app, ['2027-02-05,PAYMENT,,70.00'], { name: 'Nu crédito' }),
};

test.each(['bank', 'tick bank', 'bank tick', 'bank card', 'card bank', 'tick card bank'])(
  'a card’s payment is one transfer and no spending, with no question: %s',
  async (order) => {
    const app = await inFebruary();
    await app.openOn('2027-02-12');
    for (const step of order.split(' ')) {
      await PAYS_CARD[step](app);
    }
    expect([await balanceOf(app, 'Bank'), await balanceOf(app, 'Nu crédito')]).toEqual([900, -40]);
    expect((await app.read(monthSpending)).spending.amount).toBe(0);
    expect(await doubtsOf(app)).toEqual([]);
  },
);

test.each([
  ['bank', 7000],
  ['tick bank', 7000],
  ['bank card', 6950],
  ['card bank', 6950],
  ['tick card bank', 6950],
])('a payment from an account in another currency is one transfer too: %s', async (order, paid) => {
  const app = await openWallet();
  await app.act(setManualRate, { per: 'USD', currency: 'MXN', rate: 20 });
  await app.act(createAccount, { name: 'Pesos', kind: 'bank', currency: 'MXN' }, 'pesos');
  await app.act(setCardCycle, 'card', { closesOn: 20, dueOn: 10 });
  await app.act(addTransaction, { ...PAYMENT, accountId: 'pesos', amount: 60_000 });
  await app.openOn('2027-02-05');
  await buy(app, 100, '2027-01-20');
  const steps = {
    tick: PAYS_CARD.tick,
    bank: () =>
      importRows(app, [`2027-02-03,PAYMENT TO NU CREDITO,${order === 'bank' ? 1400 : 1430}.00,`], {
        name: 'Pesos',
      }),
    card: () => importRows(app, ['2027-02-05,PAYMENT,,69.50'], { name: 'Nu crédito' }),
  };
  for (const step of order.split(' ')) {
    await steps[step](app);
  }
  expect(await balanceOf(app, 'Nu crédito')).toBe((paid - 7000) / 100);
  expect(await balanceOf(app, 'Pesos')).toBe(order === 'bank' ? -2000 : -2030);
  expect((await app.read(monthSpending)).spending.amount).toBe(0);
});

test('undoing the file that paid a card leaves no transfer', async () => {
  const app = await inFebruary();
  await app.openOn('2027-02-12');
  await app.act(undoImport, (await PAYS_CARD.bank(app)).id);
  expect(await bills(app)).toEqual(['2027-02-10 70']);
});

test('a paid statement stays under Completed, also once the next has closed', async () => {
  const app = await inFebruary();
  await app.act(setBillPaid, ID, true);
  await app.openOn('2027-03-01');
  expect((await app.read(completedTasks, 9)).entries).toMatchObject([
    { id: ID, amount: 7000, dueDay: '2027-02-10', completedOn: '2027-02-01' },
  ]);
  await app.act(setBillPaid, ID, false);
  expect((await app.read(completedTasks, 9)).entries).toEqual([]);
});
