import { match } from 'ts-pattern';

import { type Day, LAST_DAY } from '@/domain/calendar/days';
import { occurrencesWithin, type Repeat } from '@/domain/calendar/repeat';
import type {
  CaptureContext,
  CapturedEntry,
  MoneyEntry,
  Named,
  WorkoutEntry,
} from '@/domain/capture/entries';
import { parseLine } from '@/domain/capture/parse-line';
import type { Question } from '@/domain/capture/questions/question';
import { ownShareOf } from '@/domain/capture/shares';
import { parseAmount, toDecimalText } from '@/domain/money/amount';
import { CATEGORY_KEYS, SEED_CATEGORIES, seedCategoryId } from '@/domain/money/categories';
import { SEED_NAMES } from '@/domain/money/names';
import { convertDistance } from '@/domain/workouts/units';
import { numberFormats } from '@/i18n/number-formats';

/** A user's records by name alone. */
export interface PhraseSetting {
  locale: string;
  today: Day;
  baseCurrency: string;
  habits?: string[];
  tasks?: string[];
  projects?: string[];
  accounts?: string[];
  goals?: string[];
  people?: string[];
}

export function contextOf(setting: PhraseSetting): CaptureContext {
  const named = (names: string[] = []): Named[] => names.map((name) => ({ id: name, name }));
  const locale = new Intl.Locale(setting.locale);
  const language = locale.language === 'es' ? 'es' : 'en';
  return {
    today: setting.today,
    language,
    region: locale.region ?? null,
    marks: numberFormats(setting.locale).marks,
    baseCurrency: setting.baseCurrency,
    habits: named(setting.habits),
    tasks: named(setting.tasks),
    projects: named(setting.projects),
    accounts: named(setting.accounts),
    goals: named(setting.goals),
    people: named(setting.people),
    categories: CATEGORY_KEYS.map((key) => ({
      id: seedCategoryId(key),
      name: SEED_NAMES[language][key],
      kind: SEED_CATEGORIES[key].kind,
    })),
    recall: () => null,
  };
}

const REPEATS_SHOWN = 3;

function repeatsOf(start: Day | null, repeat: Repeat | null, today: Day): Day[] | undefined {
  const ahead = { from: today, to: LAST_DAY };
  return start && repeat ? occurrencesWithin(start, repeat, ahead, REPEATS_SHOWN) : undefined;
}

function decimalOf(text: string, currency: string, { marks }: CaptureContext): object {
  const parsed = parseAmount(text, currency, marks, { allowZero: true, allowNegative: true });
  return parsed.ok
    ? { amount: toDecimalText({ amount: parsed.value, currency }) }
    : { amount: null, problem: parsed.problem.code };
}

function seedKeyOf(categoryId: string | null): string | undefined {
  return CATEGORY_KEYS.find((key) => seedCategoryId(key) === categoryId);
}

function describePeople(entry: MoneyEntry, currency: string, context: CaptureContext): object {
  const { kind, amount, person, sharing } = entry;
  if (person) {
    const signed = kind === 'expense' ? `-${amount}` : amount;
    return { kind: 'person', person, ...decimalOf(signed, currency, context) };
  }
  const total = parseAmount(amount, currency, context.marks);
  const own =
    sharing && total.ok && ownShareOf(sharing, { amount: total.value, currency }, context.marks);
  return own
    ? {
        people: sharing.people,
        paidBy: sharing.paidBy,
        myShare: toDecimalText({ amount: own, currency }),
      }
    : {};
}

function describeMoney(entry: MoneyEntry, context: CaptureContext): object {
  const currency = entry.currency ?? entry.currencyChoices[0] ?? context.baseCurrency;
  const kind = entry.kind === 'refund' ? { kind: 'income', refund: true } : { kind: entry.kind };
  return {
    ...(entry.isAwaited ? { kind: 'expected', type: entry.kind } : kind),
    ...decimalOf(entry.amount, currency, context),
    currency: entry.currency,
    category: seedKeyOf(entry.categoryId),
    date: entry.day,
    repeats: repeatsOf(entry.day, entry.repeat, context.today),
    times: entry.repeat?.times,
    account: entry.accountId ?? undefined,
    toAccount: entry.toAccountId ?? undefined,
    note: entry.note,
    tags: entry.tags,
    instalments: entry.instalments?.count,
    interest: entry.instalments?.interest ?? undefined,
    ...describePeople(entry, currency, context),
  };
}

function describeWorkout({ day, distance, durationMin, ...workout }: WorkoutEntry): object {
  return {
    ...workout,
    date: day,
    durationMin: durationMin && Math.round(durationMin),
    km: distance ? convertDistance(distance.value, distance.unit, 'km') : undefined,
    sets: workout.exercises.flatMap(({ sets }) =>
      sets.flatMap(({ count, weight, reps }) =>
        Array<string>(count).fill(`${weight ?? 0}x${reps ?? 0}`),
      ),
    ),
  };
}

function describe(entry: CapturedEntry, context: CaptureContext): object {
  const { baseCurrency, today } = context;
  return match(entry)
    .with({ kind: 'habit' }, ({ kind, habitId, day, quantity }) => ({
      kind,
      habit: habitId,
      date: day,
      quantity,
    }))
    .with({ kind: 'new-habit' }, (habit) => habit)
    .with({ kind: 'body-weight' }, ({ day, ...reading }) => ({ ...reading, date: day }))
    .with({ kind: 'task' }, ({ dueDay, dueTime, projectId, newProject, ...task }) => ({
      ...task,
      due: dueDay,
      time: dueTime,
      project: projectId ?? newProject,
      repeats: repeatsOf(dueDay, task.repeat, today),
      times: task.repeat?.times,
    }))
    .with({ kind: 'task-done' }, ({ kind, taskId }) => ({ kind, title: taskId }))
    .with({ kind: 'workout' }, describeWorkout)
    .with({ kind: 'goal' }, ({ kind, goalId, figure, isTakenOut, day }) => ({
      kind,
      goal: goalId,
      ...decimalOf(isTakenOut ? `-${figure}` : figure, baseCurrency, context),
      date: day,
    }))
    .with({ kind: 'balance' }, ({ kind, accountId, figure, day }) => ({
      kind,
      account: accountId,
      ...decimalOf(figure, baseCurrency, context),
      date: day,
    }))
    .otherwise((money) => describeMoney(money, context));
}

function describeQuestion(question: Question, context: CaptureContext): object {
  return match(question)
    .with({ topic: 'afford' }, ({ amount, currency }) => decimalOf(amount, currency, context))
    .with({ topic: 'budget-left' }, ({ categoryId }) => ({ category: seedKeyOf(categoryId) }))
    .with({ topic: 'balance' }, ({ accountIds }) => ({ account: accountIds?.join() }))
    .with({ topic: 'owed' }, ({ person }) => ({ person: person ?? undefined }))
    .with({ topic: 'agenda' }, ({ range }) => ({ ...range }))
    .with({ topic: 'streak' }, ({ habitId }) => ({ habit: habitId ?? undefined }))
    .with({ topic: 'best' }, ({ exercise }) => ({ exercise: exercise ?? undefined }))
    .otherwise(({ range, categoryId, about, accountIds }) => ({
      ...range,
      category: seedKeyOf(categoryId),
      payee: about ?? undefined,
      account: accountIds.join() || undefined,
    }));
}

/** What the capture sheet would preview, with names in place of ids. */
export function parsePhrase(text: string, context: CaptureContext): object[] {
  const { entries, question } = parseLine(text, context);
  return question
    ? [{ kind: 'question', topic: question.topic, ...describeQuestion(question, context) }]
    : entries.map((entry) => describe(entry, context));
}
