import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addMonths, type DayRange, earlierOf, monthsBetween } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import {
  type MonthKey,
  monthNamed,
  rolloverStart,
  type Terms,
  termsIn,
} from '@/domain/money/budgets/terms';
import type { Currency } from '@/domain/money/currency';

import { pastSpending } from './past-spending';

export interface BudgetHistory {
  categoryId: string;
  history: Terms[];
  /** What came with categories that were merged into it, and what was moved in or out. */
  merged: Row<'budget_carries'>[];
}

/** Months in a row during which a budget kept one currency. */
interface Stretch {
  from: MonthKey;
  /** The month after its last. */
  until: MonthKey;
  currency: Currency;
}

function stretchesOf(history: Terms[], month: MonthKey): Stretch[] {
  const start = rolloverStart(history, month);
  const turns = history
    .filter(({ fromMonth }) => start <= fromMonth && fromMonth < month)
    .filter(({ currency }, index, run) => currency !== run[index - 1]?.currency);
  return turns.map(({ fromMonth, currency }, index) => ({
    from: fromMonth,
    until: turns[index + 1]?.fromMonth ?? month,
    currency,
  }));
}

function limitsWithin(history: Terms[], { from, until }: Stretch): Minor {
  return minor(
    history.reduce((sum, { fromMonth, amount }, index) => {
      const next = history[index + 1]?.fromMonth ?? until;
      const applies = from <= fromMonth && fromMonth < until;
      return applies ? sum + amount * monthsBetween(fromMonth, earlierOf(next, until)) : sum;
    }, 0),
  );
}

/**
 * What each budget brings into `month`, by category id. Leftover and overspend both carry, so it is
 * all the limits less all the spending, and years of it take one sum.
 */
export async function carriedInto(
  db: Reader,
  budgets: BudgetHistory[],
  month: MonthKey,
): Promise<Map<string, Minor>> {
  const { monthStartDay } = db.settings;
  const daysOfStretch = ({ from, until }: Stretch): DayRange => ({
    from: monthNamed(from, monthStartDay).from,
    to: monthNamed(addMonths(until, -1), monthStartDay).to,
  });
  const keyOf = ({ from, until, currency }: Stretch): string => `${from} ${until} ${currency}`;
  const planned = budgets.map((budget) => ({
    ...budget,
    stretches: stretchesOf(budget.history, month),
  }));
  const shared = new Map<string, { stretch: Stretch; categoryIds: string[] }>();
  for (const { categoryId, stretches } of planned) {
    for (const stretch of stretches) {
      const categoryIds = [...(shared.get(keyOf(stretch))?.categoryIds ?? []), categoryId];
      shared.set(keyOf(stretch), { stretch, categoryIds });
    }
  }
  const spent = new Map<string, Minor>();
  await Promise.all(
    [...shared].map(async ([key, { stretch, categoryIds }]) => {
      const options = { currency: stretch.currency, categoryIds };
      const totals = await pastSpending(db, daysOfStretch(stretch), options);
      for (const { categoryId, amount } of totals) {
        spent.set(`${key} ${categoryId}`, minor((spent.get(`${key} ${categoryId}`) ?? 0) + amount));
      }
    }),
  );
  const rolling = planned.filter(({ history }) => termsIn(history, month)?.rollover);
  const rates = await loadRates(
    db,
    rolling.flatMap(({ history, merged }) =>
      [...history, ...merged].map(({ currency }) => currency),
    ),
  );
  return new Map(
    rolling.map(({ categoryId, history, merged, stretches }) => {
      const mergedWithin = (stretch: Stretch): number => {
        const { from, to } = daysOfStretch(stretch);
        // This month's moves are no part of what was brought into it.
        return merged
          .filter(
            ({ day, isMove }) => from <= day && day <= to && !(isMove && stretch.from === month),
          )
          .reduce(
            (sum, row) => sum + (rates.convert(row, stretch.currency, row.day)?.amount ?? 0),
            0,
          );
      };
      const currencyIn = (key: MonthKey): Currency => (termsIn(history, key) as Terms).currency;
      const carried = stretches.reduce((before, stretch) => {
        const given = limitsWithin(history, stretch) + mergedWithin(stretch);
        const used = spent.get(`${keyOf(stretch)} ${categoryId}`) ?? 0;
        const left = { ...stretch, amount: minor(before + given - used) };
        const lastDay = daysOfStretch(stretch).to;
        return rates.convert(left, currencyIn(stretch.until), lastDay)?.amount ?? ZERO;
      }, ZERO);
      const own = { from: month, until: addMonths(month, 1), currency: currencyIn(month) };
      return [categoryId, minor(carried + mergedWithin(own))];
    }),
  );
}
