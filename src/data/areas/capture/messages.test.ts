import { expect, test } from 'vitest';

import { editTransaction } from '@/data/areas/money/ledger/transactions';
import { captureOf } from '@/data/testing/typing';
import { doubtsOf, importRows, ledgerOf, openWallet, typeLine } from '@/data/testing/wallet';

import { saveCapture } from './save';

const paid = (amount: string, shop: string, time = '8:01 AM') =>
  `Elm Bank: ${amount} spent at ${shop} on 1/4/27 at ${time}, account ending 8812. Balance: $950.00.`;
const COFFEE = paid('$4.65', 'STARBUCKS');
const rowsOf = (app) => app.read((db) => db.rows('transactions'));

const ARRIVALS = {
  message: (app) => typeLine(app, COFFEE),
  typed: (app) => typeLine(app, 'coffee 4.65 on Monday'),
  statement: (app) => importRows(app, ['2027-01-06,POS STARBUCKS 0442 SEATTLE,4.65,']),
};

test.each([
  ['message', 'message'],
  ['message', 'statement', 'message'],
  ['statement', 'message'],
  ['typed', 'message', 'statement'],
  ['message', 'statement', 'typed'],
  ['statement', 'typed', 'message'],
])('a payment counts once, on the day that it was made: %s, %s, %s', async (...order) => {
  const app = await openWallet();
  for (const arrival of order) {
    await ARRIVALS[arrival](app);
  }
  expect(await ledgerOf(app)).toEqual([expect.stringMatching(/^01-04 .* -4.65 Bank$/)]);
  expect(await doubtsOf(app)).toEqual([]);
});

test("a tip that only the statement shows is added to the message's payment", async () => {
  const app = await openWallet();
  await typeLine(app, paid('$43.50', 'LUIGI TRATTORIA'));
  await importRows(app, ['2027-01-06,LUIGI TRATTORIA NYC,52.20,']);
  expect(await ledgerOf(app)).toEqual(['01-04 LUIGI TRATTORIA -52.2 Bank']);
});

test("a payment abroad moves its account by the bank's own conversion", async () => {
  const app = await openWallet();
  await typeLine(app, paid('EUR 20.00 (USD 23.45)', 'CAFE LISBOA'));
  expect(await rowsOf(app)).toMatchObject([
    { amount: 2000, currency: 'EUR', accountAmount: -2345 },
  ]);
});

test('two equal coffees stay two, with a row of the statement each', async () => {
  const app = await openWallet();
  await typeLine(app, `${COFFEE}\n${paid('$4.65', 'STARBUCKS', '3:20 PM')}`);
  await importRows(app, ['2027-01-05,STARBUCKS,4.65,', '2027-01-06,STARBUCKS,4.65,']);
  expect(await ledgerOf(app)).toHaveLength(2);
});

test('an email that may repeat a text is asked about, and never merged unasked', async () => {
  const app = await openWallet();
  await typeLine(app, COFFEE);
  await typeLine(app, 'You made a $4.65 transaction with STARBUCKS on Jan 4, 2027. Account x8812');
  expect([await ledgerOf(app), await doubtsOf(app)].map(({ length }) => length)).toEqual([2, 1]);
});

test("digits are learned from the user's choice, also a later one, and never from a guess", async () => {
  const app = await openWallet();
  const next = async () => (await captureOf(app, paid('$9.00', 'DELI'))).entries[0];
  await typeLine(app, COFFEE);
  expect(await next()).toMatchObject({ accountId: null });
  await app.act(editTransaction, (await rowsOf(app))[0].id, { accountId: 'card' });
  expect(await next()).toMatchObject({ accountId: 'card' });
});

test('a cash machine moves money to Cash for someone who records cash, and is spending otherwise', async () => {
  const app = await openWallet();
  const line = 'ATM withdrawal of $60.00 from account ending 8812 on 1/4/27.';
  expect((await captureOf(app, line)).entries).toMatchObject([{ kind: 'expense' }]);
  await typeLine(app, 'bread 2 in cash');
  await typeLine(app, line);
  expect(await rowsOf(app)).toContainEqual(
    expect.objectContaining({ type: 'transfer', amount: 6000, accountId: 'bank' }),
  );
});

test("nothing of a code or of a message's own text is stored", async () => {
  const app = await openWallet();
  const capture = await captureOf(app, `731904 is your code for $64.00 at HAT SHOP.\n${COFFEE}`);
  await app.act(saveCapture, capture);
  const stored = JSON.stringify(await rowsOf(app));
  expect(stored).toContain('STARBUCKS');
  expect(stored).not.toMatch(/731904|HAT SHOP|Elm Bank|950\.00/i);
});
