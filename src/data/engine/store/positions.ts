import type { Row, TableName } from '../schema/rows';
import type { Change } from './change';
import type { Reader } from './reader';

/** The tables whose rows the user can rearrange. */
type Ordered = {
  [Name in TableName]: Row<Name> extends { position: number } ? Name : never;
}[TableName];

/** The place after the table's last row. */
export function nextPosition(db: Reader, table: Ordered): Promise<number> {
  return db.number(`select max(position) + 1 from ${table}`);
}

/** The rows trade the places that they hold, so the rest of a long list is not written. */
export async function reorder(change: Change, table: Ordered, ids: string[]): Promise<void> {
  const found = await change.findAllEvenDeleted(table, ids);
  const rows = ids.flatMap((id) => found.get(id) ?? []);
  const places = rows.map(({ position }) => position).sort((one, other) => one - other);
  let position = -Infinity;
  for (const [index, row] of rows.entries()) {
    // Two devices may have handed out the same place.
    position = Math.max(position + 1, places[index] ?? 0);
    change.patch(table, row, { position });
  }
}
