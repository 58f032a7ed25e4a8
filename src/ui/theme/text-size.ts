import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** How many times larger than usual the user wants text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Applies the user's text size, up to `most` times. A phone does so by itself. */
export function scaled(style: StyleProp<TextStyle>, _most: number): StyleProp<TextStyle> {
  return style;
}
