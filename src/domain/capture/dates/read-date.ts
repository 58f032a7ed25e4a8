import { writesMonthFirst } from '../../calendar/date-order';
import { isDay } from '../../calendar/days';
import type { Line } from '../line';
import { type Found, Phrases, phrasesOf } from '../phrases';
import { NAMED_DAYS } from '../words/named-days';
import { readDateParts } from './parts';
import { DATE_RULES, type DateRule } from './rules';
import { saidDate } from './said-date';
import { dayOf, everyYear, onDate, onWeekday, type When } from './when';

const MAX_LEAD_WORDS = 3;

const RULES = new Phrases<DateRule>();
for (const rule of DATE_RULES) {
  phrasesOf(rule.pattern).forEach((kinds) => RULES.add(kinds, rule));
}

const HOLIDAYS = new Phrases<number[]>();
for (const [date, list] of Object.entries(NAMED_DAYS)) {
  phrasesOf(list).forEach((words) => HOLIDAYS.add(words, date.split('-').map(Number)));
}

/** 3/1, 2027-01-03 and 3.1.2027. */
function isInDigits(word: string): boolean {
  return /^\d+([/-]|\.\d\d?\.\d{4})/.test(word);
}

function whenOfDigits(line: Line, index: number): When | null {
  const [first = 0, second = 0, third] = line.word(index).split(/[/.-]/).map(Number);
  const { today, region } = line.setting;
  if (first > 31) {
    return third === undefined ? null : onDate(today, second, third, first);
  }
  const year = third !== undefined && third < 100 ? third + 2000 : third;
  const dayFirst = onDate(today, second, first, year);
  const monthFirst = onDate(today, first, second, year);
  return writesMonthFirst(region) ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
}

function readDigits(line: Line, index: number): Found<When> | null {
  const isFraction = line.find('measure', index + 1) ?? line.find('minutes', index + 1);
  // People pay "on" a day, and "at" a shop called 7/11.
  const isPlace = /^(at|@|en)$/.test(line.word(index - (line.word(index - 1) === 'el' ? 2 : 1)));
  const when = isFraction || isPlace ? null : whenOfDigits(line, index);
  return when && { value: when, end: index + 1 };
}

/** "On Christmas Eve" is a day, but "on Christmas presents" is not. */
function readHoliday(line: Line, index: number): Found<When> | null {
  const [found] = HOLIDAYS.at(line.words, index);
  // "On Christmas" gives way to the "Christmas Eve" that starts within it.
  if (!found || (HOLIDAYS.at(line.words, index + 1)[0]?.end ?? 0) > found.end) {
    return null;
  }
  const isNounNext = /^[a-z]/.test(line.word(found.end)) && !line.senses[found.end]?.[0];
  if (isNounNext && line.language === 'en' && index > 0) {
    return null;
  }
  const [month = 0, dayOfMonth = 0, weekday] = found.value;
  const when = everyYear(line.setting.today, (year) => {
    const day = dayOf(year, month, dayOfMonth);
    return weekday && isDay(day) ? onWeekday(day, weekday, 0).future : day;
  });
  return when && { value: when, end: found.end };
}

function readByRule(line: Line, index: number): Found<When> | null {
  const parts = readDateParts(line, index);
  const kinds = parts.map(({ kind }) => kind);
  for (const { value: rule, end: length } of RULES.at(kinds, 0)) {
    const said = saidDate(line, parts.slice(0, length));
    const when = rule.read(said);
    if (when) {
      return { value: when, end: said.end };
    }
  }
  return null;
}

/** "La mañana" is the morning, "la 5 de mayo" a street, and in "llamar a Domingo" or "a Julio" the word is a name. */
function isLookalike(line: Line, index: number): boolean {
  const before = line.word(index - 1);
  const isName =
    line.language === 'es' && before === 'a' && /^[A-Z]/.test(line.slice(index, index + 1));
  const isInHoliday = before === 'black' && HOLIDAYS.at(line.words, index - 1).length > 0;
  return isName || isInHoliday || (before === 'la' && /^(manana$|\d)/.test(line.word(index)));
}

/** The longest date that starts exactly at `index`. */
export function readDate(line: Line, index: number): Found<When> | null {
  if (isInDigits(line.word(index))) {
    return readDigits(line, index);
  }
  return isLookalike(line, index) ? null : (readHoliday(line, index) ?? readByRule(line, index));
}

/** A date together with the words that lead to it: "by the 4th", "para el lunes". */
export function readLedDate(line: Line, index: number): Found<When> | null {
  let start: number | undefined = index;
  for (let leads = 0; start !== undefined && leads <= MAX_LEAD_WORDS; leads++) {
    const date = readDate(line, start);
    if (date) {
      return date;
    }
    start = line.find('dateLead', start)?.end;
  }
  return null;
}
