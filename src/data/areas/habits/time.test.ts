import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { startDay } from '@/data/engine/store/area-steps';
import { openStore } from '@/data/open-store';
import { openNodeConnection } from '@/data/testing/node-connection';
import { localDayOf } from '@/platform/clock';

import { createHabit } from './actions';
import { habitsOn, habitSummaries } from './queries';
import { tickHabit } from './ticks';

afterEach(() => vi.unstubAllEnvs());

/** A phone whose day comes from its time zone, as on a device. */
async function phone(zone: string, instant: string | number) {
  let now = 0;
  const moveTo = (nextZone: string, next: string | number) => {
    vi.stubEnv('TZ', nextZone);
    now = new Date(next).getTime();
  };
  moveTo(zone, instant);
  const clock = () => ({ now, today: localDayOf(now) });
  const store = await openStore({ connection: openNodeConnection(), clock, newId: randomUUID });
  await store.run(startDay);
  const { value: habit } = await store.run(createHabit, { name: 'Read' });
  return {
    store,
    tick: () => store.run(tickHabit, habit.id),
    streak: async () => (await store.read(habitSummaries))[0]?.streak,
    missionsByDay: async () =>
      Object.fromEntries(
        (
          await store.read((db) =>
            db.all('select day, count(*) as count from missions group by day'),
          )
        ).map(({ day, count }) => [day, count]),
      ),
    async open(nextZone: string, next: string | number) {
      moveTo(nextZone, next);
      await store.run(startDay);
    },
  };
}

it('keeps the streak and one set of missions through the hour that New York has twice', async () => {
  const app = await phone('America/New_York', '2026-10-30T20:00-04:00');
  await app.tick();
  await app.open('America/New_York', '2026-10-31T23:30-04:00');
  await app.tick();
  for (const instant of ['2026-11-01T01:30-04:00', '2026-11-01T01:30-05:00']) {
    await app.open('America/New_York', instant);
    expect(await app.streak()).toBe(2);
  }
  expect(await app.missionsByDay()).toEqual({ '2026-10-30': 3, '2026-10-31': 3, '2026-11-01': 3 });
});

it('keeps 2 March ticked after flying back into it from Madrid', async () => {
  const app = await phone('Europe/Madrid', '2026-03-01T09:00+01:00');
  await app.tick();
  await app.open('Europe/Madrid', '2026-03-02T00:30+01:00');
  await app.tick();
  await app.open('Europe/Madrid', '2026-03-03T01:00+01:00');
  await app.open('America/New_York', '2026-03-03T01:00+01:00');
  expect(app.store.context.today).toBe('2026-03-02');
  expect(await app.streak()).toBe(2);
  expect(await app.store.read(habitsOn)).toMatchObject([{ met: true }]);
  expect(await app.missionsByDay()).toEqual({ '2026-03-01': 3, '2026-03-02': 3, '2026-03-03': 3 });
});

it('treats Santiago’s day with no midnight as any other', async () => {
  const app = await phone('America/Santiago', '2026-09-05T23:59-04:00');
  await app.tick();
  await app.open('America/Santiago', '2026-09-06T01:00-03:00');
  await app.tick();
  expect(await app.streak()).toBe(2);
  expect(await app.missionsByDay()).toEqual({ '2026-09-05': 3, '2026-09-06': 3 });
});

it('counts the run of local dates ticked, however the phone travels', async () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/Santiago',
    'Europe/Madrid',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  const visits = fc.array(
    fc.record({ zone, hours: fc.integer({ min: 1, max: 30 }), ticks: fc.nat(4) }),
    { minLength: 5, maxLength: 14 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('2026-03-26', '2026-09-02', '2026-10-01'),
      visits,
      async (first, trip) => {
        let now = Date.parse(first);
        const app = await phone('UTC', now);
        const ticked = new Set();
        for (const { zone: timeZone, hours, ticks } of trip) {
          now += hours * 3_600_000;
          await app.open(timeZone, now);
          const today =
            Date.parse(new Date(now).toLocaleDateString('en-CA', { timeZone })) / 86_400_000;
          if (ticks > 0) {
            await app.tick();
            ticked.add(today);
          }
          let run = Number(ticked.has(today));
          for (let day = today - 1; ticked.has(day); day -= 1) {
            run += 1;
          }
          expect(await app.streak()).toBe(run);
        }
      },
    ),
    { seed: 3, numRuns: 20 },
  );
});
