import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { addDays, type Day } from '@/domain/calendar/days';
import { categoryKindOf } from '@/domain/money/transactions';
import { unlessRefused } from '@/domain/refusal';

import type { Content } from '../content-columns';
import { type Books, openBooks } from '../ledger/books';
import { contentIn } from '../ledger/content';
import { transactionValues } from '../ledger/transaction-values';
import { addTransactions, type NewTransaction, type Transaction } from '../ledger/transactions';
import { type Occurrence, openOccurrences } from './occurrences';

/** For this long a confirmed bill can be taken back, on any device. */
export const DAYS_KEPT_OPEN = 60;

export function booksFor(change: Change, occurrences: Occurrence[]): Promise<Books> {
  return openBooks(
    change,
    occurrences.map(({ rule }) => rule),
  );
}

/** The content of an occurrence's terms. A category deleted elsewhere leaves it unfiled. */
export function postedContent({ categories }: Books, terms: Content): Content {
  const isFiled = (terms.splits ?? [terms]).every(
    ({ categoryId }) => categories.get(categoryId ?? '')?.kind === categoryKindOf(terms.type),
  );
  return { ...contentIn(terms), ...(!isFiled && { categoryId: null, splits: null }) };
}

/** Null for one that cannot be priced, which stays due and must not stop the day or a sync. */
export function automaticPosting(
  books: Books,
  { id, rule, dueDay }: Occurrence,
): NewTransaction | null {
  const input = { ...postedContent(books, rule), day: dueDay };
  const isPriced = unlessRefused(() => transactionValues(books, input));
  return isPriced && { ...input, id, source: 'repeat', repeatId: rule.id, followsRepeat: true };
}

export async function postDueRepeats(change: Change): Promise<void> {
  const due = await openOccurrences(change, change.today, ({ postsItself }) => postsItself);
  if (due.length > 0) {
    const books = await booksFor(change, due);
    const postings = due.flatMap((occurrence) => automaticPosting(books, occurrence) ?? []);
    await addTransactions(change, postings);
  }
}

/** Makes the repeat look again at everything from `day` on. */
async function unsettle(change: Change, repeatId: string, day: Day): Promise<void> {
  const row = await change.find('repeats', repeatId);
  if (row?.settledBefore && row.settledBefore > day) {
    change.patch('repeats', row, { settledBefore: day });
  }
}

/** Takes postings back as if they had never been made, so that their occurrences are open again. */
export async function withdraw(change: Change, rows: Transaction[]): Promise<void> {
  for (const row of rows) {
    change.patch('transactions', row, { deletedAt: UNDONE });
  }
  for (const repeatId of new Set(rows.flatMap((row) => row.repeatId ?? []))) {
    await unsettle(change, repeatId, addDays(change.today, -DAYS_KEPT_OPEN));
  }
}

/** Version 1 did not mark the postings that nobody has touched. */
export const UNTOUCHED = "source = 'repeat' and (follows_repeat or updated_at = created_at)";

/** Withdraws what a wrong clock posted for days that have not come: of one repeat, or of all. */
export async function withdrawAhead(change: Change, repeatId?: string): Promise<void> {
  const rows = await change.rows('transactions', {
    where: `day > ? and ${UNTOUCHED} and repeat_id = coalesce(?, repeat_id)`,
    args: [change.today, repeatId ?? null],
  });
  await withdraw(change, rows);
}
