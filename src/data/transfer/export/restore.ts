import * as v from 'valibot';

import { recomputeHabits } from '@/data/areas/habits/upkeep';
import { postDueRepeats } from '@/data/areas/money/repeats/upkeep';
import { type NewValues, type Patch, TABLE_NAMES, type TableName } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { type Journal, journalOf } from '@/data/engine/store/undo';
import { quietBackupReminder } from '@/data/online/backup/reminder';
import { Refused } from '@/domain/refusal';

import { type ExportArchive, UnusableExport } from './archive';
import { DELETED_FILE } from './manifest';

const ROWS_PER_STEP = 300;

const tableRule = v.picklist(TABLE_NAMES);
const rowsRule = v.array(v.looseObject({ id: v.string() }));
const deletedRule = v.record(tableRule, v.array(v.string()));

async function upsert(
  change: Change,
  table: TableName,
  rows: v.InferOutput<typeof rowsRule>,
): Promise<void> {
  const stored = await change.findAllEvenDeleted(
    table,
    rows.map(({ id }) => id),
  );
  for (const { id, ...values } of rows) {
    const row = stored.get(id);
    if (row) {
      // The revision only ever rises, so the file's own is not taken.
      change.patch(table, row, {
        ...values,
        updatedAt: undefined,
        deletedAt: null,
      } as Patch<TableName>);
    } else {
      change.insert(table, values as NewValues<TableName>, id);
    }
  }
  await change.flush();
}

async function restoreRows(
  change: Change,
  archive: ExportArchive,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { files, deletedCrc } = archive.manifest;
  const total = files.reduce((sum, { rows }) => sum + rows, 0);
  let done = 0;
  for (const file of files) {
    const table = v.parse(tableRule, file.table);
    const rows = v.parse(rowsRule, archive.read(file.name, file.crc));
    for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
      const some = rows.slice(start, start + ROWS_PER_STEP);
      await upsert(change, table, some);
      done += some.length;
      onProgress(done / total);
    }
  }
  const deleted = v.parse(deletedRule, archive.read(DELETED_FILE, deletedCrc));
  for (const table of TABLE_NAMES) {
    const ids = deleted[table] ?? [];
    const stored = await change.findAllEvenDeleted(table, ids);
    for (const id of ids.filter((candidate) => !stored.has(candidate))) {
      change.bury(table, id);
    }
  }
}

/**
 * Upserts by id, revives deleted rows and removes nothing. Give the result to `undoRestore`.
 * A bad file fails the action with `UnusableExport` as its cause.
 */
export async function restoreExport(
  change: Change,
  archive: ExportArchive,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<Journal> {
  await restoreRows(change, archive, onProgress).catch((error: unknown) => {
    throw error instanceof Refused || v.isValiError(error) ? new UnusableExport('damaged') : error;
  });
  // Here and not as a follow-up, so that undoing the restore takes these back too.
  await postDueRepeats(change);
  await recomputeHabits(change, { earn: false });
  await quietBackupReminder(change);
  return journalOf(change);
}
