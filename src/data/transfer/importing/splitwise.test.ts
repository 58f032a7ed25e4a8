import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';

import { addTransaction, editTransaction } from '@/data/areas/money/ledger/transactions';
import { listPeople } from '@/data/areas/money/lists';
import { mergePeople, personNamed } from '@/data/areas/money/people/actions';
import { sharedByName } from '@/data/areas/money/people/by-name';
import { figuresOf } from '@/data/testing/figures';
import { story } from '@/data/testing/story';
import { balanceOf, doubtsOf, importRows, openWallet } from '@/data/testing/wallet';
import { UNPACED } from '@/domain/importing/pace';

import { undoImport } from './history';
import { prepareImport } from './preview';
import { importFile } from './save';

const FLAT = [
  'Date,Description,Category,Cost,Currency,Me,Flatmate',
  '',
  '2026-11-14,Groceries,Groceries,60.00,USD,30.00,-30.00',
  '2026-11-20,Power,Electricity,90.00,USD,-45.00,45.00',
];
const TOTAL = ['', '2026-11-30,Total balance, , ,USD,-15.00,15.00'];
const DEVICE = { region: 'US', marks: { decimal: '.', group: ',' }, pace: UNPACED };

const fileOf = (lines) => ({ name: 'flat.csv', bytes: strToU8(lines.join('\n')) });

async function bring(app, lines, answers = {}) {
  const outcome = await importFile(app.store, fileOf(lines), { answers, separate: [] });
  expect(outcome.refusal).toBeUndefined();
  return outcome.value;
}

test('the user spends 30 and 45 and owes 15, however often the file comes, until it is undone', async () => {
  const app = await openWallet();
  const imports = [await bring(app, [...FLAT, ...TOTAL]), await bring(app, [...FLAT, ...TOTAL])];
  expect(await figuresOf(app)).toEqual({
    spent: 75,
    earned: 0,
    worth: -75,
    owed: { Flatmate: '-15 USD' },
  });
  expect(await balanceOf(app, 'Bank')).toBe(-60);
  const rows = await app.read((db) => db.rows('transactions', { orderBy: 'day' }));
  expect(rows.map(({ categoryId }) => categoryId)).toEqual([
    'category.groceries',
    'category.bills',
  ]);
  for (const { id } of imports) {
    await app.act(undoImport, id);
  }
  expect(await figuresOf(app)).toEqual({ spent: 0, earned: 0, worth: 0, owed: {} });
  expect(await app.read(listPeople)).toEqual([]);
});

test('a later file adds its new rows, for the person that the name was merged into', async () => {
  const app = await openWallet();
  await bring(app, FLAT);
  const [{ id }] = await app.read(listPeople);
  await app.act(mergePeople, id, (await app.act(personNamed, 'Ana')).id);
  await bring(app, [...FLAT, '2026-12-01,Me paid Flatmate,Payment,10.00,USD,10.00,-10.00']);
  expect(await figuresOf(app)).toMatchObject({ spent: 75, owed: { Ana: '-5 USD' } });
  expect(await balanceOf(app, 'Bank')).toBe(-70);
});

test.each(['before', 'after'])('the bank’s rows count once, imported %s it', async (when) => {
  const app = await openWallet();
  const steps = [
    () => importRows(app, ['2026-11-15,KROGER 0442,60,', '2026-12-01,ZELLE TO FLATMATE,15,']),
    () => bring(app, [...FLAT, '2026-12-01,Paid back,Payment,15.00,USD,15.00,-15.00']),
  ];
  for (const step of when === 'before' ? steps : steps.reverse()) {
    await step();
  }
  expect(await figuresOf(app)).toEqual({ spent: 75, earned: 0, worth: -75, owed: {} });
  expect(await balanceOf(app, 'Bank')).toBe(-75);
});

test('a cost that was typed too is asked about', async () => {
  const app = await openWallet();
  const between = [{ name: null }, { name: 'Flatmate' }];
  const sharing = await app.act(sharedByName, 9000, { between, paidBy: 'Flatmate' });
  const power = { type: 'expense', amount: 9000, accountId: 'bank', note: 'Power' };
  await app.act(addTransaction, { ...power, ...sharing, day: '2026-11-20' });
  await bring(app, FLAT);
  expect(await doubtsOf(app)).toEqual(['Power / Power']);
});

test('a Spanish group’s file asks who the user is once, and ends at its own totals', async () => {
  const app = await openWallet();
  const lines = [
    'Nota: viaje',
    'Fecha;Descripción;Categoría;Coste;Moneda;Ana Ruiz;José Peña;Luis (eliminado)',
    '24/11/2026;Hotel;Hotel;300,00;EUR;-100,00;200,00;-100,00',
    '25/11/2026;Cena;Restaurante;90,00;EUR;15,00;-30,00;15,00',
    '25/11/2026;Taxi;Taxi;20,00;EUR;10,00;0,00;-10,00',
    '26/11/2026;Devolución del hotel;Hotel;-30,00;EUR;10,00;-20,00;10,00',
    '27/11/2026;Ramen;General;1000,00;JPY;666,67;-333,33;-333,34',
    '28/11/2026;Ana R. pagó a José P.;Pago;50,00;EUR;50,00;-50,00;0,00',
    '29/11/2026;Entradas;General;90,00;EUR;20,00;10,00;-30,00',
    '30/11/2026;Saldo total; ; ;EUR;5,00;110,00;-115,00',
  ];
  const asked = await prepareImport(app.store, fileOf(lines), DEVICE);
  expect(asked.open).toEqual(['member']);
  await bring(app, lines, { member: 'José Peña' });
  expect(await figuresOf(app)).toMatchObject({
    earned: 0,
    owed: { 'Ana Ruiz': '25 EUR -3.33 JPY', Luis: '85 EUR' },
  });
  const { open, reading } = await prepareImport(app.store, fileOf(lines), DEVICE);
  expect(open).toEqual([]);
  expect(reading.skipped.map(({ reason }) => reason)).toEqual([
    'notYours',
    'severalPayers',
    'summary',
  ]);
});

story('the same export on two devices is one', async ({ phone, tablet, sync }) => {
  await bring(phone, FLAT);
  await bring(tablet, FLAT);
  await sync();
  expect(await figuresOf(phone)).toMatchObject({ spent: 75, owed: { Flatmate: '-15 USD' } });
});

const [HEADING, , GROCERIES, POWER] = FLAT;
const exportOf = (day, ...rows) => [HEADING, ...rows, `${day},Total balance, , ,USD,0.00,0.00`];
const FIRST = exportOf('2026-11-30', GROCERIES, POWER);
const DEARER = '2026-11-14,Groceries,Groceries,80.00,USD,40.00,-40.00';
const AS_FIRST = { spent: 75, owed: { Flatmate: '-15 USD' } };
const AS_DEARER = { spent: 85, owed: { Flatmate: '-5 USD' } };

test.each([
  ['date', [GROCERIES.replace('11-14', '10-02')], AS_FIRST],
  ['description', [GROCERIES.replace('Groceries', 'Aldi')], AS_FIRST],
  ['cost', [DEARER], AS_DEARER],
  ['shares', [GROCERIES.replaceAll('30.', '20.')], { spent: 85, owed: { Flatmate: '-25 USD' } }],
  ['presence', [], { spent: 45, owed: { Flatmate: '-45 USD' } }],
])('a row whose %s changed in Splitwise is as it is now, until undone', async (_, rows, now) => {
  const app = await openWallet();
  await bring(app, FIRST);
  const later = await bring(app, exportOf('2026-12-05', ...rows, POWER));
  expect(await figuresOf(app)).toMatchObject(now);
  expect(await doubtsOf(app)).toEqual([]);
  await app.act(undoImport, later.id);
  expect(await figuresOf(app)).toMatchObject(AS_FIRST);
});

test('the newest export holds in either order, and an edit can be edited back', async () => {
  const app = await openWallet();
  await bring(app, exportOf('2026-12-05', DEARER, POWER));
  await bring(app, FIRST);
  expect(await figuresOf(app)).toMatchObject(AS_DEARER);
  await bring(app, exportOf('2026-12-06', GROCERIES, POWER));
  expect(await figuresOf(app)).toMatchObject(AS_FIRST);
  const last = await bring(app, exportOf('2026-12-07', DEARER, POWER));
  expect(await figuresOf(app)).toMatchObject(AS_DEARER);
  await app.act(undoImport, last.id);
  expect(await figuresOf(app)).toMatchObject(AS_FIRST);
});

test('an edited row keeps the user’s category and its bank’s row', async () => {
  const app = await openWallet();
  await bring(app, FIRST);
  await importRows(app, ['2026-11-15,KROGER 0442,60,']);
  const firstRow = async () =>
    (await app.read((db) => db.rows('transactions', { orderBy: 'day' })))[0];
  await app.act(editTransaction, (await firstRow()).id, { categoryId: 'category.fun' });
  const later = await bring(
    app,
    exportOf('2026-12-05', GROCERIES.replace('Groceries', 'Party'), POWER),
  );
  expect(await firstRow()).toMatchObject({ note: 'Party', categoryId: 'category.fun' });
  expect(await figuresOf(app)).toMatchObject({ ...AS_FIRST, worth: -75 });
  await app.act(undoImport, later.id);
  expect(await figuresOf(app)).toMatchObject({ ...AS_FIRST, worth: -75 });
});

test('another group of the same people replaces nothing', async () => {
  const app = await openWallet();
  await bring(app, FIRST);
  const trip = [
    GROCERIES.replace('11-14', '11-21'),
    '2026-11-12,Hotel,Hotel,100.00,USD,50.00,-50.00',
  ];
  await bring(app, exportOf('2026-12-05', ...trip));
  expect(await figuresOf(app)).toMatchObject({ spent: 155, owed: { Flatmate: '65 USD' } });
});

test('“Settle all balances” ends the debt and moves no account', async () => {
  const app = await openWallet();
  await bring(app, [...FLAT, '2026-11-25,Settle all balances,General,15.00,USD,15.00,-15.00']);
  expect(await figuresOf(app)).toEqual({ spent: 75, earned: 0, worth: -60, owed: {} });
  expect(await balanceOf(app, 'Bank')).toBe(-60);
});

test('in a crowded week, a bank’s row is not taken for a cost by its amount alone', async () => {
  const app = await openWallet();
  const crowd = Array.from({ length: 70 }, (_, at) => `2026-11-15,STALL ${at},${200 + at},`);
  await importRows(app, [...crowd, '2026-11-15,QWERTY LTD,43.17,', '2026-11-15,KROGER,60.40,']);
  await bring(app, [...FLAT, '2026-11-14,Stuff,General,43.17,USD,20.00,-20.00']);
  expect(await doubtsOf(app)).toEqual(['QWERTY LTD / Stuff']);
  expect(await app.read((db) => db.rows('transactions'))).toHaveLength(75);
});

test('a member’s new name in Splitwise doubles nothing', async () => {
  const app = await openWallet();
  await bring(app, FIRST);
  await bring(app, [HEADING.replace('Flatmate', 'Ana'), GROCERIES, POWER]);
  expect(await figuresOf(app)).toEqual({
    spent: 75,
    earned: 0,
    worth: -75,
    owed: { Ana: '-15 USD' },
  });
});
