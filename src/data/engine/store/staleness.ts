import { type Day, earlierOf, FIRST_DAY } from '@/domain/calendar/days';

/** What a result was read from. The reader notes it as the query runs. */
export interface Reads {
  /** Tables, sums and local values. */
  sources: ReadonlySet<string>;
  /** Rows of dated tables after this day have no part in the result. */
  upTo?: Day;
}

/** What a commit wrote: each source, with the earliest day that was touched in it. */
export class Writes extends Map<string, Day> {
  add(source: string, day: Day = FIRST_DAY): void {
    this.set(source, earlierOf(day, this.get(source) ?? day));
  }
}

export interface StoreEvent {
  writes: Writes;
  /** Today, the settings or the plan changed. */
  contextChanged: boolean;
}

export function localSource(key: string): string {
  return `local:${key}`;
}

export function touches(writes: Writes, { sources, upTo }: Reads): boolean {
  for (const [source, earliest] of writes) {
    if (sources.has(source) && earliest <= (upTo ?? earliest)) {
      return true;
    }
  }
  return false;
}

/** The one test by which everything that is kept, shown or scheduled knows to read again. */
export function isStale(reads: Reads, { writes, contextChanged }: StoreEvent): boolean {
  return contextChanged || touches(writes, reads);
}
