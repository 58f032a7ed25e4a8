import { describe, expect, test } from 'vitest';

import { balanceOf, importRows, openWallet } from '@/data/testing/wallet';

import { createAccount } from '../ledger/accounts';
import { editTransaction } from '../ledger/transactions';
import { countUnfiled, fileAsTransfers, unfiledGroups } from '../ledger/unfiled';
import { applyToPast } from './past';
import { addRule } from './rules';

const rowsOf = (app) => app.read((db) => db.rows('transactions', { orderBy: 'day' }));

describe('a transfer across currencies', () => {
  const OUT = { name: 'Bank', row: '2027-01-04,ZORP TRANSFER,100.00,', transferAccountId: 'euros' };
  const IN = { name: 'Euros', row: '2027-01-05,QUUX TRANSFER,,90.21', transferAccountId: 'bank' };
  const ruleOf = ({ row, transferAccountId }) => ({ text: row.slice(11, 15), transferAccountId });
  const balancesOf = async (app) => [await balanceOf(app, 'Bank'), await balanceOf(app, 'Euros')];

  async function openAbroad() {
    const app = await openWallet();
    await app.act(createAccount, { name: 'Euros', kind: 'bank', currency: 'EUR' }, 'euros');
    return app;
  }

  test.each([
    ['leaving row', [OUT], [OUT, IN]],
    ['leaving row, which comes last', [OUT], [IN, OUT]],
    ['arriving row', [IN], [IN, OUT]],
    ['arriving row, which comes last', [IN], [OUT, IN]],
    ['two rows', [OUT, IN], [OUT, IN]],
  ])('counts once, at both banks’ amounts, with a rule for its %s', async (_, ruled, files) => {
    for (const isRuleFirst of [true, false]) {
      const app = await openAbroad();
      const addRules = async () => {
        for (const end of ruled) {
          await app.act(applyToPast, await app.act(addRule, ruleOf(end)), false);
        }
      };
      await (isRuleFirst && addRules());
      for (const { row, name } of files) {
        await importRows(app, [row], { name });
      }
      await (isRuleFirst || addRules());
      const [transfer, ...others] = await rowsOf(app);
      expect([transfer.type, others]).toEqual(['transfer', []]);
      await app.act(editTransaction, transfer.id, { day: '2026-11-02' });
      expect(await balancesOf(app)).toEqual([-100, 90.21]);
    }
  });

  test('has the day’s rate until the other bank tells, and leaves a salary of that size alone', async () => {
    const app = await openAbroad();
    await app.act(addRule, ruleOf(OUT));
    await importRows(app, [OUT.row]);
    const [, arrived] = await balancesOf(app);
    expect(arrived).toBe(91.42);
    await importRows(app, ['2027-01-05,PAYROLL SALARY,,90.21'], { name: 'Euros' });
    expect((await rowsOf(app)).map(({ type }) => type)).toEqual(['transfer', 'income']);
  });
});

test('a waiting withdrawal becomes a transfer, once', async () => {
  const app = await openWallet();
  await importRows(app, ['2027-01-03,ATM WITHDRAWAL,40.00,']);
  const [{ ids, accountId }] = await app.read(unfiledGroups, 5);
  await app.act(fileAsTransfers, ids, 'account.cash.USD');
  await app.act(fileAsTransfers, ids, 'account.cash.USD');
  expect([accountId, await app.read(countUnfiled)]).toEqual(['bank', 0]);
  expect([await balanceOf(app, 'Bank'), await balanceOf(app, 'Cash')]).toEqual([-40, 40]);
});
