import { recomputeHabits } from '@/data/areas/habits/upkeep';
import { settleXpOn } from '@/data/areas/missions/settle';
import {
  type EditedRepeats,
  followEditedRepeats,
} from '@/data/areas/money/repeats/edited-elsewhere';
import { settleMergedRepeats } from '@/data/areas/money/repeats/upkeep';
import { awardXp } from '@/data/areas/xp/events';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { startDay } from '@/data/start-day';
import type { Day } from '@/domain/calendar/days';
import { occurrenceId } from '@/domain/tasks/schedule';
import { taskXp, xpEventId } from '@/domain/xp/awards';

import { settleSharedImports } from '../importing/shared-rows';
import { countUnsent } from './unsent';

/** A task finished here keeps its XP, even if another device ticked and unticked it meanwhile. */
async function repayFinishedTasks(change: Change): Promise<void> {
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

/**
 * Each device's records agree with themselves, so a merge can complete or break something only
 * where incoming rows meet this device's unsent ones.
 */
async function settleUnsent(change: Change, edited: EditedRepeats): Promise<void> {
  await settleSharedImports(change);
  await settleMergedRepeats(change);
  await followEditedRepeats(change, edited);
  await recomputeHabits(change, { earn: true });
  await repayFinishedTasks(change);
  const events = await change.all<{ day: Day }>(
    `select distinct day from xp_events where ${UNSYNCED}`,
  );
  await settleXpOn(
    change,
    events.map(({ day }) => day),
  );
}

export async function settleMerge(change: Change, edited: EditedRepeats): Promise<void> {
  if ((await countUnsent(change)) > 0) {
    await settleUnsent(change, edited);
  }
  // What arrived may have fallen due since the other device last opened.
  if (change.settings.onboarded) {
    await startDay(change);
  }
}
