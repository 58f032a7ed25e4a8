import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import type { CaptureRecords } from '@/data/areas/capture/records';
import type { Day } from '@/domain/calendar/days';
import type { MoneyEntry, SaidSharing } from '@/domain/capture/entries';
import { givenNames, ownShareOf } from '@/domain/capture/shares';
import { minor, type Money, parseAmount } from '@/domain/money/amount';
import { unlessRefused } from '@/domain/refusal';
import { fold, joinParts } from '@/domain/text';
import type { Wording } from '@/i18n';
import type { IconSource } from '@/ui/content/icon';

import { instalmentWords } from '../shared/instalment-words';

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

function sharingWords(
  { t, format }: Wording,
  sharing: SaidSharing,
  money: Money,
): Summary['details'] {
  const own = unlessRefused(() => ownShareOf(sharing, money, format.marks));
  const others = givenNames(sharing.people);
  return [
    sharing.paidBy && t('capture.terms.namePaid', { name: sharing.paidBy }),
    others[0] && t('capture.terms.sharedWith', { names: others.join(', ') }),
    own !== null &&
      t(sharing.paidBy ? 'answers.youOwe' : 'capture.terms.yourShare', {
        amount: format.money(own, money.currency),
      }),
  ];
}

export function moneySummary(
  entry: MoneyEntry,
  { records, ...wording }: Wording & { records: CaptureRecords },
): Summary {
  const { t, format } = wording;
  const { kind, currency, note, person, payee, sharing, instalments } = entry;
  const category = records.categories.find(({ id }) => id === entry.categoryId);
  const parsed = currency ? parseAmount(entry.amount, currency, format.marks) : null;
  const money = currency && parsed?.ok ? { amount: parsed.value, currency } : null;
  const sign = kind === 'expense' ? -1 : 1;
  const handedOver =
    person && t(kind === 'expense' ? 'capture.terms.to' : 'capture.terms.from', { name: person });
  const title = handedOver || (entry.message && payee) || note || payee;
  const count = instalments && instalments.count > 1 ? instalments.count : null;
  return {
    icon: kind === 'transfer' ? ArrowLeftRight : person ? HandCoins : (category?.icon ?? 'tag'),
    title: title || t(`capture.kinds.${kind}`),
    details: [
      person
        ? joinParts(note, t('capture.terms.changesDebt'))
        : !fold(title ?? '').includes(fold(payee ?? '')) && payee,
      kind === 'refund' && note !== '' && t('capture.kinds.refund'),
      entry.message?.digits && `••${entry.message.digits}`,
      entry.repeat && format.repeat(entry.repeat),
      money && count && instalmentWords(wording, { ...money, instalments: { count } }),
      ...(sharing && money ? sharingWords(wording, sharing, money) : []),
      ...givenNames(entry.tags).map((name) => `#${name}`),
    ].map((part) => part || null),
    value: money
      ? format.money(minor(sign * money.amount), money.currency, { signed: kind !== 'transfer' })
      : entry.amount,
  };
}
