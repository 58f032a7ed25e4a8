import { tagKey } from '../tags';
import { takeDuration, takeTags } from '../tasks/line-extras';
import type { Named, Setting, TaskEntry } from './entries';
import { readTaskLine } from './task-line';

export interface ListTask extends Omit<TaskEntry, 'tags'> {
  tags: string[];
  durationMin: number | null;
}

/** Reads a line typed on a list of tasks, with its tags and how long it takes. */
export function readListLine(
  text: string,
  setting: Setting & { projects: Named[]; tags: Named[] },
): ListTask {
  const isAmong = (records: Named[], name: string): boolean =>
    records.some((record) => tagKey(record.name) === tagKey(name));
  const { rest, tags } = takeTags(
    text,
    (name) => isAmong(setting.tags, name) && !isAmong(setting.projects, name),
  );
  const { rest: shorter, durationMin } = takeDuration(rest);
  const timed = durationMin === null ? null : readTaskLine(shorter, setting);
  // With no time to start at, "run for 30 minutes" also says what is to be done.
  return { ...(timed?.dueTime ? timed : readTaskLine(rest, setting)), tags, durationMin };
}
