import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { REPEATS_LIFE } from './repeats';

test('repeats and bills match their model through edits, Undo, passing days and three devices', async () => {
  await expectLivesToMatch([REPEATS_LIFE], { seed: 12, lives: 10, steps: 50 });
}, 600_000);
