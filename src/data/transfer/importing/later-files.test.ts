import { expect, test } from 'vitest';

import { deleteTransactions, editTransaction } from '@/data/areas/money/ledger/transactions';
import { setBalance } from '@/data/areas/money/stated/actions';
import { openTestApp } from '@/data/testing/test-app';
import {
  balanceOf,
  importRows,
  ledgerOf,
  openWallet,
  restoredCopy,
  statementOf,
  typeLine,
} from '@/data/testing/wallet';
import { UNPACED } from '@/domain/importing/pace';

import { pastImports, undoImport } from './history';
import { planImport, prepareImport } from './preview';

const DEVICE = { region: 'US', marks: { decimal: '.', group: ',' }, pace: UNPACED } as const;
const NOVEMBER = ['2026-11-10,Early,1,', '2026-11-29,Shared,2,'];
const DECEMBER = ['2026-11-29,Shared,2,', '2026-12-15,Late,3,'];

const planOf = async (app, rows) =>
  app.read(planImport, await prepareImport(app.store, statementOf(rows), DEVICE), UNPACED);
const idOf = async (app, note) =>
  (await app.read((db) => db.rows('transactions', { where: 'note = ?', args: [note] })))[0].id;

test('a row that was moved to another account is still here', async () => {
  const app = await openWallet();
  await importRows(app, NOVEMBER);
  await app.act(editTransaction, await idOf(app, 'Shared'), {
    accountId: 'card',
    day: '2026-06-01',
  });
  expect(await planOf(app, NOVEMBER)).toMatchObject({ fresh: [], duplicates: 2 });
});

test.each([false, true])(
  'a deleted row stays out and is offered, restored: %s',
  async (isRestored) => {
    const first = await openWallet();
    await importRows(first, NOVEMBER);
    await first.act(deleteTransactions, [await idOf(first, 'Shared')]);
    const app = isRestored ? await restoredCopy(first) : first;
    expect(await planOf(app, DECEMBER)).toMatchObject({ deleted: [{ row: { note: 'Shared' } }] });
    await importRows(app, DECEMBER);
    expect(await ledgerOf(app)).toEqual(['11-10 Early -1 Bank', '12-15 Late -3 Bank']);
    await importRows(app, DECEMBER, { revived: [0] });
    expect(await ledgerOf(app)).toHaveLength(3);
  },
);

test('undoing November keeps December whole, and undoing December then leaves nothing', async () => {
  const app = await openTestApp();
  const [november, december] = [await importRows(app, NOVEMBER), await importRows(app, DECEMBER)];
  await app.act(undoImport, november.id);
  expect(await ledgerOf(app)).toEqual(['11-29 Shared -2 Bank', '12-15 Late -3 Bank']);
  await app.act(undoImport, december.id);
  expect([await ledgerOf(app), await balanceOf(app, 'Bank')]).toEqual([[], undefined]);
});

test('after a restore, undoing two imports leaves no shared transfer', async () => {
  const first = await openWallet();
  await importRows(first, ['2026-12-11,Transfer to card,100,']);
  await importRows(first, ['2026-12-12,Thank you,,100'], { name: 'Nu crédito' });
  const app = await restoredCopy(first);
  const [card, bank] = await app.read(pastImports);
  await app.act(undoImport, bank.id);
  expect(await ledgerOf(app)).toEqual(['12-12 Thank you 100 Nu crédito']);
  await app.act(undoImport, card.id);
  expect(await ledgerOf(app)).toEqual([]);
});

test('the same rows in other words are not added again, and stay when the first file is undone', async () => {
  const app = await openWallet();
  const { id } = await importRows(app, ['2026-12-11,METRO,2,', '2026-12-11,METRO,2,']);
  await importRows(app, ['2026-12-11,POS METRO 1,2,', '2026-12-11,POS METRO 2,2,']);
  expect(await ledgerOf(app)).toHaveLength(2);
  await app.act(undoImport, id);
  expect(await ledgerOf(app)).toEqual(['12-11 POS METRO 1 -2 Bank', '12-11 POS METRO 2 -2 Bank']);
});

test('two rows of one file stay two, although an earlier file had one of them', async () => {
  const app = await openWallet();
  await importRows(app, ['2026-12-11,METRO A,2,']);
  await importRows(app, ['2026-12-11,METRO A,2,', '2026-12-11,METRO B,2,']);
  expect(await ledgerOf(app)).toHaveLength(2);
});

test("a new account ends at its file's closing balance of 1,170.00", async () => {
  const app = await openTestApp();
  const { id } = await importRows(app, ['2026-12-14,Shop,10,,1190', '2026-12-15,Cafe,20,,1170']);
  expect(await balanceOf(app, 'Bank')).toBe(1170);
  await app.act(undoImport, id);
  expect(await balanceOf(app, 'Bank')).toBeUndefined();
});

test('a card that is paid off closes at zero', async () => {
  const app = await openWallet();
  await importRows(app, ['2026-12-14,Shop,10,,-90', '2026-12-15,Paid,,90,0'], {
    name: 'Nu crédito',
  });
  expect(await balanceOf(app, 'Nu crédito')).toBe(0);
});

test.each([
  ["the file's balance", '2027-01-06,PAYROLL,,2000,2890', 0],
  ['one question', '2027-01-06,PAYROLL,,2000', 1],
])(
  '890 stated in the morning and a later payroll are 2,890, from %s',
  async (_, row, questions) => {
    const app = await openWallet();
    const stated = await app.act(setBalance, 'bank', 89_000);
    const { overlaps } = await planOf(app, [row]);
    expect(overlaps.filter(({ sameDay }) => sameDay.length > 0)).toHaveLength(questions);
    await importRows(app, [row], { cameAfter: { [stated.id]: true } });
    expect(await balanceOf(app, 'Bank')).toBe(2890);
  },
);

test('a guess that its statement lacks can be told to stay, and comes back with an undo', async () => {
  const app = await openWallet();
  for (const line of ['uber 11 from the bank', 'uber 17']) {
    await typeLine(app, line);
  }
  await app.openOn('2027-01-20');
  const rows = ['2027-01-02,SHOP,5,', '2027-01-19,SHELL,30,'];
  const { id } = await importRows(app, rows);
  expect(await ledgerOf(app)).toEqual(
    expect.arrayContaining(['01-06 Uber -11 Bank', '01-06 Uber -17 Cash']),
  );
  await app.act(undoImport, id);
  const { unclaimed } = await planOf(app, rows);
  await importRows(app, rows, { staying: [unclaimed[0].entry.id] });
  expect(await ledgerOf(app)).toContain('01-06 Uber -17 Bank');
});
