import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { COPY_FOLDER } from '@/data/transfer/copies/folder';
import { DAY_MS } from '@/domain/calendar/days';

import { activeBackup } from './link';

const FIRST_REMINDER_MS = 14 * DAY_MS;
const QUIET_MS = 90 * DAY_MS;
const RECORDS_WORTH_KEEPING = 30;

const QUIET_SINCE: Local<number> = { key: 'backup-reminder', rule: v.fallback(v.number(), 0) };

/** For someone with two weeks of records, no backup or folder, and no export in the last three months. */
export async function needsBackupReminder(db: Reader): Promise<boolean> {
  const began = (await db.find('settings', 'onboarded'))?.createdAt ?? db.now;
  if (
    db.now - began < FIRST_REMINDER_MS ||
    db.now - (await db.getLocal(QUIET_SINCE)) < QUIET_MS ||
    (await activeBackup(db)) ||
    (await db.getLocal(COPY_FOLDER))
  ) {
    return false;
  }
  const records = ['transactions', 'habit_ticks', 'tasks', 'workouts']
    .map((table) => `select 1 from ${table} where deleted_at is null`)
    .join(' union all ');
  const count = await db.number(`select count(*) from (${records} limit ?)`, [
    RECORDS_WORTH_KEEPING,
  ]);
  return count === RECORDS_WORTH_KEEPING;
}

export function quietBackupReminder(change: Change): Promise<void> {
  return change.setLocal(QUIET_SINCE, change.now);
}
