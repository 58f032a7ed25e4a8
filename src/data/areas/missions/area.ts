import type { Area } from '@/data/engine/store/area';
import { FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';

import { missionsWithin, startMissions } from './missions';
import { settleMergedXp, settleXp } from './settle';
import { missionTables } from './tables';

export const MISSIONS: Area = {
  tables: missionTables,
  followUp: settleXp,
  startDay: startMissions,
  afterMerge: settleMergedXp,
  async exportFields(db) {
    const missions = byId(await missionsWithin(db, { from: FIRST_DAY, to: LAST_DAY }));
    return {
      computed: {
        missions: ({ id }) => ({
          progress: missions.get(id)?.progress,
          done: missions.get(id)?.done,
        }),
      },
    };
  },
};
