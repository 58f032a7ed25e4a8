import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { cached } from '@/domain/cached';
import type { Lesson } from '@/domain/money/account-guess';
import { tellingWords } from '@/domain/money/matching/wording';

import { listAccounts } from '../lists';
import { coverageOf, statementStretches } from './statements';

const PAYMENTS_REMEMBERED = 1000;

const KEYS = ['type', 'note', 'categoryId', 'accountId', 'accountGuessed', 'day'] as const;
type Use = Pick<Row<'transactions'>, (typeof KEYS)[number]>;

/**
 * What `guessAccount` learns from, the newest first: payments whose account was said, corrected or
 * confirmed by a bank. The banks confirm cash by elimination, when none of their statements shows it.
 */
export async function accountLessons(db: Reader): Promise<Lesson[]> {
  const [uses, accounts, stretches] = await Promise.all([
    db.many<Use>(
      KEYS,
      `select * from transactions indexed by transactions_by_day
      where deleted_at is null and (type = 'income' or type = 'expense' and repeat_id is null)
      order by day desc, created_at desc limit ${PAYMENTS_REMEMBERED}`,
    ),
    listAccounts(db),
    statementStretches(db),
  ]);
  const spentFrom = new Set(
    uses.filter((use) => use.type === 'expense' && !use.accountGuessed).map((use) => use.accountId),
  );
  const cash = new Set(accounts.filter(({ kind }) => kind === 'cash').map(({ id }) => id));
  const banks = accounts.filter(
    ({ id, kind, archived }) =>
      !archived && !cash.has(id) && (kind === 'card' || spentFrom.has(id)),
  );
  const isCovered = coverageOf(stretches);
  const wordsOf = cached(tellingWords);
  const isConfirmed = ({ accountId, day }: Use): boolean =>
    cash.has(accountId) && banks.length > 0 && banks.every(({ id }) => isCovered(id, day));
  return uses
    .filter((use) => !use.accountGuessed || isConfirmed(use))
    .map(({ type, note, categoryId, accountId }) => ({
      isIncome: type === 'income',
      words: wordsOf(note),
      categoryId,
      accountId,
    }));
}
