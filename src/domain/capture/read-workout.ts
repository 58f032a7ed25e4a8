import { type Clause, is, type Understood } from './clause';
import type { ExerciseEntry, WorkoutEntry } from './entries';
import { isPast, isPastForm } from './names';
import type { Unit, UnitOf } from './units';

const MAX_EXERCISE_WORDS = 5;

function weightUnit({ amount }: UnitOf<'amount'>): ExerciseEntry['unit'] {
  if (amount.measure === 'kg' || amount.measure === 'lb') {
    return amount.measure;
  }
  return amount.currency?.otherwise === 'GBP' ? 'lb' : null;
}

/** "Bench 3 by 8 at 70 kilos", "4 series de 10 sentadillas", "50 push-ups", "squat 100 kg for 5". */
function exerciseOf(clause: Clause): ExerciseEntry | null {
  const [sets] = clause.all('sets');
  const numbers = clause.all('amount');
  const weighed = numbers.find((unit) => weightUnit(unit) !== null);
  const plain = numbers.filter(
    (unit) => unit !== weighed && !unit.amount.currency && !unit.amount.measure,
  );
  const weight = weighed ?? (sets || plain.length > 1 ? plain[0] : undefined);
  const counted = plain.filter((unit) => unit !== weight);
  const setCount = counted.find((unit) => is(clause.next(unit), 'sets'));
  const reps = sets?.reps ?? counted.find((unit) => unit !== setCount)?.amount.value;
  const words = clause.content.filter(
    (unit) =>
      is(unit, 'exercise') || !is(unit, 'did', 'went', 'trained', 'sets', 'reps', 'by', 'sport'),
  );
  const isKnown = words.some((unit) => is(unit, 'exercise'));
  const isLifted = sets !== undefined || (isKnown && words.length <= 3);
  const isOdd =
    words.length > MAX_EXERCISE_WORDS || words.some((unit) => is(unit, 'states', 'commands'));
  if (!reps || !Number.isInteger(reps) || !isLifted || isOdd || words.length === 0) {
    return null;
  }
  return {
    name: clause.textOf(words),
    sets: sets?.sets ?? Math.round(setCount?.amount.value ?? 1),
    reps,
    weight: weight?.amount.value ?? null,
    unit: weight ? weightUnit(weight) : null,
  };
}

/** "The film ran for 2 hours" has a subject, and "ran a meeting" an object. */
function isOtherSense(clause: Clause, verb: Unit | undefined, others: Unit[]): boolean {
  if (!verb || !isPast(clause, verb)) {
    return false;
  }
  const before = clause.units[clause.units.indexOf(verb) - 1];
  const hasSubject = before !== undefined && before === clause.content[0];
  const hasObject =
    !/^(walk|pase)/.test(clause.line.word(verb.start)) &&
    /^(a|an|the|him|her|them|el|la|al)$/.test(clause.line.word(verb.end)) &&
    others.some(({ start }) => start <= verb.end + 1);
  return (
    (hasSubject && !is(before, 'did', 'went', 'sport') && !isPast(clause, before)) || hasObject
  );
}

export function readWorkout(clause: Clause): Understood | null {
  const { content, line } = clause;
  const [duration] = clause.all('duration');
  const exercise = exerciseOf(clause);
  const named = content.filter((unit) => is(unit, 'trained', 'sport'));
  const others = content.filter(
    (unit) => !named.includes(unit) && !is(unit, 'did', 'went', 'detail'),
  );
  const numbers = clause.all('amount');
  // "5k" is a distance here.
  const isFar = (unit: UnitOf<'amount'>): boolean =>
    unit.amount.measure === 'distance' || line.word(unit.end - 1) === 'k';
  const isMeasured = duration !== undefined || numbers.some(isFar);
  const isTrained = named.some((unit) => is(unit, 'trained'));
  const [head] = content as [Unit?];
  const opens =
    head !== undefined &&
    (!others.includes(head) ||
      (isMeasured && others.length === 1 && !isPastForm(line.word(head.start))));
  const isDone =
    clause.has('did', 'went') || (head !== undefined && isPastForm(line.word(head.start)));
  const isWent = clause.has('went', 'did') && named.length > 0;
  const allowed =
    isMeasured || isWent
      ? 3
      : Number(isTrained && (isDone || line.language === 'es' || clause.has('self')));
  const describes = others.some(
    (unit) => is(unit, 'states', 'device', 'other', 'commands') || (is(unit, 'was') && !isMeasured),
  );
  const isPriced = numbers.some((unit) => unit.amount.measure === null && !isFar(unit));
  // "Did a 5k" and "hice una rutina de 35 minutos" name no sport.
  const isImplied =
    others.every((unit) => is(unit, 'session')) &&
    (clause.has('session')
      ? duration !== undefined
      : clause.has('did') && numbers.some((unit) => line.word(unit.end - 1) === 'k'));
  // "Gym at 6" and "off to the gym" are plans.
  const isPlan =
    (clause.all('time').length > 0 || is(clause.body[0], 'small')) &&
    !isDone &&
    !isMeasured &&
    !isTrained &&
    !isPast(clause, head);
  const isSession =
    (isImplied || (named.length > 0 && opens)) &&
    !isPlan &&
    !isOtherSense(clause, named[0], others) &&
    others.length <= allowed &&
    !describes &&
    !isPriced;
  if ((!exercise && !isSession) || clause.day > clause.context.today || clause.all('repeat')[0]) {
    return null;
  }
  const sports = named.filter((unit) => is(unit, 'sport'));
  const names = sports.map(
    (unit) => line.find('sport', unit.start)?.value || clause.textOf([unit]),
  );
  const distances = sports[0] ? numbers.filter(isFar).map((unit) => clause.textOf([unit])) : [];
  const entry: WorkoutEntry = {
    kind: 'workout',
    name: [...new Set(names), ...distances].join(' '),
    durationMin: duration ? Math.round(duration.minutes) : null,
    exercises: exercise ? [exercise] : [],
    day: clause.day,
  };
  const quantities = clause.units.filter(({ kind }) => kind !== 'words');
  return {
    entry,
    marked: [...(exercise ? content : named), ...quantities],
    complete: isDone || isTrained,
  };
}
