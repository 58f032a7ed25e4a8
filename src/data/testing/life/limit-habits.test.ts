import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { LIMIT_HABITS_PART } from './limit-habits';

test('limits and intervals are the model’s through slips, Undo and other devices', async () => {
  await expectLivesToMatch([LIMIT_HABITS_PART], { seed: 1, lives: 5, steps: 60 });
});
