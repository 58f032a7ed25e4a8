import { DarkTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useContext, useEffect, useMemo } from 'react';

import { StoreProvider, useAppContext } from '@/data/engine/live/live';
import { GestureRoot } from '@/ui/layout/gesture-root';
import { Toaster } from '@/ui/overlays/toaster';
import { UserCalendar } from '@/ui/pickers/calendar';
import { useFontsReady } from '@/ui/theme/fonts';
import { CurrentTheme, themedStyles } from '@/ui/theme/theme';

import { LockGate } from '../lock';
import { SampleFrame } from '../sample';
import { useSession } from '../shared/session';
import { OpenFailedScreen, OtherTabScreen } from './problem-screens';
import { RootStack } from './root-stack';
import { Services } from './services';
import { startApp } from './start';

startApp();

function OpenApp(): ReactNode {
  const { today, settings } = useAppContext();
  const { weekStart } = settings;
  const calendar = useMemo(() => ({ today, weekStart }), [today, weekStart]);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <UserCalendar value={calendar}>
      <SampleFrame>
        <RootStack />
      </SampleFrame>
      <Services />
    </UserCalendar>
  );
}

function CurrentSession(): ReactNode {
  const session = useSession();
  switch (session.status) {
    case 'opening':
      return null;
    case 'waiting':
      return <OtherTabScreen />;
    case 'failed':
      return <OpenFailedScreen name={session.name} error={session.error} />;
    case 'open':
      return (
        <StoreProvider key={session.name} store={session.store}>
          <OpenApp />
        </StoreProvider>
      );
  }
}

export function RootLayout(): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useContext(CurrentTheme);
  const navigation = useMemo(
    () => ({
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, background: colors.background, card: colors.card },
    }),
    [scheme, colors],
  );
  const fontsReady = useFontsReady();
  return (
    <GestureRoot style={styles.root}>
      <ThemeProvider value={navigation}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <LockGate>{fontsReady && <CurrentSession />}</LockGate>
        <Toaster />
      </ThemeProvider>
    </GestureRoot>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
