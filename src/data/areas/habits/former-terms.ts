import * as v from 'valibot';

import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { addDays, type Day, toEpochDay, type WeekStart } from '@/domain/calendar/days';
import { type Meaning, totalOn } from '@/domain/habits/history';
import { periodAt } from '@/domain/habits/periods';
import { isSameUnit } from '@/domain/habits/schedule';
import { fingerprint } from '@/domain/importing/words';
import { settingsSchema } from '@/domain/settings';

import { type Habit, type Tracked, track } from './histories';
import { putDaysTick } from './ticks';

// A day has one former term: what held when it began. Changing back the same day removes it.

/** Leaves the days before today in the unit that the habit has had so far. */
export async function keepFormerUnit(
  change: Change,
  { habit, history }: Tracked,
  next: string | null,
): Promise<void> {
  const { today } = change;
  const id = `${habit.id}.${today}`;
  const kept = await change.find('habit_former_units', id);
  if (kept && isSameUnit(kept.unit, next)) {
    change.discard('habit_former_units', kept);
  } else if (!kept && history.start < toEpochDay(today)) {
    const former = { habitId: habit.id, beforeDay: today, unit: habit.unit };
    await change.put('habit_former_units', id, former);
  }
}

/** Leaves the days before today as limits, or as targets, when the habit becomes the other. */
export async function keepFormerKind(change: Change, { habit, history }: Tracked): Promise<void> {
  const { today } = change;
  const id = `${habit.id}.${today}`;
  const kept = await change.find('habit_former_kinds', id);
  if (kept) {
    change.discard('habit_former_kinds', kept);
  } else if (history.start < toEpochDay(today)) {
    const former = { habitId: habit.id, beforeDay: today, isLimit: habit.isLimit };
    await change.put('habit_former_kinds', id, former);
  }
}

/** Sets today's ticks aside with the meaning that they had, and brings back any that meant `next`. */
export async function keepFormerAmount(
  change: Change,
  { id: habitId, unit, isLimit }: Habit,
  next: Meaning,
): Promise<void> {
  const kind = isLimit ? 'limit' : 'target';
  const day = change.today;
  const ofToday = { where: 'habit_id = ? and day = ?', args: [habitId, day] };
  let quantity = 0;
  for (const tick of await change.rows('habit_ticks', ofToday)) {
    // A link's tick comes back with the link.
    quantity += tick.source === 'link' ? 0 : tick.quantity;
    change.discard('habit_ticks', tick);
  }
  const amounts = await change.rows('habit_former_amounts', ofToday);
  const kept = amounts.find(
    (amount) =>
      isSameUnit(amount.unit, next.unit) && ((amount.kind ?? kind) === 'limit') === next.isLimit,
  );
  if (kept) {
    change.discard('habit_former_amounts', kept);
    await putDaysTick(change, habitId, day, kept.quantity);
  }
  if (quantity > 0) {
    const id = `${habitId}.${day}.${kind}.${fingerprint(unit ?? '')}`;
    await change.put('habit_former_amounts', id, { habitId, day, unit, quantity, kind });
  }
}

/** Lets the link that the habit has had so far go on judging the days before `beforeDay`. */
export async function keepFormerLink(change: Change, habit: Habit, beforeDay: Day): Promise<void> {
  const { id: habitId, link, linkCategoryIds } = habit;
  const linkedFrom = habit.linkedFrom ?? habit.startedOn;
  if (link && linkedFrom < beforeDay) {
    const former = { habitId, link, linkCategoryIds, linkedFrom, beforeDay };
    await change.put('habit_former_links', `${habitId}.${linkedFrom}`, former);
  }
}

function weekStartIn(row: Row<'settings'> | null): WeekStart {
  return v.parse(settingsSchema.entries.weekStart, row?.deletedAt === null ? row.value : null);
}

/** Leaves each habit's past weeks as they were when the week start changes. */
export async function keepFormerWeekStart(change: Change): Promise<void> {
  const setting = change.written('settings').find(({ after }) => after.id === 'weekStart');
  // An Undo or a restore brings the former week starts along with the setting.
  const isBrought = change.journal.has('habit_former_week_starts');
  if (!setting || isBrought || weekStartIn(setting.before) === weekStartIn(setting.after)) {
    return;
  }
  const { today } = change;
  // A habit that arrives with the setting, in a restore, has lived under the new one.
  const arrived = change.written('habits').filter(({ before }) => before?.deletedAt !== null);
  const habits = (await change.rows('habits')).filter(
    ({ id }) => !arrived.some(({ after }) => after.id === id),
  );
  for (const { habit, history } of await track(change, habits, today)) {
    const id = `${habit.id}.${today}`;
    const kept = await change.find('habit_former_week_starts', id);
    if (kept?.weekStart === weekStartIn(setting.after)) {
      change.discard('habit_former_week_starts', kept);
    } else if (!kept) {
      // A week that today's tick has helped to meet keeps today.
      const { frequency, met } = periodAt(history, toEpochDay(today));
      const keepsToday = frequency === 'weekly' && met && totalOn(history, toEpochDay(today)) > 0;
      await change.put('habit_former_week_starts', id, {
        habitId: habit.id,
        beforeDay: addDays(today, Number(keepsToday)),
        weekStart: weekStartIn(setting.before),
      });
    }
  }
}
