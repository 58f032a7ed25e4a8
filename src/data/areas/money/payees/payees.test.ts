import { describe, expect, test } from 'vitest';

import { listTags, removeTag, renameTag } from '@/data/areas/tags/tags';
import { pairedDevices } from '@/data/testing/memory-vault';
import { importRows, openWallet, restoredCopy, typeLine } from '@/data/testing/wallet';
import { undoImport } from '@/data/transfer/importing/history';

import { ALL_TIME } from '../ledger/filter';
import { filteredTotal } from '../ledger/filtered-total';
import { addTransaction, editTransaction } from '../ledger/transactions';
import { takeApart } from '../matching/take-apart';
import { labelReport, tagByCategory } from '../reports/labels';
import { categoryReport } from '../reports/spending';
import { addPayee, removePayee, renamePayee } from './actions';
import { listPayees } from './directory';
import { fillPayees } from './fill';

const spend = (app, amount, named) =>
  app.act(addTransaction, { type: 'expense', accountId: 'bank', amount, ...named });
const rowsOf = (app) => app.read((db) => db.rows('transactions', { orderBy: 'amount' }));
const idOf = async (app, list, name) => (await app.read(list)).find((one) => one.name === name).id;

/** Each transaction's payee and tags, from the smallest. */
async function namesOf(app) {
  const all = [...(await app.read(listPayees)), ...(await app.read(listTags))];
  const nameOf = (id) => all.find((one) => one.id === id)?.name ?? 'gone';
  return (await rowsOf(app)).map(({ payeeId, tagIds }) =>
    [payeeId ?? [], tagIds ?? []].flat().map(nameOf).join(' #'),
  );
}

test('a renamed, merged or deleted payee stays so in later files, on a restored copy too', async () => {
  const app = await openWallet();
  const file = (day, first) =>
    ['NOOKI LTD', 'ZORP 1', 'QUUX'].map((name, at) => `2027-01-0${day},${name},${first + at}.00,`);
  await importRows(app, file(1, 1));
  const nooki = await idOf(app, listPayees, 'Nooki');
  await app.act(renamePayee, nooki, 'Nook');
  await app.act(renamePayee, nooki, 'The Nook');
  await app.act(removePayee, await idOf(app, listPayees, 'Zorp'), nooki);
  await app.act(removePayee, await idOf(app, listPayees, 'Quux'), null);
  for (const device of [await restoredCopy(app), app]) {
    await importRows(device, [...file(2, 4), '2027-01-03,NOOK,7.00,']);
    expect(await namesOf(device)).toEqual([
      'The Nook',
      'The Nook',
      '',
      'The Nook',
      'The Nook',
      '',
      'The Nook',
    ]);
  }
  expect(await app.act(addPayee, 'Nooki')).not.toBe(nooki);
  expect(await app.refused(renamePayee, nooki, 'NOOKI')).toMatchObject({
    problems: { name: { code: 'nameTaken' } },
  });
});

test('undoing an import takes its payees, but for one that is in use', async () => {
  const app = await openWallet();
  const { id } = await importRows(app, ['2027-01-01,NOOKI,1.00,', '2027-01-01,ZORP,2.00,']);
  await spend(app, 900, { payee: 'zorp' });
  await app.act(undoImport, id);
  expect(await app.read(listPayees)).toMatchObject([{ name: 'Zorp' }]);
});

test('a typed entry takes the payee of its bank row, and a merged one survives their parting', async () => {
  const app = await openWallet();
  await typeLine(app, 'groceries 43.17 from Bank');
  await importRows(app, ['2027-01-06,TESCO STORES 2231,43.17,']);
  expect(await namesOf(app)).toEqual(['Tesco']);
  await app.act(removePayee, await idOf(app, listPayees, 'Tesco'), await app.act(addPayee, 'Shop'));
  const [{ id, sightings }] = await rowsOf(app);
  await app.act(takeApart, id, sightings[1].id);
  expect(await namesOf(app)).toEqual(['Shop', 'Shop']);
});

test('search finds a split whole by its payee or its tag', async () => {
  const app = await openWallet();
  const splits = [
    { categoryId: 'category.food', amount: 700 },
    { categoryId: 'category.travel', amount: 300 },
  ];
  await spend(app, 1000, { payee: 'Food Hall', tags: ['#Travel days'], splits });
  await spend(app, 50, {});
  for (const text of ['food', '#travel', 'travel hall']) {
    expect(await app.read(filteredTotal, { text })).toMatchObject({
      count: 1,
      net: { amount: -1000 },
    });
  }
});

test('tags are one however they are spelled, and merge without doubling', async () => {
  const app = await openWallet();
  await spend(app, 1, { payee: 'A1', tags: ['Lisbon trip', '#lisbon-trip', 'Work'] });
  const [trip, work] = (await app.read(listTags)).map(({ id }) => id);
  expect(await app.refused(renameTag, work, 'lisbon_trip')).toMatchObject({ kind: 'invalid' });
  const merged = await app.store.run(removeTag, work, trip);
  expect(await namesOf(app)).toEqual(['A1 #Lisbon trip']);
  await merged.undo();
  expect(await namesOf(app)).toEqual(['A1 #Lisbon trip #Work']);
});

describe.each([false, true])('on two devices, the tablet syncing first: %s', (isSwapped) => {
  async function devices() {
    const pair = await pairedDevices(await openWallet(), isSwapped);
    async function namesOnBoth() {
      await pair.sync();
      expect(await namesOf(pair.tablet)).toEqual(await namesOf(pair.phone));
      return namesOf(pair.phone);
    }
    return { ...pair, namesOnBoth };
  }

  test('the same name is one record, and making it again undoes no rename', async () => {
    const { phone, tablet, namesOnBoth } = await devices();
    const { payeeId } = await spend(phone, 1, { payee: 'Nooki', tags: ['Lisbon trip'] });
    await phone.act(renamePayee, payeeId, 'Nook');
    await spend(tablet, 2, { payee: 'NOOKI', tags: ['lisbon-trip'] });
    await spend(tablet, 3, { payee: 'nook' });
    expect(await namesOnBoth()).toEqual(['Nook #Lisbon trip', 'Nook #Lisbon trip', 'Nook']);
    expect([(await phone.read(listPayees)).length, (await phone.read(listTags)).length]).toEqual([
      1, 1,
    ]);
  });

  test('what one merges, the other’s new entries follow, even when they merge each other’s', async () => {
    const { phone, tablet, sync, namesOnBoth } = await devices();
    const one = await spend(phone, 1, { payee: 'One', tags: ['a'] });
    const two = await spend(phone, 2, { payee: 'Two', tags: ['b'] });
    await sync();
    await phone.act(removePayee, one.payeeId, two.payeeId);
    await tablet.act(removePayee, two.payeeId, one.payeeId);
    await phone.act(removeTag, one.tagIds[0], two.tagIds[0]);
    await spend(tablet, 3, { payee: 'One', tags: ['a'] });
    expect(await namesOnBoth()).toEqual(['One #b', 'One #b', 'One #b']);
  });

  test('undoing the entry that made a payee and a tag leaves them to the other’s entry', async () => {
    const { phone, tablet, sync, namesOnBoth } = await devices();
    const input = { type: 'expense', accountId: 'bank', amount: 1, payee: 'One', tags: ['a'] };
    const added = await phone.store.run(addTransaction, input);
    await sync();
    await spend(tablet, 2, { payee: 'One', tags: ['a'] });
    await added.undo();
    expect(await namesOnBoth()).toEqual(['One #a']);
  });

  test.each([
    ['goes with its purchase', 'category.food', 'category.gifts'],
    ['stays where it was filed apart', 'category.fun', 'category.fun'],
  ])('a refund made while the other refiles the purchase %s', async (_, filed, expected) => {
    const { phone, tablet, sync } = await devices();
    const { id } = await spend(phone, 900, { categoryId: 'category.food' });
    await sync();
    await phone.act(editTransaction, id, { categoryId: 'category.gifts' });
    await spend(tablet, 100, { type: 'refund', refundOfId: id, categoryId: filed });
    await sync();
    for (const app of [phone, tablet]) {
      expect((await rowsOf(app)).map(({ categoryId }) => categoryId)).toEqual([
        expected,
        'category.gifts',
      ]);
    }
  });
});

test('earlier notes give their payees, and no other note gets one', async () => {
  const app = await openWallet();
  await spend(app, 1, { note: 'POS 4411 NOOKI LONDON', source: 'import' });
  await spend(app, 2, { note: 'Lunch at Casa Pepe' });
  await spend(app, 3, { note: 'Lunch' });
  await spend(app, 4, { note: 'Tesco', payee: 'Shop' });
  expect(await app.act(fillPayees)).toBe(2);
  expect(await namesOf(app)).toEqual(['Nooki', 'Casa Pepe', '', 'Shop']);
});

test('spending by payee and by tag counts refunds, shares, instalments and rates as by category', async () => {
  const app = await openWallet();
  const named = { payee: 'Nooki', tags: ['a', 'b'], categoryId: 'category.fun' };
  const personId = await app.act((change) =>
    Promise.resolve(change.insert('people', { name: 'Ana' }).id),
  );
  await spend(app, 1000, named);
  await spend(app, 300, { ...named, type: 'refund' });
  await spend(app, 900, { ...named, currency: 'EUR', accountAmount: 1100 });
  await spend(app, 400, {
    ...named,
    shares: [null, personId].map((id) => ({ personId: id, amount: null })),
  });
  await spend(app, 6000, {
    ...named,
    accountId: 'card',
    instalments: { count: 3 },
  });
  const total = { amount: 700 + 1100 + 200 + 2000 };
  expect((await app.read(categoryReport, ALL_TIME)).spending).toMatchObject(total);
  expect((await app.read(labelReport, 'payee', ALL_TIME)).lines).toMatchObject([total]);
  const { lines } = await app.read(labelReport, 'tag', ALL_TIME);
  expect(lines).toMatchObject([total, total]);
  expect(await app.read(tagByCategory, lines[0].id)).toMatchObject([{ amount: 8000 }]);
});

test('an entry with only a payee is known in the bank’s row, under the name that it was given', async () => {
  const app = await openWallet();
  const { payeeId } = await spend(app, 2000, { payee: 'Nooki', categoryId: 'category.fun' });
  await app.act(renamePayee, payeeId, 'The shop');
  await importRows(app, ['2027-01-06,POS NOOKI 4411,20.00,']);
  expect(await namesOf(app)).toEqual(['The shop']);
});
