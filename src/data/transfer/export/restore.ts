import * as v from 'valibot';

import {
  CLOCKS,
  type Clocks,
  clocksRule,
  impliedClocks,
  unattributed,
} from '@/data/engine/schema/clocks';
import type { NewValues, Patch, Row, TableName } from '@/data/engine/schema/rows';
import { wasUndone } from '@/data/engine/schema/table';
import { finishUpgrades, noteVersion, runStep } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import { hasRecords } from '@/data/engine/store/references';
import { type Journal, journalOf } from '@/data/engine/store/undo';
import { Refused, wasCancelled } from '@/domain/refusal';
import { instantRule, validate } from '@/domain/validation';

import { type ExportArchive, UnusableExport } from './archive';
import { DELETED_FILE, type ListedFile } from './manifest';

const ROWS_PER_STEP = 300;

const rowsRule = v.array(v.looseObject({ id: v.string(), [CLOCKS]: v.optional(clocksRule) }));
type FileRow = v.InferOutput<typeof rowsRule>[number];

/** Writes one row of the file, given the row that the device has under its id. */
type Take = (table: TableName, row: FileRow, stored: Row<TableName> | undefined) => void;

export interface Restored {
  journal: Journal;
  at: number;
}

function clocksOf(row: FileRow): Clocks {
  return row[CLOCKS] ?? impliedClocks(row.createdAt, row.updatedAt);
}

async function takeFiles(
  change: Change,
  archive: ExportArchive,
  files: ListedFile[],
  take: Take,
  onRows?: (count: number) => void,
): Promise<void> {
  for (const file of files) {
    const table = v.parse(v.picklist(change.schema.tableNames), file.table);
    const rows = v.parse(rowsRule, archive.read(file.name, file.crc));
    for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
      const some = rows.slice(start, start + ROWS_PER_STEP);
      const ids = some.map(({ id }) => id);
      const stored = await change.findAllEvenDeleted(table, ids);
      some.forEach((row) => take(table, row, stored.get(row.id)));
      await change.flush();
      onRows?.(some.length);
    }
  }
}

/** "Get started" on a new phone makes rows that the file's owner may have deleted long ago. */
async function dropStarters(change: Change, table: TableName, deleted: Set<string>): Promise<void> {
  const { starters } = change.schema.table(table);
  const where = `${starters} and updated_at = created_at`;
  for (const row of starters ? await change.rows(table, { where }) : []) {
    if (deleted.has(row.id) && !(await hasRecords(change, table, row.id))) {
      await change.automatically(async () => change.discard(table, row));
    }
  }
}

async function restoreRows(
  change: Change,
  archive: ExportArchive,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { schema } = change;
  const { files, deletedFiles, deletedCrc, exportedAt, schema: version } = archive.manifest;

  const upsert: Take = (table, row, stored) => {
    const values = schema.upgraded(table, version, row);
    if (stored) {
      // The revision only ever rises, so the file's own is not taken.
      change.patch(table, stored, { ...values, updatedAt: undefined } as Patch<TableName>);
    } else {
      change.insert(table, values as NewValues<TableName>, row.id);
    }
    change.restoreClocks(table, row.id, clocksOf(row));
  };

  const keepOut: Take = (table, row, stored) => {
    if (!schema.isBare(table, row)) {
      if (!stored || schema.isBare(table, stored) || wasUndone(stored)) {
        upsert(table, row, stored);
      }
    } else if (!stored) {
      change.bury(table, row.id, row);
      change.restoreClocks(table, row.id, clocksOf(row));
    } else if (wasUndone(stored)) {
      change.patch(table, stored, { deletedAt: validate(instantRule, row.deletedAt) });
      change.restoreClocks(table, row.id, clocksOf(row));
    }
  };

  const total = files.reduce((sum, { rows }) => sum + rows, 0);
  let done = 0;
  await takeFiles(change, archive, files, upsert, (count) => onProgress((done += count) / total));
  await takeFiles(change, archive, deletedFiles, keepOut);

  const deletedRule = v.record(v.picklist(schema.tableNames), v.array(v.string()));
  const deleted = v.parse(deletedRule, archive.read(DELETED_FILE, deletedCrc));
  // An export of schema 1 has only the ids.
  const deletedAt = Date.parse(exportedAt);
  for (const table of schema.tableNames) {
    const ids = deleted[table] ?? [];
    const unlisted = deletedFiles.some((file) => file.table === table) ? [] : ids;
    const stored = await change.findAllEvenDeleted(table, unlisted);
    for (const id of unlisted) {
      keepOut(table, { id, deletedAt, [CLOCKS]: unattributed(deletedAt) }, stored.get(id));
    }
    await dropStarters(change, table, new Set(ids));
  }
}

/**
 * Upserts by id and revives deleted rows. It removes only the untouched starter rows that the file
 * has as deleted. A bad file fails the action with `UnusableExport` as its cause.
 */
export async function restoreExport(
  change: Change,
  archive: ExportArchive,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<Restored> {
  await restoreRows(change, archive, onProgress).catch((error: unknown) => {
    const isDamage = v.isValiError(error) || (error instanceof Refused && !wasCancelled(error));
    throw isDamage ? new UnusableExport('damaged') : error;
  });
  await noteVersion(change, archive.manifest.schema);
  await finishUpgrades(change);
  await runStep(change, 'afterRestore');
  return { journal: journalOf(change), at: change.now };
}
