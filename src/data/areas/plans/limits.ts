import type { Reader } from '@/data/engine/store/reader';
import { allowance, type LimitName, overAllowance, type SlotLimit } from '@/domain/plans/limits';
import { Refused } from '@/domain/refusal';

const ACTIVE: Record<SlotLimit, string> = {
  budgets: 'deleted_at is null',
  goals: 'deleted_at is null and not archived',
  habits: 'deleted_at is null and not archived',
};

export async function activeIds(db: Reader, limit: SlotLimit): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `select id from ${limit} where ${ACTIVE[limit]} order by created_at, id`,
  );
  return rows.map(({ id }) => id);
}

/** Refuses unless the plan allows one more than `used`. */
export function requireAllowance(db: Reader, limit: LimitName, used: number): void {
  if (used >= allowance(db.plan, limit)) {
    throw new Refused({ kind: 'limit', limit });
  }
}

export async function hasFreeSlot(db: Reader, limit: SlotLimit): Promise<boolean> {
  return (await activeIds(db, limit)).length < allowance(db.plan, limit);
}

/** Call before creating or unarchiving a budget, goal or habit. */
export async function requireSlot(db: Reader, limit: SlotLimit): Promise<void> {
  requireAllowance(db, limit, (await activeIds(db, limit)).length);
}

/** The records beyond the free plan. They can be archived, deleted and exported, but not changed. */
export async function readOnlyIds(db: Reader, limit: SlotLimit): Promise<string[]> {
  if (db.plan !== 'free') {
    return [];
  }
  const chosen = db.settings.activeChoice?.ids ?? [];
  return overAllowance(await activeIds(db, limit), chosen, allowance(db.plan, limit));
}

export async function requireEditable(db: Reader, limit: SlotLimit, id: string): Promise<void> {
  if ((await readOnlyIds(db, limit)).includes(id)) {
    throw new Refused({ kind: 'readOnly', limit });
  }
}
