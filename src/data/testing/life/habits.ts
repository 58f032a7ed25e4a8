import { deepStrictEqual, ok } from 'node:assert';

import fc from 'fast-check';

import { createHabit, updateHabit } from '@/data/areas/habits/actions';
import { pauseHabits, resumeAllHabits, resumeHabits } from '@/data/areas/habits/breaks';
import { habitCalendar } from '@/data/areas/habits/details';
import { habitSummaries } from '@/data/areas/habits/queries';
import { setHabitTotal, tickHabit } from '@/data/areas/habits/ticks';
import { checkStep, createRoutine } from '@/data/areas/routines/actions';
import { routineRun } from '@/data/areas/routines/queries';
import { updateSettings } from '@/data/areas/settings/actions';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, fromEpochDay } from '@/domain/calendar/days';

import {
  dayOf,
  enter,
  type Evidence,
  firstDayOf,
  isPaused,
  linkHolds,
  type ModelHabit,
  type ModelLink,
  numberOf,
  range,
  setTerms,
  standing,
  streakOf,
  type Terms,
  totalOf,
  write,
} from './habit-model';
import type { Hands, LifePart, LifeStep } from './life';

interface Model {
  routineId: string;
  habits: ModelHabit[];
}

const FIRST_TERMS: Omit<Terms, 'weekStart'>[] = [
  { frequency: 'daily', target: 1, unit: null, link: 'noSpend' },
  { frequency: 'weekly', target: 2, unit: null, link: 'workout' },
  { frequency: 'daily', target: 2, unit: 'pages', link: null },
];

/** Taken from the records, so that links follow whichever other parts share the life. */
async function evidenceOf(db: Reader): Promise<Evidence> {
  const days = async (from: string): Promise<number[]> =>
    (await db.values<string>('day', `select day from ${from} deleted_at is null`)).map(numberOf);
  return {
    today: numberOf(db.today),
    trained: await days("workouts where status = 'finished' and"),
    spent: await days("transactions where type = 'expense' and"),
    opened: await days('missions where'),
  };
}

type Run<Drawn> = (
  hands: Hands,
  habit: ModelHabit,
  drawn: Drawn,
  evidence: Evidence,
  model: Model,
) => Promise<void>;

function step<Drawn>(
  name: string,
  values: fc.Arbitrary<Drawn>,
  run: Run<Drawn>,
): fc.Arbitrary<LifeStep<Model>> {
  return fc.tuple(fc.nat(FIRST_TERMS.length - 1), values).map(([which, drawn]) => ({
    title: `${name} habit ${which} ${JSON.stringify(drawn)}`,
    run: async (hands, model) =>
      run(hands, model.habits[which] as ModelHabit, drawn, await hands.read(evidenceOf), model),
  }));
}

const isBarred = (habit: ModelHabit, day: number, evidence: Evidence): boolean =>
  dayOf(habit, day).link === 'noSpend' && !linkHolds(habit, day, evidence);

async function setTotalOn(
  { act }: Hands,
  habit: ModelHabit,
  [back, total]: [back: number, total: number],
  evidence: Evidence,
): Promise<void> {
  const day = Math.max(habit.start, evidence.today - back);
  if (total === 0 || !isBarred(habit, day, evidence)) {
    await act(setHabitTotal, habit.id, fromEpochDay(day), total);
    enter(habit, day, total, evidence);
  }
}

const setTotal = step('set the total of', fc.tuple(fc.nat(8), fc.nat(3)), setTotalOn);

/** Gives a change of terms a past to spoil: every day, or every few, up to today. */
const keepUp = step(
  'keep up',
  fc.integer({ min: 1, max: 3 }),
  async (hands, habit, gap, evidence) => {
    for (const back of range(0, Math.min(9, evidence.today - habit.start)).filter(
      (one) => one % gap === 0,
    )) {
      await setTotalOn(hands, habit, [back, habit.terms.link ? 1 : 2], evidence);
    }
  },
);

const tick = step(
  'tick',
  fc.boolean(),
  async ({ act, read }, habit, inRoutine, evidence, { routineId }) => {
    const { today } = evidence;
    const { frequency, target, unit, link } = habit.terms;
    const [total, { met }] = [totalOf(habit, today, evidence), standing(habit, today, evidence)];
    const steps = (await read(routineRun, routineId))?.steps ?? [];
    if (
      isBarred(habit, today, evidence) ||
      (inRoutine && steps.some(({ id, done }) => done && id === habit.stepId))
    ) {
      return;
    }
    await (inRoutine ? act(checkStep, habit.stepId) : act(tickHabit, habit.id));
    const isDone = total > 0 && (met || link !== null || (unit === null && frequency !== 'daily'));
    const ticked = unit !== null && frequency === 'daily' ? target : total + 1;
    enter(habit, today, isDone ? total : ticked, evidence);
  },
);

const schedules = fc.record({
  frequency: fc.constantFrom('daily', 'weekly', 'weekly', 'monthly'),
  target: fc.integer({ min: 1, max: 3 }),
});

const reschedule = step('reschedule', schedules, async ({ act }, habit, drawn, { today }) => {
  const schedule =
    habit.terms.link && drawn.frequency === 'daily' ? { ...drawn, target: 1 } : drawn;
  await act(updateHabit, habit.id, schedule);
  setTerms(habit, today, schedule);
  // The first schedule also covers the days before it.
  for (const day of today === habit.start ? range(today - 40, today - 1) : []) {
    write(habit, day, schedule);
  }
});

const remeasure = step(
  'change the unit of',
  fc.constantFrom(null, 'pages', 'minutes'),
  async ({ act }, habit, unit, { today }) => {
    if (habit.terms.link === null && today > habit.start) {
      await act(updateHabit, habit.id, { unit });
      const { entered, aside } = dayOf(habit, today);
      const held = { ...aside, [String(habit.terms.unit)]: entered };
      write(habit, today, {
        entered: held[String(unit)] ?? 0,
        aside: { ...held, [String(unit)]: 0 },
      });
      setTerms(habit, today, { unit });
    }
  },
);

const links = fc.constantFrom<ModelLink>(null, 'workout', 'noSpend');

const relink = step('link', links, async ({ act }, habit, link, evidence) => {
  const { frequency, target, unit } = habit.terms;
  const { today } = evidence;
  if (link === habit.terms.link || unit !== null || (frequency === 'daily' && target > 1)) {
    return;
  }
  await act(updateHabit, habit.id, { link });
  if (link === null) {
    write(habit, today, { entered: totalOf(habit, today, evidence) });
  }
  const period = range(link === 'workout' ? firstDayOf(habit, frequency, today) : today, today);
  const lastAmount = period.findLastIndex((day) => dayOf(habit, day).unit !== null);
  for (const day of period.slice(lastAmount + 1)) {
    write(habit, day, { link });
  }
  setTerms(habit, today, { link });
});

const weekStarts = fc.constantFrom('monday', 'sunday');

const startWeeksOn = step(
  'start weeks, for every',
  weekStarts,
  async ({ act }, _habit, weekStart, evidence, { habits }) => {
    const { today } = evidence;
    await act(updateSettings, { weekStart });
    for (const habit of habits.filter(({ terms }) => terms.weekStart !== weekStart)) {
      const keepsToday =
        weekStart !== habit.morning.weekStart &&
        habit.terms.frequency === 'weekly' &&
        standing(habit, today, evidence).met &&
        totalOf(habit, today, evidence) > 0;
      write(habit, today, keepsToday ? {} : { weekStart });
      habit.terms = { ...habit.terms, weekStart };
    }
  },
);

const pause = step(
  'pause',
  fc.tuple(fc.boolean(), fc.nat(9)),
  async (hands, one, [withAll, length], { today }, model) => {
    const habits = withAll ? model.habits : [one];
    const days = { fromDay: hands.today, toDay: addDays(hands.today, length) };
    await hands.act(
      pauseHabits,
      habits.map(({ id }) => id),
      days,
      withAll,
    );
    for (const habit of habits) {
      const others = habit.pauses.filter(
        (other) => other.from !== today || other.withAll !== withAll,
      );
      habit.pauses = [...others, { from: today, to: today + length, withAll }];
    }
  },
);

const resume = step('resume', fc.boolean(), async ({ act }, one, all, { today }, model) => {
  const habits = all ? model.habits : [one];
  const ids = habits.map(({ id }) => id);
  await (all ? act(resumeAllHabits, ids) : act(resumeHabits, ids));
  const lasting = habits.flatMap(({ pauses }) => pauses).filter(({ to }) => to >= today);
  const shared = lasting.filter(({ withAll }) => all && withAll);
  for (const ended of shared.length > 0 ? shared : lasting) {
    ended.to = today - 1;
  }
});

const saveUntouched = step('save untouched', fc.constant(null), async ({ act }, habit) => {
  await act(updateHabit, habit.id, {});
});

/** However the terms have changed, no day is paid twice, and XP never outnumbers the ticked days. */
async function expectXpEarned(db: Reader, habit: ModelHabit, evidence: Evidence): Promise<void> {
  const events = await db.rows('xp_events', {
    where: 'instr(id, ?) = 1',
    args: [`habit.${habit.id}.`],
  });
  const ticked = range(habit.start - 31, evidence.today).filter(
    (day) => totalOf(habit, day, evidence) > 0,
  );
  ok(events.length <= ticked.length, 'a day was paid twice');
  deepStrictEqual(new Set(events.map(({ day }) => day)).size, events.length);
}

/** Three habits in one routine, through changes of every term, pauses and backfill. */
export const HABITS_PART: LifePart<Model> = {
  async start({ act, read, today }) {
    const weekStart = await read(async (db) => db.settings.weekStart);
    const start = numberOf(today);
    const ids: string[] = [];
    for (const [index, terms] of FIRST_TERMS.entries()) {
      ids.push((await act(createHabit, { name: `Habit ${index}`, ...terms })).id);
    }
    const steps = ids.map((refId) => ({ kind: 'habit' as const, refId }));
    const routine = await act(createRoutine, { name: 'Day', icon: 'sun', color: 'orange', steps });
    const run = await read(routineRun, routine.id);
    const habits = FIRST_TERMS.map((first, index): ModelHabit => {
      const terms = { ...first, weekStart };
      const days = { [start - 1]: { ...terms, link: null, entered: 0 } };
      const habit = {
        id: ids[index] ?? '',
        stepId: run?.steps[index]?.id ?? '',
        start,
        terms,
        morning: terms,
        days,
        pauses: [],
      };
      range(start - 40, start - 1).forEach((day) => write(habit, day, {}));
      const from = terms.link === 'workout' ? firstDayOf(habit, terms.frequency, start) : start;
      range(from, start).forEach((day) => write(habit, day, { link: terms.link }));
      return habit;
    });
    return { routineId: routine.id, habits };
  },
  steps: fc.oneof(
    { weight: 4, arbitrary: tick },
    { weight: 4, arbitrary: setTotal },
    { weight: 4, arbitrary: keepUp },
    { weight: 2, arbitrary: reschedule },
    { weight: 3, arbitrary: startWeeksOn },
    { weight: 3, arbitrary: remeasure },
    relink,
    pause,
    resume,
    saveUntouched,
  ),
  openOn({ habits }, today) {
    for (const habit of habits) {
      range(habit.start, numberOf(today)).forEach((day) => write(habit, day, {}));
      habit.morning = habit.terms;
    }
  },
  async expectFigures(read, { habits, routineId }, today) {
    const [evidence, summaries, run] = await Promise.all([
      read(evidenceOf),
      read(habitSummaries),
      read(routineRun, routineId),
    ]);
    for (const habit of habits) {
      // The model learns only here of the workouts that other parts have deleted or moved.
      for (const day of range(habit.start - 31, evidence.today)) {
        if (dayOf(habit, day).link === 'workout' && !evidence.trained.includes(day)) {
          write(habit, day, { answer: undefined });
        }
      }
      const days = await read(habitCalendar, habit.id, {
        from: fromEpochDay(habit.start),
        to: today,
      });
      deepStrictEqual(
        days.map(({ total, unit }) => [total, unit]),
        range(habit.start, evidence.today).map((day) => [
          totalOf(habit, day, evidence),
          dayOf(habit, day).unit,
        ]),
      );
      const { count, met, streak } =
        summaries.find((summary) => summary.habit.id === habit.id) ?? {};
      const expected = standing(habit, evidence.today, evidence);
      deepStrictEqual({ count, met, streak }, { ...expected, streak: streakOf(habit, evidence) });
      const isNeeded =
        !expected.met && habit.terms.link !== 'noSpend' && !isPaused(habit, evidence.today);
      deepStrictEqual(run?.steps.find(({ id }) => id === habit.stepId)?.expected, isNeeded);
      await read(expectXpEarned, habit, evidence);
    }
  },
};
