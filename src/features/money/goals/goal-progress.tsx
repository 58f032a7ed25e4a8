import type { ReactNode } from 'react';

import type { Goal } from '@/data/areas/money/goals/queries';
import { useAppContext } from '@/data/engine/live/live';
import { paceOf, shareSaved } from '@/domain/money/goals/pace';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Text } from '@/ui/content/text';

const PACE_TONES = { reached: 'money', late: 'warning', open: 'muted', due: 'muted' } as const;

/** The bar, and under it what is left to do. */
export function GoalProgress({ goal }: { goal: Goal }): ReactNode {
  const { t, format } = useText();
  const pace = paceOf(goal, useAppContext().today);
  const words = t(`worth.goals.pace.${pace.state}`, {
    left: 'left' in pace ? format.money(pace.left, goal.currency) : '',
    monthly: 'monthly' in pace ? format.money(pace.monthly, goal.currency) : '',
    day: goal.deadline ? format.day(goal.deadline) : '',
  });
  return (
    <>
      <ProgressBar value={shareSaved(goal)} tone={goal.color} />
      <Text variant="caption" tone={PACE_TONES[pace.state]}>
        {goal.readOnly ? `${words} · ${t('worth.goals.readOnly')}` : words}
      </Text>
    </>
  );
}
