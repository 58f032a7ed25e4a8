import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { selectTuples } from '@/data/engine/store/select-tuples';
import {
  type Day,
  FIRST_DAY,
  fromEpochDay,
  toEpochDay,
  type Weekday,
} from '@/domain/calendar/days';
import type { Break, BreakKind, DatedSchedule, History } from '@/domain/habits/history';
import type { Frequency } from '@/domain/habits/schedule';
import { currentStreak } from '@/domain/habits/streaks';

import { BLOCK_BITS, BLOCK_DAYS, epochDaySql } from './totals';

export type Habit = Row<'habits'>;

export interface Tracked {
  habit: Habit;
  history: History;
}

/** A period that holds a day began at most this long before it. */
export const LONGEST_PERIOD_DAYS = 31;

type Packed = [
  firstTick: number | null,
  schedules: [number, Frequency, number, Weekday[] | null][],
  breaks: [BreakKind, number, number | null][],
  blocks: [number, number[]][],
];

// One text value for all habits: rows cost far more than bytes on their way out of the database.
const PACKED_SQL = `
  select '[' || group_concat('[' || habit.key || ',[' ||
    coalesce((select ${epochDaySql('min(day)')} from habit_ticks
      where habit_id = habit.value and deleted_at is null), 'null') || ',' ||
    (select json_group_array(json_array(${epochDaySql('from_day')}, frequency, target, json(weekdays)))
      from habit_schedules where habit_id = habit.value and deleted_at is null) || ',' ||
    (select json_group_array(json_array(kind, ${epochDaySql('from_day')}, ${epochDaySql('to_day')}))
      from habit_breaks where habit_id = habit.value and deleted_at is null
      and (to_day is null or to_day >= ?)) || ',[' ||
    coalesce((select group_concat('[' || block || ',' || totals || ']') from habit_totals
      where habit_id = habit.value and block >= ?), '') || ']]]') || ']' as tuples
  from json_each(?) habit`;

const EMPTY_BLOCK = Array<number>(BLOCK_DAYS).fill(0);
/** Stands in while a sync has brought a habit but not yet its schedule. */
const EVERY_DAY: DatedSchedule = { from: 0, frequency: 'daily', target: 1, weekdays: null };

function unpack(db: Reader, habit: Habit, [firstTick, dated, breaks, blocks]: Packed): History {
  const [first = EVERY_DAY, ...later] = dated
    .map(([from, frequency, target, weekdays]) => ({ from, frequency, target, weekdays }))
    .sort((one, other) => one.from - other.from);
  const byBlock = new Map(blocks);
  const firstBlock = blocks.length > 0 ? Math.min(...byBlock.keys()) : 0;
  const length = blocks.length > 0 ? Math.max(...byBlock.keys()) - firstBlock + 1 : 0;
  const filled = Array.from({ length }, (_, at) => byBlock.get(firstBlock + at) ?? EMPTY_BLOCK);
  return {
    start: Math.min(toEpochDay(habit.startedOn), firstTick ?? Infinity),
    schedules: [first, ...later],
    breaks: breaks.map(([kind, from, to]): Break => ({ kind, from, to: to ?? Infinity })),
    totals: ([] as number[]).concat(...filled),
    totalsFrom: firstBlock * BLOCK_DAYS,
    weekStart: db.settings.weekStart,
  };
}

/** The habits with their histories, which are exact for every period that reaches `from` or later. */
export async function track(
  db: Reader,
  habits: Habit[],
  from: Day = FIRST_DAY,
): Promise<Tracked[]> {
  if (habits.length === 0) {
    return [];
  }
  const first = toEpochDay(from) - LONGEST_PERIOD_DAYS;
  const tuples = await selectTuples<[number, Packed]>(db, PACKED_SQL, [
    fromEpochDay(first),
    first >> BLOCK_BITS,
    JSON.stringify(habits.map(({ id }) => id)),
  ]);
  const packed = new Map(tuples);
  return habits.map((habit, index) => ({
    habit,
    history: unpack(db, habit, packed.get(index) as Packed),
  }));
}

export async function historyOf(db: Reader, habit: Habit, from?: Day): Promise<History> {
  const [tracked] = await track(db, [habit], from);
  return (tracked as Tracked).history;
}

export function activeHabits(db: Reader): Promise<Habit[]> {
  return db.rows('habits', { where: 'not archived', orderBy: 'position, created_at, id' });
}

/** Most streaks are shorter than this, so most habits never have their older days read. */
const RECENT_DAYS = 60;

/** Reads recent days first, and the rest only for the habits whose streak goes back further. */
export async function trackStreaks(
  db: Reader,
  habits: Habit[],
): Promise<(Tracked & { streak: number })[]> {
  const today = toEpochDay(db.today);
  const edge = today - RECENT_DAYS;
  const recent = (await track(db, habits, fromEpochDay(edge))).map((tracked) => ({
    ...tracked,
    ...currentStreak(tracked.history, today),
  }));
  const longer = recent.filter(({ reached }) => reached < edge).map(({ habit }) => habit);
  const whole = new Map((await track(db, longer)).map(({ habit, history }) => [habit, history]));
  return recent.map(({ habit, history, length }) => {
    const full = whole.get(habit);
    return full
      ? { habit, history: full, streak: currentStreak(full, today).length }
      : { habit, history, streak: length };
  });
}
