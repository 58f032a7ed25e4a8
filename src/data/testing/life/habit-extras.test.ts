import { test } from 'vitest';

import { HABIT_EXTRAS_PART } from './habit-extras';
import { expectLivesToMatch } from './life';

test('notes, money saved and timers are the model’s through Undo and other devices', async () => {
  await expectLivesToMatch([HABIT_EXTRAS_PART], { seed: 1, lives: 3, steps: 50 });
});
