import type { Weekday } from '../calendar/days';
import type { Progression } from './progression';
import type { Schedule } from './schedule';

export const STARTER_PROGRAMME_KEYS = ['strength', 'upperLower', 'dumbbells'] as const;
export type StarterProgrammeKey = (typeof STARTER_PROGRAMME_KEYS)[number];

/** An id from the library, its sets and their reps (seconds, if timed), and its own step in kg. */
type Lift = [exerciseId: string, sets: number, reps: number, step?: number];

export type StarterDayKey =
  | 'strengthA'
  | 'strengthB'
  | 'upperA'
  | 'lowerA'
  | 'upperB'
  | 'lowerB'
  | 'dumbbellsA'
  | 'dumbbellsB';

interface StarterProgramme extends Pick<Schedule, 'schedule' | 'weekdays'> {
  progression: Progression;
  /** In kilograms. */
  step: number;
  restSeconds: number;
  days: { key: StarterDayKey; weekdays?: Weekday[]; lifts: Lift[] }[];
}

/** They name no weights: a first workout takes last time's, or asks for them. */
// oxfmt-ignore
export const STARTER_PROGRAMMES: Record<StarterProgrammeKey, StarterProgramme> = {
  strength: {
    schedule: 'rotation', weekdays: [1, 3, 5], progression: 'linear', step: 2.5, restSeconds: 180,
    days: [
      { key: 'strengthA', lifts: [['squat', 3, 5], ['bench-press', 3, 5], ['barbell-row', 3, 8]] },
      { key: 'strengthB', lifts: [['squat', 3, 5], ['overhead-press', 3, 5], ['deadlift', 1, 5, 5], ['lat-pulldown', 3, 8]] },
    ],
  },
  upperLower: {
    schedule: 'weekdays', weekdays: [], progression: 'double', step: 2.5, restSeconds: 120,
    days: [
      { key: 'upperA', weekdays: [1], lifts: [['bench-press', 3, 6], ['barbell-row', 3, 8], ['dumbbell-shoulder-press', 3, 8], ['lat-pulldown', 3, 8], ['triceps-pushdown', 2, 10]] },
      { key: 'lowerA', weekdays: [2], lifts: [['squat', 3, 6, 5], ['romanian-deadlift', 3, 8, 5], ['leg-extension', 2, 10], ['standing-calf-raise', 3, 10, 5], ['cable-crunch', 2, 10]] },
      { key: 'upperB', weekdays: [4], lifts: [['overhead-press', 3, 6], ['seated-cable-row', 3, 8], ['incline-dumbbell-press', 3, 8], ['face-pull', 2, 12], ['cable-curl', 2, 10]] },
      { key: 'lowerB', weekdays: [5], lifts: [['deadlift', 2, 4, 5], ['leg-press', 3, 8, 5], ['lying-leg-curl', 3, 10], ['seated-calf-raise', 3, 10], ['plank', 2, 45]] },
    ],
  },
  dumbbells: {
    schedule: 'rotation', weekdays: [1, 3, 5], progression: 'double', step: 2.5, restSeconds: 90,
    days: [
      { key: 'dumbbellsA', lifts: [['goblet-squat', 3, 8], ['dumbbell-bench-press', 3, 8], ['dumbbell-row', 3, 8], ['glute-bridge', 2, 12], ['plank', 2, 30]] },
      { key: 'dumbbellsB', lifts: [['dumbbell-romanian-deadlift', 3, 8], ['dumbbell-shoulder-press', 3, 8], ['lunge', 2, 8], ['dumbbell-row', 3, 8], ['push-up', 2, 8]] },
    ],
  },
};
