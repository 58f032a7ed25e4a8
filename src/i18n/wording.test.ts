import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_AMOUNT, parseAmount } from '@/domain/money/amount';

import { wordingFor } from './wording';

const formats = (locale, hour12?) => wordingFor(...locale.split('-'), hour12).format;
const plain = (text) => text.replace(/\s/g, ' ');

test.each([
  ['en-US', 123_450, 'USD', '$1,234.50'],
  ['es-MX', 123_450, 'MXN', '$1,234.50'],
  ['es-ES', 1_234_550, 'EUR', '12.345,50 €'],
  ['es-AR', 123_450, 'ARS', '$ 1.234,50'],
  ['es-CO', 123_450, 'COP', '$ 1.234,50'],
  ['en-US', 1250, 'JPY', '¥1,250'],
  ['en-US', 1250, 'KWD', 'KWD 1.250'],
  ['en-US', -1250, 'EUR', '−€12.50'],
  ['en-US', -0, 'EUR', '€0.00'],
  ['en-US', MAX_AMOUNT, 'USD', '$99,999,999,999.99'],
])('%s writes %d %s as %s', (locale, amount, currency, expected) => {
  expect(plain(formats(locale).money(amount, currency))).toBe(expected);
});

test('signs go only on amounts that show as more than zero', () => {
  const format = formats('en-US');
  expect(format.money(240_000, 'EUR', { signed: true })).toBe('+€2,400.00');
  expect(format.money(0, 'EUR', { signed: true })).toBe('€0.00');
  expect(format.money(-49, 'EUR', { whole: true })).toBe('€0');
  expect(format.money(-250, 'EUR', { whole: true })).toBe('−€3');
  expect(format.number(-0.001)).toBe('0');
  expect(format.percent(-0.001)).toBe('0%');
});

test.each([
  ['en-US', '.', ','],
  ['es-MX', '.', ','],
  ['es-ES', ',', '.'],
  ['es-AR', ',', '.'],
  ['en-IN', '.', ','],
])('%s has the decimal mark %s', (locale, decimal, group) => {
  expect(formats(locale).marks).toEqual({ decimal, group });
});

test('an amount put in a field reads back as the same amount', () => {
  const regions = ['en-US', 'es-MX', 'es-ES', 'es-AR', 'es-CR', 'en-CH'].map((locale) =>
    formats(locale),
  );
  const amounts = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
  fc.assert(
    fc.property(
      fc.constantFrom(...regions),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      amounts,
      (format, currency, amount) => {
        const rules = { allowZero: true, allowNegative: true };
        expect(
          parseAmount(format.amountInput(amount, currency), currency, format.marks, rules),
        ).toEqual({ ok: true, value: amount });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('days are named by language and region', () => {
  const today = '2027-01-06';
  expect(formats('en-US').day(today, 'long')).toBe('Wednesday, January 6');
  expect(formats('es-MX').day(today, 'long')).toBe('miércoles, 6 de enero');
  expect(
    ['2027-01-05', today, '2027-01-07', '2027-01-08', '2026-12-30'].map((day) =>
      formats('en-US').relativeDay(day, today),
    ),
  ).toEqual(['Yesterday', 'Today', 'Tomorrow', 'Fri, Jan 8', 'Dec 30, 2026']);
  expect([1, 7].map((weekday) => formats('es-ES').weekday(weekday))).toEqual(['lunes', 'domingo']);
});

test('times follow the region unless the device has chosen a clock', () => {
  expect(plain(formats('en-US').time('16:05'))).toBe('4:05 PM');
  expect(formats('es-ES').time('16:05')).toBe('16:05');
  expect(formats('en-US', false).time('00:05')).toBe('00:05');
});

test('durations and repeats read as words', () => {
  const format = formats('en-US');
  expect([45, 60, 65, 119.7].map(format.duration)).toEqual(['45 min', '1 h', '1 h 5 min', '2 h']);
  expect([72, 3723, -1].map(format.clock)).toEqual(['1:12', '1:02:03', '0:00']);
  expect(format.repeat({ unit: 'week', interval: 2, weekdays: [4, 1] })).toBe(
    'Every 2 weeks on Mon, Thu',
  );
  expect(formats('es-ES').repeat({ unit: 'month', interval: 1 })).toBe('Cada mes');
});

test('a repeat is worded whole in both languages', () => {
  const monthly = { unit: 'month', interval: 1 };
  const repeats = [
    { ...monthly, monthDays: [22, 31], weekend: 'before', times: 6 },
    { ...monthly, monthDays: [31], weekend: 'before' },
    { ...monthly, nthWeekday: { nth: 3, weekday: 5 } },
  ];
  expect(repeats.map(wordingFor('en', 'US').format.repeat)).toEqual([
    'Every month on the 22nd and the last day, before a weekend, 6 times',
    'Every month on the last working day',
    'Every month on the third Friday',
  ]);
  expect(repeats.map(wordingFor('es', 'MX').format.repeat)).toEqual([
    'Cada mes: el 22 y el último día, antes del fin de semana, 6 veces',
    'Cada mes: el último día hábil',
    'Cada mes: el tercer viernes',
  ]);
});
