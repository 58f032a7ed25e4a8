import { encodeValue, type Fields, type NamedColumn } from '../schema/codec';
import type { Row, TableName } from '../schema/rows';
import { UNDONE } from '../schema/table';
import type { Change, Written } from './change';

/** Undoing a restore takes back a whole life, and the screen draws between the steps. */
const ROWS_PER_STEP = 300;

export type Journal = [TableName, Written[]][];

export function journalOf(change: Change): Journal {
  return [...change.journal.keys()].map((table) => [table, change.written(table)]);
}

export function isSame(column: NamedColumn, one: Fields, other: Fields): boolean {
  return encodeValue(column, one[column.key]) === encodeValue(column, other[column.key]);
}

/** The columns that the action gave a value: all of a new row's. */
export function columnsWritten(columns: NamedColumn[], { before, after }: Written): NamedColumn[] {
  return columns.filter(
    (column) => column.key !== 'updatedAt' && !(before && isSame(column, before, after)),
  );
}

/** Each row that the action wrote, beside the row as it stands now. */
export async function forEachWritten(
  change: Change,
  journal: Journal,
  visit: (table: TableName, written: Written, current: Row<TableName>) => void,
): Promise<void> {
  for (const [table, all] of journal) {
    for (let start = 0; start < all.length; start += ROWS_PER_STEP) {
      const some = all.slice(start, start + ROWS_PER_STEP);
      const ids = some.map(({ after }) => after.id);
      const currentById = await change.findAllEvenDeleted(table, ids);
      for (const written of some) {
        const current = currentById.get(written.after.id);
        if (current) {
          visit(table, written, current);
        }
      }
    }
  }
}

function valuesToRestore(
  { schema }: Change,
  table: TableName,
  written: Written,
  current: Fields,
): Fields {
  const { before, after } = written;
  if (!before || schema.isBare(table, before)) {
    return { deletedAt: before?.deletedAt ?? UNDONE };
  }
  const untouchedSince = columnsWritten(schema.columnsOf(table), written).filter((column) =>
    isSame(column, after, current),
  );
  return Object.fromEntries(untouchedSince.map(({ key }) => [key, (before as Fields)[key]]));
}

/**
 * Takes back what an action wrote, but for values changed since. New rows stay as undone ones, so
 * that other devices learn of it.
 */
export function undoJournal(change: Change, journal: Journal): Promise<void> {
  return forEachWritten(change, journal, (table, written, current) => {
    change.patch(table, current, valuesToRestore(change, table, written, current));
  });
}
