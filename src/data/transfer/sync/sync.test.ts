import { expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { awardXp } from '@/data/areas/xp/events';
import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';

import { countUnsent, isLevel } from './unsent';

const addProjects = async (change, count, name = 'Work') =>
  Array.from({ length: count }, (_, position) =>
    change.insert('projects', { name, color: 'blue', position }),
  );
const projects = (app) => app.read((db) => db.rows('projects'));
const edit = (app, id, patch) => app.act((change) => change.update('projects', id, patch));

async function twoDevices() {
  const vault = new MemoryVault();
  const [phone, tablet] = [await openTestApp(), await openTestApp()];
  const [{ id }] = await phone.act(addProjects, 1);
  await vault.sync(phone);
  await vault.sync(tablet);
  const syncBoth = async () => {
    for (const app of [phone, tablet, phone]) {
      await vault.sync(app);
    }
  };
  return { vault, phone, tablet, id, syncBoth };
}

const losingReplies = (vault) => ({
  pull: (after) => vault.pull(after),
  async append(sequence, bytes) {
    await vault.append(sequence, bytes);
    throw new Error('reply lost');
  },
});

test('local records survive joining an empty vault', async () => {
  const app = await openTestApp();
  await app.act(addProjects, 3);
  await new MemoryVault().sync(app);
  expect(await projects(app)).toHaveLength(3);
  expect(await app.read(countUnsent)).toBe(0);
});

test("a fresh phone receives every record and the owner's settings, and uploads nothing", async () => {
  const vault = new MemoryVault();
  const old = await openTestApp();
  await old.act(addProjects, 4100);
  await old.act(updateSettings, { language: 'es' });
  await vault.sync(old);
  const head = vault.batches.length;
  const fresh = await openTestApp();
  await vault.sync(fresh);
  expect(await projects(fresh)).toHaveLength(4100);
  expect(fresh.store.context.settings.language).toBe('es');
  expect(vault.batches).toHaveLength(head);
});

test('a screen sees an edit as waiting until it is sent', async () => {
  const { vault, phone, id } = await twoDevices();
  await edit(phone, id, { name: 'Job' });
  expect(await phone.store.readCached(isLevel)).toBe(false);
  await vault.sync(phone);
  expect(await phone.store.readCached(isLevel)).toBe(true);
});

test('edits to different columns of one record are both kept', async () => {
  const { phone, tablet, id, syncBoth } = await twoDevices();
  await edit(phone, id, { name: 'Job' });
  await edit(tablet, id, { color: 'red' });
  await syncBoth();
  expect(await projects(phone)).toMatchObject([{ name: 'Job', color: 'red' }]);
  expect(await projects(tablet)).toEqual(await projects(phone));
});

test('an edit does not revive a record deleted elsewhere', async () => {
  const { phone, tablet, id, syncBoth } = await twoDevices();
  await phone.act((change) => change.remove('projects', id));
  await edit(tablet, id, { name: 'Job' });
  await syncBoth();
  expect([await projects(phone), await projects(tablet)]).toEqual([[], []]);
});

test("after a lost reply, what was already sent does not override another device's later edit", async () => {
  const { vault, phone, tablet, id, syncBoth } = await twoDevices();
  await edit(phone, id, { name: 'First' });
  await expect(vault.sync(phone, { vault: losingReplies(vault) })).rejects.toThrow('reply lost');
  await edit(phone, id, { color: 'red' });
  await vault.sync(tablet);
  await edit(tablet, id, { name: 'Second' });
  await vault.sync(tablet);
  await syncBoth();
  expect(await projects(tablet)).toMatchObject([{ name: 'Second', color: 'red' }]);
});

test("two devices' transactions share one day's XP cap", async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  for (let index = 0; index < 16; index += 1) {
    await (index % 2 ? phone : tablet).act(awardXp, 'transaction', `entry-${index}`, 2);
  }
  await syncBoth();
  expect([(await phone.read(xpLevel)).total, (await tablet.read(xpLevel)).total]).toEqual([20, 20]);
});

test('a new vault receives everything, and a device that joins it sends only what it lacks', async () => {
  const { phone, tablet } = await twoDevices();
  const replacement = new MemoryVault('replacement');
  await replacement.sync(phone);
  await replacement.sync(tablet);
  expect(replacement.batches).toHaveLength(1);
  const fresh = await openTestApp({ onboarded: false });
  await replacement.sync(fresh);
  expect(await projects(fresh)).toHaveLength(1);
});

test('one later edit is small, and its text is not in what the server holds', async () => {
  const { vault, phone, id } = await twoDevices();
  await edit(phone, id, { name: 'zanzibar' });
  await vault.sync(phone);
  expect(vault.batches.at(-1).length).toBeLessThan(5000);
  expect(Buffer.concat(vault.batches).includes('zanzibar')).toBe(false);
});

test.each([
  ['altered', 'unreadable', (vault) => (vault.batches[0][40] ^= 1)],
  ['reordered', 'unreadable', (vault) => vault.batches.reverse()],
  ['wrong-key', 'unreadable', (vault) => vault.key.fill(8)],
  ['newer', 'newer', (vault) => (vault.batches[0][0] = 3)],
])('%s batches stop sync before anything is merged or uploaded', async (_kind, reason, tamper) => {
  const { vault, phone, id } = await twoDevices();
  await edit(phone, id, { name: 'Job' });
  await vault.sync(phone);
  tamper(vault);
  const fresh = await openTestApp();
  await expect(vault.sync(fresh)).rejects.toMatchObject({ reason });
  expect(await projects(fresh)).toEqual([]);
  expect(vault.batches).toHaveLength(2);
});
