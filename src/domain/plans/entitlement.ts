import type { Plan } from './limits';

/** The server's last word on the plan. Times are milliseconds since 1970. */
export interface Entitlement {
  plan: Plan;
  /** When access ends: a trial's end, or the period's end once cancelled. Null while it renews. */
  endsAt: number | null;
  /** The server's clock in that reply. */
  checkedAt: number;
}

export const OFFLINE_GRACE_MS = 7 * 86_400_000;

export function planAt(entitlement: Entitlement | null, deviceNow: number): Plan {
  if (!entitlement) {
    return 'free';
  }
  // Setting the device's clock back must not bring a finished trial back.
  const now = Math.max(deviceNow, entitlement.checkedAt);
  const validUntil = Math.min(
    entitlement.endsAt ?? Infinity,
    entitlement.checkedAt + OFFLINE_GRACE_MS,
  );
  return now < validUntil ? entitlement.plan : 'free';
}
