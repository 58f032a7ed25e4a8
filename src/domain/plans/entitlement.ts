import { DAY_MS } from '../calendar/days';
import type { Plan } from './limits';

/** The server's last word on the plan. Times are milliseconds since 1970. */
export interface Entitlement {
  plan: Plan;
  /** When access ends: a trial's end, or the period's end once cancelled. Null while it renews. */
  endsAt: number | null;
  /** The server's clock in that reply. */
  checkedAt: number;
}

const OFFLINE_GRACE_MS = 7 * DAY_MS;

/** When the plan ends on this device, unless the server says more before then. */
export function validUntil({ endsAt, checkedAt }: Entitlement): number {
  return Math.min(endsAt ?? Infinity, checkedAt + OFFLINE_GRACE_MS);
}

export function planAt(entitlement: Entitlement | null, deviceNow: number): Plan {
  if (!entitlement) {
    return 'free';
  }
  // Setting the device's clock back must not bring a finished trial back.
  const now = Math.max(deviceNow, entitlement.checkedAt);
  return now < validUntil(entitlement) ? entitlement.plan : 'free';
}
