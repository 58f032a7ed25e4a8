import { HAS_TAG } from '@/data/areas/tags/tables';
import { listTags } from '@/data/areas/tags/tags';
import type { Reader } from '@/data/engine/store/reader';
import { type DayRange } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import { exactly } from '@/domain/money/rates/rates';
import { addTo, emptyTotal, type Total } from '@/domain/money/rates/total';
import type { SqlValue } from '@/platform/database/sql-connection';

import { ALL_TIME, NO_CATEGORY } from '../ledger/filter';
import { shownScope } from '../ledger/visibility';
import { listPayees } from '../payees/directory';
import { IS_SHARED } from '../people-tables';
import { spreadShares } from '../sums/instalments';
import { type Share, SHAREABLE, type Shareable, sharesOf } from '../sums/shares';
import { reportedRange } from './spending';

/** The two things beside a category that a transaction is filed under. */
export type LabelKind = 'payee' | 'tag';

/** By id, what was spent. */
class Totals extends Map<string, Total> {
  constructor(private readonly currency: string) {
    super();
  }

  add(id: string, { converted, original }: Pick<Share, 'converted' | 'original'>): void {
    const total = this.get(id) ?? emptyTotal(this.currency);
    addTo(total, converted, original);
    this.set(id, total);
  }

  /** Largest first, without what came to nothing. */
  lines(): (Total & { id: string })[] {
    return [...this]
      .map(([id, total]) => ({ ...total, id }))
      .filter(({ amount, notConverted }) => amount !== 0 || notConverted.length > 0)
      .sort((first, second) => second.amount - first.amount);
  }
}

interface Grouping {
  /** SQL for the group's id. Where it is null, each part of the transaction goes to its category. */
  key: string;
  /** SQL from after `from`, which calls its transactions `t`. */
  rows: string;
  args: SqlValue[];
}

/** Expenses less refunds. SQL adds up those that need no rate and no division. */
async function spendingIn(db: Reader, { key, rows, args }: Grouping): Promise<Totals> {
  const currency = db.settings.baseCurrency;
  const size = 'iif(t.currency = ?, t.amount, abs(t.account_amount))';
  const isPlain = `(${key} is not null and t.rowid not in (
    select rowid from transactions indexed by transactions_by_shared
    where deleted_at is null and ${IS_SHARED}) and (t.currency = ?
    or t.account_amount != 0 and t.account_id in (select id from accounts where currency = ?)))`;
  const groups = await db.many<{ id: string | null; plain: Minor | null; others: string }>(
    ['id', 'plain', 'others'],
    `select ${key} as id,
      sum(iif(t.type = 'refund', -1, 1) * ${size}) filter (where ${isPlain}) as plain,
      '' || json_group_array(${SHAREABLE}) filter (where not ${isPlain}) as others
    from ${rows} and t.deleted_at is null and t.type in ('expense', 'refund') group by 1`,
    [...Array<string>(5).fill(currency), ...args],
  );
  const totals = new Totals(currency);
  for (const { id, plain } of groups) {
    if (id && plain) {
      totals.add(id, { converted: exactly(plain), original: { amount: plain, currency } });
    }
  }
  const others = groups.flatMap(({ id, others: list }) =>
    (JSON.parse(list) as Shareable[]).map((row) => ({ ...row, id })),
  );
  const ids = others.flatMap(({ id, splits }) => (splits ?? [null]).map(() => id));
  const shares = await sharesOf(db, others, currency, (type) => (type === 'refund' ? -1 : 1));
  shares.forEach((share, at) => totals.add(ids[at] ?? share.categoryId ?? NO_CATEGORY, share));
  return totals;
}

const TAGGED = 'transactions t indexed by transactions_by_tagged';
const GROUPINGS: Record<LabelKind, Omit<Grouping, 'args'>> = {
  payee: {
    key: 'payees.id',
    rows: `payees cross join transactions t indexed by transactions_by_payee
      where t.payee_id is not null and t.payee_id = payees.id and day between ? and ?`,
  },
  tag: {
    key: 'tag.value',
    rows: `${TAGGED}, json_each(tag_ids) tag where tag_ids is not null and day between ? and ?`,
  },
};

export interface LabelReport extends DayRange {
  /** Largest first. */
  lines: (Total & { id: string; name: string })[];
}

/**
 * Spending by payee or by tag, counted as by category: the user's own share, and instalments as
 * they fall due. A transaction counts whole under each of its tags. Null when there is nothing to report.
 */
export async function labelReport(
  db: Reader,
  kind: LabelKind,
  asked: DayRange,
): Promise<LabelReport | null> {
  const range = reportedRange(db, asked);
  if (!range) {
    return null;
  }
  const [totals, spread, labels] = await Promise.all([
    spendingIn(db, { ...GROUPINGS[kind], args: [range.from, range.to] }),
    spreadShares(db, range, db.settings.baseCurrency),
    kind === 'payee' ? listPayees(db) : listTags(db),
  ]);
  const purchases = await db.findAllEvenDeleted('transactions', [
    ...new Set(spread.map(({ id }) => id)),
  ]);
  for (const share of spread) {
    const { payeeId, tagIds } = purchases.get(share.id) ?? {};
    for (const id of (kind === 'tag' ? tagIds : payeeId && [payeeId]) || []) {
      totals.add(id, share);
    }
  }
  const names = new Map(labels.map(({ id, name }) => [id, name]));
  const lines = totals.lines().flatMap((line) => {
    const name = names.get(line.id);
    return name === undefined ? [] : { ...line, name };
  });
  return lines.length > 0 ? { ...range, lines } : null;
}

/** What a tag's transactions cost by category, of those that the plan shows. Largest first. */
export async function tagByCategory(db: Reader, id: string): Promise<(Total & { id: string })[]> {
  const { range, condition } = await shownScope(db, ALL_TIME);
  const totals = await spendingIn(db, {
    key: 'category_id',
    rows: `${TAGGED} where ${HAS_TAG} and day >= ? and ${condition?.sql ?? 'true'}`,
    args: [id, range.from, ...(condition?.args ?? [])],
  });
  return totals.lines();
}

/** Whether any transaction has a payee, and whether any has a tag. */
export async function labelsInUse(db: Reader): Promise<Record<LabelKind, boolean>> {
  const has = async (index: string, column: string): Promise<boolean> =>
    (await db.number(`select 1 from transactions indexed by transactions_by_${index}
      where deleted_at is null and ${column} is not null limit 1`)) === 1;
  return { payee: await has('payee', 'payee_id'), tag: await has('tagged', 'tag_ids') };
}

export interface UsedLabel {
  id: string;
  name: string;
  /** How many transactions have it. */
  count: number;
}

const COUNTS: Record<LabelKind, string> = {
  payee: `select id, name, (select count(*) from transactions indexed by transactions_by_payee
      where deleted_at is null and payee_id is not null and payee_id = payees.id) as count
    from payees where deleted_at is null`,
  tag: `select id, name, coalesce(uses, 0) as count from tags left join (
      select tag.value as tag_id, count(*) as uses from ${TAGGED}, json_each(tag_ids) tag
      where deleted_at is null and tag_ids is not null group by 1) on tag_id = id
    where deleted_at is null`,
};

/** The most used first. */
export function usedLabels(db: Reader, kind: LabelKind): Promise<UsedLabel[]> {
  return db.many(
    ['id', 'name', 'count'],
    `${COUNTS[kind]} order by count desc, name collate nocase`,
  );
}
