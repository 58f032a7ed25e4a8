import { SplashScreen } from 'expo-router';

import { DATABASE_NAME } from '@/data/device-store';
import type { Store } from '@/data/engine/store/store';
import { currentText } from '@/i18n';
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

/** Runs as the code loads, so that the database opens while React is still starting. */
export function startApp(): void {
  void SplashScreen.preventAutoHideAsync();
  useSession.subscribe((session) => session.status === 'open' && followLanguage(session.store));
  void openSession(DATABASE_NAME);
  showLanguage(deviceLocale().language);
}
