import Papa from 'papaparse';

import { looksLikeDate } from '../dates';
import { eachPaced, type Pace } from '../pace';
import { MAX_COLUMNS, MAX_ROWS, Unreadable } from '../unreadable';
import { plainWords } from '../words';

/** A row that is not empty, with its number as a spreadsheet shows it. */
export interface Line {
  line: number;
  cells: string[];
}
export type Table = Line[];

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 60;
const SAMPLE_CHARACTERS = 30_000;
const MAX_LINE_CHARACTERS = 50_000;
const MAX_TITLE_ROWS = 100;

/** Title rows and decimal commas mislead a count of columns, so whole dates weigh most. */
function chooseDelimiter(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const scores = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROWS })
      .data.filter((cells) => cells.length > 1)
      .reduce(
        (score, cells) => score + Math.min(cells.length, 3) + (cells.some(looksLikeDate) ? 5 : 0),
        0,
      ),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Fixed and wide spaces, wide letters, and the padding of fixed-width exports. */
const LOOKALIKES = /[^\t\n -~\u00a1-\u1fff\u2010-\u202e\u2030-\ufeff]/g;

export function cleanCell(cell: string): string {
  const text = cell
    .replace(LOOKALIKES, (odd) => (odd < ' ' ? '' : odd.normalize('NFKC')))
    .trim()
    .normalize('NFC');
  // Some banks write ="…" or '… to keep a spreadsheet from changing a value.
  return text.startsWith('="') && text.endsWith('"')
    ? text.slice(2, -1)
    : text.replace(/^'(.*?)'?$/, '$1');
}

export async function readDelimited(source: string, pace: Pace): Promise<Table> {
  const text = source.replace(/\r\n?/g, '\n').replace(/([,;]) +"/g, '$1"');
  // On a line of stray quotes, the reader's time grows with the square of its length.
  if (text.split('\n').some((row) => row.length > MAX_LINE_CHARACTERS)) {
    throw new Unreadable('unknown');
  }
  const rows: Table = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      line += 1;
      // A quote left open swallows the rows after it, which would go missing unnoticed.
      if (errors.length > 0 && data.some((cell) => cell.trim().includes('\n'))) {
        throw new Unreadable('openQuote', line);
      }
      if (data.some(Boolean) && rows.push({ line, cells: data }) > MAX_ROWS) {
        throw new Unreadable('tooManyRows');
      }
    },
  });
  const table: Table = [];
  await eachPaced(rows, pace, (row) => {
    const cells = row.cells.slice(0, MAX_COLUMNS).map(cleanCell);
    if (cells.some(Boolean)) {
      table.push({ line: row.line, cells });
    }
  });
  return table;
}

/** The rows of another app's export, whose columns have known names. */
export interface NamedTable {
  headings: string[];
  rows: Table;
  /** The cell under the first of these headings that the table has. */
  cell: (row: Line, ...headings: string[]) => string;
}

export function withHeadings(table: Table, required: string[]): NamedTable | null {
  const at = table.slice(0, MAX_TITLE_ROWS).findIndex(({ cells }) => {
    const words = cells.map(plainWords);
    return required.every((heading) => words.includes(heading));
  });
  const header = table[at]?.cells;
  if (!header) {
    return null;
  }
  const headings = header.map(plainWords);
  return {
    headings,
    rows: table
      .slice(at + 1)
      .filter(({ cells }) => header.some((heading, index) => heading !== cells[index])),
    cell: ({ cells }, ...names) =>
      cells[headings.indexOf(names.find((name) => headings.includes(name)) ?? '?')] ?? '',
  };
}
