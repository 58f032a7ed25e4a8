import { test } from 'vitest';

import { AHEAD_LIFE } from './ahead';
import { expectLivesToMatch } from './life';

test('through any life, safe to spend, the forecast and statements agree with a day-by-day walk', async () => {
  await expectLivesToMatch([AHEAD_LIFE], { seed: 5, lives: 8, steps: 50 });
});
