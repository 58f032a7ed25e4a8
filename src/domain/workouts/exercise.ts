import type { Language } from '../settings';

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'arms',
  'legs',
  'core',
  'cardio',
  'other',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const MEASURES = ['weight', 'bodyweight', 'assisted', 'time', 'distance', 'carry'] as const;
export type Measure = (typeof MEASURES)[number];

export type SetField = 'weight' | 'reps' | 'seconds' | 'distance';

/** What a set records. For bodyweight exercises the weight is added; for assisted ones, taken off. */
export const MEASURE_FIELDS: Record<Measure, readonly SetField[]> = {
  weight: ['weight', 'reps'],
  bodyweight: ['weight', 'reps'],
  assisted: ['weight', 'reps'],
  time: ['seconds'],
  distance: ['distance', 'seconds'],
  carry: ['weight', 'seconds'],
};

export type Equipment = 'barbell' | 'dumbbell' | 'machine' | 'cable' | 'kettlebell' | 'none';

/** One of the library's exercises or one of the user's own, named in the user's language. */
export interface Exercise {
  id: string;
  name: string;
  muscle: Muscle;
  measure: Measure;
  custom: boolean;
}

export interface LibraryExercise {
  id: string;
  names: Record<Language, string>;
  /** Other spellings, in either language. */
  aliases: string[];
  equipment: Equipment;
  muscle: Muscle;
  measure: Measure;
}
