import type { Day, TimeOfDay, WeekStart } from '../calendar/days';
import type { Repeat } from '../calendar/repeat';
import type { NumberMarks } from '../decimal';
import type { AccountGuess } from '../money/account-guess';
import type { Money } from '../money/amount';
import type { CategoryKind } from '../money/categories';
import type { Currency } from '../money/currency';
import type { CategoryRecall } from '../money/notes';
import type { Language } from '../settings';
import type { Question } from './questions/question';

export const MAX_LINE_LENGTH = 500;
/** For banks' messages: about 500 texts, or dozens of emails. */
export const MAX_PASTE_LENGTH = 100_000;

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
  people?: KnownPerson[];
}

export interface KnownPerson extends Named {
  /** What they owe the user. Negative is what the user owes. */
  balances?: Money[];
}

export interface KnownHabit extends Named {
  unit?: string | null;
  /** Its ticks are slips. */
  isLimit?: boolean;
}

export interface KnownDigits {
  digits: string;
  accountId: string;
}

export interface CaptureContext extends Setting {
  baseCurrency: Currency;
  weekStart?: WeekStart;
  monthStartDay?: number;
  habits: KnownHabit[];
  /** Open tasks, named by their titles. */
  tasks: Named[];
  projects: Named[];
  accounts: (Named & { kind?: string; currency?: Currency })[];
  goals?: (Named & { currency?: Currency; accountId?: string | null })[];
  categories: (Named & { kind: CategoryKind })[];
  recall: CategoryRecall;
  /** The accounts that banks' messages with these last digits belong to, the newest first. */
  knownDigits?: KnownDigits[];
  /** The user records what they pay in cash, so a cash machine only moves money there. */
  keepsCash?: boolean;
}

export type AccountSort = 'cash' | 'bank' | 'card' | 'savings';

export interface SaidSharing {
  /** The names of those who share it with the user. */
  people: string[];
  /** As it would stand in an amount field. Null for an equal part. */
  ownShare: string | null;
  /** Null for the user. */
  paidBy: string | null;
}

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
  /** Added by the preview, for an entry that names no account. */
  guess?: AccountGuess | null;
  /** From the preview: by the id of a bill or a record, whether this is the same payment. */
  answers?: Record<string, boolean>;
  toAccountId: string | null;
  /** The sorts of account that it needs and the user lacks, for the preview to offer. */
  missingAccounts: AccountSort[];
  /** For a repeat, its first day. */
  day: Day;
  repeat: Repeat | null;
  /** An invoice or a bill that is due on `day`, and has not been paid. */
  isAwaited: boolean;
  note: string;
  /** `amount` is what they all come to, with the interest. */
  instalments?: { count: number; interest: string | null };
  sharing?: SaidSharing;
  /** Whom it was lent or paid back to, or came from. It is then neither spending nor income. */
  person?: string;
  /** Set when a bank's message told of it. */
  message?: {
    /** Equal for two copies of one message. Only its hash is saved. */
    identity: string;
    /** The last digits of the card or account. */
    digits: string | null;
    /** Once a rule has made it a transfer: the only end that the bank told of. */
    end?: 'out';
    /** What `amount`, as the message gave it, came to in the second currency that it names. */
    converted?: { from: string; amount: string; currency: Currency };
  };
  /** By name. The preview finds one in the note, and adds the tags of any rule. */
  payee?: string;
  tags?: string[];
}

export interface GoalEntry {
  kind: 'goal';
  goalId: string;
  /** In the goal's currency, as it would stand in an amount field. */
  figure: string;
  isTakenOut: boolean;
  day: Day;
}

export interface BalanceEntry {
  kind: 'balance';
  accountId: string | null;
  /** As it would stand in the account's balance field: for a card or a debt, what is owed. */
  figure: string;
  day: Day;
}

export interface NewHabitEntry {
  kind: 'new-habit';
  name: string;
  /** It starts with a tick for today. */
  isDone: boolean;
}

export interface HabitEntry {
  kind: 'habit';
  habitId: string;
  /** In the habit's own unit. Null for its usual step, and zero to clear the day. */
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
  /** The name of a project to make for it, from a tag that names none. */
  newProject: string | null;
  /** Added by the preview, on a list that points at one. */
  section?: Named;
  repeat: Repeat | null;
}

export interface TaskDoneEntry {
  kind: 'task-done';
  taskId: string;
}

/** Equal sets, one after another. */
export interface SetEntry {
  count: number;
  reps: number | null;
  weight: number | null;
}

export interface ExerciseEntry {
  name: string;
  sets: SetEntry[];
  /** Null for the unit in the user's settings. */
  unit: 'kg' | 'lb' | null;
}

export interface WorkoutEntry {
  kind: 'workout';
  name: string;
  /** With its seconds as a fraction, which a pace needs. */
  durationMin: number | null;
  distance: {
    value: number;
    unit: 'km' | 'mi';
    /** The exercise that covered it. */ sport: string;
  } | null;
  exercises: ExerciseEntry[];
  day: Day;
}

export interface BodyWeightEntry {
  kind: 'body-weight';
  value: number | null;
  /** Null for the unit in the user's settings. */
  unit: 'kg' | 'lb' | null;
  day: Day;
}

export type CapturedEntry =
  | BodyWeightEntry
  | MoneyEntry
  | GoalEntry
  | BalanceEntry
  | HabitEntry
  | NewHabitEntry
  | TaskEntry
  | TaskDoneEntry
  | WorkoutEntry;

/** Characters of the line that gave an entry of this kind its meaning. */
export interface Mark {
  start: number;
  end: number;
  kind: CapturedEntry['kind'];
}

export interface Reading {
  entries: CapturedEntry[];
  /** For each entry, the words that it was read from. */
  sources: string[];
  marks: Mark[];
  /** The words that no entry uses or keeps, when there is an entry at all. */
  skipped: string[];
  /** The limit that the text is over, in characters. */
  tooLong: number | null;
  /** Set for banks' messages: how many told of no payment, and the charges named beside the sums. */
  pasted: { notices: number; fees: MoneyEntry[] } | null;
  /** A line that asks something has no entries. */
  question: Question | null;
}
