import type { Reading, TaskEntry } from './entries';

/** What a list of tasks implies for those that are added to it. */
export type TaskList = Pick<TaskEntry, 'dueDay' | 'projectId'>;

/** Gives each task the list's day and project, unless the line names its own. */
export function onList(reading: Reading, list: TaskList | null): Reading {
  const entries = reading.entries.map((entry) =>
    list && entry.kind === 'task'
      ? {
          ...entry,
          dueDay: entry.dueDay ?? list.dueDay,
          projectId: entry.projectId ?? (entry.newProject ? null : list.projectId),
        }
      : entry,
  );
  return { ...reading, entries };
}
