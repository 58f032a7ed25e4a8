import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromEpochDay } from '../calendar/days';
import { levelOf } from './levels';
import { planMissions } from './missions';

test('levels start at 0, 200, 500 and 900 XP', () => {
  expect([0, 199, 200, 499, 500, 900].map((xp) => levelOf(xp).level)).toEqual([1, 1, 2, 2, 3, 4]);
  expect(levelOf(520)).toEqual({ level: 3, earned: 20, needed: 400 });
});

test('every day has three different missions that can all be done', () => {
  const days = fc.integer({ min: 15_000, max: 30_000 }).map(fromEpochDay);
  fc.assert(
    fc.property(days, fc.nat(6), fc.boolean(), (day, habits, workout) => {
      const missions = planMissions(day, { habits, workout, hiddenAreas: [] });
      expect(new Set(missions.map(({ kind, target }) => `${kind} ${target}`)).size).toBe(3);
      const room = {
        log_transaction: 3,
        finish_task: 3,
        complete_habit: Math.min(3, habits),
        log_workout: +workout,
      };
      for (const { kind, target } of missions) {
        expect(target).toBeGreaterThan(0);
        expect(target).toBeLessThanOrEqual(room[kind]);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
