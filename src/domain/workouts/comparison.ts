import { bestSet, type Metric, scoreOf } from './bests';
import type { Exercise } from './exercise';
import { paceStyleOf, shownPace } from './pace';
import type { SetValues } from './sets';
import { DISTANCE_DECIMALS, roundTo, type WeightUnit } from './units';

/** The first thing in which an exercise differs from last time. */
export interface Difference {
  metric: Exclude<Metric, 'oneRepMax'>;
  /** Now less then, in the user's units. For `speed`, as its sport shows a pace. */
  by: number;
  isBetter: boolean;
}

type Compared = Pick<Exercise, 'id' | 'measure'>;

/** Weight is the heaviest set's. Reps, time and distance are those of all working sets together. */
function figuresOf(
  sets: readonly SetValues[],
  { id, measure }: Compared,
  unit: WeightUnit,
): [Difference['metric'], number][] {
  const total = (metric: Metric): number =>
    sets.reduce((sum, set) => sum + scoreOf(set, metric, unit), 0);
  const weights = sets
    .filter((set) => scoreOf(set, 'reps', unit) + scoreOf(set, 'seconds', unit) > 0)
    .map((set) => scoreOf(set, 'weight', unit));
  if (measure === 'distance') {
    const fastest = bestSet(sets, 'speed');
    const pace = fastest ? shownPace(scoreOf(fastest, 'speed', unit), paceStyleOf(id, unit)) : NaN;
    return [
      ['distance', total('distance')],
      ['speed', pace],
      ['seconds', total('seconds')],
    ];
  }
  const pick = measure === 'assisted' ? Math.min : Math.max;
  return [
    ['weight', weights.length > 0 ? pick(...weights) : 0],
    ['reps', total('reps')],
    ['seconds', total('seconds')],
  ];
}

/** Null where nothing differs. Warm-ups are no part of it. */
export function differenceFrom(
  last: readonly SetValues[],
  sets: readonly SetValues[],
  exercise: Compared,
  unit: WeightUnit,
): Difference | null {
  const before = new Map(figuresOf(last, exercise, unit));
  for (const [metric, value] of figuresOf(sets, exercise, unit)) {
    const by = roundTo(value - (before.get(metric) ?? 0), DISTANCE_DECIMALS);
    if (by) {
      const isLessBetter =
        metric === 'speed'
          ? paceStyleOf(exercise.id, unit).stretch !== null
          : metric === 'weight' && exercise.measure === 'assisted';
      return { metric, by, isBetter: by < 0 === isLessBetter };
    }
  }
  return null;
}
