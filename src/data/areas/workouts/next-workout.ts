import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange } from '@/domain/calendar/days';
import { comingSlots, type Slot, slotsDone } from '@/domain/workouts/schedule';

import { filledIn } from './prefill';
import { followedProgramme, type Programme } from './programmes';
import { liveWorkout } from './sessions';
import { type Lift, liftsOf, type PlannedTemplate, templatesOf } from './targets';

/** A programme that was left for longer than this many workouts begins again at its first. */
const WORKOUTS_READ = 60;

interface DoneWorkout {
  day: Day;
  templateId: string | null;
  name: string | null;
  exerciseIds: string | null;
}

/** The programme's workouts that were done, oldest first, however they were logged. */
async function doneSlots(db: Reader, templates: PlannedTemplate[]): Promise<Slot[]> {
  const workouts = await db.many<DoneWorkout>(
    ['day', 'templateId', 'name', 'exerciseIds'],
    `select day, template_id, name, (select group_concat(exercise_id) from workout_entries
        where workout_id = w.id and deleted_at is null) as exercise_ids
      from (select * from workouts where deleted_at is null and status = 'finished'
        order by day desc, coalesce(started_at, created_at) desc limit ?) w
      order by day, coalesce(started_at, created_at)`,
    [WORKOUTS_READ],
  );
  const outlines = templates.map(({ id, name, entries }) => ({
    id,
    name,
    exerciseIds: entries.map(({ exerciseId }) => exerciseId),
  }));
  const logged = workouts.map(({ exerciseIds, ...workout }) => ({
    ...workout,
    exerciseIds: exerciseIds?.split(',') ?? [],
  }));
  return slotsDone(logged, outlines);
}

export interface PlannedWorkout extends Slot {
  name: string;
}

async function coming(
  db: Reader,
  programme: Programme,
  templates: PlannedTemplate[],
  until?: Day,
): Promise<PlannedWorkout[]> {
  const names = new Map(templates.map(({ id, name }) => [id, name]));
  const days = programme.days.filter(({ templateId }) => names.has(templateId));
  return comingSlots({ ...programme, days }, await doneSlots(db, templates), db.today, until).map(
    (slot) => ({ ...slot, name: names.get(slot.templateId) ?? '' }),
  );
}

/** The followed programme's workouts that are still to come on these days. */
export async function plannedWorkouts(
  db: Reader,
  { from, to }: DayRange,
): Promise<PlannedWorkout[]> {
  const programme = await followedProgramme(db);
  const all = programme ? await coming(db, programme, await templatesOf(db, programme), to) : [];
  return all.filter(({ day }) => day >= from && day <= to);
}

export interface NextWorkout extends PlannedWorkout {
  programme: Programme;
  lifts: Lift[];
}

/** What the followed programme has next. Nothing is next while a workout is under way. */
export async function nextWorkout(db: Reader): Promise<NextWorkout | null> {
  const programme = await followedProgramme(db);
  if (!programme || (await liveWorkout(db))) {
    return null;
  }
  const templates = await templatesOf(db, programme);
  const [next] = await coming(db, programme, templates);
  const template = templates.find(({ id }) => id === next?.templateId);
  return next && template
    ? { ...next, programme, lifts: await liftsOf(db, programme, templates, template) }
    : null;
}

export async function nextWorkoutFilledIn(db: Reader): Promise<NextWorkout | null> {
  const next = await nextWorkout(db);
  return next && { ...next, lifts: await filledIn(db, next.lifts) };
}

export interface ProgrammeInFull {
  programme: Programme;
  isFollowed: boolean;
  next: PlannedWorkout | null;
  workouts: { id: string; name: string; lifts: Lift[] }[];
}

/** The programme with this id, or with null the followed one. */
export async function programmeInFull(
  db: Reader,
  id: string | null,
): Promise<ProgrammeInFull | null> {
  const followed = await followedProgramme(db);
  const programme = id ? await db.find('programmes', id) : followed;
  if (!programme) {
    return null;
  }
  const templates = await templatesOf(db, programme);
  const isFollowed = followed?.id === programme.id;
  const [next = null] = isFollowed ? await coming(db, programme, templates) : [];
  const workouts = templates.map(async (template) => ({
    id: template.id,
    name: template.name,
    lifts: await filledIn(db, await liftsOf(db, programme, templates, template)),
  }));
  return { programme, isFollowed, next, workouts: await Promise.all(workouts) };
}
