import { expect, test } from 'vitest';

import { periodBefore } from './periods';

test.each([
  ['a whole month', '2027-02-01', '2027-02-28', 1, '2027-01-01', '2027-01-31'],
  ['a month under way', '2027-03-01', '2027-03-31', 1, '2027-02-01', '2027-02-10'],
  ['January', '2027-01-01', '2027-01-31', 1, '2026-12-01', '2026-12-31'],
  ['a month from payday', '2027-01-25', '2027-02-24', 25, '2026-12-25', '2027-01-24'],
  ['this year', '2027-01-01', '2027-03-10', 1, '2026-01-01', '2026-03-10'],
  ['last year', '2026-01-01', '2026-12-31', 1, '2025-01-01', '2025-12-31'],
  ['ten days', '2027-02-11', '2027-02-20', 1, '2027-02-01', '2027-02-10'],
])('on 10 March, %s is held against as much of the period before', (_, ...row) => {
  const [from, to, monthStartDay, ...before] = row;
  const found = periodBefore({ from, to }, '2027-03-10', monthStartDay);
  expect([found.from, found.to]).toEqual(before);
});
