import { type AccountKind, mainAccount } from './accounts';
import type { Currency } from './currency';
import type { Instalments } from './instalments/terms';
import { allWithin, tellingWords } from './matching/wording';
import type { EntryType } from './transactions';

export interface GuessedAccount {
  id: string;
  kind: AccountKind;
  currency: Currency;
  archived: boolean;
}

/** A payment whose account the user said or corrected, or a bank confirmed. */
export interface Lesson {
  isIncome: boolean;
  words: string[];
  payeeId?: string | null;
  categoryId: string | null;
  amount: number;
  accountId: string;
  from: 'user' | 'bank';
}

/** What is known of an entry whose account was not named. */
export interface Clues {
  type: EntryType;
  note?: string | null;
  payeeId?: string | null;
  categoryId?: string | null;
  /** The amount, in minor units. */
  size?: number | null;
  currency?: Currency | null;
  /** The accounts that fit what was said, such as two cards for "card". */
  among?: string[];
  /** It repeats or falls due, as few payments in cash do. */
  isBill?: boolean;
  /** Where a transfer goes, and so cannot come from. */
  toAccountId?: string | null;
  instalments?: Instalments | null;
}

export type GuessReason = 'words' | 'currency' | 'category' | 'everyday' | 'first';

export interface AccountGuess {
  accountId: string;
  reason: GuessReason;
}

/**
 * How many of the latest payments a habit is read from, and what share of a habit one lesson is.
 * People name the account when it is not the usual one, so that says little of other payments.
 */
const HABITS = {
  words: { latest: 5, user: 1, bank: 1 },
  category: { latest: 25, user: 0.5, bank: 1 },
  everyday: { latest: 60, user: 0.34, bank: 0.34 },
};

/** Amounts within this factor of each other are of one sort of purchase. */
const SIMILAR_SIZE = 1.5;

type Habit = [name: keyof typeof HABITS, lessons: Lesson[]];

/** The accounts that most of the latest lessons name, the newest first. */
function usualAccounts([habit, lessons]: Habit, among?: string[]): string[] {
  const counts = new Map<string, number>();
  const fitting = lessons.filter(({ accountId }) => among?.includes(accountId) ?? true);
  for (const { accountId, from } of fitting.slice(0, HABITS[habit].latest)) {
    counts.set(accountId, (counts.get(accountId) ?? 0) + HABITS[habit][from]);
  }
  const most = Math.max(1, ...counts.values());
  return [...counts.keys()].filter((id) => counts.get(id) === most);
}

/** The account of the first of these habits. The wider ones that follow break a tie. */
function usualAccount(habit: Habit, ...wider: Habit[]): string | undefined {
  return wider.reduce((tied, next) => {
    const narrowed = tied.length > 1 ? usualAccounts(next, tied) : [];
    return narrowed.length > 0 ? narrowed : tied;
  }, usualAccounts(habit))[0];
}

/** The accounts that a guess may fall on. A filter that would leave none is passed over. */
function possibleAccounts(accounts: GuessedAccount[], clues: Clues): GuessedAccount[] {
  const { type, among = [], toAccountId } = clues;
  const isCharge = type === 'expense' || type === 'refund';
  const filters: ((account: GuessedAccount) => boolean)[] = [
    ({ id }) => among.includes(id),
    ({ kind }) => !clues.instalments || !isCharge || kind === 'card',
    ({ kind }) => kind === 'cash' || kind === 'bank' || (kind === 'card' && isCharge),
  ];
  return filters.reduce(
    (left, fits) => (left.some(fits) ? left.filter(fits) : left),
    accounts.filter(({ id, archived }) => !archived && id !== toAccountId),
  );
}

/**
 * The account of an entry that names none, and why. `lessons` come newest first. Null only where
 * there is no account in use. An entry that pays a bill takes that bill's account when they are matched.
 */
export function guessAccount(
  clues: Clues,
  accounts: GuessedAccount[],
  lessons: Lesson[],
): AccountGuess | null {
  const { type, note = null, payeeId, categoryId, size, currency, isBill } = clues;
  const possible = possibleAccounts(accounts, clues);
  const inCurrency = possible.filter((account) => account.currency === currency);
  const likely = inCurrency.length > 0 ? inCurrency : possible;
  const lessonsIn = (pool: GuessedAccount[]): Lesson[] =>
    lessons.filter(
      ({ isIncome, accountId }) =>
        type !== 'transfer' &&
        isIncome === (type === 'income') &&
        pool.some(({ id }) => id === accountId),
    );
  const words = tellingWords(note);
  const taught = lessonsIn(likely);
  const sameWords = lessonsIn(possible).filter((lesson) => allWithin(words, lesson.words));
  const samePayee = lessonsIn(possible).filter((lesson) => payeeId && lesson.payeeId === payeeId);
  const sameCategory = taught.filter((lesson) => categoryId && lesson.categoryId === categoryId);
  // A coffee and a dinner are both food, and often paid in different ways.
  const sameSize = sameCategory.filter(
    (lesson) => size && Math.max(lesson.amount / size, size / lesson.amount) <= SIMILAR_SIZE,
  );
  const isOnlyOne =
    possible.length > 1 &&
    accounts.filter((account) => !account.archived && account.currency === currency).length === 1;
  const bySize: Habit = ['category', sameSize];
  const byCategory: Habit = ['category', sameCategory];
  const everyday: Habit = ['everyday', taught];
  const first =
    isBill || type === 'income' || type === 'transfer' ? mainAccount(likely) : undefined;
  const steps: [GuessReason, string | null | undefined][] = [
    ['words', usualAccount(['words', sameWords], bySize, byCategory, everyday)],
    ['words', usualAccount(['words', samePayee], bySize, byCategory, everyday)],
    ['currency', isOnlyOne ? inCurrency[0]?.id : null],
    ['category', usualAccount(bySize, byCategory, everyday) ?? usualAccount(byCategory, everyday)],
    ['everyday', isBill ? null : usualAccount(everyday)],
    ['first', (first ?? likely[0])?.id],
  ];
  const [reason, accountId] = steps.find(([, id]) => id) ?? [];
  return reason && accountId ? { accountId, reason } : null;
}

/** The accounts to offer beside an entry's own, the most used first. */
export function likelyAccounts<Account extends GuessedAccount>(
  clues: Clues,
  accounts: Account[],
  lessons: Lesson[],
): Account[] {
  const possible = new Set(possibleAccounts(accounts, clues));
  const usesOf = ({ id }: Account): number =>
    lessons.filter(({ accountId }) => accountId === id).length;
  return accounts
    .filter(({ id, archived }) => !archived && id !== clues.toAccountId)
    .map((account) => ({
      account,
      rank: (possible.has(account) ? lessons.length + 1 : 0) + usesOf(account),
    }))
    .sort((first, second) => second.rank - first.rank)
    .map(({ account }) => account);
}
