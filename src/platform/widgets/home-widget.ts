// Android's widget. iOS has its own file.
import { File, Paths } from 'expo-file-system';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { ticksBesides, type WidgetPage, type WidgetTick } from '@/domain/widgets/page';

import { currentMoment } from '../clock';
import { androidLayout, tapsLeft, TICK } from './android-layout';
import { type HomeWidget, WIDGET_NAME } from './widget-type';

interface Held {
  pages: WidgetPage[];
  ticks: WidgetTick[];
}

// Reading and writing never wait, so two presses cannot overwrite each other.
const file = (): File => new File(Paths.document, 'widget.json');

function read(): Held {
  try {
    return JSON.parse(file().textSync()) as Held;
  } catch {
    return { pages: [], ticks: [] };
  }
}

function write(held: Held): void {
  file().write(JSON.stringify(held));
}

function pageOfToday({ pages }: Held): WidgetPage | undefined {
  const { today } = currentMoment();
  return pages.filter(({ day }) => day <= today).at(-1) ?? pages[0];
}

function draw({ height }: WidgetInfo): WidgetRepresentation {
  const held = read();
  const drawn = (scheme: 'light' | 'dark') =>
    androidLayout(pageOfToday(held), held.ticks, height, scheme);
  return { light: drawn('light'), dark: drawn('dark') };
}

/** Just after midnight the widget may still show yesterday, but the tick is today's. */
function tick(pressed: unknown): void {
  const held = read();
  const row = pageOfToday(held)?.rows.find(({ subjectId }) => subjectId === pressed);
  if (row && tapsLeft(row, held.ticks) > 0) {
    const { kind, subjectId, day } = row;
    write({ ...held, ticks: [...held.ticks, { kind, subjectId, day, at: Date.now() }] });
  }
}

export const homeWidget: HomeWidget = {
  isPlaced: async () => (await getWidgetInfo(WIDGET_NAME)).length > 0,
  ticks: async () => read().ticks,
  show(pages, taken) {
    write({ pages, ticks: ticksBesides(read().ticks, taken) });
    return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: draw });
  },
  serve(catchUp) {
    registerWidgetTaskHandler(async (event) => {
      const { widgetAction, clickAction, clickActionData, widgetInfo, renderWidget } = event;
      if (widgetAction === 'WIDGET_DELETED') {
        return;
      }
      if (clickAction === TICK) {
        tick(clickActionData?.subjectId);
      }
      renderWidget(draw(widgetInfo));
      const { pages, ticks } = read();
      if (ticks.length > 0 || pages[0]?.day !== currentMoment().today) {
        await catchUp();
      }
    });
  },
};
