import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { fetchedRates, newestRateDay } from '@/data/areas/rates/fetched';
import { awardXp, revokeXp } from '@/data/areas/xp/events';
import { xpLevel } from '@/data/areas/xp/totals';
import {
  beginSession,
  deleteAccount,
  refreshProfile,
  signOut,
} from '@/data/online/account/session';
import { ApiFailure } from '@/data/online/api/failure';
import { dataOwner, earlierOwners } from '@/data/online/api/owner';
import { type Address, Server } from '@/data/online/api/server';
import { parkXp, sendParkedXp, xpToPark } from '@/data/online/outbox/parked';
import { compareXp, sendXp } from '@/data/online/outbox/xp';
import { refreshRates } from '@/data/online/rates/from-server';
import { openTestApp } from '@/data/testing/test-app';
import { addDays, fromEpochDay } from '@/domain/calendar/days';

import { type Backend, PASSWORD, startTestBackend } from '../../../e2e/support/test-backend';

const YESTERDAY = addDays(new Date().toISOString().slice(0, 10), -1);

let backend: Backend;
beforeAll(async () => void (backend = await startTestBackend()), 600_000);
beforeEach(() => backend.reset());
afterAll(() => backend.stop(), 60_000);

// The app's data layer against the real server, without a browser.

async function openDevice({
  address,
  today = YESTERDAY,
}: { address?: Address; today?: string } = {}) {
  const app = await openTestApp({ today });
  const held = new Map<string, string>();
  const server = new Server(app.store, address ?? { url: `http://127.0.0.1:${backend.port}/` }, {
    read: async (name) => held.get(name) ?? null,
    write: async (name, value) => void held.set(name, value),
    remove: async (name) => void held.delete(name),
  });
  async function signIn(handle: string) {
    const json = { email: `${handle}@example.com`, password: PASSWORD };
    await beginSession(server, await server.callPublic('post /auth/sign-in', { json }));
  }
  // No mission counts XP of this kind, so the totals are the same on any day.
  const earn = (source: string) => app.act(awardXp, 'mission', source, 5);
  return { ...app, server, held, signIn, earn };
}

const totals = () =>
  backend.sql("select string_agg(handle || ' ' || total_xp, ', ' order by handle) from profiles");

test('XP counts once across devices, and an old copy cannot revive what was undone', async () => {
  await backend.signUp('ana');
  const phone = await openDevice();
  const tablet = await openDevice({ today: addDays(YESTERDAY, -1) });
  await phone.act(async (change) => {
    for (let index = 0; index < 1200; index += 1) {
      await awardXp(change, 'mission', String(index), 5);
    }
    change.bury('xp_events', 'mission.restored');
  });
  await tablet.earn('1');
  await tablet.earn('2');
  await phone.signIn('ana');
  await sendXp(phone.server);
  expect(await totals()).toBe('ana 6000');
  expect(await sendXp(phone.server)).toBe(false);

  await phone.act(revokeXp, 'mission', '1');
  await sendXp(phone.server);
  await tablet.signIn('ana');
  await sendXp(tablet.server);
  expect(await totals()).toBe('ana 5995');
});

test('XP undone during its upload is taken back, and XP from a fast clock waits', async () => {
  await backend.signUp('ana');
  const phone = await openDevice();
  await phone.signIn('ana');
  await phone.earn('undone');
  await Promise.all([sendXp(phone.server), phone.act(revokeXp, 'mission', 'undone')]);
  expect(await totals()).toBe('ana 5');
  await phone.openOn(addDays(YESTERDAY, 3));
  await phone.earn('early');
  await sendXp(phone.server);
  expect(await totals()).toBe('ana 0');
  expect(await phone.read((db) => db.all('select id from xp_outbox'))).toEqual([
    { id: 'mission.early' },
  ]);
});

test('when the data passes to someone else, each event is credited to one account', async () => {
  await backend.signUp('ana');
  await backend.signUp('ben');
  await backend.grant('ana');
  const phone = await openDevice();
  await phone.signIn('ana');
  expect(phone.store.context.plan).toBe('pro');
  await phone.earn('sent');
  await sendXp(phone.server);
  await phone.earn('unsent');
  await signOut(phone.server);
  expect(phone.store.context.plan).toBe('free');
  await phone.earn('solo');

  await phone.signIn('ben');
  await phone.act(revokeXp, 'mission', 'sent');
  await sendXp(phone.server);
  expect(await totals()).toBe('ana 10, ben 5');
  expect(await phone.read(earlierOwners)).toMatchObject([{ handle: 'ana' }]);
  await signOut(phone.server);
  await phone.signIn('ana');
  await sendXp(phone.server);
  expect(await totals()).toBe('ana 10, ben 5');
  await phone.act(revokeXp, 'mission', 'sent');
  await sendXp(phone.server);
  expect(await totals()).toBe('ana 5, ben 5');
});

test('XP that could not be sent outlives the erasing of its records by someone else', async () => {
  await backend.signUp('ana');
  await backend.signUp('ben');
  const phone = await openDevice();
  await phone.signIn('ana');
  await phone.earn('unsent');
  await backend.sql('delete from sessions');
  await signOut(phone.server);

  const erased = await openDevice();
  await erased.act(parkXp, await phone.read(xpToPark));
  await erased.signIn('ben');
  await sendParkedXp(erased.server);
  expect(await totals()).toBe('ana 0, ben 0');
  await erased.signIn('ana');
  await sendParkedXp(erased.server);
  expect(await totals()).toBe('ana 5, ben 0');
});

test('a deletion whose reply was lost is still known to have happened', async () => {
  await backend.signUp('ana');
  const { server, signIn, read } = await openDevice();
  await signIn('ana');
  const request = server.request.bind(server);
  server.request = async (route, ...input) => {
    const reply = await request(route, ...input);
    return route === 'delete /me' ? Promise.reject(new ApiFailure('offline')) : reply;
  };
  await deleteAccount(server);
  expect(await read(dataOwner)).toMatchObject({ status: 'deleted' });
});

test('a second device shows the account’s level, and a restore does not double it', async () => {
  await backend.signUp('ana');
  const phone = await openDevice();
  await phone.signIn('ana');
  await phone.earn('old');
  await phone.earn('older');
  await sendXp(phone.server);

  const tablet = await openDevice();
  const shown = async () => (await tablet.read(xpLevel)).total;
  await tablet.signIn('ana');
  await tablet.earn('own');
  await compareXp(tablet.server);
  expect(await shown()).toBe(5);
  await sendXp(tablet.server);
  await compareXp(tablet.server);
  expect(await shown()).toBe(15);

  await tablet.earn('new');
  expect(await shown()).toBe(20);
  await tablet.act(revokeXp, 'mission', 'new');
  expect(await shown()).toBe(15);
  await tablet.act(async (change) => {
    for (const id of ['mission.old', 'mission.older']) {
      change.insert('xp_events', { amount: 5, reason: 'mission', day: YESTERDAY, earnedAt: 1 }, id);
    }
  });
  expect(await shown()).toBe(15);
  await sendXp(tablet.server);
  await compareXp(tablet.server);
  expect([await shown(), await totals()]).toEqual([15, 'ana 15']);
});

test('refused calls share one refresh, and a refused refresh signs out', async () => {
  await backend.signUp('ana');
  const phone = await openDevice();
  await phone.signIn('ana');
  const tokens = JSON.parse(String(phone.held.get('tokens')));
  phone.held.set('tokens', JSON.stringify({ ...tokens, accessToken: 'expired' }));
  const profiles = await Promise.all([1, 2, 3].map(() => phone.server.call('get /me')));
  expect(profiles.map(({ handle }) => handle)).toEqual(['ana', 'ana', 'ana']);
  expect(await backend.sql('select max(generation) from sessions')).toBe('1');

  const tablet = await openDevice();
  await tablet.signIn('ana');
  await deleteAccount(tablet.server);
  await expect(refreshProfile(phone.server)).rejects.toMatchObject({ code: 'signed_out' });
  expect(await phone.read(dataOwner)).toMatchObject({ handle: 'ana', status: 'deleted' });
  expect([...phone.held, ...tablet.held]).toEqual([]);
});

test('sample data makes no call and leaves the tokens alone', async () => {
  const sample = await openDevice({ address: { unavailable: 'sample_data' } });
  sample.held.set('tokens', '{}');
  await expect(sample.signIn('ana')).rejects.toMatchObject({ code: 'sample_data' });
  await expect(signOut(sample.server)).rejects.toMatchObject({ code: 'sample_data' });
  expect(sample.held.size).toBe(1);
});

test('rates arrive with every day missed, and are read at most twice a day', async () => {
  const phone = await openDevice();
  const first = (await phone.read(newestRateDay)) + 1;
  const addDaysOfRates = (from: number, to: number) =>
    backend.sql(`
      insert into fx_rates (day, timestamp, rates)
      select date '1970-01-01' + ${first} + n, (${first} + n)::bigint * 86400, json_build_object('EUR', 1 + n)
      from generate_series(${from}, ${to}) as n`);
  const euros = () => phone.read((db) => db.getLocal(fetchedRates('EUR')));
  await addDaysOfRates(0, 499);
  await phone.openOn(fromEpochDay(first + 500));
  await refreshRates(phone.server);
  expect(await euros()).toHaveLength(500);
  expect((await euros()).at(-1)).toEqual({ day: fromEpochDay(first + 499), rate: 500 });

  await addDaysOfRates(500, 500);
  await refreshRates(phone.server);
  expect(await euros()).toHaveLength(500);
  await phone.openOn(fromEpochDay(first + 501));
  await refreshRates(phone.server);
  expect(await euros()).toHaveLength(501);
});
