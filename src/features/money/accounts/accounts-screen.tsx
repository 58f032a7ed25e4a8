import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { type ValuedAccount, valuedAccounts } from '@/data/areas/money/ledger/account-views';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';
import { AccountRow } from './account-row';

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

export function AccountsScreen(): ReactNode {
  const { t } = useText();
  const accounts = useLive(valuedAccounts) ?? [];
  const archived = accounts.filter((account) => account.archived);
  return (
    <Screen
      title={t('money.accounts.title')}
      accent="money"
      onBack={() => goBack('/money')}
      actions={
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t('money.accounts.add')}
          onPress={() => router.push('/account-form')}
        />
      }
    >
      <AccountsCard accounts={accounts.filter((account) => !account.archived)} />
      <Card rows>
        <ListRow
          icon={Users}
          tone="green"
          title={t('people.title')}
          subtitle={t('people.rowHint')}
          chevron
          onPress={() => router.push('/people')}
        />
        <ListRow
          icon="tag"
          tone="pink"
          title={t('money.categories.title')}
          chevron
          onPress={() => router.push('/categories')}
        />
        <ListRow
          icon={Store}
          tone="teal"
          title={t('filing.title')}
          chevron
          onPress={() => router.push('/payees')}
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
    </Screen>
  );
}
