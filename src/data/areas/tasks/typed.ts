import { tagsNamed } from '@/data/areas/tags/tags';
import type { Change } from '@/data/engine/store/change';
import { refuseField } from '@/domain/refusal';
import { MAX_LIST_LINES } from '@/domain/tasks/pasted-list';

import { createTask, type TaskInput } from './actions';
import { ensureProject } from './projects';
import type { Task } from './series';

export type TypedTask = TaskInput & { newProject?: string | null; tags?: string[] };

/** A task from a line of text, which may name a project or tags that are not there yet. */
export async function addTypedTask(
  change: Change,
  { newProject, tags = [], ...task }: TypedTask,
): Promise<Task> {
  const project = newProject ? await ensureProject(change, { name: newProject }) : null;
  const tagIds = [...(task.tagIds ?? []), ...(await tagsNamed(change, tags))];
  return createTask(change, { ...task, tagIds, projectId: project?.id ?? task.projectId });
}

/** A task of each line, all or none. An indented line is a subtask of the task above it. */
export async function addTypedList(
  change: Change,
  lines: (TypedTask & { isIndented: boolean })[],
): Promise<Task[]> {
  if (lines.length > MAX_LIST_LINES) {
    refuseField('title', { code: 'tooMany', params: { max: MAX_LIST_LINES } });
  }
  const tasks: Task[] = [];
  for (const { isIndented, ...line } of lines) {
    const above = isIndented ? tasks.at(-1) : undefined;
    const parentId = above && (above.parentId ?? above.id);
    tasks.push(await addTypedTask(change, { ...line, parentId }));
  }
  return tasks;
}
