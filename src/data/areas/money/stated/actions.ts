import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import { refuseFutureDay } from '@/domain/refusal';
import { dayRule, signedAmountRule, validate } from '@/domain/validation';

import { laterOnCard } from '../instalment-plans';
import { setAsideFrom } from '../set-aside';
import type { StatedBalance } from './baselines';

type Marks = Pick<StatedBalance, 'countsAsSpending' | 'importsAfter'>;

interface Statement extends Partial<Marks & Pick<StatedBalance, 'id' | 'source' | 'importId'>> {
  /** Today unless given. An earlier day's balance is the one at its close. */
  day?: Day;
  /** The figure includes what is set aside in goals, as a bank's does. It does unless told not to. */
  withGoals?: boolean;
  /** A card's figure includes its later instalments. It does unless told not to. */
  withInstalments?: boolean;
}

const statementSchema = v.object({ balance: signedAmountRule, day: dayRule });

const LAST_MOMENT = `with p as (select ? as account, ? as stated_on) select max(moment) from (
  select created_at as moment from p, transactions
    where deleted_at is null and day = stated_on and account in (account_id, to_account_id)
  union all select stated_at from p, stated_balances
    where deleted_at is null and day = stated_on and account_id = account)`;

/** After all that the account shows today, even what a device with a fast clock has made. */
async function momentOn(db: Reader, accountId: string, day: Day): Promise<number | null> {
  return day < db.today
    ? null
    : Math.max(db.now, (await db.number(LAST_MOMENT, [accountId, day])) + 1);
}

/** States the real, signed balance. Entries before it then move its difference, and not the balance. */
export async function setBalance(
  change: Change,
  accountId: string,
  balance: Minor,
  statement: Statement = {},
): Promise<StatedBalance> {
  const {
    id = change.newId(),
    day = change.today,
    source = 'user',
    withGoals = true,
    withInstalments = true,
    ...marks
  } = statement;
  validate(statementSchema, { balance, day });
  refuseFutureDay(day, change.today);
  await change.get('accounts', accountId);
  const inGoals = withGoals ? ZERO : await setAsideFrom(change, accountId, day);
  const later = withInstalments ? ZERO : await laterOnCard(change, accountId, day);
  return change.put('stated_balances', id, {
    ...marks,
    accountId,
    amount: minor(balance + inGoals - later),
    day,
    statedAt: await momentOn(change, accountId, day),
    source,
  });
}

/** A corrected figure keeps its place among that day's entries. */
export async function editStatedBalance(
  change: Change,
  id: string,
  edits: Partial<Marks & { balance: Minor; day: Day }>,
): Promise<void> {
  const row = await change.get('stated_balances', id);
  const { balance = row.amount, day = row.day, ...marks } = edits;
  validate(statementSchema, { balance, day });
  let { statedAt } = row;
  if (day !== row.day) {
    refuseFutureDay(day, change.today);
    statedAt = await momentOn(change, row.accountId, day);
  }
  change.patch('stated_balances', row, { ...marks, amount: balance, day, statedAt });
  if (marks.importsAfter) {
    // What came after this balance also came after that day's earlier ones.
    const earlier = await change.rows('stated_balances', {
      where: 'account_id = ? and day = ? and stated_at < ?',
      args: [row.accountId, day, statedAt],
    });
    earlier.forEach((other) => change.patch('stated_balances', other, { importsAfter: true }));
  }
}

export async function deleteStatedBalance(change: Change, id: string): Promise<void> {
  await change.remove('stated_balances', id);
}
