import { deleteHabit } from '@/data/areas/habits/actions';
import { countCategoryRecords } from '@/data/areas/money/categories';
import { accountHasRecords } from '@/data/areas/money/ledger/accounts';
import { accountsWithBalance } from '@/data/areas/money/stated/queries';
import { removeImportedWorkouts } from '@/data/areas/workouts/bulk';
import type { Row } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { eachPaced, type Pace, UNPACED } from '@/domain/importing/pace';

import { withKey } from './stored-moves';
import { partTransfers } from './transfers';

export type PastImport = Pick<Row<'imports'>, 'id' | 'fileName' | 'format' | 'day' | 'count'>;

const ROWS_PER_STEP = 1000;

export function pastImports(db: Reader): Promise<PastImport[]> {
  return db.all<PastImport>(
    `select id, file_name, format, day, count from imports where deleted_at is null
    order by created_at desc`,
  );
}

async function removeMoney(change: Change, record: Row<'imports'>, pace: Pace): Promise<void> {
  await partTransfers(change, record);
  const all = await change.all<{ id: string }>(
    'select id from transactions where deleted_at is null and import_id = ?',
    [record.id],
  );
  for (let start = 0; start < all.length; start += ROWS_PER_STEP) {
    const ids = all.slice(start, start + ROWS_PER_STEP).map(({ id }) => id);
    for (const row of (await change.findAllEvenDeleted('transactions', ids)).values()) {
      change.patch('transactions', row, { deletedAt: UNDONE });
    }
    await change.flush();
    await pace(start / all.length);
  }
  const stated = await change.rows('stated_balances', {
    where: 'import_id = ?',
    args: [record.id],
  });
  stated.forEach((row) => change.discard('stated_balances', row));
  const typed = await change.findAllEvenDeleted(
    'transactions',
    record.matches.map(([id]) => id),
  );
  for (const [id, side] of record.matches) {
    const row = typed.get(id);
    if (row) {
      typed.set(
        id,
        change.patch('transactions', row, { importKey: withKey(row.importKey, side, '') }),
      );
    }
  }
  const withBalance = await accountsWithBalance(change);
  for (const id of record.madeIds) {
    const [account, category] = [
      await change.find('accounts', id),
      await change.find('categories', id),
    ];
    if (account && !withBalance.includes(id) && !(await accountHasRecords(change, id))) {
      change.discard('accounts', account);
    }
    if (category && (await countCategoryRecords(change, id)) === 0) {
      change.discard('categories', category);
    }
  }
}

async function removeHabits(change: Change, importId: string, pace: Pace): Promise<void> {
  const args = [importId];
  for (const table of ['habit_ticks', 'habit_breaks'] as const) {
    const rows = await change.rows(table, { where: 'import_id = ?', args });
    await eachPaced(rows, pace, (row) => change.discard(table, row));
  }
  const where =
    'import_id = ? and id not in (select habit_id from habit_ticks where deleted_at is null)';
  for (const { id } of await change.rows('habits', { where, args })) {
    await deleteHabit(change, id);
  }
}

async function removeTasks(change: Change, importId: string, pace: Pace): Promise<void> {
  const args = [importId];
  const tasks = await change.rows('tasks', { where: 'import_id = ?', args });
  await eachPaced(tasks, pace, (task) => change.discard('tasks', task));
  const orphans = await change.rows('tasks', {
    where: 'parent_id in (select id from tasks where import_id = ?)',
    args,
  });
  orphans.forEach((task) => change.patch('tasks', task, { parentId: null }));
  const projects = await change.rows('projects', {
    where: `import_id = ? and id not in
      (select project_id from tasks where deleted_at is null and project_id is not null)`,
    args,
  });
  projects.forEach((project) => change.discard('projects', project));
}

/** Takes back what an import brought, however long ago. What the user has added since stays. */
export async function undoImport(change: Change, id: string, pace = UNPACED): Promise<void> {
  const record = await change.remove('imports', id);
  if (record.format === 'strong' || record.format === 'hevy') {
    await removeImportedWorkouts(change, id);
  } else if (record.format === 'loop') {
    await removeHabits(change, id, pace);
  } else if (record.format === 'todoist') {
    await removeTasks(change, id, pace);
  } else {
    await removeMoney(change, record, pace);
  }
}
