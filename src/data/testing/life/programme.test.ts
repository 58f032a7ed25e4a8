import { test } from 'vitest';

import { BODY_PART } from './body';
import { expectLivesToMatch } from './life';
import { PROGRAMME_PART } from './programme';

test('the next weight and the weighings are the model’s through late entries, edits, Undo and other devices', async () => {
  await expectLivesToMatch([PROGRAMME_PART, BODY_PART], { seed: 1, lives: 6, steps: 60 });
}, 600_000);
