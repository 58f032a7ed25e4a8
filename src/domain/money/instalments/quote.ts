import type { NumberMarks, Parsed } from '../../decimal';
import { MAX_AMOUNT, type Minor, minor, parseAmount } from '../amount';
import type { Currency } from '../currency';
import { partSizes } from './parts';
import { countLeft, type Instalments, MAX_INSTALMENTS, MIN_INSTALMENTS } from './terms';

/** Instalments as a shop or a statement gives them. Either amount is enough. */
interface Quote {
  price: Minor | null;
  /** What each comes to, with its interest. */
  each: Minor | null;
  count: number;
  paid: number;
}

export interface Quoted {
  /** All that is left to pay. */
  amount: Minor;
  instalments: Instalments;
}

type Reading = Parsed<Quoted> & { field?: keyof Quote };

function readQuote({ price, each, count, paid }: Quote): Reading {
  if (!Number.isInteger(count) || count < MIN_INSTALMENTS || count > MAX_INSTALMENTS) {
    const params = { min: MIN_INSTALMENTS, max: MAX_INSTALMENTS };
    return { ok: false, field: 'count', problem: { code: 'outOfRange', params } };
  }
  if (!Number.isInteger(paid) || paid < 0 || paid >= count) {
    const params = { min: 0, max: count - 1 };
    return { ok: false, field: 'paid', problem: { code: 'outOfRange', params } };
  }
  const asked = each ? each * count : price;
  if (!asked) {
    return { ok: false, field: 'price', problem: { code: 'required' } };
  }
  // Less than a cent apiece is the price's own rounding.
  const total = price && Math.abs(asked - price) < count ? price : asked;
  if (total < (price ?? 0) || total > MAX_AMOUNT) {
    const code = total > MAX_AMOUNT ? 'tooLarge' : 'lessThanPrice';
    return { ok: false, field: 'each', problem: { code } };
  }
  if (total < count) {
    return { ok: false, field: 'count', problem: { code: 'tooMany', params: { max: total } } };
  }
  const interest = minor(total - (price ?? total));
  const left = paid > 0 ? partSizes(minor(total), count).each * (count - paid) : total;
  const instalments = { count, ...(paid > 0 && { paid }), ...(interest > 0 && { interest }) };
  return { ok: true, value: { amount: minor(left), instalments } };
}

export type QuoteText = Record<keyof Quote, string>;

/** Reads the fields as typed, or names the first that is wrong. */
export function readQuoteText(text: QuoteText, currency: Currency, marks: NumberMarks): Reading {
  const quote: Quote = {
    price: null,
    each: null,
    count: Number(text.count),
    paid: Number(text.paid),
  };
  for (const field of (['price', 'each'] as const).filter((name) => text[name].trim())) {
    const parsed = parseAmount(text[field], currency, marks);
    if (!parsed.ok) {
      return { ...parsed, field };
    }
    quote[field] = parsed.value;
  }
  return readQuote(quote);
}

/** The quote that leads to these terms. */
export function quoteOf({ amount, instalments }: Quoted): Quote & { price: Minor } {
  const { count, paid = 0, interest = 0 } = instalments;
  const { each } = partSizes(amount, countLeft(instalments));
  const price = minor(Math.max(0, amount + paid * each - interest));
  return { price, each: interest > 0 ? each : null, count, paid };
}

/** Roughly how much of `left` is interest, which paying off may save. */
export function interestIn(left: Minor, quoted: Quoted): Minor {
  const { interest = 0 } = quoted.instalments;
  return minor(Math.round((left * interest) / (quoteOf(quoted).price + interest)));
}
