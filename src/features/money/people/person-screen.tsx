import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Transaction } from '@/data/areas/money/ledger/transactions';
import type { PersonBalance } from '@/data/areas/money/people/balances';
import { personHistory } from '@/data/areas/money/people/history';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { CardSlice, List } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { MainFigure } from '../main-figure';
import { EarlierSheet } from './earlier-sheet';
import { lineWords, summaryOf } from './history-words';
import { PersonMenu } from './person-menu';
import { SummarySheet } from './summary-sheet';
import { debtsOf } from './wording';

const PAGE = 60;

const back = (): void => goBack('/people');
const openForm = (params: Record<string, string>): void =>
  router.push({ pathname: '/transaction-form', params });

function Balance({ person }: { person: PersonBalance }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { id, name, balances, total } = person;
  const debts = debtsOf(wording, balances);
  const isForeign = balances.some(({ currency }) => currency !== total.currency);
  const others = [
    { label: t('people.person.gave'), params: { type: 'expense', forPersonId: id } },
    { label: t('people.person.got'), params: { type: 'income', forPersonId: id } },
    { label: t('people.person.shareCost'), params: { type: 'expense', withPersonId: id } },
  ] as { label: string; params: Record<string, string> }[];
  return (
    <Card leads="money" gap={space.xs} style={styles.balance} testID="person-balance">
      {debts.length === 0 && <Text variant="heading">{t('people.settled')}</Text>}
      {debts.map(({ isOwed, amount }) => (
        <Column key={String(isOwed)} gap={0}>
          <Text tone="muted">{t(isOwed ? 'people.owesYou' : 'people.youOwe', { name })}</Text>
          <MainFigure text={amount} />
        </Column>
      ))}
      {isForeign && debts.length === 1 && total.notConverted.length === 0 && (
        <Text variant="caption">{`≈ ${format.money(minor(Math.abs(total.amount)), total.currency)}`}</Text>
      )}
      <Column gap={space.sm} style={styles.buttons}>
        {balances.map(({ amount, currency }) => (
          <Button
            key={currency}
            small
            label={t(`people.person.${balances.length > 1 ? 'settleIn' : 'settle'}`, { currency })}
            onPress={() =>
              openForm({
                type: amount > 0 ? 'income' : 'expense',
                forPersonId: id,
                amount: format.amountInput(minor(Math.abs(amount)), currency),
                currency,
              })
            }
          />
        ))}
        <Row wrap style={styles.choices}>
          {others.map(({ label, params }) => (
            <Button
              key={label}
              small
              grow
              variant="secondary"
              label={label}
              onPress={() => openForm(params)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

export function PersonScreen(): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [limit, setLimit] = useState(PAGE);
  const history = useLive(personHistory, id, limit);
  const [isSharing, setSharing] = useState(false);
  const [debt, setDebt] = useState<{ edited: Transaction | null }>();
  if (!history) {
    return <GoneScreen kind="money" loading={history === undefined} />;
  }
  const { person, lines, hasMore, hidesOlder } = history;
  const openEarlier = (): void => setDebt({ edited: history.earlier });
  const openLine = (row: Transaction): void =>
    row.type === 'adjustment' ? setDebt({ edited: row }) : openForm({ id: row.id });
  const actions = (
    <>
      <PersonMenu person={person} onEarlier={openEarlier} onGone={back} />
      <IconButton
        icon={Share}
        label={t('people.person.summary')}
        onPress={() => setSharing(true)}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={Users}
      title={t('money.list.emptyTitle')}
      text={t('people.person.emptyText', { name: person.name })}
      action={{ label: t('people.earlier.add'), onPress: openEarlier }}
    />
  );
  return (
    <Screen title={person.name} accent="money" onBack={back} actions={actions} scroll={false}>
      <List
        data={lines}
        keyExtractor={({ transactionId }) => transactionId}
        ListHeaderComponent={<Balance person={person} />}
        ListEmptyComponent={hidesOlder ? null : empty}
        ListFooterComponent={hidesOlder ? <OlderRecordsNotice /> : null}
        onEndReached={() => hasMore && setLimit(lines.length * 2)}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === lines.length - 1}>
            <ListRow
              testID="person-line"
              {...lineWords(wording, item, history, today)}
              value={format.money(item.amount, item.currency, { signed: true })}
              valueTone={item.day > today ? 'muted' : item.amount > 0 ? 'money' : undefined}
              onPress={() => openLine(item.transaction)}
            />
          </CardSlice>
        )}
      />
      {debt && <EarlierSheet history={history} {...debt} onClose={() => setDebt(undefined)} />}
      {isSharing && (
        <SummarySheet text={summaryOf(wording, history, today)} onClose={() => setSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { marginBottom: space.lg },
  choices: { rowGap: space.sm },
  buttons: { paddingTop: space.sm },
});
