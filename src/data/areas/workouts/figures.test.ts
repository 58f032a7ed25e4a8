import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes, openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { restoreExport } from '@/data/transfer/export/restore';
import { changeSet, newEntry } from '@/domain/workouts/edits';

import { addWorkout, editWorkout } from './actions';
import { importWorkouts } from './bulk';
import { entriesOf } from './entries';
import { deleteExercise } from './exercises';
import { workoutHistory, workoutInFull } from './history';
import { finishWorkout, saveLiveEntries, startWorkout } from './live';
import { logWorkout, previewWorkout } from './named';
import { backgroundsOf } from './progress';
import { editTemplate, saveTemplate, templateEntries, upgradeTemplates } from './templates';
import { trainingTotals } from './totals';
import { countWorkoutsThisMonth } from './usage';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const lift = (name: string, weight: number | null, reps = 5, count = 1) => ({
  name,
  sets: Array.from({ length: count }, () => ({ weight, reps })),
});
const numbers = (entries) =>
  entries.map(({ exerciseId, sets }) =>
    [
      exerciseId,
      ...sets.map(({ weight, reps, done }) => `${weight}x${reps}${done ? '+' : ''}`),
    ].join(' '),
  );
const log = (app, day, ...exercises) => app.act(logWorkout, { day, exercises });
const started = async (app, origin) =>
  numbers(await app.read(entriesOf, await app.act(startWorkout, origin)));
const withFirstSet = (entries, place, patch) =>
  entries.with(place, changeSet(entries[place], entries[place].sets[0].id, patch));

async function changeLive(app, id, patch) {
  const before = await app.read(entriesOf, id);
  await app.act(saveLiveEntries, id, withFirstSet(before, 0, patch), before);
}

function startBlank(app) {
  let count = 0;
  const entry = newEntry({ id: 'squat', measure: 'weight' }, null, 'kg', () => `id${count++}`);
  return app.act(startWorkout, { plan: { name: 'Legs', entries: [entry] } });
}

describe('last time’s numbers', () => {
  test('keep a heavy and a light deadlift apart', async () => {
    const app = await openTestApp();
    const id = await log(app, '2027-01-04', lift('deadlift', 315), lift('deadlift', 185));
    const templateId = await app.act(saveTemplate, null, {
      name: 'Pull',
      entries: await app.read(entriesOf, id),
    });
    expect(await started(app, { templateId })).toEqual(['deadlift 315x5', 'deadlift 185x5']);
  });

  test('fill the repeat of an old workout', async () => {
    const app = await openTestApp();
    const workoutId = await log(app, '2026-12-01', lift('bench', 60));
    await log(app, '2027-01-04', lift('bench', 70));
    expect(await started(app, { workoutId })).toEqual(['bench-press 70x5']);
  });

  test('keep the barbell’s weights after sets with none', async () => {
    const app = await openTestApp();
    const workoutId = await log(app, '2027-01-04', lift('squat', 100), lift('lunges', 20));
    const exercises = [lift('squats', null, 20), lift('lunges', null, 20)];
    expect((await app.read(previewWorkout, { exercises })).names).toEqual([
      'Bodyweight squat',
      'Lunge',
    ]);
    await log(app, '2027-01-05', ...exercises);
    expect(await started(app, { workoutId })).toEqual(['squat 100x5', 'lunge 20x5']);
  });
});

describe('training time', () => {
  test('counts a run of 28:30 that has no duration', async () => {
    const app = await openTestApp();
    await log(app, '2027-01-05', { name: 'run', sets: [{ distance: 5, seconds: 1710 }] });
    expect(await app.read(trainingTotals, WEEK)).toMatchObject({ minutes: 29 });
  });

  test('stays 40 minutes when a rep is corrected next morning', async () => {
    const app = await openTestApp();
    const id = await startBlank(app);
    await app.act((change) =>
      change.update('workouts', id, { startedAt: change.now - 40 * 60_000 }),
    );
    await changeLive(app, id, { weight: 60, reps: 5, done: true });
    await app.openOn('2027-01-07');
    await changeLive(app, id, { reps: 6 });
    await app.act(finishWorkout, id, 'drop');
    expect(await app.read(trainingTotals, WEEK)).toMatchObject({ minutes: 40, sets: 1 });
  });

  test.each([
    [10, 50],
    [140, 40],
  ])('of 40 minutes, finished %i minutes after the last tick, is %i', async (wait, minutes) => {
    const app = await openTestApp();
    const id = await startBlank(app);
    await changeLive(app, id, { weight: 60, reps: 5, done: true });
    await app.act(async (change) => {
      const doneAt = change.now - wait * 60_000;
      await change.update('workouts', id, { startedAt: doneAt - 40 * 60_000 });
      await change.update('workout_sets', (await entriesOf(change, id))[0].sets[0].id, { doneAt });
    });
    await app.act(finishWorkout, id, 'drop');
    expect(await app.read(trainingTotals, WEEK)).toMatchObject({ minutes });
  });
});

describe('what was not done', () => {
  test('a weight with no reps is no set and no best', async () => {
    const app = await openTestApp();
    await log(app, '2027-01-04', lift('squat', 100));
    const id = await startBlank(app);
    await changeLive(app, id, { weight: 120, reps: null, done: true });
    await app.act(logWorkout, { exercises: [lift('bench', 60)] });
    await app.act(finishWorkout, id, 'drop');
    expect(await app.read(trainingTotals, WEEK)).toMatchObject({ workouts: 2, sets: 2 });
    expect((await app.read(backgroundsOf, ['squat'])).squat.records.weight).toBe(100);
  });

  test('an empty workout is refused with the reason, and earns nothing', async () => {
    const app = await openTestApp();
    const reason = async (...call) => (await app.refused(...call)).problems.form.code;
    expect(await reason(addWorkout, { name: ' ', entries: [] })).toBe('emptyWorkout');
    const id = await startBlank(app);
    await changeLive(app, id, { done: true });
    expect(await reason(finishWorkout, id, 'count')).toBe('noSetsFilled');
    expect(await reason(finishWorkout, id, 'drop')).toBe('emptyWorkout');
    expect((await app.read(xpLevel)).total).toBe(0);
  });
});

test('sets typed during a live workout join it, and use none of the free ten', async () => {
  const app = await openTestApp();
  const id = await startBlank(app);
  const said = { exercises: [lift('rows', 100, 10, 3), lift('squat', 80)] };
  expect(await app.read(previewWorkout, said)).toEqual({
    names: ['Barbell row', 'Squat'],
    joinsLive: true,
  });
  expect(await app.act(logWorkout, said)).toBe(id);
  expect(numbers(await app.read(entriesOf, id))).toEqual([
    'squat 80x5+ nullxnull nullxnull',
    'barbell-row 100x10+ 100x10+ 100x10+',
  ]);
  expect(await app.read(countWorkoutsThisMonth)).toBe(1);
  expect(await log(app, '2027-01-05', lift('bench', 60))).not.toBe(id);
});

test('an edit keeps what changed while its form was open', async () => {
  const app = await openTestApp();
  const id = await log(app, '2027-01-04', lift('squat', 100), lift('bench', 60));
  const before = await app.read(entriesOf, id);
  await app.act(
    editWorkout,
    id,
    { durationMin: 45 },
    { before, entries: withFirstSet(before, 0, { reps: 6 }) },
  );
  await app.act(
    editWorkout,
    id,
    { note: 'Cold' },
    { before, entries: withFirstSet(before, 1, { reps: 7 }) },
  );
  const { workout, entries } = await app.read(workoutInFull, id);
  expect([workout.durationMin, workout.note, ...numbers(entries)]).toEqual([
    45,
    'Cold',
    'squat 100x6+',
    'bench-press 60x7+',
  ]);
});

test('a restored workout opens though its exercise was deleted', async () => {
  const app = await openTestApp();
  const id = await log(app, '2027-01-04', lift('Sled push', 80));
  const [{ exerciseId }] = await app.read(entriesOf, id);
  await app.act(deleteExercise, exerciseId);
  const restored = await openTestApp();
  await restored.act(restoreExport, openZip(await app.read(exportBytes)));
  const { exercise } = (await restored.read(workoutInFull, id)).backgrounds[exerciseId];
  expect(exercise).toMatchObject({ name: 'Sled push', measure: 'weight' });
});

test('the templates of a version 1 export keep their exercises and sets', async () => {
  const app = await openTestApp({ onboarded: false });
  await app.act(restoreExport, openZip(readFileSync('src/data/frozen/schema-1/export.zip')));
  const templates = await app.read((db) => db.rows('workout_templates'));
  expect(templates.length).toBeGreaterThan(0);
  for (const { id, entries } of templates) {
    expect(numbers(await app.read(templateEntries, id))).toEqual(numbers(entries));
  }
});

describe('two devices', () => {
  async function apart(first, work) {
    const vault = new MemoryVault();
    const both = [first, await openTestApp({ onboarded: false })];
    for (const step of [(app) => vault.sync(app), work, (app) => vault.sync(app)]) {
      await step(both[0], 0);
      await step(both[1], 1);
    }
    await vault.sync(first);
    return both;
  }

  test.each(['this version', 'version 1'])(
    'each change another exercise of a template from %s',
    async (version) => {
      const app = await openTestApp();
      const entries = await app.read(
        entriesOf,
        await log(app, '2027-01-04', lift('squat', 100), lift('bench', 60)),
      );
      const id = await app.act(async (change) =>
        version === 'version 1'
          ? change.insert('workout_templates', { name: 'A', entries }).id
          : saveTemplate(change, null, { name: 'A', entries }),
      );
      const both = await apart(app, async (device, place) => {
        await device.act((change) => change.automatically(() => upgradeTemplates(change)));
        const before = await device.read(templateEntries, id);
        await device.act(
          editTemplate,
          id,
          {},
          { before, entries: withFirstSet(before, place, { reps: 8 }) },
        );
      });
      for (const device of both) {
        await device.act(upgradeTemplates);
        expect(numbers(await device.read(templateEntries, id))).toEqual([
          'squat 100x8',
          'bench-press 60x8',
        ]);
      }
    },
  );

  test('that both import one file hold it once', async () => {
    const file = [{ day: '2027-01-04', name: 'A', exercises: [lift('Sled push', 80, 5, 2)] }];
    for (const device of await apart(await openTestApp(), (app) =>
      app.act(importWorkouts, file, null),
    )) {
      expect(await device.read(trainingTotals, WEEK)).toMatchObject({ workouts: 1, sets: 2 });
    }
  });

  test('that both start a workout end with one live, and keep the other’s sets', async () => {
    const both = await apart(await openTestApp(), async (app) => {
      await changeLive(app, await startBlank(app), { weight: 60, reps: 5, done: true });
    });
    for (const device of both) {
      expect(
        await device.read((db) => db.rows('workouts', { where: "status = 'live'" })),
      ).toHaveLength(1);
      expect((await device.read(workoutHistory)).ids).toHaveLength(1);
    }
  });
});
