import type { Day } from '../../calendar/days';
import { isCurrency } from '../../money/currency';
import { isOtherApp, readOtherApp } from '../apps/other-app';
import type { Register } from '../apps/register';
import { isYnab, readYnab } from '../apps/ynab';
import { dayReader } from '../dates';
import type { Line, NamedTable, Table } from '../files/table';
import {
  chooseMark,
  currencyIn,
  negate,
  readWritten,
  sizeOf,
  sumOf,
  valueOf,
  type Written,
} from '../numbers';
import { eachPaced } from '../pace';
import { type Content, type Job, type MoneyRow, skip, type SkipReason } from '../reading';
import { joinNote, plainWords } from '../words';
import { closingsOf } from './closing';
import { NOT_BOOKED, PENDING, type Role, SUMMARY } from './headings';
import { findLayout, isBlank, type Layout } from './layout';
import { chooseSigns, type Signed } from './signs';

interface StatementLine extends Line, Signed {
  day: Day;
  /** Money in, where the file has a column each way. `written` is then money out. */
  incoming: Written;
}

const NOTHING: Written = { digits: '0', sign: 0, flag: 0 };
const BALANCE_SAMPLE = 200;

function cellAt(cells: string[], column: number | null | undefined): string {
  return cells[column ?? -1] ?? '';
}

function columnOf({ roles }: Layout, role: Role): number | undefined {
  return roles[role]?.[0]?.column;
}

function readEntry(row: Line, layout: Layout, day: Day | null): StatementLine | SkipReason {
  const { cells, line } = row;
  const status = cellAt(cells, columnOf(layout, 'status'));
  // Where payer and payee have a column each, the payee of money in is the user.
  const payer = cellAt(cells, layout.amount).includes('-') ? undefined : columnOf(layout, 'payer');
  const note = joinNote(
    layout.notes.map((column, at) => cellAt(cells, at === 0 ? (payer ?? column) : column)),
  );
  if (PENDING.test(status) || (!day && PENDING.test(cellAt(cells, layout.date)))) {
    return 'pending';
  }
  if (NOT_BOOKED.test(status)) {
    return 'notBooked';
  }
  if (/^memo|^nota$/i.test(cellAt(cells, columnOf(layout, 'impact')))) {
    return 'hold';
  }
  if (/^neutral$/i.test(cellAt(cells, columnOf(layout, 'direction')))) {
    return 'noDirection';
  }
  if (SUMMARY.test(note) || (!day && cells.some((cell) => SUMMARY.test(cell)))) {
    return 'summary';
  }
  if (!day) {
    return 'noDate';
  }
  // Bare digits past the header are the cents of an amount whose comma was not quoted.
  const hasStrayCents =
    layout.header.length > 0 && /^\d\d?$/.test(cellAt(cells, layout.header.length));
  if (hasStrayCents || (cells.length > layout.width && cells.slice(layout.width).some(Boolean))) {
    return 'otherColumns';
  }
  const first = cellAt(cells, layout.amount ?? layout.moneyOut);
  const second = layout.amount === null ? cellAt(cells, layout.moneyIn) : '';
  const written = isBlank(first) ? NOTHING : readWritten(first);
  const incoming = isBlank(second) ? NOTHING : readWritten(second);
  if (!written || !incoming) {
    return 'badAmount';
  }
  return written === NOTHING && incoming === NOTHING
    ? 'noAmount'
    : { line, cells, day, note, written, incoming };
}

async function readEntries(job: Job, layout: Layout): Promise<StatementLine[]> {
  const dayOf = dayReader(
    job,
    layout.rows.map(({ cells }) => cellAt(cells, layout.date)),
  );
  const entries: StatementLine[] = [];
  let lastLine = -1;
  await eachPaced(layout.rows, job.pace, (row) => {
    const entry = readEntry(row, layout, dayOf(cellAt(row.cells, layout.date)));
    const above = entries.at(-1);
    if (typeof entry !== 'string') {
      entries.push(entry);
      lastLine = row.line;
    } else if (
      above &&
      entry === 'noDate' &&
      row.line === lastLine + 1 &&
      row.cells.every((cell, column) => !cell || (column > 0 && layout.notes.includes(column)))
    ) {
      // Some banks carry a description on in the row below.
      above.note = joinNote([above.note, ...row.cells]);
      lastLine = row.line;
    } else {
      skip(job, row.line, entry, row.cells);
    }
  });
  return entries;
}

/** Banks write a column's amounts all with a minus or all without. The odd one out is a reversal. */
function columnSigns(column: Written[], direction: number): number[] {
  const usual = column.reduce(
    (sum, { digits, sign }) => sum + (/[1-9]/.test(digits) ? sign || 1 : 0),
    0,
  );
  return column.map(({ sign }) => (sign || 1) * (usual < 0 ? -1 : 1) * direction);
}

/** Reads a bank's table, or another money app's. `plan` holds YNAB's budgets. */
export async function readStatement(
  job: Job,
  table: Table,
  plan: NamedTable | null = null,
): Promise<Content> {
  const layout = findLayout(job, table);
  const entries = await readEntries(job, layout);
  const [firsts, seconds] = [
    entries.map(({ written }) => written),
    entries.map(({ incoming }) => incoming),
  ];
  const balances = entries
    .slice(0, BALANCE_SAMPLE)
    .map(({ cells }) => readWritten(cellAt(cells, layout.balance)));
  const isPair = layout.amount === null;
  const mark = chooseMark(job, isPair ? firsts.concat(seconds) : firsts, balances);
  const signs = isPair ? columnSigns(firsts, -1) : chooseSigns(job, entries, layout);
  const incomingSigns = isPair ? columnSigns(seconds, 1) : [];

  const amountColumn = layout.amount ?? layout.moneyOut ?? 0;
  const headedCurrency = currencyIn(cellAt(layout.header, amountColumn));
  const currencyColumns = layout.roles.currency?.map(({ column }) => column) ?? [];
  const currencyColumn =
    currencyColumns.find((column) => column > amountColumn) ?? currencyColumns[0];
  // Revolut, known by its column of products, charges its fee on top. So does Wise, on money out.
  const hasFees = layout.header.some((heading) => /^produ[ckit]+o?$/i.test(heading));
  const isAfterFees = plainWords(cellAt(layout.header, amountColumn)).endsWith('after fees');
  const rows: MoneyRow[] = [];
  const sources: string[][] = [];
  await eachPaced(entries, job.pace, ({ line, cells, day, note, written, incoming }, at) => {
    const isCharged = hasFees || (isAfterFees && signs[at] === -1);
    const fee = isCharged ? readWritten(cellAt(cells, columnOf(layout, 'fee'))) : null;
    const terms: string[] = [];
    const add = (number: Written | null, sign = 1): void => {
      const size = number && number !== NOTHING ? sizeOf(number, mark) : '0';
      if (size !== '0') {
        terms.push(sign < 0 ? negate(size) : size);
      }
    };
    add(written, signs[at]);
    add(incoming, incomingSigns[at]);
    add(fee, -1);
    const amount = terms.length > 1 ? sumOf(terms) : (terms[0] ?? '0');
    if (amount === '0' || signs[at] === 0) {
      skip(job, line, amount === '0' ? 'zero' : 'noDirection', cells);
      return;
    }
    const code = cellAt(cells, currencyColumn).toUpperCase();
    const listed = isCurrency(code) ? code : undefined;
    sources.push(cells);
    rows.push({
      line,
      day,
      amount,
      note,
      payee: cellAt(cells, columnOf(layout, 'payee')) || undefined,
      account: cellAt(cells, columnOf(layout, 'account')),
      currency: written.currency ?? incoming.currency ?? headedCurrency ?? listed,
      category: cellAt(cells, columnOf(layout, 'category')) || undefined,
      id: cellAt(cells, columnOf(layout, 'id')) || undefined,
    });
  });
  const common = { area: 'money', layout: layout.name } as const;
  const register = (): Register => ({
    header: layout.header,
    entries: rows.map((row, at) => ({ row, cells: sources[at] ?? [] })),
  });
  if (isYnab(layout.header)) {
    return { ...common, format: 'ynab', ...readYnab(job, register(), plan) };
  }
  if (layout.balance === null && isOtherApp(rows)) {
    return { ...common, format: 'bank', ...readOtherApp(register()) };
  }
  const isCard = job.used.sign === 'inverted';
  const balanced = (layout.balance === null ? [] : rows).map((row, at) => ({
    row,
    balance() {
      const written = readWritten(cellAt(sources[at] ?? [], layout.balance));
      return written && valueOf({ ...written, sign: written.sign || written.flag }, mark);
    },
  }));
  return { ...common, format: 'bank', rows, isCard, closings: closingsOf(balanced, isCard) };
}
