import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { markReviewed } from '@/data/areas/review/prompt';
import { weekReview } from '@/data/areas/review/week';
import { useAppContext, useLive, useStore } from '@/data/engine/live/live';
import { addDays, weekOf } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { StepButtons } from '@/ui/controls/step-buttons';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { OlderRecordsNotice } from '../shared/plan-notices';
import { AreaCards } from './area-cards';

export function ReviewScreen(): ReactNode {
  const { t, format } = useText();
  const store = useStore();
  const { today, settings } = useAppContext();
  const thisWeek = weekOf(today, settings.weekStart);
  // On a week's last day, the week to look back on is the one that is ending.
  const isLastDay = today === thisWeek.to;
  const [from, setFrom] = useState(isLastDay ? thisWeek.from : addDays(thisWeek.from, -7));
  const review = useLive(weekReview, from);
  const isThisWeek = from === thisWeek.from;
  useEffect(() => void store.run(markReviewed), [store]);

  const header = (
    <Row>
      <StepButtons
        variant="ghost"
        previous={{
          label: t('review.earlier'),
          disabled: review === null,
          onPress: () => setFrom(addDays(from, -7)),
        }}
        next={{
          label: t('review.later'),
          disabled: isThisWeek,
          onPress: () => setFrom(addDays(from, 7)),
        }}
      >
        <Text variant="strong" align="center" grow aria-live="polite">
          {format.range({ from, to: addDays(from, 6) })}
        </Text>
      </StepButtons>
    </Row>
  );
  const footer = (
    <Button
      tone="tasks"
      label={t(isThisWeek ? 'review.planNext' : 'review.planThis')}
      onPress={() =>
        router.push({
          pathname: '/planner',
          params: { week: isThisWeek ? addDays(from, 7) : today },
        })
      }
    />
  );
  return (
    <Screen title={t('review.title')} accent="xp" onBack={goBack} header={header} footer={footer}>
      {isThisWeek && !isLastDay && <Text variant="caption">{t('review.soFar')}</Text>}
      {review && <AreaCards {...review} />}
      {review === null && <OlderRecordsNotice />}
    </Screen>
  );
}
