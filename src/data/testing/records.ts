import { TABLE_NAMES } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { exportZip } from '@/data/transfer/export/write';
import type { NumberMarks } from '@/domain/decimal';

/** Every live row by table, without the revision, for comparing two databases. */
export async function allRecords(db: Reader): Promise<Record<string, object[]>> {
  const records: Record<string, object[]> = {};
  for (const table of TABLE_NAMES) {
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
