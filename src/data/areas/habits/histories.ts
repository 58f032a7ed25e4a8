import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, FIRST_DAY, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import {
  type Break,
  type DatedSchedule,
  type Former,
  type History,
  isLimitOn,
  meaningOn,
} from '@/domain/habits/history';
import { currentStreak } from '@/domain/habits/streaks';

import { BLOCK_BITS, BLOCK_DAYS, epochDaySql } from './totals';

export type Habit = Row<'habits'>;

export interface Tracked {
  habit: Habit;
  history: History;
}

const LONGEST_MONTH = 31;

/** A period that holds a day began at most this long before it. */
export function longestPeriod({ schedules }: History): number {
  return Math.max(LONGEST_MONTH, ...schedules.map(({ everyDays }) => everyDays ?? 0));
}

interface Packed extends Pick<History, 'formerUnits' | 'formerWeekStarts'> {
  id: string;
  formerKinds: Former<number>[];
  formerAmounts: (Pick<Row<'habit_former_amounts'>, 'unit' | 'quantity' | 'kind'> & {
    day: number;
  })[];
  firstTick: number | null;
  schedules: DatedSchedule[];
  breaks: (Omit<Break, 'to'> & { to: number | null })[];
  blocks: { block: number; totals: number[] }[];
}

function formerSql(table: string, column: string): string {
  return `(select json_group_array(json_object('before', ${epochDaySql('before_day')}, 'value', ${column}))
    from (select * from ${table} where habit_id = habit.value and deleted_at is null
      order by before_day, id))`;
}

// One text value for all habits: rows cost far more than bytes on their way out of the database.
const PACKED_SQL = `
  select json_group_array(json_object(
    'id', habit.value,
    'firstTick', (select ${epochDaySql('min(day)')} from habit_ticks
      where habit_id = habit.value and deleted_at is null),
    'schedules', (select json_group_array(json_object('from', ${epochDaySql('from_day')},
        'frequency', frequency, 'target', target, 'weekdays', json(weekdays),
        'everyDays', every_days))
      from habit_schedules where habit_id = habit.value and deleted_at is null),
    'formerUnits', ${formerSql('habit_former_units', 'unit')},
    'formerKinds', ${formerSql('habit_former_kinds', 'is_limit')},
    'formerAmounts', (select json_group_array(json_object('day', ${epochDaySql('day')},
        'unit', unit, 'quantity', quantity, 'kind', kind))
      from habit_former_amounts where habit_id = habit.value and deleted_at is null),
    'formerWeekStarts', ${formerSql('habit_former_week_starts', 'week_start')},
    'breaks', (select json_group_array(json_object('kind', kind,
        'from', ${epochDaySql('from_day')}, 'to', ${epochDaySql('to_day')}))
      from habit_breaks where habit_id = habit.value and deleted_at is null
      and (to_day is null or ${epochDaySql('to_day')} >= habit.first)),
    'blocks', (select json_group_array(json_object('block', block, 'totals', json(totals)))
      from habit_totals where habit_id = habit.value and block >= habit.first >> ${BLOCK_BITS}))) as list
  from (select listed.value, cast(? - (select max(${LONGEST_MONTH}, coalesce(max(every_days), 0))
      from habit_schedules where habit_id = listed.value and deleted_at is null) as integer) as first
    from json_each(?) listed) habit`;

const EMPTY_BLOCK = Array<number>(BLOCK_DAYS).fill(0);
/** Stands in while a sync has brought a habit but not yet its schedule. */
const EVERY_DAY: DatedSchedule = {
  from: 0,
  frequency: 'daily',
  target: 1,
  weekdays: null,
  everyDays: null,
};

function unpack(db: Reader, habit: Habit, packed: Packed): History {
  const { firstTick, schedules, breaks, blocks, formerUnits, formerWeekStarts } = packed;
  const former = packed.formerKinds.map(({ before, value }) => ({ before, value: value === 1 }));
  const limit =
    habit.isLimit || former.length > 0
      ? { today: toEpochDay(db.today), isCurrent: habit.isLimit, former }
      : undefined;
  const [first = EVERY_DAY, ...later] = schedules.sort((one, other) => one.from - other.from);
  const byBlock = new Map(blocks.map(({ block, totals }) => [block, totals]));
  const firstBlock = blocks.length > 0 ? Math.min(...byBlock.keys()) : 0;
  const length = blocks.length > 0 ? Math.max(...byBlock.keys()) - firstBlock + 1 : 0;
  const filled = Array.from({ length }, (_, at) => byBlock.get(firstBlock + at) ?? EMPTY_BLOCK);
  return {
    start: Math.min(toEpochDay(habit.startedOn), firstTick ?? Infinity),
    schedules: [first, ...later],
    breaks: breaks.map(({ kind, from, to }): Break => ({ kind, from, to: to ?? Infinity })),
    totals: ([] as number[]).concat(...filled),
    totalsFrom: firstBlock * BLOCK_DAYS,
    unit: habit.unit,
    formerUnits,
    formerAmounts: packed.formerAmounts.map(({ kind, ...amount }) => ({
      ...amount,
      isLimit: kind ? kind === 'limit' : isLimitOn({ limit }, amount.day),
    })),
    weekStart: db.settings.weekStart,
    formerWeekStarts,
    limit,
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
  const [row] = await db.all<{ list: string }>(PACKED_SQL, [
    toEpochDay(from),
    JSON.stringify(habits.map(({ id }) => id)),
  ]);
  const packed = byId(JSON.parse(row?.list ?? '[]') as Packed[]);
  return habits.map((habit) => ({
    habit,
    history: unpack(db, habit, packed.get(habit.id) as Packed),
  }));
}

export async function historyOf(db: Reader, habit: Habit, from?: Day): Promise<History> {
  const [tracked] = await track(db, [habit], from);
  return (tracked as Tracked).history;
}

/** The habit with the unit and the kind that it had on that day. */
export function habitAsOn({ habit, history }: Tracked, day: Day): Habit {
  const { unit, isLimit } = meaningOn(history, toEpochDay(day));
  return { ...habit, unit, isLimit, step: unit === habit.unit ? habit.step : null };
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
