import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/content/text';
import { useFontScale } from '@/ui/theme/text-size';
import type { Tone } from '@/ui/theme/tokens';

const LARGEST = 38;
const SMALLEST = 12;
/** A little over the mean width of an amount's characters, as a share of the font size. */
const GLYPH_WIDTH = 0.6;
/** Until it has been measured: what the narrowest phone leaves. */
const USUAL_ROOM = 190;

/** A screen's one main amount. A long one shrinks, since it must not break in two. */
export function MainFigure({
  text,
  tone,
  testID,
}: {
  text: string;
  tone?: Tone;
  testID?: string;
}): ReactNode {
  const fontScale = useFontScale();
  const [measured, setMeasured] = useState<number>();
  const fitting = (measured || USUAL_ROOM) / (text.length * GLYPH_WIDTH);
  const fontSize = Math.max(SMALLEST, Math.min(LARGEST, fitting)) / fontScale;
  return (
    <View onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}>
      <Text
        variant="title"
        tabular
        tone={tone}
        testID={testID}
        style={{ fontSize, lineHeight: (LARGEST + 6) / fontScale }}
      >
        {text}
      </Text>
    </View>
  );
}
