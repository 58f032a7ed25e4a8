import { describe, expect, test } from 'vitest';

import type { Setting } from '../entries';
import { Line } from '../line';
import { readLedDate } from './read-date';
import { DATE_RULES } from './rules';

const SETTING: Setting = {
  today: '2027-01-06',
  language: 'en',
  region: 'US',
  marks: { decimal: '.', group: ',' },
};

describe.each(DATE_RULES)('$name', ({ examples }) => {
  test.each(Object.entries(examples))('"%s" is %s', (text, day) => {
    const line = new Line(text, SETTING);
    expect(readLedDate(line, 0)).toMatchObject({ value: { future: day }, end: line.words.length });
  });
});

test.each([
  ['PR', '2027-03-01'],
  ['MX', '2028-01-03'],
])('in %s, 3/1 is %s, as it is in an imported file', (region, day) => {
  expect(readLedDate(new Line('3/1', { ...SETTING, region }), 0)?.value.future).toBe(day);
});
