import { LAST_OF_MONTH } from '@/domain/calendar/repeat';
import type { Translate } from '@/i18n';
import type { Option } from '@/ui/controls/segmented';

export function dayOfMonthOptions(t: Translate): Option<number>[] {
  return Array.from({ length: LAST_OF_MONTH }, (_, at) => at + 1).map((day) => ({
    value: day,
    label:
      day < LAST_OF_MONTH ? t('budgets.monthStart.day', { day }) : t('budgets.monthStart.last'),
  }));
}
