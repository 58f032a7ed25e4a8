import { type Day, monthsBetween } from '../../calendar/days';
import type { Repeat } from '../../calendar/repeat';
import { type Minor, sumOf, ZERO } from '../amount';
import { allocate } from '../rates/convert';
import { DAYS_IN } from '../repeats/periods';

export interface Saving {
  /** The parts up to this month's. */
  saved: Minor;
  /** This month's part. There is none in the month of the bill itself. */
  monthly: Minor;
}

export function isRarerThanMonthly({ unit, interval }: Repeat): boolean {
  return DAYS_IN[unit] * interval > DAYS_IN.month;
}

/** A bill is saved for in equal parts, from the month of `since` through the one before it is due. */
export function savingFor(amount: Minor, since: Day, dueDay: Day, today: Day): Saving {
  const months = Math.max(0, monthsBetween(since, dueDay));
  const parts = allocate(
    amount,
    Array.from({ length: months }, () => 1),
  );
  const passed = Math.max(0, monthsBetween(since, today));
  return { saved: sumOf(parts.slice(0, passed + 1)), monthly: parts[passed] ?? ZERO };
}
