import { router } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type HabitStatus, habitSummaries, type HabitSummary } from '@/data/areas/habits/queries';
import { useLive } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Accent, useLargeText } from '@/ui/theme/theme';
import { radius, space, TARGET } from '@/ui/theme/tokens';
import { useLatest } from '@/ui/use-latest';

import { useSteadyRows } from '../../shared/use-steady-rows';
import { HabitCheck } from '../day/habit-check';
import { RunningTimers } from '../day/running-timers';
import { isTicked, type Ticking, useTicking } from '../day/use-ticking';
import { LinkQuestions } from '../shared/link-questions';
import { openHabit } from '../shared/navigation';
import { StreakBadge } from '../shared/streak-badge';
import { amountText, progressText } from '../shared/wording';

const FIRST_SHOWN = 10;
/** Narrower than this, five names do not fit side by side. */
const FIVE_COLUMNS_FROM = 360;

/** A no-spend day or a limit cannot be finished before it ends, so it is not counted as left to do. */
function waitsForDayEnd(summary: HabitSummary): boolean {
  return summary.habit.isLimit || (summary.habit.link === 'noSpend' && !isTicked(summary));
}

function isForToday({ habit, due, total, resting, readOnly }: HabitSummary): boolean {
  return due || ((total > 0 || (habit.isLimit && !resting)) && !readOnly);
}

interface HabitCellProps extends Pick<Ticking, 'pressRing' | 'openDay'> {
  summary: HabitSummary;
  columns: number;
}

/** The ring ticks, and the words open the habit. In a single column they stand side by side. */
const HabitCell = memo(function HabitCell({
  summary,
  columns,
  ...ticking
}: HabitCellProps): ReactNode {
  const wording = useText();
  const { habit, count, target } = summary;
  const isRow = columns === 1;
  const progress = progressText(wording, summary);
  const note =
    waitsForDayEnd(summary) && !habit.isLimit ? wording.t('habits.home.atDayEnd') : progress;
  const figures = [count, target].map((figure) => amountText(wording, figure, null));
  return (
    <View style={[isRow ? styles.row : styles.cell, { width: `${100 / columns}%` }]}>
      <HabitCheck status={summary} {...ticking} />
      <Touchable
        label={joinParts(habit.name, note, wording.t('habits.streak', { count: summary.streak }))}
        onPress={() => openHabit(habit.id)}
        style={isRow ? styles.wordsBeside : styles.wordsBelow}
      >
        <Text variant={isRow ? 'body' : 'tiny'} align={isRow ? undefined : 'center'}>
          {habit.name}
        </Text>
        <Row wrap gap={0} justify={isRow ? 'flex-start' : 'center'} style={styles.figures}>
          {progress && count > 0 && target > 0 && (
            <Text variant="tiny" tone="muted" tabular>
              {figures.join('/')}
            </Text>
          )}
          <StreakBadge small summary={summary} />
        </Row>
      </Touchable>
    </View>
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
  const fitting = useWindowDimensions().width < FIVE_COLUMNS_FROM ? 4 : 5;
  const columns = useLargeText() ? 1 : fitting;
  if (!summaries) {
    return null;
  }
  const total = todays.filter((summary) => !waitsForDayEnd(summary)).length;
  const shown = expanded ? todays : todays.slice(0, FIRST_SHOWN);
  const openHabits = (): void => router.navigate('/habits');
  const done = todays.filter(isTicked).length;
  return (
    <Accent value="habits">
      <Column gap={space.sm} testID="habits-card">
        <SectionHeader
          title={t('habits.title')}
          onPress={openHabits}
          aside={total > 0 && t('common.countOf', { done, total })}
        />
        <RunningTimers openDay={openDay} />
        {shown.length > 0 && (
          <Row wrap gap={0} align="flex-start">
            {shown.map((summary) => (
              <HabitCell key={summary.habit.id} {...{ summary, columns, pressRing, openDay }} />
            ))}
          </Row>
        )}
        {summaries.length === 0 && (
          <Card rows>
            <ListRow icon="flame" title={t('habits.home.start')} chevron onPress={openHabits} />
          </Card>
        )}
        {summaries.length > 0 && todays.length === 0 && (
          <Text tone="muted">{t('habits.home.nothingDue')}</Text>
        )}
        {shown.length < todays.length && (
          <Button
            small
            variant="ghost"
            label={t('habits.home.showMore', { count: todays.length - shown.length })}
            onPress={() => setExpanded(true)}
          />
        )}
      </Column>
      {mayAsk && summaries.some(({ habit }) => habit.link === 'noSpend') && <LinkQuestions />}
      {sheet}
    </Accent>
  );
}

const words = { minHeight: TARGET, gap: 2, borderRadius: radius.small };

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  wordsBelow: { ...words, alignSelf: 'stretch', paddingTop: 6, paddingHorizontal: 1 },
  wordsBeside: { ...words, flex: 1, justifyContent: 'center' },
  figures: { columnGap: space.xs },
});
