import { createRandom, type Random } from '@/data/areas/sample/random';
import { addDays, addMonths, asDay, type Day, weekdayOf } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { type FoundRepeat, HISTORY_DAYS, type PastPayment } from '@/domain/money/repeats/finding';
import { compareText } from '@/domain/text';

/** Days between turns, or months. */
type Pace = { days: number } | { months: number } | 'twiceAMonth';
type Kind = [name: string, category: string | null, price: number, pace: Pace, varies?: number];

const MONTHLY = { months: 1 };
const REPEATS: Kind[] = [
  ['Acme Payroll', 'salary', 2400, MONTHLY, 0.03],
  ['Northwind Wages', 'salary', 1100, { days: 14 }, 0.1],
  ['Nomina Globex', 'salary', 1500, 'twiceAMonth'],
  ['Oakwood Lettings', 'housing', 1100, MONTHLY],
  ['Netflix', 'fun', 15, MONTHLY],
  ['Spotify', 'fun', 11, MONTHLY],
  ['Apple', null, 3, MONTHLY],
  ['Apple', null, 17, MONTHLY],
  ['Amazon', 'shopping', 9, MONTHLY],
  ['Basic Gym', 'health', 30, { days: 28 }],
  ['Vodafone', 'bills', 35, MONTHLY, 0.12],
  ['City Power', 'bills', 80, MONTHLY, 0.4],
  ['City Water', null, 55, { months: 2 }, 0.25],
  ['Figma', null, 14, MONTHLY, 0.03],
  ['Cleaner', null, 45, { days: 7 }],
  ['Piano lessons', 'education', 30, { days: 14 }],
  ['Mapfre Seguros', 'bills', 140, { months: 3 }],
  ['Namecheap', null, 18, { months: 12 }],
  ['Allianz', 'transport', 480, { months: 12 }],
];
/** A name, its category, its usual price, visits a year, and how many prices it has, if few. */
const SHOPS: [string, string | null, number, number, number?][] = [
  ['Starbucks', 'food', 5, 150, 3],
  ['Mercadona', 'groceries', 45, 80],
  ['Amazon', 'shopping', 25, 35, 25],
  ['Apple', null, 8, 4, 5],
  ['City Parking', 'transport', 6, 30, 6],
  ['Metro', 'transport', 2, 200, 1],
  ['Shell', 'transport', 50, 20],
  ['Cinema', 'fun', 12, 10, 2],
  ['Barber', null, 20, 8, 1],
  ['Pharmacy', 'health', 15, 12],
];
const RARE_SHOPS = 40;

export interface NoisyHistory {
  today: Day;
  payments: PastPayment[];
  /** Those still going that have been paid often enough to be seen: by name, their payments' ids. */
  repeats: { name: string; ids: Set<string>; roseFrom: number | null }[];
  /** Payments of repeats that are too new to expect, but no mistake to offer. */
  early: Set<string>;
}

function turnOf(pace: Pace, next: Day, back: number): Day {
  if (pace === 'twiceAMonth') {
    return addMonths(next, -Math.floor(back / 2), back % 2 === 0 ? 31 : 15);
  }
  return 'days' in pace ? addDays(next, -back * pace.days) : addMonths(next, -back * pace.months);
}

const daysOf = (pace: Pace): number =>
  pace === 'twiceAMonth' ? 15 : 'days' in pace ? pace.days : pace.months * 30;

/** As a person types it, or as a bank words it. */
function namer(random: Random, name: string): () => string {
  const [isBank, prefix] = [random.chance(60), random.pick(['', 'POS ', 'PAYPAL *', 'RECIBO '])];
  return () =>
    isBank
      ? `${prefix}${name.toUpperCase()} ${random.integer(1000, 999_999)}`
      : random.pick([name, name, name.toLowerCase(), `${name} payment`]);
}

/**
 * Four months to two years of payments. Repeats are posted late, moved off weekends, missed, repriced
 * and cancelled, among shops that are visited at random, some of them at one price.
 */
export function noisyHistory(seed: number): NoisyHistory {
  const random = createRandom(seed);
  const today = addDays(asDay('2027-01-01'), random.integer(0, 364));
  const length = random.pick([120, 200, 365, HISTORY_DAYS]);
  const start = addDays(today, -length);
  const history: NoisyHistory = { today, payments: [], repeats: [], early: new Set() };
  const around = (price: number, spread: number): number =>
    Math.max(1, Math.round(price * (1 + (spread * random.integer(-100, 100)) / 100)));

  function pay(day: Day, name: string, category: string | null, amount: number): string {
    const id = String(history.payments.length);
    const type = category === 'salary' ? 'income' : 'expense';
    const categoryId = category && `category.${category}`;
    const common = { currency: 'USD', accountId: 'bank', amount: minor(amount) };
    history.payments.push({ id, day, name, type, categoryId, ...common });
    return id;
  }

  for (const [name, category, usual, pace, varies = 0] of REPEATS.filter(() => random.chance(55))) {
    const [nameOf, days] = [namer(random, name), daysOf(pace)];
    const isCancelled = days < 100 && random.chance(15);
    const end = isCancelled ? addDays(today, -random.integer(days + 30, days + 200)) : today;
    const next = addDays(end, random.integer(1, days));
    const first = random.chance(30) ? addDays(end, -random.integer(60, 400)) : start;
    const price = around(usual * 100, 0.3);
    const risenFor = varies === 0 && random.chance(30) ? random.integer(1, 8) : 0;
    const newPrice = around(price * 1.12, 0.08);
    const lateness = days < 14 ? random.integer(0, 1) : random.integer(0, days < 28 ? 1 : 3);
    const amounts: number[] = [];
    const ids = new Set<string>();
    for (let back = 0; turnOf(pace, next, back) >= (first > start ? first : start); back += 1) {
      let day = addDays(turnOf(pace, next, back), random.integer(0, lateness));
      day = days >= 30 && weekdayOf(day) > 5 ? addDays(day, 8 - weekdayOf(day)) : day;
      if (day <= end && !random.chance(4)) {
        amounts.push(amounts.length < risenFor ? newPrice : around(price, varies));
        ids.add(pay(day, nameOf(), category, amounts.at(-1) ?? price));
      }
    }
    const least = days > 300 ? 2 : days < 14 ? 5 : days < 30 ? 4 : 3;
    const isNews = risenFor > 0 && risenFor <= 3 && amounts.length > risenFor;
    if (!isCancelled && ids.size >= least) {
      history.repeats.push({ name, ids, roseFrom: isNews ? price : null });
    } else if (!isCancelled) {
      ids.forEach((id) => history.early.add(id));
    }
  }

  const rare = Array.from({ length: RARE_SHOPS }, (): (typeof SHOPS)[number] => [
    Array.from({ length: 7 }, () => random.pick([...'bcdefgilmnoprstuvz'])).join(''),
    random.pick(['food', 'shopping', 'fun', 'health', null]),
    random.integer(5, 90),
    random.integer(1, 12),
    random.pick([undefined, undefined, undefined, 3]),
  ]);
  for (const [name, category, usual, aYear, count] of [...SHOPS, ...rare]) {
    const nameOf = namer(random, name);
    const prices = Array.from({ length: count ?? 0 }, () => around(usual * 100, 0.7));
    for (let visits = Math.round((aYear * length) / 365); visits > 0; visits -= 1) {
      const amount = count ? random.pick(prices) : around(usual * 100, 0.8);
      pay(addDays(start, random.integer(0, length)), nameOf(), category, amount);
    }
  }
  history.payments.sort((first, second) => compareText(first.day, second.day));
  return history;
}

export interface Score {
  repeats: number;
  /** The names of those that were not offered, and of the offers that are no repeat. */
  missed: string[];
  wrong: string[];
  offers: number;
  rises: number;
  flagged: number;
  wronglyFlagged: number;
}

/** An offer is right if its last payment and most of the others are one repeat's, offered once. */
export function scoreOffers(lives: [NoisyHistory, FoundRepeat[]][]): Score {
  const score: Score = {
    repeats: 0,
    missed: [],
    wrong: [],
    offers: 0,
    rises: 0,
    flagged: 0,
    wronglyFlagged: 0,
  };
  for (const [{ repeats, early }, offers] of lives) {
    const left = new Set(repeats);
    for (const { payments, last, roseFrom } of offers) {
      const isOf = (ids: Set<string>): boolean =>
        ids.has(last.id) && payments.filter(({ id }) => ids.has(id)).length > payments.length * 0.7;
      const repeat = [...left].find(({ ids }) => isOf(ids));
      if (repeat) {
        left.delete(repeat);
        score.flagged += Number(roseFrom !== null && roseFrom === repeat.roseFrom);
        score.wronglyFlagged += Number(roseFrom !== null && roseFrom !== repeat.roseFrom);
      } else if (!isOf(early)) {
        score.wrong.push(last.name ?? '');
      }
    }
    score.repeats += repeats.length;
    score.offers += offers.length;
    score.rises += repeats.filter(({ roseFrom }) => roseFrom !== null).length;
    score.missed.push(...[...left].map(({ name }) => name));
  }
  return score;
}
