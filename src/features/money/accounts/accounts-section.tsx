import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { type ValuedAccount, valuedAccounts } from '@/data/money/ledger/account-views';
import { useAppContext, useLive } from '@/data/store/live';
import { isOwedKind } from '@/domain/money/accounts';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { Card, SectionHeader } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { ACCOUNT_LOOKS } from '../options';
import { SectionScroll } from '../section-scroll';

/** An account with its balance, opening its history. */
export function AccountRow({ account }: { account: ValuedAccount }): ReactNode {
  const { t, format } = useText();
  const base = useAppContext().settings.baseCurrency;
  const { id, name, kind, currency, balance, baseBalance } = account;
  const shown = (amount: number): number => (isOwedKind(kind) ? Math.abs(amount) : amount);
  const details = [
    currency !== base && baseBalance !== null && `≈ ${format.money(shown(baseBalance), base)}`,
    isOwedKind(kind) && t(balance > 0 ? 'money.accounts.inCredit' : 'money.accounts.owed'),
  ];
  return (
    <ListRow
      {...ACCOUNT_LOOKS[kind]}
      testID="account-row"
      title={name}
      subtitle={t(`money.accounts.kinds.${kind}`)}
      value={format.money(shown(balance), currency)}
      valueTone={shown(balance) < 0 ? 'danger' : undefined}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => router.push({ pathname: '/account', params: { id } })}
    />
  );
}

function AccountsCard({ accounts }: { accounts: ValuedAccount[] }): ReactNode {
  return (
    accounts.length > 0 && (
      <Card rows>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </Card>
    )
  );
}

export function AccountsSection(): ReactNode {
  const { t } = useText();
  const accounts = useLive(valuedAccounts);
  if (!accounts) {
    return null;
  }
  const archived = accounts.filter((account) => account.archived);
  return (
    <SectionScroll>
      <AccountsCard accounts={accounts.filter((account) => !account.archived)} />
      <Button
        small
        variant="secondary"
        icon={Plus}
        label={t('money.accounts.new')}
        onPress={() => router.push('/account/new')}
      />
      <Card rows>
        <ListRow
          icon="tag"
          tone="pink"
          title={t('money.categories.title')}
          chevron
          onPress={() => router.push('/categories')}
        />
        <ListRow
          icon="coins"
          tone="yellow"
          title={t('money.rates.title')}
          chevron
          onPress={() => router.push('/rates')}
        />
      </Card>
      {archived.length > 0 && <SectionHeader title={t('money.archived')} />}
      <AccountsCard accounts={archived} />
    </SectionScroll>
  );
}
