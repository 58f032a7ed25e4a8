import { widgetDays } from '@/data/areas/widgets/days';
import { saveWidgetTicks } from '@/data/areas/widgets/ticks';
import type { Store } from '@/data/engine/store/store';
import { Turns } from '@/domain/turns';
import { isLockOn } from '@/platform/security/lock-setting';
import { homeWidget } from '@/platform/widgets/home-widget';

import { widgetPages } from './pages';

const turns = new Turns();

/** Saves the ticks that wait on the widget, and gives it the coming days afresh. */
export function refreshWidget(store: Store): Promise<void> {
  return turns.write(async () => {
    store.checkClock();
    const taken = await saveWidgetTicks(store, await homeWidget.ticks());
    if (!(await homeWidget.isPlaced())) {
      return homeWidget.show([], taken);
    }
    const { today, settings } = store.context;
    const isDiscreet = await isLockOn();
    // A day that cannot be worked out must not leave the names on show that a new lock hides.
    const days = settings.onboarded ? await widgetDays(store).catch(() => []) : [];
    return homeWidget.show(widgetPages(days, { today, theme: settings.theme, isDiscreet }), taken);
  });
}
