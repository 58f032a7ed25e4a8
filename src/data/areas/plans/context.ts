import * as v from 'valibot';

import type { Reader } from '@/data/engine/store/reader';
import type { ContextAt } from '@/data/engine/store/store';
import { type Entitlement, planAt } from '@/domain/plans/entitlement';
import { settingsSchema } from '@/domain/settings';

import { ENTITLEMENT } from './entitlement';

function contextOf(
  values: Record<string, unknown>,
  entitlement: Entitlement | null,
  region: string | null,
): ContextAt {
  const settings = v.parse(settingsSchema, values);
  return ({ now, today }) => ({ today, settings, plan: planAt(entitlement, now), region });
}

export function blankContext(region: string | null): ContextAt {
  return contextOf({}, null, region);
}

export async function readContext(db: Reader): Promise<ContextAt> {
  const [rows, entitlement] = await Promise.all([db.rows('settings'), db.getLocal(ENTITLEMENT)]);
  const values = Object.fromEntries(rows.map(({ id, value }) => [id, value]));
  return contextOf(values, entitlement, db.region);
}
