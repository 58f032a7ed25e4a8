import { deepStrictEqual } from 'node:assert';

import fc from 'fast-check';

import { deleteWorkout, editWorkout } from '@/data/areas/workouts/actions';
import { entriesOf } from '@/data/areas/workouts/entries';
import { finishWorkout, saveLiveEntries, startWorkout } from '@/data/areas/workouts/live';
import { logWorkout } from '@/data/areas/workouts/named';
import { nextWorkoutFilledIn } from '@/data/areas/workouts/next-workout';
import {
  createProgramme,
  editProgramme,
  followProgramme,
  setLiftStep,
} from '@/data/areas/workouts/programmes';
import { saveTemplate } from '@/data/areas/workouts/templates';
import { addDays } from '@/domain/calendar/days';
import { emptySet } from '@/domain/workouts/sets';
import { planSet, type WorkoutExercise } from '@/domain/workouts/workout';

import type { Hands, LifePart, LifeStep } from './life';
import {
  expectedNext,
  EXTRA_REPS,
  FIRST_WEIGHT,
  GOAL,
  type ProgrammeModel,
} from './programme-model';
import { WORKOUT_XP } from './workouts';

const LIFT = 'bench-press';
const NAMES = ['A', 'B'];

function step<Drawn>(
  name: string,
  values: fc.Arbitrary<Drawn>,
  run: (hands: Hands, model: ProgrammeModel, drawn: Drawn) => Promise<void>,
): fc.Arbitrary<LifeStep<ProgrammeModel>> {
  return values.map((drawn) => ({
    title: `${name} ${JSON.stringify(drawn)}`,
    run: (hands, model) => run(hands, model, drawn),
  }));
}

function withReps(entries: WorkoutExercise[], reps: number): WorkoutExercise[] {
  return entries.map((entry) => ({ ...entry, sets: entry.sets.map((set) => ({ ...set, reps })) }));
}

const reps = fc.constantFrom(4, 4, 4, 5, 6, 7);

const train = step('do the next workout', reps, async ({ act, read, today }, model, done) => {
  if (model.isFollowed && !model.isBusy) {
    const { template, weight } = expectedNext(model);
    const id = await act(startWorkout, { templateId: model.templateIds[template] ?? '' });
    const before = await read(entriesOf, id);
    await act(saveLiveEntries, id, withReps(before, done), before);
    await act(finishWorkout, id, 'count');
    model.attempts.push({
      id,
      day: today,
      template,
      weight,
      reps: done,
      minutes: 0,
      earnedOn: today,
    });
    model.xp += WORKOUT_XP;
  }
});

const logLate = step(
  'log one late',
  fc.tuple(fc.nat(5), fc.nat(1), reps),
  async ({ act, today }, model, [back, template, done]) => {
    const day = addDays(today, -back);
    const { weight } = expectedNext(model);
    const sets = Array.from({ length: 3 }, () => ({ weight, reps: done }));
    const id = await act(logWorkout, {
      name: NAMES[template],
      day,
      durationMin: 30,
      exercises: [{ name: 'bench', sets }],
    });
    model.attempts.push({ id, day, template, weight, reps: done, minutes: 30, earnedOn: today });
    model.xp += WORKOUT_XP;
  },
);

const correct = step(
  'correct, move or delete one',
  fc.tuple(fc.nat(9), fc.constantFrom('reps', 'day', 'delete'), reps),
  async ({ act, read, today }, model, [pick, what, value]) => {
    const attempt = model.attempts.at(-1 - (pick % model.attempts.length));
    if (attempt && what === 'reps') {
      const before = await read(entriesOf, attempt.id);
      await act(editWorkout, attempt.id, {}, { before, entries: withReps(before, value) });
      attempt.reps = value;
    } else if (attempt && what === 'day') {
      attempt.day = addDays(today, -value);
      await act(editWorkout, attempt.id, { day: attempt.day });
    } else if (attempt) {
      await act(deleteWorkout, attempt.id);
      model.attempts = model.attempts.filter((other) => other !== attempt);
      model.xp -= attempt.earnedOn === today ? WORKOUT_XP : 0;
    }
  },
);

const adjust = step(
  'change the rules',
  fc.record({
    isDouble: fc.boolean(),
    step: fc.constantFrom(2.5, 5),
    deloadAfter: fc.constantFrom(2, 3),
  }),
  async ({ act }, model, rules) => {
    const progression = rules.isDouble ? 'double' : 'linear';
    await act(editProgramme, model.id, { progression, deloadAfter: rules.deloadAfter });
    await act(setLiftStep, model.id, LIFT, rules.step);
    Object.assign(model, rules);
  },
);

const follow = step(
  'follow it',
  fc.constantFrom(true, true, false),
  async ({ act }, model, isFollowed) => {
    await act(followProgramme, isFollowed ? model.id : null);
    model.isFollowed = isFollowed;
  },
);

/** Two templates in turn that share one lift. */
export const PROGRAMME_PART: LifePart<ProgrammeModel> = {
  async start({ act }) {
    const set = { ...emptySet('kg'), weight: FIRST_WEIGHT, reps: GOAL };
    const sets = ['a', 'b', 'c'].map((id) => planSet(set, id));
    const entry = {
      id: 'lift',
      exerciseId: LIFT,
      note: null,
      restSeconds: 0,
      supersetWithNext: false,
      sets,
    };
    const templateIds = [];
    for (const name of NAMES) {
      templateIds.push(await act(saveTemplate, null, { name, entries: [entry] }));
    }
    const days = templateIds.map((templateId) => ({ templateId, weekdays: [] }));
    const id = await act(createProgramme, { name: 'Plan', days, extraReps: EXTRA_REPS });
    return {
      id,
      templateIds,
      attempts: [],
      isFollowed: true,
      isBusy: false,
      xp: 0,
      isDouble: false,
      step: 2.5,
      deloadAfter: 3,
    };
  },
  steps: fc.oneof({ weight: 5, arbitrary: train }, logLate, correct, correct, adjust, follow),
  async expectFigures(read, model) {
    const next = await read(nextWorkoutFilledIn);
    const set = next?.lifts[0]?.entry.sets[0];
    deepStrictEqual(
      next && {
        template: model.templateIds.indexOf(next.templateId),
        weight: set?.weight,
        reps: set?.reps,
      },
      model.isFollowed && !model.isBusy ? expectedNext(model) : null,
    );
  },
};
