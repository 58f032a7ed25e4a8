import type { DayRange } from '../../calendar/days';
import type { Currency } from '../../money/currency';

export interface FlowQuestion {
  topic: 'spent' | 'earned';
  /** Null where none was named. */
  range: DayRange | null;
  categoryId: string | null;
  /** A payee, a tag or a thing, as it was written: narrower than the category, if there is one. */
  about: string | null;
  accountIds: string[];
}

export interface AffordQuestion {
  topic: 'afford';
  /** As it would stand in an amount field. */
  amount: string;
  currency: Currency;
}

/** A line that asks for a figure or a list, and saves nothing. Null stands for "all of them". */
export type Question =
  | FlowQuestion
  | AffordQuestion
  | { topic: 'budget-left'; categoryId: string | null }
  | { topic: 'balance'; accountIds: string[] | null }
  | { topic: 'owed'; person: string | null }
  | { topic: 'agenda'; range: DayRange | null }
  | { topic: 'streak'; habitId: string | null }
  | { topic: 'best'; exercise: string | null };
