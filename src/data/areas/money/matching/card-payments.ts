import type { Reader } from '@/data/engine/store/reader';
import { cardPaidBy } from '@/domain/money/matching/card-payments';
import type { Match } from '@/domain/money/matching/matcher';
import type { CurrencyOf, Figures } from '@/domain/money/matching/payment';

import { listAccounts } from '../lists';
import { type Paid, paymentOf } from './payments';

/** Gives the card that a bank's row says it pays. */
type CardFinder = (row: Figures) => string | undefined;

export async function cardFinder(db: Reader): Promise<CardFinder> {
  const cards = (await listAccounts(db)).filter(
    ({ kind, archived }) => kind === 'card' && !archived,
  );
  return ({ type, note, accountId, categoryId }) =>
    type === 'expense' && !cards.some(({ id }) => id === accountId)
      ? cardPaidBy(note, cards, categoryId !== null)?.id
      : undefined;
}

/**
 * A bank's row that pays a card, and that nothing else has told of, pays that card's bill. As that
 * bill's match it is a transfer, which the card's own file or the user can still tell of.
 */
export async function cardBillMatches(
  db: Reader,
  rows: Paid[],
  matches: Match<Paid>[],
  currencyOf: CurrencyOf,
): Promise<Match<Paid>[]> {
  const cardOf = await cardFinder(db);
  const matched = new Set(matches.flatMap(({ newcomer, other }) => [newcomer.id, other.id]));
  return rows.flatMap((row) => {
    const toAccountId = !matched.has(row.id) && cardOf(row);
    if (
      !toAccountId ||
      [row.accountId, toAccountId].some((id) => currencyOf(id) !== row.currency)
    ) {
      return [];
    }
    const { amount, currency, accountId, accountAmount, day, createdAt } = row;
    const bill = { amount, currency, accountId, accountAmount, day, createdAt, toAccountId };
    const other = paymentOf(
      { ...bill, id: `${row.id}.card`, type: 'transfer', toAmount: amount, source: 'repeat' },
      'due',
    );
    return [{ newcomer: row, other, certainty: 'sure' }];
  });
}
