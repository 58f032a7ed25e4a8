import type { ExplainedBalance } from '@/data/areas/money/stated/differences';
import { type AccountKind, isOwedKind } from '@/domain/money/accounts';
import { type Minor, minor } from '@/domain/money/amount';
import type { Translate, useText } from '@/i18n';

/** Turns a signed balance into the figure that the user sees and types, and back. */
export function asShown(kind: AccountKind, amount: Minor): Minor {
  return isOwedKind(kind) ? minor(0 - amount) : amount;
}

export function balanceLabel(t: Translate, kind: AccountKind): string {
  if (kind === 'asset') {
    return t('money.accounts.balance.asset');
  }
  return t(isOwedKind(kind) ? 'money.accounts.balance.owed' : 'money.accounts.balance.held');
}

export function differenceWords(
  { t, format }: ReturnType<typeof useText>,
  { difference, unlogged, currency }: ExplainedBalance,
): string {
  if (unlogged > 0) {
    return t('money.stated.unloggedAmount', { amount: format.money(unlogged, currency) });
  }
  return difference === 0
    ? t('money.stated.matches')
    : t('money.stated.difference', {
        amount: format.money(difference, currency, { signed: true }),
      });
}
