import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import { type Minor, ZERO } from '@/domain/money/amount';
import { exactly } from '@/domain/money/rates/rates';
import { addTo, emptyTotal, type Total } from '@/domain/money/rates/total';

import type { Details } from '../content-columns';
import { IS_SHARED } from '../people-tables';
import { interestShares } from '../sums/interest';
import { type Share, SHAREABLE, type Shareable, sharesOf } from '../sums/shares';
import { ALL_TIME, conditionOf, type TransactionFilter } from './filter';
import { partTestOf } from './matching-parts';
import type { Condition } from './note-match';

export interface FilteredTotal {
  count: number;
  /** Income and refunds less expenses, in the base currency. */
  net: Total;
}

async function interestAmong(db: Reader, { sql, args }: Condition): Promise<Share[]> {
  const all = await interestShares(db, ALL_TIME, db.settings.baseCurrency, -1);
  if (all.length === 0) {
    return [];
  }
  const found = new Set(
    await db.values('id', `select id from transactions where id ${IN_LIST} and ${sql}`, [
      JSON.stringify(all.map(({ id }) => id)),
      ...args,
    ]),
  );
  return all.filter(({ id }) => found.has(id));
}

/** A split counts only with the parts that it was found by. */
export async function filteredTotal(db: Reader, filter: TransactionFilter): Promise<FilteredTotal> {
  const { sql, args } = await conditionOf(db, filter);
  const currency = db.settings.baseCurrency;
  const isWanted = await partTestOf(db, filter);
  const counted = "type in ('expense', 'income', 'refund')";
  const splits = `select rowid from transactions indexed by transactions_by_split
    where deleted_at is null and splits is not null`;
  const mayBePart = filter.text || filter.categoryIds?.length;
  const shared = `select rowid from transactions indexed by transactions_by_shared
    where deleted_at is null and ${IS_SHARED}`;
  const isPlain = `(currency = ? and t.rowid not in (${shared})
    ${mayBePart ? `and t.rowid not in (${splits})` : ''})`;
  const [row] = await db.all<{ count: number; plain: Minor | null; others: string }>(
    `select count(*) as count,
      sum(iif(type = 'expense', -amount, amount)) filter (where ${counted} and ${isPlain}) as plain,
      json_group_array(json_set(${SHAREABLE}, '$.note', note, '$.payeeId', payee_id,
        '$.tagIds', json(tag_ids)))
        filter (where ${counted} and not ${isPlain}) as others
    from transactions t indexed by transactions_by_day where ${sql}`,
    [currency, currency, ...args],
  );
  const net = { ...emptyTotal(currency), ...exactly(row?.plain ?? ZERO) };
  const others = JSON.parse(row?.others ?? '[]') as (Shareable & Details)[];
  const shares = await sharesOf(db, others, currency, (type) => (type === 'expense' ? -1 : 1));
  const wanted = others.flatMap((other) =>
    (other.splits ?? [other]).map(({ categoryId }) => isWanted(other, categoryId)),
  );
  for (const share of shares.filter((_, at) => wanted[at])) {
    addTo(net, share.converted, share.original);
  }
  for (const { converted, original } of await interestAmong(db, { sql, args })) {
    addTo(net, converted, original);
  }
  return { count: row?.count ?? 0, net };
}
