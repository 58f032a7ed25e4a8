import type { Page } from '@playwright/test';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { createTask } from '@/data/areas/tasks/actions';
import type { TestApp } from '@/data/testing/test-app';
import { writeRecoveryKey } from '@/domain/sync/recovery-key';

import { test } from './support/backend';
import {
  button,
  confirmNewKey,
  enterKey,
  expectSyncStatus,
  storedBytes,
  submitSignIn,
} from './support/backup';
import { expect, expectAccessible } from './support/fixtures';

const MARKER = 'zanzibar-marmalade';

async function fill({ act, store }: TestApp): Promise<void> {
  const place = { accountId: 'account.cash.USD', categoryId: 'category.food' };
  await act(addTransaction, { type: 'expense', amount: 1250, note: MARKER, ...place });
  for (const title of ['Water the fern', 'Call the bank']) {
    await act(createTask, { title, dueDay: store.context.today });
  }
}

async function turnOnBackup(page: Page, email: string): Promise<string> {
  await button(page, 'Sign in').click();
  await submitSignIn(page, email);
  await button(page, 'Turn on backup').click();
  return confirmNewKey(page);
}

const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();
const taskCheck = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: title }).filter({ visible: true });

test('two devices edit offline and then agree, and the server never sees a word', async ({
  app,
  page,
  newDevice,
  backend,
}) => {
  test.slow();
  const { email } = await backend.signUp('ana');
  const { page: tablet, open } = await newDevice();
  const requests: string[] = [];
  const uploads: number[] = [];
  for (const device of [page, tablet]) {
    device.on('request', (request) => {
      const body = request.postDataBuffer();
      requests.push(request.url() + JSON.stringify(request.headers()) + body?.toString('latin1'));
      if (body && request.url().includes('/batches/')) {
        uploads.push(body.length);
      }
    });
  }
  await app.open({ path: '/backup-restore', realClock: true, fill });
  const key = await turnOnBackup(page, email);
  await expect(page.getByText('0.1 MB of 256 MB')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show recovery key').click();
  await expect(page.getByTestId('recovery-key')).toHaveText(key);

  await test.step('a new device joins from onboarding', async () => {
    await open({ fresh: true, realClock: true });
    await button(tablet, 'I already have data').click();
    await button(tablet, /^Restore from your account/).click();
    await button(tablet, 'Sign in').click();
    await submitSignIn(tablet, email);
    await enterKey(tablet, key.slice(1));
    await expect(tablet.getByText('That is not a whole key')).toBeVisible();
    await enterKey(tablet, writeRecoveryKey(new Uint8Array(16)));
    await expect(tablet.getByText('That key belongs to another backup')).toBeVisible();
    await expectAccessible(tablet);
    await enterKey(tablet, key.toLowerCase().replaceAll('-', ' '));
    await button(tablet, 'Done').click();
    await expect(taskCheck(tablet, 'Call the bank')).toBeVisible();
  });

  await test.step('each finishes a task while the server is away', async () => {
    backend.isReachable = false;
    await page.goto('/');
    for (const [device, title] of [
      [page, 'Water the fern'],
      [tablet, 'Call the bank'],
    ] as const) {
      await taskCheck(device, title).click();
      await expect(shown(device, '+5 XP')).toBeVisible();
    }
    await page.goto('/backup-restore');
    await expectSyncStatus(page, 'Can’t reach the server');
    uploads.length = 0;
    backend.isReachable = true;
    await button(page, 'Sync now').click();
    await expectSyncStatus(page, 'Up to date');
    // The tablet is left to retry by itself.
    await expect.poll(() => uploads.length, { timeout: 30_000 }).toBeGreaterThan(1);
    expect(Math.max(...uploads)).toBeLessThan(5000);
    for (const device of [page, tablet]) {
      await device.goto('/');
      await expect(shown(device, 'All done')).toBeVisible();
    }
  });

  await test.step('a backup replaced on one device stops the other until it has the new key', async () => {
    await page.goto('/backup-restore');
    await button(page, /^Start a new backup from this device/).click();
    await button(page, 'Make a new key').click();
    const newKey = await confirmNewKey(page);
    await tablet.reload();
    await button(tablet, 'Review').click();
    await expect(tablet.getByText('deleted or replaced on another device')).toBeVisible();
    await enterKey(tablet, newKey);
    await expectSyncStatus(tablet, 'Up to date');
    await tablet.goto('/money');
    await expect(shown(tablet, MARKER)).toBeVisible();
  });

  const seenByServer = [requests.join(), backend.logs(), await backend.dump()].join();
  expect(seenByServer).toContain(email);
  for (const secret of [MARKER, 'Water the fern', key]) {
    expect(seenByServer.includes(secret), secret).toBe(false);
  }
});

test('acceptance 11: Delete all empties the device and the server, and sign-in then fails', async ({
  app,
  page,
  newDevice,
  backend,
}) => {
  test.slow();
  const { email } = await backend.signUp('ana');
  await app.open({ path: '/backup-restore', realClock: true, fill });
  const key = await turnOnBackup(page, email);

  await test.step('a second device is offered the backup, and offline can erase only itself', async () => {
    const { page: other, open } = await newDevice();
    await open({ path: '/sign-in', realClock: true });
    await submitSignIn(other, email);
    await expect(other.getByText('Restore your backup?')).toBeVisible();
    await button(other, 'Not now').click();
    backend.isReachable = false;
    await other.goto(new URL('/delete-all', other.url()).href);
    await other.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
    await button(other, 'Delete everything').click();
    await expect(other.getByText('stay on the server')).toBeVisible();
    await button(other, 'Delete this device only').click();
    await expect(button(other, 'Get started')).toBeVisible();
    backend.isReachable = true;
    expect(await backend.sql('select count(*) from vaults')).toBe('1');
  });

  const before = await storedBytes(page);
  expect([before.includes(MARKER), before.includes(key)]).toEqual([true, true]);
  await page.goto('/settings');
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Nothing is deleted until this says DELETE')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await button(page, 'Delete everything').click();
  await button(page, 'Get started').click();
  await page.getByRole('tab', { name: 'Money' }).click();
  await expect(shown(page, 'No transactions yet')).toBeVisible();

  const after = await storedBytes(page);
  for (const trace of [MARKER, key, email, 'refreshToken']) {
    expect(after.includes(trace), trace).toBe(false);
  }
  expect(await backend.sql('select count(*) from vault_batches')).toBe('0');
  expect((await backend.dump()).includes(email)).toBe(false);
  await page.goto('/sign-in');
  await submitSignIn(page, email);
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});

test('in Spanish the word is ELIMINAR, and a solo user needs no server', async ({
  app,
  page,
  backend,
}) => {
  backend.isReachable = false;
  await app.open({ path: '/delete-all', language: 'es', fill });
  await page.getByRole('textbox', { name: 'Escribe ELIMINAR para confirmar' }).fill('eliminar ');
  await button(page, 'Eliminar todo').click();
  await expect(page.getByText('Se eliminó todo')).toBeVisible();
  expect((await storedBytes(page)).includes(MARKER)).toBe(false);
});
