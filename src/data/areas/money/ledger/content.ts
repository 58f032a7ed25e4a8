import type { Row } from '@/data/engine/schema/rows';
import { type Minor, minor } from '@/domain/money/amount';
import { categoryKindOf, rescaled } from '@/domain/money/transactions';
import { MAX_TAGS } from '@/domain/tags';

import { type Content, CONTENT_KEYS, DETAIL_COLUMNS, type Details } from '../content-columns';
import type { Books } from './books';

const DETAIL_KEYS = Object.keys(DETAIL_COLUMNS) as (keyof Details)[];

/** Takes the content out of anything that holds some. What is undefined stays out. */
export function contentIn<Holder extends Partial<Content>>(
  holder: Holder,
): Pick<Holder, keyof Content & keyof Holder> {
  const content: Record<string, unknown> = {};
  for (const key of CONTENT_KEYS) {
    if (holder[key] !== undefined) {
      content[key] = holder[key];
    }
  }
  return content as Pick<Holder, keyof Content & keyof Holder>;
}

/** Each detail, such as the note, as the first of these to give it did, and the tags of them all. */
export function detailsAmong(...tellings: Partial<Details>[]): Details {
  const details: Record<string, unknown> = {};
  for (const key of DETAIL_KEYS) {
    let value: unknown = DETAIL_COLUMNS[key].storage === 'boolean' ? false : null;
    for (const told of tellings) {
      value ||= told[key] ?? value;
    }
    details[key] = value;
  }
  if (tellings.length > 1 && details.tagIds) {
    details.tagIds = [...new Set(tellings.flatMap(({ tagIds }) => tagIds ?? []))].slice(
      0,
      MAX_TAGS,
    );
  }
  return details as Details;
}

/** What was said of a transaction. An amount that the app converted is null. */
export function contentOf(books: Books, row: Row<'transactions'>): Content {
  function typed(field: 'accountAmount' | 'toAmount', accountId: string | null): Minor | null {
    const currency = books.accounts.get(accountId ?? '')?.currency ?? row.currency;
    if (currency === row.currency || row.paidById) {
      return null;
    }
    const amount = minor(Math.abs(row[field] ?? 0));
    // Version 1 did not note which were typed.
    const isTyped =
      row.typedAmounts?.includes(field) ??
      amount !== books.rates.convert(row, currency, row.day)?.amount;
    return isTyped ? amount : null;
  }

  const unsigned = row.accountAmount < 0 ? 'expense' : 'income';
  return contentIn({
    ...row,
    type: row.type === 'adjustment' ? unsigned : row.type,
    accountAmount: typed('accountAmount', row.accountId),
    toAmount: typed('toAmount', row.toAccountId),
  });
}

/** The content with these changes, and without what they leave meaningless. */
export function withChanges(
  { accounts }: Pick<Books, 'accounts'>,
  content: Content,
  changes: Partial<Content>,
): Content {
  const said = contentIn(changes);
  const next = { ...content, ...said };
  const follows: Partial<Content> = {};
  const keepsCurrency = (field: 'accountId' | 'toAccountId'): boolean =>
    next.currency === content.currency &&
    accounts.get(next[field] ?? '')?.currency === accounts.get(content[field] ?? '')?.currency;
  if (!keepsCurrency('accountId')) {
    follows.accountAmount = null;
  }
  if (!keepsCurrency('toAccountId')) {
    follows.toAmount = null;
  }
  if (next.toAccountId !== content.toAccountId) {
    follows.loanInterest = null;
  }
  if (next.accountId !== content.accountId) {
    follows.accountGuessed = false;
  }
  if (categoryKindOf(next.type) !== categoryKindOf(content.type)) {
    follows.categoryId = null;
    follows.splits = null;
  } else if (content.splits) {
    follows.splits = said.categoryId ? null : rescaled(content.splits, next.amount);
  }
  return { ...content, ...follows, ...said };
}
