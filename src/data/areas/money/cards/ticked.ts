import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { dueDayOf } from '@/domain/money/ahead/card-cycle';
import type { Minor } from '@/domain/money/amount';

import { type Account, listAccounts } from '../lists';

export interface TickedStatement {
  id: string;
  card: Account;
  dueDay: Day;
  confirmedOn: Day;
  amount: Minor;
}

/** The latest `limit` of the statements that were ticked as paid on `from` or later. */
export async function tickedStatements(
  db: Reader,
  from: Day,
  limit: number,
): Promise<TickedStatement[]> {
  const rows = await db.all<Omit<TickedStatement, 'card' | 'dueDay'> & { accountId: string }>(
    `select said.id, said.account_id, said.confirmed_on, sum(paid.to_amount) as amount
    from card_statements said cross join transactions paid
      on paid.id > said.id || '.' and paid.id < said.id || '/'
    where said.deleted_at is null and said.confirmed_on >= ?
      and paid.deleted_at is null and paid.to_amount is not null
    group by said.id order by said.confirmed_on desc limit ?`,
    [from, limit],
  );
  const accounts = rows.length > 0 ? await listAccounts(db) : [];
  return rows.flatMap(({ accountId, ...row }) => {
    const card = accounts.find(({ id }) => id === accountId);
    const { closesOn, dueOn } = card ?? {};
    const dueDay = closesOn && dueOn ? dueDayOf(row.id, { closesOn, dueOn }) : row.confirmedOn;
    return card ? { ...row, card, dueDay } : [];
  });
}
