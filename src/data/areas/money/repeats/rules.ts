import * as v from 'valibot';

import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { addDays, type Day, earlierOf, LAST_DAY, laterOf } from '@/domain/calendar/days';
import { nextOccurrence, type Repeat, repeatSchema } from '@/domain/calendar/repeat';
import { refuseField } from '@/domain/refusal';
import { dayRule, validate } from '@/domain/validation';

import { openBooks } from '../ledger/books';
import { contentIn, contentOf } from '../ledger/content';
import { withNames } from '../ledger/names';
import { checkedContent, type TransactionInput } from '../ledger/transaction-values';
import { withdrawAhead } from './posting';

export interface Rhythm {
  schedule: Repeat;
  postsItself: boolean;
}

export interface RuleInput extends Rhythm, Omit<TransactionInput, 'day'> {
  /** The first occurrence or, in an edit, the next one. */
  nextOn: Day;
  endsOn?: Day | null;
}

export const timingSchema = v.object({ nextOn: dayRule, schedule: repeatSchema });

export function requireEndAfter(first: Day, endsOn: Day | null): void {
  if (endsOn && endsOn < first) {
    refuseField('endsOn', { code: 'endBeforeStart' });
  }
}

/** A first day in the past makes every occurrence since then due at once. */
export async function createRepeat(
  change: Change,
  input: RuleInput,
  id?: string,
): Promise<Row<'repeats'>> {
  const { nextOn, schedule } = validate(timingSchema, input);
  const { endsOn = null, postsItself } = input;
  const [named = input] = await withNames(change, [input]);
  const content = checkedContent(await openBooks(change, [input]), contentIn(named));
  requireEndAfter(nextOn, endsOn);
  const timing = { schedule, startsOn: nextOn, appliesFrom: nextOn, endsOn, postsItself };
  const values = { ...content, ...timing, enteredOn: change.today };
  return id ? change.put('repeats', id, values) : change.insert('repeats', values);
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
  if (row.instalments) {
    refuseField('instalments', { code: 'instalmentsCannotRepeat' });
  }
  const after = laterOf(row.day, addDays(change.today, -1));
  const repeat = change.insert('repeats', {
    ...contentOf(await openBooks(change, [row]), row),
    ...rhythm,
    // What one payment came to in another currency says nothing of the next.
    accountAmount: null,
    toAmount: null,
    loanInterest: null,
    enteredOn: change.today,
    startsOn: row.day,
    appliesFrom: earlierOf(nextOccurrence(row.day, rhythm.schedule, after), LAST_DAY),
  });
  change.patch('transactions', row, { repeatId: repeat.id });
  return repeat;
}
