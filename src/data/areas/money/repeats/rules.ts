import * as v from 'valibot';

import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, earlierOf, LAST_DAY, laterOf } from '@/domain/calendar/days';
import { nextOccurrence, type Repeat, repeatSchema } from '@/domain/calendar/repeat';
import { termsOn } from '@/domain/money/repeats/occurrences';
import { DAYS_IN } from '@/domain/money/repeats/periods';
import { retimed, type Retiming } from '@/domain/money/repeats/retiming';
import { refuseField } from '@/domain/refusal';
import { dayRule, validate } from '@/domain/validation';

import { openBooks } from '../ledger/books';
import { contentIn, contentOf, withChanges } from '../ledger/content';
import { checkedContent, type TransactionInput } from '../ledger/transaction-values';
import { skipPause } from './occurrence-actions';
import { occurrencesOf } from './occurrences';
import { postedContent, withdraw, withdrawAhead } from './posting';
import { editBetween, findRule, type Rule } from './terms';
import { nextScheduled } from './views';

export interface Rhythm {
  schedule: Repeat;
  postsItself: boolean;
}

export interface RuleInput extends Rhythm, Omit<TransactionInput, 'day'> {
  /** The first occurrence or, in an edit, the next one. */
  nextOn: Day;
  endsOn?: Day | null;
}

export interface RuleChanges extends Partial<RuleInput> {
  /** Lets `nextOn` stand although its week, month or year has had its turn. */
  postsAgain?: boolean;
}

const timingSchema = v.object({ nextOn: dayRule, schedule: repeatSchema });

function requireEndAfter(first: Day, endsOn: Day | null): void {
  if (endsOn && endsOn < first) {
    refuseField('endsOn', { code: 'endBeforeStart' });
  }
}

async function ruleAt(db: Reader, id: string): Promise<Rule> {
  return (await findRule(db, id)) ?? refuseField('form', { code: 'missingRecord' });
}

/** A first day in the past makes every occurrence since then due at once. */
export async function createRepeat(change: Change, input: RuleInput): Promise<Row<'repeats'>> {
  const { nextOn, schedule } = validate(timingSchema, input);
  const { endsOn = null, postsItself } = input;
  const content = checkedContent(await openBooks(change, [input]), contentIn(input));
  requireEndAfter(nextOn, endsOn);
  const timing = { schedule, startsOn: nextOn, appliesFrom: nextOn, endsOn, postsItself };
  return change.insert('repeats', { ...content, ...timing });
}

/** The days of the last year, and of what is settled ahead, on which the repeat has had its turn. */
async function takenDays(db: Reader, rule: Rule): Promise<Day[]> {
  const [occurrences, paid] = await Promise.all([
    occurrencesOf(db, [rule], db.today),
    db.values<Day>(
      'day',
      'select day from transactions where deleted_at is null and repeat_id = ? and day between ? and ?',
      [rule.id, addDays(db.today, -DAYS_IN.year), db.today],
    ),
  ]);
  const settled = occurrences.filter(
    ({ state, scheduledOn, isAhead }) => (state !== 'open' && !isAhead) || scheduledOn < db.today,
  );
  return [...settled.map(({ scheduledOn }) => scheduledOn), ...paid];
}

/** What these changes do to a repeat's timing, or null if they leave it. */
export async function retimingOf(
  db: Reader,
  id: string,
  changes: RuleChanges,
): Promise<Retiming | null> {
  const rule = await ruleAt(db, id);
  const from = await nextScheduled(db, rule);
  const { nextOn, schedule } = validate(timingSchema, {
    nextOn: changes.nextOn ?? from ?? db.today,
    schedule: changes.schedule ?? rule.schedule,
  });
  const isMoved = nextOn !== (from ?? db.today);
  if (!isMoved && JSON.stringify(schedule) === JSON.stringify(rule.schedule)) {
    return null;
  }
  if (nextOn < db.today) {
    refuseField('nextOn', { code: 'pastDate' });
  }
  const taken = await takenDays(db, rule);
  return retimed(rule, { schedule, from, to: nextOn, taken, postsAgain: !!changes.postsAgain });
}

/** Today, unless today's has been settled already. */
async function firstEditedDay(change: Change, rule: Rule): Promise<Day> {
  const occurrences = await occurrencesOf(change, [rule], change.today);
  const isSettled = occurrences.some(
    ({ scheduledOn, state }) =>
      scheduledOn === change.today && (state === 'posted' || state === 'deleted'),
  );
  return isSettled ? addDays(change.today, 1) : change.today;
}

/** A bill that was ticked and unticked must not count as deleted once it posts itself. */
async function forgetUnticked(change: Change, rule: Rule, from: Day): Promise<void> {
  const open = (await occurrencesOf(change, [rule], change.today)).filter(
    ({ state, scheduledOn }) => state === 'open' && scheduledOn >= from,
  );
  const ids = open.map(({ id }) => id);
  await withdraw(change, [...(await change.findAllEvenDeleted('transactions', ids)).values()]);
}

/** Changes what `changes` names, from today on. What is overdue, posted or skipped stays as it is. */
export async function editRepeat(change: Change, id: string, changes: RuleChanges): Promise<void> {
  const rule = await ruleAt(change, id);
  const books = await openBooks(change, [rule, changes]);
  const { endsOn = rule.endsOn, postsItself = rule.postsItself } = changes;
  const content = checkedContent(books, withChanges(books, postedContent(books, rule), changes));
  const retiming = await retimingOf(change, id, changes);
  if (retiming) {
    requireEndAfter(retiming.timing.appliesFrom, endsOn);
  }
  const terms = { ...rule, ...content, ...retiming?.timing, endsOn, postsItself };
  if (editBetween(rule, terms).changed.length === 0) {
    return;
  }
  await withdrawAhead(change, id);
  await skipPause(change, rule.paused ? [rule] : []);
  const fromDay = await firstEditedDay(change, rule);
  await forgetUnticked(change, rule, fromDay);
  // An edit dated later, as by a wrong clock, becomes part of this one.
  for (const later of rule.edits.filter((edit) => !edit.occurrenceId && edit.fromDay > fromDay)) {
    change.discard('repeat_edits', later);
  }
  change.insert('repeat_edits', { ...editBetween(termsOn(rule, fromDay), terms), fromDay });
}

/** Its transactions stay, but for those that it posted for a day that has not come. */
export async function deleteRepeat(change: Change, id: string): Promise<void> {
  await withdrawAhead(change, id);
  await change.remove('repeats', id);
  for (const edit of await change.rows('repeat_edits', { where: 'repeat_id = ?', args: [id] })) {
    change.discard('repeat_edits', edit);
  }
}

/** Makes a transaction the first of a series. Days that have passed since are not filled in. */
export async function repeatTransaction(
  change: Change,
  id: string,
  rhythm: Rhythm,
): Promise<Row<'repeats'>> {
  const row = await change.get('transactions', id);
  if (row.type === 'adjustment') {
    refuseField('form', { code: 'invalid' });
  }
  const after = laterOf(row.day, addDays(change.today, -1));
  const repeat = change.insert('repeats', {
    ...contentOf(await openBooks(change, [row]), row),
    ...rhythm,
    // What one payment came to in another currency says nothing of the next.
    accountAmount: null,
    toAmount: null,
    startsOn: row.day,
    appliesFrom: earlierOf(nextOccurrence(row.day, rhythm.schedule, after), LAST_DAY),
  });
  change.patch('transactions', row, { repeatId: repeat.id });
  return repeat;
}
