import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { Fields } from '@/data/engine/schema/codec';
import type { TableName } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import type { ExportFields } from '@/data/engine/store/area';
import type { Reader } from '@/data/engine/store/reader';
import type { NumberMarks } from '@/domain/decimal';

import { createCsvWriter, isMoney } from './csv';
import {
  DELETED_FILE,
  EXPORT_APP,
  EXPORT_FORMAT,
  type Manifest,
  MANIFEST_FILE,
  ROWS_PER_FILE,
} from './manifest';

interface ExportOptions {
  marks: NumberMarks;
  /** Receives the zip piece by piece, in order. */
  write: (bytes: Uint8Array) => void;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Few enough that a phone draws a frame between two pages. */
const ROWS_PER_PAGE = 250;

interface Page {
  rows: Fields[];
  /** Where the next page starts, if there may be one. */
  next: number | null;
}

async function pageAfter(db: Reader, table: TableName, rowid: number): Promise<Page> {
  const page = await db.raw(
    `select rowid, * from ${table} where rowid > ? and deleted_at is null order by rowid limit ?`,
    [rowid, ROWS_PER_PAGE + 1],
  );
  const rows = page.slice(0, ROWS_PER_PAGE).map((raw) => {
    const { deletedAt: _deletedAt, ...row } = db.schema.decode(table, raw);
    return row;
  });
  return { rows, next: page.length > rows.length ? Number(page.at(-2)?.rowid) : null };
}

async function deletedIds(db: Reader): Promise<Record<string, string[]>> {
  const deleted: Record<string, string[]> = {};
  for (const table of db.schema.tableNames) {
    const rows = await db.all<{ id: string }>(
      `select id from ${table} where deleted_at != ${UNDONE}`,
    );
    deleted[table] = rows.map(({ id }) => id);
  }
  return deleted;
}

async function exportFields(db: Reader): Promise<Required<ExportFields>> {
  const all = { computed: {}, entities: {}, names: {} };
  for (const area of db.areas) {
    const { computed, entities, names } = (await area.exportFields?.(db)) ?? {};
    Object.assign(all.computed, computed);
    Object.assign(all.entities, entities);
    Object.assign(all.names, names);
  }
  return all;
}

/** In JSON, computed money is a number of minor units, as stored money is. */
function withAmounts(row: Fields, computed: Fields = {}): Fields {
  const figures = Object.entries(computed).map(([key, value]) => [
    key,
    isMoney(value) ? value.amount : value,
  ]);
  return figures.length > 0 ? { ...row, ...Object.fromEntries(figures) } : row;
}

function jsonLines(rows: Fields[]): string {
  return rows.map((row) => JSON.stringify(row)).join(',\n');
}

/** Everything the user has, whatever the plan, as a zip with JSON and CSV for each entity. */
async function writeExport(db: Reader, { marks, write, onProgress }: ExportOptions): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    write(bytes);
  });

  function startFile(name: string): ZipDeflate {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    return file;
  }

  function addFile(name: string, text: string): number {
    const file = startFile(name);
    file.push(strToU8(text), true);
    return file.crc;
  }

  const { computed, entities, names } = await exportFields(db);
  const toCsv = await createCsvWriter(db, marks, names);
  const total = await db.number(
    `select ${db.schema.tableNames.map((table) => `(select count(*) from ${table})`).join(' + ')}`,
  );
  const files: Manifest['files'] = [];
  let done = 0;
  for (const table of db.schema.tableNames) {
    const compute = computed[table] as ((row: Fields) => Fields) | undefined;
    const csv = startFile(`csv/${table}.csv`);
    const stored = ['id', ...db.schema.columnsOf(table).map(({ key }) => key)].filter(
      (key) => key !== 'deletedAt',
    );
    for (let part = 1, after: number | null = 0; after !== null; part += 1) {
      const name = `json/${table}${part === 1 ? '' : `.${part}`}.json`;
      const json = startFile(name);
      let count = 0;
      while (after !== null && count < ROWS_PER_FILE) {
        const page: Page = await pageAfter(db, table, after);
        const figures = page.rows.map((row) => compute?.(row));
        const lines = jsonLines(page.rows.map((row, at) => withAmounts(row, figures[at])));
        const rows = page.rows.map((row, at) => Object.assign(row, figures[at]));
        json.push(strToU8(`${count === 0 ? '[' : ','}\n${lines}`));
        csv.push(strToU8(toCsv(table, rows[0] ? Object.keys(rows[0]) : stored, rows, after === 0)));
        after = page.next;
        count += rows.length;
        done += rows.length;
        onProgress?.(done / Math.max(total, 1));
      }
      json.push(strToU8('\n]\n'), true);
      files.push({ name, table, rows: count, crc: json.crc });
    }
    csv.push(new Uint8Array(), true);
  }
  for (const [name, rows] of Object.entries(entities)) {
    addFile(`json/${name}.json`, `[\n${jsonLines(rows)}\n]\n`);
    addFile(`csv/${name}.csv`, toCsv(name, Object.keys(rows[0] ?? {}), rows, true));
  }
  const manifest: Manifest = {
    app: EXPORT_APP,
    format: EXPORT_FORMAT,
    schema: db.schema.version,
    exportedAt: new Date(db.now).toISOString(),
    files,
    deletedCrc: addFile(DELETED_FILE, JSON.stringify(await deletedIds(db))),
  };
  addFile(MANIFEST_FILE, JSON.stringify(manifest, null, 2));
  zip.end();
}

export async function exportZip(
  db: Reader,
  marks: NumberMarks,
  onProgress?: ExportOptions['onProgress'],
): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await writeExport(db, { marks, onProgress, write: (bytes) => pieces.push(bytes) });
  return concatBytes(...pieces);
}
