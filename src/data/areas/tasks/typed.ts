import type { Change } from '@/data/engine/store/change';

import { createTask, type TaskInput } from './actions';
import { ensureProject } from './projects';
import type { Task } from './series';

export type TypedTask = TaskInput & { newProject?: string | null };

/** A task from a line of text, whose tag may name a project that is not there yet. */
export async function addTypedTask(
  change: Change,
  { newProject, ...task }: TypedTask,
): Promise<Task> {
  const project = newProject ? await ensureProject(change, { name: newProject }) : null;
  return createTask(change, { ...task, projectId: project?.id ?? task.projectId });
}
