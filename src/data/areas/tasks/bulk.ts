import { tagsNamed } from '@/data/areas/tags/tags';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';

import { newTaskValues, type TaskInput } from './actions';
import type { Place } from './places';
import { ensureProject } from './projects';
import { ensureSection } from './sections';
import type { Task } from './series';

export interface BulkTask extends Omit<TaskInput, keyof Place | 'parentId' | 'tagIds'> {
  /** For a caller that must recognise the task when the same file comes again. */
  id?: string;
  /** A project's name. It is made if there is none. */
  project?: string | null;
  /** Names too. */
  section?: string | null;
  tags?: string[];
  /** All of the project's sections in order, for a caller that has empty ones. */
  projectSections?: string[];
  completedOn?: Day | null;
  /** Deeper levels become subtasks of the top task, in order. */
  subtasks?: BulkTask[];
}

const ROWS_PER_BATCH = 1000;

function descendants(task: BulkTask): BulkTask[] {
  return (task.subtasks ?? []).flatMap((subtask) => [subtask, ...descendants(subtask)]);
}

const INBOX: Place = { projectId: null, sectionId: null };

/** Finds or makes the project and section that a task names, each only once. */
function placeFinder(change: Change, importId?: string): (task: BulkTask) => Promise<Place> {
  const projectIds = new Map<string, string>();
  const sectionIds = new Map<string, string>();

  async function sectionIdOf(projectId: string, name: string): Promise<string> {
    const key = `${projectId} ${name}`;
    const id =
      sectionIds.get(key) ?? (await ensureSection(change, { projectId, name, importId })).id;
    sectionIds.set(key, id);
    return id;
  }

  return async ({ project, section, projectSections = [] }) => {
    if (!project) {
      return INBOX;
    }
    let projectId = projectIds.get(project);
    if (!projectId) {
      projectId = (await ensureProject(change, { name: project, importId })).id;
      projectIds.set(project, projectId);
      for (const name of projectSections) {
        await sectionIdOf(projectId, name);
      }
    }
    return { projectId, sectionId: section ? await sectionIdOf(projectId, section) : null };
  };
}

async function tagIdsByName(change: Change, tasks: BulkTask[]): Promise<Map<string, string[]>> {
  const ids = new Map<string, string[]>();
  for (const name of new Set(tasks.flatMap(({ tags = [] }) => tags))) {
    ids.set(name, await tagsNamed(change, [name]));
  }
  return ids;
}

/** Adds tasks without XP, skipping ids that are there already. Returns how many rows it added. */
export async function addTasksInBulk(
  change: Change,
  tasks: BulkTask[],
  importId?: string,
): Promise<number> {
  const all = tasks.flatMap((task) => [task, ...descendants(task)]);
  const known = await change.findAllEvenDeleted(
    'tasks',
    all.flatMap(({ id }) => id ?? []),
  );
  const living = ({ id = '' }: BulkTask): Task | undefined =>
    known.get(id)?.deletedAt === null ? known.get(id) : undefined;
  const tagIdsOf = await tagIdsByName(
    change,
    all.filter((task) => !living(task)),
  );
  const placeOf = placeFinder(change, importId);
  let added = 0;

  function add(task: BulkTask, place: Partial<Place> & { parentId?: string }): Task {
    const { id = change.newId(), completedOn = null, tags = [] } = task;
    const earlier = known.get(id);
    const tagIds = tags.flatMap((name) => tagIdsOf.get(name) ?? []);
    const input = { ...task, sectionId: null, parentId: null, ...place, tagIds };
    const values = {
      ...newTaskValues(input, change.today, change.now + added),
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
    return row;
  }

  for (const [index, task] of tasks.entries()) {
    const { id: parentId, projectId } = living(task) ?? add(task, await placeOf(task));
    for (const subtask of descendants(task).filter((one) => !living(one))) {
      add(subtask, { projectId, parentId });
    }
    if (index % ROWS_PER_BATCH === ROWS_PER_BATCH - 1) {
      await change.flush();
    }
  }
  return added;
}
