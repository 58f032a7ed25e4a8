import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countUnfiled } from '@/data/areas/money/ledger/unfiled';
import { countDoubts } from '@/data/areas/money/matching/doubts';
import { type Standing, standing } from '@/data/areas/money/standing';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { EmptyState } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { ImportLink } from '../../shared/import-link';
import { BudgetSummary } from '../budgets/summary-card';
import { Heading, HeadingLink } from '../heading-link';
import { TransactionList } from '../list/transaction-list';
import { usePage } from '../list/use-page';
import { useSelection } from '../list/use-selection';
import { DoubtsNotice } from '../matching/doubts-notice';
import { openSection } from '../open-section';
import { UnfiledNotice } from '../rules/unfiled-notice';
import { AccountTiles } from './account-tiles';
import { PeopleTiles } from './people-tiles';

function Overview({ accounts, people, worth, budgets }: Standing): ReactNode {
  const { t, format } = useText();
  const doubts = useLive(countDoubts) ?? 0;
  const unfiled = useLive(countUnfiled) ?? 0;
  const hasBudgets = budgets.budgets.length > 0;
  const openBudgets = (): void => openSection('budgets');
  return (
    <Column gap={space.sm} style={styles.overview}>
      {doubts > 0 && <DoubtsNotice count={doubts} />}
      {unfiled > 0 && <UnfiledNotice count={unfiled} />}
      <Heading>
        <HeadingLink
          isTitle
          text={t('money.accounts.title')}
          onPress={() => router.push('/accounts')}
        />
        <HeadingLink
          text={`${t('worth.title')} ${format.money(worth.amount, worth.currency, { whole: true })}`}
          onPress={() => openSection('worth')}
        />
      </Heading>
      <AccountTiles accounts={accounts} />
      {people.length > 0 && (
        <Column gap={space.sm} style={styles.later}>
          <PeopleTiles people={people} />
        </Column>
      )}
      <Column gap={space.sm} style={styles.later}>
        <Heading>
          <HeadingLink isTitle text={t('budgets.title')} onPress={openBudgets} />
          {hasBudgets ? (
            <HeadingLink
              text={t('budgets.daysLeft', { count: budgets.daysLeft })}
              onPress={openBudgets}
            />
          ) : (
            <Text variant="caption">{t('budgets.noneYet')}</Text>
          )}
        </Heading>
        {hasBudgets && <BudgetSummary month={budgets} />}
      </Column>
    </Column>
  );
}

/** Balances, budgets, and the transactions under them. */
export function NowSection(): ReactNode {
  const { t } = useText();
  const paging = usePage({});
  const selection = useSelection();
  const figures = useLive(standing);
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
  // Waiting for both keeps the list from jumping down when the figures arrive.
  return (
    figures && (
      <TransactionList
        header={<Overview {...figures} />}
        paging={paging}
        selection={selection}
        empty={empty}
      />
    )
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: space.sm, paddingBottom: space.lg },
  later: { paddingTop: space.xs },
});
