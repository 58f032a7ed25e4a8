export const XP_REASONS = ['transaction', 'habit', 'task', 'workout', 'mission'] as const;
export type XpReason = (typeof XP_REASONS)[number];

export const XP = { transaction: 2, habit: 10, task: 5, urgentTask: 10, workout: 15 } as const;
export const TRANSACTION_XP_PER_DAY = 20;

export function taskXp(priority: number): number {
  return priority === 1 ? XP.urgentTask : XP.task;
}

/** The id is made from what earned the XP, so a retry or a second device cannot earn it again. */
export function xpEventId(reason: XpReason, source: string): string {
  return `${reason}.${source}`;
}
