import type { Wording } from '@/i18n/wording';
import { localDayOf } from '@/platform/clock';

export function dayAndTime(format: Wording['format'], instant: number): string {
  return `${format.day(localDayOf(instant))}, ${format.timeAt(instant)}`;
}
