import { expect, test } from 'vitest';

import { isFarFrom, parseRate } from './typed-rate';

const SPAIN = { decimal: ',', group: '.' };
const US = { decimal: '.', group: ',' };

test.each([
  ['1.575', SPAIN, 1.5, 1.575],
  ['1,575', SPAIN, 1.5, 1.575],
  ['1.575', SPAIN, undefined, 1.575],
  ['1.575', SPAIN, 1600, 1575],
  ['1,575', US, 1600, 1575],
  ['1,575', US, 1.5, 1.575],
  ['1.575,5', SPAIN, 1.5, 1575.5],
  ['0.880', SPAIN, 900, 0.88],
])('the rate %s, typed with %j where %s is known, is %d', (text, marks, known, value) => {
  expect(parseRate(text, marks, known)).toEqual({ ok: true, value });
});

test('a rate must be a number above zero', () => {
  expect(['', 'x', '0', '-1'].map((text) => parseRate(text, US, 1).problem.code)).toEqual([
    'required',
    'notANumber',
    'notPositive',
    'notPositive',
  ]);
});

test('a rate is questioned beyond 25% of the known one', () => {
  expect([1.25, 0.75, 1.26, 0.74].map((typed) => isFarFrom(1, typed))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});
