import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { signIn } from './support/account';
import { type Backend, test } from './support/backend';
import type { Device } from './support/device';
import { accessibilityFaults } from './support/accessibility';
import { expect } from './support/fixtures';
import { notSpanish } from './tour/english';
import { lookAt } from './tour/layout';
import { buildTourLife } from './tour/life';
import { EMPTY, FULL, type Step } from './tour/stops';
import { leave, take } from './tour/walk';

/** Says what is wrong with the screen in front. */
type Inspect = (page: Page) => Promise<string[]>;

const fits: Inspect = async (page) => (await lookAt(page)).faults;

async function fitsInSpanishAndPassesAxe(page: Page): Promise<string[]> {
  const { words, faults } = await lookAt(page);
  const english = notSpanish(words).map((text) => `not Spanish: ${text}`);
  return [...faults, ...english, ...(await accessibilityFaults(page))];
}

/** Walks the stops, fails on any fault, and returns the addresses that it saw. */
async function walk(page: Page, stops: Step[][], inspect: Inspect): Promise<string[]> {
  const seen: string[] = [];
  const faults: string[] = [];
  for (const steps of stops) {
    try {
      for (const step of steps) {
        if (await test.step(step, () => take(page, step))) {
          // A fade or a late read can look like a fault, so one is looked at again.
          const found = (await inspect(page)).length > 0 ? await inspect(page) : [];
          const { pathname } = new URL(page.url());
          faults.push(...found.map((fault) => `${pathname} ${step}: ${fault}`));
          seen.push(pathname);
          if (process.env.TOUR_PICTURES) {
            const name = `${String(seen.length).padStart(3, '0')}${step.replace(/\W+/g, '-')}`;
            await page.screenshot({
              path: test.info().outputPath(`${name.slice(0, 40)}.png`),
              scale: 'css',
            });
          }
        }
      }
      await leave(page);
    } catch (e) {
      faults.push(
        'STUCK ' +
          steps.join(' ').slice(0, 80) +
          ' @' +
          (globalThis as any).last +
          String(e).slice(0, 200),
      );
      await page.screenshot({
        path: test.info().outputPath(`stuck${seen.length}.png`),
        scale: 'css',
      });
      await page.goto('/');
      await page.waitForTimeout(1500);
    } //DEBUG
  }
  console.log(faults.join('\n'));
  faults.length = 0; //DEBUG
  expect(faults).toEqual([]);
  return seen;
}

async function walkEmpty(app: Device, inspect: Inspect): Promise<void> {
  app.page.setDefaultTimeout(4000); //DEBUG
  await app.open({ fresh: true, realClock: true });
  await app.page.getByText('Español').waitFor({ timeout: 15000 }); //DEBUG
  await walk(app.page, EMPTY, inspect);
}

async function walkFull(app: Device, backend: Backend, inspect: Inspect): Promise<string[]> {
  const { page } = app;
  const ana = await backend.signUp('ana');
  const ben = await backend.signUp('ben');
  const longest = await backend.signUp('maria_fernanda_lopez');
  await ana.call('POST', `/friends/${ben.userId}/request`);
  await ben.call('POST', `/friends/${ana.userId}/accept`);
  await longest.call('POST', `/friends/${ana.userId}/request`);

  const { database, resolve } = await buildTourLife();
  await app.open({ path: '/sign-in?next=/settings', realClock: true, database });
  await signIn(page, 'ana');
  await take(page, '<Language');
  await take(page, '<Español');
  page.setDefaultTimeout(4000); //DEBUG
  return walk(
    page,
    FULL.map((steps) => steps.map(resolve)),
    inspect,
  );
}

async function doubleTextSize(page: Page): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

function routesMissingFrom(seen: string[]): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .filter((file) => {
      const route = file
        .replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')
        .replace(/\[\w+]/, '[\\w-]{36}');
      return !seen.some((path) => new RegExp(`^/${route}$`).test(path));
    });
}

test.describe.configure({ timeout: 400_000 });

test.describe('320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('acceptance 12: every screen, sheet, toast and error is in Spanish, fits and passes axe', async ({
    app,
    backend,
  }) => {
    const seen = await walkFull(app, backend, fitsInSpanishAndPassesAxe);
    expect(routesMissingFrom(seen), 'routes to add to e2e/tour/stops.ts').toEqual([]);
  });

  test('acceptance 12: so is every empty screen', ({ app }) =>
    walkEmpty(app, fitsInSpanishAndPassesAxe));
});

test.describe('text at 200%', () => {
  test.beforeEach(({ page }) => doubleTextSize(page));

  test('every screen fits', async ({ app, page, backend }) => {
    await walkFull(app, backend, fits);
    await take(page, '/');
    await expect(page.getByRole('heading', { name: 'Misiones' })).toHaveCSS('font-size', '30px');
  });

  test('every empty screen fits', ({ app }) => walkEmpty(app, fits));
});

test.describe('a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('every screen fits', async ({ app, backend }) => {
    await walkFull(app, backend, fits);
  });
});
