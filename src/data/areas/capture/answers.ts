import { habitDetails, type HabitDetails } from '@/data/areas/habits/details';
import { activeHabits } from '@/data/areas/habits/histories';
import type { TransactionFilter } from '@/data/areas/money/ledger/filter';
import { filteredTotal } from '@/data/areas/money/ledger/filtered-total';
import { reportedRange } from '@/data/areas/money/reports/spending';
import { type CategoryTotal, totalsWithin } from '@/data/areas/money/sums/category-totals';
import { todayAgenda, weekAgenda } from '@/data/areas/tasks/agenda';
import type { EntryBase } from '@/data/areas/tasks/entries';
import {
  type ExerciseProgress,
  exerciseProgress,
  exercisesByUse,
} from '@/data/areas/workouts/progress';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, earlierOf } from '@/domain/calendar/days';
import type { FlowQuestion } from '@/domain/capture/questions/question';
import { minor, type Money } from '@/domain/money/amount';
import { moneyMonthOf } from '@/domain/money/months';
import type { Total } from '@/domain/money/rates/total';
import { searchExercises } from '@/domain/workouts/match';

/** An answer lists this many rows, and links to the rest. */
export const ROWS_ANSWERED = 5;
const MAX_AGENDA_DAYS = 62;

export interface Flow {
  total: Total;
  /** Finds the rows behind it. */
  filter: TransactionFilter & DayRange;
}

export interface FlowAnswer extends Flow {
  /** The whole category, beside the figure for one thing in it. */
  wider: Flow | null;
  /** Largest first, where the question names none. */
  categories: CategoryTotal[];
  /** The plan hides some of the days that were asked about. */
  isCut: boolean;
}

function negated(total: Total): Total {
  const turned = (money: Money): Money => ({ ...money, amount: minor(0 - money.amount) });
  return { ...total, ...turned(total), notConverted: total.notConverted.map(turned) };
}

/** As the report by category has it, or else as the list of transactions adds it up. Null for days out of reach. */
export async function flowAnswer(db: Reader, question: FlowQuestion): Promise<FlowAnswer | null> {
  const { topic, categoryId, about, accountIds } = question;
  const asked = question.range ?? moneyMonthOf(db.today, db.settings.monthStartDay);
  const range = reportedRange(db, asked);
  if (!range) {
    return null;
  }
  const isSpent = topic === 'spent';
  const within: Flow['filter'] = {
    ...range,
    types: isSpent ? ['expense', 'refund'] : ['income'],
    accountIds,
  };
  const listed = async (filter: Flow['filter']): Promise<Flow & { count: number }> => {
    const { net, count } = await filteredTotal(db, filter);
    return { total: isSpent ? negated(net) : net, filter, count };
  };
  const categoryIds = categoryId ? [categoryId] : undefined;
  const [narrow, totals] = await Promise.all([
    about ? listed({ ...within, text: about }) : null,
    totalsWithin(db, range, { categoryIds }),
  ]);
  const filter = { ...within, categoryIds };
  const whole = accountIds[0]
    ? await listed(filter)
    : { total: isSpent ? totals.spending : totals.income, filter };
  const isNarrow = narrow !== null && (narrow.count > 0 || !categoryId);
  const isOpen = !about && !categoryId && !accountIds[0];
  const kind = isSpent ? 'expense' : 'income';
  return {
    ...(isNarrow ? narrow : whole),
    wider: isNarrow && categoryId && whole.total.amount !== narrow.total.amount ? whole : null,
    categories: totals.categories.filter((line) => isOpen && line.kind === kind),
    isCut: range.from > asked.from,
  };
}

export interface AgendaAnswer {
  count: number;
  rows: (Pick<EntryBase, 'id' | 'title' | 'dueTime'> & Partial<Money> & { day: Day | null })[];
}

/** What is open on those days, as Today and the planner list it. */
export async function agendaAnswer(db: Reader, range: DayRange): Promise<AgendaAnswer> {
  if (range.from === db.today && range.to === db.today) {
    const { entries, left } = await todayAgenda(db, ROWS_ANSWERED);
    const open = entries.filter(({ completedOn }) => !completedOn);
    return { count: left, rows: open.map((entry) => ({ ...entry, day: entry.dueDay })) };
  }
  const to = earlierOf(range.to, addDays(range.from, MAX_AGENDA_DAYS));
  const days = await weekAgenda(db, { ...range, to }, ROWS_ANSWERED);
  return {
    count: days.reduce((sum, { left }) => sum + left, 0),
    rows: days.flatMap(({ day, entries, later }) =>
      [...entries.filter(({ completedOn }) => !completedOn), ...later].map((entry) => ({
        ...entry,
        day,
      })),
    ),
  };
}

/** That habit's streaks, or every habit's, the longest first. */
export async function streakAnswer(db: Reader, habitId: string | null): Promise<HabitDetails[]> {
  const ids = habitId ? [habitId] : (await activeHabits(db)).map(({ id }) => id);
  const found = await Promise.all(ids.map((id) => habitDetails(db, id)));
  return found.flatMap((one) => one ?? []).sort((first, second) => second.streak - first.streak);
}

/** The bests of the exercise that the user has done under that name, or of their latest ones. */
export async function bestsAnswer(db: Reader, name: string | null): Promise<ExerciseProgress[]> {
  const done = (await exercisesByUse(db)).filter(({ lastDay }) => lastDay);
  // "My best 5k" names only a distance.
  const isRace = /^\d|marat/.test(name ?? '');
  const found = isRace
    ? [...searchExercises(done, 'run'), ...done].filter(({ measure }) => measure === 'distance')
    : searchExercises(done, name ?? '');
  const shown = found.slice(0, name ? 1 : ROWS_ANSWERED);
  return Promise.all(shown.map(({ id }) => exerciseProgress(db, id, 0)));
}
