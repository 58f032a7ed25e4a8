import { integerRule } from '@/domain/validation';

import { day, importId, name } from '../database/columns';
import { number, oneOf, optional, table } from '../database/table';

export const workoutTables = {
  workouts: table({
    name: optional(name),
    day,
    durationMin: optional(number(integerRule(1, 1440))),
    enteredOn: day,
    source: oneOf(['manual', 'voice', 'import']),
    importId,
  }),
};
