import { logMeasurement } from '@/data/areas/workouts/body';
import { writeEntries } from '@/data/areas/workouts/entries';
import { createProgramme } from '@/data/areas/workouts/programmes';
import { saveTemplate } from '@/data/areas/workouts/templates';
import type { Change } from '@/data/engine/store/change';
import { addDays } from '@/domain/calendar/days';
import { LIBRARY } from '@/domain/workouts/library';
import { isJudged } from '@/domain/workouts/progression';
import { DEFAULT_REST_SECONDS } from '@/domain/workouts/rest';
import { emptySet, type SetValues } from '@/domain/workouts/sets';
import { STARTERS } from '@/domain/workouts/starters';
import { roundTo } from '@/domain/workouts/units';
import type { WorkoutExercise } from '@/domain/workouts/workout';

import type { LifePart, LifeSize } from './life';
import type { Random } from './random';

const ROTATION = [
  { names: { en: 'Push day', es: 'Empuje' }, exerciseIds: STARTERS.push },
  { names: { en: 'Pull day', es: 'Tirón' }, exerciseIds: STARTERS.pull },
  { names: { en: 'Leg day', es: 'Pierna' }, exerciseIds: STARTERS.legs },
  { names: { en: 'Easy run', es: 'Carrera suave' }, exerciseIds: ['running'] },
];

/** The working weight reached by today. */
const KILOGRAMS: Record<string, number> = {
  'bench-press': 70,
  'overhead-press': 42,
  'incline-dumbbell-press': 24,
  'lateral-raise': 10,
  'triceps-pushdown': 30,
  deadlift: 120,
  'barbell-row': 62,
  'face-pull': 22,
  'dumbbell-curl': 14,
  squat: 95,
  'romanian-deadlift': 80,
  'leg-press': 160,
  'standing-calf-raise': 60,
};
const WORKOUTS_PER_BATCH = 50;

function sampleSets(
  change: Change,
  exerciseId: string,
  strength: number,
  random: Random,
): Partial<SetValues>[] {
  const threeOf = (make: () => Partial<SetValues>): Partial<SetValues>[] =>
    Array.from({ length: 3 }, make);
  const measure = LIBRARY.find(({ id }) => id === exerciseId)?.measure;
  if (measure === 'distance') {
    const distance = random.integer(40, 80) / 10;
    return [
      { distance, distanceUnit: 'km', seconds: Math.round(distance * random.integer(320, 370)) },
    ];
  }
  if (measure === 'time') {
    return threeOf(() => ({ seconds: 5 * Math.round(strength * random.integer(12, 18)) }));
  }
  if (measure === 'bodyweight') {
    return threeOf(() => ({ reps: Math.round(strength * random.integer(8, 11)) }));
  }
  const plate = change.settings.weightUnit === 'kg' ? 2.5 : 5;
  const plates = Math.round(((KILOGRAMS[exerciseId] ?? 20) * strength) / 2.5);
  const warmup = { kind: 'warmup', weight: plate * Math.round(plates * 0.55), reps: 10 } as const;
  const working = threeOf(() => ({ weight: plate * plates, reps: random.integer(6, 9) }));
  return plates > 15 ? [warmup, ...working] : working;
}

const PROGRAMME_NAMES = { en: 'Push, pull, legs', es: 'Empuje, tirón y pierna' };
const GOAL_REPS = 6;

/** A workout as a template, whose lifts ask for reps that it reached. */
function asPlan(entries: WorkoutExercise[]): WorkoutExercise[] {
  return entries.map((entry) => ({
    ...entry,
    sets: entry.sets.map((set) =>
      isJudged(set) && set.weight ? { ...set, reps: GOAL_REPS } : set,
    ),
  }));
}

/** A weighing for each workout and a waist for every fourth, both falling slowly. */
async function sampleBody(change: Change, size: LifeSize): Promise<void> {
  const perKilogram = change.settings.weightUnit === 'kg' ? 1 : 2.2;
  for (let index = 0; index < size.workouts; index += 1) {
    const ago = index / size.workouts;
    const day = addDays(change.today, -1 - Math.floor(ago * size.days));
    const wobble = 0.4 * Math.sin(index * 2.4);
    await logMeasurement(change, {
      day,
      value: roundTo((79 + 2.6 * ago + wobble) * perKilogram, 1),
    });
    if (index % 4 === 0) {
      await logMeasurement(change, {
        kind: 'waist',
        day,
        unit: 'kg',
        value: roundTo(84 + 3 * ago, 1),
      });
    }
  }
}

export const sampleWorkouts: LifePart = async (change, size, random) => {
  const { language, weightUnit } = change.settings;
  const days = [];
  for (let index = 0; index < size.workouts; index += 1) {
    const { names, exerciseIds } = ROTATION[index % ROTATION.length] as (typeof ROTATION)[number];
    const left = (size.workouts - 1 - index) / size.workouts;
    const day = addDays(change.today, -1 - Math.floor(left * size.days));
    const strength = 1 - left * (size.days > 365 ? 0.45 : 0.18);
    const entries: WorkoutExercise[] = exerciseIds.map((exerciseId) => ({
      id: change.newId(),
      exerciseId,
      note: null,
      restSeconds: DEFAULT_REST_SECONDS,
      supersetWithNext: false,
      sets: sampleSets(change, exerciseId, strength, random).map((set) => ({
        ...emptySet(weightUnit),
        ...set,
        id: change.newId(),
        done: true,
      })),
    }));
    const runSeconds = entries.length === 1 ? entries[0]?.sets[0]?.seconds : null;
    const { id } = change.insert('workouts', {
      name: names[language],
      day,
      status: 'finished',
      startedAt: Date.parse(`${day}T17:30:00Z`),
      durationMin: runSeconds ? Math.ceil(runSeconds / 60) : random.integer(45, 75),
      enteredOn: day,
      source: 'manual',
    });
    writeEntries(change, id, entries);
    if (!runSeconds && index >= size.workouts - ROTATION.length) {
      const plan = { name: names[language], entries: asPlan(entries) };
      days.push({ templateId: await saveTemplate(change, null, plan), weekdays: [] });
    }
    if ((index + 1) % WORKOUTS_PER_BATCH === 0) {
      await change.flush();
    }
  }
  if (days.length > 0) {
    const name = PROGRAMME_NAMES[language];
    await createProgramme(change, { name, days, weekdays: [1, 3, 5] });
  }
  await sampleBody(change, size);
};
