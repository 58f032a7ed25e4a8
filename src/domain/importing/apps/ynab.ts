import { cached } from '../../cached';
import type { NamedTable } from '../files/table';
import { type Book, type Job, type MoneyRow, skip } from '../reading';
import { joinSplit } from '../splits';
import { joinNote, plainWords } from '../words';
import { accountKindsOf, kindNamed } from './account-kinds';
import { ADJUSTMENT, cellReader, type Register } from './register';
import {
  categoryNamer,
  categoryReader,
  isCardPayment,
  isUnassigned,
  isUsersOwn,
  type YnabCategory,
} from './ynab-categories';
import { budgetsOf, readPlan } from './ynab-plan';

interface RegisterLine {
  row: MoneyRow;
  filed: YnabCategory;
  /** Its number within a split, or null. */
  part: number | null;
}

const SPLIT = /\(Split (\d+)\/(\d+)\)|Split \((\d+)\/(\d+)\)/i;
const TRANSFER = /(?:^|\/ )Transfer ?: ?(.+)$/i;
const INCOME_GROUP = /^(inflow|income|ingresos?)$/i;

export function isYnab(header: string[]): boolean {
  const headings = header.map(plainWords);
  return ['account', 'payee', 'outflow', 'inflow'].every((name) => headings.includes(name));
}

function entriesOf({ header, entries }: Register): RegisterLine[] {
  const [payeeOf, memoOf] = [cellReader(header, /^payee$/), cellReader(header, /^memo$/)];
  const categoryOf = categoryReader(header);
  return entries.map(({ row, cells }) => {
    const [payee, memo] = [payeeOf(cells), memoOf(cells)];
    const split = SPLIT.exec(memo);
    return {
      row: {
        ...row,
        note: joinNote([payee, memo.replace(SPLIT, '')]),
        category: undefined,
        transferWith: TRANSFER.exec(payee)?.[1],
        isAdjustment: ADJUSTMENT.test(payee),
      },
      filed: categoryOf(cells),
      part: split && Number(split[1] ?? split[3]),
    };
  });
}

/** Accounts outside the budget, such as a pension or a mortgage. None of their rows has a category. */
function trackingAccounts(entries: RegisterLine[]): Set<string> {
  const filed = entries.filter((entry) => entry.filed.name !== '');
  const isHolding = cached((account) => ['asset', 'debt'].includes(kindNamed(account) ?? ''));
  const budgeted = new Set(
    filed.flatMap(({ row }) => (row.isAdjustment && isHolding(row.account) ? [] : row.account)),
  );
  const paidInto = new Set(filed.map(({ row }) => row.transferWith));
  const active = new Set(entries.flatMap(({ row }) => (row.transferWith ? [] : row.account)));
  const isTracking = (account: string): boolean => {
    const isUnfiled = active.has(account) && filed.length > 0 && !kindNamed(account);
    return paidInto.has(account) || isUnfiled || isHolding(account);
  };
  const accounts = [...new Set(entries.map(({ row }) => row.account))];
  return new Set(accounts.filter((account) => !budgeted.has(account) && isTracking(account)));
}

/**
 * A transfer with a category, such as a mortgage payment, is spending in YNAB. A transfer here has
 * none, so it becomes that spending, and an adjustment of the other account.
 */
function unlinkFiledTransfers(rows: MoneyRow[]): MoneyRow[] {
  const keyOf = ({ day, amount }: MoneyRow, from = '', to = ''): string =>
    [day, Math.abs(Number(amount)), from, to].join('\n');
  const filed = rows.filter(({ transferWith, category }) => transferWith && category);
  const unmatched = new Map<string, number>();
  for (const row of filed) {
    const key = keyOf(row, row.account, row.transferWith);
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
    Object.assign(row, { payee: row.transferWith, transferWith: undefined });
  }
  for (const row of rows.filter(({ transferWith }) => transferWith)) {
    const key = keyOf(row, row.transferWith, row.account);
    if (unmatched.get(key)) {
      unmatched.set(key, (unmatched.get(key) ?? 0) - 1);
      Object.assign(row, { transferWith: undefined, isAdjustment: true });
    }
  }
  return filed;
}

function withSplitsJoined(entries: RegisterLine[]): MoneyRow[] {
  const groups: MoneyRow[][] = [];
  entries.forEach(({ row, part }, at) => {
    const above = entries[at - 1];
    const continues =
      part &&
      part > 1 &&
      above?.part &&
      above.row.day === row.day &&
      above.row.account === row.account;
    if (continues) {
      groups.at(-1)?.push(row);
    } else {
      groups.push([row]);
    }
  });
  // Pay with a repayment in it is income and a refund, which one transaction cannot be.
  const isMixed = (parts: MoneyRow[]): boolean =>
    parts.some(({ isAdjustment }) => isAdjustment) ||
    new Set(parts.map(({ amount, category }) => Number(amount) > 0 && !category)).size > 1;
  return groups.flatMap((parts) =>
    parts.length > 1 && !isMixed(parts) ? joinSplit(parts) : parts,
  );
}

/** Reads YNAB's register as YNAB means it, with the budgets of its plan. */
export function readYnab(
  job: Job,
  register: Register,
  planTable: NamedTable | null,
): { rows: MoneyRow[]; book: Book } {
  const entries = entriesOf(register);
  const plan = planTable ? readPlan(job, planTable) : [];
  const categories = [...entries.map(({ filed }) => filed), ...plan];
  const own = categories.filter(isUsersOwn);
  const nameOf = categoryNamer(own);
  const tracked = trackingAccounts(entries);
  const told = new Set<string>();
  const tellOnce = (
    { line }: MoneyRow,
    reason: 'renamed' | 'tracked' | 'paidInto',
    text = '',
  ): void => {
    if (!told.has(reason + text)) {
      told.add(reason + text);
      skip(job, line, reason, [text]);
    }
  };

  for (const { row, filed } of entries) {
    if (isUsersOwn(filed)) {
      row.category = nameOf(filed);
      row.isAdjustment = false;
      if (row.category !== filed.name) {
        tellOnce(row, 'renamed', row.category);
      }
    } else if (row.transferWith || row.isAdjustment) {
      continue;
    } else if (tracked.has(row.account)) {
      row.isAdjustment = true;
      tellOnce(row, 'tracked', row.account);
    } else if (isUnassigned(filed) && row.amount.startsWith('-')) {
      row.isAdjustment = true;
      skip(job, row.line, 'lessIncome', [row.note, row.amount]);
    }
  }
  for (const row of unlinkFiledTransfers(entries.map((entry) => entry.row))) {
    tellOnce(row, 'paidInto', row.category);
  }

  const rows = withSplitsJoined(entries);
  const accountKinds = accountKindsOf(rows, tracked);
  categories.filter(isCardPayment).forEach(({ name }) => accountKinds.set(name, 'card'));
  const incomeCategories = new Set(own.filter(({ group }) => INCOME_GROUP.test(group)).map(nameOf));
  return { rows, book: { accountKinds, incomeCategories, budgets: budgetsOf(job, plan, nameOf) } };
}
