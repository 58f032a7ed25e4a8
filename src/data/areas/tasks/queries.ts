import type { Reader } from '@/data/engine/store/reader';
import type { DayRange } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import { firstVisibleDay } from '@/domain/plans/limits';
import { compareText } from '@/domain/text';

import { tickedBills } from './bills';
import { openAndJustDone, type Page, type TaskEntry, taskPage } from './entries';
import { listProjects, type Project } from './projects';
import { type Section, sectionsOf } from './sections';
import { seriesOf, subtasksOf, type Task } from './series';
import { FIRST_DAY_SQL, OPEN, TOP_LEVEL } from './tables';

// Another device may have deleted a task's project.
const IN_INBOX = `(project_id is null
  or project_id not in (select id from projects where deleted_at is null))`;

export interface ProjectPage extends Page<TaskEntry> {
  sections: Section[];
}

const SECTION_PLACE = `(select position from sections
  where sections.id = section_id and sections.deleted_at is null)`;

/** A project's tasks by section, or with null the inbox's, in the user's own order. */
export async function projectTasks(
  db: Reader,
  projectId: string | null,
  limit: number,
): Promise<ProjectPage> {
  const sections = projectId ? await sectionsOf(db, projectId) : [];
  const { entries, hasMore } = await openAndJustDone(db, {
    where: `${projectId ? 'project_id = ?' : IN_INBOX} and ${TOP_LEVEL}`,
    args: projectId ? [projectId] : [],
    orderBy: sections.length > 0 ? `${SECTION_PLACE}, position` : 'position',
    limit,
  });
  const own = byId(sections);
  const filed = entries.map((entry) => ({
    ...entry,
    sectionId: own.get(entry.sectionId ?? '')?.id ?? null,
  }));
  return { sections, hasMore, entries: filed.sort((one, other) => one.position - other.position) };
}

export async function projectsWithCounts(db: Reader): Promise<(Project & { open: number })[]> {
  const [projects, counts] = await Promise.all([
    listProjects(db),
    db.all<{ projectId: string; open: number }>(
      `select project_id, count(*) as open from tasks
       where ${OPEN} and project_id is not null and ${TOP_LEVEL} group by project_id`,
    ),
  ]);
  const openById = new Map(counts.map(({ projectId, open }) => [projectId, open]));
  return projects.map((project) => ({ ...project, open: openById.get(project.id) ?? 0 }));
}

/** Whether any task was finished too long ago for the free plan to show it. */
async function hasHiddenTasks(db: Reader): Promise<boolean> {
  const sql = 'select 1 from tasks where deleted_at is null and completed_on < ? limit 1';
  return (await db.number(sql, [firstVisibleDay(db.plan, db.today)])) > 0;
}

/** Tasks and ticked bills, newest first. */
export async function completedTasks(
  db: Reader,
  limit: number,
): Promise<Page & { hasHidden: boolean }> {
  const from = firstVisibleDay(db.plan, db.today);
  const [page, bills, hasHidden] = await Promise.all([
    taskPage(db, {
      where: `completed_on >= ? and ${TOP_LEVEL}`,
      args: [from],
      orderBy: 'completed_on desc, completed_at desc',
      limit,
    }),
    tickedBills(db, from, limit + 1),
    hasHiddenTasks(db),
  ]);
  const entries = [...page.entries, ...bills].sort((one, other) =>
    compareText(other.completedOn ?? '', one.completedOn ?? ''),
  );
  const hasMore = page.hasMore || entries.length > limit;
  return { entries: entries.slice(0, limit), hasMore, hasHidden };
}

export interface TaskDetails {
  task: Task;
  subtasks: Task[];
  /** It repeats, or is a finished occurrence of a task that still does. */
  hasSeries: boolean;
}

export async function taskDetails(db: Reader, id: string): Promise<TaskDetails | null> {
  const [task, subtasks] = await Promise.all([db.find('tasks', id), subtasksOf(db, id)]);
  return task && { task, subtasks, hasSeries: (await seriesOf(db, task)) !== null };
}

/** The most pressing first, for matching a spoken title or choosing a routine's step. */
export function openTasks(db: Reader, limit = 1000): Promise<Pick<Task, 'id' | 'title'>[]> {
  return db.all(
    `select id, title from tasks where ${OPEN}
     order by ${FIRST_DAY_SQL} nulls last, priority, position desc limit ?`,
    [limit],
  );
}

/** Open tasks with a due time, from today on, soonest first. */
export function timedTasks(db: Reader, limit: number): Promise<Task[]> {
  return db.rows('tasks', {
    where: 'completed_on is null and due_time is not null and due_day >= ?',
    args: [db.today],
    orderBy: 'due_day, due_time',
    limit,
  });
}

export interface TaskCounts {
  /** Finished within the range. Subtasks do not count. */
  done: number;
  /** Due or planned within the range, and still open. */
  left: number;
}

export async function taskCounts(db: Reader, { from, to }: DayRange): Promise<TaskCounts> {
  const count = (where: string): Promise<number> =>
    db.number(`select count(*) from tasks where ${where} and parent_id is null`, [from, to]);
  const [done, left] = await Promise.all([
    count('deleted_at is null and completed_on between ? and ?'),
    count(`${OPEN} and ${FIRST_DAY_SQL} between ? and ?`),
  ]);
  return { done, left };
}
