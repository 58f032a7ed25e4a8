import { tagIds } from '@/data/areas/tags/tables';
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
  oneOf,
  optional,
  table,
  text,
  together,
} from '@/data/engine/schema/table';
import { addDays, type Day, weekdayOf, weekOf } from '@/domain/calendar/days';
import { type Repeat, repeatSchema } from '@/domain/calendar/repeat';
import { MINUTES_A_DAY } from '@/domain/tasks/schedule';
import { integerRule, MAX_TITLE_LENGTH, requiredTextRule } from '@/domain/validation';

export const OPEN = 'deleted_at is null and completed_on is null';
/**
 * Holds for a task that is listed on its own: one with no parent, or a subtask that its parent
 * does not account for, being deleted or having been finished without it.
 */
export const TOP_LEVEL = `(parent_id is null or not exists (
  select 1 from tasks parent where parent.id = tasks.parent_id and parent.deleted_at is null
    and (parent.completed_on is null or tasks.completed_at <= parent.completed_at)))`;
/** The earlier of the due and planned days: when a task enters Today. */
export const FIRST_DAY_SQL = 'min(coalesce(due_day, planned_day), coalesce(planned_day, due_day))';
/** Where the planner shows a task. */
export const PLANNER_DAY_SQL = 'coalesce(planned_day, due_day)';

/** What every occurrence takes from its repeating task. */
export const SERIES_FIELDS = [
  'title',
  'note',
  'projectId',
  'priority',
  'dueTime',
  'sectionId',
  'tagIds',
  'durationMin',
  'remindBeforeMin',
] as const;

const MAX_LEAD_MINUTES = 7 * MINUTES_A_DAY;

const round = number(integerRule(0, 1_000_000));

/** Version 1 counted weeks from the start's own, even if none of the chosen days was left in it. */
function startInCountedWeek(start: Day | null, repeat: Repeat | null): Day | null {
  const weekdays = (repeat?.unit === 'week' && repeat.weekdays) || [];
  return start && repeat && weekdays.length > 0 && Math.max(...weekdays) < weekdayOf(start)
    ? addDays(weekOf(start, 'monday').from, repeat.interval * 7)
    : start;
}

export const taskTables = {
  projects: table(
    { name, color, position, importId },
    {
      uniqueName: {},
      recoverable: {},
    },
  ),
  sections: table(
    { name, projectId: owner('projects'), position, importId },
    { uniqueName: { among: ['projectId'] }, recoverable: {} },
  ),
  /**
   * A repeating task is one row that moves on to its next day, so its id and subtasks last. Each
   * finished occurrence is a copy with a fixed id, whose `seriesId` points back at that row.
   */
  tasks: table(
    {
      title: text(requiredTextRule(MAX_TITLE_LENGTH)),
      note,
      projectId: optional(reference('projects')),
      /** It counts only while it is one of that project's, which two devices' edits can undo. */
      sectionId: optional(reference('sections')),
      tagIds,
      parentId: optional(owner('tasks')),
      position,
      priority: number(integerRule(1, 4)),
      ...together({
        dueDay: optional(day),
        repeatStart: optional(day),
        /** The day that the repeat gave this occurrence, if it is due on another. */
        movedFrom: optional(day),
        /** How many occurrences came before this one, and before the repeat last started. */
        round,
        startRound: optional(round),
      }),
      dueTime: optional(time),
      /** How long before the due time a first reminder comes. */
      remindBeforeMin: optional(number(integerRule(1, MAX_LEAD_MINUTES))),
      plannedDay: optional(day),
      durationMin: optional(number(integerRule(1, MINUTES_A_DAY))),
      repeat: optional(json(repeatSchema)),
      repeatFromCompletion: flag(),
      seriesId: optional(reference('tasks')),
      /** On a finished occurrence: the subtasks that it reset, to tick again if it is reopened. */
      resetSubtaskIds: optional(listOf(anyId)),
      /** On a finished occurrence: what was edited on it alone, which it brings back if reopened. */
      ownFields: optional(listOf(oneOf(SERIES_FIELDS))),
      ...together({ completedOn: optional(day), completedAt: optional(instant) }),
      /** It was finished before it came here, so reopening and finishing it earns nothing. */
      arrivedDone: flag(),
      importId,
    },
    {
      upgrades: {
        2: ({ repeatStart, repeat }) => ({ repeatStart: startInCountedWeek(repeatStart, repeat) }),
      },
      mend: ({ dueDay }) => (dueDay ? {} : { dueTime: null, repeat: null }),
      nameOf: ({ title }) => title,
      recoverable: { where: 'series_id is null' },
      indexes: {
        first_day: `(${FIRST_DAY_SQL}, due_day, due_time, priority, position, duration_min) where ${OPEN}`,
        planner_day: `(${PLANNER_DAY_SQL}) where deleted_at is null and ${PLANNER_DAY_SQL} is not null`,
        time: `(due_day, due_time) where ${OPEN} and due_time is not null`,
        project: `(project_id, position, parent_id) where ${OPEN}`,
        repeating: `(due_day) where ${OPEN} and repeat is not null`,
        completion:
          '(completed_on, completed_at) where deleted_at is null and completed_on is not null',
        tags: '(tag_ids) where deleted_at is null and tag_ids is not null',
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
