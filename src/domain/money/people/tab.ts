import type { Day } from '../../calendar/days';
import { type Minor, minor, type Money } from '../amount';
import type { Currency } from '../currency';
import type { Rates } from '../rates/rates';

/** What a person owes the user, by currency. Negative is what the user owes them. */
export type Tab = Map<Currency, Minor>;

export interface TabMove extends Money {
  day: Day;
  /** Money handed over with no word on what it is for, so it pays off any currency that is owed. */
  isHandedOver: boolean;
}

function add(tab: Tab, currency: Currency, amount: number): void {
  const sum = minor((tab.get(currency) ?? 0) + amount);
  if (sum === 0) {
    tab.delete(currency);
  } else {
    tab.set(currency, sum);
  }
}

/** Puts what `currency` has been overpaid by toward the debts in others, at the day's rates. */
function payOthers(tab: Tab, { amount, currency, day }: TabMove, rates: Rates): void {
  const sign = Math.sign(amount);
  let spare = Math.min(Math.abs(amount), sign * (tab.get(currency) ?? 0));
  for (const [other, held] of [...tab].sort()) {
    const debt = { amount: minor(-sign * held), currency: other };
    const price = spare > 0 && debt.amount > 0 && rates.convert(debt, currency, day)?.amount;
    if (price) {
      const used = minor(Math.min(price, spare));
      const bought = used < price && rates.convert({ amount: used, currency }, other, day);
      add(tab, currency, -sign * used);
      add(tab, other, sign * (bought ? bought.amount : debt.amount));
      spare -= used;
    }
  }
}

/** Changes the tab in place. Moves must come in the order of their days. */
export function post(tab: Tab, move: TabMove, rates: Rates): void {
  add(tab, move.currency, move.amount);
  if (move.isHandedOver && tab.size > 1) {
    payOthers(tab, move, rates);
  }
}

export function balancesOn(tab: Tab): Money[] {
  return [...tab].sort().map(([currency, amount]) => ({ amount, currency }));
}
