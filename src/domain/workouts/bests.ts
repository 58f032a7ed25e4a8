import type { Measure } from './exercise';
import { type SetValues, shownValue } from './sets';
import { roundTo, type WeightUnit } from './units';

export type Metric = 'weight' | 'oneRepMax' | 'reps' | 'seconds' | 'distance';

/** What counts as a personal best for each kind of exercise, the most telling first. */
export const METRICS: Record<Measure, readonly [Metric, ...Metric[]]> = {
  weight: ['weight', 'oneRepMax'],
  bodyweight: ['reps', 'weight'],
  assisted: ['reps'],
  time: ['seconds'],
  distance: ['distance', 'seconds'],
  carry: ['weight', 'seconds'],
};

/** Zero when the set does not count: a warm-up, or a lift of no reps. */
export function scoreOf(set: SetValues, metric: Metric, unit: WeightUnit): number {
  if (set.kind === 'warmup' || (set.reps === 0 && set.seconds === null && set.distance === null)) {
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

/** The best score so far in each metric, in kilograms and kilometres. */
export type Records = Partial<Record<Metric, number>>;

export function recordsOf(sets: readonly SetValues[], measure: Measure): Records {
  return Object.fromEntries(
    METRICS[measure].map((metric) => [
      metric,
      sets.reduce((best, set) => Math.max(best, scoreOf(set, metric, 'kg')), 0),
    ]),
  );
}

/** The set that beats an earlier record, if any. A first attempt has nothing to beat. */
export function newBest<Set extends SetValues>(
  sets: readonly Set[],
  measure: Measure,
  records: Records,
): Set | null {
  if (!Object.values(records).some((record) => record > 0)) {
    return null;
  }
  for (const metric of METRICS[measure]) {
    const best = bestSet(sets, metric);
    if (best && scoreOf(best, metric, 'kg') > (records[metric] ?? 0)) {
      return best;
    }
  }
  return null;
}
