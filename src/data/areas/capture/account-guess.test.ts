import { expect, test } from 'vitest';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { cashShortfall } from '@/data/areas/money/matching/cash-shortfall';
import { setBalance } from '@/data/areas/money/stated/actions';
import { captureOf } from '@/data/testing/typing';
import { importRows, ledgerOf, openWallet, typeLine } from '@/data/testing/wallet';
import { addDays, asDay } from '@/domain/calendar/days';

import { requireMoneyInput } from './money-input';

async function inputOf(app, line) {
  const { entries, marks } = await captureOf(app, line);
  return requireMoneyInput(entries[0], marks);
}
const accountOf = async (app, line) =>
  (await inputOf(app, line)).accountId.replace(/.*cash.*/, 'cash');

test.each([
  ['me depositaron la quincena 11,380', 'bank'],
  ['le mandé 1000 a mi mamá por transferencia', 'bank'],
  ['uber 145 con Nu', 'card'],
  ['cobré 500', 'bank'],
  ['tacos 80', 'cash'],
])('after paying by card, "%s" goes to the %s', async (line, account) => {
  const app = await openWallet({ language: 'es', baseCurrency: 'MXN' });
  await typeLine(app, 'zapatos 900 con tarjeta');
  expect(await accountOf(app, line)).toBe(account);
});

test.each([
  ['en', '1,500 euros from a client'],
  ['es', '1,500 euros de un cliente'],
] as const)('euros go to the only account in euros, in %s', async (language, line) => {
  const app = await openWallet({ language });
  await app.act(createAccount, { name: 'Wise', kind: 'bank', currency: 'EUR' }, 'euros');
  expect(await inputOf(app, line)).toMatchObject({
    type: 'income',
    accountId: 'euros',
    accountGuessed: true,
  });
});

test('the same words come before the category, and the category before the everyday account', async () => {
  const app = await openWallet();
  for (const line of ['lunch 9 by card', 'dinner 20 by card', 'pizza 8 in cash']) {
    await typeLine(app, line);
  }
  for (const line of ['taxi 5', 'gas 30', 'shoes 40', 'cinema 12']) {
    await typeLine(app, `${line} from the bank`);
  }
  expect([
    await accountOf(app, 'pizza 11'),
    await accountOf(app, 'sushi 15'),
    await accountOf(app, 'dentist 60'),
  ]).toEqual(['cash', 'card', 'bank']);
});

test('an account is not called the only one in a currency that others have too', async () => {
  const app = await openWallet();
  await app.act(createAccount, { name: 'Wise', kind: 'bank', currency: 'EUR' }, 'euros');
  const { entries } = await captureOf(app, 'sent mom 100 by transfer');
  expect(entries).toMatchObject([{ guess: { accountId: 'bank', reason: 'first' } }]);
});

test('words paid in two ways go by the wider habit', async () => {
  const app = await openWallet();
  const lines = ['lunch 9 by card', 'lunch 10 by card', 'pizza 8 by card', 'pizza 9 in cash'];
  for (const [at, line] of lines.entries()) {
    await app.openOn(addDays(asDay('2027-01-06'), at));
    await typeLine(app, line);
  }
  expect(await accountOf(app, 'pizza 11')).toBe('card');
});

test('a guess that was only confirmed teaches nothing, and one that a bank confirmed does', async () => {
  const app = await openWallet();
  for (const line of ['coffee 4.50', 'coffee 3.20', 'coffee 5.10']) {
    await typeLine(app, line);
  }
  await importRows(app, ['2027-01-06,STARBUCKS,4.50,']);
  expect(await accountOf(app, 'coffee 2')).toBe('bank');
});

test('a guess that the statement lacks moves to cash, and teaches it', async () => {
  const app = await openWallet();
  for (const line of ['lunch 9 by card', 'dinner 21 by card', 'tacos 7']) {
    await typeLine(app, line);
  }
  await app.openOn('2027-01-20');
  const rows = ['2027-01-06,CAFE,9,', '2027-01-07,GRILL RESTAURANT,21,', '2027-01-19,SHELL,30,'];
  await importRows(app, rows, { name: 'Nu crédito' });
  expect(await ledgerOf(app)).toContain('01-06 Tacos -7 Cash');
  expect(await accountOf(app, 'tacos 8')).toBe('cash');
});

test('cash going below zero is asked about once, and only where it was given a balance', async () => {
  const app = await openWallet();
  const asked = async (line, ...earlier) =>
    app.read(
      cashShortfall,
      await inputOf(app, line),
      await Promise.all(earlier.map((other) => inputOf(app, other))),
    );
  expect(await asked('tacos 30')).toBeNull();
  await app.act(setBalance, (await inputOf(app, 'tacos 1')).accountId, 2000);
  expect([await asked('tacos 20'), await asked('tacos 30')]).toEqual([null, { held: 2000 }]);
  expect(await asked('tacos 15', 'taxi 8')).toEqual({ held: 1200 });
  await typeLine(app, 'tacos 30');
  expect(await asked('taxi 5')).toBeNull();
});
