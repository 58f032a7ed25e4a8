import { SEED_CATEGORIES } from '../money/categories';
import { currencyOf } from './amounts';
import { type Clause, is } from './clause';
import { isPast } from './names';
import { once } from './once';
import type { Unit, UnitOf } from './units';

export type AmountUnit = UnitOf<'amount'>;

const MAX_USUAL_COUNT = 6;

/** Written in a way that only money is: with a currency or with cents. */
export function isPlainlyMoney({ amount }: AmountUnit): boolean {
  const hasCents = !Number.isInteger(amount.value) || /[.,]\d\d$/.test(amount.digits ?? '');
  return (
    amount.measure === null && (amount.currency !== null || hasCents || 'instalments' in amount)
  );
}

/** Where a coffee costs thousands, a round figure of that size needs no currency to be money. */
export function isSum({ context }: Clause, unit: AmountUnit): boolean {
  const { value, measure } = unit.amount;
  const isLarge = measure === null && value >= 1000 && value % 50 === 0;
  return isPlainlyMoney(unit) || (isLarge && /^(ARS|CLP|COP|PYG|CRC)$/.test(context.baseCurrency));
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
  if (
    isNumbered ||
    (clause.line.word(unit.end) === 'x' && clause.line.language === 'en' && !isPlainlyMoney(unit))
  ) {
    return true;
  }
  // "A 1200 fridge": nobody counts after "a".
  if (/^an?$/.test(clause.line.word(unit.start - 1)) && clause.all('instalments')[0]) {
    return false;
  }
  // "Shoes size 9" and "iPhone 15 case", but not "iPhone 900".
  const isSize = /^(size|tall[ae])$/.test(clause.line.word(unit.start - 1));
  if (is(before, 'sized') && !isPlainlyMoney(unit) && (next || isSize)) {
    return true;
  }
  // "76 gas 40": with one thing between two figures, the first is part of its name.
  const last = next && clause.next(next);
  if (
    clause.body[0] === unit &&
    !isPlainlyMoney(unit) &&
    clause.isThing(next) &&
    last?.kind === 'amount' &&
    !last.amount.measure &&
    !clause.content.some(({ start }) => start > last.start)
  ) {
    return true;
  }
  const isDozens = clause.line.findNumber('scale', unit.end - 1)?.value === 12;
  const isParty =
    unit.amount.value <= MAX_USUAL_COUNT &&
    !isPlainlyMoney(unit) &&
    /^(for|para)$/.test(clause.line.word(unit.start - 1));
  if (
    (isDozens || isParty) &&
    clause
      .all('amount')
      .some(
        (other) =>
          other !== unit && (isDozens || other === next || other === (next && clause.next(next))),
      )
  ) {
    return true;
  }
  const isNoun =
    next &&
    clause.content.includes(next) &&
    !is(next, 'account', 'each', 'rate') &&
    !(is(next, 'withdrew') && clause.line.find('account', next.start));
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
  // "Made 40 babysitting" says how, not what.
  if (is(before, 'earned') && /(ing|[ae]ndo)$/.test(clause.line.word(next.start))) {
    return false;
  }
  if (!clause.isThing(next)) {
    return isPlural || is(before, 'got', 'bought', 'purchased', 'earned');
  }
  const isFew = unit.amount.value <= MAX_USUAL_COUNT;
  const isMade = isPlural && is(before, 'earned') && !namesIncome(clause);
  return (
    isMade ||
    (isPlural && isPast(clause, before) && !clause.isThing(before) && before?.roles.length === 0) ||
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
    (unit.amount.value < 10 || is(next, 'to')) &&
    other?.kind === 'amount' &&
    !clause.next(other)
  );
}

/** "Flight 815" and "la micro 210" name the thing, where "flight 120" gives its price. */
export function isLabel(clause: Clause, unit: AmountUnit): boolean {
  const noun = clause.previous(unit);
  const { value } = unit.amount;
  if (!noun || !is(noun, 'numbered') || isSum(clause, unit) || value >= 10_000) {
    return false;
  }
  const hasArticle = /^(the|el|la)$/.test(clause.line.word(noun.start - 1));
  return (hasArticle && value % 50 !== 0) || (value > 100 && value % 10 !== 0);
}

/** A weight, a year, a grade or what is left: figures that look like money and that nobody paid. */
export function isNoPayment(clause: Clause, price: AmountUnit): boolean {
  const { line } = clause;
  const isWeight =
    /^(pound|libra)/.test(line.word(price.end - 1)) &&
    clause.has('bodyWeight') &&
    !/^(on|at|for|en)$/.test(line.word(price.end));
  const isYear =
    /^(in|en|since|desde) (19|20)\d\d$/.test(
      line.slice(price.start - 1, price.end).toLowerCase(),
    ) && price.amount.value % 50 !== 0;
  const isGrade =
    line.find('one', price.start - 1) !== null &&
    !isSum(clause, price) &&
    price.amount.value <= 10 &&
    !clause.has('spent');
  // "10 off" is a discount, unless it is off a card's debt or from someone.
  const isSettled =
    clause.has('spent') ||
    line.word(clause.body[0]?.start ?? 0) === 'cleared' ||
    (clause.has('got') && line.word(price.end + 1) === 'my' && clause.categories.length === 0);
  const isRemainder = /^(left|off)$/.test(line.word(line.skip('filler', price.end))) && !isSettled;
  return isWeight || isYear || isGrade || isRemainder || isScore(clause, price);
}

/** "50 a week" and "20 an hour" describe a custom and no single payment. */
export function isRate({ line, units }: Clause, price: AmountUnit): boolean {
  return units.some(
    ({ kind, start }) =>
      kind !== 'date' &&
      start >= price.end &&
      line.find('rate', start) &&
      !line.find('ago', line.skip('rate', start)),
  );
}

function likelihood(clause: Clause, unit: AmountUnit): number {
  const before = clause.previous(unit);
  const next = clause.next(unit);
  return (
    (unit.amount.instalments ? 20 : 0) +
    (unit.amount.currency ? 8 : 0) +
    (isPlainlyMoney(unit) ? 3 : 0) +
    (is(before, 'spent', 'earned', 'cost', 'was', 'paidMe', 'moved', 'sent') ? 4 : 0) +
    (is(before, 'price') ? 2 : 0) +
    (next ? Number(is(next, 'on')) : 1)
  );
}

/** The numbers that could be money. */
export const pricesIn = once((clause: Clause): AmountUnit[] =>
  clause
    .all('amount')
    .filter((unit) => unit.amount.measure === null && unit.amount.value > 0)
    .filter((unit) => !isCount(clause, unit)),
);

export const priceOf = once((clause: Clause): AmountUnit | null => {
  const ranked = pricesIn(clause).map((unit) => ({ unit, score: likelihood(clause, unit) }));
  return ranked.sort((first, second) => second.score - first.score)[0]?.unit ?? null;
});

/** How many were bought, in "3 tickets at 12 each". */
export function timesPaid(clause: Clause, price: Unit): number {
  const count = clause.all('amount').find((unit) => unit !== price && !isPlainlyMoney(unit));
  // "2 boletos de 150" names each one's price, and "2 boletos por 150" the total.
  const isUnitPrice =
    count !== undefined &&
    count.amount.measure === null &&
    count.end === price.start - 2 &&
    clause.line.slice(count.end, price.start).endsWith('s de');
  return count && (isUnitPrice || is(clause.next(price), 'each')) ? count.amount.value : 1;
}
