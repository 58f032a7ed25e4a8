import { readOnlyIds, requireEditable } from '@/data/areas/plans/limits';
import { workoutDays } from '@/data/areas/workouts/totals';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  type DayRange,
  daysOf,
  laterOf,
  overlapOf,
  toEpochDay,
} from '@/domain/calendar/days';
import { totalOn } from '@/domain/habits/history';
import { isScheduled } from '@/domain/habits/periods';
import { localDayOf } from '@/platform/clock';

import { loggedWorkoutDays, openedDays, spendingDays } from './evidence';
import { type Habit, historyOf } from './histories';
import { payIfMet } from './xp';

/** Further back than this, nobody remembers whether they spent. */
const ASK_ABOUT_DAYS = 30;

interface LinkedDays {
  /** The link holds. */
  ticked: Day[];
  /** Nothing was spent, but the app was not opened either, so the user has to say. */
  unsure: Day[];
}

/**
 * A deleted category's spending has moved to another. The link follows it from that day on, and
 * leaves the days before as they were judged.
 */
function followDeleted(habit: Habit, deleted: Row<'categories'>[]): Habit {
  let { linkedFrom, linkCategoryIds } = habit;
  for (const { id, movedToId, deletedAt } of deleted) {
    if (movedToId && linkCategoryIds?.includes(id)) {
      const day = localDayOf(deletedAt ?? 0);
      linkCategoryIds = [...linkCategoryIds, movedToId];
      linkedFrom = laterOf(linkedFrom ?? day, day);
    }
  }
  return { ...habit, linkedFrom, linkCategoryIds };
}

async function linkedHabits(db: Reader, only: (habit: Habit) => boolean): Promise<Habit[]> {
  const all = await db.rows('habits', { where: 'link is not null and not archived' });
  const linked = all.filter(only);
  if (linked.length === 0) {
    return [];
  }
  const [readOnly, deleted] = await Promise.all([
    readOnlyIds(db, 'habits'),
    db.rows('categories', {
      where: 'deleted_at is not null',
      orderBy: 'deleted_at',
      withDeleted: true,
    }),
  ]);
  return linked
    .filter(({ id }) => !readOnly.includes(id))
    .map((habit) => followDeleted(habit, deleted));
}

function linkedRange(db: Reader, habit: Habit, range: DayRange): DayRange {
  return overlapOf(range, { from: habit.linkedFrom ?? habit.startedOn, to: db.today });
}

async function linkedDays(db: Reader, habit: Habit, range: DayRange): Promise<LinkedDays> {
  const answers = await db.rows('habit_link_answers', {
    where: 'habit_id = ? and day between ? and ?',
    args: [habit.id, range.from, range.to],
  });
  const counts = new Map(answers.map((answer) => [answer.day, answer.counts]));
  if (habit.link === 'workout') {
    const days = await workoutDays(db, range);
    return { ticked: days.filter((day) => counts.get(day) !== false), unsure: [] };
  }
  const spent = await spendingDays(db, range, habit.linkCategoryIds);
  const opened = await openedDays(db, range);
  const clean = daysOf(range).filter((day) => day < db.today && !spent.has(day));
  return {
    ticked: clean.filter((day) => counts.get(day) ?? opened.has(day)),
    unsure: clean.filter((day) => !counts.has(day) && !opened.has(day)),
  };
}

async function relink(change: Change, habit: Habit, range: DayRange, earn: boolean): Promise<void> {
  const { ticked } = await linkedDays(change, habit, range);
  const { breaks } = await historyOf(change, habit, range.from);
  const closed = breaks.filter(({ kind }) => kind === 'archive' || kind === 'plan');
  const isClosed = (day: Day): boolean =>
    closed.some(({ from, to }) => from <= toEpochDay(day) && toEpochDay(day) <= to);
  const ticks = await change.rows('habit_ticks', {
    where: 'habit_id = ? and day between ? and ?',
    args: [habit.id, range.from, range.to],
  });
  const missing = new Set(ticked);
  for (const tick of ticks.filter(({ source }) => source !== 'link')) {
    missing.delete(tick.day);
  }
  for (const tick of ticks.filter(({ source }) => source === 'link')) {
    if (!missing.delete(tick.day)) {
      change.discard('habit_ticks', tick);
    }
  }
  const added = [...missing].filter((day) => !isClosed(day)).sort();
  for (const day of added) {
    const tick = { habitId: habit.id, day, quantity: 1, source: 'link' } as const;
    await change.put('habit_ticks', `${habit.id}.${day}.link`, tick);
  }
  if (earn && added.length > 0) {
    const history = await historyOf(change, habit, range.from);
    const own = habit.link === 'workout' ? await loggedWorkoutDays(change, range) : missing;
    for (const day of added.filter((candidate) => own.has(candidate))) {
      await payIfMet(change, habit.id, history, day);
    }
  }
}

/** Makes the linked habits' ticks on these days agree with the workouts and the spending. */
export async function relinkHabits(
  change: Change,
  days: DayRange,
  { earn = true, only }: { earn?: boolean; only?: (habit: Habit) => boolean } = {},
): Promise<void> {
  for (const habit of await linkedHabits(change, only ?? Boolean)) {
    const range = linkedRange(change, habit, days);
    if (range.from <= range.to) {
      await relink(change, habit, range, earn);
    }
  }
}

/** Says whether those days count for a linked habit. A follow-up writes the ticks. */
export async function answerLink(
  change: Change,
  habitId: string,
  days: Day[],
  counts: boolean,
): Promise<void> {
  await requireEditable(change, 'habits', habitId);
  for (const day of days) {
    await change.put('habit_link_answers', `${habitId}.${day}`, { habitId, day, counts });
  }
}

/** Keeps the link from ticking again a day that the user has just cleared. */
export async function dismissLink(change: Change, habitId: string, day: Day): Promise<void> {
  for (const habit of await linkedHabits(change, ({ id }) => id === habitId)) {
    const range = linkedRange(change, habit, { from: day, to: day });
    await answerLink(change, habit.id, (await linkedDays(change, habit, range)).ticked, false);
  }
}

export interface LinkQuestion {
  habitId: string;
  name: string;
  days: Day[];
}

/** Recent days with no spending on record, on which the app was not opened. */
export async function linkQuestions(db: Reader): Promise<LinkQuestion[]> {
  const recent = { from: addDays(db.today, -ASK_ABOUT_DAYS), to: db.today };
  const questions: LinkQuestion[] = [];
  for (const habit of await linkedHabits(db, ({ link }) => link === 'noSpend')) {
    const { unsure } = await linkedDays(db, habit, linkedRange(db, habit, recent));
    if (unsure.length > 0) {
      const history = await historyOf(db, habit, recent.from);
      const days = unsure.filter(
        (day) => isScheduled(history, toEpochDay(day)) && totalOn(history, toEpochDay(day)) === 0,
      );
      questions.push({ habitId: habit.id, name: habit.name, days });
    }
  }
  return questions.filter(({ days }) => days.length > 0);
}
