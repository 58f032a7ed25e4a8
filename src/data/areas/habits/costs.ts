import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { toEpochDay } from '@/domain/calendar/days';
import { type Cost, moneySaved } from '@/domain/habits/savings';
import type { Money } from '@/domain/money/amount';

import type { Tracked } from './histories';
import { editableHabit } from './ticks';

function costsOf(db: Reader, habitId: string): Promise<Row<'habit_costs'>[]> {
  return db.rows('habit_costs', { where: 'habit_id = ?', args: [habitId], orderBy: 'from_day' });
}

export async function presentCost(db: Reader, habitId: string): Promise<Cost | null> {
  const cost = (await costsOf(db, habitId)).at(-1);
  return cost
    ? { amount: cost.amount, currency: cost.currency, usual: cost.usual, per: cost.per }
    : null;
}

/** A new cost holds from today, unless it `corrects` the earlier ones. Null removes them all. */
export async function setHabitCost(
  change: Change,
  habitId: string,
  cost: Cost | null,
  corrects = false,
): Promise<void> {
  await editableHabit(change, habitId);
  const fromDay = change.today;
  for (const row of await costsOf(change, habitId)) {
    if (corrects || row.currency !== cost?.currency || row.fromDay > fromDay) {
      change.discard('habit_costs', row);
    }
  }
  if (cost) {
    await change.put('habit_costs', `${habitId}.${fromDay}`, { ...cost, habitId, fromDay });
  }
}

/** Over the days that have closed. Null without a cost. */
export async function savedBy(db: Reader, { habit, history }: Tracked): Promise<Money | null> {
  const rows = habit.isLimit ? await costsOf(db, habit.id) : [];
  const costs = rows
    // Two devices may have given costs in different currencies.
    .filter(({ currency }) => currency === rows.at(-1)?.currency)
    .map((row) => ({ ...row, from: toEpochDay(row.fromDay) }));
  // A first day before the habit was made is the last slip, which saved nothing.
  const from = Math.min(toEpochDay(habit.startedOn), history.start + 1);
  return moneySaved(history, costs, { from, to: toEpochDay(db.today) - 1 });
}
