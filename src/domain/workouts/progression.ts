import type { Day } from '../calendar/days';
import { type SetValues, shownValue } from './sets';
import { roundTo, WEIGHT_DECIMALS, type WeightUnit } from './units';

export const PROGRESSIONS = ['linear', 'double', 'none'] as const;
export type Progression = (typeof PROGRESSIONS)[number];

export const USUAL_STEP: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

/** A step goes by the plates on the rack, where 5 lb stands for 2.5 kg, and not by the scale. */
export function stepIn(step: number, from: WeightUnit, to: WeightUnit): number {
  return (step * USUAL_STEP[to]) / USUAL_STEP[from];
}

export function roundDownTo(weight: number, step: number): number {
  return roundTo(Math.floor(roundTo(weight / step, 6)) * step, WEIGHT_DECIMALS);
}

/** Whether a set is one that a programme asks for and judges. */
export function isJudged({ kind }: SetValues): boolean {
  return kind === 'normal' || kind === 'failure';
}

/** A plan's heaviest working sets. Lighter ones, as in a pyramid, move with them. */
export function topSets<Set extends SetValues>(sets: readonly Set[]): Set[] {
  const working = sets.filter(isJudged);
  const kilograms = (set: Set): number => shownValue(set, 'weight', 'kg') ?? 0;
  const heaviest = Math.max(...working.map(kilograms));
  return working.filter((set) => set.weight === null || kilograms(set) === heaviest);
}

/** How one lift of a programme advances. Weights are in `unit`. */
export interface LiftRule {
  /** The reps that each top set asks for. */
  goal: number[];
  /** The weight to begin with, if the plan names one. */
  start: number | null;
  /** How far the reps climb before the weight does. Zero is linear progression. */
  extraReps: number;
  step: number;
  /** Zero for no deload. */
  deloadAfter: number;
  deloadPercent: number;
  /** No deload goes under it: the empty bar, or one step. */
  lightest: number;
  unit: WeightUnit;
}

/** A lift as it was done in one workout. */
export interface LiftSession {
  day: Day;
  sets: SetValues[];
  /** Whether the workout was one of the programme's. */
  isPlanned: boolean;
  /** How many sets the programme asked for that day, if it did. */
  setsAsked: number | null;
}

export interface Target {
  /** `up`: every rep was made. `more`: one more rep. `hold`: the same again. */
  reason: 'up' | 'more' | 'hold' | 'miss' | 'deload';
  weight: number;
  reps: number[];
  /** What was done last time, and how many misses in a row it made. */
  last: { weight: number; reps: number[] };
  misses: number;
}

interface Lifted {
  weight: number;
  reps: number;
}

/** Another workout counts if it has up to this many reps more than the programme asks for. */
const SPARE_REPS = 2;
/** And, once the plan has a weight of its own, if it is within a step or this share of that. */
const NEAR = 0.15;

const descending = (numbers: readonly number[]): number[] =>
  [...numbers].sort((one, other) => other - one);

/** The weight that was worked at, past any heavy single, ramp or back-off set around it. */
function workingWeight(lifted: Lifted[], sets: number, expected: number): number {
  const weights = descending(lifted.map(({ weight }) => weight));
  const full = weights.find((weight) => weights.filter((one) => one === weight).length >= sets);
  if ((full ?? 0) < expected && weights.includes(expected)) {
    return expected;
  }
  return full ?? weights[0] ?? 0;
}

/** Whether the best sets reach the goal's, whatever their order. Sets not done are not looked at. */
function reaches(reps: number[], goal: number[], extra = 0): boolean {
  const done = descending(reps);
  return descending(goal).every((wanted, at) => (done[at] ?? Infinity) >= wanted + extra);
}

function judge(
  rule: LiftRule,
  last: Target['last'],
  setsAsked: number,
  before: Target | null,
): Target {
  const { goal, extraReps, step } = rule;
  const { weight, reps } = last;
  const same = { weight, reps: goal, last, misses: 0 };
  if (!reaches(reps, goal) || reps.length < Math.min(setsAsked, goal.length)) {
    const misses = (before?.last.weight === weight ? before.misses : 0) + 1;
    const lighter = roundDownTo((weight * (100 - rule.deloadPercent)) / 100, step);
    const deloaded = Math.max(lighter, rule.lightest);
    return rule.deloadAfter > 0 && misses >= rule.deloadAfter && deloaded < weight
      ? { ...same, reason: 'deload', weight: deloaded, misses }
      : { ...same, reason: 'miss', misses };
  }
  if (reps.length >= goal.length && reaches(reps, goal, extraReps)) {
    return { ...same, reason: 'up', weight: roundTo(weight + step, WEIGHT_DECIMALS) };
  }
  const next = goal.map((least, at) =>
    Math.max(least, Math.min(least + extraReps, (reps[at] ?? 0) + 1)),
  );
  return { ...same, reason: extraReps > 0 ? 'more' : 'hold', reps: next };
}

/** Whether a workout from outside the programme was a go at this lift, and no test or light day. */
function resembles(rule: LiftRule, { weight, reps }: Target['last'], near: number | null): boolean {
  const most = Math.max(...reps);
  return (
    most >= Math.min(...rule.goal) &&
    most <= Math.max(...rule.goal) + rule.extraReps + SPARE_REPS &&
    (near === null || Math.abs(weight - near) <= Math.max(rule.step, near * NEAR))
  );
}

/** A lift that was said set by set is one go at it, though each line made a workout. */
function joinSaidSets(sessions: readonly LiftSession[], setsInGoal: number): LiftSession[] {
  const joined: LiftSession[] = [];
  for (const session of sessions) {
    const open = joined.at(-1);
    const isUnfinished = open && !open.isPlanned && open.sets.filter(isJudged).length < setsInGoal;
    if (isUnfinished && !session.isPlanned && open.day === session.day) {
      open.sets = [...open.sets, ...session.sets];
    } else {
      joined.push({ ...session });
    }
  }
  return joined;
}

/** The heaviest weight of the latest session that was lifted for the goal's reps or more. */
export function provenWeight(
  { goal, unit }: LiftRule,
  sessions: readonly LiftSession[],
): number | null {
  const heaviest = sessions.map(({ sets }) => {
    const proven = sets.filter((set) => isJudged(set) && (set.reps ?? 0) >= Math.min(...goal));
    return Math.max(0, ...proven.map((set) => shownValue(set, 'weight', unit) ?? 0));
  });
  return heaviest.filter(Boolean).at(-1) ?? null;
}

/** What to lift next, from the sessions so far, oldest first. Null until one of them counts. */
export function nextTarget(rule: LiftRule, sessions: readonly LiftSession[]): Target | null {
  let target: Target | null = null;
  let hasOwnWeight = rule.start !== null;
  for (const { sets, isPlanned, setsAsked } of joinSaidSets(sessions, rule.goal.length)) {
    const loaded = sets.filter((set) => isJudged(set) && set.weight && set.reps !== null);
    if (loaded.length === 0) {
      continue;
    }
    const lifted = loaded.map((set) => ({
      weight: shownValue(set, 'weight', rule.unit) ?? 0,
      reps: set.reps ?? 0,
    }));
    const expected: number | null = target?.weight ?? rule.start;
    const weight = workingWeight(lifted, rule.goal.length, expected ?? 0);
    const reps = lifted.filter((set) => set.weight >= weight).map((set) => set.reps);
    const near = hasOwnWeight ? expected : null;
    if (isPlanned || weight === expected || resembles(rule, { weight, reps }, near)) {
      hasOwnWeight ||= isPlanned;
      target = judge(rule, { weight, reps }, setsAsked ?? 0, target);
      // After a change of units, the weight moves to one that these plates can make.
      if (loaded.every(({ weightUnit }) => weightUnit !== rule.unit)) {
        target.weight = Math.max(rule.step, roundDownTo(target.weight + rule.step / 2, rule.step));
      }
    }
  }
  return target;
}

/** A plan's sets with the target in its top sets, and its lighter working sets as far below as ever. */
export function withTarget<Set extends SetValues>(
  sets: readonly Set[],
  target: Pick<Target, 'weight' | 'reps'>,
  unit: WeightUnit,
): Set[] {
  const top = topSets(sets);
  const planned = Math.max(...top.map((set) => shownValue(set, 'weight', unit) ?? 0));
  return sets.map((set) => {
    if (!isJudged(set)) {
      return set;
    }
    const place = top.indexOf(set);
    const below = place < 0 ? planned - (shownValue(set, 'weight', unit) ?? 0) : 0;
    const weight = roundTo(Math.max(0, target.weight - below), WEIGHT_DECIMALS);
    return { ...set, weight, weightUnit: unit, reps: target.reps[place] ?? set.reps };
  });
}
