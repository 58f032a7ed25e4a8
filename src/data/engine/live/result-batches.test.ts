import { expect, onTestFinished, test, vi } from 'vitest';

import { countedAsRunning, onIdle } from './result-batches';

test('work that holds the database waits while screens keep asking, and then runs once', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const work = vi.fn();
  onIdle(8000, work);
  for (let screen = 0; screen < 10; screen += 1) {
    await countedAsRunning(Promise.resolve());
    vi.advanceTimersByTime(5000);
  }
  expect(work).not.toHaveBeenCalled();
  vi.advanceTimersByTime(60_000);
  expect(work).toHaveBeenCalledOnce();
});
