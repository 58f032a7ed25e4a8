import type { Reader } from '@/data/engine/store/reader';
import type { ColorName } from '@/domain/appearance';
import type { Day, TimeOfDay } from '@/domain/calendar/days';
import type { Money } from '@/domain/money/amount';
import type { SqlValue } from '@/platform/database/sql-connection';

/** What every kind of row in the task lists, on Home and in the planner has. */
export interface EntryBase {
  id: string;
  /** Stays the same when the row is ticked, even where that makes another record. */
  key: string;
  title: string;
  priority: number;
  position: number;
  dueDay: Day | null;
  dueTime: TimeOfDay | null;
  plannedDay: Day | null;
  completedOn: Day | null;
  durationMin: number | null;
}

export interface TaskEntry extends EntryBase {
  kind: 'task';
  /** It repeats, or is a finished occurrence of a task that still does. */
  repeats: boolean;
  hasNote: boolean;
  sectionId: string | null;
  projectName: string | null;
  projectColor: ColorName | null;
  /** "#lisbon #work". */
  tagLine: string | null;
  parentTitle: string | null;
  subtasks: number;
  subtasksDone: number;
}

/** An occurrence of a repeating transaction that waits for confirmation. */
export interface BillEntry extends EntryBase, Money {
  kind: 'bill';
  isIncome: boolean;
}

export type AgendaItem = TaskEntry | BillEntry;

export interface Page<Item = AgendaItem> {
  entries: Item[];
  hasMore: boolean;
}

export interface TaskSelection {
  where: string;
  args?: SqlValue[];
  orderBy: string;
  limit: number;
}

const SUBTASKS = `select count(*) from tasks child
  where child.parent_id = page.id and child.deleted_at is null and child.series_id is null`;

/** The page is chosen first, so that the joins and counts run for its rows alone. */
export async function taskPage(db: Reader, selection: TaskSelection): Promise<Page<TaskEntry>> {
  const { where, args = [], orderBy, limit } = selection;
  const rows = await db.all<TaskEntry>(
    `select 'task' as kind, id, coalesce(series_id, id) || '.' || cast(round as integer) as key,
       title, priority, position, due_day, due_time, planned_day, completed_on, duration_min,
       section_id,
       (select group_concat('#' || tags.name, ' ') from json_each(page.tag_ids) held
         join tags on tags.id = held.value and tags.deleted_at is null) as tag_line,
       exists (select 1 from tasks series
         where series.id = iif(page.completed_on is null, page.id, page.series_id)
           and series.repeat is not null and series.completed_on is null and series.deleted_at is null
       ) as repeats, note is not null as has_note,
       (select name from projects where id = page.project_id and deleted_at is null) as project_name,
       (select color from projects where id = page.project_id and deleted_at is null) as project_color,
       (select title from tasks where id = page.parent_id and deleted_at is null) as parent_title,
       (${SUBTASKS}) as subtasks, (${SUBTASKS} and child.completed_on is not null) as subtasks_done
     from tasks page
     where rowid in (
       select rowid from tasks where deleted_at is null and ${where} order by ${orderBy} limit ?)
     order by ${orderBy}`,
    [...args, limit + 1],
  );
  const entries = rows
    .slice(0, limit)
    .map((row) => ({ ...row, repeats: Boolean(row.repeats), hasNote: Boolean(row.hasNote) }));
  return { entries, hasMore: rows.length > limit };
}

/** A page of open tasks, and those of the same list finished today, so a tick can be taken back. */
export async function openAndJustDone(
  db: Reader,
  selection: TaskSelection,
): Promise<Page<TaskEntry>> {
  const { where, args = [], limit } = selection;
  const [open, done] = await Promise.all([
    taskPage(db, { ...selection, where: `completed_on is null and ${where}` }),
    taskPage(db, {
      where: `completed_on = ? and ${where}`,
      args: [db.today, ...args],
      orderBy: 'completed_at desc',
      limit,
    }),
  ]);
  return { entries: [...open.entries, ...done.entries], hasMore: open.hasMore };
}
