import type { Reader } from '@/data/engine/store/reader';
import { addMonths, type Day, LAST_DAY, laterOf } from '@/domain/calendar/days';
import type { Gauge } from '@/domain/money/ahead/forecast';
import { horizonOf } from '@/domain/money/ahead/safe-to-spend';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import { compareText } from '@/domain/text';

import { lastStatements } from '../cards/statements';
import { currentPlans } from '../instalment-plans';
import { type Books, openBooks } from '../ledger/books';
import { listLoans } from '../loan-books';
import { occurrencesOf } from '../repeats/occurrences';
import { runningRules } from '../repeats/terms';
import { type AheadAccount, aheadAccounts } from './accounts';
import { cardPayments } from './card-payments';
import {
  type Coming,
  datedEntries,
  type EventSource,
  type Groundwork,
  isPay,
  openRepeats,
} from './events';
import { laterInstalments } from './instalments';
import { type LargeBill, largeBills } from './large-bills';
import { withLoanTerms } from './loan-payments';

export const MAX_MONTHS_AHEAD = 12;

/** Card payments are not here, since they follow from all of these. */
const SOURCES: EventSource[] = [datedEntries, openRepeats, laterInstalments];

export interface Facts {
  books: Books;
  accounts: AheadAccount[];
  payday: Day | null;
  /** The last day that safe to spend looks at. */
  horizon: Day;
  /** By due day. */
  events: Coming[];
  largeBills: LargeBill[];
}

async function nextPayday(db: Reader, { rules }: Groundwork, into: string[]): Promise<Day | null> {
  const incomes = rules.filter(
    ({ type, accountId }) => type === 'income' && into.includes(accountId),
  );
  const occurrences = await occurrencesOf(db, incomes, addMonths(db.today, MAX_MONTHS_AHEAD));
  const next = occurrences.find(
    (one) => one.state === 'open' && one.dueDay > db.today && isPay(one, db.today),
  );
  return next?.dueDay ?? null;
}

async function readFacts(db: Reader, atLeastThrough: Day): Promise<Facts> {
  const [accounts, rules, statements, plans, loans] = await Promise.all([
    aheadAccounts(db),
    runningRules(db),
    lastStatements(db),
    currentPlans(db),
    listLoans(db),
  ]);
  const currencies = [{ currency: db.settings.baseCurrency }, ...accounts, ...rules];
  const ground = { books: await openBooks(db, currencies), rules, plans };
  const spentFrom = accounts.filter(({ isSpentFrom }) => isSpentFrom).map(({ id }) => id);
  const [payday, large] = await Promise.all([
    nextPayday(db, ground, spentFrom),
    largeBills(db, ground, spentFrom),
  ]);
  const horizon = horizonOf(db.today, payday);
  const through = laterOf(horizon, atLeastThrough);
  const found = await Promise.all(SOURCES.map((source) => source(db, ground, through)));
  const given = withLoanTerms(ground.books, loans, found.flat());
  const payments = statements.flatMap((statement) => {
    const balance = accounts.find(({ id }) => id === statement.card.id)?.counted ?? ZERO;
    return cardPayments(ground.books, statement, balance, given, through);
  });
  const events = [...given, ...payments].sort((first, second) =>
    compareText(first.dueDay, second.dueDay),
  );
  return { books: ground.books, accounts, payday, horizon, events, largeBills: large };
}

/** All that looking ahead rests on, as far as safe to spend looks or further. Home and reminders share it. */
export function factsAhead(db: Reader, atLeastThrough: Day = db.today): Promise<Facts> {
  return db.keep(LAST_DAY, readFacts, atLeastThrough);
}

function inBase(db: Reader, { books }: Facts, accountId: string, amount: Minor): Minor {
  const currency = books.accounts.get(accountId)?.currency ?? db.settings.baseCurrency;
  return (
    books.rates.convert({ amount, currency }, db.settings.baseCurrency, db.today)?.amount ?? ZERO
  );
}

/** Every account in use, in the base currency at today's rates. */
export function totalGauge(db: Reader, facts: Facts): Gauge {
  return {
    balances: new Map(facts.accounts.map(({ id, balance }) => [id, balance])),
    valueOf: (id, balance) => inBase(db, facts, id, balance),
  };
}

/** What safe to spend follows. A card counts with what is owed on it, and never with a credit. */
export function spendingGauge(db: Reader, facts: Facts): Gauge {
  const accounts = facts.accounts.filter(({ isSpentFrom }) => isSpentFrom);
  const isCard = (id: string): boolean => facts.books.accounts.get(id)?.kind === 'card';
  return {
    balances: new Map(accounts.map(({ id, counted }) => [id, counted])),
    valueOf: (id, balance) =>
      inBase(db, facts, id, isCard(id) ? minor(Math.min(0, balance)) : balance),
    isAsBilled: true,
    heldBack: new Map(facts.largeBills.map(({ id, saved }) => [id, saved])),
  };
}
