import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { refuseField } from '@/domain/refusal';
import { movesOnlyPlan, type Scope } from '@/domain/tasks/reschedule';
import { dueAfterSkip } from '@/domain/tasks/schedule';

import { deleteTask, postpone, updateTask } from './actions';
import { completeTask } from './completion';
import type { Place } from './places';
import { findOccurrence, moveOn, type Task } from './series';

/** Or a pasted list, finished with one tap, would be worth a level. */
const MOST_PAID_A_DAY = 20;

/**
 * The picked occurrences that are still open, so that a repeated or late tap never reaches a
 * repeat's next one. Subtasks come first, since what is done to their task may reset them.
 */
async function openOccurrences(db: Reader, keys: string[]): Promise<Task[]> {
  const tasks = await Promise.all([...new Set(keys)].map((key) => findOccurrence(db, key)));
  return tasks
    .flatMap((task) => (task && !task.completedOn ? [task] : []))
    .sort((one, other) => Number(!one.parentId) - Number(!other.parentId));
}

/** Tasks finished together earn XP only while few have been finished today. Returns how many. */
export async function finishTasks(change: Change, keys: string[]): Promise<number> {
  const tasks = await openOccurrences(change, keys);
  let finished = await change.number(
    'select count(*) from tasks where deleted_at is null and completed_on = ? and parent_id is null',
    [change.today],
  );
  for (const { id, parentId } of tasks) {
    await completeTask(change, id, finished < MOST_PAID_A_DAY);
    finished += parentId ? 0 : 1;
  }
  return tasks.length;
}

/** Puts each occurrence on that day, so a repeat keeps its rhythm. Returns them as they now are. */
export async function rescheduleTasks(change: Change, keys: string[], day: Day): Promise<Task[]> {
  return (await openOccurrences(change, keys)).map((task) =>
    movesOnlyPlan(task, day)
      ? change.patch('tasks', task, { plannedDay: day })
      : postpone(change, task, day),
  );
}

/** A repeating task keeps its day, which it cannot do without. Returns how many lost theirs. */
export async function undateTasks(change: Change, keys: string[]): Promise<number> {
  const tasks = (await openOccurrences(change, keys)).filter(({ repeat }) => !repeat);
  for (const { id } of tasks) {
    await updateTask(change, id, { dueDay: null, dueTime: null, plannedDay: null });
  }
  return tasks.length;
}

/** A subtask stays with its task while that is open. Returns how many moved. */
export async function moveTasks(change: Change, keys: string[], place: Place): Promise<number> {
  let moved = 0;
  for (const { id, parentId } of await openOccurrences(change, keys)) {
    const parent = parentId ? await change.find('tasks', parentId) : null;
    if (!parent || parent.completedOn) {
      await updateTask(change, id, place);
      moved += 1;
    }
  }
  return moved;
}

export async function prioritizeTasks(
  change: Change,
  keys: string[],
  priority: number,
): Promise<number> {
  const tasks = await openOccurrences(change, keys);
  tasks.forEach((task) => change.patch('tasks', task, { priority }));
  return tasks.length;
}

/** Adds these tags to those that each has. */
export async function tagTasks(change: Change, keys: string[], tagIds: string[]): Promise<number> {
  const tasks = await openOccurrences(change, keys);
  for (const task of tasks) {
    change.patch('tasks', task, { tagIds: [...(task.tagIds ?? []), ...tagIds] });
  }
  return tasks.length;
}

export async function deleteTasks(change: Change, keys: string[], scope: Scope): Promise<number> {
  const tasks = await openOccurrences(change, keys);
  for (const { id } of tasks) {
    await deleteTask(change, id, scope);
  }
  return tasks.length;
}

/**
 * Passes over one occurrence of a repeating task, and with `passesMissed` the others that are
 * overdue too. Returns when it is next due. Skipping the last one deletes the task.
 */
export async function skipOccurrence(
  change: Change,
  key: string,
  passesMissed = false,
): Promise<Day | null> {
  const [task] = await openOccurrences(change, [key]);
  if (!task?.repeat) {
    return refuseField('form', { code: 'missingRecord' });
  }
  const nextDay = dueAfterSkip(task, change.today, passesMissed);
  await (nextDay ? moveOn(change, task, nextDay) : deleteTask(change, task.id));
  return nextDay;
}
