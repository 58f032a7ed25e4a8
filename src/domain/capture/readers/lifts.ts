import { type Clause, is, type Span } from '../clause';
import type { ExerciseEntry } from '../entries';
import { isPast } from '../names';
import type { Figure } from '../set-figures';
import type { Unit, UnitOf } from '../units';

const MAX_EXERCISE_WORDS = 5;
const MAX_SETS = 30;
/** In "3x8" a first figure up to this counts sets; in "60x8" it is the weight. */
const MAX_USUAL_SETS = 10;
/** A figure above this is a weight, by how the exercise is done. */
const MAX_USUAL_REPS: Record<string, number> = { loaded: 30, either: 50, bodyweight: Infinity };

/** Equal sets. What is undefined may still be said by a figure nearby. */
interface Run {
  sets: number;
  reps: number | null;
  weight?: Figure;
}

interface Style {
  maxReps: number;
  /** Every pair of figures is a weight and its reps, as in "10x12, 12x10, 14x8". */
  pairsAreLoaded: boolean;
  /** A weight is said apart, so a pair is sets and reps: "12x3 at 100". */
  hasOwnWeight: boolean;
}

function runOfPair(first: Figure, second: Figure, style: Style): Run {
  const isSecondWeight =
    second.unit !== null ||
    (!style.hasOwnWeight && second.value > Math.max(style.maxReps, first.value));
  if (!first.unit && isSecondWeight) {
    return { sets: 1, reps: first.value, weight: second };
  }
  const isCount =
    Number.isInteger(first.value) && (first.value <= MAX_USUAL_SETS || style.hasOwnWeight);
  return first.unit || style.pairsAreLoaded || !isCount
    ? { sets: 1, reps: second.value, weight: first }
    : { sets: first.value, reps: second.value };
}

/** "225x5x3" is three sets of five, "60x3x10" three sets of ten, and "3x8x60" ends on its weight. */
function runOfThree(first: Figure, second: Figure, third: Figure): Run {
  if (third.unit || (!first.unit && third.value > first.value)) {
    return { sets: first.value, reps: second.value, weight: third };
  }
  const endsOnReps = third.value >= 8 && second.value < third.value;
  const [sets, reps] = endsOnReps ? [second, third] : [third, second];
  return { sets: sets.value, reps: reps.value, weight: first };
}

function runsOf({ figures, form }: UnitOf<'sets'>, style: Style): Run[] {
  const [first, second, third] = figures as [Figure, Figure, Figure?];
  if (form === 'list') {
    return figures.map(({ value }) => ({ sets: 1, reps: value }));
  }
  if (form === 'weighted') {
    return figures.slice(1).map(({ value }) => ({ sets: 1, reps: value, weight: first }));
  }
  if (form === 'sets' && !third) {
    return [{ sets: first.value, reps: second.value }];
  }
  return [third ? runOfThree(first, second, third) : runOfPair(first, second, style)];
}

export function unitOf({ amount }: UnitOf<'amount'>): Figure['unit'] {
  if (amount.measure === 'kg' || amount.measure === 'lb') {
    return amount.measure;
  }
  return amount.currency?.otherwise === 'GBP' ? 'lb' : null;
}

/** Which of the figures that stand alone are weights. The rest count reps or sets. */
function weightsIn(
  clause: Clause,
  figures: UnitOf<'amount'>[],
  maxReps: number,
): UnitOf<'amount'>[] {
  const hasProduct = clause.all('sets').length > 0;
  return figures.filter((unit, position) => {
    const next = clause.next(unit);
    const { value } = unit.amount;
    if (unitOf(unit) || !Number.isInteger(value) || is(clause.previous(unit), 'atWeight')) {
      return true;
    }
    const following = figures[position + 1];
    // "135 for 8", and "40 12" where the reps are far fewer.
    const leadsReps =
      following &&
      (is(next, 'during', 'by') ||
        (position === 0 && maxReps < Infinity && value > 2 * following.amount.value));
    const isBesideProduct =
      hasProduct &&
      figures.length === 1 &&
      clause.all('sets').every(({ figures: [first] }) => (first?.value ?? 0) <= MAX_USUAL_SETS);
    return (
      !is(next, 'sets', 'reps', 'exercise') && (leadsReps || isBesideProduct || value > maxReps)
    );
  });
}

/** Goes through the figures in order. A weight holds for the sets after it, or else for those before. */
function gatherRuns(clause: Clause, units: Unit[], weights: Unit[], style: Style): Run[] {
  const runs: Run[] = [];
  let held: Figure | undefined;
  let setsAhead = 1;
  for (const unit of units) {
    const last = runs.at(-1);
    if (unit.kind === 'sets') {
      runs.push(...runsOf(unit, style).map((run) => ({ weight: held, ...run })));
    } else if (unit.kind !== 'amount') {
      continue;
    } else if (weights.includes(unit)) {
      const weight = { value: unit.amount.value, unit: unitOf(unit) };
      const waiting = runs.filter((run) => !run.weight);
      waiting.forEach((run) => Object.assign(run, { weight }));
      held = waiting.length > 0 ? undefined : weight;
    } else if (!is(clause.next(unit), 'sets')) {
      const isListed = clause.isPunctuation(clause.previous(unit) ?? unit) && unit === units.at(-1);
      runs.push({
        sets: setsAhead,
        reps: unit.amount.value,
        weight: held ?? (isListed || !weights[0] ? last?.weight : undefined),
      });
      setsAhead = 1;
    } else if (last) {
      last.sets = unit.amount.value;
    } else {
      setsAhead = unit.amount.value;
    }
  }
  return runs.length === 0 && held ? [{ sets: setsAhead, reps: null, weight: held }] : runs;
}

function isWhole({ sets, reps }: Run): boolean {
  return Number.isInteger(sets + (reps ?? 0)) && sets >= 1 && sets <= MAX_SETS && reps !== 0;
}

/** "Bench 135x8", "60x10, 70x8", "4 series de 10 sentadillas", "pullups 10, 8, 6", "squat 100 kg for 5". */
export function exerciseIn(clause: Clause): { exercise: ExerciseEntry; spans: Span[] } | null {
  const products = clause.all('sets');
  const figures = clause
    .all('amount')
    .filter((unit) => unitOf(unit) ?? !(unit.amount.currency ?? unit.amount.measure));
  const words = clause.content.filter(
    (unit) =>
      is(unit, 'exercise') ||
      !is(unit, 'did', 'went', 'trained', 'sets', 'reps', 'by', 'sport', 'each'),
  );
  const known = words.filter((unit) => is(unit, 'exercise')).at(-1);
  // With no "3x8" to go by, the name is said in one piece: "press 1 for English" is no set.
  const isOnePiece = !figures.some(
    ({ start }) => start > (words[0]?.start ?? 0) && start < (words.at(-1)?.start ?? 0),
  );
  const isLifted =
    products.length > 0 || (known && figures.length > 0 && words.length <= 3 && isOnePiece);
  const isOdd =
    words.length > MAX_EXERCISE_WORDS ||
    words.some((unit) => is(unit, 'states', 'commands', 'device', 'spent', 'purchased'));
  if (!isLifted || isOdd || words.length === 0) {
    return null;
  }
  const maxReps =
    MAX_USUAL_REPS[(known && clause.line.find('exercise', known.start)?.value) || 'either'] ??
    Infinity;
  const weights = weightsIn(clause, figures, maxReps);
  const pairsAreLoaded =
    weights.length === 0 &&
    products.some(
      ({ form, figures: [first] }) => form === 'product' && (first?.value ?? 0) > MAX_USUAL_SETS,
    );
  const units = clause.units.filter(
    (unit) => unit.kind === 'sets' || figures.some((figure) => figure === unit),
  );
  const runs = gatherRuns(clause, units, weights, {
    maxReps,
    pairsAreLoaded,
    hasOwnWeight: weights.length > 0,
  });
  // A weight alone needs its unit or a verb: "benched 225", but not "extension 204".
  const isBareWeight = runs[0]?.reps === null && !runs[0].weight?.unit && !isPast(clause, known);
  if (runs.length === 0 || isBareWeight || !runs.every(isWhole)) {
    return null;
  }
  const sets = runs.map(({ sets: count, reps, weight }) => ({
    count,
    reps,
    weight: weight?.value ?? null,
  }));
  const unit = runs.find(({ weight }) => weight?.unit)?.weight?.unit ?? null;
  return { exercise: { name: clause.textOf(words), sets, unit }, spans: [...words, ...units] };
}
