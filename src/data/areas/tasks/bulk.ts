import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';

import { newTaskValues, type TaskInput } from './actions';
import { ensureProject } from './projects';

export interface BulkTask extends Omit<TaskInput, 'projectId' | 'parentId'> {
  /** For a caller that must recognise the task when the same file comes again. */
  id?: string;
  /** A project's name. It is made if there is none. */
  project?: string | null;
  completedOn?: Day | null;
  /** Deeper levels become subtasks of the top task, in order. */
  subtasks?: BulkTask[];
}

const ROWS_PER_BATCH = 1000;

function descendants(task: BulkTask): BulkTask[] {
  return (task.subtasks ?? []).flatMap((subtask) => [subtask, ...descendants(subtask)]);
}

/** Adds tasks without XP, skipping ids that are there already. Returns how many rows it added. */
export async function addTasksInBulk(
  change: Change,
  tasks: BulkTask[],
  importId?: string,
): Promise<number> {
  const projectIds = new Map<string, string>();
  for (const name of new Set(tasks.flatMap(({ project }) => (project ? [project] : [])))) {
    projectIds.set(name, (await ensureProject(change, { name, importId })).id);
  }
  const ids = tasks.flatMap((task) => [task, ...descendants(task)]).flatMap(({ id }) => id ?? []);
  const known = await change.findAllEvenDeleted('tasks', ids);
  let added = 0;

  function add(task: BulkTask, projectId: string | null, parentId: string | null): string {
    const { id = change.newId(), completedOn = null } = task;
    const earlier = known.get(id);
    if (earlier?.deletedAt === null) {
      return id;
    }
    const values = {
      ...newTaskValues({ ...task, projectId, parentId }, change.today, change.now + added),
      completedOn,
      completedAt: completedOn ? Math.max(0, Date.parse(`${completedOn}T12:00:00Z`)) : null,
      arrivedDone: completedOn !== null,
      importId,
    };
    const row = earlier
      ? change.patch('tasks', earlier, { ...values, deletedAt: null })
      : change.insert('tasks', values, id);
    known.set(id, row);
    added += 1;
    return id;
  }

  for (const [index, task] of tasks.entries()) {
    const projectId = projectIds.get(task.project ?? '') ?? null;
    const parentId = add(task, projectId, null);
    for (const subtask of descendants(task)) {
      add(subtask, projectId, parentId);
    }
    if (index % ROWS_PER_BATCH === ROWS_PER_BATCH - 1) {
      await change.flush();
    }
  }
  return added;
}
