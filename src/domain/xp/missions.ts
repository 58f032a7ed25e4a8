import { type Day, toEpochDay } from '../calendar/days';
import type { LifeArea } from '../home-layout';
import type { XpReason } from './awards';

export const MISSION_KINDS = [
  'log_transaction',
  'complete_habit',
  'finish_task',
  'log_workout',
] as const;
export type MissionKind = (typeof MISSION_KINDS)[number];

export const MISSION_RULES: Record<
  MissionKind,
  { xp: number; maxTarget: number; counts: XpReason; area: LifeArea }
> = {
  log_transaction: { xp: 10, maxTarget: 3, counts: 'transaction', area: 'money' },
  complete_habit: { xp: 15, maxTarget: 3, counts: 'habit', area: 'habits' },
  finish_task: { xp: 15, maxTarget: 3, counts: 'task', area: 'tasks' },
  log_workout: { xp: 20, maxTarget: 1, counts: 'workout', area: 'workouts' },
};

const SLOTS = 3;

export interface PlannedMission {
  id: string;
  slot: number;
  kind: MissionKind;
  target: number;
  xp: number;
}

/** How many of each kind can be done today. Tasks and transactions can always be added. */
export interface Reachable {
  habits: number;
  workout: boolean;
  hiddenAreas: readonly LifeArea[];
}

/** How many of each kind there is room for, in the order of the kinds, without those with none. */
function roomOf({ habits, workout, hiddenAreas }: Reachable): Map<MissionKind, number> {
  const room: Record<MissionKind, number> = {
    log_transaction: Infinity,
    complete_habit: habits,
    finish_task: Infinity,
    log_workout: workout ? 1 : 0,
  };
  const possible = MISSION_KINDS.filter(
    (kind) => room[kind] > 0 && !hiddenAreas.includes(MISSION_RULES[kind].area),
  );
  if (possible.length > 0) {
    return new Map(possible.map((kind) => [kind, room[kind]]));
  }
  // A habit can still be started, and a task can always be said.
  return new Map([hiddenAreas.includes('habits') ? ['finish_task', 3] : ['complete_habit', 1]]);
}

/** The day's three missions. They depend on the date and not on chance, so devices agree. */
export function planMissions(day: Day, reachable: Reachable): PlannedMission[] {
  const turn = toEpochDay(day);
  const room = roomOf(reachable);
  const possible = [...room.keys()];
  const resting = possible.length > SLOTS ? possible[turn % possible.length] : undefined;
  const taking = possible.filter((kind) => kind !== resting);
  const kinds = [...taking, ...taking, ...taking].slice(0, SLOTS);
  return kinds.map((kind, slot) => {
    const { xp, maxTarget } = MISSION_RULES[kind];
    // This gives a repeated kind different targets, as far as there is room.
    const target = Math.min(1 + ((turn + slot) % maxTarget), room.get(kind) ?? 1);
    return { id: `${day}.${slot}`, slot, kind, target, xp };
  });
}
