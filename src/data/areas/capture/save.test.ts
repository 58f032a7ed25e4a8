import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { createTask } from '@/data/areas/tasks/actions';
import { openTestApp, type TestApp } from '@/data/testing/test-app';
import { parseLine } from '@/domain/capture/parse-line';
import { previewOf } from '@/domain/capture/preview';
import { recallCategories } from '@/domain/money/notes';

import { captureRecords } from './records';
import { type Capture, saveCapture } from './save';
import { voiceCapturesLeft } from './voice-limit';

async function captureOf(
  app: TestApp,
  text: string,
  source: Capture['source'] = 'voice',
): Promise<Capture> {
  const records = await app.read(captureRecords);
  const marks = { decimal: '.', group: ',' } as const;
  const context = {
    ...records,
    ...app.store.context.settings,
    today: app.store.context.today,
    region: null,
    marks,
    recall: recallCategories(records.notes),
  };
  const items = previewOf(parseLine(text, context).entries, {}, context, records.defaultAccountId);
  return { entries: items.map(({ entry }) => entry), source, marks };
}

test('one line saves entries in every area, and one undo takes them all back', async () => {
  const app = await openTestApp();
  await app.act(createHabit, { name: 'Floss' });
  await app.act(createTask, { title: 'Renew the passport' });
  const rows = () =>
    app.read(async (db) => ({
      money: await db.rows('transactions'),
      ticks: await db.rows('habit_ticks'),
      tasks: await db.rows('tasks', { orderBy: 'title' }),
      workouts: await db.rows('workouts'),
    }));
  const line =
    'taxi 12.50, flossed, renewed the passport, bench 3x8 70kg and remind me to buy stamps tomorrow';
  const outcome = await app.store.run(saveCapture, await captureOf(app, line));
  expect(await rows()).toMatchObject({
    money: [{ amount: 1250, note: 'Taxi', categoryId: 'category.transport', source: 'voice' }],
    ticks: [{ day: '2027-01-06' }],
    tasks: [
      { title: 'Buy stamps', dueDay: '2027-01-07', priority: 4 },
      { completedOn: '2027-01-06' },
    ],
    workouts: [{ source: 'voice' }],
  });
  await (outcome.ok && outcome.undo());
  expect(await rows()).toMatchObject({
    money: [],
    ticks: [],
    tasks: [{ completedOn: null }],
    workouts: [],
  });
});

test('a bad entry is named by its place, and nothing is saved or counted', async () => {
  const app = await openTestApp();
  const refusal = await app.refused(saveCapture, await captureOf(app, 'taxi 12 and rent 1.200'));
  expect(refusal).toMatchObject({ problems: { '1.amount': { code: 'tooManyDecimals' } } });
  expect(await app.refused(saveCapture, await captureOf(app, 'taxi 12 pesos'))).toMatchObject({
    problems: { '0.currency': {} },
  });
  expect(await app.read((db) => db.rows('transactions'))).toEqual([]);
  expect(await app.read(voiceCapturesLeft)).toBe(10);
});

test('the free plan confirms ten spoken lines a day, and any number of typed ones', async () => {
  const app = await openTestApp();
  const spoken = await captureOf(app, 'bus 2 and tea 3');
  for (let count = 0; count < 10; count++) {
    await app.act(saveCapture, spoken);
  }
  expect(await app.refused(saveCapture, spoken)).toEqual({ kind: 'limit', limit: 'voicePerDay' });
  await app.act(saveCapture, { ...spoken, source: 'manual' });
  await app.openOn('2027-01-07');
  expect(await app.read(voiceCapturesLeft)).toBe(10);
  await app.setPlan('pro');
  expect(await app.read(voiceCapturesLeft)).toBeNull();
});
