import { readOnlyIds, requireEditable } from '@/data/areas/plans/limits';
import { workoutDays } from '@/data/areas/workouts/totals';
import type { Row } from '@/data/engine/schema/rows';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  type DayRange,
  daysOf,
  FIRST_DAY,
  LAST_DAY,
  toEpochDay,
} from '@/domain/calendar/days';
import { totalOn } from '@/domain/habits/history';
import { isScheduled } from '@/domain/habits/periods';
import type { HabitLink } from '@/domain/habits/schedule';

import { loggedWorkoutDays, openedDays, spendingDays, tickedDays } from './evidence';
import { type Habit, historyOf } from './histories';
import { type LinkTerm, linkTerms } from './link-terms';
import { payIfMet } from './xp';

/** Further back than this, nobody remembers whether they spent. */
const ASK_ABOUT_DAYS = 30;

interface LinkedDays {
  /** The link holds. */
  ticked: Day[];
  /** Nothing was spent, but the app was not opened either, so the user has to say. */
  unsure: Day[];
  /** Answers about a workout that has since been deleted or moved. */
  stale: Row<'habit_link_answers'>[];
}

async function linkedDays(db: Reader, range: LinkTerm): Promise<LinkedDays> {
  const { habit, link, categoryIds, isSettled } = range;
  const answers = await db.rows('habit_link_answers', {
    where: 'habit_id = ? and day between ? and ?',
    args: [habit.id, range.from, range.to],
  });
  const counts = new Map(answers.map((answer) => [answer.day, answer.counts]));
  if (link === 'workout') {
    const days = await workoutDays(db, range);
    const stale = answers.filter(({ day }) => !days.includes(day));
    return { ticked: days.filter((day) => counts.get(day) !== false), unsure: [], stale };
  }
  const spent = await spendingDays(db, range, categoryIds);
  const known = await (isSettled ? tickedDays(db, range, habit.id) : openedDays(db, range));
  // Today counts only on the user's word, and only until they spend.
  const clean = daysOf(range).filter(
    (day) => !spent.has(day) && (day < db.today || counts.get(day)),
  );
  return {
    ticked: clean.filter((day) => counts.get(day) ?? known.has(day)),
    unsure: clean.filter((day) => !isSettled && !counts.has(day) && !known.has(day)),
    stale: [],
  };
}

export function linkTickId(habitId: string, day: Day): string {
  return `${habitId}.${day}.link`;
}

async function relink(change: Change, range: LinkTerm, earn: boolean): Promise<void> {
  const { habit, link } = range;
  const { ticked, stale } = await linkedDays(change, range);
  for (const answer of stale) {
    change.discard('habit_link_answers', answer);
  }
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
    await change.put('habit_ticks', linkTickId(habit.id, day), tick);
  }
  if (earn && added.length > 0) {
    const history = await historyOf(change, habit, range.from);
    const own = link === 'workout' ? await loggedWorkoutDays(change, range) : missing;
    for (const day of added.filter((candidate) => own.has(candidate))) {
      await payIfMet(change, habit.id, history, day);
    }
  }
}

interface RelinkOptions {
  earn?: boolean;
  only?: (habit: Habit) => boolean;
  link?: HabitLink;
}

/** Makes the linked habits' ticks on these days agree with the workouts and the spending. */
export async function relinkHabits(
  change: Change,
  days: DayRange,
  { earn = true, only, link }: RelinkOptions = {},
): Promise<void> {
  for (const term of await linkTerms(change, days, only)) {
    if (term.link === (link ?? term.link)) {
      await relink(change, term, earn);
    }
  }
}

/** Takes back what a link ticked here after another device had ended it. */
export async function dropUnlinkedTicks(change: Change): Promise<void> {
  const ticks = await change.rows('habit_ticks', {
    where: `${UNSYNCED} and source = 'link'
      and created_at > (select updated_at from habits where id = habit_id and not archived)`,
  });
  const readOnly = await readOnlyIds(change, 'habits');
  const terms = await linkTerms(change, { from: FIRST_DAY, to: LAST_DAY });
  for (const tick of ticks.filter(({ habitId }) => !readOnly.includes(habitId))) {
    const { habitId, day } = tick;
    const isJudged = terms.some(
      ({ habit, from, to }) => habit.id === habitId && from <= day && day <= to,
    );
    // After flying west, a tick may lie ahead of today, where no link has looked yet.
    if (!isJudged && day <= change.today) {
      change.discard('habit_ticks', tick);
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

/** What a habit's link makes of one day. A day without a workout is the user's own to tick. */
export type LinkVerdict = 'unlinked' | 'noWorkout' | 'spent' | 'holds';

export async function linkVerdict(db: Reader, habitId: string, day: Day): Promise<LinkVerdict> {
  const [term] = await linkTerms(db, { from: day, to: day }, ({ id }) => id === habitId);
  if (!term) {
    return 'unlinked';
  }
  if (term.link === 'workout') {
    return (await workoutDays(db, term)).length > 0 ? 'holds' : 'noWorkout';
  }
  return (await spendingDays(db, term, term.categoryIds)).size > 0 ? 'spent' : 'holds';
}

/** Keeps the link from ticking again a day that the user has just cleared. */
export async function dismissLink(change: Change, habitId: string, day: Day): Promise<void> {
  const [term] = await linkTerms(change, { from: day, to: day }, ({ id }) => id === habitId);
  if (term?.link === 'noSpend' && day === change.today) {
    // Taking back an early tick leaves the day to be judged when it ends.
    const answer = await change.find('habit_link_answers', `${habitId}.${day}`);
    if (answer) {
      change.discard('habit_link_answers', answer);
    }
  } else if (term) {
    await answerLink(change, habitId, (await linkedDays(change, term)).ticked, false);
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
  const terms = await linkTerms(db, recent, ({ link }) => link === 'noSpend');
  for (const habit of new Set(terms.map((term) => term.habit))) {
    const own = terms.filter((term) => term.habit === habit);
    const judged = await Promise.all(own.map((term) => linkedDays(db, term)));
    const unsure = judged.flatMap((days) => days.unsure).sort();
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
