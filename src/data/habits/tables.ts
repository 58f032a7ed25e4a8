import { integerRule } from '@/domain/validation';

import { color, day, icon, importId, name, position, reference } from '../database/columns';
import { flag, number, oneOf, table } from '../database/table';

export const habitTables = {
  habits: table({ name, icon, color, startedOn: day, archived: flag(), position, importId }),
  habit_schedules: table({
    habitId: reference,
    fromDay: day,
    frequency: oneOf(['daily', 'weekly', 'monthly']),
    target: number(integerRule(1, 31)),
  }),
  habit_ticks: table({
    habitId: reference,
    day,
    quantity: number(integerRule(1, 1_000_000)),
    importId,
  }),
};
