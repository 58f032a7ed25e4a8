import { addToGroup } from '../collections';
import type { Measure } from './exercise';
import { isPerformed, type SetValues, shownValue } from './sets';
import { convertDistance, distanceUnitFor, roundTo, type WeightUnit } from './units';

export type Metric = 'weight' | 'oneRepMax' | 'reps' | 'seconds' | 'distance' | 'speed';

/** What counts as a personal best for each kind of exercise, the most telling first. */
export const METRICS: Record<Measure, readonly [Metric, ...Metric[]]> = {
  weight: ['weight', 'oneRepMax'],
  bodyweight: ['reps', 'weight'],
  assisted: ['reps'],
  time: ['seconds'],
  distance: ['distance', 'speed', 'seconds'],
  carry: ['weight', 'seconds'],
};

export const SECONDS_AN_HOUR = 3600;

/** Higher is better. Zero when the set does not count: a warm-up, or a lift of no reps. */
export function scoreOf(set: SetValues, metric: Metric, unit: WeightUnit): number {
  if (set.kind === 'warmup' || !isPerformed({ ...set, reps: set.reps || null })) {
    return 0;
  }
  if (metric === 'speed') {
    const distance = shownValue(set, 'distance', unit) ?? 0;
    return set.seconds ? (distance * SECONDS_AN_HOUR) / set.seconds : 0;
  }
  // Taking longer over a distance is no feat.
  if (metric === 'seconds' && set.distance) {
    return 0;
  }
  if (metric !== 'oneRepMax') {
    return shownValue(set, metric, unit) ?? 0;
  }
  const weight = shownValue(set, 'weight', unit) ?? 0;
  const reps = set.reps ?? 0;
  // Epley's estimate. A single rep needs none.
  return reps > 1 ? roundTo(weight * (1 + reps / 30), 1) : weight * reps;
}

/** The first set with the highest score; of equally heavy ones, the one with most reps. */
export function bestSet<Set extends SetValues>(sets: readonly Set[], metric: Metric): Set | null {
  let best: Set | null = null;
  let bestScore = 0;
  for (const set of sets) {
    const score = scoreOf(set, metric, 'kg');
    const moreReps = metric === 'weight' && best !== null && (set.reps ?? 0) > (best.reps ?? 0);
    if (score > bestScore || (score === bestScore && moreReps)) {
      best = set;
      bestScore = score;
    }
  }
  return best;
}

export interface Records extends Partial<Record<Metric, number>> {
  /** The timed distances than which nothing was both longer and faster, longest first. */
  efforts?: { distance: number; speed: number }[];
}

function effortOf(set: SetValues): { distance: number; speed: number } {
  return { distance: scoreOf(set, 'distance', 'kg'), speed: scoreOf(set, 'speed', 'kg') };
}

function unbeatenEfforts(sets: readonly SetValues[]): Records['efforts'] {
  let fastest = 0;
  return sets
    .map(effortOf)
    .sort((one, other) => other.distance - one.distance || other.speed - one.speed)
    .filter(({ speed }) => {
      const isFaster = speed > fastest;
      fastest = Math.max(fastest, speed);
      return isFaster;
    });
}

/** The best score so far in each metric, in kilograms and kilometres. */
export function recordsOf(sets: readonly SetValues[], measure: Measure): Records {
  const scores: Records = Object.fromEntries(
    METRICS[measure].map((metric) => [
      metric,
      sets.reduce((best, set) => Math.max(best, scoreOf(set, metric, 'kg')), 0),
    ]),
  );
  return measure === 'distance' ? { ...scores, efforts: unbeatenEfforts(sets) } : scores;
}

/** A pace is held only against sets that were at least as long. */
function beats(set: SetValues, metric: Metric, records: Records): boolean {
  if (metric === 'speed') {
    const { distance, speed } = effortOf(set);
    const rivals = (records.efforts ?? []).filter((effort) => effort.distance >= distance);
    return rivals.length > 0 && rivals.every((effort) => speed > effort.speed);
  }
  const record = records[metric] ?? 0;
  // Adding a first weight to one's own is a step up. Timing a first run is not.
  return (record > 0 || metric === 'weight') && scoreOf(set, metric, 'kg') > record;
}

/** The set that beats an earlier record, if any. A first attempt has nothing to beat. */
export function newBest<Set extends SetValues>(
  sets: readonly Set[],
  measure: Measure,
  records: Records,
): Set | null {
  if (!METRICS[measure].some((metric) => records[metric])) {
    return null;
  }
  for (const metric of METRICS[measure]) {
    const best = bestSet(
      sets.filter((set) => beats(set, metric, records)),
      metric,
    );
    if (best) {
      return best;
    }
  }
  return null;
}

const DISTANCES_SHOWN = 6;
const RACES_IN_KM = [5, 10, 21.098, 42.195];

/** The fastest set at race distances and at those done most, to a tenth of the unit, shortest first. */
export function bestTimes<Set extends SetValues>(sets: readonly Set[], unit: WeightUnit): Set[] {
  const byDistance = new Map<number, Set[]>();
  for (const set of sets.filter((one) => scoreOf(one, 'speed', unit) > 0)) {
    addToGroup(byDistance, roundTo(scoreOf(set, 'distance', unit), 1), set);
  }
  const races = RACES_IN_KM.map((km) =>
    roundTo(convertDistance(km, 'km', distanceUnitFor(unit)), 1),
  );
  const race = (distance: number): number => Number(races.includes(distance));
  return [...byDistance]
    .sort(
      ([one, ones], [other, others]) =>
        race(other) - race(one) || others.length - ones.length || other - one,
    )
    .slice(0, DISTANCES_SHOWN)
    .sort(([one], [other]) => one - other)
    .flatMap(([, group]) => bestSet(group, 'speed') ?? []);
}
