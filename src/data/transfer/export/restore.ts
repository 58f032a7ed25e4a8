import * as v from 'valibot';

import type { NewValues, Patch, TableName } from '@/data/engine/schema/rows';
import { finishUpgrades, noteVersion, runStep } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import { type Journal, journalOf } from '@/data/engine/store/undo';
import { Refused } from '@/domain/refusal';

import { type ExportArchive, UnusableExport } from './archive';
import { DELETED_FILE } from './manifest';

const ROWS_PER_STEP = 300;

const rowsRule = v.array(v.looseObject({ id: v.string() }));

async function upsert(
  change: Change,
  table: TableName,
  rows: v.InferOutput<typeof rowsRule>,
  version: number,
): Promise<void> {
  const stored = await change.findAllEvenDeleted(
    table,
    rows.map(({ id }) => id),
  );
  for (const { id, ...fields } of rows) {
    const values = change.schema.upgraded(table, version, { id, ...fields });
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
  const { files, deletedCrc, schema: version } = archive.manifest;
  const tableRule = v.picklist(change.schema.tableNames);
  const deletedRule = v.record(tableRule, v.array(v.string()));
  const total = files.reduce((sum, { rows }) => sum + rows, 0);
  let done = 0;
  for (const file of files) {
    const table = v.parse(tableRule, file.table);
    const rows = v.parse(rowsRule, archive.read(file.name, file.crc));
    for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
      const some = rows.slice(start, start + ROWS_PER_STEP);
      await upsert(change, table, some, version);
      done += some.length;
      onProgress(done / total);
    }
  }
  const deleted = v.parse(deletedRule, archive.read(DELETED_FILE, deletedCrc));
  for (const table of change.schema.tableNames) {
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
  await noteVersion(change, archive.manifest.schema);
  await finishUpgrades(change);
  await runStep(change, 'afterRestore');
  return journalOf(change);
}
