import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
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
