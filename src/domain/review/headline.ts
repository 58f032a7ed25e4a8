/** What a review may say in its first sentence. */
export type Remark =
  | {
      about: 'trained' | 'finished' | 'kept' | 'workedOn' | 'spent' | 'spentLess' | 'spentMore';
      value: number;
    }
  | { about: 'keptAll' | 'keptSoFar' | 'spentAsUsual' };

export interface Facts {
  workouts: number;
  tasksDone: number;
  /** `unmet` counts the habits still short of a target, and `ticked` those with anything done. */
  habits: { met: number; due: number; unmet: number; ticked: number };
  /** Null where nothing was logged, since low spending then says nothing. */
  spent: number | null;
  usuallySpent: number | null;
}

/** A difference smaller than this share of the usual is no news. */
const AS_USUAL_WITHIN = 0.05;

function onSpending({ spent, usuallySpent }: Facts): Remark | null {
  if (spent === null || usuallySpent === null) {
    return spent ? { about: 'spent', value: spent } : null;
  }
  const value = Math.abs(spent - usuallySpent);
  return value <= usuallySpent * AS_USUAL_WITHIN
    ? { about: 'spentAsUsual' }
    : { about: spent < usuallySpent ? 'spentLess' : 'spentMore', value };
}

/** At most two remarks: what was done, the best first, and then how the money went. */
export function headlineOf(facts: Facts): Remark[] {
  const { workouts, tasksDone, habits } = facts;
  const keptAll = habits.due > 0 && habits.met === habits.due;
  const done: (Remark | false)[] = [
    keptAll && { about: habits.unmet > 0 ? 'keptSoFar' : 'keptAll' },
    workouts > 0 && { about: 'trained', value: workouts },
    !keptAll && habits.met > 0 && { about: 'kept', value: habits.met / habits.due },
    tasksDone > 0 && { about: 'finished', value: tasksDone },
    habits.met === 0 && habits.ticked > 0 && { about: 'workedOn', value: habits.ticked },
  ];
  const spending = onSpending(facts);
  const deeds = done.filter((remark) => remark !== false);
  return spending ? [...deeds.slice(0, 1), spending] : deeds.slice(0, 2);
}
