import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { HabitSummary } from '@/data/areas/habits/queries';
import { useAppContext } from '@/data/engine/live/live';
import { addDays, daysOf, weekdayOf } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { CARD_PADDING, GUTTER, radius, space, TARGET } from '@/ui/theme/tokens';

import { DayDisc } from '../day/day-disc';
import type { Ticking } from '../day/use-ticking';

/** The strip reaches this far into its card's padding. */
const OVERHANG = 6;

/** A week, or as much of it as has room for a thumb. */
function useDayCount(): number {
  const room = useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING - OVERHANG);
  return Math.max(1, Math.min(7, Math.floor(room / TARGET)));
}

/** The names over the strips' columns. */
export function WeekHeadings(): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const days = daysOf({ from: addDays(today, 1 - useDayCount()), to: today });
  return (
    <Row gap={0} aria-hidden style={[styles.strip, styles.headings]}>
      {days.map((day) => (
        <Text
          key={day}
          variant={day === today ? 'label' : 'caption'}
          align="center"
          maxFontSizeMultiplier={1.1}
          grow
        >
          {day === today
            ? t('common.today')
            : format.capitalize(format.weekday(weekdayOf(day), 'short'))}
        </Text>
      ))}
    </Row>
  );
}

/** The last days, ending at today. */
export function WeekStrip({
  summary,
  pressDay,
  openDay,
}: Pick<Ticking, 'pressDay' | 'openDay'> & { summary: HabitSummary }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const { habit, week } = summary;
  const cells = week.slice(-useDayCount());
  return (
    <Row gap={0} style={styles.strip}>
      {cells.map((cell) => {
        const { day, state, fill } = cell;
        const name = `${habit.name}, ${day === today ? t('common.today') : format.weekday(weekdayOf(day))}`;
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
            <DayDisc color={habit.color} isToday={day === today} {...{ state, fill }} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -OVERHANG },
  headings: { paddingVertical: space.sm },
  cell: {
    flex: 1,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
