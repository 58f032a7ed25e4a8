const WEEK = 7;
/** Weeks and weekdays are taken out in turn, which settles within a few rounds. */
const ROUNDS = 3;
/** With less spread than this left, the calendar explains it all. */
const LEAST_SPREAD = 1;

/** Zero for nothing, and otherwise from 1 to 1.5 by rank, so that no large purchase decides. */
function scoresOf(values: number[]): number[] {
  const sizes = [...new Set(values)].filter((value) => value > 0).sort((one, other) => one - other);
  const scores = new Map(sizes.map((size, rank) => [size, 1 + rank / sizes.length / 2]));
  return values.map((value) => scores.get(value) ?? 0);
}

function takeOutMeans(values: number[], groups: number[], size: number): void {
  const [sums, counts] = [new Float64Array(size), new Float64Array(size)];
  for (let at = 0; at < values.length; at += 1) {
    const group = groups[at] ?? 0;
    sums[group] = (sums[group] ?? 0) + (values[at] ?? 0);
    counts[group] = (counts[group] ?? 0) + 1;
  }
  for (let at = 0; at < values.length; at += 1) {
    const group = groups[at] ?? 0;
    values[at] = (values[at] ?? 0) - (sums[group] ?? 0) / (counts[group] ?? 1);
  }
}

function sumOfProducts(one: number[], other: number[]): number {
  return one.reduce((sum, value, at) => sum + value * (other[at] ?? 0), 0);
}

/** How much each value resembles the one before it, from -1 to 1. */
function persistence(values: number[]): number {
  return sumOfProducts(values, values.slice(1)) / sumOfProducts(values, values);
}

/**
 * How far two things go together, in standard errors, beyond what the weekday and the week explain.
 * `days` are the values' day numbers, ascending from zero or more.
 */
export function association(days: number[], first: number[], second: number[]): number {
  const weeks = days.map((day) => Math.floor(day / WEEK));
  const weekdays = days.map((day) => day % WEEK);
  const [one = [], other = []] = [first, second].map((values) => {
    const rest = scoresOf(values);
    for (let round = 0; round < ROUNDS; round += 1) {
      takeOutMeans(rest, weeks, (weeks.at(-1) ?? 0) + 1);
      takeOutMeans(rest, weekdays, WEEK);
    }
    return rest;
  });
  const [spread, otherSpread] = [sumOfProducts(one, one), sumOfProducts(other, other)];
  const freeDays = days.length - new Set(weeks).size - new Set(weekdays).size;
  if (freeDays <= 0 || Math.min(spread, otherSpread) < LEAST_SPREAD) {
    return 0;
  }
  const products = one.map((value, at) => value * (other[at] ?? 0));
  // The first trusts rare events too much, and the second their absence, so the larger is taken.
  const variance = Math.max(
    (spread * otherSpread) / freeDays,
    (sumOfProducts(products, products) * days.length) / freeDays,
  );
  const runs = Math.max(1, 1 + 2 * persistence(one) * persistence(other));
  return sumOfProducts(one, other) / Math.sqrt(variance * runs);
}

/** At least the chance that luck alone gives so many standard errors, either way. */
export function chanceOf(errors: number): number {
  return Math.min(1, (Math.sqrt(2 / Math.PI) * Math.exp(-(errors ** 2) / 2)) / Math.abs(errors));
}
