import * as v from 'valibot';

import { type Weekday, WEEKDAYS } from '../calendar/days';
import { refuseField } from '../refusal';
import { fold } from '../text';
import { because, integerRule, type Rule, validate } from '../validation';

/** `interval` is every so many days. */
export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'interval'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** What a habit can tick itself from. */
export const HABIT_LINKS = ['workout', 'noSpend'] as const;
export type HabitLink = (typeof HABIT_LINKS)[number];

/** The groups of the list, in their order. */
export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export const MAX_REMINDERS = 12;
export const QUANTITY_DECIMALS = 3;
export const MAX_QUANTITY = 100_000_000;
export const MAX_TIMES = 31;
export const MAX_LIMIT_TIMES = 999;
export const MAX_EVERY_DAYS = 365;
export const MAX_UNIT_LENGTH = 20;

export interface Schedule {
  frequency: Frequency;
  /** Ticks per period or, for a habit with a unit, the amount. For a limit habit, the most allowed. */
  target: number;
  /** For a daily habit that rests on the other days. Null for every day. */
  weekdays: Weekday[] | null;
  /** The length of an `interval`. */
  everyDays: number | null;
}

export const PERIOD_DAYS = { daily: 1, weekly: 7, monthly: 365.25 / 12, interval: 1 };

/** The usual length of a period, which no two kinds of period share. */
export function periodDays({ frequency, everyDays }: Schedule): number {
  return everyDays ?? PERIOD_DAYS[frequency];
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

/** Only a limit can be nothing. */
export const targetRule: Rule<number> = v.pipe(
  v.number(because('notANumber')),
  v.maxValue(MAX_QUANTITY, because('tooLarge')),
  v.transform(roundQuantity),
  v.minValue(0, because('notPositive')),
);

export const quantityRule: Rule<number> = v.pipe(targetRule, v.gtValue(0, because('notPositive')));

export const everyDaysRule: Rule<number> = integerRule(1, MAX_EVERY_DAYS);

export const weekdaysRule: Rule<Weekday[]> = v.pipe(
  v.array(v.picklist(WEEKDAYS)),
  v.nonEmpty(because('required')),
);

interface Kind {
  unit: string | null;
  link: HabitLink | null;
  isLimit: boolean;
}

function ruleOfTarget(schedule: Schedule, { unit, link, isLimit }: Kind): Rule<number> {
  if (unit !== null) {
    return isLimit ? targetRule : quantityRule;
  }
  const days = Math.ceil(periodDays(schedule));
  // A link ticks at most once a day, which bounds what it can reach.
  const most = link ? days : Math.max(days, MAX_TIMES);
  return isLimit ? integerRule(0, MAX_LIMIT_TIMES) : integerRule(1, most);
}

/** Every day and every seven days go by their usual names. */
function rhythmOf({ frequency, everyDays }: Schedule): Pick<Schedule, 'frequency' | 'everyDays'> {
  if (frequency !== 'interval') {
    return { frequency, everyDays: null };
  }
  const { everyDays: days } = validate(v.object({ everyDays: everyDaysRule }), { everyDays });
  const named = (['daily', 'weekly'] as const).find((name) => PERIOD_DAYS[name] === days);
  return named ? { frequency: named, everyDays: null } : { frequency, everyDays: days };
}

/** In the week's order. Null for every day. */
export function tidyWeekdays(weekdays: readonly Weekday[] | null): Weekday[] | null {
  const chosen = WEEKDAYS.filter((weekday) => weekdays?.includes(weekday) ?? true);
  return chosen.length < WEEKDAYS.length ? chosen : null;
}

/** Refuses a schedule that could never be met, and drops weekdays that say nothing. */
export function checkSchedule(given: Schedule, habit: Kind): Schedule {
  if (habit.link && (habit.unit !== null || habit.isLimit)) {
    refuseField('link', { code: 'invalid' });
  }
  const schedule = { ...given, ...rhythmOf(given) };
  const mayRest = given.frequency === 'daily' && !habit.isLimit;
  return validate(
    v.object({
      frequency: v.picklist(FREQUENCIES),
      target: ruleOfTarget(schedule, habit),
      weekdays: v.nullable(weekdaysRule),
      everyDays: v.nullable(everyDaysRule),
    }),
    { ...schedule, weekdays: mayRest ? tidyWeekdays(given.weekdays) : null },
  );
}
