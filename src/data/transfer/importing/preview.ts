import type { Reader } from '@/data/engine/store/reader';
import type { Store } from '@/data/engine/store/store';
import type { NumberMarks } from '@/domain/decimal';
import type { Pace } from '@/domain/importing/pace';
import { type NamedFile, readFile } from '@/domain/importing/read-file';
import type {
  Answers,
  ReadHabit,
  Reading,
  ReadTask,
  ReadWorkout,
  Topic,
} from '@/domain/importing/reading';

import { openFiling } from './filing';
import { matchBasis } from './kept-matches';
import { type MoneyPlan, planMoney, type RowChoices } from './money-plan';
import { newHabits, newTasks, newWorkouts, type Novelty } from './other-areas';
import { recallAnswers, suggestTargets, type Target } from './targets';

export interface Device {
  region: string | null;
  marks: NumberMarks;
  pace: Pace;
}

/** What the user has said about a file. */
export interface Choices extends RowChoices {
  answers: Answers;
  /** Suggested unless given. */
  targets?: Target[];
}

/** Another reading or another account gives other rows, and what was said of the old ones goes. */
export const NO_ROW_CHOICES: RowChoices = { separate: [], same: [], revived: [], staying: [] };
export const NO_CHOICES: Choices = { answers: {}, ...NO_ROW_CHOICES };

/** A file as it will be imported. */
export interface Prepared extends RowChoices {
  fileName: string;
  reading: Reading;
  targets: Target[];
  /** Questions that the user has answered neither now nor for an earlier file. */
  open: Topic[];
}

export type Plan =
  | ({ area: 'money' } & MoneyPlan)
  | ({ area: 'workouts' } & Novelty<ReadWorkout>)
  | ({ area: 'habits' } & Novelty<ReadHabit>)
  | ({ area: 'tasks' } & Novelty<ReadTask>);

/** Reads a file with the user's answers. `earlier` saves reading it again when they are the same. */
export async function prepareImport(
  store: Store,
  file: NamedFile,
  device: Device,
  choices = NO_CHOICES,
  earlier?: Reading,
): Promise<Prepared> {
  const { today, settings } = store.context;
  const read = (answers: Answers): Promise<Reading> =>
    readFile(file, {
      ...device,
      today,
      language: settings.language,
      weightUnit: settings.weightUnit,
      answers,
    });
  const targetsFor = async (reading: Reading): Promise<Target[]> => {
    const suggested =
      reading.area === 'money' ? await store.read(suggestTargets, reading, file.name) : [];
    return suggested.map(
      (target) => choices.targets?.find(({ label }) => label === target.label) ?? target,
    );
  };
  let reading = earlier ?? (await read(choices.answers));
  let targets = await targetsFor(reading);
  const answers = { ...(await store.read(recallAnswers, reading, targets)), ...choices.answers };
  const { used } = reading;
  const differs = (topic: Topic): boolean =>
    topic in answers && JSON.stringify(answers[topic]) !== JSON.stringify(used[topic]);
  if (reading.questions.some(({ topic }) => differs(topic))) {
    reading = await read(answers);
    targets = await targetsFor(reading);
  }
  const open = reading.questions.map(({ topic }) => topic).filter((topic) => !(topic in answers));
  return { ...choices, fileName: file.name, reading, targets, open };
}

/** What importing would add, without writing anything. */
export async function planImport(db: Reader, prepared: Prepared, pace: Pace): Promise<Plan> {
  const { reading } = prepared;
  switch (reading.area) {
    case 'workouts':
      return { area: 'workouts', ...(await newWorkouts(db, reading.workouts)) };
    case 'habits':
      return { area: 'habits', ...(await newHabits(db, reading.habits)) };
    case 'tasks':
      return { area: 'tasks', ...(await newTasks(db, reading.tasks)) };
    case 'money': {
      const importing = {
        ...prepared,
        reading,
        filing: await openFiling(db, reading),
        basis: await matchBasis(db, prepared),
        importId: null,
      };
      return { area: 'money', ...(await planMoney(db, importing, pace)) };
    }
  }
}
