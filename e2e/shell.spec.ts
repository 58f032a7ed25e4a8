import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import Database from 'better-sqlite3';

import { missionsOn, startMissions } from '@/data/areas/missions/missions';
import { awardXp } from '@/data/areas/xp/events';
import { MISSION_RULES } from '@/domain/xp/missions';

import { expect, expectAccessible, test, TODAY } from './support/fixtures';
import { visible } from './support/locators';

test.describe('on a device set to Mexico', () => {
  test.use({ locale: 'es-MX' });

  test('onboarding is preset, and settings survive a restart', async ({ app, page }) => {
    const button = (name: string | RegExp) => page.getByRole('button', { name });
    await app.open({ fresh: true });
    await expect(button('Moneda base: MXN · Peso mexicano')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await expectAccessible(page);
    await button('Empezar').click();
    await expect(page.getByText(/^Mié,? 6 (de )?ene/)).toBeVisible();
    await expect(page.getByText('0 / 200 XP')).toBeVisible();

    await button('Ajustes').click();
    await expect(button(/Inicio de semana/)).toContainText('Domingo');
    await button(/Moneda base/).click();
    await page.getByRole('textbox', { name: 'Buscar' }).fill('DOLAR canad');
    await page.getByRole('radio', { name: /Dólar canadiense/ }).click();
    await button(/Unidad de peso/).click();
    await expect(page.getByRole('dialog', { name: 'Unidad de peso' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(/^Idioma Español/).click();
    await page.getByRole('radio', { name: 'English' }).press('Space');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

    await page.reload();
    await expect(button(/Base currency/)).toContainText('CAD');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await button(/^Back$/).click();
    await expect(page.getByRole('navigation').getByRole('tab')).toHaveText([
      'Home',
      'Money',
      'Tasks',
      'Habits',
      'Workouts',
    ]);
  });
});

test('collecting a mission pays its XP once and marks the new level', async ({ app, page }) => {
  let reward = 0;
  await app.open({
    fill: (seed) =>
      seed.act(async (change) => {
        await startMissions(change);
        const [mission] = await missionsOn(change, TODAY);
        for (let done = 0; mission && done < mission.target; done += 1) {
          await awardXp(change, MISSION_RULES[mission.kind].counts, `seed-${done}`, 2);
        }
        reward = mission?.xp ?? 0;
        for (let total = 2 * (mission?.target ?? 0); total < 199; total += 1) {
          await awardXp(change, 'task', `earlier-${total}`, 1, '2027-01-01');
        }
      }),
  });
  await expect(page.getByText('199 / 200 XP')).toBeVisible();
  await page.getByRole('button', { name: /^Collect/ }).click();
  await expect(page.getByText('You leveled up')).toBeVisible();
  await expect(page.getByText(`${reward - 1} / 300 XP`)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Collect/ })).toBeHidden();
});

test('the paywall names its limit, and deep links lead back to Home', async ({ app, page }) => {
  await app.open({ path: '/paywall?limit=habits' });
  await expect(page.getByText('The free plan includes 5 habits.')).toBeVisible();
  await expect(page.getByRole('row', { name: /Budgets/ }).getByRole('cell')).toHaveText([
    '3',
    'Unlimited',
  ]);
  await expect(page.getByText(/free of charge from the ECB/)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Quick add' })).toBeVisible();

  await page.goto('/no/such/screen');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByRole('button', { name: 'Quick add' })).toBeVisible();
});

test('a second tab waits, and takes over when the first closes', async ({ app, page, context }) => {
  await app.open();
  await expect(page.getByText('0 / 200 XP')).toBeVisible();
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await page.close();
  await expect(second.getByText('0 / 200 XP')).toBeVisible();
});

test('a database of the first release keeps its balances and takes an expense', async ({
  app,
  page,
}) => {
  const account = (hasText: string) => visible(page, 'account-row').filter({ hasText });
  const database = gunzipSync(readFileSync('src/data/frozen/schema-1/life.db.gz'));
  await app.open({ path: '/accounts', database });
  await expect(account('Cuenta corriente')).toContainText('1,710.40');
  await expect(account('Cuenta de viajes')).toContainText('601.63');

  await page.goto('/transaction-form?amount=10.40&accountId=sample.account.checking');
  await page.getByRole('button', { name: 'Guardar', exact: true }).click();
  await expect(page).not.toHaveURL(/transaction-form/);
  await page.goto('/accounts');
  await expect(account('Cuenta corriente')).toContainText('1,700.00');
});

test('a database from a newer version is explained and never wiped', async ({ app, page }) => {
  await app.open({ fill: (seed) => seed.connection.exec('pragma user_version = 999') });
  await expect(page.getByText(/saved by a newer version/)).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.reload();
  await page.getByRole('button', { name: 'Technical details' }).click();
  await expect(page.getByText(/^Schema 999 is newer/)).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a copy of the data' }).click();
  const copy = new Database(await (await download).path());
  expect(copy.prepare('select count(*) from accounts').pluck().get()).toBe(1);
  copy.close();
});

test('a write that fails says so, offers Retry and changes nothing', async ({ app, page }) => {
  await app.open({
    path: '/settings',
    fill: (seed) =>
      seed.connection.exec(`create trigger full_disk before update on settings
        when new.id = 'language' begin select raise(abort, 'disk full'); end`),
  });
  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  const failure = page.getByRole('dialog', { name: 'That wasn’t saved' });
  await failure.getByRole('button', { name: 'Retry' }).click();
  await failure.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: /Language/ })).toContainText('English');

  await page.getByRole('button', { name: /Weight unit/ }).click();
  await page.getByRole('radio', { name: /Pounds/ }).click();
  await expect(page.getByRole('button', { name: /Weight unit/ })).toContainText('lb');
});

test('a screen that cannot read its records leaves the others working', async ({ app, page }) => {
  await app.open({ fill: (seed) => seed.connection.exec('alter table xp_total rename to lost') });
  await expect(page.getByRole('heading', { name: 'This screen ran into a problem' })).toBeVisible();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByRole('heading', { name: 'This screen ran into a problem' })).toBeHidden();
});

test('the browser’s Back asks before typed text is lost', async ({ app, page, context }) => {
  await app.open();
  await page.getByRole('button', { name: 'Add transaction' }).click();
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.click();
  await note.pressSequentially('Lunch');
  // `page.goBack` would wait for a navigation that the app cancels.
  const browser = await context.newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', {
    entryId: entries[currentIndex - 1]?.id ?? 0,
  });
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(note).toHaveValue('Lunch');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('button', { name: 'Quick add' })).toBeVisible();
  await expect(page).toHaveURL('/');
});
