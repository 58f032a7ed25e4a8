import { deepStrictEqual } from 'node:assert';

import fc from 'fast-check';

import { createHabit } from '@/data/areas/habits/actions';
import { setHabitCost } from '@/data/areas/habits/costs';
import { habitDetails } from '@/data/areas/habits/details';
import { habitNote, setHabitNote } from '@/data/areas/habits/notes';
import { setHabitTotal } from '@/data/areas/habits/ticks';
import { discardTimer, runningTimers, startTimer } from '@/data/areas/habits/timers';
import { fromEpochDay } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import { numberOf, range } from './habit-model';
import type { Hands, LifePart, LifeStep } from './life';

const USUAL_MINUTES = 3;

interface Extras {
  id: string;
  start: number;
  totals: Record<number, number>;
  notes: Record<number, string>;
  /** The price that was given on each day. */
  prices: Record<number, number>;
  isTimed: boolean;
}

function savedIn({ start, totals, prices }: Extras, today: number): number | undefined {
  let [price] = Object.values(prices);
  let saved = 0;
  for (const day of range(start, today - 1)) {
    price = prices[day] ?? price;
    saved += (USUAL_MINUTES - (totals[day] ?? 0)) * (price ?? 0);
  }
  return price && Math.max(0, saved);
}

function step(
  name: string,
  run: (hands: Hands, habit: Extras, day: number, amount: number) => Promise<void>,
): fc.Arbitrary<LifeStep<Extras>> {
  return fc.tuple(fc.nat(6), fc.nat(5)).map(([back, amount]) => ({
    title: `${name}, ${back} days back, ${amount}`,
    run: (hands, habit) =>
      run(hands, habit, Math.max(habit.start, numberOf(hands.today) - back), amount),
  }));
}

/** A limit in minutes, with its notes, its cost and its timer. */
export const HABIT_EXTRAS_PART: LifePart<Extras> = {
  async start({ act, today }) {
    const { id } = await act(createHabit, { name: 'Calls', isLimit: true, unit: 'min', target: 2 });
    return { id, start: numberOf(today), totals: {}, notes: {}, prices: {}, isTimed: false };
  },
  steps: fc.oneof(
    step('log minutes', async ({ act }, habit, day, total) => {
      await act(setHabitTotal, habit.id, fromEpochDay(day), total);
      habit.totals[day] = total;
    }),
    step('write a note', async ({ act }, habit, day, length) => {
      habit.notes[day] = 'a'.repeat(length);
      await act(setHabitNote, habit.id, fromEpochDay(day), habit.notes[day]);
    }),
    step('give a price', async ({ act, today }, habit, _day, amount) => {
      const corrects = amount === 1;
      const cost = {
        amount: minor(amount),
        currency: 'USD',
        usual: USUAL_MINUTES,
        per: 'daily',
      } as const;
      await act(setHabitCost, habit.id, amount > 0 ? cost : null, corrects);
      const kept = corrects ? {} : habit.prices;
      habit.prices = amount > 0 ? { ...kept, [numberOf(today)]: amount } : {};
    }),
    step('start or discard the timer', async ({ act }, habit, _day, amount) => {
      habit.isTimed = amount % 2 === 0;
      await act(habit.isTimed ? startTimer : discardTimer, habit.id);
    }),
  ),
  async expectFigures(read, habit, today) {
    const { saved } = (await read(habitDetails, habit.id)) ?? {};
    deepStrictEqual(saved?.amount, savedIn(habit, numberOf(today)));
    deepStrictEqual((await read(runningTimers)).length, Number(habit.isTimed));
    for (const [day, text] of Object.entries(habit.notes)) {
      deepStrictEqual(await read(habitNote, habit.id, fromEpochDay(Number(day))), text);
    }
  },
};
