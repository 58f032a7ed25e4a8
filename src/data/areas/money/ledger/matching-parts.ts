import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { isSizeOf } from '@/domain/money/search-words';
import { fold } from '@/domain/text';

import { namedWords, NO_CATEGORY, type TransactionFilter } from './filter';

type Match = Pick<Row<'transactions'>, 'amount' | 'currency' | 'accountId' | 'note' | 'splits'>;

/** Whether a match's part in this category is among what was searched for. */
export type PartTest = (row: Match, categoryId: string | null) => boolean;

/** A split that was found by a category counts, and moves, with its parts in that category only. */
export async function partTestOf(db: Reader, filter: TransactionFilter): Promise<PartTest> {
  const words = (await namedWords(db, filter)).filter(({ categoryIds }) => categoryIds.length > 0);
  const { categoryIds: filtered = [] } = filter;
  return (row, categoryId) => {
    const id = categoryId ?? NO_CATEGORY;
    if (!row.splits) {
      return true;
    }
    const byCategory = words.filter(
      (word) =>
        !fold(row.note ?? '').includes(word.text) &&
        !word.accountIds.includes(row.accountId) &&
        !isSizeOf(word, row),
    );
    return (
      (filtered.length === 0 || filtered.includes(id)) &&
      (byCategory.length === 0 || byCategory.some(({ categoryIds }) => categoryIds.includes(id)))
    );
  };
}
