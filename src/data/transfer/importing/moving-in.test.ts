import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { latestNotes, setHabitNote } from '@/data/areas/habits/notes';
import { habitSummaries } from '@/data/areas/habits/queries';
import { createBudget } from '@/data/areas/money/budgets/actions';
import { budgetMonth } from '@/data/areas/money/budgets/month';
import { listCategories } from '@/data/areas/money/lists';
import { listPayees } from '@/data/areas/money/payees/directory';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { listTags } from '@/data/areas/tags/tags';
import { openTestApp } from '@/data/testing/test-app';
import { daysOf } from '@/domain/calendar/days';
import { UNPACED } from '@/domain/importing/pace';

import { undoImport } from './history';
import { planImport, prepareImport } from './preview';
import { saveImport } from './save';

const DEVICE = { region: 'GB', marks: { decimal: '.', group: ',' }, pace: UNPACED } as const;
const csv = (text: string) => ({ name: 'Export.csv', bytes: strToU8(text) });
const zip = (files: Record<string, string>) => ({
  name: 'Export.zip',
  bytes: zipSync(
    Object.fromEntries(Object.entries(files).map(([at, text]) => [at, strToU8(text)])),
  ),
});

async function moveIn(file, given?) {
  const app = given ?? (await openTestApp());
  const prepared = await prepareImport(app.store, file, DEVICE);
  const plan = await app.read(planImport, prepared, UNPACED);
  const { id } = await app.act(saveImport, prepared);
  const names = new Map((await app.read(listCategories)).map((one) => [one.id, one.name]));
  const rows = await app.read((db) => db.rows('transactions', { orderBy: 'day, account_amount' }));
  return {
    app,
    id,
    told: [...prepared.reading.skipped, ...(plan.skipped ?? [])].map(
      (one) => `${one.reason} ${one.text}`,
    ),
    rows: rows.map((row) =>
      `${row.type} ${row.accountAmount / 100} ${names.get(row.categoryId) ?? ''}`.trim(),
    ),
    accounts: (await app.read(accountBalances)).map(
      (one) => `${one.name} ${one.kind} ${one.balance / 100}`,
    ),
  };
}

const REGISTER = `Account,Date,Payee,Category Group,Category,Memo,Outflow,Inflow
Main,2026-12-01,Starting Balance,Inflow,Ready to Assign,,0,5000.00
Pension,2026-12-02,Starting Balance,,,,0,50000.00
House,2026-12-03,Starting Balance,,,,90000.00,0
Sapphire,2026-12-04,Starting Balance,Inflow,Ready to Assign,,200.00,0
Pension,2026-12-05,Market change,,,,4000.00,0
Main,2026-12-06,Pizza place,People,Fronted,,90.00,0
Main,2026-12-07,Ana,People,Fronted,,0,45.00
Main,2026-12-08,Payroll,Inflow,Ready to Assign,Split (1/2),0,2000.00
Main,2026-12-08,Payroll,People,Fronted,Split (2/2),0,45.00
Main,2026-12-09,Transfer : House,Bills,Mortgage,,800.00,0
House,2026-12-09,Transfer : Main,,,,0,800.00
Sapphire,2026-12-10,Garage,Car,Repairs,,120.00,0
Sapphire,2026-12-11,Plumber,Home,Repairs,,60.00,0
Main,2026-12-12,Transfer : Sapphire,,,,300.00,0
Sapphire,2026-12-12,Transfer : Main,,,,0,300.00
Main,2026-12-13,Market,,,,7.00,0`;

test('YNAB’s history keeps its meaning, and the preview lists what differs', async () => {
  const { rows, accounts, told } = await moveIn(csv(REGISTER));
  expect(rows.slice(4)).toEqual([
    'adjustment -4000',
    'expense -90 Fronted',
    'refund 45 Fronted',
    'refund 45 Fronted',
    'income 2000 Salary',
    'expense -800 Mortgage',
    'adjustment 800',
    'expense -120 Repairs (Car)',
    'expense -60 Repairs (Home)',
    'transfer -300',
    'expense -7',
  ]);
  expect(accounts).toEqual([
    'Cash cash 0',
    'Main bank 5893',
    'Pension asset 46000',
    'House debt -89200',
    'Sapphire card -80',
  ]);
  expect(told).toEqual([
    'tracked Pension',
    'renamed Repairs (Car)',
    'renamed Repairs (Home)',
    'paidInto Mortgage',
  ]);
});

const WITH_PLAN = zip({
  'Ours - Register.csv': REGISTER,
  'Ours - Plan.csv': `Month,Category Group,Category,Assigned,Activity,Available
Sep 2026,Fun,Wedding,$500.00,$0.00,$500.00
Dec 2026,Car,Repairs,$150.00,-$120.00,$30.00
Dec 2026,Bills,Mortgage,$800.00,-$800.00,$0.00
Dec 2026,Credit Card Payments,Sapphire,$200.00,$0.00,$80.00
Jan 2027,Car,Repairs,$100.00,$0.00,$130.00
Jan 2027,Daily,Groceries,$400.00,$0.00,$400.00
Jan 2027,Daily,Pets,$20.00,$0.00,$20.00`,
});

test('YNAB’s budgets come with what they have left, spare the user’s own, and go with undo', async () => {
  const app = await openTestApp();
  await app.act(createBudget, { categoryId: 'category.groceries', amount: 100 });
  const available = async () =>
    (await app.read(budgetMonth)).budgets.map((one) => one.available).sort((a, b) => a - b);
  const before = await app.read(listCategories);
  const { id, told } = await moveIn(WITH_PLAN, app);
  expect(told.slice(4)).toEqual(['oldBudget Wedding', 'hasBudget Groceries', 'readOnly Pets']);
  expect(await available()).toEqual([100, 2000, 13_000, 80_000]);
  await app.act(undoImport, id);
  expect([await available(), await app.read(listCategories)]).toEqual([[100], before]);
  await moveIn(WITH_PLAN, app);
  await moveIn(WITH_PLAN, app);
  expect(await available()).toEqual([100, 2000, 13_000, 80_000]);
});

test.each([
  [
    'the other account as payee',
    `Account,Date,Payee,Category,Amount
Main,2026-12-14,Acme,Wages,900\nMain,2026-12-15,Cafe,Treats,-5\nMain,2026-12-16,Visa,,-50\nVisa,2026-12-16,Main,,50\nVisa,2026-12-17,Cafe,Treats,-60`,
  ],
  [
    'a category for transfers that arrive later',
    `Date,Merchant,Category,Account,Amount
2026-12-14,Salary,Wages,Main,900\n2026-12-15,Cafe,Treats,Main,-5\n2026-12-16,Autopay,Credit Card Payment,Main,-50\n2026-12-18,Thanks,Credit Card Payment,Visa,50\n2026-12-17,Cafe,Treats,Visa,-60`,
  ],
  [
    'one row per transfer',
    `Date,Type,Account,To Account,Category,Amount,Note
2026-12-14,Income,Main,,Wages,900,\n2026-12-15,Expense,Main,,Treats,5,\n2026-12-16,Transfer,Main,Visa,,50,\n2026-12-17,Expense,Visa,,Treats,60,`,
  ],
  [
    'the other account as category',
    `date,wallet,category,amount,description
2026-12-14,Main,Wages,900,Pay\n2026-12-15,Main,Treats,-5,\n2026-12-16,Main,To 'Visa',-50,\n2026-12-16,Visa,From 'Main',50,\n2026-12-17,Visa,Treats,-60,`,
  ],
])('another app’s CSV with %s brings accounts, categories and transfers', async (_kind, text) => {
  expect(await moveIn(csv(text))).toMatchObject({
    rows: ['income 900 Wages', 'expense -5 Treats', 'transfer -50', 'expense -60 Treats'],
    accounts: ['Cash cash 0', 'Main bank 845', 'Visa card -10'],
    told: [],
  });
});

test('a row that is out of range, as written or once converted, is named and the rest come in', async () => {
  const { rows, told } = await moveIn(
    csv(`Date,Payee,Amount,Currency\n2026-12-13,Fine,-5.00,USD\n2026-12-14,Huge,-99999999999999,USD
2026-12-15,Pounds,-99999999999.00,GBP`),
  );
  expect(rows).toEqual(['expense -5']);
  expect(told).toEqual([
    expect.stringMatching(/^badAmount Huge/),
    expect.stringMatching(/ Pounds/),
  ]);
});

test('an import too large to undo in one step is undone whole, or not at all', async () => {
  const lines = Array.from({ length: 5500 }, (_, at) => `2026-12-14,Row ${at},1,`);
  const { app, id } = await moveIn(csv(['Date,Payee,Debit,Credit', ...lines].join('\n')));
  const count = () =>
    app.read((db) => db.number('select count(*) from transactions where deleted_at is null'));
  const failing = (share) => (share > 0.9 ? Promise.reject(new Error('Disk full')) : UNPACED(0));
  await app.refused(undoImport, id, failing);
  expect(await count()).toBe(5500);
  const outcome = await app.store.run(undoImport, id);
  expect([await count(), await outcome.canUndo()]).toEqual([0, false]);
});

function loop(...habits: [string, string][]) {
  const header =
    'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';
  return zip({
    'Habits.csv': [header, ...habits.map(([row], at) => `00${at + 1},${row},false`)].join('\n'),
    ...Object.fromEntries(habits.map(([, marks], at) => [`00${at + 1} A/Checkmarks.csv`, marks])),
  });
}

test('Loop’s “at most 5 a week” with 28 logged is no streak, and once in 60 days stays so', async () => {
  const week = Array.from({ length: 7 }, (_, at) => `2026-12-${14 + at},4000`).join('\n');
  const { app, told } = await moveIn(
    loop(
      ['Beer,NUMERICAL,,,1,7,#fff,pints,AT_MOST,5.0', `2026-12-07,0\n${week}\n2027-01-05,UNKNOWN`],
      ['Filter,YES_NO,,,1,60,#fff,,,', '2026-09-05,2\n2026-10-30,2\n2026-12-20,2'],
    ),
  );
  await app.openOn('2027-01-06');
  expect(await app.read(habitSummaries)).toMatchObject([
    { habit: { isLimit: true }, frequency: 'weekly', target: 5, streak: 0 },
    { everyDays: 60, streak: 3, due: false, until: '2027-02-17' },
  ]);
  expect([told, await app.read((db) => db.rows('xp_events'))]).toEqual([['limitHabit Beer'], []]);
});

test('Loop’s notes arrive once, on missed days too, and never replace the user’s own', async () => {
  const row = 'Run,YES_NO,,,1,1,#fff,,,';
  const marks =
    'Date,Value,Notes\n2027-01-04,NO,"Rain, wind"\n2027-01-03,YES_MANUAL,Slow, but fine\n2027-01-02,YES_MANUAL,';
  const { app } = await moveIn(loop([row, marks]));
  const [{ habit }] = await app.read(habitSummaries);
  await app.act(setHabitNote, habit.id, '2027-01-03', 'Mine');
  await moveIn(loop([row, `${marks}\n2027-01-05,NO,Ill, in bed`]), app);
  const notes = await app.read(latestNotes, habit.id, 9);
  expect(notes.map(({ text }) => text)).toEqual(['Ill, in bed', 'Rain, wind', 'Mine']);
});

test('a measured habit stays apart from a yes-or-no one of its name, and the preview says so', async () => {
  const app = await openTestApp();
  for (const name of ['Run', 'Read', 'Walk', 'Swim']) {
    await app.act(createHabit, { name });
  }
  const file = loop(
    ['Run,NUMERICAL,,,1,1,#fff,km,AT_LEAST,5.0', '2027-01-05,7500'],
    ['Read,YES_NO,,,1,1,#fff,,,', '2027-01-05,2'],
    ['Steps,NUMERICAL,,,1,1,#fff,,AT_LEAST,1e12', ''],
  );
  expect((await moveIn(file, app)).told).toEqual([
    'scheduleChanged Steps',
    'otherHabit Run (km)',
    'sameHabit Read',
    'readOnly Steps',
  ]);
  await moveIn(file, app);
  expect(
    (await app.read(habitSummaries)).map(({ habit, streak }) => `${habit.name} ${streak}`),
  ).toEqual(['Run 0', 'Read 1', 'Walk 0', 'Swim 0', 'Run (km) 1', 'Steps 0']);
});

test('ten years of two Loop habits are undone whole', async () => {
  const marks = daysOf({ from: '2017-01-01', to: '2026-12-31' })
    .map((day) => `${day},2`)
    .join('\n');
  const { app, id } = await moveIn(
    loop(['A,YES_NO,,,1,1,#fff,,,', marks], ['B,YES_NO,,,1,1,#fff,,,', marks]),
  );
  await app.act(undoImport, id);
  expect([await app.read(habitSummaries), await app.read((db) => db.rows('habit_ticks'))]).toEqual([
    [],
    [],
  ]);
});

test('another app’s labels become tags, which Undo takes back', async () => {
  const { app, id } = await moveIn(
    csv(`Date,Account,Category,Amount,Labels
2026-12-13,Wallet,Food,-5.00,"Lisbon trip, work"
2026-12-14,Wallet,Food,-6.00,#lisbon-trip`),
  );
  const [trip, work] = await app.read(listTags);
  const rows = await app.read((db) => db.rows('transactions', { orderBy: 'day' }));
  expect([trip.name, work.name]).toEqual(['Lisbon trip', 'work']);
  expect(rows.map(({ tagIds }) => tagIds)).toEqual([[trip.id, work.id], [trip.id]]);
  await app.act(undoImport, id);
  expect(await app.read(listTags)).toEqual([]);
});

test('the payee of a mortgage payment from YNAB is the mortgage', async () => {
  const { app } = await moveIn(
    csv(`Account,Date,Payee,Category Group,Category,Memo,Outflow,Inflow
Checking,2026-12-15,Transfer : Mortgage,Home,Housing,,900.00,0.00`),
  );
  expect(await app.read(listPayees)).toMatchObject([{ name: 'Mortgage' }]);
});
