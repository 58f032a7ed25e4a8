import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import type { Money } from '@/domain/money/amount';
import { claimsOf, isForOthers } from '@/domain/money/people/shares';
import { balancesOn, post, type Tab, type TabMove } from '@/domain/money/people/tab';
import type { Rates } from '@/domain/money/rates/rates';
import { addTo, emptyTotal, type Total } from '@/domain/money/rates/total';

import { listPeople, type Person } from '../lists';
import { IS_SHARED } from '../people-tables';

export interface PersonBalance extends Person {
  /** What they owe, a figure for each currency that is not settled. Negative is what the user owes. */
  balances: Money[];
  /** The same in the base currency, at today's rates. */
  total: Total;
}

export interface PersonMove extends TabMove {
  personId: string;
  transactionId: string;
}

type SharedRow = Pick<
  Row<'transactions'>,
  'id' | 'day' | 'type' | 'amount' | 'currency' | 'shares' | 'paidById'
>;

const SHARED = `select json_group_array(json_object('id', id, 'day', day, 'type', type, 'amount', amount,
    'currency', currency, 'shares', json(shares), 'paidById', paid_by_id)) as list
  from (select * from transactions indexed by transactions_by_shared
    where deleted_at is null and ${IS_SHARED} and day between ? and ? order by day, created_at, id)`;

async function movesWithin(db: Reader, from: Day, to: Day): Promise<PersonMove[]> {
  const [found] = await db.all<{ list: string }>(SHARED, [from, to]);
  return (JSON.parse(found?.list ?? '[]') as SharedRow[]).flatMap((row) => {
    const { id: transactionId, day, currency, shares } = row;
    const isHandedOver =
      !row.paidById && isForOthers(row) && shares?.length === 1 && shares[0]?.amount === null;
    return claimsOf(row).map(({ personId, amount }) => ({
      personId,
      amount,
      transactionId,
      day,
      currency,
      isHandedOver,
    }));
  });
}

/** All that has changed what anyone owes, oldest first, and the rates of its currencies. */
export async function peopleLedger(db: Reader): Promise<{ moves: PersonMove[]; rates: Rates }> {
  const eve = addDays(db.today, -1);
  const [past, rest] = await Promise.all([
    db.keep(eve, movesWithin, FIRST_DAY, eve),
    movesWithin(db, db.today, LAST_DAY),
  ]);
  const moves = past.concat(rest);
  const currencies = new Set(moves.map(({ currency }) => currency));
  return { moves, rates: await loadRates(db, [db.settings.baseCurrency, ...currencies]) };
}

/** By person, what they owe at the end of each of `days`, which must ascend. */
export async function owedOver(
  db: Reader,
  days: Day[],
): Promise<Map<string, Pick<PersonBalance, 'balances' | 'total'>>[]> {
  const { moves, rates } = await peopleLedger(db);
  const tabs = new Map<string, Tab>();
  let next = 0;
  return days.map((day) => {
    for (let move = moves[next]; move && move.day <= day; move = moves[++next]) {
      const tab: Tab = tabs.get(move.personId) ?? new Map();
      tabs.set(move.personId, tab);
      post(tab, move, rates);
    }
    return new Map(
      [...tabs].map(([personId, tab]) => {
        const balances = balancesOn(tab);
        const total = emptyTotal(db.settings.baseCurrency);
        balances.forEach((held) => addTo(total, rates.convert(held, total.currency, day), held));
        return [personId, { balances, total }];
      }),
    );
  });
}

/** Everyone by name, with what they owe today. One who was deleted is back while anything is owed. */
export async function peopleBalances(db: Reader): Promise<PersonBalance[]> {
  const [people, [owed]] = await Promise.all([listPeople(db), owedOver(db, [db.today])]);
  const settled = { balances: [], total: emptyTotal(db.settings.baseCurrency) };
  return people
    .map((person) => ({ ...person, ...(owed?.get(person.id) ?? settled) }))
    .filter(({ archived, balances }) => !archived || balances.length > 0);
}
