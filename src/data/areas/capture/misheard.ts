import type { Reader } from '@/data/engine/store/reader';
import { type HeardAmount, likelierAmount } from '@/domain/capture/misheard';
import type { Minor } from '@/domain/money/amount';
import { seedCategoryId } from '@/domain/money/categories';
import { fold } from '@/domain/text';

const EXPENSES_REMEMBERED = 1000;
/** Fewer expenses than this say little about a whole category. */
const MIN_OF_CATEGORY = 5;

/** What a spoken expense more likely was, by those with the same words or else the same category. */
export async function misheardAmount(
  db: Reader,
  heard: (HeardAmount & { note: string }) | null,
): Promise<Minor | null> {
  if (!heard) {
    return null;
  }
  const recent = await db.many<{ amount: Minor; note: string | null; categoryId: string | null }>(
    ['amount', 'note', 'categoryId'],
    `select * from (select * from transactions indexed by transactions_by_day where deleted_at is null
      order by day desc, created_at desc limit ${EXPENSES_REMEMBERED}) where type = 'expense' and currency = ?`,
    [heard.currency],
  );
  const words = fold(heard.note);
  const sameWords = recent.filter(({ note }) => note && fold(note) === words);
  const isTelling = heard.categoryId !== null && heard.categoryId !== seedCategoryId('other');
  const sameCategory = recent.filter(
    ({ categoryId }) => isTelling && categoryId === heard.categoryId,
  );
  const earlier =
    sameWords.length > 0 || sameCategory.length < MIN_OF_CATEGORY ? sameWords : sameCategory;
  return likelierAmount(
    heard,
    earlier.map(({ amount }) => amount),
  );
}
