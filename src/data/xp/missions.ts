import type { Day } from '@/domain/calendar/days';
import { allowance } from '@/domain/plans/limits';
import { refuseField } from '@/domain/refusal';
import { xpEventId } from '@/domain/xp/awards';
import { MISSION_RULES, type PlannedMission, planMissions } from '@/domain/xp/missions';

import { countHabitsWithinReach } from '../habits/reach';
import type { Change } from '../store/change';
import type { Reader } from '../store/reader';
import { countWorkoutsThisMonth } from '../workouts/usage';
import { awardXp, revokeXp } from './events';

export interface Mission extends PlannedMission {
  progress: number;
  done: boolean;
  collected: boolean;
}

/** Progress counts the day's XP events, which imported and automatic records never have. */
export async function missionsOn(db: Reader, day: Day): Promise<Mission[]> {
  const [missions, events] = await Promise.all([
    db.rows('missions', { where: 'day = ?', args: [day], orderBy: 'slot' }),
    db.all<{ id: string; reason: string }>(
      'select id, reason from xp_events where deleted_at is null and day = ?',
      [day],
    ),
  ]);
  return missions.map(({ id, slot, kind, target, xp }) => {
    const count = events.filter(({ reason }) => reason === MISSION_RULES[kind].counts).length;
    const collected = events.some((event) => event.id === xpEventId('mission', id));
    return {
      id,
      slot,
      kind,
      target,
      xp,
      progress: Math.min(count, target),
      done: count >= target,
      collected,
    };
  });
}

export async function collectMission(change: Change, id: string): Promise<void> {
  const { day } = await change.get('missions', id);
  const mission = (await missionsOn(change, day)).find((candidate) => candidate.id === id);
  if (!mission?.done) {
    refuseField('form', { code: 'invalid' });
  }
  await awardXp(change, 'mission', id, mission.xp, day);
}

/** Takes back the XP of missions that are no longer done, and collects those of a finished day. */
export async function settleMissions(change: Change, day: Day): Promise<void> {
  for (const { id, xp, done, collected } of await missionsOn(change, day)) {
    if (collected && !done) {
      await revokeXp(change, 'mission', id);
    } else if (done && !collected && day < change.today) {
      await awardXp(change, 'mission', id, xp, day);
    }
  }
}

export async function startMissions(change: Change): Promise<void> {
  const { today } = change;
  const [last] = await change.rows('missions', {
    where: 'day <= ?',
    args: [today],
    orderBy: 'day desc',
    limit: 1,
  });
  if (last?.day === today) {
    return;
  }
  if (last) {
    await settleMissions(change, last.day);
  }
  const habits = await countHabitsWithinReach(change);
  const workout =
    (await countWorkoutsThisMonth(change)) < allowance(change.plan, 'workoutsPerMonth');
  for (const { id, ...mission } of planMissions(today, { habits, workout })) {
    await change.put('missions', id, { ...mission, day: today });
  }
}
