import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { COLOR_NAMES, type ColorName } from '@/domain/appearance';
import { fold } from '@/domain/text';
import { requireUniqueName } from '@/domain/unique-name';

import { sectionsOf } from './sections';

export type Project = Row<'projects'>;

export interface ProjectInput {
  name: string;
  color?: ColorName;
  importId?: string;
}

export function listProjects(db: Reader): Promise<Project[]> {
  return db.rows('projects', { orderBy: 'position, id' });
}

function projectNamed(projects: Project[], name: string): Project | undefined {
  return projects.find((project) => fold(project.name) === fold(name.trim()));
}

/** Colours are handed out in turn, so that neighbours differ. */
export function nextProjectColor(projects: Project[]): ColorName {
  return COLOR_NAMES[(projects.length + 2) % COLOR_NAMES.length] ?? 'blue';
}

export async function createProject(change: Change, input: ProjectInput): Promise<Project> {
  const projects = await listProjects(change);
  requireUniqueName(projects, input.name);
  return change.insert('projects', {
    ...input,
    color: input.color ?? nextProjectColor(projects),
    position: await nextPosition(change, 'projects'),
  });
}

/** The project of that name, whatever its case and accents, made if there is none. */
export async function ensureProject(change: Change, input: ProjectInput): Promise<Project> {
  return projectNamed(await listProjects(change), input.name) ?? createProject(change, input);
}

export async function updateProject(
  change: Change,
  id: string,
  { name, color }: Partial<ProjectInput>,
): Promise<Project> {
  const project = await change.get('projects', id);
  if (name !== undefined && fold(name.trim()) !== fold(project.name)) {
    requireUniqueName(await listProjects(change), name);
  }
  return change.patch('projects', project, { name, color });
}

/** Its sections go with it, and its open tasks move to the inbox. */
export async function deleteProject(change: Change, id: string): Promise<void> {
  await change.remove('projects', id);
  for (const section of await sectionsOf(change, id)) {
    change.discard('sections', section);
  }
  const where = 'completed_on is null and project_id = ?';
  for (const task of await change.rows('tasks', { where, args: [id] })) {
    change.patch('tasks', task, { projectId: null, sectionId: null });
  }
}
