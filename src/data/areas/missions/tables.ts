import { day } from '@/data/engine/schema/columns';
import { number, oneOf, table, together } from '@/data/engine/schema/table';
import { integerRule } from '@/domain/validation';
import { MISSION_KINDS } from '@/domain/xp/missions';

export const missionTables = {
  missions: table(
    {
      day,
      slot: number(integerRule(0, 2)),
      ...together({
        kind: oneOf(MISSION_KINDS),
        target: number(integerRule(1, 3)),
        xp: number(integerRule(1, 20)),
      }),
    },
    { indexes: { day: '(day)' } },
  ),
};

type MissionTables = typeof missionTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends MissionTables {}
}
