import type { Fields } from '@/data/engine/schema/codec';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { type DayRange, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { type Minor, minor } from '@/domain/money/amount';

import { interestBefore, listLoans } from '../loan-books';
import { leftOutOfFiles } from './instalments';
import { movedBefore, STATED_ORDER } from './points';

export type StatedBalance = Row<'stated_balances'>;

const OF_ACCOUNT = 'from stated_balances where deleted_at is null and account_id = a.id';
const AROUND = `select * from stated_balances p where rowid in (
    select s.rowid from accounts a cross join stated_balances s
      on s.deleted_at is null and s.account_id = a.id
        and s.day between coalesce((select max(day) ${OF_ACCOUNT} and day < ?), '') and ?
    union all select s.rowid from accounts a cross join stated_balances s
      on s.deleted_at is null and s.account_id = a.id and s.day = (select min(day) ${OF_ACCOUNT})
    union all select rowid from stated_balances where deleted_at is null and source = 'opening')
  order by ${STATED_ORDER}`;

/**
 * By account, oldest first: those within a range, the last before it, and what `originOf` needs.
 * Years of weekly balances therefore cost today's figures nothing.
 */
export async function statedByAccount(
  db: Reader,
  { from = FIRST_DAY, to = LAST_DAY }: Partial<DayRange> = {},
): Promise<Map<string, StatedBalance[]>> {
  const names = ['id', ...db.schema.columnsOf('stated_balances').map(({ sqlName }) => sqlName)];
  const raws = await db.many<Fields>(names, AROUND, [from, to]);
  const groups = new Map<string, StatedBalance[]>();
  for (const raw of raws) {
    const row = db.schema.decode('stated_balances', raw);
    addToGroup(groups, row.accountId, row);
  }
  return groups;
}

/** Gives an account's baseline under a stated balance, or under none. */
export type BaselineOf = (account: Row<'accounts'>, stated: StatedBalance | undefined) => Minor;

/**
 * A stated balance's baseline is what the account must have begun with for the entries to lead to
 * it. A balance is a baseline plus the entries so far, and a difference is a step between baselines.
 */
export async function baselinesOf(
  db: Reader,
  wanted: (StatedBalance | undefined)[],
): Promise<BaselineOf> {
  const rows = [...new Set(wanted)].filter((row) => row !== undefined);
  const [sums, leftOut, loans] = await Promise.all([
    movedBefore(db, rows),
    leftOutOfFiles(db, rows),
    listLoans(db),
  ]);
  const moved = new Map(
    rows.map((row, index) => {
      const loan = loans.find(({ id }) => id === row.accountId);
      return [row, (sums[index] ?? 0) - (loan ? interestBefore(loan, row.id) : 0)];
    }),
  );
  return (account, stated) =>
    stated
      ? minor(stated.amount - leftOut(stated) - (moved.get(stated) ?? 0))
      : account.openingBalance;
}
