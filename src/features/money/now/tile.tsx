import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space, type Tone } from '@/ui/theme/tokens';

interface TileProps {
  caption: string;
  figure: string;
  tone?: Tone;
  testID: string;
  onPress: () => void;
}

export function Tile({ caption, figure, tone, ...card }: TileProps): ReactNode {
  return (
    <Card gap={0} style={styles.tile} {...card}>
      <Text variant="caption">{caption}</Text>
      <Text variant="strong" tabular tone={tone}>
        {figure}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { minWidth: 108, paddingVertical: space.sm + 2 } });
