import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { addDays } from '@/domain/calendar/days';
import { openFrom } from '@/domain/money/repeats/occurrences';
import { Refused } from '@/domain/refusal';

import { occurrenceFrom, occurrencesOf, openOccurrences, runningRules } from './occurrences';
import { booksFor, postedValues } from './posting';

/** For this long a confirmed bill can be taken back, on any device. */
const DAYS_KEPT_OPEN = 60;
const DAYS_BETWEEN_SETTLING = 30;

export async function postDueRepeats(change: Change): Promise<void> {
  const due = await openOccurrences(change, change.today, { where: 'posts_itself' });
  if (due.length === 0) {
    return;
  }
  const books = await booksFor(change, due);
  for (const occurrence of due) {
    try {
      const values = postedValues(books, occurrence, occurrence.dueDay);
      const repeatId = occurrence.rule.id;
      await change.put('transactions', occurrence.id, { ...values, source: 'repeat', repeatId });
    } catch (error) {
      // One that cannot be priced stays in the upcoming list as due, and must not stop the day.
      if (!(error instanceof Refused)) {
        throw error;
      }
    }
  }
}

async function settleOldOccurrences(change: Change): Promise<void> {
  const edge = addDays(change.today, -DAYS_KEPT_OPEN);
  const stale = addDays(edge, -DAYS_BETWEEN_SETTLING);
  const rules = (await runningRules(change)).filter(
    (rule) => openFrom(rule) < stale && openFrom(rule) <= (rule.endsOn ?? stale),
  );
  const live = (await occurrencesOf(change, rules, edge)).filter(
    ({ state, confirmedOn }) => state === 'open' || (confirmedOn ?? '') >= edge,
  );
  for (const rule of rules) {
    const days = live.filter((one) => one.rule === rule).map(({ scheduledOn }) => scheduledOn);
    change.patch('repeats', rule, { settledBefore: [edge, ...days].sort()[0] });
  }
}

/** Posts whatever fell due while the app was closed. */
export async function startRepeatsDay(change: Change): Promise<void> {
  await postDueRepeats(change);
  await settleOldOccurrences(change);
}

export async function keepRepeatsInStep(change: Change): Promise<void> {
  const reopened = change
    .written('accounts')
    .filter(({ before, after }) => before?.archived && !after.archived);
  for (const { after } of reopened) {
    // What fell due while the account was archived did not happen.
    const rules = await change.rows('repeats', {
      where: 'posts_itself and ? in (account_id, to_account_id) and applies_from < ?',
      args: [after.id, change.today],
    });
    for (const rule of rules) {
      change.patch('repeats', rule, { appliesFrom: change.today });
    }
  }
  if (change.journal.has('repeats') || change.journal.has('repeat_exceptions')) {
    await postDueRepeats(change);
  }
}

/** After a pull: this device may have posted what another had already skipped, changed or stopped. */
export async function settleMergedRepeats(change: Change): Promise<void> {
  const posted = await change.rows('transactions', {
    where: `${UNSYNCED} and _status = 'created' and source = 'repeat'
      and updated_at = created_at`,
  });
  for (const row of posted) {
    const rule = await change.findEvenDeleted('repeats', row.repeatId ?? '');
    const exception = await change.find('repeat_exceptions', row.id);
    if (exception?.skipped || (rule?.type && (rule.deletedAt ?? Infinity) < row.createdAt)) {
      change.discard('transactions', row);
    } else if (rule?.deletedAt === null && exception) {
      const occurrence = occurrenceFrom(rule, exception.scheduledOn, exception);
      if (occurrence.dueDay !== row.day || (exception.amount ?? row.amount) !== row.amount) {
        const books = await booksFor(change, [occurrence]);
        change.patch('transactions', row, postedValues(books, occurrence, occurrence.dueDay));
      }
    }
  }
}
