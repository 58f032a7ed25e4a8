import type { Area } from '@/data/engine/store/area';
import { weekOf } from '@/domain/calendar/days';

import { xpTables } from './tables';
import { XP_TOTAL, xpLevel, xpWithin } from './totals';

export const XP: Area = {
  tables: xpTables,
  derived: [XP_TOTAL],
  async exportFields(db) {
    const { language, baseCurrency, weekStart } = db.settings;
    const { level, total } = await xpLevel(db);
    const weeklyXp = await xpWithin(db, weekOf(db.today, weekStart));
    const profile = { level, totalXp: total, weeklyXp, language, baseCurrency, plan: db.plan };
    return { entities: { profile: [profile] } };
  },
};
