import { type ReactNode, useId, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { type Day, toEpochDay } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { Column, Row } from '../content/stack';
import { Text } from '../content/text';
import { themedStyles, useColor } from '../theme/theme';
import { radius, space, type Tone } from '../theme/tokens';
import { areaPath, linePath, plot } from './chart-path';

export interface ChartPoint {
  day: Day;
  value: number;
}

interface LineChartProps {
  label: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
  tone?: Tone;
  height?: number;
}

// The drawing stretches from this width, so its first frame needs no measuring.
const WIDTH = 340;
const INSET = 6;
const DOT = 12;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** Reads out the latest point, or the one under a finger, the arrow keys or a screen reader. */
export function LineChart({
  label,
  points,
  formatValue,
  tone,
  height = 160,
}: LineChartProps): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const color = useColor(tone);
  const gradient = `fade${useId().replace(/\W/g, '')}`;
  const width = useRef(WIDTH);
  const [pickedDay, setPickedDay] = useState<Day | null>(null);
  const { positions, stroke, fill } = useMemo(() => {
    const plotted = plot(
      points.map(({ value }) => value),
      WIDTH,
      height,
      INSET,
      points.map(({ day }) => toEpochDay(day)),
    );
    return { positions: plotted, stroke: linePath(plotted), fill: areaPath(plotted, height) };
  }, [points, height]);
  const last = points.length - 1;
  const picked = points.findIndex(({ day }) => day === pickedDay);
  const index = picked < 0 ? last : picked;
  const [first, latest, point, position] = [
    points[0],
    points[last],
    points[index],
    positions[index],
  ];
  if (!first || !latest || !point || !position) {
    return null;
  }

  const pick = (next: number): void =>
    setPickedDay(points[Math.max(0, Math.min(last, next))]?.day ?? null);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const distances = positions.map(([x]) =>
      Math.abs(x - (nativeEvent.locationX / width.current) * WIDTH),
    );
    pick(distances.indexOf(Math.min(...distances)));
  }

  const keyboard = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
      const step = KEY_STEPS[event.nativeEvent.key];
      if (step) {
        event.preventDefault();
        pick(index + step);
      }
    },
  };
  const left = `${(position[0] / WIDTH) * 100}%` as const;
  return (
    <Column gap={space.sm}>
      <Row justify="space-between" wrap>
        <Text variant="caption">{format.day(point.day)}</Text>
        <Text variant="strong" tabular>
          {formatValue(point.value)}
        </Text>
      </Row>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index}
        aria-valuetext={`${format.day(point.day)}: ${formatValue(point.value)}`}
        accessibilityHint={t('ui.chartHint')}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          pick(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => {
          width.current = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        {...keyboard}
      >
        <View style={styles.drawing}>
          <Svg
            aria-hidden
            width="100%"
            height={height}
            viewBox={`0 0 ${WIDTH} ${height}`}
            preserveAspectRatio="none"
          >
            <Defs>
              <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.28} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={fill} fill={`url(#${gradient})`} />
            <Path
              d={stroke}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              vectorEffect="non-scaling-stroke"
            />
          </Svg>
          {picked >= 0 && <View style={[styles.cursor, { left }]} />}
          <View style={[styles.dot, { left, top: position[1], backgroundColor: color }]} />
        </View>
      </View>
      <Row justify="space-between" aria-hidden>
        <Text variant="tiny" tone="muted">
          {format.day(first.day)}
        </Text>
        <Text variant="tiny" tone="muted">
          {format.day(latest.day)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  drawing: { pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
