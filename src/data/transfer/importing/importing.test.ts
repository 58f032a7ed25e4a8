import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction, editTransaction } from '@/data/areas/money/ledger/transactions';
import { setBalance } from '@/data/areas/money/stated/actions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { createTask } from '@/data/areas/tasks/actions';
import { projectTasks } from '@/data/areas/tasks/queries';
import type { TableName } from '@/data/engine/schema/rows';
import { openTestApp, type TestApp } from '@/data/testing/test-app';
import { UNPACED } from '@/domain/importing/pace';

import { pastImports, undoImport } from './history';
import { NO_CHOICES, planImport, prepareImport } from './preview';
import { importFile, saveImport } from './save';

const DEVICE = { region: 'GB', marks: { decimal: '.', group: ',' }, pace: UNPACED } as const;
const fileOf = (text: string, name = 'Bank.csv') => ({ name, bytes: strToU8(text) });
const statement = (...rows: string[]) => fileOf(['Date,Payee,Debit,Credit', ...rows].join('\n'));
const rowsOf = (app: TestApp, table: TableName) => app.read((db) => db.rows(table));
const transactions = (app: TestApp) =>
  app.read((db) => db.rows('transactions', { orderBy: 'day, id' }));
const balances = async (app: TestApp, day?: string) =>
  Object.fromEntries(
    (await app.read(accountBalances, day)).map(({ name, balance }) => [name, balance]),
  );

async function bring(app: TestApp, file, choices = NO_CHOICES) {
  const outcome = await importFile(app.store, file, choices);
  if (!outcome.ok) {
    throw new Error('Refused', { cause: outcome.refusal });
  }
  return outcome.value;
}

async function withBank(openingBalance?: number) {
  const app = await openTestApp();
  const { id } = await app.act(createAccount, {
    name: 'Bank',
    kind: 'bank',
    currency: 'USD',
    openingBalance,
  });
  return { app, accountId: id };
}

test('two equal 2.50 fares in one file, imported twice, are 2 records and no XP', async () => {
  const app = await openTestApp();
  const file = statement('2026-12-14,Metro,2.50,', '2026-12-14,Metro,2.50,');
  expect([(await bring(app, file)).count, (await bring(app, file)).count]).toEqual([2, 0]);
  expect(await transactions(app)).toMatchObject([
    { amount: 250, categoryId: 'category.transport' },
    { amount: 250 },
  ]);
  expect(await rowsOf(app, 'xp_events')).toEqual([]);
});

test('overlapping files, in any order and after undoing, hold each row once', async () => {
  const row = fc.tuple(
    fc.integer({ min: 10, max: 19 }),
    fc.constantFrom('A,1,', 'B,1,', 'A,,1', 'C,2,'),
  );
  const span = fc.tuple(fc.integer({ min: 10, max: 19 }), fc.nat(6), fc.boolean());
  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 1, maxLength: 25 }),
      fc.array(span, { maxLength: 4 }),
      async (rows, spans) => {
        const { app } = await withBank();
        for (const [from, length, undone] of [...spans, [10, 9, false] as const]) {
          const some = rows.filter(([day]) => day >= from && day <= from + length);
          if (some.length > 0) {
            const { id } = await bring(
              app,
              statement(...some.map(([day, rest]) => `2026-12-${day},${rest}`)),
            );
            await (undone && app.act(undoImport, id));
          }
        }
        expect(
          (await transactions(app)).map(({ day, note }) => day.slice(8) + note).sort(),
        ).toEqual(rows.map(([day, rest]) => `${day}${rest[0]}`).sort());
      },
    ),
    { seed: 7, numRuns: 15 },
  );
});

test('a typed entry takes the nearest row, keeps its words, and is freed by undo', async () => {
  const { app, accountId } = await withBank();
  const typed = await app.act(addTransaction, {
    type: 'expense',
    amount: 900,
    accountId,
    day: '2026-12-15',
    note: 'Lunch',
    categoryId: 'category.food',
  });
  const file = statement('2026-12-11,FAR CAFE,9,', '2026-12-17,NEAR CAFE,9,');
  const { id } = await bring(app, file);
  expect((await transactions(app)).map(({ note }) => note)).toEqual(['FAR CAFE', 'Lunch']);
  await app.act(editTransaction, typed.id, {
    type: 'expense',
    amount: 950,
    accountId,
    day: '2026-06-01',
  });
  const again = await bring(app, file);
  expect(again.count).toBe(0);
  await app.act(undoImport, again.id);
  await app.act(undoImport, id);
  expect(await transactions(app)).toMatchObject([{ id: typed.id, amount: 950, sightings: null }]);
});

test('a refused match is added, under the category that its words had before', async () => {
  const { app, accountId } = await withBank();
  await app.act(addTransaction, {
    type: 'expense',
    amount: 900,
    accountId,
    day: '2026-12-15',
    note: 'Zorp 12',
    categoryId: 'category.fun',
  });
  await bring(app, statement('2026-12-16,ZORP 9981,9,'), { answers: {}, separate: [0] });
  expect((await transactions(app)).map(({ categoryId }) => categoryId)).toEqual([
    'category.fun',
    'category.fun',
  ]);
});

test('rows older than a stated balance make its history and leave it as it was', async () => {
  const { app, accountId } = await withBank(10_000);
  const file = statement('2026-12-10,Shop,30,', '2026-12-20,Pay,,50', '2027-01-07,Later,5,');
  await app.openOn('2027-01-08');
  const plan = await app.read(planImport, await prepareImport(app.store, file, DEVICE), UNPACED);
  expect(plan).toMatchObject({
    overlaps: [{ place: { name: 'Bank' }, stated: { day: '2027-01-06' } }],
  });
  const { id } = await bring(app, file);
  expect([(await balances(app, '2026-12-15')).Bank, (await balances(app)).Bank]).toEqual([
    5000, 9500,
  ]);
  await app.act(setBalance, accountId, 9000);
  await app.act(undoImport, id);
  expect((await balances(app)).Bank).toBe(9000);
});

test('an answer is remembered for its account, and asked again for another', async () => {
  const { app } = await withBank();
  await bring(app, statement('01/02/2026,A,1,'), {
    answers: { 'date-order': 'mdy' },
    separate: [],
  });
  const next = statement('03/04/2026,B,1,');
  const remembered = await prepareImport(app.store, next, DEVICE);
  expect(remembered).toMatchObject({ open: [], reading: { rows: [{ day: '2026-03-04' }] } });
  const targets = remembered.targets.map((target) => ({ ...target, accountId: null }));
  expect((await prepareImport(app.store, next, DEVICE, { ...NO_CHOICES, targets })).open).toEqual([
    'date-order',
  ]);
});

const REGISTER = `Account,Flag,Date,Payee,Category Group/Category,Category Group,Category,Memo,Outflow,Inflow,Cleared
Main,,13/12/2026,Starting Balance,,Inflow,Ready to Assign,,$0.00,$500.00,Cleared
Main,,14/12/2026,Transfer : Savings,,,,Monthly,$100.00,$0.00,Cleared
Savings,,14/12/2026,Transfer : Main,,,,Monthly,$0.00,$100.00,Cleared
Main,,15/12/2026,Market,,Daily,Groceries,Split (1/2) ,$20.00,$0.00,Cleared
Main,,15/12/2026,Market,,Daily,Pets,Split (2/2) Litter,$5.50,$0.00,Cleared
Main,,16/12/2026,Market,,Daily,Groceries,,$0.00,$3.00,Cleared
Main,,17/12/2026,Transfer : Closed,,,,,$7.00,$0.00,Cleared`;

test('a YNAB register brings accounts, categories, transfers and splits, and undo takes all back', async () => {
  const app = await openTestApp();
  const categories = await rowsOf(app, 'categories');
  const { id } = await bring(app, fileOf(REGISTER));
  expect(await balances(app)).toEqual({ Cash: 0, Main: 37_050, Savings: 10_000 });
  expect(await transactions(app)).toMatchObject([
    { type: 'adjustment' },
    { type: 'transfer', note: 'Monthly' },
    {
      type: 'expense',
      note: 'Market · Litter',
      splits: [{ categoryId: 'category.groceries', amount: 2000 }, { amount: 550 }],
    },
    { type: 'refund', categoryId: 'category.groceries' },
    { type: 'adjustment', accountAmount: -700 },
  ]);
  const again = await bring(app, fileOf(REGISTER));
  expect(again.count).toBe(0);
  await app.act(undoImport, id);
  expect(await app.read(pastImports)).toMatchObject([{ id: again.id }]);
  await app.act(undoImport, again.id);
  expect([await balances(app), await rowsOf(app, 'categories')]).toEqual([{ Cash: 0 }, categories]);
});

test('an import that fails part of the way writes nothing', async () => {
  const app = await openTestApp();
  const rows = Array.from({ length: 1200 }, (_, at) => `2026-12-14,Row ${at},1,`);
  const prepared = await prepareImport(app.store, statement(...rows), DEVICE);
  const failing = (share: number) =>
    share > 0 ? Promise.reject(new Error('Disk full')) : UNPACED(0);
  expect((await app.refused(saveImport, prepared, failing)).kind).toBe('failed');
  expect([await transactions(app), await balances(app), await app.read(pastImports)]).toEqual([
    [],
    { Cash: 0 },
    [],
  ]);
});

const LOOP = zipSync({
  'Habits.csv': strToU8(
    'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Read,,,1,1,#fff',
  ),
  '001 Read/Checkmarks.csv': strToU8('2026-12-14,2\n2026-12-13,2'),
});
const TODOIST = fileOf('TYPE,CONTENT,PRIORITY,INDENT\ntask,Paint,1,1\ntask,Tape,4,2', 'Home.csv');

test.each([
  ['habit_ticks', 'habits', { name: 'Loop.zip', bytes: LOOP }],
  ['tasks', 'projects', TODOIST],
  [
    'workout_sets',
    'workouts',
    fileOf(
      `Date,Workout Name,Exercise Name,Weight,Reps${'\n2026-12-14 10:00:00,A,Squat,60,5'.repeat(2)}`,
    ),
  ],
] as const)('%s come once, go with undo, and come again', async (table, parent, file) => {
  const app = await openTestApp();
  const counts = async () => [
    (await rowsOf(app, table)).length,
    (await rowsOf(app, parent)).length,
  ];
  const { id } = await bring(app, file);
  expect((await bring(app, file)).count).toBe(0);
  expect([await counts(), await rowsOf(app, 'xp_events')]).toEqual([[2, 1], []]);
  await app.act(undoImport, id);
  expect(await counts()).toEqual([0, 0]);
  await bring(app, file);
  expect(await counts()).toEqual([2, 1]);
});

test('Todoist’s sections, labels and durations come as such, and go with undo', async () => {
  const app = await openTestApp();
  const rows = [
    'TYPE,CONTENT,PRIORITY,INDENT,DURATION,DURATION_UNIT',
    'task,Measure,4,1,,None',
    'section,Hall,,,,',
    'task,Paint @diy @Weekend,1,1,90,minute',
    'task,Ask ana@example.com @DIY,4,2,3,day',
    'section,Done,,,,',
  ];
  const { id } = await bring(app, fileOf(rows.join('\n'), 'Home.csv'));
  const [project] = await rowsOf(app, 'projects');
  const { sections, entries } = await app.read(projectTasks, project.id, 9);
  expect(sections).toMatchObject([{ name: 'Hall' }, { name: 'Done' }]);
  expect(entries).toMatchObject([
    { title: 'Measure', sectionId: null, durationMin: null },
    { title: 'Paint', sectionId: sections[0].id, tagLine: '#diy #Weekend', durationMin: 90 },
  ]);
  expect(await rowsOf(app, 'tasks')).toContainEqual(
    expect.objectContaining({ title: 'Ask ana@example.com', note: '3 day' }),
  );
  expect(await rowsOf(app, 'tags')).toHaveLength(2);
  await app.act(undoImport, id);
  for (const table of ['projects', 'sections', 'tags'] as const) {
    expect(await rowsOf(app, table)).toEqual([]);
  }
});

test('undo keeps what the user has added to an imported task', async () => {
  const app = await openTestApp();
  const { id } = await bring(app, TODOIST);
  const [parent] = await app.read((db) => db.rows('tasks', { where: "title = 'Paint'" }));
  await app.act(createTask, { title: 'Mine', parentId: parent?.id });
  await app.act(undoImport, id);
  expect(await rowsOf(app, 'tasks')).toMatchObject([{ title: 'Mine', parentId: null }]);
  expect(await rowsOf(app, 'projects')).toHaveLength(1);
});

test("another account's file from the same bank is asked about, not put with the first", async () => {
  const { app, accountId } = await withBank();
  await bring(app, statement('2026-12-14,A,1,'));
  const targetOf = async (name) =>
    (await prepareImport(app.store, { ...statement('2026-12-15,B,1,'), name }, DEVICE)).targets[0];
  expect(await targetOf('Bank (2).csv')).toMatchObject({ accountId, isOpen: false });
  expect(await targetOf('Savings.csv')).toMatchObject({ accountId: null, isOpen: true });
});
