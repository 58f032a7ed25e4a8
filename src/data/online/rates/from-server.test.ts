import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { convertMoney } from '@/data/areas/rates/load';
import { deleteManualRate, setManualRate } from '@/data/areas/rates/manual';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';

import { Server } from '../api/server';
import { refreshRates } from './from-server';

const POUNDS = { per: 'GBP', currency: 'EUR', rate: 1.25 };

/** A device, and a server on loopback that has published whatever `fetchOn` was last given. */
async function openDevice() {
  let latest = {};
  const http = createServer((_, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(latest));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void http.close());
  await once(http, 'listening');
  const app = await openTestApp({ today: '2090-01-06', baseCurrency: 'EUR' });
  const server = new Server(app.store, { url: `http://127.0.0.1:${http.address().port}` }, {});
  return {
    ...app,
    async fetchOn(day, rates) {
      latest = { timestamp: Date.parse(day) / 1000, base: 'USD', rates, history: [] };
      await app.openOn(day);
      await refreshRates(server);
    },
    euros: async (currency, day = app.store.context.today) =>
      (await app.store.readCached(convertMoney, { amount: 10_000, currency }, 'EUR', day)).amount,
  };
}

test('a rate set by hand wins on its day, gives way to a later fetched one, and keeps its days', async () => {
  const app = await openDevice();
  await app.act(setManualRate, POUNDS);
  await app.fetchOn('2090-01-06', { EUR: 0.9, GBP: 0.75 });
  expect([await app.euros('GBP'), await app.euros('USD')]).toEqual([12_500, 9000]);
  await app.fetchOn('2090-01-09', { EUR: 0.88, GBP: 0.8 });
  expect([await app.euros('GBP'), await app.euros('GBP', '2090-01-08')]).toEqual([11_000, 12_500]);
});

test('a fetch with only one currency of the pair is no newer rate for it', async () => {
  const app = await openDevice();
  await app.act(setManualRate, POUNDS);
  await app.fetchOn('2090-01-09', { EUR: 0.88 });
  expect([await app.euros('GBP'), await app.euros('USD')]).toEqual([12_500, 8800]);
});

test('a pinned rate outlasts fetched ones on every device, until it is changed or removed', async () => {
  const [phone, tablet, vault] = [await openDevice(), await openDevice(), new MemoryVault()];
  await phone.act(setManualRate, { ...POUNDS, pinned: true });
  await vault.sync(phone);
  await vault.sync(tablet);
  await tablet.fetchOn('2090-01-09', { EUR: 0.88, GBP: 0.8 });
  expect([await tablet.euros('GBP'), await tablet.euros('USD')]).toEqual([12_500, 8800]);
  await tablet.act(setManualRate, { per: 'EUR', currency: 'GBP', rate: 0.625 });
  expect(await tablet.euros('GBP')).toBe(16_000);
  await tablet.fetchOn('2090-01-10', { EUR: 0.8, GBP: 0.8 });
  expect(await tablet.euros('GBP')).toBe(10_000);
  await tablet.act(deleteManualRate, 'EUR.GBP.2090-01-06');
  await tablet.act(deleteManualRate, 'EUR.GBP.2090-01-09');
  expect(await tablet.euros('GBP', '2090-01-09')).toBe(11_000);
});
