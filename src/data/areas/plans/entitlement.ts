import * as v from 'valibot';

import type { Local } from '@/data/engine/store/reader';
import type { Entitlement } from '@/domain/plans/entitlement';

/** Local, so that no restore or sync can change the plan. */
export const ENTITLEMENT: Local<Entitlement | null> = {
  key: 'entitlement',
  rule: v.fallback(
    v.nullable(
      v.object({
        plan: v.picklist(['free', 'trial', 'pro']),
        endsAt: v.nullable(v.number()),
        checkedAt: v.number(),
      }),
    ),
    null,
  ),
};
