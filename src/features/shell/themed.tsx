import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeChoice } from '@/domain/appearance';
import { declareScheme, paintWindow } from '@/platform/appearance';
import { DARK, LIGHT } from '@/ui/theme/palettes';
import { CurrentTheme } from '@/ui/theme/theme';

import { useSession } from '../shared/session';

/** Dark until a database is open. */
function useThemeChoice(): ThemeChoice {
  const store = useSession((session) => (session.status === 'open' ? session.store : null));
  const subscribe = useCallback(
    (onChange: () => void) => store?.subscribe(onChange) ?? (() => undefined),
    [store],
  );
  return useSyncExternalStore(subscribe, () => store?.context.settings.theme ?? 'dark');
}

/** Gives the user's theme to the screens, the navigator and the system. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const choice = useThemeChoice();
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'light' ? LIGHT : DARK;
  const { background, card } = theme.colors;
  const dark = theme.scheme === 'dark';
  const navigation = useMemo(
    () => ({ ...DarkTheme, dark, colors: { ...DarkTheme.colors, background, card } }),
    [dark, background, card],
  );
  useEffect(() => declareScheme(choice), [choice]);
  useEffect(() => paintWindow(theme.scheme, background), [theme.scheme, background]);
  return (
    <CurrentTheme value={theme}>
      <ThemeProvider value={navigation}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </CurrentTheme>
  );
}
