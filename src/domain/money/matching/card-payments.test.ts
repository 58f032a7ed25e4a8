import { expect, test } from 'vitest';

import { cardPaidBy } from './card-payments';

const cardsOf = (names) => names.map((name) => ({ id: name, name }));
const CARDS = cardsOf(['Chase Sapphire', 'Amazon Card', 'Visa Oro']);

test.each([
  ['PAYMENT TO CHASE CARD ENDING IN 1234', 'Chase Sapphire'],
  ['CHASE CREDIT CRD AUTOPAY PPD ID: 4760039224', 'Chase Sapphire'],
  ['PAYMENT TO SAPPHIRE', 'Chase Sapphire'],
  ['AMAZON CARD PAYMENT', 'Amazon Card'],
  ['Pago tarjeta de crédito Visa Oro', 'Visa Oro'],
  ['CARD PAYMENT TO AMAZON', undefined],
  ['VISA PAYMENT TO TESCO', undefined],
  ['PAGO TARJETA MERCADONA', undefined],
  ['PAYMENT TO J SMITH', undefined],
  ['ONLINE PAYMENT', undefined],
  ['CREDIT CARD PAYMENT', undefined],
])('of three cards, “%s” pays %s', (note, name) => {
  expect(cardPaidBy(note, CARDS, false)?.id).toBe(name);
});

test('a shop is not its card, and an only card need not be named', () => {
  expect(cardPaidBy('PAYMENT TO AMAZON', CARDS, true)).toBeUndefined();
  expect(cardPaidBy('CREDIT CARD PAYMENT', cardsOf(['Nu']), false)?.id).toBe('Nu');
  expect(cardPaidBy('CARD PAYMENT 4821', cardsOf(['Nu']), false)).toBeUndefined();
  expect(cardPaidBy('VISA PAYMENT', cardsOf(['Nu']), false)).toBeUndefined();
});
