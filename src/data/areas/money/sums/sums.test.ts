import fc from 'fast-check';
import { expect, it } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { buildDerived } from '@/data/engine/database/derived';
import { openTestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';
import { moneyMonthOf } from '@/domain/money/months';

import { createAccount } from '../ledger/accounts';
import { filteredTotal } from '../ledger/filtered-total';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { balancesOver } from './balances';
import { totalsOver } from './category-totals';

const START = '2026-12-01';
const entry = fc.record({
  type: fc.constantFrom('expense', 'income', 'refund', 'transfer'),
  amount: fc.integer({ min: 2, max: 99_999 }),
  currency: fc.constantFrom('USD', 'EUR'),
  account: fc.nat(1),
  offset: fc.nat(120),
  isSplit: fc.boolean(),
});
const step = fc.record({
  verb: fc.constantFrom('add', 'add', 'edit', 'delete'),
  entry,
  target: fc.nat(),
  undone: fc.boolean(),
});

// At 0.8 euros to the dollar, in whole numbers.
const toDollars = (amount, currency) =>
  currency === 'USD' ? amount : Math.floor((amount * 5 + 2) / 4);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

it('keeps every sum equal to a plain walk over the ledger, live and when built afresh', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      fc.integer({ min: 1, max: 31 }),
      async (steps, startDay) => {
        const app = await openTestApp({ today: '2027-04-30', plan: 'pro' });
        await app.act(setManualRate, { currency: 'EUR', rate: 0.8, day: START });
        const euros = await app.act(createAccount, {
          name: 'Euros',
          kind: 'bank',
          currency: 'EUR',
        });
        const accountIds = ['account.cash.USD', euros.id];
        const ids: string[] = [];
        for (const {
          verb,
          entry: { account, offset, isSplit, ...rest },
          target,
          undone,
        } of steps) {
          const [first, second] =
            rest.type === 'income' ? ['salary', 'other-income'] : ['food', 'fun'];
          const splits = [
            { categoryId: `category.${first}`, amount: 1 },
            { categoryId: `category.${second}`, amount: rest.amount - 1 },
          ];
          const input = {
            ...rest,
            accountId: accountIds[account],
            toAccountId: accountIds[1 - account],
            day: addDays(START, offset),
            categoryId: `category.${first}`,
            splits: isSplit ? splits : null,
          };
          const id = ids[target % ids.length];
          await app.act(setManualRate, { currency: 'EUR', rate: 0.8, day: input.day });
          const outcome = await app.store.run(async (change) => {
            if (verb === 'add' || !id) {
              ids.push((await addTransaction(change, input)).id);
            } else {
              await (verb === 'edit'
                ? editTransaction(change, id, input)
                : deleteTransactions(change, [id]));
            }
          });
          if (undone && outcome.ok) {
            await outcome.undo();
          }
        }
        const rows = await app.read((db) => db.rows('transactions'));
        const value = (row) =>
          row.accountId === accountIds[0]
            ? Math.abs(row.accountAmount)
            : toDollars(row.amount, row.currency);
        const total = (type, { from, to }) =>
          sum(
            rows.filter((row) => row.type === type && row.day >= from && row.day <= to).map(value),
          );
        const ranges = [-1, 0, 1].map((offset) => moneyMonthOf('2026-12-31', startDay, offset));
        ranges.push({ from: addDays(ranges[2].to, 1), to: '2027-12-30' });
        const ends = ranges.map(({ to }) => to);
        const effect = (row, id) =>
          row.accountId === id ? row.accountAmount : (row.toAmount ?? 0);

        for (const rebuilt of [false, true]) {
          if (rebuilt) {
            await app.connection.exec("update derived set sql = '' where name like '%_sums'");
            await buildDerived(app.connection, app.store.schema);
          }
          const totals = await app.read(totalsOver, ranges);
          expect(totals.map(({ spending, income }) => [spending.amount, income.amount])).toEqual(
            ranges.map((range) => [
              total('expense', range) - total('refund', range),
              total('income', range),
            ]),
          );
          const fun = totals[1].categories.find(({ categoryId }) => categoryId === 'category.fun');
          const listed = await app.read(filteredTotal, {
            ...ranges[1],
            categoryIds: ['category.fun'],
          });
          expect(listed.net.amount + (fun?.amount ?? 0)).toBe(0);
          expect((await app.read(balancesOver, ends)).map(({ balances }) => balances)).toEqual(
            accountIds.map((id) =>
              ends.map((end) =>
                sum(rows.filter(({ day }) => day <= end).map((row) => effect(row, id))),
              ),
            ),
          );
        }
      },
    ),
    { seed: 3, numRuns: 15 },
  );
});
