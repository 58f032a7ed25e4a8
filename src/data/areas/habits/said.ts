import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { refuseField } from '@/domain/refusal';

import { habitOn } from './details';
import { editableHabit, setHabitTotal, tickHabit } from './ticks';

/**
 * Logs what a line said, where zero clears the day. Words are read by the kind that the habit has
 * now, so on a day when it had the other they would mean the opposite.
 */
export async function logSaidHabit(
  change: Change,
  habitId: string,
  day: Day = change.today,
  quantity: number | null = null,
): Promise<void> {
  const { isLimit } = await editableHabit(change, habitId);
  if ((await habitOn(change, habitId, day))?.habit.isLimit !== isLimit) {
    refuseField('day', { code: 'otherKindThatDay' });
  }
  await (quantity === 0
    ? setHabitTotal(change, habitId, day, 0)
    : tickHabit(change, habitId, day, quantity));
}
