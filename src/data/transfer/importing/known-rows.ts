import { paymentsHolding } from '@/data/areas/money/matching/payments';
import { importsByRow } from '@/data/areas/money/matching/statements';
import { IN_LIST } from '@/data/engine/database/lists';
import { wasUndone } from '@/data/engine/schema/table';
import type { Reader } from '@/data/engine/store/reader';
import type { DayRange } from '@/domain/calendar/days';

/** `held` is the arriving side of a transfer that its file marked, which has no row of its own. */
export type RowState = 'here' | 'held' | 'deleted';

/** Which of a file's rows the app has had before, wherever they were moved since. New ones are left out. */
export async function knownRows(
  db: Reader,
  ids: string[],
  days: DayRange,
): Promise<Map<string, RowState>> {
  const [stored, imports] = await Promise.all([
    db.many<{ id: string; deletedAt: number | null }>(
      ['id', 'deletedAt'],
      `select id, deleted_at from transactions where id ${IN_LIST}`,
      [JSON.stringify(ids)],
    ),
    importsByRow(db, days),
  ]);
  const states = new Map<string, RowState>();
  for (const id of imports.size > 0 ? ids.filter((held) => imports.has(held)) : []) {
    states.set(id, 'held');
  }
  const gone: string[] = [];
  for (const row of stored) {
    if (row.deletedAt === null) {
      states.set(row.id, 'here');
    } else if (wasUndone(row) || !imports.has(row.id)) {
      states.delete(row.id);
    } else {
      gone.push(row.id);
    }
  }
  const holders = await paymentsHolding(db, gone, days);
  const matched = new Set(holders.flatMap(({ sightings }) => sightings.map(({ id }) => id)));
  gone.forEach((id) => states.set(id, matched.has(id) ? 'here' : 'deleted'));
  return states;
}
