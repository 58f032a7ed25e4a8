import { test } from 'vitest';

import { expectLivesToMatch } from './life';
import { PAYMENTS } from './payments';

test('each purchase counts once, whatever is typed, imported, taken apart or undone', async () => {
  await expectLivesToMatch([PAYMENTS], { seed: 20, lives: 8, steps: 30 });
});
