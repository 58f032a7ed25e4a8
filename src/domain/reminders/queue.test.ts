import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, asDay, daysOf } from '../calendar/days';
import { remindedDays } from './plan';
import { queueReminders } from './queue';

const today = asDay('2027-01-06');
const days = daysOf(remindedDays(today));
const instantOf = (day, time) => Date.parse(`${day}T${time}Z`);
const now = instantOf(today, '12:00');

const habit = fc.record({
  hour: fc.integer({ min: 10, max: 22 }),
  daysOff: fc.array(fc.integer({ min: 0, max: 9 }), { maxLength: 2 }),
});

test('whatever is pending, the queue fits, names each on its day, and rings for nothing else', () => {
  fc.assert(
    fc.property(fc.array(habit, { maxLength: 60, size: 'max' }), (habits) => {
      const pending = habits.flatMap(({ hour, daysOff }, position) =>
        days
          .filter((day) => !daysOff.some((off) => addDays(today, off) === day))
          .map((day) => {
            const name = `habit ${position}`;
            return { kind: 'habit', subjectId: name, name, day, when: `${hour}:00` };
          }),
      );
      const { upcoming } = queueReminders(pending, { now, today, capacity: 64, instantOf });
      const rung = upcoming.flatMap(({ name, day, dailyAt, together = [name] }) =>
        dailyAt
          ? days.filter((one) => instantOf(one, dailyAt) > now).map((one) => `${one} ${name}`)
          : together.map((one) => `${day} ${one}`),
      );
      const wanted = pending.filter(({ day, when }) => instantOf(day, when) > now);
      expect(upcoming.length).toBeLessThan(64);
      expect(rung.sort()).toEqual(wanted.map(({ day, name }) => `${day} ${name}`).sort());
    }),
    { seed: 1, numRuns: 30 },
  );
});
