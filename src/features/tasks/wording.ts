import type { AgendaItem, EntryBase } from '@/data/areas/tasks/entries';
import type { Day } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import type { Wording } from '@/i18n';
import type { Tone } from '@/ui/theme/tokens';

const PRIORITY_TONES: Tone[] = ['danger', 'orange', 'tasks'];

export function priorityTone(priority: number): Tone {
  return PRIORITY_TONES[priority - 1] ?? 'muted';
}

/** A bill's amount. Undefined for a task. */
export function amountWords({ format }: Wording, entry: AgendaItem): string | undefined {
  return entry.kind === 'bill'
    ? format.money(entry.amount, entry.currency, { signed: entry.isIncome })
    : undefined;
}

/** The due day and time, leaving out the day where the list already says it. */
export function dueWords(
  { format }: Wording,
  { dueDay, dueTime, completedOn }: EntryBase,
  today: Day,
  listDay: Day | null,
): { text: string; tone: Tone } {
  const day = dueDay && dueDay !== listDay ? format.relativeDay(dueDay, today) : null;
  const late = !completedOn && dueDay !== null && dueDay < today;
  const text = joinParts(day, dueTime && format.time(dueTime));
  return { text, tone: late ? 'danger' : 'muted' };
}
