import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { isSizeOf } from '@/domain/money/search-words';
import { fold } from '@/domain/text';

import { namedWords, NO_CATEGORY, type TransactionFilter } from './filter';

type Match = Pick<
  Row<'transactions'>,
  'amount' | 'currency' | 'accountId' | 'note' | 'payeeId' | 'tagIds' | 'splits'
>;

/** Whether a match's part in this category is among what was searched for. */
export type PartTest = (row: Match, categoryId: string | null) => boolean;

/** A split that was found by a part's category or amount counts, and moves, with those parts only. */
export async function partTestOf(db: Reader, filter: TransactionFilter): Promise<PartTest> {
  const words = await namedWords(db, filter);
  const { categoryIds: filtered = [] } = filter;
  return (row, categoryId) => {
    const { splits, currency } = row;
    if (!splits) {
      return true;
    }
    const named = words
      .filter(
        (word) =>
          !fold(row.note ?? '').includes(word.text) &&
          !word.accountIds.includes(row.accountId) &&
          !word.payeeIds.includes(row.payeeId ?? '') &&
          !row.tagIds?.some((id) => word.tagIds.includes(id)) &&
          !isSizeOf(word, row),
      )
      .flatMap((word) =>
        splits.filter(
          (part) =>
            word.categoryIds.includes(part.categoryId) || isSizeOf(word, { ...part, currency }),
        ),
      );
    return (
      (filtered.length === 0 || filtered.includes(categoryId ?? NO_CATEGORY)) &&
      (named.length === 0 || named.some((part) => part.categoryId === categoryId))
    );
  };
}
