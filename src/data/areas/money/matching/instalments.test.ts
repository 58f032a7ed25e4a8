import { describe, expect, test } from 'vitest';

import { story } from '@/data/testing/story';
import { balanceOf, doubtsOf, importRows, openWallet, restoredCopy } from '@/data/testing/wallet';
import { undoImport } from '@/data/transfer/importing/history';

import { createAccount } from '../ledger/accounts';
import { addTransaction, deleteTransactions } from '../ledger/transactions';
import { totalsWithin } from '../sums/category-totals';
import { answerDoubt, doubtsToCheck } from './doubts';
import { chargesOf, takeChargeApart } from './instalments';
import { addPayment } from './new-payment';

const CARD = { name: 'Nu crédito' };
const TV = {
  id: 'tv',
  type: 'expense',
  amount: 120_000,
  accountId: 'card',
  categoryId: 'category.shopping',
  note: 'TV',
  day: '2026-11-05',
  instalments: { count: 12 },
};
const MONTHLY = ['2026-11-20,ELEKTRA 01 DE 12,100.00,', '2026-12-20,ELEKTRA 02 DE 12,100.00,'];

/** What the card owes, and what 2026 spent. */
async function figures(app) {
  const { spending } = await app.read(totalsWithin, { from: '2026-01-01', to: '2026-12-31' });
  return [await balanceOf(app, 'Nu crédito'), spending.amount / 100];
}

describe.each(['the purchase', 'the file'])('with %s first', (first) => {
  async function withBoth(rows, values = {}) {
    const app = await openWallet();
    const steps = [
      () => app.act(addPayment, { ...TV, ...values }),
      () => importRows(app, rows, CARD),
    ];
    for (const step of first === 'the file' ? steps.reverse() : steps) {
      await step();
    }
    return app;
  }

  test.each([
    ['each month’s instalment', MONTHLY],
    [
      'instalments that all bear the purchase’s day',
      ['2026-11-05,FRAVEGA C.01/12,100.00,', '2026-11-05,FRAVEGA C.02/12,100.00,'],
    ],
    ['the whole purchase', ['2026-11-06,ELEKTRA TV,1200.00,']],
    ['the whole purchase and its instalments', ['2026-11-06,ELEKTRA TV,1200.00,', ...MONTHLY]],
  ])('a file that lists %s adds nothing', async (_, rows) => {
    const app = await withBoth(rows, { note: 'Elektra TV' });
    expect([await figures(app), await doubtsOf(app)]).toEqual([[-1200, 200], []]);
  });

  test('a row for the price, without the interest, adds nothing', async () => {
    const instalments = { count: 12, interest: 3600 };
    const values = { amount: 123_600, note: 'Elektra', instalments };
    const app = await withBoth(['2026-11-06,ELEKTRA,1200.00,'], values);
    expect(await figures(app)).toEqual([-1236, 206]);
  });

  test('the balance of a file that lists instalments month by month is without the later ones', async () => {
    const app = await withBoth([`${MONTHLY[0]},-100.00`, `${MONTHLY[1]},-200.00`]);
    expect(await figures(app)).toEqual([-1200, 200]);
  });

  test('an equal amount alone is asked about, and one answer settles that shop’s other rows', async () => {
    const app = await withBoth(['2026-11-20,ZXQ STORE,100.00,', '2026-12-20,ZXQ STORE,100.00,']);
    expect(await figures(app)).toEqual([-1400, 400]);
    await app.act(answerDoubt, (await app.read(doubtsToCheck))[0].id, true);
    expect([await figures(app), await doubtsOf(app)]).toEqual([[-1200, 200], []]);
  });
});

test('the bank’s rows count by themselves once the purchase is deleted, or they are taken apart', async () => {
  const app = await openWallet();
  await app.act(addPayment, TV);
  const record = await importRows(app, MONTHLY, CARD);
  expect(await figures(await restoredCopy(app))).toEqual([-1200, 200]);
  const { undo } = await app.store.run(deleteTransactions, ['tv']);
  expect(await figures(app)).toEqual([-200, 200]);
  await undo();
  await app.act(takeChargeApart, (await app.read(chargesOf, ['tv']))[0].id);
  expect(await figures(app)).toEqual([-1300, 300]);
  await app.act(undoImport, record.id);
  expect(await figures(app)).toEqual([-1200, 200]);
});

test('an instalment typed by hand counts once, and another purchase of its size counts too', async () => {
  const app = await openWallet();
  await app.act(addPayment, TV);
  const typed = { type: 'expense', amount: 10_000, accountId: 'card', day: '2026-12-05' };
  await app.act(addTransaction, { ...typed, note: 'tv instalment' });
  await app.act(addTransaction, { ...typed, note: 'shoes' });
  expect([await figures(app), await doubtsOf(app)]).toEqual([[-1300, 300], []]);
});

story(
  'a purchase on one device and its file on another count once',
  async ({ phone, tablet, sync }) => {
    await phone.act(createAccount, { ...CARD, kind: 'card', currency: 'USD' }, 'card');
    await sync();
    await phone.act(addPayment, TV);
    await importRows(tablet, MONTHLY, CARD);
    await sync();
    expect(await figures(phone)).toEqual([-1200, 200]);
  },
);
