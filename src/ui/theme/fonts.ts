import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export type Weight = 'regular' | 'medium' | 'semibold' | 'bold';

const FILES = {
  'Inter-regular': Inter_400Regular,
  'Inter-medium': Inter_500Medium,
  'Inter-semibold': Inter_600SemiBold,
  'Inter-bold': Inter_700Bold,
};

/** Android cannot pick a weight within a family loaded at run time, so each is its own family. */
export function font(weight: Weight): TextStyle {
  return { fontFamily: `Inter-${weight}` };
}

/** True once text can be drawn. If loading fails, the system's font stands in. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
