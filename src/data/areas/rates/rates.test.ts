import { expect, it } from 'vitest';

import { openTestApp } from '@/data/testing/test-app';

import { bundledRateSource, bundledSeries } from './bundled';
import { storeRateFiles } from './fetched';
import { convertMoney } from './load';
import { editManualRate, setManualRate } from './manual';

const NINETY_EUROS = { amount: 9000, currency: 'EUR' };
const fileOf = (day, EUR) => ({
  timestamp: Date.parse(day) / 1000,
  base: 'USD' as const,
  rates: { EUR },
});

it('bundles a history for every currency of the latest file', async () => {
  const codes = Object.keys((await bundledRateSource.latest()).rates).filter(
    (code) => code !== 'USD',
  );
  expect(codes.length).toBeGreaterThan(150);
  for (const code of codes) {
    expect(Math.min(...(await bundledSeries(code)).rates), code).toBeGreaterThan(0);
  }
});

it("uses the ECB's published rate, and marks days before the first rate as approximate", async () => {
  const app = await openTestApp();
  // On 2 January 2015 the ECB quoted 1.2043 dollars for a euro.
  expect(await app.read(convertMoney, NINETY_EUROS, 'USD', '2015-01-03')).toEqual({
    amount: 10_839,
    approximate: false,
    ratesAsOf: '2015-01-02',
  });
  expect(await app.read(convertMoney, NINETY_EUROS, 'USD', '2010-01-01')).toMatchObject({
    amount: 10_839,
    approximate: true,
  });
});

it('never lets older or future-dated files replace newer rates, nor a file a rate set by hand', async () => {
  const app = await openTestApp({ today: '2090-01-06' });
  const dollars = () => app.read(convertMoney, NINETY_EUROS, 'USD', '2090-01-06');
  expect(await app.act(storeRateFiles, fileOf('2090-01-05', 0.75))).toBe(true);
  expect(await app.act(storeRateFiles, fileOf('2090-01-04', 0.5))).toBe(false);
  expect(await app.act(storeRateFiles, fileOf('2091-01-01', 0.5))).toBe(false);
  expect(await dollars()).toMatchObject({ amount: 12_000, ratesAsOf: '2090-01-05' });
  await app.act(setManualRate, { currency: 'EUR', rate: 0.9 });
  await app.act(storeRateFiles, fileOf('2090-01-06', 0.5));
  expect(await dollars()).toMatchObject({ amount: 10_000, ratesAsOf: '2090-01-06' });
});

it('takes a rate by hand against any currency', async () => {
  const app = await openTestApp();
  await app.act(setManualRate, { currency: 'USD', per: 'EUR', rate: 1.1 });
  await app.act(setManualRate, { currency: 'ARS', per: 'EUR', rate: 2000 });
  expect(await app.read(convertMoney, NINETY_EUROS, 'USD', '2027-01-06')).toMatchObject({
    amount: 9900,
  });
  expect(await app.read(convertMoney, NINETY_EUROS, 'ARS', '2027-01-06')).toMatchObject({
    amount: 18_000_000,
  });
});

it('lets a rate set by hand move its own pair, both ways, and no other', async () => {
  const app = await openTestApp({ baseCurrency: 'EUR' });
  const value = async (amount, currency, target = 'EUR') =>
    (await app.read(convertMoney, { amount, currency }, target, '2027-01-06')).amount;
  const others = async () => [await value(100_000, 'USD'), await value(40_000, 'GBP', 'USD')];
  const before = await others();
  await app.act(setManualRate, { per: 'GBP', currency: 'EUR', rate: 1.25 });
  expect([await value(40_000, 'GBP'), await value(50_000, 'EUR', 'GBP')]).toEqual([50_000, 40_000]);
  expect(await others()).toEqual(before);
  await app.act(setManualRate, { per: 'USD', currency: 'EUR', rate: 0.88 });
  expect([await value(40_000, 'GBP'), await value(100_000, 'USD')]).toEqual([50_000, 88_000]);
});

it('edits a rate in its place, and leaves an untouched one alone', async () => {
  const app = await openTestApp();
  const rows = () => app.read((db) => db.rows('manual_rates'));
  await app.act(setManualRate, { currency: 'EUR', rate: 0.9 });
  const before = await rows();
  await app.act(editManualRate, before[0].id, {});
  expect(await rows()).toEqual(before);
  await app.act(editManualRate, before[0].id, { day: '2027-01-02', pinned: true });
  expect(await rows()).toMatchObject([
    { rate: '0.9', per: 'USD', day: '2027-01-02', pinned: true },
  ]);
});
