import { expect, test } from 'vitest';

import { DAY_MS } from '../calendar/days';
import { copiesAmong, copiesToKeep, copyName } from './copies';

const keptDays = (...made) =>
  copiesToKeep(copiesAmong(made.map(([day, reason]) => copyName(day * DAY_MS, reason)))).map(
    ({ at }) => at / DAY_MS,
  );
const daily = (from, count) => Array.from({ length: count }, (_, at) => [from + at, 'daily']);

test('seven daily copies are kept, and the last three from before a restore or an upgrade', () => {
  const others = [1, 2, 3].map((day) => [day, 'restore']);
  expect(keptDays(...daily(5, 9), ...others, [4, 'upgrade'])).toEqual([
    13, 12, 11, 10, 9, 8, 7, 4, 3, 2,
  ]);
});

test('a year away drops no copy, while a month of use drops the one from before an upgrade', () => {
  expect(keptDays([1, 'upgrade'], [2, 'daily'], [400, 'daily'])).toEqual([400, 2, 1]);
  expect(keptDays([1, 'upgrade'], ...daily(2, 40))).not.toContain(1);
});

test('a copy that was interrupted is not offered', () => {
  expect(copiesAmong(['5-daily.db.part', '5-daily.db-wal', 'notes.txt'])).toEqual([]);
});
