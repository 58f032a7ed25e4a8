import { countHabitsWithinReach } from '@/data/areas/habits/reach';
import { countWorkoutsThisMonth } from '@/data/areas/workouts/usage';
import { awardXp, revokeXp } from '@/data/areas/xp/events';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day, DayRange } from '@/domain/calendar/days';
import type { LifeArea } from '@/domain/home-layout';
import { allowance } from '@/domain/plans/limits';
import { refuseField } from '@/domain/refusal';
import { xpEventId } from '@/domain/xp/awards';
import {
  MISSION_KINDS,
  MISSION_RULES,
  type PlannedMission,
  planMissions,
} from '@/domain/xp/missions';
import { endOfLocalDay } from '@/platform/clock';

export interface Mission extends PlannedMission {
  day: Day;
  progress: number;
  done: boolean;
  collected: boolean;
}

/** `isNamed` is false for XP that version 1 wrote, which does not say what it was for. */
type SettledMission = Mission & { isNamed: boolean };

const COUNTED_REASON = `case m.kind ${MISSION_KINDS.map((kind) => `when '${kind}' then '${MISSION_RULES[kind].counts}'`).join(' ')} end`;

interface MissionRow extends PlannedMission {
  day: Day;
  count: number;
  paid: number;
  named: number;
  creditedTo: string | null;
}

/**
 * A collected mission is the one that its XP names. Progress counts the day's XP events, which
 * imported and automatic records never have. Those of an earlier owner of the data count only
 * toward the missions that they were paid for.
 */
async function selectMissions(
  db: Reader,
  where: string,
  args: string[],
): Promise<SettledMission[]> {
  const rows = await db.all<MissionRow>(
    `select m.*, (select count(*) from xp_events
        where deleted_at is null and day = m.day and reason = ${COUNTED_REASON}
          and credited_to is m.credited_to) as count
     from (
       select plan.id, plan.day, slot, paid.id is not null as paid, paid.mission is not null as named,
         paid.credited_to,
         coalesce(paid.mission ->> 'kind', kind) as kind,
         coalesce(paid.mission ->> 'target', target) as target, coalesce(paid.amount, xp) as xp
       from missions plan left join xp_events paid on paid.id = ? || plan.id and paid.deleted_at is null
       where plan.deleted_at is null and plan.${where}) m
     order by day, slot`,
    [xpEventId('mission', ''), ...args],
  );
  return rows.map(({ count, paid, named, creditedTo: _, ...mission }) => ({
    ...mission,
    progress: Math.min(count, mission.target),
    done: count >= mission.target,
    collected: paid === 1,
    isNamed: named === 1,
  }));
}

export function missionsWithin(db: Reader, { from, to }: DayRange): Promise<Mission[]> {
  return selectMissions(db, 'day between ? and ?', [from, to]);
}

export function missionsOn(db: Reader, day: Day): Promise<Mission[]> {
  return missionsWithin(db, { from: day, to: day });
}

async function pay(change: Change, mission: Mission, earnedAt: number): Promise<void> {
  const { id, kind, target, xp, day } = mission;
  await awardXp(change, 'mission', id, xp, day, earnedAt);
  await change.update('xp_events', xpEventId('mission', id), {
    amount: xp,
    mission: { kind, target },
  });
}

export async function collectMission(change: Change, id: string): Promise<void> {
  const { day } = await change.get('missions', id);
  const mission = (await missionsOn(change, day)).find((candidate) => candidate.id === id);
  if (!mission?.done) {
    refuseField('form', { code: 'invalid' });
  }
  await pay(change, mission, change.now);
}

/** Takes back the XP of missions that are no longer done, and collects those of a finished day. */
export async function settleMissions(change: Change, days: Day[], isMerge = false): Promise<void> {
  const missions = await selectMissions(change, `day ${IN_LIST}`, [JSON.stringify(days)]);
  for (const mission of missions) {
    const { id, day, done, collected, isNamed } = mission;
    if (collected && !done && (isNamed || !isMerge)) {
      await revokeXp(change, 'mission', id);
    } else if (done && !collected && day < change.today) {
      // Dated to its own day, or just opening the app would score in a later league week.
      await pay(change, mission, Math.min(endOfLocalDay(day), change.now));
    }
  }
}

async function plannedToday(db: Reader, hiddenAreas: LifeArea[]): Promise<PlannedMission[]> {
  const habits = await countHabitsWithinReach(db);
  const workout = (await countWorkoutsThisMonth(db)) < allowance(db.plan, 'workoutsPerMonth');
  return planMissions(db.today, { habits, workout, hiddenAreas });
}

async function putMissions(change: Change, missions: PlannedMission[]): Promise<void> {
  for (const { id, ...mission } of missions) {
    await change.put('missions', id, { ...mission, day: change.today });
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
    await settleMissions(change, [last.day]);
  }
  await putMissions(change, await plannedToday(change, change.settings.hiddenAreas));
}

/** Replaces today's missions of areas that are no longer used, unless they are done. */
export async function followAreas(change: Change, hiddenAreas: LifeArea[]): Promise<void> {
  const missions = await missionsOn(change, change.today);
  const outdated = missions.filter(
    ({ kind, done }) => !done && hiddenAreas.includes(MISSION_RULES[kind].area),
  );
  const likeness = ({ kind, target }: PlannedMission): number =>
    missions.reduce((sum, one) => sum + (one.kind !== kind ? 0 : one.target === target ? 2 : 1), 0);
  const planned = await plannedToday(change, hiddenAreas);
  const others = planned.sort((one, other) => likeness(one) - likeness(other));
  await putMissions(
    change,
    outdated.map(({ id, slot }, index) => ({ ...(others[index] as PlannedMission), id, slot })),
  );
}
