import { IN_LIST } from '@/data/engine/database/lists';
import type { TableName } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import { runStep } from '@/data/engine/store/area-steps';
import type { Change, Written } from '@/data/engine/store/change';
import { linksTo } from '@/data/engine/store/references';
import { type Journal, undoJournal } from '@/data/engine/store/undo';

import { SYNC_POSITION } from '../sync/position';
import type { Restored } from './restore';

const ROWS_PER_STEP = 5000;

/**
 * Removes outright the added rows that were never sent and meet the condition, and returns the rest.
 * Left as deleted rows they would one day sync, and delete the originals on the file's own device.
 */
async function removeUnsent(
  change: Change,
  table: TableName,
  added: Written[],
  where = 'true',
): Promise<Written[]> {
  const left: Written[] = [];
  for (let start = 0; start < added.length; start += ROWS_PER_STEP) {
    const some = added.slice(start, start + ROWS_PER_STEP);
    const args = [JSON.stringify(some.map(({ after }) => after.id))];
    // The plus keeps SQLite on the ids, and off the index of all unsent rows.
    const unsent = `where +_status = 'created' and ${where} and id ${IN_LIST}`;
    // Sums follow a row only as far as its deletion.
    await change.execute(`update ${table} set deleted_at = ${UNDONE} ${unsent}`, args);
    await change.execute(`delete from ${table} ${unsent}`, args);
    const held = new Set(
      await change.values('id', `select id from ${table} where id ${IN_LIST}`, args),
    );
    left.push(...some.filter(({ after }) => held.has(after.id)));
  }
  return left;
}

async function idsUsedSince(change: Change, table: TableName, since: number): Promise<Set<string>> {
  const used = linksTo(change.schema, table).map(
    ({ from, id }) => `select ${id} as id from ${from} and user.updated_at > ${since}`,
  );
  return new Set(used.length > 0 ? await change.values<string>('id', used.join(' union ')) : []);
}

/** Most of a restore is rows that nothing has used since. They go in bulk, and the rest is returned. */
async function removeUnused(change: Change, { journal, at }: Restored): Promise<Journal> {
  const rest: Journal = [];
  for (const [table, written] of journal) {
    const used = await idsUsedSince(change, table, at);
    const isUnused = ({ before, after }: Written): boolean => !before && !used.has(after.id);
    const sent = await removeUnsent(change, table, written.filter(isUnused));
    rest.push([table, [...written.filter((row) => !isUnused(row)), ...sent]]);
  }
  return rest;
}

export async function undoRestore(change: Change, restored: Restored): Promise<void> {
  // With an upload's fate unknown, the server may hold any row, and must learn that it went.
  if ((await change.getLocal(SYNC_POSITION))?.offered.length) {
    return undoJournal(change, restored.journal);
  }
  const rest = await removeUnused(change, restored);
  await undoJournal(change, rest);
  // Follow-ups may bring back a row that a later record uses.
  await runStep(change, 'followUp');
  for (const [table, written] of rest) {
    const added = written.filter(({ before }) => !before);
    await removeUnsent(change, table, added, 'deleted_at is not null');
  }
  // They saw none of the rows that went in bulk.
  await runStep(change, 'afterRestore');
}
