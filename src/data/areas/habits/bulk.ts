import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, earlierOf, laterOf } from '@/domain/calendar/days';
import { lookOf } from '@/domain/habits/look';
import { checkSchedule } from '@/domain/habits/schedule';
import { fingerprint } from '@/domain/importing/words';
import { fold } from '@/domain/text';

import { type HabitInput, NEW_HABIT } from './actions';
import type { Habit } from './histories';
import { noteId } from './notes';

const ROWS_PER_FLUSH = 2000;

export interface HabitRecord extends Partial<Omit<HabitInput, 'link' | 'linkCategoryIds'>> {
  name: string;
  archived?: boolean;
  ticks: { day: Day; quantity?: number }[];
  skips?: Day[];
  notes?: { day: Day; text: string }[];
  /** For a limit habit, the first and last day with an entry. An entry may be of nothing. */
  recorded?: DayRange;
}

export interface AddedHistory {
  habits: number;
  ticks: number;
  /** Ticks left out because their day has one already, or has not come yet. */
  skipped: number;
}

/** The id that any device gives a habit that is imported under this name. */
function importedId(name: string): string {
  return `imported.${fingerprint(fold(name.trim()))}`;
}

/** Finds the habit that a file's name means: one of that name, or one imported and since renamed. */
export async function habitFinder(db: Reader): Promise<(name: string) => Habit | undefined> {
  const habits = await db.rows('habits');
  return (name) =>
    habits.find((habit) => fold(habit.name) === fold(name.trim())) ??
    habits.find(({ id }) => id === importedId(name));
}

const COUNTS = `habit_id = ? and (deleted_at is null
  or import_id in (select id from imports where deleted_at is null))`;

/** The notes for days that have none, and had no imported one that the user removed. */
export async function missingNotes(
  db: Reader,
  habit: Habit | undefined,
  notes: HabitRecord['notes'] = [],
): Promise<{ day: Day; text: string }[]> {
  if (!habit || notes.length === 0) {
    return notes;
  }
  const sql = `select id from habit_notes where ${COUNTS}`;
  const taken = new Set(await db.values<string>('id', sql, [habit.id]));
  return notes.filter(({ day }) => !taken.has(noteId(habit.id, day)));
}

/** The days on which the habit has a tick or a skip, or had an imported one that the user removed. */
export async function recordedDays(db: Reader, habit: Habit | undefined): Promise<Set<Day>> {
  const sql = `
    select day from habit_ticks where ${COUNTS} union all
    select from_day from habit_breaks where kind = 'skip' and ${COUNTS}`;
  return new Set(habit && (await db.values<Day>('day', sql, [habit.id, habit.id])));
}

async function putHabit(
  change: Change,
  record: HabitRecord,
  position: number,
  importId: string | null,
): Promise<Habit> {
  const {
    ticks,
    skips: _skips,
    notes: _notes,
    recorded,
    frequency,
    target,
    weekdays,
    everyDays,
    ...details
  } = { ...NEW_HABIT, ...lookOf(record.name), archived: false, ...record };
  const days = ticks.map(({ day }) => day).sort();
  const startedOn = earlierOf(recorded?.from ?? days[0] ?? change.today, change.today);
  // The oldest stay editable on the free plan, so these are given ages in the order they came.
  const createdAt = change.now + Math.floor(position);
  const id = importedId(record.name);
  const habit = await change.put('habits', id, {
    ...details,
    startedOn,
    position,
    importId,
    createdAt,
  });
  const shared = { habitId: id, importId };
  const schedule = checkSchedule({ frequency, target, weekdays, everyDays }, habit);
  // An interval begins with the ticks that last met it, so the habit is next due when it was before.
  const began = (everyDays && habit.unit === null && days.at(-target)) || startedOn;
  await change.put('habit_schedules', `${id}.${began}`, { ...shared, ...schedule, fromDay: began });
  if (habit.archived) {
    const fromDay = laterOf(recorded?.to ?? days.at(-1) ?? startedOn, startedOn);
    const archive = { ...shared, kind: 'archive', fromDay, toDay: null } as const;
    await change.put('habit_breaks', `${id}.archive.${fromDay}`, archive);
  }
  return habit;
}

/** The time since a limit's last entry says nothing of whether it was kept, so it is a pause. */
async function pauseUnrecorded(
  change: Change,
  shared: { habitId: string; importId: string | null },
  { to }: DayRange,
  isNew: boolean,
): Promise<void> {
  const id = `${shared.habitId}.unrecorded`;
  const earlier = await change.find('habit_breaks', id);
  const fromDay = laterOf(addDays(to, 1), earlier?.fromDay ?? to);
  const toDay = earlier?.toDay ?? addDays(change.today, -1);
  if (earlier) {
    change.patch(
      'habit_breaks',
      earlier,
      fromDay > toDay ? { deletedAt: change.now } : { fromDay },
    );
  } else if (isNew && fromDay <= toDay) {
    await change.put('habit_breaks', id, { ...shared, kind: 'pause', fromDay, toDay });
  }
}

/** Writes the ticks of the days that are not taken, and returns how many. */
async function putTicks(
  change: Change,
  shared: { habitId: string; importId: string | null },
  ticks: HabitRecord['ticks'],
  taken: Set<Day>,
): Promise<number> {
  const fresh = new Map(
    ticks
      .filter(({ day }) => !taken.has(day) && day <= change.today)
      .map((tick) => [`${shared.habitId}.${tick.day}.import`, tick]),
  );
  const removed = await change.findAllEvenDeleted('habit_ticks', [...fresh.keys()]);
  for (const [at, [id, { day, quantity = 1 }]] of [...fresh].entries()) {
    const tick = { ...shared, day, quantity, source: 'import' } as const;
    if (removed.has(id)) {
      await change.put('habit_ticks', id, tick);
    } else {
      change.insert('habit_ticks', tick, id);
    }
    if ((at + 1) % ROWS_PER_FLUSH === 0) {
      await change.flush();
    }
  }
  return fresh.size;
}

/**
 * Adds habits with their history, for no XP and past the free limit. A habit of the same name gets
 * only the days that it lacks, so adding the same history twice, here or on two devices, adds it once.
 */
export async function addHabitHistory(
  change: Change,
  records: HabitRecord[],
  importId: string | null,
): Promise<AddedHistory> {
  const added = { habits: 0, ticks: 0, skipped: 0 };
  const find = await habitFinder(change);
  const position = await nextPosition(change, 'habits');
  for (const record of records) {
    const known = find(record.name);
    const habit = known ?? (await putHabit(change, record, position + added.habits, importId));
    const shared = { habitId: habit.id, importId };
    const taken = await recordedDays(change, known);
    const ticks = await putTicks(change, shared, record.ticks, taken);
    if (record.recorded && !habit.archived) {
      await pauseUnrecorded(change, shared, record.recorded, !known);
    }
    added.habits += known ? 0 : 1;
    added.ticks += ticks;
    added.skipped += record.ticks.length - ticks;
    for (const day of (record.skips ?? []).filter((candidate) => !taken.has(candidate))) {
      const skip = { ...shared, kind: 'skip', fromDay: day, toDay: day } as const;
      await change.put('habit_breaks', `${habit.id}.skip.${day}`, skip);
    }
    for (const note of await missingNotes(change, known, record.notes)) {
      await change.put('habit_notes', noteId(habit.id, note.day), { ...shared, ...note });
    }
  }
  return added;
}
