import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { cached } from '@/domain/cached';
import { addDays } from '@/domain/calendar/days';
import type { Lesson } from '@/domain/money/account-guess';
import { tellingWords } from '@/domain/money/matching/wording';

import { listAccounts } from '../lists';
import { coverageOf, statementStretches } from './statements';

const PAYMENTS_REMEMBERED = 1000;

/** Most payments reach the statement within this, and one wrong lesson is soon outvoted. */
const USUAL_POSTING_DAYS = 2;

const KEYS = [
  'id',
  'source',
  'amount',
  'type',
  'note',
  'payeeId',
  'categoryId',
  'accountId',
  'accountGuessed',
  'day',
] as const;
type Use = Pick<Row<'transactions'>, (typeof KEYS)[number]> & { isMatched: boolean };

/**
 * What `guessAccount` learns from, the newest first: payments whose account was said, corrected or
 * confirmed by a bank. The banks confirm cash by elimination, when none of their statements shows it.
 */
export async function accountLessons(db: Reader): Promise<Lesson[]> {
  const [uses, accounts, stretches, doubts] = await Promise.all([
    db.many<Use>(
      [...KEYS, 'isMatched'],
      `select *, sightings is not null as is_matched from transactions indexed by transactions_by_day
      where deleted_at is null and paid_by_id is null and (type = 'income' or type = 'expense' and repeat_id is null)
      order by day desc, created_at desc limit ${PAYMENTS_REMEMBERED}`,
    ),
    listAccounts(db),
    statementStretches(db),
    db.rows('payment_pairs', { where: "state = 'doubt'" }),
  ]);
  const spentFrom = new Set(
    uses.filter((use) => use.type === 'expense' && !use.accountGuessed).map((use) => use.accountId),
  );
  const cash = new Set(accounts.filter(({ kind }) => kind === 'cash').map(({ id }) => id));
  const banks = accounts.filter(
    ({ id, kind, archived }) =>
      !archived && !cash.has(id) && (kind === 'card' || spentFrom.has(id)),
  );
  const isCovered = coverageOf(
    stretches.map(({ accountId, from, to, spacing }) => ({
      accountId,
      from: addDays(from, -spacing - USUAL_POSTING_DAYS),
      to: addDays(to, spacing),
    })),
    USUAL_POSTING_DAYS,
  );
  const wordsOf = cached(tellingWords);
  const inDoubt = new Set(doubts.flatMap(({ firstId, secondId }) => [firstId, secondId]));
  const isConfirmed = ({ id: entryId, accountId, day }: Use): boolean =>
    cash.has(accountId) &&
    !inDoubt.has(entryId) &&
    banks.length > 0 &&
    banks.every(({ id }) => isCovered(id, day));
  return uses
    .filter((use) => !use.accountGuessed || isConfirmed(use))
    .map(
      ({
        type,
        note,
        payeeId,
        categoryId,
        amount,
        accountId,
        accountGuessed,
        source,
        isMatched,
      }) => ({
        isIncome: type === 'income',
        words: wordsOf(note),
        payeeId,
        categoryId,
        amount,
        from:
          accountGuessed || isMatched || source === 'import' || source === 'message'
            ? 'bank'
            : 'user',
        accountId,
      }),
    );
}
