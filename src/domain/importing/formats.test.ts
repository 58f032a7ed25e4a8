import { utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';

import { readSample } from './testing';
import { MAX_ROWS } from './unreadable';

async function read(content, options?) {
  const { rows, questions, closings } = await readSample(content, options);
  return {
    rows: rows.map(({ day, amount, note }) => `${day} ${amount} ${note}`),
    asked: questions.map(({ topic }) => topic),
    closings,
  };
}

const USUAL = ['2026-03-14 -12.5 Panadería', '2026-03-15 1200 Nómina'];

test.each(['xlsx', 'biff8', 'xlml'])(
  'an Excel file saved as %s, with a title row',
  async (bookType) => {
    const date = (serial) => ({ t: 'n', v: serial, z: 'dd/mm/yyyy' });
    const sheet = utils.aoa_to_sheet([
      ['Movimientos'],
      [],
      ['Fecha', 'Concepto', 'Importe'],
      [date(46_095), 'Panadería', -12.499_999_999_999_998],
      [date(46_096.5), 'Nómina', 1200],
    ]);
    const bytes = write(utils.book_new(sheet, 'Hoja'), { type: 'buffer', bookType });
    expect(await read(bytes)).toMatchObject({ rows: USUAL, asked: [] });
  },
);

test.each([
  [
    'a web page',
    '<html><table><tr><th>Fecha<th>Concepto<th>Importe</tr><tr><td>14/03/2026</td><td>Panader&iacute;a</td><td>-12,50</td></tr><tr><td>15/03/2026</td><td>Nómina</td><td>1.200,00</td></tr></table></html>',
  ],
  [
    'OFX with no root',
    '<STMTRS><BANKTRANLIST><STMTTRN><DTPOSTED>20260314<TRNAMT>-12.50<NAME>Panadería</STMTTRN><STMTTRN><DTPOSTED>20260315<TRNAMT>1200<NAME>Nómina</STMTTRN></BANKTRANLIST>',
  ],
  [
    'the time first',
    'Date,Details,Amount\n8:05 pm 14/03/2026,Panadería,-12.50\n17:40:09 15/03/2026,Nómina,1200',
  ],
  [
    'a date in three columns',
    'Día;Mes;Año;Concepto;Importe\n14;3;2026;Panadería;-12,50\n15;mar;2026;Nómina;1200,00',
  ],
  [
    'a year in its own column',
    'Year,Date,Payee,Amount\n2026,14 Mar,Panadería,-12.50\n2026,15 Mar,Nómina,1200',
  ],
  [
    'unknown letters, and balances',
    'Date,Payee,Amount,W/D,Balance\n2026-03-14,Panadería,12.50,W,87.50\n2026-03-15,Nómina,1200,D,1287.50',
  ],
  [
    'more empty rows than the limit',
    `Date,Payee,Amount\n2026-03-14,Panadería,-12.50\n2026-03-15,Nómina,1200${'\n'.repeat(MAX_ROWS)}`,
  ],
])('a statement with %s is read without a question', async (_kind, text) => {
  expect(await read(text)).toMatchObject({ rows: USUAL, asked: [] });
});

test('unknown letters with no balance take one question, whose answer serves every row', async () => {
  const text =
    'Date,Payee,Amount,D/K\n2026-03-14,Shop,12.50,D\n2026-03-15,Aunt,40,K\n2026-03-16,Bar,3,D';
  const amounts = async (sign?) =>
    (await readSample(text, { answers: { sign } })).rows.map(({ amount }) => amount);
  expect((await read(text)).asked).toEqual(['sign']);
  expect(await amounts()).toEqual(['-12.5', '40', '-3']);
  expect(await amounts('kindIn')).toEqual(['12.5', '-40', '3']);
  expect(await amounts('allOut')).toEqual(['-12.5', '-40', '-3']);
  expect((await readSample(text)).isCard).toBe(false);
});

test('CAMT.053 gives a batch’s payments, leaves out what is pending, and has its balance', async () => {
  const entry = (amount, side, status, day, details) =>
    `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>${side}</CdtDbtInd><Sts><Cd>${status}</Cd></Sts>
      <BookgDt><DtTm>${day}T23:30:00+01:00</DtTm></BookgDt><NtryDtls>${details}</NtryDtls></Ntry>`;
  const paid = (amount, name) =>
    `<TxDtls><Amt Ccy="EUR">${amount}</Amt><RltdPties><Dbtr><Pty><Nm>Payer</Nm></Pty></Dbtr><Cdtr><Pty><Nm>${name}</Nm></Pty></Cdtr></RltdPties></TxDtls>`;
  const text = `<Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>ES01</IBAN></Id></Acct>
    <Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">20.00</Amt><CdtDbtInd>DBIT</CdtDbtInd><Dt><Dt>2026-03-31</Dt></Dt></Bal>
    ${entry('70.00', 'DBIT', 'BOOK', '2026-03-14', paid('50.00', 'Power') + paid('20.00', 'Water'))}
    ${entry('9.00', 'DBIT', 'PDNG', '2026-03-15', '')}
    ${entry('50.000', 'CRDT', 'BOOK', '2026-03-16', paid('55.00', 'Me'))}</Stmt></BkToCstmrStmt></Document>`;
  expect(await read(text)).toEqual({
    rows: ['2026-03-14 -50 Power', '2026-03-14 -20 Water', '2026-03-16 50 Payer'],
    asked: [],
    closings: [{ account: 'ES01', day: '2026-03-31', amount: '-20', currency: 'EUR' }],
  });
});

test.each(['\r\n', ''])(
  'Norma 43 gives its movements and balance, with %j between records',
  async (gap) => {
    const cents = (amount) => String(amount).padStart(14, '0');
    const records = [
      `11210004180200051332260301260331${2}${cents(10_000)}9783TITULAR`,
      `22    0418260314260314120171${cents(1250)}${'0'.repeat(22)}`,
      '2301Panadería',
      `22    0418260315260315150502${cents(120_000)}${'0'.repeat(22)}Nómina`,
      `3321000418020005133200001${cents(1250)}00001${cents(120_000)}2${cents(128_750)}978`,
      `88${'9'.repeat(18)}000005`,
    ].map((record) => record.padEnd(80));
    expect(await read(records.join(gap))).toMatchObject({
      rows: USUAL,
      closings: [{ day: '2026-03-31', amount: '1287.5', currency: 'EUR' }],
    });
    await expect(read(records.slice(0, 3).join(gap))).rejects.toMatchObject({ reason: 'damaged' });
  },
);

test('with a purchase and a credit, the signs as written are the default', async () => {
  const { rows } = await read('Date,Details,Amount\n2026-03-14,Shop,-13.20\n2026-03-15,Acme,1450');
  expect(rows).toEqual(['2026-03-14 -13.2 Shop', '2026-03-15 1450 Acme']);
});
