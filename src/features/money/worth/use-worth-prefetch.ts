import { useEffect } from 'react';

import { worthHistory } from '@/data/money/worth/history';
import { useAppContext, usePrefetch } from '@/data/store/live';
import { usualSpan } from '@/domain/money/worth/chart-days';

const IDLE_MS = 300;

/** Reads the chart ahead, soon after `trigger` changes, so that Net worth opens with its figures. */
export function useWorthPrefetch(trigger: unknown): void {
  const prefetch = usePrefetch();
  const span = usualSpan(useAppContext().plan);
  useEffect(() => {
    const timer = setTimeout(() => void prefetch(worthHistory, span), IDLE_MS);
    return () => clearTimeout(timer);
  }, [prefetch, span, trigger]);
}
