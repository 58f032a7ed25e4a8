import fc from 'fast-check';
import { expect, it } from 'vitest';

import { toEpochDay } from '../calendar/days';
import type { History } from './history';
import { bestStreak, currentStreak, streakHoldsUntil } from './streaks';

const DAYS = 130;
const dateOf = (day: number) => new Date(day * 86_400_000);
const offset = fc.integer({ min: 0, max: DAYS - 1 });

const schedule = fc
  .record({
    frequency: fc.constantFrom('daily', 'daily', 'weekly', 'monthly'),
    target: fc.integer({ min: 1, max: 3 }),
    weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
  })
  .map((one) => ({ ...one, weekdays: one.frequency === 'daily' ? one.weekdays : null }));

const histories = fc
  .record({
    start: fc.integer({ min: toEpochDay('2023-10-01'), max: toEpochDay('2027-03-01') }),
    first: schedule,
    later: fc.uniqueArray(fc.tuple(offset, schedule), { maxLength: 3, selector: ([at]) => at }),
    breaks: fc.array(fc.tuple(offset, fc.nat(12)), { maxLength: 3 }),
    totals: fc
      .constantFrom([0, 0, 0, 0, 1], [0, 1, 2, 3], [0, 3, 3, 3, 3, 3, 3, 3, 3, 3])
      .chain((values) =>
        fc.array(fc.constantFrom(...values), { minLength: DAYS, maxLength: DAYS }),
      ),
    length: offset,
    weekStart: fc.constantFrom('monday', 'sunday'),
  })
  .map(({ start, first, later, breaks, totals, length, weekStart }) => ({
    today: start + length,
    history: {
      start,
      weekStart,
      formerWeekStarts: [],
      unit: null,
      formerUnits: [],
      formerAmounts: [],
      totals: totals.slice(0, length + 1),
      totalsFrom: start,
      breaks: breaks.map(([at, days]) => ({
        kind: 'pause',
        from: start + at,
        to: start + at + days,
      })),
      schedules: [
        { ...first, from: start },
        ...later
          .filter(([at]) => at > 0 && at <= length)
          .sort(([one], [other]) => one - other)
          .map(([at, one]) => ({ ...one, from: start + at })),
      ],
    } as History,
  }));

/** Goes forward one day at a time, as a person with a wall calendar would. */
function naive(history: History, today: number) {
  const scheduleOf = (day) =>
    history.schedules.findLast(({ from }) => from <= day) ?? history.schedules[0];
  const begins = (frequency, day) =>
    frequency === 'daily' ||
    (frequency === 'monthly'
      ? dateOf(day).getUTCDate() === 1
      : dateOf(day).getUTCDay() === Number(history.weekStart === 'monday'));
  const counts = { daily: 0, weekly: 0, monthly: 0 };
  const began = { daily: 0, weekly: 0, monthly: 0 };
  const present = scheduleOf(today).frequency;
  const isPaused = (day) => history.breaks.some(({ from, to }) => from <= day && day <= to);
  const lasted = (from, end, unit) =>
    Math.round(
      Array.from({ length: DAYS + 100 }, (_, at) => history.start + at).filter(
        (day) => day >= from && day < end && !isPaused(day),
      ).length / { daily: 1, weekly: 7, monthly: 365.25 / 12 }[unit],
    );
  let current = 0;
  let best = 0;
  let excused = true;
  let run = { since: Infinity, end: 0 };
  for (let day = history.start; day <= today; day += 1) {
    const { frequency, target, weekdays } = scheduleOf(day);
    for (const kind of ['daily', 'weekly', 'monthly']) {
      counts[kind] =
        (begins(kind, day) ? 0 : counts[kind]) + (history.totals[day - history.start] ?? 0);
      began[kind] = begins(kind, day) ? day : began[kind];
    }
    if (frequency !== scheduleOf(day - 1).frequency) {
      current = lasted(run.since, began[frequency], frequency);
      best = frequency === present ? Math.max(best, current) : best;
    }
    excused ||= isPaused(day);
    excused ||= weekdays !== null && !weekdays.includes(dateOf(day).getUTCDay() || 7);
    const next = scheduleOf(day + 1).frequency;
    if (day === today || begins(frequency, day + 1) || next !== frequency) {
      if (counts[frequency] >= target) {
        current += 1;
        run = { since: Math.min(run.since, began[frequency]), end: day + 1 };
      } else if (!excused && day < today && begins(frequency, day + 1)) {
        best = frequency === present ? best : Math.max(best, lasted(run.since, run.end, present));
        current = 0;
        run = { since: Infinity, end: 0 };
      }
      best = frequency === present ? Math.max(best, current) : best;
      excused = !begins(next, day + 1);
    }
  }
  return { current, best };
}

it('counts streaks as a day-by-day model does, through changes of schedule and pauses', () => {
  fc.assert(
    fc.property(histories, ({ history, today }) => {
      const counted = {
        current: currentStreak(history, today).length,
        best: bestStreak(history, today),
      };
      expect(counted).toEqual(naive(history, today));
    }),
    { seed: 1, numRuns: 1500 },
  );
});

it('promises a streak for exactly as long as it stands without another tick', () => {
  fc.assert(
    fc.property(histories, ({ history, today }) => {
      const until = streakHoldsUntil(history, today);
      expect(naive(history, until).current).toBe(naive(history, today).current);
      if (until < today + 92) {
        expect(naive(history, until + 1).current).toBe(0);
      }
    }),
    { seed: 2, numRuns: 300 },
  );
});
