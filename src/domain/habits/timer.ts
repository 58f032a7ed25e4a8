import { fold } from '../text';

const MINUTE_MS = 60_000;
/** A timer that ran longer was left running. */
export const MAX_TIMED_MINUTES = 24 * 60;
const BELIEVABLE_MINUTES = 120;
const BELIEVABLE_TARGETS = 3;

export function isMinutes(unit: string | null): boolean {
  return unit !== null && /^min(s|ut[eo]s?)?\.?$/.test(fold(unit));
}

/** To the nearest minute. A clock that was put back gives nothing. */
export function minutesSince(startedAt: number, now: number): number {
  return Math.max(0, Math.round((now - startedAt) / MINUTE_MS));
}

export function minutesAfter(startedAt: number, minutes: number): number {
  return startedAt + Math.ceil(minutes) * MINUTE_MS;
}

/** Whether the user should be asked before so many minutes are logged. */
export function seemsForgotten(minutes: number, dailyTarget: number): boolean {
  const believable = Math.max(BELIEVABLE_MINUTES, BELIEVABLE_TARGETS * dailyTarget);
  return minutes > Math.min(believable, MAX_TIMED_MINUTES);
}
