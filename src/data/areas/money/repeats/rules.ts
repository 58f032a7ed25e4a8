import * as v from 'valibot';

import type { Values } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { addDays, type Day, laterOf } from '@/domain/calendar/days';
import { nextOccurrence, type Repeat, repeatSchema } from '@/domain/calendar/repeat';
import type { Minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { REPEAT_TYPES, type RepeatType, startFor } from '@/domain/money/repeats/occurrences';
import { refuseField } from '@/domain/refusal';
import { dayRule, validate } from '@/domain/validation';

import { openBooks, transactionValues } from '../ledger/transaction-values';
import type { Rule } from './occurrences';
import { nextScheduled } from './views';

export interface Rhythm {
  schedule: Repeat;
  postsItself: boolean;
}

export interface RuleInput extends Rhythm {
  type: RepeatType;
  amount: Minor;
  /** The account's unless given. */
  currency?: Currency;
  accountId: string;
  toAccountId?: string | null;
  toAmount?: Minor | null;
  categoryId?: string | null;
  note?: string | null;
  /** The first occurrence or, in an edit, the next one. */
  nextOn: Day;
  endsOn?: Day | null;
}

type Content = Omit<Values<'repeats'>, 'startsOn' | 'appliesFrom' | 'settledBefore'>;

const timingSchema = v.object({ nextOn: dayRule, schedule: repeatSchema });

async function contentOf(change: Change, input: RuleInput): Promise<Content> {
  const { schedule } = validate(timingSchema, input);
  const books = await openBooks(change, [input]);
  const { amount, currency, accountId, toAccountId, categoryId, note } = transactionValues(
    books,
    input,
  );
  const isFixed = toAccountId && books.accounts.get(toAccountId)?.currency !== currency;
  return {
    type: input.type,
    amount,
    currency,
    accountId,
    toAccountId,
    toAmount: isFixed ? (input.toAmount ?? null) : null,
    categoryId,
    note,
    schedule,
    endsOn: input.endsOn ?? null,
    postsItself: input.postsItself,
  };
}

function requireEndAfter(first: Day, endsOn: Day | null): void {
  if (endsOn && endsOn < first) {
    refuseField('endsOn', { code: 'endBeforeStart' });
  }
}

/** A first day in the past makes every occurrence since then due at once. */
export async function createRepeat(change: Change, input: RuleInput): Promise<Rule> {
  const content = await contentOf(change, input);
  requireEndAfter(input.nextOn, content.endsOn);
  return change.insert('repeats', {
    ...content,
    startsOn: input.nextOn,
    appliesFrom: input.nextOn,
  });
}

/** Applies from the next occurrence on. What was posted, skipped or deleted stays as it is. */
export async function editRepeat(change: Change, id: string, input: RuleInput): Promise<Rule> {
  const rule = await change.get('repeats', id);
  const content = await contentOf(change, input);
  const { nextOn } = input;
  const next = await nextScheduled(change, { ...rule, endsOn: null });
  if (nextOn !== next && nextOn < change.today) {
    refuseField('nextOn', { code: 'pastDate' });
  }
  const isRetimed =
    nextOn !== next ||
    content.postsItself !== rule.postsItself ||
    JSON.stringify(content.schedule) !== JSON.stringify(rule.schedule) ||
    ((rule.endsOn ?? nextOn) < nextOn && content.endsOn !== rule.endsOn);
  if (nextOn !== next) {
    requireEndAfter(nextOn, content.endsOn);
  }
  const startsOn = startFor(rule.startsOn, content.schedule, nextOn);
  return change.patch('repeats', rule, {
    ...content,
    ...(isRetimed && { startsOn, appliesFrom: nextOn }),
  });
}

/** Its transactions stay. */
export async function deleteRepeat(change: Change, id: string): Promise<void> {
  await change.remove('repeats', id);
}

/** Makes a transaction the first of a series. Days that have passed since are not filled in. */
export async function repeatTransaction(change: Change, id: string, rhythm: Rhythm): Promise<Rule> {
  const row = await change.get('transactions', id);
  const type = REPEAT_TYPES.find((known) => known === row.type);
  if (!type || row.splits) {
    refuseField('form', { code: 'invalid' });
  }
  const yesterday = addDays(change.today, -1);
  const nextOn = nextOccurrence(row.day, rhythm.schedule, laterOf(row.day, yesterday));
  const content = await contentOf(change, { ...row, ...rhythm, type, toAmount: null, nextOn });
  const rule = change.insert('repeats', { ...content, startsOn: row.day, appliesFrom: nextOn });
  change.patch('transactions', row, { repeatId: rule.id });
  return rule;
}
