import type { Area } from '@/data/engine/store/area';

import { computedHabits } from './figures';
import { dropUnlinkedTicks } from './links';
import { habitTables } from './tables';
import { HABIT_TOTALS } from './totals';
import { keepHabitsInStep, recomputeHabits, startHabitsDay } from './upkeep';

export const HABITS: Area = {
  tables: habitTables,
  derived: [HABIT_TOTALS],
  followUp: keepHabitsInStep,
  startDay: startHabitsDay,
  async afterMerge(change) {
    await dropUnlinkedTicks(change);
    await recomputeHabits(change, { earn: true });
  },
  afterRestore: (change) => recomputeHabits(change, { earn: false }),
  async exportFields(db) {
    const habits = await computedHabits(db);
    return {
      computed: {
        habits({ id }) {
          const { periodKeyOf: _periodKeyOf, ...figures } = habits.get(id) ?? {};
          return figures;
        },
        habit_ticks: ({ habitId, day, quantity }) => ({
          periodKey: habits.get(habitId)?.periodKeyOf(day),
          count: quantity,
        }),
      },
    };
  },
};
