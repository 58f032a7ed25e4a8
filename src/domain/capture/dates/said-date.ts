import type { Day } from '../../calendar/days';
import type { Line } from '../line';
import type { DatePart, PartKind } from './parts';

/** The parts that matched a rule's pattern, by what they mean. */
export interface SaidDate {
  line: Line;
  today: Day;
  parts: DatePart[];
  /** Where the parts start and end in the line. */
  start: number;
  end: number;
  /** Days from today: -1 for "yesterday", and 0 if no such word was said. */
  day: number;
  weekday: number;
  month: number;
  period: string;
  /** -1 for "last", 0 for "this", 1 for "next". */
  shift: number | null;
  number: number;
  secondNumber: number | undefined;
  /** The first number is written as a day of the month: "21st", "el 21". */
  ordinal: boolean;
  part: (kind: PartKind) => DatePart | undefined;
}

export function saidDate(line: Line, parts: DatePart[]): SaidDate {
  const all = (kind: PartKind): DatePart[] => parts.filter((part) => part.kind === kind);
  const valueOf = (kind: PartKind): number => Number(all(kind)[0]?.value ?? 0);
  const [first, second] = all('number');
  const shift = all('shift').at(-1);
  return {
    line,
    today: line.setting.today,
    parts,
    start: parts[0]?.start ?? 0,
    end: parts.at(-1)?.end ?? 0,
    day: valueOf('day'),
    weekday: valueOf('weekday'),
    month: valueOf('month'),
    period: all('period').at(-1)?.value ?? '',
    shift: shift ? Number(shift.value) : null,
    number: valueOf('number'),
    secondNumber: second && Number(second.value),
    ordinal: first?.ordinal ?? false,
    part: (kind) => all(kind)[0],
  };
}
