import { expect, test } from 'vitest';

import { readSample } from '../testing';

const closingsIn = async (text: string, answers = {}) => {
  const reading = await readSample(text, { answers });
  return reading.area === 'money'
    ? reading.closings?.map(({ day, amount }) => `${day} ${amount}`)
    : null;
};
const csv = (...rows: string[]) => ['Date,Description,Amount,Balance', ...rows].join('\n');

test.each([
  ['oldest first', ['2026-12-14,Shop,-10.00,1190.00', '2026-12-15,Cafe,-20.00,"1,170.00"']],
  ['newest first', ['2026-12-15,Cafe,-20.00,1170.00', '2026-12-14,Shop,-10.00,1190.00']],
  ['newest first on one day', ['2026-12-15,Cafe,-20.00,1170.00', '2026-12-15,Shop,-10.00,1190.00']],
  ['with a gap at the end', ['2026-12-13,A,-5,1200', '2026-12-14,B,-10,1190', '2026-12-15,C,-20,']],
  ['alone', ['2026-12-15,Cafe,-20.00,1170.00']],
])('the closing balance is the one after the newest row, %s', async (_, rows) => {
  expect(await closingsIn(csv(...rows))).toEqual(['2026-12-15 1170']);
});

test('what a card gives as owed closes below zero', async () => {
  const rows = ['2026-12-14,Shop,10.00,110.00', '2026-12-15,Cafe,20.00,130.00'];
  expect(await closingsIn(csv(...rows), { sign: 'inverted' })).toEqual(['2026-12-15 -130']);
});

test('a balance that does not follow the rows is not taken', async () => {
  const rows = ['2026-12-13,A,-5.00,900', '2026-12-14,B,-10.00,700', '2026-12-15,C,-20.00,100'];
  expect(await closingsIn(csv(...rows))).toEqual([]);
});

test('an OFX file closes with its ledger balance, not the available one', async () => {
  const ofx = `<OFX><STMTRS><CURDEF>USD<BANKTRANLIST><STMTTRN><DTPOSTED>20261214<TRNAMT>-10.00<NAME>Shop</STMTTRN>
    </BANKTRANLIST><LEDGERBAL><BALAMT>1170.00<DTASOF>20261215120000</LEDGERBAL>
    <AVAILBAL><BALAMT>1000.00<DTASOF>20261216</AVAILBAL></STMTRS></OFX>`;
  expect(await closingsIn(ofx)).toEqual(['2026-12-15 1170']);
});
