import { createWidget, type Widget } from 'expo-widgets';

import { tickIdOf, ticksBesides, type WidgetTick } from '@/domain/widgets/page';

import { localInstantOf } from '../clock';
import { iosLayout, type IosProps } from './ios-layout';
import { type HomeWidget, WIDGET_NAME } from './widget-type';

let created: Widget<IosProps> | undefined;

/** Creating it stores its layout, which the widget's own process runs. */
function widget(): Widget<IosProps> {
  created ??= createWidget(WIDGET_NAME, iosLayout);
  return created;
}

/** A press changes only the timeline's entry that is on show. */
async function ticks(): Promise<WidgetTick[]> {
  const all = (await widget().getTimeline()).flatMap(({ props }) => props.ticks ?? []);
  return [...new Map(all.map((tick) => [tickIdOf(tick), tick])).values()];
}

export const homeWidget: HomeWidget = {
  // The module cannot tell.
  isPlaced: async () => true,
  ticks,
  async show(pages, taken) {
    const waiting = ticksBesides(await ticks(), taken);
    const filledAt = Date.now();
    const entries = pages.map((page) => ({
      date: new Date(localInstantOf(page.day, '00:00')),
      props: { page, ticks: waiting, filledAt },
    }));
    widget().updateTimeline(entries.length > 0 ? entries : [{ date: new Date(), props: {} }]);
  },
  serve: () => undefined,
};
