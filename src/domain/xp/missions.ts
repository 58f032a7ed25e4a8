import { type Day, toEpochDay } from '../calendar/days';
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
  { xp: number; maxTarget: number; counts: XpReason }
> = {
  log_transaction: { xp: 10, maxTarget: 3, counts: 'transaction' },
  complete_habit: { xp: 15, maxTarget: 3, counts: 'habit' },
  finish_task: { xp: 15, maxTarget: 3, counts: 'task' },
  log_workout: { xp: 20, maxTarget: 1, counts: 'workout' },
};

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
}

/** The day's three missions. They depend on the date and not on chance, so devices agree. */
export function planMissions(day: Day, reachable: Reachable): PlannedMission[] {
  const turn = toEpochDay(day);
  const room: Record<MissionKind, number> = {
    log_transaction: Infinity,
    complete_habit: reachable.habits,
    finish_task: Infinity,
    log_workout: reachable.workout ? 1 : 0,
  };
  const possible = MISSION_KINDS.filter((kind) => room[kind] > 0);
  const resting = possible.length > 3 ? possible[turn % possible.length] : undefined;
  const kinds = possible.filter((kind) => kind !== resting);
  if (kinds.length < 3) {
    kinds.push('log_transaction');
  }
  return kinds.map((kind, slot) => {
    const { xp, maxTarget } = MISSION_RULES[kind];
    // A repeated kind sits in slots 0 and 2, which this gives different targets.
    const target = Math.min(1 + ((turn + slot) % maxTarget), room[kind]);
    return { id: `${day}.${slot}`, slot, kind, target, xp };
  });
}
