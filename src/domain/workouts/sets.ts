import * as v from 'valibot';

import { type NumberMarks, parseDecimal, type Parsed } from '../decimal';
import { because, integerRule, problemOf, type Rule } from '../validation';
import type { Measure, SetField } from './exercise';
import {
  convertDistance,
  convertWeight,
  DISTANCE_DECIMALS,
  type DistanceUnit,
  distanceUnitFor,
  roundTo,
  WEIGHT_DECIMALS,
  type WeightUnit,
} from './units';

export const SET_KINDS = ['normal', 'warmup', 'drop', 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

/** Weight and distance stay in the unit they were entered in, so switching units never rounds them. */
export interface SetValues {
  kind: SetKind;
  weight: number | null;
  weightUnit: WeightUnit;
  reps: number | null;
  seconds: number | null;
  distance: number | null;
  distanceUnit: DistanceUnit;
  /** Rate of perceived exertion, 1 to 10. */
  rpe: number | null;
}

const DECIMALS: Record<SetField, number> = {
  weight: WEIGHT_DECIMALS,
  reps: 0,
  seconds: 0,
  distance: DISTANCE_DECIMALS,
};

function quantityRule(max: number, decimals: number): Rule<number> {
  return v.pipe(
    v.number(because('notANumber')),
    v.minValue(0, because('negative')),
    v.maxValue(max, because('outOfRange', { min: 0, max })),
    v.transform((value) => roundTo(value, decimals)),
  );
}

export const SET_RULES = {
  weight: quantityRule(5000, DECIMALS.weight),
  reps: v.pipe(
    v.number(because('notANumber')),
    v.minValue(0, because('negative')),
    integerRule(0, 10_000),
  ),
  seconds: quantityRule(360_000, DECIMALS.seconds),
  distance: quantityRule(10_000, DECIMALS.distance),
  rpe: quantityRule(10, 1),
} satisfies Record<string, Rule<number>>;

export function emptySet(unit: WeightUnit): SetValues {
  return {
    kind: 'normal',
    weight: null,
    weightUnit: unit,
    reps: null,
    seconds: null,
    distance: null,
    distanceUnit: distanceUnitFor(unit),
    rpe: null,
  };
}

export function valuesOf(set: SetValues): SetValues {
  const { kind, weight, weightUnit, reps, seconds, distance, distanceUnit, rpe } = set;
  return { kind, weight, weightUnit, reps, seconds, distance, distanceUnit, rpe };
}

/** A weight alone says what was planned. Only reps, a time or a distance make it a set. */
export function isPerformed({ reps, seconds, distance }: SetValues): boolean {
  return reps !== null || Boolean(seconds) || Boolean(distance);
}

export function countWorkingSets(sets: readonly SetValues[]): number {
  return sets.filter((set) => set.kind !== 'warmup' && isPerformed(set)).length;
}

/** A field of the set as the user's unit shows it. */
export function shownValue(set: SetValues, field: SetField, unit: WeightUnit): number | null {
  if (field === 'weight' && set.weight !== null) {
    return convertWeight(set.weight, set.weightUnit, unit);
  }
  if (field === 'distance' && set.distance !== null) {
    return convertDistance(set.distance, set.distanceUnit, distanceUnitFor(unit));
  }
  return set[field];
}

/** What changes in a set when a value is typed under the user's unit. */
export function typedValue(
  field: SetField,
  value: number | null,
  unit: WeightUnit,
): Partial<SetValues> {
  if (field === 'weight') {
    return { weight: value, weightUnit: unit };
  }
  return field === 'distance'
    ? { distance: value, distanceUnit: distanceUnitFor(unit) }
    : { [field]: value };
}

export type Lifted = Pick<SetValues, 'kind' | 'weight' | 'weightUnit' | 'reps'>;

/** Weight times reps of the working sets. The help given by a machine is not weight lifted. */
export function volumeOf(sets: readonly Lifted[], measure: Measure, unit: WeightUnit): number {
  const lifted = measure === 'assisted' ? [] : sets.filter(({ kind }) => kind !== 'warmup');
  return lifted.reduce(
    (sum, set) => sum + convertWeight((set.weight ?? 0) * (set.reps ?? 0), set.weightUnit, unit),
    0,
  );
}

/** Faster than anyone runs, swims or rides for long. */
const FASTEST_SECONDS_PER_KM = 60;

/** Number pads have no colon, so a point or comma stands for one: "1.30" is 1:30. */
function parseClock(text: string, bareUnitSeconds: number, kilometres: number): Parsed<number> {
  if (/^-?\d+$/.test(text)) {
    return { ok: true, value: Number(text) * bareUnitSeconds };
  }
  if (!/^\d+([:.,][0-5]\d){1,2}$/.test(text)) {
    return { ok: false, problem: { code: 'notADuration' } };
  }
  const parts = text.split(/\D/);
  const seconds = parts.reduce((sum, part) => sum * 60 + Number(part), 0);
  const meansHours =
    parts.length === 2 && Number(parts[0]) < 24 && seconds < kilometres * FASTEST_SECONDS_PER_KM;
  return { ok: true, value: meansHours ? seconds * 60 : seconds };
}

/**
 * Reads a set's field. Empty is allowed. A bare time is minutes beside a distance, else seconds.
 * "1:05" is hours and minutes where nobody could cover the set's `kilometres` in 65 seconds.
 */
export function parseSetField(
  text: string,
  field: SetField,
  measure: Measure,
  marks: NumberMarks,
  kilometres = 0,
): Parsed<number | null> {
  const trimmed = text.trim();
  if (trimmed === '') {
    return { ok: true, value: null };
  }
  const parsed =
    field === 'seconds'
      ? parseClock(trimmed, measure === 'distance' ? 60 : 1, kilometres)
      : parseDecimal(trimmed, DECIMALS[field], marks);
  if (!parsed.ok) {
    return parsed;
  }
  const checked = v.safeParse(SET_RULES[field], parsed.value / 10 ** DECIMALS[field]);
  return checked.success
    ? { ok: true, value: checked.output }
    : { ok: false, problem: problemOf(checked.issues[0]) };
}
