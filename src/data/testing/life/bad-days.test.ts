import { test } from 'vitest';

import { HABITS_PART } from './habits';
import { expectLivesToMatch } from './life';
import { MONEY_LIFE } from './money';
import { PAYMENTS } from './payments';
import { REPEATS_LIFE } from './repeats';
import { TASKS_LIFE } from './tasks';
import { WORKOUTS_PART } from './workouts';

test.each([
  ['money', [MONEY_LIFE]],
  ['repeats', [REPEATS_LIFE]],
  ['matched payments', [PAYMENTS]],
  ['tasks', [TASKS_LIFE]],
  ['habits and workouts', [HABITS_PART, WORKOUTS_PART]],
])(
  'the figures of %s outlast lost replies, kills, wrong clocks and a server put back',
  async (_area, parts) => {
    await expectLivesToMatch(parts, { seed: 22, lives: 2, steps: 60, onBadDays: true });
  },
  600_000,
);
