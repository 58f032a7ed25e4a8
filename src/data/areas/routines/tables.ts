import { anyId, color, day, icon, name, owner, position, time } from '@/data/engine/schema/columns';
import { json, number, oneOf, optional, table, text } from '@/data/engine/schema/table';
import { quantityRule, weekdaysRule } from '@/domain/habits/schedule';
import { STEP_KINDS } from '@/domain/routines/steps';
import { MAX_TITLE_LENGTH, requiredTextRule } from '@/domain/validation';

export const routineTables = {
  routines: table(
    {
      name,
      icon,
      color,
      position,
      /** Null for every day. */
      weekdays: optional(json(weekdaysRule)),
      reminderTime: optional(time),
    },
    {
      recoverable: {},
    },
  ),
  routine_steps: table(
    {
      routineId: owner('routines'),
      kind: oneOf(STEP_KINDS),
      /** The habit or the task. */
      refId: optional(anyId),
      /** For a plain step. */
      title: optional(text(requiredTextRule(MAX_TITLE_LENGTH))),
      position,
    },
    { indexes: { routine: '(routine_id)' } },
  ),
  /** A day's run is the checks of that day. A task step needs none: the task says it all. */
  routine_checks: table(
    {
      stepId: owner('routine_steps'),
      day,
      /** What a habit step added, to take back if it is unchecked. */
      quantity: optional(number(quantityRule)),
    },
    { indexes: { day: '(day)' } },
  ),
};

type RoutineTables = typeof routineTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends RoutineTables {}
}
