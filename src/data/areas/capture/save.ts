import { match } from 'ts-pattern';
import * as v from 'valibot';

import { tickHabit } from '@/data/areas/habits/ticks';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { createTask } from '@/data/areas/tasks/actions';
import { completeTask } from '@/data/areas/tasks/completion';
import { logWorkout } from '@/data/areas/workouts/named';
import type { Change } from '@/data/engine/store/change';
import type { CapturedEntry, MoneyEntry, WorkoutEntry } from '@/domain/capture/entries';
import type { NumberMarks } from '@/domain/decimal';
import { parseAmount } from '@/domain/money/amount';
import { Refused, refuseField } from '@/domain/refusal';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';
import { integerRule, validate } from '@/domain/validation';

import { countVoiceCapture } from './voice-limit';

const SETS = v.object({ sets: integerRule(1, 100) });

export interface Capture {
  entries: CapturedEntry[];
  source: 'manual' | 'voice';
  marks: NumberMarks;
}

function saveMoney(
  change: Change,
  entry: MoneyEntry,
  { source, marks }: Capture,
): Promise<unknown> {
  const currency = entry.currency ?? refuseField('currency', { code: 'required' });
  const amount = parseAmount(entry.amount, currency, marks);
  const { kind, toAccountId, categoryId, day, note } = entry;
  return addTransaction(change, {
    type: kind,
    amount: amount.ok ? amount.value : refuseField('amount', amount.problem),
    currency,
    accountId: entry.accountId ?? '',
    toAccountId,
    categoryId,
    day,
    note,
    source,
  });
}

function saveWorkout(change: Change, entry: WorkoutEntry, { source }: Capture): Promise<unknown> {
  const exercises = entry.exercises.map(({ name, sets, reps, weight, unit }) => ({
    name,
    sets: Array.from({ length: validate(SETS, { sets }).sets }, () => ({
      reps,
      weight,
      weightUnit: unit ?? undefined,
    })),
  }));
  const { name, day, durationMin } = entry;
  return logWorkout(change, { name: name || null, day, durationMin, exercises, source });
}

function saveEntry(change: Change, entry: CapturedEntry, capture: Capture): Promise<unknown> {
  return match(entry)
    .with({ kind: 'habit' }, ({ habitId, day, quantity }) =>
      tickHabit(change, habitId, day, quantity),
    )
    .with({ kind: 'task' }, ({ kind: _, priority, ...task }) =>
      createTask(change, { ...task, priority: priority ?? DEFAULT_PRIORITY }),
    )
    .with({ kind: 'task-done' }, ({ taskId }) => completeTask(change, taskId))
    .with({ kind: 'workout' }, (workout) => saveWorkout(change, workout, capture))
    .otherwise((money) => saveMoney(change, money, capture));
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
