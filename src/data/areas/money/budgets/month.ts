import { readOnlyIds } from '@/data/areas/plans/limits';
import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  earlierOf,
} from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import { type Release, secondHalf } from '@/domain/money/budgets/halves';
import { historyOf, isSameAllowance } from '@/domain/money/budgets/limits';
import {
  type MonthKey,
  monthKeyOf,
  monthNamed,
  rolloverStart,
  termsIn,
} from '@/domain/money/budgets/terms';
import type { Currency } from '@/domain/money/currency';
import { ownPart } from '@/domain/money/people/shares';
import type { Rates } from '@/domain/money/rates/rates';
import { addTo, emptyTotal, sumTotals, type Total } from '@/domain/money/rates/total';
import { type Priced, shareIn, valueIn } from '@/domain/money/transactions';
import { firstVisibleDay } from '@/domain/plans/limits';

import { type Category, listAccounts, listCategories } from '../lists';
import { besidesInstalments } from '../matching/charges';
import { openOccurrences } from '../repeats/occurrences';
import { type PeriodTotals, totalsOver } from '../sums/category-totals';
import { carriedInto } from './carry';
import { comingInterest } from './coming-interest';
import { limitsByBudget } from './limits';

export interface BudgetFigures {
  currency: Currency;
  /** The limit so far, with what rollover brought and what was moved in or out. */
  available: Minor;
  /** Expenses less refunds, up to today. */
  spent: Total;
  /** Entries dated later in the month, and repeats not yet posted. */
  upcoming: Minor;
  /** The half of the limit that is still to come. */
  release: Release | null;
}

export interface BudgetStatus extends BudgetFigures {
  id: string;
  category: Category;
  limit: Minor;
  carried: Minor;
  moved: Minor;
  secondPayday: number | null;
  rollover: boolean;
  /** Next month goes back to other terms. */
  onlyThisMonth: boolean;
  /** The part of `upcoming` that is already in the ledger. */
  datedLater: Minor;
  readOnly: boolean;
}

export interface BudgetMonth extends DayRange {
  key: MonthKey;
  /** Today, or a past month's last day. */
  spentThrough: Day;
  /** Today included. 0 unless it is the current month. */
  daysLeft: number;
  budgets: BudgetStatus[];
  /** All of them in the base currency. */
  total: BudgetFigures;
  /** Whether the month before had budgets, and whether the plan shows it. */
  earlier: 'none' | 'shown' | 'hidden';
}

function totalOf(
  budgets: BudgetStatus[],
  currency: Currency,
  rates: Rates,
  day: Day,
): BudgetFigures {
  const total: BudgetFigures = {
    currency,
    available: ZERO,
    spent: emptyTotal(currency),
    upcoming: ZERO,
    release: null,
  };
  for (const budget of budgets) {
    const convert = (amount: Minor) =>
      rates.convert({ amount, currency: budget.currency }, currency, day);
    total.available = minor(total.available + (convert(budget.available)?.amount ?? 0));
    total.upcoming = minor(total.upcoming + (convert(budget.upcoming)?.amount ?? 0));
    const { release } = budget;
    if (release) {
      const sum = total.release ?? { ...release, amount: ZERO, upcoming: ZERO };
      // Where budgets have different paydays, the total waits for the last.
      total.release = {
        ...(release.day > sum.day ? release : sum),
        amount: minor(sum.amount + (convert(release.amount)?.amount ?? 0)),
        upcoming: minor(sum.upcoming + (convert(release.upcoming)?.amount ?? 0)),
      };
    }
    addTo(total.spent, convert(budget.spent.amount), budget.spent);
    total.spent = sumTotals(currency, [total.spent, { ...budget.spent, amount: ZERO }]);
  }
  return total;
}

/** Priced as if it were paid today. */
type Bill = Priced & { dueDay: Day; parts: { categoryId: string | null; amount: Minor }[] };

async function billsAndRates(
  db: Reader,
  through: Day | null,
  currencies: Currency[],
): Promise<{ bills: Bill[]; rates: Rates }> {
  const [open, interest] = await Promise.all([
    through ? openOccurrences(db, through, ({ type }) => type === 'expense') : [],
    through ? comingInterest(db, through) : [],
  ]);
  const [counted, rates, accounts] = await Promise.all([
    besidesInstalments(db, open),
    loadRates(db, [...currencies, ...[...open, ...interest].map(({ currency }) => currency)]),
    open.some(({ rule }) => rule.accountAmount) ? listAccounts(db) : [],
  ]);
  const bills = counted.map(({ dueDay, rule }) => {
    const { amount, currency, accountAmount, accountId, shares } = rule;
    const charged = accountAmount ? accounts.find(({ id }) => id === accountId) : null;
    const moved = {
      accountAmount: accountAmount ?? ZERO,
      accountCurrency: charged?.currency ?? null,
    };
    const parts = rule.splits ?? [rule];
    return ownPart({ dueDay, parts, amount, currency, shares, day: db.today, ...moved });
  });
  const unmoved = { day: db.today, accountAmount: ZERO, accountCurrency: null };
  const charges = interest.map((due) => ({ ...due, ...unmoved, parts: [due] }));
  return { bills: [...bills, ...charges], rates };
}

/** The budgets of the month that holds `day`: by default, today. */
export async function budgetMonth(db: Reader, day: Day = db.today): Promise<BudgetMonth> {
  const { today, settings } = db;
  const key = monthKeyOf(day, settings.monthStartDay);
  const { from, to } = monthNamed(key, settings.monthStartDay);
  // Statements are sent together where they can be, since each wait is a trip to SQLite's thread.
  const [rows, limits, carries, categories, readOnly] = await Promise.all([
    db.rows('budgets'),
    limitsByBudget(db),
    db.rows('budget_carries'),
    listCategories(db),
    readOnlyIds(db, 'budgets'),
  ]);
  const all = categories.flatMap((category) => {
    const row = rows.find(({ categoryId }) => categoryId === category.id);
    if (!row) {
      return [];
    }
    const history = historyOf(limits.get(row.id) ?? [], settings.monthStartDay);
    const merged = carries.filter(({ budgetId }) => budgetId === row.id);
    return { ...row, category, history, merged };
  });
  const held = all.flatMap((budget) => {
    // A budget can begin after today, by another device's clock or by its month's name.
    const terms = termsIn(budget.history, key) ?? (today <= to ? budget.history[0] : undefined);
    return terms ? [{ ...budget, terms }] : [];
  });
  const lastDay = earlierOf(to, today);
  const ranges = [
    { from, to: lastDay },
    { from: from > today ? from : addDays(lastDay, 1), to },
  ];
  const totals = new Map<Currency, PeriodTotals[]>();
  const currencies = [
    settings.baseCurrency,
    ...held.map(({ terms }) => terms.currency),
    ...carries.map(({ currency }) => currency),
  ];
  const [carried, { bills, rates }] = await Promise.all([
    carriedInto(db, held, key),
    billsAndRates(db, held.length > 0 && today <= to ? to : null, currencies),
    ...[...new Set(held.map(({ terms }) => terms.currency))].map(async (currency) => {
      const categoryIds = held
        .filter(({ terms }) => terms.currency === currency)
        .map(({ categoryId }) => categoryId);
      const real = ranges.filter((range) => range.from <= range.to);
      totals.set(currency, await totalsOver(db, real, { currency, categoryIds }));
    }),
  ]);

  const budgets = held.map(
    ({ id, category, terms, history, merged, secondPayday }): BudgetStatus => {
      const { amount: limit, currency, rollover } = terms;
      const sumOf = (isLater: boolean): Total =>
        totals
          .get(currency)
          ?.find((period) => period.from > today === isLater)
          ?.categories.find(({ categoryId }) => categoryId === category.id) ?? emptyTotal(currency);
      const datedLater = sumOf(true).amount;
      // A bill still waiting from an earlier month will come out of what rolled over.
      const since = monthNamed(rolloverStart(history, key), settings.monthStartDay).from;
      const billedFrom = (first: Day): number =>
        bills
          .filter(({ dueDay }) => dueDay >= first)
          .reduce((sum, bill) => {
            const whole = valueIn(bill, currency, rates)?.amount ?? ZERO;
            return sum + shareIn([category.id], bill.parts, whole);
          }, 0);
      const brought = carried.get(category.id) ?? ZERO;
      const moved = merged
        .filter((row) => row.isMove && from <= row.day && row.day <= to)
        .reduce((sum, row) => sum + (rates.convert(row, currency, row.day)?.amount ?? 0), 0);
      const half = secondPayday ? secondHalf(limit, secondPayday, { from, to }, today) : null;
      return {
        id,
        category,
        currency,
        limit,
        rollover,
        onlyThisMonth: !isSameAllowance(terms, termsIn(history, addMonths(key, 1)) ?? terms),
        carried: brought,
        moved: minor(moved),
        secondPayday,
        release: half && { ...half, upcoming: minor(billedFrom(half.day)) },
        available: minor(limit - (half?.amount ?? 0) + brought + moved),
        spent: sumOf(false),
        datedLater,
        upcoming: minor(datedLater + billedFrom(since)),
        readOnly: readOnly.includes(id),
      };
    },
  );
  const hasEarlier = all.some(({ history }) => termsIn(history, addMonths(key, -1)));
  const earlierShown = from > firstVisibleDay(db.plan, today) ? 'shown' : 'hidden';
  return {
    key,
    from,
    to,
    spentThrough: lastDay,
    daysLeft: from <= today && today <= to ? daysBetween(today, to) + 1 : 0,
    budgets,
    total: totalOf(budgets, settings.baseCurrency, rates, lastDay),
    earlier: hasEarlier ? earlierShown : 'none',
  };
}
