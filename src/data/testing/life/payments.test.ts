import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { PAID_BILLS } from './paid-bills';
import { PAYMENTS } from './payments';

test('each purchase counts once, whatever is typed, imported, taken apart or undone', async () => {
  await expectLivesToMatch([PAYMENTS], { seed: 20, lives: 8, steps: 30 });
});

test('each bill counts once, in whatever order it is planned, typed, ticked and imported', async () => {
  await expectLivesToMatch([PAID_BILLS], { seed: 20, lives: 6, steps: 30 });
});
