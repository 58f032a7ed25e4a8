import { awardXp } from '@/data/areas/xp/events';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { nextDueDay, occurrenceId } from '@/domain/tasks/schedule';
import { taskXp, xpEventId } from '@/domain/xp/awards';

import { nextRound } from './series';

/** One device may finish an occurrence while another moves it. The repeat then goes on from it. */
export async function passFinishedRounds(change: Change): Promise<void> {
  const behind = await change.rows('tasks', {
    where: `completed_on is null and repeat is not null and exists (select 1 from tasks later
      where later.series_id = tasks.id and later.round >= tasks.round and later.deleted_at is null)`,
  });
  for (const series of behind) {
    const [last = series] = await change.rows('tasks', {
      where: 'series_id = ?',
      args: [series.id],
      orderBy: 'round desc',
      limit: 1,
    });
    const { dueDay, movedFrom, plannedDay, round, completedOn, completedAt } = last;
    const finished = { ...series, dueDay, movedFrom, plannedDay, round };
    const nextDay = nextDueDay(finished, completedOn ?? change.today);
    const ended = { round: round + 1, completedOn, completedAt };
    change.patch('tasks', series, nextDay ? nextRound(last, nextDay) : ended);
  }
}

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
