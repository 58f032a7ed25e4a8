import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, earlierOf, LAST_DAY, laterOf } from '@/domain/calendar/days';
import { termsOn } from '@/domain/money/repeats/occurrences';
import { DAYS_IN } from '@/domain/money/repeats/periods';
import { retimed, type Retiming } from '@/domain/money/repeats/retiming';
import { refuseField } from '@/domain/refusal';
import { validate } from '@/domain/validation';

import { openBooks } from '../ledger/books';
import { withChanges } from '../ledger/content';
import { checkedContent } from '../ledger/transaction-values';
import { skipPause } from './occurrence-actions';
import { occurrencesOf, occurrencesWithIds } from './occurrences';
import { postedContent, withdraw, withdrawAhead } from './posting';
import { requireEndAfter, type RuleInput, timingSchema } from './rules';
import { editBetween, findRule, type Rule, type Terms, timingIn } from './terms';
import { nextScheduled } from './views';

export interface RuleChanges extends Partial<RuleInput> {
  /** Lets `nextOn` stand although its week, month or year has had its turn. */
  postsAgain?: boolean;
}

async function ruleAt(db: Reader, id: string): Promise<Rule> {
  return (await findRule(db, id)) ?? refuseField('form', { code: 'missingRecord' });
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

/**
 * An edit applies from today, unless today's has been settled already. A new timing also leaves
 * in place those that were paid or skipped ahead, so that they can still be taken back.
 */
async function firstEditedDays(
  db: Reader,
  rule: Rule,
  retiming: Retiming | null,
): Promise<{ content: Day; timing: Day }> {
  const occurrences = await occurrencesOf(db, [rule], db.today);
  const isSettled = occurrences.some(
    ({ scheduledOn, state }) =>
      scheduledOn === db.today && (state === 'posted' || state === 'deleted'),
  );
  const content = isSettled ? addDays(db.today, 1) : db.today;
  if (!retiming) {
    const pending = earlierOf(rule.versions.at(-1)?.from ?? content, rule.appliesFrom);
    return { content, timing: laterOf(content, pending) };
  }
  const next = earlierOf((await nextScheduled(db, rule)) ?? LAST_DAY, retiming.timing.appliesFrom);
  const timing = occurrences
    .filter(({ scheduledOn }) => scheduledOn < next)
    .reduce((day, { scheduledOn }) => laterOf(day, addDays(scheduledOn, 1)), content);
  return { content, timing };
}

/** A bill that was ticked and unticked must not count as deleted once it posts itself. */
async function forgetUnticked(change: Change, id: string, from: Day): Promise<void> {
  const deleted = await change.rows('transactions', {
    where: 'id glob ? and deleted_at is not null',
    args: [`${id}.*`],
    withDeleted: true,
  });
  const occurrences = await occurrencesWithIds(
    change,
    deleted.map((row) => row.id),
  );
  const coming = occurrences.filter(
    ({ state, scheduledOn }) => state === 'deleted' && scheduledOn >= from,
  );
  await withdraw(
    change,
    deleted.filter((row) => coming.some((one) => one.id === row.id)),
  );
}

function addEdit(change: Change, before: Terms, after: Terms, fromDay: Day): void {
  const edit = editBetween(before, after);
  if (edit.changed.length > 0) {
    change.insert('repeat_edits', { ...edit, fromDay });
  }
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
  const from = await firstEditedDays(change, rule, retiming);
  // An edit that has yet to apply, as one made under a wrong clock, becomes part of this one.
  for (const edit of rule.edits.filter((one) => !one.occurrenceId && one.fromDay > from.content)) {
    change.discard('repeat_edits', edit);
  }
  const before = termsOn(rule, from.content);
  const repriced = { ...terms, ...timingIn(before) };
  addEdit(change, before, repriced, from.content);
  addEdit(change, repriced, terms, from.timing);
  await forgetUnticked(change, id, from.content);
}
