import * as v from 'valibot';

import type { BatchRows } from '@/data/engine/database/watermelon';
import { CLOCKS, clocksRule } from '@/data/engine/schema/clocks';
import { checkFields, toSqlRow } from '@/data/engine/schema/codec';
import type { Schema } from '@/data/engine/schema/schema';
import { finishUpgrades, noteVersion, runStep, startDay } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import { joinNamesakes } from '@/data/engine/store/namesakes';
import { idRule, validate } from '@/domain/validation';

import type { Batch } from './batch-format';
import { mergeRow } from './merge-row';
import { SyncStopped } from './stop';
import { countUnsent } from './unsent';

/** The batch's rows as this version writes them. Each passes the same checks as a typed one. */
function currentRows(schema: Schema, batch: Batch): BatchRows {
  const isCurrent = batch.schema === schema.version;
  try {
    return batch.rows.map(([table, rows]) => {
      const columns = schema.columnsOf(table);
      const current = rows.map((raw) => {
        const sent = schema.decode(table, raw);
        const row = isCurrent ? sent : schema.upgraded(table, batch.schema, sent);
        validate(idRule, row.id);
        // A deleted row may have been emptied.
        if (row.deletedAt === null) {
          checkFields(columns, row);
        }
        const stored = toSqlRow(columns, row);
        stored[CLOCKS] = raw[CLOCKS] ?? null;
        if (stored[CLOCKS] !== null) {
          v.assert(clocksRule, JSON.parse(String(stored[CLOCKS])));
        }
        return stored;
      });
      return [table, current];
    });
  } catch {
    throw new SyncStopped('unreadable');
  }
}

export async function mergeBatch(change: Change, batch: Batch): Promise<void> {
  const rows = currentRows(change.schema, batch);
  await noteVersion(change, batch.schema);
  for (const area of change.areas) {
    await area.beforeMerge?.(change, rows);
  }
  await change.merge(rows, (...copies) => mergeRow(change.schema, ...copies));
}

export async function settleMerge(change: Change): Promise<void> {
  await finishUpgrades(change);
  // Each device's records agree with themselves, so only unsent rows can be at odds with new ones.
  if ((await countUnsent(change)) > 0) {
    await joinNamesakes(change);
    await runStep(change, 'afterMerge');
  }
  // What arrived may have fallen due since the other device last opened.
  if (change.settings.onboarded) {
    await startDay(change);
  }
}
