import { newestMatches } from '@/data/areas/money/ledger/page';
import type { Transaction } from '@/data/areas/money/ledger/transactions';
import { listAccounts, listCategories } from '@/data/areas/money/lists';
import type { Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';

const RECENT_DAYS = 60;

export interface TransactionMatch extends Pick<
  Transaction,
  'id' | 'type' | 'day' | 'amount' | 'currency' | 'accountId' | 'paidById'
> {
  /** Those that it has of its note, payee, category and account, in that order. */
  names: string[];
}

/** The newest first, of those that the plan shows. It matches as Money's own search does. */
export async function transactionsMatching(
  db: Reader,
  text: string,
  limit: number,
): Promise<TransactionMatch[]> {
  // A word in a category's or an account's name gathers all their rows, so it tries few days first.
  const from = addDays(db.today, -RECENT_DAYS);
  const rows = await newestMatches(db, { text, from }, limit);
  if (rows.length < limit) {
    rows.push(...(await newestMatches(db, { text, to: addDays(from, -1) }, limit - rows.length)));
  }
  const [payees, accounts, categories] = await Promise.all([
    db.findAllEvenDeleted(
      'payees',
      rows.flatMap(({ payeeId }) => payeeId ?? []),
    ),
    listAccounts(db).then(byId),
    listCategories(db).then(byId),
  ]);
  return rows.map(
    ({ id, type, day, amount, currency, note, payeeId, categoryId, accountId, paidById }) => {
      const records = [
        payees.get(payeeId ?? ''),
        categories.get(categoryId ?? ''),
        paidById ? null : accounts.get(accountId),
      ];
      const names = [note, ...records.map((record) => record?.name)].flatMap((name) => name || []);
      return { id, type, day, amount, currency, accountId, paidById, names: [...new Set(names)] };
    },
  );
}
