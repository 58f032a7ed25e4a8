import { createContext, useContext } from 'react';
import { Dimensions, StyleSheet, useWindowDimensions } from 'react-native';

import { cached } from '@/domain/cached';

import { type Colors, DARK, type Theme } from './palettes';
import { useFontScale } from './text-size';
import { type Tone, WIDE_FROM } from './tokens';

const LARGE_TEXT_FROM = 1.3;
/** The window's width over the text's scale. */
const CRAMPED_UNDER = 190;

export type AccentTone = Exclude<Tone, 'accent'>;

export const CurrentTheme = createContext<Theme>(DARK);

export const Accent = createContext<AccentTone>('xp');

/** The fill of fields and quiet buttons: one step lighter than whatever they sit on. */
export const ControlFill = createContext<keyof Colors>('card');

/** True under the tab bar, which covers the bottom safe area. */
export const InTabs = createContext(false);

/** False while another route covers this one. */
export const SceneFocused = createContext(true);

export function useColors(): Colors {
  return useContext(CurrentTheme).colors;
}

/** A hook that gives a style sheet in the current theme's colours, made once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles,
): () => Styles {
  const stylesIn = cached((colors: Colors) => StyleSheet.create(make(colors)));
  return function useStyles() {
    return stylesIn(useColors());
  };
}

export function useControlFill(): string {
  return useColors()[useContext(ControlFill)];
}

export function useColor(tone: Tone = 'accent'): string {
  const accent = useContext(Accent);
  return useColors()[tone === 'accent' ? accent : tone];
}

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** True when text is so large that what is usually side by side must stack. */
export function useLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_FROM;
}

/** True when a long word needs the whole width, so that pictures beside text must give way. */
export function useCramped(): boolean {
  // Every row asks, so it does not follow the window, which on so small a screen keeps its width.
  return Dimensions.get('window').width / useFontScale() < CRAMPED_UNDER;
}
