import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';

import { StoreProvider, useAppContext } from '@/data/engine/live/live';
import { GestureRoot } from '@/ui/layout/gesture-root';
import { Toaster } from '@/ui/overlays/toaster';
import { UserCalendar } from '@/ui/pickers/calendar';
import { useFontsReady } from '@/ui/theme/fonts';
import { themedStyles } from '@/ui/theme/theme';

import { LockGate } from '../lock';
import { SampleFrame } from '../sample';
import { useSession } from '../shared/session';
import { OpenFailedScreen, OtherTabScreen } from './problem-screens';
import { RootStack } from './root-stack';
import { Services } from './services';
import { startApp } from './start';
import { Themed } from './themed';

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

function Root(): ReactNode {
  const styles = useStyles();
  const fontsReady = useFontsReady();
  return (
    <GestureRoot style={styles.root}>
      <LockGate>{fontsReady && <CurrentSession />}</LockGate>
      <Toaster />
    </GestureRoot>
  );
}

export function RootLayout(): ReactNode {
  return (
    <Themed>
      <Root />
    </Themed>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
