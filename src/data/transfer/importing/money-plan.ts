import { listAccounts } from '@/data/areas/money/lists';
import { lastStatedDays } from '@/data/areas/money/stated/queries';
import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, earlierOf, laterOf } from '@/domain/calendar/days';
import { addToGroup, byId } from '@/domain/collections';
import { type Move, pairMoves } from '@/domain/importing/matching';
import { eachPaced, type Pace } from '@/domain/importing/pace';
import type { MoneyRow, Skipped } from '@/domain/importing/reading';
import { fingerprint } from '@/domain/importing/words';
import { type Minor, minor, parseAmount } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';

import { type Filed, type Filing, openFiling } from './filing';
import { type StoredMove, storedMoves } from './stored-moves';
import type { MoneyReading, Target } from './targets';
import { offerTransfers, type TransferOffer } from './transfers';

export interface PlannedRow extends Move {
  /** Its place among the reading's rows. */
  index: number;
  row: MoneyRow;
  /** Signed, in `currency`. */
  amount: Minor;
  currency: Currency;
  category?: Filed;
  /** For the leaving side of a transfer whose arriving side is new too. */
  arrival?: PlannedRow;
  /** It and a row of another account will become one transfer. */
  isJoined?: boolean;
}

export interface Match {
  planned: PlannedRow;
  stored: StoredMove;
  /** False once the user has said that they are different payments. */
  isAccepted: boolean;
}

export interface MoneyPlan {
  fresh: PlannedRow[];
  matches: Match[];
  /** Offered, whether or not the user has refused them. */
  transfers: TransferOffer[];
  duplicates: number;
  /** Rows in another currency than their account's. */
  converted: number;
  skipped: Skipped[];
  filing: Filing;
  /** Accounts whose stated balance already holds some of the new rows. */
  statedBalances: { name: string; day: Day }[];
}

const MARKS = { decimal: '.', group: ',' } as const;

export function exactMinor(amount: string, currency: Currency): Minor | 'decimals' | 'badAmount' {
  const parsed = parseAmount(amount, currency, MARKS, { allowNegative: true });
  if (parsed.ok) {
    return parsed.value;
  }
  return /decimals/i.test(parsed.problem.code) ? 'decimals' : 'badAmount';
}

/** Makes one row of the two sides of each transfer: by their amount, or else across currencies. */
function joinMarkedSides(rows: PlannedRow[]): PlannedRow[] {
  const sides = rows.filter(({ row }) => row.transferWith);
  const joined = new Set<PlannedRow>();
  for (const byAmount of [true, false]) {
    const keyOf = ({ row, day, amount, currency }: PlannedRow): string => {
      const ends = amount < 0 ? [row.account, row.transferWith] : [row.transferWith, row.account];
      return `${ends.join('\n')} ${day} ${byAmount ? Math.abs(amount) + currency : ''}`;
    };
    const arrivals = new Map<string, PlannedRow[]>();
    for (const side of sides.filter((found) => found.amount > 0 && !joined.has(found)).reverse()) {
      addToGroup(arrivals, keyOf(side), side);
    }
    for (const side of sides.filter(({ amount, arrival }) => amount < 0 && !arrival)) {
      const arrival = arrivals.get(keyOf(side))?.pop();
      if (
        arrival &&
        arrival.accountId !== side.accountId &&
        (byAmount || arrival.currency !== side.currency)
      ) {
        side.arrival = arrival;
        joined.add(arrival);
      }
    }
  }
  return rows.filter((row) => !joined.has(row));
}

/** Works out what an import would write. `separate` lists the rows whose offer the user refused. */
export async function planMoney(
  db: Reader,
  reading: MoneyReading,
  { targets, separate }: { targets: Target[]; separate: number[] },
  pace: Pace,
): Promise<MoneyPlan> {
  const [accountList, filing] = await Promise.all([listAccounts(db), openFiling(db, reading)]);
  const accounts = byId(accountList);
  const places = new Map(
    targets.map(({ label, accountId, currency }, at) => [
      label,
      accounts.get(accountId ?? '') ?? { id: `new.${at}`, currency },
    ]),
  );
  const currencies = new Set([...places.values()].map(({ currency }) => currency));
  reading.rows.forEach(({ currency }) => currency && currencies.add(currency));
  const rates = await loadRates(db, currencies);

  const moves: PlannedRow[] = [];
  const skipped: Skipped[] = [];
  const days = { from: reading.rows[0]?.day ?? db.today, to: reading.rows[0]?.day ?? db.today };
  let converted = 0;
  await eachPaced(reading.rows, pace, (row, index) => {
    const { day, line, note } = row;
    const place = places.get(row.account) ?? { id: '', currency: db.settings.baseCurrency };
    const currency = row.currency ?? place.currency;
    const amount = exactMinor(row.amount, currency);
    let change = typeof amount === 'number' ? amount : 0;
    if (change !== 0 && currency !== place.currency) {
      const size = rates.convert(
        { amount: minor(Math.abs(change)), currency },
        place.currency,
        day,
      );
      change = size ? Math.sign(change) * Math.max(1, size.amount) : 0;
      converted += size ? 1 : 0;
    }
    if (typeof amount !== 'number' || change === 0) {
      const reason = typeof amount === 'number' ? 'noRate' : amount;
      skipped.push({ line, reason, text: `${note} · ${row.amount} ${currency}` });
      return;
    }
    days.from = earlierOf(day, days.from);
    days.to = laterOf(day, days.to);
    const key = `${day} ${fingerprint(`${row.amount} ${row.id ?? ''} ${note}`)}`;
    moves.push({
      index,
      row,
      accountId: place.id,
      day,
      amount: minor(amount),
      currency,
      change: minor(change),
      key,
    });
  });

  const accountIds = [...places.values()].map(({ id }) => id);
  const pairings = pairMoves(moves, await storedMoves(db, accountIds, days));
  const refused = new Set(separate);
  const fresh: PlannedRow[] = [];
  const matches: Match[] = [];
  const unmarked: PlannedRow[] = [];
  const isBanks = reading.format === 'bank' || reading.format === 'ofx';
  const firstDays = new Map<string, Day>();
  let duplicates = 0;
  await eachPaced(moves, pace, (planned, at) => {
    const { row, index, accountId, day } = planned;
    const pairing = pairings[at];
    if (pairing?.isSame) {
      duplicates += 1;
      return;
    }
    if (pairing) {
      matches.push({ planned, stored: pairing.stored, isAccepted: !refused.has(index) });
    }
    if (!pairing || refused.has(index)) {
      if (!row.transferWith && !row.isAdjustment && !row.parts) {
        planned.category = filing.categoryOf(row.note, row.category, planned.amount < 0);
      }
      fresh.push(planned);
      if (isBanks && !pairing && planned.currency === places.get(row.account)?.currency) {
        unmarked.push(planned);
      }
      if (day <= (firstDays.get(accountId) ?? day)) {
        firstDays.set(accountId, day);
      }
    }
  });
  const newNames = new Map(targets.map(({ name }, at) => [`new.${at}`, name]));
  const transfers = await offerTransfers(db, unmarked, days, newNames);
  for (const { planned, other } of transfers) {
    planned.isJoined = !refused.has(planned.index);
    if (typeof other.source !== 'string') {
      other.source.isJoined = planned.isJoined;
    }
  }
  const statedDays = await lastStatedDays(db);
  const statedBalances = accountList.flatMap(({ id, name }) => {
    const [day, firstDay] = [statedDays.get(id), firstDays.get(id)];
    return day && firstDay && firstDay <= day ? [{ name, day }] : [];
  });
  return {
    fresh: joinMarkedSides(fresh),
    transfers,
    matches,
    duplicates,
    converted,
    skipped,
    filing,
    statedBalances,
  };
}
