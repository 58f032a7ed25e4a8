import { toEpochDay } from '../../calendar/days';
import type { Money } from '../amount';
import {
  bankRowOf,
  type CurrencyOf,
  isBill,
  isTyped,
  type Leg,
  legsOf,
  type Payment,
  type Sighting,
} from './payment';

/** One leg of a payment, with who has told of it. Matching compares sides. */
export interface Side<Paid extends Payment = Payment> extends Leg {
  payment: Paid;
  /** Its size in the account's currency, and then as it was priced if that is another. */
  prices: Money[];
  /** The bank's day where a bank has told of it. */
  epochDay: number;
  bank: Sighting | undefined;
  /** How final its figures are: 2 with a statement's row, 1 with only a bank's message, else 0. */
  firmness: number;
  typed: Sighting | undefined;
  bill: Sighting | undefined;
}

export function sidesOf<Paid extends Payment>(payment: Paid, currencyOf: CurrencyOf): Side<Paid>[] {
  const { sightings, amount, currency, type } = payment;
  return (type === 'adjustment' ? [] : legsOf(payment)).map(({ accountId, isOut, size }) => {
    const bank = bankRowOf(sightings, isOut);
    const held = { amount: size, currency: currencyOf(accountId) ?? currency };
    return {
      accountId,
      isOut,
      size,
      payment,
      prices: held.currency === currency ? [held] : [held, { amount, currency }],
      epochDay: toEpochDay((bank ?? payment).day),
      bank,
      firmness: bank ? 1 + Number(bank.witness === 'bank') : 0,
      typed: sightings.find(isTyped),
      bill: sightings.find(isBill),
    };
  });
}

export function firmerFirst(first: Side, second: Side): [Side, Side] {
  return first.firmness > second.firmness ? [first, second] : [second, first];
}

/** The two sides' amounts in a currency that both have: equal ones if there are any. */
export function commonAmounts(first: Side, second: Side): [number, number] | undefined {
  let found: [number, number] | undefined;
  for (const { amount, currency } of first.prices) {
    const other = second.prices.find((price) => price.currency === currency)?.amount;
    if (other !== undefined && (!found || other === amount)) {
      found = [amount, other];
    }
  }
  return found;
}
