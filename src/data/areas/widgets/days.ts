import { type HabitStatus, habitsOn } from '@/data/areas/habits/queries';
import { type Outlook, outlook } from '@/data/areas/money/ahead/outlook';
import { todayAgenda } from '@/data/areas/tasks/agenda';
import { startDay } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Store } from '@/data/engine/store/store';
import { addDays, type Day, daysOf, laterOf } from '@/domain/calendar/days';
import { isUsed } from '@/domain/home-layout';
import { nextDueDay } from '@/domain/tasks/schedule';
import type { WidgetRow } from '@/domain/widgets/page';

/** A widget turns to each of these by itself, with the app closed. */
const DAYS = 7;
/** As many as a widget that fills the screen has room for. */
const ROWS = 12;

export interface WidgetDay {
  day: Day;
  /** Null until a balance is known. */
  safe: Pick<Outlook, 'total' | 'daily'> | null;
  rows: WidgetRow[];
  habitsLeft: number;
  tasksLeft: number;
}

function tapsFor({ habit, frequency, target, count }: HabitStatus): number {
  const step = habit.unit === null ? 1 : habit.step;
  if (frequency !== 'daily') {
    return step === null ? 0 : 1;
  }
  return step === null ? 1 : Math.ceil((target - count) / step);
}

/** Habits and tasks take turns, so that a small widget shows some of each. */
function inTurns(habits: WidgetRow[], tasks: WidgetRow[]): WidgetRow[] {
  return Array.from({ length: ROWS }, (_, at) => [habits[at], tasks[at]])
    .flatMap((pair) => pair.filter((row) => row !== undefined))
    .slice(0, ROWS);
}

async function taskRow(db: Reader, subjectId: string): Promise<WidgetRow> {
  const task = await db.get('tasks', subjectId);
  const day = laterOf(task.dueDay ?? db.today, db.today);
  const againOn = nextDueDay({ ...task, dueDay: day }, db.today);
  return { kind: 'task', subjectId, day, title: task.title, taps: 1, ...(againOn && { againOn }) };
}

async function widgetDay(change: Change): Promise<WidgetDay> {
  await startDay(change);
  const { today: day, settings } = change;
  const statuses = isUsed(settings, 'habits') ? await habitsOn(change) : [];
  const agenda = isUsed(settings, 'tasks')
    ? await todayAgenda(change, ROWS)
    : { entries: [], left: 0 };
  const ahead = isUsed(settings, 'money') ? await outlook(change) : null;
  const habits = statuses
    .filter(({ due, frequency, total: done }) => due && (frequency === 'daily' || done === 0))
    .map((status): WidgetRow => {
      const { id, name } = status.habit;
      return { kind: 'habit', subjectId: id, day, title: name, taps: tapsFor(status) };
    });
  const tasks = await Promise.all(
    agenda.entries
      .filter(({ kind, completedOn }) => kind === 'task' && !completedOn)
      .map(({ id }) => taskRow(change, id)),
  );
  return {
    day,
    safe: ahead?.isKnown ? { total: ahead.total, daily: ahead.daily } : null,
    rows: inTurns(habits, tasks),
    habitsLeft: habits.length,
    tasksLeft: agenda.left,
  };
}

/** What the app would show on each of the coming days, if nothing were entered until then. */
export function widgetDays(store: Store): Promise<WidgetDay[]> {
  const { today } = store.context;
  return store.foresee(daysOf({ from: today, to: addDays(today, DAYS - 1) }), widgetDay);
}
