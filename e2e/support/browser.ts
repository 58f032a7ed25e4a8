import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/lib/chromium.mjs';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  // Otherwise every test would download the whole app for offline use.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

export function launchOptions(): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
