import { association, chanceOf } from './association';

export const PATTERN_DAYS = 39 * 7;
/** Needed on each side, and with anything to count. */
const FEWEST_DAYS = 15;
/** The chance, over all the pairs tried, that one review shows luck. People read one every week. */
const FALSE_ALARMS = 0.03;
/** With fewer days than this, a review says little that is true, so it is allowed less luck. */
const AMPLE_DAYS = 26 * 7;
/** A smaller difference is not worth a sentence. */
const LEAST_DIFFERENCE = 0.25;
/** A habit that agrees this closely with training is the same thing, recorded twice. */
const SAME_THING = 0.75;

type FactorKind = 'training' | 'habit' | 'limit';
type OutcomeKind = 'habit' | 'limit' | 'spending' | 'tasks';

/** One thing, day by day. Training, a habit and having any of a limit are 1 or 0. Null is a day that says nothing. */
export interface Series<Kind = FactorKind | OutcomeKind> {
  kind: Kind;
  /** Of a habit or a category. */
  name: string;
  values: (number | null)[];
}

/** What the days of each kind are compared in. */
const OUTCOMES: Record<FactorKind, OutcomeKind[]> = {
  training: ['spending', 'tasks', 'habit', 'limit'],
  limit: ['spending', 'tasks'],
  habit: ['spending', 'tasks'],
};

interface Side {
  days: number;
  average: number;
}

export interface Pattern {
  /** Divides the days into those with it and those without. */
  factor: Series<FactorKind>;
  outcome: Series<OutcomeKind>;
  withIt: Side;
  withoutIt: Side;
}

function ofKinds<Kind extends Series['kind']>(series: Series[], kinds: Kind[]): Series<Kind>[] {
  return series.filter((one): one is Series<Kind> => kinds.some((kind) => kind === one.kind));
}

function sideOf({ values }: Series, days: number[]): Side {
  const sum = days.reduce((all, day) => all + (values[day] ?? 0), 0);
  return { days: days.length, average: sum / days.length };
}

function luckAllowed({ withIt, withoutIt }: Pattern): number {
  return FALSE_ALARMS * Math.min(1, (withIt.days + withoutIt.days) / AMPLE_DAYS) ** 3;
}

function isPlain({ outcome, withIt, withoutIt }: Pattern, errors: number): boolean {
  const difference = withIt.average - withoutIt.average;
  return (
    Math.sign(difference) === Math.sign(errors) &&
    Math.abs(difference) >= LEAST_DIFFERENCE * Math.max(withIt.average, withoutIt.average) &&
    (outcome.kind !== 'habit' || Math.abs(difference) < SAME_THING)
  );
}

function has({ values }: Series, day: number): number {
  return Number(Boolean(values[day]));
}

/** Null without enough days behind it. */
function errorsOver(factor: Series, outcome: Series, days: number[]): number | null {
  const count = (series: Series): number => days.filter((day) => has(series, day)).length;
  if (Math.min(count(factor), days.length - count(factor), count(outcome)) < FEWEST_DAYS) {
    return null;
  }
  const valuesOf = ({ values }: Series): number[] => days.map((day) => values[day] ?? 0);
  return association(days, valuesOf(factor), valuesOf(outcome));
}

/**
 * Days on which nothing was logged make all things seem to come together. So "more" is judged only
 * on days when something besides the factor was logged. Blank days cannot fake "less", so that is
 * judged on all days where little else is logged.
 */
function weigh(
  factor: Series<FactorKind>,
  outcome: Series<OutcomeKind>,
  recorded: number[],
): { pattern: Pattern; errors: number } | null {
  const known = recorded
    .map((_, day) => day)
    .filter((day) => factor.values[day] !== null && outcome.values[day] !== null);
  const side = (wanted: number): Side =>
    sideOf(
      outcome,
      known.filter((day) => has(factor, day) === wanted),
    );
  const pattern = { factor, outcome, withIt: side(1), withoutIt: side(0) };
  const vouched = known.filter((day) => (recorded[day] ?? 0) > has(factor, day));
  const without = (days: number[]): number => days.filter((day) => !has(outcome, day)).length;
  const isLess = pattern.withIt.average < pattern.withoutIt.average;
  const isSparse = without(vouched) < without(known) / 2;
  const errors = errorsOver(factor, outcome, isLess && isSparse ? known : vouched);
  return errors === null ? null : { pattern, errors };
}

/**
 * The clearest link between two areas, if luck, the weekday and good or bad weeks cannot explain
 * it. The series cover the same days.
 */
export function findPattern(series: Series[]): Pattern | null {
  const recorded = (series[0]?.values ?? []).map(
    (_, day) => series.filter(({ values }) => values[day]).length,
  );
  const tried = ofKinds(series, ['training', 'habit', 'limit']).flatMap((factor) =>
    ofKinds(series, OUTCOMES[factor.kind]).flatMap(
      (outcome) => weigh(factor, outcome, recorded) ?? [],
    ),
  );
  const [clearest] = tried
    .filter(({ pattern, errors }) => chanceOf(errors) * tried.length <= luckAllowed(pattern))
    .filter(({ pattern, errors }) => isPlain(pattern, errors))
    .sort((one, other) => Math.abs(other.errors) - Math.abs(one.errors));
  return clearest?.pattern ?? null;
}
