/**
 * A second, plain account of the habit rules, sharing no code with the app. It is a wall calendar:
 * each day is written with the terms that held on it, and the figures are read off day by day.
 */
export type ModelFrequency = 'daily' | 'weekly' | 'monthly';
export type ModelLink = 'workout' | 'noSpend' | null;

export interface Terms {
  frequency: ModelFrequency;
  target: number;
  unit: string | null;
  link: ModelLink;
  weekStart: 'monday' | 'sunday';
}

export interface ModelDay extends Terms {
  /** What the user entered by hand. */
  entered: number;
  /** What they had entered in other units, before changing it that day. */
  aside?: Record<string, number>;
  /** What they said of the link on that day. */
  answer?: boolean;
}

export interface ModelHabit {
  id: string;
  stepId: string;
  start: number;
  terms: Terms;
  /** The terms as today began. */
  morning: Terms;
  days: Record<number, ModelDay>;
  pauses: { from: number; to: number; withAll: boolean }[];
}

/** The days with a workout, with an expense, and on which the app was opened. */
export interface Evidence {
  today: number;
  trained: number[];
  spent: number[];
  opened: number[];
}

const DAY_MS = 86_400_000;
const PERIOD_DAYS = { daily: 1, weekly: 7, monthly: 365.25 / 12 };

export const numberOf = (day: string): number => Date.parse(day) / DAY_MS;

export function range(from: number, to: number): number[] {
  return Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);
}

export function dayOf(habit: ModelHabit, day: number): ModelDay {
  const terms = day < habit.start ? (habit.days[habit.start - 1] as Terms) : habit.terms;
  return habit.days[day] ?? { ...terms, entered: 0 };
}

/** Whether the link would tick that day if the user agreed. */
export function linkHolds(habit: ModelHabit, day: number, { trained, spent }: Evidence): boolean {
  const { link } = dayOf(habit, day);
  return link === 'workout' ? trained.includes(day) : link === 'noSpend' && !spent.includes(day);
}

export function totalOf(habit: ModelHabit, day: number, evidence: Evidence): number {
  const { entered, link, answer } = dayOf(habit, day);
  const isKnown = link === 'workout' || (day < evidence.today && evidence.opened.includes(day));
  return entered || Number(linkHolds(habit, day, evidence) && (answer ?? isKnown));
}

export function write(habit: ModelHabit, day: number, values: Partial<ModelDay>): void {
  habit.days[day] = { ...dayOf(habit, day), ...values };
}

export function setTerms(habit: ModelHabit, today: number, terms: Partial<Terms>): void {
  write(habit, today, terms);
  habit.terms = { ...habit.terms, ...terms };
}

/** Makes a day hold `total`, as far as its link lets it. */
export function enter(habit: ModelHabit, day: number, total: number, evidence: Evidence): void {
  const { link } = dayOf(habit, day);
  const [held, holds] = [totalOf(habit, day, evidence), linkHolds(habit, day, evidence)];
  if (total > 0 && held === 0 && link) {
    write(habit, day, holds ? { answer: true } : { entered: 1 });
  } else if (total > 0 && total !== held) {
    write(habit, day, { entered: total });
  } else if (total === 0 && held > 0) {
    write(habit, day, { entered: 0 });
    if (link === 'noSpend' && day === evidence.today) {
      write(habit, day, { answer: undefined });
    } else if (totalOf(habit, day, evidence) > 0) {
      write(habit, day, { answer: false });
    }
  }
}

function begins(habit: ModelHabit, frequency: ModelFrequency, day: number): boolean {
  const date = new Date(day * DAY_MS);
  if (frequency !== 'weekly') {
    return frequency === 'daily' || date.getUTCDate() === 1;
  }
  const sunday = day - date.getUTCDay();
  return day === sunday + Number(dayOf(habit, sunday).weekStart === 'monday');
}

export function firstDayOf(habit: ModelHabit, frequency: ModelFrequency, day: number): number {
  return begins(habit, frequency, day) ? day : firstDayOf(habit, frequency, day - 1);
}

/** The count and the target of the period that holds `day`, as of `day`. */
export function standing(
  habit: ModelHabit,
  day: number,
  evidence: Evidence,
): { count: number; met: boolean } {
  const { frequency, target, unit } = dayOf(habit, day);
  const count = range(firstDayOf(habit, frequency, day), day)
    .filter((one) => dayOf(habit, one).unit === unit)
    .reduce((sum, one) => sum + totalOf(habit, one, evidence), 0);
  return { count, met: count >= target };
}

export function isPaused({ pauses }: ModelHabit, day: number): boolean {
  return pauses.some(({ from, to }) => from <= day && day <= to);
}

const hasAside = ({ aside = {} }: ModelDay): boolean => Object.values(aside).some(Boolean);

export function streakOf(habit: ModelHabit, evidence: Evidence): number {
  const start = range(habit.start - 31, habit.start).find((day) => totalOf(habit, day, evidence));
  const first = start ?? habit.start;
  let [streak, since, from] = [0, Infinity, first];
  for (const day of range(first, evidence.today)) {
    const { frequency, unit } = dayOf(habit, day);
    const opening = firstDayOf(habit, frequency, day);
    if (day > first && frequency !== dayOf(habit, day - 1).frequency) {
      const lasted = range(Math.max(since, first), opening - 1).filter(
        (one) => !isPaused(habit, one),
      );
      streak = Math.round(lasted.length / PERIOD_DAYS[frequency]);
    }
    const closes = begins(habit, frequency, day + 1);
    if (closes || day === evidence.today || dayOf(habit, day + 1).frequency !== frequency) {
      const isWhole =
        from === opening &&
        from > first &&
        dayOf(habit, from).unit === unit &&
        (frequency !== 'weekly' || day - from >= 6) &&
        !range(from, day).some((one) => isPaused(habit, one) || hasAside(dayOf(habit, one)));
      if (standing(habit, day, evidence).met) {
        [streak, since] = [streak + 1, Math.min(since, opening)];
      } else if (closes && isWhole && day < evidence.today) {
        [streak, since] = [0, Infinity];
      }
      from = day + 1;
    }
  }
  return streak;
}
