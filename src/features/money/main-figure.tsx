import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/content/text';
import { useFontScale } from '@/ui/theme/text-size';
import type { Tone } from '@/ui/theme/tokens';

const LARGEST = 38;
const SMALLEST = 12;
/** A little over their widths in bold, as shares of the font size. */
const GLYPH_WIDTHS = { mark: 0.32, figure: 0.66, letter: 0.85 };
/** Until it has been measured: what the narrowest phone leaves. */
const USUAL_ROOM = 190;

function widthOf(text: string): number {
  const { mark, figure, letter } = GLYPH_WIDTHS;
  return [...text].reduce(
    (sum, glyph) => sum + (/[\s.,]/.test(glyph) ? mark : /[\d$−]/.test(glyph) ? figure : letter),
    0,
  );
}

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
  const fitting = (measured || USUAL_ROOM) / widthOf(text);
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
