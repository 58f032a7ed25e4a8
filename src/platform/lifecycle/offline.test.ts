import { afterEach, expect, test, vi } from 'vitest';

import { keepOffline } from './offline.web';

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test.each([
  ['takes over as the app starts', [], 1],
  ['waits while another tab has the app open', [{ name: 'database' }], 0],
])('a downloaded version %s', async (_when, held, requests) => {
  vi.useFakeTimers();
  const waiting = { postMessage: vi.fn() };
  const serviceWorker = Object.assign(new EventTarget(), {
    controller: {},
    getRegistration: async () => ({ waiting }),
  });
  const reload = vi.fn();
  vi.stubGlobal('navigator', { serviceWorker, locks: { query: async () => ({ held }) } });
  vi.stubGlobal('location', { reload });

  await keepOffline();
  expect(waiting.postMessage).toHaveBeenCalledTimes(requests);
  serviceWorker.dispatchEvent(new Event('controllerchange'));
  expect(reload).toHaveBeenCalledOnce();
});
