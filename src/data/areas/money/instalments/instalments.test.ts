import { expect, test } from 'vitest';

import { billEntries } from '@/data/areas/tasks/bills';
import { story } from '@/data/testing/story';
import { openTestApp } from '@/data/testing/test-app';
import { balanceOf, openWallet, restoredCopy } from '@/data/testing/wallet';
import { addMonths, monthOf } from '@/domain/calendar/days';

import { forecast } from '../ahead/forecast';
import { outlook } from '../ahead/outlook';
import { setBillPaid } from '../bills';
import { setCardCycle } from '../cards/actions';
import { createAccount } from '../ledger/accounts';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { listAccounts } from '../lists';
import { addPayment } from '../matching/new-payment';
import { repeatTransaction } from '../repeats/rules';
import { setBalance } from '../stated/actions';
import { totalsOver } from '../sums/category-totals';
import { payOffPlan, resumePlan } from './actions';

const TV = {
  id: 'tv',
  type: 'expense',
  amount: 120_000,
  accountId: 'card',
  categoryId: 'category.shopping',
  note: 'TV',
  instalments: { count: 12 },
};
const REFUND = { ...TV, id: 'back', type: 'refund', refundOfId: 'tv' };

async function spending(app, length = 4) {
  const months = Array.from({ length }, (_, at) => monthOf(addMonths('2027-01-01', at)));
  return (await app.read(totalsOver, months)).map((month) => month.spending.amount / 100);
}
const safe = async (app) => (await app.read(outlook)).total.amount / 100;
const levels = async (app, id) =>
  (await app.read(forecast, id, 3)).levels.map(({ from, value }) => `${from} ${value / 100}`);

async function withTv(values = {}) {
  const app = await openWallet();
  await app.act(setBalance, 'bank', 200_000);
  await app.act(addPayment, { ...TV, ...values });
  return app;
}

test('1,000 in 3 from 31 January is 333.34, then 333.33 on 28 February and 31 March, and owed at once', async () => {
  const app = await openWallet({ today: '2027-01-31' });
  await app.act(addPayment, { ...TV, amount: 100_000, instalments: { count: 3 } });
  const days = ['2027-01-31', '2027-02-28', '2027-03-31'].map((day) => ({ from: day, to: day }));
  const totals = await app.read(totalsOver, days);
  expect(totals.map((day) => day.spending.amount)).toEqual([33_334, 33_333, 33_333]);
  expect(await spending(await restoredCopy(app))).toEqual([333.34, 333.33, 333.33, 0]);
  expect(await balanceOf(app, 'Nu crédito')).toBe(-1000);
});

test('safe to spend takes each instalment as it falls due, and never the whole purchase', async () => {
  const app = await withTv();
  expect(await safe(app)).toBe(1900);
  await app.openOn('2027-01-10');
  expect(await safe(app)).toBe(1800);
  expect(await levels(app, 'all')).toEqual(['2027-01-10 800']);
});

test('a statement asks for one instalment, and so does each later one', async () => {
  const app = await withTv();
  await app.act(setCardCycle, 'card', { closesOn: 20, dueOn: 10 });
  await app.openOn('2027-02-08');
  expect(await app.read(billEntries, '2027-12-31')).toMatchObject([{ amount: 10_000 }]);
  await app.act(setBillPaid, 'statement.card.2027-01', true);
  expect(await levels(app, 'bank')).toEqual([
    '2027-02-08 1900',
    '2027-03-10 1800',
    '2027-04-10 1700',
  ]);
  expect(await balanceOf(app, 'Nu crédito')).toBe(-1100);
});

test('a purchase dated ahead counts only its first instalment against safe to spend', async () => {
  expect(await safe(await withTv({ day: '2027-01-20' }))).toBe(1900);
});

test('of a plan that was half paid, only what is left is owed and spent', async () => {
  const app = await withTv({
    amount: 30_000,
    instalments: { count: 12, paid: 9, firstOn: '2027-02-03' },
  });
  expect(await spending(app, 5)).toEqual([0, 100, 100, 100, 0]);
  expect((await app.read(outlook)).events).toMatchObject([{ part: { number: 10 } }]);
});

test('paying off makes the rest due at once, less the interest saved, and can be taken back', async () => {
  const app = await withTv({ amount: 138_000, instalments: { count: 12, interest: 18_000 } });
  await app.openOn('2027-03-10');
  expect(await app.refused(payOffPlan, 'tv', 200_000)).toMatchObject({
    problems: { amount: { code: 'moreThanInstalments' } },
  });
  await app.act(payOffPlan, 'tv', 90_000);
  expect(await spending(app)).toEqual([115, 115, 1015, 0]);
  expect([await balanceOf(app, 'Nu crédito'), await safe(app)]).toEqual([-1245, 755]);
  await app.act(resumePlan, 'tv');
  expect(await spending(app)).toEqual([115, 115, 115, 115]);
  expect(await balanceOf(app, 'Nu crédito')).toBe(-1380);
  await app.act(payOffPlan, 'tv', 90_000);
  await app.act(deleteTransactions, ['tv']);
  expect(await balanceOf(app, 'Nu crédito')).toBe(0);
});

test('a refund cancels instalments from the last, and only the rest of it comes off spending', async () => {
  const app = await withTv();
  await app.openOn('2027-02-10');
  await app.act(addTransaction, { ...REFUND, amount: 85_000 });
  expect(await spending(app, 5)).toEqual([100, 100, 100, 50, 0]);
  await app.act(editTransaction, 'back', { amount: 120_000 });
  expect(await spending(app)).toEqual([100, -100, 0, 0]);
  expect(await safe(app)).toBe(2000);
});

test('an edit spreads the purchase afresh, and deleting it leaves no instalment', async () => {
  const app = await withTv();
  await app.act(editTransaction, 'tv', { instalments: { count: 3 }, day: '2027-02-01' });
  expect(await spending(app)).toEqual([0, 400, 400, 400]);
  const { undo } = await app.store.run(deleteTransactions, ['tv']);
  expect(await spending(app)).toEqual([0, 0, 0, 0]);
  await undo();
  expect(await spending(app)).toEqual([0, 400, 400, 400]);
});

test('a split purchase in another currency is spread as the card was charged', async () => {
  const app = await withTv({
    amount: 90_000,
    currency: 'EUR',
    accountAmount: 100_000,
    instalments: { count: 3 },
    splits: [
      { categoryId: 'category.shopping', amount: 45_000 },
      { categoryId: 'category.gifts', amount: 45_000 },
    ],
  });
  expect(await spending(app)).toEqual([333.34, 333.33, 333.33, 0]);
});

test('instalments go on a card, which is made when the account was only a guess', async () => {
  const app = await openTestApp();
  const [{ id: accountId }] = await app.read(listAccounts);
  expect(await app.refused(addPayment, { ...TV, accountId })).toMatchObject({
    problems: { instalments: { code: 'instalmentsNeedCard' } },
  });
  await app.act(addPayment, { ...TV, accountId, accountGuessed: true });
  expect([await balanceOf(app, 'Cash'), await balanceOf(app, 'Card')]).toEqual([0, -1200]);
  const rhythm = { schedule: { unit: 'month', interval: 1 }, postsItself: true };
  expect(await app.refused(repeatTransaction, 'tv', rhythm)).toMatchObject({
    problems: { instalments: { code: 'instalmentsCannotRepeat' } },
  });
});

story('a plan paid off on two devices is paid off once', async ({ phone, tablet, sync }) => {
  await phone.act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' }, 'card');
  await phone.act(addPayment, TV);
  await sync();
  await phone.act(payOffPlan, 'tv', 100_000);
  await tablet.act(payOffPlan, 'tv', 100_000);
  await sync();
  expect(await spending(phone, 2)).toEqual([1100, 0]);
});
