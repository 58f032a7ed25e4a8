import { habitsOnDays } from '@/data/areas/habits/queries';
import { comingOverdrafts } from '@/data/areas/money/ahead/outlook';
import { DAYS_AHEAD } from '@/data/areas/money/repeats/views';
import { billEntries } from '@/data/areas/tasks/bills';
import { laterOccurrences } from '@/data/areas/tasks/occurrences';
import { timedTasks } from '@/data/areas/tasks/queries';
import { currentRest } from '@/data/areas/workouts/rest';
import type { Query, Reader } from '@/data/engine/store/reader';
import { addDays, daysOf } from '@/domain/calendar/days';
import {
  MAX_QUEUED,
  MORNING,
  type Pending,
  REMINDER_KINDS,
  type ReminderKind,
} from '@/domain/reminders/plan';

import { mutedKinds } from './preferences';

/** For habits and repeating tasks. */
const REPEAT_DAYS_AHEAD = 14;
/** Someone who stays away longer than this is not nagged about missions. */
const MISSION_DAYS_AHEAD = 3;
/** Time to move money, and a last call for what only came into view since. */
const OVERDRAFT_DAYS_BEFORE = [3, 1];
/** Today's earlier tasks come first in the list, so it is longer than the queue. */
const TIMED_TASKS = MAX_QUEUED * 4;

async function pendingHabits(db: Reader): Promise<Pending[]> {
  if ((await db.number('select count(reminder_time) from habits where deleted_at is null')) === 0) {
    return [];
  }
  // Yesterday's reminder stays on show, for a Done after midnight.
  const days = daysOf({ from: addDays(db.today, -1), to: addDays(db.today, REPEAT_DAYS_AHEAD) });
  const statuses = await habitsOnDays(db, days);
  return days.flatMap((day) =>
    (statuses[day] ?? []).flatMap(({ habit, due, total, frequency }): Pending[] => {
      // Three times a week asks for no second time on the same day.
      const doneForTheDay = frequency !== 'daily' && total > 0;
      return habit.reminderTime && due && !doneForTheDay
        ? [{ kind: 'habit', subjectId: habit.id, day, name: habit.name, when: habit.reminderTime }]
        : [];
    }),
  );
}

async function pendingTasks(db: Reader): Promise<Pending[]> {
  const [current, later] = await Promise.all([
    timedTasks(db, TIMED_TASKS),
    // One missed day must not silence a repeating task.
    laterOccurrences(db, { from: db.today, to: addDays(db.today, REPEAT_DAYS_AHEAD) }),
  ]);
  return [...current, ...later].flatMap(({ id, title, dueDay, dueTime }): Pending[] =>
    dueDay && dueTime
      ? [{ kind: 'task', subjectId: id, day: dueDay, name: title, when: dueTime }]
      : [],
  );
}

async function pendingBills(db: Reader): Promise<Pending[]> {
  const bills = await billEntries(db, addDays(db.today, DAYS_AHEAD));
  return bills.flatMap(({ id, dueDay, title, completedOn }): Pending[] =>
    dueDay && !completedOn
      ? [{ kind: 'bill', subjectId: id, day: dueDay, name: title, when: MORNING }]
      : [],
  );
}

async function pendingOverdrafts(db: Reader): Promise<Pending[]> {
  return (await comingOverdrafts(db)).flatMap(({ accountId, name, day }) =>
    OVERDRAFT_DAYS_BEFORE.map((before) => ({
      kind: 'overdraft',
      subjectId: accountId,
      day: addDays(day, -before),
      name,
      when: MORNING,
    })),
  );
}

/** Today's missions have been seen, since the app is open. */
async function pendingMissions({ today }: Reader): Promise<Pending[]> {
  const days = daysOf({ from: addDays(today, 1), to: addDays(today, MISSION_DAYS_AHEAD) });
  return days.map((day) => ({ kind: 'missions', subjectId: 'new', day, name: '', when: MORNING }));
}

async function pendingRest(db: Reader): Promise<Pending[]> {
  const rest = await currentRest(db);
  return rest
    ? [{ kind: 'rest', subjectId: 'end', day: db.today, name: '', when: rest.endsAt }]
    : [];
}

const SOURCES: Record<ReminderKind, Query<[], Pending[]>> = {
  habit: pendingHabits,
  task: pendingTasks,
  bill: pendingBills,
  overdraft: pendingOverdrafts,
  missions: pendingMissions,
  rest: pendingRest,
};

/** Everything not yet done that the user wants to be reminded of. */
export async function pendingReminders(db: Reader): Promise<Pending[]> {
  const muted = await mutedKinds(db);
  const kinds = REMINDER_KINDS.filter((kind) => db.settings.onboarded && !muted.includes(kind));
  return (await Promise.all(kinds.map((kind) => SOURCES[kind](db)))).flat();
}
