import { useState } from 'react';

import { budgetMonth } from '@/data/areas/money/budgets/month';
import type { TransactionFilter } from '@/data/areas/money/ledger/filter';
import { type TransactionPage, transactionPage } from '@/data/areas/money/ledger/page';
import { useLive, useReadAhead } from '@/data/engine/live/live';

const FIRST_PAGE = 30;

const same = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

export interface Paging {
  page: TransactionPage | undefined;
  /** The page answers the current filter. */
  isCurrent: boolean;
  showMore: () => void;
}

/** Reads what the Money tab opens with. */
export function useListPrefetch(): void {
  useReadAhead(transactionPage, {}, FIRST_PAGE);
  useReadAhead(budgetMonth);
}

/** One search runs at a time, so fast typing skips the texts in between instead of queueing them. */
export function usePage(filter: TransactionFilter): Paging {
  const [asked, setAsked] = useState({ filter, limit: FIRST_PAGE });
  const page = useLive(transactionPage, asked.filter, asked.limit);
  if (!same(asked.filter, filter) && same(page?.filter, asked.filter)) {
    setAsked({ filter, limit: FIRST_PAGE });
  }

  function showMore(): void {
    const shown = page?.days.reduce((count, { transactions }) => count + transactions.length, 0);
    // Doubling keeps the cost of a long scroll in proportion to its length.
    if (page?.hasMore && shown === asked.limit) {
      setAsked({ ...asked, limit: asked.limit * 2 });
    }
  }

  return { page, isCurrent: same(page?.filter, filter), showMore };
}
