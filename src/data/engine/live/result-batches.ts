const LONGEST_WAIT_MS = 24;
const QUIET_MS = 300;

let running = 0;
let started = 0;
let waiting: (() => void)[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function deliver(): void {
  clearTimeout(timer);
  timer = undefined;
  const due = waiting;
  waiting = [];
  for (const notify of due) {
    notify();
  }
}

/**
 * Holds a result back while other queries are running, so that a screen draws once and not once
 * for each of them. Drawing in between would also delay the rest, which share its thread.
 */
export function deliverInBatch(notify: () => void): void {
  waiting.push(notify);
  if (running === 0) {
    queueMicrotask(deliver);
  } else {
    timer ??= setTimeout(deliver, LONGEST_WAIT_MS);
  }
}

export async function countedAsRunning<Value>(query: Promise<Value>): Promise<Value> {
  running++;
  started++;
  try {
    return await query;
  } finally {
    running--;
    if (running === 0 && timer) {
      // A result that has not changed tells nobody, and the others must not wait for it.
      clearTimeout(timer);
      timer = setTimeout(deliver, 0);
    }
  }
}

/** Resolves as the next batch is delivered, so that what follows is drawn in the same frame. */
export function nextBatch(): Promise<void> {
  return new Promise(deliverInBatch);
}

/** Resolves a moment later, once no screen waits for its figures: the time for background work. */
export async function whenQuiet(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
  return running > 0 ? whenQuiet() : undefined;
}

/**
 * Calls back once a whole stretch of `ms` has passed in which no screen asked for figures: the time
 * for work that holds the database. Returns a function that gives up.
 */
export function onIdle(ms: number, work: () => void): () => void {
  let seen = started;
  const watch = setInterval(() => {
    if (seen === started && running === 0) {
      clearInterval(watch);
      work();
    }
    seen = started;
  }, ms);
  return () => clearInterval(watch);
}
