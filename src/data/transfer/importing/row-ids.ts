import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { cached } from '@/domain/cached';
import { fingerprint } from '@/domain/importing/words';

import type { PlannedRow } from './money-plan';

/** A row's id, and the deleted row that holds it now, if there is one. */
export interface Place {
  id: string;
  deleted?: Row<'transactions'>;
}

/** An end of a transfer is deleted with its key taken off, and may yet come back. */
const isFree = ({ deletedAt, importId, importKey }: Row<'transactions'>): boolean =>
  deletedAt !== null && (importKey !== null || !importId);

/**
 * Gives rows the ids that any device would give them, so that a file imported on two devices syncs
 * as one. Equal rows are numbered. The day leads, which keeps the index of ids in the file's order.
 */
export function rowPlacer(change: Change): (rows: PlannedRow[]) => Promise<Map<PlannedRow, Place>> {
  const accountPart = cached((accountId) => fingerprint(accountId).slice(-7));
  const counts = new Map<string, number>();
  function nextId({ key, accountId }: PlannedRow): string {
    const stem = `${key.replace(/[- ]/g, '')}.${accountPart(accountId)}`;
    const count = counts.get(stem) ?? 0;
    counts.set(stem, count + 1);
    return count > 0 ? `${stem}.${count}` : stem;
  }

  return async (rows) => {
    const places = new Map<PlannedRow, Place>();
    for (let left = rows; left.length > 0; left = left.filter((row) => !places.has(row))) {
      const ids = left.map(nextId);
      const stored = await change.findAllEvenDeleted('transactions', ids);
      left.forEach((row, at) => {
        const id = ids[at] ?? '';
        const deleted = stored.get(id);
        if (!deleted || isFree(deleted)) {
          places.set(row, { id, deleted });
        }
      });
    }
    return places;
  };
}

/** The id that any device gives the account or category that an import makes under this name. */
export async function idForName(
  change: Change,
  table: 'accounts' | 'categories',
  name: string,
): Promise<string> {
  for (let count = 0; ; count++) {
    const id = `imported.${fingerprint(`${table} ${name} ${count}`)}`;
    if (!(await change.findEvenDeleted(table, id))) {
      return id;
    }
  }
}
