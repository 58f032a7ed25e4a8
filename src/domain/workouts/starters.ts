export const STARTER_KEYS = ['push', 'pull', 'legs', 'fullBody', 'home'] as const;
export type StarterKey = (typeof STARTER_KEYS)[number];

/** Ready-made workouts for someone with no templates yet, as ids from the library. */
export const STARTERS: Record<StarterKey, string[]> = {
  push: [
    'bench-press',
    'overhead-press',
    'incline-dumbbell-press',
    'lateral-raise',
    'triceps-pushdown',
  ],
  pull: ['deadlift', 'pull-up', 'barbell-row', 'face-pull', 'dumbbell-curl'],
  legs: ['squat', 'romanian-deadlift', 'leg-press', 'standing-calf-raise', 'plank'],
  fullBody: ['squat', 'bench-press', 'lat-pulldown', 'overhead-press', 'plank'],
  home: ['bodyweight-squat', 'push-up', 'glute-bridge', 'crunch', 'plank'],
};
