import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../content/stack';
import { Text } from '../content/text';
import { useColor } from '../theme/theme';
import { radius, space, type Tone } from '../theme/tokens';

export interface BarGroup {
  label: string;
  /** One for each series. Values below zero draw as empty. */
  values: readonly number[];
}

interface BarChartProps {
  label: string;
  series: readonly { label: string; tone?: Tone }[];
  groups: readonly BarGroup[];
  formatValue: (value: number) => string;
  /** For the axis, where `formatValue` is too long. */
  formatAxis?: (value: number) => string;
  height?: number;
}

const MAX_LABELS = 7;
const AXIS_SHARES = [1, 0.5, 0];

function Bar({ tone, height }: { tone: Tone | undefined; height: number }): ReactNode {
  return <View style={[styles.bar, { height, backgroundColor: useColor(tone) }]} />;
}

function Key({ label, tone }: BarChartProps['series'][number]): ReactNode {
  return (
    <Row gap={6}>
      <View style={[styles.key, { backgroundColor: useColor(tone) }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

export function BarChart({
  label,
  series,
  groups,
  formatValue,
  formatAxis = formatValue,
  height = 120,
}: BarChartProps): ReactNode {
  const highest = Math.max(0, ...groups.flatMap(({ values }) => values));
  const labelEvery = Math.ceil(groups.length / MAX_LABELS);
  const describe = (group: BarGroup): string =>
    `${group.label}: ${series.map((one, index) => `${one.label} ${formatValue(group.values[index] ?? 0)}`).join(', ')}`;
  return (
    <Column gap={space.sm} role="group" aria-label={label}>
      {series.length > 1 && (
        <Row wrap gap={space.md} justify="flex-end" aria-hidden>
          {series.map((one) => (
            <Key key={one.label} {...one} />
          ))}
        </Row>
      )}
      <Row align="flex-start">
        <View aria-hidden style={[styles.axis, { height }]}>
          {(highest > 0 ? AXIS_SHARES : []).map((share) => (
            <Text key={share} variant="tiny" tone="muted" align="right" maxFontSizeMultiplier={1.1}>
              {formatAxis(highest * share)}
            </Text>
          ))}
        </View>
        <Column grow gap={space.sm}>
          <Row gap={groups.length > 24 ? 0 : space.xs}>
            {groups.map((group, place) => (
              <View
                key={place}
                accessible
                role="img"
                aria-label={describe(group)}
                style={[styles.group, { height }]}
              >
                {series.map((one, index) => (
                  <Bar
                    key={one.label}
                    tone={one.tone}
                    height={Math.max(2, ((group.values[index] ?? 0) / (highest || 1)) * height)}
                  />
                ))}
              </View>
            ))}
          </Row>
          <Row gap={0} aria-hidden>
            {groups.map(
              (group, place) =>
                place % labelEvery === 0 && (
                  <Text
                    key={place}
                    variant="tiny"
                    tone="muted"
                    align={labelEvery === 1 ? 'center' : undefined}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                    style={{ flex: Math.min(labelEvery, groups.length - place) }}
                  >
                    {group.label}
                  </Text>
                ),
            )}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
  group: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
  bar: { flex: 1, maxWidth: 22, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  key: { width: 8, height: 8, borderRadius: radius.round },
});
