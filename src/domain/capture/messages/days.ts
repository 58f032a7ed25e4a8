import { writesMonthFirst } from '../../calendar/date-order';
import { addDays, type Day } from '../../calendar/days';
import type { Currency } from '../../money/currency';
import { onDate } from '../dates/when';
import type { CaptureContext } from '../entries';
import { phrasesOf } from '../phrases';
import { EN_QUANTITIES } from '../words/en-quantities';
import { ES_QUANTITIES } from '../words/es-quantities';

const MONTHS = new Map(
  [EN_QUANTITIES.month, ES_QUANTITIES.month]
    .flatMap((months) => Object.entries(months))
    .flatMap(([month, list = '']) => phrasesOf(list).map(([name = '']) => [name, Number(month)])),
);

export const MONTH_NAMES = [...MONTHS.keys()];

/** Banks that count in these write the month first, for a reader who does. */
const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];

/** The ways to read a date, the likeliest first. */
function readingsOf(written: string, isMonthFirst: boolean): [number, number, number?][] {
  const [first = 0, second, third] = (written.match(/\d+/g) ?? []).map(Number);
  const named = written.match(/[a-z]{3,}/g)?.map((word) => MONTHS.get(word));
  const month = named?.find(Boolean);
  if (month) {
    return [[month, first, second]];
  }
  if (first > 31) {
    return [[second ?? 0, third ?? 0, first]];
  }
  const orders: [number, number, number?][] = [
    [second ?? 0, first, third],
    [first, second ?? 0, third],
  ];
  const yearFirst: typeof orders = third ? [[second ?? 0, third, first]] : [];
  return [...(isMonthFirst ? orders.reverse() : orders), ...yearFirst];
}

/** How far ahead a bank announces a payment. */
const MAX_DAYS_AHEAD = 45;

export interface WrittenDay {
  /** As the day of a payment that has been made. */
  past: Day | null;
  /** Its likeliest reading is one of the coming weeks. */
  isAhead: boolean;
}

/** A bank in another time zone may be a day ahead. */
export function dayWritten(
  written: string,
  currency: Currency | null,
  { today, region, baseCurrency }: CaptureContext,
): WrittenDay {
  const isMonthFirst =
    writesMonthFirst(region) && MONTH_FIRST_CURRENCIES.includes(currency ?? baseCurrency);
  const latest = addDays(today, 1);
  const readings = readingsOf(written, isMonthFirst).flatMap(
    ([month, dayOfMonth, year]) =>
      onDate(latest, month, dayOfMonth, year !== undefined && year < 100 ? year + 2000 : year) ??
      [],
  );
  // Another order of the figures is believed only if it gives a recent day.
  const past = readings.find(
    (when, index) => when.past <= latest && (index === 0 || when.past > addDays(today, -365)),
  )?.past;
  const next = readings[0]?.future ?? today;
  return { past: past ?? null, isAhead: next > latest && next <= addDays(today, MAX_DAYS_AHEAD) };
}
