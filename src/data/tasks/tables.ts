import { integerRule, MAX_TITLE_LENGTH, requiredTextRule } from '@/domain/validation';

import {
  color,
  day,
  importId,
  instant,
  name,
  note,
  position,
  reference,
  time,
} from '../database/columns';
import { number, optional, table, text } from '../database/table';

export const taskTables = {
  projects: table({ name, color, position, importId }),
  tasks: table({
    title: text(requiredTextRule(MAX_TITLE_LENGTH)),
    note,
    projectId: optional(reference),
    parentId: optional(reference),
    priority: number(integerRule(1, 4)),
    dueDay: optional(day),
    dueTime: optional(time),
    plannedDay: optional(day),
    completedOn: optional(day),
    completedAt: optional(instant),
    importId,
  }),
};
