import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { DAY_MS, fromEpochDay, laterOf } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';

import { CONTENT_KEYS } from '../content-columns';
import type { Books } from '../ledger/books';
import { contentOf } from '../ledger/content';
import { transactionValues } from '../ledger/transaction-values';
import type { Transaction } from '../ledger/transactions';
import { type Occurrence, occurrencesWithIds } from './occurrences';
import { automaticPosting, booksFor, UNTOUCHED, withdraw } from './posting';

/** Postings that may be at odds with what has arrived: those unsent, or of something unsent. */
const IN_DOUBT = `${UNTOUCHED} and rowid in (
  select rowid from transactions where ${UNSYNCED}
  union select rowid from transactions where id in (select id from repeat_exceptions where ${UNSYNCED})
  union select rowid from transactions where deleted_at is null and repeat_id in (
    select id from repeats where ${UNSYNCED} and deleted_at is not null
    union select repeat_id from repeat_edits where ${UNSYNCED}))`;

function follow(change: Change, books: Books, row: Transaction, occurrence: Occurrence): void {
  const input = automaticPosting(books, occurrence);
  const content = contentOf(books, row);
  const differs =
    input?.day !== row.day ||
    CONTENT_KEYS.some((key) => JSON.stringify(input[key]) !== JSON.stringify(content[key]));
  if (input && differs) {
    change.patch('transactions', row, transactionValues(books, input));
  }
}

/**
 * The day starts before the first pull, so either device may have posted what the other had already
 * skipped, changed or stopped. Such postings follow their repeat, unless the user has touched them.
 */
export async function settleMergedRepeats(change: Change): Promise<void> {
  const rows = await change.rows('transactions', { where: IN_DOUBT });
  if (rows.length === 0) {
    return;
  }
  const ids = rows.map(({ id }) => id);
  const [found, exceptions, repeats] = await Promise.all([
    occurrencesWithIds(change, ids),
    change.findAllEvenDeleted('repeat_exceptions', ids),
    change.rows('repeats', { withDeleted: true }).then(byId),
  ]);
  const occurrences = byId(found);
  const books = await booksFor(change, found);

  function isUnwanted(row: Transaction): boolean {
    const stoppedAt = repeats.get(row.repeatId ?? '')?.deletedAt;
    if (stoppedAt) {
      return stoppedAt < row.createdAt && fromEpochDay(Math.floor(stoppedAt / DAY_MS)) < row.day;
    }
    const exception = exceptions.get(row.id);
    const occurrence = occurrences.get(row.id);
    const isDue =
      occurrence?.rule.postsItself && occurrence.dueDay <= laterOf(row.day, change.today);
    return (exception?.deletedAt === null && exception.skipped) || (row.followsRepeat && !isDue);
  }

  const unwanted = new Set(rows.filter(isUnwanted));
  await withdraw(change, [...unwanted]);
  for (const row of rows) {
    const occurrence = occurrences.get(row.id);
    if (occurrence && row.followsRepeat && !unwanted.has(row)) {
      follow(change, books, row, occurrence);
    }
  }
}
