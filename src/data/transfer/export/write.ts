import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { Fields } from '@/data/engine/schema/codec';
import type { TableName } from '@/data/engine/schema/rows';
import type { ExportFields } from '@/data/engine/store/area';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import type { NumberMarks } from '@/domain/decimal';

import { createCsvWriter, isMoney } from './csv';
import {
  BYTES_PER_FILE,
  DELETED_FILE,
  EXPORT_APP,
  EXPORT_FORMAT,
  type ListedFile,
  type Manifest,
  MANIFEST_FILE,
  MAX_EXPORT_BYTES,
  ROWS_PER_FILE,
} from './manifest';
import { deletedIds, deletedPages, livingPages, type Page, type Pages } from './pages';

interface ExportOptions {
  marks: NumberMarks;
  /** Receives the zip piece by piece, in order. */
  write: (bytes: Uint8Array) => void;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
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
function asAmounts(computed: Fields): Fields {
  return Object.fromEntries(
    Object.entries(computed).map(([key, value]) => [key, isMoney(value) ? value.amount : value]),
  );
}

function jsonLines(rows: Fields[], extras: Page['extras'] = []): string {
  return rows
    .map((row, at) => JSON.stringify(extras[at] ? { ...row, ...extras[at] } : row))
    .join(',\n');
}

function startFile(zip: Zip, name: string): ZipDeflate {
  const file = new ZipDeflate(name, { level: 1 });
  zip.add(file);
  return file;
}

function addFile(zip: Zip, name: string, text: string): number {
  const file = startFile(zip, name);
  file.push(strToU8(text), true);
  return file.crc;
}

async function addList(
  zip: Zip,
  folder: string,
  table: TableName,
  pages: Pages,
): Promise<ListedFile[]> {
  const files: ListedFile[] = [];
  for (let after: number | null = 0; after !== null;) {
    const name = `${folder}/${table}${files.length === 0 ? '' : `.${files.length + 1}`}.json`;
    const json = startFile(zip, name);
    let rows = 0;
    while (after !== null && rows < ROWS_PER_FILE && json.size < BYTES_PER_FILE) {
      const page: Page = await pages(after);
      json.push(strToU8(`${rows === 0 ? '[' : ','}\n${jsonLines(page.rows, page.extras)}`));
      after = page.next;
      rows += page.rows.length;
    }
    json.push(strToU8('\n]\n'), true);
    files.push({ name, table, rows, crc: json.crc });
  }
  return files;
}

/** Everything the user has, whatever the plan, as a zip with JSON and CSV for each entity. */
async function writeExport(db: Reader, { marks, write, onProgress }: ExportOptions): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    write(bytes);
  });
  const { computed, entities, names } = await exportFields(db);
  const toCsv = await createCsvWriter(db, marks, names);
  const total = await db.number(
    `select ${db.schema.tableNames.map((table) => `(select count(*) from ${table})`).join(' + ')}`,
  );
  let done = 0;

  async function addTable(table: TableName): Promise<ListedFile[]> {
    const compute = computed[table] as ((row: Fields) => Fields) | undefined;
    const csv = startFile(zip, `csv/${table}.csv`);
    const stored = ['id', ...db.schema.columnsOf(table).map(({ key }) => key)].filter(
      (key) => key !== 'deletedAt',
    );
    const pages = livingPages(db, table);
    const files = await addList(zip, 'json', table, async (after) => {
      const { rows, extras, next } = await pages(after);
      for (const [at, row] of compute ? rows.entries() : []) {
        const figures = compute?.(row) ?? {};
        Object.assign(row, figures);
        extras[at] = { ...asAmounts(figures), ...extras[at] };
      }
      csv.push(strToU8(toCsv(table, rows[0] ? Object.keys(rows[0]) : stored, rows, after === 0)));
      done += rows.length;
      onProgress?.(done / Math.max(total, 1));
      return { rows, extras, next };
    });
    csv.push(new Uint8Array(), true);
    return files;
  }

  const files: ListedFile[] = [];
  const deletedFiles: ListedFile[] = [];
  const deleted: Record<string, string[]> = {};
  for (const table of db.schema.tableNames) {
    files.push(...(await addTable(table)));
    const ids = await deletedIds(db, table);
    deleted[table] = ids;
    if (ids.length > 0) {
      deletedFiles.push(...(await addList(zip, 'deleted', table, await deletedPages(db, table))));
    }
  }
  for (const [name, rows] of Object.entries(entities)) {
    addFile(zip, `json/${name}.json`, `[\n${jsonLines(rows)}\n]\n`);
    addFile(zip, `csv/${name}.csv`, toCsv(name, Object.keys(rows[0] ?? {}), rows, true));
  }
  const manifest: Manifest = {
    app: EXPORT_APP,
    format: EXPORT_FORMAT,
    schema: db.schema.version,
    exportedAt: new Date(db.now).toISOString(),
    files,
    deletedFiles,
    deletedCrc: addFile(zip, DELETED_FILE, JSON.stringify(deleted)),
  };
  addFile(zip, MANIFEST_FILE, JSON.stringify(manifest, null, 2));
  zip.end();
}

export function exportName(day: Day): string {
  return `money-habits-${day}.zip`;
}

export async function exportZip(
  db: Reader,
  marks: NumberMarks,
  onProgress?: ExportOptions['onProgress'],
): Promise<Uint8Array> {
  const pieces = new Map<number, Uint8Array>();
  let size = 0;
  function write(bytes: Uint8Array): void {
    pieces.set(size, bytes);
    size += bytes.length;
    if (size > MAX_EXPORT_BYTES) {
      throw new RangeError('The export would be too large to restore');
    }
  }
  await writeExport(db, { marks, onProgress, write });
  const zip = new Uint8Array(size);
  pieces.forEach((bytes, start) => zip.set(bytes, start));
  return zip;
}
