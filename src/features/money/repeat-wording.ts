import { isPlain, type Repeat } from '@/domain/calendar/repeat';
import type { Wording } from '@/i18n';

/** "Repeats monthly", or the whole rhythm where it is not that plain. */
export function repeatsWords({ t, format }: Wording, schedule: Repeat): string {
  const { unit, interval } = schedule;
  return interval === 1 && unit !== 'day' && isPlain(schedule)
    ? t(`budgets.repeats.${unit}`)
    : format.repeat(schedule);
}
