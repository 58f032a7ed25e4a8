import { planTask, postpone } from '@/data/areas/tasks/actions';
import type { Task } from '@/data/areas/tasks/series';
import { FIRST_DAY_SQL, OPEN } from '@/data/areas/tasks/tables';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, earlierOf } from '@/domain/calendar/days';
import { spreadDay, spreadRange } from '@/domain/catch-up/spread';
import { byId } from '@/domain/collections';

const IS_OLD = `${OPEN} and ${FIRST_DAY_SQL} < ?`;

/** The open tasks that were due or planned before today. */
export function countOldTasks(db: Reader): Promise<number> {
  return db.number(`select count(*) from tasks where ${IS_OLD}`, [db.today]);
}

/** A due day that is still to come stays, and the plan never goes past it. */
async function moveTask(change: Change, task: Task, day: Day): Promise<void> {
  if (task.dueDay && task.dueDay < change.today) {
    postpone(change, task, day);
  } else {
    await planTask(change, task.id, earlierOf(day, task.dueDay ?? day));
  }
}

/**
 * The most pressing come first, and subtasks stay with their task. A repeating task comes today,
 * since a later day would swallow its occurrences in between.
 */
export async function spreadOldTasks(change: Change): Promise<void> {
  const { today, settings } = change;
  const tasks = await change.rows('tasks', {
    where: IS_OLD,
    args: [today],
    orderBy: `priority, ${FIRST_DAY_SQL}, position, id`,
  });
  const old = byId(tasks);
  const leaderOf = (task: Task): Task => old.get(task.parentId ?? task.id) ?? task;
  const leaders = tasks.filter((task) => leaderOf(task) === task && !task.repeat);
  const range = spreadRange(today, settings.weekStart);
  const days = new Map(leaders.map((task, at) => [task, spreadDay(range, at, leaders.length)]));
  for (const task of tasks) {
    await moveTask(change, task, days.get(leaderOf(task)) ?? today);
  }
}
