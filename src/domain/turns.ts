/**
 * Takes turns on something shared. Reads run together, a write runs alone, and each waits only
 * for those that came before it, so no read sees half of a write.
 */
export class Turns {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly reads = new Set<Promise<unknown>>();

  read<Value>(work: () => Promise<Value>): Promise<Value> {
    const result = this.lastWrite.then(work);
    const forget = (): boolean => this.reads.delete(result);
    this.reads.add(result);
    result.then(forget, forget);
    return result;
  }

  write<Value>(work: () => Promise<Value>): Promise<Value> {
    const result = Promise.allSettled([this.lastWrite, ...this.reads]).then(work);
    this.lastWrite = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  }
}
