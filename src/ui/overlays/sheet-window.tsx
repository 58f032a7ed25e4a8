import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { useLatest } from '../use-latest';
import { TopWindow } from './top-window';
import type { TopWindowProps } from './top-window-type';

/** True in a transparent route whose whole content is a sheet. */
export const InSheetRoute = createContext(false);

function RouteWindow({ onClose, children }: Omit<TopWindowProps, 'title'>): ReactNode {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <InSheetRoute value={false}>{children}</InSheetRoute>
    </View>
  );
}

/** Covers the app, holds the focus, and closes on Escape or Android's back button. */
export function SheetWindow({ title, onClose, children }: TopWindowProps): ReactNode {
  const close = useLatest(() => onClose());
  // On a phone such a route is a window already, and iOS cannot present two at the same moment.
  if (useContext(InSheetRoute) && Platform.OS !== 'web') {
    return <RouteWindow onClose={close}>{children}</RouteWindow>;
  }
  return (
    <TopWindow title={title} onClose={close}>
      {children}
    </TopWindow>
  );
}
