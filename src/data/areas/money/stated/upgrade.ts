import type { NewValues, Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { addDays, DAY_MS, fromEpochDay } from '@/domain/calendar/days';
import { minor, ZERO } from '@/domain/money/amount';

import { baselinesOf, statedByAccount } from './baselines';
import { movedBefore, originOf, type Point } from './points';

type Found = Point &
  Pick<NewValues<'stated_balances'>, 'source'> & { id: string; statedAt: number };

/** Where the user stated this account's balance, by the traces that version 1 kept. */
function statementsIn(account: Row<'accounts'>, adjustments: Row<'transactions'>[]): Found[] {
  const { id, openingBalance, balanceStatedOn, createdAt, updatedAt } = account;
  const shared = { accountId: id, importsAfter: false, source: 'user' } as const;
  const found: Found[] = adjustments.map((row) => ({
    ...shared,
    id: `stated.${row.id}`,
    day: row.day,
    statedAt: row.createdAt + 1,
  }));
  if (!balanceStatedOn) {
    return found;
  }
  // The account's first day is known only in UTC, so the local one may be a day to either side.
  const madeOn = fromEpochDay(Math.floor(createdAt / DAY_MS));
  const isFirstDay = balanceStatedOn <= addDays(madeOn, 1);
  if (openingBalance !== 0 || (isFirstDay && found.length === 0)) {
    const day = isFirstDay ? balanceStatedOn : madeOn;
    found.push({ ...shared, id: `opening.${id}`, source: 'opening', day, statedAt: createdAt + 1 });
  }
  // A balance that agreed with the entries left no adjustment.
  if (!found.some(({ day }) => day === balanceStatedOn)) {
    const day = balanceStatedOn;
    found.push({ ...shared, id: `stated.${day}.${id}`, day, statedAt: updatedAt + 1 });
  }
  return found;
}

/**
 * Version 1 stored a stated balance as the adjustment that led to it. Each becomes the balance that
 * the account showed at that point, so that no figure changes.
 */
export async function stateAdjustedBalances(change: Change): Promise<void> {
  const [accounts, stated, adjustments] = await Promise.all([
    change.rows('accounts'),
    statedByAccount(change),
    change.rows('transactions', {
      where: "type = 'adjustment' and source = 'manual' and paid_by_id is null",
    }),
  ]);
  for (const account of accounts) {
    const own = adjustments.filter(({ accountId }) => accountId === account.id);
    const known = stated.get(account.id) ?? [];
    const isKnown = (id: string): boolean => known.some((row) => row.id === id);
    // An old export brings back adjustments that have been turned into balances already.
    for (const row of own.filter(({ id }) => isKnown(`stated.${id}`))) {
      change.discard('transactions', row);
    }
    const found = statementsIn(account, own).filter(({ id }) => !isKnown(id));
    const inForce = found.map(
      ({ day, statedAt }) =>
        known.findLast(
          (row) => row.day < day || (row.day === day && (row.statedAt ?? Infinity) < statedAt),
        ) ?? originOf(known),
    );
    const [moved, baselineOf] = await Promise.all([
      movedBefore(change, found),
      baselinesOf(change, inForce),
    ]);
    for (const [index, { id, ...values }] of found.entries()) {
      const amount = minor(baselineOf(account, inForce[index]) + (moved[index] ?? 0));
      await change.put('stated_balances', id, { ...values, amount });
    }
    own.forEach((row) => change.discard('transactions', row));
    if (account.balanceStatedOn) {
      change.patch('accounts', account, { openingBalance: ZERO, balanceStatedOn: null });
    }
  }
}
