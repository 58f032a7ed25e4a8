import { expect, test } from 'vitest';

import { lineFields } from './line-fields';

const TODAY = '2027-01-06';

test('a picked chip wins over the line, and the line over the list', () => {
  const said = { title: 'Call', dueDay: '2027-01-08', priority: 1 };
  const list = { dueDay: TODAY, projectId: 'home' };
  expect(lineFields(said, { priority: 3 }, list, TODAY)).toMatchObject({
    dueDay: '2027-01-08',
    priority: 3,
    projectId: 'home',
  });
});

test('a bare time typed on a day of the planner is due that day', () => {
  const said = { title: 'Call', dueDay: TODAY, dueTime: '17:00' };
  expect(lineFields(said, {}, { plannedDay: '2027-01-09' }, TODAY).dueDay).toBe('2027-01-09');
});
