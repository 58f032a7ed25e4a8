import { type NativeStackNavigationOptions, Stack, useIsFocused } from 'expo-router';
import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext } from '@/data/engine/live/live';
import { AmountsInFull } from '@/i18n';
import { OverlayHost } from '@/ui/overlays/overlay-host';
import { hideSnackbar } from '@/ui/overlays/overlays';
import { InSheetRoute } from '@/ui/overlays/sheet-window';
import { SceneFocused, useWide } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { OnboardingScreen } from '../onboarding';
import { OUT_OF_SIGHT } from './out-of-sight';
import { PageKeys } from './page-keys';
import { TAB_BAR_HEIGHT } from './tab-bar';
import { useFocusReturn } from './use-focus-return';

const FORM_ROUTE = /(^|-)(form|paywall)$/;
const SHEET_ROUTE = /(^|-)(sheet|capture)$/;
/** Where amounts are entered or confirmed. */
const ENTRY_ROUTE = /(^|-)(form|paywall|capture|import)$/;
/** What a new device may open before onboarding: the ways to bring existing data. */
const OPEN_ROUTE = /restore|shared$|sign-in|server-form/;

const FOOTER_CLEARANCE = 76;

function optionsFor({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  if (SHEET_ROUTE.test(route.name)) {
    return {
      headerShown: false,
      presentation: 'transparentModal',
      animation: 'none',
      contentStyle: { backgroundColor: 'transparent' },
    };
  }
  // A browser's stack throws away the layout of a screen under an opaque one. `Scene` hides it instead.
  if (Platform.OS === 'web') {
    return { headerShown: false, presentation: 'transparentModal' };
  }
  // Forms rise like modals but stay in the stack, so that the paywall can be pushed over them.
  return FORM_ROUTE.test(route.name)
    ? { headerShown: false, animation: 'slide_from_bottom', animationDuration: 220 }
    : { headerShown: false };
}

function useSnackbarPlace(name: string): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  if (useWide()) {
    return { bottom: bottom + FOOTER_CLEARANCE };
  }
  return name === '(tabs)'
    ? { bottom: bottom + TAB_BAR_HEIGHT + space.sm }
    : { bottom: bottom + FOOTER_CLEARANCE };
}

/** The keys of the routes that an opaque one covers, with spaces between. */
const Covered = createContext('');

function coveredKeys(routes: readonly { key: string; name: string }[]): string {
  const lastOpaque = routes.map(({ name }) => SHEET_ROUTE.test(name)).lastIndexOf(false);
  return routes.flatMap(({ key }, index) => (index < lastOpaque ? [key] : [])).join(' ');
}

function Scene({
  id,
  name,
  children,
}: {
  id: string;
  name: string;
  children: ReactNode;
}): ReactNode {
  const covered = useContext(Covered).split(' ').includes(id);
  const focused = useIsFocused();
  const { onboarded } = useAppContext().settings;
  const snackbarAt = useSnackbarPlace(name);
  useFocusReturn();
  useEffect(() => {
    // The last screen's Undo would cover the form's controls.
    if (FORM_ROUTE.test(name) || SHEET_ROUTE.test(name)) {
      hideSnackbar();
    }
  }, [name]);
  return (
    <SceneFocused value={focused}>
      <View style={[styles.fill, covered && OUT_OF_SIGHT]}>
        <InSheetRoute value={SHEET_ROUTE.test(name)}>
          <AmountsInFull value={ENTRY_ROUTE.test(name)}>
            {onboarded || OPEN_ROUTE.test(name) ? children : focused && <OnboardingScreen />}
          </AmountsInFull>
        </InSheetRoute>
      </View>
      {focused && onboarded && !ENTRY_ROUTE.test(name) && <PageKeys />}
      {focused && <OverlayHost layer="screen" snackbarAt={snackbarAt} />}
    </SceneFocused>
  );
}

/** A route's file name decides how it opens, so a new route needs no edit here. */
export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={optionsFor}
      layout={({ state, children }) => (
        <Covered value={coveredKeys(state.routes)}>{children}</Covered>
      )}
      screenLayout={({ route, children }) => (
        <Scene id={route.key} name={route.name}>
          {children}
        </Scene>
      )}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
