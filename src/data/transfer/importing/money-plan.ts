import type { NewTransaction } from '@/data/areas/money/ledger/transactions';
import { listAccounts } from '@/data/areas/money/lists';
import { instalmentMatches } from '@/data/areas/money/matching/charges';
import { cardBillMatches } from '@/data/areas/money/matching/find';
import { daysOf, type Paid } from '@/data/areas/money/matching/payments';
import type { Stretch } from '@/data/areas/money/matching/statements';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import { eachPaced, type Pace } from '@/domain/importing/pace';
import type { Skipped } from '@/domain/importing/reading';
import { namesAnother } from '@/domain/money/matching/instalments';
import type { Match } from '@/domain/money/matching/matcher';
import type { CurrencyOf } from '@/domain/money/matching/payment';

import { planBudgets, type PlannedBudget } from './budgets';
import {
  planClosings,
  type PlannedClosing,
  type StatedOverlap,
  statedOverlaps,
} from './file-balances';
import type { Filing } from './filing';
import { planRevision, type Revision } from './group-revision';
import { fileMatches } from './kept-matches';
import { knownRows } from './known-rows';
import {
  joinMarkedSides,
  paymentOfRow,
  type Place,
  type PlannedRow,
  type PricedRows,
  priceRows,
  transactionOf,
} from './money-rows';
import { readOnlyArrivals } from './read-only';
import { openSharedCosts, type SharedCosts } from './shared-costs';
import type { MoneyReading, Target } from './targets';
import { openTidying, type Tidying } from './tidying';
import { findUnclaimed, type Unclaimed } from './unclaimed';

/** What the user has said about a file's rows. Rows are known by their `index`. */
export interface RowChoices {
  /** Rows that are other payments than the ones they look like. */
  separate: number[];
  /** Rows in doubt that are the same payment. */
  same?: number[];
  /** Rows that the user had deleted, and wants after all. */
  revived?: number[];
  /** The ids of entries that stay in their account although its statement lacks them. */
  staying?: string[];
  /** By stated balance, whether the file's rows of that day came after it. */
  cameAfter?: Record<string, boolean>;
  withoutClosing?: boolean;
}

/** A row, and the record that it is or may be. */
export interface Offer {
  planned: PlannedRow;
  match: Match<Paid>;
  /** `open` is a doubt that the user has not answered. It waits in the list to check. */
  verdict: 'same' | 'separate' | 'open';
  /** The other record is the far end of a transfer. */
  isTransfer: boolean;
  /** The other record is a purchase, and the row tells of its instalments. */
  isInstalment: boolean;
}

export interface MoneyPlan extends PricedRows {
  /** The rows that add a transaction. */
  fresh: PlannedRow[];
  offers: Offer[];
  /** Rows that the user deleted after an earlier file, whether or not they are wanted now. */
  deleted: PlannedRow[];
  duplicates: number;
  budgets: PlannedBudget[];
  closings: PlannedClosing[];
  overlaps: StatedOverlap[];
  unclaimed: Unclaimed[];
  /** The days for which the file is a bank's whole list. */
  stretches: Stretch[];
  /** What each row that is not here yet would write. */
  inputs: Map<PlannedRow, NewTransaction>;
  filing: Filing;
  tidying: Tidying;
  sharedCosts: SharedCosts;
  revision: Revision;
  accountNames: Map<string, string>;
}

interface Importing extends RowChoices {
  reading: MoneyReading;
  targets: Target[];
  filing: Filing;
  /** From `matchBasis`, before the import has written anything. */
  basis: string;
  /** Null for a preview. */
  importId: string | null;
}

/** A row that is surely an instalment is not taken for a record that names something else. */
function withInstalments(matches: Match<Paid>[], instalments: Match<Paid>[]): Match<Paid>[] {
  const purchases = new Map(
    instalments.flatMap((one) => (one.certainty === 'sure' ? [[one.newcomer.id, one.other]] : [])),
  );
  const kept = matches.filter(({ newcomer, other }) => {
    const purchase = purchases.get(newcomer.id);
    return (
      !purchase ||
      (!namesAnother(other.note, [purchase.note, newcomer.note]) && other.id !== purchase.id)
    );
  });
  const matched = new Set(kept.map(({ newcomer }) => newcomer.id));
  return kept.concat(instalments.filter(({ newcomer }) => !matched.has(newcomer.id)));
}

function offersOf(
  found: Match<Paid>[],
  instalments: Match<Paid>[],
  rows: PlannedRow[],
  choices: RowChoices,
): Offer[] {
  const matches = withInstalments(found, instalments);
  const rowsById = byId(matches.length > 0 ? rows : []);
  const [separate, same] = [new Set(choices.separate), new Set(choices.same)];
  const offers = matches.flatMap((match): Offer[] => {
    const { newcomer, other, certainty } = match;
    const planned = rowsById.get(newcomer.id);
    if (!planned) {
      return [];
    }
    const isSame = certainty !== 'possible' || same.has(planned.index);
    const verdict = separate.has(planned.index) ? 'separate' : isSame ? 'same' : 'open';
    const isInstalment = instalments.includes(match);
    const isTransfer =
      !isInstalment &&
      other.type !== 'transfer' &&
      !newcomer.bankEnd &&
      newcomer.accountAmount < 0 !== other.accountAmount < 0;
    for (const end of isTransfer ? [planned, rowsById.get(other.id) ?? planned] : []) {
      end.isJoined = verdict === 'same';
    }
    return [{ planned, match, verdict, isTransfer, isInstalment }];
  });
  return offers.sort((first, second) => first.planned.index - second.planned.index);
}

/** What comes in otherwise than the file has it. */
function changesOf(incoming: PlannedRow[], { leftOut }: Filing): Skipped[] {
  return [
    ...incoming
      .filter(({ row, arrival }) => row.transferWith && !arrival)
      .map(({ row }): Skipped => ({ line: row.line, reason: 'loneTransfer', text: row.note })),
    ...incoming
      .filter(({ isStray }) => isStray)
      .map(({ row, day }): Skipped => ({
        line: row.line,
        reason: 'strayDay',
        text: `${day} · ${row.note}`,
      })),
    ...leftOut.map((text): Skipped => ({ line: null, reason: 'tooManyCategories', text })),
  ];
}

/** Works out what an import would write. */
export async function planMoney(db: Reader, importing: Importing, pace: Pace): Promise<MoneyPlan> {
  const { reading, targets, filing, importId } = importing;
  const accounts = await listAccounts(db);
  const places = new Map<string, Place>(
    targets.map(({ label, accountId, name, currency }, at) => [
      label,
      accounts.find(({ id }) => id === accountId) ?? { id: `new.${at}`, name, currency },
    ]),
  );
  const everyPlace = byId([...accounts, ...places.values()]);
  const usedPlaces = [...byId([...places.values()]).values()];
  const read = await priceRows(db, reading.rows, places, pace);
  const days = daysOf(read.rows, db.today);
  const revision = await planRevision(db, reading, read.rows, days);
  const priced = { ...read, rows: revision.rows, skipped: read.skipped.concat(revision.skipped) };
  const ids = priced.rows.map(({ id }) => id);
  const known = await knownRows(db, ids, days);
  revision.backIds.forEach((id) => known.delete(id));
  const whole = joinMarkedSides(priced.rows.filter(({ id }) => known.get(id) !== 'here'));
  const deleted = whole.filter(({ id }) => known.get(id) === 'deleted');
  const revived = new Set(importing.revived);
  const incoming = whole.filter(
    ({ id, index }) => !known.has(id) || (known.get(id) === 'deleted' && revived.has(index)),
  );

  const tidying = await openTidying(db, reading, filing, usedPlaces);
  const sharedCosts = await openSharedCosts(db, reading, filing);
  const inputs = new Map<PlannedRow, NewTransaction>();
  const newcomers: Paid[] = [];
  await eachPaced(incoming, pace, (planned) => {
    (planned.row.sharing ? sharedCosts.share : tidying.tidy)(planned);
    const input = transactionOf(planned, filing, importId);
    inputs.set(planned, input);
    newcomers.push(paymentOfRow(planned, input, db.now));
  });

  const closings = await planClosings(db, reading, places, priced.rows);
  const taken = importing.withoutClosing ? [] : closings;
  const currencyOf: CurrencyOf = (id) => everyPlace.get(id)?.currency;
  const unsaved = {
    rowIds: new Set(ids),
    currencyOf,
    statedDays: new Map(taken.map(({ place, day }) => [place.id, day])),
  };
  const matches = await fileMatches(db, importing, newcomers, unsaved);
  // Another app has marked its own transfers, and its other rows are what it says they are.
  const own = new Set(reading.book ? ids : []);
  // An edited row takes over what its earlier self was matched with.
  const revised = new Set(
    revision.outdated.flatMap(({ payment, heir }) => [
      payment.id,
      payment.sightings.length > 1 && heir?.id,
    ]),
  );
  const cardBills = reading.book ? [] : await cardBillMatches(db, newcomers, matches, unsaved);
  const offers = offersOf(
    matches
      .filter(
        ({ newcomer, other }) =>
          !own.has(other.id) && !revised.has(other.id) && !revised.has(newcomer.id),
      )
      .concat(cardBills),
    await instalmentMatches(db, newcomers),
    incoming,
    importing,
  );
  const matched = new Set(
    offers
      .filter(({ verdict, isTransfer }) => verdict === 'same' && !isTransfer)
      .map(({ planned }) => planned),
  );
  const fresh = incoming.filter((planned) => !matched.has(planned));
  const isBanks = reading.format === 'bank' || reading.format === 'ofx';
  const stretches = (isBanks ? usedPlaces : []).flatMap(({ id }) => {
    const own = priced.rows.filter(({ accountId }) => accountId === id);
    return own.length > 0 ? [{ accountId: id, ...daysOf(own, db.today) }] : [];
  });
  const claimed = offers.filter(({ verdict }) => verdict !== 'separate');
  // A bill that a row pays counts from now on, as a new row does.
  const counted = claimed.filter(({ match }) => match.other.sightings[0]?.witness === 'due');
  const currency = usedPlaces[0]?.currency ?? db.settings.baseCurrency;
  const { budgets, skipped } = await planBudgets(db, reading.book?.budgets ?? [], filing, currency);
  const readOnly = await readOnlyArrivals(db, 'budgets', budgets);
  return {
    ...priced,
    skipped: priced.skipped.concat(skipped, changesOf(incoming, filing), readOnly),
    budgets,
    fresh,
    offers,
    deleted,
    duplicates: [...known.values()].filter((state) => state !== 'deleted').length,
    closings,
    overlaps: await statedOverlaps(
      db,
      usedPlaces,
      [...new Set(fresh.concat(counted.map(({ planned }) => planned)))],
      taken,
    ),
    unclaimed: await findUnclaimed(
      db,
      stretches,
      new Set(claimed.map(({ match }) => match.other.id)),
    ),
    stretches,
    inputs,
    filing,
    tidying,
    sharedCosts,
    revision,
    accountNames: new Map([...everyPlace].map(([id, { name }]) => [id, name])),
  };
}
