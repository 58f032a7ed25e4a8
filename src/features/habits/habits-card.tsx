import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type HabitStatus, habitSummaries, type HabitSummary } from '@/data/areas/habits/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Accent } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { useSteadyRows } from '../shared/use-steady-rows';
import { HabitCheck } from './habit-check';
import { LinkQuestions } from './link-questions';
import { openHabit } from './navigation';
import { StreakBadge } from './streak-badge';
import { isTicked, type Ticking, useTicking } from './use-ticking';
import { progressText } from './wording';

const FIRST_ROWS = 6;

/** A no-spend day or a limit cannot be finished before it ends, so it is not counted as left to do. */
function waitsForDayEnd(summary: HabitSummary): boolean {
  return summary.habit.isLimit || (summary.habit.link === 'noSpend' && !isTicked(summary));
}

function isForToday({ habit, due, total, resting, readOnly }: HabitSummary): boolean {
  return due || ((total > 0 || (habit.isLimit && !resting)) && !readOnly);
}

const HabitRow = memo(function HabitRow({
  summary,
  ...ticking
}: Pick<Ticking, 'pressRing' | 'openDay'> & { summary: HabitSummary }): ReactNode {
  const wording = useText();
  const { habit, streak } = summary;
  const note =
    waitsForDayEnd(summary) && !habit.isLimit
      ? wording.t('habits.home.atDayEnd')
      : progressText(wording, summary);
  return (
    <Row gap={space.md}>
      <HabitCheck status={summary} {...ticking} />
      <Touchable highlight onPress={() => openHabit(habit.id)} style={styles.link}>
        <Text grow tone={isTicked(summary) ? 'muted' : 'text'}>
          {`${habit.name} `}
          {note && <Text variant="caption">{note}</Text>}
        </Text>
        <StreakBadge small streak={streak} />
      </Touchable>
    </Row>
  );
});

/** Today's habits on Home. Ticked ones stay where they are. */
export function HabitsCard({ mayAsk }: { mayAsk: boolean }): ReactNode {
  const { t } = useText();
  const summaries = useLive(habitSummaries);
  const { pressRing: press, openDay, sheet } = useTicking();
  const { rows: todays, hold } = useSteadyRows(
    summaries ?? [],
    ({ habit }) => habit.id,
    isForToday,
  );
  const pressRing = useLatest((status: HabitStatus) => {
    todays.filter(({ habit }) => habit.id === status.habit.id).forEach((row) => hold(row));
    press(status);
  });
  const [expanded, setExpanded] = useState(false);
  if (!summaries) {
    return null;
  }
  const total = todays.filter((summary) => !waitsForDayEnd(summary)).length;
  const shown = expanded || todays.length <= FIRST_ROWS + 1 ? todays : todays.slice(0, FIRST_ROWS);
  const openHabits = (): void => router.navigate('/habits');
  return (
    <Accent value="habits">
      <Card
        rows
        title={t('habits.title')}
        aside={total > 0 && t('common.countOf', { done: todays.filter(isTicked).length, total })}
        onPress={openHabits}
        testID="habits-card"
      >
        {shown.map((summary) => (
          <HabitRow key={summary.habit.id} {...{ summary, pressRing, openDay }} />
        ))}
        {summaries.length === 0 && (
          <ListRow icon="flame" title={t('habits.home.start')} chevron onPress={openHabits} />
        )}
        {summaries.length > 0 && todays.length === 0 && (
          <ListRow title={t('habits.home.nothingDue')} titleTone="muted" />
        )}
        {shown.length < todays.length && (
          <Button
            small
            variant="ghost"
            label={t('habits.home.showMore', { count: todays.length - shown.length })}
            onPress={() => setExpanded(true)}
          />
        )}
      </Card>
      {mayAsk && summaries.some(({ habit }) => habit.link === 'noSpend') && <LinkQuestions />}
      {sheet}
    </Accent>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET,
    borderRadius: radius.small,
  },
});
