import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { font, type Weight } from '../theme/fonts';
import { sharedStyle } from '../theme/shared-style';
import { scaled } from '../theme/text-size';
import { useColor } from '../theme/theme';
import type { Tone } from '../theme/tokens';

const variants = StyleSheet.create({
  display: { ...font('bold'), fontSize: 52, lineHeight: 62, letterSpacing: -1.5 },
  figure: { ...font('bold'), fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  title: { ...font('bold'), fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { ...font('bold'), fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  strong: { ...font('semibold'), fontSize: 15, lineHeight: 20 },
  body: { ...font('regular'), fontSize: 15, lineHeight: 20 },
  label: { ...font('semibold'), fontSize: 13, lineHeight: 18 },
  caption: { ...font('regular'), fontSize: 13, lineHeight: 18 },
  tiny: { ...font('medium'), fontSize: 11, lineHeight: 14 },
});

const styles = StyleSheet.create({
  regular: font('regular'),
  medium: font('medium'),
  semibold: font('semibold'),
  bold: font('bold'),
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});

const ink = sharedStyle((color: string) => ({ color }));

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** Captions are muted unless told otherwise. */
  tone?: Tone;
  weight?: Weight;
  align?: 'center' | 'right';
  /** Figures of equal width, for columns and for numbers that tick. */
  tabular?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  /** Marks a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  tabular,
  grow,
  level,
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = useColor(tone ?? (variant === 'caption' ? 'muted' : 'text'));
  const cap = maxFontSizeMultiplier ?? (variant === 'display' || variant === 'figure' ? 1.2 : 2);
  return (
    <NativeText
      maxFontSizeMultiplier={cap}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={scaled(
        [
          variants[variant],
          grow ? styles.grow : styles.shrink,
          weight && styles[weight],
          align && styles[align],
          tabular && styles.tabular,
          ink(color),
          style,
        ],
        cap,
      )}
    />
  );
}
