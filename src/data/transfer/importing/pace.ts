import type { Pace } from '@/domain/importing/pace';

const BUSY_MS = 40;

/** Hands the thread back to the screen whenever it has been busy for a few frames. */
export function screenPace(onProgress?: (share: number) => void): Pace {
  let since = Date.now();
  return async (share) => {
    if (Date.now() - since > BUSY_MS) {
      onProgress?.(share);
      await new Promise((resolve) => setTimeout(resolve, 0));
      since = Date.now();
    }
  };
}
