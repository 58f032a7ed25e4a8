import type { Day } from '../calendar/days';
import { type CategoryMatch, findCategories } from './categories';
import type { CaptureContext } from './entries';
import type { Line } from './line';
import { isWord } from './tokens';
import type { Unit, UnitOf } from './units';
import type { Role } from './words/roles';

export interface Span {
  start: number;
  end: number;
}

export function is(unit: Unit | undefined, ...roles: Role[]): boolean {
  return (
    unit !== undefined && unit.roles.length > 0 && unit.roles.some((role) => roles.includes(role))
  );
}

/** A stretch of a line that may hold one entry. */
export class Clause {
  readonly line: Line;
  readonly context: CaptureContext;
  readonly units: Unit[];
  /** From the first unit that is no filler, pronoun, date or "please log". */
  readonly body: Unit[];
  private roles: Set<Role> | undefined;
  private named: Unit[] | undefined;
  private found: CategoryMatch[] | undefined;

  constructor(line: Line, context: CaptureContext, units: Unit[]) {
    this.line = line;
    this.context = context;
    this.units = units;
    const head = units.findIndex((unit) => !this.isPreamble(unit));
    this.body = head < 0 ? [] : units.slice(head);
  }

  private isPreamble(unit: Unit): boolean {
    if (unit.kind !== 'words') {
      return ['date', 'time', 'partOfDay', 'repeat'].includes(unit.kind);
    }
    return is(unit, 'filler', 'self', 'joiner', 'log') || this.isPunctuation(unit);
  }

  /** The same clause with some of its units only. */
  only(units: Unit[]): Clause {
    return new Clause(this.line, this.context, units);
  }

  isPunctuation({ start }: Unit): boolean {
    return /^[,;.:!\n]$/.test(this.line.word(start));
  }

  has(...roles: Role[]): boolean {
    const present = (this.roles ??= new Set(this.units.flatMap((unit) => unit.roles)));
    return roles.some((role) => present.has(role));
  }

  all<Kind extends Unit['kind']>(kind: Kind): UnitOf<Kind>[] {
    return this.units.filter((unit): unit is UnitOf<Kind> => unit.kind === kind);
  }

  next(unit: Unit): Unit | undefined {
    return this.units[this.units.indexOf(unit) + 1];
  }

  /** The unit before, passing over fillers such as "about". */
  previous(unit: Unit): Unit | undefined {
    let position = this.units.indexOf(unit) - 1;
    while (is(this.units[position], 'filler')) {
      position--;
    }
    return this.units[position];
  }

  /** As it was written, without the comma or "and" that opens it. */
  get text(): string {
    const first = this.units.findIndex((unit) => !this.isPunctuation(unit) && !is(unit, 'joiner'));
    return this.textOf(this.units.slice(first));
  }

  /** The day on which something was done. */
  get day(): Day {
    return this.all('date')[0]?.when.past ?? this.context.today;
  }

  /** Words that name something, as opposed to those that hold the sentence together. */
  get content(): Unit[] {
    this.named ??= this.body.filter((unit) => {
      const token = this.line.tokens[unit.start];
      const isName = token && (isWord(token) || unit.end > unit.start + 1);
      return (
        unit.kind === 'words' && isName && !is(unit, 'small', 'filler', 'self', 'joiner', 'means')
      );
    });
    return this.named;
  }

  /** Positions are those of the whole line. */
  get categories(): CategoryMatch[] {
    this.found ??= runsOf(this.all('words')).flatMap(({ start, end }) =>
      findCategories(this.line.words.slice(start, end), this.line.language).map((found) => ({
        ...found,
        start: start + found.start,
        end: start + found.end,
      })),
    );
    return this.found;
  }

  isThing(unit: Unit | undefined): boolean {
    return unit !== undefined && this.categories.some((match) => overlaps(match, unit));
  }

  /** The units as they were written, with a space wherever one was left out. */
  textOf(units: Span[]): string {
    return runsOf(units)
      .map(({ start, end }) => this.line.slice(start, end))
      .join(' ');
  }

  /** Drops linking words and punctuation from both ends. */
  trim(units: Unit[]): Unit[] {
    const content = this.content;
    const isKept = (unit: Unit): boolean => unit.kind !== 'words' || content.includes(unit);
    const kept = units.filter(isKept);
    return units.filter(
      ({ start }) => start >= (kept[0]?.start ?? Infinity) && start <= (kept.at(-1)?.start ?? 0),
    );
  }
}

/** Joins spans that touch. */
export function runsOf(spans: Span[]): Span[] {
  const runs: Span[] = [];
  for (const { start, end } of spans) {
    const last = runs.at(-1);
    if (last?.end === start) {
      last.end = end;
    } else {
      runs.push({ start, end });
    }
  }
  return runs;
}

export function overlaps(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}
