import { expect, test } from 'vitest';

import { parseLine } from '../parse-line';

const context = {
  today: '2027-01-06',
  language: 'en',
  region: 'US',
  marks: { decimal: '.', group: ',' },
  baseCurrency: 'USD',
  habits: [],
  tasks: [],
  projects: [],
  accounts: [],
  categories: [],
  recall: () => null,
};

test.each([
  ['can I afford 1500?', '1500', 'USD'],
  ['can I afford 300 for a bike', '300', 'USD'],
  ['Could we afford a €900 sofa', '900', 'EUR'],
  ['do I have enough for 2 tickets at 45.50', '45.50', 'USD'],
  ['¿me alcanza para 1500?', '1500', 'USD'],
  ['me alcanza para unos tenis de mil quinientos', '1500', 'USD'],
  ['¿Puedo permitirme un viaje de 800 euros?', '800', 'EUR'],
])('“%s” is a question, and saves nothing', (text, amount, currency) => {
  expect(parseLine(text, context)).toMatchObject({
    entries: [],
    question: { topic: 'afford', amount, currency },
  });
});

test.each(['spent 20 on lunch', 'can I afford it', 'me llega un paquete de 20'])(
  '“%s” asks about no amount',
  (text) => expect(parseLine(text, context).question).toBeNull(),
);
