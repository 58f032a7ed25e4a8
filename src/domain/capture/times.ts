import type { TimeOfDay } from '../calendar/days';
import { readCurrency } from './amounts';
import type { Line } from './line';
import { readCount, readNumber } from './numbers';
import type { Found } from './phrases';

export interface Clock {
  hour: number;
  minute: number;
  half: string | null;
}

/** Without "am" or "pm", one to six o'clock is in the afternoon. */
export function toTimeOfDay({ hour, minute, half }: Clock, partOfDay: string | null): TimeOfDay {
  const said = half === 'am' || half === 'pm' ? half : partOfDay;
  const isAfternoon = said ? said === 'pm' : hour >= 1 && hour <= 6;
  const hours = hour <= 12 && (said || isAfternoon) ? (hour % 12) + (isAfternoon ? 12 : 0) : hour;
  const total = (hours * 60 + minute + 1440) % 1440;
  return [Math.floor(total / 60), total % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function readHour(line: Line, index: number): Found<[number, number]> | null {
  const written = /^(\d\d?)(?:[:.](\d\d))?$/.exec(line.word(index));
  const word = line.word(index) === 'una' ? { value: 1, end: index + 1 } : null;
  const hour = written
    ? { value: Number(written[1]), end: index + 1 }
    : (word ?? line.findNumber('number', index));
  if (!hour || written?.[2]) {
    return hour && { value: [hour.value, Number(written?.[2])], end: hour.end };
  }
  const spoken = readNumber(
    line,
    line.language === 'es' ? line.skip('numberAnd', hour.end) : hour.end,
  );
  const isMinutes = spoken && spoken.value >= 10 && spoken.value < 60 && spoken.value % 5 === 0;
  const minute = line.findNumber('afterHour', hour.end) ?? (isMinutes ? spoken : null);
  return { value: [hour.value, minute?.value ?? 0], end: minute?.end ?? hour.end };
}

export function readTime(line: Line, index: number): Found<Clock> | null {
  const start = line.skip('timeLead', index);
  const named = line.find('clock', start);
  if (named) {
    const [hour = 0, minute = 0] = named.value.split(':').map(Number);
    return { value: { hour, minute, half: null }, end: named.end };
  }
  const offset = start > index ? line.findNumber('beforeHour', start) : null;
  // In "at 10 to call Bo" no hour follows, so 10 is the hour.
  const before = offset && readHour(line, offset.end) ? offset : null;
  const clock = readHour(line, before?.end ?? start);
  if (!clock || clock.value[0] > 24 || clock.value[1] > 59) {
    return null;
  }
  const half = line.find('meridiem', clock.end);
  const isCertain = (half && half.value !== 'either') || line.word(start).includes(':');
  const isSomethingElse =
    line.word(start).includes('.') ||
    readCurrency(line, clock.end) ||
    (['measure', 'minutes', 'scale', 'each'] as const).some((role) => line.find(role, clock.end));
  if (!isCertain && (start === index || (!half && isSomethingElse))) {
    return null;
  }
  const [hour, minute] = clock.value;
  const exact = /^0\d/.test(line.word(start)) && hour > 0 ? 'am' : null;
  const value = { hour, minute: minute + (before?.value ?? 0), half: half?.value ?? exact };
  return { value, end: half?.end ?? clock.end };
}

/** Minutes: "45 min", "an hour and a half", "hora y cuarto", "1h30". */
export function readDuration(line: Line, index: number): Found<number> | null {
  const bare = line.find('minutes', index);
  const isBareHour =
    bare?.value === '60' && (line.find('andFraction', bare.end) ?? line.word(bare.end) === 'long');
  const count = isBareHour ? { value: 1, end: index } : readCount(line, index);
  const unit = count && line.findNumber('minutes', count.end);
  if (!count || !unit) {
    return null;
  }
  const part = line.findNumber('andFraction', unit.end);
  const whole = { value: (count.value + (part?.value ?? 0)) * unit.value, end: (part ?? unit).end };
  const joined = line.skip('numberAnd', unit.end);
  const rest = part ? null : readNumber(line, joined);
  const seconds = rest && line.find('measure', rest.end);
  if (unit.value === 1) {
    return rest && seconds?.value === 'seconds'
      ? { value: whole.value + rest.value / 60, end: seconds.end }
      : whole;
  }
  if (!rest || rest.value >= 60 || readCurrency(line, rest.end)) {
    return whole;
  }
  const end = line.word(rest.end) === 'm' ? rest.end + 1 : line.skip('minutes', rest.end);
  const isMinutes = end > rest.end || (!line.find('measure', end) && !line.find('on', end));
  return isMinutes ? { value: whole.value + rest.value, end } : whole;
}

/** The minutes of "5k in 27:30" or "en 1:45:00", where a sport makes it no time of day. */
export function readStopwatch(line: Line, index: number): Found<number> | null {
  if (
    !line.word(index).includes(':') ||
    !(line.mentions('sport') || line.mentions('race') || line.words.includes('k'))
  ) {
    return null;
  }
  const parts = line.word(index).split(':').map(Number);
  const before = index - (line.word(index - 1) === ',' ? 2 : 1);
  const isAfterEffort = (['within', 'during', 'measure', 'sport', 'race'] as const).some((role) =>
    line.find(role, before),
  );
  const isFar = line.words.includes('k') || line.mentions('measure') || line.mentions('race');
  const isTimed =
    line.word(before) === 'k' || (isAfterEffort && (isFar || !line.find('sport', before)));
  if (
    (!isTimed && parts.length < 3) ||
    /^(am|pm)$/.test(line.find('meridiem', index + 1)?.value ?? '')
  ) {
    return null;
  }
  const unit = line.findNumber('minutes', index + 1);
  const seconds = parts.reduce((sum, part) => sum * 60 + part, 0);
  const isInHours = unit?.value === 60 && parts.length < 3;
  return { value: isInHours ? seconds : seconds / 60, end: unit?.end ?? index + 1 };
}
