import type { TaskFields } from '@/data/tasks/actions';
import type { Day } from '@/domain/calendar/days';
import { DEFAULT_PRIORITY, settleSchedule } from '@/domain/tasks/schedule';

export type LineFields = Omit<TaskFields, 'note' | 'repeatFromCompletion'>;

/** What a typed line says, with null where it is silent. */
export type Said = { title: string } & {
  [Name in 'dueDay' | 'dueTime' | 'priority' | 'projectId' | 'repeat']?: LineFields[Name] | null;
};

/** A chip that was picked wins over the line, and the line over the list it was typed in. */
export function lineFields(
  said: Said,
  picked: Partial<LineFields>,
  defaults: Partial<LineFields>,
  today: Day,
): LineFields {
  const fields = {
    title: said.title,
    // "Every Monday" starts on a Monday, whichever day the list shows.
    dueDay: said.dueDay ?? (said.repeat ? null : (defaults.dueDay ?? null)),
    dueTime: said.dueTime ?? null,
    priority: said.priority ?? DEFAULT_PRIORITY,
    projectId: said.projectId ?? defaults.projectId ?? null,
    repeat: said.repeat ?? null,
    plannedDay: defaults.plannedDay ?? null,
    ...picked,
  };
  const dueDay = fields.dueDay ?? (fields.dueTime ? fields.plannedDay : null);
  const schedule = { ...fields, dueDay, repeatFromCompletion: false, repeatStart: null };
  return { ...fields, dueDay: settleSchedule(schedule, today).dueDay };
}
