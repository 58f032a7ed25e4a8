import { Clause, is } from './clause';
import { isNoReport } from './doubts';
import type { CaptureContext, MoneyEntry } from './entries';
import type { Line } from './line';
import type { Piece } from './pieces';
import { isPlainlyMoney, pricesIn } from './prices';
import { readClause } from './read-clause';
import type { Understood } from './readers/reader';

/** A clause, and what it was read as. */
export interface Group {
  clause: Clause;
  found: Understood[];
}

/** A clause that has gathered this many pieces and still says nothing is given up. */
const MAX_JOINED_UNITS = 32;

/** Each join reads its clause again. Sentences stay far below this; a run of figures would not. */
const MAX_UNITS_REREAD = 400;

export function moneyOf(group: Group | undefined): MoneyEntry | null {
  const entry = group?.found[0]?.entry;
  return entry && 'amount' in entry ? entry : null;
}

function namesPurchase({ clause }: Group): boolean {
  return clause.categories.length > 0 || pricesIn(clause).some(isPlainlyMoney);
}

/** "Remind me to stretch and read" is one task, and so is "tell Ana I paid 20". */
function continuesTask(task: Group, piece: Piece, alone: Group, first: Understood): boolean {
  const { clause } = task;
  const isQuoted = !piece.announced && is(piece.units[0], 'self');
  if (first.entry.kind === 'task') {
    return isQuoted || !(alone.clause.has('newTask', 'mustDo') || clause.all('date')[0]);
  }
  if (first.complete) {
    return isQuoted;
  }
  // A title ends at its date or at a comma, unless it is a list of things to buy or pay.
  const [opening] = piece.units;
  const isDated = clause.units.at(-1)?.kind !== 'words' && clause.units.at(-1)?.kind !== 'amount';
  const isAfterComma =
    opening !== undefined && clause.isPunctuation(opening) && !clause.has('prospect');
  const isPurchase = moneyOf(alone) !== null && namesPurchase(alone);
  const standsAlone = isPurchase || alone.clause.units.some(({ kind }) => kind === 'sets');
  return !(piece.announced && standsAlone && (isDated || isAfterComma));
}

/** Whether a piece that means something by itself is nevertheless part of the clause before. */
function belongsTo(last: Group, piece: Piece, alone: Group): boolean {
  const [first] = alone.found;
  const before = last.found[0]?.entry.kind;
  if (!first) {
    // "And remind me tomorrow" opens a task even before its title comes.
    return !(before && piece.announced && is(alone.clause.body[0], 'newTask'));
  }
  if (before === 'task' || before === 'new-habit') {
    return continuesTask(last, piece, alone, first);
  }
  const isMoney = moneyOf(alone) !== null;
  if (before) {
    const areTwoPurchases = namesPurchase(last) && namesPurchase(alone);
    return !piece.announced && !first.complete && isMoney && !areTwoPurchases;
  }
  // Nothing was understood so far: it is either the setting for this piece, or no report at all.
  const isSetting = isMoney && (alone.clause.categories.length === 0 || !first.complete);
  return !piece.announced || (isSetting && !isNoReport(last.clause));
}

/** The words after an entry show that it only looked like one: "got 3 missed calls", "gym closed". */
function wasMistaken(last: Group, piece: Piece, alone: Group): boolean {
  const wasCount = last.clause.units.at(-1)?.kind === 'amount';
  const wasSubject = last.clause.body.length === 1 && last.found[0]?.complete === false;
  return !piece.announced && !alone.found[0] && (wasCount || wasSubject);
}

/** Whether reading two pieces as one would cost an entry, or bury a remark in it. */
function spoils(joined: Group, last: Group, piece: Piece, alone: Group): boolean {
  const was = last.found[0]?.entry.kind;
  const isRemark = isNoReport(alone.clause) || is(alone.clause.body[0], 'did');
  if (was && was !== 'task' && piece.announced && isRemark) {
    return true;
  }
  const losesLast = was !== undefined && !wasMistaken(last, piece, alone);
  const losesPiece = piece.announced && alone.found[0]?.complete === true;
  return !joined.found[0] && (losesLast || losesPiece);
}

/** Joins the pieces of a line into clauses, each of which is read once it is whole. */
export function groupPieces(line: Line, context: CaptureContext, pieces: Piece[]): Group[] {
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
    if (units.length > MAX_JOINED_UNITS || reread > MAX_UNITS_REREAD) {
      const standsAlone = last.found[0]?.entry.kind === 'task' || piece.announced;
      groups.push(standsAlone ? alone : { ...alone, found: [] });
      continue;
    }
    const joined = read(units, groups.at(-2));
    if (spoils(joined, last, piece, alone)) {
      groups.push(alone);
    } else {
      groups[groups.length - 1] = joined;
    }
  }
  return groups;
}
