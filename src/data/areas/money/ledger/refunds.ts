import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Minor, sumOf } from '@/domain/money/amount';
import { refiled, rescaled } from '@/domain/money/transactions';

type Transaction = Row<'transactions'>;

export function refundsOf(db: Reader, purchaseIds: string[]): Promise<Transaction[]> {
  return db.rows('transactions', {
    where: `refund_of_id is not null and refund_of_id ${IN_LIST} and type = 'refund'`,
    args: [JSON.stringify(purchaseIds)],
  });
}

/** What has come back of a purchase, in its own currency. */
export async function refundedOf(db: Reader, { id, currency }: Transaction): Promise<Minor> {
  const refunds = await refundsOf(db, [id]);
  return sumOf(
    refunds.filter((refund) => refund.currency === currency).map(({ amount }) => amount),
  );
}

const categoriesOf = (row: Transaction): string =>
  (row.splits ?? [row]).map(({ categoryId }) => categoryId).join();

/** A refund that is filed as its purchase was goes with it to other categories. */
export async function refileRefunds(change: Change): Promise<void> {
  const moved = new Map(
    change
      .written('transactions')
      .flatMap(({ before, after }) =>
        before && after.type === 'expense' && categoriesOf(before) !== categoriesOf(after)
          ? [[after.id, { before, after }] as const]
          : [],
      ),
  );
  for (const refund of moved.size > 0 ? await refundsOf(change, [...moved.keys()]) : []) {
    const { before, after } = moved.get(refund.refundOfId ?? '') ?? {};
    if (before && after && categoriesOf(refund) === categoriesOf(before)) {
      const splits = after.splits && rescaled(after.splits, refund.amount);
      change.patch(
        'transactions',
        refund,
        refiled({ categoryId: after.categoryId, splits }, () => undefined),
      );
    }
  }
}
