import { type Minor, minor, ZERO } from '../amount';
import type { Currency } from '../currency';
import { ownPart, type Sharing } from '../people/shares';
import type { Rates } from '../rates/rates';
import {
  categoryKindOf,
  shareIn,
  type Priced,
  type Split,
  type TransactionType,
  valueIn,
} from '../transactions';

export interface Filed extends Priced, Sharing {
  type: TransactionType;
  categoryId?: string | null;
  splits?: Split[] | null;
}

/** What an entry adds to one category's spending: less than 0 for a refund, null with no rate. */
export function spendingEffect(
  entry: Filed,
  categoryId: string,
  currency: Currency,
  rates: Rates,
): Minor | null {
  const parts = entry.splits ?? [entry];
  if (categoryKindOf(entry.type) !== 'expense' || parts.some(({ amount }) => amount <= 0)) {
    return ZERO;
  }
  const value = valueIn(ownPart(entry), currency, rates);
  if (!value) {
    return null;
  }
  const share = shareIn([categoryId], parts, value.amount);
  return entry.type === 'refund' ? minor(-share) : share;
}
