import { type BrowserContextOptions, chromium } from '@playwright/test';

import { buildWhenStale } from '../../scripts/web/build.mjs';
import { serve } from '../../scripts/web/serve.mjs';
import { launchOptions, PHONE } from './browser';
import { createDevice, type Device } from './device';

interface SessionOptions extends BrowserContextOptions {
  backendPort?: number;
}

/** Builds, serves and drives the app outside the test runner, for screenshots and benchmarks. */
export async function withDevice<Result>(
  drive: (device: Device) => Promise<Result>,
  { backendPort, ...options }: SessionOptions = {},
): Promise<Result> {
  await buildWhenStale();
  const server = await serve({ port: 0, backendPort: () => backendPort });
  const browser = await chromium.launch(launchOptions());
  try {
    const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
    context.setDefaultTimeout(15_000);
    context.on('weberror', (event) => console.error(event.error()));
    return await drive(createDevice(await context.newPage(), server.url));
  } finally {
    await browser.close();
    await server.close();
  }
}
