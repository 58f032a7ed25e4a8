import * as v from 'valibot';

import type { BatchRows } from '@/data/engine/database/watermelon';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Local } from '@/data/engine/store/reader';
import { scheduledDays, splitOccurrenceId } from '@/domain/money/repeats/occurrences';
import { Refused } from '@/domain/refusal';

import { occurrenceFrom } from './occurrences';
import { booksFor, postedValues } from './posting';

/** When each repeat was edited on another device, by its id. */
const EDITED_REPEATS: Local<Record<string, number>> = {
  key: 'edited-repeats',
  rule: v.fallback(v.record(v.string(), v.number()), {}),
};

const NOT_AN_EDIT = ['updated_at', 'settled_before'];

export async function noteEditedRepeats(change: Change, rows: BatchRows): Promise<void> {
  const edited: Record<string, number> = {};
  for (const remote of rows.find(([table]) => table === 'repeats')?.[1] ?? []) {
    const id = String(remote.id);
    const [local] = await change.raw(
      "select * from repeats where id = ? and _status != 'created'",
      [id],
    );
    const ignored = [...NOT_AN_EDIT, ...String(local?._changed).split(',')];
    const differs = (column: string): boolean =>
      !ignored.includes(column) && local?.[column] !== remote[column];
    if (local && Object.keys(remote).some(differs)) {
      edited[id] = Number(remote.updated_at);
    }
  }
  if (Object.keys(edited).length > 0) {
    await change.setLocal(EDITED_REPEATS, {
      ...(await change.getLocal(EDITED_REPEATS)),
      ...edited,
    });
  }
}

/**
 * The day starts before the first pull, so this device may have posted from a repeat that had
 * already been edited elsewhere. Those postings follow the edit, unless the user has touched them.
 */
export async function followEditedRepeats(change: Change): Promise<void> {
  const edited = await change.getLocal(EDITED_REPEATS);
  await change.setLocal(EDITED_REPEATS, {});
  for (const [id, editedAt] of Object.entries(edited)) {
    const rule = await change.find('repeats', id);
    if (!rule) {
      continue;
    }
    const postings = await change.rows('transactions', {
      where: `${UNSYNCED} and _status = 'created' and source = 'repeat' and repeat_id = ?
        and updated_at = created_at and created_at > ?`,
      args: [id, editedAt],
    });
    for (const row of postings) {
      const { scheduledOn } = splitOccurrenceId(row.id);
      if (!scheduledDays({ ...rule, settledBefore: null }, scheduledOn).includes(scheduledOn)) {
        change.discard('transactions', row);
        continue;
      }
      const exception = await change.find('repeat_exceptions', row.id);
      const occurrence = occurrenceFrom(rule, scheduledOn, exception ?? undefined);
      try {
        const books = await booksFor(change, [occurrence]);
        change.patch('transactions', row, postedValues(books, occurrence, occurrence.dueDay));
      } catch (error) {
        // One that cannot be priced stays as it was posted, and must not stop sync.
        if (!(error instanceof Refused)) {
          throw error;
        }
      }
    }
  }
}
