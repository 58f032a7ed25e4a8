import { SEED_CATEGORIES } from '../money/categories';
import { currencyOf } from './amounts';
import { type Clause, is } from './clause';
import type { Unit, UnitOf } from './units';

export type AmountUnit = UnitOf<'amount'>;

const MAX_USUAL_COUNT = 6;

/** Written in a way that only money is: with a currency or with cents. */
export function isPlainlyMoney({ amount }: AmountUnit): boolean {
  const hasCents = !Number.isInteger(amount.value) || /[.,]\d\d$/.test(amount.digits ?? '');
  return amount.measure === null && (amount.currency !== null || hasCents);
}

export function namesIncome(clause: Clause): boolean {
  const [first] = clause.categories.filter(({ vague }) => !vague);
  return first !== undefined && SEED_CATEGORIES[first.key].kind === 'income';
}

/** Hundreds of thousands of dollars or euros are in the news more often than in a pocket. */
export function isHeadline(clause: Clause, { amount }: AmountUnit): boolean {
  return (
    amount.value >= 100_000 &&
    /^(USD|EUR|GBP|CAD|AUD|CHF)$/.test(currencyOf(amount, clause.context) ?? '')
  );
}

/** The 2 of "2 coffees" and the 300 of "300 emails". */
function isCount(clause: Clause, unit: AmountUnit): boolean {
  const next = clause.next(unit);
  const before = clause.previous(unit);
  const isNumbered =
    !unit.amount.currency && clause.line.word(unit.start - 1) === 'the' && clause.isThing(next);
  if (isNumbered || (clause.line.word(unit.end) === 'x' && !isPlainlyMoney(unit))) {
    return true;
  }
  const isNoun = next && clause.content.includes(next) && !is(next, 'account', 'each');
  if (
    isPlainlyMoney(unit) ||
    !next ||
    !isNoun ||
    is(next, 'spent', 'paidMe', 'refund', 'did', 'went')
  ) {
    return false;
  }
  const head = clause.isThing(next) && clause.isThing(clause.next(next)) ? clause.next(next) : next;
  const isPlural = [next, head ?? next].some(({ end }) => clause.line.word(end - 1).endsWith('s'));
  if (!clause.isThing(next)) {
    return isPlural || is(before, 'got', 'bought', 'purchased', 'earned');
  }
  const isFew = unit.amount.value <= MAX_USUAL_COUNT;
  const isMade = isPlural && is(before, 'earned') && !namesIncome(clause);
  return (
    isMade ||
    is(before, 'bought', 'purchased') ||
    (isPlural && is(before, 'price')) ||
    (isFew && (isPlural || unit.amount.value === 1))
  );
}

/** "3 to 1" and "3 2". */
export function isScore(clause: Clause, unit: AmountUnit): boolean {
  const next = clause.next(unit);
  const other = next && is(next, 'to', 'from') ? clause.next(next) : next;
  return (
    !isPlainlyMoney(unit) &&
    unit.amount.value < 10 &&
    other?.kind === 'amount' &&
    !clause.next(other)
  );
}

function likelihood(clause: Clause, unit: AmountUnit): number {
  const before = clause.previous(unit);
  const next = clause.next(unit);
  return (
    (unit.amount.currency ? 8 : 0) +
    (isPlainlyMoney(unit) ? 3 : 0) +
    (is(before, 'spent', 'earned', 'cost', 'was', 'paidMe', 'moved', 'sent') ? 4 : 0) +
    (is(before, 'price') ? 2 : 0) +
    (next ? Number(is(next, 'on')) : 1)
  );
}

/** The numbers that could be money. */
export function pricesIn(clause: Clause): AmountUnit[] {
  return clause
    .all('amount')
    .filter((unit) => unit.amount.measure === null && unit.amount.value > 0)
    .filter((unit) => !isCount(clause, unit));
}

export function priceOf(clause: Clause): AmountUnit | null {
  const ranked = pricesIn(clause).map((unit) => ({ unit, score: likelihood(clause, unit) }));
  return ranked.sort((first, second) => second.score - first.score)[0]?.unit ?? null;
}

/** How many were bought, in "3 tickets at 12 each". */
export function timesPaid(clause: Clause, price: Unit): number {
  const count = clause.all('amount').find((unit) => unit !== price && !isPlainlyMoney(unit));
  return is(clause.next(price), 'each') && count ? count.amount.value : 1;
}
