import { Clause } from './clause';
import { MAX_LINE_LENGTH, type Named, type Setting, type TaskEntry } from './entries';
import { Line } from './line';
import { describeTask } from './readers/task-details';
import { readUnits } from './units';

/** Reads a line that is known to be a task, as in a list's own add field. */
export function readTaskLine(text: string, setting: Setting & { projects: Named[] }): TaskEntry {
  const line = new Line(text.length > MAX_LINE_LENGTH ? '' : text, setting);
  const records = { habits: [], tasks: [], accounts: [], categories: [], recall: () => null };
  const clause = new Clause(line, { ...setting, ...records, baseCurrency: 'USD' }, readUnits(line));
  const { entry } = describeTask(clause, clause.units, false);
  const blank = {
    dueDay: null,
    dueTime: null,
    priority: null,
    projectId: null,
    newProject: null,
    repeat: null,
  };
  const isPlain = Object.keys(blank).every((field) => entry[field as keyof typeof blank] === null);
  return isPlain || entry.title === '' ? { ...entry, ...blank, title: text.trim() } : entry;
}
