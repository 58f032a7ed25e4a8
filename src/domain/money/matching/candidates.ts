import { addToGroup } from '../../collections';
import type { CurrencyOf, Payment } from './payment';
import { commonAmounts, firmerFirst, type Side, sidesOf } from './sides';
import { POSTING_DAYS } from './weight';

/** No two sources of a payment are further apart, unless one is a bill that is still waiting. */
export const MATCH_DAYS = 10;
/** A bill can be paid this late, and one that comes less often than monthly this early, and still be recognised. */
export const OVERDUE_DAYS = 25;
/** A transfer sent on a Friday can arrive on the Tuesday. */
export const TRANSFER_DAYS = 4;
/** How many times larger one source's amount can be than another's: a tip, or a bill that varies. */
export const AMOUNT_SPREAD = { payment: 1.35, bill: 2 };
/** A bank takes no less than this share of what was typed, which allows for rounding up. */
const LEAST_SHARE = 0.88;
/** Keeps a file of thousands of equal rows on one day from being compared each with each. */
const MAX_RIVALS_A_DAY = 100;

/** A newcomer's side, and one that could be the same payment or its transfer's other end. */
export type Candidate<Paid extends Payment = Payment> = [Side<Paid>, Side<Paid>];

function isNear(first: Side, second: Side): boolean {
  if (first.isOut !== second.isOut || (first.bill && second.bill)) {
    return false;
  }
  const isPlain = first.prices.length === 1 && second.prices.length === 1;
  const [banked, typed] = firmerFirst(first, second);
  // Most pairs end here, so it asks no more than it must.
  if (isPlain && !first.bill && !second.bill && first.size !== second.size) {
    const mayBeThere =
      typed.accountId === banked.accountId ||
      typed.payment.accountGuessed ||
      banked.payment.accountGuessed;
    const isWithin =
      banked.size <= typed.size * AMOUNT_SPREAD.payment && banked.size >= typed.size * LEAST_SHARE;
    if (
      !banked.bank ||
      !mayBeThere ||
      !isWithin ||
      banked.epochDay < typed.epochDay - POSTING_DAYS
    ) {
      return false;
    }
  }
  const [one, other] = commonAmounts(first, second) ?? [0, Infinity];
  const spread = AMOUNT_SPREAD[first.bill || second.bill ? 'bill' : 'payment'];
  return first.typed && second.typed
    ? one === other
    : one <= other * spread && other <= one * spread;
}

/** Sides by day. Banks' sides are also kept by amount, since two banks' rows must agree exactly. */
class Sides<Paid extends Payment> {
  private readonly byFirmness = [0, 1, 2].map(() => new Map<number, Side<Paid>[]>());
  /** By size and day, and then in runs of sides that are equal. */
  private readonly bankedBySize = new Map<number, Map<number, Side<Paid>[][]>>();
  private readonly waiting: Side<Paid>[] = [];

  add(side: Side<Paid>): void {
    if (side.bank) {
      const byDay = this.bankedBySize.get(side.size) ?? new Map<number, Side<Paid>[][]>();
      this.bankedBySize.set(side.size, byDay);
      const equals = this.equalsOf(side);
      if (equals) {
        equals.push(side);
      } else {
        addToGroup(byDay, side.epochDay, [side]);
      }
    }
    const days = this.byFirmness[side.firmness];
    if (side.bill?.witness === 'due' && side.payment.sightings.length === 1) {
      this.waiting.push(side);
    } else if (days) {
      addToGroup(days, side.epochDay, side);
    }
  }

  /** The banks' sides of the same size, day, account, direction and firmness. */
  equalsOf({ size, epochDay, accountId, isOut, firmness }: Side): Side<Paid>[] | undefined {
    const runs = this.bankedBySize.get(size)?.get(epochDay);
    return runs?.find(
      ([first]) =>
        first?.accountId === accountId && first.isOut === isOut && first.firmness === firmness,
    );
  }

  /** `place` counts the newcomers before this one that are equal to it. */
  around(side: Side<Paid>, place: number): Side<Paid>[] {
    const found = this.waiting.filter(
      (bill) => Math.abs(side.epochDay - bill.epochDay) <= OVERDUE_DAYS && isNear(side, bill),
    );
    const equal = side.bank && this.bankedBySize.get(side.size);
    const lists = this.byFirmness.filter((_, firmness) => !side.bank || firmness !== side.firmness);
    const reach = side.bill?.witness === 'due' ? OVERDUE_DAYS : MATCH_DAYS;
    for (const byDay of lists.filter(({ size }) => size > 0)) {
      for (let gap = -MATCH_DAYS; gap <= reach; gap++) {
        const most = found.length + MAX_RIVALS_A_DAY;
        for (const other of byDay.get(side.epochDay + gap) ?? []) {
          if (found.length < most && isNear(side, other)) {
            found.push(other);
          }
        }
      }
    }
    // Long runs of equal rows meet a hundred with a hundred, so that each row still finds its own.
    const start = place - (place % MAX_RIVALS_A_DAY);
    for (let gap = -TRANSFER_DAYS; equal && gap <= TRANSFER_DAYS; gap++) {
      for (const run of equal.get(side.epochDay + gap) ?? []) {
        const other = run[0] as Side<Paid>;
        const isOwn = other.accountId === side.accountId;
        const isCopy = isOwn && gap === 0 && other.firmness === side.firmness;
        if (other.isOut === side.isOut ? isCopy : !isOwn) {
          found.push(...run.slice(start, start + MAX_RIVALS_A_DAY));
        }
      }
    }
    return found;
  }
}

/** The pairs worth weighing: each newcomer with what is stored, and with the other newcomers. */
export function findCandidates<Paid extends Payment>(
  newcomers: Paid[],
  stored: Paid[],
  currencyOf: CurrencyOf,
): Candidate<Paid>[] {
  const [known, arrived] = [new Sides<Paid>(), new Sides<Paid>()];
  stored.forEach((payment) => sidesOf(payment, currencyOf).forEach((side) => known.add(side)));
  // The rows of one account's statement have nothing to say to one another.
  const isOneStatement = newcomers.every(
    ({ accountId, sightings }) =>
      accountId === newcomers[0]?.accountId && sightings.every(({ witness }) => witness === 'bank'),
  );
  const candidates: Candidate<Paid>[] = [];
  for (const payment of isOneStatement && stored.length === 0 ? [] : newcomers) {
    const sides = sidesOf(payment, currencyOf);
    for (const side of sides) {
      const place = arrived.equalsOf(side)?.length ?? 0;
      known.around(side, place).forEach((other) => candidates.push([side, other]));
      for (const other of isOneStatement ? [] : arrived.around(side, place)) {
        if (!(side.bank && other.bank && side.isOut === other.isOut)) {
          candidates.push([side, other]);
        }
      }
    }
    sides.forEach((side) => arrived.add(side));
  }
  return candidates;
}
