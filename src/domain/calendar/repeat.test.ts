import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  dayParts,
  daysBetween,
  daysInMonth,
  daysOf,
  monthsBetween,
  weekdayOf,
  WEEKDAYS,
  weekOf,
} from './days';
import { nextOccurrence, occurrencesWithin, REPEAT_UNITS } from './repeat';

const days = fc.integer({ min: 0, max: 1500 }).map((offset) => addDays('2026-01-01', offset));
const monthEnds = fc.constantFrom('2027-01-29', '2027-01-31', '2027-08-31', '2028-02-29');
const starts = fc.oneof(days, monthEnds);
const repeats = fc.record({
  unit: fc.constantFrom(...REPEAT_UNITS),
  interval: fc.integer({ min: 1, max: 5 }),
  weekdays: fc.option(fc.subarray([...WEEKDAYS]), { nil: undefined }),
});

function fallsOn(start, { unit, interval, weekdays }, day) {
  if (day < start) {
    return false;
  }
  if (unit === 'day') {
    return daysBetween(start, day) % interval === 0;
  }
  if (unit === 'week') {
    const weeks = daysBetween(weekOf(start, 'monday').from, weekOf(day, 'monday').from) / 7;
    const chosen = weekdays?.length ? weekdays : [weekdayOf(start)];
    return weeks % interval === 0 && chosen.includes(weekdayOf(day));
  }
  const { year, month, dayOfMonth } = dayParts(day);
  return (
    monthsBetween(start, day) % (interval * (unit === 'year' ? 12 : 1)) === 0 &&
    dayOfMonth === Math.min(dayParts(start).dayOfMonth, daysInMonth(year, month))
  );
}

test('a monthly repeat from 31 January clamps in short months and does not drift', () => {
  const range = { from: '2027-02-01', to: '2027-04-30' };
  expect(occurrencesWithin('2027-01-31', { unit: 'month', interval: 1 }, range)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('occurrences match a check of every single day', () => {
  fc.assert(
    fc.property(starts, repeats, days, (start, repeat, from) => {
      const range = { from, to: addDays(from, 400) };
      const expected = daysOf(range).filter((day) => fallsOn(start, repeat, day));
      expect(occurrencesWithin(start, repeat, range)).toEqual(expected);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('the next occurrence is later, on the rule, and the same from any day before it', () => {
  fc.assert(
    fc.property(starts, repeats, days, (start, repeat, after) => {
      const next = nextOccurrence(start, repeat, after);
      expect(next > after).toBe(true);
      expect(fallsOn(start, repeat, next)).toBe(true);
      expect(nextOccurrence(start, repeat, addDays(next, -1))).toBe(next);
    }),
    { seed: 2, numRuns: 500 },
  );
});
