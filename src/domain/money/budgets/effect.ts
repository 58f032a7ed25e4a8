import { type Minor, minor, ZERO } from '../amount';
import type { Currency } from '../currency';
import { agreedParts } from '../instalments/parts';
import type { Instalments } from '../instalments/terms';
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
  instalments?: Instalments | null;
}

/** Of a purchase in instalments, only the first part can count on its own day. */
function onItsDay({ type, day, instalments }: Filed, amount: Minor): Minor {
  const [first] =
    type === 'expense' && instalments ? agreedParts({ day, amount, instalments }) : [];
  return first ? (first.day === day ? first.amount : ZERO) : amount;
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
  const share = shareIn([categoryId], parts, onItsDay(entry, value.amount));
  return entry.type === 'refund' ? minor(-share) : share;
}
