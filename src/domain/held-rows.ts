/** A row of a list that must not move. */
export interface HeldRow<Row> {
  key: string;
  /** Stands in once the list no longer has the row. */
  row: Row;
  /** The keys of the rows that were above it, from the top down. */
  above: string[];
}

/** The list as it is now, with each held row under the nearest of those that it was under. */
export function withHeldRows<Row>(
  live: readonly Row[],
  held: readonly HeldRow<Row>[],
  keyOf: (row: Row) => string,
  isListed: (row: Row) => boolean = () => true,
): Row[] {
  const heldKeys = new Set(held.map(({ key }) => key));
  const rows = live.filter((row) => isListed(row) && !heldKeys.has(keyOf(row)));
  // Rows go back in the order they were held in, each of which has seen the earlier ones' places.
  for (const { key, row, above } of held) {
    const wasAbove = new Set(above);
    const place = rows.map((other) => wasAbove.has(keyOf(other))).lastIndexOf(true) + 1;
    rows.splice(place, 0, live.find((other) => keyOf(other) === key) ?? row);
  }
  return rows;
}
