import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { habitCalendar, type HabitDetails } from '@/data/areas/habits/details';
import { useAppContext, useLive } from '@/data/engine/live/live';
import {
  addMonths,
  type Day,
  dayParts,
  daysOf,
  earlierOf,
  laterOf,
  monthOf,
  monthsBetween,
} from '@/domain/calendar/days';
import type { DayState } from '@/domain/habits/days';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { StepButtons } from '@/ui/controls/step-buttons';
import { Card } from '@/ui/layout/card';
import { useColors } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { amountText } from '../shared/wording';

const MONTHS = 12;
const [COLUMN_PITCH, ROW_PITCH] = [10, 15];
const [WIDTH, HEIGHT] = [31 * COLUMN_PITCH, MONTHS * ROW_PITCH];

/** A cell with round corners, in its month's row. */
function cellOf(first: Day, day: Day): string {
  const x = (dayParts(day).dayOfMonth - 1) * COLUMN_PITCH + 3;
  const y = monthsBetween(first, monthOf(day).from) * ROW_PITCH + 2;
  return `M${x} ${y}h4q2 0 2 2v7q0 2-2 2h-4q-2 0-2-2v-7q0-2 2-2z`;
}

/** Twelve months, a row each. One path per shade, since a view per day is slow to draw. */
export function YearGrid({
  details: { habit, start, lifetime },
}: {
  details: HabitDetails;
}): ReactNode {
  const colors = useColors();
  const wording = useText();
  const { t, format } = wording;
  const { today, plan } = useAppContext();
  const [yearsBack, setYearsBack] = useState(0);
  const last = monthOf(addMonths(today, -MONTHS * yearsBack));
  const from = addMonths(last.from, 1 - MONTHS);
  const to = earlierOf(last.to, today);
  const days = (useLive(habitCalendar, habit.id, { from, to }) ?? []).filter(
    ({ day }) => day >= start,
  );
  const pathOf = (...states: DayState[]): string =>
    days.map(({ day, state }) => (states.includes(state) ? cellOf(from, day) : '')).join('');
  const done = t('common.days', { count: days.filter(({ state }) => state === 'done').length });
  const title = `${format.month(from, 'short')} ${dayParts(from).year} – ${format.month(to, 'short')} ${dayParts(to).year}`;
  const amount = lifetime
    .map(({ total, unit }) =>
      unit === null ? t('habits.times', { count: total }) : amountText(wording, total, unit),
    )
    .join(' + ');
  const hasEarlier = from > laterOf(start, firstVisibleDay(plan, today));
  return (
    <Card>
      <Row>
        <Text variant="strong" level={2} grow>
          {format.capitalize(title)}
        </Text>
        {(hasEarlier || yearsBack > 0) && (
          <StepButtons
            previous={{
              label: t('habits.page.earlierYear'),
              disabled: !hasEarlier,
              onPress: () => setYearsBack(yearsBack + 1),
            }}
            next={{
              label: t('habits.page.laterYear'),
              disabled: yearsBack === 0,
              onPress: () => setYearsBack(yearsBack - 1),
            }}
          />
        )}
      </Row>
      <Row gap={space.xs} accessible role="img" aria-label={t('habits.page.year', { days: done })}>
        <View>
          {Array.from({ length: MONTHS }, (_, row) => (
            <Text
              key={row}
              variant="tiny"
              tone="muted"
              maxFontSizeMultiplier={1}
              style={styles.month}
            >
              {format.capitalize(format.month(addMonths(from, row), 'short'))}
            </Text>
          ))}
        </View>
        <View style={styles.cells}>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            <Path
              d={daysOf({ from, to: last.to })
                .map((day) => cellOf(from, day))
                .join('')}
              fill={colors.raised}
            />
            <Path d={pathOf('empty')} fill={colors.selected} />
            <Path d={pathOf('skipped', 'paused')} fill={colors.outline} opacity={0.6} />
            <Path d={pathOf('partial')} fill={colors[habit.color]} opacity={0.4} />
            <Path d={pathOf('slip')} fill="none" stroke={colors.danger} />
            <Path d={pathOf('done')} fill={colors[habit.color]} />
          </Svg>
        </View>
      </Row>
      <Text variant="caption">{t('habits.page.lifetime', { amount, day: format.day(start) })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ month: { height: ROW_PITCH }, cells: { flex: 1 } });
