import { seedCategoryId } from '../money/categories';
import { findAccounts } from './accounts';
import { amountText, currencyOf } from './amounts';
import { Clause, is } from './clause';
import {
  type CaptureContext,
  type CapturedEntry,
  MAX_LINE_LENGTH,
  type MoneyEntry,
  type NewHabitEntry,
} from './entries';
import { Line } from './line';
import { priceOf } from './prices';
import { readSlip } from './readers/avoided';
import { noteOf } from './readers/money';
import { accountsOf } from './readers/money-accounts';
import { categoryOf } from './readers/money-category';
import { timingOf } from './readers/money-timing';
import { readTask } from './readers/task';
import { readTaskLine } from './task-line';
import { readUnits } from './units';

export type OfferKind = 'slip' | 'task' | 'expense' | 'new-habit';

function asExpense(clause: Clause): MoneyEntry {
  const { context } = clause;
  const price = priceOf(clause);
  const { spans, ...timing } = timingOf(clause);
  const note = noteOf(clause, price, [price ?? [], findAccounts(clause), spans].flat());
  const currency = price ? currencyOf(price.amount, context) : context.baseCurrency;
  return {
    kind: 'expense',
    amount: price ? amountText(price.amount, context) : '',
    currency,
    currencyChoices: currency ? [] : (price?.amount.currency?.codes ?? []),
    categoryId: categoryOf(clause, note, 'expense')?.id ?? seedCategoryId('other'),
    ...accountsOf(clause, false),
    ...timing,
    note: clause.textOf(note),
  };
}

/** "Did my juggling" is a habit "juggling" with its first tick. */
function asHabit(clause: Clause): NewHabitEntry {
  const isDone = is(clause.body[0], 'did') && clause.day === clause.context.today;
  const words = clause.body
    .slice(Number(isDone))
    .filter(({ kind }) => kind !== 'date' && kind !== 'repeat');
  return {
    kind: 'new-habit',
    name: clause.textOf(clause.trim(words)) || clause.line.text.trim(),
    isDone,
  };
}

/** What the text would be as each kind of entry, for the user to pick from. */
export function offersFor(text: string, context: CaptureContext): Map<OfferKind, CapturedEntry> {
  const offers = new Map<OfferKind, CapturedEntry>();
  if (text.trim() === '' || text.length > MAX_LINE_LENGTH) {
    return offers;
  }
  const line = new Line(text, context);
  const clause = new Clause(line, context, readUnits(line));
  const slip = readSlip(clause);
  if (slip) {
    offers.set('slip', slip);
  }
  return offers
    .set('task', readTask(clause)[0]?.entry ?? readTaskLine(text, context))
    .set('expense', asExpense(clause))
    .set('new-habit', asHabit(clause));
}
