import * as v from 'valibot';

import type { Reader } from '@/data/engine/store/reader';
import type { ContextAt } from '@/data/engine/store/store';
import { type Entitlement, planAt } from '@/domain/plans/entitlement';
import { settingsSchema } from '@/domain/settings';

import { ENTITLEMENT } from './entitlement';

function contextOf(values: Record<string, unknown>, entitlement: Entitlement | null): ContextAt {
  const settings = v.parse(settingsSchema, values);
  return ({ now, today }) => ({ today, settings, plan: planAt(entitlement, now) });
}

export const blankContext = contextOf({}, null);

export async function readContext(db: Reader): Promise<ContextAt> {
  const [rows, entitlement] = await Promise.all([db.rows('settings'), db.getLocal(ENTITLEMENT)]);
  return contextOf(Object.fromEntries(rows.map(({ id, value }) => [id, value])), entitlement);
}
