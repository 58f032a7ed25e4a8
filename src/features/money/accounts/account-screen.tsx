import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { laterOnCard } from '@/data/areas/money/instalment-plans';
import { type AccountDetail, accountDetail } from '@/data/areas/money/ledger/account-views';
import { deleteAccount, setAccountArchived } from '@/data/areas/money/ledger/accounts';
import { deleteLoan } from '@/data/areas/money/loans/actions';
import { loanOutlook } from '@/data/areas/money/loans/queries';
import type { ExplainedBalance } from '@/data/areas/money/stated/differences';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { isOwedKind } from '@/domain/money/accounts';
import { minor, ZERO } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { EmptyState, Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { TransactionList } from '../list/transaction-list';
import { usePage } from '../list/use-page';
import { useSelection } from '../list/use-selection';
import { LoanCard } from '../loans/loan-card';
import { MainFigure } from '../main-figure';
import { BalanceSheet } from './balance-sheet';
import { StatedSheet } from './stated-sheet';
import { StatementCard } from './statement-card';
import { useClosingBalances } from './use-closing-balances';
import { useStatedRows } from './use-stated-rows';
import { asShown, balanceLabel } from './wording';

const back = (): void => goBack('/accounts');

function Summary({ account }: { account: AccountDetail }): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const base = settings.baseCurrency;
  const [stating, setStating] = useState(false);
  const { id, kind, currency, balance, baseBalance, inGoals } = account;
  const stateLabel = t(kind === 'asset' ? 'money.accounts.revalue' : 'money.accounts.setBalance');
  // A card is usually paid in full, but for its later instalments, and a loan in parts.
  const billed = minor(0 - balance - (useLive(laterOnCard, id, today) ?? 0));
  const loan = useLive(loanOutlook, id);
  const toPay = kind === 'card' ? billed : (loan?.nextPayment ?? ZERO);
  const due = toPay > 0 && {
    amount: format.amountInput(toPay, currency),
    currency,
    accountId: loan?.payerId,
  };
  const transfer = isOwedKind(kind)
    ? {
        label: t(loan ? 'loans.pay' : 'money.accounts.transferTo'),
        params: { toAccountId: id, ...due },
      }
    : { label: t('money.types.transfer'), params: { accountId: id } };
  return (
    <Column style={styles.summary}>
      {account.archived && <Notice icon={Archive} text={t('money.accounts.archivedNotice')} />}
      <Card leads="money" gap={space.xs}>
        <Text tone="muted">{balanceLabel(t, kind)}</Text>
        <MainFigure
          testID="account-balance"
          text={format.money(asShown(kind, balance), currency)}
        />
        {currency !== base && baseBalance !== null && (
          <Text variant="caption">{`≈ ${format.money(asShown(kind, baseBalance), base)}`}</Text>
        )}
        {inGoals > 0 && (
          <Text variant="caption">
            {t('money.accounts.inGoals', { amount: format.money(inGoals, currency) })}
          </Text>
        )}
        <Row wrap style={styles.buttons}>
          <Button
            small
            grow
            variant="secondary"
            label={stateLabel}
            onPress={() => setStating(true)}
          />
          <Button
            small
            grow
            variant="secondary"
            label={transfer.label}
            onPress={() =>
              router.push({
                pathname: '/transaction-form',
                params: { type: 'transfer', ...transfer.params },
              })
            }
          />
        </Row>
      </Card>
      {kind === 'card' && !account.archived && <StatementCard card={account} />}
      {kind === 'debt' && loan !== undefined && <LoanCard account={account} loan={loan} />}
      {stating && (
        <BalanceSheet account={account} title={stateLabel} onClose={() => setStating(false)} />
      )}
    </Column>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useText();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const account = useLive(accountDetail, id);
  const paging = usePage({ accountIds: [id] });
  const [editing, setEditing] = useState<ExplainedBalance | null>(null);
  const marks = useStatedRows(account, paging.page, setEditing);
  const dayFigures = useClosingBalances(account, [...(paging.page?.days ?? []), ...(marks ?? [])]);
  const selection = useSelection();
  const archive = useAction(setAccountArchived, {
    undo: true,
    message: (_value, _id, archived) =>
      t(archived ? 'money.accounts.archivedNow' : 'money.accounts.restored'),
  });
  const loan = useLive(loanOutlook, id);
  const remove = useAction(loan ? deleteLoan : deleteAccount, {
    message: t(loan?.payerId ? 'loans.deleted' : 'money.accounts.deleted'),
    undo: true,
    onSaved: back,
  });
  if (!account) {
    return <GoneScreen kind="money" loading={account === undefined} />;
  }

  const openMenu = (): void =>
    showMenu({
      title: account.name,
      items: [
        {
          label: t('common.edit'),
          icon: 'pencil',
          onPress: () => router.push({ pathname: '/account-form', params: { id } }),
        },
        !account.archived && {
          label: t('ahead.forecast.title'),
          icon: ChartLine,
          onPress: () => router.dismissTo(`/money?tab=ahead&of=${id}`),
        },
        {
          label: t('money.list.search'),
          icon: Search,
          onPress: () => router.push({ pathname: '/transactions', params: { accountId: id } }),
        },
        {
          label: t(account.archived ? 'common.unarchive' : 'common.archive'),
          icon: Archive,
          onPress: () => void archive.run(id, !account.archived),
        },
        (!account.hasRecords || loan?.isUntouched === true) && {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => void remove.run(id),
        },
      ],
    });
  const actions = (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
      <IconButton
        icon={Plus}
        variant="tinted"
        label={t('money.entry.add')}
        onPress={() => router.push({ pathname: '/transaction-form', params: { accountId: id } })}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon="receipt"
      title={t(account.hasRecords ? 'money.list.emptyRecent' : 'money.list.emptyTitle')}
      text={t('money.accounts.emptyHistory')}
    />
  );
  return (
    <Screen title={account.name} accent="money" onBack={back} actions={actions} scroll={false}>
      <TransactionList
        paging={paging}
        selection={selection}
        accountId={id}
        dayFigures={dayFigures}
        marks={marks}
        header={<Summary account={account} />}
        empty={empty}
      />
      {editing && (
        <StatedSheet account={account} stated={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.lg },
  buttons: { paddingTop: space.sm, rowGap: space.sm },
});
