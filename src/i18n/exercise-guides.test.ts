import { expect, test } from 'vitest';

import { LANGUAGES } from '@/domain/settings';
import { LIBRARY } from '@/domain/workouts/library';

import { loadExerciseGuides } from './exercise-guides';

test.each(LANGUAGES)(
  'every built-in exercise has its guide and muscles in %s',
  async (language) => {
    const guides = Object.entries(await loadExerciseGuides(language));
    const whole = guides.filter(([, { how, muscles }]) => how.length > 60 && muscles);
    expect(whole.map(([id]) => id)).toEqual(LIBRARY.map(({ id }) => id));
  },
);
