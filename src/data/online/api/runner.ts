import { ApiFailure } from './failure';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 600_000;

/** The jitter keeps phones from all returning at once after an outage. */
function retryDelay(failures: number): number {
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return backoff * (1 - Math.random() / 2);
}

function waitAskedFor(error: unknown): number {
  const seconds = error instanceof ApiFailure ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.min(seconds * 1000, LONGEST_RETRY_MS);
}

export interface Runner {
  /** Asks for a run within this time. Requests that come close together share one run. */
  request(delayMs?: number): void;
  stop(): void;
}

/**
 * Runs background work one run at a time: when asked, again after `intervalMs`, and after a
 * failure with waits that double. A request cuts a wait short, unless the server asked for it.
 */
export function createRunner(work: () => Promise<void>, intervalMs: number): Runner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let notBefore = 0;
  let running = false;
  let stopped = false;
  let failures = 0;

  function arm(): void {
    clearTimeout(timer);
    if (running || stopped) {
      return;
    }
    const wait = dueAt - performance.now();
    if (wait > 0) {
      timer = setTimeout(() => void run(), wait);
    } else {
      // Not by a timer, since Android stops those as the user leaves.
      void run();
    }
  }

  function request(delayMs = 0): void {
    dueAt = Math.max(notBefore, Math.min(dueAt, performance.now() + delayMs));
    arm();
  }

  async function run(): Promise<void> {
    running = true;
    dueAt = Infinity;
    let wait = intervalMs;
    try {
      // The caller's own turn ends first.
      await Promise.resolve().then(work);
      failures = 0;
    } catch (error) {
      failures += 1;
      wait = retryDelay(failures);
      notBefore = performance.now() + waitAskedFor(error);
    }
    running = false;
    request(wait);
  }

  return {
    request,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
