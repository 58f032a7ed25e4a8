import type { Day } from '@/domain/calendar/days';
import { laterStatements, statementId } from '@/domain/money/ahead/card-cycle';
import { isSure } from '@/domain/money/ahead/forecast';
import type { Minor } from '@/domain/money/amount';

import { isWaiting, paymentOf, type Statement } from '../cards/statements';
import type { Books } from '../ledger/books';
import { type Coming, movesOf } from './events';

/** Paying a card's last statement, and then those that its balance and the other events will make. */
export function cardPayments(
  books: Books,
  statement: Statement,
  balance: Minor,
  others: Coming[],
  through: Day,
): Coming[] {
  const { card, toPay } = statement;

  function payment(id: string, dueDay: Day, amount: Minor): Coming {
    const content = paymentOf(statement, amount);
    const moves = movesOf(books, content);
    const waits = id === statement.id;
    return { id, source: 'statement', dueDay, content, moves, waits, isExpected: false };
  }

  const last = isWaiting(statement) ? [payment(statement.id, statement.dueDay, toPay)] : [];
  const counted = [...others.filter(isSure), ...last];
  const later = laterStatements({ ...card, balance }, counted, books.today, through).map(
    ({ closeDay, dueDay, amount }) => payment(statementId(card.id, closeDay), dueDay, amount),
  );
  return [...last, ...later].filter(({ dueDay }) => dueDay <= through);
}
