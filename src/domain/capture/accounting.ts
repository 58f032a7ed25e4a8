import { type Clause, is, overlaps, type Span } from './clause';
import type { Understood } from './readers/reader';
import type { Unit } from './units';

/** A figure or a date says more than a word does. */
const FIGURE_WEIGHT = 3;
/** Any word fits in a note, so keeping one there explains it less well than using it. */
const KEPT_SHARE = 0.5;

function tellingUnits(clause: Clause): Unit[] {
  return clause.units.filter((unit) => unit.kind !== 'words' || clause.content.includes(unit));
}

function shareExplained(unit: Unit, reading: Understood[]): number {
  const isAmong = (spans: Span[] = []): boolean => spans.some((span) => overlaps(span, unit));
  if (reading.some(({ marked, cues }) => isAmong(marked) || is(unit, ...cues))) {
    return 1;
  }
  return reading.some(({ kept }) => isAmong(kept)) ? KEPT_SHARE : 0;
}

/** Of a clause's readings, the one that explains most of it. The earlier wins a tie. */
export function bestReading(clause: Clause, readings: Understood[][]): Understood[] {
  const offered = readings.filter((reading) => reading.length > 0);
  if (offered.length <= 1) {
    return offered[0] ?? [];
  }
  const units = tellingUnits(clause);
  const scores = offered.map((reading) =>
    units.reduce(
      (sum, unit) =>
        sum + shareExplained(unit, reading) * (unit.kind === 'words' ? 1 : FIGURE_WEIGHT),
      0,
    ),
  );
  return offered[scores.indexOf(Math.max(...scores))] ?? [];
}

/** The stretches of a clause that its reading does nothing with, as they were written. */
export function leftOut(clause: Clause, reading: Understood[]): string[] {
  if (reading.length === 0) {
    return clause.body.length > 0 ? [clause.textOf(clause.body)] : [];
  }
  const stretches: Span[] = [];
  let open: Span | null = null;
  for (const unit of tellingUnits(clause)) {
    if (shareExplained(unit, reading) > 0) {
      open = null;
    } else if (open) {
      open.end = unit.end;
    } else {
      open = { start: unit.start, end: unit.end };
      stretches.push(open);
    }
  }
  return stretches.map((stretch) => clause.textOf([stretch]));
}
