import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { SCHEMA } from '@/data/area-list';
import { THREE_MONTHS } from '@/data/areas/sample/life';
import { createTask } from '@/data/areas/tasks/actions';

import { button } from './support/backup';
import { placeDatabase } from './support/browser-storage';
import { expect, expectAccessible, test } from './support/fixtures';

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose an export file/).click();
  await (await chooser).setFiles({ name: 'export.zip', mimeType: 'application/zip', buffer });
}

test('acceptance 10: Export offers a zip with JSON and CSV per entity, which a new device restores', async ({
  app,
  page,
  newDevice,
}) => {
  await app.open({
    path: '/settings',
    life: THREE_MONTHS,
    fill: ({ act }) => act(createTask, { title: 'Renew the passport', dueDay: '2027-01-06' }),
  });
  const downloading = page.waitForEvent('download');
  await button(page, /^Export/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('money-habits-2027-01-06.zip');
  const zip = await readFile(await download.path());
  const files = unzipSync(zip);
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(
      SCHEMA.tableNames.flatMap((name) => [`json/${name}.json`, `csv/${name}.csv`]),
    ),
  );
  const transactions = JSON.parse(strFromU8(files['json/transactions.json'])).length;

  const { page: fresh, open } = await newDevice();
  await open({ fresh: true });
  await button(fresh, 'I already have data').click();
  await chooseFile(fresh, Buffer.from('date,amount'));
  await expect(fresh.getByRole('alert')).toContainText('not an export from this app');
  await chooseFile(fresh, zip.subarray(0, zip.length >> 1));
  await expect(fresh.getByRole('alert')).toContainText('damaged');
  await chooseFile(fresh, zip);
  await expect(fresh.getByTestId('count-transactions')).toContainText(String(transactions));
  await expectAccessible(fresh);
  await button(fresh, 'Restore').click();
  await button(fresh, 'Undo').click();
  await expect(fresh.getByText('The restore was undone')).toBeVisible();
  await button(fresh, 'Back').click();
  await button(fresh, 'I already have data').click();
  await chooseFile(fresh, zip);
  await button(fresh, 'Restore').click();
  await button(fresh, 'Done').click();
  await fresh.getByRole('tab', { name: 'Tasks' }).click();
  await expect(
    fresh.getByText('Renew the passport').filter({ visible: true }).first(),
  ).toBeVisible();

  // Three months after the export, with still no backup.
  await app.setClock('2027-04-08');
  await page.goto('/');
  await expect(page.getByText('Welcome back')).toBeVisible();
  await button(page, 'Not now').click();
  await expect(page.getByText('Your records are only on this device')).toBeVisible();
  await page.reload();
  await button(page, 'Not now').click();
  await expect(page.getByText('Your records are only on this device')).toBeHidden();
});

test("going back to the day's automatic copy takes back what came after it, and replaces a damaged file", async ({
  app,
  page,
  baseURL,
}) => {
  const task = page.getByRole('checkbox', { name: 'Water the fern' }).filter({ visible: true });
  await app.open({
    path: '/copies',
    fill: ({ act, store }) =>
      act(createTask, { title: 'Water the fern', dueDay: store.context.today }),
  });
  await expect(page.getByText('Daily copy')).toBeVisible();
  await page.goto('/');
  await task.click();
  await expect(page.getByText('+5 XP').filter({ visible: true }).first()).toBeVisible();
  await page.goto('/copies');
  await page.getByText('Daily copy').click();
  await page.getByRole('button', { name: 'Go back' }).last().click();
  await expect(task).not.toBeChecked();

  await page.goto('/robots.txt');
  await placeDatabase(page.context(), String(baseURL), Buffer.alloc(8192, 'damaged'));
  await page.goto('/');
  await button(page, 'Go back to an automatic copy').click();
  await page.getByText('Before going back').click();
  await expect(page.getByText('5 / 200 XP')).toBeVisible();
});
