import { type Clause, is, type Span } from '../clause';
import type { WorkoutEntry } from '../entries';
import { convertMeasure } from '../measures';
import type { UnitOf } from '../units';

/** Nobody covers a kilometre faster, so "a marathon in 3:45" is in hours. */
const MIN_MINUTES_A_KM = 0.5;
/** "Yoga 45m" is minutes. Only a swim or a sprint is as short as that in metres. */
const MAX_MINUTES_AS_M = 95;

type Distance = Omit<NonNullable<WorkoutEntry['distance']>, 'sport'>;

/** How far and how long. */
export interface Effort {
  distance: Distance | null;
  durationMin: number | null;
  spans: Span[];
  /** The words for the distance, as in the name "Run 5k". */
  far: Span | undefined;
}

function distanceOf(clause: Clause, unit: UnitOf<'amount'>): Distance | null {
  const { value, measure, currency } = unit.amount;
  if (measure === 'mi') {
    return { value, unit: 'mi' };
  }
  // "5k" was read as 5,000, which is its metres.
  const isInK = !currency && clause.line.word(unit.end - 1) === 'k';
  const km = convertMeasure(value, isInK ? 'm' : measure, 'km');
  return km ? { value: Math.round(km * 1000) / 1000, unit: 'km' } : null;
}

export function effortIn(clause: Clause): Effort {
  const { line } = clause;
  const figures = clause.all('amount');
  const isMinutes = ({ amount, end }: UnitOf<'amount'>): boolean =>
    line.word(end - 1) === 'm' && amount.value <= MAX_MINUTES_AS_M && !clause.all('duration')[0];
  const measured = figures.find((unit) => !isMinutes(unit) && distanceOf(clause, unit));
  const race = clause.units.find((unit) => is(unit, 'race'));
  const distance = measured
    ? distanceOf(clause, measured)
    : race && ({ value: Number(line.find('race', race.start)?.value), unit: 'km' } as const);
  // In "ran 5k in 28" the minutes go without saying.
  const isBareTime = (unit: UnitOf<'amount'>): boolean =>
    Boolean(distance) &&
    !unit.amount.measure &&
    !unit.amount.currency &&
    unit !== measured &&
    is(clause.previous(unit), 'within');
  const [duration] = clause.all('duration');
  const figure = duration ? undefined : figures.find((unit) => isMinutes(unit) || isBareTime(unit));
  const minutes = duration?.minutes ?? figure?.amount.value ?? null;
  const isInHours =
    minutes !== null &&
    line.word(duration?.start ?? -1).includes(':') &&
    minutes < MIN_MINUTES_A_KM * (distance?.value ?? 0);
  const far = measured ?? race;
  return {
    distance: distance ?? null,
    durationMin: isInHours ? Math.round(minutes * 60) : minutes,
    far,
    spans: [far, duration, figure].flatMap((span) => span ?? []),
  };
}
