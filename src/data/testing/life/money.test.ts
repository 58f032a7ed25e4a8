import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { MONEY_LIFE } from './money';

test('through any life, every balance, budget, report and net worth agrees with a plain model', async () => {
  await expectLivesToMatch([MONEY_LIFE], { seed: 3, lives: 8, steps: 70 });
});
