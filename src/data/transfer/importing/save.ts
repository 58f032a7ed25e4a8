import { addHabitHistory } from '@/data/areas/habits/bulk';
import { addTasksInBulk } from '@/data/areas/tasks/bulk';
import { importWorkouts } from '@/data/areas/workouts/bulk';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Outcome, Store } from '@/data/engine/store/store';
import { type Pace, UNPACED } from '@/domain/importing/pace';
import type { NamedFile } from '@/domain/importing/read-file';
import { MAX_TITLE_LENGTH } from '@/domain/validation';

import { newHabits, newWorkouts, startedLocally } from './other-areas';
import { type Choices, type Device, type Prepared, prepareImport } from './preview';
import { type MoneyReceipt, saveMoney } from './save-money';
import { layoutOf } from './targets';

const TASKS_PER_STEP = 500;

async function saveRecords(
  change: Change,
  prepared: Prepared,
  id: string,
  pace: Pace,
): Promise<Partial<MoneyReceipt>> {
  const { reading } = prepared;
  switch (reading.area) {
    case 'money':
      return saveMoney(change, reading, prepared, id, pace);
    case 'workouts': {
      const { fresh } = await newWorkouts(change, reading.workouts);
      const onProgress = (done: number, total: number): Promise<void> => pace(done / total);
      await importWorkouts(change, reading.workouts.map(startedLocally), id, onProgress);
      return { count: fresh.length };
    }
    case 'habits': {
      const { fresh } = await newHabits(change, reading.habits);
      for (const [at, habit] of fresh.entries()) {
        await addHabitHistory(change, [habit], id);
        await pace(at / fresh.length);
      }
      return { count: fresh.length };
    }
    case 'tasks': {
      let count = 0;
      for (let start = 0; start < reading.tasks.length; start += TASKS_PER_STEP) {
        count += await addTasksInBulk(
          change,
          reading.tasks.slice(start, start + TASKS_PER_STEP),
          id,
        );
        await pace(start / reading.tasks.length);
      }
      return { count };
    }
  }
}

/** Writes the whole import or nothing. Imported records earn no XP. */
export async function saveImport(
  change: Change,
  prepared: Prepared,
  pace = UNPACED,
): Promise<Row<'imports'>> {
  const { fileName, reading } = prepared;
  // Every imported row holds this id, so it is kept short.
  const id = change.newId().replace(/-/g, '').slice(-16);
  const receipt = await saveRecords(change, prepared, id, pace);
  return change.insert(
    'imports',
    {
      fileName: fileName.slice(0, MAX_TITLE_LENGTH),
      format: reading.format,
      day: change.today,
      layout: layoutOf(reading),
      answers: reading.used,
      count: 0,
      accountIds: {},
      madeIds: [],
      matches: [],
      transfers: [],
      ...receipt,
    },
    id,
  );
}

export const PLAIN_DEVICE: Device = {
  region: null,
  marks: { decimal: '.', group: ',' },
  pace: UNPACED,
};

/** From a file's bytes to saved records with no preview between, for benchmarks and tests. */
export async function importFile(
  store: Store,
  file: NamedFile,
  choices?: Choices,
): Promise<Outcome<Row<'imports'>>> {
  return store.run(saveImport, await prepareImport(store, file, PLAIN_DEVICE, choices));
}
