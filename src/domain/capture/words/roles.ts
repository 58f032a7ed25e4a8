import type { CategoryKey } from '../../money/categories';
import type { AccountSort } from '../entries';
import type { PhraseList } from '../phrases';

type ByValue<Value extends string | number = number> = Partial<Record<Value, PhraseList>>;

export type Measure =
  | 'kg'
  | 'lb'
  | 'km'
  | 'mi'
  | 'm'
  | 'yd'
  | 'laps'
  | 'glass'
  | 'bottle'
  | 'litre'
  | 'ml'
  | 'oz'
  | 'times'
  | 'seconds'
  | 'percent'
  | 'other';

export type RepeatName =
  | 'day'
  | 'weekdays'
  | 'weekends'
  | 'week'
  | 'fortnight'
  | 'halfMonth'
  | 'month'
  | 'twoMonths'
  | 'quarter'
  | 'halfYear'
  | 'year';

/** The words from which numbers, dates, times and measures are built. */
export interface QuantityWords {
  number: ByValue;
  ordinal: ByValue;
  scale: ByValue;
  fraction: ByValue;
  /** "A" and "un", which are a number only before a scale, a currency or a unit. */
  one: PhraseList;
  /** Follows a fraction to add it to the number before: "and a half". */
  andFraction: ByValue;
  /** Joins the parts of one number. */
  numberAnd: PhraseList;
  point: PhraseList;
  /** Leads the cents: "tres con cincuenta". */
  withCents: PhraseList;
  ordinalEnding: PhraseList;
  measure: ByValue<Measure>;
  /** A distance with a name, by its kilometres. */
  race: ByValue;
  /** Leads a weight that is lifted. */
  atWeight: PhraseList;
  minutes: ByValue;
  by: PhraseList;
  sets: PhraseList;
  reps: PhraseList;
  /** Days from today. */
  day: ByValue;
  weekday: ByValue;
  /** Abbreviations that are also ordinary words. */
  shortWeekday: ByValue;
  month: ByValue;
  period: ByValue<'day' | 'week' | 'fortnight' | 'month' | 'year'>;
  shift: ByValue<-1 | 0 | 1>;
  weekend: PhraseList;
  endOf: PhraseList;
  /** The day of the month that it stands for: "mid" is the 15th. */
  partOf: ByValue;
  ago: PhraseList;
  agoBefore: PhraseList;
  within: PhraseList;
  fromNow: PhraseList;
  dateLead: PhraseList;
  dateGlue: PhraseList;
  /** Makes a bare number a day of the month: "el 27". */
  dayArticle: PhraseList;
  partOfDay: ByValue<'am' | 'pm'>;
  clock: ByValue<string>;
  timeLead: PhraseList;
  meridiem: ByValue<'am' | 'pm' | 'either'>;
  /** Minutes added to the hour that comes before, or after. */
  afterHour: ByValue;
  beforeHour: ByValue;
  every: PhraseList;
  repeats: ByValue<RepeatName>;
  /** "Other" in "every other week", by the interval. */
  alternate: ByValue;
  /** May stand before the days of a repeat: "on the", "los días". */
  repeatLead: PhraseList;
  lastOne: PhraseList;
  workingDay: PhraseList;
  ofTheMonth: PhraseList;
  /** Leads the last day of a repeat. */
  until: PhraseList;
  /** Leads how long a repeat lasts. */
  during: PhraseList;
  /** Leads the day on which money is to be paid. */
  due: PhraseList;
  /** Leads a date that a task is about, and is not due on. */
  aboutDate: PhraseList;
  /** Adds a percent to a price. Some words do so only with its name, such as "tip". */
  plus: ByValue<'certain' | 'named'>;
  surcharge: PhraseList;
  surchargeGlue: PhraseList;
  /** Says that a tip or tax is in the price already. */
  included: PhraseList;
  priority: ByValue;
  /** What a price is paid in so many of. Months are that only where other words say so. */
  instalments: ByValue<'certain' | 'months'>;
  instalmentLead: PhraseList;
  /** May stand on either side of that noun: "monthly", "sin intereses". */
  instalmentGlue: PhraseList;
  /** Says that a cost is shared. */
  shared: PhraseList;
  /** Leads the others, or all who share it. */
  among: ByValue<'others' | 'all'>;
  ownShare: PhraseList;
  paidBy: PhraseList;
  /** After and before the name of someone who owes half. */
  owesHalf: PhraseList;
  halfOf: PhraseList;
  /** After the number of those who share a cost. */
  ways: PhraseList;
  /** After a period, skips every second one: "día por medio". */
  everyOther: PhraseList;
  /** Takes back the figure before it for the one after: "4, no wait, 5". */
  rather: PhraseList;
}

/** The words that say what a clause is for. */
export interface CueWords {
  filler: PhraseList;
  self: PhraseList;
  /** Articles, prepositions and other words that name nothing. */
  small: PhraseList;
  joiner: PhraseList;
  from: PhraseList;
  to: PhraseList;
  /** Leads what the money was for. */
  on: PhraseList;
  /** Leads a price. */
  price: PhraseList;
  each: PhraseList;
  /** Opens a question. */
  asks: PhraseList;
  /** Makes a question wherever it stands. */
  wonders: PhraseList;
  negation: PhraseList;
  /** Wishes, plans and conditions: nothing has happened yet. */
  unreal: PhraseList;
  /** Tells what usually happens, which is an entry only with its repeat: "me pagan". */
  habitual: PhraseList;
  /** Says that a payment was not the speaker's. */
  disowns: PhraseList;
  /** Someone else, or a clause within the clause. */
  other: PhraseList;
  /** Verbs that describe the world and log nothing. */
  states: PhraseList;
  /** Orders meant for an assistant or a device. */
  commands: PhraseList;
  /** Subjects for a device, a search or the news, which no entry is about. */
  device: PhraseList;
  /** "Log", "apunta": says that an entry follows, but not which kind. */
  log: PhraseList;
  /** "Did" and "made", which take their meaning from their object: "did the big shop". */
  light: PhraseList;
  /** Nouns for money going out: "made a payment". */
  outlay: PhraseList;
  /** May stand between a verb and its amount: "paid Sam back 20". */
  particle: PhraseList;
  /** Makes an amount a rate, by how often it repeats; under '' it does not. */
  rate: ByValue<RepeatName | ''>;
  /** Tells the speaker's own weight. */
  weighed: PhraseList;
  /** Makes "pounds" a weight. */
  bodyWeight: PhraseList;
  /** Things that are paid for, and also known by a number: "flight 815". */
  numbered: PhraseList;
  /** Before a participle, says that it is done: "is booked". */
  auxiliary: PhraseList;
  /** Leads where, when or with whom: "on the train". */
  circumstance: PhraseList;
  /** After "I need to", a feeling and no task. */
  urge: PhraseList;
  /** Someone whose payment is the speaker's income. */
  payer: PhraseList;
  /** Leads a number that says which one was bought. */
  sized: PhraseList;
  /** Forms that hang on another verb, and so report nothing: "came close to spending". */
  prospect: PhraseList;
  /** Opens a sum as if it were counted up: "that's 3 on coffee". */
  tally: PhraseList;
  /** A workout only with a length of time. */
  session: PhraseList;
  spent: PhraseList;
  purchased: PhraseList;
  /** Verbs that are a purchase only with a price: "had", "pedí". */
  bought: PhraseList;
  cost: PhraseList;
  was: PhraseList;
  earned: PhraseList;
  /** Money that came to the speaker, whoever the subject is. */
  paidMe: PhraseList;
  /** Income, unless what came was a bill. */
  arrived: PhraseList;
  got: PhraseList;
  /** A transfer to an account, or else a payment to someone. */
  sent: PhraseList;
  refund: PhraseList;
  moved: PhraseList;
  /** Puts money by, so that it is never an expense. */
  setAside: PhraseList;
  contributed: PhraseList;
  towards: PhraseList;
  goalNoun: PhraseList;
  /** Money was asked for, and has not come yet. */
  billed: PhraseList;
  balance: PhraseList;
  /** Says what an account holds without the word "balance". */
  holds: PhraseList;
  owes: PhraseList;
  /** Makes a balance negative. */
  below: PhraseList;
  /** May come with a balance without changing it. */
  balanceGlue: PhraseList;
  withdrew: PhraseList;
  deposited: PhraseList;
  /** Ways to speak of an account without its name. */
  account: ByValue<AccountSort>;
  /** Words in the name of such an account. */
  accountName: ByValue<AccountSort>;
  /** How it was paid, and nothing more: "by transfer". */
  means: ByValue<AccountSort>;
  /** Words that only one sort of account can do: "me depositaron". */
  impliesAccount: ByValue<AccountSort>;
  accountNoun: PhraseList;
  newTask: PhraseList;
  /** "I have to": a task only when it is short and asks for nothing. */
  mustDo: PhraseList;
  toList: PhraseList;
  titleLead: PhraseList;
  chore: PhraseList;
  /** With a day, it is a task without any verb. */
  event: PhraseList;
  /** Leads with whom, where or what for, after such a word. */
  company: PhraseList;
  projectNoun: PhraseList;
  newHabit: PhraseList;
  /** Opens the name of a habit of not doing something; `freeOf` closes one. */
  avoids: PhraseList;
  freeOf: PhraseList;
  /** Says that such a habit was not kept. */
  broke: PhraseList;
  consumed: PhraseList;
  did: PhraseList;
  went: PhraseList;
  /** Words that may come with a habit or a workout without changing it. */
  detail: PhraseList;
  trained: PhraseList;
  /** A workout only when little else is said. By the name it gets; under '' it keeps its own. */
  sport: ByValue<string>;
  /** By whether it is done with a weight. */
  exercise: ByValue<'loaded' | 'either' | 'bodyweight'>;
}

export type Role = keyof QuantityWords | keyof CueWords;

export interface WordForms {
  /** Words of the other language that mean something else in this one. */
  falseFriends: PhraseList;
  /** Irregular past forms, by the plain form. */
  past: Record<string, PhraseList>;
  /** Words that mean the same in the name of a habit or task, by an English key. */
  same: Record<string, PhraseList>;
}

export interface CategoryWords {
  things: Partial<Record<CategoryKey, PhraseList>>;
  /** Words that decide only when nothing else does, such as "ticket". */
  vague: Partial<Record<CategoryKey, PhraseList>>;
}
