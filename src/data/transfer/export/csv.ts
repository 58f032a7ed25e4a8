import Papa from 'papaparse';

import { listAccounts, listCategories } from '@/data/areas/money/ledger/lists';
import { listExercises } from '@/data/areas/workouts/exercises';
import type { Fields } from '@/data/engine/schema/codec';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { NumberMarks } from '@/domain/decimal';
import { toDecimalText } from '@/domain/money/amount';

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const MONEY_FIELDS = new Set([
  'amount',
  'accountAmount',
  'toAmount',
  'openingBalance',
  'balance',
  'target',
  'saved',
  'monthlyLimit',
  'spent',
  'total',
]);
/** Ids that get a column of names beside them. */
const NAMED_IDS = new Set([
  'accountId',
  'toAccountId',
  'categoryId',
  'goalId',
  'projectId',
  'habitId',
  'exerciseId',
  'routineId',
]);

/** A leading apostrophe keeps a spreadsheet from running the user's text as a formula. */
function textCell(text: unknown): string {
  return String(text ?? '').replace(/^[=+\-@\t\r]/, "'$&");
}

/** Turns rows into CSV lines. The first chunk of a file also gets the header. */
export type CsvWriter = (fields: string[], rows: Fields[], isFirst: boolean) => string;

/** Follows the region, as spreadsheets do: a decimal comma goes with semicolons between cells. */
export async function createCsvWriter(db: Reader, { decimal }: NumberMarks): Promise<CsvWriter> {
  const named: { id: string; name: string; currency?: string }[][] = await Promise.all([
    listAccounts(db),
    listCategories(db),
    listExercises(db),
    db.rows('goals'),
    db.rows('projects'),
    db.rows('habits'),
    db.rows('routines'),
  ]);
  const records = new Map<unknown, (typeof named)[0][0]>(
    named.flat().map((record) => [record.id, record]),
  );

  function currencyOf(row: Fields, field: string): unknown {
    const owner = { accountAmount: row.accountId, toAmount: row.toAccountId }[field];
    return owner
      ? records.get(owner)?.currency
      : (row.currency ?? row.baseCurrency ?? records.get(row.goalId)?.currency);
  }

  function numberText(row: Fields, field: string, amount: number): string {
    const currency = MONEY_FIELDS.has(field) && currencyOf(row, field);
    const text =
      typeof currency === 'string' ? toDecimalText({ amount, currency }) : String(amount);
    return text.replace('.', decimal);
  }

  function cell(row: Fields, field: string): string {
    const value = row[field];
    if (typeof value === 'number') {
      return field.endsWith('At') ? new Date(value).toISOString() : numberText(row, field, value);
    }
    if (field === 'splits' && value) {
      const parts = (value as NonNullable<Row<'transactions'>['splits']>).map(
        ({ categoryId, amount }) =>
          `${records.get(categoryId)?.name} ${numberText(row, 'amount', amount)}`,
      );
      return textCell(parts.join(' | '));
    }
    if (field === 'name') {
      return textCell(value ?? records.get(row.id)?.name);
    }
    return textCell(value !== null && typeof value === 'object' ? JSON.stringify(value) : value);
  }

  return (fields, rows, isFirst) => {
    const header = fields.flatMap((field) =>
      NAMED_IDS.has(field) ? [field.slice(0, -2), field] : [field],
    );
    const lines = rows.map((row) =>
      fields.flatMap((field) =>
        NAMED_IDS.has(field)
          ? [textCell(records.get(row[field])?.name), cell(row, field)]
          : [cell(row, field)],
      ),
    );
    const text = Papa.unparse(isFirst ? [header, ...lines] : lines, {
      delimiter: decimal === ',' ? ';' : ',',
    });
    return `${isFirst ? BYTE_ORDER_MARK : ''}${text}\r\n`;
  };
}
