import type { WidgetPage, WidgetTick } from '@/domain/widgets/page';

/** As in app.json. */
export const WIDGET_NAME = 'Today';

/** The home screen's widget. It never opens the database: it holds pages, and the ticks made on them. */
export interface HomeWidget {
  isPlaced(): Promise<boolean>;
  ticks(): Promise<WidgetTick[]>;
  /** Each page shows from the start of its day. Ticks other than `taken` keep waiting. */
  show(pages: WidgetPage[], taken: WidgetTick[]): Promise<void>;
  /** `catchUp` runs when a widget is placed or ticked, where the system starts the app's code for that. */
  serve(catchUp: () => Promise<void>): void;
}
