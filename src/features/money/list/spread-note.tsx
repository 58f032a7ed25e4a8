import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { spreadWithin } from '@/data/areas/money/instalments/views';
import type { TransactionFilter } from '@/data/areas/money/ledger/filter';
import { useLive } from '@/data/engine/live/live';
import type { DayRange } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';

import { HeadingLink } from '../heading-link';

function Note({ range, categoryIds }: { range: DayRange; categoryIds?: string[] }): ReactNode {
  const { t, format } = useText();
  const spread = useLive(spreadWithin, range, categoryIds);
  if (!spread?.amount) {
    return null;
  }
  const amount = format.money(minor(Math.abs(spread.amount)), spread.currency);
  return (
    <HeadingLink
      text={t(spread.amount > 0 ? 'instalments.alsoSpent' : 'instalments.spentLater', { amount })}
      onPress={() => router.push('/instalments')}
    />
  );
}

/** Says why the transactions behind a budget or a report do not add up to its figure. */
export function SpreadNote({ filter }: { filter: TransactionFilter }): ReactNode {
  const { from, to, categoryIds, types, ...narrower } = filter;
  const isSpending = (types?.includes('expense') ?? true) && !Object.values(narrower).some(Boolean);
  return from && to && isSpending ? <Note range={{ from, to }} categoryIds={categoryIds} /> : null;
}
