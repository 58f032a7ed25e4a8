import * as v from 'valibot';

import {
  color,
  day,
  icon,
  importId,
  name,
  note,
  position,
  reference,
  time,
} from '@/data/engine/schema/columns';
import { flag, json, number, oneOf, optional, table, text } from '@/data/engine/schema/table';
import { BREAK_KINDS } from '@/domain/habits/history';
import {
  FREQUENCIES,
  HABIT_LINKS,
  MAX_UNIT_LENGTH,
  quantityRule,
  weekdaysRule,
} from '@/domain/habits/schedule';
import { idRule, requiredTextRule } from '@/domain/validation';

const quantity = number(quantityRule);

export const habitTables = {
  habits: table(
    {
      name,
      note,
      icon,
      color,
      /** Null for a habit that counts times. */
      unit: optional(text(requiredTextRule(MAX_UNIT_LENGTH))),
      step: optional(quantity),
      reminderTime: optional(time),
      link: optional(oneOf(HABIT_LINKS)),
      /** For a no-spend link. Null for every category. */
      linkCategoryIds: optional(json(v.array(idRule))),
      /** The link leaves earlier days alone. */
      linkedFrom: optional(day),
      startedOn: day,
      archived: flag(),
      position,
      importId,
    },
    {
      mergeTogether: [
        ['unit', 'step'],
        ['link', 'linkCategoryIds', 'linkedFrom'],
      ],
    },
  ),
  habit_schedules: table(
    {
      habitId: reference,
      fromDay: day,
      frequency: oneOf(FREQUENCIES),
      target: quantity,
      weekdays: optional(json(weekdaysRule)),
      importId,
    },
    {
      indexes: { habit: '(habit_id, from_day) where deleted_at is null' },
      mergeTogether: [['frequency', 'target', 'weekdays']],
    },
  ),
  habit_ticks: table(
    {
      habitId: reference,
      day,
      quantity,
      source: oneOf(['manual', 'link', 'import']),
      importId,
    },
    { indexes: { habit: '(habit_id, day) where deleted_at is null' } },
  ),
  /** Days that cannot break a streak. */
  habit_breaks: table(
    { habitId: reference, kind: oneOf(BREAK_KINDS), fromDay: day, toDay: optional(day), importId },
    { indexes: { habit: '(habit_id, to_day) where deleted_at is null' } },
  ),
  /** The user's word on whether a link may tick a day, which outlives any recomputing. */
  habit_link_answers: table(
    { habitId: reference, day, counts: flag() },
    { indexes: { habit: '(habit_id, day) where deleted_at is null' } },
  ),
};
