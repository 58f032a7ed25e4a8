import { type ReactNode, useId, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { type Day, toEpochDay } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { Column, Row } from '../content/stack';
import { Text } from '../content/text';
import { themedStyles, useColor } from '../theme/theme';
import { radius, space, type Tone } from '../theme/tokens';
import { areaPath, linePath, plot, type Position } from './chart-path';

export interface ChartPoint {
  day: Day;
  value: number;
}

interface LineChartProps {
  label: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
  /** With it, the scale takes in zero and its ends are labelled. */
  formatAxis?: (value: number) => string;
  /** Each value holds until the next, as a balance does. */
  stepped?: boolean;
  /** A second line over the same days. */
  dashed?: readonly ChartPoint[];
  /** The point that is read out until another is picked, in place of the latest. */
  restsOn?: { day: Day; caption: string };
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
  formatAxis,
  stepped,
  dashed,
  restsOn,
  tone,
  height = 160,
}: LineChartProps): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const color = useColor(tone);
  const gradient = `fade${useId().replace(/\W/g, '')}`;
  const width = useRef(WIDTH);
  const [pickedDay, setPickedDay] = useState<Day | null>(null);
  const hasAxis = formatAxis !== undefined;
  const { positions, stroke, fill, dashes, ends, zeroAt } = useMemo(() => {
    const inView = [...points, ...(dashed ?? [])]
      .map(({ value }) => value)
      .concat(hasAxis ? 0 : []);
    const place = (series: readonly ChartPoint[]): Position[] =>
      plot(
        series.map(({ value }) => value),
        WIDTH,
        height,
        INSET,
        series.map(({ day }) => toEpochDay(day)),
        inView,
      );
    const plotted = place(points);
    const zero = hasAxis ? plot([0], WIDTH, height, INSET, [0], inView)[0]?.[1] : undefined;
    return {
      positions: plotted,
      stroke: linePath(plotted, stepped),
      fill: areaPath(plotted, zero ?? height, stepped),
      dashes: dashed && linePath(place(dashed), stepped),
      ends: [...new Set([Math.max(...inView), Math.min(...inView)])],
      zeroAt: zero,
    };
  }, [points, dashed, hasAxis, stepped, height]);
  const last = points.length - 1;
  const picked = points.findIndex(({ day }) => day === pickedDay);
  const resting = points.findIndex(({ day }) => day === restsOn?.day);
  const index = [picked, resting].find((at) => at >= 0) ?? last;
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
        <Text variant="caption">
          {index === resting ? restsOn?.caption : format.day(point.day)}
        </Text>
        <Text variant="strong" tabular>
          {formatValue(point.value)}
        </Text>
      </Row>
      <Row align="stretch" gap={space.xs}>
        {formatAxis && (
          <Column
            aria-hidden
            align="flex-end"
            justify={ends.length > 1 ? 'space-between' : 'center'}
          >
            {ends.map((value) => (
              <Text key={value} variant="tiny" tone="muted" tabular maxFontSizeMultiplier={1.3}>
                {formatAxis(value)}
              </Text>
            ))}
          </Column>
        )}
        <View
          style={styles.plot}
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
            {zeroAt !== undefined && <View style={[styles.zero, { top: zeroAt }]} />}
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
              {dashes ? (
                <Path
                  d={dashes}
                  fill="none"
                  stroke={color}
                  strokeDasharray="4 4"
                  vectorEffect="non-scaling-stroke"
                />
              ) : null}
            </Svg>
            {picked >= 0 && <View style={[styles.cursor, { left }]} />}
            <View style={[styles.dot, { left, top: position[1], backgroundColor: color }]} />
          </View>
        </View>
      </Row>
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
  plot: { flex: 1 },
  zero: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outline },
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
