import { requireSlot } from '@/data/areas/plans/limits';
import type { Patch } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { ColorName, IconName } from '@/domain/appearance';
import { fromEpochDay, type TimeOfDay, toEpochDay } from '@/domain/calendar/days';
import { scheduleOn } from '@/domain/habits/history';
import { periodAt, spanOf } from '@/domain/habits/periods';
import { checkSchedule, type HabitLink, type Schedule } from '@/domain/habits/schedule';
import { refuseField } from '@/domain/refusal';

import { resumeHabits } from './breaks';
import { type Habit, historyOf } from './histories';
import { relinkHabits } from './links';
import { openBreak } from './open-breaks';
import { editableHabit } from './ticks';
import { payIfMet, takeBackTodays, takeBackUnmet } from './xp';

/** Far above what anyone keeps, and low enough for every screen to stay quick. */
const MAX_HABITS = 200;

export interface HabitInput extends Schedule {
  name: string;
  note: string | null;
  icon: IconName;
  color: ColorName;
  unit: string | null;
  step: number | null;
  reminderTime: TimeOfDay | null;
  link: HabitLink | null;
  linkCategoryIds: string[] | null;
}

export const NEW_HABIT: HabitInput = {
  name: '',
  note: null,
  icon: 'flame',
  color: 'orange',
  frequency: 'daily',
  target: 1,
  weekdays: null,
  unit: null,
  step: null,
  reminderTime: null,
  link: null,
  linkCategoryIds: null,
};

type Details = Omit<HabitInput, keyof Schedule>;

function detailsOf(input: HabitInput): Details {
  const { name, note, icon, color, unit, step, reminderTime, link, linkCategoryIds } = input;
  return {
    name,
    note: note?.trim() || null,
    icon,
    color,
    unit,
    step: unit === null ? null : step,
    reminderTime,
    link,
    linkCategoryIds: link === 'noSpend' && linkCategoryIds?.length ? linkCategoryIds : null,
  };
}

/** A workout link counts this week's or month's workouts so far. A no-spend link begins today. */
function linkStart(change: Change, { link, frequency }: HabitInput): Patch<'habits'> {
  const { from } = spanOf(frequency, toEpochDay(change.today), change.settings.weekStart);
  return { linkedFrom: link && (link === 'workout' ? fromEpochDay(from) : change.today) };
}

async function putSchedule(change: Change, habitId: string, schedule: Schedule): Promise<void> {
  const fromDay = change.today;
  await change.put('habit_schedules', `${habitId}.${fromDay}`, { ...schedule, habitId, fromDay });
}

function relinkSinceStart(change: Change, { id, linkedFrom }: Habit): Promise<void> {
  const days = { from: linkedFrom ?? change.today, to: change.today };
  return relinkHabits(change, days, { only: (habit) => habit.id === id });
}

async function requireRoom(change: Change): Promise<void> {
  await requireSlot(change, 'habits');
  const active = await change.number(
    'select count(*) from habits where deleted_at is null and not archived',
  );
  if (active >= MAX_HABITS) {
    refuseField('form', { code: 'tooMany', params: { max: MAX_HABITS } });
  }
}

export async function createHabit(
  change: Change,
  given: Partial<HabitInput> & { name: string },
): Promise<Habit> {
  const input = { ...NEW_HABIT, ...given };
  await requireRoom(change);
  const habit = change.insert('habits', {
    ...detailsOf(input),
    ...linkStart(change, input),
    startedOn: change.today,
    position: await nextPosition(change, 'habits'),
  });
  await putSchedule(change, habit.id, checkSchedule(input, habit));
  await relinkSinceStart(change, habit);
  return habit;
}

/** A new schedule or target applies from the current period on. */
export async function updateHabit(
  change: Change,
  id: string,
  given: Partial<HabitInput>,
): Promise<Habit> {
  const { today } = change;
  const before = await editableHabit(change, id);
  const history = await historyOf(change, before, today);
  const { from: _from, ...current } = scheduleOn(history, toEpochDay(today));
  const input = { ...before, ...current, ...given };
  const details = detailsOf(input);
  const relinked =
    details.link !== before.link ||
    String(details.linkCategoryIds) !== String(before.linkCategoryIds);
  const habit = change.patch('habits', before, {
    ...details,
    ...(relinked && linkStart(change, input)),
  });
  const schedule = checkSchedule(input, habit);
  if (JSON.stringify(schedule) !== JSON.stringify(current)) {
    await putSchedule(change, id, schedule);
    await takeBackUnmet(change, habit, { from: today, to: today });
    await payIfLowered(change, habit, periodAt(history, toEpochDay(today)).met);
  }
  if (relinked) {
    await relinkSinceStart(change, habit);
  }
  return habit;
}

/** A target lowered to what is done already meets the period, as its last tick would have. */
async function payIfLowered(change: Change, habit: Habit, wasMet: boolean): Promise<void> {
  const history = await historyOf(change, habit, change.today);
  const [last] = await change.rows('habit_ticks', {
    where: "habit_id = ? and day between ? and ? and source != 'import'",
    args: [habit.id, fromEpochDay(periodAt(history, toEpochDay(change.today)).from), change.today],
    orderBy: 'day desc',
    limit: 1,
  });
  if (last && !wasMet) {
    await payIfMet(change, habit.id, history, last.day);
  }
}

/** The streak waits while the habit is put away. */
export async function archiveHabit(change: Change, id: string): Promise<void> {
  if (!(await change.get('habits', id)).archived) {
    await change.update('habits', id, { archived: true });
    await openBreak(change, id, 'archive', change.today);
  }
}

export async function unarchiveHabit(change: Change, id: string): Promise<void> {
  if ((await change.get('habits', id)).archived) {
    await requireRoom(change);
    await change.update('habits', id, { archived: false });
    await resumeHabits(change, [id], 'archive');
  }
}

const HABIT_PARTS = [
  'habit_schedules',
  'habit_ticks',
  'habit_breaks',
  'habit_link_answers',
] as const;

export async function deleteHabit(change: Change, id: string): Promise<void> {
  await change.remove('habits', id);
  await takeBackTodays(change, id);
  for (const table of HABIT_PARTS) {
    for (const row of await change.rows(table, { where: 'habit_id = ?', args: [id] })) {
      change.discard(table, row);
    }
  }
}
