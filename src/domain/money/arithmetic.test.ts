import { expect, it } from 'vitest';

import { BACKSPACE, evaluateAmount, pressKey } from './arithmetic';

const POINT = { decimal: '.', group: ',' } as const;

it.each([
  ['12.50+3×2', 1850],
  ['10÷3×3', 1000],
  ['0.05÷2', 3],
  ['100×1.085', 10_850],
  ['1,5+2+', 350],
  ['0.30−0.10−0.20', 'notPositive'],
  ['−5', 'notPositive'],
  ['1.234+1', 'tooManyDecimals'],
  ['5÷0', 'notANumber'],
  ['5××2', 'notANumber'],
  ['999999999×999999999', 'tooLarge'],
  ['', 'required'],
])('works out %s', (text, expected) => {
  const result = evaluateAmount(text, 'USD', POINT);
  expect(result.ok ? result.value : result.problem.code).toBe(expected);
});

it('keeps what the keys type well formed', () => {
  const keys = ['+', '0', '0', '7', '.', '.', '5', '+', '×', '.', '2', '9', BACKSPACE];
  expect(keys.reduce(pressKey, '')).toBe('7.5×0.2');
});
