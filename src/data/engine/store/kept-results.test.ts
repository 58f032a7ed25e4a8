import { expect, test, vi } from 'vitest';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { ENTITLEMENT } from '@/data/areas/plans/entitlement';
import { seedAccountId } from '@/data/areas/settings/actions';
import { openTestApp } from '@/data/testing/test-app';

test('a cached read skips unchanged statements, and sees writes to the sources of a sum', async () => {
  const { store, connection, act } = await openTestApp();
  await store.readCached(accountBalances);
  const query = vi.spyOn(connection, 'query');
  expect(await store.readCached(accountBalances)).toMatchObject([{ balance: 0 }]);
  expect(query).not.toHaveBeenCalled();

  await act(addTransaction, { type: 'expense', amount: 250, accountId: seedAccountId('USD') });
  expect(await store.readCached(accountBalances)).toMatchObject([{ balance: -250 }]);
});

test('a cached read sees a new local value', async () => {
  const { store, setPlan } = await openTestApp();
  const plan = async () => (await store.readCached((db) => db.getLocal(ENTITLEMENT)))?.plan;
  expect(await plan()).toBe('free');
  await setPlan('pro');
  expect(await plan()).toBe('pro');
});

test('a query that changes its rows does not change those of the next', async () => {
  const { store } = await openTestApp();
  const read = () => store.readCached((db) => db.all('select id from accounts'));
  const [row] = await read();
  row.id = 'changed';
  expect(await read()).toEqual([{ id: seedAccountId('USD') }]);
});
