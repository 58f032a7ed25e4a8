import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, FIRST_DAY } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';

import { type Account, listAccounts } from '../lists';
import { toPieces, WITH_PIECES } from './periods';

export interface AccountBalance extends Account {
  /** Signed, in the account's currency. */
  balance: Minor;
}

export interface AccountHistory extends Account {
  /** At the end of each day that was asked for. */
  balances: Minor[];
}

interface Move {
  accountId: string;
  amount: Minor;
}

const MOVES = `${WITH_PIECES}
  select k.account_id, range_index, (
    select coalesce(sum(amount), 0) from account_sums
    where account_id = k.account_id and period between first_period and last_period) as amount
  from account_sums__keys k cross join pieces`;

// A deleted goal gives its money back, even if another device contributed to it meanwhile.
const CONTRIBUTIONS = `
  select c.account_id, c.day, c.account_amount as amount
  from goal_contributions c join goals g on g.id = c.goal_id
  where c.deleted_at is null and g.deleted_at is null and c.account_amount is not null`;

async function historiesOver(
  db: Reader,
  days: Day[],
  lessGoals: boolean,
): Promise<AccountHistory[]> {
  const ranges = days.map((to, index) => {
    const previous = days[index - 1];
    return { from: previous ? addDays(previous, 1) : FIRST_DAY, to };
  });
  const [accounts, moves, contributions] = await Promise.all([
    listAccounts(db),
    db.many<Move & { rangeIndex: number }>(['accountId', 'rangeIndex', 'amount'], MOVES, [
      toPieces(ranges),
    ]),
    lessGoals ? db.many<Move & { day: Day }>(['accountId', 'day', 'amount'], CONTRIBUTIONS) : [],
  ]);
  for (const { accountId, day, amount } of contributions) {
    moves.push({ accountId, rangeIndex: days.findIndex((end) => end >= day), amount });
  }
  const steps = new Map(accounts.map(({ id }) => [id, days.map(() => 0)]));
  for (const { accountId, rangeIndex, amount } of moves) {
    const own = steps.get(accountId);
    if (own?.[rangeIndex] !== undefined) {
      own[rangeIndex] += amount;
    }
  }
  return accounts.map((account) => {
    let balance = account.openingBalance;
    return {
      ...account,
      balances: (steps.get(account.id) ?? []).map((step) => (balance = minor(balance + step))),
    };
  });
}

/** Every account, archived ones too, with its balance on each of `days`, which must ascend. */
export function balancesOver(db: Reader, days: Day[]): Promise<AccountHistory[]> {
  return historiesOver(db, days, true);
}

/** Like `balancesOver`, but what an account has set aside in goals still counts as its own. */
export function holdingsOver(db: Reader, days: Day[]): Promise<AccountHistory[]> {
  return historiesOver(db, days, false);
}

/** Every account, archived ones too. Entries dated later than `day` are left out. */
export async function accountBalances(db: Reader, day: Day = db.today): Promise<AccountBalance[]> {
  const histories = await balancesOver(db, [day]);
  return histories.map(({ balances: [balance = ZERO], ...account }) => ({ ...account, balance }));
}

/** The day of the oldest transaction, or null without any. */
export async function firstTransactionDay(db: Reader): Promise<Day | null> {
  const [row] = await db.all<{ day: Day | null }>(
    'select min(day) as day from transactions where deleted_at is null',
  );
  return row?.day ?? null;
}
