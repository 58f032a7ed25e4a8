import { addDays, type Day, DAY_MS, FIRST_DAY, toEpochDay } from '../calendar/days';

export type Plan = 'free' | 'trial' | 'pro';

/** What the free plan allows. The trial and Pro have no limits. */
export const FREE_LIMITS = {
  budgets: 3,
  goals: 2,
  habits: 5,
  workoutsPerMonth: 10,
  voicePerDay: 10,
  historyDays: 90,
  advancedReports: 0,
} as const;
export type LimitName = keyof typeof FREE_LIMITS;

/** Limits on records that exist at once, as opposed to a rate or a view. */
export const SLOT_LIMITS = ['budgets', 'goals', 'habits'] as const;
export type SlotLimit = (typeof SLOT_LIMITS)[number];

/** How long a choice of active records stands before it can be changed. */
export const ACTIVE_CHOICE_DAYS = 30;

export function allowance(plan: Plan, limit: LimitName): number {
  return plan === 'free' ? FREE_LIMITS[limit] : Infinity;
}

/** The earliest day that lists and charts show. Today counts as one of the free plan's days. */
export function firstVisibleDay(plan: Plan, today: Day): Day {
  return plan === 'free' ? addDays(today, 1 - FREE_LIMITS.historyDays) : FIRST_DAY;
}

/** What was entered within the plan's days stays reachable, even with a mistyped date. */
export function isListed(
  { plan, today }: { plan: Plan; today: Day },
  { day, createdAt }: { day: Day; createdAt: number },
): boolean {
  const first = firstVisibleDay(plan, today);
  return day >= first || createdAt >= toEpochDay(first) * DAY_MS;
}

/** The records beyond the allowance: the chosen ones stay active, then the oldest. */
export function overAllowance(oldestFirst: string[], chosen: string[], allowed: number): string[] {
  const kept = oldestFirst.filter((id) => chosen.includes(id));
  const others = oldestFirst.filter((id) => !chosen.includes(id));
  return [...kept, ...others].slice(allowed);
}
