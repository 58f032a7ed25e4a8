import { SCHEMA } from '@/data/area-list';
import type { Reader } from '@/data/engine/store/reader';
import { type ExportArchive, openExport } from '@/data/transfer/export/archive';
import { exportZip } from '@/data/transfer/export/write';
import type { NumberMarks } from '@/domain/decimal';

/** Every live row by table, without the revision, for comparing two databases. */
export async function allRecords(db: Reader): Promise<Record<string, object[]>> {
  const records: Record<string, object[]> = {};
  for (const table of db.schema.tableNames) {
    const rows = await db.rows(table, { orderBy: 'id' });
    records[table] = rows.map(({ updatedAt: _updatedAt, ...row }) => row);
  }
  return records;
}

export function exportBytes(
  db: Reader,
  marks: NumberMarks = { decimal: '.', group: ',' },
): Promise<Uint8Array> {
  return exportZip(db, marks);
}

export function openZip(zip: Uint8Array): ExportArchive {
  return openExport(zip, SCHEMA.version);
}
