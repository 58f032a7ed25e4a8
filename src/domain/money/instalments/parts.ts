import { addMonths, type Day, laterOf } from '../../calendar/days';
import { compareText } from '../../text';
import { type Minor, minor, sumOf, ZERO } from '../amount';
import { allocate } from '../rates/convert';
import { countLeft, type Instalments } from './terms';

/** What one day takes of a purchase. */
export interface Part {
  day: Day;
  amount: Minor;
  /** Which instalment it is, counted from 1. Null for later ones that were brought forward. */
  number: number | null;
}

export interface Bought {
  day: Day;
  amount: Minor;
  instalments: Instalments;
}

/** Equal parts, of which the first takes the odd cents. */
export function partSizes(amount: Minor, count: number): { first: Minor; each: Minor } {
  const each = minor(Math.floor(amount / count));
  return { first: minor(amount - each * (count - 1)), each };
}

/** One part a month, as agreed. */
export function agreedParts({ day, amount, instalments }: Bought): Part[] {
  const { paid = 0, firstOn = day } = instalments;
  const length = countLeft(instalments);
  const { first, each } = partSizes(amount, length);
  return Array.from({ length }, (_, at) => ({
    day: addMonths(laterOf(firstOn, day), at),
    amount: at === 0 ? first : each,
    number: paid + at + 1,
  }));
}

export function sumAfter(parts: Part[], day: Day): Minor {
  return sumOf(parts.filter((part) => part.day > day).map(({ amount }) => amount));
}

/** Moves up to `most` of what comes after `day` to that day, from the last part backwards. */
function broughtForward(parts: Part[], day: Day, most: number): Part[] {
  const moved = minor(Math.min(most, sumAfter(parts, day)));
  let room = sumAfter(parts, day) - moved;
  const later = parts
    .filter((part) => part.day > day)
    .map((part) => {
      const amount = minor(Math.min(part.amount, room));
      room -= amount;
      return { ...part, amount };
    });
  return [
    ...parts.filter((part) => part.day <= day),
    { day, amount: moved, number: null },
    ...later,
  ];
}

/**
 * The parts as they fall, which always add up to the purchase. Paying off brings all later ones
 * forward. So does a refund with as much as it gives back, which it thereby cancels.
 */
export function partsOf(
  bought: Bought,
  refunds: { day: Day; amount: Minor }[],
  paidOffOn: Day | null,
): Part[] {
  const cuts = [...refunds, ...(paidOffOn ? [{ day: paidOffOn, amount: Infinity }] : [])];
  return cuts
    .sort((first, second) => compareText(first.day, second.day))
    .reduce(
      (parts, { day, amount }) => broughtForward(parts, laterOf(day, bought.day), amount),
      agreedParts(bought),
    )
    .filter(({ amount }) => amount > 0);
}

/** By part, what it takes of each size. Both the parts and the sizes add up exactly. */
export function spreadOver(parts: Part[], sizes: Minor[]): Minor[][] {
  let left = sizes;
  const weights = parts.map(({ amount }) => amount);
  return allocate(sumOf(sizes), weights).map((whole) => {
    const taken = whole > 0 ? allocate(whole, left) : left.map(() => ZERO);
    left = left.map((size, at) => minor(size - (taken[at] ?? 0)));
    return taken;
  });
}
