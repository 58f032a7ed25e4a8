import { keepHabitsInStep } from './areas/habits/upkeep';
import { settleXp } from './areas/missions/settle';
import { keepRecordsFiled } from './areas/money/ledger/orphans';
import { keepRepeatsInStep } from './areas/money/repeats/upkeep';
import type { Action } from './engine/store/change';

/** Each looks at what the action wrote, and returns at once if none of it is its concern. */
export const FOLLOW_UPS: Action<[], void>[] = [
  keepRecordsFiled,
  // Before habits, which may depend on what it posts.
  keepRepeatsInStep,
  keepHabitsInStep,
  // Last, since the others may earn or take back XP.
  settleXp,
];
