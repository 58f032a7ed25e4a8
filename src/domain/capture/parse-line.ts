import { Clause, is, type Understood } from './clause';
import {
  type CaptureContext,
  type CapturedEntry,
  type Mark,
  MAX_LINE_LENGTH,
  type MoneyEntry,
  type Reading,
} from './entries';
import { Line } from './line';
import { cutIntoPieces, type Piece } from './pieces';
import { isPlainlyMoney, pricesIn } from './prices';
import { isNoReport, readClause } from './read-clause';
import { readUnits } from './units';

interface Group {
  clause: Clause;
  found: Understood[];
}

/** A clause that has gathered this many pieces and still says nothing is given up. */
const MAX_JOINED_UNITS = 32;

/** Each join reads its clause again. Sentences stay far below this; a run of figures would not. */
const MAX_UNITS_REREAD = 400;

function moneyOf(group: Group | undefined): MoneyEntry | null {
  const entry = group?.found[0]?.entry;
  return entry && 'amount' in entry ? entry : null;
}

/** Whether a piece that means something by itself is nevertheless part of the clause before. */
function belongsTo(last: Group, piece: Piece, alone: Group): boolean {
  const [first] = alone.found;
  const before = last.found[0]?.entry.kind;
  if (!first) {
    // "And remind me tomorrow" opens a task even before its title comes.
    return !(before && piece.announced && is(alone.clause.body[0], 'newTask'));
  }
  if (before === 'task') {
    // "Remind me to stretch and read" is one task, and so is "tell Ana I paid 20".
    const isQuoted = !piece.announced && is(piece.units[0], 'self');
    const isNew =
      first.entry.kind !== 'task' ||
      alone.clause.has('newTask', 'mustDo') ||
      last.clause.all('date')[0];
    return !first.complete || isQuoted || !isNew;
  }
  if (before) {
    const isNamed = ({ clause }: Group): boolean =>
      clause.categories.length > 0 || pricesIn(clause).some(isPlainlyMoney);
    return (
      !piece.announced &&
      !first.complete &&
      moneyOf(alone) !== null &&
      !(isNamed(last) && isNamed(alone))
    );
  }
  // Nothing was understood so far: it is either the setting for this piece, or no report at all.
  const isSetting =
    moneyOf(alone) !== null && (alone.clause.categories.length === 0 || !first.complete);
  return !piece.announced || (isSetting && !isNoReport(last.clause));
}

function groupPieces(line: Line, context: CaptureContext, pieces: Piece[]): Group[] {
  const groups: Group[] = [];
  const read = (units: Piece['units'], before: Group | undefined): Group => {
    const clause = new Clause(line, context, units);
    return { clause, found: readClause(clause, moneyOf(before)?.kind ?? null) };
  };
  let reread = 0;
  for (const piece of pieces) {
    const last = groups.at(-1);
    const alone = read(piece.units, last);
    // A question or a denial runs on through "and": "I didn't stretch and read".
    const isDoubted =
      last && !last.found[0] && isNoReport(last.clause) && !alone.found[0]?.complete;
    if (!last || !(isDoubted || belongsTo(last, piece, alone))) {
      groups.push(alone);
      continue;
    }
    const units = [...last.clause.units, ...piece.units];
    reread += units.length;
    const joined =
      units.length > MAX_JOINED_UNITS || reread > MAX_UNITS_REREAD
        ? null
        : read(units, groups.at(-2));
    const was = last.found[0]?.entry.kind;
    const isAside =
      was !== undefined &&
      was !== 'task' &&
      piece.announced &&
      (isNoReport(alone.clause) || is(alone.clause.body[0], 'did'));
    // The 3 of "got 3 missed calls" only looked like money until the next words came.
    const wasCount =
      !piece.announced && !alone.found[0] && last.clause.units.at(-1)?.kind === 'amount';
    // So did the "gym" of "gym closed" look like a workout.
    const wasSubject =
      !piece.announced &&
      !alone.found[0] &&
      last.clause.body.length === 1 &&
      last.found[0]?.complete === false;
    const losesMeaning =
      !joined?.found[0] &&
      ((was !== undefined && !wasCount && !wasSubject) ||
        (piece.announced && alone.found[0]?.complete));
    if (!joined || isAside || losesMeaning) {
      groups.push(was === 'task' || joined || piece.announced ? alone : { ...alone, found: [] });
    } else {
      groups[groups.length - 1] = joined;
    }
  }
  return groups;
}

/** "Yesterday" and "by card" reach the parts of a list that say nothing else. */
function shareDetails(groups: Group[]): void {
  groups.forEach((group, position) => {
    const before = groups[position - 1];
    const previous = before?.found[0]?.entry;
    for (const { entry, complete } of group.found) {
      if (!before || !previous || !('day' in entry) || !('day' in previous)) {
        continue;
      }
      const [ownDate] = group.clause.all('date');
      const [earlierDate] = before.clause.all('date');
      const opensWithDate = !earlierDate || earlierDate.start < (before.clause.body[0]?.start ?? 0);
      if (!ownDate && (opensWithDate || !complete)) {
        entry.day = previous.day;
      } else if (
        ownDate &&
        !complete &&
        !earlierDate &&
        ownDate.start > (group.clause.body[0]?.start ?? 0) &&
        previous.day === group.clause.context.today
      ) {
        previous.day = entry.day;
      }
      if ('amount' in entry && 'amount' in previous && !complete) {
        const { accountId, accountChoices, accountSort } = previous;
        const namesAccount = entry.accountId ?? entry.accountSort ?? entry.accountChoices[0];
        Object.assign(entry, !namesAccount && { accountId, accountChoices, accountSort });
        const isUnnamed = group.clause.all('amount').every(({ amount }) => !amount.currency);
        Object.assign(
          entry,
          isUnnamed && { currency: previous.currency, currencyChoices: previous.currencyChoices },
        );
      }
    }
  });
}

/** Among figures that mean nothing, one with no verb and no known word is no expense either. */
function isListOfFigures(groups: Group[]): boolean {
  const isGuess = ({ clause, found }: Group): boolean =>
    found.every(({ entry, complete }) => 'amount' in entry && !complete && !clause.categories[0]);
  const isFigure = ({ clause, found }: Group): boolean =>
    !found[0] && clause.all('amount').length > 0;
  return groups.every(isGuess) && groups.some(isFigure);
}

/** Exercises and a time said one after another are one workout. */
function addEntry(entries: CapturedEntry[], entry: CapturedEntry): void {
  const last = entries.at(-1);
  const isSameWorkout =
    entry.kind === 'workout' && last?.kind === 'workout' && last.day === entry.day;
  if (isSameWorkout && (entry.durationMin === null || last.durationMin === null)) {
    last.exercises.push(...entry.exercises);
    last.durationMin ??= entry.durationMin;
    last.name ||= entry.name;
  } else {
    entries.push(entry);
  }
}

export function parseLine(text: string, context: CaptureContext): Reading {
  if (text.length > MAX_LINE_LENGTH) {
    return { entries: [], marks: [], skipped: [], tooLong: true };
  }
  const line = new Line(text, context);
  const groups = groupPieces(line, context, cutIntoPieces(line, context, readUnits(line)));
  if (isListOfFigures(groups)) {
    return { entries: [], marks: [], skipped: [], tooLong: false };
  }
  shareDetails(groups);
  const entries: CapturedEntry[] = [];
  const marks: Mark[] = [];
  for (const { entry, marked } of groups.flatMap(({ found }) => found)) {
    addEntry(entries, entry);
    for (const { start, end } of marked) {
      marks.push({
        start: line.tokens[start]?.start ?? 0,
        end: line.tokens[end - 1]?.end ?? 0,
        kind: entry.kind,
      });
    }
  }
  const skipped = groups
    .filter(
      ({ found, clause }) => entries.length > 0 && found.length === 0 && clause.body.length > 0,
    )
    .map(({ clause }) => clause.textOf(clause.body));
  return {
    entries,
    marks: marks.sort((first, second) => first.start - second.start),
    skipped,
    tooLong: false,
  };
}
