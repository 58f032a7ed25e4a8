import { useState } from 'react';

import type { TransactionFilter } from '@/data/areas/money/ledger/filter';
import { type TransactionPage, transactionPage } from '@/data/areas/money/ledger/page';
import { countUnfiled } from '@/data/areas/money/ledger/unfiled';
import { listRules } from '@/data/areas/money/repeats/terms';
import { standing } from '@/data/areas/money/standing';
import { useLive, useReadAhead } from '@/data/engine/live/live';

import { usePaging } from '../../shared/use-paging';

const FIRST_PAGE = 30;

const same = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

export interface PagedSearch {
  page: TransactionPage | undefined;
  /** The page answers the current filter. */
  isCurrent: boolean;
  showMore: () => void;
}

/** Reads what the Money tab opens with. */
export function useListPrefetch(): void {
  useReadAhead(transactionPage, {}, FIRST_PAGE);
  useReadAhead(listRules);
  useReadAhead(standing);
  useReadAhead(countUnfiled);
}

/** One search runs at a time, so fast typing skips the texts in between instead of queueing them. */
export function usePage(filter: TransactionFilter): PagedSearch {
  const [asked, setAsked] = useState(filter);
  const { limit, showMore, restart } = usePaging(FIRST_PAGE);
  const page = useLive(transactionPage, asked, limit);
  if (!same(asked, filter) && same(page?.filter, asked)) {
    setAsked(filter);
    restart();
  }
  const shown = page?.days.reduce((count, { transactions }) => count + transactions.length, 0);
  return {
    page,
    isCurrent: same(page?.filter, filter),
    showMore: () => page?.hasMore && showMore(shown),
  };
}
