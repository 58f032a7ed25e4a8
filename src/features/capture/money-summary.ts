import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import type { CaptureRecords } from '@/data/areas/capture/records';
import type { Day } from '@/domain/calendar/days';
import type { MoneyEntry } from '@/domain/capture/entries';
import { minor, parseAmount } from '@/domain/money/amount';
import type { Wording } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';

export interface Summary {
  icon: IconSource;
  title: string;
  details: (string | null | undefined | false)[];
  value?: string;
}

export function moneyDay(
  entry: MoneyEntry,
  { t, format, today }: Pick<Wording, 't' | 'format'> & { today: Day },
): string {
  const day = format.relativeDay(entry.day, today);
  if (entry.repeat) {
    return t('capture.firstOn', { day });
  }
  return entry.isAwaited
    ? t(entry.kind === 'income' ? 'capture.expectedOn' : 'capture.dueOn', { day })
    : day;
}

export function moneySummary(
  entry: MoneyEntry,
  { t, format, records }: Wording & { records: CaptureRecords },
): Summary {
  const { kind, currency, note } = entry;
  const category = records.categories.find(({ id }) => id === entry.categoryId);
  const parsed = currency ? parseAmount(entry.amount, currency, format.marks) : null;
  const sign = kind === 'expense' ? -1 : 1;
  return {
    icon: kind === 'transfer' ? ArrowLeftRight : (category?.icon ?? 'tag'),
    title: note || t(`capture.kinds.${kind}`),
    details: [
      kind === 'refund' && note !== '' && t('capture.kinds.refund'),
      entry.message?.digits && `••${entry.message.digits}`,
      entry.repeat && format.repeat(entry.repeat),
    ],
    value:
      currency && parsed?.ok
        ? format.money(minor(sign * parsed.value), currency, { signed: kind !== 'transfer' })
        : entry.amount,
  };
}
