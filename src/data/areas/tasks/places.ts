import type { Reader } from '@/data/engine/store/reader';

import { listProjects, type Project } from './projects';
import { listSections, type Section } from './sections';

/** Where a task is filed. Without a project it is in the inbox. */
export interface Place {
  projectId: string | null;
  sectionId: string | null;
}

export interface Places {
  projects: Project[];
  sections: Section[];
}

export async function listPlaces(db: Reader): Promise<Places> {
  const [projects, sections] = await Promise.all([listProjects(db), listSections(db)]);
  return { projects, sections };
}

/** What to write for a move. A section brings its project, and another project ends the section. */
export async function placeAfter(
  db: Reader,
  { projectId, sectionId }: Partial<Place>,
  from?: Place,
): Promise<Partial<Place>> {
  if (sectionId && sectionId !== from?.sectionId) {
    const section = await db.get('sections', sectionId, 'projectId');
    return { projectId: section.projectId, sectionId };
  }
  if (projectId === undefined || projectId === from?.projectId) {
    return sectionId === null ? { sectionId } : {};
  }
  if (projectId) {
    await db.get('projects', projectId, 'projectId');
  }
  return { projectId, sectionId: null };
}
