import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  dayParts,
  daysBetween,
  daysInMonth,
  daysOf,
  LAST_DAY,
  monthsBetween,
  weekdayOf,
  WEEKDAYS,
  weekOf,
} from './days';
import {
  firstOccurrence,
  lastOccurrence,
  MONTHLY,
  NEVER,
  nextOccurrence,
  NTHS,
  occurrencesWithin,
  REPEAT_UNITS,
  restarted,
} from './repeat';

const days = fc.integer({ min: 0, max: 1500 }).map((offset) => addDays('2026-01-01', offset));
const monthEnds = fc.constantFrom('2027-01-29', '2027-01-31', '2027-08-31', '2028-02-29');
const starts = fc.oneof(days, monthEnds);
const repeats = fc.record(
  {
    unit: fc.constantFrom(...REPEAT_UNITS, 'month', 'month'),
    interval: fc.integer({ min: 1, max: 5 }),
    weekdays: fc.subarray([...WEEKDAYS]),
    monthDays: fc.subarray([1, 2, 15, 30, 31], { maxLength: 2 }),
    nthWeekday: fc.record({ nth: fc.constantFrom(...NTHS), weekday: fc.constantFrom(...WEEKDAYS) }),
    weekend: fc.constantFrom('before', 'after'),
    times: fc.integer({ min: 1, max: 30 }),
  },
  { requiredKeys: ['unit', 'interval'] },
);

function fits(start, { unit, weekdays, monthDays, nthWeekday }, day) {
  const { year, month, dayOfMonth } = dayParts(day);
  const length = daysInMonth(year, month);
  if (unit === 'day' || unit === 'week') {
    const chosen = weekdays?.length ? weekdays : [weekdayOf(start)];
    return unit === 'day' || chosen.includes(weekdayOf(day));
  }
  if (unit === 'month' && nthWeekday) {
    const { nth, weekday } = nthWeekday;
    const isNth = nth < 0 ? dayOfMonth + 7 > length : Math.ceil(dayOfMonth / 7) === nth;
    return isNth && weekdayOf(day) === weekday;
  }
  const chosen = unit === 'month' && monthDays?.length ? monthDays : [dayParts(start).dayOfMonth];
  return (
    chosen.some((wanted) => Math.min(wanted, length) === dayOfMonth) &&
    (unit === 'month' || month === dayParts(start).month)
  );
}

/** Looks at every single day. */
function expectedDays(start, repeat, to) {
  const { unit, interval, weekend, times } = repeat;
  function moved(day) {
    const moves = weekend && weekdayOf(day) > 5 && (unit === 'month' || unit === 'year');
    return moves ? moved(addDays(day, weekend === 'before' ? -1 : 1)) : day;
  }
  const fitting = daysOf({ from: addDays(start, -3), to: addDays(to, 3) }).filter((day) =>
    fits(start, repeat, day),
  );
  const named = unit === 'month' && (repeat.nthWeekday || repeat.monthDays?.length);
  const first = fitting.find((day) => (named ? moved(day) : day) >= start);
  const periodsTo = {
    day: (day) => daysBetween(first, day),
    week: (day) => daysBetween(weekOf(first, 'monday').from, weekOf(day, 'monday').from) / 7,
    month: (day) => monthsBetween(first, day),
    year: (day) => monthsBetween(first, day) / 12,
  };
  const all = fitting.filter((day) => day >= first && periodsTo[unit](day) % interval === 0);
  return [...new Set(all.map(moved))].filter((day) => start <= day && day <= to).slice(0, times);
}

const firstDays = (start, repeat, count) =>
  occurrencesWithin(start, repeat, { from: start, to: LAST_DAY }, count);

test('the 15th and the last day move before a weekend', () => {
  const payday = { ...MONTHLY, monthDays: [15, 31], weekend: 'before' };
  expect(firstDays('2027-05-01', payday, 6).map((day) => day.slice(5))).toEqual([
    '05-14',
    '05-31',
    '06-15',
    '06-30',
    '07-15',
    '07-30',
  ]);
});

test('the first date is the first day from the start that fits, and intervals count from it', () => {
  const fortnightly = { unit: 'week', interval: 2, weekdays: [1] };
  expect(firstDays('2027-01-06', fortnightly, 2)).toEqual(['2027-01-11', '2027-01-25']);
  expect(firstOccurrence('2027-02-02', { ...MONTHLY, monthDays: [31] })).toBe('2027-02-28');
  const lastFriday = { ...MONTHLY, nthWeekday: { nth: -1, weekday: 5 } };
  expect(firstDays('2027-01-30', lastFriday, 2)).toEqual(['2027-02-26', '2027-03-26']);
});

test('a repeat ends after its number of times, also when it is started again midway', () => {
  const thrice = { ...MONTHLY, times: 3 };
  expect(lastOccurrence('2027-01-31', thrice)).toBe('2027-03-31');
  expect(nextOccurrence('2027-01-31', thrice, '2027-03-31')).toBe(NEVER);
  expect(restarted('2027-01-31', thrice, '2027-02-10').times).toBe(2);
});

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
      const expected = expectedDays(start, repeat, range.to).filter((day) => day >= from);
      expect(occurrencesWithin(start, repeat, range)).toEqual(expected);
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('the next occurrence is later, on the rule, and the same from any day before it', () => {
  fc.assert(
    fc.property(starts, repeats, days, (start, repeat, after) => {
      const next = nextOccurrence(start, repeat, after);
      fc.pre(next !== NEVER);
      expect(next > after).toBe(true);
      expect(expectedDays(start, repeat, next).find((day) => day > after)).toBe(next);
      expect(nextOccurrence(start, repeat, addDays(next, -1))).toBe(next);
    }),
    { seed: 2, numRuns: 200 },
  );
});
