import { expect, test } from 'vitest';

import { nodeCipher } from '@/data/testing/node-cipher';
import { openTestApp } from '@/data/testing/test-app';

import { ApiFailure } from '../api/failure';
import { ACCOUNT } from '../api/owner';
import { startBackup, syncBackup } from './backup';
import { activeBackup } from './link';
import { backupTrouble, markDeletionTold } from './trouble';

const emptyVault = async () => ({
  headers: new Headers({ 'Vault-Head': '0' }),
  body: new Uint8Array(),
});
const refuse = (code) => () => Promise.reject(new ApiFailure(code));

/** A device with its backup on, whose server then answers as the test says. */
async function linkedDevice(answers = {}) {
  const app = await openTestApp();
  const become = (userId, status = 'signedIn') =>
    app.act((change) =>
      change.setLocal(ACCOUNT, { userId, status, email: '', handle: '', since: 0 }),
    );
  const held = new Map();
  const secrets = {
    read: async (name) => held.get(name) ?? null,
    write: async (name, value) => void held.set(name, value),
  };
  const server = { store: app.store, save: app.act, call: async () => ({}), request: emptyVault };
  const services = { server, secrets, cipher: nodeCipher };
  await become('ana');
  await startBackup(services, { vaultId: 'vault', key: new Uint8Array(16) });
  Object.assign(server, answers);
  return {
    app,
    become,
    held,
    sync: () => syncBackup(services),
    link: () => app.read(activeBackup),
  };
}

test.each([
  ['quotaFull', { call: refuse('vault_full') }],
  ['vaultGone', { request: refuse('vault_not_found') }],
])('%s is kept for the user to act on', async (stopped, answers) => {
  const { sync, link } = await linkedDevice(answers);
  await sync();
  expect(await link()).toMatchObject({ stopped, syncedAt: null });
});

test('a database that arrives without its key asks for it', async () => {
  const { held, sync, link } = await linkedDevice();
  held.clear();
  await sync();
  expect(await link()).toMatchObject({ stopped: 'keyMissing' });
});

test("a hotel's sign-in page counts as being offline, and stops nothing", async () => {
  const { sync, link } = await linkedDevice({
    request: async () => ({ headers: new Headers(), body: Uint8Array.of(60) }),
  });
  await expect(sync()).rejects.toMatchObject({ code: 'offline' });
  expect(await link()).toMatchObject({ stopped: null });
});

test('nothing is sent while signed out or as someone else, and the owner resumes', async () => {
  const { become, sync, link } = await linkedDevice({ request: refuse('offline') });
  for (const [userId, status] of [['ana', 'signedOut'], ['ben']]) {
    await become(userId, status);
    await sync();
    expect(await link()).toBeNull();
  }
  await become('ana');
  await expect(sync()).rejects.toMatchObject({ code: 'offline' });
});

test.each([0, 5, 20])('a reply cut after %i bytes counts as being offline', async (length) => {
  const frame = Uint8Array.of(0, 0, 0, 1, 0, 0, 0, 40, ...new Uint8Array(40));
  const request = async () => ({
    headers: new Headers({ 'Vault-Head': '1' }),
    body: frame.slice(0, length),
  });
  const { sync, link } = await linkedDevice({ request });
  await expect(sync()).rejects.toMatchObject({ code: 'offline' });
  expect(await link()).toMatchObject({ stopped: null });
});

test('Home is told of an ended sign-in, a deleted account, and of sync that has failed for three days', async () => {
  const { app, become, sync } = await linkedDevice({ request: refuse('offline') });
  const troubleOn = async (day) => {
    await app.openOn(day);
    await sync().catch(() => undefined);
    return app.read(backupTrouble);
  };
  expect([await troubleOn('2027-02-01'), await troubleOn('2027-02-03')]).toEqual([null, null]);
  expect(await troubleOn('2027-02-04')).toBe('stalled');
  await become('ana', 'expired');
  expect(await app.read(backupTrouble)).toBe('signInEndedSync');
  await become('ana', 'signedOut');
  expect(await app.read(backupTrouble)).toBeNull();
  await become('ana', 'deleted');
  expect(await app.read(backupTrouble)).toBe('accountDeleted');
  await app.act(markDeletionTold);
  expect(await app.read(backupTrouble)).toBeNull();
});
