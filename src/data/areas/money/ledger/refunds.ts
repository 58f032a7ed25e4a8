import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Minor, sumOf } from '@/domain/money/amount';
import { isShared, sharedLike, type Sharing } from '@/domain/money/people/shares';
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

function fileAs(change: Change, refund: Transaction, purchase: Transaction): void {
  const splits = purchase.splits && rescaled(purchase.splits, refund.amount);
  const filing = refiled({ categoryId: purchase.categoryId, splits }, () => undefined);
  change.patch('transactions', refund, { ...filing, followsPurchase: true });
}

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
  const refunds = moved.size > 0 ? await refundsOf(change, [...moved.keys()]) : [];
  await change.automatically(async () => {
    for (const refund of refunds) {
      const { before, after } = moved.get(refund.refundOfId ?? '') ?? {};
      if (before && after && categoriesOf(refund) === categoriesOf(before)) {
        fileAs(change, refund, after);
      }
    }
  });
}

type Refund = Sharing & { amount: Minor; refundOfId?: string | null };

function purchasesOf(db: Reader, refunds: Refund[]): Promise<Map<string, Transaction>> {
  const ids = refunds.flatMap(({ refundOfId }) => refundOfId ?? []);
  return ids.length > 0 ? db.findAllEvenDeleted('transactions', ids) : Promise.resolve(new Map());
}

/** A new refund that does not say whose it is goes back to everyone who shared its purchase. */
export async function sharedAsBought<Input extends Refund>(
  db: Reader,
  inputs: Input[],
): Promise<Input[]> {
  const purchases = await purchasesOf(db, inputs);
  return inputs.map((input) => {
    const purchase = input.shares === undefined && purchases.get(input.refundOfId ?? '');
    return purchase && isShared(purchase)
      ? { paidById: purchase.paidById, ...input, shares: sharedLike(purchase, input.amount) }
      : input;
  });
}

/** Notes whether each refund that was just made or refiled is filed as its purchase is. */
export async function noteRefundsFiling(change: Change): Promise<void> {
  const refunds = change
    .written('transactions')
    .filter(({ after }) => after.refundOfId !== null && after.deletedAt === null)
    // Restored rows keep the revision that they had.
    .filter(({ after }) => after.updatedAt >= change.now)
    .filter(({ before, after }) => !before || categoriesOf(before) !== categoriesOf(after))
    .map(({ after }) => after);
  const purchases = await purchasesOf(change, refunds);
  for (const refund of refunds) {
    const purchase = purchases.get(refund.refundOfId ?? '');
    if (purchase) {
      const followsPurchase = categoriesOf(purchase) === categoriesOf(refund);
      change.patch('transactions', refund, { followsPurchase });
    }
  }
}

/** One device may have made a refund while another moved its purchase. */
export async function refileMergedRefunds(change: Change): Promise<void> {
  const refunds = await change.rows('transactions', {
    where: "refund_of_id is not null and follows_purchase and type = 'refund'",
  });
  const purchases = await purchasesOf(change, refunds);
  for (const refund of refunds) {
    const purchase = purchases.get(refund.refundOfId ?? '');
    const isLiving = purchase?.deletedAt === null && purchase.type === 'expense';
    if (isLiving && categoriesOf(purchase) !== categoriesOf(refund)) {
      fileAs(change, refund, purchase);
    }
  }
}
