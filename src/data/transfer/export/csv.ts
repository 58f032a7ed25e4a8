import Papa from 'papaparse';

import type { Fields } from '@/data/engine/schema/codec';
import type { TableName } from '@/data/engine/schema/rows';
import type { Column, Columns } from '@/data/engine/schema/table';
import type { ExportFields } from '@/data/engine/store/area';
import type { Reader } from '@/data/engine/store/reader';
import type { NumberMarks } from '@/domain/decimal';
import { type Money, toDecimalText } from '@/domain/money/amount';

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What other rows show of a record: its name, and the currency of their amounts. */
type Labels = Map<string, Map<unknown, { name?: unknown; currency?: unknown }>>;

/** Turns rows of a table or an entity into CSV lines. A file's first chunk also gets the header. */
export type CsvWriter = (
  name: string,
  fields: string[],
  rows: Fields[],
  isFirst: boolean,
) => string;

export function isMoney(value: unknown): value is Money {
  return typeof value === 'object' && value !== null && 'amount' in value && 'currency' in value;
}

/** A leading apostrophe keeps a spreadsheet from running the user's text as a formula. */
function textCell(text: unknown): string {
  return text === null || text === undefined ? '' : String(text).replace(/^[=+\-@\t\r]/, "'$&");
}

async function readLabels(db: Reader, names: ExportFields['names']): Promise<Labels> {
  const { schema } = db;
  const referred = schema.tableNames.flatMap((table) =>
    schema
      .columnsOf(table)
      .flatMap(({ refersTo, item }) => (refersTo ?? item?.refersTo ?? []) as TableName),
  );
  const labels: Labels = new Map();
  for (const table of new Set(referred)) {
    const { name, currency } = schema.table(table).columns;
    if (name || currency) {
      const rows = (names?.[table] ?? (await db.rows(table))) as Fields[];
      labels.set(
        table,
        new Map(rows.map((row) => [row.id, { name: row.name, currency: row.currency }])),
      );
    }
  }
  return labels;
}

/** Follows the region, as spreadsheets do: a decimal comma goes with semicolons between cells. */
export async function createCsvWriter(
  db: Reader,
  { decimal }: NumberMarks,
  names: ExportFields['names'],
): Promise<CsvWriter> {
  const { schema } = db;
  const labels = await readLabels(db, names);
  const labelOf = (table: string | undefined, id: unknown): Fields | undefined =>
    labels.get(table ?? '')?.get(id);
  const isNamed = (column?: Column): boolean =>
    Boolean(column?.refersTo && 'name' in schema.table(column.refersTo as TableName).columns);

  function numberText(amount: number, currency: unknown): string {
    const text =
      typeof currency === 'string' ? toDecimalText({ amount, currency } as Money) : String(amount);
    return text.replace('.', decimal);
  }

  function currencyOf(columns: Columns, row: Fields, { currencyFrom = '' }: Column): unknown {
    const { refersTo } = columns[currencyFrom] ?? {};
    return refersTo ? labelOf(refersTo, row[currencyFrom])?.currency : row[currencyFrom];
  }

  /** One item of a list of parts, such as `Food 12.50`. */
  function partText(columns: Columns, row: Fields, fields: Columns, part: Fields): string {
    const words = Object.entries(fields).map(([key, field]) => {
      const value = part[key];
      return typeof value === 'number'
        ? numberText(value, currencyOf(columns, row, field))
        : (labelOf(field.refersTo, value)?.name ?? value);
    });
    return words.join(' ');
  }

  function cell(table: string, columns: Columns, row: Fields, field: string): string {
    const value = row[field];
    const column = columns[field];
    if (typeof value === 'number') {
      return field.endsWith('At')
        ? new Date(value).toISOString()
        : numberText(value, column && currencyOf(columns, row, column));
    }
    if (!column && isMoney(value)) {
      return numberText(value.amount, value.currency);
    }
    const itemFields = column?.itemFields;
    if (itemFields && Array.isArray(value)) {
      return textCell(value.map((part) => partText(columns, row, itemFields, part)).join(' | '));
    }
    if (isNamed(column?.item) && Array.isArray(value)) {
      return textCell(
        value.map((id) => labelOf(column?.item?.refersTo, id)?.name ?? id).join(' | '),
      );
    }
    if (field === 'name') {
      return textCell(value ?? labelOf(table, row.id)?.name);
    }
    return textCell(value !== null && typeof value === 'object' ? JSON.stringify(value) : value);
  }

  return (name, fields, rows, isFirst) => {
    const columns = schema.isTable(name) ? schema.table(name).columns : {};
    const named = new Set(fields.filter((field) => isNamed(columns[field])));
    const header = fields.flatMap((field) =>
      named.has(field) ? [field.replace(/Id$/, ''), field] : [field],
    );
    const lines = rows.map((row) => {
      const cells: string[] = [];
      for (const field of fields) {
        if (named.has(field)) {
          cells.push(textCell(labelOf(columns[field]?.refersTo, row[field])?.name));
        }
        cells.push(cell(name, columns, row, field));
      }
      return cells;
    });
    const text = Papa.unparse(isFirst ? [header, ...lines] : lines, {
      delimiter: decimal === ',' ? ';' : ',',
    });
    return `${isFirst ? BYTE_ORDER_MARK : ''}${text}\r\n`;
  };
}
