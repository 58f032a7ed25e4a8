import { addDays, type Day, daysBetween } from '../calendar/days';
import { convertWeight, roundTo, type WeightUnit } from './units';

export const BODY_KINDS = [
  'weight',
  'fat',
  'waist',
  'hips',
  'chest',
  'arm',
  'thigh',
  'calf',
  'neck',
] as const;
export type BodyKind = (typeof BODY_KINDS)[number];

export const BODY_UNITS = ['kg', 'lb', 'cm', 'in', '%'] as const;
export type BodyUnit = (typeof BODY_UNITS)[number];

export const BODY_DECIMALS = 2;

/** Wide enough for any person, and narrow enough to catch a missing decimal mark. */
export const BODY_RANGES: Record<BodyUnit, { min: number; max: number }> = {
  kg: { min: 20, max: 400 },
  lb: { min: 44, max: 880 },
  cm: { min: 10, max: 250 },
  in: { min: 4, max: 100 },
  '%': { min: 2, max: 75 },
};

const CENTIMETRES_AN_INCH = 2.54;

/** Those who weigh in pounds measure in inches. */
export function bodyUnitFor(kind: BodyKind, unit: WeightUnit): BodyUnit {
  if (kind === 'weight') {
    return unit;
  }
  if (kind === 'fat') {
    return '%';
  }
  return unit === 'kg' ? 'cm' : 'in';
}

/** A reading in the units that go with the user's. */
export function shownReading(value: number, from: BodyUnit, unit: WeightUnit): number {
  if (from === 'kg' || from === 'lb') {
    return convertWeight(value, from, unit);
  }
  if (from === 'cm' && unit === 'lb') {
    return roundTo(value / CENTIMETRES_AN_INCH, BODY_DECIMALS);
  }
  return from === 'in' && unit === 'kg'
    ? roundTo(value * CENTIMETRES_AN_INCH, BODY_DECIMALS)
    : value;
}

export interface Reading {
  day: Day;
  value: number;
}

/** How much of its distance from the scale the trend keeps each day. */
const DAILY_INERTIA = 0.9;
const CHANGE_DAYS = 30;

/** A moving average by days and not by readings, so that weekly weighing lags no more than daily. */
export function trendOf(readings: readonly Reading[]): Reading[] {
  let last: Reading | undefined;
  return readings.map(({ day, value }) => {
    const inertia = last ? DAILY_INERTIA ** daysBetween(last.day, day) : 0;
    last = { day, value: value + ((last?.value ?? value) - value) * inertia };
    return { day, value: roundTo(last.value, 1) };
  });
}

/** How far the trend moved in the month up to its last reading, or since the first. */
export function recentChange(trend: readonly Reading[]): { since: Day; by: number } | null {
  const [first] = trend;
  const latest = trend.at(-1);
  if (!first || !latest || first === latest) {
    return null;
  }
  const monthAgo = addDays(latest.day, -CHANGE_DAYS);
  const from = trend.filter(({ day }) => day <= monthAgo).at(-1) ?? first;
  return { since: from.day, by: roundTo(latest.value - from.value, 1) };
}
