import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HabitSummary } from '@/data/areas/habits/queries';
import { useAppContext } from '@/data/engine/live/live';
import { weekdayOf } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { Row } from '@/ui/content/stack';
import { Touchable } from '@/ui/controls/touchable';
import { radius, TARGET } from '@/ui/theme/tokens';

import { DayDisc } from './day-disc';
import type { Ticking } from './use-ticking';

export function WeekStrip({
  summary,
  pressDay,
  openDay,
}: Pick<Ticking, 'pressDay' | 'openDay'> & { summary: HabitSummary }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { habit, week } = summary;
  return (
    <Row gap={0} justify="space-between" style={styles.strip}>
      {week.map((cell) => {
        const { day, state, fill } = cell;
        const weekday = weekdayOf(day);
        const disc = (
          <DayDisc
            text={format.weekday(weekday, 'narrow')}
            color={habit.color}
            isToday={day === today}
            {...{ state, fill }}
          />
        );
        if (day > today) {
          return (
            <View key={day} aria-hidden style={styles.cell}>
              {disc}
            </View>
          );
        }
        const name = `${habit.name}, ${day === today ? t('common.today') : format.weekday(weekday)}`;
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={state === 'partial' ? 'mixed' : state === 'done'}
            label={
              state === 'skipped' || state === 'paused' || state === 'slip'
                ? `${name}, ${t(`habits.dayState.${state}`)}`
                : name
            }
            onPress={() => {
              haptic('tap');
              pressDay(summary, cell);
            }}
            onLongPress={() => openDay(summary, day)}
            style={styles.cell}
          >
            {disc}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -4 },
  cell: {
    width: TARGET,
    height: TARGET,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
