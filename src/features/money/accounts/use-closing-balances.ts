import { useMemo } from 'react';

import { type AccountDetail, closingBalances } from '@/data/areas/money/ledger/account-views';
import { useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { asShown, balanceLabel } from './wording';

/** Each listed day's closing balance in words, for checking the history against a statement. */
export function useClosingBalances(
  account: AccountDetail | null | undefined,
  listed: { day: Day }[],
): Record<Day, string> | undefined {
  const { t, format } = useText();
  const days = [...new Set(listed.map(({ day }) => day))];
  const balances = useLive(closingBalances, account?.id ?? '', account ? days : []);
  return useMemo(() => {
    if (!account || !balances) {
      return undefined;
    }
    const { kind, currency, inGoals } = account;
    const label = inGoals > 0 ? t('money.accounts.balanceWithGoals') : balanceLabel(t, kind);
    return Object.fromEntries(
      balances.map(([day, balance]) => [
        day,
        `${label}: ${format.money(asShown(kind, balance), currency)}`,
      ]),
    );
  }, [account, balances, t, format]);
}
