import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  addMonths,
  daysBetween,
  daysOf,
  fromEpochDay,
  isDay,
  isoWeekKey,
  monthOf,
  weekdayOf,
  weekOf,
} from './days';

const anyDay = fc.integer({ min: -20_000, max: 80_000 }).map(fromEpochDay);

test('the days around New Year fall in the ISO week that holds their Thursday', () => {
  expect(isoWeekKey('2027-01-01')).toBe('2026-W53');
  expect(isoWeekKey('2024-12-30')).toBe('2025-W01');
  expect(isoWeekKey('2027-01-04')).toBe('2027-W01');
});

test('a Sunday ends a Monday week and begins a Sunday week', () => {
  expect(weekOf('2026-03-08', 'monday')).toEqual({ from: '2026-03-02', to: '2026-03-08' });
  expect(weekOf('2026-03-08', 'sunday')).toEqual({ from: '2026-03-08', to: '2026-03-14' });
});

test('adding months clamps to short months', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2028-03-31', -1)).toBe('2028-02-29');
  expect(monthOf('2026-12-15')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '1899-12-31', '2027-01-00', ''])(
  '"%s" is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('every day lies in one week of seven days that starts on the chosen weekday', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom('monday', 'sunday'), (day, weekStart) => {
      const week = weekOf(day, weekStart);
      expect(daysOf(week)).toHaveLength(7);
      expect(daysOf(week)).toContain(day);
      expect(weekdayOf(week.from)).toBe(weekStart === 'monday' ? 1 : 7);
    }),
    { seed: 1 },
  );
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -4000, max: 4000 }), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }),
    { seed: 1 },
  );
});
