import type { Change } from '@/data/engine/store/change';
import { isJudged } from '@/domain/workouts/progression';
import { occurrenceOf, type WorkoutExercise } from '@/domain/workouts/workout';

import { entriesOf } from './entries';
import { saveTemplate, templateEntries } from './templates';

function withGoalOf(entry: WorkoutExercise, planned: WorkoutExercise | undefined): WorkoutExercise {
  const goals = planned?.sets.filter(isJudged) ?? [];
  const working = entry.sets.filter(isJudged);
  const sets = entry.sets.map((set) => {
    const goal = isJudged(set) ? (goals[working.indexOf(set)] ?? goals.at(-1)) : undefined;
    return goal?.reps ? { ...goal, id: set.id, kind: set.kind } : set;
  });
  return { ...entry, sets };
}

/**
 * Gives a template a workout's exercises and sets. In a programme its working sets keep their
 * numbers, which are the goal: one day's misses or extra reps must not become it.
 */
export async function updateTemplate(change: Change, id: string, workoutId: string): Promise<void> {
  const { name, note } = await change.get('workout_templates', id);
  const isGoal = (await change.rows('programmes')).some(
    ({ progression, days }) => progression !== 'none' && days.some((day) => day.templateId === id),
  );
  const planned = isGoal ? await templateEntries(change, id) : [];
  const done = await entriesOf(change, workoutId);
  const entries = done.map((entry, place) => {
    const same = planned.filter(({ exerciseId }) => exerciseId === entry.exerciseId);
    return withGoalOf(entry, same[occurrenceOf(done, place)]);
  });
  await saveTemplate(change, id, { name, note, entries });
}
