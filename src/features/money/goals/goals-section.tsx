import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { type Goal, listGoals } from '@/data/areas/money/goals/queries';
import { useLive } from '@/data/engine/live/live';
import { shareSaved } from '@/domain/money/goals/pace';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { ReadOnlyNotice } from '../../shared/plan-notices';
import { SectionScroll } from '../section-scroll';
import { GoalProgress } from './goal-progress';

const addGoal = (): void => router.push('/goal-form');

function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const { t, format } = useText();
  const { id, currency } = goal;
  return (
    <Card
      testID="goal-card"
      gap={space.sm}
      onPress={() => router.push({ pathname: '/goal', params: { id } })}
    >
      <ListRow
        icon={goal.icon}
        tone={goal.color}
        title={goal.name}
        subtitle={t('worth.goals.savedOf', {
          saved: format.money(goal.saved, currency),
          target: format.money(goal.target, currency),
        })}
        value={format.percent(shareSaved(goal))}
        style={{ marginTop: -space.xs }}
      />
      <GoalProgress goal={goal} />
    </Card>
  );
}

export function GoalsSection(): ReactNode {
  const { t } = useText();
  const goals = useLive(listGoals);
  if (!goals) {
    return null;
  }
  const active = goals.filter((goal) => !goal.archived);
  const archived = goals.filter((goal) => goal.archived);
  return (
    <SectionScroll>
      {goals.some((goal) => goal.readOnly) && <ReadOnlyNotice limit="goals" />}
      {active.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {active.length > 0 ? (
        <Button
          small
          variant="secondary"
          icon={Plus}
          label={t('worth.goals.new')}
          onPress={addGoal}
        />
      ) : (
        <EmptyState
          icon="piggy-bank"
          title={t('worth.goals.emptyTitle')}
          text={t('worth.goals.emptyText')}
          action={{ label: t('worth.goals.new'), onPress: addGoal }}
        />
      )}
      {archived.length > 0 && <SectionHeader title={t('money.archived')} />}
      {archived.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </SectionScroll>
  );
}
