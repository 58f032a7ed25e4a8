import { addDays, type Day, daysBetween, laterOf } from '../../calendar/days';
import { type Minor, minor } from '../amount';
import { perDay } from '../budgets/terms';
import { type Course, type Level, lowestOf, type Step } from './forecast';

/** Today included. */
const DAYS_IN_VIEW = 30;

export interface SafeToSpend<Event> {
  /** Its value is the figure. */
  lowest: Level;
  daily: Minor;
  /** The day after the last one that holds the daily figure down. */
  until: Day;
  /** What comes and goes on the way to the lowest point. */
  steps: Step<Event>[];
}

/** The last day that safe to spend looks at. */
export function horizonOf(today: Day, payday: Day | null): Day {
  return laterOf(addDays(today, DAYS_IN_VIEW - 1), addDays(payday ?? today, -1));
}

export function safeToSpend<Event>({ levels, steps }: Course<Event>): SafeToSpend<Event> {
  const lowest = lowestOf(levels);
  const daysThrough = ({ to }: Level): number => daysBetween(levels[0].from, to) + 1;
  const pace = (level: Level): number => level.value / daysThrough(level);
  const tightest =
    lowest.value <= 0
      ? lowest
      : levels.reduce((least, level) => (pace(level) < pace(least) ? level : least));
  return {
    lowest,
    daily: perDay(tightest.value, daysThrough(tightest)),
    until: addDays(tightest.to, 1),
    steps: steps.filter(({ day }) => day <= lowest.from),
  };
}

/** The same course, had this much been spent today. */
export function afterSpending<Event>({ steps, levels }: Course<Event>, cost: Minor): Course<Event> {
  const lowered = levels.map((level) => ({ ...level, value: minor(level.value - cost) }));
  return { steps, levels: lowered as Course<Event>['levels'] };
}

/** The first day from which a course stays at zero or above. */
export function firstDayToAfford({ levels }: Course<unknown>): Day | null {
  return levels[levels.findLastIndex(({ value }) => value < 0) + 1]?.from ?? null;
}
