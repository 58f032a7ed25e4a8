import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/content/text';
import { useFontScale } from '@/ui/theme/text-size';
import { CARD_PADDING, GUTTER, space } from '@/ui/theme/tokens';

const NOTHING_YET = '\u00a0';
const LARGEST = 22;
const SMALLEST = 12;
/** A little over the mean width of an amount's characters, as a share of the font size. */
const GLYPH_WIDTH = 0.6;

/** The amount on one of Home's half-width cards. A long one shrinks, since it must not break in two. */
export function CardFigure({ text = NOTHING_YET }: { text: string | undefined }): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const [measured, setMeasured] = useState<number>();
  const room = measured || (width - 2 * GUTTER - space.md) / 2 - 2 * CARD_PADDING;
  const fitting = room / (text.length * GLYPH_WIDTH * fontScale);
  return (
    <View onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      <Text
        variant="heading"
        tabular
        style={{ fontSize: Math.max(SMALLEST / fontScale, Math.min(LARGEST, fitting)) }}
      >
        {text}
      </Text>
    </View>
  );
}
