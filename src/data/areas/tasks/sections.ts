import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { fold } from '@/domain/text';
import { countNamesakes, requireUniqueName } from '@/domain/unique-name';

export type Section = Row<'sections'>;

export interface SectionInput {
  projectId: string;
  name: string;
  importId?: string;
}

export function listSections(db: Reader): Promise<Section[]> {
  return db.rows('sections', { orderBy: 'position, id' });
}

export function sectionsOf(db: Reader, projectId: string): Promise<Section[]> {
  return db.rows('sections', {
    where: 'project_id = ?',
    args: [projectId],
    orderBy: 'position, id',
  });
}

export async function countSectionNamesakes(db: Reader): Promise<number> {
  const sections = await listSections(db);
  return countNamesakes(sections.map(({ projectId, name }) => ({ name: `${projectId} ${name}` })));
}

export async function createSection(change: Change, input: SectionInput): Promise<Section> {
  await change.get('projects', input.projectId);
  requireUniqueName(await sectionsOf(change, input.projectId), input.name);
  return change.insert('sections', { ...input, position: await nextPosition(change, 'sections') });
}

/** The project's section of that name, whatever its case and accents, made if there is none. */
export async function ensureSection(change: Change, input: SectionInput): Promise<Section> {
  const wanted = fold(input.name.trim());
  const sections = await sectionsOf(change, input.projectId);
  return sections.find(({ name }) => fold(name) === wanted) ?? createSection(change, input);
}

export async function renameSection(change: Change, id: string, name: string): Promise<Section> {
  const section = await change.get('sections', id);
  const sections = await sectionsOf(change, section.projectId);
  requireUniqueName(
    sections.filter((other) => other.id !== id),
    name,
  );
  return change.patch('sections', section, { name });
}

/** Its open tasks stay in the project. */
export async function deleteSection(change: Change, id: string): Promise<void> {
  await change.remove('sections', id);
  const where = 'completed_on is null and section_id = ?';
  for (const task of await change.rows('tasks', { where, args: [id] })) {
    change.patch('tasks', task, { sectionId: null });
  }
}
