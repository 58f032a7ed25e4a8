import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { saveCapture } from '@/data/areas/capture/save';
import { createHabit } from '@/data/areas/habits/actions';

import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { fakeMicrophone } from './support/speech';

const sheetOf = (page: Page): Locator => page.getByRole('dialog', { name: 'Capture' });
const fieldOf = (page: Page): Locator => page.getByRole('textbox', { name: 'Quick add' });

test('acceptance 5: a spoken expense is previewed, then saved as a voice capture', async ({
  app,
  page,
}) => {
  const microphone = await fakeMicrophone(page);
  await app.open({ baseCurrency: 'EUR' });
  await button(page, 'Speak an entry').click();
  await microphone.hear('spent 20');
  await expect(page.getByTestId('transcript')).toHaveText('spent 20');
  await microphone.hear('spent 20 on lunch');
  await microphone.end();
  await expect(page.getByTestId('entry')).toHaveText(/Lunch.*−€20\.00.*Food.*Cash.*Today/);
  expect(await microphone.starts()).toEqual([{ lang: 'en-US', processLocally: true }]);
  await expectAccessible(page);

  await button(page, 'Confirm').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto('/capture?listen=1');
  await expect(page.getByText('9 of 10 voice captures left today')).toBeVisible();
  await page.goto('/money');
  await expect(button(page, /Lunch.*20\.00/)).toHaveCount(1);

  await page.goto('/settings');
  const downloading = page.waitForEvent('download');
  await button(page, /^Export/).click();
  const files = unzipSync(await readFile(await (await downloading).path()));
  expect(JSON.parse(strFromU8(files['json/transactions.json']))).toMatchObject([
    { note: 'Lunch', currency: 'EUR', source: 'voice' },
  ]);
});

test('an unsure currency or account is asked for, and nothing is saved until then', async ({
  app,
  page,
}) => {
  await app.open({ path: '/capture', baseCurrency: 'EUR' });
  const entries = page.getByTestId('entry');
  await fieldOf(page).fill('tea 2, taxi 200 pesos and withdrew 50');
  await page.keyboard.press('Enter');
  await expect(entries.last()).toContainText('Which account? → Cash');
  await button(page, 'Confirm').click();
  await expect(page.getByText('Nothing is saved yet: check entry 2.')).toBeInViewport();
  await button(page, 'MXN').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('Nothing is saved yet: check entry 3.')).toBeInViewport();
  await button(page, 'Remove').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('2 entries saved')).toBeVisible();
  await page.goto('/money');
  await expect(button(page, /Tea.*2\.00/)).toHaveCount(1);
  await expect(button(page, /Taxi.*MX\$200/)).toHaveCount(1);
});

test('acceptance 6: speaking and saving work with the network off', async ({
  app,
  page,
  context,
}) => {
  const microphone = await fakeMicrophone(page);
  await app.open({ path: '/capture' });
  await button(sheetOf(page), 'Close').click();
  await expect(button(page, 'Quick add')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Speak an entry').click();
  await microphone.hear('recuérdame llamar al banco hoy');
  await microphone.end();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('checkbox', { name: /Llamar al banco/ })).toBeVisible();
});

test('acceptance 7: a denied microphone is explained, and so is each other failure', async ({
  app,
  page,
}) => {
  const microphone = await fakeMicrophone(page);
  await page.context().grantPermissions(['microphone']);
  await app.open();
  await button(page, 'Speak an entry').click();
  await microphone.end('not-allowed');
  await expect(page.getByText('The microphone is off for this app')).toBeVisible();
  await button(page, 'Microphone settings').click();
  await expect(page.getByText(/allow the microphone/)).toBeVisible();
  await expect(fieldOf(page)).toBeVisible();

  await button(page, 'Try again').click();
  await microphone.end('no-speech');
  await expect(page.getByText('Nothing was heard')).toBeVisible();

  await button(page, 'Try again').click();
  await microphone.end('language-not-supported');
  await microphone.end('language-not-supported');
  await expect(button(page, 'Download')).toBeVisible();

  await button(sheetOf(page), 'Speak an entry').click();
  await microphone.hear('taxi 12');
  await microphone.end('audio-capture');
  await expect(page.getByText('Listening was interrupted')).toBeVisible();
  await expect(page.getByTestId('entry')).toContainText('Taxi');

  await button(page, 'Try again').click();
  await microphone.hear('and coffee 3');
  await microphone.end();
  await expect(page.getByTestId('entry')).toHaveText([/Taxi/, /Coffee/]);
});

test('a browser that cannot keep audio local never listens, and typing does it all', async ({
  app,
  page,
}) => {
  const microphone = await fakeMicrophone(page, { onDevice: false });
  await app.open({ fill: (data) => data.act(createHabit, { name: 'Read' }) });
  await button(page, 'Speak an entry').click();
  await expect(page.getByText('Private listening is not available here')).toBeVisible();
  expect(await microphone.starts()).toEqual([]);
  await button(sheetOf(page), 'Close').click();

  await button(page, 'Quick add').click();
  await expect(fieldOf(page)).toBeFocused();
  await fieldOf(page).fill('how much was lunch');
  await page.keyboard.press('Enter');
  await expect(page.getByText("Couldn't understand — try other words")).toBeVisible();
  await expect(fieldOf(page)).toHaveValue('how much was lunch');
  await button(sheetOf(page), 'Close').click();
  await button(page, 'Keep editing').click();
  await fieldOf(page).fill('a'.repeat(501));
  await expect(page.getByText(/more than 500 characters/)).toBeVisible();

  await fieldOf(page).fill('rent 1.200, taxi 9, did my reading');
  await page.keyboard.press('Enter');
  const entries = page.getByTestId('entry');
  await expect(entries).toHaveCount(3);
  await button(entries, /^Taxi/).click();
  await button(page, 'Remove').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Amount' }).fill('1200');
  await button(page, 'Confirm').click();
  await expect(page.getByText('2 entries saved')).toBeVisible();
  const habit = page.getByRole('checkbox', { name: /Read/ });
  await expect(habit).toBeChecked();
  await button(page, 'Undo').click();
  await expect(habit).not.toBeChecked();
});

test('after ten spoken captures the mic opens the paywall, and typing goes on', async ({
  app,
  page,
}) => {
  const task = {
    kind: 'task',
    title: 'Call',
    dueDay: null,
    dueTime: null,
    priority: null,
    projectId: null,
    newProject: null,
    repeat: null,
  } as const;
  await app.open({
    async fill(data) {
      for (let count = 0; count < 10; count++) {
        await data.act(saveCapture, {
          entries: [task],
          source: 'voice',
          marks: { decimal: '.', group: ',' },
        });
      }
    },
  });
  await button(page, 'Speak an entry').click();
  await expect(page).toHaveURL(/paywall/);
  await page.goBack();
  await fieldOf(page).fill('coffee 3.50');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Confirm')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
});
