import { joinParts } from '@/domain/text';
import { type Metric, scoreOf } from '@/domain/workouts/bests';
import type { BodyUnit } from '@/domain/workouts/body';
import type { Measure, SetField } from '@/domain/workouts/exercise';
import { type PaceStyle, paceStyleOf, shownPace } from '@/domain/workouts/pace';
import { type SetValues, shownValue } from '@/domain/workouts/sets';
import { distanceUnitFor, type WeightUnit } from '@/domain/workouts/units';
import { setNumbers } from '@/domain/workouts/workout';
import type { Wording } from '@/i18n';

export function workoutName({ t }: Wording, name: string | null): string {
  return name || t('workouts.untitled');
}

/** A weight, or a length or share of the body. */
export function weightText({ format }: Wording, value: number, unit: BodyUnit): string {
  return `${format.number(value)} ${unit}`;
}

/** A change with its sign, such as "+2.5 kg". */
export function signed(change: number, text: (size: number) => string): string {
  return `${change < 0 ? '−' : '+'}${text(Math.abs(change))}`;
}

export function volumeText(wording: Wording, volume: number, unit: WeightUnit): string {
  return weightText(wording, Math.round(volume), unit);
}

/** A shown pace, or a change in one. */
export function shownPaceText({ format }: Wording, pace: number, style: PaceStyle): string {
  return `${style.stretch === null ? format.number(pace) : format.clock(pace)} ${style.label}`;
}

export function metricText(
  { format }: Wording,
  metric: Exclude<Metric, 'speed'>,
  value: number,
  unit: WeightUnit,
): string {
  if (metric === 'seconds') {
    return format.clock(value);
  }
  const suffix = {
    weight: ` ${unit}`,
    oneRepMax: ` ${unit}`,
    distance: ` ${distanceUnitFor(unit)}`,
    reps: '',
  };
  return format.number(value) + suffix[metric];
}

const WEIGHT_SIGNS: Partial<Record<Measure, string>> = { bodyweight: '+', assisted: '−' };

/** A set's weight, with a sign where it is added to the body's or taken off it. */
export function loadText(
  wording: Wording,
  set: SetValues,
  measure: Measure,
  unit: WeightUnit,
  bare = false,
): string | null {
  const weight = shownValue(set, 'weight', unit);
  if (!weight) {
    return null;
  }
  const size = bare ? wording.format.number(weight) : weightText(wording, weight, unit);
  return `${WEIGHT_SIGNS[measure] ?? ''}${size}`;
}

/** "72.5 kg × 8", "12 reps" or "5 km · 27:30". `brief` leaves out a unit that a column shows. */
export function setText(
  wording: Wording,
  set: SetValues,
  measure: Measure,
  unit: WeightUnit,
  brief = false,
): string {
  const { t, format } = wording;
  const { reps, seconds } = set;
  const distance = shownValue(set, 'distance', unit);
  const load = loadText(wording, set, measure, unit, brief && reps !== null);
  const counted = reps === null || (reps === 0 && (seconds ?? distance) !== null) ? null : reps;
  const lift =
    counted === null
      ? load
      : load
        ? `${load} × ${counted}`
        : t('workouts.repCount', { count: counted });
  const parts = [
    lift,
    distance && metricText(wording, 'distance', distance, unit),
    seconds && format.clock(seconds),
  ];
  return joinParts(...parts) || '–';
}

/** "5:36 /km", "26.7 km/h" or "2:12 /100 m", by the exercise's sport. */
export function speedText(
  wording: Wording,
  speed: number,
  exerciseId: string,
  unit: WeightUnit,
): string {
  const style = paceStyleOf(exerciseId, unit);
  return speed > 0 ? shownPaceText(wording, shownPace(speed, style), style) : '–';
}

/** The pace of a set with a distance and a time. */
export function paceText(
  wording: Wording,
  set: SetValues,
  exerciseId: string,
  unit: WeightUnit,
): string | null {
  const speed = scoreOf({ ...set, kind: 'normal' }, 'speed', unit);
  return speed > 0 ? speedText(wording, speed, exerciseId, unit) : null;
}

/** Each set's number, or the letter of its kind. */
export function setMarks({ t }: Wording, sets: readonly SetValues[]): string[] {
  const numbers = setNumbers(sets);
  return sets.map(({ kind }, index) =>
    kind === 'normal' ? String(numbers[index]) : t(`workouts.kindMarks.${kind}`),
  );
}

export function fieldHeading(
  { t }: Wording,
  field: SetField,
  measure: Measure,
  unit: WeightUnit,
): string {
  if (field === 'weight') {
    return `${WEIGHT_SIGNS[measure] ?? ''}${unit}`;
  }
  return field === 'distance' ? distanceUnitFor(unit) : t(`workouts.fields.${field}`);
}

export function restText({ t, format }: Wording, seconds: number): string {
  return seconds ? format.clock(seconds) : t('workouts.rest.off');
}
