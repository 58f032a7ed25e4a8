import type { Row } from '../database/schema';
import type { Change } from '../store/change';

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
    const statedOn = balanceStatedOn ?? '';
    let firstDay = statedOn;
    let effect = 0;
    for (const { day, accountId, accountAmount, toAccountId, toAmount } of rows) {
      if (day <= statedOn && (accountId === id || toAccountId === id)) {
        effect += accountId === id ? accountAmount : (toAmount ?? 0);
        firstDay = day < firstDay ? day : firstDay;
      }
    }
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
      amount: Math.abs(effect),
      currency,
      accountId: id,
      accountAmount: -direction * effect,
      day: corrections > 0 ? statedOn : firstDay,
      source: 'import',
      importId,
    });
  }
}
