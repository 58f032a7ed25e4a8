import { describe, expect, test } from 'vitest';

import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes, openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { restoreExport } from '@/data/transfer/export/restore';

import { createBudget } from '../budgets/actions';
import { budgetMonth } from '../budgets/month';
import { deleteCategory } from '../categories';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { editRepeat, retimingOf } from './editing';
import { changeOccurrence, confirmOccurrence, setBillDone, setSkipped } from './occurrence-actions';
import { createRepeat, deleteRepeat, repeatTransaction } from './rules';
import { upcomingRepeats } from './views';

const MONTHLY = { unit: 'month', interval: 1 };
const WEEKLY = { unit: 'week', interval: 1 };
const RENT = {
  type: 'expense',
  amount: 70,
  accountId: 'account.cash.USD',
  categoryId: 'category.housing',
  note: 'Rent',
  schedule: MONTHLY,
  postsItself: true,
};
const BILL = { postsItself: false };

const rows = (app) => app.read((db) => db.rows('transactions', { orderBy: 'day' }));
const posted = async (app) =>
  (await rows(app)).map(({ day, amount }) => `${day.slice(5)} ${amount}`);
const waiting = async (app) =>
  (await app.read(upcomingRepeats)).occurrences.map(
    ({ dueDay, amount }) => `${dueDay.slice(5)} ${amount}`,
  );

async function started(nextOn, values = {}, today = '2027-01-06') {
  const app = await openTestApp({ today });
  const { id } = await app.act(createRepeat, { ...RENT, nextOn, ...values });
  return { app, id };
}

async function undone(app, action, ...args) {
  const outcome = await app.store.run(action, ...args);
  expect(await outcome.undo()).toMatchObject({ ok: true });
}

async function syncAll(vault, ...apps) {
  for (const app of [...apps, ...apps]) {
    await vault.sync(app);
  }
}

describe('an edit applies from today on', () => {
  test('two overdue rents still wait when the next date moves, and stay 70 when it goes to 90', async () => {
    const { app, id } = await started('2026-12-01', BILL);
    await app.act(editRepeat, id, { nextOn: '2027-02-05' });
    expect(await waiting(app)).toEqual(['12-01 70', '01-01 70', '02-05 70']);
    await app.act(editRepeat, id, { amount: 90, note: 'Flat' });
    expect(await waiting(app)).toEqual(['12-01 70', '01-01 70', '02-05 90']);
    await app.act(confirmOccurrence, `${id}.2026-12-01`);
    expect(await rows(app)).toMatchObject([{ day: '2026-12-01', amount: 70, note: 'Flat' }]);
  });

  test('overdue bills still wait once the repeat posts itself', async () => {
    const { app, id } = await started('2027-01-01', BILL);
    await app.act(editRepeat, id, { postsItself: true });
    await app.openOn('2027-02-02');
    expect([await posted(app), await waiting(app)]).toEqual([
      ['02-01 70'],
      ['01-01 70', '03-01 70'],
    ]);
  });

  test.each(['10', '20', '31'])(
    'rent moved from the 1st to the %sth posts once that month',
    async (day) => {
      const { app, id } = await started('2027-01-01');
      const move = { nextOn: `2027-01-${day}` };
      expect((await app.read(retimingOf, id, move)).clash).toMatchObject({ takenOn: '2027-01-01' });
      await app.act(editRepeat, id, move);
      await app.openOn('2027-03-31');
      expect(await posted(app)).toEqual([
        '01-01 70',
        `02-${Math.min(+day, 28)} 70`,
        `03-${day} 70`,
      ]);
    },
  );

  test("February's rent can be brought forward to 31 January, and back", async () => {
    const { app, id } = await started('2027-01-01');
    await app.act(editRepeat, id, { nextOn: '2027-01-31', postsAgain: true });
    await app.openOn('2027-02-02');
    await app.act(editRepeat, id, { nextOn: '2027-03-01' });
    await app.openOn('2027-04-02');
    expect(await posted(app)).toEqual(['01-01 70', '01-31 70', '03-01 70', '04-01 70']);
  });

  test('an entry that was made to repeat counts as that month’s', async () => {
    const app = await openTestApp();
    const entry = await app.act(addTransaction, RENT);
    const { id } = await app.act(repeatTransaction, entry.id, {
      schedule: MONTHLY,
      postsItself: true,
    });
    await app.act(editRepeat, id, { nextOn: '2027-01-10' });
    await app.openOn('2027-02-11');
    expect(await posted(app)).toEqual(['01-06 70', '02-10 70']);
  });

  test('a skipped or changed month stays so when the day moves', async () => {
    const { app, id } = await started('2027-01-20');
    await app.act(setSkipped, `${id}.2027-02-20`, true);
    await app.act(changeOccurrence, `${id}.2027-03-20`, { amount: 75 });
    await app.act(editRepeat, id, { nextOn: '2027-01-25' });
    await app.openOn('2027-03-26');
    expect(await posted(app)).toEqual(['01-25 70', '03-25 75']);
  });

  test('a repeat that ends after three times still does when its day moves', async () => {
    const { app, id } = await started('2027-01-01', { schedule: { ...MONTHLY, times: 3 } });
    await app.act(editRepeat, id, { nextOn: '2027-01-10' });
    await app.openOn('2027-08-01');
    expect(await posted(app)).toEqual(['01-01 70', '02-10 70', '03-10 70']);
  });

  test('a rent moved off a weekend into the month before is still posted', async () => {
    const { app } = await started('2027-04-01', { schedule: { ...MONTHLY, weekend: 'before' } });
    await app.openOn('2027-06-02');
    expect(await posted(app)).toEqual(['04-01 70', '04-30 70', '06-01 70']);
  });

  test('saving it untouched writes nothing', async () => {
    const { app, id } = await started('2026-12-31', BILL);
    await app.act(editRepeat, id, { ...RENT, ...BILL, nextOn: '2027-01-31' });
    expect(await app.read((db) => db.rows('repeat_edits'))).toEqual([]);
  });
});

describe('taking back leaves no trace', () => {
  test("today's rent, confirmed and undone or unticked, posts once the repeat is automatic", async () => {
    for (const isUndone of [true, false]) {
      const { app, id } = await started('2027-01-06', BILL);
      const bill = `${id}.2027-01-06`;
      if (isUndone) {
        await undone(app, confirmOccurrence, bill);
      } else {
        await app.act(setBillDone, bill, true);
        await app.act(setBillDone, bill, false);
      }
      await app.act(editRepeat, id, { postsItself: true });
      expect(await posted(app)).toEqual(['01-06 70']);
    }
  });

  test('"Post it now" by mistake, then deleting the entry: it posts on its day', async () => {
    const { app, id } = await started('2027-01-10');
    await app.act(confirmOccurrence, `${id}.2027-01-10`, { amount: 71 });
    await app.act(deleteTransactions, [`${id}.2027-01-10`]);
    await app.openOn('2027-01-10');
    expect(await rows(app)).toMatchObject([{ day: '2027-01-10', amount: 70, source: 'repeat' }]);
  });

  test('Undo of a weekly repeat mistyped as 1990 takes back its 1,932 rows', async () => {
    const app = await openTestApp();
    const made = await app.store.run(createRepeat, {
      ...RENT,
      schedule: WEEKLY,
      nextOn: '1990-01-03',
    });
    expect(await rows(app)).toHaveLength(1932);
    await made.undo();
    expect([await rows(app), await waiting(app)]).toEqual([[], []]);
  });

  test('Undo of an edit takes back what it posted', async () => {
    const { app, id } = await started('2027-01-10');
    await undone(app, editRepeat, id, { nextOn: '2027-01-06', amount: 90 });
    await app.openOn('2027-01-10');
    expect(await posted(app)).toEqual(['01-10 70']);
  });
});

describe('after a launch with the clock a year ahead', () => {
  const later = (app) => app.openOn('2027-03-02').then(() => posted(app));

  test('the twelve rents go once the clock is right, on every device', async () => {
    const vault = new MemoryVault();
    const { app } = await started('2027-01-01');
    const tablet = await openTestApp();
    await app.openOn('2028-01-06');
    await syncAll(vault, app, tablet);
    await app.openOn('2027-01-07');
    await syncAll(vault, app, tablet);
    expect(await posted(tablet)).toEqual(['01-01 70']);
    expect(await later(tablet)).toEqual(['01-01 70', '02-01 70', '03-01 70']);
  });

  test.each([
    ['a new price', (app, id) => app.act(editRepeat, id, { amount: 90 }), ['02-01 90', '03-01 90']],
    ['the deletion of the repeat', (app, id) => app.act(deleteRepeat, id), []],
    [
      'their own deletion',
      async (app) =>
        app.act(
          deleteTransactions,
          (await rows(app)).slice(1).map(({ id }) => id),
        ),
      ['02-01 70', '03-01 70'],
    ],
  ])('on another device they follow %s', async (_, act, expected) => {
    const vault = new MemoryVault();
    const { app, id } = await started('2027-01-01');
    const tablet = await openTestApp();
    await app.openOn('2028-01-06');
    await syncAll(vault, app, tablet);
    expect(await rows(tablet)).toHaveLength(13);
    await act(tablet, id);
    expect(await later(tablet)).toEqual(['01-01 70', ...expected]);
  });
});

test('a launch with the clock a year behind takes nothing away', async () => {
  const { app } = await started('2027-01-01');
  await app.openOn('2027-03-02');
  await app.openOn('2026-03-02');
  expect(await posted(app)).toEqual(['01-01 70', '02-01 70', '03-01 70']);
});

describe('two devices', () => {
  test("export in October, move a fee's day, restore in January, join: each month once", async () => {
    const vault = new MemoryVault();
    const { app, id } = await started('2026-10-01', {}, '2026-10-20');
    const file = await app.read(exportBytes);
    await app.act(editRepeat, id, { nextOn: '2026-11-15' });
    await app.openOn('2026-12-20');
    await vault.sync(app);
    const fresh = await openTestApp({ onboarded: false });
    await fresh.act(restoreExport, openZip(file));
    await app.openOn('2027-01-06');
    await syncAll(vault, fresh, app);
    const expected = ['10-01 70', '11-15 70', '12-15 70'];
    expect([await posted(app), await posted(fresh)]).toEqual([expected, expected]);
    await fresh.openOn('2027-01-15');
    expect(await posted(fresh)).toEqual([...expected, '01-15 70']);
  });

  async function pair(nextOn, values) {
    const vault = new MemoryVault();
    const { app: phone, id } = await started(nextOn, values);
    const tablet = await openTestApp();
    await syncAll(vault, phone, tablet);
    return { vault, phone, tablet, id };
  }

  test.each([true, false])(
    'each month has the price of its day, whoever syncs first',
    async (first) => {
      const { vault, phone, tablet, id } = await pair('2027-02-01');
      await phone.act(editRepeat, id, { amount: 80 });
      await phone.openOn('2027-02-10');
      await phone.act(editRepeat, id, { amount: 90 });
      await tablet.openOn('2027-02-20');
      await tablet.act(editRepeat, id, { note: 'Flat' });
      await Promise.all([phone.openOn('2027-03-02'), tablet.openOn('2027-03-02')]);
      await syncAll(vault, ...(first ? [phone, tablet] : [tablet, phone]));
      for (const app of [phone, tablet]) {
        expect(await rows(app)).toMatchObject([
          { amount: 80, note: 'Rent' },
          { amount: 90, note: 'Flat' },
        ]);
      }
    },
  );

  test('a bill paid on one while its day moves on the other is paid once', async () => {
    const { vault, phone, tablet, id } = await pair('2027-01-31', BILL);
    await phone.act(editRepeat, id, { nextOn: '2027-02-01' });
    await tablet.act(confirmOccurrence, `${id}.2027-01-31`);
    await syncAll(vault, phone, tablet);
    expect([await posted(phone), await waiting(phone)]).toEqual([['01-06 70'], []]);
  });

  test('a posting that the user corrected does not follow an edit from elsewhere', async () => {
    const { vault, phone, tablet, id } = await pair('2027-02-01');
    await phone.act(editRepeat, id, { amount: 90 });
    await tablet.openOn('2027-02-01');
    await tablet.act(editTransaction, `${id}.2027-02-01`, { amount: 72 });
    await phone.openOn('2027-02-02');
    await syncAll(vault, tablet, phone);
    expect([await posted(phone), await posted(tablet)]).toEqual([['02-01 72'], ['02-01 72']]);
  });
});

describe('splits and refunds repeat', () => {
  const splits = [
    { categoryId: 'category.housing', amount: 50 },
    { categoryId: 'category.bills', amount: 20 },
  ];

  test('a split posts its parts, in proportion when one month differs', async () => {
    const { app, id } = await started('2027-01-10', { splits });
    await app.act(createBudget, { categoryId: 'category.bills', amount: 500, rollover: false });
    expect((await app.read(budgetMonth)).budgets).toMatchObject([{ upcoming: 20 }]);
    await app.act(changeOccurrence, `${id}.2027-02-10`, { amount: 140 });
    await app.openOn('2027-02-10');
    expect(await rows(app)).toMatchObject([
      { splits },
      { splits: [{ amount: 100 }, { amount: 40 }] },
    ]);
  });

  test("an edited repeat's parts follow a deleted category to its heir", async () => {
    const { app, id } = await started('2027-01-10');
    await app.act(editRepeat, id, { splits });
    await app.act(deleteCategory, 'category.bills', 'category.housing');
    await app.openOn('2027-01-10');
    expect(await rows(app)).toMatchObject([{ categoryId: 'category.housing', splits: null }]);
  });

  test('a refund', async () => {
    const { app } = await started('2027-01-06', { type: 'refund' });
    expect(await rows(app)).toMatchObject([{ type: 'refund', accountAmount: 70 }]);
  });
});
