import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { unpackedDatabase } from '@/data/testing/unpacked-database';
import { restoreExport } from '@/data/transfer/export/restore';

import { budgetMonth } from '../budgets/month';
import { addTransaction } from '../ledger/transactions';
import { accountBalances, balancesOver } from '../sums/balances';
import { netWorthOver } from '../worth/history';

// Version 1 wrote these files and these figures. Its user opened three accounts with balances, set
// four balances (one backdated, one that agreed), imported older rows, set two rates by hand in
// euros, and gave one of two budgets a limit for January only.
const DAYS = ['11-01', '12-01', '12-09', '12-10', '12-15', '12-20', '12-26'].map(
  (day) => `2026-${day}`,
);
const BANK = [250_000, 250_000, 249_000, 236_667, 236_000, 233_000, 229_000];
const NET_WORTH = [387_483, 397_221, 396_221, 400_280, 399_613, 396_613, 392_613];
const BUDGETS = {
  '2026-12-15': ['30000+0', '110000+0'],
  '2027-01-06': ['50000+23550', '110000+110000'],
  '2027-02-06': ['30000+73550', '110000+220000'],
};

const read = (name) => readFileSync(join(import.meta.dirname, name));
const emptyApp = (file?) => openTestApp({ onboarded: false, plan: 'pro', file });
const restore = (app) => app.act(restoreExport, openZip(read('export.zip')));
const budgetsOn = async (app, day) =>
  (await app.read(budgetMonth, day)).budgets.map(({ limit, carried }) => `${limit}+${carried}`);

const OPENERS = {
  database: () => emptyApp(unpackedDatabase(import.meta.dirname, 'life.db.gz')),
  async export() {
    const app = await emptyApp();
    await restore(app);
    return app;
  },
  async batch() {
    const [app, vault] = [await emptyApp(), new MemoryVault()];
    vault.batches.push(read('batch.bin'));
    await vault.sync(app);
    return app;
  },
};

async function expectReleasedFigures(app) {
  expect((await app.read(balancesOver, DAYS))[1].balances).toEqual(BANK);
  expect((await app.read(netWorthOver, DAYS)).map(({ amount }) => amount)).toEqual(NET_WORTH);
  for (const [day, figures] of Object.entries(BUDGETS)) {
    expect(await budgetsOn(app, day)).toEqual(figures);
  }
}

describe.each(Object.entries(OPENERS))('a released %s', (_name, open) => {
  test('keeps its balances, the effect of its rates, and its budgets, also when restored over', async () => {
    const app = await open();
    await expectReleasedFigures(app);
    await restore(app);
    await expectReleasedFigures(app);
  });

  test('holds every balance that the user stated against late entries', async () => {
    const app = await open();
    const before = await app.read(accountBalances);
    for (const [at, day] of ['2026-11-30', '2026-12-24', '2026-12-24', '2026-11-30'].entries()) {
      await app.act(addTransaction, {
        type: 'expense',
        amount: 1883,
        accountId: before[at].id,
        day,
      });
    }
    expect(await app.read(accountBalances)).toEqual(before);
  });

  test('counts a budget from the day it was made when the payday is set later', async () => {
    const app = await open();
    await app.act(updateSettings, { monthStartDay: 25 });
    expect((await budgetsOn(app, '2027-01-06'))[1]).toBe('110000+0');
  });
});

test('two devices that upgrade apart state each balance once', async () => {
  const [phone, tablet, vault] = [
    await OPENERS.database(),
    await OPENERS.database(),
    new MemoryVault(),
  ];
  vault.batches.push(read('batch.bin'));
  for (const app of [phone, tablet, phone]) {
    await vault.sync(app);
  }
  await expectReleasedFigures(phone);
  await expectReleasedFigures(tablet);
});
