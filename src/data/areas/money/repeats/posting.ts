import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { categoryKindOf } from '@/domain/money/transactions';

import {
  type Books,
  type EnteredValues,
  openBooks,
  transactionValues,
} from '../ledger/transaction-values';
import type { Occurrence } from './occurrences';

export function booksFor(change: Change, occurrences: Occurrence[]): Promise<Books> {
  return openBooks(
    change,
    occurrences.map(({ rule }) => rule),
  );
}

/** The transaction that an occurrence becomes. A category deleted elsewhere leaves it unfiled. */
export function postedValues(books: Books, { rule, amount }: Occurrence, day: Day): EnteredValues {
  const isFiled = books.categories.get(rule.categoryId ?? '')?.kind === categoryKindOf(rule.type);
  return transactionValues(books, {
    ...rule,
    amount,
    toAmount: amount === rule.amount ? rule.toAmount : null,
    categoryId: isFiled ? rule.categoryId : null,
    day,
  });
}
