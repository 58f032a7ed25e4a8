import { isStale, type Reads, type StoreEvent } from './staleness';

const MAX_RESULTS = 300;

export interface Kept<Value> extends Reads {
  value: Promise<Value>;
}

/**
 * Recent results, each kept until it is stale. Screens share most of what they read, and a save
 * changes little of it, so most trips to SQLite's thread are spared.
 */
export class KeptResults {
  private readonly results = new Map<string, Kept<unknown>>();

  /** The result under `key`. A new one is let go if it fails or is not worth its memory. */
  get<Value>(
    key: string,
    read: () => Kept<Value>,
    isTooLarge: (value: Value) => boolean = () => false,
  ): Kept<Value> {
    const held = this.results.get(key) as Kept<Value> | undefined;
    const kept = held ?? read();
    if (!held) {
      const drop = (): boolean => this.results.delete(key);
      kept.value.then((value) => isTooLarge(value) && drop(), drop);
    }
    // A map keeps its keys in the order they were added, so the first is the least recently used.
    this.results.delete(key);
    this.results.set(key, kept);
    const [oldest] = this.results.keys();
    if (oldest && this.results.size > MAX_RESULTS) {
      this.results.delete(oldest);
    }
    return kept;
  }

  forget(event: StoreEvent): void {
    for (const [key, kept] of this.results) {
      if (isStale(kept, event)) {
        this.results.delete(key);
      }
    }
  }
}

const queryIds = new Map<unknown, number>();

/** A number that stands for a module-level function in a key. */
export function idOf(query: unknown): number {
  const id = queryIds.get(query) ?? queryIds.size;
  queryIds.set(query, id);
  return id;
}
