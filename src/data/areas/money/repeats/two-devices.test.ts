import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';

import { deleteTransactions } from '../ledger/transactions';
import { editRepeat } from './editing';
import { confirmOccurrence, setSkipped } from './occurrence-actions';
import { createRepeat } from './rules';
import { upcomingRepeats } from './views';

const RENT = {
  type: 'expense',
  amount: 70,
  accountId: 'account.cash.USD',
  schedule: { unit: 'month', interval: 1 },
  postsItself: true,
  nextOn: '2027-01-15',
};
/** From January 2027 to February 2028. */
const MONTHS = 14;

const rowsOf = (app) => app.read((db) => db.rows('transactions', { orderBy: 'day, id' }));
const steps = fc.array(
  fc.record({
    device: fc.nat(1),
    kind: fc.constantFrom('wait', 'wait', 'price', 'move', 'skip', 'pay', 'delete', 'sync'),
    number: fc.integer({ min: 1, max: 27 }),
  }),
  { maxLength: 14, size: 'max' },
);

test('whatever two devices do to a repeat while apart, they agree, and no month comes twice', async () => {
  const property = fc.asyncProperty(steps, async (drawn) => {
    const vault = new MemoryVault();
    const apps = [await openTestApp(), await openTestApp()];
    const { id } = await apps[0].act(createRepeat, RENT);
    await vault.sync(apps[0]);
    await vault.sync(apps[1]);
    let today = '2027-01-06';
    for (const { device, kind, number } of drawn) {
      const app = apps[device];
      today = addDays(today, kind === 'wait' ? number : 0);
      await app.openOn(today);
      const { rules, occurrences } = await app.read(upcomingRepeats);
      const next = occurrences.find(({ state }) => state === 'open');
      const last = (await rowsOf(app)).at(-1);
      const nextOn = rules[0].nextOn.slice(0, 8) + String(number).padStart(2, '0');
      await {
        price: () => app.act(editRepeat, id, { amount: 100 + number }),
        move: () => nextOn >= today && app.act(editRepeat, id, { nextOn }),
        skip: () => next && app.act(setSkipped, next.id, true),
        pay: () => next && app.act(confirmOccurrence, next.id),
        delete: () => last && app.act(deleteTransactions, [last.id]),
        sync: () => vault.sync(app),
      }[kind]?.();
    }
    for (const app of apps) {
      await app.openOn('2028-02-28');
    }
    for (const app of [...apps, ...apps, ...apps]) {
      await vault.sync(app);
    }
    const [mine, theirs] = (await Promise.all(apps.map(rowsOf))).map((rows) =>
      rows.map(({ day, amount, source }) => ({ day, amount, source })),
    );
    expect(mine).toEqual(theirs);
    const months = mine
      .filter(({ source }) => source === 'repeat')
      .map(({ day }) => day.slice(0, 7));
    expect(months).toEqual([...new Set(months)]);
    const dropped = drawn.filter(({ kind }) => kind === 'skip' || kind === 'delete').length;
    expect(mine.length).toBeLessThanOrEqual(MONTHS);
    expect(mine.length).toBeGreaterThanOrEqual(MONTHS - dropped);
  });
  await fc.assert(property, { seed: 5, numRuns: 15 });
}, 60_000);
