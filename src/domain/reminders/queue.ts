import { addDays, type Day, DAY_MS, daysOf, type TimeOfDay } from '../calendar/days';
import { type Pending, remindedDays, subjectDayOf } from './plan';

/** iOS keeps only this many scheduled notifications. */
export const SMALLEST_QUEUE = 64;
/** The other half has a place for each of the days ahead. */
const MAX_DAILY = SMALLEST_QUEUE / 2;

export interface Reminder extends Pending {
  /** Changes with the instant, so that a reminder that moved is a different one. */
  id: string;
  at: number;
  /** Set if the system repeats it at this time every day. */
  dailyAt?: TimeOfDay;
  /** Set if it stands for several of its day: all their names. */
  together?: string[];
}

export interface ReminderQueue {
  /** Soonest first. */
  upcoming: Reminder[];
  /** The ids of those whose time has come but which still apply. Android may yet deliver them. */
  standing: string[];
  /** The ids that may stay on show. */
  onShow: string[];
}

interface Setting {
  now: number;
  today: Day;
  /** How many notifications the system keeps. */
  capacity: number;
  instantOf: (day: Day, time: TimeOfDay) => number;
}

const soonestFirst = (first: Reminder, second: Reminder): number => first.at - second.at;

const dailyIdOf = ({ kind, subjectId, when }: Pending): string => `${kind}.${subjectId}.${when}`;

const groupIdOf = ({ at }: Reminder): string => `several.${at}`;

function groupsOf(reminders: Reminder[], keyOf: (reminder: Reminder) => string): Reminder[][] {
  const groups = new Map<string, Reminder[]>();
  for (const reminder of reminders) {
    const group = groups.get(keyOf(reminder)) ?? [];
    group.push(reminder);
    groups.set(keyOf(reminder), group);
  }
  return [...groups.values()];
}

/** A repeating notification cannot start later or skip a day, so it fits only an unbroken series. */
function asDaily(series: Reminder[], { now, today, instantOf }: Setting): Reminder | null {
  const [first] = series;
  if (!first || typeof first.when === 'number') {
    return null;
  }
  const from = instantOf(today, first.when) > now ? today : addDays(today, 1);
  const isUnbroken = daysOf({ from, to: remindedDays(today).to }).every((day, position) => {
    const reminder = series[position];
    return reminder?.day === day && subjectDayOf(reminder) === day;
  });
  return isUnbroken ? { ...first, id: dailyIdOf(first), dailyAt: first.when } : null;
}

function withDailies(reminders: Reminder[], setting: Setting): Reminder[] {
  const dailies = groupsOf(reminders, dailyIdOf)
    .flatMap((series) => asDaily(series, setting) ?? [])
    .slice(0, MAX_DAILY);
  const repeated = new Set(dailies.map(({ id }) => id));
  return [...dailies, ...reminders.filter((reminder) => !repeated.has(dailyIdOf(reminder)))];
}

function onePerDay(reminders: Reminder[]): Reminder[] {
  const named = reminders.filter(({ kind }) => kind !== 'missions');
  return groupsOf(named, ({ day }) => day).flatMap(([first, ...others]) => {
    if (!first || others.length === 0) {
      return first ?? [];
    }
    const together = [...new Set([first, ...others].map(({ name }) => name))];
    return { ...first, id: groupIdOf(first), together };
  });
}

/** As many as possible keep their own notification, and each day after those gets one for all. */
function squeezed(reminders: Reminder[], room: number, { today }: Setting): Reminder[] {
  if (reminders.length <= room) {
    return reminders;
  }
  const lastDay = remindedDays(today).to;
  const near = reminders.filter(({ day }) => day <= lastDay);
  let alone = Math.min(near.length, room);
  while (alone > 0 && alone + new Set(near.slice(alone).map(({ day }) => day)).size > room) {
    alone -= 1;
  }
  const far = reminders.filter(({ day }) => day > lastDay);
  return [...near.slice(0, alone), ...onePerDay(near.slice(alone)), ...far].slice(0, room);
}

/** Fits what is pending into the system's queue, so that no day ahead is left without its reminder. */
export function queueReminders(pending: readonly Pending[], setting: Setting): ReminderQueue {
  const { now, capacity, instantOf } = setting;
  const reminders = pending
    .map((one): Reminder => {
      const at = typeof one.when === 'number' ? one.when : instantOf(one.day, one.when);
      return { ...one, at, id: `${one.kind}.${one.subjectId}.${at}` };
    })
    .sort(soonestFirst);
  const future = reminders.filter(({ at }) => at > now);
  const rest = future.filter(({ kind }) => kind === 'rest');
  const others = future.filter(({ kind }) => kind !== 'rest');
  // One place is kept free, so that starting a rest never has to push another reminder out.
  const fitting =
    others.length < SMALLEST_QUEUE
      ? others
      : squeezed(withDailies(others, setting), capacity - 1, setting);
  const standing = reminders.filter(({ at }) => at <= now);
  return {
    upcoming: [...rest, ...fitting].sort(soonestFirst),
    standing: standing.map(({ id }) => id),
    onShow: [
      ...reminders.map(({ id }) => id),
      ...standing.flatMap((one) => (now - one.at < DAY_MS ? [dailyIdOf(one), groupIdOf(one)] : [])),
    ],
  };
}
