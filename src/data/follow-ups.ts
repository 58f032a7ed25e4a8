import { keepHabitsInStep } from './habits/upkeep';
import { keepRecordsFiled } from './money/ledger/orphans';
import { keepRepeatsInStep } from './money/repeats/upkeep';
import type { Action } from './store/change';
import { settleXp } from './xp/settle';

/** Each looks at what the action wrote, and returns at once if none of it is its concern. */
export const FOLLOW_UPS: Action<[], void>[] = [
  keepRecordsFiled,
  // Before habits, which may depend on what it posts.
  keepRepeatsInStep,
  keepHabitsInStep,
  // Last, since the others may earn or take back XP.
  settleXp,
];
