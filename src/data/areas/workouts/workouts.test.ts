import fc from 'fast-check';
import { expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { openTestApp, type TestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';
import { addSet, changeSet, removeSet } from '@/domain/workouts/edits';
import { shownValue } from '@/domain/workouts/sets';

import { deleteWorkout, editWorkout } from './actions';
import { importWorkouts, removeImportedWorkouts } from './bulk';
import { entriesOf } from './entries';
import { listExercises } from './exercises';
import { workoutHistory, workoutInFull } from './history';
import { finishWorkout, saveLiveEntries, startWorkout } from './live';
import { logWorkout } from './named';
import { backgroundsOf, exerciseProgress } from './progress';
import { saveTemplate } from './templates';
import { trainingTotals, workoutDays } from './totals';

const TODAY = '2027-01-06';
const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const bench = (weight: number, day = TODAY) => ({
  day,
  exercises: [
    {
      name: 'bench',
      sets: [
        { weight, reps: 8 },
        { weight, reps: 6 },
      ],
    },
  ],
});
const workoutXp = (app: TestApp) =>
  app.read((db) =>
    db.number("select sum(amount) from xp_events where deleted_at is null and reason = 'workout'"),
  );

test('100 lb shows as 45.36 kg, and is exactly 100 lb again after a save in kg', async () => {
  const app = await openTestApp({ weightUnit: 'lb' });
  const id = await app.act(logWorkout, bench(100));
  await app.act(updateSettings, { weightUnit: 'kg' });
  await app.act(
    editWorkout,
    id,
    { name: 'Renamed' },
    { before: [], entries: await app.read(entriesOf, id) },
  );
  const set = (await app.read(entriesOf, id))[0]!.sets[0]!;
  expect(shownValue(set, 'weight', 'kg')).toBe(45.36);
  expect(shownValue(set, 'weight', 'lb')).toBe(100);
});

test('a live workout counts only once finished, with its ticked sets, and earns XP once', async () => {
  const app = await openTestApp();
  const workoutId = await app.act(logWorkout, bench(60, '2026-12-20'));
  const id = await app.act(startWorkout, { workoutId });
  expect(await app.act(startWorkout)).toBe(id);
  const entries = await app.read(entriesOf, id);
  Object.assign(entries[0]!.sets[0]!, { weight: 62.5, done: true });
  await app.act(saveLiveEntries, id, entries, await app.read(entriesOf, id));
  expect(await app.read(workoutDays, WEEK)).toEqual([]);

  await app.act(finishWorkout, id, 'drop');
  await app.refused(finishWorkout, id, 'drop');
  expect(await app.read(trainingTotals, WEEK)).toEqual({
    workouts: 1,
    days: [TODAY],
    minutes: 1,
    sets: 1,
    volume: 500,
    unit: 'kg',
  });
  expect(await workoutXp(app)).toBe(30);
  await app.act(deleteWorkout, id);
  expect(await workoutXp(app)).toBe(15);
});

test('a template starts with the numbers of last time', async () => {
  const app = await openTestApp();
  const first = await app.act(logWorkout, bench(60, '2027-01-02'));
  const templateId = await app.act(saveTemplate, null, {
    name: 'Push',
    entries: await app.read(entriesOf, first),
  });
  await app.act(logWorkout, bench(65, '2027-01-04'));
  const [entry] = await app.read(entriesOf, await app.act(startWorkout, { templateId }));
  expect(entry?.sets).toMatchObject([
    { weight: 65, reps: 8, done: false },
    { weight: 65, reps: 6, done: false },
  ]);
});

test('the free limit counts by month of entry, stops a start but not a finish, and ignores imports', async () => {
  const app = await openTestApp();
  await app.act(importWorkouts, [bench(50)], 'import');
  for (let count = 0; count < 9; count += 1) {
    await app.act(logWorkout, { day: '2026-11-01' });
  }
  const last = await app.act(startWorkout);
  await app.act(logWorkout, bench(60));
  await app.act(finishWorkout, last, 'drop');
  expect(await app.refused(startWorkout)).toEqual({ kind: 'limit', limit: 'workoutsPerMonth' });
  expect(await app.refused(logWorkout, {})).toMatchObject({ kind: 'limit' });
  await app.openOn('2027-02-01');
  await app.act(startWorkout);
});

test('bad numbers and days are refused at their field', async () => {
  const app = await openTestApp();
  expect(await app.refused(logWorkout, bench(-5))).toMatchObject({
    problems: { 'entries.0.sets.0.weight': { code: 'negative' } },
  });
  expect(await app.refused(logWorkout, { day: '2027-01-07' })).toMatchObject({
    problems: { day: { code: 'futureDate' } },
  });
  expect(await app.refused(logWorkout, { durationMin: 0 })).toMatchObject({
    problems: { durationMin: { code: 'outOfRange' } },
  });
});

test('an import earns nothing, adds nothing twice and can be taken back', async () => {
  const app = await openTestApp();
  const own = async () => (await app.read(listExercises)).filter(({ custom }) => custom);
  const flag = {
    day: TODAY,
    exercises: [
      { name: 'Dragon Flag', sets: [{ reps: 5 }] },
      { name: 'dragon flags', sets: [] },
    ],
  };
  expect(await app.act(importWorkouts, [flag, flag], 'one')).toEqual({ added: 2, duplicates: 0 });
  expect(await app.act(importWorkouts, [flag, flag], 'two')).toEqual({ added: 0, duplicates: 2 });
  expect(await own()).toMatchObject([{ name: 'Dragon Flag', measure: 'bodyweight' }]);
  expect(await workoutXp(app)).toBe(0);
  await app.act(removeImportedWorkouts, 'one');
  expect(await own()).toEqual([]);
  expect((await app.read(workoutHistory)).ids).toEqual([]);
});

test('the free plan hides rows and points older than 90 days, but bests use everything', async () => {
  const app = await openTestApp();
  await app.act(
    importWorkouts,
    [bench(100, addDays(TODAY, -90)), bench(60, addDays(TODAY, -89))],
    null,
  );
  expect(await app.read(workoutHistory)).toMatchObject({ ids: [expect.any(String)], hidden: 1 });
  const { metrics, hasOlder } = await app.read(exerciseProgress, 'bench-press');
  expect(hasOlder).toBe(true);
  expect(metrics[0]).toMatchObject({ best: { value: 100 }, points: [{ value: 60 }] });
  await app.setPlan('pro');
  expect((await app.read(workoutHistory)).ids).toHaveLength(2);
});

test('a past workout is held against what came before it, also once the first such set is deleted', async () => {
  const app = await openTestApp();
  const middle = await app.act(logWorkout, bench(60, '2027-01-03'));
  const latest = await app.act(logWorkout, bench(80, '2027-01-05'));
  const earliest = await app.act(logWorkout, bench(80, '2027-01-01'));
  const recordBefore = async (id: string) =>
    (await app.read(workoutInFull, id))?.backgrounds['bench-press']?.records.weight;
  expect([await recordBefore(middle), await recordBefore(latest)]).toEqual([80, 80]);
  await app.act(deleteWorkout, earliest);
  expect([await recordBefore(middle), await recordBefore(latest)]).toEqual([0, 60]);
});

test('records follow any series of edits, deletions and undos', async () => {
  const step = fc.record({
    kind: fc.constantFrom('add', 'edit', 'delete'),
    weight: fc.integer({ min: 1, max: 4 }),
    pick: fc.nat(9),
    undo: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 15 }), async (steps) => {
      const app = await openTestApp({ plan: 'pro' });
      let weights = new Map<string, number>();
      for (const { kind, weight, pick, undo } of steps) {
        const next = new Map(weights);
        const id = [...weights.keys()][pick % weights.size];
        const outcome = await app.store.run(async (change) => {
          if (!id || kind === 'add') {
            next.set(await logWorkout(change, bench(weight)), weight);
          } else if (kind === 'edit') {
            const before = await entriesOf(change, id);
            const entries = before.map((entry) => ({
              ...entry,
              sets: [{ ...entry.sets[0]!, weight }],
            }));
            await editWorkout(change, id, { day: addDays(TODAY, -pick) }, { before, entries });
            next.set(id, weight);
          } else {
            await deleteWorkout(change, id);
            next.delete(id);
          }
        });
        if (undo && outcome.ok) {
          await outcome.undo();
        } else {
          weights = next;
        }
        const backgrounds = await app.read(backgroundsOf, ['bench-press']);
        expect(backgrounds['bench-press']?.records.weight).toBe(Math.max(0, ...weights.values()));
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('an edit on a screen that has not seen a sync keeps the sets that the sync brought', async () => {
  const app = await openTestApp();
  const id = await app.act(startWorkout, { workoutId: await app.act(logWorkout, bench(60)) });
  const seen = await app.read(entriesOf, id);
  const entry = seen[0]!;
  const [first, second] = entry.sets.map((set) => set.id);
  const synced = changeSet(removeSet(addSet(entry, 'kg', 'third'), second!), first!, { reps: 10 });
  await app.act(saveLiveEntries, id, [synced], seen);

  await app.act(saveLiveEntries, id, [changeSet(entry, first!, { done: true })], seen);
  expect((await app.read(entriesOf, id))[0]!.sets).toMatchObject([
    { id: first, reps: 10, done: true },
    { id: 'third', done: false },
  ]);
});
