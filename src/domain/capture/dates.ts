import { match, P } from 'ts-pattern';

import {
  addDays,
  addMonths,
  type Day,
  dayParts,
  isDay,
  monthOf,
  weekdayOf,
  weekOf,
} from '../calendar/days';
import { type DatePart, readDateParts } from './date-parts';
import type { Line } from './line';
import { type Found, Phrases, phrasesOf } from './phrases';
import { NAMED_DAYS } from './words/named-days';

/** "Friday" is one day for something done and another for something to do. */
export interface When {
  past: Day;
  future: Day;
}

const SHAPES =
  /^(D|W?(S|P)?(NMN?|MNN?|NSP|NPS|NN|N)|S{0,2}WS?|W(SP|PS)|(SP|PS)W?|NWA|WAS|NPAW|EM|NP(AD?|F?D|F|F?W)|BNP|INPF?|S?KS?|ES?PS?)$/;
/** "Two Fridays ago". A larger number before a weekday is an amount. */
const MAX_WEEKDAYS_AGO = 4;
const MONTH_FIRST_REGIONS = ['US', 'PH', 'CA'];

const HOLIDAYS = new Phrases<number[]>();
for (const [date, list] of Object.entries(NAMED_DAYS)) {
  phrasesOf(list).forEach((words) => HOLIDAYS.add(words, date.split('-').map(Number)));
}

function exactly(day: Day | null): When | null {
  return day && isDay(day) ? { past: day, future: day } : null;
}

function dayOf(year: number, month: number, dayOfMonth: number): Day {
  return `${year}-${String(month).padStart(2, '0')}-${String(dayOfMonth).padStart(2, '0')}` as Day;
}

/** The nearest real days on either side of today. Eight steps always reach a 29 February. */
function nearest(today: Day, candidate: (step: number) => Day): When | null {
  const search = (direction: number): Day | undefined => {
    for (let step = 0; step <= 8; step++) {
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

function onDate(today: Day, month: number, dayOfMonth: number, year?: number): When | null {
  return year === undefined
    ? nearest(today, (step) => dayOf(dayParts(today).year + step, month, dayOfMonth))
    : exactly(dayOf(year, month, dayOfMonth));
}

function inMonth(today: Day, months: number, dayOfMonth: number): Day {
  const { year, month } = dayParts(addMonths(today, months));
  return dayOf(year, month, dayOfMonth);
}

function onWeekday(today: Day, weekday: number, shift: number | null): When {
  const ahead = (weekday - weekdayOf(today) + 7) % 7;
  if (ahead === 0 && shift === 0) {
    return { past: today, future: today };
  }
  const past = addDays(today, ahead - 7);
  const future = addDays(today, ahead || 7);
  return { past: shift === 1 ? future : past, future: shift === -1 ? past : future };
}

function move(today: Day, count: number, period: string): Day | null {
  const days = { day: 1, week: 7, fortnight: 14 }[period];
  if (Math.abs(count) > 1000) {
    return null;
  }
  return days
    ? addDays(today, count * days)
    : addMonths(today, count * (period === 'year' ? 12 : 1));
}

function inPeriod(line: Line, period: string, shift: number, start: number): When | null {
  const { today } = line.setting;
  const day = period === 'day' ? null : move(today, shift, period);
  if (!day) {
    return null;
  }
  const range = period === 'month' ? monthOf(day) : weekOf(day, 'monday');
  // "The rent for last month" was paid today.
  const isSubject = period !== 'week' && /^(for|de|del)$/.test(line.word(start - 1));
  return { past: isSubject ? today : day, future: shift === 0 ? range.to : range.from };
}

/** A day of the month with no month. Alone, it must not be the "5th" of "5th Avenue". */
function onDayOfMonth(line: Line, parts: DatePart[], day: DatePart): When | null {
  const { today } = line.setting;
  const when = nearest(today, (step) => inMonth(today, step, Number(day.value)));
  const weekday = parts.find(({ letter }) => letter === 'W');
  const agrees = [when?.past, when?.future].find(
    (candidate) => candidate && weekdayOf(candidate) === Number(weekday?.value),
  );
  if (weekday) {
    return day.ordinal || line.language === 'es' ? exactly(agrees ?? null) : null;
  }
  const isNamed = parts[0]?.value === 'day' && line.language === 'es';
  const next = line.word(day.end);
  const isNoun = /^[a-z]/.test(next) && line.senses[day.end]?.length === 0;
  const isSpelled = /^[a-z]/.test(line.word(day.end - 1)) && !/^\d/.test(line.word(day.start));
  const isLed = line.find('dateLead', day.start - 1) !== null;
  const isAdjective = (isNoun && line.language === 'en') || (isSpelled && (!isLed || isNoun));
  const isPlain = parts.length === 1 && day.ordinal && !isAdjective;
  return (isNamed || isPlain) && !line.find('measure', day.end) ? when : null;
}

function resolve(line: Line, parts: DatePart[], shape: string): When | null {
  const { today } = line.setting;
  const all = (letter: string): DatePart[] => parts.filter((part) => part.letter === letter);
  const valueOf = (letter: string): number => Number(all(letter)[0]?.value ?? 0);
  const [first, second] = all('N');
  const count = valueOf('N');
  const period = all('P').at(-1)?.value ?? '';
  const shift = all('S').length > 0 ? Number(all('S').at(-1)?.value) : null;
  const year = second && Number(second.value);
  const isYear = year === undefined || Math.abs(year - dayParts(today).year) <= 25;
  const isDayNumber = first?.ordinal || parts[0]?.value === 'day';
  const monday = (): Day => addDays(weekOf(today, 'monday').from, 7 * (shift ?? 0));
  return match(shape)
    .with('D', () => exactly(addDays(today, valueOf('D'))))
    .with('EM', () =>
      nearest(today, (step) => monthOf(dayOf(dayParts(today).year + step, valueOf('M'), 1)).to),
    )
    .with('NWA', () =>
      count > MAX_WEEKDAYS_AGO
        ? null
        : exactly(move(onWeekday(today, valueOf('W'), -1).past, 1 - count, 'week')),
    )
    .with('NPAW', () => exactly(move(onWeekday(today, valueOf('W'), 0).past, -count, period)))
    .with('WAS', () =>
      shift === -1 ? exactly(addDays(onWeekday(today, valueOf('W'), -1).past, -7)) : null,
    )
    .with('NPD', () =>
      period === 'week' && line.language === 'en' && valueOf('D') > 0
        ? exactly(move(addDays(today, valueOf('D')), count, period))
        : null,
    )
    .with(P.string.includes('M'), () => {
      // In "20 March 3" the 20 is an amount.
      const next = Number.parseInt(line.word(parts.at(-1)?.end ?? 0), 10);
      const isAmount = shape === 'NM' && !first?.ordinal && line.language === 'en' && next <= 31;
      return isYear && !isAmount ? onDate(today, valueOf('M'), count, year) : null;
    })
    .with(P.string.regex(/N(SP|PS)$/), () =>
      period === 'month' && isDayNumber ? exactly(inMonth(today, shift ?? 0, count)) : null,
    )
    .with(P.string.endsWith('NN'), () =>
      line.word(first?.end ?? 0) === 'del' ? onDate(today, year ?? 0, count) : null,
    )
    .with(P.string.endsWith('N'), () => (first ? onDayOfMonth(line, parts, first) : null))
    .with('NPA', 'NPAD', 'BNP', () => exactly(move(addDays(today, valueOf('D')), -count, period)))
    .with('NPW', () =>
      period === 'week' && line.word(parts[1]?.end ?? 0) === 'on'
        ? exactly(move(onWeekday(today, valueOf('W'), 0).future, count, period))
        : null,
    )
    .with('NPFW', () => exactly(move(onWeekday(today, valueOf('W'), 0).future, count, period)))
    .with(P.string.includes('NP'), () => exactly(move(addDays(today, valueOf('D')), count, period)))
    .with(P.string.includes('K'), () => onWeekday(today, 6, shift ?? 0))
    .with(P.string.startsWith('E'), () => {
      const end = inPeriod(line, period, 0, 0)?.future ?? null;
      const day = end && period === 'month' ? monthOf(addMonths(today, shift ?? 0)).to : end;
      return period === 'year' ? null : exactly(period === 'week' ? addDays(monday(), 4) : day);
    })
    .with(P.string.regex(/W.*P|P.*W/), () =>
      period === 'week' ? exactly(addDays(monday(), valueOf('W') - 1)) : null,
    )
    .with(P.string.includes('W'), () => onWeekday(today, valueOf('W'), shift))
    .otherwise(() => inPeriod(line, period, shift ?? 0, parts[0]?.start ?? 0));
}

function readDigitDate(line: Line, index: number): When | null {
  const [first = 0, second = 0, third] = line.word(index).split(/[/.-]/).map(Number);
  const { today, region } = line.setting;
  if (first > 31) {
    return third === undefined ? null : onDate(today, second, third, first);
  }
  const year = third !== undefined && third < 100 ? third + 2000 : third;
  const dayFirst = onDate(today, second, first, year);
  const monthFirst = onDate(today, first, second, year);
  const prefersMonth = MONTH_FIRST_REGIONS.includes(region ?? '');
  return prefersMonth ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
}

/** "On Christmas Eve" is a day, but "on Christmas presents" is not. */
function readNamedDay(line: Line, index: number): Found<When> | null {
  const [found] = HOLIDAYS.at(line.words, index);
  // "On Christmas" gives way to the "Christmas Eve" that starts within it.
  if (!found || (HOLIDAYS.at(line.words, index + 1)[0]?.end ?? 0) > found.end) {
    return null;
  }
  const [month = 0, dayOfMonth = 0, weekday] = found.value;
  const { today } = line.setting;
  const inYear = (step: number): Day => {
    const day = dayOf(dayParts(today).year + step, month, dayOfMonth);
    return weekday && isDay(day) ? onWeekday(day, weekday, 0).future : day;
  };
  const isNounNext = /^[a-z]/.test(line.word(found.end)) && !line.senses[found.end]?.[0];
  const isAdjective = isNounNext && line.language === 'en' && index > 0;
  const when = isAdjective ? null : nearest(today, inYear);
  return when && { value: when, end: found.end };
}

/** The longest date that starts exactly at `index`. */
export function readDate(line: Line, index: number): Found<When> | null {
  if (/^\d+([/-]|\.\d\d?\.\d{4})/.test(line.word(index))) {
    const isFraction = line.find('measure', index + 1) ?? line.find('minutes', index + 1);
    const when = isFraction ? null : readDigitDate(line, index);
    return when && { value: when, end: index + 1 };
  }
  // "La mañana" is the morning, and in "llamar a Domingo" or "a Julio" the word is a name.
  const isName =
    line.language === 'es' &&
    line.word(index - 1) === 'a' &&
    /^[A-Z]/.test(line.slice(index, index + 1));
  if (isName || (line.word(index) === 'manana' && line.word(index - 1) === 'la')) {
    return null;
  }
  const named = readNamedDay(line, index);
  if (named) {
    return named;
  }
  for (let parts = readDateParts(line, index); parts.length > 0; parts = parts.slice(0, -1)) {
    const shape = parts.map(({ letter }) => letter).join('');
    const isBareNumber = shape === 'N' && !parts[0]?.ordinal;
    const when = !isBareNumber && SHAPES.test(shape) ? resolve(line, parts, shape) : null;
    if (when) {
      return { value: when, end: parts.at(-1)?.end ?? index };
    }
  }
  return null;
}
