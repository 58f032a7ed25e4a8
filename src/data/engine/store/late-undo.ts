import { refuseField } from '@/domain/refusal';

import { IN_LIST } from '../database/lists';
import type { TableName } from '../schema/rows';
import type { Change, Written } from './change';
import type { Reader } from './reader';
import { linksFrom } from './references';
import { columnsWritten, forEachWritten, isSame, type Journal, undoJournal } from './undo';

export function refuseUndo(): never {
  return refuseField('form', { code: 'undoOutdated' });
}

async function countBreaches(db: Reader): Promise<number[]> {
  const counts: number[] = [];
  for (const { breaches } of db.areas) {
    counts.push((await breaches?.(db)) ?? 0);
  }
  return counts;
}

function requireUnchanged(change: Change, journal: Journal): Promise<void> {
  return forEachWritten(change, journal, (table, written, current) => {
    const columns = columnsWritten(change.schema.columnsOf(table), written);
    const isGone = written.after.deletedAt === null && current.deletedAt !== null;
    if (isGone || !columns.every((column) => isSame(column, written.after, current))) {
      refuseUndo();
    }
  });
}

/** Whether the undo left a living row pointing at one that it removed, or that went after `since`. */
async function leftOrphans(change: Change, since: number): Promise<boolean> {
  const idsWritten = (table: string, keep: (written: Written) => boolean): string[] =>
    change
      .written(table as TableName)
      .filter(keep)
      .map(({ after }) => after.id);
  for (const table of change.schema.tableNames) {
    const restored = idsWritten(table, ({ after }) => after.deletedAt === null);
    for (const { from, id, target } of linksFrom(change.schema, table)) {
      const removed = idsWritten(
        target,
        ({ before, after }) => before?.deletedAt === null && after.deletedAt !== null,
      );
      const finds = async (ids: string[], where: string): Promise<boolean> =>
        ids.length > 0 &&
        (await change.number(
          `select 1 from ${from} and user.deleted_at is null and ${where} limit 1`,
          [JSON.stringify(ids)],
        )) > 0;
      const wentSince = `(select deleted_at from ${target} where id = ${id}) > ${since}`;
      if (
        (await finds(removed, `${id} ${IN_LIST}`)) ||
        (await finds(restored, `user.id ${IN_LIST} and ${wentSince}`))
      ) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Undoes the action made at `madeAt`, after which records have changed. It is refused if they
 * include what it would take back, or if it would leave an orphan or break an area's rule.
 */
export async function undoLate(change: Change, journal: Journal, madeAt: number): Promise<void> {
  await requireUnchanged(change, journal);
  const before = await countBreaches(change);
  await undoJournal(change, journal);
  const after = await countBreaches(change);
  if (after.some((count, at) => count > (before[at] ?? 0)) || (await leftOrphans(change, madeAt))) {
    refuseUndo();
  }
}
