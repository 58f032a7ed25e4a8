import { expect, test } from 'vitest';

import { differenceFrom } from './comparison';
import { emptySet } from './sets';

const lift = (weight, reps, kind = 'normal') => ({ ...emptySet('kg'), weight, reps, kind });
const run = (distance, seconds) => ({ ...emptySet('kg'), distance, seconds });

test.each([
  [
    'more weight',
    'weight',
    [lift(60, 5)],
    [lift(62.5, 4)],
    { metric: 'weight', by: 2.5, isBetter: true },
  ],
  [
    'fewer reps',
    'weight',
    [lift(60, 5)],
    [lift(60, 4)],
    { metric: 'reps', by: -1, isBetter: false },
  ],
  ['a warm-up more', 'weight', [lift(60, 5)], [lift(70, 8, 'warmup'), lift(60, 5)], null],
  [
    'less help',
    'assisted',
    [lift(30, 8)],
    [lift(25, 8)],
    { metric: 'weight', by: -5, isBetter: true },
  ],
  [
    'a slower 5 km',
    'distance',
    [run(5, 1680)],
    [run(5, 1860)],
    { metric: 'speed', by: 36, isBetter: false },
  ],
  ['an untimed 5 km', 'distance', [run(5, 1680)], [run(5, null)], null],
])('%s is told as it is against last time', (_title, measure, last, sets, expected) => {
  expect(differenceFrom(last, sets, { id: 'any', measure }, 'kg')).toEqual(expected);
});

test('a faster ride is told in km/h and a faster swim by the 100 m, both as better', () => {
  const told = (id, last, now) => differenceFrom([last], [now], { id, measure: 'distance' }, 'kg');
  expect(told('cycling', run(40, 5400), run(40, 4800))).toMatchObject({ by: 3.3, isBetter: true });
  expect(told('swimming', run(1, 1320), run(1, 1200))).toMatchObject({ by: -12, isBetter: true });
});
