import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { space } from '@/ui/theme/tokens';

interface Figure {
  label: string;
  value: string;
  detail?: string | null;
}

/** The one figure that a screen is about. */
export function LeadFigure({ label, value, detail }: Figure): ReactNode {
  return (
    <Column gap={0}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure" tabular>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" tone="workouts" weight="medium">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

/** A few headline numbers side by side, which wrap under large text. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Row wrap align="flex-start" gap={space.lg} style={styles.row}>
      {figures.map(({ label, value, detail }) => (
        <Column key={label} gap={0} style={styles.figure}>
          <Text variant="caption">{label}</Text>
          <Text variant="heading">{value}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
