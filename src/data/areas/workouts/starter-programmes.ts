import type { Change } from '@/data/engine/store/change';
import { stepIn } from '@/domain/workouts/progression';
import { emptySet } from '@/domain/workouts/sets';
import { STARTER_PROGRAMMES, type StarterProgrammeKey } from '@/domain/workouts/starter-programmes';
import { planSet } from '@/domain/workouts/workout';

import { exerciseLookup } from './exercises';
import { createProgramme, followProgramme, setLiftStep } from './programmes';
import { writeExercises } from './templates';

/** Fixed, so that two devices that begin the same starter make it once. */
export function starterProgrammeId(key: StarterProgrammeKey): string {
  return `starter.${key}`;
}

/**
 * Follows a ready-made programme, whose templates become the user's. `names` are the programme's
 * and then each day's. What is left of it from an earlier time stays as the user had it.
 */
export async function beginStarterProgramme(
  change: Change,
  key: StarterProgrammeKey,
  [name, ...dayNames]: string[],
): Promise<string> {
  const id = starterProgrammeId(key);
  if (await change.find('programmes', id)) {
    await followProgramme(change, id);
    return id;
  }
  const { days: plans, restSeconds, step, ...rules } = STARTER_PROGRAMMES[key];
  const unit = change.settings.weightUnit;
  const exerciseOf = await exerciseLookup(change);
  const days = plans.map((plan) => ({
    templateId: `starter.${plan.key}`,
    weekdays: plan.weekdays ?? [],
  }));
  for (const [place, { templateId }] of days.entries()) {
    if (await change.find('workout_templates', templateId)) {
      continue;
    }
    await change.put('workout_templates', templateId, { name: dayNames[place] ?? '', entries: [] });
    const entries = (plans[place]?.lifts ?? []).map(([exerciseId, count, reps]) => {
      const amount = exerciseOf(exerciseId).measure === 'time' ? { seconds: reps } : { reps };
      const set = { ...emptySet(unit), ...amount };
      return {
        id: `${templateId}.${exerciseId}`,
        exerciseId,
        note: null,
        restSeconds,
        supersetWithNext: false,
        sets: Array.from({ length: count }, () => planSet(set, change.newId())),
      };
    });
    await writeExercises(change, templateId, entries);
  }
  await createProgramme(change, { ...rules, name, days, step: stepIn(step, 'kg', unit) }, id);
  for (const [exerciseId, , , own] of plans.flatMap(({ lifts }) => lifts)) {
    if (own) {
      await setLiftStep(change, id, exerciseId, stepIn(own, 'kg', unit));
    }
  }
  return id;
}
