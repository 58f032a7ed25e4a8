import { currentRest } from '@/data/areas/workouts/rest';
import type { Query, Reader } from '@/data/engine/store/reader';
import { type Pending, type ReminderKind, reminderKindsFor } from '@/domain/reminders/plan';

import { mutedKinds } from './preferences';
import { snoozedAmong } from './snooze';
import { pendingHabits, pendingTimers } from './sources/habits';
import { pendingMissions } from './sources/missions';
import { pendingBills, pendingOverdrafts } from './sources/money';
import { pendingRoutines } from './sources/routines';
import { pendingTasks } from './sources/tasks';

async function pendingRest(db: Reader): Promise<Pending[]> {
  const rest = await currentRest(db);
  return rest
    ? [{ kind: 'rest', subjectId: 'end', day: db.today, name: '', when: rest.endsAt }]
    : [];
}

const SOURCES: Record<ReminderKind, Query<[], Pending[]>> = {
  habit: pendingHabits,
  routine: pendingRoutines,
  timer: pendingTimers,
  task: pendingTasks,
  bill: pendingBills,
  overdraft: pendingOverdrafts,
  missions: pendingMissions,
  rest: pendingRest,
};

/** Everything not yet done that the user wants to be reminded of. */
export async function pendingReminders(db: Reader): Promise<Pending[]> {
  const muted = await mutedKinds(db);
  const kinds = reminderKindsFor(db.settings).filter(
    (kind) => db.settings.onboarded && !muted.includes(kind),
  );
  const pending = (await Promise.all(kinds.map((kind) => SOURCES[kind](db)))).flat();
  return [...pending, ...(await snoozedAmong(db, pending))];
}
