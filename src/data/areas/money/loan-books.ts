import type { Row } from '@/data/engine/schema/rows';
import { heirOf } from '@/data/engine/store/heirs';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, LAST_DAY } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { type Minor, minor, type Money, ZERO } from '@/domain/money/amount';
import { dividePayments, type LoanEntry, type LoanHistory } from '@/domain/money/loans/interest';
import { compareText } from '@/domain/text';

import { COMES_AFTER, originOf, STATED_ORDER } from './stated/points';

type Terms = Row<'loan_terms'>;

/** The interest within one payment, in the loan's currency. */
export interface Interest extends Money {
  /** The payment's. */
  id: string;
  day: Day;
  accountId: string;
  categoryId: string | null;
  stretch: number;
}

export interface Loan extends LoanHistory {
  /** Its account's. */
  id: string;
  currency: Money['currency'];
  terms: [Terms, ...Terms[]];
  /** Where its interest is spent. */
  categoryId: string | null;
  /** Its stated balances, in the order of `stated`. */
  statedIds: string[];
  /** Of the payments that have any. */
  interest: Interest[];
  /** After every entry, those dated later than today too. */
  owed: Minor;
}

const STRETCH = `(select count(*) from stated_balances p where p.deleted_at is null and p.account_id = ?
  and (p.day < t.day or p.day = t.day and ${COMES_AFTER}))`;

// "Interest", "interés" and "intereses" all fit the pattern.
const ENTRIES = `select *, ${STRETCH} as stretch from (
    select id, day, created_at, source, to_amount as amount, 'payment' as kind, loan_interest as given
      from transactions where deleted_at is null and to_account_id = ? and to_amount is not null
    union all select id, day, created_at, source, account_amount,
        iif(type = 'expense' and note like '%inter_s%', 'charge', 'other'), null
      from transactions where deleted_at is null and account_id = ? and account_amount != 0) t
  order by stretch, day, created_at, id`;

async function readLoan(db: Reader, account: Row<'accounts'>, terms: Loan['terms']): Promise<Loan> {
  const { id, currency } = account;
  const [entries, raws, categories] = await Promise.all([
    db.many<LoanEntry>(['id', 'day', 'amount', 'kind', 'given', 'stretch'], ENTRIES, [id, id, id]),
    db.raw(
      `select * from stated_balances p where deleted_at is null and account_id = ? order by ${STATED_ORDER}`,
      [id],
    ),
    db.rows('categories', { withDeleted: true }),
  ]);
  const points = raws.map((raw) => db.schema.decode('stated_balances', raw));
  const opening = originOf(points) ? null : 0 - account.openingBalance;
  const history = { entries, terms, opening, stated: points.map(({ amount }) => 0 - amount) };
  const divided = dividePayments(history);
  const categoryId = heirOf(terms.at(-1)?.categoryId ?? '', byId(categories)) ?? null;
  const interest = entries.flatMap(({ id: paymentId, day, stretch }) => {
    const amount = divided.interest.get(paymentId) ?? ZERO;
    return amount
      ? { id: paymentId, day, stretch, amount, currency, accountId: id, categoryId }
      : [];
  });
  return {
    ...history,
    id,
    currency,
    categoryId,
    interest,
    owed: divided.owed,
    statedIds: points.map((row) => row.id),
  };
}

async function readLoans(db: Reader): Promise<Loan[]> {
  const all = await db.rows('loan_terms', { orderBy: 'from_day' });
  const debts = all.length > 0 ? await db.rows('accounts', { where: "kind = 'debt'" }) : [];
  return Promise.all(
    debts.flatMap((account) => {
      const [first, ...later] = all.filter(({ accountId }) => accountId === account.id);
      return first ? readLoan(db, account, [first, ...later]) : [];
    }),
  );
}

/** The debts that have terms. Interest is never stored, so no order of entry can leave it stale. */
export function listLoans(db: Reader): Promise<Loan[]> {
  return db.keep(LAST_DAY, readLoans);
}

export async function findLoan(db: Reader, accountId: string | null): Promise<Loan | undefined> {
  return (await listLoans(db)).find(({ id }) => id === accountId);
}

/** The interest within every loan's payments. It is spent, and never reaches the loan's account. */
export async function allInterest(db: Reader): Promise<Interest[]> {
  return (await listLoans(db)).flatMap(({ interest }) => interest);
}

/** The interest within the payments that one of a loan's stated balances holds already. */
export function interestBefore({ interest, statedIds }: Loan, statedId: string): number {
  const last = statedIds.indexOf(statedId);
  return interest.reduce((sum, { stretch, amount }) => sum + (stretch <= last ? amount : 0), 0);
}

/** By id, how much of each payment still to be made the loan will need, and the interest within that. */
export function divideComing(
  loan: Loan,
  payments: Pick<LoanEntry, 'id' | 'day' | 'amount'>[],
): Map<string, { needed: Minor; interest: Minor }> {
  const stretch = loan.stated.length;
  const coming = payments
    .map((payment): LoanEntry => ({ ...payment, kind: 'payment', given: null, stretch }))
    .sort((first, second) => compareText(first.day, second.day));
  const divided = dividePayments({ ...loan, entries: loan.entries.concat(coming) });
  let owed: number = loan.owed;
  return new Map(
    coming.map(({ id, amount }) => {
      const interest = divided.interest.get(id) ?? ZERO;
      const whole = owed > 0 ? owed + interest : 0;
      owed = whole - amount;
      return [id, { needed: minor(Math.min(amount, whole)), interest }];
    }),
  );
}
