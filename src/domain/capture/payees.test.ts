import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_NAME_LENGTH } from '../validation';
import { payeeIn, payeeSaid } from './payees';

test.each([
  ['COMPRA TARJ. 5540XXXXXXXX1234 MERCADONA AV. DEL CINE', 'Mercadona'],
  ['PAGO MOVIL EN BAR LA ESQUINA, MADRID ES, TARJ. :*123456', 'Bar la Esquina'],
  ['BIZUM A FAVOR DE ANA GARCIA CONCEPTO: cena', 'Ana Garcia'],
  ['TRANSFERENCIA DE ACME S.L., CONCEPTO NOMINA', 'Acme'],
  ['SQ *BLUE BOTTLE COFFEE Oakland CA', 'Blue Bottle Coffee'],
  ['PAYPAL *SPOTIFY 35314369001', 'Spotify'],
  ['AMZN Mktp US*2K4AB12', 'Amazon'],
  ['PURCHASE AUTHORIZED ON 01/05 JOES DINER PORTLAND OR S3845', 'Joes Diner'],
  ['DEBIT PURCHASE · 15/04/26 UBER *EATS HELP.UBER.COM', 'Uber Eats'],
  ['ROYAL LONDON INSURANCE 01222 GBR', 'Royal London Insurance'],
  ['Panadería Sol · bread', 'Panadería Sol'],
  ['CASH WITHDRAWAL ATM · HIGH ST BRANCH', null],
  ['PAYMENT RECEIVED - THANK YOU', null],
  ['Transfer to Savings', null],
  ['constructor', 'Constructor'],
])('a bank’s "%s" names %s', (description, name) => {
  expect(payeeIn(description)).toBe(name);
});

test.each([
  ['Coffee at starbucks', 'Starbucks'],
  ["Dinner at Joe's Diner with Sam", "Joe's Diner"],
  ['Cena en Casa de Pepe con Ana', 'Casa de Pepe'],
  ['Ana', 'Ana'],
  ['Gift for Ana', undefined],
  ['Lunch at work', undefined],
  ['Cena en Madrid', undefined],
  ['A new target for the garden', undefined],
])('a typed "%s" names %s', (note, name) => {
  expect(payeeSaid(note, (key) => key === 'ana')?.name).toBe(name);
});

test('any description gives a name that fits, or none', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300 }), (text) => {
      const { length } = payeeIn(text)?.trim() ?? 'none';
      return length > 0 && length <= MAX_NAME_LENGTH;
    }),
    { seed: 1 },
  );
});
