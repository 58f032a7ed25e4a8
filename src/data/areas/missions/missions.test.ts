import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit, untickHabit } from '@/data/areas/habits/ticks';
import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';

import { collectMission, missionsOn } from './missions';

const TODAY = '2027-01-06';

test.each(['joins', 'is joined by'])(
  'a collected mission keeps its XP when its device %s one with no habits',
  async (order) => {
    const app = await openTestApp({ today: '2027-01-05' });
    const { id } = await app.act(createHabit, { name: 'Read' });
    await app.openOn(TODAY);
    await app.act(tickHabit, id);
    const mission = (await app.read(missionsOn, TODAY)).find(({ done }) => done);
    await app.act(collectMission, mission.id);
    const [vault, other] = [new MemoryVault(), await openTestApp()];
    for (const device of order === 'joins' ? [other, app, other] : [app, other, app]) {
      await vault.sync(device);
    }
    for (const device of [app, other]) {
      expect((await device.read(xpLevel)).total).toBe(25);
      expect(await device.read(missionsOn, TODAY)).toContainEqual(
        expect.objectContaining({ kind: 'complete_habit', done: true, collected: true }),
      );
    }
    expect((await other.store.run(untickHabit, id)).xp).toBe(-25);
  },
);
