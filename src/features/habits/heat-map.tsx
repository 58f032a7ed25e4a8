import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { habitCalendar } from '@/data/areas/habits/details';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { ColorName } from '@/domain/appearance';
import { addDays, daysBetween, weekOf } from '@/domain/calendar/days';
import type { DayState } from '@/domain/habits/days';
import { useText } from '@/i18n';
import { useColors, useWide } from '@/ui/theme/theme';

const PITCH = 15;
const GAP = 3;
const HEIGHT = 7 * PITCH - GAP;

/** A 12-point square with round corners, in the column and row of the day at `index`. */
function square(index: number): string {
  const corner = `M${Math.floor(index / 7) * PITCH + 3} ${(index % 7) * PITCH}`;
  return `${corner}h6q3 0 3 3v6q0 3-3 3h-6q-3 0-3-3v-6q0-3 3-3z`;
}

/** The last weeks, a column each. One path per shade, since a view per day is slow to draw. */
export function HeatMap({ habitId, color }: { habitId: string; color: ColorName }): ReactNode {
  const colors = useColors();
  const { t } = useText();
  const { today, settings } = useAppContext();
  const weeks = useWide() ? 40 : 22;
  const from = addDays(weekOf(today, settings.weekStart).from, 7 - 7 * weeks);
  const days = useLive(habitCalendar, habitId, { from, to: today }) ?? [];
  // The free plan's window may begin later than the map.
  const hidden = daysBetween(from, today) + 1 - days.length;
  const pathOf = (...states: DayState[]): string =>
    days.map(({ state }, index) => (states.includes(state) ? square(hidden + index) : '')).join('');
  const width = weeks * PITCH - GAP;
  const ticked = t('common.days', { count: days.filter(({ total }) => total > 0).length });
  return (
    <View
      accessible
      role="img"
      aria-label={t('habits.page.heatMap', { days: ticked })}
      style={{ aspectRatio: width / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Path
          d={Array.from({ length: hidden }, (_, index) => square(index)).join('')}
          fill={colors.line}
          opacity={0.3}
        />
        <Path d={pathOf('empty')} fill={colors.line} />
        <Path d={pathOf('rest')} fill={colors.line} opacity={0.5} />
        <Path d={pathOf('skipped', 'paused')} fill={colors.outline} opacity={0.6} />
        <Path d={pathOf('partial')} fill={colors[color]} opacity={0.4} />
        <Path d={pathOf('slip')} fill="none" stroke={colors.danger} />
        <Path d={pathOf('done')} fill={colors[color]} />
      </Svg>
    </View>
  );
}
