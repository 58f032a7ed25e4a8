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

/** Chromium would load the address bar's pop-ups for each test, at about the cost of loading the app. */
export const WITHOUT_ADDRESS_BAR = `--disable-features=${[
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI',
  // The switch replaces Playwright's own, so these repeat what that turns off.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
  'ThirdPartyStoragePartitioning,MediaRouter,LensOverlay,OptimizationHints,Translate,AimEnabled',
  'HttpsFirstBalancedModeAutoEnable,NetworkTimeServiceQuerying',
].join()}`;

export function launchOptions(...switches: string[]): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...switches] };
}
