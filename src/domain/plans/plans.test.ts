import { expect, test } from 'vitest';

import { planAt } from './entitlement';
import { firstVisibleDay, overAllowance } from './limits';

const DAY = 86_400_000;

test('a paid plan is kept for seven days without the server', () => {
  const pro = { plan: 'pro', endsAt: null, checkedAt: 100 * DAY };
  expect(planAt(pro, 107 * DAY - 1)).toBe('pro');
  expect(planAt(pro, 107 * DAY)).toBe('free');
});

test('a trial ends on time offline, and setting the clock back does not return it', () => {
  expect(planAt({ plan: 'trial', endsAt: 102 * DAY, checkedAt: 100 * DAY }, 102 * DAY)).toBe(
    'free',
  );
  expect(planAt({ plan: 'trial', endsAt: 102 * DAY, checkedAt: 103 * DAY }, 90 * DAY)).toBe('free');
});

test('the free plan sees 90 days, today included', () => {
  expect(firstVisibleDay('free', '2027-03-31')).toBe('2027-01-01');
});

test('over a limit the chosen records stay active, then the oldest', () => {
  expect(overAllowance(['a', 'b', 'c', 'd'], [], 2)).toEqual(['c', 'd']);
  expect(overAllowance(['a', 'b', 'c', 'd'], ['d', 'gone'], 2)).toEqual(['b', 'c']);
});
