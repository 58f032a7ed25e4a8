import { leftOut } from './accounting';
import {
  type CaptureContext,
  type CapturedEntry,
  type Mark,
  MAX_LINE_LENGTH,
  MAX_PASTE_LENGTH,
  type Reading,
  type WorkoutEntry,
} from './entries';
import { type Group, groupPieces } from './groups';
import { Line } from './line';
import { readMessages } from './messages/read-messages';
import { cutIntoPieces } from './pieces';
import { opensQuestion, readQuestion } from './questions/read-question';
import { shareDetails } from './sharing';
import { readUnits } from './units';

/** Among figures that mean nothing, one with no verb and no known word is no expense either. */
function isListOfFigures(groups: Group[]): boolean {
  const isGuess = ({ clause, found }: Group): boolean =>
    found.every(({ entry, complete }) => 'amount' in entry && !complete && !clause.categories[0]);
  const isFigure = ({ clause, found }: Group): boolean =>
    !found[0] && clause.all('amount').length > 0;
  return groups.every(isGuess) && groups.some(isFigure);
}

/** Exercises and a time said one after another are one workout. A distance keeps its own time. */
function isSameWorkout(first: WorkoutEntry, second: WorkoutEntry): boolean {
  const timed = [first, second].filter(
    ({ durationMin, distance }) => (durationMin ?? distance) !== null,
  );
  return first.day === second.day && timed.length < 2;
}

/** Returns whether the entry stands by itself, and did not join the one before. */
function addEntry(entries: CapturedEntry[], entry: CapturedEntry): boolean {
  const last = entries.at(-1);
  if (entry.kind !== 'workout' || last?.kind !== 'workout' || !isSameWorkout(last, entry)) {
    entries.push(entry);
    return true;
  }
  last.exercises.push(...entry.exercises);
  last.durationMin ??= entry.durationMin;
  last.distance ??= entry.distance;
  last.name ||= entry.name;
  return false;
}

function marksOf({ clause: { line }, found }: Group): Mark[] {
  return found.flatMap(({ entry: { kind }, marked }) =>
    marked.map(({ start, end }) => ({
      start: line.tokens[start]?.start ?? 0,
      end: line.tokens[end - 1]?.end ?? 0,
      kind,
    })),
  );
}

const NOTHING: Reading = {
  entries: [],
  sources: [],
  marks: [],
  skipped: [],
  tooLong: null,
  pasted: null,
  question: null,
};

export function parseLine(text: string, context: CaptureContext): Reading {
  if (text.length > MAX_PASTE_LENGTH) {
    return { ...NOTHING, tooLong: MAX_PASTE_LENGTH };
  }
  const messages = readMessages(text, context);
  if (messages) {
    const { entries, ...pasted } = messages;
    return { ...NOTHING, entries, pasted };
  }
  if (text.length > MAX_LINE_LENGTH) {
    return { ...NOTHING, tooLong: MAX_LINE_LENGTH };
  }
  const line = new Line(text, context);
  const units = readUnits(line);
  const question = readQuestion(line, context, units);
  if (question && opensQuestion(line)) {
    return { ...NOTHING, question };
  }
  const groups = groupPieces(line, context, cutIntoPieces(line, context, units));
  if (groups.every(({ found }) => !found[0]) || isListOfFigures(groups)) {
    return { ...NOTHING, question };
  }
  shareDetails(groups);
  const entries: CapturedEntry[] = [];
  const sources: string[] = [];
  for (const { clause, found } of groups) {
    for (const { entry } of found) {
      const earlier = addEntry(entries, entry) ? '' : sources.pop();
      sources.push(`${earlier} ${clause.text}`.trim());
    }
  }
  return {
    ...NOTHING,
    entries,
    sources,
    marks: groups.flatMap(marksOf).sort((first, second) => first.start - second.start),
    skipped: groups.flatMap(({ clause, found }) => leftOut(clause, found)),
  };
}
