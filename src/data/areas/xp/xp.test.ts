import { expect, test } from 'vitest';

import { collectMission, missionsOn } from '@/data/areas/missions/missions';
import { openTestApp } from '@/data/testing/test-app';
import { localDayOf } from '@/platform/clock';

import { awardXp, revokeTodaysXp, revokeXp } from './events';
import { xpLevel } from './totals';

const TODAY = '2027-01-06';
const total = async (app) => (await app.read(xpLevel)).total;
const mission = async (app, kind, day = TODAY) =>
  (await app.read(missionsOn, day)).find((found) => found.kind === kind);

async function finishTaskMission(app) {
  const { id, target } = await mission(app, 'finish_task');
  for (let index = 0; index < target; index += 1) {
    await app.act(awardXp, 'task', `task-${index}`, 5);
  }
  return { id, earned: target * 5 };
}

test('transactions earn at most 20 XP a day, whatever is deleted and restored', async () => {
  const app = await openTestApp();
  for (let index = 0; index < 12; index += 1) {
    await app.act(awardXp, 'transaction', `entry-${index}`, 2);
  }
  expect(await total(app)).toBe(20);
  const removal = await app.store.run(revokeTodaysXp, 'transaction', ['entry-0']);
  expect(await total(app)).toBe(20);
  await removal.undo();
  expect(await total(app)).toBe(20);
});

test('deleting a record on a later day keeps its XP', async () => {
  const app = await openTestApp();
  await app.act(awardXp, 'workout', 'run', 15);
  await app.openOn('2027-01-07');
  const before = await total(app);
  await app.act(revokeTodaysXp, 'workout', ['run']);
  expect(await total(app)).toBe(before);
});

test('a mission pays on collection, and takes it back when its progress is undone', async () => {
  const app = await openTestApp();
  const { id, earned } = await finishTaskMission(app);
  expect(await total(app)).toBe(earned);
  await app.act(collectMission, id);
  await app.act(collectMission, id);
  expect(await total(app)).toBe(earned + 15);
  await app.act(revokeXp, 'task', 'task-0');
  expect(await total(app)).toBe(earned - 5);
  expect((await app.refused(collectMission, id)).kind).toBe('invalid');
});

test('a finished mission collects itself once its day is over, even weeks later', async () => {
  const app = await openTestApp();
  const { earned } = await finishTaskMission(app);
  await app.openOn('2027-02-01');
  expect(await total(app)).toBe(earned + 15);
  const [event] = await app.read((db) => db.rows('xp_events', { where: "reason = 'mission'" }));
  expect(localDayOf(event.earnedAt)).toBe(TODAY);
});

test("unticking and ticking an old task does not advance today's mission", async () => {
  const app = await openTestApp();
  await app.act(awardXp, 'task', 'old', 5);
  await app.openOn('2027-01-07');
  await app.act(revokeXp, 'task', 'old');
  await app.act(awardXp, 'task', 'old', 5);
  expect((await mission(app, 'finish_task', '2027-01-07')).progress).toBe(0);
});

test('opening twice, or flying back to an earlier date, keeps one set of missions per date', async () => {
  const app = await openTestApp({ today: '2026-03-02' });
  for (const day of ['2026-03-03', '2026-03-03', '2026-03-02', '2026-03-03']) {
    await app.openOn(day);
  }
  expect(await app.read((db) => db.rows('missions'))).toHaveLength(6);
});
