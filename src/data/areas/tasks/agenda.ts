import { DAYS_AHEAD } from '@/data/areas/money/repeats/views';
import { type PlannedWorkout, plannedWorkouts } from '@/data/areas/workouts/next-workout';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  type DayRange,
  daysOf,
  earlierOf,
  laterOf,
} from '@/domain/calendar/days';
import { isUsed } from '@/domain/home-layout';
import { firstVisibleDay } from '@/domain/plans/limits';
import { firstDayOf, LAST, plannerDayOf, sortBy, timeOn } from '@/domain/tasks/order';

import { billEntries } from './bills';
import { type AgendaItem, openAndJustDone, type Page, taskPage } from './entries';
import { type LaterOccurrence, laterOccurrences } from './occurrences';
import { FIRST_DAY_SQL, OPEN, PLANNER_DAY_SQL, TOP_LEVEL } from './tables';

const timeOnSql = (day: string): string =>
  `coalesce(iif(due_day = ${day}, due_time, null), '${LAST}')`;

/** As with tasks, a bill ticked today stays in its list. */
function isCurrent({ completedOn }: AgendaItem, today: Day): boolean {
  return (completedOn ?? today) === today;
}

function placeToday(entry: AgendaItem, today: Day): string {
  if (!entry.dueDay || entry.dueDay >= today) {
    return `2${timeOn(entry, today)}`;
  }
  return entry.kind === 'bill' ? `0${entry.dueDay}` : '1';
}

export interface TodayAgenda extends Page {
  /** Open entries, on this page or not. */
  left: number;
  overdue: number;
  /** How many of the day's entries were ticked today. */
  done: number;
  /** What the durations of the open tasks add up to. */
  minutes: number;
}

/** Overdue, due today, or planned for today or earlier. Overdue comes first, and of that every bill. */
export async function todayAgenda(db: Reader, limit: number): Promise<TodayAgenda> {
  const { today } = db;
  const where = `${FIRST_DAY_SQL} <= ?`;
  // Today comes from the app's clock, never from the user, so it can stand in the SQL.
  const day = `'${today}'`;
  const [allBills, page, [counts], done] = await Promise.all([
    billEntries(db, today),
    openAndJustDone(db, {
      where,
      args: [today],
      orderBy: `iif(due_day < ${day}, '0', '1' || ${timeOnSql(day)}), priority, position`,
      limit,
    }),
    db.all<{ open: number; overdue: number; minutes: number }>(
      `select count(*) as open, total(due_day < ?) as overdue, total(duration_min) as minutes
       from tasks where ${OPEN} and ${where}`,
      [today, today],
    ),
    db.number(
      `select count(*) from tasks where deleted_at is null and completed_on = ? and ${where}`,
      [today, today],
    ),
  ]);
  const bills = allBills.filter(
    (bill) => isCurrent(bill, today) && (firstDayOf(bill) ?? LAST) <= today,
  );
  const waiting = bills.filter(({ completedOn }) => !completedOn);
  const lateBills = waiting.filter(({ dueDay }) => (dueDay ?? LAST) < today).length;
  const entries = sortBy([...bills, ...page.entries], (entry) => placeToday(entry, today));
  const open = entries.filter(({ completedOn }) => !completedOn);
  const beyond = new Set(open.slice(Math.max(limit, lateBills)));
  return {
    entries: entries.filter((entry) => !beyond.has(entry)),
    hasMore: page.hasMore || beyond.size > 0,
    left: (counts?.open ?? 0) + waiting.length,
    overdue: (counts?.overdue ?? 0) + lateBills,
    done: done + bills.length - waiting.length,
    minutes: counts?.minutes ?? 0,
  };
}

export async function upcomingAgenda(db: Reader, limit: number): Promise<Page> {
  const page = await openAndJustDone(db, {
    where: `${FIRST_DAY_SQL} > ?`,
    args: [db.today],
    orderBy: `${FIRST_DAY_SQL}, ${timeOnSql(FIRST_DAY_SQL)}, priority, position`,
    limit,
  });
  const lead = (entry: AgendaItem): string =>
    `${firstDayOf(entry)}${timeOn(entry, firstDayOf(entry))}`;
  const lastOpen = page.entries.filter(({ completedOn }) => !completedOn).pop();
  const reach = (page.hasMore && lastOpen && firstDayOf(lastOpen)) || LAST;
  const bills = (await billEntries(db, addDays(db.today, DAYS_AHEAD))).filter((bill) => {
    const day = firstDayOf(bill) ?? LAST;
    return isCurrent(bill, db.today) && db.today < day && day <= reach;
  });
  return { ...page, entries: sortBy<AgendaItem>([...bills, ...page.entries], lead) };
}

export interface PlannerDay extends Page {
  day: Day;
  later: LaterOccurrence[];
  /** Those that the followed programme puts on this day. */
  workouts: PlannedWorkout[];
  /** Open entries, on this page or not. */
  left: number;
  /** The day's load: what their durations add up to. */
  minutes: number;
}

/** Each day's entries, up to `limit` a day. A task with no planned day shows on its due day. */
export async function weekAgenda(db: Reader, week: DayRange, limit: number): Promise<PlannerDay[]> {
  const where = `${PLANNER_DAY_SQL} between ? and ? and (completed_on is null or completed_on >= ?)`;
  const args = [week.from, week.to, firstVisibleDay(db.plan, db.today)];
  const [bills, workouts, repeats, { entries }, counts] = await Promise.all([
    billEntries(db, week.to),
    isUsed(db.settings, 'workouts') ? plannedWorkouts(db, week) : [],
    laterOccurrences(db, { from: laterOf(week.from, db.today), to: week.to }),
    taskPage(db, {
      where: `rowid in (select rowid from (
        select rowid, row_number() over (
          partition by ${PLANNER_DAY_SQL}
          order by completed_on is not null, ${timeOnSql(PLANNER_DAY_SQL)}, priority, position
        ) as place from tasks where deleted_at is null and ${where}) where place <= ?)`,
      args: [...args, limit],
      orderBy: 'position',
      limit: limit * 7,
    }),
    db.all<{ day: Day; size: number; open: number; minutes: number }>(
      `select ${PLANNER_DAY_SQL} as day, count(*) as size, total(completed_on is null) as open,
         total(iif(completed_on is null, duration_min, 0)) as minutes
       from tasks where deleted_at is null and ${where} group by 1`,
      args,
    ),
  ]);
  return daysOf(week).map((day) => {
    const { size = 0, open = 0, minutes = 0 } = counts.find((count) => count.day === day) ?? {};
    const ofDay = [...bills, ...entries].filter((entry) => plannerDayOf(entry) === day);
    const waiting = ofDay.filter(({ kind, completedOn }) => kind === 'bill' && !completedOn);
    const sorted = sortBy(ofDay, (entry) => timeOn(entry, day));
    const later = repeats.filter(
      ({ id, dueDay }) => dueDay === day && !ofDay.some((entry) => entry.id === id),
    );
    return {
      day,
      entries: sorted,
      later: later.slice(0, limit),
      workouts: workouts.filter((workout) => workout.day === day),
      hasMore: size > limit || later.length > limit,
      left: open + waiting.length + later.length,
      minutes: later.reduce((sum, { durationMin }) => sum + (durationMin ?? 0), minutes),
    };
  });
}

/** What is waiting for a day: tasks left over from before both today and the week, then undated. */
export async function unplannedTasks(db: Reader, weekStart: Day, limit: number): Promise<Page> {
  const before = earlierOf(weekStart, db.today);
  const [bills, leftOver, undated] = await Promise.all([
    billEntries(db, before),
    taskPage(db, {
      where: `completed_on is null and ${FIRST_DAY_SQL} < ? and +${PLANNER_DAY_SQL} < ?`,
      args: [before, before],
      orderBy: 'priority, position',
      limit,
    }),
    taskPage(db, {
      where: `completed_on is null and ${FIRST_DAY_SQL} is null and ${TOP_LEVEL}`,
      orderBy: 'priority, position',
      limit,
    }),
  ]);
  const lateBills = bills.filter(
    (bill) => !bill.completedOn && (plannerDayOf(bill) ?? LAST) < before,
  );
  const entries = [...lateBills, ...leftOver.entries, ...undated.entries];
  const hasMore = leftOver.hasMore || undated.hasMore || entries.length > limit;
  return { entries: entries.slice(0, limit), hasMore };
}
