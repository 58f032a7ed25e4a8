import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, FIRST_DAY } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';

import { type Account, listAccounts } from '../lists';
import { allInterest } from '../loan-books';
import { CONTRIBUTIONS } from '../set-aside';
import { baselinesOf, type StatedBalance, statedByAccount } from '../stated/baselines';
import { originOf } from '../stated/points';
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

/** The stated balance that decides the balance at the end of each of `days`, which must ascend. */
function inForceOn(days: Day[], stated: StatedBalance[] = []): (StatedBalance | undefined)[] {
  let inForce = originOf(stated);
  let next = 0;
  return days.map((day) => {
    for (let row = stated[next]; row && row.day <= day; row = stated[++next]) {
      inForce = row;
    }
    return inForce;
  });
}

async function historiesOver(
  db: Reader,
  days: Day[],
  lessGoals: boolean,
): Promise<AccountHistory[]> {
  const ranges = days.map((to, index) => {
    const previous = days[index - 1];
    return { from: previous ? addDays(previous, 1) : FIRST_DAY, to };
  });
  const [accounts, stated, moves, contributions, interest] = await Promise.all([
    listAccounts(db),
    statedByAccount(db, { from: days[0], to: days.at(-1) }),
    db.many<Move & { rangeIndex: number }>(['accountId', 'rangeIndex', 'amount'], MOVES, [
      toPieces(ranges),
    ]),
    lessGoals ? db.many<Move & { day: Day }>(['accountId', 'day', 'amount'], CONTRIBUTIONS) : [],
    allInterest(db),
  ]);
  const kept = interest.map((paid) => ({ ...paid, amount: minor(-paid.amount) }));
  for (const { accountId, day, amount } of [...contributions, ...kept]) {
    moves.push({ accountId, rangeIndex: days.findIndex((end) => end >= day), amount });
  }
  const steps = new Map(accounts.map(({ id }) => [id, days.map(() => 0)]));
  for (const { accountId, rangeIndex, amount } of moves) {
    const own = steps.get(accountId);
    if (own?.[rangeIndex] !== undefined) {
      own[rangeIndex] += amount;
    }
  }
  const inForce = accounts.map(({ id }) => inForceOn(days, stated.get(id)));
  const baselineOf = await baselinesOf(db, inForce.flat());
  return accounts.map((account, index) => {
    let moved = 0;
    const balances = (steps.get(account.id) ?? []).map((step, at) => {
      moved += step;
      return minor(baselineOf(account, inForce[index]?.[at]) + moved);
    });
    return { ...account, balances };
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

/** The day of the oldest transaction or unlogged spending, or null without any. */
export async function firstTransactionDay(db: Reader): Promise<Day | null> {
  const [row] = await db.all<{ day: Day | null }>(
    `select min(day) as day from (select min(day) as day from transactions where deleted_at is null
      union all select min(day) from stated_balances where deleted_at is null and counts_as_spending)`,
  );
  return row?.day ?? null;
}
