import { addDays, addMonths, type Day, dayParts, type DayRange } from '../calendar/days';

/** The money month that holds `day`, or the one `offset` months from it. It starts on `startDay`. */
export function moneyMonthOf(day: Day, startDay: number, offset = 0): DayRange {
  const back = addMonths(day, 0, startDay) <= day ? 0 : -1;
  return {
    from: addMonths(day, back + offset, startDay),
    to: addDays(addMonths(day, back + offset + 1, startDay), -1),
  };
}

/** A day in the calendar month that a money month is named after: the one that holds most of it. */
export function namingDayOf({ from, to }: DayRange): Day {
  // By the start day alone, so that February's length never gives two months one name.
  return dayParts(from).dayOfMonth <= 16 ? from : to;
}
