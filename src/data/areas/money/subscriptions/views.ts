import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';
import { NEVER, nextOccurrence } from '@/domain/calendar/repeat';
import type { Minor } from '@/domain/money/amount';
import { seedCategoryId } from '@/domain/money/categories';
import { addTo, emptyTotal, type Total } from '@/domain/money/rates/total';
import { yearlyCost } from '@/domain/money/repeats/yearly';

import { type Account, type Category, listAccounts, listCategories } from '../lists';
import { type Rule, runningRules } from '../repeats/terms';
import { type PriceRise, priceRises } from './rises';

export interface Costs {
  /** The dearest first. `yearly` is in the repeat's own currency. */
  rules: (Rule & { yearly: Minor })[];
  yearly: Total;
}

export interface RunningCosts {
  /** What is charged by itself, housing apart. */
  subscriptions: Costs;
  bills: Costs;
  rises: PriceRise[];
  accounts: Account[];
  categories: Category[];
}

/** The repeating expenses that have a turn to come. */
export async function runningCosts(db: Reader): Promise<RunningCosts> {
  const rules = (await runningRules(db)).filter(({ type, startsOn, schedule, endsOn }) => {
    const isEndless = !endsOn && !schedule.times;
    const next = isEndless ? db.today : nextOccurrence(startsOn, schedule, addDays(db.today, -1));
    return type === 'expense' && schedule.times !== 1 && next !== NEVER && next <= (endsOn ?? next);
  });
  const base = db.settings.baseCurrency;
  const [rises, rates, accounts, categories] = await Promise.all([
    priceRises(db, rules),
    loadRates(db, [base, ...rules.map(({ currency }) => currency)]),
    listAccounts(db),
    listCategories(db),
  ]);

  function costsOf(some: Rule[]): Costs {
    const yearly = emptyTotal(base);
    const priced = some.map((rule) => {
      const price = rises.find((rise) => rise.rule === rule)?.amount ?? rule.amount;
      const cost = { amount: yearlyCost(price, rule.schedule), currency: rule.currency };
      const converted = rates.convert(cost, base, db.today);
      addTo(yearly, converted, cost);
      return {
        rule: { ...rule, amount: price, yearly: cost.amount },
        size: (converted ?? cost).amount,
      };
    });
    return {
      rules: priced.sort((one, other) => other.size - one.size).map(({ rule }) => rule),
      yearly,
    };
  }

  const isSubscription = ({ postsItself, categoryId }: Rule): boolean =>
    postsItself && categoryId !== seedCategoryId('housing');
  return {
    subscriptions: costsOf(rules.filter(isSubscription)),
    bills: costsOf(rules.filter((rule) => !isSubscription(rule))),
    rises,
    accounts,
    categories,
  };
}
