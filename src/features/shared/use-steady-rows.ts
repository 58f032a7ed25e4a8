import { useContext, useState } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { type HeldRow, stillHeld, withHeldRows } from '@/domain/held-rows';
import { SceneFocused } from '@/ui/theme/theme';
import { useLatest } from '@/ui/use-latest';

/** Longer than the slowest double tap. */
const BRIEFLY_MS = 1200;

export interface SteadyRows<Row> {
  rows: Row[];
  /** Call it as a row is tapped, with the row as it should look if the list no longer has it. */
  hold: (row: Row) => void;
  /** `hold` for a row that the tap removes: it goes once a second tap can no longer come. */
  holdBriefly: (row: Row) => void;
  release: (row: Row) => void;
  /** What `hold` was given for this row. */
  heldAs: (row: Row) => Row | undefined;
  /** It is held, and the list no longer has it. Show what became of it in place of its buttons. */
  hasLeft: (row: Row) => boolean;
}

/**
 * Keeps each row that was acted on in its place until the screen is left or the day ends, so that
 * a second tap never lands on another record. A held row shows even where `isListed` leaves it out.
 */
export function useSteadyRows<Row>(
  live: readonly Row[],
  keyOf: (row: Row) => string,
  isListed?: (row: Row) => boolean,
): SteadyRows<Row> {
  const [held, setHeld] = useState<HeldRow<Row>[]>([]);
  const liveKeys = new Set(held.length > 0 ? live.map(keyOf) : []);
  const { today } = useAppContext();
  const [heldOn, setHeldOn] = useState(today);
  if (heldOn !== today) {
    setHeldOn(today);
  }
  const kept = useContext(SceneFocused) && heldOn === today ? stillHeld(held, liveKeys) : [];
  if (kept.length !== held.length || kept.some((row, at) => row !== held[at])) {
    setHeld(kept);
  }
  const rows = withHeldRows(live, kept, keyOf, isListed);
  const heldAs = (row: Row): Row | undefined => held.find(({ key }) => key === keyOf(row))?.row;

  const hold = useLatest((row: Row) => {
    const key = keyOf(row);
    const keys = rows.map(keyOf);
    const above = keys.slice(0, Math.max(0, keys.indexOf(key)));
    setHeld((all) =>
      all.some((other) => other.key === key)
        ? all.map((other) => (other.key === key ? { ...other, row } : other))
        : [...all, { key, row, above }],
    );
  });
  const release = useLatest((row: Row) =>
    setHeld((all) => all.filter(({ key }) => key !== keyOf(row))),
  );
  const holdBriefly = useLatest((row: Row) => {
    hold(row);
    setTimeout(() => release(row), BRIEFLY_MS);
  });
  const hasLeft = (row: Row): boolean => heldAs(row) !== undefined && !liveKeys.has(keyOf(row));
  return { rows, hold, holdBriefly, release, heldAs, hasLeft };
}
