import { expect, test } from 'vitest';

import { parsePhrase } from './phrases';
import { sampleContext } from './sample-setting';

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

// prettier-ignore
const ASKED: Record<string, [locale: string, text: string, named?: object][]> = {
  spent: [
    ['en-US', 'how much on food last month?', { category: 'food', payee: undefined, ...DECEMBER }],
    ['en-US', 'what did I spend at Amazon in 2026', { payee: 'Amazon', category: undefined, from: '2026-01-01', to: '2026-12-31' }],
    ['en-US', 'eating out expenses in the last 30 days', { category: 'food', from: '2026-12-08', to: '2027-01-06' }],
    ['en-US', 'how much have I put on the Mastercard since October', { account: 'Mastercard', from: '2026-10-01', to: '2027-01-06' }],
    ['en-US', 'how much did I spend last quarter', { payee: undefined, from: '2026-10-01', to: '2026-12-31' }],
    ['es-MX', 'cuánto gasté hace dos meses', { from: '2026-11-01', to: '2026-11-30' }],
    ['es-MX', '¿cuánto gasté en transporte en diciembre?', { category: 'transport', ...DECEMBER }],
  ],
  earned: [['en-US', 'how much did I make last month', DECEMBER], ['es-ES', 'cuánto gané el mes pasado', DECEMBER]],
  'budget-left': [['en-US', 'how much is left for groceries', { category: 'groceries' }], ['es-ES', 'cuánto me queda para comida', { category: 'food' }]],
  afford: [['en-US', 'should I buy a 500 dollar camera?', { amount: '500.00' }]],
  balance: [['en-US', 'what do I owe on my Mastercard', { account: 'Mastercard' }], ['es-MX', '¿cuánto me queda en efectivo?', { account: 'Efectivo' }]],
  owed: [['en-US', 'has Sam paid me back yet?', { person: 'Sam' }], ['es-ES', 'cuánto le presté a Marta', { person: 'Marta' }], ['en-US', 'does Sam still owe me anything?', { person: 'Sam' }], ['es-CO', 'quién me debe dinero', { person: undefined }]],
  agenda: [['en-US', "what's left for today", { from: '2027-01-06' }], ['es-ES', 'qué planes tengo el sábado', { from: '2027-01-09' }], ['en-US', "what's due tomorrow?", { from: '2027-01-07', to: '2027-01-07' }], ['es-ES', 'qué vence la próxima semana', { from: '2027-01-11', to: '2027-01-17' }]],
  streak: [['en-US', 'how many days have I flossed straight', { habit: 'Floss' }], ['en-US', 'how long is my flossing streak', { habit: 'Floss' }], ['es-MX', 'cuál es mi racha de leer', { habit: 'Leer' }]],
  best: [['en-US', 'how heavy have I squatted'], ['en-US', "what's my squat PR", { exercise: 'squat' }], ['es-ES', 'mi mejor marca en press banca', { exercise: 'press banca' }]],
};

test.each(Object.entries(ASKED))('a question of what is "%s" makes no entry', (topic, cases) => {
  for (const [locale, text, named] of cases) {
    expect
      .soft(parsePhrase(text, sampleContext(locale)), text)
      .toMatchObject([{ kind: 'question', topic, ...named }]);
  }
});

test.each([
  'how much should I spend on a ring',
  'how do I earn more points',
  'what is the world record for the mile',
  'review the budget',
])('"%s" asks nothing of the records', (text) => {
  expect(parsePhrase(text, sampleContext('en-US'))).toEqual([]);
});
