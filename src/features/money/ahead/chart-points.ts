import type { Level } from '@/domain/money/ahead/forecast';
import type { ChartPoint } from '@/ui/charts/line-chart';

/** A point for each day on which the total changes, and one for the last day. */
export function pointsOf(levels: Level[]): ChartPoint[] {
  const last = levels.at(-1);
  const end = last && last.to > last.from ? [{ day: last.to, value: last.value }] : [];
  return [...levels.map(({ from, value }) => ({ day: from, value })), ...end];
}
