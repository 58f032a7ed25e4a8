import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/notice';

import { TransactionList } from './transaction-list';
import { usePage } from './use-page';
import { useSelection } from './use-selection';

export function TransactionsSection(): ReactNode {
  const { t } = useText();
  const paging = usePage({});
  const selection = useSelection();
  const empty = (
    <EmptyState
      icon="receipt"
      title={t(paging.page?.hidesOlder ? 'money.list.emptyRecent' : 'money.list.emptyTitle')}
      text={t('money.list.emptyText')}
      action={{
        label: t('money.list.emptyAction'),
        onPress: () => router.push('/transaction/new'),
      }}
    />
  );
  return <TransactionList paging={paging} selection={selection} empty={empty} />;
}
