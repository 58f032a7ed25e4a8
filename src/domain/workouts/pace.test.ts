import { expect, test } from 'vitest';

import { bestTimes, scoreOf } from './bests';
import { paceStyleOf, shownPace } from './pace';
import { emptySet } from './sets';

test.each([
  ['running', 5, 1680, 'kg', '336 /km'],
  ['running', 5, 1680, 'lb', '541 /mi'],
  ['cycling', 40, 5400, 'kg', '26.7 km/h'],
  ['cycling', 40, 5400, 'lb', '16.6 mph'],
  ['swimming', 1.5, 1980, 'kg', '132 /100 m'],
  ['swimming', 1.5, 1980, 'lb', '121 /100 yd'],
  ['rowing-machine', 2, 480, 'lb', '120 /500 m'],
])(
  '%s for %s km in %s s, in %s, has the pace of its sport',
  (id, distance, seconds, unit, pace) => {
    const style = paceStyleOf(id, unit);
    const speed = scoreOf({ ...emptySet('kg'), distance, seconds }, 'speed', unit);
    expect(`${shownPace(speed, style)} ${style.label}`).toBe(pace);
  },
);

test.each(['kg', 'lb'])('one half marathon has its best time among daily loops, in %s', (unit) => {
  const loops = [3, 4, 6, 7, 8, 9, 12];
  const runs = [21.1, ...loops, ...loops].map((distance) => ({
    ...emptySet('kg'),
    distance,
    seconds: distance * 330,
  }));
  expect(bestTimes(runs, unit).map(({ distance }) => distance)).toEqual([6, 7, 8, 9, 12, 21.1]);
});
