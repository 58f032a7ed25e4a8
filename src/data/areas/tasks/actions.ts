import { revokeTodaysXp } from '@/data/areas/xp/events';
import type { NewValues, Values } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { refuseField } from '@/domain/refusal';
import { editSchedule, movedTo, newSchedule, type Scope } from '@/domain/tasks/reschedule';
import { DEFAULT_PRIORITY, dueAfterSkip, occurrenceId } from '@/domain/tasks/schedule';

import { placeAfter } from './places';
import { moveOn, patchWithSubtasks, seriesOf, subtasksOf, type Task } from './series';
import { FIRST_DAY_SQL, SERIES_FIELDS } from './tables';

type SeriesField = (typeof SERIES_FIELDS)[number];

export type TaskFields = Pick<
  Values<'tasks'>,
  | 'title'
  | 'note'
  | 'projectId'
  | 'sectionId'
  | 'tagIds'
  | 'priority'
  | 'durationMin'
  | 'remindBeforeMin'
  | 'dueDay'
  | 'dueTime'
  | 'plannedDay'
  | 'repeat'
  | 'repeatFromCompletion'
>;
export type TaskInput = Partial<TaskFields> & { title: string; parentId?: string | null };

const MAX_SUBTASKS = 500;

export function newTaskValues(input: TaskInput, today: Day, position: number): NewValues<'tasks'> {
  const { title, note, projectId, parentId, plannedDay, priority = DEFAULT_PRIORITY } = input;
  const { sectionId, tagIds, durationMin, remindBeforeMin } = input;
  const { dueDay = null, dueTime = null, repeat = null, repeatFromCompletion = false } = input;
  return {
    title,
    note: note || null,
    projectId,
    sectionId,
    tagIds,
    parentId,
    plannedDay,
    durationMin,
    remindBeforeMin,
    priority,
    position,
    ...newSchedule({ dueDay, dueTime, repeat, repeatFromCompletion }, today),
  };
}

export async function createTask(change: Change, input: TaskInput): Promise<Task> {
  const position = change.now + change.written('tasks').length;
  const values = newTaskValues(input, change.today, position);
  if (input.parentId) {
    const parent = await change.get('tasks', input.parentId);
    if ((await subtasksOf(change, parent.id)).length >= MAX_SUBTASKS) {
      refuseField('title', { code: 'tooMany', params: { max: MAX_SUBTASKS } });
    }
    // Subtasks go one level deep.
    values.parentId = parent.parentId ?? parent.id;
    values.projectId = parent.projectId;
    values.sectionId = null;
  } else {
    Object.assign(values, await placeAfter(change, input));
  }
  return change.insert('tasks', values);
}

/** The fields that an edit changes, of those that every occurrence shares. */
export function seriesFieldsIn(task: Task, fields: Partial<TaskFields>): SeriesField[] {
  return SERIES_FIELDS.filter(
    (key) => fields[key] !== undefined && JSON.stringify(fields[key]) !== JSON.stringify(task[key]),
  );
}

/** Edits the record of one finished occurrence, and with `all` the repeating task as well. */
async function updateOccurrence(
  change: Change,
  task: Task,
  fields: Partial<TaskFields>,
  scope: Scope,
): Promise<Task> {
  if (fields.repeat) {
    refuseField('repeat', { code: 'invalid' });
  }
  const edited = seriesFieldsIn(task, fields);
  const series = scope === 'all' ? await seriesOf(change, task) : null;
  if (series) {
    await updateTask(
      change,
      series.id,
      Object.fromEntries(edited.map((key) => [key, fields[key]])),
    );
  }
  const own = SERIES_FIELDS.filter((key) =>
    edited.includes(key) ? !series : task.ownFields?.includes(key),
  );
  const { dueDay = task.dueDay } = fields;
  const ownFields = own.length > 0 ? own : null;
  return patchWithSubtasks(change, task, { ...fields, ...movedTo(task, dueDay), ownFields });
}

/** Takes only the fields that were edited. `scope` matters to a repeating task and its occurrences. */
export async function updateTask(
  change: Change,
  id: string,
  edits: Partial<TaskFields>,
  scope: Scope = 'one',
): Promise<Task> {
  const task = await change.get('tasks', id);
  const fields = {
    ...edits,
    ...(edits.note === '' && { note: null }),
    ...(await placeAfter(change, edits, task)),
  };
  if (task.seriesId) {
    return updateOccurrence(change, task, fields, scope);
  }
  const schedule = editSchedule(task, fields, change.today, scope);
  return patchWithSubtasks(change, task, { ...fields, ...schedule });
}

/** Changes only the planned day. Null takes the task out of the plan. */
export function planTask(change: Change, id: string, plannedDay: Day | null): Promise<Task> {
  return change.update('tasks', id, { plannedDay });
}

/** Moves one occurrence, so a repeat keeps its rhythm. A plan for an earlier day gives way. */
export function postpone(change: Change, task: Task, dueDay: Day): Task {
  const plannedDay = task.plannedDay && task.plannedDay < dueDay ? null : task.plannedDay;
  return change.patch('tasks', task, {
    ...(task.repeat ? movedTo(task, dueDay) : { dueDay }),
    plannedDay,
  });
}

/** Returns how many moved. */
export async function moveOverdueToToday(change: Change): Promise<number> {
  const { today } = change;
  const overdue = await change.rows('tasks', {
    where: `completed_on is null and ${FIRST_DAY_SQL} < ? and due_day < ?`,
    args: [today, today],
  });
  for (const task of overdue) {
    postpone(change, task, today);
  }
  return overdue.length;
}

async function discardWithSubtasks(change: Change, task: Task): Promise<void> {
  for (const row of [task, ...(await subtasksOf(change, task.id))]) {
    change.discard('tasks', row);
  }
  await revokeTodaysXp(change, 'task', [occurrenceId(task)]);
}

/**
 * Takes its subtasks with it. Of a repeating task `one` drops only this occurrence, and `all` ends
 * the repeat too. The other finished occurrences stay in the history.
 */
export async function deleteTask(change: Change, id: string, scope: Scope = 'all'): Promise<void> {
  const task = await change.get('tasks', id);
  const series = await seriesOf(change, task);
  const nextDay = scope === 'one' && series === task && dueAfterSkip(task, change.today);
  if (nextDay) {
    await moveOn(change, task, nextDay);
    return;
  }
  await discardWithSubtasks(change, task);
  if (scope === 'all' && series && series !== task) {
    await discardWithSubtasks(change, series);
  }
}
