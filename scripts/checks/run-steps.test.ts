import { expect, test, vi } from 'vitest';

import { runSteps } from './run-steps.mjs';

test('totals follow exit codes, and a step whose prerequisite failed counts as failed', async () => {
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const steps = [
    { name: 'later', command: 'true', after: ['suite'] },
    { name: 'suite', command: 'echo "Files 2 passed"; echo "Tests 7 passed"' },
    { name: 'crash', command: 'echo "3 passed"; exit 1' },
    { name: 'blocked', command: 'true', after: ['crash'] },
  ];
  expect(await runSteps(steps, 2)).toEqual({ passed: 11, failed: 2 });
});
