import type { AgendaItem, EntryBase } from '@/data/areas/tasks/entries';
import type { Day } from '@/domain/calendar/days';
import { joinParts } from '@/domain/text';
import type { Wording } from '@/i18n';
import { twoDigits } from '@/i18n/date-formats';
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

/** More than this leaves no room for anything else. */
const FULL_DAY_MINUTES = 8 * 60;

/** A day's load, in full and in the few letters that fit under a date. Null without durations. */
export function loadWords(
  { t, format }: Wording,
  minutes: number,
): { text: string; short: string; tone: Tone } | null {
  if (minutes === 0) {
    return null;
  }
  const isHeavy = minutes > FULL_DAY_MINUTES;
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  const short =
    hours === 0
      ? t('tasks.load.minutes', { minutes })
      : rest === 0 || hours > 9
        ? t('tasks.load.hours', { hours: Math.round(minutes / 60) })
        : t('tasks.load.both', { hours, minutes: twoDigits(rest) });
  return {
    text: joinParts(format.duration(minutes), isHeavy && t('tasks.load.heavy')),
    short: isHeavy ? `${short}!` : short,
    tone: isHeavy ? 'warning' : 'muted',
  };
}
