import { StyleSheet } from 'react-native';

import type * as native from './text-size';

const USUAL_ROOT_SIZE = 16;

// react-native-web sets type in pixels, which the browser's text size leaves alone.
const FONT_SCALE =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

export const useFontScale: typeof native.useFontScale = () => FONT_SCALE;

export const scaled: typeof native.scaled = (style, most) => {
  const scale = Math.min(FONT_SCALE, most);
  if (scale === 1) {
    return style;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
};
