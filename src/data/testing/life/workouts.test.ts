import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { WORKOUTS_PART } from './workouts';

test('training figures are the model’s through edits, templates, Undo and other devices', async () => {
  await expectLivesToMatch([WORKOUTS_PART], { seed: 1, lives: 10, steps: 40 });
}, 600_000);
