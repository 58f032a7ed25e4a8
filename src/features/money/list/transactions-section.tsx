import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { budgetMonth } from '@/data/areas/money/budgets/month';
import { countDoubts } from '@/data/areas/money/matching/doubts';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { EmptyState } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { ImportLink } from '../../shared/import-link';
import { BudgetSummary } from '../budgets/summary-card';
import { DoubtsNotice } from '../matching/doubts-notice';
import { TransactionList } from './transaction-list';
import { usePage } from './use-page';
import { useSelection } from './use-selection';

export function TransactionsSection(): ReactNode {
  const { t } = useText();
  const paging = usePage({});
  const selection = useSelection();
  const month = useLive(budgetMonth);
  const doubts = useLive(countDoubts) ?? 0;
  const summary = month && month.budgets.length > 0 && <BudgetSummary month={month} />;
  const header =
    doubts === 0 ? (
      summary
    ) : (
      <Column gap={space.md} style={!summary && styles.notice}>
        <DoubtsNotice count={doubts} />
        {summary}
      </Column>
    );
  const empty = (
    <EmptyState
      icon="receipt"
      title={t(paging.page?.hidesOlder ? 'money.list.emptyRecent' : 'money.list.emptyTitle')}
      text={t('money.list.emptyText')}
      action={{
        label: t('money.list.emptyAction'),
        onPress: () => router.push('/transaction-form'),
      }}
    >
      <ImportLink area="money" />
    </EmptyState>
  );
  // Waiting for both keeps the list from jumping down when the budgets arrive.
  return (
    month && <TransactionList header={header} paging={paging} selection={selection} empty={empty} />
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: space.md } });
