import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import { wasUndone } from '@/data/engine/schema/table';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, earlierOf, FIRST_DAY } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { minor, type Money } from '@/domain/money/amount';
import { loanTermsOn } from '@/domain/money/loans/interest';
import { monthsInterest } from '@/domain/money/loans/terms';
import {
  repeatIdOf,
  type Slot,
  slotsWithin,
  slotWithId,
  termsOn,
} from '@/domain/money/repeats/occurrences';
import { compareText } from '@/domain/text';

import type { Books } from '../ledger/books';
import { withChanges } from '../ledger/content';
import { listAccounts } from '../lists';
import { listLoans, type Loan } from '../loan-books';
import { edited, listRules, type Rule, runningRules, type Terms } from './terms';

type Exception = Row<'repeat_exceptions'>;
const POSTING = ['id', 'deletedAt', 'amount', 'currency', 'day', 'source'] as const;
type Posting = Pick<Row<'transactions'>, (typeof POSTING)[number]>;

/** The amount is its transaction's, once it has one. */
export interface Occurrence extends Slot, Money {
  /** What it posts: its repeat's terms for its day, with any change made to this one alone. */
  rule: Terms;
  /** The scheduled day, unless this one was moved. */
  dueDay: Day;
  plannedDay: Day | null;
  confirmedOn: Day | null;
  state: 'open' | 'posted' | 'skipped' | 'deleted';
  /** It posted itself for a day that has not come, under a clock that was wrong. */
  isAhead: boolean;
}

/** Nothing scheduled earlier is still open. */
export function openFrom(rule: Rule, today: Day): Day {
  return earlierOf(rule.settledBefore ?? FIRST_DAY, today);
}

function stateOf(terms: Terms, exception?: Exception, posting?: Posting): Occurrence['state'] {
  if (posting?.deletedAt === null) {
    return 'posted';
  }
  if (exception?.skipped) {
    return 'skipped';
  }
  // Deleting what posted itself is final. Deleting a confirmed bill only takes the tick back.
  return posting && !wasUndone(posting) && terms.postsItself ? 'deleted' : 'open';
}

/** The repeat's own terms for an occurrence. A bill that waits takes its latest name and category. */
export function usualTerms(rule: Rule, scheduledOn: Day, dueDay: Day): Terms {
  const terms = termsOn(rule, earlierOf(scheduledOn, dueDay));
  if (terms.postsItself || terms.type !== rule.type) {
    return terms;
  }
  const { categoryId } = terms.splits || rule.splits ? terms : rule;
  return { ...terms, note: rule.note, categoryId };
}

function ownTerms(
  books: Pick<Books, 'accounts'>,
  rule: Rule,
  { id, scheduledOn }: Slot,
  exception?: Exception,
): Terms {
  const terms = usualTerms(rule, scheduledOn, exception?.dueDay ?? scheduledOn);
  const edit = rule.edits.find(({ occurrenceId }) => occurrenceId === id);
  if (edit) {
    return edited(books, terms, edit);
  }
  return exception?.amount && exception.currency === terms.currency
    ? { ...terms, ...withChanges(books, terms, { amount: exception.amount, toAmount: null }) }
    : terms;
}

/** A loan's last payment is only what is left of it, and none is due once it is paid off. */
function withinDebt(occurrence: Occurrence, loans: Loan[]): Occurrence {
  const { rule, state, dueDay } = occurrence;
  const loan = state === 'open' && loans.find(({ id }) => id === rule.toAccountId);
  if (!loan) {
    return occurrence;
  }
  if (loan.owed <= 0) {
    return { ...occurrence, state: 'deleted' };
  }
  const amount = minor(loan.owed + monthsInterest(loan.owed, loanTermsOn(loan.terms, dueDay)));
  return rule.currency === loan.currency && amount < rule.amount
    ? { ...occurrence, amount, rule: { ...rule, amount, accountAmount: null } }
    : occurrence;
}

async function occurrencesAt(db: Reader, slots: [Rule, Slot][]): Promise<Occurrence[]> {
  if (slots.length === 0) {
    return [];
  }
  const args = [JSON.stringify(slots.map(([, { id }]) => id))];
  const [exceptions, postings, accounts, loans] = await Promise.all([
    db.rows('repeat_exceptions', { where: `id ${IN_LIST}`, args }).then(byId),
    db.many<Posting>(POSTING, `select * from transactions where id ${IN_LIST}`, args).then(byId),
    listAccounts(db).then(byId),
    slots.some(([rule]) => rule.toAccountId) ? listLoans(db) : [],
  ]);
  const occurrences = slots.map(([rule, slot]): Occurrence => {
    const [exception, posting] = [exceptions.get(slot.id), postings.get(slot.id)];
    const terms = ownTerms({ accounts }, rule, slot, exception);
    const posted = posting?.deletedAt === null ? posting : null;
    return {
      ...slot,
      rule: terms,
      amount: (posted ?? terms).amount,
      currency: (posted ?? terms).currency,
      dueDay: exception?.dueDay ?? slot.scheduledOn,
      plannedDay: exception?.plannedDay ?? null,
      confirmedOn: posted ? (exception?.confirmedOn ?? slot.scheduledOn) : null,
      state: stateOf(terms, exception, posting),
      isAhead: posted?.source === 'repeat' && earlierOf(posted.day, slot.scheduledOn) > db.today,
    };
  });
  return occurrences
    .map((one) => withinDebt(one, loans))
    .sort((first, second) => compareText(first.dueDay, second.dueDay));
}

function slotsWithIds(rules: Rule[], ids: string[]): [Rule, Slot][] {
  const rulesById = byId(rules);
  return ids.flatMap((id): [Rule, Slot][] => {
    const rule = rulesById.get(repeatIdOf(id));
    const slot = rule && slotWithId(rule, id);
    return slot ? [[rule, slot]] : [];
  });
}

/**
 * The rules' occurrences in every state, by due day: those scheduled up to `through`, and later
 * ones that the user has touched. Long-settled ones are left out.
 */
export async function occurrencesOf(
  db: Reader,
  rules: Rule[],
  through: Day,
): Promise<Occurrence[]> {
  if (rules.length === 0) {
    return [];
  }
  const touched = await db.values<string>(
    'id',
    `select e.id from json_each(?) cross join repeat_exceptions e
      on e.repeat_id = value ->> 0 and e.scheduled_on >= value ->> 1 where deleted_at is null`,
    [JSON.stringify(rules.map((rule) => [rule.id, openFrom(rule, db.today)]))],
  );
  const scheduled = rules.flatMap((rule) =>
    slotsWithin(rule, { from: openFrom(rule, db.today), to: through }).map((slot): [Rule, Slot] => [
      rule,
      slot,
    ]),
  );
  const later = slotsWithIds(rules, touched).filter(([, slot]) => slot.scheduledOn > through);
  return occurrencesAt(db, [...scheduled, ...later]);
}

/** What is neither posted nor skipped and falls due up to `through`, overdue ones included. */
export async function openOccurrences(
  db: Reader,
  through: Day,
  test: (terms: Terms) => boolean = () => true,
): Promise<Occurrence[]> {
  const all = await occurrencesOf(db, await runningRules(db, test), through);
  return all.filter(
    ({ state, dueDay, rule }) => state === 'open' && dueDay <= through && test(rule),
  );
}

/** Of paused repeats too. An id that its repeat does not schedule gives nothing. */
export async function occurrencesWithIds(db: Reader, ids: string[]): Promise<Occurrence[]> {
  const rules = await listRules(db, [...new Set(ids.map(repeatIdOf))]);
  return occurrencesAt(db, slotsWithIds(rules, ids));
}

export async function findOccurrence(db: Reader, id: string): Promise<Occurrence | null> {
  return (await occurrencesWithIds(db, [id]))[0] ?? null;
}
