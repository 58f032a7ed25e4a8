import { deleteHabit } from '@/data/areas/habits/actions';
import { removeImportedWorkouts } from '@/data/areas/workouts/bulk';
import type { Row } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import { removeInSteps } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { hasRecords } from '@/data/engine/store/references';
import { eachPaced, type Pace, UNPACED } from '@/domain/importing/pace';

import { removeMoney } from './undo-money';

export type PastImport = Pick<Row<'imports'>, 'id' | 'fileName' | 'format' | 'day' | 'count'>;

export function pastImports(db: Reader): Promise<PastImport[]> {
  return db.all<PastImport>(
    `select id, file_name, format, day, count from imports where deleted_at is null
    order by created_at desc`,
  );
}

const TICKS_PER_STEP = 5000;

async function removeHabits(change: Change, importId: string, pace: Pace): Promise<void> {
  const args = [importId];
  for (const table of ['habit_ticks', 'habit_breaks', 'habit_notes'] as const) {
    const query = { where: 'import_id = ?', args, limit: TICKS_PER_STEP };
    await removeInSteps(change, table, query, (rows) =>
      eachPaced(rows, pace, (row) => change.discard(table, row)),
    );
  }
  const where = `import_id = ? and id not in (select habit_id from habit_ticks where deleted_at is null
    union select habit_id from habit_notes where deleted_at is null)`;
  for (const habit of await change.rows('habits', { where, args })) {
    await deleteHabit(change, habit.id);
    change.patch('habits', habit, { deletedAt: UNDONE });
  }
}

async function removeTasks(change: Change, record: Row<'imports'>, pace: Pace): Promise<void> {
  const args = [record.id];
  const tasks = await change.rows('tasks', { where: 'import_id = ?', args });
  await eachPaced(tasks, pace, (task) => change.patch('tasks', task, { deletedAt: UNDONE }));
  const orphans = await change.rows('tasks', {
    where: 'parent_id in (select id from tasks where import_id = ?)',
    args,
  });
  orphans.forEach((task) => change.patch('tasks', task, { parentId: null }));
  const sections = await change.rows('sections', {
    where: `import_id = ? and id not in
      (select section_id from tasks where deleted_at is null and section_id is not null)`,
    args,
  });
  sections.forEach((section) => change.patch('sections', section, { deletedAt: UNDONE }));
  const projects = await change.rows('projects', {
    where: `import_id = ? and id not in
      (select project_id from tasks where deleted_at is null and project_id is not null
       union select project_id from sections where deleted_at is null)`,
    args,
  });
  projects.forEach((project) => change.patch('projects', project, { deletedAt: UNDONE }));
}

/** The tags that it made were written in the same action, and so at the same instant. */
async function removeTags(change: Change, { createdAt }: Row<'imports'>): Promise<void> {
  for (const tag of await change.rows('tags', { where: 'created_at = ?', args: [createdAt] })) {
    if (!(await hasRecords(change, 'tags', tag.id))) {
      change.patch('tags', tag, { deletedAt: UNDONE });
    }
  }
}

/** Takes back what an import brought, however long ago. What the user has added since stays. */
export async function undoImport(change: Change, id: string, pace = UNPACED): Promise<void> {
  const record = await change.remove('imports', id);
  if (record.format === 'strong' || record.format === 'hevy') {
    await removeImportedWorkouts(change, id);
  } else if (record.format === 'loop') {
    await removeHabits(change, id, pace);
  } else if (record.format === 'todoist') {
    await removeTasks(change, record, pace);
  } else {
    await removeMoney(change, record, pace);
  }
  await removeTags(change, record);
}
