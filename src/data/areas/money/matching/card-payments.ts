import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import { minor } from '@/domain/money/amount';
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
 * bill's match it is a transfer, which the card's own file or the user can still tell of. What it
 * brings a card in another currency is the day's rate until then.
 */
export async function cardBillsOf(
  db: Reader,
  rows: Paid[],
  currencyOf: CurrencyOf,
): Promise<Match<Paid>[]> {
  const cardOf = await cardFinder(db);
  const paying = rows.flatMap((row) => {
    const toAccountId = cardOf(row);
    const cardCurrency = toAccountId && currencyOf(toAccountId);
    return cardCurrency ? { row, toAccountId, cardCurrency } : [];
  });
  const rates = await loadRates(
    db,
    paying.flatMap(({ row, cardCurrency }) => [row.currency, cardCurrency]),
  );
  return paying.flatMap(({ row, toAccountId, cardCurrency }) => {
    const { amount, currency, accountId, accountAmount, day, createdAt } = row;
    const toAmount =
      currencyOf(accountId) === cardCurrency
        ? minor(-accountAmount)
        : rates.convert(row, cardCurrency, day)?.amount;
    if (!toAmount) {
      return [];
    }
    const bill = { amount, currency, accountId, accountAmount, day, createdAt, toAccountId };
    const other = paymentOf(
      { ...bill, id: `${row.id}.card`, type: 'transfer', toAmount, source: 'repeat' },
      'due',
    );
    return [{ newcomer: row, other, certainty: 'sure' }];
  });
}
