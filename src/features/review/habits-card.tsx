import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HabitReview } from '@/data/areas/review/habits';
import type { Review } from '@/data/areas/review/review';
import type { Progress } from '@/domain/habits/scores';
import { useText, type Wording } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { themedStyles, useColor } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

/** The faintest that a slice with any tick is drawn. */
const FAINTEST = 0.25;

function progressText({ t, format }: Wording, { count, target, unit, isLimit }: Progress): string {
  const withUnit = (amount: number): string => `${format.number(amount)} ${unit ?? ''}`.trim();
  if (isLimit && target === 0) {
    const slips = unit === null ? t('habits.limit.slips', { count }) : withUnit(count);
    return count === 0 ? t('habits.limit.noSlips') : slips;
  }
  const amount = withUnit(target);
  const total = isLimit ? t('habits.limit.most', { amount }) : amount;
  return t('common.countOf', { done: format.number(count), total });
}

/** A week or month that is the span's only one shows its ticks; otherwise the periods met. */
function scoreOf(wording: Wording, habit: HabitReview, isWeek: boolean): string {
  const { t, format } = wording;
  const { met, due, progress } = habit;
  if (!progress || (!isWeek && due > 1)) {
    return t('common.countOf', { done: met, total: due });
  }
  const amount = progressText(wording, progress);
  return progress.frequency === 'monthly'
    ? t('review.inMonth', { amount, month: format.month(progress.from) })
    : amount;
}

function HabitLine({ habit, isWeek }: { habit: HabitReview; isWeek: boolean }): ReactNode {
  const styles = useStyles();
  const wording = useText();
  const backgroundColor = useColor(habit.color);
  return (
    <Column gap={6}>
      <Row wrap justify="space-between">
        <Text>{habit.name}</Text>
        <Text variant="caption" tabular>
          {scoreOf(wording, habit, isWeek)}
        </Text>
      </Row>
      <Row gap={space.xs} aria-hidden>
        {habit.fills.map((fill, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              fill > 0 && { backgroundColor, opacity: FAINTEST + (1 - FAINTEST) * fill },
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

export function HabitsCard({ span, habits, habitsKept }: Review): ReactNode {
  const { t, format } = useText();
  return (
    <Card
      title={t('review.habits')}
      aside={habitsKept === null ? undefined : format.percent(Math.floor(habitsKept * 100) / 100)}
      gap={space.md}
      testID="review-habits"
    >
      {habits.map((habit) => (
        <HabitLine key={habit.id} habit={habit} isWeek={span === 'week'} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, height: 12, borderRadius: radius.small / 2, backgroundColor: colors.line },
}));
