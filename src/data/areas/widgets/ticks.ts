import { markReminderDone } from '@/data/areas/reminders/respond';
import type { Store } from '@/data/engine/store/store';
import { earlierOf } from '@/domain/calendar/days';
import { tickIdOf, type WidgetTick } from '@/domain/widgets/page';
import { localDayOf } from '@/platform/clock';

/** Saves each tick once, as of the day on which it was made. Returns all but those to try again. */
export async function saveWidgetTicks(store: Store, ticks: WidgetTick[]): Promise<WidgetTick[]> {
  const taken: WidgetTick[] = [];
  for (const tick of [...ticks].sort((first, second) => first.at - second.at)) {
    const madeOn = earlierOf(localDayOf(tick.at), store.context.today);
    // iOS may turn the page a little after midnight.
    const day = tick.kind === 'habit' ? madeOn : tick.day;
    const outcome = await store.runOn(madeOn, markReminderDone, tickIdOf(tick), { ...tick, day });
    if (outcome.ok || outcome.refusal.kind !== 'failed') {
      taken.push(tick);
    }
  }
  return taken;
}
