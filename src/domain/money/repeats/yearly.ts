import type { Repeat } from '../../calendar/repeat';
import { type Minor, minor } from '../amount';

const A_YEAR: Record<Repeat['unit'], number> = { day: 365, week: 52, month: 12, year: 1 };

export function yearlyCost(amount: Minor, { unit, interval, weekdays, monthDays }: Repeat): Minor {
  const each =
    (unit === 'week' && weekdays?.length) || (unit === 'month' && monthDays?.length) || 1;
  return minor(Math.round((amount * A_YEAR[unit] * each) / interval));
}
