import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isDay } from '../calendar/days';
import { parseAmount } from '../money/amount';
import { guessCategory } from './categories';
import type { CaptureContext } from './entries';
import { parseLine } from './parse-line';
import { phrasesOf } from './phrases';
import { previewOf } from './preview';
import { readTaskLine } from './task-line';
import { EN_CUES } from './words/en-cues';
import { EN_QUANTITIES } from './words/en-quantities';
import { ES_CUES } from './words/es-cues';
import { ES_QUANTITIES } from './words/es-quantities';

const CONTEXT: CaptureContext = {
  today: '2027-01-06',
  language: 'en',
  region: 'US',
  marks: { decimal: '.', group: ',' },
  baseCurrency: 'USD',
  habits: [{ id: 'read', name: 'Read', unit: 'pages' }],
  tasks: [{ id: 'tax', name: 'File the taxes' }],
  projects: [{ id: 'home', name: 'Home' }],
  accounts: [
    { id: 'cash', name: 'Cash' },
    { id: 'wise', name: 'Wise', currency: 'EUR' },
  ],
  categories: [{ id: 'pets', name: 'Pets', kind: 'expense' }],
  recall: (text) => (text.toLowerCase() === 'coffee' ? 'treats' : null),
};
const first = (text: string, context: Partial<CaptureContext> = {}) =>
  parseLine(text, { ...CONTEXT, ...context }).entries[0];

const EN =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const EN_TENS = '. . twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ES =
  `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve
  veinte veintiuno veintidós veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`.split(
    /\s+/,
  );
const ES_TENS = '. . . treinta cuarenta cincuenta sesenta setenta ochenta noventa'.split(' ');
const ES_HUNDREDS =
  '. ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos novecientos'.split(
    ' ',
  );

function english(value: number): string {
  const [size, name] =
    (
      [
        [1e6, 'million'],
        [1e3, 'thousand'],
        [100, 'hundred'],
      ] as const
    ).find(([scale]) => value >= scale) ?? [];
  if (size) {
    const rest = value % size;
    return `${english(Math.floor(value / size))} ${name}${rest ? `${rest < 100 ? ' and' : ''} ${english(rest)}` : ''}`;
  }
  return EN[value] ?? `${EN_TENS[Math.floor(value / 10)]}${value % 10 ? `-${EN[value % 10]}` : ''}`;
}

function spanish(value: number): string {
  const rest = (size: number, joiner = '') =>
    value % size ? ` ${joiner}${spanish(value % size)}` : '';
  const times = (size: number) => spanish(Math.floor(value / size)).replace(/uno$/, 'un');
  if (value >= 1e6) {
    return `${times(1e6)} ${value < 2e6 ? 'millón' : 'millones'}${rest(1e6)}`;
  }
  if (value >= 1000) {
    return `${value < 2000 ? '' : `${times(1000)} `}mil${rest(1000)}`;
  }
  if (value >= 100) {
    return value === 100 ? 'cien' : `${ES_HUNDREDS[Math.floor(value / 100)]}${rest(100)}`;
  }
  return ES[value] ?? `${ES_TENS[Math.floor(value / 10)]}${rest(10, 'y ')}`;
}

test('any amount spelled out in either language parses back', () => {
  const whole = fc.oneof(
    fc.integer({ min: 1, max: 2000 }),
    fc.integer({ min: 1, max: 999_999_999 }),
  );
  const property = fc.property(whole, fc.integer({ min: 0, max: 99 }), (units, cents) => {
    for (const text of [
      `spent ${english(units)} dollars${cents ? ` and ${english(cents)} cents` : ''} on lunch`,
      `gasté ${spanish(units)}${cents ? ` con ${spanish(cents)}` : ''} en comida`,
    ]) {
      const { entries } = parseLine(text, CONTEXT);
      const amounts = entries.map(
        (entry) => 'amount' in entry && parseAmount(entry.amount, 'USD', CONTEXT.marks),
      );
      expect(amounts, text).toEqual([{ ok: true, value: units * 100 + cents }]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('no text makes the parser throw, or give a day or a mark that cannot be', () => {
  const lists = [EN_CUES, ES_CUES, EN_QUANTITIES, ES_QUANTITIES].flatMap((words) =>
    Object.values(words),
  );
  const phrases = (list: string | object) =>
    phrasesOf(typeof list === 'string' ? list : Object.values(list).join()).map((words) =>
      words.join(' '),
    );
  const word = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.oneof(...lists.map((list) => fc.constantFrom('', ...phrases(list)))),
    },
    { weight: 2, arbitrary: fc.oneof(fc.nat(40), fc.nat(), fc.double()).map(String) },
    fc.constantFrom(
      'coffee',
      'read',
      'taxes',
      'cash',
      '$',
      ',',
      '#home',
      '31/2',
      '99:99',
      'constructor',
      '__proto__',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const property = fc.property(fc.array(word, { maxLength: 14 }), (words) => {
    const text = words.join(' ');
    const { entries, marks } = parseLine(text, CONTEXT);
    const days = [...entries, readTaskLine(text, CONTEXT)].map((entry) =>
      'day' in entry ? entry.day : 'dueDay' in entry && entry.dueDay,
    );
    expect(days.every((day) => !day || isDay(day))).toBe(true);
    expect(marks.every(({ start, end }) => start < end && end <= text.length)).toBe(true);
  });
  fc.assert(property, { seed: 2, numRuns: 1000 });
});

test('a line of 500 characters is read, and a longer one is refused', () => {
  expect(parseLine('taxi 12, '.repeat(55).padEnd(500), CONTEXT).entries).toHaveLength(55);
  expect(parseLine('taxi 12'.padEnd(501), CONTEXT)).toMatchObject({ tooLong: 500, entries: [] });
});

test('"$" and "pesos" follow the base currency, then the region', () => {
  expect(first('taxi $5', { baseCurrency: 'CAD' })).toMatchObject({ currency: 'CAD' });
  expect(first('taxi $5', { baseCurrency: 'EUR', region: 'MX' })).toMatchObject({
    currency: 'MXN',
  });
  expect(first('taxi $5', { baseCurrency: 'EUR', region: 'ES' })).toMatchObject({
    currency: 'USD',
  });
  expect(first('taxi 5 pesos', { baseCurrency: 'ARS', region: 'CL' })).toMatchObject({
    currency: 'ARS',
  });
  expect(first('taxi 5 pesos', { region: 'CL' })).toMatchObject({ currency: 'CLP' });
  expect(first('taxi 5 pesos')).toMatchObject({
    currency: null,
    currencyChoices: expect.arrayContaining(['MXN', 'COP']),
  });
  expect(first('taxi 5 with Wise')).toMatchObject({ currency: 'EUR', accountId: 'wise' });
});

test('"12.000" is left for the amount field to question, never read as 12', () => {
  expect(first('rent 12.000')).toMatchObject({ amount: '12.000' });
});

test("the user's earlier choices and own categories come before the vocabulary", () => {
  expect(first('spent 4 on a coffee')).toMatchObject({ categoryId: 'treats' });
  expect(first('30 for pet toys')).toMatchObject({ categoryId: 'pets' });
});

test("a quantity counts only in the habit's own unit", () => {
  expect(first('read 20 pages')).toMatchObject({ quantity: 20 });
  expect(first('read for 20 minutes')).toMatchObject({ quantity: null });
});

test("a quantity is put in the habit's unit, and none at all is no tick", () => {
  const habits = [
    { id: 'water', name: 'Drink water', unit: 'glasses' },
    { id: 'agua', name: 'Beber agua', unit: 'litros' },
    { id: 'run', name: 'Run', unit: 'km' },
  ];
  const quantity = (text: string, id: string) =>
    parseLine(text, {
      ...CONTEXT,
      habits: habits.filter((habit) => habit.id === id),
    }).entries.flatMap((entry) => (entry.kind === 'habit' ? [entry.quantity] : []));
  expect(quantity('drank a bottle of water', 'water')).toEqual([2]);
  expect(quantity('me tomé un vaso de agua', 'agua')).toEqual([0.25]);
  expect(quantity('ran 5k in 28 min', 'run')).toEqual([5]);
  expect(quantity('drank 0 glasses of water', 'water')).toEqual([]);
});

test('a word or a figure put anywhere in a line is kept or shown as left out', () => {
  const context = { ...CONTEXT, goals: [{ id: 'trip', name: 'Trip' }] };
  const lines = [
    'spent 20 on lunch yesterday with Wise',
    'netflix 15.99 every month until June',
    'ayer gasté 45 en tacos y leí',
    'read 20 pages and filed the taxes',
    'please add a new task call Bo on Friday #home p1',
    'bench 135x8 , 155x6 and ran 5k in 28 minutes',
    'put 50 toward my trip goal',
    'cash balance is 80',
    'new habit floss daily',
  ];
  for (const words of lines.map((line) => line.split(' '))) {
    for (const stray of ['zorblat', '77 degrees']) {
      for (let at = 0; at <= words.length; at++) {
        const text = words.toSpliced(at, 0, stray).join(' ');
        const { entries, skipped } = parseLine(text, context);
        expect(
          entries.length === 0 || JSON.stringify([entries, skipped]).includes(stray),
          text,
        ).toBe(true);
      }
    }
  }
});

test('a habit may have a denial or a sport in its name', () => {
  const habits = ['No sugar', 'Yoga'].map((name) => ({ id: name, name }));
  const kinds = (text: string) =>
    parseLine(text, { ...CONTEXT, habits }).entries.map(({ kind }) => kind);
  expect(kinds('no sugar today')).toEqual(['habit']);
  expect(kinds("didn't do my no sugar")).toEqual([]);
  expect(kinds('no yoga today')).toEqual([]);
  expect(kinds('did my yoga')).toEqual(['habit']);
  expect(kinds('did yoga for 20 minutes')).toEqual(['workout', 'habit']);
});

test('the understood words are marked, and a part that gave nothing is reported', () => {
  const text = 'Spent 20 on lunch and did my juggling';
  const { marks, skipped } = parseLine(text, CONTEXT);
  expect(marks.map(({ start, end }) => text.slice(start, end))).toEqual(['20', 'lunch']);
  expect(skipped).toEqual(['did my juggling']);
});

test('a line known to be a task keeps its wording', () => {
  expect(readTaskLine('Fix the tap (kitchen) friday 5pm #home', CONTEXT)).toMatchObject({
    title: 'Fix the tap (kitchen)',
    dueDay: '2027-01-08',
    dueTime: '17:00',
    projectId: 'home',
  });
  expect(readTaskLine('🎂 Order a cake tomorrow', CONTEXT)).toMatchObject({
    title: '🎂 Order a cake',
  });
  expect(readTaskLine('Weekly report?', CONTEXT)).toMatchObject({
    title: 'Weekly report?',
    repeat: null,
  });
  expect(readTaskLine('Tomorrow', CONTEXT)).toMatchObject({ title: 'Tomorrow', dueDay: null });
});

test("a bank's description gets its merchant's category, or none", () => {
  expect(guessCategory('INGRESO NOMINA', 'income', 'es')).toBe('salary');
  expect(guessCategory('UBER *EATS 8841 HELP.UBER.COM', 'expense', 'en')).toBe('food');
  expect(guessCategory('COMPRA TARJ. MERCADONA AV. DEL CINE', 'expense', 'es')).toBe('groceries');
  expect(guessCategory('ACME LTD PAYROLL', 'income', 'en')).toBe('salary');
  expect(guessCategory('TRANSFER 4411 J SMITH', 'expense', 'en')).toBeNull();
});

test('"in 2 hours" counts from the time of day, past midnight too', () => {
  const [task] = parseLine('remind me in 2 hours to call Bo', {
    ...CONTEXT,
    time: '22:45',
  }).entries;
  expect(task).toMatchObject({ title: 'call Bo', dueDay: '2027-01-07', dueTime: '00:45' });
});

test('a transfer never takes its own destination as the unsaid source', () => {
  const context = { ...CONTEXT, accounts: [{ id: 'cash', name: 'Cash' }] };
  const accounts = [{ id: 'cash', kind: 'cash', currency: 'USD', archived: false } as const];
  const { entries } = parseLine('withdrew 50', context);
  const [item] = previewOf(entries, [], context, {
    accounts,
    lessons: [],
    payees: [],
    rules: [],
    categories: [],
  });
  expect(item?.entry).toMatchObject({ accountId: null, guess: null, toAccountId: 'cash' });
});

test('a list as long as a line can be loses none of its entries', () => {
  const text = 'paid 4 for milk, eggs and bread, '.repeat(15);
  expect(parseLine(text, CONTEXT).entries).toHaveLength(15);
});

test('a count of weeks beyond any calendar is no date', () => {
  const task = readTaskLine('Go 99999999 weeks on friday', CONTEXT);
  expect(task).toMatchObject({ title: 'Go 99999999 weeks', dueDay: '2027-01-08' });
});
