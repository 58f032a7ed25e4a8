import type { Day } from '../calendar/days';
import type { LifeArea } from '../home-layout';
import { namedLike, wordsOf } from '../search';
import { leftOut } from './accounting';
import { Clause, is } from './clause';
import { isNoReport } from './doubts';
import type { CaptureContext, CapturedEntry, Named, Reading } from './entries';
import { Line } from './line';
import { type OfferKind, offersFor } from './offers';
import { readClause } from './read-clause';
import { readHabit } from './readers/habit';
import type { Understood } from './readers/reader';
import { readTraining } from './readers/training';
import { readUnits } from './units';

const MAX_HABIT_WORDS = 5;

/** The tab whose bar opened Quick add, and what its list implies for a task. */
export interface Place {
  area: LifeArea;
  dueDay?: Day | null;
  projectId?: string | null;
  section?: Named;
}

/** `guesses` is how the line reads anywhere else, if at all. No entries leave it at that. */
type PlaceReader = (clause: Clause, guesses: CapturedEntry[]) => CapturedEntry[];

function clauseOf(text: string, context: CaptureContext): Clause {
  const line = new Line(text, context);
  return new Clause(line, context, readUnits(line));
}

function takenAs(kind: OfferKind, { line, context }: Clause): CapturedEntry[] {
  const offer = offersFor(line.text, context).get(kind);
  return offer ? [offer] : [];
}

function ifWhole(clause: Clause, found: Understood[]): CapturedEntry[] {
  return leftOut(clause, found).length > 0 ? [] : found.map(({ entry }) => entry);
}

function isActivity({ kind }: CapturedEntry): boolean {
  return kind === 'habit' || kind === 'workout';
}

function isNewHabit(clause: Clause): boolean {
  const words = wordsOf(clause.line.text);
  const isDaily = clause.units.every(
    (unit) =>
      unit.kind !== 'date' &&
      (unit.kind !== 'repeat' || (unit.repeat.unit === 'day' && unit.repeat.interval === 1)),
  );
  return (
    isDaily &&
    words.length <= MAX_HABIT_WORDS &&
    clause.content.length > 0 &&
    !isNoReport(clause) &&
    !clause.units.some((unit) => is(unit, 'states', 'was')) &&
    namedLike(clause.context.habits, words).length === 0
  );
}

const READERS: Record<LifeArea, PlaceReader> = {
  /** "12.50", and "coffee" although a habit has that name. */
  money(clause, guesses) {
    const isFigure = clause.units.length === 1 && clause.all('amount').length === 1;
    const isName =
      guesses.some(isActivity) && clause.units.every(({ kind }) => /words|date/.test(kind));
    return isFigure || isName ? takenAs('expense', clause) : [];
  },
  /** "Buy milk", and "run 5k", which is still to be done. */
  tasks: (clause, guesses) => (guesses.every(isActivity) ? takenAs('task', clause) : []),
  /** "Water 2" counts glasses, and "floss" starts a habit. */
  habits(clause, guesses) {
    if (guesses.length === 0) {
      return isNewHabit(clause) ? takenAs('new-habit', clause) : [];
    }
    return guesses.some(isActivity) ? [] : ifWhole(clause, readHabit(clause));
  },
  /** "Yoga 30" is minutes. */
  workouts({ line, context }) {
    const timed = /\s\d{2,3}\s*$/.test(line.text) && clauseOf(`${line.text} min`, context);
    return timed ? ifWhole(timed, readTraining(timed)) : [];
  },
};

/** A line of one clause with no verb of its own could be meant for any area. */
function isOpenToPlace({ sources }: Reading, clause: Clause): boolean {
  return (
    sources.length === 0 ||
    (new Set(sources).size === 1 && readClause(clause, null).every(({ complete }) => !complete))
  );
}

/** Reads a line that does not say what it is as the place's kind of entry. */
export function readAt(
  place: Place | null,
  text: string,
  reading: Reading,
  context: CaptureContext,
): Reading {
  if (!place || reading.question || reading.pasted || reading.tooLong) {
    return reading;
  }
  const clause = clauseOf(text, context);
  const own = isOpenToPlace(reading, clause) ? READERS[place.area](clause, reading.entries) : [];
  const placed =
    own.length > 0
      ? { ...reading, entries: own, sources: own.map(() => text), marks: [], skipped: [] }
      : reading;
  const entries = placed.entries.map((entry) =>
    entry.kind === 'task'
      ? {
          ...entry,
          dueDay: entry.dueDay ?? place.dueDay ?? null,
          projectId: entry.projectId ?? (entry.newProject ? null : (place.projectId ?? null)),
        }
      : entry,
  );
  return { ...placed, entries };
}

/** A task joins the list's section for as long as it is in that project, so this follows corrections. */
export function inSectionOf(place: Place | null, entry: CapturedEntry): CapturedEntry {
  return place?.section && entry.kind === 'task' && entry.projectId === place.projectId
    ? { ...entry, section: place.section }
    : entry;
}
