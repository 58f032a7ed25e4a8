import { addDays, addMonths, type Day, dayParts } from '@/domain/calendar/days';

/** Longer than any life that the tests draw. */
const DAYS_PLANNED = 800;

/** One occurrence. The model writes them all out, and an edit rewrites those that it reaches. */
export interface Turn {
  day: Day;
  amount: number;
  postsItself: boolean;
  /** Past the repeat's end. */
  isOff: boolean;
  ownAmount?: number;
  ownDay?: Day;
  state: 'open' | 'skipped' | 'posted' | 'deleted';
  posted?: { day: Day; amount: number };
}

export interface ModelRepeat {
  id: string;
  note: string;
  unit: 'week' | 'month';
  /** Whether money enters the account (1) or leaves it (-1). */
  sign: number;
  endsOn: Day | null;
  isDeleted: boolean;
  turns: Turn[];
}

export interface RepeatsModel {
  accountIds: [string, string];
  repeats: ModelRepeat[];
}

export const dueDayOf = (turn: Turn): Day => turn.ownDay ?? turn.day;
export const amountOf = (turn: Turn): number => turn.ownAmount ?? turn.amount;

/** The day `count` weeks or months after `day`. */
export function stepped(unit: ModelRepeat['unit'], day: Day, count: number): Day {
  return unit === 'week'
    ? addDays(day, 7 * count)
    : addMonths(day, count, dayParts(day).dayOfMonth);
}

export function turnsFrom(
  unit: ModelRepeat['unit'],
  first: Day,
  terms: Pick<Turn, 'amount' | 'postsItself'>,
): Turn[] {
  return Array.from(
    { length: Math.ceil(DAYS_PLANNED / (unit === 'week' ? 7 : 28)) },
    (_, count) => ({
      ...terms,
      day: stepped(unit, first, count),
      isOff: false,
      state: 'open',
    }),
  );
}

/** Those that an edit made today reaches. */
export function reached({ turns }: ModelRepeat, today: Day): Turn[] {
  return turns.filter(
    ({ day, state, isOff }) =>
      day > today || (day === today && (isOff || state === 'open' || state === 'skipped')),
  );
}

/** What waits up to a day: overdue bills, and what is still to come. */
export function waiting(repeat: ModelRepeat, through: Day): Turn[] {
  return repeat.turns.filter(
    (turn) =>
      !repeat.isDeleted && !turn.isOff && turn.state === 'open' && dueDayOf(turn) <= through,
  );
}

export function post(turn: Turn, day: Day, amount = amountOf(turn)): void {
  turn.state = 'posted';
  turn.posted = { day, amount };
}

export function postDue({ repeats }: RepeatsModel, today: Day): void {
  for (const turn of repeats.flatMap((repeat) => waiting(repeat, today))) {
    if (turn.postsItself) {
      post(turn, dueDayOf(turn));
    }
  }
}
