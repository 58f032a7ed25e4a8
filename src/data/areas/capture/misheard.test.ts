import { expect, test } from 'vitest';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { openTestApp } from '@/data/testing/test-app';
import { minor } from '@/domain/money/amount';

import { misheardAmount } from './misheard';
import { captureRecords } from './records';

const FOOD = { currency: 'USD', categoryId: 'category.food' };

test('1250 for a sandwich offers 12.50, unless that is what those words usually cost', async () => {
  const app = await openTestApp();
  const heard = (amount: number, note: string, more = {}) =>
    app.read((db) => misheardAmount(db, { ...FOOD, amount: minor(amount * 100), note, ...more }));
  expect(await heard(1250, 'Sandwich')).toBe(1250);
  expect(await heard(120, 'Dinner')).toBeNull();
  expect(await heard(1250, 'Tacos', { currency: 'MXN' })).toBeNull();
  expect(await heard(1250, 'Rent', { categoryId: 'category.housing' })).toBeNull();

  const accountId = (await app.read(captureRecords)).accounts[0]!.id;
  const spend = (amount: number, note: string) =>
    app.act(addTransaction, {
      ...FOOD,
      type: 'expense',
      amount: minor(amount),
      accountId,
      note,
      day: '2027-01-05',
    });
  await spend(110_000, 'Catering');
  await spend(180, 'Café');
  expect(await heard(1250, 'Catering')).toBeNull();
  expect(await heard(190, 'cafe')).toBe(190);
});
