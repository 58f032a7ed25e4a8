import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { refuseField } from '@/domain/refusal';
import type { Scope } from '@/domain/tasks/reschedule';
import { MAX_TITLE_LENGTH, requiredTextRule, validate } from '@/domain/validation';

import { createTask, type TaskFields, updateTask } from './actions';
import { completeTask, reopenTask } from './completion';
import { findOccurrence, seriesOf, type Task } from './series';

export const subtaskSchema = v.object({ subtask: requiredTextRule(MAX_TITLE_LENGTH) });

export interface TaskEdit {
  /** Null for a new task. */
  id: string | null;
  /** Only what was edited, so that a change made meanwhile on another device stands. */
  fields: Partial<TaskFields>;
  newSubtasks: string[];
  done?: boolean;
  scope?: Scope;
}

export async function addSubtask(change: Change, parentId: string, title: string): Promise<Task> {
  return createTask(change, {
    title: validate(subtaskSchema, { subtask: title }).subtask,
    parentId,
  });
}

/** An occurrence after a tick or an untick. */
export interface Ticked {
  /** Its record, which for a repeating task is another once finished. */
  task: Task;
  /** When it comes back, if it was finished and repeats. */
  nextDay: Day | null;
}

async function setTaskDone(change: Change, { id, seriesId }: Task, done: boolean): Promise<Ticked> {
  if (done) {
    const task = await completeTask(change, id);
    return { task, nextDay: task.id === id ? null : (await change.get('tasks', id)).dueDay };
  }
  await reopenTask(change, id);
  const task = (await change.find('tasks', id)) ?? (await change.get('tasks', seriesId ?? id));
  return { task, nextDay: null };
}

export async function saveTask(change: Change, edit: TaskEdit): Promise<Ticked> {
  const { id, fields, newSubtasks, done, scope } = edit;
  const task = await (id
    ? updateTask(change, id, fields, scope)
    : createTask(change, { title: '', ...fields }));
  const parent = (scope === 'all' && (await seriesOf(change, task))) || task;
  for (const title of newSubtasks) {
    await addSubtask(change, parent.id, title);
  }
  return done === undefined ? { task, nextDay: null } : setTaskDone(change, task, done);
}

/** Takes an `occurrenceId`, so that a repeated or late tap can never reach the next occurrence. */
export async function setOccurrenceDone(
  change: Change,
  key: string,
  done: boolean,
): Promise<Ticked> {
  const task =
    (await findOccurrence(change, key)) ?? refuseField('form', { code: 'missingRecord' });
  return done === Boolean(task.completedOn)
    ? { task, nextDay: null }
    : setTaskDone(change, task, done);
}
