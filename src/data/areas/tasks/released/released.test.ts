import { expect, test } from 'vitest';

import { openTestApp } from '@/data/testing/test-app';
import { unpackedDatabase } from '@/data/testing/unpacked-database';

import { completeTask, reopenTask } from '../completion';

// Version 1 wrote this file on 6 January. Each task was finished once, on 30 December, and the
// weekly report was then postponed from Friday the 8th to the 11th.
function openReleased() {
  const file = unpackedDatabase(import.meta.dirname, 'tasks.db.gz');
  return openTestApp({ onboarded: false, plan: 'pro', file });
}

const tasksWhere = (app, where) => app.read((db) => db.rows('tasks', { where, orderBy: 'title' }));

test('released repeating tasks come back on the days that version 1 gave them', async () => {
  const app = await openReleased();
  const days = {};
  for (const { id, title } of await tasksWhere(app, 'repeat is not null')) {
    const each = [];
    while (each.length < 4) {
      const { dueDay } = await app.read((db) => db.get('tasks', id));
      each.push(dueDay.slice(5));
      await app.openOn(dueDay);
      await app.act(completeTask, id);
    }
    days[title] = each.join(' ');
  }
  expect(days).toEqual({
    Bins: '01-11 01-25 02-08 02-22',
    Gym: '12-31 01-11 01-14 01-25',
    Plants: '01-09 01-19 01-29 02-08',
    Rent: '01-31 02-28 03-31 04-30',
    Report: '01-11 01-15 01-22 01-29',
  });
});

test('unticking a released occurrence turns its repeat back, with its subtask’s tick', async () => {
  const app = await openReleased();
  const [finished] = await tasksWhere(app, "title = 'Rent' and series_id is not null");
  await app.act(reopenTask, finished.id);
  expect(await tasksWhere(app, "title in ('Rent', 'Transfer')")).toMatchObject([
    { dueDay: '2026-12-31', completedOn: null },
    { completedOn: '2026-12-30' },
  ]);
});
