import { deepStrictEqual } from 'node:assert';

import fc from 'fast-check';

import { updateSettings } from '@/data/areas/settings/actions';
import { deleteWorkout, editWorkout } from '@/data/areas/workouts/actions';
import { entriesOf } from '@/data/areas/workouts/entries';
import { discardWorkout, finishWorkout, startWorkout } from '@/data/areas/workouts/live';
import { logWorkout } from '@/data/areas/workouts/named';
import { backgroundsOf } from '@/data/areas/workouts/progress';
import { liveWorkout } from '@/data/areas/workouts/sessions';
import { editTemplate, saveTemplate, templateEntries } from '@/data/areas/workouts/templates';
import { trainingTotals } from '@/data/areas/workouts/totals';
import { addDays, type Day, FIRST_DAY } from '@/domain/calendar/days';
import type { WorkoutExercise } from '@/domain/workouts/workout';

import type { Hands, LifePart, LifeStep } from './life';

/** One exercise with one set, in kilograms. */
interface Lift {
  name: string;
  weight: number | null;
  reps: number | null;
}

interface Session {
  id: string;
  day: Day;
  minutes: number;
  lifts: Lift[];
  /** The day on which it earned its XP. */
  earnedOn: Day;
}

export interface WorkoutsModel {
  /** In the order in which they were begun. */
  sessions: Session[];
  liveId: string | null;
  template: { id: string; lifts: Lift[] } | null;
  xp: number;
  /** What workouts from outside this part add to the totals. */
  others: Record<'workouts' | 'minutes' | 'sets' | 'volume' | 'xp', number>;
}

const EXERCISES = ['deadlift', 'lunge'];
export const WORKOUT_XP = 15;

const weights = fc.option(fc.constantFrom(40, 60, 100), { freq: 5 });
const lift = fc.record({
  name: fc.constantFrom(...EXERCISES),
  weight: weights,
  reps: fc.option(fc.constantFrom(5, 8), { freq: 6 }),
});

const sum = (numbers: number[]): number => numbers.reduce((all, one) => all + one, 0);
const finished = ({ sessions, liveId }: WorkoutsModel): Session[] =>
  sessions.filter(({ id }) => id !== liveId);
const performed = (lifts: Lift[]): Lift[] => lifts.filter(({ reps }) => reps !== null);
const filled = (lifts: Lift[]): Lift[] =>
  lifts.filter(({ reps, weight }) => (reps ?? weight) !== null);

function liftsIn(entries: WorkoutExercise[]): Lift[] {
  return entries.flatMap(({ exerciseId, sets }) =>
    sets.map(({ weight, reps }) => ({ name: exerciseId, weight, reps })),
  );
}

function lastLifts(model: WorkoutsModel, name: string): Lift[] {
  const latestFirst = finished(model)
    .toSorted((one, other) => one.day.localeCompare(other.day))
    .toReversed()
    .map(({ lifts }) => performed(lifts).filter((one) => one.name === name))
    .filter((lifts) => lifts.length > 0);
  return (
    latestFirst.find((lifts) => lifts.some(({ weight }) => weight !== null)) ?? latestFirst[0] ?? []
  );
}

function withLastNumbers(model: WorkoutsModel, lifts: Lift[]): Lift[] {
  const left = new Map(EXERCISES.map((name) => [name, lastLifts(model, name)]));
  return lifts.map((one) => ({ ...(left.get(one.name)?.shift() ?? one) }));
}

function withFirstWeight(entries: WorkoutExercise[], weight: number): WorkoutExercise[] {
  return entries.map((entry, place) =>
    place > 0 ? entry : { ...entry, sets: entry.sets.map((set) => ({ ...set, weight })) },
  );
}

type Run<Drawn> = (
  hands: Hands,
  model: WorkoutsModel,
  drawn: Drawn,
  picked: Session | undefined,
) => Promise<void>;

function step<Drawn>(
  name: string,
  values: fc.Arbitrary<Drawn>,
  run: Run<Drawn>,
): fc.Arbitrary<LifeStep<WorkoutsModel>> {
  return fc.tuple(fc.nat(5), values).map(([pick, drawn]) => ({
    title: `${name} ${pick} ${JSON.stringify(drawn)}`,
    run: (hands, model) => run(hands, model, drawn, finished(model)[pick % finished(model).length]),
  }));
}

const said = fc.tuple(fc.nat(4), fc.array(lift, { minLength: 1, maxLength: 3 }).map(filled));

const log = step('log a workout', said, async ({ act, today }, model, [back, lifts]) => {
  const day = addDays(today, -back);
  const exercises = lifts.map(({ name, weight, reps }) => ({
    name,
    sets: [{ weight, reps, weightUnit: 'kg' as const }],
  }));
  const id = await act(logWorkout, { day, durationMin: 30, exercises });
  model.sessions.push({
    id,
    day,
    minutes: 30,
    lifts: lifts.map((one) => ({ ...one })),
    earnedOn: today,
  });
  model.xp += WORKOUT_XP;
});

const edit = step(
  'edit workout',
  fc.tuple(fc.option(fc.nat(6)), fc.boolean()),
  async ({ act, read, today }, _model, [back, reweighs], picked) => {
    if (picked) {
      const before = await read(entriesOf, picked.id);
      const day = back === null ? {} : { day: addDays(today, -back) };
      await act(
        editWorkout,
        picked.id,
        day,
        reweighs ? { before, entries: withFirstWeight(before, 80) } : undefined,
      );
      Object.assign(picked, day);
      Object.assign(picked.lifts[0] ?? {}, reweighs && { weight: 80 });
    }
  },
);

const remove = step(
  'delete workout',
  fc.constant(null),
  async ({ act, today }, model, _drawn, picked) => {
    if (picked) {
      await act(deleteWorkout, picked.id);
      model.sessions = model.sessions.filter((session) => session !== picked);
      model.xp -= picked.earnedOn === today ? WORKOUT_XP : 0;
    }
  },
);

const keep = step(
  'make or edit a template of',
  fc.boolean(),
  async ({ act, read }, model, edits, picked) => {
    const { template } = model;
    if (template && edits) {
      const before = await read(templateEntries, template.id);
      await act(editTemplate, template.id, {}, { before, entries: withFirstWeight(before, 20) });
      Object.assign(template.lifts[0] ?? {}, { weight: 20 });
    } else if (picked) {
      const plan = { name: 'Plan', entries: await read(entriesOf, picked.id) };
      model.template = {
        id: await act(saveTemplate, template?.id ?? null, plan),
        lifts: structuredClone(picked.lifts),
      };
    }
  },
);

const start = step(
  'start like',
  fc.boolean(),
  async ({ act, today }, model, fromTemplate, picked) => {
    const plan = fromTemplate ? model.template : picked;
    if (plan) {
      const id = await act(
        startWorkout,
        fromTemplate ? { templateId: plan.id } : { workoutId: plan.id },
      );
      if (!model.liveId) {
        const lifts = withLastNumbers(model, plan.lifts);
        model.sessions.push({ id, day: today, minutes: 0, lifts, earnedOn: today });
        model.liveId = id;
      }
    }
  },
);

const typeSet = step(
  'type a set',
  fc.constantFrom(...EXERCISES),
  async ({ act, today }, model, name) => {
    const live = model.sessions.find(({ id }) => id === model.liveId);
    // Its one tick gives it a minute. A second typed set is left to the area's own tests.
    if (live?.day === today && live.minutes === 0) {
      const set = { weight: 55, reps: 7 };
      await act(logWorkout, { exercises: [{ name, sets: [{ ...set, weightUnit: 'kg' }] }] });
      const planned = live.lifts.findIndex((one) => one.name === name);
      live.lifts[planned < 0 ? live.lifts.length : planned] = { name, ...set };
      live.minutes = 1;
    }
  },
);

const end = step(
  'finish or discard',
  fc.boolean(),
  async ({ act, refused, today }, model, finishes) => {
    const live = model.sessions.find(({ id }) => id === model.liveId);
    if (live && !finishes) {
      await act(discardWorkout, live.id);
      Object.assign(model, { sessions: finished(model), liveId: null });
    } else if (live && performed(live.lifts).length === 0) {
      await refused(finishWorkout, live.id, 'count');
    } else if (live) {
      await act(finishWorkout, live.id, 'count');
      Object.assign(live, { lifts: performed(live.lifts), earnedOn: today });
      Object.assign(model, { liveId: null, xp: model.xp + WORKOUT_XP });
    }
  },
);

const switchUnit = step('switch the unit and back', fc.constant(null), async ({ act }) => {
  await act(updateSettings, { weightUnit: 'lb' });
  await act(updateSettings, { weightUnit: 'kg' });
});

/** Logged, edited, repeated and live workouts, with a template. */
export const WORKOUTS_PART: LifePart<WorkoutsModel> = {
  start: async () => ({
    sessions: [],
    liveId: null,
    template: null,
    xp: 0,
    others: { workouts: 0, minutes: 0, sets: 0, volume: 0, xp: 0 },
  }),
  steps: fc.oneof(
    { weight: 3, arbitrary: log },
    edit,
    remove,
    keep,
    start,
    start,
    typeSet,
    typeSet,
    end,
    end,
    switchUnit,
  ),
  async expectFigures(read, model, today) {
    const sessions = finished(model);
    const { others } = model;
    const lifts = performed(sessions.flatMap((session) => session.lifts));
    const { workouts, minutes, sets, volume } = await read(trainingTotals, {
      from: FIRST_DAY,
      to: today,
    });
    const xp = await read((db) =>
      db.number(
        "select sum(amount) from xp_events where deleted_at is null and reason = 'workout'",
      ),
    );
    deepStrictEqual(
      { workouts, minutes, sets, volume, xp },
      {
        workouts: others.workouts + sessions.length,
        minutes: others.minutes + sum(sessions.map((session) => session.minutes)),
        sets: others.sets + lifts.length,
        volume: others.volume + sum(lifts.map(({ weight, reps }) => (weight ?? 0) * (reps ?? 0))),
        xp: others.xp + model.xp,
      },
    );
    for (const [name, { last, records }] of Object.entries(await read(backgroundsOf, EXERCISES))) {
      const lifted = lifts.filter((one) => one.name === name).map(({ weight }) => weight ?? 0);
      deepStrictEqual(
        [liftsIn(last), records.weight],
        [lastLifts(model, name), Math.max(0, ...lifted)],
      );
    }
    deepStrictEqual((await read(liveWorkout))?.id ?? null, model.liveId);
    for (const session of model.sessions) {
      deepStrictEqual(liftsIn(await read(entriesOf, session.id)), session.lifts);
    }
    if (model.template) {
      deepStrictEqual(
        liftsIn(await read(templateEntries, model.template.id)),
        model.template.lifts,
      );
    }
  },
};
