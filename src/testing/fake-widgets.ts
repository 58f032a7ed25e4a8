import type { ReactElement } from 'react';

/** What the system holds for the home screen, as the two widget modules keep it. */
export const launcher = {
  ios: { layout: '', timeline: [] as { date: Date; props: object }[] },
  android: {
    info: { widgetName: 'Today', widgetId: 1, width: 320, height: 320 },
    drawn: null as ReactElement | null,
    handler: async (_event: object): Promise<void> => undefined,
  },
};

export const expoWidgets = {
  createWidget(_name: string, layout: string) {
    launcher.ios.layout = layout;
    return {
      getTimeline: async () => launcher.ios.timeline,
      updateTimeline(entries: typeof launcher.ios.timeline) {
        launcher.ios.timeline = entries;
      },
    };
  },
};

export const androidWidgetCalls = {
  getWidgetInfo: async () => [launcher.android.info],
  async requestWidgetUpdate(request: { renderWidget: (info: object) => { dark: ReactElement } }) {
    launcher.android.drawn = request.renderWidget(launcher.android.info).dark;
  },
  registerWidgetTaskHandler(handler: typeof launcher.android.handler) {
    launcher.android.handler = handler;
  },
};
