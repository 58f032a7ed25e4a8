import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { planEntries } from '@/domain/workouts/workout';

import { exerciseLookup } from './exercises';
import type { WorkoutPlan } from './live';
import { type Background, backgroundsOf } from './progress';

export interface TemplateSummary {
  id: string;
  name: string;
  note: string | null;
  exerciseNames: string[];
}

export async function listTemplates(db: Reader): Promise<TemplateSummary[]> {
  const [templates, exerciseOf] = await Promise.all([
    db.rows('workout_templates', { orderBy: 'created_at, name' }),
    exerciseLookup(db),
  ]);
  return templates.map(({ id, name, note, entries }) => ({
    id,
    name,
    note,
    exerciseNames: entries.map(({ exerciseId }) => exerciseOf(exerciseId).name),
  }));
}

export async function templateInFull(
  db: Reader,
  id: string,
): Promise<(WorkoutPlan & { backgrounds: Record<string, Background> }) | null> {
  const template = await db.find('workout_templates', id);
  return (
    template && {
      ...template,
      backgrounds: await backgroundsOf(
        db,
        template.entries.map(({ exerciseId }) => exerciseId),
      ),
    }
  );
}

/** Creates a template, or changes the one with this id. */
export async function saveTemplate(
  change: Change,
  id: string | null,
  plan: WorkoutPlan,
): Promise<string> {
  const values = {
    name: plan.name ?? '',
    note: plan.note?.trim() || null,
    entries: planEntries(plan.entries, change.newId),
  };
  const row = id
    ? await change.update('workout_templates', id, values)
    : change.insert('workout_templates', values);
  return row.id;
}

export async function deleteTemplate(change: Change, id: string): Promise<void> {
  await change.remove('workout_templates', id);
}
