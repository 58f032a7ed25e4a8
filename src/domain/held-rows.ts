/** A row of a list that must not move. */
export interface HeldRow<Row> {
  key: string;
  /** Stands in once the list no longer has the row. */
  row: Row;
  /** The keys of the rows that were above it, from the top down. */
  above: string[];
  /** The list has been seen without it. */
  hasLeft?: boolean;
}

/** Lets go of a row that left the list and is back, as after an Undo: it may now leave for good. */
export function stillHeld<Row>(
  held: readonly HeldRow<Row>[],
  liveKeys: ReadonlySet<string>,
): HeldRow<Row>[] {
  return held
    .filter(({ key, hasLeft }) => !(hasLeft && liveKeys.has(key)))
    .map((row) => (row.hasLeft || liveKeys.has(row.key) ? row : { ...row, hasLeft: true }));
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
