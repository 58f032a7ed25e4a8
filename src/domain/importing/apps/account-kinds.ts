import { addToGroup } from '../../collections';
import type { AccountKind } from '../../money/accounts';
import type { MoneyRow } from '../reading';
import { plainWords } from '../words';

/** The first that fits decides, so that a "debit card" is a bank's and a "credit union loan" a debt. */
const NAMES: [AccountKind, RegExp][] = [
  ['debt', /\b(mortgage|loans?|heloc|line of credit|hipoteca\w*|prestamos?)\b/],
  ['asset', /\b(pension\w*|retirement|401 ?k|ira|brokerage|invest\w+|inversion\w*|afore)\b/],
  ['bank', /\b(checking|chequing|current|debit|savings?|credit union|corriente|debito|ahorros?)\b/],
  ['card', /\b(card|credit|cc|visa|master ?card|amex|american express|tarjeta|credito|tdc)\b/],
  ['cash', /^(\w+ )?(cash|wallet|efectivo|cartera|billetera)$/],
];

export function kindNamed(account: string): AccountKind | undefined {
  const words = plainWords(account);
  return NAMES.find(([, names]) => names.test(words))?.[0];
}

const isOut = ({ amount }: MoneyRow): boolean => amount.startsWith('-');

/** A card opens owing, or only ever owes, and is paid by transfers. Nobody's pay goes to one. */
function behavesAsCard(rows: MoneyRow[], balance: number): boolean {
  const credits = rows.filter((row) => !isOut(row));
  const opensOwing = rows.some((row) => row.isAdjustment && isOut(row));
  const isPaidOff = credits.some(({ transferWith }) => transferWith);
  const hasIncome = credits.some((row) => !row.transferWith && !row.category && !row.parts);
  return balance <= 0 && !hasIncome && (opensOwing || (isPaidOff && balance < 0));
}

/** Each account's kind, by its name and its rows. `tracked` ones hold no spending, only a value. */
export function accountKindsOf(
  rows: MoneyRow[],
  tracked = new Set<string>(),
): Map<string, AccountKind> {
  const byAccount = new Map<string, MoneyRow[]>();
  rows.forEach((row) => addToGroup(byAccount, row.account, row));
  return new Map(
    [...byAccount].map(([account, own]): [string, AccountKind] => {
      const named = kindNamed(account);
      const balance = own.reduce((sum, { amount }) => sum + Number(amount), 0);
      if (tracked.has(account) && named !== 'debt' && named !== 'asset') {
        return [account, balance < 0 ? 'debt' : 'asset'];
      }
      return [account, named ?? (behavesAsCard(own, balance) ? 'card' : 'bank')];
    }),
  );
}
