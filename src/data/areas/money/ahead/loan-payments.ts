import { type Minor, minor } from '@/domain/money/amount';

import type { Books } from '../ledger/books';
import { divideComing, type Loan } from '../loan-books';
import { type Coming, movesOf } from './events';

function paidInto(loan: Loan, { moves, content }: Coming): Minor | undefined {
  return content.toAccountId === loan.id ? moves[1]?.amount : undefined;
}

function along(books: Books, loan: Loan, events: Coming[]): Coming[] {
  const coming = divideComing(
    loan,
    events.flatMap((event) => {
      const amount = event.source === 'repeat' && paidInto(loan, event);
      return amount ? { id: event.id, day: event.dueDay, amount } : [];
    }),
  );
  const { currency } = loan;
  return events.flatMap((event) => {
    const paid = paidInto(loan, event);
    if (paid === undefined) {
      return event;
    }
    const { needed: amount = paid, interest = 0 } = coming.get(event.id) ?? {};
    if (amount === 0) {
      return [];
    }
    const last = { ...event.content, amount, currency, accountAmount: null, toAmount: null };
    const content = amount < paid ? last : event.content;
    const leaving = (amount < paid ? movesOf(books, last) : event.moves).slice(0, 1);
    const principal = minor(amount - interest);
    return { ...event, content, moves: [...leaving, { accountId: loan.id, amount: principal }] };
  });
}

/** The same events, with only the principal reaching each loan, and no payment past its last. */
export function withLoanTerms(books: Books, loans: Loan[], events: Coming[]): Coming[] {
  return loans.reduce((all, loan) => along(books, loan, all), events);
}
