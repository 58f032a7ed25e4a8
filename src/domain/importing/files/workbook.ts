import { type CellObject, read, SSF, type WorkBook } from '@e965/xlsx';
import { DomUtils, parseDocument } from 'htmlparser2';

import { serialDay } from '../dates';
import { eachPaced, type Pace } from '../pace';
import { MAX_COLUMNS, MAX_ROWS, Unreadable } from '../unreadable';
import { cleanCell, type Table } from './table';

const DAYS_FROM_1900_TO_1904 = 1462;
const LAST_SERIAL_DAY = 109_574;
const DAY_SECONDS = 86_400;

function cellText({ v: value, z: format }: CellObject, dayOffset: number): string {
  if (typeof value !== 'number') {
    return cleanCell(String(value ?? ''));
  }
  if (format && SSF.is_date(format) && value >= 0 && value < LAST_SERIAL_DAY) {
    const seconds = Math.round((value % 1) * DAY_SECONDS);
    const time = new Date(seconds * 1000).toISOString().slice(11, 19);
    return value < 1 ? time : `${serialDay(value + dayOffset)} ${time}`.replace(' 00:00:00', '');
  }
  // Binary noise is rounded off, and a fourth decimal keeps 1.234 from being read as thousands.
  return String(Number(value.toFixed(8))).replace(/\.\d{3}$/, '$&0');
}

/** The library knows few of HTML's named characters, and Spanish banks write &oacute;. */
function withCharacters(page: string): string {
  return page.replace(/&(?!(?:amp|lt|gt|quot|apos);)\w+;/g, (name) =>
    DomUtils.textContent(parseDocument(name)),
  );
}

function open(source: Uint8Array | string): WorkBook {
  try {
    return read(typeof source === 'string' ? withCharacters(source) : source, {
      type: typeof source === 'string' ? 'string' : 'array',
      dense: true,
      // A web page's cells stay text, so that 14/11/2026 and 1.320,55 are read as in a CSV.
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    throw new Unreadable(/password|encrypt/i.test(String(error)) ? 'protected' : 'damaged');
  }
}

/** Each sheet of an Excel file, or each table of a web page, as text. Dates are written year first. */
export async function readWorkbook(source: Uint8Array | string, pace: Pace): Promise<Table[]> {
  const book = open(source);
  const dayOffset = book.Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const tables: Table[] = [];
  for (const sheet of Object.values(book.Sheets)) {
    const table: Table = [];
    await eachPaced(sheet['!data'] ?? [], pace, (row, index) => {
      const cells = Array.from(row.slice(0, MAX_COLUMNS), (cell) =>
        cell ? cellText(cell, dayOffset) : '',
      );
      if (cells.some(Boolean) && table.push({ line: index + 1, cells }) > MAX_ROWS) {
        throw new Unreadable('tooManyRows');
      }
    });
    tables.push(table);
  }
  return tables;
}
