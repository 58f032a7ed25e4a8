import { expect, test } from 'vitest';

import { story } from '@/data/testing/story';
import { balanceOf, importRows, openWallet } from '@/data/testing/wallet';

import { createAccount } from '../ledger/accounts';
import { addTransaction } from '../ledger/transactions';
import { listAccounts } from '../lists';
import { declineOffers } from '../offers';
import { createGoal } from './actions';
import { shareOffers, takeShare } from './income-share';
import { listGoals } from './queries';

const TRIP = { name: 'Trip', target: 50_000, currency: 'USD', accountId: 'bank', incomeShare: 10 };
const PAY = { type: 'income', amount: 200_000, accountId: 'bank', note: 'Acme' };
const offered = async (app) =>
  (await app.read(shareOffers)).flatMap(({ parts }) => parts.map(({ amount }) => amount / 100));

test('a goal offers its share of each new income once, and never more than it lacks', async () => {
  const app = await openWallet();
  await app.act(addTransaction, { ...PAY, day: '2026-12-20' });
  const { id } = await app.act(createGoal, TRIP);
  await importRows(app, ['2027-01-06,ACME PAYROLL,,2000.00']);
  expect(await offered(app)).toEqual([200]);
  await (await app.store.run(takeShare, id)).undo();
  await app.act(takeShare, id);
  await app.act(addTransaction, PAY);
  expect([await offered(app), await balanceOf(app, 'Bank')]).toEqual([[], 3800]);
  await app.act(addTransaction, { ...PAY, amount: 900_000, note: 'Bonus' });
  expect(await offered(app)).toEqual([300]);
  await app.act(declineOffers, [(await app.read(shareOffers))[0].parts[0].id]);
  expect(await offered(app)).toEqual([]);
});

test('a goal that follows an account takes its share by transfer, and none of that account’s own income', async () => {
  const app = await openWallet();
  await app.act(createAccount, { name: 'Savings', kind: 'bank', currency: 'USD' }, 'savings');
  const { id } = await app.act(createGoal, { ...TRIP, accountId: 'savings', follows: true });
  await app.act(addTransaction, PAY);
  await app.act(addTransaction, { ...PAY, amount: 1000, accountId: 'savings' });
  await app.act(takeShare, id);
  expect([await balanceOf(app, 'Bank'), await balanceOf(app, 'Savings')]).toEqual([1800, 210]);
});

story('a share that two devices put aside counts once', async ({ phone, tablet, sync }) => {
  const [{ id: accountId }] = await phone.read(listAccounts);
  const { id } = await phone.act(createGoal, { ...TRIP, accountId });
  await phone.act(addTransaction, { ...PAY, accountId });
  await sync();
  await phone.act(takeShare, id);
  await tablet.act(takeShare, id);
  await sync();
  expect(await phone.read(listGoals)).toMatchObject([{ saved: 20_000 }]);
});
