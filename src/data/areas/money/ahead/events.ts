import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { nextOccurrence } from '@/domain/calendar/repeat';
import type { ForecastEvent, Move } from '@/domain/money/ahead/forecast';
import { seedCategoryId } from '@/domain/money/categories';
import { unlessRefused } from '@/domain/refusal';

import type { Content } from '../content-columns';
import type { Plan } from '../instalment-plans';
import type { Books } from '../ledger/books';
import { contentOf } from '../ledger/content';
import { type EnteredValues, transactionValues } from '../ledger/transaction-values';
import { besidesInstalments } from '../matching/charges';
import { type Occurrence, occurrencesOf } from '../repeats/occurrences';
import type { Rule, Terms } from '../repeats/terms';

/** A forecast's event, with what a list needs to show it and to open it. */
export interface Coming extends ForecastEvent {
  source: 'entry' | 'repeat' | 'statement' | 'instalment';
  /** For an instalment: its purchase, and which one it is. */
  part?: { planId: string; number: number | null };
  content: Content;
  /** It happens only once the user confirms it. */
  waits: boolean;
}

/** What every source of events may draw on. */
export interface Groundwork {
  books: Books;
  /** The running repeats. */
  rules: Rule[];
  /** Those that may have instalments to come. */
  plans: Plan[];
}

/** Gives its events up to `through`, overdue ones included. No other source may give the same money. */
export type EventSource = (db: Reader, ground: Groundwork, through: Day) => Promise<Coming[]>;

function movesIn(
  row: Pick<EnteredValues, 'accountId' | 'accountAmount' | 'toAccountId' | 'toAmount'>,
): Move[] {
  const own = { accountId: row.accountId, amount: row.accountAmount };
  const { toAccountId: accountId, toAmount: amount } = row;
  return accountId && amount ? [own, { accountId, amount }] : [own];
}

/** What it would do to its accounts at today's rates. Nothing, where there is no rate. */
export function movesOf(books: Books, content: Content): Move[] {
  const values = unlessRefused(() =>
    transactionValues(books, { ...content, categoryId: null, splits: null }),
  );
  return values ? movesIn(values) : [];
}

export const datedEntries: EventSource = async (db, { books, plans }, through) => {
  const rows = await db.rows('transactions', {
    where: 'day > ? and day <= ? and instalment_of_id is null',
    args: [db.today, through],
    orderBy: 'day, created_at',
  });
  return rows.map((row) => ({
    id: row.id,
    source: 'entry',
    dueDay: row.day,
    content: contentOf(books, row),
    moves: movesIn(row),
    ...(plans.some(({ id }) => id === row.id) && { billed: [] }),
    waits: false,
    isExpected: false,
  }));
};

function comesAgain({ startsOn, schedule, endsOn }: Terms): boolean {
  return (
    schedule.times !== 1 && (!endsOn || nextOccurrence(startsOn, schedule, startsOn) <= endsOn)
  );
}

/** Repeating income that can be counted on: it posts itself, or is a salary that is not late. */
export function isPay({ rule, dueDay }: Occurrence, today: Day): boolean {
  const isSalary = rule.categoryId === seedCategoryId('salary') && dueDay > today;
  return rule.type === 'income' && (rule.postsItself || isSalary) && comesAgain(rule);
}

export const openRepeats: EventSource = async (db, { books, rules, plans }, through) => {
  const occurrences = await occurrencesOf(db, rules, through);
  const priced = new Map<string, Move[]>();
  const open = occurrences.filter(({ state, dueDay }) => state === 'open' && dueDay <= through);
  return (plans.length > 0 ? await besidesInstalments(db, open) : open).map((occurrence) => {
    const { id, dueDay, rule } = occurrence;
    const { type, amount, currency, accountId, accountAmount, toAccountId, toAmount } = rule;
    const price = [
      type,
      amount,
      currency,
      accountId,
      accountAmount,
      toAccountId,
      toAmount,
      rule.paidById,
    ].join();
    const moves = priced.get(price) ?? movesOf(books, rule);
    priced.set(price, moves);
    const waits = !rule.postsItself;
    const comesIn = type === 'income' || type === 'refund';
    const isExpected = comesIn && waits && !isPay(occurrence, db.today);
    return { id, source: 'repeat', dueDay, content: rule, moves, waits, isExpected };
  });
};
