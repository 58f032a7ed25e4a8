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
  weekStart: WeekStart;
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

export function breakWithin({ breaks }: History, from: EpochDay, to: EpochDay): Break | undefined {
  return breaks.find((candidate) => candidate.from <= to && candidate.to >= from);
}

/** The history as it would be with `quantity` more on that day. */
export function withTick(history: History, day: EpochDay, quantity: number): History {
  const totalsFrom = Math.min(history.totalsFrom, day);
  const totals = [...Array<number>(history.totalsFrom - totalsFrom).fill(0), ...history.totals];
  totals[day - totalsFrom] = roundQuantity(totalOn(history, day) + quantity);
  return { ...history, start: Math.min(history.start, day), totals, totalsFrom };
}
