import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, daysBetween } from '@/domain/calendar/days';
import { nextOccurrence } from '@/domain/calendar/repeat';
import { isRarerThanMonthly } from '@/domain/money/ahead/large-bills';
import { AMOUNT_SPREAD, MATCH_DAYS, OVERDUE_DAYS } from '@/domain/money/matching/candidates';
import type { Sighting } from '@/domain/money/matching/payment';

import { openBooks } from '../ledger/books';
import { transactionValues } from '../ledger/transaction-values';
import { type Occurrence, occurrencesWithIds, openOccurrences } from '../repeats/occurrences';
import { automaticPosting } from '../repeats/posting';
import { listRules, type Terms } from '../repeats/terms';
import { daysOf, type Paid, paymentOf, sizeRangeOf } from './payments';

/** Each as the transaction that it would post. */
async function asPayments(db: Reader, occurrences: Occurrence[]): Promise<Paid[]> {
  if (occurrences.length === 0) {
    return [];
  }
  const books = await openBooks(
    db,
    occurrences.map(({ rule }) => rule),
  );
  return occurrences.flatMap((occurrence) => {
    const posting = automaticPosting(books, occurrence);
    const origin = { id: occurrence.id, repeatId: occurrence.rule.id, createdAt: db.now };
    return posting
      ? paymentOf({ ...transactionValues(books, posting), ...origin, source: 'repeat' }, 'due')
      : [];
  });
}

/** The waiting bills that any of these payments could pay. */
export async function billsAround(db: Reader, newcomers: Paid[]): Promise<Paid[]> {
  const payers = newcomers.filter(({ repeatId }) => !repeatId);
  if (payers.length === 0) {
    return [];
  }
  const { from, to } = daysOf(payers, db.today);
  const { least, most } = sizeRangeOf(payers);
  const currencies = new Set(payers.map(({ currency }) => currency));
  const isNear = ({ amount, currency }: Terms): boolean =>
    !currencies.has(currency) ||
    (amount * AMOUNT_SPREAD.bill >= least && amount <= most * AMOUNT_SPREAD.bill);
  // An entry dated years ahead by mistake must not make every repeat count that far.
  const last = daysBetween(db.today, to) > OVERDUE_DAYS ? db.today : to;
  const open = (await openOccurrences(db, addDays(last, OVERDUE_DAYS))).filter(
    ({ dueDay, rule }) =>
      daysBetween(last, dueDay) <= MATCH_DAYS || isRarerThanMonthly(rule.schedule),
  );
  const earliest = addDays(from, -OVERDUE_DAYS);
  const own = new Set(newcomers.flatMap(({ id, repeatId }) => (repeatId ? id : [])));
  return asPayments(
    db,
    open.filter(({ id, dueDay, rule }) => dueDay >= earliest && isNear(rule) && !own.has(id)),
  );
}

export async function billsWithIds(db: Reader, ids: string[]): Promise<Paid[]> {
  const occurrences = ids.length > 0 ? await occurrencesWithIds(db, ids) : [];
  return asPayments(
    db,
    occurrences.filter(({ state }) => state === 'open'),
  );
}

/** A repeat that was just made or changed may have been paid already. */
export async function billsOfEditedRepeats(change: Change): Promise<Paid[]> {
  const ids = new Set([
    ...change.written('repeats').map(({ after }) => after.id),
    ...change.written('repeat_edits').map(({ after }) => after.repeatId),
    ...change.written('repeat_exceptions').map(({ after }) => after.repeatId),
  ]);
  return ids.size > 0 ? waitingBills(change, ({ id }) => ids.has(id)) : [];
}

export async function waitingBills(db: Reader, test?: (terms: Terms) => boolean): Promise<Paid[]> {
  return asPayments(db, await openOccurrences(db, addDays(db.today, MATCH_DAYS), test));
}

/** By repeat, the days between its occurrences. */
export async function repeatPeriods(
  db: Reader,
  sightings: Sighting[],
): Promise<(repeatId: string | null) => number> {
  const ids = [...new Set(sightings.flatMap(({ repeatId }) => repeatId ?? []))];
  const periods = new Map<string | null, number>();
  for (const { id, startsOn, schedule } of ids.length > 0 ? await listRules(db, ids) : []) {
    const endless = { ...schedule, times: undefined };
    const next = nextOccurrence(startsOn, endless, startsOn);
    periods.set(id, daysBetween(next, nextOccurrence(startsOn, endless, next)));
  }
  return (repeatId) => periods.get(repeatId) ?? MATCH_DAYS;
}
