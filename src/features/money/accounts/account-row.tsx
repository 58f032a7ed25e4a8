import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ValuedAccount } from '@/data/areas/money/ledger/account-views';
import { useAppContext } from '@/data/engine/live/live';
import { isOwedKind } from '@/domain/money/accounts';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { ACCOUNT_LOOKS } from '../options';

/** An account with its balance, opening its history. */
export function AccountRow({ account }: { account: ValuedAccount }): ReactNode {
  const { t, format } = useText();
  const base = useAppContext().settings.baseCurrency;
  const { id, name, kind, currency, balance, baseBalance } = account;
  const shown = (amount: number): number => (isOwedKind(kind) ? Math.abs(amount) : amount);
  const details = [
    currency !== base &&
      baseBalance !== null &&
      `≈ ${format.money(minor(shown(baseBalance)), base)}`,
    isOwedKind(kind) && t(balance > 0 ? 'money.accounts.inCredit' : 'money.accounts.owed'),
  ];
  return (
    <ListRow
      {...ACCOUNT_LOOKS[kind]}
      testID="account-row"
      title={name}
      subtitle={t(`money.accounts.kinds.${kind}`)}
      value={format.money(minor(shown(balance)), currency)}
      valueTone={shown(balance) < 0 ? 'danger' : undefined}
      detail={joinParts(...details)}
      onPress={() => router.push({ pathname: '/account', params: { id } })}
    />
  );
}
