import * as v from 'valibot';

import type { Context, Reader } from '@/data/engine/store/reader';
import { type Entitlement, planAt } from '@/domain/plans/entitlement';
import { type Settings, settingsSchema } from '@/domain/settings';
import type { Moment } from '@/platform/clock';

import { ENTITLEMENT } from './entitlement';

/** The stored half of the context. The clock supplies the rest. */
export interface Stored {
  settings: Settings;
  entitlement: Entitlement | null;
}

export const NOTHING_STORED: Stored = { settings: v.parse(settingsSchema, {}), entitlement: null };

export async function readStored(db: Reader): Promise<Stored> {
  const [rows, entitlement] = await Promise.all([db.rows('settings'), db.getLocal(ENTITLEMENT)]);
  const values = Object.fromEntries(rows.map(({ id, value }) => [id, value]));
  return { settings: v.parse(settingsSchema, values), entitlement };
}

export function contextAt({ settings, entitlement }: Stored, { now, today }: Moment): Context {
  return { today, settings, plan: planAt(entitlement, now) };
}
