import fc from 'fast-check';

import type { LifePart, LifeStep } from './life';
import { PROGRAMME_PART } from './programme';
import type { ProgrammeModel } from './programme-model';
import { WORKOUTS_PART, type WorkoutsModel } from './workouts';

interface Model {
  free: WorkoutsModel;
  programme: ProgrammeModel;
}

const SETS = 3;

/** Tells each model what the other did. */
function share({ free, programme }: Model): void {
  const { attempts, xp } = programme;
  programme.isBusy = free.liveId !== null;
  free.others = {
    workouts: attempts.length,
    minutes: attempts.reduce((sum, { minutes }) => sum + minutes, 0),
    sets: attempts.length * SETS,
    volume: Math.round(attempts.reduce((sum, { weight, reps }) => sum + SETS * weight * reps, 0)),
    xp,
  };
}

function on<Key extends keyof Model>(
  key: Key,
  { title, run }: LifeStep<Model[Key]>,
): LifeStep<Model> {
  return {
    title,
    async run(hands, model) {
      await run(hands, model[key]);
      share(model);
    },
  };
}

/** A programme among other workouts, with which it shares the totals and the one live workout. */
export const TRAINING_PART: LifePart<Model> = {
  start: async (hands) => ({
    free: await WORKOUTS_PART.start(hands),
    programme: await PROGRAMME_PART.start(hands),
  }),
  steps: fc.oneof(
    WORKOUTS_PART.steps.map((step) => on('free', step)),
    PROGRAMME_PART.steps.map((step) => on('programme', step)),
  ),
  async expectFigures(read, { free, programme }, today) {
    await WORKOUTS_PART.expectFigures(read, free, today);
    await PROGRAMME_PART.expectFigures(read, programme, today);
  },
};
