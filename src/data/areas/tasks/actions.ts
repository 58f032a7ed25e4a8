import { revokeTodaysXp } from '@/data/areas/xp/events';
import type { NewValues, Row, Values } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { refuseField } from '@/domain/refusal';
import { DEFAULT_PRIORITY, occurrenceId, settleSchedule } from '@/domain/tasks/schedule';

import { FIRST_DAY_SQL } from './tables';

export type Task = Row<'tasks'>;

export type TaskFields = Pick<
  Values<'tasks'>,
  | 'title'
  | 'note'
  | 'projectId'
  | 'priority'
  | 'dueDay'
  | 'dueTime'
  | 'plannedDay'
  | 'repeat'
  | 'repeatFromCompletion'
>;
export type TaskInput = Partial<TaskFields> & { title: string; parentId?: string | null };

const MAX_SUBTASKS = 500;

export function subtasksOf(db: Reader, parentId: string): Promise<Task[]> {
  return db.rows('tasks', {
    where: 'parent_id = ? and series_id is null',
    args: [parentId],
    orderBy: 'position, id',
  });
}

export function newTaskValues(input: TaskInput, today: Day, position: number): NewValues<'tasks'> {
  const { title, note, projectId, parentId, plannedDay, priority = DEFAULT_PRIORITY } = input;
  const { dueDay = null, dueTime = null, repeat = null, repeatFromCompletion = false } = input;
  return {
    title,
    note: note || null,
    projectId,
    parentId,
    plannedDay,
    priority,
    position,
    round: 0,
    ...settleSchedule({ dueDay, dueTime, repeat, repeatFromCompletion, repeatStart: null }, today),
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
  } else if (input.projectId) {
    await change.get('projects', input.projectId, 'projectId');
  }
  return change.insert('tasks', values);
}

/** A new due day or rule starts the repeat again from the due day. */
export async function updateTask(
  change: Change,
  id: string,
  fields: Partial<TaskFields>,
): Promise<Task> {
  const task = await change.get('tasks', id);
  const edited = { ...task, ...fields };
  if (edited.repeat && task.seriesId) {
    refuseField('repeat', { code: 'invalid' });
  }
  if (edited.projectId !== task.projectId) {
    if (edited.projectId) {
      await change.get('projects', edited.projectId, 'projectId');
    }
    for (const subtask of await subtasksOf(change, id)) {
      change.patch('tasks', subtask, { projectId: edited.projectId });
    }
  }
  const rescheduled =
    edited.dueDay !== task.dueDay || JSON.stringify(edited.repeat) !== JSON.stringify(task.repeat);
  const repeatStart = rescheduled ? null : task.repeatStart;
  return change.patch('tasks', task, {
    ...fields,
    note: edited.note || null,
    ...settleSchedule({ ...edited, repeatStart }, change.today),
  });
}

/** Changes only the planned day. Null takes the task out of the plan. */
export function planTask(change: Change, id: string, plannedDay: Day | null): Promise<Task> {
  return change.update('tasks', id, { plannedDay });
}

/** Moves one occurrence, so a repeat keeps its rhythm. A plan for an earlier day gives way. */
export async function postponeTask(change: Change, id: string, dueDay: Day): Promise<Task> {
  return postpone(change, await change.get('tasks', id), dueDay);
}

function postpone(change: Change, task: Task, dueDay: Day): Task {
  const plannedDay = task.plannedDay && task.plannedDay < dueDay ? null : task.plannedDay;
  return change.patch('tasks', task, { dueDay, plannedDay });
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

/** Takes its subtasks with it. The finished occurrences of a repeating task stay in the history. */
export async function deleteTask(change: Change, id: string): Promise<void> {
  const task = await change.get('tasks', id);
  for (const row of [task, ...(await subtasksOf(change, id))]) {
    change.discard('tasks', row);
  }
  await revokeTodaysXp(change, 'task', [occurrenceId(task)]);
}
