import { describe, expect, test } from 'vitest';

import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { doubtsOf, importRows, ledgerOf, openWallet, typeLine } from '@/data/testing/wallet';

import { createRepeat } from '../repeats/rules';

const RENT = {
  type: 'expense',
  amount: 750_000,
  currency: 'USD',
  accountId: 'bank',
  note: 'Renta',
  categoryId: 'category.housing',
  schedule: { unit: 'month', interval: 1 },
  postsItself: true,
  nextOn: '2027-01-08',
};

describe.each(['phone', 'tablet'])('on two devices, the %s syncing first', (first) => {
  async function twoDevices(prepare = async (_app) => undefined) {
    const vault = new MemoryVault();
    const phone = await openWallet();
    await prepare(phone);
    const tablet = await openTestApp({ plan: 'pro', onboarded: false });
    await vault.sync(phone);
    await vault.sync(tablet);
    async function ledgerOnBoth() {
      for (const app of first === 'phone' ? [phone, tablet, phone] : [tablet, phone, tablet]) {
        await vault.sync(app);
      }
      expect(await ledgerOf(tablet)).toEqual(await ledgerOf(phone));
      return ledgerOf(phone);
    }
    return { phone, tablet, ledgerOnBoth };
  }

  test('a dinner typed on one and imported on the other is one', async () => {
    const { phone, tablet, ledgerOnBoth } = await twoDevices();
    await typeLine(phone, 'dinner 62.40');
    await importRows(tablet, ['2027-01-06,OLIVE GARDEN RESTAURANT,62.40,']);
    expect(await ledgerOnBoth()).toEqual(['01-06 Dinner -62.4 Bank']);
  });

  test('a dinner typed on both is asked about on both', async () => {
    const { phone, tablet, ledgerOnBoth } = await twoDevices();
    await typeLine(phone, 'dinner 62.40');
    await typeLine(tablet, 'dinner 62.40');
    expect(await ledgerOnBoth()).toHaveLength(2);
    expect([await doubtsOf(phone), await doubtsOf(tablet)]).toEqual([
      ['Dinner / Dinner'],
      ['Dinner / Dinner'],
    ]);
  });

  test.each([
    ['posts itself', (app) => app.openOn('2027-01-08'), '01-06 Renta -7400 Bank'],
    ['is imported', (app) => importRows(app, ['2027-01-05,RENT,7450,']), '01-05 Renta -7450 Bank'],
  ])('rent that is typed on one and %s on the other is one', async (_, step, payment) => {
    const { phone, tablet, ledgerOnBoth } = await twoDevices((app) => app.act(createRepeat, RENT));
    await typeLine(phone, 'renta 7400');
    await step(tablet);
    expect(await ledgerOnBoth()).toEqual([payment]);
  });

  test('a row that one has matched and both have imported is one', async () => {
    const { phone, tablet, ledgerOnBoth } = await twoDevices();
    await typeLine(phone, 'coffee 4.50');
    for (const app of [phone, tablet]) {
      await importRows(app, ['2027-01-06,STARBUCKS,4.50,']);
    }
    expect(await ledgerOnBoth()).toEqual(['01-06 Coffee -4.5 Bank']);
  });
});
