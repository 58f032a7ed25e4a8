import * as v from 'valibot';

import { because, integerRule } from '../validation';
import { WEIGHT_DECIMALS, type WeightUnit } from './units';

export const MAX_PLATE_SIZES = 16;
export const MAX_PAIRS = 20;
export const MAX_BAR_LOAD = 1500;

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

function isHandier(side: number[], other: number[] | undefined): boolean {
  if (side.length !== other?.length) {
    return side.length < (other?.length ?? Infinity);
  }
  const place = side.findIndex((plate, at) => plate !== other[at]);
  return (side[place] ?? 0) > (other[place] ?? 0);
}

/**
 * The most that the rack can make without going over, with the fewest plates. Taking the heaviest
 * first would miss 30 a side from one pair of 20s and two of 15s.
 */
export function loadBar(weight: number, { bar, plates }: Rack): Loading {
  const room = Math.round((Math.min(weight, MAX_BAR_LOAD) - bar) * SCALE) / 2;
  const sides = new Map<number, number[]>([[0, []]]);
  let heaviest = 0;
  for (const plate of [...plates].sort((one, other) => other.weight - one.weight)) {
    const size = Math.round(plate.weight * SCALE);
    for (const [sum, side] of Array.from(sides)) {
      for (let count = 1; count <= plate.pairs && sum + count * size <= room; count += 1) {
        const loaded = [...side, ...Array<number>(count).fill(plate.weight)];
        const total = sum + count * size;
        if (isHandier(loaded, sides.get(total))) {
          sides.set(total, loaded);
          heaviest = Math.max(heaviest, total);
        }
      }
    }
  }
  return {
    side: sides.get(heaviest) ?? [],
    total: (Math.round(bar * SCALE) + 2 * heaviest) / SCALE,
  };
}
