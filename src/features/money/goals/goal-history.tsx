import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deleteGoalEntry } from '@/data/areas/money/goals/entries';
import type { Goal, GoalDetail } from '@/data/areas/money/goals/queries';
import { useAppContext } from '@/data/engine/live/live';
import { byId } from '@/domain/collections';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { SectionHeader } from '@/ui/layout/card';
import { CardSlice, List } from '@/ui/layout/list';
import { ListRow } from '@/ui/layout/list-row';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { OlderRecordsNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';

export function GoalHistory({
  goal,
  detail,
  header,
}: {
  goal: Goal;
  detail: GoalDetail;
  header: ReactNode;
}): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const remove = useAction(deleteGoalEntry, { message: t('worth.goals.entryDeleted'), undo: true });
  const { history, hasOlder } = detail;
  const accounts = byId(detail.accounts);
  const hasHistory = !goal.follows || detail.entries.length > 0;

  function renderEntry({
    item,
    index,
  }: {
    item: GoalDetail['history'][number];
    index: number;
  }): ReactElement {
    const account = accounts.get(item.accountId ?? '');
    const title = t(item.amount > 0 ? 'worth.goals.contribution' : 'worth.goals.withdrawal');
    const value = format.money(item.amount, goal.currency, { signed: true });
    const inAccount =
      account && account.currency !== goal.currency
        ? format.money(minor(Math.abs(item.accountAmount ?? 0)), account.currency)
        : '';
    const openMenu = (): void =>
      showMenu({
        title: `${title} · ${value}`,
        items: [
          {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => void remove.run(item.id),
          },
        ],
      });
    return (
      <CardSlice first={index === 0} last={index === history.length - 1}>
        <ListRow
          testID="goal-entry"
          title={title}
          subtitle={joinParts(format.relativeDay(item.day, today), account?.name)}
          value={value}
          valueTone={item.amount > 0 ? 'money' : undefined}
          detail={inAccount}
          onPress={goal.readOnly ? undefined : openMenu}
        />
      </CardSlice>
    );
  }

  return (
    <List
      data={history}
      keyExtractor={({ id }) => id}
      renderItem={renderEntry}
      ListHeaderComponent={
        <Column gap={space.md} style={styles.header}>
          {header}
          {hasHistory && <SectionHeader title={t('worth.goals.history')} />}
        </Column>
      }
      ListEmptyComponent={
        hasOlder || !hasHistory ? null : <Text tone="muted">{t('worth.goals.noHistory')}</Text>
      }
      ListFooterComponent={
        <Column style={styles.footer}>{hasOlder && <OlderRecordsNotice />}</Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  footer: { paddingTop: space.md },
});
