import { addDays, type Day, type TimeOfDay } from '../../calendar/days';
import { type Clause, is, overlaps, runsOf, type Span } from '../clause';
import type { TaskEntry } from '../entries';
import { scheduleOf } from '../schedule';
import { toTimeOfDay } from '../times';
import type { Unit, UnitOf } from '../units';
import { findProject } from './project';
import type { Understood } from './reader';

const MINUTES_A_DAY = 1440;

function isNoun(clause: Clause, word: Unit | undefined): boolean {
  return (
    word !== undefined &&
    clause.content.includes(word) &&
    !is(word, 'chore', 'newTask', 'priority', 'commands')
  );
}

/** The dates of "older than March 3rd" and "buy Sunday paper" are part of what is to be done. */
function describes(clause: Clause, date: Unit): boolean {
  const before = clause.units[clause.units.indexOf(date) - 1];
  const isWeekday = date.end === date.start + 1 && clause.line.find('weekday', date.start) !== null;
  const isBeforeObject =
    is(before, 'chore', 'commands') && !is(before, 'event') && isNoun(clause, clause.next(date));
  return is(before, 'aboutDate') || (isWeekday && isBeforeObject && clause.line.language === 'en');
}

function findDueDate(clause: Clause): UnitOf<'date'> | undefined {
  const dates = clause.all('date').filter((date) => !describes(clause, date));
  return dates.filter(({ when }) => when.future >= clause.context.today).at(-1) ?? dates.at(-1);
}

/** "Urgent" sets the priority, unless it describes the word after it: "email urgent care". */
function findPriority(clause: Clause): Unit | undefined {
  const isAdjective = (unit: Unit): boolean => {
    // Spanish puts it after its noun, so there it shows only in the middle of a title.
    const next = clause.next(unit);
    const isInside =
      is(next, 'small') && isNoun(clause, clause.previous(unit)) && clause.line.language === 'es';
    if (unit.end === unit.start + 1) {
      return isNoun(clause, next) || isInside;
    }
    // "Send high priority mail", as against "high priority call the bank".
    const isGraded = /^(high|top|low|medium)/.test(clause.line.word(unit.start));
    const isObject = is(clause.previous(unit), 'chore', 'commands', 'small');
    const isLastVerb = is(next, 'chore') && next === clause.content.at(-1);
    const isBeforeWord = next && clause.content.includes(next) && !is(next, 'newTask');
    return isGraded && Boolean(isBeforeWord) && (isObject || isLastVerb);
  };
  return clause.units.filter((unit) => is(unit, 'priority') && !isAdjective(unit)).at(-1);
}

/** "In 2 hours", counted from when the line is said. */
function findDelay(
  { line, context }: Clause,
  units: Unit[],
): (Span & { day: Day; time: TimeOfDay | null }) | null {
  for (const [position, unit] of units.entries()) {
    const lead = units[position - 1];
    if (
      unit.kind === 'duration' &&
      lead &&
      is(lead, 'within') &&
      unit.minutes < 100 * MINUTES_A_DAY
    ) {
      const [hour = 0, minute = 0] = context.time?.split(':').map(Number) ?? [];
      const total = hour * 60 + minute + Math.round(unit.minutes);
      return {
        start: lead.start,
        end: unit.end,
        day: addDays(line.setting.today, Math.floor(total / MINUTES_A_DAY)),
        time: context.time ? toTimeOfDay({ hour: 0, minute: total, half: null }, null) : null,
      };
    }
  }
  return null;
}

function dropEnds(
  units: Unit[],
  atStart: (unit: Unit) => boolean,
  atEnd: (unit: Unit) => boolean,
): Unit[] {
  const from = units.findIndex((unit) => !atStart(unit));
  const to = units.map(atEnd).lastIndexOf(false);
  return from < 0 ? [] : units.slice(from, to + 1);
}

/** Takes the date, time, repeat, priority and project out of `units`; the rest is the title. */
export function describeTask(
  clause: Clause,
  units: Unit[],
  prompted: boolean,
): Understood & { entry: TaskEntry } {
  const { line, context } = clause;
  const repeat = clause.all('repeat').at(-1);
  const schedule = repeat && scheduleOf(clause, repeat);
  const date = schedule ? undefined : findDueDate(clause);
  const time = clause.all('time').at(-1);
  const part = clause
    .all('partOfDay')
    .find(({ start, end }) =>
      [date, time, repeat].some((unit) => unit?.end === start || unit?.start === end),
    );
  const priority = findPriority(clause);
  const project = findProject(clause, units);
  const delay = time || date || repeat ? null : findDelay(clause, units);
  const marked = [date, time, schedule?.spans, part, priority, project, delay].flatMap(
    (span) => span ?? [],
  );
  const rest = units.filter(
    (unit) => !is(unit, 'toList') && !marked.some((span) => overlaps(span, unit)),
  );
  const title = dropEnds(
    rest,
    (unit) => clause.isPunctuation(unit) || (prompted && is(unit, 'titleLead')),
    (unit) =>
      clause.isPunctuation(unit) ||
      is(unit, 'joiner') ||
      /^(\?|please|pls|thanks|por favor|porfa|gracias)$/i.test(clause.textOf([unit])),
  );
  const isEvening = /night|evening|afternoon|noche|tarde/.test(
    clause.textOf([date, repeat].flatMap((span) => span ?? [])),
  );
  const entry: TaskEntry = {
    kind: 'task',
    title: titleOf(clause, title),
    dueDay: date?.when.future ?? schedule?.first ?? delay?.day ?? (time ? context.today : null),
    dueTime: time
      ? toTimeOfDay(time.clock, part?.half ?? (isEvening ? 'pm' : null))
      : (delay?.time ?? null),
    priority: priority ? (line.findNumber('priority', priority.start)?.value ?? null) : null,
    projectId: project?.id ?? null,
    newProject: project?.name ?? null,
    repeat: schedule?.repeat ?? null,
  };
  return {
    entry,
    marked: marked.length > 0 ? marked : title,
    kept: title,
    cues: ['newTask', 'mustDo', 'toList', 'titleLead'],
    complete: true,
  };
}

/** The title keeps the emoji, brackets and signs beside its words, which are no tokens. */
function titleOf({ line }: Clause, units: Unit[]): string {
  const stretches = runsOf(units).map(({ start, end }) =>
    line.text.slice(line.tokens[start - 1]?.end ?? 0, line.tokens[end]?.start).trim(),
  );
  return stretches
    .join(' ')
    .replace(/\s?\( ?\)|^[-–—\s]+|[-–—\s]+$/g, '')
    .replace(/^["“«]([^"“«]*)["”»]$/, '$1');
}
