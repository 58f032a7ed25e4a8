import type { Reader } from '@/data/engine/store/reader';
import { CATEGORY_KINDS } from '@/domain/money/categories';
import { HABIT_PAYMENTS, type KnownPayee, usualAmong } from '@/domain/money/filing/payees';

import { listCategories } from '../lists';

const OWN = `transactions indexed by transactions_by_payee
  where deleted_at is null and payee_id is not null and payee_id = payees.id`;

const latestCategories = (type: string): string => `(select group_concat(category_id, ' ') from (
  select category_id from ${OWN} and type = '${type}' and category_id is not null
  order by day desc limit ${HABIT_PAYMENTS}))`;

/** Every payee with its usual categories, the latest used first. */
export async function knownPayees(db: Reader): Promise<KnownPayee[]> {
  const [rows, categories] = await Promise.all([
    db.many<Record<'id' | 'name', string> & Record<'expense' | 'income', string | null>>(
      ['id', 'name', 'expense', 'income'],
      `select id, name, ${CATEGORY_KINDS.map((kind) => `${latestCategories(kind)} as ${kind}`).join()}
      from payees where deleted_at is null order by (select max(day) from ${OWN}) desc, name`,
    ),
    listCategories(db),
  ]);
  const usable = new Set(categories.filter(({ archived }) => !archived).map(({ id }) => id));
  const usualIn = (ids: string | null): string | undefined =>
    usualAmong(ids?.split(' ').filter((id) => usable.has(id)) ?? []);
  return rows.map(({ id, name, expense, income }) => ({
    id,
    name,
    usual: { expense: usualIn(expense), income: usualIn(income) },
  }));
}
