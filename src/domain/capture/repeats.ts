import type { Weekday } from '../calendar/days';
import { LAST_OF_MONTH, MAX_REPEAT_INTERVAL, MONTHLY, NTHS, type Repeat } from '../calendar/repeat';
import { readNumberPart } from './dates/parts';
import type { Line } from './line';
import { readNumber } from './numbers';
import type { Found } from './phrases';
import type { RepeatName } from './words/roles';

type DaysOfMonth = Pick<Repeat, 'monthDays' | 'nthWeekday' | 'weekend'>;

const LAST = -1;
/** "On the", "los días". */
const MAX_LEAD_WORDS = 3;

const NAMED_REPEATS: Record<RepeatName, Repeat> = {
  day: { unit: 'day', interval: 1 },
  weekdays: { unit: 'week', interval: 1, weekdays: [1, 2, 3, 4, 5] },
  weekends: { unit: 'week', interval: 1, weekdays: [6, 7] },
  week: { unit: 'week', interval: 1 },
  fortnight: { unit: 'week', interval: 2 },
  halfMonth: { ...MONTHLY, monthDays: [15, LAST_OF_MONTH] },
  month: MONTHLY,
  twoMonths: { unit: 'month', interval: 2 },
  quarter: { unit: 'month', interval: 3 },
  halfYear: { unit: 'month', interval: 6 },
  year: { unit: 'year', interval: 1 },
};

export function repeatNamed(name: string, count = 1): Repeat {
  const repeat = NAMED_REPEATS[name as RepeatName];
  return { ...repeat, interval: repeat.interval * count };
}

function skipLeads(line: Line, index: number): number {
  let start = index;
  for (let leads = 0; leads < MAX_LEAD_WORDS; leads++) {
    start = line.skip('repeatLead', start);
  }
  return start;
}

/** Items with commas or "and" between them. */
function readList<Item>(
  line: Line,
  index: number,
  readItem: (start: number) => Found<Item> | null,
): Found<Item[]> | null {
  const items: Item[] = [];
  let end = index;
  for (let item = readItem(index); item;) {
    items.push(item.value);
    end = item.end;
    const joined = line.skip('numberAnd', line.word(end) === ',' ? end + 1 : end);
    item = readItem(joined > end ? skipLeads(line, joined) : end);
  }
  return items.length > 0 ? { value: items, end } : null;
}

function readWeekday(line: Line, index: number): Found<Weekday> | null {
  return (line.findNumber('weekday', index) ??
    line.findNumber('shortWeekday', index)) as Found<Weekday> | null;
}

function readWeekdays(line: Line, index: number): Found<Weekday[]> | null {
  return readList(line, index, (start) => readWeekday(line, start));
}

/** "15th", "el 15", "second", or "last" as `LAST`. */
function readPlace(line: Line, index: number): Found<number> | null {
  const last = line.find('lastOne', index);
  if (last) {
    return { value: LAST, end: last.end };
  }
  const part = readNumberPart(line, index);
  // A plain figure is a day only in "los días 1 y 15" and "cada 15", and never in "monthly 15".
  const isDay =
    part?.ordinal ||
    (line.language === 'es' &&
      (line.find('repeatLead', index - 1) ??
        line.find('every', index - 1) ??
        line.find('numberAnd', index - 1)));
  const isCount =
    part &&
    (line.find('measure', part.end) ??
      line.find('minutes', part.end) ??
      line.find('each', index - 1));
  const value = Number(part?.value);
  const fits = value >= 1 && value <= LAST_OF_MONTH && (!isCount || part.ordinal);
  return part && isDay && fits ? { value, end: part.end } : null;
}

/** "15th and last day", "second Tuesday", "último día hábil". */
function readDaysOfMonth(line: Line, index: number): Found<DaysOfMonth> | null {
  const first = readPlace(line, index);
  if (!first) {
    return null;
  }
  const working = line.find('workingDay', first.end);
  if (working) {
    const value: DaysOfMonth =
      first.value === LAST
        ? { monthDays: [LAST_OF_MONTH], weekend: 'before' }
        : { monthDays: [1], weekend: 'after' };
    return first.value <= 1 ? { value, end: working.end } : null;
  }
  const weekday = readWeekday(line, first.end);
  const nth = NTHS.find((each) => each === first.value);
  if (weekday && nth) {
    return { value: { nthWeekday: { nth, weekday: weekday.value } }, end: weekday.end };
  }
  const places = readList(line, index, (start) => {
    const place = readPlace(line, start);
    const noun = place && line.find('period', place.end);
    return place && (noun?.value === 'day' ? { ...place, end: noun.end } : place);
  });
  const monthDays = places?.value.map((place) => (place === LAST ? LAST_OF_MONTH : place));
  return places && { value: { monthDays }, end: places.end };
}

/** The 2 of "every other", "every second" and "cada dos". */
function readInterval(line: Line, index: number): Found<number> | null {
  const part = readNumberPart(line, index);
  const isNth = part?.ordinal && line.find('period', part.end);
  const count = line.findNumber('alternate', index) ??
    (isNth ? { value: Number(part.value), end: part.end } : readNumber(line, index)) ?? {
      value: 1,
      end: index,
    };
  const fits =
    Number.isInteger(count.value) && count.value >= 1 && count.value * 2 <= MAX_REPEAT_INTERVAL;
  return fits ? count : null;
}

/** "Weekly", "every 3 months", "cada dos semanas". */
function readPeriod(line: Line, index: number): Found<Repeat> | null {
  const named = line.find('repeats', index);
  if (named) {
    // "Weekly report" is a title, so a lone adjective repeats only at the end of its phrase.
    const isNounNext = /^[a-z]/.test(line.word(named.end)) && !line.senses[named.end]?.[0];
    return isNounNext && named.end === index + 1
      ? null
      : { value: repeatNamed(named.value), end: named.end };
  }
  const every = line.find('every', index);
  const count = every && readInterval(line, every.end);
  const period = count && line.find('period', count.end);
  const isDayOfMonth = period?.value === 'day' && line.find('ofTheMonth', period.end);
  return period && !isDayOfMonth
    ? { value: repeatNamed(period.value, count.value), end: period.end }
    : null;
}

type RepeatRule = (line: Line, index: number) => Found<Repeat> | null;

/** "Every 2 weeks on Monday", "monthly on the 31st", or the period alone. */
const periodThenDays: RepeatRule = (line, index) => {
  const period = readPeriod(line, index);
  if (!period) {
    return null;
  }
  const { value: repeat } = period;
  const start = skipLeads(line, period.end);
  const weekdays = repeat.unit === 'week' ? readWeekdays(line, start) : null;
  const days = repeat.unit === 'month' ? readDaysOfMonth(line, start) : null;
  // In "monthly on the 3rd of March" that date is the start.
  if (days && !line.find('month', line.skip('dateGlue', days.end))) {
    return { value: { ...repeat, ...days.value }, end: line.skip('ofTheMonth', days.end) };
  }
  return weekdays ? { value: { ...repeat, weekdays: weekdays.value }, end: weekdays.end } : period;
};

/** "On the last Friday of every month", "los días 15 y último de cada mes". */
const daysThenPeriod: RepeatRule = (line, index) => {
  const days = readDaysOfMonth(line, skipLeads(line, index));
  if (!days) {
    return null;
  }
  // "The last working day of the month" is a rule, where "the last day of the month" is a date.
  const isRule = days.value.nthWeekday ?? days.value.weekend;
  const month = isRule && line.find('ofTheMonth', days.end);
  const period = readPeriod(line, days.end) ?? (month && { value: MONTHLY, end: month.end });
  return period && period.value.unit === 'month'
    ? { value: { ...period.value, ...days.value }, end: period.end }
    : null;
};

/** "Lunes y jueves de cada semana". */
const weekdaysThenPeriod: RepeatRule = (line, index) => {
  const weekdays = readWeekdays(line, skipLeads(line, index));
  const period = weekdays && readPeriod(line, weekdays.end);
  return period?.value.unit === 'week'
    ? { value: { ...period.value, weekdays: weekdays?.value }, end: period.end }
    : null;
};

/** "Every 14 March". The date is left to be read as the start. */
const everyDate: RepeatRule = (line, index) => {
  const every = line.find('every', index);
  const day = every && readNumberPart(line, every.end);
  const isDate = every && line.find('month', day ? line.skip('dateGlue', day.end) : every.end);
  const hasDay = day ?? (isDate && readNumberPart(line, isDate.end));
  return isDate && hasDay ? { value: repeatNamed('year'), end: every.end } : null;
};

/** "Every 1st", "every last day of the month", "cada 15 del mes". */
const everyDayOfMonth: RepeatRule = (line, index) => {
  const every = line.find('every', index);
  const days = every && readDaysOfMonth(line, skipLeads(line, every.end));
  return days && { value: { ...MONTHLY, ...days.value }, end: line.skip('ofTheMonth', days.end) };
};

/** "Every Monday and Thursday", "every other Friday". */
const everyWeekday: RepeatRule = (line, index) => {
  const every = line.find('every', index);
  const count = every && readInterval(line, every.end);
  const weekdays = count && readWeekdays(line, count.end);
  return (
    weekdays && {
      value: { ...repeatNamed('week', count.value), weekdays: weekdays.value },
      end: weekdays.end,
    }
  );
};

/** "Mondays and Thursdays", "los martes y jueves". */
const pluralWeekday: RepeatRule = (line, index) => {
  const start = index + Number(/^(los|on)$/.test(line.word(index)));
  const isPlural =
    line.word(index) === 'los'
      ? line.word(start).endsWith('s')
      : /days$/i.test(line.slice(start, start + 1));
  const weekdays = isPlural ? readWeekdays(line, start) : null;
  return (
    weekdays && { value: { ...repeatNamed('week'), weekdays: weekdays.value }, end: weekdays.end }
  );
};

/** "Día por medio", "semana de por medio", "un día sí y otro no". */
const alternating: RepeatRule = (line, index) => {
  const period = line.find('period', line.skip('one', index));
  const tail = period && line.find('everyOther', period.end);
  return tail && { value: repeatNamed(period.value, 2), end: tail.end };
};

const REPEAT_RULES = [
  periodThenDays,
  daysThenPeriod,
  weekdaysThenPeriod,
  everyDayOfMonth,
  everyWeekday,
  pluralWeekday,
];

/** By the rule that takes in most words. A yearly date is not weighed, as it leaves its own to the date. */
export function readRepeat(line: Line, index: number): Found<Repeat> | null {
  if (!line.mentions('every') && !line.mentions('repeats') && !line.mentions('ofTheMonth')) {
    return pluralWeekday(line, index) ?? alternating(line, index);
  }
  return (
    everyDate(line, index) ??
    REPEAT_RULES.map((rule) => rule(line, index)).reduce((best, next) =>
      (next?.end ?? 0) > (best?.end ?? 0) ? next : best,
    )
  );
}
