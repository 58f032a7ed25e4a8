import { expect, test } from 'vitest';

import { noisyHistory, scoreOffers } from '@/data/testing/noisy-history';
import { story } from '@/data/testing/story';
import { importRows, ledgerOf, openWallet } from '@/data/testing/wallet';
import { nextOccurrence } from '@/domain/calendar/repeat';
import { findRepeats } from '@/domain/money/repeats/finding';

import { addTransactions } from '../ledger/transactions';
import { listAccounts } from '../lists';
import { declineOffers } from '../offers';
import { editRepeat } from '../repeats/editing';
import { createRepeat, deleteRepeat } from '../repeats/rules';
import { listRules } from '../repeats/terms';
import { acceptRepeatOffer, repeatOffers } from './found';
import { runningCosts } from './views';

const NETFLIX = [
  '2026-09-14,NETFLIX.COM 8841,15.49,',
  '2026-10-14,NETFLIX.COM 1207,15.49,',
  '2026-11-16,NETFLIX.COM 5530,15.49,',
  '2026-12-14,NETFLIX.COM 9012,15.49,',
];
const MONTHLY = { type: 'expense', accountId: 'bank', schedule: { unit: 'month', interval: 1 } };

test('of the repeats in noisy histories 95% are found, with at most one false offer in twenty', () => {
  const lives = Array.from({ length: 40 }, (_, at) => noisyHistory(9000 + at));
  const score = scoreOffers(lives.map((life) => [life, findRepeats(life.payments, life.today)]));
  expect(score.missed.length / score.repeats).toBeLessThanOrEqual(0.05);
  expect(score.wrong.length / score.offers).toBeLessThanOrEqual(0.05);
});

test('a found repeat starts with its next turn, costs 12 payments a year, and counts once with its row', async () => {
  const app = await openWallet();
  await importRows(app, NETFLIX);
  const [offer] = await app.read(repeatOffers);
  expect(offer).toMatchObject({ nextOn: '2027-01-14', amount: 1549, roseFrom: null });
  await (await app.store.run(acceptRepeatOffer, offer.id)).undo();
  await app.act(acceptRepeatOffer, offer.id);
  expect((await app.read(runningCosts)).subscriptions.yearly.amount).toBe(18_588);
  await app.openOn('2027-01-20');
  await importRows(app, ['2027-01-15,NETFLIX.COM 3318,15.49,']);
  expect(await ledgerOf(app)).toHaveLength(5);
  await app.act(deleteRepeat, offer.id);
  expect(await app.read(repeatOffers)).toEqual([]);
});

test('what was declined, is set up under other words or has stopped is not offered', async () => {
  const app = await openWallet();
  const rent = ['10', '11', '12'].map((month) => `2026-${month}-20,ZXQ HOLDINGS,900.00,`);
  const gym = ['06', '07', '08', '09'].map((month) => `2026-${month}-03,BASIC GYM,30.00,`);
  await importRows(app, [...gym, ...NETFLIX, ...rent]);
  const offers = await app.read(repeatOffers);
  expect(offers.map(({ amount }) => amount)).toEqual([1549, 90_000]);
  await app.act(declineOffers, [offers[0].id]);
  const own = { amount: 90_000, note: 'Rent', nextOn: '2027-01-20', postsItself: true };
  await app.act(createRepeat, { ...MONTHLY, ...own });
  expect(await app.read(repeatOffers)).toEqual([]);
});

test('a price rise is flagged in a found repeat, and in one that is set up until it is updated', async () => {
  const app = await openWallet({ today: '2027-01-20' });
  await importRows(app, [...NETFLIX, '2027-01-14,NETFLIX.COM 3318,17.99,']);
  expect(await app.read(repeatOffers)).toMatchObject([{ amount: 1799, roseFrom: 1549 }]);
  const own = { amount: 1099, note: 'Spotify', nextOn: '2027-01-18', postsItself: true };
  const { id } = await app.act(createRepeat, { ...MONTHLY, ...own });
  await importRows(app, ['2027-01-18,SPOTIFY AB,11.99,']);
  expect((await app.read(runningCosts)).rises).toMatchObject([{ amount: 1199, rule: { id } }]);
  await app.act(editRepeat, id, { amount: 1199 });
  expect((await app.read(runningCosts)).rises).toEqual([]);
});

story('a found repeat that two devices add is one', async ({ phone, tablet, sync }) => {
  const [{ id: accountId }] = await phone.read(listAccounts);
  const paid = { type: 'expense', amount: 3000, accountId, note: 'Gym' };
  const days = ['2026-10-20', '2026-11-20', '2026-12-21'];
  await phone.act(
    addTransactions,
    days.map((day) => ({ ...paid, day })),
  );
  await sync();
  for (const app of [phone, tablet]) {
    await app.act(acceptRepeatOffer, (await app.read(repeatOffers))[0].id);
  }
  await sync();
  expect(await phone.read(listRules)).toHaveLength(1);
});

test.each([
  ['2027-02-05', ['2026-11-30', '2026-12-31', '2027-01-31'], ['2027-02-28', '2027-03-31']],
  ['2027-03-05', ['2026-12-31', '2027-01-31', '2027-02-28'], ['2027-03-31', '2027-04-30']],
])('rent on the month’s last day stays there, when found on %s', async (today, days, next) => {
  const app = await openWallet({ today });
  await importRows(
    app,
    days.map((day) => `${day},OAK LETTINGS,600.00,`),
  );
  const [{ nextOn, schedule }] = await app.read(repeatOffers);
  expect([nextOn, nextOccurrence(nextOn, schedule, nextOn)]).toEqual(next);
});

test('numbered instalments are offered only for as long as they last', async () => {
  const app = await openWallet();
  const rows = ['10', '11', '12'].flatMap((month, at) => [
    `2026-${month}-20,ELEKTRA 0${at + 4} DE 06,100.00,`,
    `2026-${month}-21,COPPEL CUOTA ${at + 1}/12,70.00,`,
  ]);
  await importRows(app, rows);
  expect(await app.read(repeatOffers)).toMatchObject([{ amount: 7000, schedule: { times: 9 } }]);
});
