import { SplashScreen } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useText } from '@/i18n';
import { EmptyState } from '@/ui/layout/notice';
import { themedStyles } from '@/ui/theme/theme';

import { useSession } from '../shared/session';
import { followAppState, loadLock, startLock, unlock, useLock } from './lock-state';

/** Sheets are windows of their own, so the cover has to be a window above them. */
function Cover({ locked }: { locked: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  useEffect(() => void SplashScreen.hideAsync(), []);
  const cover = (
    <View testID="lock-cover" style={styles.cover}>
      {locked && (
        <EmptyState
          icon={Lock}
          title={t('backup.lock.locked')}
          action={{ label: t('backup.lock.unlock'), onPress: () => void unlock() }}
        />
      )}
    </View>
  );
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{cover}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {cover}
    </Modal>
  );
}

/** The app starts only once unlocked. After that it stays mounted, so a lock loses nothing typed. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { enabled, locked, away } = useLock();
  const [started, setStarted] = useState(false);
  if (!locked && !started) {
    setStarted(true);
  }
  useEffect(() => {
    void startLock();
    const listener = AppState.addEventListener('change', followAppState);
    // Deleting all data also removes the setting, and then opens a new session.
    const unsubscribe = useSession.subscribe(({ status }) => status === 'open' && loadLock());
    return () => {
      listener.remove();
      unsubscribe();
    };
  }, []);
  return (
    <>
      {started && children}
      {enabled && (locked || away) ? <Cover locked={locked} /> : null}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
