import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, asDay, daysBetween, daysOf } from '../calendar/days';
import { gapOf, latestAbsence } from './absence';
import { spreadDay, spreadRange } from './spread';

const TODAY = asDay('2027-01-20');

test('an absence is the latest six or more empty days that follow a logged one', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(40), { maxLength: 12 }), (ages) => {
      const calendar = Array.from({ length: 41 }, (_, age) => (ages.includes(age) ? 'x' : '.'));
      const found = /\.{6,}x/.exec(calendar.slice(1).join(''));
      const logged = ages.map((age) => addDays(TODAY, -age));
      const absence = latestAbsence(logged, TODAY);
      expect(absence && gapOf(absence)).toEqual(
        found && {
          from: addDays(TODAY, 1 - found.index - found[0].length),
          to: addDays(TODAY, -1 - found.index),
        },
      );
    }),
    { seed: 1 },
  );
});

test('spreading starts today, keeps the order, and no day takes two more than another', () => {
  fc.assert(
    fc.property(fc.nat(6), fc.integer({ min: 1, max: 60 }), (offset, count) => {
      const range = spreadRange(addDays(TODAY, offset), 'monday');
      const days = Array.from({ length: count }, (_, at) => spreadDay(range, at, count));
      const loads = daysOf(range).map((day) => days.filter((one) => one === day).length);
      expect(daysBetween(range.from, range.to)).toBeGreaterThanOrEqual(2);
      expect(days[0]).toBe(range.from);
      expect(days).toEqual([...days].sort());
      expect(loads.reduce((sum, load) => sum + load)).toBe(count);
      expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
