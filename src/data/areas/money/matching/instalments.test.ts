import { describe, expect, test } from 'vitest';

import { story } from '@/data/testing/story';
import {
  balanceOf,
  doubtsOf,
  importRows,
  ledgerOf,
  openWallet,
  restoredCopy,
  statementOf,
} from '@/data/testing/wallet';
import { undoImport } from '@/data/transfer/importing/history';
import { planImport, prepareImport } from '@/data/transfer/importing/preview';
import { PLAIN_DEVICE } from '@/data/transfer/importing/save';

import { outlook } from '../ahead/outlook';
import { createBudget } from '../budgets/actions';
import { budgetMonth } from '../budgets/month';
import { commitments } from '../instalments/views';
import { createAccount } from '../ledger/accounts';
import { addTransaction, deleteTransactions } from '../ledger/transactions';
import { createRepeat } from '../repeats/rules';
import { setBalance } from '../stated/actions';
import { totalsWithin } from '../sums/category-totals';
import { chargesOf } from './charges';
import { answerDoubt, doubtsToCheck } from './doubts';
import { takeChargeApart } from './instalments';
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

async function previewOf(app, rows) {
  const prepared = await prepareImport(app.store, statementOf(rows, CARD.name), PLAIN_DEVICE);
  return app.read(planImport, prepared, PLAIN_DEVICE.pace);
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
    [
      'the purchase, the credit that moves it into instalments, and those',
      [
        '2026-11-06,ELEKTRA TV,1200.00,',
        '2026-11-08,TRASPASO A MESES SIN INTERESES,,1200.00',
        ...MONTHLY,
      ],
    ],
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

  test('the balance of a file that moved the purchase into instalments is without the later ones', async () => {
    const moved = ['2026-11-06,ELEKTRA TV,1200.00,,-1200.00', '2026-11-08,PLAN IT,,1200.00,0.00'];
    const app = await withBoth([...moved, `${MONTHLY[0]},-100.00`]);
    expect(await figures(app)).toEqual([-1200, 200]);
    await app.act(deleteTransactions, ['tv']);
    expect(await ledgerOf(app)).toContain('11-08 PLAN IT 1200 Nu crédito');
  });

  test.each(
    first === 'the file' ? ['DEVOLUCION COMPRA A MESES'] : ['PAGO DESDE CTA 4411', 'ELEKTRA'],
  )('a credit worded "%s" is real money', async (words) => {
    const app = await withBoth([`2026-11-08,${words},,1200.00`]);
    expect(await balanceOf(app, 'Nu crédito')).toBe(0);
  });

  test('a bank’s refund of the purchase cancels the instalments to come', async () => {
    const app = await withBoth(['2026-12-20,DEVOLUCION ELEKTRA,,1200.00'], { note: 'Elektra TV' });
    expect([await figures(app), (await app.read(commitments, null)).running]).toEqual([[0, 0], []]);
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

const PART = { type: 'expense', amount: 10_000, accountId: 'card' };
const MONTH = {
  schedule: { unit: 'month', interval: 1 },
  nextOn: '2026-11-20',
  categoryId: TV.categoryId,
};
const TELLS = {
  purchase: (app) => app.act(addPayment, TV),
  file: (app) => importRows(app, MONTHLY, CARD),
  typed: (app) => app.act(addTransaction, { ...PART, day: '2026-11-20', note: 'Elektra cuota' }),
  message: (app) =>
    app.act(addTransaction, {
      ...PART,
      day: '2026-12-20',
      note: 'ELEKTRA 2/12',
      source: 'message',
    }),
  repeat: (app) => app.act(createRepeat, { ...PART, ...MONTH, note: 'TV', postsItself: true }),
  bill: (app) => app.act(createRepeat, { ...PART, ...MONTH, note: 'TV', postsItself: false }),
};

test.each([
  'typed file purchase',
  'purchase typed file',
  'message file purchase',
  'purchase message',
  'repeat purchase',
  'purchase repeat file',
  'repeat file purchase',
  'purchase bill file',
])('an instalment counts once, however many tell of it: %s', async (order) => {
  const app = await openWallet();
  await app.act(setBalance, 'bank', 100_000);
  await app.act(createBudget, { categoryId: TV.categoryId, amount: 50_000 });
  for (const step of order.split(' ')) {
    await TELLS[step](app);
  }
  expect([await figures(app), await doubtsOf(app)]).toEqual([[-1200, 200], []]);
  expect((await app.read(outlook)).total.amount).toBe(70_000);
  expect((await app.read(budgetMonth)).total.upcoming).toBe(0);
  await app.openOn('2027-01-21');
  expect(await balanceOf(app, 'Nu crédito')).toBe(-1200);
});

test('a matched instalment is known to its file again, and counts once when its purchase goes', async () => {
  const app = await openWallet();
  await TELLS.typed(app);
  const first = await TELLS.file(app);
  await TELLS.purchase(app);
  expect(await previewOf(app, MONTHLY)).toMatchObject({ duplicates: 2, deleted: [] });
  await app.act(undoImport, first.id);
  expect(await ledgerOf(app)).toEqual([
    '11-05 TV -1200 Nu crédito',
    '11-20 Elektra cuota Nu crédito',
  ]);
  await TELLS.file(app);
  await app.act(deleteTransactions, ['tv']);
  expect(await figures(app)).toEqual([-200, 200]);
});

test('another repeat or purchase of an instalment’s size still counts', async () => {
  const app = await openWallet();
  await TELLS.purchase(app);
  const gym = { note: 'Gym', categoryId: 'category.health', postsItself: true };
  await app.act(createRepeat, { ...PART, ...MONTH, ...gym });
  await app.act(addTransaction, {
    ...PART,
    day: '2026-11-19',
    note: 'Shoes',
    categoryId: TV.categoryId,
  });
  await TELLS.file(app);
  expect([await figures(app), await doubtsOf(app)]).toEqual([[-1500, 500], []]);
});

test('the preview shows an instalment beside its purchase, where it can be unticked', async () => {
  const app = await openWallet();
  await TELLS.purchase(app);
  const offer = { verdict: 'same', isInstalment: true, match: { other: { id: 'tv' } } };
  expect(await previewOf(app, MONTHLY)).toMatchObject({ fresh: [], offers: [offer, offer] });
  expect((await importRows(app, MONTHLY, { ...CARD, separate: [1] })).count).toBe(1);
  expect(await figures(app)).toEqual([-1300, 300]);
});

story(
  'a repeat that two devices post for an instalment adds nothing',
  async ({ phone, tablet, sync }) => {
    await phone.act(createAccount, { ...CARD, kind: 'card', currency: 'USD' }, 'card');
    await TELLS.repeat(phone);
    await sync();
    await TELLS.purchase(phone);
    await Promise.all([phone, tablet].map((app) => app.openOn('2027-01-21')));
    await sync();
    expect(await figures(tablet)).toEqual([-1200, 200]);
  },
);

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
