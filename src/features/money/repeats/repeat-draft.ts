import { contentIn } from '@/data/areas/money/ledger/content';
import { openOccurrences } from '@/data/areas/money/repeats/occurrences';
import type { Rhythm } from '@/data/areas/money/repeats/rules';
import { findRule, type Rule } from '@/data/areas/money/repeats/terms';
import { nextScheduled } from '@/data/areas/money/repeats/views';
import type { Reader } from '@/data/engine/store/reader';
import { addMonths, type Day } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { mainAccount } from '@/domain/money/accounts';
import { seedCategoryId } from '@/domain/money/categories';
import type { NumberFormats } from '@/i18n/number-formats';

import {
  draftOf,
  type EntryDraft,
  type EntryStart,
  entryStart,
  newDraft,
} from '../entry/entry-start';

/** Its `day` is the first date or, in an edit, the next. */
export type RepeatDraft = EntryDraft & Rhythm & { endsOn: Day | null };

export interface RepeatStart extends EntryStart {
  rule: Rule | null;
  nextOn: Day;
  /** How many of its bills are due and still wait. */
  waiting: number;
}

export async function repeatStart(db: Reader, id: string | undefined): Promise<RepeatStart> {
  const [start, rule, due] = await Promise.all([
    entryStart(db),
    id ? findRule(db, id) : null,
    id ? openOccurrences(db, db.today, (terms) => terms.id === id) : [],
  ]);
  const nextOn = (rule && (await nextScheduled(db, rule))) ?? db.today;
  return { ...start, rule, nextOn, waiting: due.length };
}

export function repeatDraftOf(start: RepeatStart, format: NumberFormats): RepeatDraft {
  const { rule, nextOn, accounts, categories } = start;
  if (rule) {
    const { schedule, endsOn, postsItself } = rule;
    return { ...draftOf(contentIn(rule), nextOn, start, format), schedule, endsOn, postsItself };
  }
  // Rent should not start out in the account, or the category, of the last lunch.
  const accountId = mainAccount(accounts)?.id;
  const categoryId = categories.find(
    ({ seedKey, archived }) => seedKey === 'bills' && !archived,
  )?.id;
  const draft = newDraft(start, { accountId, categoryId });
  return { ...draft, accountGuessed: true, schedule: MONTHLY, endsOn: null, postsItself: true };
}

export function expectedDraftOf(start: RepeatStart): RepeatDraft {
  const draft = newDraft(start, { type: 'income', categoryId: seedCategoryId('other-income') });
  return { ...draft, schedule: { ...MONTHLY, times: 1 }, endsOn: null, postsItself: false };
}

/** It starts next month, since pay that came today is already in the balance that the user gave. */
export function payDraftOf(start: RepeatStart): RepeatDraft {
  const accountId = mainAccount(start.accounts)?.id;
  const draft = newDraft(start, {
    type: 'income',
    categoryId: seedCategoryId('salary'),
    accountId,
  });
  const day = addMonths(start.nextOn, 1, 1);
  return {
    ...draft,
    day,
    accountGuessed: true,
    schedule: MONTHLY,
    endsOn: null,
    postsItself: true,
  };
}
