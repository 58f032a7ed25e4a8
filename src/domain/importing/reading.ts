import * as v from 'valibot';

import type { Day, DayRange, TimeOfDay } from '../calendar/days';
import type { Repeat } from '../calendar/repeat';
import type { Setting } from '../capture/entries';
import type { Schedule } from '../habits/schedule';
import type { AccountKind } from '../money/accounts';
import type { Minor } from '../money/amount';
import type { Currency } from '../money/currency';
import type { SetValues } from '../workouts/sets';
import type { WeightUnit } from '../workouts/units';
import type { Pace } from './pace';

export const FORMATS = [
  'bank',
  'ofx',
  'qif',
  'ynab',
  'splitwise',
  'loop',
  'todoist',
  'strong',
  'hevy',
] as const;
export type Format = (typeof FORMATS)[number];

const columnRule = v.nullable(v.number());

export const answersSchema = v.partial(
  v.object({
    'date-order': v.picklist(['dmy', 'mdy', 'ymd']),
    'decimal-mark': v.picklist(['.', ',']),
    /** The last three are for a column that sorts the rows into two kinds. */
    sign: v.picklist(['asWritten', 'inverted', 'kindIn', 'kindOut', 'allOut']),
    unit: v.picklist(['kg', 'lb']),
    /** Which of a group's members the user is. */
    member: v.string(),
    columns: v.object({
      date: v.number(),
      amount: columnRule,
      moneyOut: columnRule,
      moneyIn: columnRule,
      note: columnRule,
    }),
  }),
);
export type Answers = v.InferOutput<typeof answersSchema>;
export type Topic = keyof Answers;
export type ChosenColumns = NonNullable<Answers['columns']>;

/** Something that the file leaves open. */
export interface Question {
  topic: Topic;
  /** A value as the file writes it. */
  example: string;
  /** What each possible answer makes of the example. For `columns`, the columns' names. */
  options: { value: string; result: string }[];
}

/** These rows are imported, though not quite as they were. */
export const CHANGES = [
  'dueInNote',
  'scheduleChanged',
  'limitHabit',
  'otherHabit',
  'sameHabit',
  'renamed',
  'tracked',
  'paidInto',
  'lessIncome',
  'loneTransfer',
  'severalPayers',
  'strayDay',
  'tooManyCategories',
  'readOnly',
] as const;

export type SkipReason =
  | 'pending'
  | 'notBooked'
  | 'hold'
  | 'noDate'
  | 'noAmount'
  | 'badAmount'
  | 'zero'
  | 'noDirection'
  | 'summary'
  | 'notYours'
  | 'outdated'
  | 'editedThere'
  | 'deletedThere'
  | 'otherColumns'
  | 'investment'
  | 'decimals'
  | 'noRate'
  | 'notASet'
  | 'tooManySets'
  | 'badValue'
  | 'noTitle'
  | 'oldBudget'
  | 'hasBudget'
  | (typeof CHANGES)[number];

/** A row that is left out, or that comes in changed. */
export interface Skipped {
  /** Null for what no single row holds. */
  line: number | null;
  reason: SkipReason;
  text: string;
}

/** Exact decimal text with a point, no grouping and no trailing zeros. Money out is negative. */
export type DecimalText = string;

/** Whose a row is, by the file's names. Null is the user, and a share with no amount is the rest. */
export interface ReadSharing {
  between: { name: string | null; amount?: Minor }[];
  paidBy?: string;
}

export interface MoneyRow {
  line: number;
  day: Day;
  amount: DecimalText;
  note: string;
  /** As the file has it in a column of its own. The note holds it too. */
  payee?: string;
  /** The account's name in the file, or empty. */
  account: string;
  currency?: Currency;
  category?: string;
  /** Another app's labels. */
  tags?: string[];
  /** The bank's own id. */
  id?: string;
  /** The other account of a transfer. Each side is a row of its own. */
  transferWith?: string;
  /** For the side that arrives, the day of the side that left. */
  leftOn?: Day;
  /** The arriving side of a transfer that the file gives in one row. */
  isImplied?: boolean;
  /** A starting balance or a correction: neither spending nor income. */
  isAdjustment?: boolean;
  sharing?: ReadSharing;
  parts?: { category?: string; amount: DecimalText }[];
}

/** What a file says that one of its accounts held at the end of a day. */
export type Closing = Pick<MoneyRow, 'account' | 'day' | 'amount' | 'currency'>;

export interface ReadBudget {
  line: number;
  category: string;
  /** Months in a row, oldest first. */
  limits: { month: Day; amount: DecimalText }[];
  /** What was left over when the last of them began. */
  carried: DecimalText;
}

/** What another money app's export says beyond its rows. Its categories are the user's own. */
export interface Book {
  accountKinds: Map<string, AccountKind>;
  /** Given where the app tells them from the categories for spending. */
  incomeCategories?: Set<string>;
  budgets: ReadBudget[];
}

export interface ReadWorkout {
  day: Day;
  secondOfDay: number;
  name: string;
  durationMin: number | null;
  note: string;
  exercises: { name: string; note: string; superset: string; sets: SetValues[] }[];
}

export interface ReadHabit extends Omit<Schedule, 'weekdays'> {
  name: string;
  note: string | null;
  isLimit: boolean;
  /** For a limit habit, the first and last day with an entry. */
  recorded?: DayRange;
  unit: string | null;
  archived: boolean;
  ticks: { day: Day; quantity: number }[];
  skips: Day[];
  notes: { day: Day; text: string }[];
}

export interface ReadTask {
  /** The same whenever the same task is read. */
  id: string;
  title: string;
  note: string;
  project: string | null;
  projectSections: string[];
  section: string | null;
  tags: string[];
  durationMin: number | null;
  priority: number;
  dueDay: Day | null;
  dueTime: TimeOfDay | null;
  repeat: Repeat | null;
  repeatFromCompletion: boolean;
  subtasks: ReadTask[];
}

export type Content = { format: Format; layout?: string } & (
  | {
      area: 'money';
      rows: MoneyRow[];
      isCard?: boolean;
      closings?: Closing[];
      book?: Book;
      /** For a file that holds a group's whole history up to that day. */
      exportedOn?: Day;
    }
  | { area: 'workouts'; workouts: ReadWorkout[] }
  | { area: 'habits'; habits: ReadHabit[] }
  | { area: 'tasks'; tasks: ReadTask[] }
);

export interface Findings {
  questions: Question[];
  /** How the file was read: as it says itself, else as answered, else as is most likely. */
  used: Answers;
  skipped: Skipped[];
}

export type Reading = Content & Findings;

export interface ReadOptions extends Setting {
  weightUnit: WeightUnit;
  answers: Answers;
  pace: Pace;
}

/** What a reader works with, and notes its findings in. */
export type Job = ReadOptions & Findings;

const MAX_QUOTE_LENGTH = 120;

export function skip(job: Findings, line: number, reason: SkipReason, cells: string[]): void {
  const text = cells.filter(Boolean).join(' · ').slice(0, MAX_QUOTE_LENGTH);
  job.skipped.push({ line, reason, text });
}

/** Notes an open question, and returns the user's answer to it or else the best guess. */
export function ask<Asked extends Topic>(
  job: Job,
  question: Question & { topic: Asked },
  guess: NonNullable<Answers[Asked]>,
): NonNullable<Answers[Asked]> {
  const answer = job.answers[question.topic] ?? guess;
  job.questions.push(question);
  job.used[question.topic] = answer;
  return answer;
}
