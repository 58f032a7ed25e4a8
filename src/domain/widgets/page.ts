import type { Day } from '../calendar/days';

/** A habit or a task that waits. */
export interface WidgetRow {
  kind: 'habit' | 'task';
  subjectId: string;
  /** The day of the occurrence that a tick finishes. */
  day: Day;
  title: string;
  /** How many ticks finish it. With none, only the user can say how much, so it opens the app. */
  taps: number;
  /** When a repeating task that is ticked on this page is next due. */
  againOn?: Day;
}

/** A press on a row. It waits with the widget until the app takes it. */
export interface WidgetTick extends Pick<WidgetRow, 'kind' | 'subjectId' | 'day'> {
  at: number;
}

export type WidgetColors = Record<
  'background' | 'text' | 'muted' | 'money' | 'danger' | 'habit' | 'task' | 'add',
  string
>;

/** What a widget shows on one day, in words. iOS stores it as a property list, which has no null. */
export interface WidgetPage {
  day: Day;
  heading: string;
  safe?: { name: string; amount: string; daily: string; tone: 'money' | 'danger' };
  rows: (WidgetRow & { link: string })[];
  /** Stands in for the rows where there are none. */
  note: string;
  add: { label: string; link: string };
  colors: Record<'light' | 'dark', WidgetColors>;
}

export function tickIdOf({ subjectId, at }: WidgetTick): string {
  return `widget.${subjectId}.${at}`;
}

export function ticksBesides(ticks: WidgetTick[], taken: WidgetTick[]): WidgetTick[] {
  const ids = new Set(taken.map(tickIdOf));
  return ticks.filter((tick) => !ids.has(tickIdOf(tick)));
}
