import { addMonths, type Day } from '../../calendar/days';
import { compareText } from '../../text';
import type { Money } from '../amount';
import { type MonthKey, monthKeyOf, type Terms } from './terms';

export interface Allowance extends Money {
  rollover: boolean;
}

/** What the user said on a day. Which month that is follows from the payday, whenever it is set. */
export interface Limit extends Allowance {
  fromDay: Day;
  /** The month after it goes back to the usual limit. */
  onlyThisMonth: boolean;
}

export function isSameAllowance(first: Allowance, second: Allowance): boolean {
  return (
    first.amount === second.amount &&
    first.currency === second.currency &&
    first.rollover === second.rollover
  );
}

/** Which of the two differs, if just one does. The currency goes with the amount. */
export function soleChange(before: Allowance, after: Allowance): 'amount' | 'rollover' | null {
  const keepsAmount = before.amount === after.amount && before.currency === after.currency;
  if (keepsAmount === (before.rollover === after.rollover)) {
    return null;
  }
  return keepsAmount ? 'rollover' : 'amount';
}

/** Oldest first. On one day, a limit for that month alone overrides the usual one. */
export function compareLimits(first: Limit, second: Limit): number {
  return (
    compareText(first.fromDay, second.fromDay) ||
    Number(first.onlyThisMonth) - Number(second.onlyThisMonth)
  );
}

/** A budget's terms in each month in which they change. `limits` are oldest first. */
export function historyOf(limits: Limit[], startDay: number): Terms[] {
  const byMonth = new Map<MonthKey, Terms>();
  let usual: Limit | undefined;
  for (const limit of limits) {
    const month = monthKeyOf(limit.fromDay, startDay);
    const nextMonth = addMonths(month, 1);
    byMonth.set(month, termsFrom(month, limit));
    if (!limit.onlyThisMonth) {
      usual = limit;
      byMonth.delete(nextMonth);
    } else if (usual) {
      byMonth.set(nextMonth, termsFrom(nextMonth, usual));
    }
  }
  return [...byMonth.values()];
}

function termsFrom(fromMonth: MonthKey, { amount, currency, rollover }: Allowance): Terms {
  return { fromMonth, amount, currency, rollover };
}
