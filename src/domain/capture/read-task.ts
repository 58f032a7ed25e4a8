import { addDays, type Day, type TimeOfDay } from '../calendar/days';
import { nextOccurrence } from '../calendar/repeat';
import { type Clause, is, overlaps, runsOf, type Span, type Understood } from './clause';
import type { TaskEntry } from './entries';
import { toTimeOfDay } from './times';
import { wordsOf } from './tokens';
import type { Unit } from './units';

const MAX_UNPROMPTED_WORDS = 7;
const MAX_WORDS_BEFORE_CUE = 7;
const MINUTES_A_DAY = 1440;

/** "#work", "in the Home project", or "in Work" with its capital; "drive to work" is a title. */
function findProject(clause: Clause, units: Unit[]): (Span & { id: string }) | null {
  const { line, context } = clause;
  for (const { id, name } of context.projects) {
    const words = wordsOf(name);
    for (const [position, { start }] of units.entries()) {
      const isTagged = line.word(start - 1) === '#';
      const isShortTag = isTagged && [words.join(''), words[0]].includes(line.word(start));
      const isSaid = words[0] && words.every((word, offset) => line.word(start + offset) === word);
      if (!isSaid && !isShortTag) {
        continue;
      }
      const nameEnd = start + (isSaid ? words.length : 1);
      const end = isTagged ? nameEnd : line.skip('projectNoun', nameEnd);
      let first = position - Number(isTagged || is(units[position - 1], 'projectNoun'));
      const isCalledProject =
        first < position || end > nameEnd || (position === 0 && line.find('newTask', end) !== null);
      while (!isTagged && first > position - 3 && is(units[first - 1], 'small')) {
        first--;
      }
      const isLast = units.every(
        (unit) =>
          unit.start < end ||
          unit.kind !== 'words' ||
          clause.isPunctuation(unit) ||
          is(unit, 'priority'),
      );
      const isSetApart = /^[A-Z]/.test(line.slice(start, end)) || is(units[first - 1], 'priority');
      const isFiled = isLast && first < position && isSetApart;
      const isHeading =
        position <= 1 &&
        (line.word(end) === ':' ||
          (first < position &&
            (/^[A-Z]/.test(line.slice(start, end)) || line.find('chore', end) !== null)));
      if (isCalledProject || isFiled || isHeading) {
        return { id, start: units[first]?.start ?? start, end };
      }
    }
  }
  return null;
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
  const date =
    clause
      .all('date')
      .filter(({ when }) => when.future >= context.today)
      .at(-1) ?? clause.all('date').at(-1);
  const time = clause.all('time').at(-1);
  const repeat = clause.all('repeat').at(-1);
  const part = clause
    .all('partOfDay')
    .find(({ start, end }) =>
      [date, time, repeat].some((unit) => unit?.end === start || unit?.start === end),
    );
  const priority = clause.units.filter((unit) => is(unit, 'priority')).at(-1);
  const project = findProject(clause, units) ?? findProject(clause, clause.body);
  const delay = time || date || repeat ? null : findDelay(clause, units);
  const marked = [date, time, repeat, part, priority, project, delay].flatMap((span) => span ?? []);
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
  const isEvening = date && /night|evening|afternoon|noche|tarde/.test(clause.textOf([date]));
  const started =
    repeat && nextOccurrence(context.today, repeat.repeat, addDays(context.today, -1));
  const entry: TaskEntry = {
    kind: 'task',
    title: titleOf(clause, title),
    dueDay: date?.when.future ?? started ?? delay?.day ?? (time ? context.today : null),
    dueTime: time
      ? toTimeOfDay(time.clock, part?.half ?? (isEvening ? 'pm' : null))
      : (delay?.time ?? null),
    priority: priority ? (line.findNumber('priority', priority.start)?.value ?? null) : null,
    projectId: project?.id ?? null,
    repeat: repeat?.repeat ?? null,
  };
  return { entry, marked: marked.length > 0 ? marked : title, complete: true };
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

export function readTask(clause: Clause): Understood | null {
  const [head, ...rest] = clause.body;
  const isAdded =
    clause.has('toList') &&
    (clause.has('log') || /^(put|pon|met)/.test(clause.line.word(head?.start ?? 0)));
  const isNoted = clause.has('log') && is(head, 'chore');
  const isTagged = clause.has('priority') || clause.line.words.includes('#');
  const opensWithProject =
    clause.has('newTask') &&
    clause.context.projects.some(
      ({ name }) => wordsOf(name)[0] === clause.line.word(head?.start ?? 0),
    );
  // "Add a Work task" and "urgent task" put a word before the cue.
  const cue = clause.body
    .slice(
      0,
      clause.has('log') || is(head, 'priority')
        ? MAX_WORDS_BEFORE_CUE
        : 1 + Number(opensWithProject),
    )
    .find((unit) => is(unit, 'newTask'));
  const isMust = is(head, 'mustDo');
  if (!head || !(cue || isMust || isAdded || isNoted || isTagged || is(head, 'chore'))) {
    return null;
  }
  const words = cue
    ? clause.body.slice(clause.body.indexOf(cue) + 1)
    : isMust || (isAdded && !clause.has('log'))
      ? rest
      : clause.body;
  const task = describeTask(clause, words, cue !== undefined || isMust);
  const { title, dueDay, priority, projectId } = task.entry;
  // "Remind me what I spent" asks a question; "remind me to ask what it costs" does not.
  const opening = words.find((unit) => !is(unit, 'small'));
  const asks = is(opening, 'asks', 'wonders') && !is(opening, 'titleLead', 'chore');
  const recalls = /^(of the last|cual|cuant|cuando|donde)/.test(
    clause.line.words.slice(head.end).join(' '),
  );
  // "Task manager is frozen" only starts with the word.
  const describes =
    cue?.end === head.start + 1 &&
    clause.body
      .slice(1, 3)
      .some((unit) => is(unit, 'states') && /^(is|es)$/.test(clause.textOf([unit])));
  const isEmpty = title === '' || words.every((unit) => is(unit, 'projectNoun'));
  if (isEmpty || asks || recalls || describes) {
    return null;
  }
  if (cue || isAdded) {
    return task;
  }
  const isShort = clause.content.length <= MAX_UNPROMPTED_WORDS;
  const isRequest =
    clause.has('device', 'wonders') ||
    clause.units.some((unit) => is(unit, 'negation') && !is(unit, 'chore')) ||
    (is(head, 'asks') && dueDay === null) ||
    is(rest[0], 'self') ||
    clause.line.word(head.end) === 'me';
  const isAhead = dueDay !== null && dueDay >= clause.context.today;
  const isVerb =
    (clause.line.language === 'en' && words.some(({ kind }) => kind === 'words')) ||
    /(r|rme|rle|rse|rlo|rla)$/.test(
      clause.line.word(words.find(({ kind }) => kind === 'words')?.start ?? 0),
    );
  const isFiled =
    projectId !== null ||
    (priority !== null &&
      (is(
        clause.content.find((unit) => !is(unit, 'priority')),
        'chore',
      ) ||
        /\bp[1-4]\b/i.test(clause.line.text)));
  const isPlanned =
    is(head, 'chore') &&
    isAhead &&
    !clause.has('states', 'was') &&
    !(clause.isThing(head) && clause.all('amount')[0]);
  // "I need to sleep" and "I must be tired" say how someone feels.
  const isUrge =
    dueDay === null &&
    is(rest[0], 'urge') &&
    (rest.length === 1 || /^(be|ser|estar)$/.test(clause.textOf(rest.slice(0, 1))));
  return isShort && !isRequest && ((isMust && isVerb && !isUrge) || isNoted || isFiled || isPlanned)
    ? task
    : null;
}
