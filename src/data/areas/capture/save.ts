import { match } from 'ts-pattern';

import { createHabit } from '@/data/areas/habits/actions';
import { logSaidHabit } from '@/data/areas/habits/said';
import { tickHabit } from '@/data/areas/habits/ticks';
import { completeTaskFor } from '@/data/areas/tasks/completion';
import { addTypedTask } from '@/data/areas/tasks/typed';
import { logMeasurement } from '@/data/areas/workouts/body';
import { logWorkout } from '@/data/areas/workouts/named';
import type { Change } from '@/data/engine/store/change';
import type { CapturedEntry, NewHabitEntry } from '@/domain/capture/entries';
import type { NumberMarks } from '@/domain/decimal';
import { Refused, refuseField } from '@/domain/refusal';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';

import { saveBalance, saveGoalMove, saveMoney } from './save-money';
import { countVoiceCapture } from './voice-limit';
import { namedWorkout } from './workout';

export interface Capture {
  entries: CapturedEntry[];
  source: 'manual' | 'voice';
  marks: NumberMarks;
}

async function saveNewHabit(change: Change, { name, isDone }: NewHabitEntry): Promise<void> {
  const { id } = await createHabit(change, { name });
  if (isDone) {
    await tickHabit(change, id);
  }
}

function saveEntry(
  change: Change,
  entry: CapturedEntry,
  { source, marks }: Capture,
): Promise<unknown> {
  return match(entry)
    .with({ kind: 'habit' }, ({ habitId, day, quantity }) =>
      logSaidHabit(change, habitId, day, quantity),
    )
    .with({ kind: 'new-habit' }, (habit) => saveNewHabit(change, habit))
    .with({ kind: 'task' }, ({ kind: _, priority, section, ...task }) =>
      addTypedTask(change, {
        ...task,
        sectionId: section?.id,
        priority: priority ?? DEFAULT_PRIORITY,
      }),
    )
    .with({ kind: 'task-done' }, ({ taskId }) => completeTaskFor(change, taskId, change.today))
    .with({ kind: 'workout' }, (workout) =>
      logWorkout(change, { ...namedWorkout(workout), source }),
    )
    .with({ kind: 'body-weight' }, ({ value, unit, day }) =>
      logMeasurement(change, { value: value ?? Number.NaN, unit: unit ?? undefined, day }),
    )
    .with({ kind: 'goal' }, (move) => saveGoalMove(change, move, marks))
    .with({ kind: 'balance' }, (balance) => saveBalance(change, balance, marks))
    .otherwise((money) => saveMoney(change, money, marks, source));
}

/** Saves all the entries of a line or none. A problem's field starts with its entry: `1.amount`. */
export async function saveCapture(change: Change, capture: Capture): Promise<number> {
  if (capture.entries.length === 0) {
    refuseField('form', { code: 'required' });
  }
  if (capture.source === 'voice') {
    await countVoiceCapture(change);
  }
  for (const [position, entry] of capture.entries.entries()) {
    try {
      await saveEntry(change, entry, capture);
    } catch (error) {
      if (!(error instanceof Refused) || error.refusal.kind !== 'invalid') {
        throw error;
      }
      const problems = Object.entries(error.refusal.problems).map(([field, problem]) => [
        `${position}.${field}`,
        problem,
      ]);
      throw new Refused({ kind: 'invalid', problems: Object.fromEntries(problems) });
    }
  }
  return capture.entries.length;
}
