import { addDays, type DayRange, monthOf } from '@/domain/calendar/days';

/** The index of a range, and a first and last `period` of the tables of sums. */
type Piece = [number, string, string];

function piecesOf({ from, to }: DayRange, index: number): Piece[] {
  if (from.slice(0, 7) === to.slice(0, 7) && !from.endsWith('-01')) {
    return [[index, from, to]];
  }
  const wholeFrom = from.endsWith('-01') ? from : addDays(monthOf(from).to, 1);
  const wholeTo = to === monthOf(to).to ? to : addDays(monthOf(to).from, -1);
  if (wholeFrom > wholeTo) {
    return [[index, from, to]];
  }
  const pieces: Piece[] = [
    [index, from, addDays(wholeFrom, -1)],
    [index, `m${wholeFrom.slice(0, 7)}`, `m${wholeTo.slice(0, 7)}`],
    [index, addDays(wholeTo, 1), to],
  ];
  return pieces.filter(([, first, last]) => first <= last);
}

/** Starts a statement with a table `pieces`. Its parameter is the result of `toPieces`. */
export const WITH_PIECES = `with pieces as materialized (
  select value ->> 0 as range_index, value ->> 1 as first_period, value ->> 2 as last_period
  from json_each(?))`;

/** Cuts ranges into whole months and the days around them, so that a long one reads few sums. */
export function toPieces(ranges: DayRange[]): string {
  return JSON.stringify(ranges.flatMap(piecesOf));
}
