import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, earlierOf, toEpochDay } from '@/domain/calendar/days';
import { scheduleOn } from '@/domain/habits/history';
import { periodDays } from '@/domain/habits/schedule';
import { isMinutes, MAX_TIMED_MINUTES, minutesSince } from '@/domain/habits/timer';
import { refuseField } from '@/domain/refusal';

import { type Habit, habitAsOn, track } from './histories';
import { editableHabit, tickHabit } from './ticks';

export interface HabitTimer {
  habit: Habit;
  /** The day that it began, which its minutes belong to. */
  day: Day;
  startedAt: number;
  dailyTarget: number;
}

/** One whose habit no longer counts minutes is left out. */
export async function runningTimers(db: Reader): Promise<HabitTimer[]> {
  const timers = await db.rows('habit_timers', { orderBy: 'started_at' });
  if (timers.length === 0) {
    return [];
  }
  const habits = await db.rows('habits', {
    where: 'not archived and id in (select habit_id from habit_timers where deleted_at is null)',
  });
  const tracked = await track(db, habits, db.today);
  return timers.flatMap(({ habitId, day: began, startedAt }) => {
    const found = tracked.find(({ habit }) => habit.id === habitId);
    const day = earlierOf(began, db.today);
    if (!found || !isMinutes(habitAsOn(found, day).unit)) {
      return [];
    }
    const schedule = scheduleOn(found.history, toEpochDay(day));
    const dailyTarget = schedule.target / periodDays(schedule);
    return { habit: found.habit, day, startedAt, dailyTarget };
  });
}

async function timerOf(db: Reader, habitId: string): Promise<HabitTimer | undefined> {
  return (await runningTimers(db)).find(({ habit }) => habit.id === habitId);
}

/** Only its start is stored, so it runs on while the app is closed. One that is running goes on. */
export async function startTimer(change: Change, habitId: string): Promise<void> {
  if (!isMinutes((await editableHabit(change, habitId)).unit)) {
    refuseField('form', { code: 'invalid' });
  }
  if (!(await timerOf(change, habitId))) {
    const timer = { habitId, day: change.today, startedAt: change.now };
    await change.put('habit_timers', habitId, timer);
  }
}

export async function discardTimer(change: Change, habitId: string): Promise<void> {
  const timer = await change.find('habit_timers', habitId);
  if (timer) {
    change.discard('habit_timers', timer);
  }
}

/** Logs the minutes that it ran, and returns them. Two devices that both stop it log them once. */
export async function stopTimer(change: Change, habitId: string): Promise<number> {
  const timer = await timerOf(change, habitId);
  const minutes = timer ? minutesSince(timer.startedAt, change.now) : 0;
  if (minutes > MAX_TIMED_MINUTES) {
    refuseField('form', { code: 'tooLarge' });
  }
  await discardTimer(change, habitId);
  if (timer && minutes > 0) {
    await tickHabit(change, habitId, timer.day, minutes, `${habitId}.${timer.startedAt}.timer`);
  }
  return minutes;
}
