import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bestTimes, newBest, recordsOf, scoreOf } from './bests';
import { extendRest, restFrom, secondsLeft } from './rest';
import { emptySet, parseSetField, type SetValues, volumeOf } from './sets';
import { liveMinutes, pairWithPrevious } from './workout';

const MARKS = { decimal: '.', group: ',' } as const;
const lift = (weight: number, reps: number, more: Partial<SetValues> = {}) => ({
  ...emptySet('kg'),
  weight,
  reps,
  ...more,
});

test('a 90 s rest has 30 s left after the screen was locked for 60 s', () => {
  const rest = restFrom(1_000_000, 90);
  expect(secondsLeft(rest, 1_060_000)).toBe(30);
  expect(secondsLeft(extendRest(rest, 15), 1_060_000)).toBe(45);
  expect(secondsLeft(rest, 2_000_000)).toBe(0);
});

test.each([
  ['72,5', 'weight', 'weight', 72.5],
  ['', 'reps', 'weight', null],
  ['-5', 'weight', 'weight', 'negative'],
  ['-5', 'reps', 'weight', 'negative'],
  ['8.5', 'reps', 'weight', 'noDecimals'],
  ['9999', 'weight', 'weight', 'outOfRange'],
  ['45', 'seconds', 'time', 45],
  ['45', 'seconds', 'distance', 2700],
  ['1:02:03', 'seconds', 'distance', 3723],
  ['1.30', 'seconds', 'time', 90],
  ['1.5', 'seconds', 'time', 'notADuration'],
] as const)('%j typed as %s of a %s exercise gives %s', (text, field, measure, expected) => {
  const parsed = parseSetField(text, field, measure, MARKS);
  expect(parsed.ok ? parsed.value : parsed.problem.code).toBe(expected);
});

test('a best is a heavier lift or a better estimate, never a warm-up, a failed lift or a first attempt', () => {
  const records = recordsOf([lift(70, 8)], 'weight');
  expect(newBest([lift(72.5, 3), lift(72.5, 4)], 'weight', records)).toEqual(lift(72.5, 4));
  expect(newBest([lift(70, 9)], 'weight', records)).toEqual(lift(70, 9));
  expect(
    newBest(
      [lift(100, 5, { kind: 'warmup' }), lift(100, 0), lift(150, 8, { weightUnit: 'lb' })],
      'weight',
      records,
    ),
  ).toBeNull();
  expect(newBest([lift(70, 8)], 'weight', recordsOf([], 'weight'))).toBeNull();
});

test('repeating earlier sets never sets a best', () => {
  const set = fc.record({
    weight: fc.nat(400),
    reps: fc.nat(20),
    weightUnit: fc.constantFrom('kg', 'lb'),
  });
  fc.assert(
    fc.property(
      fc.array(set),
      fc.constantFrom('weight', 'bodyweight', 'assisted'),
      (values, measure) => {
        const sets = values.map((value) => lift(0, 0, value));
        expect(newBest(sets, measure, recordsOf(sets, measure))).toBeNull();
      },
    ),
    { seed: 1 },
  );
});

test('volume leaves out warm-ups and assistance', () => {
  const sets = [lift(40, 10, { kind: 'warmup' }), lift(100, 10, { weightUnit: 'lb' })];
  expect(volumeOf(sets, 'weight', 'kg')).toBe(453.59);
  expect(volumeOf(sets, 'assisted', 'kg')).toBe(0);
});

test('a new warm-up does not shift the previous working sets', () => {
  expect(pairWithPrevious([lift(20, 10, { kind: 'warmup' }), lift(60, 5)], [lift(55, 5)])).toEqual([
    null,
    lift(55, 5),
  ]);
});

test('a workout left running overnight ends with its last set', () => {
  const minutes = (ticks: number[], now: number) =>
    liveMinutes(
      0,
      ticks.map((tick) => tick * 60_000),
      now * 60_000,
    );
  expect(minutes([50], 55)).toBe(55);
  expect(minutes([50], 840)).toBe(50);
  expect(minutes([20, 40, 839], 840)).toBe(40);
  expect(minutes([600, 630], 640)).toBe(40);
  expect(minutes([], 40)).toBe(40);
  expect(minutes([], 4320)).toBeNull();
});

test.each([
  ['1:05', 10, 3900],
  ['1:05', 0.4, 65],
  ['28:30', 5, 1710],
  ['2.40', 60, 9600],
  ['45:00', 50, 2700],
])('%j beside %d km is %i seconds', (text, kilometres, value) => {
  expect(parseSetField(text, 'seconds', 'distance', MARKS, kilometres)).toEqual({
    ok: true,
    value,
  });
});

test('a run is a best when it is longer, or faster than every run at least as long', () => {
  const run = (distance: number, minutes: number) => ({
    ...emptySet('kg'),
    distance,
    seconds: minutes * 60,
  });
  const earlier = [run(1, 4), run(5, 28), run(10, 62)];
  const isBest = (set) => newBest([set], 'distance', recordsOf(earlier, 'distance')) !== null;
  expect([run(5, 31), run(5, 28), run(3, 18), run(10, 70)].filter(isBest)).toEqual([]);
  expect([run(5, 27), run(10, 60), run(12, 90)].filter(isBest)).toHaveLength(3);
  expect(3600 / scoreOf(run(5, 28), 'speed', 'kg')).toBeCloseTo(5 * 60 + 36);
  expect(bestTimes([run(5, 31), ...earlier], 'kg')).toEqual(earlier);
});
