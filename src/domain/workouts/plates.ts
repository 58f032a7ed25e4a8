import * as v from 'valibot';

import { because, integerRule } from '../validation';
import { WEIGHT_DECIMALS, type WeightUnit } from './units';

const MAX_PLATE_SIZES = 16;
export const MAX_PAIRS = 20;
const MAX_BAR_LOAD = 1500;

function weightRule(min: number): v.GenericSchema<number> {
  const message = because('outOfRange', { min, max: 100 });
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(100, message));
}

/** A bar and the pairs of plates for it, in one unit. */
export const rackRule = v.object({
  bar: weightRule(0),
  plates: v.pipe(
    v.array(v.object({ weight: weightRule(0.1), pairs: integerRule(0, MAX_PAIRS) })),
    v.maxLength(MAX_PLATE_SIZES, because('tooMany', { max: MAX_PLATE_SIZES })),
  ),
});
export type Rack = v.InferOutput<typeof rackRule>;

const gymRack = (bar: number, weights: number[]): Rack => ({
  bar,
  plates: weights.map((weight, place) => ({ weight, pairs: place === 0 ? 8 : 2 })),
});

export const USUAL_RACKS: Record<WeightUnit, Rack> = {
  kg: gymRack(20, [25, 20, 15, 10, 5, 2.5, 1.25]),
  lb: gymRack(45, [45, 35, 25, 10, 5, 2.5]),
};

export interface Loading {
  /** One side's plates, heaviest first. */
  side: number[];
  /** The bar with both sides. */
  total: number;
}

const SCALE = 10 ** WEIGHT_DECIMALS;

const OUT_OF_REACH = 10_000;

/** For each sum, the fewest plates that make it once `pairs` of this size join the `lighter` ones. */
function fewestWith(lighter: Uint16Array, size: number, pairs: number): Uint16Array {
  const fewest = lighter.slice();
  lighter.forEach((plates, sum) => {
    const most = plates < OUT_OF_REACH ? Math.min(pairs, (fewest.length - 1 - sum) / size) : 0;
    for (let count = 1; count <= most; count += 1) {
      const total = sum + count * size;
      if (plates + count < (fewest[total] ?? 0)) {
        fewest[total] = plates + count;
      }
    }
  });
  return fewest;
}

/**
 * The most that the rack can make without going over, with the fewest plates and of those the
 * heaviest. Taking the heaviest first would miss 30 a side from one pair of 20s and two of 15s.
 */
export function loadBar(weight: number, { bar, plates }: Rack): Loading {
  const room = Math.floor(Math.round((Math.min(weight, MAX_BAR_LOAD) - bar) * SCALE) / 2);
  let fewest: Uint16Array = new Uint16Array(Math.max(0, room) + 1).fill(OUT_OF_REACH, 1);
  const sizes = [...plates]
    .sort((one, other) => one.weight - other.weight)
    .map((plate) => {
      const [lighter, size] = [fewest, Math.round(plate.weight * SCALE)];
      fewest = fewestWith(lighter, size, plate.pairs);
      return { ...plate, size, lighter, fewest };
    });
  let left = fewest.length - 1;
  while (fewest[left] === OUT_OF_REACH) {
    left -= 1;
  }
  const total = (Math.round(bar * SCALE) + 2 * left) / SCALE;
  const side = sizes.reverse().flatMap((plate) => {
    let count = Math.min(plate.pairs, Math.floor(left / plate.size));
    while ((plate.lighter[left - count * plate.size] ?? 0) + count !== plate.fewest[left]) {
      count -= 1;
    }
    left -= count * plate.size;
    return Array<number>(count).fill(plate.weight);
  });
  return { side, total };
}
