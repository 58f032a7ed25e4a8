import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { asDay, type Day, earlierOf, FIRST_DAY } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

const STATED = 'stated ';

/** For an adjustment that keeps a stated balance, the day of that balance. */
export function statedDayOf({ importKey }: Row<'transactions'>): Day | undefined {
  return importKey?.startsWith(STATED) ? asDay(importKey.slice(STATED.length)) : undefined;
}

export function effectUpTo(
  rows: Row<'transactions'>[],
  id: string,
  statedOn: Day,
): { effect: number; firstDay: Day } {
  let firstDay = statedOn;
  let effect = 0;
  for (const { day, accountId, accountAmount, toAccountId, toAmount } of rows) {
    if (day <= statedOn && (accountId === id || toAccountId === id)) {
      effect += accountId === id ? accountAmount : (toAmount ?? 0);
      firstDay = earlierOf(day, firstDay);
    }
  }
  return { effect, firstDay };
}

/**
 * A balance that the user stated already holds everything up to its day. So when such rows are
 * added (1) or taken away (-1), one adjustment per account cancels their effect on it.
 */
export async function keepStatedBalances(
  change: Change,
  rows: Row<'transactions'>[],
  direction: 1 | -1,
  importId: string | null,
): Promise<void> {
  const accounts = await change.rows('accounts', { where: 'balance_stated_on is not null' });
  for (const { id, currency, balanceStatedOn } of accounts) {
    const statedOn = balanceStatedOn ?? FIRST_DAY;
    const { effect, firstDay } = effectUpTo(rows, id, statedOn);
    if (effect === 0) {
      continue;
    }
    // An opening balance counts from the start of time and a later correction from its own day.
    // Dating the adjustment to match keeps the balances in between true.
    const corrections = await change.number(
      `select count(*) from transactions where deleted_at is null and account_id = ? and day = ?
        and type = 'adjustment' and source = 'manual'`,
      [id, statedOn],
    );
    change.insert('transactions', {
      type: 'adjustment',
      amount: minor(Math.abs(effect)),
      currency,
      accountId: id,
      accountAmount: minor(-direction * effect),
      day: corrections > 0 ? statedOn : firstDay,
      source: 'import',
      importId,
      importKey: STATED + statedOn,
    });
  }
}
