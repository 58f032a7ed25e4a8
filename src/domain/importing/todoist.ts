import { type Day, dayParts, daysBetween, isDay } from '../calendar/days';
import { readTaskLine } from '../capture/task-line';
import { LANGUAGES } from '../settings';
import { takeTags } from '../tasks/line-extras';
import { DEFAULT_PRIORITY, MINUTES_A_DAY } from '../tasks/schedule';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../validation';
import { dayReader, readDay, readSecondOfDay } from './dates';
import type { NamedTable } from './files/table';
import { eachPaced } from './pace';
import { type Job, type ReadTask, skip } from './reading';
import { fingerprint, plainWords, tidy } from './words';

type Due = Pick<ReadTask, 'dueDay' | 'dueTime' | 'repeat' | 'repeatFromCompletion'>;

const NOT_DUE: Due = { dueDay: null, dueTime: null, repeat: null, repeatFromCompletion: false };
const STAND_IN_TITLE = 'Xyz';
/** To Todoist, "every 2, 15" names days of the month. */
const BARE_MONTH_DAYS = /^every \d\d?(, ?\d\d?)*(?=$| at )/i;

/** Todoist writes dates as they were typed. Null where some of the words were not understood. */
function readDue(job: Job, text: string, code: string, dueDay: Day | null): Due | null {
  if (text === '') {
    return NOT_DUE;
  }

  if (dueDay) {
    const time = new Date(readSecondOfDay(text) * 1000).toISOString().slice(11, 16);
    return { ...NOT_DUE, dueDay, dueTime: text.includes(':') ? time : null };
  }
  const { today, region, marks } = job;
  const language = LANGUAGES.find((known) => known === code) ?? job.language;
  const words = text
    .replace('!', '')
    .replace(/^ev\b/i, 'every')
    .replace(BARE_MONTH_DAYS, (days) => days.replace(/\d+/g, '$&th'));
  const read = readTaskLine(`${STAND_IN_TITLE} ${words}`, {
    today,
    region,
    marks,
    language,
    projects: [],
  });
  const { dueTime, repeat } = read;
  const due = { dueDay: read.dueDay, dueTime, repeat, repeatFromCompletion: text.includes('!') };
  const isUsable = read.title === STAND_IN_TITLE && isDay(read.dueDay ?? today);
  return isUsable ? due : null;
}

/** Todoist leaves the year off "Dec 28" whether it is coming or overdue, so the nearest is meant. */
function nearestDay(text: string, today: Day): Day | null {
  const date = text.replace(/\s*(\b(at|a las)\s+|@\s*)?\d+:\d\d.*$/i, '');
  if (!/^(\d\d?\w{0,2}\s+(de\s+)?\D{3,10}|[^\d\s]{3,10}\s+\d\d?\w{0,2})$/.test(date)) {
    return null;
  }
  const { year } = dayParts(today);
  const distance = (day: Day): number => Math.abs(daysBetween(today, day));
  const days = [year - 1, year, year + 1].flatMap((one) => readDay(`${date} ${one}`, 'dmy') ?? []);
  return days.sort((one, other) => distance(one) - distance(other))[0] ?? null;
}

/** A backup names its files "Work [2203306141].csv", and a second download "Work (1).csv". */
function projectOf(path: string): string | null {
  const name = path.replace(/^.*[/\\]|( ?\[\w+\])?( ?\(\d+\))?\.\w+$/g, '').trim();
  return /^(inbox|bandeja de entrada|)$/i.test(name) ? null : name.slice(0, MAX_NAME_LENGTH);
}

function withNote(task: ReadTask, ...texts: string[]): void {
  task.note = [task.note, ...texts].filter(Boolean).join('\n').slice(0, MAX_NOTE_LENGTH);
}

/** Todoist counts minutes or days. More than a day is no duration here, and stays as words. */
function readDuration(amount: string, unit: string): { minutes: number | null; words: string } {
  const minutes = Math.round(Number(amount) * (/^d/i.test(unit) ? MINUTES_A_DAY : 1));
  return minutes > MINUTES_A_DAY
    ? { minutes: null, words: `${amount} ${unit}` }
    : { minutes: minutes > 0 ? minutes : null, words: '' };
}

/** Reads one project. Comments, deadlines and the inbox's sections go into the task's note. */
export async function readTodoist(
  job: Job,
  { rows, cell }: NamedTable,
  path: string,
): Promise<ReadTask[]> {
  const project = projectOf(path);
  const tasks: ReadTask[] = [];
  const seen = new Map<string, number>();
  const dates = rows.map((row) => cell(row, 'date') || cell(row, 'deadline'));
  // "Jun 13" and "every 5 jan 2027" are words for the phrase reader, not whole dates.
  const isWhole = (text: string): boolean => /^\d/.test(text) && !/\b(every|cada)\b/i.test(text);
  const wholeDayOf = dayReader(job, dates.filter(isWhole));
  const dayOf = (text: string): Day | null =>
    nearestDay(text, job.today) ?? (isWhole(text) ? wholeDayOf(text) : null);
  const projectSections: string[] = [];
  let section = '';
  let last: ReadTask | undefined;
  await eachPaced(rows, job.pace, (row) => {
    const [type, content] = [plainWords(cell(row, 'type')), cell(row, 'content')];
    if (type === 'section') {
      section = tidy(content).slice(0, MAX_NAME_LENGTH);
      projectSections.push(...(section ? [section] : []));
    } else if (type === 'note' && last) {
      withNote(last, content);
    } else if (type === 'task' && content !== '') {
      const parent = Number(cell(row, 'indent')) > 1 ? tasks.at(-1) : undefined;
      const labelled = tidy(content).replace(/^\* /, '');
      const { rest: title, tags } = takeTags(labelled);
      const duration = readDuration(cell(row, 'duration'), cell(row, 'duration unit'));
      const identity = fingerprint(JSON.stringify([project, parent?.id, labelled]));
      seen.set(identity, (seen.get(identity) ?? 0) + 1);
      const [date, deadline] = [cell(row, 'date'), cell(row, 'deadline')];
      const due = readDue(
        job,
        date || deadline,
        cell(row, date ? 'date lang' : 'deadline lang'),
        dayOf(date || deadline),
      );
      last = {
        ...(due ?? NOT_DUE),
        id: `todoist.${identity}.${seen.get(identity)}`,
        title: title.slice(0, MAX_TITLE_LENGTH),
        note: '',
        project,
        projectSections,
        section: section || null,
        tags,
        durationMin: duration.minutes,
        priority: Number(/^[1-4]/.exec(cell(row, 'priority'))?.[0] ?? DEFAULT_PRIORITY),
        subtasks: [],
      };
      const cutTitle = title.length > MAX_TITLE_LENGTH ? title : '';
      const keptDates = [due ? '' : date, date || !due ? deadline : ''];
      withNote(last, cutTitle, cell(row, 'description'), ...keptDates, duration.words);
      withNote(last, parent || project ? '' : section);
      (parent?.subtasks ?? tasks).push(last);
      if (!due) {
        skip(job, row.line, 'dueInNote', [title, date || deadline]);
      }
    } else if (type !== 'meta') {
      skip(job, row.line, 'noTitle', row.cells);
    }
  });
  return tasks;
}
