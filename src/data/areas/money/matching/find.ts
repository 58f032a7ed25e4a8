import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { type Candidate, findCandidates } from '@/domain/money/matching/candidates';
import type { Precedents } from '@/domain/money/matching/knowledge';
import { decideMatches, type Match } from '@/domain/money/matching/matcher';
import type { Meeting, Naming } from '@/domain/money/matching/payees';
import { type CurrencyOf, pairKey } from '@/domain/money/matching/payment';
import { isForOthers, isSharedRow } from '@/domain/money/people/shares';

import { lastStatedDays } from '../stated/queries';
import { billsAround, repeatPeriods } from './bills';
import { cardBillsOf, cardFinder } from './card-payments';
import { crowdedDays } from './crowds';
import { accountCurrencies, daysOf, type Paid, paymentsAround } from './payments';
import { importsByRow } from './statements';

const NAMINGS_REMEMBERED = 300;

/** What a file that is not saved yet adds to what is stored. */
export interface Unsaved {
  rowIds: Set<string>;
  currencyOf: CurrencyOf;
  /** By account, the day of its closing balance. */
  statedDays: Map<string, Day>;
}

function recentNamings(db: Reader): Promise<Naming[]> {
  return db.many<Naming>(
    ['bankNote', 'note', 'categoryId'],
    `select value ->> 'note' as bank_note, note, category_id
    from (select note, category_id, sightings from transactions indexed by transactions_by_matched
      where deleted_at is null and sightings is not null
      order by day desc limit ${NAMINGS_REMEMBERED}), json_each(sightings)
    where value ->> 'witness' in ('bank', 'message')`,
  );
}

function openMeetings(db: Reader): Promise<Meeting[]> {
  return db.many<Meeting>(
    ['entryId', 'rowId', 'bankNote', 'note', 'categoryId', 'size'],
    `select entry.id as entry_id, banked.id as row_id, banked.note as bank_note, entry.note,
      entry.category_id, entry.amount as size
    from payment_pairs pair
    cross join transactions banked on banked.id in (first_id, second_id)
    cross join transactions entry on entry.id in (first_id, second_id)
    where pair.deleted_at is null and state = 'doubt' and entry.amount = banked.amount
      and banked.source = 'import' and entry.source != 'import'
    order by pair.day desc limit ${NAMINGS_REMEMBERED}`,
  );
}

/** Reads only what these candidates can need, since most saves need none of it. */
async function precedentsFor(
  db: Reader,
  candidates: Candidate<Paid>[],
  newcomers: Paid[],
  unsaved: Unsaved | undefined,
): Promise<Precedents> {
  const payments = [...new Set(candidates.flat().map(({ payment }) => payment))];
  const sightings = payments.flatMap((payment) => payment.sightings);
  const banked = candidates.filter((sides) => sides.every(({ bank }) => bank));
  const hasCopies = banked.some(([first, second]) => first.isOut === second.isOut);
  const hasNames = candidates.some(([first, second]) => first.firmness !== second.firmness);
  const [pairs, namings, meetings, imports, statedDays, periodOf, cardOf, people] =
    await Promise.all([
      db.rows('payment_pairs', {
        where: `first_id ${IN_LIST}`,
        args: [JSON.stringify(sightings.map(({ id }) => id))],
      }),
      hasNames ? recentNamings(db) : [],
      hasNames ? openMeetings(db) : [],
      hasCopies ? importsByRow(db, daysOf(sightings, db.today)) : null,
      banked.length > 0 ? lastStatedDays(db) : null,
      repeatPeriods(db, sightings),
      cardFinder(db),
      hasNames && payments.some(isForOthers) ? db.rows('people') : [],
    ]);
  const shared = sightings.filter(isSharedRow);
  const crowded =
    shared.length > 0
      ? await crowdedDays(
          db,
          daysOf(shared, db.today),
          unsaved && newcomers.filter((paid) => !isSharedRow(paid)),
        )
      : [];
  const keysOf = (state: string): Set<string> =>
    new Set(
      pairs
        .filter((pair) => pair.state === state)
        .map((pair) => pairKey(pair.firstId, pair.secondId)),
    );
  return {
    namings,
    meetings,
    people: new Map(people.map(({ id, name }) => [id, name])),
    crowded: new Set(crowded),
    apart: keysOf('apart'),
    asked: keysOf('doubt'),
    periodOf,
    cardOf,
    shareFile: (first, second) =>
      (unsaved?.rowIds.has(first) === true && unsaved.rowIds.has(second)) ||
      (imports?.get(first) ?? []).some((id) => imports?.get(second)?.includes(id)),
    statedOn: (accountId) =>
      [statedDays?.get(accountId), unsaved?.statedDays.get(accountId)]
        .filter(Boolean)
        .sort()
        .at(-1),
  };
}

/** What these payments have in common with stored ones, waiting bills and each other. Writes nothing. */
export async function findMatches(
  db: Reader,
  newcomers: Paid[],
  unsaved?: Unsaved,
): Promise<Match<Paid>[]> {
  if (newcomers.length === 0) {
    return [];
  }
  const [stored, bills, currencyOf] = await Promise.all([
    paymentsAround(db, newcomers),
    billsAround(db, newcomers),
    unsaved?.currencyOf ?? accountCurrencies(db),
  ]);
  const candidates = findCandidates(newcomers, stored.concat(bills), currencyOf);
  return candidates.length === 0
    ? []
    : decideMatches(candidates, await precedentsFor(db, candidates, newcomers, unsaved));
}

/** For the rows that pay a card and are in none of `matches`: the card's own row for it, or else its bill. */
export async function cardBillMatches(
  db: Reader,
  rows: Paid[],
  matches: Match<Paid>[],
  unsaved: Unsaved,
): Promise<Match<Paid>[]> {
  const matched = new Set(matches.flatMap(({ newcomer, other }) => [newcomer.id, other.id]));
  const alone = rows.filter(({ id }) => !matched.has(id));
  const bills = await cardBillsOf(db, alone, unsaved.currencyOf);
  const found = await findMatches(
    db,
    bills.map(({ other }) => other),
    unsaved,
  );
  const credits = found.filter(
    ({ other, certainty }) =>
      certainty === 'sure' && other.accountAmount > 0 && !matched.has(other.id),
  );
  return bills.map((bill) => ({
    ...bill,
    other: credits.find(({ newcomer }) => newcomer === bill.other)?.other ?? bill.other,
  }));
}
