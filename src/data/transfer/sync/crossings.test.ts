import { expect } from 'vitest';

import { createHabit, updateHabit } from '@/data/areas/habits/actions';
import { createAccount, deleteAccount, editAccount } from '@/data/areas/money/ledger/accounts';
import { deleteTransactions } from '@/data/areas/money/ledger/transactions';
import { takeApart } from '@/data/areas/money/matching/take-apart';
import { editRepeat } from '@/data/areas/money/repeats/editing';
import { createRepeat, deleteRepeat } from '@/data/areas/money/repeats/rules';
import { setBalance } from '@/data/areas/money/stated/actions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { exportBytes, openZip } from '@/data/testing/records';
import { story } from '@/data/testing/story';
import { importRows, ledgerOf, restoredCopy, typeLine } from '@/data/testing/wallet';

import { eraseOldDeletions } from '../deleted/erase';
import { recentlyDeleted, recoverRecord } from '../deleted/recent';
import { restoreExport } from '../export/restore';
import { undoImport } from '../importing/history';

const STATEMENT = ['2027-01-06,OLIVE GARDEN RESTAURANT,62.40,'];
const RENT = {
  type: 'expense',
  amount: 75_000,
  currency: 'USD',
  accountId: 'bank',
  note: 'Rent',
  schedule: { unit: 'month', interval: 1 },
  postsItself: true,
  nextOn: '2027-01-08',
};

const rowsOf = (app, table) => app.read((db) => db.rows(table));
const listed = async (app) => (await app.read(recentlyDeleted, 100)).map(({ name }) => name);
const banks = async (app) =>
  (await app.read(accountBalances))
    .flatMap(({ name, currency, balance }) => (name === 'Bank' ? `${balance} ${currency}` : []))
    .sort();

async function eraseOn(day, ...devices) {
  for (const app of devices) {
    await app.openOn(day);
    await app.act(eraseOldDeletions);
  }
}

function bankStory(title, play) {
  story(title, async (stage) => {
    await stage.phone.act(createAccount, { name: 'Bank', kind: 'bank', currency: 'USD' }, 'bank');
    await stage.sync();
    await play(stage);
  });
}

bankStory(
  'a stated balance brings back an account deleted elsewhere',
  async ({ phone, tablet, sync }) => {
    await phone.act(deleteAccount, 'bank');
    await tablet.act(setBalance, 'bank', 900);
    await sync();
    expect(await banks(phone)).toEqual(['900 USD']);
  },
);

bankStory(
  'a new currency deletes nothing, nor a balance in the old',
  async ({ phone, tablet, sync }) => {
    await phone.act(editAccount, 'bank', { currency: 'EUR' });
    expect(await listed(phone)).toEqual([]);
    await tablet.act(setBalance, 'bank', 900);
    await sync();
    expect(await banks(phone)).toEqual(['0 EUR', '900 USD']);
  },
);

bankStory(
  'a match comes apart after its absorbed row was erased',
  async ({ phone, tablet, sync }) => {
    await typeLine(phone, 'dinner 62.40');
    await importRows(phone, STATEMENT);
    await sync();
    await eraseOn('2027-03-01', phone, tablet);
    const restored = await restoredCopy(phone);
    for (const app of [phone, restored]) {
      const [{ id, sightings }] = await rowsOf(app, 'transactions');
      await app.act(takeApart, id, sightings.find((told) => told.id !== id).id);
    }
    await sync();
    expect(await ledgerOf(tablet)).toEqual([
      '01-06 Dinner -62.4 Cash',
      '01-06 OLIVE GARDEN RESTAURANT -62.4 Bank',
    ]);
    expect(await ledgerOf(restored)).toEqual(await ledgerOf(tablet));
  },
);

bankStory(
  "deleting an entry spares the bank's row that it met elsewhere",
  async ({ phone, tablet, sync }) => {
    await typeLine(phone, 'dinner 62.40');
    await sync();
    const [{ id }] = await rowsOf(phone, 'transactions');
    await tablet.act(deleteTransactions, [id]);
    await importRows(phone, STATEMENT);
    await sync();
    expect(await banks(phone)).toEqual(['-6240 USD']);
    await tablet.act(recoverRecord, 'transactions', id);
    await sync();
    expect(await ledgerOf(phone)).toEqual(['01-06 Dinner -62.4 Bank']);
  },
);

bankStory('a matched payment is deleted and recovered as one', async ({ phone, tablet, sync }) => {
  await typeLine(phone, 'dinner 62.40');
  await importRows(phone, STATEMENT);
  await sync();
  const [{ id }] = await rowsOf(phone, 'transactions');
  await tablet.act(deleteTransactions, [id]);
  await typeLine(phone, 'call the bank tomorrow');
  await sync();
  expect([await ledgerOf(phone), await listed(phone)]).toEqual([[], ['Dinner']]);
  await phone.act(recoverRecord, 'transactions', id);
  await sync();
  expect(await ledgerOf(tablet)).toEqual(['01-06 Dinner -62.4 Bank']);
});

bankStory("an export from before a match loses no bank's row", async ({ phone, tablet, sync }) => {
  await typeLine(phone, 'dinner 62.40');
  const zip = await phone.read(exportBytes);
  const { id } = await importRows(phone, STATEMENT);
  await sync();
  await eraseOn('2027-03-01', phone, tablet);
  await tablet.act(restoreExport, openZip(zip));
  await sync();
  expect(await ledgerOf(phone)).toEqual(['01-06 Dinner -62.4 Bank']);
  await phone.act(undoImport, id);
  expect(await ledgerOf(phone)).toEqual(['01-06 Dinner -62.4 Cash']);
});

bankStory('a recovered repeat catches up at its new price', async ({ phone, tablet, sync }) => {
  const { id } = await phone.act(createRepeat, RENT);
  await eraseOn('2027-01-20', phone, tablet);
  await phone.act(editRepeat, id, { amount: 80_000 });
  await sync();
  await tablet.act(deleteRepeat, id);
  await sync();
  await eraseOn('2027-02-10', phone, tablet);
  await phone.act(recoverRecord, 'repeats', id);
  await sync();
  expect(await ledgerOf(tablet)).toEqual(['01-08 Rent -750 Bank', '02-08 Rent -800 Bank']);
});

story('a habit given a link and then a unit keeps the unit', async ({ phone, tablet, sync }) => {
  const { id } = await phone.act(createHabit, { name: 'Run' });
  await sync();
  await phone.act(updateHabit, id, { link: 'workout' });
  await tablet.act(updateHabit, id, { unit: 'km', target: 2.5 });
  await sync();
  await phone.act(updateHabit, id, { name: 'Running' });
  expect(await rowsOf(phone, 'habits')).toMatchObject([{ unit: 'km', link: null }]);
});
