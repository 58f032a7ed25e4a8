import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';

import { serve } from '../../scripts/web/serve.mjs';
import { launchOptions, PHONE, WITHOUT_ADDRESS_BAR } from './browser';
import { createDevice, type Device } from './device';

interface Fixtures {
  /** The app in this test's `page`, in a browser profile of its own. */
  app: Device;
  /** Another person, or the same person's second device. */
  newDevice: (options?: BrowserContextOptions) => Promise<Device>;
  /** Where `/api` leads. Override it to run a test with the server. */
  backendPort: number | undefined;
  /** Uncaught errors and policy violations in any page. The test fails unless this ends empty. */
  pageErrors: Error[];
}

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on('weberror', (event) => errors.push(event.error()));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) {
      errors.push(new Error(message.text()));
    }
  });
}

export const test = base.extend<Fixtures>({
  ...PHONE,
  launchOptions: launchOptions(WITHOUT_ADDRESS_BAR),
  backendPort: [undefined, { option: true }],
  async baseURL({ backendPort }, provide) {
    const server = await serve({ port: 0, backendPort: () => backendPort, compresses: false });
    await provide(server.url);
    await server.close();
  },
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
  async app({ page, baseURL }, provide) {
    await provide(createDevice(page, String(baseURL)));
  },
  async newDevice({ browser, baseURL, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, pageErrors);
      return createDevice(await context.newPage(), String(baseURL));
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
export { expectAccessible } from './accessibility';
export { TODAY } from './device';
