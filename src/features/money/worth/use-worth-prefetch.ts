import { worthHistory } from '@/data/areas/money/worth/history';
import { useAppContext, useReadAhead } from '@/data/engine/live/live';
import { usualSpan } from '@/domain/money/worth/chart-days';

/** Reads the chart ahead, so that Net worth opens with its figures. */
export function useWorthPrefetch(): void {
  useReadAhead(worthHistory, usualSpan(useAppContext().plan));
}
