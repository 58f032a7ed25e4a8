import { area, curveMonotoneX, curveStepAfter, line } from 'd3-shape';

export type Position = [x: number, y: number];

/** Spreads values over a box, `inset` from its edges. A flat series runs through the middle. */
export function plot(
  values: readonly number[],
  width: number,
  height: number,
  inset: number,
  places: readonly number[] = values.map((_, index) => index),
  inView: readonly number[] = values,
): Position[] {
  const low = Math.min(...inView);
  const high = Math.max(...inView);
  const first = places[0] ?? 0;
  const span = (places[places.length - 1] ?? 0) - first;
  return values.map((value, index) => [
    inset + (span > 0 ? ((places[index] ?? 0) - first) / span : 0.5) * (width - 2 * inset),
    inset + (high > low ? (high - value) / (high - low) : 0.5) * (height - 2 * inset),
  ]);
}

// A monotone curve never overshoots, so it shows no peak that the data lacks.
const curveOf = (stepped?: boolean) => (stepped ? curveStepAfter : curveMonotoneX);

export function linePath(positions: Position[], stepped?: boolean): string {
  return line().curve(curveOf(stepped))(positions) ?? '';
}

export function areaPath(positions: Position[], height: number, stepped?: boolean): string {
  return (
    area()
      .curve(curveOf(stepped))
      .y0(height)
      .y1(([, y]) => y)(positions) ?? ''
  );
}
