import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { type Climb, climbs, nextClimb } from '@/domain/workouts/climb';
import type { Exercise } from '@/domain/workouts/exercise';
import { hasBarbell } from '@/domain/workouts/library';
import {
  type LiftRule,
  type LiftSession,
  nextTarget,
  provenWeight,
  stepIn,
  type Target,
  topSets,
} from '@/domain/workouts/progression';
import { type SetValues, shownValue } from '@/domain/workouts/sets';
import { occurrenceOf, type WorkoutExercise } from '@/domain/workouts/workout';

import { exerciseLookup } from './exercises';
import { followedProgramme, type Programme } from './programmes';
import { rackOf } from './rack';
import { templateEntries } from './templates';

/** A programme's template that still exists. */
export interface PlannedTemplate {
  id: string;
  name: string;
  entries: WorkoutExercise[];
}

/** One exercise of a template, as its programme has it next. */
export interface Lift {
  entry: WorkoutExercise;
  exercise: Exercise;
  /** How many earlier entries of the template are of the same exercise. */
  occurrence: number;
  /** Null for what does not progress by weight. */
  rule: LiftRule | null;
  /** Null too until it has been done. */
  target: Target | null;
  /** What its rule's top sets begin with. Null while the user has to choose. */
  weight: number | null;
  /** For what progresses by reps or time instead. With neither, it keeps last time's numbers. */
  climb: Climb | null;
}

export async function templatesOf(db: Reader, { days }: Programme): Promise<PlannedTemplate[]> {
  const found = days.map(async ({ templateId: id }) => {
    const [template, entries] = await Promise.all([
      db.find('workout_templates', id),
      templateEntries(db, id),
    ]);
    return template ? [{ id, name: template.name, entries }] : [];
  });
  return (await Promise.all(found)).flat();
}

/** Far more than a run of misses, and few enough to read for Home. */
const SESSIONS_READ = 30;
/** What was lifted longer than this before a programme was made says little of one's strength. */
const STALE_AFTER_MS = 60 * 24 * 60 * 60 * 1000;

interface LoggedSet extends Pick<SetValues, 'kind' | 'weight' | 'weightUnit' | 'reps' | 'seconds'> {
  workoutId: string;
  day: Day;
  beganAt: number;
  templateId: string | null;
  name: string | null;
  entryId: string;
  setsAsked: number | null;
}

/** An exercise's latest workouts, oldest first, each as the sets of each time that it came. */
async function loggedWorkouts(db: Reader, exerciseId: string): Promise<LoggedSet[][][]> {
  const sets = await db.many<LoggedSet>(
    [
      'workoutId',
      'day',
      'beganAt',
      'templateId',
      'name',
      'entryId',
      'setsAsked',
      'kind',
      'weight',
      'weightUnit',
      'reps',
      'seconds',
    ],
    `select l.workout_id, l.day, l.began_at, w.template_id, w.name, l.entry_id, e.sets_asked, l.kind, l.weight, l.weight_unit, l.reps, l.seconds
      from (select distinct day, began_at from set_log where exercise_id = ?
        order by day desc, began_at desc limit ?) latest
      cross join set_log l on l.exercise_id = ? and l.day = latest.day and l.began_at = latest.began_at
      cross join workouts w on w.id = l.workout_id
      cross join workout_entries e on e.id = l.entry_id
      cross join workout_sets s on s.id = l.set_id
      order by l.day, l.began_at, l.workout_id, e.position, e.id, s.position`,
    [exerciseId, SESSIONS_READ, exerciseId],
  );
  const entries = new Map<string, LoggedSet[]>();
  sets.forEach((set) => addToGroup(entries, set.entryId, set));
  const workouts = new Map<string | undefined, LoggedSet[][]>();
  entries.forEach((entry) => addToGroup(workouts, entry[0]?.workoutId, entry));
  return [...workouts.values()];
}

const SAME_LIFT_WITHIN = 0.1;

/** Whether two days ask for the same, so that they advance together. A light day does not. */
function isSameLift(one: WorkoutExercise, other: WorkoutExercise): boolean {
  const [first = [], second = []] = [one, other].map(({ sets }) => topSets(sets));
  const [weight, otherWeight] = [first, second].map(
    ([set]) => set && shownValue(set, 'weight', 'kg'),
  );
  return (
    first.map(({ reps }) => reps).join() === second.map(({ reps }) => reps).join() &&
    (!weight || !otherWeight || Math.abs(weight - otherWeight) <= weight * SAME_LIFT_WITHIN)
  );
}

/** Written out, since spreading hundreds of rows is slow. */
function asSet({ kind, weight, weightUnit, reps, seconds }: LoggedSet): SetValues {
  return { kind, weight, weightUnit, reps, seconds, distance: null, distanceUnit: 'km', rpe: null };
}

function sessionsOf(
  logged: LoggedSet[][][],
  entry: WorkoutExercise,
  templates: PlannedTemplate[],
): LiftSession[] {
  return logged.flatMap((times) => {
    const { templateId, name } = times[0]?.[0] ?? {};
    const template = templates.find(
      (one) => one.id === templateId || (!templateId && one.name === name),
    );
    const planned = template?.entries.filter((one) => one.exerciseId === entry.exerciseId) ?? [];
    const own = planned.indexOf(entry);
    const place = own >= 0 ? own : planned.findIndex((other) => isSameLift(entry, other));
    const sets = planned.length > 0 ? times[place] : times.flat();
    const [first] = sets ?? [];
    return sets && first
      ? {
          day: first.day,
          sets: sets.map(asSet),
          isPlanned: planned.length > 0,
          setsAsked: first.setsAsked,
        }
      : [];
  });
}

/** What a programme asks of each exercise of one of its `templates`, from the sets logged so far. */
export async function liftsOf(
  db: Reader,
  programme: Programme,
  templates: PlannedTemplate[],
  { entries }: PlannedTemplate,
): Promise<Lift[]> {
  const [exerciseOf, steps] = await Promise.all([
    exerciseLookup(db),
    db.rows('programme_steps', { where: 'programme_id = ?', args: [programme.id] }),
  ]);
  const { progression, deloadAfter, deloadPercent } = programme;
  const unit = db.settings.weightUnit;
  // A wrong clock may have dated the programme in the future.
  const staleBefore = Math.min(programme.createdAt, db.now) - STALE_AFTER_MS;
  const lifts = entries.map(async (entry, place): Promise<Lift> => {
    const exercise = exerciseOf(entry.exerciseId);
    const occurrence = occurrenceOf(entries, place);
    const lift = {
      entry,
      exercise,
      occurrence,
      rule: null,
      target: null,
      weight: null,
      climb: null,
    };
    const { measure } = exercise;
    const top = topSets(entry.sets);
    const goal = top.map(({ reps }) => reps ?? 0);
    const planned = top.map((set) => shownValue(set, 'weight', unit)).find(Boolean) ?? null;
    const isLoaded = measure === 'weight' || (measure === 'bodyweight' && planned !== null);
    const advances = isLoaded ? goal.length > 0 && !goal.includes(0) : climbs(measure, entry.sets);
    if (progression === 'none' || !advances) {
      return lift;
    }
    const logged = await loggedWorkouts(db, exercise.id);
    const sessions = sessionsOf(logged, entry, templates).filter(
      ({ day }) => Date.parse(day) > staleBefore,
    );
    if (!isLoaded) {
      return { ...lift, climb: nextClimb(measure, entry.sets, sessions) };
    }
    const own = steps.find(({ exerciseId }) => exerciseId === exercise.id) ?? programme;
    const step = stepIn(own.step, own.stepUnit, unit);
    // Once the programme is older than all that is read, its first weight is long left behind.
    const isLongUnderWay =
      logged.length >= SESSIONS_READ && (logged[0]?.[0]?.[0]?.beganAt ?? 0) > programme.createdAt;
    const rule: LiftRule = {
      goal,
      start: isLongUnderWay ? null : planned,
      extraReps: progression === 'double' ? programme.extraReps : 0,
      step,
      deloadAfter,
      deloadPercent,
      lightest: Math.max(step, hasBarbell(exercise.id) ? rackOf(db.settings).bar : 0),
      unit,
    };
    const target = nextTarget(rule, sessions);
    return {
      ...lift,
      rule,
      target,
      weight: target?.weight ?? planned ?? provenWeight(rule, sessions),
    };
  });
  return Promise.all(lifts);
}

/** A template's lifts, if it is in the programme that the user follows. */
export async function followedLifts(db: Reader, templateId: string | null): Promise<Lift[]> {
  const programme = templateId ? await followedProgramme(db) : null;
  const templates = programme ? await templatesOf(db, programme) : [];
  const template = templates.find(({ id }) => id === templateId);
  return programme && template ? liftsOf(db, programme, templates, template) : [];
}

/** The lift that a workout's entry stands for. */
export function liftAt(
  lifts: readonly Lift[],
  entries: readonly WorkoutExercise[],
  place: number,
): Lift | undefined {
  const occurrence = occurrenceOf(entries, place);
  return lifts.find(
    (lift) => lift.exercise.id === entries[place]?.exerciseId && lift.occurrence === occurrence,
  );
}
