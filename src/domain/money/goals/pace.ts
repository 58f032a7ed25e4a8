import { addMonths, type Day, monthsBetween } from '../../calendar/days';
import { type Minor, minor } from '../amount';

export type Pace =
  | { state: 'reached' }
  | { state: 'open' | 'late'; left: Minor }
  | { state: 'due'; left: Minor; monthly: Minor };

/** A month that has begun counts whole, and the deadline's own day leaves one. */
function monthsUntil(today: Day, deadline: Day): number {
  const months = monthsBetween(today, deadline);
  return Math.max(1, addMonths(today, months) < deadline ? months + 1 : months);
}

/** What is left to save, and the monthly amount that gets there by the deadline, rounded up. */
export function paceOf(
  { target, saved, deadline }: { target: Minor; saved: Minor; deadline: Day | null },
  today: Day,
): Pace {
  const left = minor(target - saved);
  if (left <= 0) {
    return { state: 'reached' };
  }
  if (deadline === null || deadline < today) {
    return { state: deadline === null ? 'open' : 'late', left };
  }
  return { state: 'due', left, monthly: minor(Math.ceil(left / monthsUntil(today, deadline))) };
}

/** Rounded down to a whole percent, so that 100% always means reached. */
export function shareSaved({ target, saved }: { target: Minor; saved: Minor }): number {
  return Math.floor((Math.max(0, saved) * 100) / target) / 100;
}
