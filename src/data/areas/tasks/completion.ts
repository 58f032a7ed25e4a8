import { awardXp, revokeXp } from '@/data/areas/xp/events';
import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { nextDueDay, occurrenceId } from '@/domain/tasks/schedule';
import { taskXp } from '@/domain/xp/awards';

import { postpone } from './actions';
import { moveOn, NOT_DONE, patchWithSubtasks, seriesOf, subtasksOf, type Task } from './series';

/** True once an occurrence has been paid today, or one that is not yet past has been. */
async function isPaidAhead(db: Reader, task: Task): Promise<boolean> {
  if (!task.seriesId && task.round === 0) {
    return false;
  }
  const paid = await db.number(
    `select count(*) from tasks
     join xp_events on xp_events.id = 'task.' || tasks.id and xp_events.deleted_at is null
     where series_id = ? and (completed_on >= ? or due_day >= ?)`,
    [task.seriesId ?? task.id, db.today, db.today],
  );
  return paid > 0;
}

/**
 * Returns the finished record: the task, or the finished occurrence of a repeating one, which
 * itself moves on to its next day. Finishing a finished task changes nothing.
 */
export async function completeTask(change: Change, id: string, mayEarn = true): Promise<Task> {
  const task = await change.get('tasks', id);
  if (task.completedOn) {
    return task;
  }
  if (mayEarn && !task.parentId && !task.arrivedDone && !(await isPaidAhead(change, task))) {
    await awardXp(change, 'task', occurrenceId(task), taskXp(task.priority));
  }
  const done = { completedOn: change.today, completedAt: change.now };
  const nextDay = nextDueDay(task, change.today);
  if (!nextDay) {
    const subtasks = await subtasksOf(change, id);
    for (const subtask of subtasks.filter(({ completedOn }) => !completedOn)) {
      change.patch('tasks', subtask, done);
    }
    return change.patch('tasks', task, done);
  }
  const ticked = await moveOn(change, task, nextDay);
  return change.put('tasks', occurrenceId(task), {
    ...task,
    ...done,
    seriesId: task.id,
    repeat: null,
    repeatStart: null,
    resetSubtaskIds: ticked.map((subtask) => subtask.id),
    ownFields: null,
    importId: null,
  });
}

/** For a reminder or a routine, which are about one day: a chore missed before it is done with it. */
export async function completeTaskFor(change: Change, id: string, day: Day): Promise<Task> {
  const task = await change.get('tasks', id);
  if (task.repeat && !task.completedOn && (task.dueDay ?? day) < day) {
    postpone(change, task, day);
  }
  return completeTask(change, id);
}

/** Makes the repeating task that occurrence again, with all that was added to it once finished. */
async function turnBack(change: Change, series: Task, finished: Task): Promise<void> {
  const { movedFrom, plannedDay, round, arrivedDone, completedOn, completedAt } = finished;
  for (const subtask of await subtasksOf(change, series.id)) {
    if (finished.resetSubtaskIds?.includes(subtask.id)) {
      change.patch('tasks', subtask, { completedOn, completedAt });
    }
  }
  const { projectId } = await patchWithSubtasks(change, series, {
    ...Object.fromEntries((finished.ownFields ?? []).map((key) => [key, finished[key]])),
    dueDay: finished.dueDay ?? movedFrom,
    movedFrom,
    plannedDay,
    round,
    arrivedDone,
  });
  for (const subtask of await subtasksOf(change, finished.id)) {
    change.patch('tasks', subtask, { parentId: series.id, projectId });
  }
  change.patch('tasks', finished, { deletedAt: UNDONE });
}

/** What finishing this task today left behind, if it was finished today. */
async function finishedToday(db: Reader, id: string): Promise<Task | null> {
  const [finished] = await db.rows('tasks', {
    where: 'completed_on = ? and (id = ? or series_id = ?)',
    args: [db.today, id, id],
    orderBy: 'round desc',
    limit: 1,
  });
  return finished ?? null;
}

/**
 * Takes a finished record, or a repeating task to reopen what it finished today. The latest
 * occurrence turns the repeat back; an older one comes back as a task of its own.
 */
export async function reopenTask(change: Change, id: string): Promise<void> {
  const given = await change.get('tasks', id);
  const task = given.completedOn ? given : await finishedToday(change, id);
  if (!task) {
    return;
  }
  await revokeXp(change, 'task', occurrenceId(task));
  for (const subtask of await subtasksOf(change, task.id)) {
    if (subtask.completedAt === task.completedAt) {
      change.patch('tasks', subtask, NOT_DONE);
    }
  }
  const series = await seriesOf(change, task);
  if (series?.round === task.round + 1) {
    await turnBack(change, series, task);
  } else {
    change.patch('tasks', task, NOT_DONE);
  }
}
