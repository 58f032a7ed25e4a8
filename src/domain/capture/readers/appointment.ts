import { type Clause, is } from '../clause';
import { isNoReport } from '../doubts';
import type { TaskEntry } from '../entries';
import { priceOf } from '../prices';
import type { Unit } from '../units';

const MAX_WORDS = 4;
const MAX_NAME_WORDS = 3;
/** With a day and a time these are appointments too: "dinner Friday at 8". */
const OUTINGS = ['food', 'fun', 'health', 'education'];

function isOuting(clause: Clause, unit: Unit): boolean {
  const isPastime = clause.categories.some(
    ({ key, start }) => start === unit.start && OUTINGS.includes(key),
  );
  // "Películas mañana a las 8" looks for one.
  const isPlural = isPastime && clause.line.word(unit.end - 1).endsWith('s') && !is(unit, 'sport');
  return (isPastime && !isPlural) || is(unit, 'sport', 'trained');
}

/**
 * "Dentist appointment Friday", "junta con Ana mañana a las 9": a name that ends in what it is,
 * then only when, where and with whom. "Meeting times" and "move the meeting" are not.
 */
export function isAppointment(clause: Clause, { dueDay, dueTime, repeat }: TaskEntry): boolean {
  const { body, content, context } = clause;
  const length = body.findIndex((unit) => !content.includes(unit));
  const name = length < 0 ? body : body.slice(0, length);
  const noun = name.at(-1);
  if (!noun || name.length > MAX_NAME_WORDS || content.length > MAX_WORDS || priceOf(clause)) {
    return false;
  }
  const isDated = repeat !== null || dueDay !== context.today;
  const isFixed = is(noun, 'event')
    ? isDated || dueTime !== null
    : name.length === 1 && isOuting(clause, noun) && isDated && (dueTime ?? repeat) !== null;
  const detail = content[name.length];
  const isDetailLed =
    !detail || body.some((unit) => unit.end <= detail.start && is(unit, 'company'));
  const isSentence = clause.has('self', 'commands', 'other', 'did', 'went');
  const undated = clause.only(clause.units.filter(({ kind }) => kind !== 'date'));
  return isFixed && isDetailLed && !isSentence && !isNoReport(undated);
}
