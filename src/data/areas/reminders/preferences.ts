import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminders/plan';

/** Kept per device, so that a tablet can stay quiet while the phone reminds. */
const MUTED: Local<ReminderKind[]> = {
  key: 'reminders.muted',
  rule: v.fallback(v.array(v.picklist(REMINDER_KINDS)), []),
};

/** Whether the app has asked for permission by itself, which it does only once. */
export const PERMISSION_ASKED: Local<boolean> = {
  key: 'reminders.asked',
  rule: v.fallback(v.boolean(), false),
};

export function mutedKinds(db: Reader): Promise<ReminderKind[]> {
  return db.getLocal(MUTED);
}

export async function switchReminders(
  change: Change,
  kind: ReminderKind,
  on: boolean,
): Promise<void> {
  const others = (await mutedKinds(change)).filter((muted) => muted !== kind);
  await change.setLocal(MUTED, on ? others : [...others, kind]);
}

export const EXACT_OFFERED: Local<boolean> = {
  ...PERMISSION_ASKED,
  key: 'reminders.exact-offered',
};
