import type { HabitStatus } from '@/data/areas/habits/queries';
import type { Row } from '@/data/engine/schema/rows';
import type { TimeOfDay, Weekday } from '@/domain/calendar/days';
import { type Parsed, parseDecimal } from '@/domain/decimal';
import { QUANTITY_DECIMALS } from '@/domain/habits/schedule';
import { joinParts } from '@/domain/text';
import type { Wording } from '@/i18n';

/** "20 pages", or the bare number for a habit that counts times. */
export function amountText({ format }: Wording, quantity: number, unit: string | null): string {
  const number = format.number(quantity, QUANTITY_DECIMALS);
  return unit === null ? number : `${number} ${unit}`;
}

function weekdaysText({ t, format }: Wording, weekdays: Weekday[]): string {
  const named = ({ '12345': 'workdays', '67': 'weekends' } as const)[weekdays.join('')];
  return named
    ? t(`habits.${named}`)
    : weekdays.map((day) => format.weekday(day, 'short')).join(', ');
}

export function remindersText({ t, format }: Wording, times: TimeOfDay[]): string | false {
  const time = times.map((one) => format.time(one)).join(', ');
  return times.length > 0 && t('habits.reminderAt', { time, count: times.length });
}

/** "Weekdays · reminder at 7:00 AM". */
export function routineText(wording: Wording, { weekdays, reminderTime }: Row<'routines'>): string {
  const days = weekdays ? weekdaysText(wording, weekdays) : wording.t('habits.routines.everyDay');
  return joinParts(
    wording.format.capitalize(days),
    reminderTime && remindersText(wording, [reminderTime]),
  );
}

/** "Daily", "3 a week" or "20 pages a day · Mon, Wed". */
export function scheduleText(wording: Wording, status: HabitStatus): string {
  const { t, format } = wording;
  const { habit, frequency, target, weekdays, everyDays } = status;
  const amount = amountText(wording, target, habit.unit);
  const perPeriod = t(`habits.per.${frequency}`, { amount, days: everyDays ?? 1 });
  if (habit.isLimit) {
    return target === 0 ? t('habits.limit.none') : t('habits.limit.atMost', { limit: perPeriod });
  }
  const days = weekdays && weekdaysText(wording, weekdays);
  if (target === 1 && habit.unit === null) {
    const plain = everyDays
      ? t('habits.every', { days: everyDays })
      : t(`habits.frequency.${frequency}`);
    return days ? format.capitalize(days) : plain;
  }
  return joinParts(perPeriod, days);
}

/** "2 of 3 this week". Null for a once-a-day habit, whose ring says it all. */
export function progressText(
  wording: Wording,
  status: Pick<HabitStatus, 'habit' | 'frequency' | 'target' | 'count' | 'until'>,
): string | null {
  const { t, format } = wording;
  const { habit, frequency, target, count, until } = status;
  if (habit.isLimit && target === 0) {
    const slips = habit.unit === null ? t('habits.limit.slips', { count }) : null;
    return count === 0
      ? t('habits.limit.noSlips')
      : (slips ?? amountText(wording, count, habit.unit));
  }
  if (frequency === 'daily' && target === 1 && habit.unit === null && !habit.isLimit) {
    return null;
  }
  const amount = amountText(wording, target, habit.unit);
  return t(`habits.progress.${frequency}`, {
    done: amountText(wording, count, null),
    target: habit.isLimit ? t('habits.limit.most', { amount }) : amount,
    day: format.day(until, 'short'),
  });
}

/** Why the habit cannot be, or need not be, ticked. */
export function restingText({ t, format }: Wording, status: HabitStatus): string | null {
  const { readOnly, resting, restingUntil } = status;
  if (readOnly) {
    return t('habits.status.readOnly');
  }
  if (resting === 'pause' && restingUntil) {
    return t('habits.status.pausedUntil', { day: format.day(restingUntil, 'short') });
  }
  const keys = { pause: 'paused', skip: 'skipped', weekday: 'rest' } as const;
  return resting && t(`habits.status.${keys[resting]}`);
}

export function readQuantity({ format }: Wording, text: string, whole = false): Parsed<number> {
  const decimals = whole ? 0 : QUANTITY_DECIMALS;
  const parsed = parseDecimal(text, decimals, format.marks);
  return parsed.ok ? { ok: true, value: parsed.value / 10 ** decimals } : parsed;
}
