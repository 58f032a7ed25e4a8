import {
  anyId,
  color,
  day,
  importId,
  instant,
  name,
  note,
  owner,
  position,
  reference,
  time,
} from '@/data/engine/schema/columns';
import {
  flag,
  json,
  listOf,
  number,
  optional,
  table,
  text,
  together,
} from '@/data/engine/schema/table';
import { repeatSchema } from '@/domain/calendar/repeat';
import { integerRule, MAX_TITLE_LENGTH, requiredTextRule } from '@/domain/validation';

export const OPEN = 'deleted_at is null and completed_on is null';
/** The earlier of the due and planned days: when a task enters Today. */
export const FIRST_DAY_SQL = 'min(coalesce(due_day, planned_day), coalesce(planned_day, due_day))';
/** Where the planner shows a task. */
export const PLANNER_DAY_SQL = 'coalesce(planned_day, due_day)';

export const taskTables = {
  projects: table({ name, color, position, importId }),
  /**
   * A repeating task is one row that moves on to its next day, so its id and subtasks last. Each
   * finished occurrence is a copy with a fixed id, whose `seriesId` points back at that row.
   */
  tasks: table(
    {
      title: text(requiredTextRule(MAX_TITLE_LENGTH)),
      note,
      projectId: optional(reference('projects')),
      parentId: optional(owner('tasks')),
      position,
      priority: number(integerRule(1, 4)),
      ...together({
        dueDay: optional(day),
        repeatStart: optional(day),
        /** How many occurrences came before this one. */
        round: number(integerRule(0, 1_000_000)),
      }),
      dueTime: optional(time),
      plannedDay: optional(day),
      repeat: optional(json(repeatSchema)),
      repeatFromCompletion: flag(),
      seriesId: optional(reference('tasks')),
      /** On a finished occurrence: the subtasks that it reset, to tick again if it is reopened. */
      resetSubtaskIds: optional(listOf(anyId)),
      ...together({ completedOn: optional(day), completedAt: optional(instant) }),
      /** It was finished before it came here, so reopening and finishing it earns nothing. */
      arrivedDone: flag(),
      importId,
    },
    {
      indexes: {
        first_day: `(${FIRST_DAY_SQL}, due_day, due_time, priority, position) where ${OPEN}`,
        planner_day: `(${PLANNER_DAY_SQL}) where deleted_at is null and ${PLANNER_DAY_SQL} is not null`,
        time: `(due_day, due_time) where ${OPEN} and due_time is not null`,
        project: `(project_id, position, parent_id) where ${OPEN}`,
        repeating: `(due_day) where ${OPEN} and repeat is not null`,
        completion:
          '(completed_on, completed_at) where deleted_at is null and completed_on is not null',
        parent: '(parent_id) where parent_id is not null',
        series: '(series_id, round) where series_id is not null',
      },
    },
  ),
};

type TaskTables = typeof taskTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends TaskTables {}
}
