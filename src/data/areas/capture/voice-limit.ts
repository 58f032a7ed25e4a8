import * as v from 'valibot';

import { requireAllowance } from '@/data/areas/plans/limits';
import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { allowance } from '@/domain/plans/limits';

const SPOKEN: Local<{ day: string; count: number }> = {
  key: 'spoken-captures',
  rule: v.fallback(v.object({ day: v.string(), count: v.number() }), { day: '', count: 0 }),
};

async function spokenToday(db: Reader): Promise<number> {
  const { day, count } = await db.getLocal(SPOKEN);
  return day === db.today ? count : 0;
}

/** Null on a plan with no limit. */
export async function voiceCapturesLeft(db: Reader): Promise<number | null> {
  const left = allowance(db.plan, 'voicePerDay') - (await spokenToday(db));
  return Number.isFinite(left) ? Math.max(0, left) : null;
}

export async function countVoiceCapture(change: Change): Promise<void> {
  const count = await spokenToday(change);
  requireAllowance(change, 'voicePerDay', count);
  await change.setLocal(SPOKEN, { day: change.today, count: count + 1 });
}
