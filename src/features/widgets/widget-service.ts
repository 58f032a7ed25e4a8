import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStore } from '@/data/engine/live/live';
import { homeWidget } from '@/platform/widgets/home-widget';

import { refreshWidget } from './refresh';

/** A widget is seen only with the app out of the way, so it is filled on leaving and costs no save anything. */
export function WidgetService(): null {
  const store = useStore();
  useEffect(() => {
    let isShown = false;
    async function follow(isInUse: boolean): Promise<void> {
      // iOS reports leaving twice, first as inactive.
      const isLeaving = !isInUse && !isShown;
      isShown = !isInUse;
      if (isLeaving || (isInUse && (await homeWidget.ticks()).length > 0)) {
        await refreshWidget(store);
      }
    }
    const report = (state: string): void => void follow(state === 'active').catch(console.warn);
    const subscription = AppState.addEventListener('change', report);
    report('active');
    return () => subscription.remove();
  }, [store]);
  return null;
}
