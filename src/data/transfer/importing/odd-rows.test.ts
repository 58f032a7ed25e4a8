import { expect, test } from 'vitest';

import { transactionPage } from '@/data/areas/money/ledger/page';
import {
  balanceOf,
  importRows,
  ledgerOf,
  openWallet,
  statementOf,
  typeLine,
} from '@/data/testing/wallet';
import { UNPACED } from '@/domain/importing/pace';

import { planImport, prepareImport } from './preview';
import { saveImport } from './save';

const DEVICE = { region: null, marks: { decimal: '.', group: ',' }, pace: UNPACED };

async function shownNotes(app) {
  const { days } = await app.read(transactionPage, {}, 50);
  return days.flatMap(({ transactions }) => transactions.map(({ note }) => note));
}

test('the free plan shows a row with a mistyped year, and still hides an old history', async () => {
  const app = await openWallet();
  await app.setPlan('free');
  await importRows(app, ['2026-12-30,A,1.00,', '2026-01-02,Typo,2.00,', '2027-01-04,B,3.00,']);
  await importRows(app, ['2026-03-01,C,4.00,', '2026-05-01,D,5.00,', '2026-07-01,E,6.00,']);
  expect(await shownNotes(app)).toEqual(['B', 'A', 'Typo']);
});

test('230 equal transfers of one day all pair', async () => {
  const app = await openWallet();
  await importRows(app, Array(230).fill('2027-01-04,TRANSFER,5.00,'));
  await importRows(app, Array(230).fill('2027-01-04,TRANSFER,,5.00'), { name: 'Nu crédito' });
  expect([(await ledgerOf(app)).length, await balanceOf(app, 'Bank')]).toEqual([230, -1150]);
});

test.each(['before', 'after'])(
  'an entry typed %s the preview is matched by the save',
  async (when) => {
    const app = await openWallet();
    const type = (now) => now === when && typeLine(app, 'Tesco 43.17');
    await type('before');
    const file = statementOf(
      ['2027-01-05,NOOKI,1.00,', '2027-01-06,TESCO 2231,43.17,'],
      'New bank',
    );
    const prepared = await prepareImport(app.store, file, DEVICE);
    prepared.targets = prepared.targets.map((target) => ({
      ...target,
      accountId: null,
      name: 'New',
    }));
    await app.read(planImport, prepared, UNPACED);
    await type('after');
    await app.act(saveImport, prepared);
    expect(await ledgerOf(app)).toEqual(['01-05 NOOKI -1 New', '01-06 Tesco -43.17 New']);
  },
);
