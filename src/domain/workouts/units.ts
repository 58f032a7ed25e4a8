export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const WEIGHT_DECIMALS = 2;
export const DISTANCE_DECIMALS = 3;

const KILOGRAMS: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const KILOMETRES: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function convertWeight(weight: number, from: WeightUnit, to: WeightUnit): number {
  return roundTo((weight * KILOGRAMS[from]) / KILOGRAMS[to], WEIGHT_DECIMALS);
}

export function convertDistance(distance: number, from: DistanceUnit, to: DistanceUnit): number {
  return roundTo((distance * KILOMETRES[from]) / KILOMETRES[to], DISTANCE_DECIMALS);
}

/** One setting chooses both units. */
export function distanceUnitFor(unit: WeightUnit): DistanceUnit {
  return unit === 'kg' ? 'km' : 'mi';
}
