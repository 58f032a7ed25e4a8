import { test } from 'vitest';

import { FILING_LIFE } from './filing';
import { expectLivesToMatch } from './life';

test('through any life, rules file what the user has not, and payees and tags add up', async () => {
  await expectLivesToMatch([FILING_LIFE], { seed: 3, lives: 5, steps: 50 });
});
