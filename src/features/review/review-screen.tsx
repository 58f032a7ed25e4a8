import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { markReviewed } from '@/data/areas/review/prompt';
import { type Review, review } from '@/data/areas/review/review';
import { useAppContext, useLive, useStore } from '@/data/engine/live/live';
import { addDays } from '@/domain/calendar/days';
import { isUsed } from '@/domain/home-layout';
import { namingDayOf } from '@/domain/money/months';
import { firstVisibleDay } from '@/domain/plans/limits';
import { firstOffset, type Span, spanAt, SPANS } from '@/domain/review/spans';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { StepButtons } from '@/ui/controls/step-buttons';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../shared/navigation';
import { OlderRecordsNotice } from '../shared/plan-notices';
import { HabitsCard } from './habits-card';
import { Headline } from './headline';
import { Highlights } from './highlights';
import { BudgetsCard, SpendingCard } from './money-cards';
import { Patterns } from './patterns';

function Cards(shown: Review): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const { money, habits, to } = shown;
  const hasMoney = money && (money.spending.amount !== 0 || money.income.amount !== 0);
  return (
    <>
      <Headline {...shown} />
      {to > today && <Text variant="caption">{t('review.soFar')}</Text>}
      {hasMoney && <SpendingCard {...shown} money={money} />}
      {habits.length > 0 && <HabitsCard {...shown} />}
      <Highlights {...shown} />
      <Patterns to={to} />
      {money && money.budgets.length > 0 && <BudgetsCard {...shown} money={money} />}
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const { t, format } = useText();
  const store = useStore();
  const { today, plan, settings } = useAppContext();
  const params = useLocalSearchParams<{ span?: string }>();
  const span = SPANS.find((one) => one === params.span) ?? 'week';
  const [offsets, setOffsets] = useState<Partial<Record<Span, number>>>({});
  const first = firstOffset(span, today, settings);
  const isHidden = spanAt(span, today, settings, first).from < firstVisibleDay(plan, today);
  const offset = offsets[span] ?? (isHidden ? 0 : first);
  const range = spanAt(span, today, settings, offset);
  const shown = useLive(review, span, offset);
  useEffect(() => void store.run(markReviewed), [store]);

  const step = (by: number) => () => setOffsets({ ...offsets, [span]: offset + by });
  const arrows = (
    <StepButtons
      previous={{ label: t(`review.${span}.earlier`), disabled: shown === null, onPress: step(-1) }}
      next={{ label: t(`review.${span}.later`), disabled: offset === 0, onPress: step(1) }}
    />
  );
  const spans = (
    <Segmented
      tabs
      label={t('worth.reports.period')}
      options={SPANS.map((value) => ({ value, label: t(`review.${value}.name`) }))}
      value={span}
      onChange={(value) => router.setParams({ span: value })}
    />
  );
  const footer = span === 'week' && isUsed(settings, 'tasks') && (
    <Button
      tone="tasks"
      label={t(offset === 0 ? 'review.planNext' : 'review.planThis')}
      onPress={() =>
        router.push({
          pathname: '/plan-week',
          params: { week: offset === 0 ? addDays(range.from, 7) : today },
        })
      }
    />
  );
  const names = {
    week: `${format.day(range.from, 'short')} – ${format.day(range.to, 'short')}`,
    month: format.capitalize(format.month(namingDayOf(range), 'year')),
    year: range.from.slice(0, 4),
  };
  return (
    <Screen
      title={t(`review.${span}.title`)}
      eyebrow={names[span]}
      accent="xp"
      onBack={goBack}
      actions={arrows}
      header={spans}
      footer={footer}
    >
      {shown && <Cards {...shown} />}
      {shown === null && <OlderRecordsNotice />}
    </Screen>
  );
}
