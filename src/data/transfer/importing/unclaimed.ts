import { listAccounts } from '@/data/areas/money/lists';
import { accountLessons } from '@/data/areas/money/matching/lessons';
import { type Paid, paymentsWhere } from '@/data/areas/money/matching/payments';
import {
  coverageOf,
  statementStretches,
  type Stretch,
} from '@/data/areas/money/matching/statements';
import type { Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';
import { guessAccount } from '@/domain/money/account-guess';
import { OVERDUE_DAYS } from '@/domain/money/matching/candidates';

/** An entry that was guessed into an account whose statement does not show it. */
export interface Unclaimed {
  entry: Paid;
  /** The next guess. */
  account: { id: string; name: string };
}

/** `claimed` are the entries that a row of the file is, or may be. */
export async function findUnclaimed(
  db: Reader,
  stretches: Stretch[],
  claimed: Set<string>,
): Promise<Unclaimed[]> {
  const guessed: Paid[] = [];
  for (const { accountId, from, to } of stretches) {
    // The last days of the statement before this one could not be judged then.
    const entries = await paymentsWhere(
      db,
      `account_id = ? and day between ? and ? and account_guessed and repeat_id is null
        and instalments is null and paid_by_id is null
        and id not in (select first_id from payment_pairs where deleted_at is null and state = 'doubt'
          union select second_id from payment_pairs where deleted_at is null and state = 'doubt')`,
      [accountId, addDays(from, -OVERDUE_DAYS), to],
    );
    guessed.push(...entries.filter(({ id, type }) => !claimed.has(id) && type !== 'transfer'));
  }
  if (guessed.length === 0) {
    return [];
  }
  const [accounts, earlier] = await Promise.all([listAccounts(db), statementStretches(db)]);
  const isCovered = coverageOf([...earlier, ...stretches]);
  const missing = guessed.filter(({ accountId, day }) => isCovered(accountId, day));
  const lessons = missing.length > 0 ? await accountLessons(db) : [];
  return missing.flatMap((entry) => {
    const { currency } = accounts.find(({ id }) => id === entry.accountId) ?? entry;
    const possible = accounts.filter(
      ({ id, kind, currency: held }) =>
        held === currency &&
        !isCovered(id, entry.day) &&
        (kind === 'cash' || lessons.some(({ accountId }) => accountId === id)),
    );
    const type = entry.type === 'income' ? 'income' : 'expense';
    const guess = guessAccount({ ...entry, type }, possible, lessons);
    const account = possible.find(({ id }) => id === guess?.accountId);
    return account ? [{ entry, account }] : [];
  });
}
