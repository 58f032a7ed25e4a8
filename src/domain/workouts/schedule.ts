import { addDays, type Day, type Weekday, weekdayOf } from '../calendar/days';

export const SCHEDULES = ['rotation', 'weekdays'] as const;
export const MAX_PROGRAMME_DAYS = 14;

export interface ProgrammeDay {
  templateId: string;
  /** Used only by a programme on weekdays. */
  weekdays: Weekday[];
}

export interface Schedule {
  schedule: (typeof SCHEDULES)[number];
  days: ProgrammeDay[];
  /** The days on which a rotation trains. None means any. */
  weekdays: Weekday[];
}

/** A template on a day, planned or done. */
export interface Slot {
  day: Day;
  templateId: string;
}

function* rotation({ days, weekdays }: Schedule, done: Slot[], today: Day): Generator<Slot> {
  const last = done.at(-1);
  let place = days.findIndex(({ templateId }) => templateId === last?.templateId) + 1;
  for (let day = last && last.day >= today ? addDays(today, 1) : today; ; day = addDays(day, 1)) {
    const next = days[place % days.length];
    if (!next) {
      return;
    }
    if (weekdays.length === 0) {
      yield { day, templateId: next.templateId };
      return;
    }
    if (weekdays.includes(weekdayOf(day))) {
      yield { day, templateId: next.templateId };
      place += 1;
    }
  }
}

function* onWeekdays({ days }: Schedule, done: Slot[], today: Day): Generator<Slot> {
  if (days.every(({ weekdays }) => weekdays.length === 0)) {
    return;
  }
  let previous: Slot[] = [];
  for (let day = addDays(today, -7); ; day = addDays(day, 1)) {
    const slots = days
      .filter(({ weekdays }) => weekdays.includes(weekdayOf(day)))
      .map(({ templateId }) => ({ day, templateId }));
    for (const slot of day < today ? [] : slots) {
      const isIts = ({ templateId }: Slot): boolean => templateId === slot.templateId;
      // One done since the training day before was done early, unless it made up for that day.
      const from = previous[0] && !previous.some(isIts) ? addDays(previous[0].day, 1) : day;
      if (!done.some((one) => isIts(one) && one.day >= from && one.day <= day)) {
        yield slot;
      }
    }
    previous = slots.length > 0 ? slots : previous;
  }
}

/**
 * The workouts to come from today through `until`, and always the first. `done` is oldest first. A
 * rotation waits for a missed workout, while weekdays move on.
 */
export function comingSlots(schedule: Schedule, done: Slot[], today: Day, until = today): Slot[] {
  const slots: Slot[] = [];
  const walk = schedule.schedule === 'rotation' ? rotation : onWeekdays;
  for (const slot of walk(schedule, done, today)) {
    if (slot.day > until && slots.length > 0) {
      break;
    }
    slots.push(slot);
  }
  return slots;
}

interface Outline {
  name: string | null;
  exerciseIds: string[];
}

interface Template extends Outline {
  id: string;
}

interface Logged extends Outline {
  day: Day;
  /** The one that it was started from. */
  templateId: string | null;
}

/** The template that a workout logged by itself was: its namesake, or the one it mostly shares. */
function likelyTemplate(workout: Outline, templates: readonly Template[]): Template | undefined {
  const own = new Set(workout.exerciseIds);
  const likeness = ({ exerciseIds }: Template): number => {
    const planned = new Set(exerciseIds);
    return [...planned].filter((id) => own.has(id)).length / Math.max(planned.size, own.size, 1);
  };
  const [closest] = [...templates].sort((one, other) => likeness(other) - likeness(one));
  const namesake = templates.find(({ name }) => name === workout.name);
  return namesake ?? (closest && likeness(closest) > 0.5 ? closest : undefined);
}

/** Which templates these workouts were, oldest first. One said lift by lift is several of a day. */
export function slotsDone(workouts: readonly Logged[], templates: readonly Template[]): Slot[] {
  const unplaced = new Map<Day, string[]>();
  return workouts.flatMap((workout) => {
    const { day, templateId } = workout;
    if (templateId) {
      return templates.some(({ id }) => id === templateId) ? { day, templateId } : [];
    }
    const exerciseIds = [...(unplaced.get(day) ?? []), ...workout.exerciseIds];
    const template =
      likelyTemplate(workout, templates) ?? likelyTemplate({ name: null, exerciseIds }, templates);
    unplaced.set(day, template ? [] : exerciseIds);
    return template ? { day, templateId: template.id } : [];
  });
}
