import type { Reader } from '@/data/engine/store/reader';
import { type Minor, ZERO } from '@/domain/money/amount';
import { exactly } from '@/domain/money/rates/rates';
import { addTo, emptyTotal, type Total } from '@/domain/money/rates/total';

import { SHAREABLE, type Shareable, sharesOf } from '../sums/shares';
import { conditionOf, NO_CATEGORY, type TransactionFilter } from './filter';

export interface FilteredTotal {
  count: number;
  /** Income and refunds less expenses, in the base currency. */
  net: Total;
}

/** Under a category filter, a split counts only with its parts in those categories. */
export async function filteredTotal(db: Reader, filter: TransactionFilter): Promise<FilteredTotal> {
  const { sql, args } = await conditionOf(db, filter);
  const currency = db.settings.baseCurrency;
  const wanted = filter.categoryIds?.length ? filter.categoryIds : null;
  const counted = "type in ('expense', 'income', 'refund')";
  const isPlain = `(currency = ? ${wanted ? 'and splits is null' : ''})`;
  const [row] = await db.all<{ count: number; plain: Minor | null; others: string }>(
    `select count(*) as count,
      sum(iif(type = 'expense', -amount, amount)) filter (where ${counted} and ${isPlain}) as plain,
      json_group_array(${SHAREABLE}) filter (where ${counted} and not ${isPlain}) as others
    from transactions t indexed by transactions_by_day where ${sql}`,
    [currency, currency, ...args],
  );
  const net = { ...emptyTotal(currency), ...exactly(row?.plain ?? ZERO) };
  const others = JSON.parse(row?.others ?? '[]') as Shareable[];
  for (const share of await sharesOf(db, others, currency, (type) =>
    type === 'expense' ? -1 : 1,
  )) {
    if (!wanted || wanted.includes(share.categoryId ?? NO_CATEGORY)) {
      addTo(net, share.converted, share.original);
    }
  }
  return { count: row?.count ?? 0, net };
}
