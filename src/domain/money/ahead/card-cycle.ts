import { addMonths, type Day } from '../../calendar/days';
import { type Minor, minor } from '../amount';
import { billedBy, type ForecastEvent } from './forecast';

/** Days of the month. One that a month is too short for falls on its last. */
export interface CardCycle {
  closesOn: number;
  dueOn: number;
}

export interface StatementDays {
  closeDay: Day;
  dueDay: Day;
}

const PREFIX = 'statement.';

export function statementId(cardId: string, closeDay: Day): string {
  // By month, so that correcting the closing day leaves it the same statement.
  return `${PREFIX}${cardId}.${closeDay.slice(0, 'YYYY-MM'.length)}`;
}

/** Null for the id of any other bill. */
export function cardIdOf(billId: string): string | null {
  return billId.startsWith(PREFIX) ? billId.slice(PREFIX.length, billId.lastIndexOf('.')) : null;
}

/** The last statement that closed before today, or the one `offset` months after it. */
export function statementDays(
  { closesOn, dueOn }: CardCycle,
  today: Day,
  offset = 0,
): StatementDays {
  const back = addMonths(today, 0, closesOn) < today ? 0 : -1;
  const closeDay = addMonths(today, back + offset, closesOn);
  return { closeDay, dueDay: addMonths(closeDay, dueOn > closesOn ? 0 : 1, dueOn) };
}

/** For the statement with this id, by the card's present days. */
export function dueDayOf(id: string, cycle: CardCycle): Day {
  const closedIn = `${id.slice(-'YYYY-MM'.length)}-01` as Day;
  return statementDays(cycle, addMonths(closedIn, 1)).dueDay;
}

/** What these events bring an account, less what they take. */
function movedIn(accountId: string, events: readonly ForecastEvent[]): Minor {
  const moves = events.flatMap(billedBy);
  return minor(
    moves.reduce((sum, move) => sum + (move.accountId === accountId ? move.amount : 0), 0),
  );
}

/**
 * The statements that have yet to close and fall due by `through`, each paid in full. The balance
 * is without later instalments. `events` are all the others, and those that move two accounts
 * are payments.
 */
export function laterStatements(
  card: CardCycle & { id: string; balance: Minor },
  events: readonly ForecastEvent[],
  today: Day,
  through: Day,
): (StatementDays & { amount: Minor })[] {
  const own = events.filter(({ moves }) => moves.some(({ accountId }) => accountId === card.id));
  const isPayment = (event: ForecastEvent): boolean =>
    event.moves.length > 1 && movedIn(card.id, [event]) > 0;
  const statements = [];
  let paid = 0;
  for (let offset = 1; statementDays(card, today, offset).dueDay <= through; offset += 1) {
    const days = statementDays(card, today, offset);
    const counted = own.filter(
      (event) => event.dueDay <= (isPayment(event) ? days.dueDay : days.closeDay),
    );
    const amount = minor(0 - card.balance - paid - movedIn(card.id, counted));
    if (amount > 0) {
      statements.push({ ...days, amount });
      paid += amount;
    }
  }
  return statements;
}
