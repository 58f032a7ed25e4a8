import * as v from 'valibot';

import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { validate } from '@/domain/validation';
import { type EntriesEdit, mergeEntries } from '@/domain/workouts/merge';
import { valuesOf } from '@/domain/workouts/sets';
import {
  entriesRule,
  occurrenceOf,
  planSet,
  type WorkoutExercise,
} from '@/domain/workouts/workout';

import { exerciseLookup } from './exercises';
import { type Background, backgroundsOf } from './progress';

export interface WorkoutPlan {
  name: string | null;
  note?: string | null;
  entries: WorkoutExercise[];
}

export interface TemplateSummary {
  id: string;
  name: string;
  note: string | null;
  exerciseNames: string[];
}

function rowsOf(db: Reader, templateId: string): Promise<Row<'template_exercises'>[]> {
  const selection = { where: 'template_id = ?', args: [templateId], orderBy: 'position, id' };
  return db.rows('template_exercises', selection);
}

export async function templateEntries(db: Reader, templateId: string): Promise<WorkoutExercise[]> {
  return (await rowsOf(db, templateId)).map(
    ({ id, exerciseId, note, restSeconds, supersetWithNext, sets }) => ({
      id,
      exerciseId,
      note,
      restSeconds,
      supersetWithNext,
      sets: sets.map((set, index) => planSet(set, `${id}.${index}`)),
    }),
  );
}

export async function listTemplates(db: Reader): Promise<TemplateSummary[]> {
  const [templates, exercises, exerciseOf] = await Promise.all([
    db.rows('workout_templates', { orderBy: 'created_at, name' }),
    db.rows('template_exercises', { orderBy: 'position, id' }),
    exerciseLookup(db),
  ]);
  return templates.map(({ id, name, note }) => ({
    id,
    name,
    note,
    exerciseNames: exercises
      .filter(({ templateId }) => templateId === id)
      .map(({ exerciseId }) => exerciseOf(exerciseId).name),
  }));
}

export async function templateInFull(
  db: Reader,
  id: string,
): Promise<(WorkoutPlan & { backgrounds: Record<string, Background> }) | null> {
  const [template, entries] = await Promise.all([
    db.find('workout_templates', id),
    templateEntries(db, id),
  ]);
  const backgrounds = await backgroundsOf(
    db,
    entries.map(({ exerciseId }) => exerciseId),
  );
  return template && { name: template.name, note: template.note, entries, backgrounds };
}

/** Makes the template hold exactly these exercises, writing only what differs. */
export async function writeExercises(
  change: Change,
  templateId: string,
  wanted: WorkoutExercise[],
): Promise<void> {
  const { entries } = validate(v.object({ entries: entriesRule }), { entries: wanted });
  for (const row of await rowsOf(change, templateId)) {
    if (!entries.some(({ id }) => id === row.id)) {
      change.discard('template_exercises', row);
    }
  }
  for (const [position, { id, note, sets, ...fields }] of entries.entries()) {
    await change.put('template_exercises', id, {
      ...fields,
      templateId,
      position,
      note: note || null,
      sets: sets.map((set) => ({ ...valuesOf(set), rpe: null })),
    });
  }
}

/** Creates a template, or gives the one with this id a workout's exercises and sets. */
export async function saveTemplate(
  change: Change,
  id: string | null,
  plan: WorkoutPlan,
): Promise<string> {
  const values = { name: plan.name ?? '', note: plan.note?.trim() || null, entries: [] };
  const template = id
    ? await change.update('workout_templates', id, values)
    : change.insert('workout_templates', values);
  const stored = await rowsOf(change, template.id);
  const entries = plan.entries.map((entry, index) => {
    const same = stored.filter(({ exerciseId }) => exerciseId === entry.exerciseId);
    return { ...entry, id: same[occurrenceOf(plan.entries, index)]?.id ?? change.newId() };
  });
  await writeExercises(change, template.id, entries);
  return template.id;
}

/** Changes only what is given, so that what another device changed meanwhile stands. */
export async function editTemplate(
  change: Change,
  id: string,
  { name, note }: { name?: string; note?: string },
  edit?: EntriesEdit,
): Promise<void> {
  await change.update('workout_templates', id, {
    name,
    note: note === undefined ? undefined : note.trim() || null,
    entries: edit && [],
  });
  if (edit) {
    const stored = await templateEntries(change, id);
    await writeExercises(change, id, mergeEntries(edit.before, edit.entries, stored));
  }
}

export async function deleteTemplate(change: Change, id: string): Promise<void> {
  await change.remove('workout_templates', id);
  await writeExercises(change, id, []);
}

/** Gives each template that version 1 last edited its rows, with ids that every device agrees on. */
export async function upgradeTemplates(change: Change): Promise<void> {
  for (const { id, entries } of await change.rows('workout_templates', {
    where: "entries != '[]'",
  })) {
    await writeExercises(
      change,
      id,
      entries.map((entry, index) => ({ ...entry, id: `${id}.${index}` })),
    );
  }
}
