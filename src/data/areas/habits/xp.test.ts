import fc from 'fast-check';
import { expect, it } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { openTestApp, type TestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';

import { createHabit, updateHabit } from './actions';
import { habitsOn } from './queries';
import { setHabitTotal, tickHabit, untickHabit } from './ticks';

const schedule = fc.record({
  frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
  target: fc.integer({ min: 1, max: 2 }),
});

function habitXp(app: TestApp) {
  return app.read((db) =>
    db.number("select sum(amount) from xp_events where reason = 'habit' and deleted_at is null"),
  );
}

it('pays 10 exactly when the period ends met, in any order of tick, untick and undo', async () => {
  await fc.assert(
    fc.asyncProperty(
      schedule,
      fc.array(fc.constantFrom('tick', 'untick', 'undo'), { minLength: 4 }),
      async (plan, moves) => {
        const app = await openTestApp();
        const { id } = await app.act(createHabit, { name: 'Read', ...plan });
        let last = null;
        for (const move of moves) {
          last =
            move === 'undo'
              ? await last?.undo()
              : await app.store.run(move === 'tick' ? tickHabit : untickHabit, id);
          const [status] = await app.read(habitsOn);
          expect(await habitXp(app)).toBe(status?.met ? 10 : 0);
        }
      },
    ),
    { seed: 4, numRuns: 30 },
  );
});

it('never pays a day twice, whatever happens to the schedule and the week start', async () => {
  const move = fc.oneof(
    { weight: 3, arbitrary: fc.record({ tick: fc.nat(1) }) },
    fc.record({ untick: fc.nat(2) }),
    { weight: 2, arbitrary: fc.record({ schedule }) },
    fc.record({ weekStart: fc.constantFrom('monday', 'sunday') }),
    fc.constant({ nextDay: true }),
  );
  await fc.assert(
    fc.asyncProperty(
      schedule,
      fc.array(move, { minLength: 14, maxLength: 24 }),
      async (plan, moves) => {
        // A Saturday before a Sunday that also ends a month.
        let today = '2027-01-30';
        const app = await openTestApp({ today });
        const { id } = await app.act(createHabit, { name: 'Read', ...plan });
        const tickedDays = () =>
          app.read((db) => db.all('select distinct day from habit_ticks where deleted_at is null'));
        for (const next of moves) {
          if ('tick' in next) {
            await app.act(tickHabit, id, addDays(today, -next.tick));
          } else if ('untick' in next) {
            await app.act(untickHabit, id, addDays(today, -next.untick));
          } else if ('schedule' in next) {
            await app.act(updateHabit, id, next.schedule);
          } else if ('weekStart' in next) {
            await app.act(updateSettings, next);
          } else {
            today = addDays(today, 1);
            await app.openOn(today);
          }
          expect(await habitXp(app)).toBeLessThanOrEqual(10 * (await tickedDays()).length);
        }
        for (const { day } of await tickedDays()) {
          await app.act(setHabitTotal, id, day, 0);
        }
        expect(await habitXp(app)).toBe(0);
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});

it('pays a weekly habit once a week though the week start is flipped every Sunday and Monday', async () => {
  const app = await openTestApp({ today: '2027-01-04' });
  const { id } = await app.act(createHabit, { name: 'Hike', frequency: 'weekly' });
  const days = { '04': 'monday', '10': 'sunday', '11': 'monday', '17': 'sunday', '18': 'monday' };
  for (const [day, weekStart] of Object.entries(days).sort()) {
    await app.openOn(`2027-01-${day}`);
    await app.act(updateSettings, { weekStart });
    await app.act(tickHabit, id);
  }
  expect(await habitXp(app)).toBe(30);
});
