import {
  CLOCKS,
  type Clocks,
  compareEdits,
  hasUndoneMaking,
  holdsLaterEdit,
  joinClocks,
  readClocks,
  writeClocks,
} from '@/data/engine/schema/clocks';
import { encodeValue, type Fields, toSqlRow } from '@/data/engine/schema/codec';
import type { Row, TableName } from '@/data/engine/schema/rows';
import type { Schema } from '@/data/engine/schema/schema';
import { wasUndone } from '@/data/engine/schema/table';

interface Copy {
  row: Row<TableName> & Fields;
  clocks: Clocks;
  isBare: boolean;
}

/** Field by field the later edit wins. Where neither was edited, the vault's copy does. */
function laterFields(schema: Schema, table: TableName, mine: Copy, theirs: Copy): Fields {
  const columns = schema.columnsOf(table);
  const later = (some: typeof columns): Copy['row'] =>
    compareEdits(some, mine.clocks, theirs.clocks) > 0 ? mine.row : theirs.row;
  const merged = { ...theirs.row };
  for (const column of columns) {
    merged[column.key] = later([column])[column.key];
  }
  if (!mine.clocks.created_at && !theirs.clocks.created_at) {
    merged.createdAt = Math.min(mine.row.createdAt, theirs.row.createdAt);
  }
  const { mend } = schema.table(table);
  if (!mend || mine.isBare || theirs.isBare) {
    return merged;
  }
  const last = later(columns.filter(({ mergesWith }) => mergesWith));
  return { ...merged, ...mend(merged, last, last === mine.row ? theirs.row : mine.row) };
}

function combine(schema: Schema, table: TableName, mine: Copy, theirs: Copy): Omit<Copy, 'isBare'> {
  // Undoing one device's making of a record says nothing about another's.
  const [undone, other] = wasUndone(mine.row) ? [mine, theirs] : [theirs, mine];
  const { createdAt } = other.row;
  const isKnown = undone.row.createdAt === createdAt || hasUndoneMaking(undone.clocks, createdAt);
  if (wasUndone(undone.row) && !wasUndone(other.row) && !isKnown) {
    return other;
  }
  return {
    row: laterFields(schema, table, mine, theirs) as Copy['row'],
    clocks: joinClocks(mine.clocks, theirs.clocks),
  };
}

/** The row to keep, of this device's copy and the vault's. All three are as SQLite holds them. */
export function mergeRow(schema: Schema, table: TableName, local: Fields, remote: Fields): Fields {
  const [mine, theirs] = [local, remote].map((raw) => {
    const row = schema.decode(table, raw);
    return { row, clocks: readClocks(raw), isBare: schema.isBare(table, row) };
  }) as [Copy, Copy];
  // Whoever uploaded a row had merged all before it, so it holds whatever this device has sent.
  const { row: combined, clocks } =
    local._status === 'synced' ? theirs : combine(schema, table, mine, theirs);

  // Each device erases a deleted row in its own time, since one of its records may still show it.
  const row: Fields = { ...combined };
  const erasable = schema.erasableColumns(table);
  for (const { key } of mine.isBare === theirs.isBare ? [] : erasable) {
    row[key] = (mine.isBare ? theirs : mine).row[key];
  }

  const columns = schema.columnsOf(table);
  const staysErased = theirs.isBare && row.deletedAt !== null;
  const hasNews =
    (!staysErased && holdsLaterEdit(clocks, theirs.clocks)) ||
    columns.some(
      (column) =>
        column.key !== 'updatedAt' &&
        !(staysErased && erasable.includes(column)) &&
        encodeValue(column, row[column.key]) !== encodeValue(column, theirs.row[column.key]),
    );
  // The revision must rise past both devices', whatever their clocks say.
  row.updatedAt = hasNews
    ? Math.max(mine.row.updatedAt, theirs.row.updatedAt + 1)
    : theirs.row.updatedAt;
  const raw = toSqlRow(columns, row);
  return hasNews
    ? { ...local, ...raw, [CLOCKS]: writeClocks(clocks, raw) }
    : { ...raw, [CLOCKS]: remote[CLOCKS], _status: 'synced', _changed: '' };
}
