// Rebuilds the bundled exchange rates: `npm run rates`. Needs npm, pip and tar.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addDays, asDay, type Day, isoWeekKey } from '@/domain/calendar/days';
import { isCurrency } from '@/domain/money/currency';
import { type DatedRate, packHistory } from '@/domain/money/rates/history';

import { currencyApiVersions, type DayOfRates, fetchCurrencyApi, fetchEcb } from './sources';

const BUNDLE = 'src/data/areas/rates/bundle';
const HISTORY_FROM = asDay('2015-01-01');
const ECB_DAILY_DAYS = 1000;
const API_DAILY_DAYS = 14;

/** Keeps each week's first entry, and every entry of the last `dailyDays`. */
function thinOut<Item>(items: Item[], dayOf: (item: Item) => Day, dailyDays: number): Item[] {
  const days = items.map(dayOf);
  const dailyFrom = addDays(days.at(-1) ?? HISTORY_FROM, -dailyDays);
  return items.filter((_, index) => {
    const [day = HISTORY_FROM, previous] = [days[index], days[index - 1]];
    return !previous || day > dailyFrom || isoWeekKey(day) !== isoWeekKey(previous);
  });
}

function knownRates({ rates }: DayOfRates): [string, number][] {
  return Object.entries(rates).filter(([code, rate]) => isCurrency(code) && rate > 0);
}

function byCurrency(days: DayOfRates[]): Map<string, DatedRate[]> {
  const series = new Map<string, DatedRate[]>();
  for (const entry of days) {
    for (const [code, rate] of knownRates(entry)) {
      series.set(code, [...(series.get(code) ?? []), { day: entry.day, rate }]);
    }
  }
  series.delete('USD');
  return series;
}

/** Mixing two sources would make rates jitter, so currency-api only fills in around the ECB's. */
function packAll(ecb: DayOfRates[], api: DayOfRates[]): Record<string, string> {
  const official = byCurrency(ecb);
  const others = byCurrency(api);
  const codes = [...new Set([...official.keys(), ...others.keys()])].sort();
  return Object.fromEntries(
    codes.map((code) => {
      const points = official.get(code) ?? [];
      const last = points.at(-1)?.day ?? '';
      const later = (others.get(code) ?? []).filter(({ day }) => day > last);
      return [code, packHistory([...points, ...later])];
    }),
  );
}

async function build(folder: string): Promise<void> {
  const sinceStart = (await fetchEcb(folder)).filter(({ day }) => day >= HISTORY_FROM);
  const ecb = thinOut(sinceStart, ({ day }) => day, ECB_DAILY_DAYS);
  const versions = thinOut(await currencyApiVersions(folder), ([day]) => day, API_DAILY_DAYS);
  const api: DayOfRates[] = [];
  for (const [, version] of versions) {
    console.error(`currency-api ${version}`);
    api.push(await fetchCurrencyApi(folder, version));
  }
  const newest = api.at(-1);
  if (!newest) {
    throw new Error('currency-api has no dated version');
  }
  const latest = {
    timestamp: Date.parse(`${newest.day}T00:00:00Z`) / 1000,
    base: 'USD',
    rates: Object.fromEntries(
      knownRates(newest).map(([code, rate]) => [code, Number(rate.toPrecision(6))]),
    ),
  };
  for (const [name, content] of Object.entries({ latest, history: packAll(ecb, api) })) {
    await writeFile(path.join(BUNDLE, `${name}.json`), `${JSON.stringify(content, null, 2)}\n`);
  }
}

void mkdtemp(path.join(tmpdir(), 'rates-')).then((folder) =>
  build(folder).finally(() => rm(folder, { recursive: true })),
);
