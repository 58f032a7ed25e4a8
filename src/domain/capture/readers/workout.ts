import { type Clause, is, overlaps } from '../clause';
import type { WorkoutEntry } from '../entries';
import { isPast, isPastForm } from '../names';
import type { Unit } from '../units';
import { type Effort, effortIn } from './distances';
import { exerciseIn } from './lifts';
import type { Understood } from './reader';

/** What a distance with no sport was: "did a 5k". */
const USUAL_SPORT = { en: 'Run', es: 'Carrera' };

/** "The film ran for 2 hours" has a subject, and "ran a meeting" an object. */
function isOtherSense(clause: Clause, verb: Unit | undefined, others: Unit[]): boolean {
  if (!verb || !isPast(clause, verb)) {
    return false;
  }
  const before = clause.units[clause.units.indexOf(verb) - 1];
  const hasSubject = before !== undefined && before === clause.content[0];
  const hasObject =
    !clause.has('race') &&
    !/^(walk|pase)/.test(clause.line.word(verb.start)) &&
    /^(a|an|the|him|her|them|el|la|al)$/.test(clause.line.word(verb.end)) &&
    others.some(({ start }) => start <= verb.end + 1);
  return (
    (hasSubject && !is(before, 'did', 'went', 'sport') && !isPast(clause, before)) || hasObject
  );
}

function isDone(clause: Clause): boolean {
  const [head] = clause.content;
  return (
    clause.has('did', 'went') || (head !== undefined && isPastForm(clause.line.word(head.start)))
  );
}

/** A workout told by its sport, its length or its distance, with little else said. */
function isSession(clause: Clause, effort: Effort): boolean {
  const { content, line } = clause;
  const [head] = content as [Unit?];
  const named = content.filter((unit) => is(unit, 'trained', 'sport'));
  const others = content.filter(
    (unit) => !named.includes(unit) && !is(unit, 'did', 'went', 'detail', 'race'),
  );
  const figures = clause
    .all('amount')
    .filter((unit) => !effort.spans.some((span) => overlaps(span, unit)));
  const isMeasured =
    effort.spans.length > 0 || figures.some(({ amount }) => amount.measure === 'laps');
  const isTrained = clause.has('trained');
  const opens =
    head !== undefined &&
    (!others.includes(head) ||
      (isMeasured && others.length === 1 && !isPastForm(line.word(head.start))));
  const isWent = clause.has('went', 'did') && named.length > 0;
  const allowed =
    isMeasured || isWent
      ? 3
      : Number(isTrained && (isDone(clause) || line.language === 'es' || clause.has('self')));
  const describes = others.some(
    (unit) => is(unit, 'states', 'device', 'other', 'commands') || (is(unit, 'was') && !isMeasured),
  );
  const isPriced = figures.some(({ amount }) => amount.measure === null);
  // "Did a 5k" and "hice una rutina de 35 minutos" name no sport.
  const isRunnersName = clause.has('race') || line.word((effort.far?.end ?? 0) - 1) === 'k';
  const isRace =
    effort.distance !== null &&
    (clause.has('did') || (isRunnersName && effort.durationMin !== null));
  const isImplied =
    others.every((unit) => is(unit, 'session')) &&
    (clause.has('session') ? effort.durationMin !== null : isRace);
  // "Gym at 6" and "off to the gym" are plans.
  const isPlan =
    (clause.all('time').length > 0 || is(clause.body[0], 'small')) &&
    !isDone(clause) &&
    !isMeasured &&
    !isTrained &&
    !isPast(clause, head);
  return (
    (isImplied || (named.length > 0 && opens)) &&
    !isPlan &&
    !isOtherSense(clause, named[0], others) &&
    others.length <= allowed &&
    !describes &&
    !isPriced
  );
}

export function readWorkout(clause: Clause): Understood[] {
  const { content, line } = clause;
  const effort = effortIn(clause);
  const lifted = effort.distance ? null : exerciseIn(clause);
  if (
    (!lifted && !isSession(clause, effort)) ||
    clause.day > clause.context.today ||
    clause.all('repeat')[0]
  ) {
    return [];
  }
  const named = content.filter((unit) => is(unit, 'trained', 'sport'));
  const sports = named
    .filter((unit) => is(unit, 'sport') && !(lifted && is(unit, 'exercise')))
    .map((unit) => line.find('sport', unit.start)?.value || clause.textOf([unit]));
  const distance = effort.distance && {
    ...effort.distance,
    sport: sports[0] ?? USUAL_SPORT[line.language],
  };
  const counts = [
    effort.far ?? [],
    clause.all('amount').filter(({ amount }) => amount.measure === 'laps'),
  ].flat();
  const entry: WorkoutEntry = {
    kind: 'workout',
    name: [
      ...new Set(distance ? [distance.sport, ...sports] : sports),
      ...counts.map((span) => clause.textOf([span])),
    ].join(' '),
    durationMin: effort.durationMin,
    distance,
    exercises: lifted ? [lifted.exercise] : [],
    day: clause.day,
  };
  return [
    {
      entry,
      marked: [
        ...named,
        ...counts,
        ...effort.spans,
        ...(lifted?.spans ?? []),
        ...clause.all('date').slice(0, 1),
      ],
      cues: ['did', 'went', 'detail', 'session', 'sets', 'reps', 'by', 'each'],
      complete: isDone(clause) || clause.has('trained'),
    },
  ];
}
