import { DAY_MS } from '../calendar/days';

export const COPY_REASONS = ['daily', 'upgrade', 'restore', 'goingBack'] as const;
export type CopyReason = (typeof COPY_REASONS)[number];

export const DAILY_COPIES_KEPT = 7;
const OTHER_COPIES_KEPT = 3;
const OTHERS_OUTLAST_MS = 30 * DAY_MS;

/** A copy of the database that the app made by itself. */
export interface Copy {
  name: string;
  at: number;
  reason: CopyReason;
}

export function copyName(at: number, reason: CopyReason): string {
  return `${at}-${reason}.db`;
}

/** The latest first. A file that is no whole copy is left out. */
export function copiesAmong(names: string[]): Copy[] {
  const copies = names.flatMap((name) => {
    const at = Number.parseInt(name, 10);
    const reason = COPY_REASONS.find((known) => name === copyName(at, known));
    return reason ? [{ name, at, reason }] : [];
  });
  return copies.sort((one, other) => other.at - one.at);
}

/** Counted by use and not by the calendar, so that neither time away nor a wrong clock drops all. */
export function copiesToKeep(copies: Copy[]): Copy[] {
  const daily = copies.filter(({ reason }) => reason === 'daily').slice(0, DAILY_COPIES_KEPT);
  const since = (daily[DAILY_COPIES_KEPT - 1]?.at ?? 0) - OTHERS_OUTLAST_MS;
  const others = copies.filter(({ reason, at }) => reason !== 'daily' && at > since);
  return [...daily, ...others.slice(0, OTHER_COPIES_KEPT)];
}
