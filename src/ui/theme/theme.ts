import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from './text-size';
import { colors, type Tone, WIDE_FROM } from './tokens';

const LARGE_TEXT_FROM = 1.3;

export type AccentTone = Exclude<Tone, 'accent'>;

export const Accent = createContext<AccentTone>('xp');

/** The fill of fields and quiet buttons: one step lighter than whatever they sit on. */
export const ControlFill = createContext(colors.card);

/** True under the tab bar, which covers the bottom safe area and brings the mic. */
export const InTabs = createContext(false);

/** False while another route covers this one. */
export const SceneFocused = createContext(true);

export function useColor(tone: Tone = 'accent'): string {
  const accent = useContext(Accent);
  return colors[tone === 'accent' ? accent : tone];
}

export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** True when text is so large that what is usually side by side must stack. */
export function useLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_FROM;
}
