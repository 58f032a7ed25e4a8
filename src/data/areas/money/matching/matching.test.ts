import { describe, expect, test } from 'vitest';

import { saveCapture } from '@/data/areas/capture/save';
import { deviceXp } from '@/data/areas/xp/totals';
import { captureOf } from '@/data/testing/typing';
import {
  doubtsOf,
  importRows,
  ledgerOf,
  openWallet,
  restoredCopy,
  typeLine,
} from '@/data/testing/wallet';
import { undoImport } from '@/data/transfer/importing/history';

import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { confirmOccurrence } from '../repeats/occurrence-actions';
import { openOccurrences } from '../repeats/occurrences';
import { createRepeat } from '../repeats/rules';
import { answerDoubt, doubtsToCheck } from './doubts';
import { takeApart, setBillTicked } from './take-apart';

const RENT = { type: 'expense', amount: 750_000, note: 'Renta', categoryId: 'category.housing' };

const repeat = (app, terms) =>
  app.act(createRepeat, {
    currency: 'USD',
    accountId: 'bank',
    schedule: { unit: 'month', interval: 1 },
    postsItself: true,
    ...terms,
  });
const waiting = (app, through = '2027-01-20') => app.read(openOccurrences, through);
const only = async (app) => (await app.read((db) => db.rows('transactions')))[0];

function ordersOf<Item>(items: Item[]): Item[][] {
  return items.length < 2
    ? [items]
    : items.flatMap((item) =>
        ordersOf(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );
}

describe('a payment counts once', () => {
  test('rent that posted itself and is then typed', async () => {
    const app = await openWallet();
    await repeat(app, { ...RENT, nextOn: '2027-01-06' });
    await typeLine(app, 'pagué la renta 7500');
    expect(await ledgerOf(app)).toEqual(['01-06 Renta -7500 Bank']);
  });

  test("a salary typed on Friday is the 11,380 that was paid, not also Sunday's 11,500", async () => {
    const app = await openWallet({ today: '2027-01-08' });
    const salary = { type: 'income', amount: 1_150_000, categoryId: 'category.salary' };
    await repeat(app, { ...salary, note: 'Sueldo', nextOn: '2027-01-10' });
    await typeLine(app, 'me depositaron la quincena 11,380');
    await app.openOn('2027-01-11');
    expect(await ledgerOf(app)).toEqual(['01-08 Quincena 11380 Bank']);
  });

  test.each(['2026-12-31', '2027-01-02'])(
    'rent taken on 31 December, imported on %s',
    async (day) => {
      const app = await openWallet({ today: '2026-12-20' });
      await repeat(app, { ...RENT, nextOn: '2027-01-01' });
      await app.openOn(day);
      await importRows(app, ['2026-12-31,OAKWOOD PROPERTIES,7500,']);
      await app.openOn('2027-01-03');
      expect(await ledgerOf(app)).toEqual(['12-31 Renta -7500 Bank']);
    },
  );

  test('a statement pays the waiting bill that it holds, until its import is undone', async () => {
    const app = await openWallet();
    const terms = { type: 'expense', amount: 4500, note: 'Internet', postsItself: false };
    await repeat(app, { ...terms, nextOn: '2027-01-06' });
    const [bill] = await waiting(app);
    const { id } = await importRows(app, ['2027-01-05,COMCAST CABLE,45,']);
    expect(await waiting(app)).toEqual([]);
    await app.act(confirmOccurrence, bill.id);
    expect(await ledgerOf(app)).toEqual(['01-05 Internet -45 Bank']);
    await app.act(undoImport, id);
    expect([await ledgerOf(app), await waiting(app)]).toMatchObject([[], [{ id: bill.id }]]);
  });

  test("a coffee guessed as cash is the bank's STARBUCKS, with its words and category", async () => {
    const app = await openWallet();
    await typeLine(app, 'coffee 4.50');
    await importRows(app, ['2027-01-06,STARBUCKS,4.50,']);
    expect(await ledgerOf(app)).toEqual(['01-06 Coffee -4.5 Bank']);
    expect(await only(app)).toMatchObject({ categoryId: 'category.food', accountGuessed: false });
  });

  test.each(
    ordersOf(['typed', 'repeat', 'file']).flatMap((order) => [
      [order, true],
      [order, false],
    ]),
  )('in the order %s, posting itself: %s', async (order, postsItself) => {
    const app = await openWallet();
    const steps = {
      typed: () => typeLine(app, 'rent 7500'),
      repeat: () => repeat(app, { ...RENT, amount: 740_000, nextOn: '2027-01-06', postsItself }),
      file: () => importRows(app, ['2027-01-05,RENT JANUARY,7500,']),
    };
    for (const step of order) {
      await steps[step]();
    }
    expect([await ledgerOf(app), await waiting(app), await doubtsOf(app)]).toEqual([
      ['01-05 Rent -7500 Bank'],
      [],
      [],
    ]);
  });

  test("a typed card payment is the row in each bank's file", async () => {
    const app = await openWallet();
    const payment = { type: 'transfer', amount: 30_000, accountId: 'bank', toAccountId: 'card' };
    await app.act(addTransaction, { ...payment, day: '2027-01-04' });
    await importRows(app, ['2027-01-04,CARD PAYMENT 4411,300,']);
    await importRows(app, ['2027-01-06,PAYMENT THANK YOU,,300'], { name: 'Nu crédito' });
    expect(await ledgerOf(app)).toEqual(['01-04 CARD PAYMENT 4411 -300 Bank Nu crédito']);
  });

  test("the bank's tip counts, and a split keeps its shares", async () => {
    const app = await openWallet();
    const splits = [
      { categoryId: 'category.food', amount: 3000 },
      { categoryId: 'category.fun', amount: 1000 },
    ];
    const dinner = { type: 'expense', amount: 4000, accountId: 'bank', note: 'Luigi', splits };
    await app.act(addTransaction, dinner);
    await importRows(app, ['2027-01-06,TST* LUIGIS,48,']);
    expect(await only(app)).toMatchObject({
      amount: 4800,
      splits: [{ amount: 3600 }, { amount: 1200 }],
    });
  });

  test("a price in euros stays, beside the bank's own conversion", async () => {
    const app = await openWallet();
    const hotel = {
      type: 'expense',
      amount: 10_000,
      currency: 'EUR',
      accountId: 'bank',
      note: 'Ibis',
    };
    const { accountAmount } = await app.act(addTransaction, hotel);
    await importRows(app, [`2027-01-06,IBIS PARIS,${(300 - accountAmount) / 100},`]);
    await app.act(editTransaction, (await only(app)).id, { day: '2027-01-02' });
    expect(await only(app)).toMatchObject({ ...hotel, accountAmount: accountAmount - 300 });
  });

  test('a run of equal fares pairs off although each posts two days late', async () => {
    const app = await openWallet({ today: '2027-01-25' });
    const days = Array.from({ length: 12 }, (_, at) => 10 + at);
    for (const day of days) {
      const fare = { type: 'expense', amount: 275, accountId: 'bank', note: 'Metro' };
      await app.act(addTransaction, { ...fare, day: `2027-01-${day}` });
    }
    await importRows(
      app,
      days.map((day) => `2027-01-${day + 2},METRO,2.75,`),
    );
    expect(await ledgerOf(app)).toHaveLength(12);
  });
});

describe('different payments stay two', () => {
  test('a haircut of 40 is not the fuel of three days before', async () => {
    const app = await openWallet({ today: '2026-12-01' });
    await typeLine(app, 'haircut 40 from the bank');
    await importRows(app, ['2026-11-28,SHELL OIL,40,']);
    expect([(await ledgerOf(app)).length, await doubtsOf(app)]).toEqual([2, []]);
  });

  test('an equal amount alone is only asked about, and the answer holds', async () => {
    const app = await openWallet();
    await typeLine(app, 'haircut 43');
    await importRows(app, ['2027-01-06,ZXQ,43,']);
    expect(await doubtsOf(app)).toEqual(['Haircut / ZXQ']);
    const [{ id }] = await app.read(doubtsToCheck);
    const same = await app.store.run(answerDoubt, id, true);
    expect([await ledgerOf(app), await doubtsOf(app)]).toEqual([['01-06 Haircut -43 Bank'], []]);
    await same.undo();
    await app.act(answerDoubt, id, false);
    await app.act(editTransaction, (await only(app)).id, { note: 'ZXQ haircut' });
    expect([(await ledgerOf(app)).length, await doubtsOf(app)]).toEqual([2, []]);
  });

  test('a line typed twice is asked about, and two fares in one line are not', async () => {
    const app = await openWallet();
    for (const line of ['bus 2, bus 2', 'dentist 80', 'dentist 80']) {
      await typeLine(app, line);
    }
    expect([(await ledgerOf(app)).length, await doubtsOf(app)]).toEqual([4, ['Dentist / Dentist']]);
  });

  test.each([
    ['Spotify', 'fun', 'cinema 12'],
    ['Gym', 'health', 'gym shorts 11'],
    ['Uber One', 'transport', 'uber eats 13'],
  ])('a bill for %s in %s is not paid by "%s"', async (note, category, line) => {
    const app = await openWallet();
    const terms = { type: 'expense', amount: 1200, note, categoryId: `category.${category}` };
    await repeat(app, { ...terms, nextOn: '2027-01-07', postsItself: false });
    await typeLine(app, line);
    expect(await waiting(app)).toHaveLength(1);
  });

  test("today's payment does not pay next week's", async () => {
    const app = await openWallet();
    await typeLine(app, 'cleaner 55');
    const terms = { type: 'expense', amount: 5500, note: 'Cleaner', nextOn: '2027-01-13' };
    await repeat(app, { ...terms, schedule: { unit: 'week', interval: 1 } });
    await app.openOn('2027-01-13');
    expect(await ledgerOf(app)).toHaveLength(2);
  });

  test('"Not this bill" leaves the bill to post on its day', async () => {
    const app = await openWallet();
    await repeat(app, { ...RENT, nextOn: '2027-01-08' });
    const [bill] = await waiting(app);
    const capture = await captureOf(app, 'renta 7500');
    const entries = [{ ...capture.entries[0], answers: { [bill.id]: false } }];
    await app.act(saveCapture, { ...capture, entries });
    await app.openOn('2027-01-08');
    expect([(await ledgerOf(app)).length, await doubtsOf(app)]).toEqual([2, []]);
  });
});

describe('a match', () => {
  const BANK_ROW = ['2027-01-07,STARBUCKS,4.50,'];
  const APART = ['01-06 Coffee -4.5 Cash', '01-07 STARBUCKS -4.5 Bank'];

  async function matched() {
    const app = await openWallet();
    await typeLine(app, 'coffee 4.50');
    await app.openOn('2027-01-07');
    return { app, record: await importRows(app, BANK_ROW) };
  }

  test.each([false, true])('can be taken apart for good, restored: %s', async (isRestored) => {
    const { app: first } = await matched();
    const app = isRestored ? await restoredCopy(first) : first;
    const { id, sightings } = await only(app);
    expect((await importRows(app, BANK_ROW)).count).toBe(0);
    const outcome = await app.store.run(takeApart, id, sightings[1].id);
    expect(await ledgerOf(app)).toEqual(APART);
    await outcome.undo();
    expect(await ledgerOf(app)).toEqual(['01-06 Coffee -4.5 Bank']);
    await app.act(takeApart, id, sightings[1].id);
    await app.act(editTransaction, id, { day: '2027-01-07' });
    expect(await ledgerOf(app)).toHaveLength(2);
  });

  test("gives the user's later edits back when its import is undone", async () => {
    const { app, record } = await matched();
    await app.act(editTransaction, (await only(app)).id, { note: 'Latte' });
    await app.act(undoImport, record.id);
    expect(await ledgerOf(app)).toEqual(['01-06 Latte -4.5 Cash']);
  });

  test.each([true, false])(
    'goes with the Undo of its entry, the bill posted: %s',
    async (isPosted) => {
      const app = await openWallet();
      await repeat(app, { ...RENT, nextOn: isPosted ? '2027-01-06' : '2027-01-08' });
      const outcome = await app.store.run(saveCapture, await captureOf(app, 'renta 7400'));
      await outcome.undo();
      await app.openOn('2027-01-08');
      expect(await only(app)).toMatchObject({ amount: 750_000, sightings: null });
    },
  );

  test('takes back the XP of its entry when it is deleted that day', async () => {
    const app = await openWallet();
    await repeat(app, { ...RENT, nextOn: '2027-01-06' });
    await typeLine(app, 'renta 7500');
    await app.act(deleteTransactions, [(await only(app)).id]);
    expect(await app.read(deviceXp)).toBe(0);
  });

  test("keeps the bank's row when its bill is unticked", async () => {
    const app = await openWallet();
    await repeat(app, { ...RENT, nextOn: '2027-01-06', postsItself: false });
    await importRows(app, ['2027-01-06,RENT,7500,']);
    await app.act(setBillTicked, (await only(app)).id, false);
    expect([await ledgerOf(app), (await waiting(app)).length]).toEqual([
      ['01-06 RENT -7500 Bank'],
      1,
    ]);
  });
});
