import type { Measure } from './words/roles';

type Sizes = Partial<Record<Measure, number>>;

const METRES: Sizes = { km: 1000, mi: 1609.344, m: 1, yd: 0.9144 };
/** A cup counts as a glass, and a bottle as two. */
const MILLILITRES: Sizes = { glass: 250, bottle: 500, litre: 1000, ml: 1, oz: 29.5735 };

/** Null unless both measure the same kind of thing. */
export function convertMeasure(value: number, from: string | null, to: string): number | null {
  for (const sizes of [METRES, MILLILITRES]) {
    const [size, wanted] = [sizes[from as Measure], sizes[to as Measure]];
    if (size && wanted) {
      return (value * size) / wanted;
    }
  }
  return null;
}
