import type { ReactNode } from 'react';

import type { Tone } from '../theme/tokens';
import { Text, type TextProps } from './text';

interface MarkedTextProps extends TextProps {
  /** One for each marked part, in order. */
  tones: Tone[];
  children: string;
}

/** One of the app's own texts, whose parts in [square brackets] are coloured. */
export function MarkedText({ tones, children, ...text }: MarkedTextProps): ReactNode {
  const { variant, maxFontSizeMultiplier } = text;
  return (
    <Text {...text}>
      {children.split(/[[\]]/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} {...{ variant, maxFontSizeMultiplier }} tone={tones[(index - 1) / 2]}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
