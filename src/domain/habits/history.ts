import type { WeekStart } from '../calendar/days';
import { roundQuantity, type Schedule } from './schedule';

/** Days since 1970. A streak may span thousands of days, so it is counted without date text. */
export type EpochDay = number;

export interface DatedSchedule extends Schedule {
  from: EpochDay;
}

/** `archive` and `plan` are the stretches in which the habit was put away or read-only. */
export const BREAK_KINDS = ['skip', 'pause', 'archive', 'plan'] as const;
export type BreakKind = (typeof BREAK_KINDS)[number];

export interface Break {
  kind: BreakKind;
  from: EpochDay;
  /** Infinity while it lasts. */
  to: EpochDay;
}

/** A term that has been replaced. It held on the days before `before`. */
export interface Former<Value> {
  before: EpochDay;
  value: Value;
}

/** What a day's ticks stand for. Only days that agree in both add up. */
export interface Meaning {
  unit: string | null;
  isLimit: boolean;
}

/** All that the rules need to know about one habit. */
export interface History {
  /** The day it was made, or its first tick if that is earlier. */
  start: EpochDay;
  /** Oldest first. The first also covers the days before it. */
  schedules: [DatedSchedule, ...DatedSchedule[]];
  breaks: Break[];
  /** Each day's total, beginning with `totalsFrom`. */
  totals: number[];
  totalsFrom: EpochDay;
  unit: string | null;
  /** Oldest first, as are the week starts. */
  formerUnits: Former<string | null>[];
  /** What a day held before its meaning was changed. */
  formerAmounts: (Meaning & { day: EpochDay; quantity: number })[];
  weekStart: WeekStart;
  formerWeekStarts: Former<WeekStart>[];
  /** Set for a habit that is or has been a limit. Such a period is met only once it has closed. */
  limit?: { today: EpochDay; isCurrent: boolean; former: Former<boolean>[] };
}

function termOn<Value>(former: Former<Value>[], current: Value, day: EpochDay): Value {
  const found = former.find(({ before }) => day < before);
  return found ? found.value : current;
}

export function unitOn({ formerUnits, unit }: History, day: EpochDay): string | null {
  return termOn(formerUnits, unit, day);
}

export function isLimitOn({ limit }: Pick<History, 'limit'>, day: EpochDay): boolean {
  return limit !== undefined && termOn(limit.former, limit.isCurrent, day);
}

export function meaningOn(history: History, day: EpochDay): Meaning {
  return { unit: unitOn(history, day), isLimit: isLimitOn(history, day) };
}

export function hasMeaning(history: History, day: EpochDay, { unit, isLimit }: Meaning): boolean {
  return unitOn(history, day) === unit && isLimitOn(history, day) === isLimit;
}

export type WeekStarts = Pick<History, 'weekStart' | 'formerWeekStarts'>;

export function weekStartOn({ formerWeekStarts, weekStart }: WeekStarts, day: EpochDay): WeekStart {
  return termOn(formerWeekStarts, weekStart, day);
}

export function totalOn({ totals, totalsFrom }: History, day: EpochDay): number {
  return totals[day - totalsFrom] ?? 0;
}

export function scheduleOn({ schedules }: History, day: EpochDay): DatedSchedule {
  let found = schedules[0];
  for (const schedule of schedules) {
    if (schedule.from <= day) {
      found = schedule;
    }
  }
  return found;
}

/** Of those that reach into these days, the one that lasts longest. */
export function breakWithin({ breaks }: History, from: EpochDay, to: EpochDay): Break | undefined {
  let found: Break | undefined;
  for (const one of breaks) {
    if (one.from <= to && one.to >= from && (!found || one.to > found.to)) {
      found = one;
    }
  }
  return found;
}

/** The sum of these days' totals, without the days whose ticks meant something else. */
export function totalWithin(
  history: History,
  from: EpochDay,
  to: EpochDay,
  meaning: Meaning,
): number {
  let sum = 0;
  for (let day = from; day <= to; day += 1) {
    sum += hasMeaning(history, day, meaning) ? totalOn(history, day) : 0;
  }
  return Number.isInteger(sum) ? sum : roundQuantity(sum);
}

/** All that was ever ticked or, for a limit, had. In each unit, the present one last. */
export function lifetimeTotals(history: History): { total: number; unit: string | null }[] {
  const { totals, totalsFrom, formerUnits, unit: present } = history;
  const isLimit = history.limit?.isCurrent ?? false;
  const formerAmounts = history.formerAmounts.filter((amount) => amount.isLimit === isLimit);
  const units = [
    ...formerUnits.map(({ value }) => value),
    ...formerAmounts.map(({ unit }) => unit),
  ];
  const former = new Set(units.filter((unit) => unit !== present));
  const all = [...former, present].map((unit) => ({
    total: formerAmounts.reduce(
      (sum, amount) => roundQuantity(sum + (amount.unit === unit ? amount.quantity : 0)),
      totalWithin(history, totalsFrom, totalsFrom + totals.length, { unit, isLimit }),
    ),
    unit,
  }));
  const used = all.filter(({ total }) => total > 0);
  return used.length > 0 ? used : all.slice(-1);
}

/** The history as it would be with `quantity` more on that day. */
export function withTick(history: History, day: EpochDay, quantity: number): History {
  const totalsFrom = Math.min(history.totalsFrom, day);
  const totals = [...Array<number>(history.totalsFrom - totalsFrom).fill(0), ...history.totals];
  totals[day - totalsFrom] = roundQuantity(totalOn(history, day) + quantity);
  return { ...history, start: Math.min(history.start, day), totals, totalsFrom };
}
