import { expect, test } from 'vitest';

import {
  doubtsOf,
  importRows,
  ledgerOf,
  openWallet,
  statementOf,
  typeLine,
} from '@/data/testing/wallet';
import { planImport, prepareImport } from '@/data/transfer/importing/preview';
import { UNPACED } from '@/domain/importing/pace';

import { createRepeat } from '../repeats/rules';

const repeat = (app, terms) =>
  app.act(createRepeat, {
    currency: 'USD',
    accountId: 'bank',
    schedule: { unit: 'month', interval: 1 },
    postsItself: true,
    ...terms,
  });

async function certaintiesOf(app, rows) {
  const device = { region: null, marks: { decimal: '.', group: ',' }, pace: UNPACED } as const;
  const prepared = await prepareImport(app.store, statementOf(rows), device);
  const { offers } = await app.read(planImport, prepared, UNPACED);
  return offers.map(({ match }) => match.certainty);
}

test('a rounded latte is the row of the shop that was last called coffee', async () => {
  const app = await openWallet();
  await typeLine(app, 'coffee 4.55');
  await importRows(app, ['2027-01-06,STARBUCKS,4.55,']);
  await app.openOn('2027-01-20');
  await typeLine(app, 'latte 6');
  await importRows(app, ['2027-01-20,STARBUCKS,6.05,']);
  expect(await ledgerOf(app)).toEqual(['01-06 Coffee -4.55 Bank', '01-20 Latte -6.05 Bank']);
});

test('a deposit near the salary, on its account and day, is the salary under any name', async () => {
  const app = await openWallet();
  const terms = { type: 'income', amount: 340_000, note: 'Pay', categoryId: 'category.salary' };
  await repeat(app, { ...terms, nextOn: '2027-01-06' });
  expect(await certaintiesOf(app, ['2027-01-05,ZXQ CORP,,3348.12'])).toEqual(['sure']);
});

test('a first statement that holds several dinners shows where dinners are paid', async () => {
  const app = await openWallet();
  const amounts = ['41.37', '68.12', '95.53'];
  const rows = ['ZXQ', 'WVK', 'JJP'].map((shop, at) => `2027-01-06,${shop},${amounts[at]},`);
  await typeLine(app, amounts.map((amount) => `dinner ${amount}`).join(', '));
  expect(await certaintiesOf(app, rows.slice(0, 1))).toEqual(['likely']);
  expect(await certaintiesOf(app, rows)).toEqual(['sure', 'sure', 'sure']);
});

test('a row that two different entries fit, or an entry that two shops fit, is asked about', async () => {
  const app = await openWallet();
  await typeLine(app, 'shoes 36.66 from the bank');
  const rows = ['2027-01-06,ZXQ,36.66,', '2027-01-06,WVK,36.66,'];
  expect(await certaintiesOf(app, rows.slice(0, 1))).toEqual(['sure']);
  expect(await certaintiesOf(app, rows)).toEqual(['likely']);
  await typeLine(app, 'dentist 36.66 from the bank');
  expect(await certaintiesOf(app, rows.slice(0, 1))).toEqual(['likely']);
});

test("a lunch is not drawn into a subscription by resembling the subscription's row", async () => {
  const app = await openWallet();
  const terms = { type: 'expense', amount: 1549, note: 'Netflix', categoryId: 'category.fun' };
  await repeat(app, { ...terms, nextOn: '2027-01-06' });
  await typeLine(app, 'lunch 12.39');
  await importRows(app, ['2027-01-06,NETFLIX.COM,15.49,']);
  expect([await ledgerOf(app), await doubtsOf(app)]).toEqual([
    ['01-06 Lunch -12.39 Cash', '01-06 Netflix -15.49 Bank'],
    [],
  ]);
});
