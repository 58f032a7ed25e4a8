import type { Patch, Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, daysBetween, isDay } from '@/domain/calendar/days';
import { occurrenceId, scheduledDay } from '@/domain/tasks/schedule';

export type Task = Row<'tasks'>;

export const NOT_DONE = { completedOn: null, completedAt: null };

export function subtasksOf(db: Reader, parentId: string): Promise<Task[]> {
  return db.rows('tasks', {
    where: 'parent_id = ? and series_id is null',
    args: [parentId],
    orderBy: 'position, id',
  });
}

/** The record of an `occurrenceId`, open or finished. Null once it was skipped or deleted. */
export async function findOccurrence(db: Reader, key: string): Promise<Task | null> {
  const task =
    (await db.find('tasks', key)) ?? (await db.find('tasks', key.slice(0, key.lastIndexOf('.'))));
  return task && occurrenceId(task) === key ? task : null;
}

/** The repeating task that this is, or that it is a finished occurrence of, while it goes on. */
export async function seriesOf(db: Reader, task: Task): Promise<Task | null> {
  const series = task.seriesId && task.completedOn ? await db.find('tasks', task.seriesId) : task;
  return series?.repeat && !series.completedOn ? series : null;
}

/** Changes a task. Its subtasks follow it to another project, and keep their distance from a repeat's day. */
export async function patchWithSubtasks(
  change: Change,
  task: Task,
  patch: Patch<'tasks'>,
): Promise<Task> {
  const patched = change.patch('tasks', task, patch);
  const [from, to] = [scheduledDay(task), scheduledDay(patched)];
  const days = task.repeat && patched.repeat && from && to ? daysBetween(from, to) : 0;
  if (days === 0 && patched.projectId === task.projectId) {
    return patched;
  }
  const shift = (day: Day | null): Day | null =>
    day && isDay(addDays(day, days)) ? addDays(day, days) : day;
  for (const subtask of await subtasksOf(change, task.id)) {
    const dates = { dueDay: shift(subtask.dueDay), plannedDay: shift(subtask.plannedDay) };
    change.patch('tasks', subtask, { projectId: patched.projectId, ...(!subtask.repeat && dates) });
  }
  return patched;
}

/** What makes a repeating task the occurrence after `current`. */
export function nextRound(current: Task, dueDay: Day): Patch<'tasks'> {
  return {
    dueDay,
    movedFrom: null,
    plannedDay: null,
    round: current.round + 1,
    arrivedDone: false,
  };
}

/** Moves a repeating task on to its next occurrence. Returns the subtasks whose ticks it cleared. */
export async function moveOn(change: Change, series: Task, dueDay: Day): Promise<Task[]> {
  const ticked = (await subtasksOf(change, series.id)).filter(({ completedOn }) => completedOn);
  for (const subtask of ticked) {
    change.patch('tasks', subtask, NOT_DONE);
  }
  await patchWithSubtasks(change, series, nextRound(series, dueDay));
  return ticked;
}
