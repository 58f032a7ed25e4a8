import type { Table } from '../files/table';
import { plainWords } from '../words';

const MAX_TITLE_ROWS = 100;
const SAMPLE_ROWS = 20;
const YEAR = /^(\w+ )?(year|ano|jahr|annee|anno|yyyy)$/;
const MONTH = /^(\w+ )?(month|mes|monat|mois|mese|mm)$/;
const DAY = /^(\w+ )?(day|dia|tag|jour|giorno|dd)$/;
const DATE = /^(date|fecha|datum|data)$/;

/** Where a year has a column of its own, beside a month and a day or a date, they become one. */
export function withWholeDates(table: Table): Table {
  for (const [at, header] of table.slice(0, MAX_TITLE_ROWS).entries()) {
    const headings = header.cells.map(plainWords);
    const [year = -1, month = -1, day = -1, date = -1] = [YEAR, MONTH, DAY, DATE].map((pattern) =>
      headings.findIndex((heading) => pattern.test(heading)),
    );
    const below = table.slice(at + 1);
    const holds = (column: number, pattern: RegExp): boolean =>
      below.slice(0, SAMPLE_ROWS).some(({ cells }) => pattern.test(cells[column] ?? ''));
    const isInThree = month >= 0 && holds(day, /^\d\d?([.,]0+)?$/);
    const lacksYear = holds(date, /^(\d\d?\W+(\d\d?|[^\d\s]+)|[^\d\s]+\W+\d\d?)\W?$/);
    if (year < 0 || !(isInThree || lacksYear)) {
      continue;
    }
    const parts = isInThree ? [year, month, day] : [date, year];
    const joined = (cells: string[]): string => {
      const pieces = parts.map((column) => cells[column]?.replace(/\W$|[.,]0+$/, '') ?? '');
      return pieces.join('/').replace(/^\d\d\//, isInThree ? '20$&' : '$&');
    };
    const replaced = (cells: string[], whole: string): string[] => [
      whole,
      ...cells.filter((_, column) => !parts.includes(column)),
    ];
    return [
      { ...header, cells: replaced(header.cells, 'Date') },
      ...below.map((row) => ({ ...row, cells: replaced(row.cells, joined(row.cells)) })),
    ];
  }
  return table;
}
