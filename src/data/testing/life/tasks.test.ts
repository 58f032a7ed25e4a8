import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { TASKS_LIFE } from './tasks';

test('tasks match the model through repeats, moves, edits, undo and other devices', async () => {
  await expectLivesToMatch([TASKS_LIFE], { seed: 1, lives: 12, steps: 60 });
}, 600_000);
