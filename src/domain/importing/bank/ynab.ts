import type { MoneyRow } from '../reading';
import { joinNote, plainWords } from '../words';
import { joinSplit } from './splits';

const SPLIT = /\(Split (\d+)\/(\d+)\)|Split \((\d+)\/(\d+)\)/i;
const TRANSFER = /(?:^|\/ )Transfer ?: ?(.+)$/i;
const ADJUSTMENT = /^(Starting Balance|(Reconciliation|Manual) Balance Adjustment)$/i;
const NO_CATEGORY =
  /^(Inflow: )?(Ready to Assign|To be Budgeted|Available (this|next) month|Uncategorized)$/i;

export function isYnab(header: string[]): boolean {
  const headings = header.map(plainWords);
  return ['account', 'payee', 'outflow', 'inflow'].every((name) => headings.includes(name));
}

/** Finds the transfers, splits and starting balances of a register. `sources` are the rows' cells. */
export function withYnabMeanings(
  rows: MoneyRow[],
  sources: string[][],
  header: string[],
): MoneyRow[] {
  const headings = header.map(plainWords);
  const read: MoneyRow[] = [];
  let parts: MoneyRow[] = [];
  function closeSplit(): void {
    joinSplit(parts).forEach((row) => read.push(row));
    parts = [];
  }
  rows.forEach((row, at) => {
    const cell = (name: string): string => sources[at]?.[headings.indexOf(name)] ?? '';
    const [payee, memo] = [cell('payee'), cell('memo')];
    const category = cell('sub category') || cell('category');
    const split = SPLIT.exec(memo);
    const transferWith = TRANSFER.exec(payee)?.[1];
    const [open] = parts;
    if (
      !split ||
      (split[1] ?? split[3]) === '1' ||
      open?.day !== row.day ||
      open.account !== row.account
    ) {
      closeSplit();
    }
    (split ? parts : read).push({
      ...row,
      note: joinNote([payee, memo.replace(SPLIT, '')]),
      category: category && !NO_CATEGORY.test(category) ? category : undefined,
      transferWith,
      isAdjustment: ADJUSTMENT.test(payee),
    });
  });
  closeSplit();
  return read;
}
