import * as v from 'valibot';

import { type Weekday, WEEKDAYS } from '../calendar/days';
import { refuseField } from '../refusal';
import { fold } from '../text';
import { because, integerRule, type Rule, validate } from '../validation';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** What a habit can tick itself from. */
export const HABIT_LINKS = ['workout', 'noSpend'] as const;
export type HabitLink = (typeof HABIT_LINKS)[number];

export const QUANTITY_DECIMALS = 3;
export const MAX_QUANTITY = 100_000_000;
export const MAX_TIMES = 31;
export const MAX_UNIT_LENGTH = 20;

export interface Schedule {
  frequency: Frequency;
  /** Ticks per period or, for a habit with a unit, the amount. */
  target: number;
  /** For a daily habit that rests on the other days. Null for every day. */
  weekdays: Weekday[] | null;
}

/** Sums are rounded to thousandths before they are compared, so 0.1 + 0.2 meets 0.3. */
export function roundQuantity(quantity: number): number {
  return Number(quantity.toFixed(QUANTITY_DECIMALS));
}

/** "Page" and "pages" are one unit, spelt better. */
export function isSameUnit(one: string | null, other: string | null): boolean {
  const stem = (unit: string | null): string | null => unit && fold(unit).replace(/e?s?$/, '');
  return stem(one) === stem(other);
}

export const quantityRule: Rule<number> = v.pipe(
  v.number(because('notANumber')),
  v.maxValue(MAX_QUANTITY, because('tooLarge')),
  v.transform(roundQuantity),
  v.gtValue(0, because('notPositive')),
);

export const weekdaysRule: Rule<Weekday[]> = v.pipe(
  v.array(v.picklist(WEEKDAYS)),
  v.nonEmpty(because('required')),
);

/** A link ticks at most once a day, which bounds what it can reach. */
const MAX_LINKED_TIMES: Record<Frequency, number> = { daily: 1, weekly: 7, monthly: MAX_TIMES };

/** Refuses a schedule that could never be met, and drops weekdays that say nothing. */
export function checkSchedule(
  { frequency, target, weekdays }: Schedule,
  habit: { unit: string | null; link: HabitLink | null },
): Schedule {
  if (habit.link && habit.unit !== null) {
    refuseField('link', { code: 'invalid' });
  }
  const timesRule = integerRule(1, habit.link ? MAX_LINKED_TIMES[frequency] : MAX_TIMES);
  const chosen = WEEKDAYS.filter((weekday) => weekdays?.includes(weekday) ?? true);
  return validate(
    v.object({
      frequency: v.picklist(FREQUENCIES),
      target: habit.unit === null ? timesRule : quantityRule,
      weekdays: v.nullable(weekdaysRule),
    }),
    { frequency, target, weekdays: frequency === 'daily' && chosen.length < 7 ? chosen : null },
  );
}
