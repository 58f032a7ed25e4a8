import fc from 'fast-check';
import { expect, test } from 'vitest';

import { todayAgenda, unplannedTasks, upcomingAgenda, weekAgenda } from '@/data/areas/tasks/agenda';
import { planEntry } from '@/data/areas/tasks/bills';
import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes } from '@/data/testing/records';
import { openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { restoreExport } from '@/data/transfer/export/restore';
import { addDays, daysOf } from '@/domain/calendar/days';

import { createAccount, setAccountArchived } from '../ledger/accounts';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { editRepeat } from './editing';
import { changeOccurrence, confirmOccurrence, setBillDone, setSkipped } from './occurrence-actions';
import { createRepeat, deleteRepeat, repeatTransaction } from './rules';
import { upcomingRepeats } from './views';

const CASH = 'account.cash.USD';
const MONTHLY = { unit: 'month', interval: 1 };
const rent = (nextOn, values = {}) => ({
  type: 'expense',
  amount: 780,
  accountId: CASH,
  categoryId: 'category.housing',
  note: 'Rent',
  schedule: MONTHLY,
  postsItself: true,
  nextOn,
  ...values,
});
const rows = (app) => app.read((db) => db.rows('transactions', { orderBy: 'day' }));
const posted = async (app) =>
  (await rows(app)).map(({ day, amount }) => `${day.slice(5)} ${amount}`);
const xp = async (app) => (await app.read(xpLevel)).total;

async function started(nextOn, values = {}) {
  const app = await openTestApp();
  const { id } = await app.act(createRepeat, rent(nextOn, values));
  return { app, id };
}

test('monthly from 31 January clamps without drifting, even when edited in February', async () => {
  const { app, id } = await started('2027-01-31');
  await app.openOn('2027-02-10');
  await app.act(editRepeat, id, rent('2027-02-28', { amount: 800 }));
  await app.openOn('2027-05-01');
  expect(await posted(app)).toEqual(['01-31 780', '02-28 800', '03-31 800', '04-30 800']);
  expect(await xp(app)).toBe(0);
});

test('however the opens fall, each occurrence is posted exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(150), { minLength: 1, maxLength: 6 }),
      fc.integer({ min: 1, max: 5 }),
      async (gaps, interval) => {
        const { app } = await started('2027-01-06', { schedule: { unit: 'week', interval } });
        let today = '2027-01-06';
        for (const gap of gaps) {
          today = addDays(today, gap);
          await app.openOn(today);
        }
        const expected = daysOf({ from: '2027-01-06', to: today }).filter(
          (_, index) => index % (7 * interval) === 0,
        );
        expect((await rows(app)).map(({ day }) => day)).toEqual(expected);
      },
    ),
    { seed: 3, numRuns: 12 },
  );
});

test('one occurrence can be skipped, changed, moved or paid early, and the rule ends on time', async () => {
  const { app, id } = await started('2027-01-10', { endsOn: '2027-05-10' });
  await app.act(confirmOccurrence, `${id}.2027-01-10`);
  await app.act(setSkipped, `${id}.2027-02-10`, true);
  await app.act(changeOccurrence, `${id}.2027-03-10`, { amount: 900, dueDay: '2027-03-14' });
  await app.act(changeOccurrence, `${id}.2027-04-10`, { amount: 780, dueDay: '2027-03-11' });
  await app.openOn('2027-03-12');
  expect(await posted(app)).toEqual(['01-06 780', '03-11 780']);
  await app.openOn('2027-08-01');
  expect(await posted(app)).toEqual(['01-06 780', '03-11 780', '03-14 900', '05-10 780']);
  expect((await app.read(upcomingRepeats)).rules).toMatchObject([{ nextOn: null }]);
});

test('editing or deleting a rule never reposts or rewrites the past', async () => {
  const { app, id } = await started('2026-11-01');
  await app.act(deleteTransactions, [`${id}.2026-12-01`]);
  expect(await app.refused(editRepeat, id, rent('2027-01-03'))).toMatchObject({
    problems: { nextOn: { code: 'pastDate' } },
  });
  await app.act(editRepeat, id, rent('2027-02-01', { postsItself: false }));
  expect((await app.read(todayAgenda, 10)).entries).toEqual([]);
  await app.act(
    editRepeat,
    id,
    rent('2027-01-17', { amount: 200, schedule: { unit: 'week', interval: 1 } }),
  );
  await app.openOn('2027-01-25');
  await app.act(deleteRepeat, id);
  await app.openOn('2027-03-01');
  expect(await posted(app)).toEqual(['11-01 780', '01-01 780', '01-17 200', '01-24 200']);
});

test('repeating an old transaction carries on from today without filling the gap', async () => {
  const app = await openTestApp();
  const { id } = await app.act(addTransaction, rent(null, { day: '2026-10-31' }));
  await app.act(repeatTransaction, id, { schedule: MONTHLY, postsItself: true });
  await app.openOn('2027-02-28');
  expect(await posted(app)).toEqual(['10-31 780', '01-31 780', '02-28 780']);
});

test('a transfer pauses while its account is archived, and does not make up the gap', async () => {
  const app = await openTestApp();
  const loan = await app.act(createAccount, { name: 'Loan', kind: 'debt', currency: 'EUR' });
  await app.act(
    createRepeat,
    rent('2027-01-05', { type: 'transfer', toAccountId: loan.id, toAmount: 700 }),
  );
  await app.act(setAccountArchived, loan.id, true);
  await app.openOn('2027-03-20');
  expect(await app.read(upcomingRepeats)).toMatchObject({
    occurrences: [],
    rules: [{ paused: true }],
  });
  await app.act(setAccountArchived, loan.id, false);
  await app.openOn('2027-04-06');
  expect(await rows(app)).toMatchObject([
    { day: '2027-01-05' },
    { day: '2027-04-05', toAmount: 700, categoryId: null },
  ]);
});

test('a waiting bill is among the tasks; ticking posts it once and unticking takes it back', async () => {
  const { app, id } = await started('2027-01-03', { postsItself: false });
  const bill = `${id}.2027-01-03`;
  expect(await app.read(todayAgenda, 10)).toMatchObject({
    left: 1,
    overdue: 1,
    entries: [{ title: 'Rent', amount: 780 }],
  });
  expect((await app.read(upcomingAgenda, 10)).entries).toMatchObject([{ dueDay: '2027-02-03' }]);
  expect((await app.read(unplannedTasks, '2027-01-04', 10)).entries).toMatchObject([{ id: bill }]);
  await app.act(planEntry, { kind: 'bill', id: bill }, '2027-01-07');
  const week = await app.read(weekAgenda, { from: '2027-01-04', to: '2027-01-10' }, 10);
  expect(week.map(({ left }) => left)).toEqual([0, 0, 0, 1, 0, 0, 0]);
  for (const done of [true, false, true, true]) {
    await app.act(setBillDone, bill, done);
    expect(await posted(app)).toEqual(done ? ['01-03 780'] : []);
    expect([(await app.read(todayAgenda, 10)).left, await xp(app)]).toEqual(done ? [0, 2] : [1, 0]);
  }
  await app.openOn('2028-01-02');
  await app.openOn('2028-01-02');
  expect((await app.read(todayAgenda, 5)).left).toBe(11);
});

test('monthly January to March, February deleted, exported and restored: January and March only', async () => {
  const { app, id } = await started('2027-01-02');
  await app.openOn('2027-03-05');
  await app.act(deleteTransactions, [`${id}.2027-02-02`]);
  const restored = await openTestApp({ onboarded: false, today: '2027-03-05' });
  await restored.act(restoreExport, openZip(await app.read(exportBytes)));
  await restored.openOn('2027-03-06');
  expect(await posted(restored)).toEqual(['01-02 780', '03-02 780']);
});

test('a new phone catches up as soon as it has pulled', async () => {
  const vault = new MemoryVault();
  await vault.sync((await started('2027-01-02')).app);
  const fresh = await openTestApp({ today: '2027-02-10' });
  await vault.sync(fresh);
  expect(await posted(fresh)).toEqual(['01-02 780', '02-02 780']);
});

const open = (app) => app.openOn('2027-03-02');

test.each([
  ['posts it too', open, ['03-02 780']],
  [
    'posted and corrected it',
    (app, id) => open(app).then(() => app.act(editTransaction, id, rent(null, { amount: 790 }))),
    ['03-02 790'],
  ],
  [
    'posted and deleted it',
    (app, id) => open(app).then(() => app.act(deleteTransactions, [id])),
    [],
  ],
  ['had skipped it', (app, id) => app.act(setSkipped, id, true), []],
  [
    'had changed it',
    (app, id) => app.act(changeOccurrence, id, { amount: 900, dueDay: '2027-03-02' }),
    ['03-02 900'],
  ],
  ['had deleted the rule', (app, _, ruleId) => app.act(deleteRepeat, ruleId), []],
])('a device posts 2 March offline while another %s', async (_, act, expected) => {
  const vault = new MemoryVault();
  const { app: phone, id } = await started('2027-03-02');
  const tablet = await openTestApp();
  await vault.sync(phone);
  await vault.sync(tablet);
  await act(phone, `${id}.2027-03-02`, id);
  await tablet.openOn('2027-03-03');
  for (const app of [phone, tablet, phone]) {
    await vault.sync(app);
  }
  await phone.openOn('2027-03-03');
  expect([await posted(phone), await posted(tablet)]).toEqual([expected, expected]);
});
