import { encodeValue, type Fields, type NamedColumn } from '../schema/codec';
import type { TableName } from '../schema/rows';
import type { Change, Written } from './change';

/** Undoing a restore takes back a whole life, and the screen draws between the steps. */
const ROWS_PER_STEP = 300;

export type Journal = [TableName, Written[]][];

export function journalOf(change: Change): Journal {
  return [...change.journal.keys()].map((table) => [table, change.written(table)]);
}

/** The old value of each column that the action changed and that nothing has changed since. */
function valuesToRestore(
  columns: NamedColumn[],
  before: Fields,
  after: Fields,
  current: Fields,
): Fields {
  const restorable = columns.filter((column) => {
    const written = encodeValue(column, after[column.key]);
    return (
      written !== encodeValue(column, before[column.key]) &&
      written === encodeValue(column, current[column.key])
    );
  });
  return Object.fromEntries(restorable.map(({ key }) => [key, before[key]]));
}

async function undoRows(change: Change, table: TableName, written: Written[]): Promise<void> {
  const currentById = await change.findAllEvenDeleted(
    table,
    written.map(({ after }) => after.id),
  );
  for (const { before, after } of written) {
    const current = currentById.get(after.id);
    if (current && before?.deletedAt === null) {
      change.patch(
        table,
        current,
        valuesToRestore(change.schema.columnsOf(table), before, after, current),
      );
    } else if (current?.deletedAt === null) {
      change.discard(table, current);
    }
  }
}

/** Takes back what an action wrote. New rows are marked deleted, so that other devices learn of it. */
export async function undoJournal(change: Change, journal: Journal): Promise<void> {
  for (const [table, written] of journal) {
    for (let start = 0; start < written.length; start += ROWS_PER_STEP) {
      await undoRows(change, table, written.slice(start, start + ROWS_PER_STEP));
    }
  }
}
