import type { Reader } from '@/data/engine/store/reader';
import { type DayRange, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';

import { listAccounts } from '../lists';
import { baselinesOf, type StatedBalance, statedByAccount } from './baselines';
import { originOf } from './points';

export interface ExplainedBalance extends StatedBalance {
  currency: Currency;
  /** What the entries since the stated balance before it leave unexplained. Negative is a shortfall. */
  difference: Minor;
  /** The shortfall, as a positive amount, if it counts as spending. */
  unlogged: Minor;
  /** The account's history is counted back from it, so it has no difference. */
  isOrigin: boolean;
}

/** The stated balances within a range that pass `isWanted`, by account and then oldest first. */
export async function explainedBalances(
  db: Reader,
  isWanted: (stated: StatedBalance) => boolean,
  { from = FIRST_DAY, to = LAST_DAY }: Partial<DayRange> = {},
): Promise<ExplainedBalance[]> {
  const [accounts, byAccount] = await Promise.all([
    listAccounts(db),
    statedByAccount(db, { from, to }),
  ]);
  const steps = accounts.flatMap((account) => {
    const all = byAccount.get(account.id) ?? [];
    return all.flatMap((stated, index) =>
      from <= stated.day && stated.day <= to && isWanted(stated)
        ? [{ account, stated, previous: all[index - 1] ?? originOf(all) }]
        : [],
    );
  });
  const baselineOf = await baselinesOf(
    db,
    steps.flatMap(({ stated, previous }) => [stated, previous]),
  );
  return steps.map(({ account, stated, previous }) => {
    const difference = minor(baselineOf(account, stated) - baselineOf(account, previous));
    const unlogged = stated.countsAsSpending && difference < 0 ? minor(-difference) : ZERO;
    return {
      ...stated,
      currency: account.currency,
      difference,
      unlogged,
      isOrigin: previous === stated,
    };
  });
}

/** The stated balances within a range whose shortfall counts as spending. */
export async function unloggedWithin(db: Reader, range: DayRange): Promise<ExplainedBalance[]> {
  const counted = await explainedBalances(db, ({ countsAsSpending }) => countsAsSpending, range);
  return counted.filter(({ unlogged }) => unlogged > 0);
}
