import { type Day, fromEpochDay, toEpochDay } from '../../calendar/days';

/** Units of a currency per US dollar. It stands for exactly the decimal that `String` prints. */
export type Rate = number;

export interface DatedRate {
  day: Day;
  rate: Rate;
}

/** A currency's rates, oldest first. Days are counted from 1970, which is far cheaper to unpack. */
export interface RateSeries {
  epochDays: number[];
  rates: Rate[];
}

const SIGNIFICANT_DIGITS = 6;

/** Packs rates, oldest first, as the count of decimals and then each day's and rate's change. */
export function packHistory(points: DatedRate[]): string {
  const smallest = Math.min(...points.map(({ rate }) => rate));
  const decimals = Math.max(0, SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(smallest)));
  const numbers = [decimals];
  let last = { epochDay: 0, units: 0 };
  for (const { day, rate } of points) {
    const next = { epochDay: toEpochDay(day), units: Math.round(rate * 10 ** decimals) };
    numbers.push(next.epochDay - last.epochDay, next.units - last.units);
    last = next;
  }
  return numbers.join(' ');
}

export function unpackHistory(packed: string): RateSeries {
  const numbers = packed.split(' ').map(Number);
  const scale = Number(`1e${numbers[0]}`);
  const series: RateSeries = { epochDays: [], rates: [] };
  let epochDay = 0;
  let units = 0;
  for (let index = 1; index < numbers.length; index += 2) {
    epochDay += numbers[index] ?? 0;
    units += numbers[index + 1] ?? 0;
    series.epochDays.push(epochDay);
    series.rates.push(units / scale);
  }
  return series;
}

/** The latest rate on or before the day or, before the first one, that first rate. */
export function rateOn({ epochDays, rates }: RateSeries, day: Day): DatedRate | null {
  const wanted = toEpochDay(day);
  let low = 0;
  let high = epochDays.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((epochDays[middle] ?? 0) <= wanted) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  const rate = rates[low];
  return rate === undefined ? null : { day: fromEpochDay(epochDays[low] ?? 0), rate };
}

/** Adds rates to a series. Of two for one day, the one given later wins. */
export function withRates(series: RateSeries, added: DatedRate[]): RateSeries {
  if (added.length === 0) {
    return series;
  }
  const byDay = new Map(series.epochDays.map((day, index) => [day, series.rates[index] ?? 0]));
  for (const { day, rate } of added) {
    byDay.set(toEpochDay(day), rate);
  }
  const epochDays = [...byDay.keys()].sort((first, second) => first - second);
  return { epochDays, rates: epochDays.map((day) => byDay.get(day) ?? 0) };
}
