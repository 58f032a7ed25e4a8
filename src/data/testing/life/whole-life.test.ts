import { test } from 'vitest';

import { AHEAD_LIFE } from './ahead';
import { BODY_PART } from './body';
import { FILING_LIFE } from './filing';
import { HABIT_EXTRAS_PART } from './habit-extras';
import { HABITS_PART } from './habits';
import { expectLivesToMatch } from './life';
import { LOANS_LIFE } from './loans';
import { MONEY_LIFE } from './money';
import { OFFERS_LIFE } from './offers';
import { PAYMENTS } from './payments';
import { PEOPLE_LIFE } from './people';
import { REPEATS_LIFE } from './repeats';
import { TASKS_LIFE } from './tasks';
import { TRAINING_PART } from './training';

const PARTS = [
  MONEY_LIFE,
  REPEATS_LIFE,
  PAYMENTS,
  PEOPLE_LIFE,
  LOANS_LIFE,
  TASKS_LIFE,
  HABITS_PART,
  HABIT_EXTRAS_PART,
  TRAINING_PART,
  BODY_PART,
  OFFERS_LIFE,
  FILING_LIFE,
  AHEAD_LIFE,
];

test('a life lived in every area at once keeps each area’s figures', async () => {
  await expectLivesToMatch(PARTS, { seed: 12, lives: 1, steps: 120 });
});

test('it keeps them on three devices on bad days too', async () => {
  await expectLivesToMatch(PARTS, { seed: 22, lives: 1, steps: 100, onBadDays: true });
}, 600_000);
