import { awardXp } from '@/data/areas/xp/events';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { occurrenceId } from '@/domain/tasks/schedule';
import { taskXp, xpEventId } from '@/domain/xp/awards';

/** A task finished here keeps its XP, even if another device ticked and unticked it meanwhile. */
export async function repayFinishedTasks(change: Change): Promise<void> {
  const tasks = await change.rows('tasks', { where: `${UNSYNCED} and completed_on is not null` });
  const events = await change.findAllEvenDeleted(
    'xp_events',
    tasks.map((task) => xpEventId('task', occurrenceId(task))),
  );
  for (const task of tasks) {
    if (events.get(xpEventId('task', occurrenceId(task)))?.deletedAt) {
      await awardXp(
        change,
        'task',
        occurrenceId(task),
        taskXp(task.priority),
        task.completedOn ?? change.today,
      );
    }
  }
}
