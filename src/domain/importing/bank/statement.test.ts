import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { addDays } from '../../calendar/days';
import type { Reading } from '../reading';
import { readSample } from '../testing';

async function read(content, options?) {
  const { rows, questions, skipped } = (await readSample(content, options)) as Reading & {
    area: 'money';
  };
  return {
    rows: rows.map(({ day, amount, note }) => `${day} ${amount} ${note}`.trim()),
    asked: questions.map(({ topic }) => topic),
    skipped: skipped.map(({ reason }) => reason),
  };
}

const USUAL = ['2026-03-14 -12.5 Shop', '2026-03-15 1200 Pay'];

test.each([
  [
    'a word for the direction',
    'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #\nDEBIT,03/14/2026,Shop,-12.50,MISC_DEBIT,7.00,,\nCREDIT,03/15/2026,Pay,1200.00,ACH_CREDIT,1207.00,,',
  ],
  [
    'a summary above the table',
    'Description,,Summary Amt.\nBeginning balance as of 03/01/2026,,"20.00"\n\nDate,Description,Amount,Running Bal.\n03/14/2026,Shop,"-12.50","7.50"\n03/15/2026,Pay,"1,200.00","1,207.50"',
  ],
  [
    'sort codes and a column each way',
    "Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance\n14/03/2026,DEB,'11-22-33,12345678,Shop,12.50,,7.50\n15/03/2026,FPI,'11-22-33,12345678,Pay,,1200.00,1207.50",
  ],
  [
    'negative debits',
    'Date,Description,Money Out,Money In\n14 Mar 2026,Shop,-£12.50,\n15 Mar 2026,Pay,,"£1,200.00"',
  ],
  [
    'a fee on top',
    'Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance\nCARD_PAYMENT,Current,2026-03-14 10:00:00,2026-03-16 10:00:00,Shop,-12.00,0.50,EUR,COMPLETED,7.50\nTOPUP,Current,2026-03-15 10:00:00,2026-03-16 10:00:00,Pay,1200.00,0.00,EUR,COMPLETED,1207.50',
  ],
  [
    'Spanish headings under titles',
    'Movimientos\n\nF.Valor;Fecha;Concepto;Movimiento;Importe;Divisa;Disponible\n13/03/2026;14/03/2026;Shop;Tarjeta;-12,50;EUR;7,50\n15/03/2026;15/03/2026;Pay;Otros;1.200,00;EUR;1.207,50',
  ],
  [
    'cargos and abonos with zeros',
    'Fecha|Detalle Movimiento|Cheque o Cargo|Depósito o Abono|Saldo|Docto. Nro.\n14-mar-26|Shop|$ 12,50|0|7,50|123\n15-mar-26|Pay|0|$ 1.200,00|1.207,50|124',
  ],
  [
    'dates in words',
    'Fecha\tDescripción\tTipo\tMonto\n14 de marzo de 2026\tShop\tCargo\tS/. 12.50\ndom, 15 de marzo de 2026\tPay\tAbono\tS/. 1,200.00',
  ],
  [
    'Soll and Haben',
    'Buchungstag;Valuta;Verwendungszweck;Währung;Umsatz; \n14.03.26;14.03.26;Shop;EUR;12,50;S\n15.03.26;15.03.26;Pay;EUR;1.200,00;H',
  ],
  [
    'CR after the amount',
    'Date,Narrative,Amount\n"Mar 14, 2026",Shop,12.50\n"March 15th, 2026",Pay,"1,200.00 CR"',
  ],
  ['brackets', 'Date,Payee,Amount,Balance\n20260314,Shop,($12.50),1\n20260315,Pay,"$1,200.00",2'],
  [
    'no header but a signed column each way',
    '14-Mar-26,Shop,122,,-$12.50\n15-Mar-26,Pay,,"+$1,200.00",',
  ],
  [
    'dates without separators',
    "Fecha,Descripcion,Cargo/Abono,Importe\n'14032026','Shop,-,12.50\n'15032026','Pay,+,1200.00",
  ],
  [
    'a tip beside the total',
    'Datetime,Type,Note,Amount (total),Amount (tip)\n2026-03-14T10:00:00,Expense,Shop,- $12.50,1.00\n2026-03-15T10:00:00,Income,Pay,"+ $1,200.00",0',
  ],
  [
    'a payer and a payee',
    'Buchungsdatum;Zahlungspflichtige*r;Zahlungsempfänger*in;Umsatztyp;Betrag (€)\n14.03.26;Me;Shop;Ausgang;-12,5\n15.03.26;Pay;Me;Eingang;1.200',
  ],
  [
    'a wallet’s headings',
    'INITIAL_BALANCE;CREDITS;DEBITS\n20,00;1.200,00;-12,50\n\nRELEASE_DATE;TRANSACTION_TYPE;REFERENCE_ID;TRANSACTION_NET_AMOUNT;PARTIAL_BALANCE\n14-03-2026;Shop;16145;-12,50;7,50\n15-03-2026;Pay;16146;1.200,00;1.207,50',
  ],
  [
    'wide digits and powers of ten',
    'Date,Payee,Debit,Credit\n2026-03-14,Shop\0,１２.５０,\n2026-03-15,Pay,,1.2E+03',
  ],
  [
    'a trailing minus',
    "Datum;Text;Betrag;Saldo\n14.03.2026;Shop;12.50-;1\n15.03.2026;Pay;1'200.00;2",
  ],
  ['a spreadsheet’s day numbers', 'Date,Payee,Debit,Credit\n46095,Shop,12.5,\n46096,Pay,,1200'],
  [
    'no header but a running balance',
    '14/03/2026,Shop,,12.50,7.50\n15/03/2026,Pay,1200.00,,1207.50',
  ],
  [
    'unknown headings and a running balance',
    'Päivä;Selite;Jäljellä;Määrä\n14.3.2026;Shop;7,50;-12,50\n15.3.2026;Pay;1 207,50;1 200,00',
  ],
])('a statement with %s is read without a question', async (_, text) => {
  expect(await read(text)).toEqual({ rows: USUAL, asked: [], skipped: [] });
});

test('a column with "-2.000" and "-15,50" is -2000.00 and -15.50', async () => {
  const { rows, asked } = await read('Fecha;Importe\n14/03/2026;-2.000\n15/03/2026;-15,50');
  expect([rows, asked]).toEqual([['2026-03-14 -2000', '2026-03-15 -15.5'], []]);
});

test.each([
  ['date-order', 'Date,Amount\n01/02/2026,-5', 'mdy', '2026-02-01 -5', '2026-01-02 -5'],
  ['date-order', 'Date,Amount\n26/03/14,-5\n26/03/15,-5', 'dmy', '2026-03-14 -5', '2014-03-26 -5'],
  ['decimal-mark', 'Date;Amount\n2026-03-14;-2.125', '.', '2026-03-14 -2125', '2026-03-14 -2.125'],
  ['sign', 'Date,Amount\n2026-03-14,5', 'asWritten', '2026-03-14 -5', '2026-03-14 5'],
  [
    'sign',
    'Date,Type,Amount\n2026-03-14,Credit,5',
    'asWritten',
    '2026-03-14 -5 Credit',
    '2026-03-14 5 Credit',
  ],
  [
    'columns',
    '2026-03-14,-5.00,-9.00',
    { date: 0, amount: 2, moneyOut: null, moneyIn: null, note: null },
    '2026-03-14 -5',
    '2026-03-14 -9',
  ],
])('%s is asked, and the answer is followed', async (topic, text, answer, guessed, answered) => {
  const first = await read(text);
  expect([first.asked, first.rows[0]]).toEqual([[topic], guessed]);
  expect((await read(text, { answers: { [topic]: answer } })).rows[0]).toBe(answered);
});

test('a running balance gives unsigned amounts their direction', async () => {
  const text =
    'Date,Amount,Balance\n2026-03-16,7.50,180.00\n2026-03-15,100.00,187.50\n2026-03-14,12.50,87.50';
  expect(await read(text)).toEqual({
    rows: ['2026-03-16 -7.5', '2026-03-15 100'],
    asked: [],
    skipped: ['noDirection'],
  });
});

test('an amount cut by its unquoted comma is never read without its cents', async () => {
  expect(await read('Date,Amount\n2026-03-16,-3,50')).toMatchObject({
    rows: [],
    skipped: ['otherColumns'],
  });
});

test('an answer never overrules what the file shows', async () => {
  const { rows } = await read('Date,Amount\n01/02/2026,-5\n13/02/2026,-5', {
    answers: { 'date-order': 'mdy' },
  });
  expect(rows[0]).toBe('2026-02-01 -5');
});

test('every row that is left out has its reason', async () => {
  const lines = [
    'Date,Payee,Amount,Status',
    '2026-03-14,A,-1,',
    '2026-03-14,B,-1,Pending',
    '2026-03-14,C,-1,Declined',
    '2026-02-30,D,-1,',
    '2026-03-14,E,twelve,',
    '2026-03-14,F,0.00,',
    '2026-03-14,G,-1,50,x',
    ',Total,-9,',
  ];
  expect((await read(lines.join('\n'))).skipped.sort()).toEqual([
    'badAmount',
    'noDate',
    'notBooked',
    'otherColumns',
    'pending',
    'summary',
    'zero',
  ]);
});

test('any statement reads the same however it is saved', async () => {
  const entry = fc.tuple(
    fc.integer({ min: 0, max: 700 }),
    fc.integer({ min: -9e7, max: 9e7 }).filter(Boolean),
    fc.constantFrom('Café "Peña"', 'a;b', 'x, y', 'Rent'),
  );
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
    date: fc.constantFrom('$1-$2-$3', '$3/$2/$1', '$2/$3/$1', '$3.$2.$1 10:30', '$1$2$3'),
    title: fc.constantFrom([], [['Statement'], [], ['From', '01/01/2025']]),
    encoding: fc.constantFrom('utf8', 'utf16le'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { maxLength: 12 }),
      style,
      async (entries, { delimiter, newline, locale, date, title, encoding }) => {
        const all = [[20, -1234, 'First'] as const, ...entries].map(([days, cents, note]) => ({
          day: addDays('2025-01-01', days),
          amount: cents / 100,
          note,
        }));
        const cells = all.map(({ day, amount, note }) => {
          const size = Math.abs(amount).toLocaleString(locale, { minimumFractionDigits: 2 });
          return [
            day.replace(/(.*)-(.*)-(.*)/, date),
            note,
            amount < 0 ? size : '',
            amount < 0 ? '' : size,
          ];
        });
        const text = Papa.unparse([...title, ['DATE', 'Payee', 'Debit', 'Credit'], ...cells], {
          delimiter,
          newline,
        });
        expect(await read(Buffer.from(`\ufeff${text}`, encoding))).toEqual({
          rows: all.map(({ day, amount, note }) => `${day} ${amount} ${note}`),
          asked: [],
          skipped: [],
        });
      },
    ),
    { seed: 7, numRuns: 80 },
  );
});

test('a Windows code page keeps its accents, however late they come', async () => {
  const text = `Fecha;Concepto;Importe\n${'14/03/2026;Compra en la tienda;-1,00\n'.repeat(400)}15/03/2026;Peña señor;-2,00`;
  for (const encoding of ['latin1', 'utf8'] as const) {
    expect((await read(Buffer.from(text, encoding))).rows.at(-1)).toBe('2026-03-15 -2 Peña señor');
  }
});

test.each([
  [
    'a direction in a "nota"',
    'Fecha;Descripción;Transacción;Valor Total\n14/03/2026;Shop;Nota Débito;$ 12,50\n15/03/2026;Pay;Nota Crédito;$ 1.200,00',
    [],
  ],
  [
    'daily balances among the rows',
    'Data;Lançamento;Valor;Tipo\n14/03/2026;Shop;-12,50;Saída\n14/03/2026;Saldo do dia;7,50;\n15/03/2026;Pay;1.200,00;Entrada\n31/03/2026;S A L D O;1.207,50;',
    ['summary', 'summary'],
  ],
  [
    'a fee and a reversal in Spanish',
    'Producto,Fecha de inicio,Descripción,Importe,Comisión,Estado\nActual,2026-03-14,Shop,-12.00,0.50,COMPLETADO\nActual,2026-03-14,Taxi,-1.00,0.00,REVERTIDO\nActual,2026-03-15,Pay,1200.00,0.00,COMPLETADO',
    ['notBooked'],
  ],
  [
    'amounts after fees',
    'Direction,Created on,Source fee amount,Source amount (after fees),Target name,Target amount (after fees)\nOUT,2026-03-14,0.50,12.00,Shop,13.10\nNEUTRAL,2026-03-14,0.10,5.00,Me,6.00\nIN,2026-03-15,2.00,1200.00,Pay,1200.00',
    ['noDirection'],
  ],
  [
    'a hold before its payment',
    'Date,Name,Gross,Fee,Net,Balance Impact\n03/13/2026,Shop,-12.50,0.00,-12.50,Memo\n03/14/2026,Shop,-12.50,0.00,-12.50,Debit\n03/15/2026,Pay,1210.00,-10.00,1200.00,Credit',
    ['hold'],
  ],
])('reads %s', async (_name, content, skipped) => {
  expect(await read(content)).toEqual({ rows: USUAL, asked: [], skipped });
});

test.each([
  ['as many credits as purchases', '2026-03-14,Shop,18.20,18.20\n2026-03-15,Shop,-8.00,10.20'],
  ['more', '2026-03-14,Shop,18.20,\n2026-03-15,Shop,-8.00,\n2026-03-16,Hotel,-5.00,'],
  [
    'only payments and refunds as credits',
    '2026-03-14,Shop,9.00,\n2026-03-15,Refund,-8.00,\n2026-03-16,Thank you,-5.00,\n2026-03-17,Refund,-1.00,',
  ],
])('a short card statement with %s is asked about', async (_name, rows) => {
  expect((await read(`Date,Description,Amount,Balance\n${rows}`)).asked).toEqual(['sign']);
});

test('a zero that a spreadsheet wrote with an exponent keeps its row', async () => {
  const content = 'Product,Date,Description,Amount,Fee\nCurrent,2026-03-14,Plan,0E-02,7.99';
  expect((await read(content)).rows).toEqual(['2026-03-14 -7.99 Plan']);
});

test('amounts written from floating point lose their noise', async () => {
  const content =
    'Date,Payee,Amount\n2026-03-14,Shop,-12.499999999999998\n2026-03-15,Pay,1200.0000000000002';
  expect((await read(content)).rows).toEqual(USUAL);
});
