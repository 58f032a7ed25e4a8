import { SplashScreen } from 'expo-router';

import { amountsAreHidden } from '@/data/areas/settings/hidden-amounts';
import { DATABASE_NAME } from '@/data/device-store';
import { type Reads, touches } from '@/data/engine/store/staleness';
import type { Store } from '@/data/engine/store/store';
import { currentText, setAmountsHidden } from '@/i18n';
import { deviceLocale } from '@/platform/locale';

import { showLanguage } from '../shared/language';
import { openSession, useSession } from '../shared/session';

function followLanguage(store: Store): void {
  function update(): void {
    const { onboarded, language } = store.context.settings;
    if (onboarded && language !== currentText().language) {
      showLanguage(language);
    }
  }
  update();
  store.subscribe(update);
}

/** Its first read is ahead of every screen's, so no amount shows for a frame. */
function followHiddenAmounts(store: Store): void {
  let reads: Reads = { sources: new Set() };
  const update = (): void =>
    void store
      .read(async (db) => {
        reads = db;
        setAmountsHidden(await amountsAreHidden(db));
      })
      .catch(console.warn);
  update();
  store.subscribe(({ writes }) => touches(writes, reads) && update());
}

let isStarted = false;

/** Work in the background may have started it before the screens, or failed to while the phone was locked. */
export function startSession(): void {
  if (!isStarted) {
    isStarted = true;
    useSession.subscribe((session) => {
      if (session.status === 'open') {
        followLanguage(session.store);
        followHiddenAmounts(session.store);
      }
    });
    void openSession(DATABASE_NAME);
    showLanguage(deviceLocale().language);
  } else if (useSession.getState().status === 'failed') {
    void openSession(DATABASE_NAME);
  }
}

/** Runs as the code loads, so that the database opens while React is still starting. */
export function startApp(): void {
  void SplashScreen.preventAutoHideAsync();
  startSession();
}
