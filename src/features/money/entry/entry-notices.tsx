import type { ReactNode } from 'react';

import { PRICED_BY, type Transaction } from '@/data/areas/money/ledger/transactions';
import { statedBalanceAfter } from '@/data/areas/money/stated/queries';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { type Minor, minor } from '@/domain/money/amount';
import { isFarFrom } from '@/domain/money/rates/typed-rate';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';

import type { TransactionForm } from './use-entry';

const MOVES_MONEY: string[] = ['type', 'day', ...PRICED_BY];

interface NoticeProps {
  entry: TransactionForm;
  edited?: Transaction | null;
  accountId: string;
}

function StatedLine({ entry, edited, accountId }: NoticeProps): ReactNode {
  const { t, format } = useText();
  const stated = useLive(statedBalanceAfter, {
    accountId,
    day: entry.draft.day,
    ...(edited && { createdAt: edited.createdAt, source: edited.source }),
  });
  const account = entry.accounts.find(({ id }) => id === accountId)?.name ?? '';
  return (
    stated && (
      <Text variant="caption" tone="warning">
        {entry.draft.type === 'transfer' && `${account}: `}
        {t('money.entry.beforeStated', { day: format.day(stated.day, 'short') })}
      </Text>
    )
  );
}

/** What the entry's day means: not yet in the balance, long ago, or in a stated balance already. */
export function DayNotices({ entry, edited, accountId }: NoticeProps): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { day, type, toAccountId, paidById } = entry.draft;
  const isLongAgo = day !== edited?.day && day < firstVisibleDay('free', today);
  const movesMoney = !edited || Object.keys(entry.changes).some((key) => MOVES_MONEY.includes(key));
  const accountIds = new Set(
    type === 'transfer' ? [accountId, toAccountId] : paidById ? [] : [accountId],
  );
  return (
    <>
      {day > today && <Text variant="caption">{t('money.entry.upcoming')}</Text>}
      {isLongAgo && (
        <Text variant="caption" tone="warning">
          {t('money.entry.longAgo', { day: format.day(day, 'medium') })}
        </Text>
      )}
      {movesMoney &&
        [...accountIds].map(
          (id) => id && <StatedLine key={id} entry={entry} edited={edited} accountId={id} />,
        )}
    </>
  );
}

/** An amount typed in another currency stays through an edit, so it may no longer fit. */
export function FarAmountLines({ entry }: { entry: TransactionForm }): ReactNode {
  const { t, format } = useText();
  const { input, changes, others, estimate } = entry;
  return (['accountAmount', 'toAmount'] as const).map((field) => {
    const [typed, currency] = [input[field], others[field]];
    const usual = (changes.amount ?? changes[field]) ? estimate(currency) : null;
    return typed && currency && usual && isFarFrom(usual, typed) ? (
      <Text key={field} variant="caption" tone="warning">
        {t('money.entry.farFromRate', {
          typed: format.money(typed, currency),
          usual: format.money(usual, currency),
        })}
      </Text>
    ) : null;
  });
}

interface RefundLineProps {
  entry: TransactionForm;
  purchase: Transaction;
  refunded: Minor;
  /** The form adds a refund of the purchase, and does not edit it. */
  isRefunding: boolean;
}

export function RefundLine({ entry, purchase, refunded, isRefunding }: RefundLineProps): ReactNode {
  const { t, format } = useText();
  const money = (amount: Minor): string => format.money(amount, purchase.currency);
  const left = minor(Math.max(0, purchase.amount - refunded));
  if (!isRefunding) {
    return (
      refunded > 0 && (
        <Text variant="caption">{t('money.entry.refunded', { amount: money(refunded) })}</Text>
      )
    );
  }
  return entry.input.currency === purchase.currency && entry.input.amount > left ? (
    <Text variant="caption" tone="warning">
      {t('money.entry.refundsMore', { amount: money(left) })}
    </Text>
  ) : (
    <Text variant="caption">{t('money.entry.refundOf', { amount: money(purchase.amount) })}</Text>
  );
}
