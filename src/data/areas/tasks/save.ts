import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import { MAX_TITLE_LENGTH, requiredTextRule, validate } from '@/domain/validation';

import { createTask, type Task, type TaskFields, updateTask } from './actions';
import { completeTask, reopenTask } from './completion';

export const subtaskSchema = v.object({ subtask: requiredTextRule(MAX_TITLE_LENGTH) });

export interface TaskEdit {
  /** Null for a new task. */
  id: string | null;
  /** Only what was edited, so that a change made meanwhile on another device stands. */
  fields: Partial<TaskFields>;
  newSubtasks: string[];
  done?: boolean;
}

export async function addSubtask(change: Change, parentId: string, title: string): Promise<Task> {
  return createTask(change, {
    title: validate(subtaskSchema, { subtask: title }).subtask,
    parentId,
  });
}

export async function saveTask(change: Change, edit: TaskEdit): Promise<Task> {
  const { fields, newSubtasks, done } = edit;
  // Reopening an occurrence may fold it back into its repeating task, which then takes the edits.
  const id = edit.id && done === false ? (await setTaskDone(change, edit.id, false)).id : edit.id;
  const task = await (id
    ? updateTask(change, id, fields)
    : createTask(change, { title: '', ...fields }));
  for (const title of newSubtasks) {
    await addSubtask(change, task.id, title);
  }
  return done ? setTaskDone(change, task.id, true) : task;
}

/** Returns the task as it now stands: a repeating one is open again, on its next day. */
export async function setTaskDone(change: Change, id: string, done: boolean): Promise<Task> {
  const { seriesId } = await change.get('tasks', id);
  await (done ? completeTask(change, id) : reopenTask(change, id));
  return (await change.find('tasks', id)) ?? change.get('tasks', seriesId ?? id);
}
