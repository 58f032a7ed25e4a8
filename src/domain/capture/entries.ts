import type { Day, TimeOfDay } from '../calendar/days';
import type { Repeat } from '../calendar/repeat';
import type { NumberMarks } from '../decimal';
import type { CategoryKind } from '../money/categories';
import type { Currency } from '../money/currency';
import type { CategoryRecall } from '../money/notes';
import type { Language } from '../settings';

export const MAX_LINE_LENGTH = 500;

export interface Named {
  id: string;
  name: string;
}

/** Where and when the line is said. */
export interface Setting {
  today: Day;
  /** Without it, "in 2 hours" gives a day and no time. */
  time?: TimeOfDay;
  /** Only settles a line whose words belong to both languages. */
  language: Language;
  /** An ISO 3166 code such as `MX`. */
  region: string | null;
  marks: NumberMarks;
}

export interface CaptureContext extends Setting {
  baseCurrency: Currency;
  habits: (Named & { unit?: string | null })[];
  /** Open tasks, named by their titles. */
  tasks: Named[];
  projects: Named[];
  accounts: (Named & { kind?: string; currency?: Currency })[];
  categories: (Named & { kind: CategoryKind })[];
  recall: CategoryRecall;
}

export type AccountSort = 'cash' | 'bank' | 'card' | 'savings';

export interface MoneyEntry {
  kind: 'expense' | 'income' | 'refund' | 'transfer';
  /** As it would stand in an amount field, so that the one amount parser judges it. */
  amount: string;
  /** Null when the name fits several currencies, which `currencyChoices` then lists. */
  currency: Currency | null;
  currencyChoices: Currency[];
  categoryId: string | null;
  /** Set only when the line's words fit exactly one account: by its name, or by its sort. */
  accountId: string | null;
  /** The accounts that the words fit, when there are several: "card" with two cards. */
  accountChoices: string[];
  /** The sort that the words name or imply, even if the user has no such account. */
  accountSort: AccountSort | null;
  toAccountId: string | null;
  day: Day;
  note: string;
}

export interface HabitEntry {
  kind: 'habit';
  habitId: string;
  /** In the habit's own unit. Null for its usual step. */
  quantity: number | null;
  day: Day;
}

export interface TaskEntry {
  kind: 'task';
  title: string;
  dueDay: Day | null;
  dueTime: TimeOfDay | null;
  priority: number | null;
  projectId: string | null;
  repeat: Repeat | null;
}

export interface TaskDoneEntry {
  kind: 'task-done';
  taskId: string;
}

export interface ExerciseEntry {
  name: string;
  sets: number;
  reps: number;
  weight: number | null;
  /** Null for the unit in the user's settings. */
  unit: 'kg' | 'lb' | null;
}

export interface WorkoutEntry {
  kind: 'workout';
  name: string;
  durationMin: number | null;
  exercises: ExerciseEntry[];
  day: Day;
}

export type CapturedEntry = MoneyEntry | HabitEntry | TaskEntry | TaskDoneEntry | WorkoutEntry;

/** Characters of the line that gave an entry of this kind its meaning. */
export interface Mark {
  start: number;
  end: number;
  kind: CapturedEntry['kind'];
}

export interface Reading {
  entries: CapturedEntry[];
  marks: Mark[];
  /** Stretches of the line that gave nothing although others did. */
  skipped: string[];
  tooLong: boolean;
}
