import { Clause, is } from './clause';
import type { CaptureContext } from './entries';
import type { Line } from './line';
import { isPastForm } from './names';
import { isScore, pricesIn } from './prices';
import type { Unit } from './units';

/** The smallest stretch that might be an entry. Pieces that are none are joined up again. */
export interface Piece {
  units: Unit[];
  /** A word such as "and", or punctuation, comes before it. A recogniser often gives neither. */
  announced: boolean;
}

function startsClause(line: Line, unit: Unit): boolean {
  const isPast =
    unit.kind === 'words' &&
    (isPastForm(line.word(unit.start)) || /..[éí]$/.test(line.slice(unit.start, unit.end)));
  return (
    isPast ||
    is(
      unit,
      'spent',
      'purchased',
      'sent',
      'bought',
      'earned',
      'paidMe',
      'got',
      'moved',
      'withdrew',
      'did',
      'went',
      'trained',
      'newTask',
      'mustDo',
    )
  );
}

/** The verb of "remind me to check" and the noun of "spin workout" belong to the word before. */
function leadsInto(before: Unit | undefined, unit: Unit): boolean {
  return (
    is(before, 'small', 'other', 'negation', 'unreal', 'newTask', 'mustDo') ||
    (is(unit, 'trained') && (is(before, 'sport') || before?.kind === 'duration'))
  );
}

/** "Coffee 3 lunch 12" is cut after each amount, and "3 on coffee 12 on lunch" before. */
function cutAtPrices(clause: Clause): Unit[][] {
  const lifts = clause.all('sets');
  const prices: Unit[] =
    lifts.length > 0 ||
    clause.has('exercise') ||
    pricesIn(clause).some(({ amount }) => amount.instalments)
      ? []
      : pricesIn(clause).filter((unit) => !isScore(clause, unit));
  const [first] = prices;
  const priceLeads = first && !clause.categories.some(({ start }) => start < first.start);
  const runs: Unit[][] = [[]];
  clause.units.forEach((unit, position) => {
    const before = clause.units[position - 1];
    const isCut = priceLeads
      ? prices.indexOf(unit) > 0
      : before !== undefined && prices.slice(0, -1).includes(before);
    const isNextLift =
      is(unit, 'exercise') &&
      before?.kind !== 'words' &&
      lifts.some(({ start }) => start > unit.start) &&
      lifts.some(({ start }) => start < unit.start) &&
      clause.body[0]?.kind === 'words';
    if (isCut || isNextLift) {
      runs.push([]);
    }
    runs.at(-1)?.push(unit);
  });
  return runs;
}

export function cutIntoPieces(line: Line, context: CaptureContext, units: Unit[]): Piece[] {
  const pieces: Piece[] = [];
  let hasBody = false;
  for (const unit of units) {
    // A question mark stays with its question.
    const isBreak =
      /^[,;.!\n]$/.test(line.word(unit.start)) ||
      is(unit, 'joiner') ||
      line.word(unit.start - 1) === '?';
    const current = pieces.at(-1);
    if (!current || (hasBody && isBreak)) {
      pieces.push({ units: [unit], announced: true });
      hasBody = false;
    } else if (hasBody && startsClause(line, unit) && !leadsInto(current.units.at(-1), unit)) {
      // "I" and "me he" belong to the verb that follows them.
      let from = current.units.length;
      while (from > 1 && is(current.units[from - 1], 'self', 'filler')) {
        from--;
      }
      pieces.push({ units: [...current.units.splice(from), unit], announced: false });
    } else {
      current.units.push(unit);
    }
    const isTime = ['date', 'time', 'partOfDay', 'repeat'].includes(unit.kind);
    hasBody ||= !isBreak && !isTime && !is(unit, 'filler', 'self', 'log');
  }
  return pieces.flatMap((piece) =>
    cutAtPrices(new Clause(line, context, piece.units)).map((run, position) => ({
      units: run,
      announced: piece.announced && position === 0,
    })),
  );
}
