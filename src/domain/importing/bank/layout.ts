import { cached } from '../../cached';
import { addToGroup } from '../../collections';
import { isSerialDay, looksLikeDate } from '../dates';
import type { Line, Table } from '../files/table';
import { readWritten } from '../numbers';
import { ask, type ChosenColumns, type Job, skip } from '../reading';
import { Unreadable } from '../unreadable';
import { fingerprint, plainWords } from '../words';
import { withWholeDates } from './date-columns';
import { type Role, type Roles, rolesOf } from './headings';

export interface Layout extends ChosenColumns {
  /** The same for every file that a bank lays out this way. */
  name: string;
  header: string[];
  roles: Roles;
  rows: Table;
  width: number;
  balance: number | null;
  notes: number[];
}

const SAMPLE_ROWS = 300;
const MOSTLY = 0.7;

export function isBlank(cell: string): boolean {
  return /^[-–—\s]*$|^(n\/?a|null)$/i.test(cell);
}

function isHeader({ cells }: Line, isDate: (cell: string) => boolean): boolean {
  if (
    cells.filter(Boolean).length < 2 ||
    cells.some((cell) => /^\W*\d/.test(cell) || isDate(cell))
  ) {
    return false;
  }
  const { date, amount, moneyOut, moneyIn } = rolesOf(cells);
  return Boolean(date && (amount ?? moneyOut ?? moneyIn));
}

/** The rows under the header that has the most of them. Rows under another one are left out. */
function findBody(job: Job, table: Table): { header: string[]; rows: Table } {
  const isDate = cached(looksLikeDate);
  const sections = new Map<string, Table>();
  let key = '';
  let header: string[] = [];
  const headers = new Map<string, string[]>();
  for (const row of table) {
    if (isHeader(row, isDate)) {
      key = row.cells.map(plainWords).join().replace(/,+$/, '');
      headers.set(key, row.cells);
    } else {
      addToGroup(sections, key, row);
    }
  }
  const isEntry = ({ cells }: Line): boolean => cells.some(isDate) && cells.some(readWritten);
  const titled = [...headers.keys()].map((name) => ({ name, rows: sections.get(name) ?? [] }));
  const [main, ...others] = titled.sort((first, second) => second.rows.length - first.rows.length);
  if (main) {
    const above =
      sections.get('')?.filter((row) => row.cells.filter(Boolean).length > 2 && isEntry(row)) ?? [];
    for (const row of above.concat(others.flatMap(({ rows }) => rows))) {
      skip(job, row.line, 'otherColumns', row.cells);
    }
    return { header: headers.get(main.name) ?? [], rows: main.rows };
  }
  const start = Math.max(0, table.findIndex(isEntry));
  const above = table[start - 1]?.cells ?? [];
  if (above.filter(Boolean).length >= (table[start]?.cells.filter(Boolean).length ?? 0)) {
    header = above;
  }
  return { header, rows: table.slice(start) };
}

function commonest(values: number[]): number {
  const counts = new Map<number, number[]>();
  values.forEach((value) => addToGroup(counts, value, value));
  return [...counts.values()].sort((first, second) => second.length - first.length)[0]?.[0] ?? 0;
}

/** Whether a running balance moves by these amounts, with the newest row first or last. */
function balanceFollows(amounts: number[], balances: number[]): boolean {
  const steps = balances.slice(1).map((balance, at) => balance - (balances[at] ?? 0));
  const fits = (expected: (at: number) => number): boolean =>
    steps.filter((step, at) => Math.abs(step - expected(at)) < 0.5).length > steps.length / 2;
  return fits((at) => amounts[at + 1] ?? 0) || fits((at) => -(amounts[at] ?? 0));
}

/** In hundredths, without knowing the decimal mark: close enough to compare columns. */
export function roughly(cell = ''): number {
  const { digits = '0', sign = 0 } = readWritten(cell) ?? {};
  const plain = digits.replace(/[., ](?=\d{3})/g, '').replace(',', '.');
  return Number(plain) * (sign || 1) * 100;
}

type Guess = Pick<Layout, 'amount' | 'moneyOut' | 'moneyIn' | 'balance'> & { isSure: boolean };

/** For columns without known names: a running balance or a lone column of numbers settles it. */
function guessAmounts(entries: string[][], numeric: number[]): Guess {
  const valuesOf = (column: number): number[] => entries.map((cells) => roughly(cells[column]));
  const hasCents = (column: number): boolean =>
    entries.some((cells) => /\d[.,]\d|^-/.test(cells[column] ?? ''));
  const used = numeric.filter((column) => valuesOf(column).some(Boolean));
  const columns = used.some(hasCents) ? used.filter(hasCents) : used;
  const none = { amount: null, moneyOut: null, moneyIn: null, balance: null, isSure: false };
  const pairs = columns.flatMap((moneyOut) =>
    columns
      .filter((other) =>
        entries.every((cells) => !roughly(cells[moneyOut]) !== !roughly(cells[other])),
      )
      .map((moneyIn) => ({
        guess: { ...none, moneyOut, moneyIn },
        values: entries.map(
          (cells) => roughly(cells[moneyIn]) - Math.abs(roughly(cells[moneyOut])),
        ),
      })),
  );
  const singles = columns.map((amount) => ({
    guess: { ...none, amount },
    values: valuesOf(amount),
  }));
  for (const { guess, values } of [...pairs, ...singles]) {
    const balance = columns.find(
      (column) =>
        !Object.values(guess).includes(column) && balanceFollows(values, valuesOf(column)),
    );
    if (balance !== undefined) {
      return { ...guess, balance, isSure: true };
    }
  }
  const signed = pairs.find(
    ({ guess }) =>
      valuesOf(guess.moneyOut).every((value) => value <= 0) &&
      valuesOf(guess.moneyIn).every((value) => value >= 0),
  );
  if (signed) {
    return { ...signed.guess, isSure: true };
  }
  const likeliest =
    pairs[0] ?? singles.find(({ values }) => values.some((value) => value < 0)) ?? singles[0];
  // A column of cheque numbers has gaps and no cents, so it is no rival.
  const rivals = used.filter(
    (column) => columns.includes(column) || valuesOf(column).every(Boolean),
  );
  return { ...(likeliest?.guess ?? none), isSure: rivals.length === 1 };
}

/** Finds which column holds what, by its heading and by what is in it, or asks. */
export function findLayout(job: Job, table: Table): Layout {
  const { header, rows } = findBody(job, withWholeDates(table));
  if (rows.length === 0) {
    throw new Unreadable('empty');
  }
  const roles = rolesOf(header);
  const stride = rows.length > SAMPLE_ROWS ? Math.floor(rows.length / SAMPLE_ROWS) : 1;
  const sample = rows
    .filter((_, at) => at < SAMPLE_ROWS / 3 || at % stride === 0)
    .map(({ cells }) => cells);
  const named = (role: Role): number[] => roles[role]?.map(({ column }) => column) ?? [];
  const isDate = (cell: string, column: number): boolean =>
    looksLikeDate(cell) || (named('date').includes(column) && isSerialDay(cell));
  const entries = sample.filter((cells) => cells.some(isDate));
  const width = Math.max(header.length, commonest(entries.map((cells) => cells.length)));
  const all = Array.from({ length: width }, (_, column) => column);
  const filled = all.map((column) =>
    entries.map((cells) => cells[column] ?? '').filter((cell) => !isBlank(cell)),
  );
  const share = (column: number, test: (cell: string) => unknown): number =>
    (filled[column]?.filter(test).length ?? 0) / (filled[column]?.length || 1);
  const dates = all.filter((column) => share(column, (cell) => isDate(cell, column)) >= 0.5);
  const date = named('date').find((column) => dates.includes(column)) ?? dates[0];
  if (date === undefined) {
    throw new Unreadable(header.length > 0 ? 'noDates' : 'unknown');
  }
  const holdsNumbers = (column: number): boolean => share(column, readWritten) >= 0.5;
  const numeric = all.filter((column) => !dates.includes(column) && holdsNumbers(column));
  const usable = (role: Role): number[] =>
    named(role).filter((column) => holdsNumbers(column) || filled[column]?.length === 0);
  const [[moneyOut = null], [moneyIn = null]] = [usable('moneyOut'), usable('moneyIn')];
  const amounts = roles.amount?.filter(({ column }) => holdsNumbers(column)) ?? [];
  const balance = named('balance').find(holdsNumbers) ?? null;
  const isPair = moneyOut !== null && moneyIn !== null && [moneyOut, moneyIn].some(holdsNumbers);
  let guess: Guess;
  if (isPair) {
    guess = { amount: null, moneyOut, moneyIn, balance, isSure: true };
  } else if (amounts[0]) {
    const isSure = amounts[0].rank !== amounts[1]?.rank;
    guess = { amount: amounts[0].column, moneyOut: null, moneyIn: null, balance, isSure };
  } else {
    guess = guessAmounts(entries.slice(0, SAMPLE_ROWS / 3), numeric);
  }
  if ((guess.amount ?? guess.moneyOut) === null) {
    throw new Unreadable('noAmounts');
  }

  const isWordy = (column: number): boolean =>
    share(column, (cell) => /[^\d\s.,+-]{2}/.test(cell) && !readWritten(cell)) >= MOSTLY &&
    !dates.includes(column);
  const variety = (column: number): number => [...new Set(filled[column])].join('').length;
  const [wordiest] = all.filter(isWordy).sort((first, second) => variety(second) - variety(first));
  const description = named('description').find((column) => filled[column]?.length);
  const titled = [...named('payee'), description, named('memo')[0]];
  const notes = (titled.some((column) => column !== undefined) ? titled : [wordiest]).filter(
    (column) => column !== undefined,
  );

  const { isSure, balance: balanceColumn, ...amountColumns } = guess;
  const found = { date, ...amountColumns, note: notes[0] ?? null };
  const options = all.map((column) => ({
    value: header[column] ?? '',
    result: filled[column]?.[0] ?? '',
  }));
  const chosen = isSure ? found : ask(job, { topic: 'columns', example: '', options }, found);
  return {
    ...chosen,
    name: fingerprint(header.map(plainWords).join() || `${width} ${date}`),
    header,
    roles,
    rows,
    width,
    balance: balanceColumn,
    notes: chosen.note === found.note ? notes : [chosen.note ?? -1],
  };
}
