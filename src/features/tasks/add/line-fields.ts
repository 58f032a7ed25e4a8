import type { TaskFields } from '@/data/areas/tasks/actions';
import type { Day } from '@/domain/calendar/days';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';

/** A repeat counts from `dueDay`, and is first due on the first day from there that fits. */
export type LineFields = Omit<
  TaskFields,
  'note' | 'repeatFromCompletion' | 'remindBeforeMin' | 'tagIds'
> & {
  newProject: string | null;
  tags: string[];
};

/** What a typed line says, with null where it is silent. */
export type Said = { title: string } & {
  [Name in Exclude<keyof LineFields, 'title' | 'sectionId' | 'plannedDay'>]?:
    | LineFields[Name]
    | null;
};

/** A chip that was picked wins over the line, and the line over the list it was typed in. */
export function lineFields(
  said: Said,
  picked: Partial<LineFields>,
  defaults: Partial<LineFields>,
  today: Day,
): LineFields {
  const { plannedDay = null } = defaults;
  // The parser dates a bare time or repeat today. On a day of the planner, that day is meant.
  const implied = plannedDay && said.dueDay === today && (said.dueTime ?? said.repeat);
  const projectId = said.newProject ? null : (said.projectId ?? defaults.projectId ?? null);
  const fields = {
    title: said.title,
    dueDay: implied ? null : (said.dueDay ?? defaults.dueDay ?? null),
    dueTime: said.dueTime ?? null,
    priority: said.priority ?? DEFAULT_PRIORITY,
    projectId,
    sectionId: projectId === defaults.projectId ? (defaults.sectionId ?? null) : null,
    newProject: 'projectId' in picked ? null : (said.newProject ?? null),
    repeat: said.repeat ?? null,
    tags: said.tags ?? [],
    durationMin: said.durationMin ?? null,
    plannedDay,
    ...picked,
  };
  const needsDay = fields.dueTime !== null || fields.repeat !== null;
  return { ...fields, dueDay: fields.dueDay ?? (needsDay ? (plannedDay ?? today) : null) };
}
