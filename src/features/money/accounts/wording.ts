import { type AccountKind, isOwedKind } from '@/domain/money/accounts';
import { type Minor, minor } from '@/domain/money/amount';
import type { Translate } from '@/i18n';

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
