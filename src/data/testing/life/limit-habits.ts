import { deepStrictEqual } from 'node:assert';

import fc from 'fast-check';

import { createHabit, updateHabit } from '@/data/areas/habits/actions';
import { pauseHabits } from '@/data/areas/habits/breaks';
import { habitDetails } from '@/data/areas/habits/details';
import { habitSummaries } from '@/data/areas/habits/queries';
import { setHabitTotal, tickHabit } from '@/data/areas/habits/ticks';
import { fromEpochDay } from '@/domain/calendar/days';

import { numberOf, range } from './habit-model';
import type { Hands, LifePart, LifeStep } from './life';

/** A habit whose periods are runs of `length` days from its first. */
interface Counted {
  id: string;
  /** Whether it was made a limit or a target on each day. */
  kinds: Record<number, boolean>;
  /** By day: what was logged as the kind that the day no longer has. */
  aside: Record<number, number>;
  length: number;
  start: number;
  /** The target that was set on each day. */
  targets: Record<number, number>;
  totals: Record<number, number>;
  paused: number[];
}

interface Run {
  last: number;
  verdict: 'met' | 'missed' | 'neither';
}

const KINDS = [
  { isLimit: true, length: 1, target: 0 },
  { isLimit: true, length: 3, target: 2 },
  { isLimit: false, length: 4, target: 2 },
];

function isLimitOn({ start, kinds }: Counted, day: number): boolean {
  return range(start, day).reduce((held, at) => kinds[at] ?? held, false);
}

function targetOn({ start, targets }: Counted, day: number): number {
  return range(start, day).reduce((held, at) => targets[at] ?? held, 0);
}

function runsOf(habit: Counted, today: number): Run[] {
  const { length, start, aside, totals, paused } = habit;
  const sum = (days: number[]): number => days.reduce((all, day) => all + (totals[day] ?? 0), 0);
  return range(0, Math.floor((today - start) / length)).map((index) => {
    const last = start + (index + 1) * length - 1;
    const days = range(last - length + 1, last);
    const [target, isLimit] = [targetOn(habit, last), isLimitOn(habit, last)];
    const alike = days.filter((day) => isLimitOn(habit, day) === isLimit);
    const isMixed = alike[0] !== days[0] || days.some((day) => aside[day]);
    const watched = days.filter((day) => !paused.includes(day));
    const isWhole = last < today && watched.length === length;
    const isMet = isLimit ? isWhole && sum(alike) <= target : sum(alike) >= target;
    const isMissed = isLimit
      ? sum(watched.filter((day) => alike.includes(day))) > target
      : isWhole && index > 0 && !isMixed;
    return { last, verdict: isMet ? 'met' : isMissed ? 'missed' : 'neither' };
  });
}

function streaksOf(runs: Run[]): number[] {
  let streak = 0;
  return runs.map(({ verdict }) => {
    streak = verdict === 'missed' ? 0 : streak + Number(verdict === 'met');
    return streak;
  });
}

function step(
  name: string,
  run: (hands: Hands, habit: Counted, day: number, amount: number) => Promise<void>,
): fc.Arbitrary<LifeStep<Counted[]>> {
  return fc.tuple(fc.nat(KINDS.length - 1), fc.nat(6), fc.nat(3)).map(([which, back, amount]) => ({
    title: `${name} counted habit ${which}, ${back} days back, ${amount}`,
    run(hands, habits) {
      const habit = habits[which] as Counted;
      return run(hands, habit, Math.max(habit.start, numberOf(hands.today) - back), amount);
    },
  }));
}

/** Two limits and a habit of every four days, through slips, corrections, new targets, new kinds and pauses. */
export const LIMIT_HABITS_PART: LifePart<Counted[]> = {
  async start({ act, today }) {
    const habits: Counted[] = [];
    const start = numberOf(today);
    for (const [at, { isLimit, length, target }] of KINDS.entries()) {
      const terms = { isLimit, target, frequency: 'interval', everyDays: length } as const;
      const { id } = await act(createHabit, { name: `Counted ${at}`, ...terms });
      habits.push({
        id,
        kinds: { [start]: isLimit },
        aside: {},
        length,
        start,
        targets: { [start]: target },
        totals: {},
        paused: [],
      });
    }
    return habits;
  },
  steps: fc.oneof(
    step('tick', async ({ act }, habit, day) => {
      await act(tickHabit, habit.id, fromEpochDay(day));
      const held = habit.totals[day] ?? 0;
      const takesMore =
        isLimitOn(habit, day) || (habit.length === 1 && held < targetOn(habit, day));
      habit.totals[day] = takesMore ? held + 1 : held || 1;
    }),
    step('set the total of', async ({ act }, habit, day, total) => {
      await act(setHabitTotal, habit.id, fromEpochDay(day), total);
      habit.totals[day] = total;
    }),
    step('change the target of', async ({ act, today }, habit, _day, amount) => {
      const target = amount + Number(!isLimitOn(habit, numberOf(today)));
      await act(updateHabit, habit.id, { target });
      habit.targets[numberOf(today)] = target;
    }),
    step('change the kind of', async ({ act, today }, habit, _day, amount) => {
      const at = numberOf(today);
      const isLimit = !isLimitOn(habit, at);
      const target = amount + Number(!isLimit);
      await act(updateHabit, habit.id, { isLimit, target });
      habit.kinds[at] = isLimit;
      habit.targets[at] = target;
      [habit.totals[at], habit.aside[at]] = [habit.aside[at] ?? 0, habit.totals[at] ?? 0];
    }),
    step('pause', async ({ act, today }, habit) => {
      await act(pauseHabits, [habit.id], { fromDay: today, toDay: today });
      habit.paused.push(numberOf(today));
    }),
  ),
  async expectFigures(read, habits, today) {
    const summaries = await read(habitSummaries);
    for (const habit of habits) {
      const runs = runsOf(habit, numberOf(today));
      const streaks = streaksOf(runs);
      const { streak } = summaries.find((summary) => summary.habit.id === habit.id) ?? {};
      const { bestStreak } = (await read(habitDetails, habit.id)) ?? {};
      deepStrictEqual([streak, bestStreak], [streaks.at(-1), Math.max(...streaks)]);
      const events = await read((db) =>
        db.rows('xp_events', { where: 'instr(id, ?) = 1', args: [`habit.${habit.id}.`] }),
      );
      const paid = events.map(({ day }) => runs.find(({ last }) => numberOf(day) <= last));
      deepStrictEqual(
        paid.filter((run) => run?.verdict !== 'met'),
        [],
      );
      deepStrictEqual(new Set(paid).size, paid.length, 'a period was paid twice');
    }
  },
};
