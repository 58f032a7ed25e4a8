import { compareText } from '../../text';
import type { Candidate } from './candidates';
import { knowledgeOf, type Precedents } from './knowledge';
import {
  BANK_WITNESSES,
  isBill,
  isTyped,
  pairKey,
  type Payment,
  rowOf,
  type Sighting,
} from './payment';
import { rivalsAmong, type Weighed } from './rivals';
import { commonAmounts } from './sides';
import { weigh } from './weigh';
import { CERTAINTIES, type Certainty } from './weight';

export interface Match<Paid extends Payment = Payment> {
  newcomer: Paid;
  other: Paid;
  certainty: Certainty;
}

function hasPair(pairs: Set<string>, first: Sighting[], second: Sighting[]): boolean {
  return (
    pairs.size > 0 && first.some((one) => second.some(({ id }) => pairs.has(pairKey(one.id, id))))
  );
}

/** An equal amount goes before a tip or a rounding that is one step more certain. */
function rankOf({ sides, certainty }: Weighed<Payment>): number {
  const [one, other] = commonAmounts(...sides) ?? [];
  return CERTAINTIES.indexOf(certainty) + (one === other ? 1.5 : 0);
}

/** The strongest first. Among equals the earliest, so that a run of equal fares pairs off in order. */
function byStrength(first: Weighed<Payment>, second: Weighed<Payment>): number {
  const daysOf = ({ sides }: Weighed<Payment>): number => sides[0].epochDay + sides[1].epochDay;
  const keyOf = ({ sides }: Weighed<Payment>): string =>
    pairKey(sides[0].payment.id, sides[1].payment.id);
  return (
    rankOf(second) - rankOf(first) ||
    second.points - first.points ||
    daysOf(first) - daysOf(second) ||
    compareText(keyOf(first), keyOf(second))
  );
}

const BANK_PLACES = BANK_WITNESSES.flatMap((witness) =>
  [true, false].map((isOut) => (sightings: Sighting[]) => rowOf(sightings, witness, isOut)),
);

/** A payment has one bill, and for each of its legs one message and one row from the bank. */
function haveRoom(first: Sighting[], second: Sighting[]): boolean {
  const fit = (one?: Sighting, other?: Sighting): boolean => !one || !other || one.id === other.id;
  return (
    fit(first.find(isBill), second.find(isBill)) &&
    BANK_PLACES.every((toldIn) => {
      const [one, other] = [toldIn(first), toldIn(second)];
      const areCopies =
        one?.accountId === other?.accountId &&
        one?.day === other?.day &&
        one?.accountAmount === other?.accountAmount;
      return fit(one, other) || areCopies;
    })
  );
}

/** Whether a pair that was in doubt can still be one, after the matches made since. */
export function mayBeOne(first: Payment, second: Payment): boolean {
  return first.id !== second.id && haveRoom(first.sightings, second.sightings);
}

/**
 * Decides which candidates are one payment and which the user should be asked about. Sure matches
 * come first, and may chain: an entry, its bill and its bank row are two matches.
 */
export function decideMatches<Paid extends Payment>(
  candidates: Candidate<Paid>[],
  precedents: Precedents,
): Match<Paid>[] {
  const known = knowledgeOf(candidates, precedents);
  const pairs = candidates.flatMap((sides): Weighed<Paid>[] => {
    const weight = weigh(...sides, known);
    const [first, second] = [sides[0].payment.sightings, sides[1].payment.sightings];
    const isAsked = weight && hasPair(precedents.asked, first, second);
    return weight ? [{ sides, ...weight, ...(isAsked && { certainty: 'possible' as const }) }] : [];
  });

  // Doubts join groups too, so that one row is not asked about with several entries.
  const groups = new Map<Paid, Paid[]>();
  const copied = new Set<Paid>();
  const chosen: Weighed<Paid>[] = [];
  for (const pair of pairs.sort(byStrength)) {
    const { sides } = pair;
    const [{ payment: newcomer }, { payment: other }] = sides;
    const [one = [], another = []] = [newcomer, other].map((paid) => groups.get(paid) ?? [paid]);
    const [first = [], second = []] = [one, another].map((group) =>
      group.flatMap(({ sightings }) => sightings),
    );
    const isCopy = sides.every(
      ({ bank, firmness, isOut }) =>
        bank && firmness === sides[0].firmness && isOut === sides[0].isOut,
    );
    const isTwin = sides.every(({ typed }) => typed);
    const bothHave = (find: (sightings: Sighting[]) => unknown): boolean =>
      Boolean(find(first) && find(second));
    const isTaken =
      !haveRoom(first, second) ||
      (isTwin ? copied.has(newcomer) : bothHave((told) => told.find(isTyped))) ||
      (isCopy ? copied.has(newcomer) || copied.has(other) : BANK_PLACES.some(bothHave));
    // A row that is a bill's does not make the bill of an entry that merely resembles the row.
    const isBillsRow =
      pair.certainty !== 'sure' &&
      sides.every(({ bill }) => !bill) &&
      sides.some(({ typed }) => typed) &&
      first.concat(second).some(isBill);
    if (one.includes(other) || isBillsRow || isTaken || hasPair(precedents.apart, first, second)) {
      continue;
    }
    // Until the user says otherwise twins are two payments, each with a bank's row of its own.
    const joined = isTwin ? [] : [...one, ...another];
    joined.forEach((paid) => groups.set(paid, joined));
    if (isCopy || isTwin) {
      copied.add(newcomer).add(other);
    }
    chosen.push(pair);
  }
  const isRivalled = rivalsAmong(pairs, (payment) => !groups.has(payment), known);
  return chosen.map((pair) => ({
    newcomer: pair.sides[0].payment,
    other: pair.sides[1].payment,
    certainty: pair.certainty === 'sure' && isRivalled(pair) ? 'likely' : pair.certainty,
  }));
}
