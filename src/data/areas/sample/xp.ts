import type { Change } from '@/data/engine/store/change';
import { addDays, type Day } from '@/domain/calendar/days';
import { taskXp, XP, xpEventId, type XpReason } from '@/domain/xp/awards';

const EARNING_DAYS = 365;

/** For each reason, what earned XP between two days. */
const EARNERS: Partial<Record<XpReason, string>> = {
  transaction: `select id, day from transactions where source = 'manual' and day between ? and ?`,
  task: `select id, completed_on as day, priority from tasks
    where parent_id is null and not arrived_done and completed_on between ? and ?`,
  workout: `select id, day from workouts where status = 'finished' and day between ? and ?`,
  habit: `select t.habit_id || '.' || day as id, day from habit_ticks t
    join habit_schedules s on s.habit_id = t.habit_id and frequency = 'daily'
    join habits h on h.id = t.habit_id and not is_limit
    where day between ? and ? group by t.habit_id, day having sum(quantity) >= max(target)`,
};

/** The XP that the last year's records would have earned. Today's missions are left to be done. */
export async function sampleXp(change: Change): Promise<void> {
  const range = [addDays(change.today, -EARNING_DAYS), addDays(change.today, -1)];
  for (const [reason, sql] of Object.entries(EARNERS) as [Exclude<XpReason, 'mission'>, string][]) {
    const earners = await change.all<{ id: string; day: Day; priority: number }>(sql, range);
    const paid = await change.findAllEvenDeleted(
      'xp_events',
      earners.map(({ id }) => xpEventId(reason, id)),
    );
    for (const { id, day, priority } of earners.filter(
      (earner) => !paid.has(xpEventId(reason, earner.id)),
    )) {
      const amount = reason === 'task' ? taskXp(priority) : XP[reason];
      change.insert(
        'xp_events',
        { amount, reason, day, earnedAt: Date.parse(day) },
        xpEventId(reason, id),
      );
    }
  }
}
