import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { serialDay } from '../dates';
import type { Pace } from '../pace';
import { MAX_COLUMNS, MAX_ROWS, Unreadable } from '../unreadable';
import { walkMarkup } from './markup';
import { cleanCell, type Line, type Table } from './table';

const DAYS_FROM_1900_TO_1904 = 1462;
const LAST_SERIAL_DAY = 109_574;
const BUILT_IN_DATE_FORMAT = /^(1[4-7]|22|2[7-9]|3[0-6]|5[0-8])$/;

interface Workbook {
  strings: string[];
  /** By style number. */
  isDate: boolean[];
  dayOffset: number;
}

async function readStrings(xml: string, pace: Pace): Promise<string[]> {
  const strings: string[] = [];
  let isText = false;
  await walkMarkup(xml, pace, {
    open(tag) {
      isText = tag === 't';
      if (tag === 'si') {
        strings.push('');
      }
    },
    text: (text) => isText && strings.push(`${strings.pop()}${text}`),
    close: () => (isText = false),
  });
  return strings;
}

async function readDateStyles(xml: string, pace: Pace): Promise<boolean[]> {
  const codes = new Map<string, string>();
  let formats: string[] = [];
  let cellFormats = formats;
  await walkMarkup(xml, pace, {
    open(tag, { numFmtId = '0', formatCode = '' }) {
      if (tag === 'numfmt') {
        codes.set(numFmtId, formatCode.replace(/"[^"]*"|\[[^\]]*\]|\\./g, ''));
      } else if (tag === 'xf') {
        formats.push(numFmtId);
      } else if (tag === 'cellxfs' || tag === 'cellstylexfs') {
        formats = [];
        cellFormats = tag === 'cellxfs' ? formats : cellFormats;
      }
    },
  });
  return cellFormats.map(
    (id) => BUILT_IN_DATE_FORMAT.test(id) || /[dy]/i.test(codes.get(id) ?? ''),
  );
}

function cellText(
  value: string,
  { t: type = 'n', s: style }: Record<string, string>,
  book: Workbook,
): string {
  if (type === 's') {
    return book.strings[Number(value)] ?? '';
  }
  const number = Number(value);
  if (type !== 'n' || value === '' || Number.isNaN(number)) {
    return value;
  }
  if (book.isDate[Number(style ?? 0)] && number > 0 && number < LAST_SERIAL_DAY) {
    const time = new Date(Math.round((number % 1) * 86_400) * 1000).toISOString().slice(11, 19);
    return `${serialDay(number + book.dayOffset)} ${time}`.replace(' 00:00:00', '');
  }
  // Binary noise is rounded off, and a fourth decimal keeps 1.234 from being read as thousands.
  return String(Number(number.toFixed(8))).replace(/\.\d{3}$/, '$&0');
}

function columnOf(reference: string): number {
  const letters = [...reference.replace(/\d/g, '')];
  return letters.reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

async function readSheet(xml: string, book: Workbook, pace: Pace): Promise<Table> {
  const table: Table = [];
  let row: Line = { line: 0, cells: [] };
  let cell: Record<string, string> = {};
  let value = '';
  let isValue = false;
  await walkMarkup(xml, pace, {
    open(tag, attributes) {
      isValue = tag === 'v' || tag === 't';
      if (tag === 'row') {
        row = { line: Number(attributes.r ?? row.line + 1), cells: [] };
      } else if (tag === 'c') {
        cell = attributes;
        value = '';
      }
    },
    text: (text) => isValue && (value += text),
    close(tag) {
      isValue = false;
      if (tag === 'c') {
        const column = cell.r ? columnOf(cell.r) : row.cells.length;
        while (row.cells.length <= Math.min(column, MAX_COLUMNS)) {
          row.cells.push(row.cells.length === column ? cleanCell(cellText(value, cell, book)) : '');
        }
      } else if (tag === 'row' && row.cells.some(Boolean) && table.push(row) > MAX_ROWS) {
        throw new Unreadable('tooManyRows');
      }
    },
  });
  return table;
}

/** Each sheet of an unpacked workbook as text, with dates written year first. */
export async function readWorkbook(files: Map<string, Uint8Array>, pace: Pace): Promise<Table[]> {
  const xmlOf = (path: string): string => legacyHookDecode(files.get(path) ?? new Uint8Array());
  const book = {
    strings: await readStrings(xmlOf('xl/sharedStrings.xml'), pace),
    isDate: await readDateStyles(xmlOf('xl/styles.xml'), pace),
    dayOffset: /date1904="(1|true)"/.test(xmlOf('xl/workbook.xml')) ? DAYS_FROM_1900_TO_1904 : 0,
  };
  const sheets: Table[] = [];
  for (const path of [...files.keys()].filter((name) => /^xl\/worksheets\/[^/]+$/.test(name))) {
    sheets.push(await readSheet(xmlOf(path), book, pace));
  }
  return sheets;
}
