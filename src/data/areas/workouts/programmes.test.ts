import { expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes, openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { restoreExport } from '@/data/transfer/export/restore';
import { addDays } from '@/domain/calendar/days';
import { LIBRARY } from '@/domain/workouts/library';
import { emptySet } from '@/domain/workouts/sets';
import { STARTER_PROGRAMME_KEYS, STARTER_PROGRAMMES } from '@/domain/workouts/starter-programmes';

import { deleteWorkout, editWorkout } from './actions';
import { entriesOf } from './entries';
import { finishWorkout, saveLiveEntries, startWorkout } from './live';
import { logWorkout } from './named';
import { nextWorkout, nextWorkoutFilledIn, plannedWorkouts } from './next-workout';
import { createProgramme, deleteProgramme, editProgramme, listProgrammes } from './programmes';
import { workoutReport } from './report';
import { beginStarterProgramme } from './starter-programmes';
import { updateTemplate } from './template-update';
import { deleteTemplate, listTemplates, saveTemplate } from './templates';
import { setsByMuscle } from './totals';

let ids = 0;
const entry = (exerciseId, weight, reps) => ({
  id: `entry${++ids}`,
  exerciseId,
  note: null,
  restSeconds: 90,
  supersetWithNext: false,
  sets: reps.map((count) => ({
    ...emptySet('kg'),
    weight,
    reps: count,
    id: `set${++ids}`,
    done: false,
  })),
});

async function following(plans, rules = {}) {
  const app = await openTestApp({ plan: 'pro' });
  const days = [];
  for (const [name, entries] of Object.entries(plans)) {
    const templateId = await app.act(saveTemplate, null, { name, entries });
    days.push({ templateId, weekdays: rules.on?.[name] ?? [] });
  }
  const id = await app.act(createProgramme, { name: 'Mine', days, ...rules });
  return { ...app, id, templateIds: days.map(({ templateId }) => templateId) };
}

const threeByFive = (rules) => following({ A: [entry('bench-press', 60, [5, 5, 5])] }, rules);

/** Does the next workout tomorrow, with these reps in its first exercise, and returns its id. */
async function train(app, reps) {
  await app.openOn(addDays(app.store.context.today, 1));
  const id = await app.act(startWorkout, { templateId: (await app.read(nextWorkout)).templateId });
  const [first, ...rest] = await app.read(entriesOf, id);
  const sets = first.sets.map((set, at) => ({
    ...set,
    reps: reps ? (reps[at] ?? null) : set.reps,
  }));
  await app.act(saveLiveEntries, id, [{ ...first, sets }, ...rest], [first, ...rest]);
  await app.act(finishWorkout, id, 'count');
  return id;
}

async function next(app) {
  const [{ entry: first, target }] = (await app.read(nextWorkoutFilledIn)).lifts;
  return `${first.sets[0].weight} × ${first.sets.map(({ reps }) => reps)} ${target?.reason ?? 'first'}`;
}

const say = (app, name, weight, reps, more = {}) =>
  app.act(logWorkout, {
    exercises: [{ name, sets: reps.map((count) => ({ weight, reps: count })) }],
    ...more,
  });

test('3×5 at 60 kg goes to 62.5 three times, and after three misses to 55', async () => {
  const app = await threeByFive();
  const seen = [await next(app)];
  for (const reps of [
    [5, 5, 5],
    [5, 5, 4],
    [5, 4, 3],
    [5, 5],
    [5, 5, 5],
  ]) {
    await train(app, reps);
    seen.push(await next(app));
  }
  expect(seen).toEqual([
    '60 × 5,5,5 first',
    '62.5 × 5,5,5 up',
    '62.5 × 5,5,5 miss',
    '62.5 × 5,5,5 miss',
    '55 × 5,5,5 deload',
    '57.5 × 5,5,5 up',
  ]);
});

test('correcting, deleting or backdating a workout gives the next weight that it would have', async () => {
  const app = await threeByFive();
  await train(app);
  const misses = [await train(app, [5, 5, 4]), await train(app, [5, 5, 4]), await train(app, [4])];
  const before = await app.read(entriesOf, misses[1]);
  const entries = [{ ...before[0], sets: before[0].sets.map((set) => ({ ...set, reps: 5 })) }];
  await app.act(editWorkout, misses[1], {}, { before, entries });
  expect(await next(app)).toBe('62.5 × 5,5,5 miss');
  await app.act(editWorkout, misses[2], { day: '2027-01-01' });
  expect(await next(app)).toBe('65 × 5,5,5 up');
  await app.act(deleteWorkout, misses[1]);
  expect(await next(app)).toBe('62.5 × 5,5,5 miss');
});

test('double progression adds reps, then weight at the top of the range', async () => {
  const app = await following(
    { A: [entry('dumbbell-row', 20, [8, 8, 8])] },
    { progression: 'double', step: 2 },
  );
  await train(app, [12, 10, 8]);
  expect(await next(app)).toBe('20 × 12,11,9 more');
  await train(app, [12, 12, 12]);
  expect(await next(app)).toBe('22 × 8,8,8 up');
});

test('a said workout advances the lift, but a heavy single, a light day and warm-ups do not', async () => {
  const app = await threeByFive();
  await train(app);
  await say(app, 'bench', 62.5, [5, 5, 5]);
  await say(app, 'bench', 80, [1]);
  await say(app, 'bench', 40, [5, 5, 5]);
  await say(app, 'bench', 55, [12, 12, 12]);
  const warmUps = [5, 5, 5].map((reps) => ({ kind: 'warmup', weight: 65, reps }));
  await app.act(logWorkout, { name: 'A', exercises: [{ name: 'bench', sets: warmUps }] });
  expect(await next(app)).toBe('65 × 5,5,5 up');
  expect(await app.read(setsByMuscle, { from: '2027-01-04', to: '2027-01-10' })).toEqual({
    chest: 13,
  });
});

test('a template’s own weight is the start, whatever was lifted long before, and said misses count', async () => {
  const app = await threeByFive();
  await say(app, 'bench', 80, [5, 5, 5], { day: '2026-03-01' });
  expect(await next(app)).toBe('60 × 5,5,5 first');
  for (let count = 0; count < 3; count += 1) {
    await say(app, 'bench', 60, [4, 4, 4]);
  }
  expect(await next(app)).toBe('52.5 × 5,5,5 deload');
});

test('a lift that is only ever said goes on rising, far from the template’s weight', async () => {
  const app = await threeByFive();
  for (let weight = 60; weight < 160; weight += 2.5) {
    await say(app, 'bench', weight, [5, 5, 5]);
  }
  expect(await next(app)).toBe('160 × 5,5,5 up');
});

test('updating a programme’s template from a missed workout keeps its goal', async () => {
  const app = await threeByFive();
  await app.act(updateTemplate, app.templateIds[0], await train(app, [5, 4, 3]));
  expect(await next(app)).toBe('60 × 5,5,5 miss');
});

test('a summary holds a workout against the one before it, and only the latest tells of next time', async () => {
  const app = await threeByFive();
  const [first, second] = [await train(app), await train(app)];
  expect(await app.read(workoutReport, first)).toMatchObject({ lastTotals: null, nextLifts: [] });
  expect(await app.read(workoutReport, second)).toMatchObject({
    totals: { volume: 938, sets: 3 },
    lastTotals: { volume: 900, day: '2027-01-07' },
    entries: [{ bestSetId: expect.any(String), difference: { metric: 'weight', by: 2.5 } }],
    nextLifts: [{ target: { weight: 65 } }],
  });
});

test('a lift of two days advances as one, and its light day apart', async () => {
  const app = await following({
    A: [entry('squat', 100, [5, 5, 5])],
    B: [entry('squat', 100, [5, 5, 5])],
    Light: [entry('squat', 70, [5, 5, 5])],
  });
  const seen = [];
  for (let count = 0; count < 3; count += 1) {
    await train(app);
    seen.push(await next(app));
  }
  expect(seen).toEqual(['102.5 × 5,5,5 up', '70 × 5,5,5 first', '105 × 5,5,5 up']);
});

test('asking for a fourth set makes no miss of the workouts that had three', async () => {
  const app = await threeByFive({ progression: 'double' });
  for (let count = 0; count < 3; count += 1) {
    await train(app);
  }
  const entries = [entry('bench-press', 60, [5, 5, 5, 5])];
  await app.act(saveTemplate, app.templateIds[0], { name: 'A', entries });
  expect(await next(app)).toBe('60 × 8,8,8,5 more');
});

test('in pounds the next weight is one that pound plates make, and kilograms come back exactly', async () => {
  const app = await threeByFive();
  await train(app);
  await app.act(updateSettings, { weightUnit: 'lb' });
  expect(await next(app)).toBe('135 × 5,5,5 up');
  await app.act(updateSettings, { weightUnit: 'kg' });
  expect(await next(app)).toBe('62.5 × 5,5,5 up');
});

test('push-ups climb a rep at a time up to 30, and ten each morning change nothing', async () => {
  const app = await following({ A: [entry('push-up', null, [8, 8])] });
  const asked = async () => (await app.read(nextWorkoutFilledIn)).lifts[0];
  const reps = async () => (await asked()).entry.sets.map((set) => set.reps);
  expect(await reps()).toEqual([8, 8]);
  await train(app, [20, 6]);
  await say(app, 'push-ups', null, [10]);
  expect(await reps()).toEqual([21, 7]);
  await train(app, [35, 30]);
  expect(await asked()).toMatchObject({ climb: { amounts: [35, 30], isAtTop: true } });
  await app.act(editProgramme, app.id, { progression: 'none' });
  expect((await asked()).climb).toBeNull();
});

test('a plank gains five seconds and a weighted pull-up a step, while yoga stays as long', async () => {
  const timed = (id, seconds) => {
    const held = entry(id, null, [null]);
    return { ...held, sets: [{ ...held.sets[0], seconds }] };
  };
  const app = await following({
    A: [
      entry('pull-up', 10, [5]),
      entry('assisted-dip', 20, [8]),
      timed('plank', 30),
      timed('yoga', 3600),
    ],
  });
  await train(app);
  expect(
    (await app.read(nextWorkoutFilledIn)).lifts.map((lift) => lift.entry.sets[0]),
  ).toMatchObject([
    { weight: 12.5, reps: 5 },
    { weight: 20, reps: 9 },
    { seconds: 35 },
    { seconds: 3600 },
  ]);
});

const AB = () => ({ A: [entry('squat', 60, [5])], B: [entry('deadlift', 80, [5])] });
const planned = async (app) =>
  (await app.read(plannedWorkouts, { from: '2027-01-04', to: '2027-01-13' })).map(
    ({ day, name }) => `${day.slice(8)} ${name}`,
  );

test('a rotation waits for a missed workout, follows a said one, and passes a deleted template', async () => {
  const app = await following(AB(), { weekdays: [1, 3, 5] });
  expect(await planned(app)).toEqual(['06 A', '08 B', '11 A', '13 B']);
  await app.openOn('2027-01-08');
  expect(await planned(app)).toEqual(['08 A', '11 B', '13 A']);
  await say(app, 'squat', 60, [5]);
  expect(await planned(app)).toEqual(['11 B', '13 A']);
  await app.act(deleteTemplate, app.templateIds[1]);
  expect(await planned(app)).toEqual(['11 A', '13 A']);
  await app.act(deleteTemplate, app.templateIds[0]);
  expect(await app.read(nextWorkout)).toBeNull();
});

test('weekdays move on past a missed workout, and one done early is not asked for again', async () => {
  const app = await following(AB(), { schedule: 'weekdays', on: { A: [3], B: [5] } });
  expect(await planned(app)).toEqual(['06 A', '08 B', '13 A']);
  await app.openOn('2027-01-07');
  await say(app, 'deadlift', 80, [5]);
  expect(await planned(app)).toEqual(['13 A']);
  const days = [{ templateId: app.templateIds[0], weekdays: [] }];
  expect(await app.refused(editProgramme, app.id, { days })).toMatchObject({
    problems: { days: { code: 'noProgrammeWeekday' } },
  });
});

test('a starter begun on two devices is one programme, and the later choice is followed', async () => {
  const [phone, tablet, vault] = [await openTestApp(), await openTestApp(), new MemoryVault()];
  await phone.act(beginStarterProgramme, 'strength', ['Strength', 'A', 'B']);
  await tablet.act(beginStarterProgramme, 'strength', ['Strength', 'A', 'B']);
  const later = await phone.act(beginStarterProgramme, 'dumbbells', ['Home', 'C', 'D']);
  for (const app of [phone, tablet, phone]) {
    await vault.sync(app);
  }
  expect(await tablet.read(listProgrammes)).toMatchObject({
    programmes: [{}, {}],
    followedId: later,
  });
  expect((await phone.read(listTemplates)).map((one) => one.exerciseNames.length)).toEqual([
    3, 4, 5, 5,
  ]);
  await phone.act(deleteProgramme, later);
  expect(await phone.read(nextWorkout)).toBeNull();
});

test('a starter begins at last time’s weight with its own reps', async () => {
  const app = await openTestApp();
  await say(app, 'squat', 50, [12, 12]);
  await app.act(beginStarterProgramme, 'strength', ['Strength', 'A', 'B']);
  expect(await next(app)).toBe('50 × 5,5,5 first');
});

test('a starter takes no weight from years ago or from a heavy single', async () => {
  const app = await openTestApp();
  await say(app, 'squat', 140, [5, 5, 5], { day: '2024-01-01' });
  await say(app, 'squat', 120, [1], { day: '2027-01-04' });
  await app.act(beginStarterProgramme, 'strength', ['Strength', 'A', 'B']);
  expect(await next(app)).toBe('null × 5,5,5 first');
  await say(app, 'squat', 50, [10, 10, 10], { day: '2027-01-02' });
  expect(await next(app)).toBe('50 × 5,5,5 first');
});

test('a workout said lift by lift and set by set turns the rotation and raises the weight', async () => {
  const app = await openTestApp();
  await app.act(beginStarterProgramme, 'strength', ['Strength', 'A', 'B']);
  for (const name of ['squat', 'squat', 'squat', 'bench', 'barbell row']) {
    await say(app, name, 60, [5]);
  }
  expect(await app.read(nextWorkout)).toMatchObject({ name: 'B', day: '2027-01-08' });
  expect(await next(app)).toBe('62.5 × 5,5,5 up');
});

test('a programme keeps its weights when it is restored a year later', async () => {
  const app = await threeByFive();
  await train(app);
  const restored = await openTestApp({ onboarded: false, today: '2028-01-06' });
  await restored.act(restoreExport, openZip(await app.read(exportBytes)));
  expect(await next(restored)).toBe('62.5 × 5,5,5 up');
});

test.each(STARTER_PROGRAMME_KEYS)('the starter “%s” has only exercises of the library', (key) => {
  const lifts = STARTER_PROGRAMMES[key].days.flatMap((day) => day.lifts);
  expect(lifts.filter(([id]) => !LIBRARY.some((known) => known.id === id))).toEqual([]);
});
