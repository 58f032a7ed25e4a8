import * as v from 'valibot';

import { wasUndone } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Local } from '@/data/engine/store/reader';
import { addDays, type Day, FIRST_DAY, laterOf } from '@/domain/calendar/days';
import { dayRule } from '@/domain/validation';

import type { Transaction } from '../ledger/transactions';
import { skipPause } from './occurrence-actions';
import { occurrencesOf, occurrencesWithIds, openFrom } from './occurrences';
import { DAYS_KEPT_OPEN, postDueRepeats, withdraw, withdrawAhead } from './posting';
import { runningRules } from './terms';

const DAYS_BETWEEN_SETTLING = 30;

/** The last two days on which this device was opened. */
const OPENED: Local<{ before: Day; last: Day }> = {
  key: 'repeats-opened',
  rule: v.fallback(v.object({ before: dayRule, last: dayRule }), {
    before: FIRST_DAY,
    last: FIRST_DAY,
  }),
};

/** A clock that leapt and came back was wrong. One that only went back may be the wrong one now. */
async function forgetLeap(change: Change): Promise<void> {
  const { today } = change;
  const { before, last } = await change.getLocal(OPENED);
  if (last === today) {
    return;
  }
  await change.setLocal(OPENED, { before: last, last: today });
  // Travel can take a day back.
  if (before <= today && addDays(today, 1) < last) {
    await withdrawAhead(change);
  }
}

async function settleOldOccurrences(change: Change): Promise<void> {
  const edge = addDays(change.today, -DAYS_KEPT_OPEN);
  const stale = addDays(edge, -DAYS_BETWEEN_SETTLING);
  const rules = (await runningRules(change)).filter((rule) => {
    const from = laterOf(openFrom(rule, change.today), rule.versions[0].terms.appliesFrom);
    return from < stale && from <= (rule.endsOn ?? stale);
  });
  const live = (await occurrencesOf(change, rules, edge)).filter(
    ({ state, confirmedOn }) => state === 'open' || (confirmedOn ?? '') >= edge,
  );
  for (const { id } of rules) {
    const days = live.filter(({ rule }) => rule.id === id).map(({ scheduledOn }) => scheduledOn);
    await change.update('repeats', id, { settledBefore: [edge, ...days].sort()[0] });
  }
}

/** Posts whatever fell due while the app was closed. */
export async function startRepeatsDay(change: Change): Promise<void> {
  await forgetLeap(change);
  await postDueRepeats(change);
  await settleOldOccurrences(change);
}

/** Deleting what was posted before its day takes it back, and it posts on that day. */
async function reopenEarlyOnes(change: Change, deleted: Transaction[]): Promise<void> {
  const rows = deleted.filter((row) => row.repeatId && !wasUndone(row));
  if (rows.length === 0) {
    return;
  }
  const occurrences = await occurrencesWithIds(
    change,
    rows.map(({ id }) => id),
  );
  const early = new Set(
    occurrences
      .filter(({ state, dueDay }) => state === 'deleted' && dueDay > change.today)
      .map(({ id }) => id),
  );
  await withdraw(
    change,
    rows.filter(({ id }) => early.has(id)),
  );
}

/** Version 1 took such a deletion as final. */
export async function reopenReleasedOnes(change: Change): Promise<void> {
  const where = 'deleted_at is not null and repeat_id is not null';
  await reopenEarlyOnes(change, await change.rows('transactions', { where, withDeleted: true }));
}

export async function keepRepeatsInStep(change: Change): Promise<void> {
  const reopened = change
    .written('accounts')
    .filter(({ before, after }) => before?.archived && !after.archived);
  for (const { after } of reopened) {
    const usesIt = await runningRules(change, ({ accountId, toAccountId }) =>
      [accountId, toAccountId].includes(after.id),
    );
    await skipPause(change, usesIt);
  }
  const deleted = change
    .written('transactions')
    .filter(({ before, after }) => before?.deletedAt === null && after.deletedAt !== null);
  await reopenEarlyOnes(
    change,
    deleted.map(({ after }) => after),
  );
  const tables = ['repeats', 'repeat_edits', 'repeat_exceptions'] as const;
  if (reopened.length > 0 || tables.some((table) => change.journal.has(table))) {
    await postDueRepeats(change);
  }
}
