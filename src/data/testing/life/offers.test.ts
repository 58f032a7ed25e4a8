import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { OFFERS_LIFE } from './offers';

test('through any life, an offer is made until it is answered, and an answer counts once', async () => {
  await expectLivesToMatch([OFFERS_LIFE], { seed: 3, lives: 3, steps: 40 });
});
