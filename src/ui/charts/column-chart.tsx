import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../content/stack';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { useColor } from '../theme/theme';
import { radius, space, type Tone } from '../theme/tokens';

export interface ChartColumn {
  /** Stands under the column. */
  name: string;
  value: number;
  /** Stands over the column. */
  figure: string;
  /** Its full name and figure, for screen readers. */
  label: string;
  isMarked: boolean;
  onPress?: () => void;
}

const HEIGHT = 72;
const DIMMED = 0.35;
/** With more columns than this, only the marked ones have room for their figure. */
const MOST_FIGURES = 7;

function Bar({ column, share, tone, hasFigure }: BarProps): ReactNode {
  const { name, figure, label, isMarked, onPress } = column;
  const backgroundColor = useColor(tone);
  const words = { variant: 'tiny', tone: isMarked ? 'text' : 'muted', align: 'center' } as const;
  const height = Math.max(2, share * HEIGHT);
  const content = (
    <>
      {hasFigure && (
        <Text {...words} maxFontSizeMultiplier={1.1} style={styles.figure}>
          {figure}
        </Text>
      )}
      <View style={[styles.bar, { height, backgroundColor, opacity: isMarked ? 1 : DIMMED }]} />
      <Text {...words} maxFontSizeMultiplier={1.1}>
        {name}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={label} style={styles.column} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.column}>
      {content}
    </View>
  );
}

interface BarProps {
  column: ChartColumn;
  share: number;
  tone: Tone;
  hasFigure: boolean;
}

/** A few columns, each with its name and figure, so that it needs no axis and no legend. */
export function ColumnChart({ columns, tone }: { columns: ChartColumn[]; tone: Tone }): ReactNode {
  const highest = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <Row gap={0} align="stretch" style={styles.chart}>
      {columns.map((column) => (
        <Bar
          key={column.label}
          column={column}
          share={column.value / highest}
          tone={tone}
          hasFigure={column.isMarked || columns.length <= MOST_FIGURES}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -space.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  figure: { marginHorizontal: -space.md },
  bar: { width: '80%', maxWidth: 56, borderRadius: radius.small / 2 },
});
