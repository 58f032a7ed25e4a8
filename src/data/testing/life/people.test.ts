import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { LOANS_LIFE } from './loans';
import { PEOPLE_LIFE } from './people';

test('through any life, shares, what people owe and a loan’s interest agree with plain sums', async () => {
  await expectLivesToMatch([PEOPLE_LIFE, LOANS_LIFE], { seed: 3, lives: 4, steps: 50 });
});
