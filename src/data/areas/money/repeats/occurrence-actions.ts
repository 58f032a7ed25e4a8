import { revokeXp } from '@/data/areas/xp/events';
import type { Patch } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { type Day, earlierOf } from '@/domain/calendar/days';
import { refuseField } from '@/domain/refusal';

import type { Content } from '../content-columns';
import { type Books, openBooks } from '../ledger/books';
import { withChanges } from '../ledger/content';
import { checkedContent } from '../ledger/transaction-values';
import { addTransaction } from '../ledger/transactions';
import { findOccurrence, type Occurrence, occurrencesOf, usualTerms } from './occurrences';
import { postedContent } from './posting';
import { editBetween, findRule, type Rule } from './terms';

export type OccurrenceChange = Partial<Content> & { dueDay?: Day };

const BLANK = {
  skipped: false,
  dueDay: null,
  amount: null,
  currency: null,
  plannedDay: null,
  confirmedOn: null,
};

async function occurrenceAt(change: Change, id: string): Promise<Occurrence> {
  return (await findOccurrence(change, id)) ?? refuseField('form', { code: 'missingRecord' });
}

async function note(
  change: Change,
  { id, rule, scheduledOn }: Occurrence,
  patch: Patch<'repeat_exceptions'>,
): Promise<void> {
  const current = await change.find('repeat_exceptions', id);
  if (current) {
    change.patch('repeat_exceptions', current, patch);
  } else if (Object.values(patch).some(Boolean)) {
    await change.put('repeat_exceptions', id, {
      ...BLANK,
      ...patch,
      repeatId: rule.id,
      scheduledOn,
    });
  }
}

export async function setSkipped(change: Change, id: string, skipped: boolean): Promise<void> {
  await note(change, await occurrenceAt(change, id), { skipped });
}

/** What would have posted itself while these rules were paused did not happen. */
export async function skipPause(change: Change, rules: Rule[]): Promise<void> {
  for (const occurrence of await occurrencesOf(change, rules, change.today)) {
    const { state, rule, dueDay } = occurrence;
    if (state === 'open' && rule.postsItself && dueDay < change.today) {
      await note(change, occurrence, { skipped: true });
    }
  }
}

/** What the repeat usually moves in another currency says nothing of another amount. */
function changedContent(books: Books, { rule }: Occurrence, changes: OccurrenceChange): Content {
  const isUsual = (changes.amount ?? rule.amount) === rule.amount;
  const content = {
    ...postedContent(books, rule),
    ...(!isUsual && { accountAmount: null, toAmount: null }),
  };
  return withChanges(books, content, changes);
}

/** Changes one occurrence and leaves the rule as it is. */
export async function changeOccurrence(
  change: Change,
  id: string,
  changes: OccurrenceChange,
): Promise<void> {
  const occurrence = await occurrenceAt(change, id);
  const { scheduledOn, plannedDay } = occurrence;
  const { dueDay = occurrence.dueDay } = changes;
  const [rule, books, earlier] = await Promise.all([
    findRule(change, occurrence.rule.id),
    openBooks(change, [occurrence.rule, changes]),
    change.find('repeat_edits', id),
  ]);
  const usual = rule ? usualTerms(rule, scheduledOn, dueDay) : occurrence.rule;
  const content = checkedContent(books, changedContent(books, occurrence, changes));
  const edit = editBetween(usual, { ...usual, ...content });
  if (edit.changed.length > 0) {
    await change.put('repeat_edits', id, { ...edit, fromDay: scheduledOn, occurrenceId: id });
  } else if (earlier) {
    change.patch('repeat_edits', earlier, edit);
  }
  await note(change, occurrence, {
    amount: null,
    currency: null,
    dueDay: dueDay === scheduledOn ? null : dueDay,
    plannedDay: dueDay === occurrence.dueDay ? plannedDay : null,
  });
}

export async function planOccurrence(
  change: Change,
  id: string,
  plannedDay: Day | null,
): Promise<void> {
  await note(change, await occurrenceAt(change, id), { plannedDay });
}

/** Posts it on its due day or, if that is still to come, today. Confirming twice posts once. */
export async function confirmOccurrence(
  change: Change,
  id: string,
  changes: OccurrenceChange = {},
): Promise<void> {
  const occurrence = await occurrenceAt(change, id);
  if (occurrence.state === 'posted') {
    return;
  }
  const books = await openBooks(change, [occurrence.rule, changes]);
  await addTransaction(change, {
    ...changedContent(books, occurrence, changes),
    day: earlierOf(changes.dueDay ?? occurrence.dueDay, change.today),
    id,
    revives: true,
    repeatId: occurrence.rule.id,
  });
  await note(change, occurrence, { skipped: false, confirmedOn: change.today });
}

/** Ticking a bill posts it, and unticking takes the transaction back. */
export async function setBillDone(change: Change, id: string, done: boolean): Promise<void> {
  if (done) {
    await confirmOccurrence(change, id);
    return;
  }
  const posted = await change.find('transactions', id);
  if (posted) {
    change.discard('transactions', posted);
    await revokeXp(change, 'transaction', id);
  }
}
