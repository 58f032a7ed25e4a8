import { activeIds } from '@/data/areas/plans/limits';
import type { Reader } from '@/data/engine/store/reader';
import type { Skipped } from '@/domain/importing/reading';
import { allowance, type SlotLimit } from '@/domain/plans/limits';

/** Those of a file's new records, in the order they are added, that the plan leaves read-only. */
export async function readOnlyArrivals(
  db: Reader,
  limit: SlotLimit,
  arriving: { name: string }[],
): Promise<Skipped[]> {
  const room = allowance(db.plan, limit) - (await activeIds(db, limit)).length;
  return arriving
    .slice(Math.max(0, room))
    .map(({ name }) => ({ line: null, reason: 'readOnly', text: name }));
}
