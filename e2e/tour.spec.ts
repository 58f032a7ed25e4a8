import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { inRegionalWords } from '@/domain/regional-words';

import { accessibilityFaults } from './support/accessibility';
import { signIn } from './support/account';
import { type Backend, test } from './support/backend';
import type { Device } from './support/device';
import { expect } from './support/fixtures';
import { fakeMicrophone } from './support/speech';
import { notSpanish } from './tour/english';
import { lookAt } from './tour/layout';
import { buildTourLife, TOUR_DAY } from './tour/life';
import { watchWork } from './tour/settle';
import { EMPTY, FULL, type Step } from './tour/stops';
import { leave, take } from './tour/walk';

/** Says what is wrong with the screen in front. */
type Inspect = (page: Page) => Promise<string[]>;

/** The screens without their sheets, which take most of a tour's time. */
const ROUTES = [[...new Set(FULL.flat().filter((step) => step.startsWith('/')))]];

const fits: Inspect = async (page) => (await lookAt(page)).faults;

async function fitsInSpanishAndPassesAxe(page: Page): Promise<string[]> {
  const { words, faults } = await lookAt(page);
  const english = notSpanish(words).map((text) => `not Spanish: ${text}`);
  return [...faults, ...english, ...(await accessibilityFaults(page))];
}

/** Walks the stops, fails on any fault, and returns the addresses that it saw. */
async function walk(page: Page, stops: Step[][], inspect: Inspect): Promise<string[]> {
  const seen: string[] = [];
  for (const steps of stops) {
    for (const step of steps) {
      if (!(await test.step(step, () => take(page, inRegionalWords(step, 'es', 'US'))))) {
        continue;
      }
      const { pathname } = new URL(page.url());
      seen.push(pathname);
      expect.soft(await inspect(page), `${step} at ${pathname}`).toEqual([]);
      if (process.env.TOUR_PICTURES) {
        const name = `${String(seen.length).padStart(3, '0')}${step.replace(/\W+/g, '-')}`;
        await page.screenshot({ path: test.info().outputPath(`${name.slice(0, 40)}.png`) });
      }
    }
    await leave(page);
  }
  return seen;
}

async function walkEmpty(app: Device, inspect: Inspect): Promise<void> {
  await app.open({ fresh: true, today: TOUR_DAY });
  await walk(app.page, EMPTY, inspect);
}

async function walkFull(
  app: Device,
  backend: Backend,
  inspect: Inspect,
  stops = FULL,
): Promise<string[]> {
  const { page } = app;
  const ana = await backend.signUp('ana');
  const ben = await backend.signUp('ben');
  const longest = await backend.signUp('maria_fernanda_lopez');
  await ana.call('POST', `/friends/${ben.userId}/request`);
  await ben.call('POST', `/friends/${ana.userId}/accept`);
  await longest.call('POST', `/friends/${ana.userId}/request`);
  await backend.sql("update users set email_status = 'confirmed'");

  const { database, resolve } = await buildTourLife();
  await app.open({ path: '/sign-in?next=/settings', today: TOUR_DAY, database });
  await signIn(page, 'ana');
  await take(page, '<Language');
  await take(page, '<Español');
  await page.reload();
  await take(page, '?Ajustes');
  return walk(
    page,
    stops.map((steps) => steps.map(resolve)),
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
      const route = file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '');
      return !seen.some((path) => new RegExp(`^/${route}$`).test(path));
    });
}

test.describe.configure({ timeout: 900_000 });
test.beforeEach(async ({ page }) => {
  // A fade can look like a fault.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await watchWork(page);
  await fakeMicrophone(page, { onDevice: false });
});

test.describe('320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('acceptance 12: every screen, sheet, toast and error is in Spanish, fits and passes axe', async ({
    app,
    backend,
  }) => {
    const seen = await walkFull(app, backend, fitsInSpanishAndPassesAxe);
    expect(
      routesMissingFrom([...seen, ...EMPTY.flat()]),
      'routes to add to e2e/tour/stops.ts',
    ).toEqual([]);
  });

  test('acceptance 12: so is every empty screen', ({ app }) =>
    walkEmpty(app, fitsInSpanishAndPassesAxe));
});

test.describe('on a small Spanish phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'es-MX' });

  async function expectFine(page: Page, text: string): Promise<void> {
    await expect(page.getByText(text).first()).toBeVisible();
    expect(await fitsInSpanishAndPassesAxe(page)).toEqual([]);
  }

  test('acceptance 12: so are a broken screen and a second tab', async ({ app, page, context }) => {
    await app.open({
      language: 'es',
      fill: ({ connection }) => connection.exec('alter table xp_total rename to lost'),
    });
    await expectFine(page, 'Esta pantalla tuvo un problema');
    const second = await context.newPage();
    await second.goto(page.url());
    await expectFine(second, 'Abierta en otra pestaña');
  });

  test('acceptance 12: so is a database that will not open', async ({ app, page }) => {
    await app.open({ fill: ({ connection }) => connection.exec('pragma user_version = 999') });
    await expectFine(page, 'No se pudieron abrir tus datos');
  });
});

test.describe('320 points wide with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => doubleTextSize(page));

  test('every screen fits', async ({ app, page, backend }) => {
    await walkFull(app, backend, fits, process.env.TOUR_SHEETS ? FULL : ROUTES);
    await take(page, '/');
    await expect(page.getByRole('heading', { name: 'Misiones' })).toHaveCSS('font-size', '30px');
  });

  test('every empty screen fits', ({ app }) => walkEmpty(app, fits));
});

test.describe('a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('every screen fits', async ({ app, backend }) => {
    // A dialog is wider than the small phone's sheet, so the routes are enough.
    await walkFull(app, backend, fits, ROUTES);
  });
});
