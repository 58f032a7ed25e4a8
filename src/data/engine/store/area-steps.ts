import * as v from 'valibot';

import { UPGRADED_FROM_KEY } from '../database/migrate';
import type { Row, TableName } from '../schema/rows';
import type { Change } from './change';
import type { Local, Selection } from './reader';

export const UPGRADED_FROM: Local<number | null> = {
  key: UPGRADED_FROM_KEY,
  rule: v.fallback(v.nullable(v.number()), null),
};

export async function runStep(
  change: Change,
  step: 'followUp' | 'startDay' | 'afterMerge' | 'afterRestore',
): Promise<void> {
  for (const area of change.areas) {
    await change.automatically(async () => area[step]?.(change));
  }
}

/** Follows up on what a long action has written and lets go of it, so the action cannot be undone. */
export async function settle(change: Change): Promise<void> {
  await runStep(change, 'followUp');
  await change.flush();
  change.journal.clear();
  change.edition.formerClocks.clear();
  change.isUndoable = false;
}

/** Has `remove` take away the selected rows, `limit` at a time, and settles after each full step. */
export async function removeInSteps<Name extends TableName>(
  change: Change,
  table: Name,
  selection: Selection & { limit: number },
  remove: (rows: Row<Name>[]) => Promise<void>,
): Promise<void> {
  for (;;) {
    const rows = await change.rows(table, selection);
    await remove(rows);
    if (rows.length < selection.limit) {
      return;
    }
    await settle(change);
  }
}

/** Catches up with the calendar, on every open and when the day changes. */
export function startDay(change: Change): Promise<void> {
  return runStep(change, 'startDay');
}

/** Notes that rows of this version came in. The note outlasts a kill, until `finishUpgrades`. */
export async function noteVersion(change: Change, version: number): Promise<void> {
  if (version >= change.schema.version) {
    return;
  }
  const noted = await change.getLocal(UPGRADED_FROM);
  await change.setLocal(UPGRADED_FROM, Math.min(version, noted ?? version));
}

export async function finishUpgrades(change: Change): Promise<void> {
  const fromVersion = await change.getLocal(UPGRADED_FROM);
  if (fromVersion === null) {
    return;
  }
  for (let version = fromVersion + 1; version <= change.schema.version; version += 1) {
    for (const area of change.areas) {
      await change.automatically(async () => area.afterUpgrade?.[version]?.(change));
    }
  }
  await change.setLocal(UPGRADED_FROM, null);
}
