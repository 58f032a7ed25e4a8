import { expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { openTestApp } from '@/data/testing/test-app';

import { addTransaction } from './ledger/transactions';
import { listAccounts } from './lists';
import { setBalance } from './stated/actions';

const CASH = 'account.cash.USD';
const accounts = async (app) =>
  (await app.read(listAccounts)).map(({ name, currency }) => `${name} ${currency}`);

test('an unused Cash account follows the base currency, there and back', async () => {
  const app = await openTestApp();
  const outcome = await app.store.run(updateSettings, { baseCurrency: 'EUR' });
  expect(await accounts(app)).toEqual(['Cash EUR']);
  await outcome.undo();
  expect(await accounts(app)).toEqual(['Cash USD']);
  await app.act(updateSettings, { baseCurrency: 'MXN' });
  await app.act(updateSettings, { baseCurrency: 'USD' });
  expect(await accounts(app)).toEqual(['Cash USD']);
});

test.each([
  ['an entry', [addTransaction, { type: 'expense', amount: 1, accountId: CASH }]],
  ['a balance', [setBalance, CASH, 0]],
])('a Cash account with %s keeps its currency', async (_, use) => {
  const app = await openTestApp();
  await app.act(...use);
  await app.act(updateSettings, { baseCurrency: 'EUR' });
  expect(await accounts(app)).toEqual(['Cash USD']);
});
