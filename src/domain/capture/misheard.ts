import { type Minor, minor } from '../money/amount';
import { seedCategoryId } from '../money/categories';
import { type Currency, exponentOf } from '../money/currency';

/** Ten times the usual is also where a hundredth of the amount comes nearer to it. */
const FAR_ABOVE = 10;
/** For someone with no history yet: a meal or a ride, in cents, where cents are still spoken. */
const EVERYDAY_AMOUNT = 2500;
const EVERYDAY_CATEGORIES = new Set([seedCategoryId('food'), seedCategoryId('transport')]);
const EVERYDAY_CURRENCIES = new Set(['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF']);

export interface HeardAmount {
  amount: Minor;
  currency: Currency;
  categoryId: string | null;
}

/**
 * A recogniser writes "twelve fifty" as 1250. Gives 12.50 where the amount is far above the
 * `earlier` ones for the same thing, and null where it is believable.
 */
export function likelierAmount(
  { amount, currency, categoryId }: HeardAmount,
  earlier: Minor[],
): Minor | null {
  const isEveryday = EVERYDAY_CURRENCIES.has(currency) && EVERYDAY_CATEGORIES.has(categoryId ?? '');
  const median = [...earlier].sort((first, second) => first - second)[
    Math.floor(earlier.length / 2)
  ];
  const usual = median ?? (isEveryday ? EVERYDAY_AMOUNT : Infinity);
  const couldHoldCents = exponentOf(currency) === 2 && amount % 100 === 0 && amount >= 10_000;
  return couldHoldCents && amount > usual * FAR_ABOVE ? minor(amount / 100) : null;
}
