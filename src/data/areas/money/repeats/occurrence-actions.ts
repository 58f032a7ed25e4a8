import { awardXp, revokeXp } from '@/data/areas/xp/events';
import type { Patch } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { type Day, earlierOf } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import { refuseField } from '@/domain/refusal';
import { XP } from '@/domain/xp/awards';

import { findOccurrence, type Occurrence } from './occurrences';
import { booksFor, postedValues } from './posting';

export interface OccurrenceChange {
  amount: Minor;
  dueDay: Day;
}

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
    return;
  }
  // Spelled out, since a row that Undo deleted still holds what was undone.
  const blank = { skipped: false, dueDay: null, amount: null, currency: null, plannedDay: null };
  const values = { ...blank, confirmedOn: null, ...patch, repeatId: rule.id, scheduledOn };
  await change.put('repeat_exceptions', id, values);
}

export async function setSkipped(change: Change, id: string, skipped: boolean): Promise<void> {
  await note(change, await occurrenceAt(change, id), { skipped });
}

/** Changes one occurrence and leaves the rule as it is. */
export async function changeOccurrence(
  change: Change,
  id: string,
  { amount, dueDay }: OccurrenceChange,
): Promise<void> {
  const occurrence = await occurrenceAt(change, id);
  const { rule, scheduledOn, plannedDay } = occurrence;
  await note(change, occurrence, {
    amount: amount === rule.amount ? null : amount,
    currency: amount === rule.amount ? null : rule.currency,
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
  changes?: OccurrenceChange,
): Promise<void> {
  const found = await occurrenceAt(change, id);
  if (found.state === 'posted') {
    return;
  }
  const occurrence = { ...found, ...changes };
  const day = earlierOf(occurrence.dueDay, change.today);
  const values = postedValues(await booksFor(change, [occurrence]), occurrence, day);
  await change.put('transactions', id, { ...values, source: 'manual', repeatId: found.rule.id });
  await note(change, found, { skipped: false, confirmedOn: change.today });
  await awardXp(change, 'transaction', id, XP.transaction);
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
