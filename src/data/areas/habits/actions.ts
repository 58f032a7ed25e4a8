import { requireSlot } from '@/data/areas/plans/limits';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { ColorName, IconName } from '@/domain/appearance';
import { type Day, FIRST_DAY, fromEpochDay, laterOf, toEpochDay } from '@/domain/calendar/days';
import { type History, scheduleOn } from '@/domain/habits/history';
import { lookOf } from '@/domain/habits/look';
import { periodAt, spanOf } from '@/domain/habits/periods';
import { type Reminders, remindersAt, reminderTimes } from '@/domain/habits/reminders';
import {
  checkSchedule,
  type DayPart,
  type HabitLink,
  isSameUnit,
  MAX_REMINDERS,
  type Schedule,
} from '@/domain/habits/schedule';
import { refuseField } from '@/domain/refusal';

import { resumeHabits } from './breaks';
import { keepFormerAmount, keepFormerKind, keepFormerLink, keepFormerUnit } from './former-terms';
import { type Habit, historyOf } from './histories';
import { linkTickId, relinkHabits } from './links';
import { openBreak } from './open-breaks';
import { editableHabit } from './ticks';
import { discardTimer } from './timers';
import { payIfMet, takeBackTodays, takeBackUnmet } from './xp';

/** Far above what anyone keeps, and low enough for every screen to stay quick. */
const MAX_HABITS = 200;

export interface HabitInput extends Schedule, Reminders {
  name: string;
  note: string | null;
  icon: IconName;
  color: ColorName;
  unit: string | null;
  step: number | null;
  dayPart: DayPart | null;
  link: HabitLink | null;
  linkCategoryIds: string[] | null;
  isLimit: boolean;
}

export const NEW_HABIT: HabitInput = {
  name: '',
  note: null,
  icon: 'target',
  color: 'orange',
  frequency: 'daily',
  target: 1,
  weekdays: null,
  everyDays: null,
  isLimit: false,
  unit: null,
  step: null,
  reminderTime: null,
  laterReminderTimes: null,
  dayPart: null,
  link: null,
  linkCategoryIds: null,
};

const NO_LINK = { link: null, linkCategoryIds: null };

type Details = Omit<HabitInput, keyof Schedule>;

function detailsOf(input: HabitInput): Details {
  const { name, note, icon, color, unit, step, dayPart, link, linkCategoryIds, isLimit } = input;
  const times = isLimit ? [] : reminderTimes(input);
  if (times.length > MAX_REMINDERS) {
    refuseField('reminderTime', { code: 'tooMany', params: { max: MAX_REMINDERS } });
  }
  return {
    name,
    note: note?.trim() || null,
    icon,
    color,
    unit,
    step: unit === null ? null : step,
    isLimit,
    ...remindersAt(times),
    dayPart,
    link,
    linkCategoryIds: link === 'noSpend' && linkCategoryIds?.length ? linkCategoryIds : null,
  };
}

/**
 * A link counts the period under way, as far back as the habit has counted times toward a target. Days without
 * spending count only since the user began to watch them.
 */
function linkStart(change: Change, input: HabitInput, history: History, before: Habit): Day {
  const { from } = spanOf(history, toEpochDay(change.today));
  const unlinkable = [...history.formerUnits, ...(history.limit?.former ?? [])].filter(
    ({ value }) => value,
  );
  const first = fromEpochDay(Math.max(from, ...unlinkable.map(({ before: day }) => day)));
  if (input.link === 'workout') {
    return first;
  }
  return laterOf(first, (before.link === 'noSpend' && before.linkedFrom) || change.today);
}

/** Gives the habit this link from now on, and leaves earlier days to the one that it had. */
async function changeLink(change: Change, before: Habit, input: HabitInput): Promise<Habit> {
  const { link, linkCategoryIds } = detailsOf(input);
  if (link === before.link && String(linkCategoryIds) === String(before.linkCategoryIds)) {
    return change.get('habits', before.id);
  }
  const history = await historyOf(change, before, change.today);
  const linkedFrom = link && linkStart(change, input, history, before);
  const days = { from: linkedFrom ?? change.today, to: change.today };
  await keepFormerLink(change, before, days.from);
  const habit = change.patch('habits', before, { link, linkCategoryIds, linkedFrom });
  const todays = link ? null : await change.find('habit_ticks', linkTickId(habit.id, change.today));
  if (todays) {
    // No link judges today any more, so its tick becomes the user's own.
    change.patch('habit_ticks', todays, { source: 'manual' });
  }
  await relinkHabits(change, days, { only: ({ id }) => id === habit.id });
  return habit;
}

async function putSchedule(change: Change, habitId: string, schedule: Schedule): Promise<void> {
  const fromDay = change.today;
  await change.put('habit_schedules', `${habitId}.${fromDay}`, { ...schedule, habitId, fromDay });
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
  const input = { ...NEW_HABIT, ...lookOf(given.name), ...given };
  await requireRoom(change);
  const habit = change.insert('habits', {
    ...detailsOf(input),
    ...NO_LINK,
    startedOn: change.today,
    position: await nextPosition(change, 'habits'),
  });
  await putSchedule(change, habit.id, checkSchedule(input, input));
  return changeLink(change, habit, input);
}

/** A new schedule, target, unit, kind or link applies from the current period on. */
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
  const { link: _link, linkCategoryIds: _categories, ...details } = detailsOf(input);
  const habit = change.patch('habits', before, details);
  const schedule = checkSchedule(input, input);
  const isRescheduled = JSON.stringify(schedule) !== JSON.stringify(current);
  const hasNewUnit = !isSameUnit(before.unit, habit.unit);
  const hasNewKind = before.isLimit !== habit.isLimit;
  const isRemeasured = hasNewUnit || hasNewKind;
  if (isRescheduled) {
    await putSchedule(change, id, schedule);
  }
  if (hasNewUnit) {
    await keepFormerUnit(change, { habit: before, history }, habit.unit);
  }
  if (hasNewKind) {
    await keepFormerKind(change, { habit: before, history });
  }
  if (isRemeasured) {
    await keepFormerAmount(change, before, habit);
  }
  if (isRescheduled || isRemeasured) {
    await takeBackUnmet(change, habit, { from: today, to: today });
    await payIfLowered(change, habit, periodAt(history, toEpochDay(today)).met);
  }
  return changeLink(change, before, input);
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
    await discardTimer(change, id);
  }
}

export async function unarchiveHabit(change: Change, id: string): Promise<void> {
  if ((await change.get('habits', id)).archived) {
    await requireRoom(change);
    await change.update('habits', id, { archived: false });
    await resumeHabits(change, [id], 'archive');
    const days = { from: FIRST_DAY, to: change.today };
    await relinkHabits(change, days, { only: (habit) => habit.id === id });
  }
}

const HABIT_PARTS = [
  'habit_schedules',
  'habit_former_units',
  'habit_former_kinds',
  'habit_former_amounts',
  'habit_former_week_starts',
  'habit_former_links',
  'habit_ticks',
  'habit_notes',
  'habit_costs',
  'habit_timers',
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
