import { expect, test } from 'vitest';

import type { CaptureContext } from './entries';
import { parseLine } from './parse-line';

const CONTEXT: CaptureContext = {
  today: '2027-01-06',
  language: 'es',
  region: 'MX',
  marks: { decimal: '.', group: ',' },
  baseCurrency: 'MXN',
  habits: [],
  tasks: [],
  projects: [],
  accounts: [
    { id: 'cash', name: 'Efectivo', kind: 'cash' },
    { id: 'bank', name: 'BBVA nómina', kind: 'bank' },
    { id: 'nu', name: 'Nu crédito', kind: 'card' },
    { id: 'amazon', name: 'Amazon Sapphire', kind: 'card' },
  ],
  categories: [],
  recall: () => null,
};

test.each([
  ['uber 145 con Nu', { accountId: 'nu', note: 'uber' }],
  ['uber 145 nu', { accountId: 'nu', note: 'uber' }],
  ['uber 145 con la tarjeta Nu', { accountId: 'nu', note: 'uber' }],
  ['lunch 14 on my sapphire', { accountId: 'amazon', note: 'lunch' }],
  ['lunch 14 with amazon', { accountId: 'amazon', note: 'lunch' }],
  ['spent 14 on amazon', { accountId: null, note: 'amazon' }],
  ['me depositaron la quincena 11,380', { kind: 'income', accountId: 'bank' }],
  ['le mandé 1000 a mi mamá por transferencia', { kind: 'expense', accountId: 'bank' }],
  ['renta 7500 por transferencia', { kind: 'expense', accountId: 'bank', note: 'renta' }],
  ['paid the plumber 90 by bank transfer', { kind: 'expense', accountId: 'bank' }],
  ['paid a 300 deposit', { accountId: null, accountSort: null }],
  ['llené el depósito por 900', { accountId: null, accountSort: null }],
  ['tacos 80 cash', { accountId: 'cash' }],
  ['tacos 80 card', { accountId: null, accountChoices: ['nu', 'amazon'], accountSort: 'card' }],
  ['tacos 80', { accountId: null, accountChoices: [], accountSort: null }],
  ['pagué la Nu 3000', { kind: 'transfer', accountId: 'bank', toAccountId: 'nu' }],
])('"%s" says only what its words say of the account', (text, entry) => {
  expect(parseLine(text, CONTEXT).entries).toMatchObject([entry]);
});

test('a sort of account that the user lacks is still reported', () => {
  const context = { ...CONTEXT, accounts: CONTEXT.accounts.slice(0, 1) };
  expect(parseLine('tacos 80 con tarjeta', context).entries).toMatchObject([
    { accountId: null, accountSort: 'card', note: 'tacos' },
  ]);
});

test.each([
  ['car loan 200', { kind: 'transfer', toAccountId: 'car' }],
  ['paid 200 on the car loan', { kind: 'transfer', toAccountId: 'car' }],
  ['loan payment 200', { kind: 'transfer', toAccountId: 'car' }],
  ['pagué la hipoteca 900', { kind: 'transfer', toAccountId: 'home' }],
  ['hipoteca 900', { kind: 'transfer', toAccountId: 'home' }],
  ['student loan 300', { kind: 'expense', accountId: null }],
  ['car loan balance 9000', { kind: 'balance', accountId: 'car' }],
])('a loan that is named is paid, and never paid with: %s', (line, entry) => {
  const loans = [
    { id: 'car', name: 'Car loan', kind: 'debt' },
    { id: 'home', name: 'Hipoteca', kind: 'debt' },
  ];
  const context = { ...CONTEXT, accounts: [...CONTEXT.accounts, ...loans] };
  expect(parseLine(line, context).entries).toMatchObject([entry]);
});
