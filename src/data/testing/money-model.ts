/**
 * A second, deliberately plain account of the money rules, for the property test. It shares no code
 * with the app: it walks lists, and its rates are whole numbers of hundredths per US dollar.
 */
export interface ModelEntry {
  id: string;
  type: 'expense' | 'income' | 'refund' | 'transfer' | 'adjustment';
  day: string;
  amount: number;
  currency: string;
  /** Signed changes of balances: first the entry's own account, then a transfer's receiver. */
  moves: { accountId: string; amount: number }[];
  parts: { categoryId: string | null; amount: number }[];
}

export interface ModelSaving {
  goalId: string;
  day: string;
  amount: number;
  accountId: string | null;
  taken: number;
}

export interface Model {
  base: string;
  accounts: { id: string; currency: string; opening: number }[];
  entries: ModelEntry[];
  goals: { id: string; currency: string; accountId: string | null }[];
  savings: ModelSaving[];
}

export const MODEL_RATES: Record<string, [string, number][]> = {
  USD: [['2030-01-01', 100]],
  EUR: [
    ['2030-01-01', 90],
    ['2030-02-10', 75],
    ['2030-03-31', 80],
  ],
  JPY: [
    ['2030-01-01', 15_025],
    ['2030-03-01', 14_000],
  ],
  KWD: [
    ['2030-01-01', 31],
    ['2030-02-28', 32],
  ],
};
const UNITS: Record<string, number> = { USD: 100, EUR: 100, JPY: 1, KWD: 1000 };

export const sum = (numbers: number[]): number => numbers.reduce((all, one) => all + one, 0);

/** amount × top ÷ bottom, with halves going away from zero. */
export function scaled(amount: number, top: number, bottom: number): number {
  const size = Number(
    (BigInt(Math.abs(amount)) * BigInt(top) * 2n + BigInt(bottom)) / BigInt(bottom * 2),
  );
  return amount < 0 ? 0 - size : size;
}

export function exchange(amount: number, from: string, to: string, day: string): number {
  const unitsPerDollar = (currency: string): number =>
    (MODEL_RATES[currency]?.filter(([since]) => since <= day).pop()?.[1] ?? 0) *
    (UNITS[currency] ?? 0);
  return scaled(amount, unitsPerDollar(to), unitsPerDollar(from));
}

export function currencyOf(model: Model, accountId: string | undefined): string {
  return model.accounts.find(({ id }) => id === accountId)?.currency ?? '';
}

export function movesOf(model: Model, accountId: string): { day: string; amount: number }[] {
  return model.entries.flatMap(({ day, moves }) =>
    moves.filter((move) => move.accountId === accountId).map(({ amount }) => ({ day, amount })),
  );
}

function setAside(model: Model, accountId: string, day: string): number {
  return sum(
    model.savings
      .filter((one) => one.accountId === accountId && one.day <= day)
      .map(({ taken }) => taken),
  );
}

export function balance(model: Model, accountId: string, day: string): number {
  const opening = model.accounts.find(({ id }) => id === accountId)?.opening ?? 0;
  const moved = movesOf(model, accountId).filter((move) => move.day <= day);
  return opening + sum(moved.map(({ amount }) => amount)) - setAside(model, accountId, day);
}

export function worthOf(model: Model, accountId: string, day: string): number {
  const owned = balance(model, accountId, day) + setAside(model, accountId, day);
  return exchange(owned, currencyOf(model, accountId), model.base, day);
}

export function netWorth(model: Model, day: string): number {
  return sum(model.accounts.map(({ id }) => worthOf(model, id, day)));
}

interface Question {
  kind: 'expense' | 'income';
  from: string;
  to: string;
  currency: string;
  categoryId?: string | null;
  madeIn?: string;
}

export function total(model: Model, question: Question): number {
  const { kind, from, to, currency, categoryId, madeIn } = question;
  let result = 0;
  for (const entry of model.entries) {
    const isKind = entry.type === kind || (entry.type === 'refund' && kind === 'expense');
    if (
      !isKind ||
      entry.day < from ||
      entry.day > to ||
      (madeIn ?? entry.currency) !== entry.currency
    ) {
      continue;
    }
    const [own] = entry.moves;
    const wasPaidIn = entry.currency !== currency && currencyOf(model, own?.accountId) === currency;
    const value = wasPaidIn
      ? Math.abs(own?.amount ?? 0)
      : exchange(entry.amount, entry.currency, currency, entry.day);
    let before = 0;
    for (const part of entry.parts) {
      const share =
        scaled(value, before + part.amount, entry.amount) - scaled(value, before, entry.amount);
      before += part.amount;
      if (categoryId === undefined || categoryId === part.categoryId) {
        result += entry.type === 'refund' ? -share : share;
      }
    }
  }
  return result;
}
