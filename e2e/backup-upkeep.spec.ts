import { createTask } from '@/data/areas/tasks/actions';

import { test } from './support/backend';
import {
  button,
  confirmNewKey,
  enterKey,
  expectSyncStatus,
  storedBytes,
  submitSignIn,
} from './support/backup';
import { expect } from './support/fixtures';

test('a backup is turned off, rejoined, outgrown, replaced without its key and deleted', async ({
  app,
  page,
  backend,
}) => {
  test.slow();
  const { email } = await backend.signUp('ana');
  const batches = async () => Number(await backend.sql('select count(*) from vault_batches'));
  const task = page.getByRole('checkbox', { name: 'Water the fern' }).filter({ visible: true });
  async function turnOff(): Promise<void> {
    await button(page, 'Turn off on this device').click();
    await button(page, 'Turn off').click();
    await expect(page.getByText('This account has a backup')).toBeVisible();
  }
  async function startNew(): Promise<string> {
    await button(page, /^Start a new backup from this device/).click();
    await button(page, 'Make a new key').click();
    return confirmNewKey(page);
  }
  await app.open({
    path: '/backup-restore',
    realClock: true,
    async fill({ act, store }) {
      for (const title of ['Water the fern', 'Call the bank']) {
        await act(createTask, { title, dueDay: store.context.today });
      }
    },
  });
  await button(page, 'Sign in').click();
  await submitSignIn(page, email);
  await button(page, 'Turn on backup').click();
  const key = await confirmNewKey(page);

  const kept = await test.step('turning off forgets the key and keeps the backup', async () => {
    await turnOff();
    expect((await storedBytes(page)).includes(key)).toBe(false);
    // The day's net worth snapshot is written a moment after opening, so it may be a second batch.
    const count = await batches();
    expect([1, 2]).toContain(count);
    await page.goto('/');
    await task.click();
    await expect(page.getByText('+5 XP').filter({ visible: true }).first()).toBeVisible();
    return count;
  });

  await test.step('a full backup stops, and a new one is the way out', async () => {
    await backend.sql('update vaults set used_bytes = 256 * 1024 * 1024');
    await page.goto('/backup-restore');
    await enterKey(page, key);
    await expect(page.getByText('The backup is full')).toBeVisible();
    await expect(page.getByText(/256(\.0)? MB of 256 MB/)).toBeVisible();
    expect(await batches()).toBe(kept);
    expect(await startNew()).not.toBe(key);
  });

  await test.step('with the key lost, this device starts a new backup', async () => {
    const firstBatch = () =>
      backend.sql('select md5(sealed) from vault_batches where sequence = 1');
    const old = await firstBatch();
    await turnOff();
    await startNew();
    const fresh = await firstBatch();
    // One hash: the old backup's first batch is gone, and a new one stands in its place.
    expect(fresh).toMatch(/^\w{32}$/);
    expect(fresh).not.toBe(old);
  });

  await test.step('an outgrown list is compacted, and what the server loses is sent again', async () => {
    const numbers = () => backend.sql('select min(sequence), max(sequence) from vault_batches');
    await expectSyncStatus(page, 'Up to date');
    const snapshot = (await batches()) + 1;
    await backend.sql('update vaults set used_bytes = used_bytes + 100000');
    await button(page, 'Sync now').click();
    await expect.poll(numbers).toBe(`${snapshot}|${snapshot}`);
    await expectSyncStatus(page, 'Up to date');
    await backend.sql('delete from vault_batches; update vaults set head = 0, used_bytes = 0');
    await button(page, 'Sync now').click();
    await expect.poll(numbers).toBe('1|1');
  });

  await test.step('deleting leaves the records here and nothing there', async () => {
    await expectSyncStatus(page, 'Up to date');
    await button(page, 'Delete the backup').click();
    await button(page, 'Delete').click();
    await expect(button(page, 'Turn on backup')).toBeVisible();
    await page.goto('/');
    await expect(page.getByRole('checkbox', { name: 'Call the bank' }).first()).toBeVisible();
    expect([await backend.sql('select count(*) from vaults'), await batches()]).toEqual(['0', 0]);
  });
});
