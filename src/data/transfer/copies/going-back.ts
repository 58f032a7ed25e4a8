import * as v from 'valibot';

import { UPGRADED_FROM } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';

import { SYNC_POSITION } from '../sync/position';

export type DeviceValues = Record<string, string>;

/** These describe the records, and not the device. */
const OF_THE_RECORDS = JSON.stringify([UPGRADED_FROM.key, SYNC_POSITION.key]);
const OF_THE_DEVICE = 'key not in (select value from json_each(?))';

/** What going back to a copy must leave as it is, such as the account and the plan. */
export async function deviceValues(db: Reader): Promise<DeviceValues> {
  const rows = await db.all<{ key: string; value: string }>(
    `select key, value from local_storage where ${OF_THE_DEVICE}`,
    [OF_THE_RECORDS],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export async function putBackDeviceValues(change: Change, values: DeviceValues): Promise<void> {
  const held = await deviceValues(change);
  for (const key of Object.keys({ ...held, ...values })) {
    await change.setLocal({ key, rule: v.unknown() }, JSON.parse(values[key] ?? 'null'));
  }
}
