import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { type Minor, minor, type Money, sumOf, ZERO } from '@/domain/money/amount';
import { sumAfter } from '@/domain/money/instalments/parts';
import { moneyMonthOf } from '@/domain/money/months';
import { addTo, emptyTotal, sumTotals, type Total } from '@/domain/money/rates/total';
import { compareText } from '@/domain/text';

import {
  currentPlans,
  findPlan,
  notYetDue,
  type Plan,
  plansWithin,
  savingId,
} from '../instalment-plans';
import { NO_CATEGORY } from '../ledger/filter';
import type { Transaction } from '../ledger/transactions';
import { type Account, type Category, listAccounts, listCategories } from '../lists';
import { chargesOf } from '../matching/charges';
import { lastStatedDays } from '../stated/queries';
import { accountBalances } from '../sums/balances';
import { spreadShares } from '../sums/instalments';

const FINISHED_SHOWN = 20;

export interface ListedPlan extends Plan {
  card: Account;
  category: Category | undefined;
  /** Still to fall due, in the card's currency. */
  left: Minor;
}

async function listed(db: Reader, plans: Plan[]): Promise<ListedPlan[]> {
  const [accounts, categories] =
    plans.length > 0 ? await Promise.all([listAccounts(db), listCategories(db)]) : [[], []];
  return plans.flatMap((plan) => {
    const card = accounts.find(({ id }) => id === plan.accountId);
    const category = categories.find(({ id }) => id === (plan.splits?.[0] ?? plan).categoryId);
    return card ? { ...plan, card, category, left: sumAfter(plan.parts, db.today) } : [];
  });
}

export interface Commitments {
  running: ListedPlan[];
  /** The latest first. */
  finished: ListedPlan[];
  /** Each money month that has instalments to come, in the base currency at today's rates. */
  months: (DayRange & { total: Total })[];
  total: Total;
}

/** Of one card, or with null of all. */
export async function commitments(db: Reader, cardId: string | null): Promise<Commitments> {
  const all = await plansWithin(db, { from: FIRST_DAY, to: LAST_DAY });
  const plans = await listed(
    db,
    all.filter(({ accountId }) => accountId === (cardId ?? accountId)),
  );
  const running = plans.filter(({ left }) => left > 0);
  const { baseCurrency, monthStartDay } = db.settings;
  const rates = await loadRates(db, [baseCurrency, ...running.map(({ card }) => card.currency)]);
  const months = new Map<Day, Commitments['months'][number]>();
  for (const { parts, card } of running) {
    for (const { day, amount } of parts.filter((part) => part.day > db.today)) {
      const range = moneyMonthOf(day, monthStartDay);
      const month = months.get(range.from) ?? { ...range, total: emptyTotal(baseCurrency) };
      const money = { amount, currency: card.currency };
      addTo(month.total, rates.convert(money, baseCurrency, db.today), money);
      months.set(range.from, month);
    }
  }
  const ordered = [...months.values()].sort((one, other) => compareText(one.from, other.from));
  return {
    running,
    finished: plans
      .filter(({ left }) => left === 0)
      .reverse()
      .slice(0, FINISHED_SHOWN),
    months: ordered,
    total: sumTotals(
      baseCurrency,
      ordered.map(({ total }) => total),
    ),
  };
}

export interface PlanDetail extends ListedPlan {
  /** The records that were taken for its instalments. */
  charges: Transaction[];
  /** The interest that paying off saved. */
  saved: Minor;
}

export async function planDetail(db: Reader, id: string): Promise<PlanDetail | null> {
  const [found, charges, saving] = await Promise.all([
    findPlan(db, id),
    chargesOf(db, [id]),
    db.find('transactions', savingId(id)),
  ]);
  const [plan] = await listed(db, found ? [found] : []);
  return plan ? { ...plan, charges, saved: saving?.accountAmount ?? ZERO } : null;
}

export interface StatedDebt extends Money {
  day: Day;
}

/** When a card's balance was last stated, and how much of what it owes no known plan explains. */
export async function statedDebt(db: Reader, cardId: string): Promise<StatedDebt | null> {
  const [days, accounts, plans] = await Promise.all([
    lastStatedDays(db),
    accountBalances(db),
    currentPlans(db),
  ]);
  const [day, card] = [days.get(cardId), accounts.find(({ id }) => id === cardId)];
  const amount = minor(0 - (card?.balance ?? 0) - notYetDue(plans, cardId, db.today));
  return day && card && amount > 0 ? { day, amount, currency: card.currency } : null;
}

/** What instalments add to the spending of some days, in the base currency: less than 0 where they put it off. */
export async function spreadWithin(
  db: Reader,
  range: DayRange,
  categoryIds?: string[],
): Promise<Money> {
  const currency = db.settings.baseCurrency;
  const shares = await spreadShares(db, range, currency);
  const wanted = shares.filter(
    ({ categoryId }) => categoryIds?.includes(categoryId ?? NO_CATEGORY) ?? true,
  );
  return { amount: sumOf(wanted.map(({ converted }) => converted?.amount ?? ZERO)), currency };
}
