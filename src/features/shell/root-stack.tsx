import { type NativeStackNavigationOptions, Stack, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext } from '@/data/store/live';
import { OverlayHost } from '@/ui/overlay-host';
import { hideSnackbar } from '@/ui/overlays';
import { InSheetRoute } from '@/ui/sheet-window';
import { SceneFocused, useWide } from '@/ui/theme';
import { GUTTER, space } from '@/ui/tokens';

import { OnboardingScreen } from '../onboarding';
import { MIC_SIZE, TAB_BAR_HEIGHT } from './tab-bar';

const FORM_ROUTE = /(^|[-/])(form|new|edit|paywall)$/;
const SHEET_ROUTE = /(^|[-/])(sheet|capture)$/;
/** What a new device may open before onboarding: the ways to bring existing data. */
const OPEN_ROUTE = /restore|sign-in|reset-password/;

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
    ? { bottom: bottom + TAB_BAR_HEIGHT + GUTTER, right: GUTTER + MIC_SIZE + space.sm }
    : { bottom: bottom + FOOTER_CLEARANCE };
}

function Scene({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const { onboarded } = useAppContext().settings;
  const snackbarAt = useSnackbarPlace(name);
  useEffect(() => {
    // The last screen's Undo would cover the form's controls.
    if (FORM_ROUTE.test(name) || SHEET_ROUTE.test(name)) {
      hideSnackbar();
    }
  }, [name]);
  return (
    <SceneFocused value={focused}>
      <InSheetRoute value={SHEET_ROUTE.test(name)}>
        {onboarded || OPEN_ROUTE.test(name) ? children : focused && <OnboardingScreen />}
      </InSheetRoute>
      {focused && <OverlayHost layer="screen" snackbarAt={snackbarAt} />}
    </SceneFocused>
  );
}

/** A route's file name decides how it opens, so a new route needs no edit here. */
export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={optionsFor}
      screenLayout={({ route, children }) => <Scene name={route.name}>{children}</Scene>}
    />
  );
}
