import { addDays, addMonths, type Day, dayParts, isDay, weekdayOf } from '../../calendar/days';

/** "Friday" is one day for something done and another for something to do. */
export interface When {
  past: Day;
  future: Day;
}

/** Eight steps always reach a 29 February. */
const MAX_STEPS = 8;
const MAX_PERIODS = 1000;

export function exactly(day: Day | null | undefined): When | null {
  return day && isDay(day) ? { past: day, future: day } : null;
}

/** Unlike `makeDay`, this leaves a 31 February as it is, for `isDay` to refuse. */
export function dayOf(year: number, month: number, dayOfMonth: number): Day {
  return `${year}-${String(month).padStart(2, '0')}-${String(dayOfMonth).padStart(2, '0')}` as Day;
}

/** The nearest real days on either side of today, among those a number of steps away. */
export function nearest(today: Day, candidate: (step: number) => Day): When | null {
  const search = (direction: number): Day | undefined => {
    for (let step = 0; step <= MAX_STEPS; step++) {
      const day = candidate(step * direction);
      if (isDay(day) && (direction < 0 ? day <= today : day >= today)) {
        return day;
      }
    }
    return undefined;
  };
  const past = search(-1);
  const future = past && search(1);
  return past && future ? { past, future } : null;
}

export function everyYear(today: Day, inYear: (year: number) => Day): When | null {
  return nearest(today, (step) => inYear(dayParts(today).year + step));
}

export function onDate(today: Day, month: number, dayOfMonth: number, year?: number): When | null {
  return year === undefined
    ? everyYear(today, (each) => dayOf(each, month, dayOfMonth))
    : exactly(dayOf(year, month, dayOfMonth));
}

export function inMonth(today: Day, monthsAhead: number, dayOfMonth: number): Day {
  const { year, month } = dayParts(addMonths(today, monthsAhead));
  return dayOf(year, month, dayOfMonth);
}

/** `shift` is -1 for "last", 0 for "this", 1 for "next", and null for the bare weekday. */
export function onWeekday(today: Day, weekday: number, shift: number | null): When {
  const ahead = (weekday - weekdayOf(today) + 7) % 7;
  if (ahead === 0 && shift === 0) {
    return { past: today, future: today };
  }
  const past = addDays(today, ahead - 7);
  const future = addDays(today, ahead || 7);
  return { past: shift === 1 ? future : past, future: shift === -1 ? past : future };
}

/** Null for a count beyond any calendar. */
export function move(from: Day, count: number, period: string): Day | null {
  const days = { day: 1, week: 7, fortnight: 14 }[period];
  if (Math.abs(count) > MAX_PERIODS) {
    return null;
  }
  return days ? addDays(from, count * days) : addMonths(from, count * (period === 'year' ? 12 : 1));
}
