/**
 * A second, deliberately plain account of the money rules. It shares no code with the app: it
 * walks lists, and its rates are whole numbers of hundredths.
 */
import type { Day } from '@/domain/calendar/days';

export interface ModelTransaction {
  id: string;
  /** When it was made, among all entries and stated balances. */
  turn: number;
  type: 'expense' | 'income' | 'refund' | 'transfer';
  day: Day;
  amount: number;
  currency: string;
  /** Signed changes of balances: first the entry's own account, then a transfer's receiver. */
  moves: { accountId: string; amount: number }[];
  parts: { categoryId: string | null; amount: number }[];
}

export interface Stated {
  id: string;
  /** Above every entry's for the close of a day. */
  turn: number;
  made: number;
  accountId: string;
  day: Day;
  amount: number;
  isOpening: boolean;
  isSpending: boolean;
}

export interface Saving {
  goalId: string;
  day: Day;
  amount: number;
  accountId: string | null;
  taken: number;
}

export interface ModelLimit {
  day: Day;
  amount: number;
  currency: string;
  rollover: boolean;
  isOnce: boolean;
}

export interface ModelBudget {
  limits: ModelLimit[];
  gifts: { day: Day; amount: number; currency: string }[];
  moves?: ModelBudget['gifts'];
  secondPayday?: number | null;
}

export interface MoneyModel {
  turns: number;
  base: string;
  payday: number;
  accounts: { id: string; currency: string }[];
  categories: Record<'expense' | 'income', string[]>;
  entries: ModelTransaction[];
  stated: Stated[];
  /** One unit of `per` buys this many hundredths of `currency`. */
  rates: { per: string; currency: string; day: Day; hundredths: number }[];
  budgets: Record<string, ModelBudget>;
  goals: { id: string; currency: string; accountId: string | null; follows?: boolean }[];
  savings: Saving[];
}

export const UNITS: Record<string, number> = { USD: 100, EUR: 100, JPY: 1, KWD: 1000 };

export const sum = (numbers: number[]): number => numbers.reduce((all, one) => all + one, 0);

export const byDay = (first: { day: Day }, second: { day: Day }): number =>
  first.day.localeCompare(second.day);

/** amount × top ÷ bottom, with halves going away from zero. */
export function scaled(amount: number, top: number, bottom: number): number {
  const size = Number(
    (BigInt(Math.abs(amount)) * BigInt(top) * 2n + BigInt(bottom)) / BigInt(bottom * 2),
  );
  return amount < 0 ? 0 - size : size;
}

export function exchange(
  model: MoneyModel,
  { amount, currency }: { amount: number; currency: string },
  to: string,
  day: Day,
): number {
  const rate = model.rates
    .filter(
      (one) =>
        one.day <= day && [one.per, one.currency].sort().join() === [currency, to].sort().join(),
    )
    .sort(byDay)
    .pop();
  const [fromUnits = 1, toUnits = 1] = [UNITS[currency], UNITS[to]];
  if (!rate) {
    return amount;
  }
  return rate.per === currency
    ? scaled(amount, rate.hundredths * toUnits, 100 * fromUnits)
    : scaled(amount, 100 * toUnits, rate.hundredths * fromUnits);
}

export function currencyOf(model: MoneyModel, accountId: string | undefined): string {
  return model.accounts.find(({ id }) => id === accountId)?.currency ?? '';
}

interface Flow {
  day: Day;
  amount: number;
  /** Set for the difference that a stated balance makes. */
  stated?: Stated;
}

/** What an account began with, and every change to it in order. */
export function historyOf(model: MoneyModel, accountId: string): { start: number; flows: Flow[] } {
  const stated = model.stated.filter((one) => one.accountId === accountId);
  const events = [
    ...model.entries.flatMap(({ day, turn, moves }) =>
      moves
        .filter((move) => move.accountId === accountId)
        .map(({ amount }) => ({ day, turn, amount })),
    ),
    ...stated.sort((first, second) => first.made - second.made),
  ].sort((first, second) => byDay(first, second) || first.turn - second.turn);
  let countsBack = stated.some(({ isOpening }) => isOpening);
  let [start, held] = [0, 0];
  const flows = events.map((event): Flow => {
    const { day, amount } = event;
    if (!('isOpening' in event)) {
      held += amount;
      return { day, amount };
    }
    const difference = countsBack ? 0 : amount - held;
    start += countsBack ? amount - held : 0;
    [held, countsBack] = [amount, false];
    return { day, amount: difference, stated: event as Stated };
  });
  return { start, flows };
}

/** With what is set aside in goals. */
export function holding(model: MoneyModel, accountId: string, day: Day): number {
  const { start, flows } = historyOf(model, accountId);
  return start + sum(flows.filter((flow) => flow.day <= day).map(({ amount }) => amount));
}

export function setAside(model: MoneyModel, accountId: string, day: Day): number {
  const own = model.savings.filter((one) => one.accountId === accountId && one.day <= day);
  return sum(own.map(({ taken }) => taken));
}

export function worthOf(model: MoneyModel, accountId: string, day: Day): number {
  const held = { amount: holding(model, accountId, day), currency: currencyOf(model, accountId) };
  return exchange(model, held, model.base, day);
}

export interface Question {
  kind: 'expense' | 'income';
  from: Day;
  to: Day;
  currency: string;
  /** Null for none, and `unlogged` for shortfalls. */
  categoryId?: string | null;
  madeIn?: string;
}

/** A counted shortfall is spent like an expense on the stated day. */
function shortfalls(model: MoneyModel): Omit<ModelTransaction, 'id' | 'turn'>[] {
  return model.accounts.flatMap(({ id, currency }) =>
    historyOf(model, id)
      .flows.filter(({ stated, amount }) => stated?.isSpending && amount < 0)
      .map(({ day, amount }) => ({
        type: 'expense' as const,
        day,
        amount: -amount,
        currency,
        moves: [{ accountId: id, amount }],
        parts: [{ categoryId: 'unlogged', amount: -amount }],
      })),
  );
}

export function total(model: MoneyModel, question: Question): number {
  const { kind, from, to, currency, categoryId, madeIn } = question;
  let result = 0;
  for (const entry of [...model.entries, ...shortfalls(model)]) {
    const isKind = entry.type === kind || (entry.type === 'refund' && kind === 'expense');
    const isWithin = from <= entry.day && entry.day <= to;
    if (!isKind || !isWithin || (madeIn ?? entry.currency) !== entry.currency) {
      continue;
    }
    const [own] = entry.moves;
    const wasPaidIn = entry.currency !== currency && currencyOf(model, own?.accountId) === currency;
    const value = wasPaidIn
      ? Math.abs(own?.amount ?? 0)
      : exchange(model, entry, currency, entry.day);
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
