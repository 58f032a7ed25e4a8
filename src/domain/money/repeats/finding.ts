import { cached } from '../../cached';
import { type Day, toEpochDay } from '../../calendar/days';
import type { Repeat } from '../../calendar/repeat';
import { addToGroup } from '../../collections';
import { type Minor, minor, type Money } from '../amount';
import { categoryIds } from '../matching/kinship';
import { payeeOf, tellingWords } from '../matching/wording';
import { type Beat, beatOf, type Dated, median, scheduleOf } from './beat';

/** Long enough to show a yearly payment twice, whenever in the year it falls. */
export const HISTORY_DAYS = 760;

/** A name that is paid more often than this in that time is a shop, and is not looked into. */
export const MOST_PAYMENTS = 300;

export interface PastPayment extends Money {
  id: string;
  day: Day;
  type: string;
  accountId: string;
  categoryId: string | null;
  /** Its payee, or else its note. */
  name: string | null;
}

type Paid = PastPayment & Dated;

export interface FoundRepeat {
  /** The same on every device, and as more payments come. */
  key: string;
  /** Oldest first. */
  payments: PastPayment[];
  last: PastPayment;
  schedule: Repeat;
  /** Its first turn from today on. */
  nextOn: Day;
  /** The last price or, where it varies, the usual one. */
  amount: Minor;
  varies: boolean;
  /** It is all that this payee is paid. */
  isAlone: boolean;
  /** The price before a recent rise. */
  roseFrom: Minor | null;
}

/** What comes by the calendar at a different amount each time. */
const BILLED = categoryIds('bills', 'housing', 'salary');
/** A regular's usual order is no repeat. */
const EVERYDAY = categoryIds('food', 'groceries');
/** How far a new price can be from the old, and a varying bill from its usual amount. */
const SPREAD = { price: 1.45, bill: 2 };
/** A rise is news for this many payments. */
const RISE_PAYMENTS = 3;
/** An account's records may be this far behind, as when its file comes monthly. */
const DAYS_BEHIND = 45;

const isWithin = (first: number, second: number, spread: number): boolean =>
  first <= second * spread && second <= first * spread;

/** Each stretch of one price. */
function pricesOf(payments: Paid[]): Paid[] {
  return payments.filter(({ amount }, at) => amount !== payments[at - 1]?.amount);
}

function hasFixedPrice({ payments }: Beat<Paid>): boolean {
  const prices = pricesOf(payments);
  const isSteady = prices.every(({ amount }, at) =>
    isWithin(amount, prices[at - 1]?.amount ?? amount, SPREAD.price),
  );
  return isSteady && prices.length <= 1 + Math.ceil((payments.length - 2) / 5);
}

/** The looser the amounts, the more it takes for a beat to be no coincidence. */
function isRepeat(beat: Beat<Paid>): boolean {
  const { payments, least, days, faults, drift } = beat;
  const { categoryId, type, name } = payments.at(-1) as Paid;
  const { length } = payments;
  if (hasFixedPrice(beat)) {
    const isSure = !EVERYDAY.has(categoryId) && name !== null;
    return isSure ? length - Math.max(0, faults - 1) >= least : length - faults > least;
  }
  const usual = median(payments.map(({ amount }) => amount));
  const within = (spread: number): number =>
    payments.filter(({ amount }) => isWithin(amount, usual, spread)).length;
  if (BILLED.has(categoryId) || type === 'income') {
    const isOften = days < 28 && type !== 'income';
    return (
      !isOften && within(length > 3 ? SPREAD.bill : SPREAD.price) - Math.max(0, faults - 1) >= least
    );
  }
  // A price in another currency moves a little each time, and a yearly one rises.
  if (within(days > 300 ? 1.2 : 1.08) === length) {
    return !EVERYDAY.has(categoryId) && name !== null && length - faults >= least && drift <= 2;
  }
  // What was filed as anything but a bill is more likely a shop.
  const isLikely =
    categoryId === null &&
    days < 300 &&
    faults === 0 &&
    drift <= 1.5 &&
    within(SPREAD.price) === length;
  const isLong = within(SPREAD.bill) - faults * 2 >= least + 2;
  return days >= 28 && !EVERYDAY.has(categoryId) && (isLikely || isLong);
}

/** Carries a beat of one price on through its later prices, among a payee's other payments. */
function continued(beat: Beat<Paid>, others: Paid[]): Beat<Paid> {
  const payments = [...beat.payments];
  let turns = 0;
  for (let ahead = 1; ahead <= turns + 2; ahead += 1) {
    const due = toEpochDay(beat.turn(ahead));
    const { amount: price } = payments.at(-1) as Paid;
    const [next] = others
      .filter(({ epochDay }) => Math.abs(epochDay - due) <= beat.slack)
      .filter(({ amount }) => isWithin(amount, price, SPREAD.price))
      .sort((first, second) => Math.abs(first.amount - price) - Math.abs(second.amount - price));
    if (next && hasFixedPrice({ ...beat, payments: [...payments, next] })) {
      payments.push(next);
      turns = ahead;
    }
  }
  return { ...beat, payments, turn: (count) => beat.turn(count + turns) };
}

/** The groups of more than one. */
function groupsOf<Key>(payments: Paid[], keyOf: (paid: Paid) => Key): [Key, Paid[]][] {
  const groups = new Map<Key, Paid[]>();
  payments.forEach((paid) => addToGroup(groups, keyOf(paid), paid));
  return [...groups].filter(([, group]) => group.length > 1);
}

interface Series {
  key: string;
  beat: Beat<Paid>;
  isAlone: boolean;
}

/** A shop can have subscriptions among its sales, each known by its price. */
function seriesByPrice(key: string, all: Paid[]): Series[] {
  const taken = new Set<Paid>();
  // The more that is bought there, the likelier a few of one price are to keep time by chance.
  const least = 3 + [30, 100, 200].filter((count) => all.length > count).length;
  const byPrice = groupsOf(all, ({ amount }) => amount).filter(([, { length }]) => length >= least);
  return byPrice.flatMap(([price, group]) => {
    const beat = group.some((paid) => taken.has(paid)) ? undefined : beatOf(group);
    const isChance = beat && least > 3 && beat.payments.length - beat.faults < least;
    if (!beat || isChance || !isRepeat(beat)) {
      return [];
    }
    const since = (group[0] as Paid).epochDay;
    const until = (beat.payments.at(-1) as Paid).epochDay;
    const known = new Set(
      all
        .filter((paid) => paid.epochDay >= since && paid.epochDay <= until)
        .map(({ amount }) => amount),
    );
    const whole = continued(
      beat,
      all.filter((paid) => !taken.has(paid) && !known.has(paid.amount)),
    );
    whole.payments.forEach((paid) => taken.add(paid));
    return { key: `${key} ${price}`, beat: whole, isAlone: false };
  });
}

function aloneIn(key: string, all: Paid[]): Series | undefined {
  const beat = beatOf(all);
  return beat && isRepeat(beat) ? { key, beat, isAlone: true } : undefined;
}

function foundOf({ key, beat, isAlone }: Series, today: Day): FoundRepeat {
  const { payments, turn } = beat;
  const last = payments.at(-1) as Paid;
  const amounts = payments.slice(-6).map(({ amount }) => amount);
  const isPriced = hasFixedPrice(beat) || (payments.length === 2 && beat.days > 300);
  const [before, latest] = pricesOf(payments).slice(-2);
  const isNews = isPriced && latest && payments.slice(-RISE_PAYMENTS).includes(latest);
  let ahead = 1;
  while (turn(ahead) < today) {
    ahead += 1;
  }
  return {
    key,
    payments,
    last,
    schedule: scheduleOf(beat, turn(ahead)),
    nextOn: turn(ahead),
    amount: isPriced ? last.amount : minor(median(amounts)),
    varies: !isPriced,
    isAlone,
    roseFrom: isNews && before && before.amount < latest.amount ? before.amount : null,
  };
}

/** The repeats that these payments, oldest first, show and that are still going. */
export function findRepeats(history: PastPayment[], today: Day): FoundRepeat[] {
  const epochDayOf = cached(toEpochDay);
  const wordsOf = cached(tellingWords);
  const payeeKey = cached(
    (name) => payeeOf(wordsOf(name)) || name.replace(/\d/g, '').toLowerCase(),
  );
  // Kept by kind and then by name, since joining the two for every payment takes longer than all the rest.
  const keysOf = cached((type) =>
    cached((currency) => cached((name) => `${type} ${currency} ${payeeKey(name)}`)),
  );
  const keyOf = ({ type, currency, name, categoryId }: Paid): string =>
    name ? keysOf(type)(currency)(name) : `${type} ${currency} ${categoryId}`;
  const recordedTo = new Map<string, number>();
  const all = history.map(({ id, day, type, amount, currency, accountId, categoryId, name }) => {
    const epochDay = epochDayOf(day);
    recordedTo.set(accountId, epochDay);
    return { id, day, epochDay, type, amount, currency, accountId, categoryId, name };
  });
  const firstWords = cached((name: string | null) => wordsOf(name).slice(0, 2).join(' '));
  const fullNameOf = ({ name }: Paid): string => firstWords(name);

  const payees = groupsOf(all, keyOf).filter(([, { length }]) => length <= MOST_PAYMENTS);
  const series = payees.flatMap(([key, group]) => {
    const alone = aloneIn(key, group);
    if (alone) {
      return alone;
    }
    // "City Water" is not "City Parking".
    const named = groupsOf(group, fullNameOf)
      .filter(([, part]) => part.length < group.length)
      .flatMap(([words, part]) => aloneIn(`${key} ${words}`, part) ?? []);
    const names = new Set(named.flatMap(({ beat }) => beat.payments.map(fullNameOf)));
    return named.concat(
      seriesByPrice(
        key,
        group.filter((paid) => !names.has(fullNameOf(paid))),
      ),
    );
  });

  const isGoing = ({ beat: { payments, turn, slack, days } }: Series): boolean => {
    const known = recordedTo.get((payments.at(-1) as Paid).accountId) ?? 0;
    const asOf = Math.max(known, toEpochDay(today) - DAYS_BEHIND);
    // One missed turn is too soon to tell, unless turns are far apart.
    return asOf <= toEpochDay(turn(1)) + slack + Math.min(days, 20);
  };
  return series.filter(isGoing).map((one) => foundOf(one, today));
}
