import { type Clause, is } from '../clause';
import type { TaskEntry } from '../entries';
import { isPast } from '../names';
import { priceOf } from '../prices';
import { wordsOf } from '../tokens';
import type { Unit } from '../units';
import { isAppointment } from './appointment';
import { verbOf } from './money-kind';
import type { Understood } from './reader';
import { describeTask } from './task-details';
import { readTaskDone } from './task-done';

const MAX_UNPROMPTED_WORDS = 7;
const MAX_WORDS_BEFORE_CUE = 7;

/** "Remind me" or "add task". "Add a Work task" and "urgent task" put a word before it. */
function cueIn(clause: Clause, head: Unit): Unit | undefined {
  if (!clause.has('newTask')) {
    return undefined;
  }
  const opensWithProject = clause.context.projects.some(
    ({ name }) => wordsOf(name)[0] === clause.line.word(head.start),
  );
  const reach =
    clause.has('log') || is(head, 'priority') ? MAX_WORDS_BEFORE_CUE : 1 + Number(opensWithProject);
  return clause.body.slice(0, reach).find((unit) => is(unit, 'newTask'));
}

/** Words that look like the start of a task and are none. */
function isLookalike(clause: Clause, head: Unit, cue: Unit | undefined, words: Unit[]): boolean {
  // "Remind me what I spent" asks a question; "remind me to ask what it costs" does not.
  const opening = words.find((unit) => !is(unit, 'small'));
  const asks = is(opening, 'asks', 'wonders') && !is(opening, 'titleLead', 'chore');
  const recalls = /^(of the last|cual|cuant|cuando|donde)/.test(
    clause.line.words.slice(head.end).join(' '),
  );
  const isOneWord = head.end === head.start + 1;
  // "Task manager is frozen" only starts with the word.
  const describes =
    cue === head &&
    isOneWord &&
    clause.body.slice(1, 3).some((unit) => /^(is|es)$/.test(clause.textOf([unit])));
  // "Task X completed" finishes one.
  const isTicked =
    isOneWord &&
    (is(clause.body[1], 'did') || is(clause.content.at(-1), 'did')) &&
    readTaskDone(clause).length > 0;
  return asks || recalls || describes || isTicked || words.every((unit) => is(unit, 'projectNoun'));
}

/** "I have to call Bo". "I need to sleep" and "I must be tired" say how someone feels. */
function isDuty(clause: Clause, { dueDay }: TaskEntry): boolean {
  const [head, ...rest] = clause.body;
  const verb = rest.find(({ kind }) => kind === 'words');
  const isVerb =
    verb &&
    (clause.line.language === 'en' ||
      /(r|rme|rle|rse|rlo|rla)$/.test(clause.line.word(verb.start)));
  const isUrge =
    dueDay === null &&
    is(rest[0], 'urge') &&
    (rest.length === 1 || /^(be|ser|estar)$/.test(clause.textOf(rest.slice(0, 1))));
  return is(head, 'mustDo') && Boolean(isVerb) && !isUrge;
}

/** It has a project or a priority. A tag beside a price belongs to a purchase. */
function isFiled(clause: Clause, { projectId, newProject, priority }: TaskEntry): boolean {
  const isChore = is(
    clause.content.find((unit) => !is(unit, 'priority')),
    'chore',
  );
  const isPurchase = !isChore && priceOf(clause) !== null && clause.line.words.includes('#');
  const isNewlyTagged =
    newProject !== null && !isPurchase && (isChore || !isPast(clause, clause.content[0]));
  return (
    (projectId !== null && !(isPurchase && (clause.categories[0] ?? verbOf(clause)))) ||
    isNewlyTagged ||
    (priority !== null && (isChore || /\bp[1-4]\b/i.test(clause.line.text)))
  );
}

/** "Call the bank on Friday", or an appointment. */
function isPlanned(clause: Clause, task: TaskEntry): boolean {
  const [head] = clause.body;
  if (task.dueDay === null || task.dueDay < clause.context.today || clause.has('states', 'was')) {
    return false;
  }
  // In "cancel my 6 pm table" the time only says which one.
  const isNaming = clause
    .all('time')
    .some(({ start }) => /^(my|our|the)$/.test(clause.line.word(start - 1)));
  return is(head, 'chore')
    ? !(isNaming && task.dueDay === clause.context.today) &&
        !(clause.isThing(head) && clause.all('amount')[0])
    : isAppointment(clause, task);
}

/** With no cue, only a short line that asks for nothing can be a task. */
function isUnpromptedTask(clause: Clause, head: Unit, task: TaskEntry): boolean {
  const isRequest =
    clause.has('device', 'wonders') ||
    (clause.has('unreal') && (clause.has('other') || clause.line.words.includes('if'))) ||
    clause.units.some((unit) => is(unit, 'negation') && !is(unit, 'chore')) ||
    (is(head, 'asks') && task.dueDay === null) ||
    is(clause.body[1], 'self') ||
    clause.line.word(head.end) === 'me';
  const isNoted = clause.has('log') && is(head, 'chore');
  return (
    clause.content.length <= MAX_UNPROMPTED_WORDS &&
    !isRequest &&
    (isDuty(clause, task) || isNoted || isFiled(clause, task) || isPlanned(clause, task))
  );
}

export function readTask(clause: Clause): Understood[] {
  const [head, ...rest] = clause.body;
  if (!head) {
    return [];
  }
  const cue = cueIn(clause, head);
  const isAdded =
    clause.has('toList') &&
    (clause.has('log') || /^(put|pon|met)/.test(clause.line.word(head.start)));
  const isMust = is(head, 'mustDo');
  const mayBeTask =
    clause.has('priority', 'event') ||
    is(head, 'chore') ||
    clause.line.words.includes('#') ||
    clause.units.some(({ kind }) => kind === 'time' || kind === 'repeat');
  if (!(cue || isMust || isAdded || mayBeTask)) {
    return [];
  }
  const dropsHead = isMust || (isAdded && !clause.has('log'));
  const words = cue
    ? clause.body.slice(clause.body.indexOf(cue) + 1)
    : dropsHead
      ? rest
      : clause.body;
  const task = describeTask(clause, words, cue !== undefined || isMust);
  const isTask = cue !== undefined || isAdded || isUnpromptedTask(clause, head, task.entry);
  if (!isTask || task.entry.title === '' || isLookalike(clause, head, cue, words)) {
    return [];
  }
  return [dropsHead ? { ...task, kept: [head, ...(task.kept ?? [])] } : task];
}
