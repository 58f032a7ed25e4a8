import { type Minor, minor } from '@/domain/money/amount';
import { dividePayments, type LoanEntry } from '@/domain/money/loans/interest';
import { compareText } from '@/domain/text';

import type { Books } from '../ledger/books';
import type { Loan } from '../loan-books';
import { type Coming, movesOf } from './events';

function paidInto(loan: Loan, { moves, content }: Coming): Minor | undefined {
  return content.toAccountId === loan.id ? moves[1]?.amount : undefined;
}

function along(books: Books, loan: Loan, events: Coming[]): Coming[] {
  const coming = events
    .filter((event) => event.source === 'repeat' && paidInto(loan, event))
    .sort((first, second) => compareText(first.dueDay, second.dueDay))
    .map((event): LoanEntry => ({
      id: event.id,
      day: event.dueDay,
      amount: paidInto(loan, event) as Minor,
      kind: 'payment',
      given: null,
      stretch: loan.stated.length,
    }));
  const { interest } = dividePayments({ ...loan, entries: loan.entries.concat(coming) });
  const needed = new Map<string, Minor>();
  let owed: number = loan.owed;
  for (const { id, amount } of coming) {
    const whole = owed > 0 ? owed + (interest.get(id) ?? 0) : 0;
    needed.set(id, minor(Math.min(amount, whole)));
    owed = whole - amount;
  }
  const { currency } = loan;
  return events.flatMap((event) => {
    const paid = paidInto(loan, event);
    if (paid === undefined) {
      return event;
    }
    const amount = needed.get(event.id) ?? paid;
    if (amount === 0) {
      return [];
    }
    const last = { ...event.content, amount, currency, accountAmount: null, toAmount: null };
    const content = amount < paid ? last : event.content;
    const leaving = (amount < paid ? movesOf(books, last) : event.moves).slice(0, 1);
    const principal = minor(amount - (interest.get(event.id) ?? 0));
    return { ...event, content, moves: [...leaving, { accountId: loan.id, amount: principal }] };
  });
}

/** The same events, with only the principal reaching each loan, and no payment past its last. */
export function withLoanTerms(books: Books, loans: Loan[], events: Coming[]): Coming[] {
  return loans.reduce((all, loan) => along(books, loan, all), events);
}
