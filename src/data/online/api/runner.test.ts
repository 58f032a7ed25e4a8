import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiFailure } from './failure';
import { createRunner } from './runner';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startsOf(work) {
  const starts = [];
  const began = performance.now();
  const runner = createRunner(() => work(starts.push(performance.now() - began)), 60_000);
  return { starts, runner };
}

test('requests share a run, one made during a run follows it, and the interval comes next', async () => {
  const { starts, runner } = startsOf(() => new Promise((done) => setTimeout(done, 3000)));
  runner.request(1000);
  runner.request(1500);
  await vi.advanceTimersByTimeAsync(2000);
  runner.request(2500);
  await vi.advanceTimersByTimeAsync(70_000);
  runner.stop();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(starts).toEqual([1000, 4500, 67_500]);
});

test('waits double while the work fails', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);
  const { starts, runner } = startsOf(async (count) => count > 3 || Promise.reject(new Error()));
  runner.request();
  await vi.advanceTimersByTimeAsync(100_000);
  expect(starts).toEqual([0, 5000, 15_000, 35_000, 95_000]);
});

test('devices spread their retries over half of the wait', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const { starts, runner } = startsOf(async (count) => count > 1 || Promise.reject(new Error()));
  runner.request();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(starts).toEqual([0, 2500]);
});

test('a wait that the server asked for outlasts new requests', async () => {
  const busy = new ApiFailure('rate_limited', { retryAfterSeconds: 40 });
  const { starts, runner } = startsOf(async (count) => count > 1 || Promise.reject(busy));
  runner.request();
  await vi.advanceTimersByTimeAsync(1000);
  runner.request();
  await vi.advanceTimersByTimeAsync(50_000);
  expect(starts).toEqual([0, 40_000]);
});

test('a run that is wanted now starts although timers stand still', async () => {
  const { starts, runner } = startsOf(async () => undefined);
  runner.request();
  await Promise.resolve();
  expect(starts).toEqual([0]);
});
