import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { deleteGoal, setGoalArchived } from '@/data/areas/money/goals/actions';
import { type Goal, type GoalDetail, goalDetail } from '@/data/areas/money/goals/queries';
import { useLive } from '@/data/engine/live/live';
import { shareSaved } from '@/domain/money/goals/pace';
import { potsOf } from '@/domain/money/goals/pots';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../../shared/gone-screen';
import { goBack } from '../../shared/navigation';
import { ReadOnlyNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';
import { MainFigure } from '../main-figure';
import { GoalHistory } from './goal-history';
import { GoalProgress } from './goal-progress';
import { type Direction, GoalMoveSheet } from './move-sheet';
import { ShareOfferCard } from './share-offer';

const back = (): void => goBack('/money?tab=goals');
const transferTo = (toAccountId: string): void =>
  router.push({ pathname: '/transaction-form', params: { type: 'transfer', toAccountId } });

function Summary({ goal, detail }: { goal: Goal; detail: GoalDetail }): ReactNode {
  const { t, format } = useText();
  const [direction, setDirection] = useState<Direction | null>(null);
  const followed = detail.accounts.find(({ id }) => goal.follows && id === goal.accountId);
  return (
    <>
      {goal.readOnly && <ReadOnlyNotice limit="goals" />}
      {goal.archived && <Notice icon={Archive} text={t('worth.goals.archivedNotice')} />}
      <Card leads="money" testID="goal-summary">
        <Row gap={space.md}>
          <Column grow gap={0}>
            <MainFigure testID="goal-saved" text={format.money(goal.saved, goal.currency)} />
            <Text tone="muted">
              {`${t('worth.goals.of', { target: format.money(goal.target, goal.currency) })} · ${format.percent(shareSaved(goal))}`}
            </Text>
          </Column>
          <IconTile icon={goal.icon} tone={goal.color} />
        </Row>
        <GoalProgress goal={goal} />
        {followed && (
          <Text variant="caption">{t('worth.goals.following', { name: followed.name })}</Text>
        )}
        {(!goal.readOnly || goal.contributed > 0) && (
          <Row wrap style={styles.buttons}>
            {!goal.archived && !goal.readOnly && (
              <Button
                small
                grow
                label={t('worth.goals.contribute')}
                onPress={
                  followed ? () => transferTo(followed.id) : () => setDirection('contribute')
                }
              />
            )}
            {goal.contributed > 0 && (
              <Button
                small
                grow
                variant="secondary"
                label={t('worth.goals.withdraw')}
                onPress={() => setDirection('withdraw')}
              />
            )}
          </Row>
        )}
      </Card>
      <ShareOfferCard goalId={goal.id} />
      {direction && (
        <GoalMoveSheet
          goal={goal}
          detail={detail}
          direction={direction}
          onClose={() => setDirection(null)}
        />
      )}
    </>
  );
}

export function GoalScreen(): ReactNode {
  const { t } = useText();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const detail = useLive(goalDetail, id);
  const holdsMoney = potsOf(detail?.entries ?? []).some((pot) => pot.accountAmount);
  const archive = useAction(setGoalArchived, {
    undo: true,
    message: (_value, _id, archived) =>
      t(archived ? 'worth.goals.archived' : 'worth.goals.restored'),
  });
  const remove = useAction(deleteGoal, {
    undo: true,
    message: t(holdsMoney ? 'worth.goals.deletedWithMoney' : 'worth.goals.deleted'),
    onSaved: back,
  });
  const goal = detail?.goal;
  if (!goal) {
    return <GoneScreen kind="money" loading={!detail} />;
  }

  const openMenu = (): void =>
    showMenu({
      title: goal.name,
      items: [
        !goal.readOnly && {
          label: t('common.edit'),
          icon: 'pencil',
          onPress: () => router.push({ pathname: '/goal-form', params: { id } }),
        },
        {
          label: t(goal.archived ? 'common.unarchive' : 'common.archive'),
          icon: Archive,
          onPress: () => void archive.run(id, !goal.archived),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => void remove.run(id),
        },
      ],
    });
  const actions = <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />;
  return (
    <Screen title={goal.name} accent="money" onBack={back} actions={actions} scroll={false}>
      <GoalHistory goal={goal} detail={detail} header={<Summary goal={goal} detail={detail} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { paddingTop: space.xs, rowGap: space.sm } });
